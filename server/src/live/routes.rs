use axum::extract::ws::rejection::WebSocketUpgradeRejection;
use axum::extract::{State, WebSocketUpgrade};
use axum::response::Response;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use super::socket::serve_socket;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::state::AppState;

/// Clients send only a token and pings.
const MAX_MESSAGE_BYTES: usize = 4_096;
/// Bounds the Pong frames that queue up for a client that sends Ping frames and does not read.
const MAX_WRITE_BUFFER_BYTES: usize = 65_536;

pub fn routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(open_live_socket))
}

/// Opens a WebSocket whose first message is `{token}`.
///
/// The server's messages have the schema `LiveMessage`.
#[utoipa::path(get, path = "/live", tag = "live", security(()),
    responses((status = 101, description = "The connection is now a WebSocket")))]
async fn open_live_socket(
    State(state): State<AppState>,
    upgrade: Result<WebSocketUpgrade, WebSocketUpgradeRejection>,
) -> ApiResult<Response> {
    let upgrade = upgrade.map_err(|rejection| {
        ApiError::new(
            ErrorCode::Invalid,
            format!(
                "/live requires a WebSocket upgrade: {}",
                rejection.body_text()
            ),
        )
    })?;
    Ok(upgrade
        .read_buffer_size(MAX_MESSAGE_BYTES)
        .write_buffer_size(0)
        .max_write_buffer_size(MAX_WRITE_BUFFER_BYTES)
        .max_frame_size(MAX_MESSAGE_BYTES)
        .max_message_size(MAX_MESSAGE_BYTES)
        .on_upgrade(move |socket| {
            state
                .tasks
                .track_future(serve_socket(state.clone(), socket))
        }))
}
