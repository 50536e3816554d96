//! One client's WebSocket, from authentication to close.

use std::convert::Infallible;
use std::time::Duration;

use axum::extract::ws::{CloseFrame, Message, WebSocket, close_code};
use serde::Deserialize;
use tokio::time::{Instant, interval_at, timeout};
use uuid::Uuid;

use super::model::{LiveMessage, LiveResource, Signal};
use crate::auth::sessions::authenticate;
use crate::error::ErrorCode;
use crate::state::AppState;

const AUTHENTICATION_TIMEOUT: Duration = Duration::from_secs(10);
const SEND_TIMEOUT: Duration = Duration::from_secs(10);
/// The ping keeps proxies from closing an idle socket, and the session check covers a lost signal.
const KEEPALIVE_INTERVAL: Duration = Duration::from_secs(30);
const UNAUTHENTICATED_CLOSE_CODE: u16 = 4401;

#[derive(Deserialize)]
struct Credentials {
    token: String,
}

#[derive(Deserialize)]
#[serde(tag = "type", rename_all = "camelCase")]
enum ClientMessage {
    Ping,
}

enum CloseCause {
    Disconnected,
    Unauthenticated,
    Unavailable,
    Shutdown,
}

pub async fn serve_socket(state: AppState, mut socket: WebSocket) {
    let cause = tokio::select! {
        Err(cause) = forward_signals(&state, &mut socket) => cause,
        () = state.shutdown.cancelled() => CloseCause::Shutdown,
    };
    let (code, reason) = match cause {
        CloseCause::Disconnected => return,
        CloseCause::Unauthenticated => (
            UNAUTHENTICATED_CLOSE_CODE,
            "the session token is missing, invalid or has ended",
        ),
        CloseCause::Unavailable => (close_code::AGAIN, "the database is unavailable"),
        CloseCause::Shutdown => (close_code::AWAY, "the server is shutting down"),
    };
    // The socket is dropped whether or not the frame arrives.
    let _ = send_frame(
        &mut socket,
        Message::Close(Some(CloseFrame {
            code,
            reason: reason.into(),
        })),
    )
    .await;
}

async fn forward_signals(
    state: &AppState,
    socket: &mut WebSocket,
) -> Result<Infallible, CloseCause> {
    let first_message = timeout(AUTHENTICATION_TIMEOUT, receive_text(socket))
        .await
        .or(Err(CloseCause::Unauthenticated))??;
    let Credentials { token } =
        serde_json::from_str(&first_message).or(Err(CloseCause::Unauthenticated))?;
    let mut signals = state.live.subscribe(find_company(state, &token).await?);
    send_message(socket, &LiveMessage::Ready).await?;

    let mut keepalive = interval_at(Instant::now() + KEEPALIVE_INTERVAL, KEEPALIVE_INTERVAL);
    loop {
        tokio::select! {
            text = receive_text(socket) => {
                if let Ok(ClientMessage::Ping) = serde_json::from_str(&text?) {
                    send_message(socket, &LiveMessage::Pong).await?;
                }
            }
            signal = signals.recv() => {
                // The only error is that this socket lagged and missed signals.
                handle_signal(state, socket, &token, signal.unwrap_or(Signal::Interrupted)).await?;
            }
            _ = keepalive.tick() => {
                check_session(state, &token).await?;
                send_frame(socket, Message::Ping(Default::default())).await?;
            }
        }
    }
}

async fn handle_signal(
    state: &AppState,
    socket: &mut WebSocket,
    token: &str,
    signal: Signal,
) -> Result<(), CloseCause> {
    match signal {
        Signal::Changed { resource, ids } => {
            send_message(socket, &LiveMessage::Changed { resource, ids }).await
        }
        Signal::SessionsChanged => check_session(state, token).await,
        Signal::Interrupted => {
            check_session(state, token).await?;
            for resource in LiveResource::ALL {
                send_message(
                    socket,
                    &LiveMessage::Changed {
                        resource,
                        ids: None,
                    },
                )
                .await?;
            }
            Ok(())
        }
    }
}

async fn find_company(state: &AppState, token: &str) -> Result<Uuid, CloseCause> {
    match authenticate(state, token).await {
        Ok(user) => Ok(user.company_id),
        Err(error) if error.body.code == ErrorCode::Unauthenticated => {
            Err(CloseCause::Unauthenticated)
        }
        Err(_) => Err(CloseCause::Unavailable),
    }
}

/// A database outage leaves the socket open: its session is checked again when the database is
/// back.
async fn check_session(state: &AppState, token: &str) -> Result<(), CloseCause> {
    match find_company(state, token).await {
        Err(CloseCause::Unauthenticated) => Err(CloseCause::Unauthenticated),
        _ => Ok(()),
    }
}

async fn receive_text(socket: &mut WebSocket) -> Result<String, CloseCause> {
    while let Some(Ok(message)) = socket.recv().await {
        if let Message::Text(text) = message {
            return Ok(text.to_string());
        }
    }
    Err(CloseCause::Disconnected)
}

async fn send_message(socket: &mut WebSocket, message: &LiveMessage) -> Result<(), CloseCause> {
    send_frame(
        socket,
        Message::text(serde_json::json!(message).to_string()),
    )
    .await
}

/// A client that stops reading counts as disconnected after [`SEND_TIMEOUT`].
async fn send_frame(socket: &mut WebSocket, frame: Message) -> Result<(), CloseCause> {
    match timeout(SEND_TIMEOUT, socket.send(frame)).await {
        Ok(Ok(())) => Ok(()),
        _ => Err(CloseCause::Disconnected),
    }
}
