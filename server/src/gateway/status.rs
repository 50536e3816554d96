//! What Settings shows about a company's gateway. It is diagnostic, so a failed write never fails a
//! request.

use chrono::{DateTime, TimeDelta, Utc};
use serde::{Deserialize, Serialize};
use sqlx::PgPool;
use sqlx::types::Json;
use utoipa::ToSchema;
use uuid::Uuid;

use super::key::Gateway;
use crate::live::LiveResource;
use crate::state::AppState;

/// `last_event_at` is written at most this often, so that requests do not queue for its row.
const LAST_EVENT_RESOLUTION: TimeDelta = TimeDelta::seconds(1);
const MAX_REJECTION_LENGTH: usize = 500;

#[derive(Debug, Serialize, Deserialize, ToSchema)]
pub struct GatewayRejection {
    at: DateTime<Utc>,
    endpoint: String,
    message: String,
}

#[derive(Default, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct GatewayStatus {
    #[schema(required)]
    key_created_at: Option<DateTime<Utc>>,
    #[schema(required)]
    last_event_at: Option<DateTime<Utc>>,
    #[schema(required)]
    last_rejection: Option<GatewayRejection>,
}

pub async fn load_status(pool: &PgPool, company_id: Uuid) -> sqlx::Result<GatewayStatus> {
    let status = sqlx::query!(
        r#"SELECT key_created_at, last_event_at, last_rejection AS "last_rejection: Json<GatewayRejection>"
           FROM gateways WHERE company_id = $1"#,
        company_id,
    )
    .map(|row| GatewayStatus {
        key_created_at: Some(row.key_created_at),
        last_event_at: row.last_event_at,
        last_rejection: row.last_rejection.map(|rejection| rejection.0),
    })
    .fetch_optional(pool)
    .await?;
    Ok(status.unwrap_or_default())
}

/// Heartbeats are announced only when they are the first events with the current key.
pub async fn record_event(state: &AppState, gateway: &Gateway, has_only_heartbeats: bool) {
    let now = state.clock.now();
    if gateway
        .last_event_at
        .is_some_and(|last_event_at| now - last_event_at < LAST_EVENT_RESOLUTION)
    {
        return;
    }
    let update = sqlx::query!(
        "UPDATE gateways SET last_event_at = $2 WHERE company_id = $1 AND last_event_at IS NOT DISTINCT FROM $3",
        gateway.company_id,
        now,
        gateway.last_event_at,
    );
    if let Err(error) = update.execute(&state.pool).await {
        tracing::warn!(%error, "cannot record the gateway's last event");
    }
    if !has_only_heartbeats || gateway.last_event_at < Some(gateway.key_created_at) {
        state
            .live
            .publish_all(gateway.company_id, LiveResource::Gateway);
    }
}

pub async fn record_rejection(state: &AppState, company_id: Uuid, endpoint: &str, message: &str) {
    let rejection = GatewayRejection {
        at: state.clock.now(),
        endpoint: endpoint.to_owned(),
        message: message
            .chars()
            .filter(|&c| c != '\0')
            .take(MAX_REJECTION_LENGTH)
            .collect(),
    };
    let update = sqlx::query!(
        "UPDATE gateways SET last_rejection = $2 WHERE company_id = $1",
        company_id,
        Json(rejection) as _
    );
    if let Err(error) = update.execute(&state.pool).await {
        tracing::warn!(%error, "cannot record the gateway's last rejection");
    }
    state.live.publish_all(company_id, LiveResource::Gateway);
}
