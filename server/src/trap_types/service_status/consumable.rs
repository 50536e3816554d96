//! The status of one consumable: the worst of its interval, its capacity and the reported battery.

use chrono::{DateTime, TimeDelta, Utc};

use super::model::{ConsumableStatus, DueStatus};
use crate::trap_types::model::{ConsumableKind, ConsumableRule};

pub const LOW_BATTERY_PCT: i32 = 15;
pub const ESTIMATE_WINDOW: TimeDelta = TimeDelta::days(30);
const DUE_SOON_PCT: i64 = 20;
const MIN_ACTIVATIONS_FOR_ESTIMATE: i64 = 3;

/// What visits and activations say about one consumable of one trap.
#[derive(Debug, Clone, Default)]
pub struct ConsumableHistory {
    pub changed_at: Option<DateTime<Utc>>,
    pub changed_by_name: Option<String>,
    /// Activations that occurred after the change, or since the trap's creation while there is
    /// none.
    pub activation_count: i64,
    /// Activations that occurred within `ESTIMATE_WINDOW`.
    pub recent_activation_count: i64,
}

/// A remaining amount out of a positive total, kept as integers so that the thresholds are exact.
#[derive(Clone, Copy)]
struct Measure {
    remaining: i64,
    total: i64,
    due_threshold: i64,
}

impl Measure {
    fn new(remaining: i64, total: i64) -> Self {
        Self {
            remaining: remaining.clamp(0, total),
            total,
            due_threshold: 0,
        }
    }

    fn from_battery_pct(battery_pct: i32) -> Self {
        Self {
            due_threshold: LOW_BATTERY_PCT.into(),
            ..Self::new(battery_pct.into(), 100)
        }
    }

    fn get_status(self) -> DueStatus {
        if self.remaining <= self.due_threshold {
            DueStatus::Due
        } else if self.remaining * 100 <= self.total * DUE_SOON_PCT {
            DueStatus::DueSoon
        } else {
            DueStatus::Ok
        }
    }

    /// Rounds up, so that only an exhausted measure reads 0.
    fn get_remaining_pct(self) -> i32 {
        ((self.remaining * 100 + self.total - 1) / self.total) as i32
    }
}

pub fn get_consumable_status(
    rule: &ConsumableRule,
    history: ConsumableHistory,
    trap_created_at: DateTime<Utc>,
    battery_pct: Option<i32>,
    now: DateTime<Utc>,
) -> ConsumableStatus {
    let started_at = history.changed_at.unwrap_or(trap_created_at);
    let due_at = rule
        .interval_days
        .map(|days| started_at + TimeDelta::days(days.into()));
    let interval = due_at.map(|due_at| {
        Measure::new(
            (due_at - now).num_milliseconds(),
            (due_at - started_at).num_milliseconds(),
        )
    });
    let capacity = rule
        .activation_capacity
        .map(i64::from)
        .map(|capacity| Measure::new(capacity - history.activation_count, capacity));
    let battery = battery_pct
        .filter(|_| rule.kind == ConsumableKind::Battery)
        .map(Measure::from_battery_pct);
    let measures = [interval, capacity, battery].into_iter().flatten();

    ConsumableStatus {
        kind: rule.kind,
        status: measures
            .clone()
            .map(Measure::get_status)
            .max()
            .unwrap_or(DueStatus::Ok),
        changed_at: history.changed_at,
        changed_by_name: history.changed_by_name,
        remaining_activations: capacity.map(|capacity| capacity.remaining as i32),
        due_at,
        estimated_empty_at: capacity.and_then(|capacity| {
            estimate_empty_time(capacity.remaining, history.recent_activation_count, now)
        }),
        remaining_pct: measures.map(Measure::get_remaining_pct).min(),
    }
}

fn estimate_empty_time(
    remaining_activations: i64,
    recent_activation_count: i64,
    now: DateTime<Utc>,
) -> Option<DateTime<Utc>> {
    (remaining_activations > 0 && recent_activation_count >= MIN_ACTIVATIONS_FOR_ESTIMATE).then(
        || {
            let seconds =
                ESTIMATE_WINDOW.num_seconds() * remaining_activations / recent_activation_count;
            now + TimeDelta::seconds(seconds)
        },
    )
}

