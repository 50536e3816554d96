use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use sqlx::types::Json;
use uuid::Uuid;

use super::model::{CreateTrapTypeRequest, TrapType};
use crate::error::{ApiError, ApiResult};

/// Returns the company's types in order of creation. `limit` is `None` for all of them.
pub async fn list_trap_types(
    connection: &mut PgConnection,
    company_id: Uuid,
    ids: Option<&[Uuid]>,
    after_id: Option<Uuid>,
    limit: Option<i64>,
) -> sqlx::Result<Vec<TrapType>> {
    sqlx::query_as!(
        TrapType,
        r#"SELECT id, name, icon AS "icon: _", requires_emptying, consumables AS "consumables: _",
                  inspection_interval_days, signal_timeout_min, uplink_mapping AS "uplink_mapping: _", archived
           FROM trap_types
           WHERE company_id = $1 AND ($2::uuid[] IS NULL OR id = ANY($2)) AND id > $3
           ORDER BY id LIMIT $4"#,
        company_id,
        ids,
        after_id.unwrap_or_default(),
        limit,
    )
    .fetch_all(connection)
    .await
}

pub async fn find_trap_type(
    connection: &mut PgConnection,
    company_id: Uuid,
    id: Uuid,
) -> sqlx::Result<Option<TrapType>> {
    Ok(
        list_trap_types(connection, company_id, Some(&[id]), None, None)
            .await?
            .pop(),
    )
}

pub async fn require_trap_type(
    connection: &mut PgConnection,
    company_id: Uuid,
    id: Uuid,
) -> ApiResult<TrapType> {
    find_trap_type(connection, company_id, id)
        .await?
        .ok_or_else(|| ApiError::not_found("trap type", id))
}

/// Returns the type, and locks it until the transaction ends.
pub async fn lock_trap_type(
    connection: &mut PgConnection,
    company_id: Uuid,
    id: Uuid,
) -> ApiResult<TrapType> {
    sqlx::query!(
        "SELECT id FROM trap_types WHERE company_id = $1 AND id = $2 FOR NO KEY UPDATE",
        company_id,
        id
    )
    .fetch_optional(&mut *connection)
    .await?;
    require_trap_type(connection, company_id, id).await
}

/// Inserts the type, or replaces the fields of the one with this `id`.
pub async fn save_trap_type(
    connection: &mut PgConnection,
    company_id: Uuid,
    id: Uuid,
    fields: &CreateTrapTypeRequest,
    archived: bool,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO trap_types (
             company_id, id, name, icon, requires_emptying, consumables, inspection_interval_days,
             signal_timeout_min, uplink_mapping, archived, created_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11)
         ON CONFLICT (id) DO UPDATE SET (
             name, icon, requires_emptying, consumables, inspection_interval_days, signal_timeout_min,
             uplink_mapping, archived
         ) = ($3, $4, $5, $6, $7, $8, $9, $10)",
        company_id,
        id,
        fields.name,
        fields.icon as _,
        fields.requires_emptying,
        Json(&fields.consumables) as _,
        fields.inspection_interval_days,
        fields.signal_timeout_min,
        fields.uplink_mapping.as_ref().map(Json) as _,
        archived,
        now,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn list_trap_ids(
    connection: &mut PgConnection,
    company_id: Uuid,
    type_id: Uuid,
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        "SELECT id FROM traps WHERE company_id = $1 AND type_id = $2 AND deleted_at IS NULL",
        company_id,
        type_id,
    )
    .fetch_all(connection)
    .await
}
