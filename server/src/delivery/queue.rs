//! Leases. A delivery whose worker dies is attempted again when its lease ends, so each is sent at
//! least once.
//!
//! The queue is usually empty, so a cached plan would scan the table, and keep scanning it for every
//! message of a burst. These statements are not persistent, and are planned for its current size.

use chrono::{DateTime, TimeDelta, Utc};
use sqlx::PgPool;
use uuid::Uuid;

/// Longer than the timeout of any send.
const LEASE_DURATION: TimeDelta = TimeDelta::minutes(1);
/// The delay before each retry.
const RETRY_DELAYS: [TimeDelta; 3] = [
    TimeDelta::seconds(15),
    TimeDelta::minutes(1),
    TimeDelta::minutes(5),
];

#[derive(Clone, Copy, Debug, PartialEq, Eq, sqlx::Type)]
#[sqlx(type_name = "delivery_channel", rename_all = "snake_case")]
pub enum Channel {
    Email,
    Push,
}

#[derive(sqlx::FromRow)]
pub struct LeasedDelivery {
    pub id: i64,
    pub company_id: Uuid,
    pub channel: Channel,
    pub user_id: Option<Uuid>,
    pub invite_id: Option<Uuid>,
    pub notification_ids: Vec<Uuid>,
    /// Includes the attempt that holds the lease.
    pub attempt_count: i32,
    pub reached_tokens: Vec<String>,
}

impl LeasedDelivery {
    /// Returns `None` when no retry remains.
    pub fn get_retry_delay(&self) -> Option<TimeDelta> {
        RETRY_DELAYS.get(self.attempt_count as usize - 1).copied()
    }
}

/// Leases up to `limit` of the channel's oldest due deliveries.
pub async fn lease_deliveries(
    pool: &PgPool,
    channel: Channel,
    limit: usize,
    now: DateTime<Utc>,
) -> sqlx::Result<Vec<LeasedDelivery>> {
    sqlx::query_as(
        "UPDATE deliveries SET attempt_count = attempt_count + 1, next_attempt_at = $3
         WHERE id = ANY(ARRAY(
             SELECT id FROM deliveries
             WHERE channel = $1 AND status = 'pending' AND next_attempt_at <= $2
             ORDER BY next_attempt_at, id
             LIMIT $4
             FOR UPDATE SKIP LOCKED))
         RETURNING *",
    )
    .bind(channel)
    .bind(now)
    .bind(now + LEASE_DURATION)
    .bind(limit as i64)
    .persistent(false)
    .fetch_all(pool)
    .await
}

/// Does nothing if another worker has taken over the lease.
pub async fn schedule_retry(
    pool: &PgPool,
    delivery: &LeasedDelivery,
    retry_at: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE deliveries SET next_attempt_at = $3, reached_tokens = $4 WHERE id = $1 AND attempt_count = $2",
        delivery.id,
        delivery.attempt_count,
        retry_at,
        &delivery.reached_tokens,
    )
    .persistent(false)
    .execute(pool)
    .await?;
    Ok(())
}

pub async fn delete_delivery(pool: &PgPool, id: i64) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM deliveries WHERE id = $1", id)
        .persistent(false)
        .execute(pool)
        .await?;
    Ok(())
}