#[cfg(test)]
mod tests {
    use super::*;

    const NOW: DateTime<Utc> = DateTime::from_timestamp(1_800_000_000, 0).unwrap();
    const GAS: ConsumableRule = ConsumableRule {
        kind: ConsumableKind::Gas,
        interval_days: None,
        activation_capacity: Some(24),
    };
    const BAIT: ConsumableRule = ConsumableRule {
        kind: ConsumableKind::Bait,
        interval_days: Some(30),
        activation_capacity: None,
    };
    const BATTERY: ConsumableRule = ConsumableRule {
        kind: ConsumableKind::Battery,
        interval_days: None,
        activation_capacity: None,
    };

    fn get_status_after(
        rule: &ConsumableRule,
        age_days: i64,
        activation_count: i64,
    ) -> ConsumableStatus {
        let history = ConsumableHistory {
            activation_count,
            recent_activation_count: activation_count,
            ..Default::default()
        };
        get_consumable_status(rule, history, NOW - TimeDelta::days(age_days), None, NOW)
    }

    fn get_battery_status(rule: &ConsumableRule, battery_pct: i32) -> DueStatus {
        get_consumable_status(
            rule,
            ConsumableHistory::default(),
            NOW,
            Some(battery_pct),
            NOW,
        )
        .status
    }

    #[test]
    fn capacity_is_due_soon_at_20_percent_and_due_at_zero() {
        let statuses = [19, 20, 23, 24].map(|count| get_status_after(&GAS, 0, count).status);
        assert_eq!(
            statuses,
            [
                DueStatus::Ok,
                DueStatus::DueSoon,
                DueStatus::DueSoon,
                DueStatus::Due
            ]
        );
    }

    #[test]
    fn interval_is_due_soon_at_20_percent_and_due_at_its_end() {
        let statuses = [23, 24, 29, 30].map(|days| get_status_after(&BAIT, days, 0).status);
        assert_eq!(
            statuses,
            [
                DueStatus::Ok,
                DueStatus::DueSoon,
                DueStatus::DueSoon,
                DueStatus::Due
            ]
        );
    }

    #[test]
    fn reported_battery_is_due_soon_at_20_percent_and_due_at_15() {
        let statuses =
            [21, 20, 16, 15].map(|battery_pct| get_battery_status(&BATTERY, battery_pct));
        assert_eq!(
            statuses,
            [
                DueStatus::Ok,
                DueStatus::DueSoon,
                DueStatus::DueSoon,
                DueStatus::Due
            ]
        );
    }

    #[test]
    fn reported_battery_does_not_affect_other_consumables() {
        assert_eq!(get_battery_status(&BAIT, 5), DueStatus::Ok);
    }

    #[test]
    fn remaining_activations_stop_at_zero() {
        let status = get_status_after(&GAS, 0, 30);
        assert_eq!(
            (status.remaining_activations, status.remaining_pct),
            (Some(0), Some(0))
        );
    }

    #[test]
    fn worst_measure_determines_status_and_percentage() {
        let rule = ConsumableRule {
            interval_days: Some(100),
            ..GAS
        };
        let status = get_status_after(&rule, 90, 6);
        assert_eq!(
            (status.status, status.remaining_pct),
            (DueStatus::DueSoon, Some(10))
        );
    }

    #[test]
    fn consumable_without_measures_is_ok_and_has_no_percentage() {
        let status = get_status_after(&BATTERY, 400, 400);
        assert_eq!((status.status, status.remaining_pct), (DueStatus::Ok, None));
    }

    #[test]
    fn estimate_extrapolates_the_recent_activation_rate() {
        let status = get_status_after(&GAS, 30, 18);
        assert_eq!(status.estimated_empty_at, Some(NOW + TimeDelta::days(10)));
    }

    #[test]
    fn estimate_requires_three_recent_activations() {
        let estimates = [2, 3].map(|count| {
            get_status_after(&GAS, 30, count)
                .estimated_empty_at
                .is_some()
        });
        assert_eq!(estimates, [false, true]);
    }
}
