use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ConsumableKind {
    Bait,
    Battery,
    Gas,
}

/// How a LoRaWAN uplink's decoded fields reveal activations. Fields are dotted paths, and exactly one of
/// `stateField` and `counterField` is set.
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
