//! Traps: their records, state and counter.

pub mod emptying;
pub mod model;
mod routes;
pub mod snapshot;
pub mod uplink_state;

pub use routes::routes;
