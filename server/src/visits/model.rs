use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use crate::trap_types::model::ConsumableKind;

#[derive(
    Clone,
    Copy,
    Debug,
    PartialEq,
    Eq,
    PartialOrd,
    Ord,
    Hash,
    Serialize,
    Deserialize,
    ToSchema,
    sqlx::Type,
)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "service_action_kind", rename_all = "snake_case")]
pub enum ServiceActionKind {
    Inspection,
    BaitChanged,
    BatteryChanged,
    GasChanged,
    Emptied,
}

/// The action that changes a consumable.
impl From<ConsumableKind> for ServiceActionKind {
    fn from(kind: ConsumableKind) -> Self {
        match kind {
            ConsumableKind::Bait => Self::BaitChanged,
            ConsumableKind::Battery => Self::BatteryChanged,
            ConsumableKind::Gas => Self::GasChanged,
        }
    }
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "finding", rename_all = "snake_case")]
pub enum Finding {
    NoActivity,
    Activity,
    BaitConsumed,
    Damaged,
    Missing,
    Inaccessible,
}

/// Names are those of the moment when the visit was recorded.
#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Visit {
    #[serde(flatten)]
    #[schema(inline)]
    pub header: VisitHeader,
    pub trap_ids: Vec<Uuid>,
    /// In label order.
    pub traps: Vec<VisitTrap>,
}

/// The fields of a visit that do not depend on its traps.
#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct VisitHeader {
    pub id: Uuid,
    pub client_id: String,
    pub company_id: Uuid,
    pub customer_id: Uuid,
    pub customer_name: String,
    pub user_id: Uuid,
    pub user_name: String,
    pub at: DateTime<Utc>,
    pub recorded_at: DateTime<Utc>,
    #[schema(required)]
    pub note: Option<String>,
    #[schema(required)]
    pub voided_at: Option<DateTime<Utc>>,
    #[schema(required)]
    pub voided_by_name: Option<String>,
    #[schema(required)]
    pub void_reason: Option<String>,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct VisitTrap {
    #[serde(skip)]
    pub visit_id: Uuid,
    #[serde(skip)]
    pub site_id: Option<Uuid>,
    pub trap_id: Uuid,
    pub trap_label: String,
    pub type_name: String,
    #[schema(required)]
    pub site_name: Option<String>,
    #[schema(required)]
    pub location_note: Option<String>,
    pub actions: Vec<ServiceActionKind>,
    #[schema(required)]
    pub note: Option<String>,
    #[schema(required)]
    pub finding: Option<Finding>,
    #[schema(required)]
    pub catch_count: Option<i32>,
    #[schema(required)]
    pub species: Option<String>,
    #[schema(required)]
    pub bait_product: Option<String>,
    #[schema(required)]
    pub bait_amount_grams: Option<f64>,
}

#[derive(Default, Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct VisitListParams {
    pub customer_id: Option<Uuid>,
    pub trap_id: Option<Uuid>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CreateVisitRequest {
    /// Chosen by the client. A company stores one visit per value.
    pub client_id: String,
    pub customer_id: Uuid,
    /// May be in the past. Up to 5 minutes ahead of the server becomes the receipt time.
    #[schema(format = DateTime)]
    pub at: String,
    pub note: Option<String>,
    pub traps: Vec<VisitTrapRequest>,
}

/// A value without its action is stored and logged as a note. It does not imply the action.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct VisitTrapRequest {
    pub trap_id: Uuid,
    pub actions: Vec<ServiceActionKind>,
    pub note: Option<String>,
    /// Belongs to the action `inspection`.
    pub finding: Option<Finding>,
    /// Belongs to the action `emptied`. 0 is a false trigger.
    pub catch_count: Option<i32>,
    /// Belongs to the action `emptied`.
    pub species: Option<String>,
    /// Belongs to the action `bait_changed`.
    pub bait_product: Option<String>,
    /// Belongs to the action `bait_changed`.
    pub bait_amount_grams: Option<f64>,
}

#[derive(Deserialize, ToSchema)]
pub struct VoidVisitRequest {
    pub reason: String,
}
