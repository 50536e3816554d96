//! Traps cannot report to a server that is down, so an outage holds back signal alerts.

use std::time::Duration;

use chrono::{DateTime, TimeDelta, Utc};

use crate::state::AppState;

/// A longer gap between two outage checks is an outage.
const MAX_CHECK_GAP: TimeDelta = TimeDelta::minutes(10);
/// Independent of `SIGNAL_CHECK_CRON`, so that a slow schedule is not mistaken for an outage.
const CHECK_INTERVAL: Duration = Duration::from_secs(60);

pub async fn run_outage_checks(state: AppState) {
    loop {
        if let Err(error) = check_outage(&state).await {
            tracing::warn!(%error, "outage check failed");
        }
        tokio::time::sleep(CHECK_INTERVAL).await;
    }
}

/// Records that the server is up, and returns the end of the latest outage that still holds back
/// alerts. An outage does so for as long as it lasted; `list_silent_traps` cuts that to each trap's
/// timeout.
pub async fn check_outage(state: &AppState) -> sqlx::Result<Option<DateTime<Utc>>> {
    let now = state.clock.now();
    let mut transaction = state.pool.begin().await?;
    // The row lock lets only one of several concurrent checks see a gap.
    let last_checked_at =
        sqlx::query_scalar!("SELECT last_checked_at FROM signal_check_state FOR UPDATE")
            .fetch_optional(&mut *transaction)
            .await?;
    sqlx::query!(
        "INSERT INTO signal_check_state (last_checked_at) VALUES ($1)
         ON CONFLICT (singleton) DO UPDATE SET last_checked_at = $1",
        now,
    )
    .execute(&mut *transaction)
    .await?;

    if let Some(gap) = last_checked_at
        .map(|time| now - time)
        .filter(|gap| *gap > MAX_CHECK_GAP)
    {
        tracing::warn!(
            outage_minutes = gap.num_minutes(),
            "holding signal alerts after an outage"
        );
        sqlx::query!(
            "INSERT INTO server_outages (ended_at, hold_ends_at) VALUES ($1, $2)",
            now,
            now + gap
        )
        .execute(&mut *transaction)
        .await?;
    }
    sqlx::query!("DELETE FROM server_outages WHERE hold_ends_at <= $1", now)
        .execute(&mut *transaction)
        .await?;
    let ended_at = sqlx::query_scalar!("SELECT max(ended_at) FROM server_outages")
        .fetch_one(&mut *transaction)
        .await?;
    transaction.commit().await?;
    Ok(ended_at)
}
