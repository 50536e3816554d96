use chrono::{DateTime, Utc};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::trap_types::model::ConsumableKind;

/// The stored facts of one trap that its service status depends on.
#[derive(Debug, Clone)]
pub struct ServiceFacts {
    pub trap_id: Uuid,
    pub type_id: Uuid,
    pub created_at: DateTime<Utc>,
    pub battery_pct: Option<i32>,
    /// `occurredAt` of the reading in `battery_pct`.
    pub battery_read_at: Option<DateTime<Utc>>,
    pub needs_emptying_since: Option<DateTime<Utc>>,
    pub signal_lost_at: Option<DateTime<Utc>>,
    pub has_detection_problem: bool,
}

/// Variants are ordered by severity, so `max` gives the worst status.
#[derive(Debug, Clone, Copy, PartialEq, Eq, PartialOrd, Ord, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum DueStatus {
    Ok,
    DueSoon,
    Due,
}

#[derive(Debug, Clone, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ConsumableStatus {
    pub kind: ConsumableKind,
    pub status: DueStatus,
    /// Visit time of the latest change; null while there is none.
    #[schema(required)]
    pub changed_at: Option<DateTime<Utc>>,
    #[schema(required)]
    pub changed_by_name: Option<String>,
    #[schema(required)]
    pub remaining_activations: Option<i32>,
    /// End of the type's `intervalDays`.
    #[schema(required)]
    pub due_at: Option<DateTime<Utc>>,
    /// When the capacity runs out at the activation rate of the last 30 days.
    #[schema(required)]
    pub estimated_empty_at: Option<DateTime<Utc>>,
    /// The lowest measure, from 0 to 100; null when nothing is measured.
    #[schema(required)]
    pub remaining_pct: Option<i32>,
}

/// Variants are ordered from the most urgent to the least.
#[derive(Debug, Clone, Copy, PartialEq, Eq, PartialOrd, Ord, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ServiceNeedKind {
    Emptying,
    Detection,
    NoSignal,
    Gas,
    Battery,
    Bait,
    Inspection,
}

impl From<ConsumableKind> for ServiceNeedKind {
    fn from(kind: ConsumableKind) -> Self {
        match kind {
            ConsumableKind::Bait => Self::Bait,
            ConsumableKind::Battery => Self::Battery,
            ConsumableKind::Gas => Self::Gas,
        }
    }
}

#[derive(Debug, Clone, PartialEq, Serialize, ToSchema)]
pub struct ServiceNeed {
    pub kind: ServiceNeedKind,
    /// Never `ok`.
    pub status: DueStatus,
    /// Since when the need exists, or when it falls due.
    #[schema(required)]
    pub at: Option<DateTime<Utc>>,
}

/// The fields of a trap that derive from its type, visits and activations.
#[derive(Debug, Clone, PartialEq)]
pub struct ServiceStatus {
    pub battery_pct: Option<i32>,
    pub battery_low: bool,
    pub last_visit_at: Option<DateTime<Utc>>,
    pub inspection_due_at: Option<DateTime<Utc>>,
    pub consumables: Vec<ConsumableStatus>,
    /// Most urgent first.
    pub service_needs: Vec<ServiceNeed>,
}
