//! The effect of new events on their traps, as a pure fold.

use chrono::{DateTime, Utc};
use uuid::Uuid;

use super::model::{BatteryReading, LockedTrap, NewEvent};
use crate::formatting::format_duration;
use crate::gateway::model::EventKind;
use crate::log::NewLogEntry;
use crate::log::model::LogDetails;
use crate::notifications::NewNotification;
use crate::notifications::model::NotificationKind;

#[derive(Default)]
pub struct Effects {
    pub notifications: Vec<NewNotification>,
    pub restored_trap_ids: Vec<Uuid>,
    /// Entries other than those of `notifications`.
    pub log_entries: Vec<NewLogEntry>,
}

/// `events` holds no duplicate and is in order of receipt. No "last" value moves backwards.
pub fn apply_events(traps: &mut [LockedTrap], events: &[NewEvent], now: DateTime<Utc>) -> Effects {
    let mut effects = Effects::default();
    for event in events {
        let trap = &mut traps[event.trap_index];
        record_signal(trap, now, &mut effects);
        if let Some(reading) = event.battery {
            record_battery(trap, reading, event.kind);
        }
        if event.kind == EventKind::Heartbeat || event.source.uplink.is_some() {
            trap.last_heartbeat_at = trap.last_heartbeat_at.max(Some(event.occurred_at));
        }
        if event.kind == EventKind::Activation {
            effects
                .notifications
                .push(record_activation(trap, event, now));
        }
    }
    effects
}

fn record_signal(trap: &mut LockedTrap, now: DateTime<Utc>, effects: &mut Effects) {
    if let Some(lost_at) = trap.signal_lost_at.take() {
        let silence = format_duration(now - trap.last_seen_at.unwrap_or(lost_at));
        let entry = NewLogEntry::for_trap(
            &trap.to_snapshot(),
            now,
            LogDetails::SignalRestored,
            "signal is back",
        );
        effects
            .log_entries
            .push(entry.with_detail(format!("Silent for {silence}")));
        effects.restored_trap_ids.push(trap.id);
        trap.has_visible_change = true;
    }
    trap.has_visible_change |= trap.last_seen_at.is_none();
    trap.last_seen_at = trap.last_seen_at.max(Some(now));
}

fn record_battery(trap: &mut LockedTrap, reading: BatteryReading, kind: EventKind) {
    if Some(reading.read_at) >= trap.battery_read_at {
        trap.has_visible_change |=
            kind == EventKind::Battery || trap.battery_pct != Some(reading.pct);
        trap.battery_pct = Some(reading.pct);
        trap.battery_read_at = Some(reading.read_at);
    }
}

fn record_activation(
    trap: &mut LockedTrap,
    event: &NewEvent,
    now: DateTime<Utc>,
) -> NewNotification {
    trap.counter += 1;
    trap.pending_activation_id = Some(event.id);
    trap.last_activation_id = Some(event.id);
    trap.last_activation_at = trap.last_activation_at.max(Some(event.occurred_at));
    trap.last_activation_received_at = trap.last_activation_received_at.max(Some(now));
    if trap.requires_emptying {
        let earlier_catch_at = trap.needs_emptying_since.unwrap_or(event.occurred_at);
        trap.needs_emptying_since = Some(earlier_catch_at.min(event.occurred_at));
    }
    NewNotification {
        id: event.id,
        kind: NotificationKind::Activation,
        trap: trap.to_snapshot(),
        occurred_at: event.occurred_at,
        counter: trap.counter,
        detail: format!("Counter {}", trap.counter),
        group_index: event.request_index,
    }
}
