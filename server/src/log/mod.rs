//! The append-only log.

mod append;
mod export;
mod filter;
pub mod model;
mod queries;
mod routes;
mod visit_entries;

pub use append::{NewLogEntry, append_entries};
pub use routes::routes;
pub use visit_entries::append_visit_entries;
