//! Derives the API's [`Trap`] from the stored facts.

use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::model::{DetectionProblem, Monitoring, Trap, TrapState};
use super::queries::{TrapRow, load_rows};
use crate::error::{ApiError, ApiResult};
use crate::trap_types::service_status::{ServiceFacts, ServiceStatus, load_service_statuses};

/// Returns the company's traps among `ids`, deleted ones included, in label order.
pub async fn load_traps(
    connection: &mut PgConnection,
    company_id: Uuid,
    ids: &[Uuid],
    now: DateTime<Utc>,
) -> sqlx::Result<Vec<Trap>> {
    let rows = load_rows(connection, company_id, ids).await?;
    let facts: Vec<_> = rows.iter().map(collect_service_facts).collect();
    let statuses = load_service_statuses(connection, company_id, &facts, now).await?;
    Ok(rows
        .into_iter()
        .zip(statuses)
        .map(|(row, status)| build_trap(row, status))
        .collect())
}

pub async fn require_trap(
    connection: &mut PgConnection,
    company_id: Uuid,
    id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<Trap> {
    let trap = load_traps(connection, company_id, &[id], now).await?.pop();
    trap.filter(|trap| !trap.deleted)
        .ok_or_else(|| ApiError::not_found("trap", id))
}

fn derive_state(row: &TrapRow) -> TrapState {
    if row.pending_activation_id.is_some() {
        TrapState::Activated
    } else if row.signal_lost_at.is_some() {
        TrapState::NoSignal
    } else if row.lat.is_none() {
        TrapState::Unplaced
    } else {
        TrapState::Ok
    }
}

fn derive_monitoring(row: &TrapRow) -> Monitoring {
    match (&row.hardware_id, row.last_seen_at) {
        (None, _) => Monitoring::Manual,
        (Some(_), None) => Monitoring::Waiting,
        (Some(_), Some(_)) => Monitoring::Reporting,
    }
}

fn derive_detection_problem(row: &TrapRow) -> Option<DetectionProblem> {
    if row.uplink_paths.is_empty() {
        return None;
    }
    let Some(mapped_path) = row
        .uplink_mapping
        .as_ref()
        .and_then(|mapping| mapping.get_detection_field())
    else {
        return Some(DetectionProblem::NoMapping);
    };
    let has_appeared = row
        .uplink_paths
        .iter()
        .any(|path| path.eq_ignore_ascii_case(mapped_path));
    (!has_appeared).then_some(DetectionProblem::FieldMissing)
}

fn collect_service_facts(row: &TrapRow) -> ServiceFacts {
    ServiceFacts {
        trap_id: row.id,
        type_id: row.type_id,
        created_at: row.created_at,
        battery_pct: row.battery_pct,
        battery_read_at: row.battery_read_at,
        needs_emptying_since: row.needs_emptying_since,
        signal_lost_at: row.signal_lost_at,
        has_detection_problem: derive_detection_problem(row).is_some(),
    }
}

fn build_trap(row: TrapRow, status: ServiceStatus) -> Trap {
    Trap {
        state: derive_state(&row),
        monitoring: derive_monitoring(&row),
        detection_problem: derive_detection_problem(&row),
        id: row.id,
        company_id: row.company_id,
        customer_id: row.customer_id,
        site_id: row.site_id,
        type_id: row.type_id,
        label: row.label,
        hardware_id: row.hardware_id,
        lat: row.lat,
        lng: row.lng,
        location_note: row.location_note,
        counter: row.counter,
        counter_since: row.counter_since,
        battery_pct: status.battery_pct,
        battery_low: status.battery_low,
        last_heartbeat_at: row.last_heartbeat_at,
        last_seen_at: row.last_seen_at,
        last_activation_at: row.last_activation_at,
        last_activation_received_at: row.last_activation_received_at,
        signal_lost_at: row.signal_lost_at,
        needs_emptying_since: row.needs_emptying_since,
        last_visit_at: status.last_visit_at,
        inspection_due_at: status.inspection_due_at,
        consumables: status.consumables,
        service_needs: status.service_needs,
        deleted: row.deleted_at.is_some(),
        created_at: row.created_at,
    }
}
