//! Checks the customer, site and type that a request names. Customers and sites are locked before any trap,
//! in the order of their own deletion, so that a trap cannot join one that is being deleted.

use sqlx::PgConnection;
use uuid::Uuid;

use crate::error::{ApiError, ApiResult};
use crate::http::FieldErrorCode;

fn reject_reference(resource: &str, field: &str, id: Uuid) -> ApiError {
    ApiError::not_found(resource, id).with_field(field, FieldErrorCode::NotFound)
}

pub async fn lock_customer(
    connection: &mut PgConnection,
    company_id: Uuid,
    id: Uuid,
) -> ApiResult<()> {
    sqlx::query!(
        "SELECT id FROM customers WHERE company_id = $1 AND id = $2 AND deleted_at IS NULL FOR SHARE",
        company_id,
        id
    )
    .fetch_optional(connection)
    .await?
    .map(drop)
    .ok_or_else(|| reject_reference("customer", "customerId", id))
}

/// Returns the site's customer, or `None` when `site_id` is `None`.
pub async fn lock_site(
    connection: &mut PgConnection,
    company_id: Uuid,
    site_id: Option<Uuid>,
) -> ApiResult<Option<Uuid>> {
    let Some(id) = site_id else { return Ok(None) };
    sqlx::query_scalar!(
        "SELECT customer_id FROM sites WHERE company_id = $1 AND id = $2 AND deleted_at IS NULL FOR SHARE",
        company_id,
        id,
    )
    .fetch_optional(connection)
    .await?
    .map(Some)
    .ok_or_else(|| reject_reference("site", "siteId", id))
}

pub fn check_site_customer(site_customer_id: Option<Uuid>, customer_id: Uuid) -> ApiResult<()> {
    if site_customer_id.is_some_and(|id| id != customer_id) {
        return Err(ApiError::invalid_field(
            "siteId",
            FieldErrorCode::Invalid,
            "must be a site of the trap's customer",
        ));
    }
    Ok(())
}

/// Returns the name of a type that a trap may be given.
pub async fn require_active_type(
    connection: &mut PgConnection,
    company_id: Uuid,
    id: Uuid,
) -> ApiResult<String> {
    let trap_type = sqlx::query!(
        "SELECT name, archived FROM trap_types WHERE company_id = $1 AND id = $2",
        company_id,
        id
    )
    .fetch_optional(connection)
    .await?
    .ok_or_else(|| reject_reference("trap type", "typeId", id))?;
    if trap_type.archived {
        return Err(ApiError::invalid_field(
            "typeId",
            FieldErrorCode::Invalid,
            "must not be an archived type",
        ));
    }
    Ok(trap_type.name)
}
