//! Service visits.

mod create;
mod log_entries;
pub mod model;
mod queries;
mod routes;
mod validation;
mod void;

pub use routes::routes;
