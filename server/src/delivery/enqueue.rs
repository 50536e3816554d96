//! Adds deliveries in the caller's transaction. The caller wakes the workers after the commit.

use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::Channel;
use crate::notifications::model::EmailStatus;

/// A larger group reaches each recipient as one summary.
const MAX_SEPARATE_ALERTS: usize = 5;

/// A company's notifications from one gateway request or one signal check.
pub struct AlertGroup {
    pub company_id: Uuid,
    pub notification_ids: Vec<Uuid>,
}

impl AlertGroup {
    fn count_notifications_per_message(&self) -> usize {
        if self.notification_ids.len() > MAX_SEPARATE_ALERTS {
            self.notification_ids.len()
        } else {
            1
        }
    }
}

/// Queues the groups' deliveries in one statement, before their notifications are inserted.
/// Returns the initial e-mail status of each group.
pub async fn enqueue_alerts(
    connection: &mut PgConnection,
    groups: &[AlertGroup],
    now: DateTime<Utc>,
) -> sqlx::Result<Vec<EmailStatus>> {
    // A message is a slice of `notification_ids`, because SQL has no ragged arrays. Its bounds are
    // 1-based.
    let mut notification_ids = Vec::new();
    let (mut company_ids, mut first_indexes, mut last_indexes) =
        (Vec::new(), Vec::new(), Vec::new());
    for group in groups {
        for message in group
            .notification_ids
            .chunks(group.count_notifications_per_message())
        {
            company_ids.push(group.company_id);
            first_indexes.push(notification_ids.len() as i32 + 1);
            notification_ids.extend_from_slice(message);
            last_indexes.push(notification_ids.len() as i32);
        }
    }

    let mailed_company_ids = sqlx::query_scalar!(
        "WITH queued AS (
             INSERT INTO deliveries (company_id, user_id, channel, notification_ids, next_attempt_at)
             SELECT company_id, r.user_id, r.channel, ($1::uuid[])[first_index:last_index], $5
             FROM unnest($2::uuid[], $3::int[], $4::int[]) AS message (company_id, first_index, last_index)
             JOIN alert_recipients r USING (company_id)
             WHERE r.company_id = ANY($2)
             RETURNING company_id, channel
         )
         SELECT DISTINCT company_id FROM queued WHERE channel = 'email'",
        &notification_ids,
        &company_ids,
        &first_indexes,
        &last_indexes,
        now,
    )
    .fetch_all(connection)
    .await?;
    let get_status = |group: &AlertGroup| {
        if mailed_company_ids.contains(&group.company_id) {
            EmailStatus::Pending
        } else {
            EmailStatus::Off
        }
    };
    Ok(groups.iter().map(get_status).collect())
}

/// Queues a test alert on every channel that a real alert would use, and returns those channels.
pub async fn enqueue_test_alert(
    connection: &mut PgConnection,
    user_id: Uuid,
    now: DateTime<Utc>,
) -> sqlx::Result<Vec<Channel>> {
    sqlx::query_scalar!(
        r#"INSERT INTO deliveries (company_id, user_id, channel, next_attempt_at)
           SELECT company_id, user_id, channel, $2 FROM alert_recipients WHERE user_id = $1
           RETURNING channel AS "channel: Channel""#,
        user_id,
        now,
    )
    .fetch_all(connection)
    .await
}

pub async fn enqueue_invite(
    connection: &mut PgConnection,
    company_id: Uuid,
    invite_id: Uuid,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO deliveries (company_id, invite_id, channel, next_attempt_at) VALUES ($1, $2, 'email', $3)",
        company_id,
        invite_id,
        now,
    )
    .execute(connection)
    .await?;
    Ok(())
}
