use serde_json::{Value, json};
use sqlx::PgPool;
use tokio::net::TcpListener;
use wiremock::ResponseTemplate;

use super::AlertFixture;
use crate::support::*;

async fn create_fixture(pool: PgPool) -> AlertFixture {
    let fixture = AlertFixture::new(pool).await;
    fixture.owner.register_push_token("phone", "ios").await;
    fixture
}

/// Returns the owner's tokens after a push that the relay answered with `error` for `token`.
async fn fail_push(fixture: &AlertFixture, token: &str, error: &str) -> Value {
    fixture
        .set_relay_logs(
            json!([{ "type": "failed-push", "platform": "ios", "token": token, "error": error }]),
        )
        .await;
    fixture.post_activations(1).await;
    fixture.app.send_all_retries().await;
    fixture.list_push_tokens().await
}

#[sqlx::test]
async fn unregistered_token_is_removed(pool: PgPool) {
    let fixture = AlertFixture::new(pool).await;

    for error in [
        "Unregistered",
        "NotRegistered",
        "Requested entity was not found.",
    ] {
        fixture.owner.register_push_token("phone", "ios").await;
        assert_eq!(
            fail_push(&fixture, "phone", error).await,
            json!([]),
            "{error}"
        );
    }
}

#[sqlx::test]
async fn error_that_may_be_a_misconfiguration_removes_no_token(pool: PgPool) {
    let fixture = create_fixture(pool).await;

    for error in ["BadDeviceToken", "INVALID_ARGUMENT"] {
        assert_eq!(
            fail_push(&fixture, "phone", error).await,
            json!(["phone"]),
            "{error}"
        );
    }
}

#[sqlx::test]
async fn failing_relay_is_tried_four_times_and_removes_no_token(pool: PgPool) {
    let fixture = create_fixture(pool).await;
    fixture.set_relay_response(ResponseTemplate::new(503)).await;

    fixture.post_activations(1).await;
    fixture.app.send_all_retries().await;

    assert_eq!(fixture.list_pushes().await.len(), 4);
    assert_eq!(fixture.list_push_tokens().await, json!(["phone"]));
}

#[sqlx::test]
async fn unreachable_relay_removes_no_token(pool: PgPool) {
    // The listener keeps its port, so that no other test's server gets the requests, and drops each
    // connection.
    let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
    let relay_url = format!("http://{}", listener.local_addr().unwrap());
    tokio::spawn(async move { while listener.accept().await.is_ok() {} });
    let app = TestApp::builder(pool)
        .with_variable("PUSH_RELAY_URL", relay_url)
        .build();
    let owner = app.create_owner().await;
    owner.register_push_token("phone", "ios").await;

    owner
        .post("/me/test-alert", json!({}))
        .await
        .expect_status(202);
    app.send_all_retries().await;

    assert_eq!(
        owner.get("/me").await.expect_status(200)["pushTokens"],
        json!(["phone"])
    );
}

#[sqlx::test]
async fn rotated_token_replaces_the_previous_one(pool: PgPool) {
    let fixture = create_fixture(pool).await;

    fixture.owner.register_push_token("rotated", "ios").await;

    assert_eq!(fixture.list_push_tokens().await, json!(["rotated"]));
}

#[sqlx::test]
async fn registering_a_token_takes_it_from_another_user(pool: PgPool) {
    let fixture = create_fixture(pool).await;

    fixture
        .app
        .create_owner()
        .await
        .register_push_token("phone", "ios")
        .await;

    assert_eq!(fixture.list_push_tokens().await, json!([]));
}

#[sqlx::test]
async fn token_ends_with_its_session(pool: PgPool) {
    let fixture = create_fixture(pool).await;

    fixture
        .owner
        .post("/auth/logout", json!({}))
        .await
        .expect_status(204);
    fixture.post_activations(1).await;
    fixture.app.send_due_deliveries().await;

    assert!(fixture.list_pushes().await.is_empty());
}
