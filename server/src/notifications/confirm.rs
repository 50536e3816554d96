use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::model::{Notification, NotificationKind};
use super::queries::require_notification;
use crate::auth::CurrentUser;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::formatting::format_duration;
use crate::log::model::LogDetails;
use crate::log::{NewLogEntry, append_entries};

/// The first confirmation wins. Repeating its `client_id` succeeds and changes nothing.
pub async fn confirm_notification(
    connection: &mut PgConnection,
    user: &CurrentUser,
    id: Uuid,
    client_id: &str,
    now: DateTime<Utc>,
) -> ApiResult<Notification> {
    // The trap is locked before its notification, in the same order as in ingestion.
    sqlx::query!(
        "SELECT id FROM traps WHERE id = (SELECT trap_id FROM notifications WHERE company_id = $1 AND id = $2)
         FOR NO KEY UPDATE",
        user.company_id,
        id,
    )
    .fetch_optional(&mut *connection)
    .await?;
    let update = sqlx::query!(
        "UPDATE notifications
         SET confirmed_at = $3, confirmed_by = $4, confirmed_by_name = $5, confirmation_client_id = $6
         WHERE company_id = $1 AND id = $2 AND confirmed_at IS NULL",
        user.company_id,
        id,
        now,
        user.id,
        user.name,
        client_id,
    )
    .execute(&mut *connection)
    .await?;

    let notification = require_notification(connection, user.company_id, id).await?;
    if update.rows_affected() == 1 {
        // Compare-and-set: confirming an older activation leaves the trap activated.
        sqlx::query!(
            "UPDATE traps SET pending_activation_id = NULL WHERE id = $1 AND pending_activation_id = $2",
            notification.trap_id,
            id,
        )
        .execute(&mut *connection)
        .await?;
        append_entries(
            connection,
            &[build_log_entry(&notification, user, now)],
            now,
        )
        .await?;
    } else if notification.confirmation_client_id.as_deref() != Some(client_id) {
        let mut error = ApiError::new(
            ErrorCode::AlreadyConfirmed,
            format!("notification {id} is already confirmed"),
        );
        error.body.confirmed_by_name = notification.confirmed_by_name;
        return Err(error);
    }
    Ok(notification)
}

fn build_log_entry(
    notification: &Notification,
    user: &CurrentUser,
    now: DateTime<Utc>,
) -> NewLogEntry {
    let predicate = match notification.kind {
        NotificationKind::Activation => "alert confirmed",
        NotificationKind::SignalLost => "signal alert confirmed",
    };
    NewLogEntry::for_trap(
        &notification.to_trap_snapshot(),
        now,
        LogDetails::NotificationConfirmed,
        predicate,
    )
    .with_ref_id(notification.id)
    .with_detail(format!(
        "By {}, after {}",
        user.name,
        format_duration(now - notification.created_at)
    ))
    .with_user(user)
}
