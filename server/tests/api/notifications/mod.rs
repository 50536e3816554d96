use serde_json::json;
use sqlx::PgPool;

use crate::support::*;

#[sqlx::test]
async fn confirmation_closes_the_alert_and_clears_the_trap(pool: PgPool) {
    let fixture = TrapFixture::new(pool).await;
    let confirmed = fixture
        .owner
        .confirm_notification(&fixture.activate().await, "tap-1")
        .await
        .expect_status(200);

    assert_eq!(confirmed["confirmedBy"], json!(fixture.owner.user_id));
    assert!(fixture.list_open_notifications().await.is_empty());
    assert_eq!(
        fixture.owner.list("/notifications?status=all").await,
        [confirmed]
    );
    assert_eq!(fixture.reload().await["state"], "ok");
}

#[sqlx::test]
async fn repeated_confirmation_succeeds_and_is_logged_once(pool: PgPool) {
    let fixture = TrapFixture::new(pool).await;
    let notification = fixture.activate().await;
    fixture.tick();
    for _ in 0..2 {
        fixture
            .owner
            .confirm_notification(&notification, "tap-1")
            .await
            .expect_status(200);
    }

    let entries = fixture.list_log_entries("notification_confirmed").await;
    assert_eq!(
        collect_field(&entries, "text"),
        json!(["T-01 alert confirmed: By Olivia Owner, after 1 min"])
    );
}

#[sqlx::test]
async fn loser_of_concurrent_confirmations_gets_the_winners_name(pool: PgPool) {
    let fixture = TrapFixture::new(pool).await;
    let technician = fixture
        .app
        .create_technician(&fixture.owner, "Tom Technician")
        .await;
    for _ in 0..10 {
        let notification = fixture.activate().await;
        let (first, second) = tokio::join!(
            fixture.owner.confirm_notification(&notification, "tap-1"),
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
    let fixture = TrapFixture::new(pool).await;
    let older = fixture.activate().await;
    fixture.activate().await;
    fixture
        .owner
        .confirm_notification(&older, "tap-1")
        .await
        .expect_status(200);

    assert_eq!(fixture.reload().await["state"], "activated");
}

#[sqlx::test]
async fn confirmation_racing_an_activation_leaves_the_trap_activated(pool: PgPool) {
    let fixture = TrapFixture::new(pool).await;
    let mut notification = fixture.activate().await;
    for _ in 0..25 {
        let (confirmation, newer) = tokio::join!(
            fixture.owner.confirm_notification(&notification, "tap"),
            fixture.activate()
        );
        confirmation.expect_status(200);

        assert_eq!(fixture.reload().await["state"], "activated");
        notification = newer;
    }
}

#[sqlx::test]
async fn confirming_a_signal_alert_does_not_restore_the_signal(pool: PgPool) {
    let fixture = TrapFixture::new(pool).await;
    fixture.lose_signal().await;
    fixture
        .owner
        .confirm_notification(&fixture.list_open_notifications().await[0], "tap-1")
        .await
        .expect_status(200);

    assert_eq!(fixture.reload().await["state"], "no_signal");
}

#[sqlx::test]
async fn alert_of_a_deleted_trap_can_be_confirmed(pool: PgPool) {
    let fixture = TrapFixture::new(pool).await;
    let notification = fixture.activate().await;
    fixture
        .owner
        .delete(&fixture.build_path(""))
        .await
        .expect_status(204);

    fixture
        .owner
        .confirm_notification(&notification, "tap-1")
        .await
        .expect_status(200);
}

#[sqlx::test]
async fn pages_of_a_traps_alerts_are_newest_first(pool: PgPool) {
    let fixture = TrapFixture::new(pool).await;
    let other_trap = fixture
        .owner
        .create_trap(&fixture.customer, "T-02", json!({}))
        .await;
    let older = fixture.activate().await;
    fixture
        .gateway
        .post_event(&other_trap, "activation", fixture.tick())
        .await;
    let newer = fixture.activate().await;

    let path = format!("/notifications?limit=1&trapId={}", get_id(&fixture.trap));
    assert_eq!(fixture.owner.list(&path).await, [newer, older]);
}
