//! The log entries of a trap's creation and edits.

use chrono::{DateTime, Utc};

use super::model::{Position, TrapFields};
use super::snapshot::TrapSnapshot;
use crate::formatting::join_present;
use crate::log::NewLogEntry;
use crate::log::model::LogDetails;

pub fn describe_creation(
    trap: &TrapSnapshot,
    fields: &TrapFields,
    type_name: &str,
    at: DateTime<Utc>,
) -> NewLogEntry {
    let facts = [
        Some(type_name.to_owned()),
        fields
            .hardware_id
            .as_ref()
            .map(|id| format!("hardware ID {id}")),
        fields.position.map(|position| format!("at {position}")),
    ];
    NewLogEntry::for_trap(trap, at, LogDetails::TrapCreated, "added")
        .with_detail(join_present(facts, ", "))
}

pub struct TrapVersion {
    pub fields: TrapFields,
    pub snapshot: TrapSnapshot,
}

/// `new_type_name` is set when the type changed. No entry names another customer, because customers
/// get exports.
pub fn describe_update(
    before: &TrapVersion,
    after: &TrapVersion,
    new_type_name: Option<&str>,
    at: DateTime<Utc>,
) -> Vec<NewLogEntry> {
    let (old, new) = (&before.fields, &after.fields);
    let describe_value = |name: &str, value: Option<&str>| match value {
        Some(value) => format!("{name} set to {value}"),
        None => format!("{name} removed"),
    };
    let changes = [
        (old.label != new.label).then(|| format!("Renamed from {}", old.label)),
        new_type_name.map(|name| describe_value("Type", Some(name))),
        (old.hardware_id != new.hardware_id)
            .then(|| describe_value("Hardware ID", new.hardware_id.as_deref())),
        (old.site_id != new.site_id)
            .then(|| describe_value("Site", after.snapshot.site_name.as_deref())),
        (old.location_note != new.location_note)
            .then(|| describe_value("Location", new.location_note.as_deref())),
    ];
    let detail = join_present(changes, "; ");

    let build_entry =
        |trap, predicate| NewLogEntry::for_trap(trap, at, LogDetails::TrapUpdated, predicate);
    let mut entries = Vec::new();
    if old.customer_id != new.customer_id {
        entries.push(build_entry(&before.snapshot, "moved to another customer"));
        entries
            .push(build_entry(&after.snapshot, "moved from another customer").with_detail(detail));
    } else if detail.is_some() {
        entries.push(build_entry(&after.snapshot, "edited").with_detail(detail));
    }
    entries.extend(describe_position_change(
        &after.snapshot,
        old.position,
        new.position,
        at,
    ));
    entries
}

fn describe_position_change(
    trap: &TrapSnapshot,
    from: Option<Position>,
    to: Option<Position>,
    at: DateTime<Utc>,
) -> Option<NewLogEntry> {
    let (predicate, detail) = match (from, to) {
        (Some(from), Some(to)) if from != to => (
            format!("moved {}", format_distance(from.measure_meters_to(to))),
            format!("From {from} to {to}"),
        ),
        (None, Some(to)) => ("placed".to_owned(), format!("At {to}")),
        (Some(from), None) => ("taken off the map".to_owned(), format!("Was at {from}")),
        _ => return None,
    };
    Some(
        NewLogEntry::for_trap(
            trap,
            at,
            LogDetails::PositionChanged { from, to },
            &predicate,
        )
        .with_detail(detail),
    )
}

fn format_distance(meters: f64) -> String {
    match meters {
        ..1.0 => "under 1 m".to_owned(),
        ..999.5 => format!("{meters:.0} m"),
        _ => format!("{:.1} km", meters / 1_000.0),
    }
}
