//! Turns LoRaWAN uplinks into activations. A trap repeats its level or its cumulative counter in
//! every report, so only a change counts.

use super::model::{LockedTrap, NewEvent};
use crate::gateway::decoded_fields::DecodedFields;
use crate::trap_types::model::UplinkMapping;

/// A larger increase is more likely a corrupt value or a replaced device than that many catches.
const MAX_COUNTER_INCREASE: i64 = 100;
const MAX_UPLINK_PATHS: usize = 64;

#[derive(Clone, Copy, Debug, PartialEq)]
enum Report {
    Level { is_triggered: bool },
    Counter(i64),
}

/// Updates the traps' levels and baselines from the uplinks among `events`, and returns the
/// revealed activations.
pub fn apply_uplinks<'a>(traps: &mut [LockedTrap], events: &[NewEvent<'a>]) -> Vec<NewEvent<'a>> {
    let mut uplinks: Vec<_> = events
        .iter()
        .filter_map(|event| Some((event, event.source.uplink.as_ref()?)))
        .collect();
    // Concurrent requests are merged in arbitrary order.
    uplinks.sort_by_key(|(event, _)| event.occurred_at);

    let mut activations = Vec::new();
    for (event, fields) in uplinks {
        let trap = &mut traps[event.trap_index];
        record_paths(trap, fields);
        let report = trap
            .uplink_mapping
            .as_deref()
            .and_then(|mapping| read_report(mapping, fields));
        if let Some(report) = report.filter(|_| Some(event.occurred_at) >= trap.last_uplink_at) {
            trap.last_uplink_at = Some(event.occurred_at);
            activations.extend(
                (0..apply_report(trap, report)).map(|index| event.derive_activation(index)),
            );
        }
    }
    activations
}

/// The mapped field is recorded beyond the limit, because its absence is a detection problem.
fn record_paths(trap: &mut LockedTrap, fields: &DecodedFields) {
    let mapped_path = trap
        .uplink_mapping
        .as_deref()
        .and_then(UplinkMapping::get_detection_field);
    for (path, _) in fields.iter() {
        let is_mapped =
            mapped_path.is_some_and(|mapped_path| mapped_path.eq_ignore_ascii_case(path));
        let has_capacity = is_mapped || trap.uplink_paths.len() < MAX_UPLINK_PATHS;
        if has_capacity
            && !trap
                .uplink_paths
                .iter()
                .any(|known| known.eq_ignore_ascii_case(path))
        {
            trap.uplink_paths.push(path.to_owned());
            trap.has_visible_change = true;
        }
    }
}

/// Returns `None` when the uplink says nothing about activations.
fn read_report(mapping: &UplinkMapping, fields: &DecodedFields) -> Option<Report> {
    let value = fields.get(mapping.get_detection_field()?)?;
    if mapping.state_field.is_none() {
        return value
            .trim()
            .parse::<u32>()
            .ok()
            .map(|count| Report::Counter(count.into()));
    }
    mapping
        .read_level(value)
        .map(|is_triggered| Report::Level { is_triggered })
}

/// Returns the number of activations.
fn apply_report(trap: &mut LockedTrap, report: Report) -> i32 {
    match report {
        Report::Level { is_triggered } => {
            let was_triggered = trap.reported_triggered && !trap.rearmed;
            (trap.reported_triggered, trap.rearmed) = (is_triggered, false);
            (is_triggered && !was_triggered).into()
        }
        Report::Counter(count) => match trap
            .counter_baseline
            .replace(count)
            .map(|baseline| count - baseline)
        {
            None | Some(..=0) => 0,
            Some(increase @ ..=MAX_COUNTER_INCREASE) => increase as i32,
            Some(_) => 1,
        },
    }
}
