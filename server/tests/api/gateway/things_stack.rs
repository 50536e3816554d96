use axum::http::Method;
use chrono::{DateTime, Utc};
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::*;

const PATH: &str = "/gateway/things-stack";

/// Posts a message of the test's trap whose content is `content` under the key `message_type`.
pub async fn post_message(
    fixture: &TrapFixture,
    time: DateTime<Utc>,
    message_type: &str,
    content: Value,
) -> Value {
    let message = json!({
        "end_device_ids": { "device_id": "dry-store", "dev_eui": "HWT01" },
        "received_at": time,
        message_type: content,
    });
    fixture.gateway.post(PATH, message).await.expect_status(200)["results"].take()
}

#[sqlx::test]
async fn join_and_uplink_without_decoded_fields_are_heartbeats(pool: PgPool) {
    let fixture = TrapFixture::new(pool).await;
    for message_type in ["join_accept", "uplink_message"] {
        post_message(
            &fixture,
            fixture.tick(),
            message_type,
            json!({ "session_key_id": "AQ==" }),
        )
        .await;

        let trap = fixture.reload().await;
        assert_eq!(
            trap["lastHeartbeatAt"],
            json!(fixture.app.now()),
            "{message_type}"
        );
        assert_eq!(
            (&trap["counter"], &trap["detectionProblem"]),
            (&json!(0), &json!(null))
        );
    }
}

#[sqlx::test]
async fn network_message_changes_nothing(pool: PgPool) {
    let fixture = TrapFixture::new(pool).await;

    assert_eq!(
        post_message(&fixture, fixture.app.now(), "downlink_sent", json!({})).await,
        json!([])
    );
    assert_eq!(fixture.reload().await, fixture.trap);
}

#[sqlx::test]
async fn repeated_battery_reading_does_not_outlive_a_battery_change(pool: PgPool) {
    let fixture = TrapFixture::new(pool).await;
    let uplink =
        json!({ "last_battery_percentage": { "value": 9.6, "received_at": fixture.tick() } });
    post_message(&fixture, fixture.tick(), "uplink_message", uplink.clone()).await;
    assert_eq!(fixture.reload().await["batteryPct"], 10);

    fixture
        .record_service("battery_changed", fixture.tick())
        .await;
    post_message(&fixture, fixture.tick(), "uplink_message", uplink).await;
    assert_eq!(fixture.reload().await["batteryPct"], json!(null));
}

#[sqlx::test]
async fn message_without_a_device_id_names_the_filter(pool: PgPool) {
    let fixture = TrapFixture::new(pool).await;
    let error = fixture
        .gateway
        .post(PATH, json!({ "uplink_message": { "f_port": 2 } }))
        .await
        .expect_status(422);

    assert!(
        error["message"]
            .as_str()
            .unwrap()
            .contains("event data filter"),
        "{error}"
    );
}

#[sqlx::test]
async fn protobuf_message_names_the_format_setting(pool: PgPool) {
    let fixture = TrapFixture::new(pool).await;
    let error = fixture
        .gateway
        .send(Method::POST, PATH, b"\x0a\x06\x0a\x04trap".to_vec())
        .await
        .expect_status(422);

    assert!(
        error["message"]
            .as_str()
            .unwrap()
            .ends_with("set the webhook format to JSON"),
        "{error}"
    );
}
