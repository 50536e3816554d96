//! The stored rows that a report is computed from.

use std::collections::HashMap;

use chrono::{DateTime, Utc};
use uuid::Uuid;

use super::model::ReportOutage;
use crate::visits::model::{Finding, ServiceActionKind};

pub struct ReportRecords {
    pub traps: Vec<AssignedTrap>,
    pub activations: Vec<Activation>,
    pub outages: Vec<ReportOutage>,
    /// Oldest first.
    pub visits: Vec<VisitRecord>,
    /// Oldest first. Those with a note or a finding are then in label order.
    pub trap_results: Vec<TrapResult>,
    pub emptying_times: HashMap<Uuid, Vec<DateTime<Utc>>>,
}

/// A trap that has ever stood at the customer or site, as it last did up to the end of the period.
pub struct AssignedTrap {
    pub trap_id: Uuid,
    pub label: String,
    pub type_name: String,
    pub site_name: Option<String>,
    pub location_note: Option<String>,
    pub lat: Option<f64>,
    pub lng: Option<f64>,
    pub last_service_at: Option<DateTime<Utc>>,
    pub is_assigned_in_period: bool,
    pub is_assigned_now: bool,
}

pub struct Activation {
    pub trap_id: Uuid,
    pub occurred_at: DateTime<Utc>,
    pub received_at: DateTime<Utc>,
    pub confirmed_at: Option<DateTime<Utc>>,
    pub requires_emptying: bool,
}

pub struct VisitRecord {
    pub id: Uuid,
    pub at: DateTime<Utc>,
    pub user_name: String,
    pub note: Option<String>,
}

/// What one visit recorded for one trap.
pub struct TrapResult {
    pub visit_id: Uuid,
    pub trap_id: Uuid,
    pub at: DateTime<Utc>,
    pub trap_label: String,
    pub actions: Vec<ServiceActionKind>,
    pub note: Option<String>,
    pub finding: Option<Finding>,
    pub catch_count: i64,
    pub species: Option<String>,
    pub bait_product: Option<String>,
    pub bait_amount_grams: f64,
}

impl TrapResult {
    pub fn has_finding(&self) -> bool {
        self.finding
            .is_some_and(|finding| finding != Finding::NoActivity)
    }
}
