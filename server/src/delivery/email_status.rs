//! Folds the results of an alert mail's recipients into its notifications' `emailStatus`.

use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::alert::load_alerts;
use super::queue::LeasedDelivery;
use crate::live::LiveResource;
use crate::log::model::LogDetails;
use crate::log::{NewLogEntry, append_entries};
use crate::notifications::model::EmailStatus;
use crate::state::AppState;

/// Records the final `status` of one recipient's mail.
pub async fn finish_alert_mail(
    state: &AppState,
    delivery: &LeasedDelivery,
    status: EmailStatus,
) -> sqlx::Result<()> {
    let mut transaction = state.pool.begin().await?;
    // Locking every recipient's row makes exactly one of them the last to finish.
    let mut recipients = sqlx::query!(
        r#"SELECT id, status AS "status: EmailStatus" FROM deliveries
           WHERE channel = 'email' AND notification_ids[1] = $1
           ORDER BY id FOR UPDATE"#,
        delivery.notification_ids[0],
    )
    .fetch_all(&mut *transaction)
    .await?;
    let Some(recipient) = recipients
        .iter_mut()
        .find(|row| row.id == delivery.id && row.status == EmailStatus::Pending)
    else {
        // The lease ended, and another worker has finished the delivery.
        return Ok(());
    };
    recipient.status = status;
    let (delivery_ids, statuses): (Vec<_>, Vec<_>) =
        recipients.iter().map(|row| (row.id, row.status)).unzip();

    if statuses.contains(&EmailStatus::Pending) {
        sqlx::query!(
            "UPDATE deliveries SET status = $2 WHERE id = $1",
            delivery.id,
            status as EmailStatus
        )
        .execute(&mut *transaction)
        .await?;
    } else {
        sqlx::query!("DELETE FROM deliveries WHERE id = ANY($1)", &delivery_ids)
            .execute(&mut *transaction)
            .await?;
    }
    if status == EmailStatus::Failed {
        log_failure(&mut transaction, delivery, state.clock.now()).await?;
    }
    let changed_ids =
        set_email_status(&mut transaction, delivery, combine_statuses(&statuses)).await?;
    transaction.commit().await?;

    if status == EmailStatus::Failed || !changed_ids.is_empty() {
        state
            .live
            .publish_all(delivery.company_id, LiveResource::Log);
    }
    state.live.publish(
        delivery.company_id,
        LiveResource::Notifications,
        changed_ids,
    );
    Ok(())
}

fn combine_statuses(statuses: &[EmailStatus]) -> EmailStatus {
    let by_precedence = [EmailStatus::Failed, EmailStatus::Pending, EmailStatus::Sent];
    by_precedence
        .into_iter()
        .find(|status| statuses.contains(status))
        .unwrap_or(EmailStatus::Off)
}

/// Returns the IDs of the notifications that changed.
async fn set_email_status(
    connection: &mut PgConnection,
    delivery: &LeasedDelivery,
    status: EmailStatus,
) -> sqlx::Result<Vec<Uuid>> {
    // Locks in ID order, as every writer of several notifications must, so that none deadlocks.
    sqlx::query_scalar!(
        "UPDATE notifications SET email_status = $3
         WHERE company_id = $1
           AND id = ANY (ARRAY(SELECT id FROM notifications
                               WHERE company_id = $1 AND id = ANY($2) AND email_status <> $3
                               ORDER BY id FOR NO KEY UPDATE))
         RETURNING id",
        delivery.company_id,
        &delivery.notification_ids,
        status as EmailStatus,
    )
    .fetch_all(connection)
    .await
}

async fn log_failure(
    connection: &mut PgConnection,
    delivery: &LeasedDelivery,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    // The entry names the person and not the address, because the log is exported to customers.
    let name = sqlx::query_scalar!("SELECT name FROM users WHERE id = $1", delivery.user_id)
        .fetch_optional(&mut *connection)
        .await?;
    let detail = format!(
        "Not delivered to {} after {} attempts",
        name.as_deref().unwrap_or("a former member"),
        delivery.attempt_count
    );
    let entries: Vec<_> = load_alerts(&mut *connection, delivery)
        .await?
        .iter()
        .map(|alert| {
            NewLogEntry::for_trap(
                &alert.trap,
                now,
                LogDetails::EmailFailed,
                "alert e-mail failed",
            )
            .with_ref_id(alert.id)
            .with_detail(detail.clone())
        })
        .collect();
    append_entries(connection, &entries, now).await
}

#[cfg(test)]
mod tests {
    use super::EmailStatus::{Failed, Off, Pending, Sent};
    use super::combine_statuses;

    #[test]
    fn one_failed_recipient_makes_the_status_failed() {
        assert_eq!(combine_statuses(&[Sent, Pending, Failed]), Failed);
    }

    #[test]
    fn status_is_pending_until_the_last_recipient_finishes() {
        assert_eq!(combine_statuses(&[Sent, Pending]), Pending);
    }

    #[test]
    fn skipped_recipient_does_not_affect_the_status() {
        assert_eq!(combine_statuses(&[Off, Sent]), Sent);
    }
}
