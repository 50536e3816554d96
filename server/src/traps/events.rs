//! A trap's raw events, for diagnosis.

use chrono::{DateTime, Utc};
use serde::Serialize;
use serde_json::Value;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::gateway::model::EventKind;
use crate::http::{Page, PageRequest};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TrapEvent {
    id: Uuid,
    trap_id: Uuid,
    kind: EventKind,
    received_at: DateTime<Utc>,
    device_time: DateTime<Utc>,
    /// `deviceTime` when that is plausible, otherwise `receivedAt`.
    occurred_at: DateTime<Utc>,
    #[schema(required)]
    battery_pct: Option<i32>,
    /// As sent. For a LoRaWAN message: `{message, decoded?}`.
    payload: Value,
}

pub async fn list_events(
    connection: &mut PgConnection,
    trap_id: Uuid,
    page: &PageRequest<Uuid>,
) -> sqlx::Result<Page<TrapEvent>> {
    // Each branch matches one partial index.
    let events = sqlx::query_as!(
        TrapEvent,
        r#"SELECT id AS "id!", trap_id AS "trap_id!", kind AS "kind!: EventKind", received_at AS "received_at!",
                  device_time AS "device_time!", occurred_at AS "occurred_at!", battery_pct,
                  coalesce(payload, 'null') AS "payload!"
           FROM (
               (SELECT * FROM trap_events
                WHERE trap_id = $1 AND kind = 'activation' AND id < $2 ORDER BY id DESC LIMIT $3)
               UNION ALL
               (SELECT * FROM trap_events
                WHERE trap_id = $1 AND kind <> 'activation' AND id < $2 ORDER BY id DESC LIMIT $3)
           ) events
           ORDER BY id DESC LIMIT $3"#,
        trap_id,
        page.after.unwrap_or(Uuid::max()),
        page.get_fetch_limit(),
    )
    .fetch_all(connection)
    .await?;
    Ok(page.build_page(events, |event| event.id))
}
