//! A company's customers.

pub mod model;
pub mod queries;
mod routes;

pub use routes::routes;
