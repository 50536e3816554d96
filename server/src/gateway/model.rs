use chrono::{DateTime, Utc};
use serde::Serialize;
use serde_json::Value;
use utoipa::ToSchema;

use super::decoded_fields::DecodedFields;

/// The most events in a request, and in one call of `ingest_events`.
pub const MAX_EVENTS: usize = 500;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "event_kind", rename_all = "snake_case")]
pub enum EventKind {
    Activation,
    Heartbeat,
    Battery,
}

/// A validated event from any gateway format. PostgreSQL can store every value in it.
#[derive(Clone, Debug, PartialEq)]
pub struct IncomingEvent {
    pub hardware_id: String,
    pub hardware_key: String,
    pub kind: EventKind,
    pub device_time: DateTime<Utc>,
    pub battery_pct: Option<i32>,
    /// Set when `battery_pct` was measured before this event.
    pub battery_time: Option<DateTime<Utc>>,
    pub payload: Option<Value>,
    /// Set, possibly empty, for a message from a LoRaWAN network.
    pub uplink: Option<DecodedFields>,
    pub is_join: bool,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum EventStatus {
    Accepted,
    Duplicate,
    Quarantined,
    Invalid,
}

#[derive(Debug, Serialize, ToSchema)]
pub struct EventResult {
    pub status: EventStatus,
    /// Why the event is invalid, or which of its parts were dropped.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub message: Option<String>,
}

#[derive(Debug, Serialize, ToSchema)]
pub struct EventResults {
    /// In request order. Empty for a network message that does not come from a trap.
    pub results: Vec<EventResult>,
}
