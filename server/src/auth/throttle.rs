//! Sliding-window limits, kept in PostgreSQL so that all server instances share them.

use chrono::{DateTime, TimeDelta, Utc};
use sqlx::{PgConnection, PgExecutor};

use crate::error::{ApiError, ApiResult};

pub struct Throttle {
    /// What is counted, in the plural. It also keys the counters.
    pub scope: &'static str,
    pub max_attempts: i64,
    pub window: TimeDelta,
}

impl Throttle {
    /// Counts one attempt of `subject` atomically, or fails with 429 when its window is full.
    pub async fn count_attempt(
        &self,
        connection: &mut PgConnection,
        subject: &str,
        now: DateTime<Utc>,
    ) -> ApiResult<()> {
        let counted = sqlx::query!(
            "INSERT INTO throttles AS t (scope, subject, attempts_expire_at) VALUES ($1, $2, ARRAY[$4::timestamptz])
             ON CONFLICT (scope, subject) DO UPDATE
             SET attempts_expire_at = ARRAY(SELECT e FROM unnest(t.attempts_expire_at) e WHERE e > $3) || $4::timestamptz
             WHERE (SELECT count(*) FROM unnest(t.attempts_expire_at) e WHERE e > $3) < $5",
            self.scope,
            subject,
            now,
            now + self.window,
            self.max_attempts,
        )
        .execute(&mut *connection)
        .await?;
        if counted.rows_affected() == 1 {
            return Ok(());
        }

        let next_expiry = sqlx::query_scalar!(
            "SELECT min(e) FROM throttles, unnest(attempts_expire_at) e WHERE scope = $1 AND subject = $2 AND e > $3",
            self.scope,
            subject,
            now,
        )
        .fetch_one(connection)
        .await?;
        let message = format!(
            "at most {} {} are allowed in {} minutes",
            self.max_attempts,
            self.scope,
            self.window.num_minutes()
        );
        Err(ApiError::throttled(
            message,
            next_expiry.unwrap_or(now) - now,
        ))
    }

    /// Takes back the last attempt, for a throttle that counts only failures.
    pub async fn refund_attempt(
        &self,
        executor: impl PgExecutor<'_>,
        subject: &str,
    ) -> sqlx::Result<()> {
        sqlx::query!(
            "UPDATE throttles SET attempts_expire_at = attempts_expire_at[:cardinality(attempts_expire_at) - 1]
             WHERE scope = $1 AND subject = $2",
            self.scope,
            subject,
        )
        .execute(executor)
        .await?;
        Ok(())
    }

    pub async fn clear_attempts(
        &self,
        executor: impl PgExecutor<'_>,
        subject: &str,
    ) -> sqlx::Result<()> {
        sqlx::query!(
            "DELETE FROM throttles WHERE scope = $1 AND subject = $2",
            self.scope,
            subject
        )
        .execute(executor)
        .await?;
        Ok(())
    }
}
