use std::collections::HashMap;

use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::consumable::{ConsumableHistory, ESTIMATE_WINDOW};
use super::model::{ServiceFacts, ServiceStatus};
use super::needs::{ServiceHistory, ServiceRules, get_service_status};
use crate::database::collect_column;
use crate::trap_types::model::ConsumableKind;
use crate::trap_types::queries::list_trap_types;
use crate::visits::model::ServiceActionKind;

/// One consumable whose history a trap's status needs.
struct ConsumableLookup {
    trap_index: usize,
    kind: ConsumableKind,
    has_capacity: bool,
}

/// Returns one status per element of `traps`, in the same order.
pub async fn load_service_statuses(
    connection: &mut PgConnection,
    company_id: Uuid,
    traps: &[ServiceFacts],
    now: DateTime<Utc>,
) -> sqlx::Result<Vec<ServiceStatus>> {
    let rules_by_type_id: HashMap<_, _> = list_trap_types(connection, company_id, None, None, None)
        .await?
        .into_iter()
        .map(|trap_type| {
            let inspection_interval_days = trap_type.inspection_interval_days;
            (
                trap_type.id,
                ServiceRules {
                    consumables: trap_type.consumables.0,
                    inspection_interval_days,
                },
            )
        })
        .collect();
    let rules = collect_column(traps, |trap| &rules_by_type_id[&trap.type_id]);

    let mut histories = load_last_visits(connection, traps).await?;
    let lookups: Vec<_> = (0..traps.len())
        .flat_map(|index| list_lookups(index, &traps[index], rules[index]))
        .collect();
    for (lookup, history) in lookups
        .iter()
        .zip(load_consumables(connection, traps, &lookups, now).await?)
    {
        histories[lookup.trap_index]
            .consumables
            .push((lookup.kind, history));
    }
    Ok((0..traps.len())
        .map(|index| get_service_status(&traps[index], rules[index], &histories[index], now))
        .collect())
}

fn list_lookups(
    trap_index: usize,
    trap: &ServiceFacts,
    rules: &ServiceRules,
) -> Vec<ConsumableLookup> {
    let mut lookups = collect_column(&rules.consumables, |rule| ConsumableLookup {
        trap_index,
        kind: rule.kind,
        has_capacity: rule.activation_capacity.is_some(),
    });
    // A battery change hides an earlier reading even when the type lists no battery.
    if trap.battery_pct.is_some()
        && lookups
            .iter()
            .all(|lookup| lookup.kind != ConsumableKind::Battery)
    {
        lookups.push(ConsumableLookup {
            trap_index,
            kind: ConsumableKind::Battery,
            has_capacity: false,
        });
    }
    lookups
}

async fn load_last_visits(
    connection: &mut PgConnection,
    traps: &[ServiceFacts],
) -> sqlx::Result<Vec<ServiceHistory>> {
    let last_visit_times = sqlx::query_scalar!(
        "SELECT (SELECT max(at) FROM visit_traps WHERE trap_id = trap.id AND NOT voided)
         FROM unnest($1::uuid[]) WITH ORDINALITY AS trap (id, index)
         ORDER BY index",
        &collect_column(traps, |trap| trap.trap_id),
    )
    .fetch_all(connection)
    .await?;
    Ok(collect_column(&last_visit_times, |&last_visit_at| {
        ServiceHistory {
            last_visit_at,
            consumables: Vec::new(),
        }
    }))
}

/// Returns one history per lookup, in the same order. Activations are counted only where there is a
/// capacity.
async fn load_consumables(
    connection: &mut PgConnection,
    traps: &[ServiceFacts],
    lookups: &[ConsumableLookup],
    now: DateTime<Utc>,
) -> sqlx::Result<Vec<ConsumableHistory>> {
    sqlx::query_as!(
        ConsumableHistory,
        r#"SELECT change.at AS "changed_at?",
                  (SELECT user_name FROM visits WHERE id = change.visit_id) AS changed_by_name,
                  (SELECT count(*) FROM trap_events
                   WHERE lookup.has_capacity AND trap_id = lookup.trap_id AND kind = 'activation'
                     AND occurred_at >= coalesce(change.at + interval '1 microsecond', lookup.created_at)
                  ) AS "activation_count!",
                  (SELECT count(*) FROM trap_events
                   WHERE lookup.has_capacity AND trap_id = lookup.trap_id AND kind = 'activation' AND occurred_at > $5
                  ) AS "recent_activation_count!"
           FROM unnest($1::uuid[], $2::timestamptz[], $3::service_action_kind[], $4::boolean[])
               WITH ORDINALITY AS lookup (trap_id, created_at, action, has_capacity, index)
           LEFT JOIN LATERAL (
               SELECT at, visit_id FROM service_actions
               WHERE trap_id = lookup.trap_id AND action = lookup.action AND NOT voided
               ORDER BY at DESC LIMIT 1
           ) change ON true
           ORDER BY index"#,
        &collect_column(lookups, |lookup| traps[lookup.trap_index].trap_id),
        &collect_column(lookups, |lookup| traps[lookup.trap_index].created_at),
        collect_column(lookups, |lookup| ServiceActionKind::from(lookup.kind)) as _,
        &collect_column(lookups, |lookup| lookup.has_capacity),
        now - ESTIMATE_WINDOW,
    )
    .fetch_all(connection)
    .await
}
