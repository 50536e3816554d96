//! API tests: the real router on a PostgreSQL database per test, with a fake clock. One binary
//! links once.

mod auth;
mod companies;
mod customers;
mod delivery;
mod faults;
mod gateway;
mod http;
mod isolation;
mod live;
mod lock_order;
mod log;
mod notifications;
mod openapi;
mod reports;
mod signal_check;
mod sites;
mod statistics;
pub mod support;
mod trap_types;
mod traps;
mod visits;
