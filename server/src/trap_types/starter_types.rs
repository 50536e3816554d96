//! The types that a new company starts with. The figures are editable defaults, not manufacturer
//! data.

use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::model::ConsumableKind::{Bait, Battery, Gas};
use super::model::{ConsumableKind, ConsumableRule, CreateTrapTypeRequest, TrapTypeIcon};
use super::queries::save_trap_type;

const INSPECTION_INTERVAL_DAYS: i32 = 30;

/// Gives a new company its own copy of the starter types, in the caller's transaction.
pub async fn create_starter_types(
    connection: &mut PgConnection,
    company_id: Uuid,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    for fields in list_starter_types() {
        save_trap_type(connection, company_id, Uuid::now_v7(), &fields, false, now).await?;
    }
    Ok(())
}

fn list_starter_types() -> Vec<CreateTrapTypeRequest> {
    use TrapTypeIcon as Icon;

    let battery = ConsumableRule {
        kind: Battery,
        interval_days: None,
        activation_capacity: None,
    };
    let bait = |interval_days| ConsumableRule {
        kind: Bait,
        interval_days: Some(interval_days),
        ..battery
    };
    let limit = |kind: ConsumableKind, capacity| ConsumableRule {
        kind,
        activation_capacity: Some(capacity),
        ..battery
    };

    // Name, icon, whether it requires emptying, consumables.
    let reporting_types = [
        ("Snap trap", Icon::Snap, true, vec![bait(30), battery]),
        (
            "CO₂ self-resetting trap",
            Icon::Gas,
            false,
            vec![bait(180), battery, limit(Gas, 24)],
        ),
        (
            "CO₂ single-catch trap",
            Icon::Gas,
            true,
            vec![battery, limit(Gas, 1)],
        ),
        (
            "Electric trap",
            Icon::Electric,
            true,
            vec![bait(30), limit(Battery, 50)],
        ),
        (
            "Multi-catch trap",
            Icon::MultiCatch,
            true,
            vec![bait(30), battery],
        ),
        ("Live-catch cage", Icon::Cage, true, vec![bait(7), battery]),
        ("Sewer trap", Icon::Sewer, false, vec![battery]),
    ];
    let inspected_types = [
        ("Bait station", Icon::BaitStation, false, vec![bait(28)]),
        ("Pheromone trap", Icon::Insect, false, vec![bait(60)]),
        ("Glue board", Icon::Glue, true, vec![]),
    ];

    let reporting_types = reporting_types.into_iter().map(|row| (row, None));
    let inspected_types = inspected_types
        .into_iter()
        .map(|row| (row, Some(INSPECTION_INTERVAL_DAYS)));
    reporting_types
        .chain(inspected_types)
        .map(
            |((name, icon, requires_emptying, consumables), inspection_interval_days)| {
                CreateTrapTypeRequest {
                    name: name.to_owned(),
                    icon,
                    requires_emptying,
                    consumables,
                    inspection_interval_days,
                    signal_timeout_min: None,
                    uplink_mapping: None,
                }
            },
        )
        .collect()
}
