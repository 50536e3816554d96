use serde::{Deserialize, Serialize};
use sqlx::types::Json;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::http::deserialize_patch;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ConsumableKind {
    Bait,
    Battery,
    Gas,
}

#[derive(Clone, Copy, Debug, Default, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "trap_type_icon", rename_all = "snake_case")]
pub enum TrapTypeIcon {
    Snap,
    Gas,
    Electric,
    MultiCatch,
    Cage,
    Sewer,
    BaitStation,
    Insect,
    Glue,
    #[default]
    Other,
}

/// A consumable of a type. Both limits count from its latest change.
#[derive(Clone, Copy, Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ConsumableRule {
    pub kind: ConsumableKind,
    pub interval_days: Option<i32>,
    pub activation_capacity: Option<i32>,
}

/// How a LoRaWAN uplink's decoded fields reveal activations. Fields are dotted paths, and exactly
/// one of `stateField` and `counterField` is set.
#[derive(Clone, Debug, Default, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UplinkMapping {
    pub state_field: Option<String>,
    #[serde(default)]
    pub triggered_values: Vec<String>,
    /// When empty, every value outside `triggeredValues` means armed.
    #[serde(default)]
    pub armed_values: Vec<String>,
    pub counter_field: Option<String>,
    pub battery_pct_field: Option<String>,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TrapType {
    pub id: Uuid,
    pub name: String,
    pub icon: TrapTypeIcon,
    pub requires_emptying: bool,
    #[schema(value_type = Vec<ConsumableRule>)]
    pub consumables: Json<Vec<ConsumableRule>>,
    #[schema(required)]
    pub inspection_interval_days: Option<i32>,
    /// Null when the company's timeout applies.
    #[schema(required)]
    pub signal_timeout_min: Option<i32>,
    #[schema(required, value_type = Option<UplinkMapping>)]
    pub uplink_mapping: Option<Json<UplinkMapping>>,
    pub archived: bool,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CreateTrapTypeRequest {
    pub name: String,
    #[serde(default)]
    pub icon: TrapTypeIcon,
    pub requires_emptying: bool,
    pub consumables: Vec<ConsumableRule>,
    pub inspection_interval_days: Option<i32>,
    pub signal_timeout_min: Option<i32>,
    pub uplink_mapping: Option<UplinkMapping>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UpdateTrapTypeRequest {
    #[schema(nullable = false)]
    name: Option<String>,
    #[schema(nullable = false)]
    icon: Option<TrapTypeIcon>,
    #[schema(nullable = false)]
    requires_emptying: Option<bool>,
    #[schema(nullable = false)]
    consumables: Option<Vec<ConsumableRule>>,
    #[serde(default, deserialize_with = "deserialize_patch")]
    inspection_interval_days: Option<Option<i32>>,
    #[serde(default, deserialize_with = "deserialize_patch")]
    signal_timeout_min: Option<Option<i32>>,
    #[serde(default, deserialize_with = "deserialize_patch")]
    uplink_mapping: Option<Option<UplinkMapping>>,
    #[schema(nullable = false)]
    pub archived: Option<bool>,
}

impl UpdateTrapTypeRequest {
    pub fn merge_with(self, current: &TrapType) -> CreateTrapTypeRequest {
        CreateTrapTypeRequest {
            name: self.name.unwrap_or_else(|| current.name.clone()),
            icon: self.icon.unwrap_or(current.icon),
            requires_emptying: self.requires_emptying.unwrap_or(current.requires_emptying),
            consumables: self
                .consumables
                .unwrap_or_else(|| current.consumables.to_vec()),
            inspection_interval_days: self
                .inspection_interval_days
                .unwrap_or(current.inspection_interval_days),
            signal_timeout_min: self
                .signal_timeout_min
                .unwrap_or(current.signal_timeout_min),
            uplink_mapping: self
                .uplink_mapping
                .unwrap_or_else(|| current.uplink_mapping.as_deref().cloned()),
        }
    }
}
