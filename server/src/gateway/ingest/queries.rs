use std::collections::{BTreeSet, HashSet};

use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use sqlx::types::Json;
use uuid::Uuid;

use super::model::{LockedTrap, NewEvent};
use crate::database::collect_column;
use crate::gateway::model::EventKind;
use crate::trap_types::model::UplinkMapping;

/// Locks in ID order, because overlapping batches in any other order deadlock.
pub async fn lock_traps(
    connection: &mut PgConnection,
    company_id: Uuid,
    keys: &[&str],
) -> sqlx::Result<Vec<LockedTrap>> {
    // The joins are outside the locking query, so that they use the row version that was locked.
    sqlx::query_as!(
        LockedTrap,
        r#"WITH t AS MATERIALIZED (
               SELECT * FROM traps
               WHERE company_id = $1 AND hardware_key = ANY($2) AND deleted_at IS NULL
               ORDER BY id FOR NO KEY UPDATE
           )
           SELECT t.id, t.company_id, t.hardware_key AS "hardware_key!", t.label, t.customer_id,
                  c.name AS customer_name, t.site_id, s.name AS "site_name?", t.location_note, y.requires_emptying,
                  y.uplink_mapping AS "uplink_mapping: Json<UplinkMapping>", t.counter, t.pending_activation_id,
                  t.needs_emptying_since, t.last_activation_id, t.last_activation_at, t.last_activation_received_at,
                  t.last_heartbeat_at, t.last_seen_at, t.signal_lost_at, t.battery_pct, t.battery_read_at,
                  t.reported_triggered, t.rearmed, t.counter_baseline, t.last_uplink_at, t.uplink_paths,
                  false AS "has_visible_change!"
           FROM t
           JOIN customers c ON c.id = t.customer_id
           JOIN trap_types y ON y.id = t.type_id
           LEFT JOIN sites s ON s.id = t.site_id"#,
        company_id,
        keys as _,
    )
    .fetch_all(connection)
    .await
}

/// Inserts `events` and returns those that are not duplicates.
pub async fn insert_events<'a>(
    connection: &mut PgConnection,
    traps: &[LockedTrap],
    mut events: Vec<NewEvent<'a>>,
    received_at: DateTime<Utc>,
) -> sqlx::Result<Vec<NewEvent<'a>>> {
    if events.is_empty() {
        return Ok(events);
    }
    let get_trap = |event: &NewEvent| &traps[event.trap_index];
    let inserted_ids = sqlx::query_scalar!(
        "INSERT INTO trap_events (
             received_at, id, company_id, trap_id, customer_id, site_id, hardware_key, kind, device_time,
             activation_index, occurred_at, battery_pct, requires_emptying, payload)
         SELECT $1, * FROM unnest(
             $2::uuid[], $3::uuid[], $4::uuid[], $5::uuid[], $6::uuid[], $7::text[], $8::event_kind[],
             $9::timestamptz[], $10::int[], $11::timestamptz[], $12::int[], $13::bool[], $14::jsonb[])
         ON CONFLICT (company_id, device_time, hardware_key, kind, activation_index) DO NOTHING
         RETURNING id",
        received_at,
        &collect_column(&events, |event| event.id),
        &collect_column(&events, |event| get_trap(event).company_id),
        &collect_column(&events, |event| get_trap(event).id),
        &collect_column(&events, |event| get_trap(event).customer_id),
        collect_column(&events, |event| get_trap(event).site_id) as _,
        collect_column(&events, |event| event.source.hardware_key.as_str()) as _,
        collect_column(&events, |event| event.kind) as _,
        &collect_column(&events, |event| event.source.device_time),
        &collect_column(&events, |event| event.activation_index),
        &collect_column(&events, |event| event.occurred_at),
        collect_column(&events, |event| event.battery.map(|reading| reading.pct)) as _,
        &collect_column(&events, |event| event.kind == EventKind::Activation && get_trap(event).requires_emptying),
        collect_column(&events, |event| event.source.payload.as_ref().map(Json)) as _,
    )
    .fetch_all(connection)
    .await?;

    let inserted_ids: HashSet<_> = inserted_ids.into_iter().collect();
    events.retain(|event| inserted_ids.contains(&event.id));
    Ok(events)
}

