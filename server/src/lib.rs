//! Trapward's HTTP API. Each feature module has `routes` (HTTP), `model` (types) and `queries`
//! (SQL).

pub mod auth;
pub mod calendar;
pub mod clock;
pub mod companies;
pub mod config;
pub mod customers;
pub mod database;
pub mod delivery;
pub mod error;
pub mod formatting;
pub mod gateway;
pub mod health;
pub mod http;
pub mod jobs;
pub mod live;
pub mod log;
pub mod notifications;
pub mod openapi;
pub mod reports;
pub mod router;
pub mod server;
pub mod sites;
pub mod state;
pub mod statistics;
pub mod trap_types;
pub mod traps;
pub mod visits;
