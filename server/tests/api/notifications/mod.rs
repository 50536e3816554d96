use serde_json::json;
use sqlx::PgPool;

use crate::support::*;

#[sqlx::test]
async fn confirmation_closes_the_alert_and_clears_the_trap(pool: PgPool) {
    let test = MonitoredTrap::create(pool).await;
    let confirmed = test
        .owner
        .confirm_notification(&test.activate().await, "tap-1")
        .await
        .expect_status(200);

    assert_eq!(confirmed["confirmedBy"], json!(test.owner.user_id));
    assert!(test.list_open_notifications().await.is_empty());
    assert_eq!(
        test.owner.list("/notifications?status=all").await,
        [confirmed]
    );
    assert_eq!(test.reload().await["state"], "ok");
}

#[sqlx::test]
async fn repeated_confirmation_succeeds_and_is_logged_once(pool: PgPool) {
    let test = MonitoredTrap::create(pool).await;
    let notification = test.activate().await;
    test.tick();
    for _ in 0..2 {
        test.owner
            .confirm_notification(&notification, "tap-1")
            .await
            .expect_status(200);
    }

    let entries = test.list_log_entries("notification_confirmed").await;
    assert_eq!(
        collect_field(&entries, "text"),
        json!(["T-01 alert confirmed: By Olivia Owner, after 1 min"])
    );
}

#[sqlx::test]
async fn loser_of_concurrent_confirmations_gets_the_winners_name(pool: PgPool) {
    let test = MonitoredTrap::create(pool).await;
    let technician = test
        .app
        .create_technician(&test.owner, "Tom Technician")
        .await;
    for _ in 0..10 {
        let notification = test.activate().await;
        let (first, second) = tokio::join!(
            test.owner.confirm_notification(&notification, "tap-1"),
            technician.confirm_notification(&notification, "tap-2"),
        );

        let (winner, loser) = if first.status == 200 {
            (first, second)
        } else {
            (second, first)
        };
        let winner_name = winner.expect_status(200)["confirmedByName"].take();
        assert_eq!(
            loser.expect_error(409, "already_confirmed")["confirmedByName"],
            winner_name
        );
    }
}

#[sqlx::test]
async fn confirming_an_older_alert_leaves_the_trap_activated(pool: PgPool) {
    let test = MonitoredTrap::create(pool).await;
    let older = test.activate().await;
    test.activate().await;
    test.owner
        .confirm_notification(&older, "tap-1")
        .await
        .expect_status(200);

    assert_eq!(test.reload().await["state"], "activated");
}

#[sqlx::test]
async fn confirmation_racing_an_activation_leaves_the_trap_activated(pool: PgPool) {
    let test = MonitoredTrap::create(pool).await;
    let mut notification = test.activate().await;
    for _ in 0..25 {
        let (confirmation, newer) = tokio::join!(
            test.owner.confirm_notification(&notification, "tap"),
            test.activate()
        );
        confirmation.expect_status(200);

        assert_eq!(test.reload().await["state"], "activated");
        notification = newer;
    }
}

#[sqlx::test]
async fn confirming_a_signal_alert_does_not_restore_the_signal(pool: PgPool) {
    let test = MonitoredTrap::create(pool).await;
    test.lose_signal().await;
    test.owner
        .confirm_notification(&test.list_open_notifications().await[0], "tap-1")
        .await
        .expect_status(200);

    assert_eq!(test.reload().await["state"], "no_signal");
}

#[sqlx::test]
async fn alert_of_a_deleted_trap_can_be_confirmed(pool: PgPool) {
    let test = MonitoredTrap::create(pool).await;
    let notification = test.activate().await;
    test.owner
        .delete(&test.build_path(""))
        .await
        .expect_status(204);

    test.owner
        .confirm_notification(&notification, "tap-1")
        .await
        .expect_status(200);
}

#[sqlx::test]
async fn pages_of_a_traps_alerts_are_newest_first(pool: PgPool) {
    let test = MonitoredTrap::create(pool).await;
    let other_trap = test
        .owner
        .create_trap(&test.customer, "T-02", json!({}))
        .await;
    let older = test.activate().await;
    test.gateway
        .post_event(&other_trap, "activation", test.tick())
        .await;
    let newer = test.activate().await;

    let path = format!("/notifications?limit=1&trapId={}", get_id(&test.trap));
    assert_eq!(test.owner.list(&path).await, [newer, older]);
}
