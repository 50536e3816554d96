use chrono::TimeDelta;
use serde_json::json;
use sqlx::PgPool;

use crate::support::*;

#[sqlx::test]
async fn emptying_clears_the_trap_and_confirms_no_alert(pool: PgPool) {
    let test = MonitoredTrap::create(pool).await;
    test.activate().await;
    test.record_service("emptied", test.tick()).await;

    let trap = test.reload().await;
    assert_eq!(
        (&trap["state"], &trap["needsEmptyingSince"]),
        (&json!("ok"), &json!(null))
    );
    assert_eq!(test.list_open_notifications().await.len(), 1);
}

#[sqlx::test]
async fn slow_device_clock_does_not_hide_a_catch_received_after_the_visit(pool: PgPool) {
    let test = MonitoredTrap::create(pool).await;
    let visit_time = test.tick();
    test.send_event(
        "activation",
        json!({ "deviceTime": visit_time - TimeDelta::hours(1) }),
    )
    .await;
    test.record_service("emptied", visit_time).await;

    let trap = test.reload().await;
    assert_eq!(trap["state"], "activated");
    assert!(trap["needsEmptyingSince"].is_string());
}

#[sqlx::test]
async fn voiding_the_emptying_activates_the_trap_again(pool: PgPool) {
    let test = MonitoredTrap::create(pool).await;
    test.activate().await;
    test.void_visit(&test.record_service("emptied", test.tick()).await)
        .await;

    assert_eq!(test.reload().await["state"], "activated");
}

#[sqlx::test]
async fn voiding_the_emptying_leaves_a_confirmed_trap_ok(pool: PgPool) {
    let test = MonitoredTrap::create(pool).await;
    let notification = test.activate().await;
    let visit = test.record_service("emptied", test.tick()).await;
    test.owner
        .confirm_notification(&notification, "tap-1")
        .await
        .expect_status(200);
    test.void_visit(&visit).await;

    assert_eq!(test.reload().await["state"], "ok");
}

#[sqlx::test]
async fn self_resetting_trap_needs_no_emptying(pool: PgPool) {
    let test = MonitoredTrap::create(pool).await;
    test.update(json!({ "typeId": test.owner.find_trap_type("Sewer trap").await["id"] }))
        .await;
    test.activate().await;

    assert_eq!(test.reload().await["needsEmptyingSince"], json!(null));
}
