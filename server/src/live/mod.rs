//! Live updates. A change goes from [`LiveHub::publish`] through PostgreSQL's `NOTIFY` to the
//! WebSockets of every server instance. It is only a hint: clients fetch the data itself over HTTP.

mod hub;
mod model;
mod relay;
mod routes;
mod socket;

pub use hub::LiveHub;
pub use model::{LiveMessage, LiveResource};
pub use relay::{flush_signals, start};
pub use routes::routes;
