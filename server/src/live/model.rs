use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum LiveResource {
    Notifications,
    Traps,
    Customers,
    Sites,
    TrapTypes,
    Visits,
    Log,
    Members,
    Invites,
    Company,
    Gateway,
    QuarantinedDevices,
}

impl LiveResource {
    pub const ALL: [Self; 12] = [
        Self::Notifications,
        Self::Traps,
        Self::Customers,
        Self::Sites,
        Self::TrapTypes,
        Self::Visits,
        Self::Log,
        Self::Members,
        Self::Invites,
        Self::Company,
        Self::Gateway,
        Self::QuarantinedDevices,
    ];
}

/// What one server instance tells the sockets of a company on every instance.
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize)]
pub enum Signal {
    Changed {
        resource: LiveResource,
        ids: Option<Vec<Uuid>>,
    },
    SessionsChanged,
    /// Signals may have been lost, so anything may have changed.
    Interrupted,
}

/// A message from the server on `/live`.
#[derive(Clone, Debug, PartialEq, Serialize, ToSchema)]
#[serde(tag = "type", rename_all = "camelCase")]
pub enum LiveMessage {
    Ready,
    Pong,
    Changed {
        resource: LiveResource,
        /// Absent when the whole resource must be fetched again.
        #[serde(skip_serializing_if = "Option::is_none")]
        #[schema(nullable = false)]
        ids: Option<Vec<Uuid>>,
    },
}
