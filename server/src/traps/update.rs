use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::hardware_id::normalize_hardware_id;
use super::log_entries::{TrapVersion, describe_update};
use super::model::TrapFields;
use super::queries::{lock_row, lock_trap_and_holder, require_row};
use super::references::{check_site_customer, lock_customer, lock_site, require_active_type};
use super::requests::TrapPatch;
use super::snapshot::load_snapshot;
use super::uplink_state::reconcile_uplink_state;
use crate::auth::CurrentUser;
use crate::database::violates_constraint;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::gateway::quarantine::delete_quarantined_device;
use crate::http::FieldErrorCode;
use crate::log::model::LogDetails;
use crate::log::{NewLogEntry, append_entries};
use crate::trap_types::require_trap_type;

/// What a write changed, for live updates after its commit.
#[derive(Default)]
pub struct ChangedTraps {
    pub trap_ids: Vec<Uuid>,
    pub quarantine_changed: bool,
}

impl From<Vec<Uuid>> for ChangedTraps {
    fn from(trap_ids: Vec<Uuid>) -> Self {
        Self {
            trap_ids,
            quarantine_changed: false,
        }
    }
}

pub async fn update_trap(
    connection: &mut PgConnection,
    user: &CurrentUser,
    id: Uuid,
    patch: TrapPatch,
    now: DateTime<Utc>,
) -> ApiResult<ChangedTraps> {
    if let Some(customer_id) = patch.customer_id {
        lock_customer(connection, user.company_id, customer_id).await?;
    }
    let site_customer_id = lock_site(connection, user.company_id, patch.site_id.flatten()).await?;
    let hardware_key = patch
        .hardware_id
        .clone()
        .flatten()
        .as_deref()
        .map(normalize_hardware_id);
    let holder_id = lock_trap_and_holder(
        connection,
        user.company_id,
        Some(id),
        hardware_key.as_deref(),
    )
    .await?;

    let old = require_row(connection, user.company_id, id)
        .await?
        .to_fields();
    let move_hardware_id = patch.move_hardware_id;
    let new = patch.apply_to(old.clone());
    check_site_customer(site_customer_id, new.customer_id)?;

    let mut changed = match hardware_key {
        Some(key) => {
            claim_hardware_id(connection, user, &key, holder_id, move_hardware_id, now).await?
        }
        None => ChangedTraps::default(),
    };
    save_fields(connection, user, id, old, new, now).await?;
    changed.trap_ids.push(id);
    Ok(changed)
}

pub async fn delete_trap(
    connection: &mut PgConnection,
    user: &CurrentUser,
    id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    lock_row(connection, user.company_id, id).await?;
    sqlx::query!("UPDATE traps SET deleted_at = $2 WHERE id = $1", id, now)
        .execute(&mut *connection)
        .await?;
    let trap = load_snapshot(connection, id).await?;
    let entry =
        NewLogEntry::for_trap(&trap, now, LogDetails::TrapDeleted, "deleted").with_user(user);
    Ok(append_entries(connection, &[entry], now).await?)
}

/// Frees `hardware_key` for another trap: takes it from its locked holder, if allowed, and from the
/// quarantine.
pub async fn claim_hardware_id(
    connection: &mut PgConnection,
    user: &CurrentUser,
    hardware_key: &str,
    holder_id: Option<Uuid>,
    move_hardware_id: bool,
    now: DateTime<Utc>,
) -> ApiResult<ChangedTraps> {
    if let Some(holder_id) = holder_id {
        if !move_hardware_id {
            return Err(reject_taken_hardware_id(Some(holder_id)));
        }
        let old = require_row(connection, user.company_id, holder_id)
            .await?
            .to_fields();
        let new = TrapFields {
            hardware_id: None,
            ..old.clone()
        };
        save_fields(connection, user, holder_id, old, new, now).await?;
    }
    Ok(ChangedTraps {
        trap_ids: holder_id.into_iter().collect(),
        quarantine_changed: delete_quarantined_device(connection, user.company_id, hardware_key)
            .await?,
    })
}

