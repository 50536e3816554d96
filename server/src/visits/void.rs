use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::log_entries::build_void_entry;
use super::model::Visit;
use super::queries::require_visit;
use crate::auth::CurrentUser;
use crate::auth::model::Role;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::log::append_visit_entries;
use crate::traps::emptying::reconcile_emptied_traps;

/// Marks the visit as void and undoes its effect on traps, in the caller's transaction.
pub async fn void_visit(
    connection: &mut PgConnection,
    user: &CurrentUser,
    id: Uuid,
    reason: String,
    now: DateTime<Utc>,
) -> ApiResult<Visit> {
    let mut visit = require_visit(connection, user.company_id, id).await?;
    if user.role != Role::Owner && visit.header.user_id != user.id {
        return Err(ApiError::new(
            ErrorCode::OwnerOnly,
            format!("only its author or the owner can void visit {id}"),
        ));
    }
    let voided_id = sqlx::query_scalar!(
        "WITH visit AS (
             UPDATE visits SET voided_at = $2, voided_by_name = $3, void_reason = $4
             WHERE id = $1 AND voided_at IS NULL RETURNING id
         ), voided_traps AS (
             UPDATE visit_traps SET voided = true WHERE visit_id = (SELECT id FROM visit)
         ), voided_actions AS (
             UPDATE service_actions SET voided = true WHERE visit_id = (SELECT id FROM visit)
         )
         SELECT id FROM visit",
        id,
        now,
        user.name,
        reason,
    )
    .fetch_optional(&mut *connection)
    .await?;
    if voided_id.is_none() {
        return Err(ApiError::new(
            ErrorCode::AlreadyVoided,
            format!("visit {id} is already void"),
        ));
    }

    visit.header.voided_at = Some(now);
    visit.header.voided_by_name = Some(user.name.clone());
    visit.header.void_reason = Some(reason);
    append_visit_entries(connection, id, &[build_void_entry(&visit, user, now)], now).await?;
    reconcile_emptied_traps(connection, id).await?;
    Ok(visit)
}
