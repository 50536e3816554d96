//! The append-only log.

mod append;
mod export;
mod filter;
pub mod model;
mod queries;
mod routes;

pub use append::{NewLogEntry, append_entries};
pub use routes::routes;
