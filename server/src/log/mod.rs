//! The append-only log.

mod append;
pub mod model;
mod routes;

pub use append::{NewLogEntry, append_entries};
pub use routes::routes;
