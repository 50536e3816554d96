//! Traps: their records, state and counter.

mod counter_reset;
mod create;
pub mod emptying;
mod events;
pub mod hardware_id;
pub mod locks;
mod log_entries;
pub mod model;
mod queries;
mod references;
mod requests;
mod response;
mod routes;
pub mod snapshot;
mod update;
pub mod uplink_state;

pub use routes::routes;
