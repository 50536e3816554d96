use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::model::{CreateSiteRequest, Site, SiteListParams};
use crate::error::{ApiError, ApiResult};
use crate::http::PageRequest;
use crate::traps::locks::lock_traps;

pub async fn list_sites(
    connection: &mut PgConnection,
    company_id: Uuid,
    params: &SiteListParams,
    ids: Option<&[Uuid]>,
    page: &PageRequest<(String, Uuid)>,
) -> sqlx::Result<Vec<Site>> {
    let (after_name, after_id) = page.after.clone().unwrap_or_default();
    sqlx::query_as!(
        Site,
        r#"SELECT id, customer_id, name, address_text, access_notes, deleted_at IS NOT NULL AS "deleted!"
           FROM sites
           WHERE company_id = $1 AND (deleted_at IS NOT NULL) = $2 AND ($3::uuid IS NULL OR customer_id = $3)
             AND ($4::uuid[] IS NULL OR id = ANY($4)) AND (name, id) > ($5, $6)
           ORDER BY name, id LIMIT $7"#,
        company_id,
        params.deleted,
        params.customer_id,
        ids,
        after_name,
        after_id,
        page.get_fetch_limit(),
    )
    .fetch_all(connection)
    .await
}

/// Returns a deleted site too, because its records stay readable.
pub async fn find_site(
    connection: &mut PgConnection,
    company_id: Uuid,
    id: Uuid,
) -> sqlx::Result<Option<Site>> {
    sqlx::query_as!(
        Site,
        r#"SELECT id, customer_id, name, address_text, access_notes, deleted_at IS NOT NULL AS "deleted!"
           FROM sites WHERE company_id = $1 AND id = $2"#,
        company_id,
        id,
    )
    .fetch_optional(connection)
    .await
}

/// Returns a site that is not deleted, and locks it until the transaction ends.
pub async fn lock_site(
    connection: &mut PgConnection,
    company_id: Uuid,
    id: Uuid,
) -> ApiResult<Site> {
    sqlx::query_as!(
        Site,
        r#"SELECT id, customer_id, name, address_text, access_notes, false AS "deleted!"
           FROM sites WHERE company_id = $1 AND id = $2 AND deleted_at IS NULL FOR NO KEY UPDATE"#,
        company_id,
        id,
    )
    .fetch_optional(connection)
    .await?
    .ok_or_else(|| ApiError::not_found("site", id))
}

/// Inserts the site, or replaces the fields of the one with this `id`.
pub async fn save_site(
    connection: &mut PgConnection,
    company_id: Uuid,
    id: Uuid,
    fields: &CreateSiteRequest,
    now: DateTime<Utc>,
) -> sqlx::Result<Site> {
    sqlx::query_as!(
        Site,
        r#"INSERT INTO sites (company_id, id, customer_id, name, address_text, access_notes, created_at)
           VALUES ($1, $2, $3, $4, $5, $6, $7)
           ON CONFLICT (id) DO UPDATE SET (name, address_text, access_notes) = ($4, $5, $6)
           RETURNING id, customer_id, name, address_text, access_notes, deleted_at IS NOT NULL AS "deleted!""#,
        company_id,
        id,
        fields.customer_id,
        fields.name,
        fields.address_text,
        fields.access_notes,
        now,
    )
    .fetch_one(connection)
    .await
}

/// Marks the site as deleted and leaves its traps without a site. Returns the IDs of those traps.
pub async fn delete_site(
    connection: &mut PgConnection,
    site: &Site,
    now: DateTime<Utc>,
) -> sqlx::Result<Vec<Uuid>> {
    let trap_ids = sqlx::query_scalar!(
        "SELECT id FROM traps WHERE customer_id = $1 AND site_id = $2 AND deleted_at IS NULL",
        site.customer_id,
        site.id,
    )
    .fetch_all(&mut *connection)
    .await?;
    lock_traps(connection, &trap_ids).await?;
    sqlx::query_scalar!(
        "WITH site AS (UPDATE sites SET deleted_at = $3 WHERE id = $2)
         UPDATE traps SET site_id = NULL, assigned_at = $3
         WHERE id = ANY($1) AND site_id = $2 AND deleted_at IS NULL
         RETURNING id",
        &trap_ids,
        site.id,
        now,
    )
    .fetch_all(connection)
    .await
}
