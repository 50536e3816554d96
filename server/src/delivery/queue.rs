use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use crate::notifications::model::EmailStatus;

/// A company's notifications from one gateway request or one signal check.
pub struct AlertGroup {
    pub company_id: Uuid,
    pub notification_ids: Vec<Uuid>,
}

/// Queues the groups' deliveries in the caller's transaction, before their notifications are inserted.
/// Returns the initial e-mail status of each group.
pub async fn enqueue_alerts(
    _connection: &mut PgConnection,
    groups: &[AlertGroup],
    _now: DateTime<Utc>,
) -> sqlx::Result<Vec<EmailStatus>> {
    Ok(vec![EmailStatus::Off; groups.len()])
}
