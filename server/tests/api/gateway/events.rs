use chrono::TimeDelta;
use futures_util::future::join_all;
use serde_json::json;
use sqlx::PgPool;

use crate::support::*;

#[sqlx::test]
async fn activation_counts_alerts_and_logs(pool: PgPool) {
    let test = MonitoredTrap::create(pool).await;
    let notification = test.activate().await;

    let trap = test.reload().await;
    assert_eq!(
        (&trap["counter"], &trap["state"]),
        (&json!(1), &json!("activated"))
    );
    assert_eq!(trap["needsEmptyingSince"], json!(test.app.now()));
    assert_eq!(
        (&notification["trapLabel"], &notification["customerName"]),
        (&json!("T-01"), &json!("Harbour Bakery"))
    );
    assert_eq!(
        collect_field(&test.list_log_entries("notification").await, "text"),
        json!(["T-01 activated: Counter 1"])
    );
}

#[sqlx::test]
async fn duplicate_changes_nothing(pool: PgPool) {
    let test = MonitoredTrap::create(pool).await;
    let device_time = test.app.now();
    test.gateway
        .post_event(&test.trap, "activation", device_time)
        .await;
    let trap_before = test.reload().await;
    test.tick();

    assert_eq!(
        test.gateway
            .post_event(&test.trap, "activation", device_time)
            .await["status"],
        "duplicate"
    );
    assert_eq!(test.reload().await, trap_before);
}

#[sqlx::test]
async fn fifty_concurrent_posts_of_one_event_count_once(pool: PgPool) {
    let test = MonitoredTrap::create(pool).await;
    let results = join_all((0..50).map(|_| {
        test.gateway
            .post_event(&test.trap, "activation", test.app.now())
    }))
    .await;

    assert_eq!(
        results
            .iter()
            .filter(|result| result["status"] == "accepted")
            .count(),
        1
    );
    assert_eq!(test.reload().await["counter"], 1);
    assert_eq!(test.list_open_notifications().await.len(), 1);
}

#[sqlx::test]
async fn concurrent_requests_each_get_their_own_result(pool: PgPool) {
    let test = MonitoredTrap::create(pool).await;
    let devices = [
        (test.trap.clone(), "accepted"),
        (json!({ "hardwareId": "UNKNOWN" }), "quarantined"),
    ];
    let requests = devices
        .iter()
        .cycle()
        .take(60)
        .map(async |(device, expected)| {
            assert_eq!(
                test.gateway
                    .post_event(device, "activation", test.tick())
                    .await["status"],
                *expected
            );
        });
    join_all(requests).await;

    assert_eq!(test.reload().await["counter"], 30);
}

#[sqlx::test]
async fn heartbeat_at_the_same_time_does_not_discard_an_activation(pool: PgPool) {
    let test = MonitoredTrap::create(pool).await;
    test.gateway
        .post_event(&test.trap, "heartbeat", test.app.now())
        .await;

    assert_eq!(
        test.gateway
            .post_event(&test.trap, "activation", test.app.now())
            .await["status"],
        "accepted"
    );
}

#[sqlx::test]
async fn unplaced_trap_is_activated_and_then_unplaced_again(pool: PgPool) {
    let test = MonitoredTrap::create(pool).await;
    test.update(json!({ "lat": null, "lng": null })).await;
    let notification = test.activate().await;
    assert_eq!(test.reload().await["state"], "activated");

    test.owner
        .confirm_notification(&notification, "tap-1")
        .await;
    assert_eq!(test.reload().await["state"], "unplaced");
}

#[sqlx::test]
async fn late_activation_alerts_without_moving_the_last_activation_back(pool: PgPool) {
    let test = MonitoredTrap::create(pool).await;
    let first = test.activate().await;
    test.owner.confirm_notification(&first, "tap-1").await;
    test.send_event(
        "activation",
        json!({ "deviceTime": test.app.now() - TimeDelta::days(2) }),
    )
    .await;

    let trap = test.reload().await;
    assert_eq!(
        (&trap["counter"], &trap["state"]),
        (&json!(2), &json!("activated"))
    );
    assert_eq!(trap["lastActivationAt"], first["occurredAt"]);
}

#[sqlx::test]
async fn implausible_device_time_is_replaced_by_the_receipt_time(pool: PgPool) {
    let test = MonitoredTrap::create(pool).await;
    let now = test.app.now();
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
        test.gateway
            .post_event(&test.trap, "activation", device_time)
            .await;
        assert_eq!(
            test.list_open_notifications().await[0]["occurredAt"],
            json!(expected),
            "{device_time}"
        );
    }
}

#[sqlx::test]
async fn battery_is_the_reading_that_occurred_last(pool: PgPool) {
    let test = MonitoredTrap::create(pool).await;
    let earlier = test.app.now();
    test.send_event("heartbeat", json!({ "batteryPct": 15 }))
        .await;
    test.send_event(
        "battery",
        json!({ "batteryPct": 80, "deviceTime": earlier }),
    )
    .await;

    let trap = test.reload().await;
    assert_eq!(
        (&trap["batteryPct"], &trap["batteryLow"]),
        (&json!(15), &json!(true))
    );
}

#[sqlx::test]
async fn event_of_any_kind_restores_the_signal(pool: PgPool) {
    let test = MonitoredTrap::create(pool).await;
    for (kind, expected_state) in [
        ("heartbeat", "ok"),
        ("battery", "ok"),
        ("activation", "activated"),
    ] {
        test.lose_signal().await;
        assert_eq!(test.reload().await["state"], "no_signal");
        test.send_event(kind, json!({})).await;

        let trap = test.reload().await;
        assert_eq!(
            (&trap["state"], &trap["signalLostAt"]),
            (&json!(expected_state), &json!(null)),
            "{kind}"
        );
    }
}

#[sqlx::test]
async fn restored_signal_is_logged_and_marked_on_its_alert(pool: PgPool) {
    let test = MonitoredTrap::create(pool).await;
    test.send_event("heartbeat", json!({})).await;
    test.lose_signal().await;
    test.send_event("heartbeat", json!({})).await;

    assert_eq!(
        test.list_open_notifications().await[0]["signalRestoredAt"],
        json!(test.app.now())
    );
    let entries = test.list_log_entries("signal_restored").await;
    assert_eq!(
        collect_field(&entries, "text"),
        json!(["T-01 signal is back: Silent for 1 h 6 min"])
    );
}

#[sqlx::test]
async fn only_activations_outlast_30_days(pool: PgPool) {
    let test = MonitoredTrap::create(pool).await;
    for kind in ["activation", "battery", "heartbeat"] {
        test.send_event(kind, json!({})).await;
    }
    test.delete_events_after(TimeDelta::days(30)).await;

    let events = test.owner.list(&test.build_path("/events")).await;
    assert_eq!(
        collect_field(&events, "kind"),
        json!(["heartbeat", "activation"])
    );
}
