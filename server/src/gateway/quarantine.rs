//! Events from hardware IDs that no trap has. They raise no alert and are never replayed.

use chrono::{DateTime, Utc};
use serde::Serialize;
use sqlx::types::Json;
use sqlx::{PgConnection, PgPool};
use utoipa::ToSchema;
use uuid::Uuid;

use super::model::IncomingEvent;
use crate::database::collect_column;
use crate::http::{Page, PageRequest};

const MAX_DEVICES_PER_COMPANY: i64 = 1_000;
const MAX_EVENTS_PER_DEVICE: i64 = 20;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct QuarantinedDevice {
    hardware_id: String,
    first_seen_at: DateTime<Utc>,
    last_seen_at: DateTime<Utc>,
    event_count: i64,
}

/// The sort key of the device list: last seen and hardware ID.
pub type DeviceKey = (DateTime<Utc>, String);

pub async fn list_devices(
    pool: &PgPool,
    company_id: Uuid,
    page: &PageRequest<DeviceKey>,
) -> sqlx::Result<Page<QuarantinedDevice>> {
    let (before_time, before_id) = page.after.clone().unzip();
    // An event that races the creation of its trap can leave a row behind.
    let devices = sqlx::query_as!(
        QuarantinedDevice,
        "SELECT hardware_id, first_seen_at, last_seen_at, event_count FROM quarantined_devices d
         WHERE company_id = $1 AND ($2::timestamptz IS NULL OR (last_seen_at, hardware_id) < ($2, $3))
           AND NOT EXISTS (
               SELECT FROM traps t WHERE t.company_id = $1 AND t.hardware_key = d.hardware_key AND t.deleted_at IS NULL)
         ORDER BY last_seen_at DESC, hardware_id DESC LIMIT $4",
        company_id,
        before_time,
        before_id,
        page.get_fetch_limit(),
    )
    .fetch_all(pool)
    .await?;
    Ok(page.build_page(devices, |device| {
        (device.last_seen_at, device.hardware_id.clone())
    }))
}

/// Returns whether the device was in quarantine.
pub async fn delete_quarantined_device(
    connection: &mut PgConnection,
    company_id: Uuid,
    hardware_key: &str,
) -> sqlx::Result<bool> {
    let deletion = sqlx::query!(
        "DELETE FROM quarantined_devices WHERE company_id = $1 AND hardware_key = $2",
        company_id,
        hardware_key
    );
    Ok(deletion.execute(connection).await?.rows_affected() > 0)
}

pub(super) async fn quarantine_events(
    connection: &mut PgConnection,
    company_id: Uuid,
    events: &[&IncomingEvent],
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    if events.is_empty() {
        return Ok(());
    }
    // Serializes the company's writers, whose inserts and evictions would otherwise deadlock.
    sqlx::query!(
        "SELECT FROM pg_advisory_xact_lock(hashtextextended('quarantine:' || $1::uuid, 0))",
        company_id
    )
    .execute(&mut *connection)
    .await?;

    let keys = collect_column(events, |event| event.hardware_key.clone());
    // A repeated event is not inserted, so it changes neither the count nor the time of its device.
    sqlx::query!(
        "WITH incoming AS (
             SELECT * FROM unnest($3::uuid[], $4::text[], $5::event_kind[], $6::timestamptz[], $7::int[], $8::jsonb[], $9::text[])
                 AS incoming (id, hardware_key, kind, device_time, battery_pct, payload, hardware_id)
         ), inserted AS (
             INSERT INTO quarantined_events (company_id, received_at, id, hardware_key, kind, device_time, battery_pct, payload)
             SELECT $1, $2, id, hardware_key, kind, device_time, battery_pct, payload FROM incoming
             ON CONFLICT DO NOTHING RETURNING id
         )
         INSERT INTO quarantined_devices AS d (company_id, hardware_key, hardware_id, first_seen_at, last_seen_at, event_count)
         SELECT $1, hardware_key, (array_agg(hardware_id ORDER BY id))[1], $2, $2, count(*)
         FROM incoming JOIN inserted USING (id) GROUP BY hardware_key
         ON CONFLICT (company_id, hardware_key) DO UPDATE
         SET last_seen_at = greatest(d.last_seen_at, $2), event_count = d.event_count + excluded.event_count",
        company_id,
        now,
        &collect_column(events, |_| Uuid::now_v7()),
        &keys,
        collect_column(events, |event| event.kind) as _,
        &collect_column(events, |event| event.device_time),
        collect_column(events, |event| event.battery_pct) as _,
        collect_column(events, |event| event.payload.as_ref().map(Json)) as _,
        collect_column(events, |event| event.hardware_id.as_str()) as _,
    )
    .execute(&mut *connection)
    .await?;
    enforce_limits(connection, company_id, &keys).await
}

async fn enforce_limits(
    connection: &mut PgConnection,
    company_id: Uuid,
    keys: &[String],
) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM quarantined_events WHERE company_id = $1 AND hardware_key = ANY($2) AND id IN (
             SELECT id FROM (
                 SELECT id, row_number() OVER (PARTITION BY hardware_key ORDER BY id DESC) AS recency
                 FROM quarantined_events WHERE company_id = $1 AND hardware_key = ANY($2)
             ) ranked WHERE recency > $3)",
        company_id,
        keys,
        MAX_EVENTS_PER_DEVICE,
    )
    .execute(&mut *connection)
    .await?;
    sqlx::query!(
        "DELETE FROM quarantined_devices WHERE company_id = $1 AND hardware_key IN (
             SELECT hardware_key FROM quarantined_devices WHERE company_id = $1 ORDER BY last_seen_at DESC OFFSET $2)",
        company_id,
        MAX_DEVICES_PER_COMPANY,
    )
    .execute(connection)
    .await?;
    Ok(())
}
