use chrono::{DateTime, Utc};
use serde::Deserialize;
use sqlx::{PgConnection, PgPool, QueryBuilder};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::model::Notification;
use crate::error::{ApiError, ApiResult};
use crate::http::{Page, PageRequest};

#[derive(Clone, Copy, Default, PartialEq, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
enum StatusFilter {
    #[default]
    Open,
    All,
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct NotificationListParams {
    /// `open`, the default, lists the unconfirmed ones.
    #[serde(default)]
    #[param(inline)]
    status: StatusFilter,
    trap_id: Option<Uuid>,
}

/// The statement holds only the given filters, so that its plan uses their index.
pub async fn list_notifications(
    pool: &PgPool,
    company_id: Uuid,
    params: &NotificationListParams,
    ids: Option<Vec<Uuid>>,
    page: &PageRequest<Uuid>,
) -> sqlx::Result<Page<Notification>> {
    let mut query = QueryBuilder::new("SELECT * FROM notifications WHERE company_id = ");
    query
        .push_bind(company_id)
        .push(" AND id < ")
        .push_bind(page.after.unwrap_or(Uuid::max()));
    if params.status == StatusFilter::Open {
        query.push(" AND confirmed_at IS NULL");
    }
    if let Some(trap_id) = params.trap_id {
        query.push(" AND trap_id = ").push_bind(trap_id);
    }
    if let Some(ids) = ids {
        query.push(" AND id = ANY(").push_bind(ids).push(")");
    }
    query
        .push(" ORDER BY id DESC LIMIT ")
        .push_bind(page.get_fetch_limit());
    let notifications: Vec<Notification> = query.build_query_as().fetch_all(pool).await?;
    Ok(page.build_page(notifications, |notification| notification.id))
}

pub async fn require_notification(
    connection: &mut PgConnection,
    company_id: Uuid,
    id: Uuid,
) -> ApiResult<Notification> {
    sqlx::query_as("SELECT * FROM notifications WHERE company_id = $1 AND id = $2")
        .bind(company_id)
        .bind(id)
        .fetch_optional(connection)
        .await?
        .ok_or_else(|| ApiError::not_found("notification", id))
}

/// Marks each trap's latest signal alert as restored, and returns the IDs of those alerts.
pub async fn mark_signals_restored(
    connection: &mut PgConnection,
    trap_ids: &[Uuid],
    now: DateTime<Utc>,
) -> sqlx::Result<Vec<Uuid>> {
    if trap_ids.is_empty() {
        return Ok(Vec::new());
    }
    // Locks in ID order, like the delivery workers.
    sqlx::query_scalar!(
        "UPDATE notifications SET signal_restored_at = $2 WHERE (company_id, id) IN (
             SELECT n.company_id, n.id
             FROM unnest($1::uuid[]) AS restored (trap_id), notifications n, LATERAL (
                 SELECT company_id, id FROM notifications
                 WHERE trap_id = restored.trap_id AND kind = 'signal_lost' ORDER BY id DESC LIMIT 1
             ) latest
             WHERE n.company_id = latest.company_id AND n.id = latest.id AND n.signal_restored_at IS NULL
             ORDER BY n.id FOR NO KEY UPDATE OF n)
         RETURNING id",
        trap_ids,
        now,
    )
    .fetch_all(connection)
    .await
}
