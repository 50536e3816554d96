use chrono::{DateTime, TimeDelta, Utc};
use sqlx::types::Json;
use uuid::Uuid;

use crate::gateway::formats::values::parse_battery_pct;
use crate::gateway::model::{EventKind, IncomingEvent};
use crate::trap_types::model::UplinkMapping;
use crate::traps::snapshot::TrapSnapshot;

const MAX_EVENT_AGE: TimeDelta = TimeDelta::days(30);
const MAX_CLOCK_LEAD: TimeDelta = TimeDelta::minutes(5);
/// ChirpStack can report a join with the first uplink after it, which must not become its
/// duplicate.
const JOIN_ACTIVATION_INDEX: i32 = -1;

/// A trap's row while the transaction holds its lock.
#[derive(Clone, Debug, Default)]
pub struct LockedTrap {
    pub id: Uuid,
    pub company_id: Uuid,
    pub hardware_key: String,
    pub label: String,
    pub customer_id: Uuid,
    pub customer_name: String,
    pub site_id: Option<Uuid>,
    pub site_name: Option<String>,
    pub location_note: Option<String>,
    pub requires_emptying: bool,
    pub uplink_mapping: Option<Json<UplinkMapping>>,
    pub counter: i32,
    pub pending_activation_id: Option<Uuid>,
    pub needs_emptying_since: Option<DateTime<Utc>>,
    pub last_activation_id: Option<Uuid>,
    pub last_activation_at: Option<DateTime<Utc>>,
    pub last_activation_received_at: Option<DateTime<Utc>>,
    pub last_heartbeat_at: Option<DateTime<Utc>>,
    pub last_seen_at: Option<DateTime<Utc>>,
    pub signal_lost_at: Option<DateTime<Utc>>,
    pub battery_pct: Option<i32>,
    pub battery_read_at: Option<DateTime<Utc>>,
    pub reported_triggered: bool,
    pub rearmed: bool,
    pub counter_baseline: Option<i64>,
    pub last_uplink_at: Option<DateTime<Utc>>,
    pub uplink_paths: Vec<String>,
    /// Whether clients should fetch the trap again. A plain heartbeat leaves it false.
    pub has_visible_change: bool,
}

impl LockedTrap {
    pub fn to_snapshot(&self) -> TrapSnapshot {
        TrapSnapshot {
            id: self.id,
            company_id: self.company_id,
            label: self.label.clone(),
            customer_id: self.customer_id,
            customer_name: self.customer_name.clone(),
            site_id: self.site_id,
            site_name: self.site_name.clone(),
            location_note: self.location_note.clone(),
        }
    }
}

#[derive(Clone, Copy, Debug)]
pub struct BatteryReading {
    pub pct: i32,
    pub read_at: DateTime<Utc>,
}

/// A row for `trap_events`: an incoming event, or an activation that an uplink revealed.
#[derive(Clone, Copy, Debug)]
pub struct NewEvent<'a> {
    pub id: Uuid,
    pub source: &'a IncomingEvent,
    pub request_index: usize,
    /// The index of `source` in its request.
    pub event_index: usize,
    /// The index of its trap among the locked ones.
    pub trap_index: usize,
    pub kind: EventKind,
    pub activation_index: i32,
    pub occurred_at: DateTime<Utc>,
    pub battery: Option<BatteryReading>,
}

impl<'a> NewEvent<'a> {
    pub fn new(
        source: &'a IncomingEvent,
        (request_index, event_index): (usize, usize),
        trap_index: usize,
        mapping: Option<&UplinkMapping>,
        now: DateTime<Utc>,
    ) -> Self {
        let is_plausible =
            (now - MAX_EVENT_AGE..=now + MAX_CLOCK_LEAD).contains(&source.device_time);
        let occurred_at = if is_plausible {
            source.device_time
        } else {
            now
        };
        Self {
            id: Uuid::now_v7(),
            source,
            request_index,
            event_index,
            trap_index,
            kind: source.kind,
            activation_index: if source.is_join {
                JOIN_ACTIVATION_INDEX
            } else {
                0
            },
            occurred_at,
            battery: read_battery(source, mapping, occurred_at),
        }
    }

    pub fn derive_activation(&self, activation_index: i32) -> Self {
        Self {
            id: Uuid::now_v7(),
            kind: EventKind::Activation,
            activation_index,
            battery: None,
            ..*self
        }
    }
}

/// A mapped field outranks the network's reading, which can be days old.
fn read_battery(
    source: &IncomingEvent,
    mapping: Option<&UplinkMapping>,
    occurred_at: DateTime<Utc>,
) -> Option<BatteryReading> {
    let mapped_path = mapping.and_then(|mapping| mapping.battery_pct_field.as_deref());
    let mapped_text = source
        .uplink
        .as_ref()
        .zip(mapped_path)
        .and_then(|(fields, path)| fields.get(path));
    match mapped_text.and_then(parse_battery_pct) {
        Some(pct) => Some(BatteryReading {
            pct,
            read_at: occurred_at,
        }),
        None => {
            let read_at = source
                .battery_time
                .map_or(occurred_at, |time| time.min(occurred_at));
            source
                .battery_pct
                .map(|pct| BatteryReading { pct, read_at })
        }
    }
}
