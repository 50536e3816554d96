//! Alerts about activations and lost signals, and their confirmation.

mod create;
pub mod model;
mod routes;

pub use create::{NewNotification, announce_notifications, create_notifications};
pub use routes::routes;
