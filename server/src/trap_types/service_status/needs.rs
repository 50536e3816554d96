//! Combines a trap's facts, type and service history into its service status.

use std::cmp::Reverse;

use chrono::{DateTime, TimeDelta, Utc};

use super::consumable::{ConsumableHistory, LOW_BATTERY_PCT, get_consumable_status};
use super::model::{
    ConsumableStatus, DueStatus, ServiceFacts, ServiceNeed, ServiceNeedKind, ServiceStatus,
};
use crate::trap_types::model::{ConsumableKind, ConsumableRule};

/// What a trap's type asks for.
#[derive(Debug, Clone, Default)]
pub struct ServiceRules {
    pub consumables: Vec<ConsumableRule>,
    pub inspection_interval_days: Option<i32>,
}

/// What visits that are not void, and activations, say about one trap.
#[derive(Debug, Default)]
pub struct ServiceHistory {
    pub last_visit_at: Option<DateTime<Utc>>,
    pub consumables: Vec<(ConsumableKind, ConsumableHistory)>,
}

impl ServiceHistory {
    fn get_consumable(&self, kind: ConsumableKind) -> ConsumableHistory {
        let consumable = self
            .consumables
            .iter()
            .find(|(candidate, _)| *candidate == kind);
        consumable
            .map(|(_, history)| history.clone())
            .unwrap_or_default()
    }
}

pub fn get_service_status(
    trap: &ServiceFacts,
    rules: &ServiceRules,
    history: &ServiceHistory,
    now: DateTime<Utc>,
) -> ServiceStatus {
    // A reading from before the latest battery change describes the old battery.
    let battery_changed_at = history.get_consumable(ConsumableKind::Battery).changed_at;
    let battery_pct = trap
        .battery_pct
        .filter(|_| trap.battery_read_at > battery_changed_at);
    let consumables = rules.consumables.iter().map(|rule| {
        get_consumable_status(
            rule,
            history.get_consumable(rule.kind),
            trap.created_at,
            battery_pct,
            now,
        )
    });
    let inspection_due_at = rules.inspection_interval_days.map(|days| {
        history.last_visit_at.unwrap_or(trap.created_at) + TimeDelta::days(days.into())
    });

    let mut status = ServiceStatus {
        battery_pct,
        battery_low: battery_pct.is_some_and(|battery_pct| battery_pct <= LOW_BATTERY_PCT),
        last_visit_at: history.last_visit_at,
        inspection_due_at,
        consumables: consumables.collect(),
        service_needs: Vec::new(),
    };
    status.service_needs = list_service_needs(trap, &status, now);
    status
}

fn list_service_needs(
    trap: &ServiceFacts,
    status: &ServiceStatus,
    now: DateTime<Utc>,
) -> Vec<ServiceNeed> {
    let overdue_inspection_at = status.inspection_due_at.filter(|due_at| *due_at <= now);
    // A low battery needs a visit even when the trap's type lists no battery.
    let has_unlisted_low_battery = status.battery_low
        && status
            .consumables
            .iter()
            .all(|consumable| consumable.kind != ConsumableKind::Battery);
    let conditions = [
        (
            ServiceNeedKind::Emptying,
            trap.needs_emptying_since.is_some(),
            trap.needs_emptying_since,
        ),
        (ServiceNeedKind::Detection, trap.has_detection_problem, None),
        (
            ServiceNeedKind::NoSignal,
            trap.signal_lost_at.is_some(),
            trap.signal_lost_at,
        ),
        (ServiceNeedKind::Battery, has_unlisted_low_battery, None),
        (
            ServiceNeedKind::Inspection,
            overdue_inspection_at.is_some(),
            overdue_inspection_at,
        ),
    ];

    let mut needs: Vec<ServiceNeed> = conditions
        .into_iter()
        .filter(|(_, is_needed, _)| *is_needed)
        .map(|(kind, _, at)| ServiceNeed {
            kind,
            status: DueStatus::Due,
            at,
        })
        .chain(
            status
                .consumables
                .iter()
                .filter_map(|consumable| get_consumable_need(consumable, now)),
        )
        .collect();
    needs.sort_by_key(|need| (Reverse(need.status), need.kind));
    needs
}

