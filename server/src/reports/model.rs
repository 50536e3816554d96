use chrono::{DateTime, NaiveDate, Utc};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::customers::model::Customer;
use crate::sites::model::Site;
use crate::trap_types::model::ConsumableKind;
use crate::visits::model::Finding;

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CustomerReport {
    pub company_name: String,
    pub customer: Customer,
    #[schema(required)]
    pub site: Option<Site>,
    pub from: NaiveDate,
    pub to: NaiveDate,
    pub time_zone: String,
    pub summary: ReportSummary,
    pub months: Vec<ReportMonth>,
    pub traps: Vec<ReportTrap>,
    pub time_to_confirmation: DurationSummary,
    pub time_to_emptying: DurationSummary,
    pub outages: Vec<ReportOutage>,
    /// Oldest first.
    pub visits: Vec<ReportVisit>,
    pub consumables: Vec<ConsumableUse>,
    pub baits: Vec<BaitUse>,
    pub species: Vec<SpeciesCount>,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ReportSummary {
    pub trap_count: usize,
    pub activation_count: usize,
    pub catch_count: i64,
    /// Findings other than `no_activity`.
    pub finding_count: usize,
    pub visit_count: usize,
    pub outage_count: usize,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ReportMonth {
    /// `YYYY-MM`.
    pub month: String,
    pub activation_count: usize,
    pub catch_count: i64,
    pub finding_count: usize,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ReportTrap {
    pub trap_id: Uuid,
    pub label: String,
    pub type_name: String,
    #[schema(required)]
    pub site_name: Option<String>,
    #[schema(required)]
    pub location_note: Option<String>,
    #[schema(required)]
    pub lat: Option<f64>,
    #[schema(required)]
    pub lng: Option<f64>,
    pub activation_count: usize,
    pub catch_count: i64,
    /// The latest visit up to the end of the period.
    #[schema(required)]
    pub last_service_at: Option<DateTime<Utc>>,
    /// The trap has since been deleted or moved away.
    pub removed: bool,
}

#[derive(Debug, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DurationSummary {
    /// Completed intervals, which the median and the maximum describe.
    pub count: usize,
    #[schema(required)]
    pub median_minutes: Option<i64>,
    #[schema(required)]
    pub max_minutes: Option<i64>,
    /// Intervals that have not ended.
    pub open_count: usize,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ReportOutage {
    pub trap_label: String,
    pub lost_at: DateTime<Utc>,
    #[schema(required)]
    pub restored_at: Option<DateTime<Utc>>,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ReportVisit {
    pub id: Uuid,
    pub at: DateTime<Utc>,
    pub user_name: String,
    #[schema(required)]
    pub note: Option<String>,
    pub trap_count: usize,
    pub catch_count: i64,
    /// Traps with a note, or with a finding other than `no_activity`.
    pub trap_notes: Vec<ReportTrapNote>,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ReportTrapNote {
    pub trap_label: String,
    #[schema(required)]
    pub finding: Option<Finding>,
    #[schema(required)]
    pub note: Option<String>,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ConsumableUse {
    pub kind: ConsumableKind,
    pub change_count: usize,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BaitUse {
    #[schema(required)]
    pub product: Option<String>,
    pub change_count: usize,
    pub amount_grams: f64,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SpeciesCount {
    #[schema(required)]
    pub species: Option<String>,
    pub catch_count: i64,
}
