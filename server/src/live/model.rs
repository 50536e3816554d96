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
