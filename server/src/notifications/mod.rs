//! Alerts about activations and lost signals, and their confirmation.

mod confirm;
mod create;
pub mod model;
mod queries;
mod routes;

pub use create::{NewNotification, announce_notifications, create_notifications};
pub use queries::mark_signals_restored;
pub use routes::routes;
