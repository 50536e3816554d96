use std::collections::BTreeMap;

use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::model::{EmailStatus, NotificationKind};
use crate::database::collect_column;
use crate::delivery::{AlertGroup, enqueue_alerts};
use crate::live::LiveResource;
use crate::log::model::LogDetails;
use crate::log::{NewLogEntry, append_entries};
use crate::state::AppState;
use crate::traps::snapshot::TrapSnapshot;

pub struct NewNotification {
    /// Time-ordered (`Uuid::now_v7`). For an activation, the event's ID.
    pub id: Uuid,
    pub kind: NotificationKind,
    pub trap: TrapSnapshot,
    pub occurred_at: DateTime<Utc>,
    pub counter: i32,
    /// The log entry's second line.
    pub detail: String,
    /// A company's notifications with the same index come from one request or check, and may be
    /// summarized.
    pub group_index: usize,
}

/// Writes the notifications with their log entries and deliveries. The caller holds the traps' row
/// locks, and calls [`announce_notifications`] after the commit.
pub async fn create_notifications(
    connection: &mut PgConnection,
    notifications: &[NewNotification],
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    if notifications.is_empty() {
        return Ok(());
    }
    let email_statuses = enqueue_deliveries(connection, notifications, now).await?;
    sqlx::query!(
        "INSERT INTO notifications (
             created_at, id, company_id, trap_id, customer_id, site_id, occurred_at, kind, email_status,
             counter, trap_label, customer_name, site_name, location_note)
         SELECT $1, * FROM unnest(
             $2::uuid[], $3::uuid[], $4::uuid[], $5::uuid[], $6::uuid[], $7::timestamptz[],
             $8::notification_kind[], $9::email_status[], $10::int[], $11::text[], $12::text[], $13::text[],
             $14::text[])",
        now,
        &collect_column(notifications, |row| row.id),
        &collect_column(notifications, |row| row.trap.company_id),
        &collect_column(notifications, |row| row.trap.id),
        &collect_column(notifications, |row| row.trap.customer_id),
        collect_column(notifications, |row| row.trap.site_id) as _,
        &collect_column(notifications, |row| row.occurred_at),
        collect_column(notifications, |row| row.kind) as _,
        email_statuses as _,
        &collect_column(notifications, |row| row.counter),
        collect_column(notifications, |row| row.trap.label.as_str()) as _,
        collect_column(notifications, |row| row.trap.customer_name.as_str()) as _,
        collect_column(notifications, |row| row.trap.site_name.as_deref()) as _,
        collect_column(notifications, |row| row.trap.location_note.as_deref()) as _,
    )
    .execute(&mut *connection)
    .await?;

    let entries: Vec<_> = notifications.iter().map(build_log_entry).collect();
    append_entries(connection, &entries, now).await
}

/// Tells clients and the delivery workers about committed notifications.
pub fn announce_notifications(state: &AppState, notifications: &[NewNotification]) {
    for rows in notifications.chunk_by(|a, b| a.trap.company_id == b.trap.company_id) {
        let company_id = rows[0].trap.company_id;
        state.live.publish(
            company_id,
            LiveResource::Notifications,
            rows.iter().map(|row| row.id),
        );
        state.live.publish(
            company_id,
            LiveResource::Traps,
            rows.iter().map(|row| row.trap.id),
        );
        state.live.publish_all(company_id, LiveResource::Log);
        state.delivery.wake_workers();
    }
}

/// Returns the initial e-mail status of each notification.
async fn enqueue_deliveries(
    connection: &mut PgConnection,
    notifications: &[NewNotification],
    now: DateTime<Utc>,
) -> sqlx::Result<Vec<EmailStatus>> {
    let get_group_key = |row: &NewNotification| (row.trap.company_id, row.group_index);
    let mut ids_by_key = BTreeMap::<_, Vec<Uuid>>::new();
    for row in notifications {
        ids_by_key
            .entry(get_group_key(row))
            .or_default()
            .push(row.id);
    }
    let (keys, groups): (Vec<_>, Vec<_>) = ids_by_key
        .into_iter()
        .map(|(key, notification_ids)| {
            (
                key,
                AlertGroup {
                    company_id: key.0,
                    notification_ids,
                },
            )
        })
        .unzip();
    let statuses = enqueue_alerts(connection, &groups, now).await?;
    let status_by_key: BTreeMap<_, _> = keys.into_iter().zip(statuses).collect();
    Ok(collect_column(notifications, |row| {
        status_by_key[&get_group_key(row)]
    }))
}

fn build_log_entry(notification: &NewNotification) -> NewLogEntry {
    let predicate = match notification.kind {
        NotificationKind::Activation => "activated",
        NotificationKind::SignalLost => "lost signal",
    };
    let details = LogDetails::Notification {
        notification_kind: notification.kind,
        counter: notification.counter,
    };
    NewLogEntry::for_trap(
        &notification.trap,
        notification.occurred_at,
        details,
        predicate,
    )
    .with_ref_id(notification.id)
    .with_detail(notification.detail.clone())
}
