//! Weekly activation counts. They come from events, so a counter reset does not change them.

mod model;
mod queries;
mod routes;
mod weeks;

pub use routes::routes;
