use chrono::NaiveDate;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct StatisticsParams {
    /// The IANA name of the zone in which weeks begin. The default is UTC.
    pub time_zone: Option<String>,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct WeeklyCount {
    /// A Monday.
    pub week_start: NaiveDate,
    pub count: i64,
}

#[derive(Debug, Serialize, ToSchema)]
pub struct TrapStatistics {
    /// 12 weeks, oldest first. The last is the current one.
    pub weeks: Vec<WeeklyCount>,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TrapActivationCount {
    pub trap_id: Uuid,
    pub label: String,
    pub count: i64,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CustomerStatistics {
    /// 12 weeks, oldest first. The last is the current one.
    pub weeks: Vec<WeeklyCount>,
    /// Up to 5 of the customer's current traps, by their activations in these weeks.
    pub most_active_traps: Vec<TrapActivationCount>,
}
