use serde_json::{Value, json};
use sqlx::PgPool;

use super::AlertFixture;
use crate::support::*;

#[sqlx::test]
async fn ios_push_carries_its_data_as_the_body_object(pool: PgPool) {
    let fixture = AlertFixture::new(pool).await;
    fixture.owner.register_push_token("phone", "ios").await;

    fixture.post_activations(1).await;
    fixture.app.send_due_deliveries().await;

    let data = json!({ "kind": "activation", "notificationId": fixture.list_notifications().await[0]["id"], "trapId": fixture.trap["id"] });
    let expected = json!({
        "tokens": ["phone"], "platform": 1, "title": "T-01 activated", "message": "Mill Bakery · Flour store",
        "topic": "com.example.trapward", "push_type": "alert", "priority": "high", "sound": "default",
        "data": { "body": data },
    });
    assert_eq!(fixture.list_pushes().await, [expected]);
}

#[sqlx::test]
async fn android_push_carries_its_data_as_a_json_string(pool: PgPool) {
    let fixture = AlertFixture::new(pool).await;
    fixture.owner.register_push_token("phone", "android").await;

    fixture.post_activations(1).await;
    fixture.app.send_due_deliveries().await;

    let push = fixture.list_pushes().await.remove(0);
    let data: Value = serde_json::from_str(push["data"]["body"].as_str().unwrap()).unwrap();
    assert_eq!(data["trapId"], fixture.trap["id"]);
    assert_eq!(
        (&push["platform"], &push["data"]["title"]),
        (&json!(2), &json!("T-01 activated"))
    );
}

#[sqlx::test]
async fn push_with_the_longest_names_fits_4096_bytes(pool: PgPool) {
    let fixture = AlertFixture::new(pool).await;
    fixture.owner.register_push_token("phone", "android").await;
    let name = "🐀".repeat(200);
    let customer = fixture.owner.create_customer(&name).await;
    let trap = fixture
        .owner
        .create_trap(
            &customer,
            &name,
            json!({ "hardwareId": "A1", "locationNote": name }),
        )
        .await;

    fixture
        .gateway
        .post_event(&trap, "activation", fixture.app.now())
        .await;
    fixture.app.send_due_deliveries().await;

    assert!(fixture.list_pushes().await[0].to_string().len() <= 4_096);
}

#[sqlx::test]
async fn user_with_push_off_gets_none(pool: PgPool) {
    let fixture = AlertFixture::new(pool).await;
    fixture.owner.register_push_token("phone", "ios").await;
    fixture
        .owner
        .patch("/me", json!({ "pushEnabled": false }))
        .await
        .expect_status(200);

    fixture.post_activations(1).await;
    fixture.app.send_due_deliveries().await;

    assert!(fixture.list_pushes().await.is_empty());
}

#[sqlx::test]
async fn removed_technician_gets_no_queued_alert(pool: PgPool) {
    let fixture = AlertFixture::new(pool).await;
    let technician = fixture
        .app
        .create_technician(&fixture.owner, "Tom Berg")
        .await;
    technician.register_push_token("phone", "ios").await;
    technician.enable_email_alerts().await;
    fixture.post_activations(1).await;

    fixture
        .owner
        .delete(&format!("/members/{}", technician.user_id))
        .await
        .expect_status(204);
    fixture.app.send_due_deliveries().await;

    assert!(fixture.list_pushes().await.is_empty());
    assert!(fixture.sink.list_mails().is_empty());
}

#[sqlx::test]
async fn retry_leaves_out_the_phone_that_was_reached(pool: PgPool) {
    let fixture = AlertFixture::new(pool).await;
    let tablet = fixture.app.open_session(
        &fixture
            .app
            .prove_address(&fixture.sink, &fixture.owner.email)
            .await,
    );
    fixture.owner.register_push_token("phone", "ios").await;
    tablet.register_push_token("tablet", "ios").await;
    fixture
        .set_relay_logs(
            json!([{ "type": "failed-push", "token": "tablet", "error": "ServiceUnavailable" }]),
        )
        .await;
    fixture.post_activations(1).await;
    fixture.app.send_due_deliveries().await;

    fixture.set_relay_logs(json!([])).await;
    fixture.app.send_all_retries().await;

    let pushes = fixture.list_pushes().await;
    assert_eq!(
        (pushes.len(), &pushes[0]["tokens"]),
        (1, &json!(["tablet"]))
    );
}

#[sqlx::test]
async fn test_alert_reaches_only_its_sender_on_both_channels(pool: PgPool) {
    let fixture = AlertFixture::new(pool).await;
    fixture
        .app
        .create_technician(&fixture.owner, "Tom Berg")
        .await
        .enable_email_alerts()
        .await;
    fixture.owner.enable_email_alerts().await;
    fixture.owner.register_push_token("phone", "ios").await;

    let result = fixture
        .owner
        .post("/me/test-alert", json!({}))
        .await
        .expect_status(202);
    fixture.app.send_due_deliveries().await;

    assert_eq!(result, json!({ "emailQueued": true, "pushQueued": true }));
    assert_eq!(
        fixture.sink.list_recipients(),
        [fixture.owner.email.as_str()]
    );
    assert_eq!(
        fixture.list_pushes().await[0]["data"]["body"],
        json!({ "kind": "test" })
    );
}

#[sqlx::test]
async fn server_without_a_relay_says_that_it_sends_no_push(pool: PgPool) {
    let app = TestApp::new(pool);
    let owner = app.create_owner().await;
    owner.register_push_token("phone", "ios").await;

    let result = owner
        .post("/me/test-alert", json!({}))
        .await
        .expect_status(202);

    assert_eq!(result, json!({ "emailQueued": false, "pushQueued": false }));
    assert_eq!(
        owner.get("/company").await.expect_status(200)["pushRelayConfigured"],
        false
    );
}

#[sqlx::test]
async fn user_gets_10_test_alerts_an_hour(pool: PgPool) {
    let app = TestApp::new(pool);
    let owner = app.create_owner().await;
    for _ in 0..10 {
        owner
            .post("/me/test-alert", json!({}))
            .await
            .expect_status(202);
    }

    owner
        .post("/me/test-alert", json!({}))
        .await
        .expect_error(429, "throttled");
}
