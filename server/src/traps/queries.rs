use chrono::{DateTime, Utc};
use serde::Deserialize;
use sqlx::PgConnection;
use sqlx::types::Json;
use utoipa::IntoParams;
use uuid::Uuid;

use super::model::{Position, TrapFields};
use crate::error::{ApiError, ApiResult};
use crate::http::PageRequest;
use crate::trap_types::model::UplinkMapping;

pub struct TrapRow {
    pub id: Uuid,
    pub company_id: Uuid,
    pub customer_id: Uuid,
    pub site_id: Option<Uuid>,
    pub type_id: Uuid,
    pub label: String,
    pub hardware_id: Option<String>,
    pub lat: Option<f64>,
    pub lng: Option<f64>,
    pub location_note: Option<String>,
    pub counter: i32,
    pub counter_since: DateTime<Utc>,
    pub pending_activation_id: Option<Uuid>,
    pub needs_emptying_since: Option<DateTime<Utc>>,
    pub last_activation_at: Option<DateTime<Utc>>,
    pub last_activation_received_at: Option<DateTime<Utc>>,
    pub last_heartbeat_at: Option<DateTime<Utc>>,
    pub last_seen_at: Option<DateTime<Utc>>,
    pub signal_lost_at: Option<DateTime<Utc>>,
    pub battery_pct: Option<i32>,
    pub battery_read_at: Option<DateTime<Utc>>,
    pub uplink_paths: Vec<String>,
    pub uplink_mapping: Option<Json<UplinkMapping>>,
    pub created_at: DateTime<Utc>,
    pub deleted_at: Option<DateTime<Utc>>,
}

impl TrapRow {
    pub fn to_fields(&self) -> TrapFields {
        TrapFields {
            customer_id: self.customer_id,
            site_id: self.site_id,
            type_id: self.type_id,
            label: self.label.clone(),
            hardware_id: self.hardware_id.clone(),
            position: Position::from_coordinates(self.lat, self.lng),
            location_note: self.location_note.clone(),
        }
    }
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct TrapListParams {
    customer_id: Option<Uuid>,
    /// Lists only deleted traps.
    #[serde(default)]
    deleted: bool,
}

/// The sort key of the trap list: label and ID.
pub type TrapKey = (String, Uuid);

pub async fn list_keys(
    connection: &mut PgConnection,
    company_id: Uuid,
    params: &TrapListParams,
    ids: Option<&[Uuid]>,
    page: &PageRequest<TrapKey>,
) -> sqlx::Result<Vec<TrapKey>> {
    let (after_label, after_id) = page.after.clone().unwrap_or_default();
    sqlx::query!(
        "SELECT label, id FROM traps
         WHERE company_id = $1 AND (label, id) > ($2, $3) AND (deleted_at IS NOT NULL) = $4
           AND ($5::uuid IS NULL OR customer_id = $5) AND ($6::uuid[] IS NULL OR id = ANY($6))
         ORDER BY label, id LIMIT $7",
        company_id,
        after_label,
        after_id,
        params.deleted,
        params.customer_id,
        ids,
        page.get_fetch_limit(),
    )
    .map(|row| (row.label, row.id))
    .fetch_all(connection)
    .await
}

/// Returns the company's traps among `ids`, deleted ones included, in label order.
pub async fn load_rows(
    connection: &mut PgConnection,
    company_id: Uuid,
    ids: &[Uuid],
) -> sqlx::Result<Vec<TrapRow>> {
    sqlx::query_as!(
        TrapRow,
        r#"SELECT t.id, t.company_id, t.customer_id, t.site_id, t.type_id, t.label, t.hardware_id, t.lat, t.lng,
                  t.location_note, t.counter, t.counter_since, t.pending_activation_id, t.needs_emptying_since,
                  t.last_activation_at, t.last_activation_received_at, t.last_heartbeat_at, t.last_seen_at,
                  t.signal_lost_at, t.battery_pct, t.battery_read_at, t.uplink_paths, t.created_at, t.deleted_at,
                  y.uplink_mapping AS "uplink_mapping: Json<UplinkMapping>"
           FROM traps t JOIN trap_types y ON y.id = t.type_id
           WHERE t.id = ANY($2) AND y.company_id = $1
           ORDER BY t.label, t.id"#,
        company_id,
        ids,
    )
    .fetch_all(connection)
    .await
}

/// Returns the trap, or 404 if it is unknown, deleted or another company's.
pub async fn require_row(
    connection: &mut PgConnection,
    company_id: Uuid,
    id: Uuid,
) -> ApiResult<TrapRow> {
    let row = load_rows(connection, company_id, &[id]).await?.pop();
    row.filter(|row| row.deleted_at.is_none())
        .ok_or_else(|| ApiError::not_found("trap", id))
}

/// Locks the trap `id` and the holder of `hardware_key`, in ID order like ingestion. Returns that
/// holder if it is another trap.
pub async fn lock_trap_and_holder(
    connection: &mut PgConnection,
    company_id: Uuid,
    id: Option<Uuid>,
    hardware_key: Option<&str>,
) -> sqlx::Result<Option<Uuid>> {
    let locked_ids = sqlx::query_scalar!(
        "SELECT id FROM traps WHERE company_id = $1 AND deleted_at IS NULL AND (id = $2 OR hardware_key = $3)
         ORDER BY id FOR NO KEY UPDATE",
        company_id,
        id,
        hardware_key,
    )
    .fetch_all(connection)
    .await?;
    Ok(locked_ids
        .into_iter()
        .find(|&locked_id| Some(locked_id) != id))
}

pub async fn lock_row(
    connection: &mut PgConnection,
    company_id: Uuid,
    id: Uuid,
) -> ApiResult<TrapRow> {
    lock_trap_and_holder(connection, company_id, Some(id), None).await?;
    require_row(connection, company_id, id).await
}
