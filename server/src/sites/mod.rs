//! Sites: the addresses of a customer that has more than one.

pub mod model;
pub mod queries;
mod routes;

pub use routes::routes;
