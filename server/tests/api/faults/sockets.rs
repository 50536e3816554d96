use std::time::Duration;

use futures_util::{SinkExt, StreamExt, stream};
use serde_json::json;
use sqlx::PgPool;
use tokio::time::{sleep, timeout};
use tokio_tungstenite::tungstenite::Message;
use trapward_server::live::{LiveResource, flush_signals};
use uuid::Uuid;

use super::server_process::ServerProcess;
use super::{build_activation, create_fixture};
use crate::support::*;

/// Announces changes of the largest size until the server has closed `socket`, which never reads.
async fn publish_until_closed(fixture: &TrapFixture, socket: &mut LiveClient) {
    let state = &fixture.app.state;
    while socket.0.send(Message::text("{}")).await.is_ok() {
        let ids = (0..100).map(Uuid::from_u128);
        state
            .live
            .publish(fixture.owner.company_id, LiveResource::Sites, ids);
        flush_signals(state).await;
        sleep(Duration::from_millis(2)).await;
    }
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

    let stall = async {
        // The server first fills the kernel's buffers, and then waits for its send timeout.
        let publishing = publish_until_closed(&fixture, &mut stalled_socket);
        timeout(4 * WAIT_TIMEOUT, publishing)
            .await
            .expect("the server kept the socket open");
        gateway
            .post_event(build_activation(&fixture, 0))
            .await
            .unwrap()
            .expect_status(200);
    };
    let expected = json!({ "type": "changed", "resource": "traps", "ids": [fixture.trap["id"]] });
    tokio::join!(stall, reading_socket.receive_until(expected));
}

#[sqlx::test]
async fn server_does_not_buffer_a_pong_for_every_ping_frame(pool: PgPool) {
    // 25 MB of Pong frames exceed the kernel's buffers.
    const PING_COUNT: usize = 200_000;
    let fixture = create_fixture(&pool).await;
    let server = ServerProcess::start(&pool).await;
    let mut socket = LiveClient::connect_as(server.address, &fixture.owner).await;

    let mut pings = stream::repeat(Message::Ping(vec![0; 125].into()))
        .take(PING_COUNT)
        .map(Ok);
    // The server may disconnect before the last frame.
    let _ = timeout(WAIT_TIMEOUT, socket.0.send_all(&mut pings)).await;
    let _ = socket.0.close(None).await;

    let pongs = socket
        .0
        .filter(|frame| std::future::ready(matches!(frame, Ok(Message::Pong(_)))));
    assert!(timeout(WAIT_TIMEOUT, pongs.count()).await.unwrap() < PING_COUNT);
}