fn get_consumable_need(consumable: &ConsumableStatus, now: DateTime<Utc>) -> Option<ServiceNeed> {
    let earliest_end = [consumable.due_at, consumable.estimated_empty_at]
        .into_iter()
        .flatten()
        .min();
    let at = match consumable.status {
        DueStatus::Ok => return None,
        DueStatus::DueSoon => earliest_end,
        // An exhausted capacity or a low battery is due now, whatever the interval says.
        DueStatus::Due => earliest_end.filter(|end| *end <= now),
    };
    Some(ServiceNeed {
        kind: consumable.kind.into(),
        status: consumable.status,
        at,
    })
}

#[cfg(test)]
mod tests {
    use uuid::Uuid;

    use super::*;

    const NOW: DateTime<Utc> = DateTime::from_timestamp(1_800_000_000, 0).unwrap();

    fn subtract_days(days: i64) -> DateTime<Utc> {
        NOW - TimeDelta::days(days)
    }

    fn build_trap() -> ServiceFacts {
        ServiceFacts {
            trap_id: Uuid::nil(),
            type_id: Uuid::nil(),
            created_at: subtract_days(30),
            battery_pct: None,
            battery_read_at: None,
            needs_emptying_since: None,
            signal_lost_at: None,
            has_detection_problem: false,
        }
    }

    fn build_low_battery_trap() -> ServiceFacts {
        ServiceFacts {
            battery_pct: Some(9),
            battery_read_at: Some(subtract_days(2)),
            ..build_trap()
        }
    }

    fn build_inspection_rules() -> ServiceRules {
        ServiceRules {
            inspection_interval_days: Some(30),
            ..ServiceRules::default()
        }
    }

    fn list_need_kinds(
        trap: &ServiceFacts,
        rules: &ServiceRules,
        history: &ServiceHistory,
    ) -> Vec<ServiceNeedKind> {
        let status = get_service_status(trap, rules, history, NOW);
        status.service_needs.iter().map(|need| need.kind).collect()
    }

    #[test]
    fn inspection_is_due_one_interval_after_creation() {
        let kinds = list_need_kinds(
            &build_trap(),
            &build_inspection_rules(),
            &ServiceHistory::default(),
        );
        assert_eq!(kinds, [ServiceNeedKind::Inspection]);
    }

    #[test]
    fn visit_restarts_the_inspection_interval() {
        let history = ServiceHistory {
            last_visit_at: Some(subtract_days(29)),
            ..ServiceHistory::default()
        };
        assert_eq!(
            list_need_kinds(&build_trap(), &build_inspection_rules(), &history),
            []
        );
    }

    #[test]
    fn battery_reading_counts_only_after_the_latest_change() {
        let readings = [3, 2, 1].map(|days| {
            let battery = ConsumableHistory {
                changed_at: Some(subtract_days(days)),
                ..Default::default()
            };
            let history = ServiceHistory {
                consumables: vec![(ConsumableKind::Battery, battery)],
                last_visit_at: None,
            };
            get_service_status(
                &build_low_battery_trap(),
                &ServiceRules::default(),
                &history,
                NOW,
            )
            .battery_pct
        });
        assert_eq!(readings, [Some(9), None, None]);
    }

    #[test]
    fn low_battery_is_a_need_when_the_type_lists_no_battery() {
        let kinds = list_need_kinds(
            &build_low_battery_trap(),
            &ServiceRules::default(),
            &ServiceHistory::default(),
        );
        assert_eq!(kinds, [ServiceNeedKind::Battery]);
    }

    #[test]
    fn needs_are_ordered_by_status_and_then_by_kind() {
        let trap = ServiceFacts {
            needs_emptying_since: Some(NOW),
            signal_lost_at: Some(NOW),
            ..build_trap()
        };
        let gas = ConsumableRule {
            kind: ConsumableKind::Gas,
            interval_days: Some(31),
            activation_capacity: None,
        };
        let rules = ServiceRules {
            consumables: vec![gas],
            ..build_inspection_rules()
        };
        assert_eq!(
            list_need_kinds(&trap, &rules, &ServiceHistory::default()),
            [
                ServiceNeedKind::Emptying,
                ServiceNeedKind::NoSignal,
                ServiceNeedKind::Inspection,
                ServiceNeedKind::Gas
            ]
        );
    }
}
