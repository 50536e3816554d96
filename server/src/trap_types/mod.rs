//! Trap types and the rules of their consumables.

pub mod model;
mod queries;
mod routes;
pub mod service_status;
mod starter_types;
mod uplink_mapping;
mod validation;

pub use queries::{find_trap_type, require_trap_type};
pub use routes::routes;
pub use starter_types::create_starter_types;
