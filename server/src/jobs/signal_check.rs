//! Raises one alert for each trap whose silence exceeds its timeout. `list_silent_traps`, in the
//! migrations, holds that rule.

use chrono::{DateTime, TimeDelta, Utc};
use uuid::Uuid;

use super::server_outages::check_outage;
use crate::formatting::format_duration;
use crate::notifications::model::NotificationKind;
use crate::notifications::{NewNotification, announce_notifications, create_notifications};
use crate::state::AppState;
use crate::traps::locks::lock_traps;
use crate::traps::snapshot::TrapSnapshot;

/// Traps per transaction, which bounds how long ingestion waits for their locks. A larger company
/// is not split, so that its alerts commit with one summary.
const CHUNK_SIZE: usize = 1_000;

/// Returns the number of alerts raised, which is 0 while another check is running on any instance.
pub async fn check_signals(state: &AppState) -> sqlx::Result<usize> {
    let outage_ended_at = check_outage(state).await?;
    let mut lock = state.pool.begin().await?;
    let is_locked = sqlx::query_scalar!(
        r#"SELECT pg_try_advisory_xact_lock(hashtext('signal_check')) AS "is_locked!""#
    )
    .fetch_one(&mut *lock)
    .await?;
    if !is_locked {
        return Ok(0);
    }

    let now = state.clock.now();

    let trap_ids_by_company = sqlx::query_scalar!(
        r#"SELECT array_agg(id) AS "ids!" FROM list_silent_traps($1, $2) GROUP BY company_id"#,
        now,
        outage_ended_at,
    )
    .fetch_all(&mut *lock)
    .await?;

    let mut alert_count = 0;
    for trap_ids in pack_chunks(trap_ids_by_company) {
        alert_count += raise_alerts(state, &trap_ids, now, outage_ended_at).await?;
    }
    lock.commit().await?;
    Ok(alert_count)
}

fn pack_chunks(trap_ids_by_company: Vec<Vec<Uuid>>) -> Vec<Vec<Uuid>> {
    let mut chunks: Vec<Vec<Uuid>> = Vec::new();
    for trap_ids in trap_ids_by_company {
        match chunks.last_mut() {
            Some(chunk) if chunk.len() + trap_ids.len() <= CHUNK_SIZE => chunk.extend(trap_ids),
            _ => chunks.push(trap_ids),
        }
    }
    chunks
}

async fn raise_alerts(
    state: &AppState,
    trap_ids: &[Uuid],
    now: DateTime<Utc>,
    outage_ended_at: Option<DateTime<Utc>>,
) -> sqlx::Result<usize> {
    let mut transaction = state.pool.begin().await?;
    // The rule is applied again under the row locks, so a trap that has reported meanwhile raises
    // no alert.
    lock_traps(&mut transaction, trap_ids).await?;
    let notifications = sqlx::query!(
        r#"WITH lost AS (
               UPDATE traps t SET signal_lost_at = $2
               FROM list_silent_traps($2, $3) silent
               WHERE t.id = silent.id AND silent.id = ANY($1)
               RETURNING t.id, t.company_id, t.label, t.customer_id, t.site_id, t.location_note, t.counter,
                         t.last_seen_at, silent.timeout_min
           )
           SELECT t.id, t.company_id, t.label, t.customer_id, c.name AS customer_name, t.site_id,
                  s.name AS "site_name?", t.location_note, t.counter, t.last_seen_at, t.timeout_min AS "timeout_min!"
           FROM lost t JOIN customers c ON c.id = t.customer_id LEFT JOIN sites s ON s.id = t.site_id
           ORDER BY t.company_id, t.label"#,
        trap_ids,
        now,
        outage_ended_at,
    )
    .map(|row| NewNotification {
        id: Uuid::now_v7(),
        kind: NotificationKind::SignalLost,
        occurred_at: now,
        counter: row.counter,
        detail: describe_silence(row.last_seen_at.is_some(), row.timeout_min),
        group_index: 0,
        trap: TrapSnapshot {
            id: row.id,
            company_id: row.company_id,
            label: row.label,
            customer_id: row.customer_id,
            customer_name: row.customer_name,
            site_id: row.site_id,
            site_name: row.site_name,
            location_note: row.location_note,
        },
    })
    .fetch_all(&mut *transaction)
    .await?;
    create_notifications(&mut transaction, &notifications, now).await?;
    transaction.commit().await?;

    announce_notifications(state, &notifications);
    Ok(notifications.len())
}

fn describe_silence(has_reported: bool, timeout_min: i32) -> String {
    let timeout = format_duration(TimeDelta::minutes(timeout_min.into()));
    if has_reported {
        format!("No report for more than {timeout}")
    } else {
        format!("No first report within {timeout}. Check the hardware ID")
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn chunks_hold_whole_companies() {
        let companies = [600, 400, 1, 2_500, 3].map(|trap_count| vec![Uuid::nil(); trap_count]);

        let chunk_sizes: Vec<_> = pack_chunks(companies.to_vec())
            .iter()
            .map(Vec::len)
            .collect();

        assert_eq!(chunk_sizes, [1_000, 1, 2_500, 3]);
    }
}
