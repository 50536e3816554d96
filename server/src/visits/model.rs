use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::trap_types::model::ConsumableKind;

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
