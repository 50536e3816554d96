use chrono::TimeDelta;
use serde_json::json;
use sqlx::PgPool;

use crate::support::*;

#[sqlx::test]
async fn emptying_clears_the_trap_and_confirms_no_alert(pool: PgPool) {
    let fixture = TrapFixture::new(pool).await;
    fixture.activate().await;
    fixture.record_service("emptied", fixture.tick()).await;

    let trap = fixture.reload().await;
    assert_eq!(
        (&trap["state"], &trap["needsEmptyingSince"]),
        (&json!("ok"), &json!(null))
    );
    assert_eq!(fixture.list_open_notifications().await.len(), 1);
}

#[sqlx::test]
async fn slow_device_clock_does_not_hide_a_catch_received_after_the_visit(pool: PgPool) {
    let fixture = TrapFixture::new(pool).await;
    let visit_time = fixture.tick();
    fixture
        .send_event(
            "activation",
            json!({ "deviceTime": visit_time - TimeDelta::hours(1) }),
        )
        .await;
    fixture.record_service("emptied", visit_time).await;

    let trap = fixture.reload().await;
    assert_eq!(trap["state"], "activated");
    assert!(trap["needsEmptyingSince"].is_string());
}

#[sqlx::test]
async fn voiding_the_emptying_activates_the_trap_again(pool: PgPool) {
    let fixture = TrapFixture::new(pool).await;
    fixture.activate().await;
    fixture
        .void_visit(&fixture.record_service("emptied", fixture.tick()).await)
        .await;

    assert_eq!(fixture.reload().await["state"], "activated");
}

#[sqlx::test]
async fn voiding_the_emptying_leaves_a_confirmed_trap_ok(pool: PgPool) {
    let fixture = TrapFixture::new(pool).await;
    let notification = fixture.activate().await;
    let visit = fixture.record_service("emptied", fixture.tick()).await;
    fixture
        .owner
        .confirm_notification(&notification, "tap-1")
        .await
        .expect_status(200);
    fixture.void_visit(&visit).await;

    assert_eq!(fixture.reload().await["state"], "ok");
}

#[sqlx::test]
async fn self_resetting_trap_needs_no_emptying(pool: PgPool) {
    let fixture = TrapFixture::new(pool).await;
    fixture
        .update(json!({ "typeId": fixture.owner.find_trap_type("Sewer trap").await["id"] }))
        .await;
    fixture.activate().await;

    assert_eq!(fixture.reload().await["needsEmptyingSince"], json!(null));
}
