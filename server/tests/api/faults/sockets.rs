use futures_util::{SinkExt, StreamExt, stream};
use serde_json::json;
use sqlx::PgPool;
use tokio::time::timeout;
use tokio_tungstenite::tungstenite::{Error, Message};

use super::server_process::ServerProcess;
use super::{build_activation, create_fixture};
use crate::support::*;

/// Sends `message` up to `count` times without reading.
async fn send_repeatedly(
    socket: &mut LiveClient,
    message: Message,
    count: usize,
) -> Result<(), Error> {
    let mut messages = stream::repeat(message).take(count).map(Ok);
    // The server first fills the kernel's buffers, and then waits for its send timeout.
    timeout(4 * WAIT_TIMEOUT, socket.0.send_all(&mut messages))
        .await
        .expect("the server kept the socket open")
}

#[sqlx::test]
async fn client_that_never_authenticates_is_closed_with_4401(pool: PgPool) {
    let server = ServerProcess::start(&pool).await;
    let mut socket = LiveClient::connect(server.address).await;

    assert_eq!(socket.receive().await, json!({ "closeCode": 4401 }));
}

#[sqlx::test]
async fn oversized_message_ends_the_connection(pool: PgPool) {
    let server = ServerProcess::start(&pool).await;
    let mut socket = LiveClient::connect(server.address).await;

    socket.send(json!({ "token": "x".repeat(5_000) })).await;

    assert!(
        timeout(WAIT_TIMEOUT, socket.0.next())
            .await
            .unwrap()
            .unwrap()
            .is_err()
    );
}

#[sqlx::test]
async fn client_that_stops_reading_is_disconnected_while_others_get_updates(pool: PgPool) {
    let fixture = create_fixture(&pool).await;
    let server = ServerProcess::start(&pool).await;
    let mut stalled_socket = LiveClient::connect_as(server.address, &fixture.owner).await;
    let mut reading_socket = LiveClient::connect_as(server.address, &fixture.owner).await;
    let gateway = server.create_client(&fixture.gateway);

    let ping = Message::text(json!({ "type": "ping" }).to_string());
    let receive_update = async {
        gateway
            .post_event(build_activation(&fixture, 0))
            .await
            .unwrap()
            .expect_status(200);
        reading_socket.receive_change("traps").await
    };
    let (sent, change) = tokio::join!(
        send_repeatedly(&mut stalled_socket, ping, 10_000_000),
        receive_update
    );

    assert!(sent.is_err());
    assert_eq!(change["ids"], json!([fixture.trap["id"]]));
}

#[sqlx::test]
async fn server_does_not_buffer_a_pong_for_every_ping_frame(pool: PgPool) {
    // 25 MB of Pong frames exceed the kernel's buffers.
    const PING_COUNT: usize = 200_000;
    let fixture = create_fixture(&pool).await;
    let server = ServerProcess::start(&pool).await;
    let mut socket = LiveClient::connect_as(server.address, &fixture.owner).await;

    let ping = Message::Ping(vec![0; 125].into());
    // The server may disconnect before the last frame.
    let _ = send_repeatedly(&mut socket, ping, PING_COUNT).await;
    let _ = socket.0.close(None).await;

    let pongs = socket
        .0
        .filter(|frame| std::future::ready(matches!(frame, Ok(Message::Pong(_)))));
    assert!(timeout(WAIT_TIMEOUT, pongs.count()).await.unwrap() < PING_COUNT);
}