/// Writes the traps that `events` belong to. `UPDATE ... FROM` applies one row per trap, so they
/// are folded first.
pub async fn update_traps(
    connection: &mut PgConnection,
    traps: &[LockedTrap],
    events: &[NewEvent<'_>],
) -> sqlx::Result<()> {
    let indexes: BTreeSet<_> = events.iter().map(|event| event.trap_index).collect();
    let traps: Vec<_> = indexes.into_iter().map(|index| &traps[index]).collect();
    if traps.is_empty() {
        return Ok(());
    }
    // unnest would flatten an array of arrays, so each trap's paths are one JSON value, and NULL
    // when unchanged.
    sqlx::query!(
        "UPDATE traps t SET
             counter = u.counter, pending_activation_id = u.pending_activation_id,
             needs_emptying_since = u.needs_emptying_since, last_activation_id = u.last_activation_id,
             last_activation_at = u.last_activation_at, last_activation_received_at = u.last_activation_received_at,
             last_heartbeat_at = u.last_heartbeat_at, last_seen_at = u.last_seen_at, signal_lost_at = NULL,
             monitoring_started_at = coalesce(t.monitoring_started_at, u.last_seen_at),
             battery_pct = u.battery_pct, battery_read_at = u.battery_read_at,
             reported_triggered = u.reported_triggered, rearmed = u.rearmed, counter_baseline = u.counter_baseline,
             last_uplink_at = u.last_uplink_at,
             uplink_paths = CASE WHEN u.uplink_paths IS NULL THEN t.uplink_paths
                                 ELSE ARRAY(SELECT jsonb_array_elements_text(u.uplink_paths)) END
         FROM unnest(
             $1::uuid[], $2::int[], $3::uuid[], $4::timestamptz[], $5::uuid[], $6::timestamptz[], $7::timestamptz[],
             $8::timestamptz[], $9::timestamptz[], $10::int[], $11::timestamptz[], $12::bool[], $13::bool[],
             $14::bigint[], $15::timestamptz[], $16::jsonb[]
         ) AS u (
             id, counter, pending_activation_id, needs_emptying_since, last_activation_id, last_activation_at,
             last_activation_received_at, last_heartbeat_at, last_seen_at, battery_pct, battery_read_at,
             reported_triggered, rearmed, counter_baseline, last_uplink_at, uplink_paths)
         WHERE t.id = u.id",
        &collect_column(&traps, |trap| trap.id),
        &collect_column(&traps, |trap| trap.counter),
        collect_column(&traps, |trap| trap.pending_activation_id) as _,
        collect_column(&traps, |trap| trap.needs_emptying_since) as _,
        collect_column(&traps, |trap| trap.last_activation_id) as _,
        collect_column(&traps, |trap| trap.last_activation_at) as _,
        collect_column(&traps, |trap| trap.last_activation_received_at) as _,
        collect_column(&traps, |trap| trap.last_heartbeat_at) as _,
        collect_column(&traps, |trap| trap.last_seen_at) as _,
        collect_column(&traps, |trap| trap.battery_pct) as _,
        collect_column(&traps, |trap| trap.battery_read_at) as _,
        &collect_column(&traps, |trap| trap.reported_triggered),
        &collect_column(&traps, |trap| trap.rearmed),
        collect_column(&traps, |trap| trap.counter_baseline) as _,
        collect_column(&traps, |trap| trap.last_uplink_at) as _,
        collect_column(&traps, |trap| trap.has_visible_change.then_some(Json(&trap.uplink_paths))) as _,
    )
    .execute(connection)
    .await?;
    Ok(())
}
