use sqlx::PgPool;
use tokio::io::{AsyncReadExt, AsyncWriteExt};
use tokio::net::TcpStream;
use tokio::time::timeout;

use super::server_process::ServerProcess;
use super::{assert_activation_count, build_activation, create_fixture};
use crate::support::*;

fn build_nested_json(depth: usize) -> String {
    format!("{}{}", "[".repeat(depth), "]".repeat(depth))
}

#[sqlx::test]
async fn oversized_body_is_refused_before_its_remainder_is_sent(pool: PgPool) {
    let fixture = create_fixture(&pool).await;
    let server = ServerProcess::start(&pool).await;

    for (path, client, max_bytes) in [
        ("/visits", &*fixture.owner, 1_000_000),
        ("/gateway/events", &fixture.gateway, 2_500_000),
    ] {
        let token = client.token.as_deref().unwrap();
        let request = format!(
            "POST {path} HTTP/1.1\r\nHost: localhost\r\nAuthorization: Bearer {token}\r\n\
             Content-Length: 10000000000\r\n\r\n{}",
            " ".repeat(max_bytes + 1)
        );
        let mut stream = TcpStream::connect(server.address).await.unwrap();
        stream.write_all(request.as_bytes()).await.unwrap();

        let mut response = String::new();
        timeout(WAIT_TIMEOUT, stream.read_to_string(&mut response))
            .await
            .unwrap()
            .unwrap();
        assert!(response.starts_with("HTTP/1.1 413"), "{path}: {response}");
    }
}

#[sqlx::test]
async fn deeply_nested_value_is_invalid(pool: PgPool) {
    let fixture = create_fixture(&pool).await;
    let server = ServerProcess::start(&pool).await;

    for (path, client, field) in [
        ("/visits", &*fixture.owner, "traps"),
        ("/visits", &fixture.owner, "unknownField"),
        ("/trap-types", &fixture.owner, "uplinkMapping"),
        ("/gateway/events", &fixture.gateway, "hardwareId"),
        ("/gateway/things-stack", &fixture.gateway, "uplink_message"),
        ("/gateway/chirpstack?event=up", &fixture.gateway, "object"),
    ] {
        let body = format!(r#"{{"{field}":{}}}"#, build_nested_json(400_000));
        let response = server.create_client(client).post(path, body).await;
        response.unwrap().expect_error(422, "invalid");
    }
}

#[sqlx::test]
async fn deeply_nested_payload_is_dropped_and_its_activation_counts(pool: PgPool) {
    let fixture = create_fixture(&pool).await;
    let server = ServerProcess::start(&pool).await;
    let gateway = server.create_client(&fixture.gateway);

    // Below the payload limit, below the limit of a raw value, and above both.
    for depth in [2_000, 30_000, 400_000] {
        let event = build_activation(&fixture, depth).to_string();
        let body = event.replacen(
            '{',
            &format!(r#"{{"payload":{},"#, build_nested_json(depth)),
            1,
        );
        let results = gateway
            .post("/gateway/events", body)
            .await
            .unwrap()
            .expect_status(200);
        let message = results["results"][0]["message"].as_str().unwrap();
        assert!(message.starts_with("payload was dropped"), "{message}");
    }

    assert_activation_count(&fixture, 3).await;
}
