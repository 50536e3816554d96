use chrono::TimeDelta;
use serde_json::json;
use sqlx::PgPool;
use trapward_server::delivery::{Channel, attempt_delivery, lease_deliveries};

use super::AlertFixture;

/// The owner has e-mail alerts on, and one activation is queued.
async fn create_fixture_with_queued_mail(pool: PgPool) -> AlertFixture {
    let fixture = AlertFixture::new(pool).await;
    fixture.owner.enable_email_alerts().await;
    fixture.post_activations(1).await;
    fixture
}

#[sqlx::test]
async fn status_is_off_when_no_member_has_email_alerts(pool: PgPool) {
    let fixture = AlertFixture::new(pool).await;
    fixture.app.create_owner().await.enable_email_alerts().await;

    fixture.post_activations(1).await;
    fixture.app.send_due_deliveries().await;

    assert_eq!(fixture.get_email_status().await, "off");
    assert!(fixture.sink.list_mails().is_empty());
}

#[sqlx::test]
async fn status_is_pending_until_the_mail_is_sent(pool: PgPool) {
    let fixture = create_fixture_with_queued_mail(pool).await;
    assert_eq!(fixture.get_email_status().await, "pending");

    fixture.app.send_due_deliveries().await;

    assert_eq!(fixture.get_email_status().await, "sent");
}

#[sqlx::test]
async fn mail_fails_after_three_retries_with_growing_delays(pool: PgPool) {
    let fixture = create_fixture_with_queued_mail(pool).await;
    fixture.sink.set_refused_recipients(&[&fixture.owner.email]);

    for (elapsed_seconds, expected_attempt_count, expected_status) in [
        (0, 1, "pending"),
        (14, 1, "pending"),
        (1, 2, "pending"),
        (60, 3, "pending"),
        (300, 4, "failed"),
        (3_600, 4, "failed"),
    ] {
        fixture
            .app
            .clock
            .advance(TimeDelta::seconds(elapsed_seconds));
        fixture.app.send_due_deliveries().await;
        assert_eq!(fixture.sink.count_connections(), expected_attempt_count);
        assert_eq!(fixture.get_email_status().await, expected_status);
    }
}

#[sqlx::test]
async fn failure_is_logged_for_the_trap(pool: PgPool) {
    let fixture = create_fixture_with_queued_mail(pool).await;
    fixture.sink.set_refused_recipients(&[&fixture.owner.email]);

    fixture.app.send_all_retries().await;

    let entries = fixture.owner.list("/log?kind=email_failed").await;
    assert_eq!(entries.len(), 1);
    assert_eq!(entries[0]["trapId"], fixture.trap["id"]);
    assert_eq!(
        entries[0]["text"],
        "T-01 alert e-mail failed: Not delivered to Olivia Owner after 4 attempts"
    );
}

#[sqlx::test]
async fn failing_recipient_does_not_resend_to_the_others(pool: PgPool) {
    let fixture = AlertFixture::new(pool).await;
    let technician = fixture
        .app
        .create_technician(&fixture.owner, "Tom Berg")
        .await;
    fixture.owner.enable_email_alerts().await;
    technician.enable_email_alerts().await;
    fixture.sink.set_refused_recipients(&[&fixture.owner.email]);

    fixture.post_activations(1).await;
    fixture.app.send_all_retries().await;

    assert_eq!(fixture.sink.list_recipients(), [technician.email]);
    assert_eq!(fixture.get_email_status().await, "failed");
}

#[sqlx::test]
async fn retry_uses_a_corrected_address(pool: PgPool) {
    let fixture = create_fixture_with_queued_mail(pool).await;
    fixture.sink.set_refused_recipients(&[&fixture.owner.email]);
    fixture.app.send_due_deliveries().await;

    fixture
        .owner
        .patch("/me", json!({ "alertEmail": "duty@example.com" }))
        .await
        .expect_status(200);
    fixture.app.send_all_retries().await;

    assert_eq!(fixture.sink.list_recipients(), ["duty@example.com"]);
    assert_eq!(fixture.get_email_status().await, "sent");
}

#[sqlx::test]
async fn switching_alerts_off_cancels_a_queued_mail(pool: PgPool) {
    let fixture = create_fixture_with_queued_mail(pool).await;

    fixture
        .owner
        .patch("/me", json!({ "emailAlerts": false }))
        .await
        .expect_status(200);
    fixture.app.send_due_deliveries().await;

    assert!(fixture.sink.list_mails().is_empty());
    assert_eq!(fixture.get_email_status().await, "off");
}

#[sqlx::test]
async fn mail_of_a_crashed_worker_is_sent_when_its_lease_ends(pool: PgPool) {
    let fixture = create_fixture_with_queued_mail(pool).await;
    fixture
        .app
        .lease_next_delivery(Channel::Email)
        .await
        .unwrap();

    for (elapsed_seconds, expected_mail_count) in [(59, 0), (1, 1)] {
        fixture
            .app
            .clock
            .advance(TimeDelta::seconds(elapsed_seconds));
        fixture.app.send_due_deliveries().await;
        assert_eq!(fixture.sink.list_mails().len(), expected_mail_count);
    }
}

#[sqlx::test]
async fn lease_takes_at_most_its_limit_and_no_delivery_twice(pool: PgPool) {
    let fixture = AlertFixture::new(pool.clone()).await;
    fixture.owner.enable_email_alerts().await;
    fixture.post_activations(3).await;

    for expected_count in [2, 1, 0] {
        let deliveries = lease_deliveries(&pool, Channel::Email, 2, fixture.app.now())
            .await
            .unwrap();
        assert_eq!(deliveries.len(), expected_count);
    }
}

#[sqlx::test]
async fn worker_that_lost_its_lease_does_not_change_the_status(pool: PgPool) {
    let fixture = create_fixture_with_queued_mail(pool).await;
    let stalled = fixture
        .app
        .lease_next_delivery(Channel::Email)
        .await
        .unwrap();
    fixture.app.send_all_retries().await;
    fixture
        .owner
        .patch("/me", json!({ "emailAlerts": false }))
        .await
        .expect_status(200);

    attempt_delivery(&fixture.app.state, stalled).await.unwrap();

    assert_eq!(fixture.get_email_status().await, "sent");
}
