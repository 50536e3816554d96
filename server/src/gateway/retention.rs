use chrono::TimeDelta;

use crate::live::LiveResource;
use crate::state::AppState;

const RETENTION: TimeDelta = TimeDelta::days(30);

/// Deletes heartbeat and battery events, and quarantined devices and their events, after 30 days.
/// Activations are permanent.
pub async fn delete_expired_events(state: &AppState) -> sqlx::Result<()> {
    let cutoff = state.clock.now() - RETENTION;
    sqlx::query!(
        "DELETE FROM trap_events WHERE kind <> 'activation' AND received_at < $1",
        cutoff
    )
    .execute(&state.pool)
    .await?;

    // Rows that ingestion holds are skipped, so that this job never deadlocks with it.
    sqlx::query!(
        "DELETE FROM quarantined_events WHERE id IN (
             SELECT id FROM quarantined_events WHERE received_at < $1 FOR UPDATE SKIP LOCKED)",
        cutoff,
    )
    .execute(&state.pool)
    .await?;
    let company_ids = sqlx::query_scalar!(
        "DELETE FROM quarantined_devices WHERE (company_id, hardware_key) IN (
             SELECT company_id, hardware_key FROM quarantined_devices WHERE last_seen_at < $1 FOR UPDATE SKIP LOCKED)
         RETURNING company_id",
        cutoff,
    )
    .fetch_all(&state.pool)
    .await?;
    for company_id in company_ids {
        state
            .live
            .publish_all(company_id, LiveResource::QuarantinedDevices);
    }
    Ok(())
}
