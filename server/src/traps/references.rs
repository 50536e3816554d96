//! Checks the customer, site and type that a request names. Customers and sites are locked before
//! any trap, in the order of their own deletion, so that a trap cannot join one that is being
//! deleted.

use sqlx::PgConnection;
use uuid::Uuid;

use crate::error::{ApiError, ApiResult};
use crate::http::FieldErrorCode;
use crate::trap_types::find_trap_type;
use crate::trap_types::model::TrapType;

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
    .ok_or_else(|| ApiError::reference_not_found("customer", "customerId", id))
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
    .ok_or_else(|| ApiError::reference_not_found("site", "siteId", id))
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

/// Returns a type that a trap may be given.
pub async fn require_active_type(
    connection: &mut PgConnection,
    company_id: Uuid,
    id: Uuid,
) -> ApiResult<TrapType> {
    let trap_type = find_trap_type(connection, company_id, id)
        .await?
        .ok_or_else(|| ApiError::reference_not_found("trap type", "typeId", id))?;
    if trap_type.archived {
        return Err(ApiError::invalid_field(
            "typeId",
            FieldErrorCode::Invalid,
            "must not be an archived type",
        ));
    }
    Ok(trap_type)
}
