//! Traps cannot report to a server that is down, so an outage holds back signal alerts.

use chrono::{DateTime, TimeDelta, Utc};
use sqlx::PgConnection;

/// A longer gap between two checks is an outage.
const MAX_CHECK_GAP: TimeDelta = TimeDelta::minutes(10);

/// Records a check at `now`, and returns the end of the latest outage that still holds back alerts. An outage
/// does so for as long as it lasted; `list_silent_traps` cuts that to each trap's timeout.
pub async fn record_check(
    connection: &mut PgConnection,
    now: DateTime<Utc>,
) -> sqlx::Result<Option<DateTime<Utc>>> {
    let last_checked_at = sqlx::query_scalar!("SELECT last_checked_at FROM signal_check_state")
        .fetch_optional(&mut *connection)
        .await?;
    sqlx::query!(
        "INSERT INTO signal_check_state (last_checked_at) VALUES ($1)
         ON CONFLICT (singleton) DO UPDATE SET last_checked_at = $1",
        now,
    )
    .execute(&mut *connection)
    .await?;

    if let Some(gap) = last_checked_at
        .map(|time| now - time)
        .filter(|gap| *gap > MAX_CHECK_GAP)
    {
        tracing::warn!(
            gap_minutes = gap.num_minutes(),
            "holding signal alerts after a gap between checks"
        );
        sqlx::query!(
            "INSERT INTO server_outages (ended_at, hold_ends_at) VALUES ($1, $2)",
            now,
            now + gap
        )
        .execute(&mut *connection)
        .await?;
    }
    sqlx::query!("DELETE FROM server_outages WHERE hold_ends_at <= $1", now)
        .execute(&mut *connection)
        .await?;
    sqlx::query_scalar!("SELECT max(ended_at) FROM server_outages")
        .fetch_one(connection)
        .await
}
