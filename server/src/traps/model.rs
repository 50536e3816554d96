use std::fmt;

use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::trap_types::service_status::{ConsumableStatus, ServiceNeed};

const EARTH_RADIUS_METERS: f64 = 6_371_000.0;

#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
pub struct Position {
    #[schema(minimum = -90, maximum = 90)]
    pub lat: f64,
    #[schema(minimum = -180, maximum = 180)]
    pub lng: f64,
}

impl Position {
    pub fn from_coordinates(lat: Option<f64>, lng: Option<f64>) -> Option<Self> {
        Some(Self {
            lat: lat?,
            lng: lng?,
        })
    }

    /// The great-circle distance, by the haversine formula.
    pub fn measure_meters_to(self, other: Self) -> f64 {
        let haversine = |degrees: f64| (degrees.to_radians() / 2.0).sin().powi(2);
        let lat_factor = self.lat.to_radians().cos() * other.lat.to_radians().cos();
        let angle_haversine =
            haversine(other.lat - self.lat) + lat_factor * haversine(other.lng - self.lng);
        2.0 * EARTH_RADIUS_METERS * angle_haversine.sqrt().min(1.0).asin()
    }
}

impl fmt::Display for Position {
    fn fmt(&self, formatter: &mut fmt::Formatter) -> fmt::Result {
        write!(formatter, "{:.5}, {:.5}", self.lat, self.lng)
    }
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum TrapState {
    Unplaced,
    Ok,
    Activated,
    NoSignal,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum Monitoring {
    /// The trap has no hardware ID.
    Manual,
    /// Its hardware ID has not reported yet.
    Waiting,
    Reporting,
}

/// Why the activations of a trap that sends decoded uplinks cannot be detected.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum DetectionProblem {
    NoMapping,
    FieldMissing,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Trap {
    pub id: Uuid,
    pub company_id: Uuid,
    pub customer_id: Uuid,
    #[schema(required)]
    pub site_id: Option<Uuid>,
    pub type_id: Uuid,
    pub label: String,
    #[schema(required)]
    pub hardware_id: Option<String>,
    #[schema(required)]
    pub lat: Option<f64>,
    #[schema(required)]
    pub lng: Option<f64>,
    #[schema(required)]
    pub location_note: Option<String>,
    pub state: TrapState,
    pub monitoring: Monitoring,
    pub counter: i32,
    /// The last counter reset, or the trap's creation.
    pub counter_since: DateTime<Utc>,
    #[schema(required)]
    pub battery_pct: Option<i32>,
    pub battery_low: bool,
    #[schema(required)]
    pub last_heartbeat_at: Option<DateTime<Utc>>,
    /// When the server received the last new event of any kind.
    #[schema(required)]
    pub last_seen_at: Option<DateTime<Utc>>,
    #[schema(required)]
    pub last_activation_at: Option<DateTime<Utc>>,
    #[schema(required)]
    pub last_activation_received_at: Option<DateTime<Utc>>,
    #[schema(required)]
    pub signal_lost_at: Option<DateTime<Utc>>,
    #[schema(required)]
    pub needs_emptying_since: Option<DateTime<Utc>>,
    #[schema(required)]
    pub last_visit_at: Option<DateTime<Utc>>,
    #[schema(required)]
    pub inspection_due_at: Option<DateTime<Utc>>,
    #[schema(required)]
    pub detection_problem: Option<DetectionProblem>,
    pub consumables: Vec<ConsumableStatus>,
    /// Most urgent first.
    pub service_needs: Vec<ServiceNeed>,
    pub deleted: bool,
    pub created_at: DateTime<Utc>,
}

/// The part of a trap that users edit.
#[derive(Clone, Debug, Default, PartialEq)]
pub struct TrapFields {
    pub customer_id: Uuid,
    pub site_id: Option<Uuid>,
    pub type_id: Uuid,
    pub label: String,
    pub hardware_id: Option<String>,
    pub position: Option<Position>,
    pub location_note: Option<String>,
}

impl TrapFields {
    pub fn get_hardware_key(&self) -> Option<String> {
        self.hardware_id
            .as_deref()
            .map(super::hardware_id::normalize_hardware_id)
    }

    /// Monitoring starts at placement, so that a mistyped hardware ID raises an alert.
    pub fn expects_signal(&self) -> bool {
        self.hardware_id.is_some() && self.position.is_some()
    }
}
