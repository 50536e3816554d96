use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "service_action_kind", rename_all = "snake_case")]
pub enum ServiceActionKind {
    Inspection,
    BaitChanged,
    BatteryChanged,
    GasChanged,
    Emptied,
}
