use futures_util::future::join_all;
use serde_json::json;
use sqlx::PgPool;

use crate::support::*;

#[sqlx::test]
async fn reset_logs_the_reason_and_the_previous_value(pool: PgPool) {
    let fixture = TrapFixture::new(pool).await;
    fixture.activate().await;
    fixture.activate().await;

    assert_eq!(
        fixture.reset_counter("reset-1").await.expect_status(200)["counter"],
        0
    );
    let entries = fixture.list_log_entries("counter_reset").await;
    assert_eq!(
        collect_field(&entries, "text"),
        json!(["T-01 counter reset from 2: New contract year"])
    );
}

#[sqlx::test]
async fn reset_leaves_the_state_and_the_alert(pool: PgPool) {
    let fixture = TrapFixture::new(pool).await;
    fixture.activate().await;

    assert_eq!(
        fixture.reset_counter("reset-1").await.expect_status(200)["state"],
        "activated"
    );
    assert_eq!(fixture.list_open_notifications().await.len(), 1);
}

#[sqlx::test]
async fn repeated_reset_keeps_later_activations(pool: PgPool) {
    let fixture = TrapFixture::new(pool).await;
    fixture.reset_counter("reset-1").await.expect_status(200);
    fixture.activate().await;

    assert_eq!(
        fixture.reset_counter("reset-1").await.expect_status(200)["counter"],
        1
    );
}

#[sqlx::test]
async fn reset_requires_a_reason(pool: PgPool) {
    let fixture = TrapFixture::new(pool).await;
    let request = json!({ "clientId": "reset-1", "reason": " " });

    fixture
        .owner
        .post(&fixture.build_path("/counter-reset"), request)
        .await
        .expect_field_error("reason", "required");
}

#[sqlx::test]
async fn resets_during_activations_lose_no_count(pool: PgPool) {
    let fixture = &TrapFixture::new(pool).await;
    join_all((0..10).map(|round| async move {
        for step in 0..4 {
            fixture
                .send_event("activation", json!({}))
                .await
                .expect_status(200);
            fixture
                .reset_counter(&format!("reset-{round}-{step}"))
                .await
                .expect_status(200);
        }
    }))
    .await;

    assert_eq!(fixture.count_with_resets().await, 40);
}