/// Writes and logs the differences between `old` and `new`. The caller holds the trap's lock.
async fn save_fields(
    connection: &mut PgConnection,
    user: &CurrentUser,
    id: Uuid,
    old: TrapFields,
    new: TrapFields,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let mut new_type_name = None;
    if old.type_id != new.type_id {
        let old_type = require_trap_type(connection, user.company_id, old.type_id).await?;
        let new_type = require_active_type(connection, user.company_id, new.type_id).await?;
        reconcile_uplink_state(
            connection,
            &[id],
            old_type.uplink_mapping.as_deref(),
            new_type.uplink_mapping.as_deref(),
        )
        .await?;
        new_type_name = Some(new_type.name);
    }
    if old.get_hardware_key() != new.get_hardware_key() {
        clear_device_state(connection, id).await?;
    }
    let before = TrapVersion {
        fields: old,
        snapshot: load_snapshot(connection, id).await?,
    };
    sqlx::query!(
        "UPDATE traps SET
             customer_id = $2, site_id = $3, type_id = $4, label = $5, hardware_id = $6, hardware_key = $7,
             lat = $8, lng = $9, location_note = $10,
             assigned_at = CASE WHEN (customer_id, site_id) IS DISTINCT FROM ($2, $3) THEN $11 ELSE assigned_at END,
             monitoring_started_at = coalesce(monitoring_started_at, $12)
         WHERE id = $1",
        id,
        new.customer_id,
        new.site_id,
        new.type_id,
        new.label,
        new.hardware_id,
        new.get_hardware_key(),
        new.position.map(|position| position.lat),
        new.position.map(|position| position.lng),
        new.location_note,
        now,
        new.expects_signal().then_some(now),
    )
    .execute(&mut *connection)
    .await
    .map_err(map_conflict)?;

    let after = TrapVersion {
        fields: new,
        snapshot: load_snapshot(connection, id).await?,
    };
    let entries = describe_update(&before, &after, new_type_name.as_deref(), now);
    let entries: Vec<_> = entries
        .into_iter()
        .map(|entry| entry.with_user(user))
        .collect();
    Ok(append_entries(connection, &entries, now).await?)
}

/// Forgets what the previous device reported. The counter, the history and a pending activation
/// stay with the trap.
async fn clear_device_state(connection: &mut PgConnection, id: Uuid) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE traps SET
             last_heartbeat_at = NULL, last_seen_at = NULL, monitoring_started_at = NULL, signal_lost_at = NULL,
             battery_pct = NULL, battery_read_at = NULL, reported_triggered = false, counter_baseline = NULL,
             last_uplink_at = NULL, rearmed = false, uplink_paths = '{}'
         WHERE id = $1",
        id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub fn map_conflict(error: sqlx::Error) -> ApiError {
    if violates_constraint(&error, "traps_label_key") {
        reject_taken_label(["label".to_owned()])
    } else if violates_constraint(&error, "traps_hardware_key") {
        reject_taken_hardware_id(None)
    } else {
        error.into()
    }
}

pub fn reject_taken_label(fields: impl IntoIterator<Item = String>) -> ApiError {
    let error = ApiError::new(
        ErrorCode::LabelTaken,
        "another trap of this customer has this label",
    );
    fields.into_iter().fold(error, |error, field| {
        error.with_field(&field, FieldErrorCode::Taken)
    })
}

fn reject_taken_hardware_id(holder_id: Option<Uuid>) -> ApiError {
    let message = "another trap has this hardwareId; set moveHardwareId to take it over";
    let mut error = ApiError::new(ErrorCode::HardwareIdTaken, message)
        .with_field("hardwareId", FieldErrorCode::Taken);
    error.body.conflicting_trap_id = holder_id;
    error
}
