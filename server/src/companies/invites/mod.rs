//! Invites. An invite holds no secret: joining needs proof of the invited address by one-time code.

pub mod model;
mod queries;
mod routes;

pub use queries::{accept_invite, list_invite_offers, revoke_pending_invites};
pub use routes::routes;
