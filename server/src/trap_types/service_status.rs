//! What a trap needs from the next visit.

use chrono::{DateTime, Utc};
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::model::ConsumableKind;

#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum DueStatus {
    Ok,
    DueSoon,
    Due,
}

#[derive(Clone, Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ConsumableStatus {
    pub kind: ConsumableKind,
    pub status: DueStatus,
    #[schema(required)]
    pub changed_at: Option<DateTime<Utc>>,
    #[schema(required)]
    pub changed_by_name: Option<String>,
    #[schema(required)]
    pub remaining_activations: Option<i32>,
    #[schema(required)]
    pub due_at: Option<DateTime<Utc>>,
    #[schema(required)]
    pub estimated_empty_at: Option<DateTime<Utc>>,
    /// The worst measure, from 0 to 100. Null when nothing is measured.
    #[schema(required)]
    pub remaining_pct: Option<i32>,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Serialize, ToSchema)]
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

#[derive(Clone, Debug, Serialize, ToSchema)]
pub struct ServiceNeed {
    pub kind: ServiceNeedKind,
    /// Never `ok`.
    pub status: DueStatus,
    /// Since when the need exists, or when it falls due.
    #[schema(required)]
    pub at: Option<DateTime<Utc>>,
}

/// The facts from a trap's own row that its service status depends on.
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

#[derive(Debug, Default)]
pub struct ServiceStatus {
    /// `None` when the battery was changed after the last reading.
    pub battery_pct: Option<i32>,
    pub battery_low: bool,
    pub last_visit_at: Option<DateTime<Utc>>,
    pub inspection_due_at: Option<DateTime<Utc>>,
    pub consumables: Vec<ConsumableStatus>,
    /// Most urgent first.
    pub service_needs: Vec<ServiceNeed>,
}

/// Returns one status per element of `traps`, in the same order.
pub async fn load_service_statuses(
    _connection: &mut PgConnection,
    _company_id: Uuid,
    traps: &[ServiceFacts],
    _now: DateTime<Utc>,
) -> sqlx::Result<Vec<ServiceStatus>> {
    Ok(traps.iter().map(|trap| ServiceStatus { battery_pct: trap.battery_pct, ..Default::default() }).collect())
}
