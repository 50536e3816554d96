use std::collections::HashMap;

use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::log_entries::describe_creation;
use super::model::TrapFields;
use super::queries::lock_trap_and_holder;
use super::references::{check_site_customer, lock_customer, lock_site, require_active_type};
use super::snapshot::load_snapshots;
use super::update::{ChangedTraps, claim_hardware_id, map_conflict, reject_taken_label};
use crate::auth::CurrentUser;
use crate::database::collect_column;
use crate::error::ApiResult;
use crate::log::append_entries;

pub async fn create_trap(
    connection: &mut PgConnection,
    user: &CurrentUser,
    fields: TrapFields,
    move_hardware_id: bool,
    now: DateTime<Utc>,
) -> ApiResult<(Uuid, ChangedTraps)> {
    let type_name = check_references(connection, user.company_id, &fields).await?;
    let mut changed = ChangedTraps::default();
    if let Some(hardware_key) = fields.get_hardware_key() {
        let holder_id =
            lock_trap_and_holder(connection, user.company_id, None, Some(&hardware_key)).await?;
        changed = claim_hardware_id(
            connection,
            user,
            &hardware_key,
            holder_id,
            move_hardware_id,
            now,
        )
        .await?;
    }
    let id = insert_traps(
        connection,
        user,
        &[fields],
        &type_name,
        |_| "label".to_owned(),
        now,
    )
    .await?[0];
    changed.trap_ids.push(id);
    Ok((id, changed))
}

/// `traps` is not empty, and its elements differ only in their labels.
pub async fn create_trap_batch(
    connection: &mut PgConnection,
    user: &CurrentUser,
    traps: &[TrapFields],
    now: DateTime<Utc>,
) -> ApiResult<Vec<Uuid>> {
    let type_name = check_references(connection, user.company_id, &traps[0]).await?;
    insert_traps(
        connection,
        user,
        traps,
        &type_name,
        |index| format!("labels[{index}]"),
        now,
    )
    .await
}

/// Returns the name of the trap's type.
async fn check_references(
    connection: &mut PgConnection,
    company_id: Uuid,
    fields: &TrapFields,
) -> ApiResult<String> {
    lock_customer(connection, company_id, fields.customer_id).await?;
    check_site_customer(
        lock_site(connection, company_id, fields.site_id).await?,
        fields.customer_id,
    )?;
    Ok(require_active_type(connection, company_id, fields.type_id)
        .await?
        .name)
}

async fn insert_traps(
    connection: &mut PgConnection,
    user: &CurrentUser,
    traps: &[TrapFields],
    type_name: &str,
    get_label_field: impl Fn(usize) -> String,
    now: DateTime<Utc>,
) -> ApiResult<Vec<Uuid>> {
    let ids = collect_column(traps, |_| Uuid::now_v7());
    let inserted_ids = sqlx::query_scalar!(
        "INSERT INTO traps (
             company_id, created_at, assigned_at, counter_since, id, customer_id, site_id, type_id, label,
             hardware_id, hardware_key, lat, lng, location_note, monitoring_started_at)
         SELECT $1, $2, $2, $2, * FROM unnest(
             $3::uuid[], $4::uuid[], $5::uuid[], $6::uuid[], $7::text[], $8::text[], $9::text[], $10::float8[],
             $11::float8[], $12::text[], $13::timestamptz[])
         ON CONFLICT (customer_id, lower(label)) WHERE deleted_at IS NULL DO NOTHING
         RETURNING id",
        user.company_id,
        now,
        &ids,
        &collect_column(traps, |trap| trap.customer_id),
        collect_column(traps, |trap| trap.site_id) as _,
        &collect_column(traps, |trap| trap.type_id),
        collect_column(traps, |trap| trap.label.as_str()) as _,
        collect_column(traps, |trap| trap.hardware_id.as_deref()) as _,
        collect_column(traps, TrapFields::get_hardware_key) as _,
        collect_column(traps, |trap| trap.position.map(|position| position.lat)) as _,
        collect_column(traps, |trap| trap.position.map(|position| position.lng)) as _,
        collect_column(traps, |trap| trap.location_note.as_deref()) as _,
        collect_column(traps, |trap| trap.expects_signal().then_some(now)) as _,
    )
    .fetch_all(&mut *connection)
    .await
    .map_err(map_conflict)?;

    if inserted_ids.len() < ids.len() {
        let skipped_indexes = (0..ids.len()).filter(|&index| !inserted_ids.contains(&ids[index]));
        return Err(reject_taken_label(skipped_indexes.map(get_label_field)));
    }

    let fields_by_id: HashMap<_, _> = ids.iter().zip(traps).collect();
    let entries: Vec<_> = load_snapshots(connection, &ids)
        .await?
        .iter()
        .map(|trap| describe_creation(trap, fields_by_id[&trap.id], type_name, now).with_user(user))
        .collect();
    append_entries(connection, &entries, now).await?;
    Ok(ids)
}
