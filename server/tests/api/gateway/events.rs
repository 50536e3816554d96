use chrono::TimeDelta;
use futures_util::future::join_all;
use serde_json::json;
use sqlx::PgPool;

use crate::support::*;

#[sqlx::test]
async fn activation_counts_alerts_and_logs(pool: PgPool) {
    let fixture = TrapFixture::new(pool).await;
    let notification = fixture.activate().await;

    let trap = fixture.reload().await;
    assert_eq!(
        (&trap["counter"], &trap["state"]),
        (&json!(1), &json!("activated"))
    );
    assert_eq!(trap["needsEmptyingSince"], json!(fixture.app.now()));
    assert_eq!(
        (&notification["trapLabel"], &notification["customerName"]),
        (&json!("T-01"), &json!("Harbour Bakery"))
    );
    assert_eq!(
        collect_field(&fixture.list_log_entries("notification").await, "text"),
        json!(["T-01 activated: Counter 1"])
    );
}

#[sqlx::test]
async fn duplicate_changes_nothing(pool: PgPool) {
    let fixture = TrapFixture::new(pool).await;
    let device_time = fixture.app.now();
    fixture
        .gateway
        .post_event(&fixture.trap, "activation", device_time)
        .await;
    let trap_before = fixture.reload().await;
    fixture.tick();

    assert_eq!(
        fixture
            .gateway
            .post_event(&fixture.trap, "activation", device_time)
            .await["status"],
        "duplicate"
    );
    assert_eq!(fixture.reload().await, trap_before);
}

#[sqlx::test]
async fn fifty_concurrent_posts_of_one_event_count_once(pool: PgPool) {
    let fixture = TrapFixture::new(pool).await;
    let results = join_all((0..50).map(|_| {
        fixture
            .gateway
            .post_event(&fixture.trap, "activation", fixture.app.now())
    }))
    .await;

    assert_eq!(
        results
            .iter()
            .filter(|result| result["status"] == "accepted")
            .count(),
        1
    );
    assert_eq!(fixture.reload().await["counter"], 1);
    assert_eq!(fixture.list_open_notifications().await.len(), 1);
}

#[sqlx::test]
async fn concurrent_requests_each_get_their_own_result(pool: PgPool) {
    let fixture = TrapFixture::new(pool).await;
    let devices = [
        (fixture.trap.clone(), "accepted"),
        (json!({ "hardwareId": "UNKNOWN" }), "quarantined"),
    ];
    let requests = devices
        .iter()
        .cycle()
        .take(60)
        .map(async |(device, expected)| {
            assert_eq!(
                fixture
                    .gateway
                    .post_event(device, "activation", fixture.tick())
                    .await["status"],
                *expected
            );
        });
    join_all(requests).await;

    assert_eq!(fixture.reload().await["counter"], 30);
}

#[sqlx::test]
async fn heartbeat_at_the_same_time_does_not_discard_an_activation(pool: PgPool) {
    let fixture = TrapFixture::new(pool).await;
    fixture
        .gateway
        .post_event(&fixture.trap, "heartbeat", fixture.app.now())
        .await;

    assert_eq!(
        fixture
            .gateway
            .post_event(&fixture.trap, "activation", fixture.app.now())
            .await["status"],
        "accepted"
    );
}

#[sqlx::test]
async fn unplaced_trap_is_activated_and_then_unplaced_again(pool: PgPool) {
    let fixture = TrapFixture::new(pool).await;
    fixture.update(json!({ "lat": null, "lng": null })).await;
    let notification = fixture.activate().await;
    assert_eq!(fixture.reload().await["state"], "activated");

    fixture
        .owner
        .confirm_notification(&notification, "tap-1")
        .await;
    assert_eq!(fixture.reload().await["state"], "unplaced");
}

#[sqlx::test]
async fn late_activation_alerts_without_moving_the_last_activation_back(pool: PgPool) {
    let fixture = TrapFixture::new(pool).await;
    let first = fixture.activate().await;
    fixture.owner.confirm_notification(&first, "tap-1").await;
    fixture
        .send_event(
            "activation",
            json!({ "deviceTime": fixture.app.now() - TimeDelta::days(2) }),
        )
        .await;

    let trap = fixture.reload().await;
    assert_eq!(
        (&trap["counter"], &trap["state"]),
        (&json!(2), &json!("activated"))
    );
    assert_eq!(trap["lastActivationAt"], first["occurredAt"]);
}

#[sqlx::test]
async fn implausible_device_time_is_replaced_by_the_receipt_time(pool: PgPool) {
    let fixture = TrapFixture::new(pool).await;
    let now = fixture.app.now();
    let (oldest, newest, second) = (
        now - TimeDelta::days(30),
        now + TimeDelta::minutes(5),
        TimeDelta::seconds(1),
    );
    for (device_time, expected) in [
        (oldest, oldest),
        (oldest - second, now),
        (newest, newest),
        (newest + second, now),
    ] {
        fixture
            .gateway
            .post_event(&fixture.trap, "activation", device_time)
            .await;
        assert_eq!(
            fixture.list_open_notifications().await[0]["occurredAt"],
            json!(expected),
            "{device_time}"
        );
    }
}

#[sqlx::test]
async fn battery_is_the_reading_that_occurred_last(pool: PgPool) {
    let fixture = TrapFixture::new(pool).await;
    let earlier = fixture.app.now();
    fixture
        .send_event("heartbeat", json!({ "batteryPct": 15 }))
        .await;
    fixture
        .send_event(
            "battery",
            json!({ "batteryPct": 80, "deviceTime": earlier }),
        )
        .await;

    let trap = fixture.reload().await;
    assert_eq!(
        (&trap["batteryPct"], &trap["batteryLow"]),
        (&json!(15), &json!(true))
    );
}

#[sqlx::test]
async fn event_of_any_kind_restores_the_signal(pool: PgPool) {
    let fixture = TrapFixture::new(pool).await;
    for (kind, expected_state) in [
        ("heartbeat", "ok"),
        ("battery", "ok"),
        ("activation", "activated"),
    ] {
        fixture.lose_signal().await;
        assert_eq!(fixture.reload().await["state"], "no_signal");
        fixture.send_event(kind, json!({})).await;

        let trap = fixture.reload().await;
        assert_eq!(
            (&trap["state"], &trap["signalLostAt"]),
            (&json!(expected_state), &json!(null)),
            "{kind}"
        );
    }
}

#[sqlx::test]
async fn restored_signal_is_logged_and_marked_on_its_alert(pool: PgPool) {
    let fixture = TrapFixture::new(pool).await;
    fixture.send_event("heartbeat", json!({})).await;
    fixture.lose_signal().await;
    fixture.send_event("heartbeat", json!({})).await;

    assert_eq!(
        fixture.list_open_notifications().await[0]["signalRestoredAt"],
        json!(fixture.app.now())
    );
    let entries = fixture.list_log_entries("signal_restored").await;
    assert_eq!(
        collect_field(&entries, "text"),
        json!(["T-01 signal is back: Silent for 1 h 6 min"])
    );
}

#[sqlx::test]
async fn only_activations_outlast_30_days(pool: PgPool) {
    let fixture = TrapFixture::new(pool).await;
    for kind in ["activation", "battery", "heartbeat"] {
        fixture.send_event(kind, json!({})).await;
    }
    fixture.delete_events_after(TimeDelta::days(30)).await;

    let events = fixture.owner.list(&fixture.build_path("/events")).await;
    assert_eq!(
        collect_field(&events, "kind"),
        json!(["heartbeat", "activation"])
    );
}
