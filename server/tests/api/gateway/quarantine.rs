use chrono::TimeDelta;
use serde_json::json;
use sqlx::PgPool;

use crate::support::*;

async fn send_unknown_event(fixture: &TrapFixture, hardware_id: &str) {
    let body = fixture
        .send_event("activation", json!({ "hardwareId": hardware_id }))
        .await
        .expect_status(200);
    assert_eq!(body["results"][0]["status"], "quarantined");
}

async fn list_devices(fixture: &TrapFixture) -> Vec<serde_json::Value> {
    fixture.owner.list("/quarantined-devices?limit=400").await
}

#[sqlx::test]
async fn unknown_device_is_listed_and_raises_no_alert(pool: PgPool) {
    let fixture = TrapFixture::new(pool).await;
    send_unknown_event(&fixture, "ab:cd").await;
    let first_seen_at = fixture.app.now();
    send_unknown_event(&fixture, "ABCD").await;

    let expected = json!({ "hardwareId": "ab:cd", "firstSeenAt": first_seen_at, "lastSeenAt": fixture.app.now(), "eventCount": 2 });
    assert_eq!(list_devices(&fixture).await, [expected]);
    assert!(fixture.list_open_notifications().await.is_empty());
}

#[sqlx::test]
async fn repeated_event_is_counted_once(pool: PgPool) {
    let fixture = TrapFixture::new(pool).await;
    for _ in 0..2 {
        fixture
            .send_event(
                "activation",
                json!({ "hardwareId": "ABCD", "deviceTime": 0 }),
            )
            .await;
    }

    assert_eq!(list_devices(&fixture).await[0]["eventCount"], 1);
}

#[sqlx::test]
async fn new_trap_takes_its_device_from_the_quarantine_and_starts_at_zero(pool: PgPool) {
    let fixture = TrapFixture::new(pool).await;
    send_unknown_event(&fixture, "ABCD").await;
    let trap = fixture
        .owner
        .create_trap(&fixture.customer, "T-02", json!({ "hardwareId": "ab-cd" }))
        .await;

    assert_eq!(trap["counter"], 0);
    assert!(list_devices(&fixture).await.is_empty());
}

#[sqlx::test]
async fn dismissed_device_is_removed(pool: PgPool) {
    let fixture = TrapFixture::new(pool).await;
    send_unknown_event(&fixture, "AB/CD").await;
    fixture
        .owner
        .delete("/quarantined-devices/ab%2Fcd")
        .await
        .expect_status(204);

    assert!(list_devices(&fixture).await.is_empty());
}

#[sqlx::test]
async fn device_keeps_its_20_newest_events(pool: PgPool) {
    let fixture = TrapFixture::new(pool.clone()).await;
    let events = (0..25)
        .map(|time| json!({ "hardwareId": "ABCD", "kind": "heartbeat", "deviceTime": time }))
        .collect();
    fixture
        .gateway
        .post("/gateway/events", events)
        .await
        .expect_status(200);

    let query = "SELECT extract(epoch FROM device_time)::int FROM quarantined_events ORDER BY 1";
    let stored_times: Vec<i32> = sqlx::query_scalar(query).fetch_all(&pool).await.unwrap();
    assert_eq!(stored_times, Vec::from_iter(5..25));
    assert_eq!(list_devices(&fixture).await[0]["eventCount"], 25);
}

#[sqlx::test]
async fn quarantine_keeps_the_1000_devices_seen_last(pool: PgPool) {
    let fixture = TrapFixture::new(pool).await;
    send_unknown_event(&fixture, "OLDEST").await;
    fixture.tick();
    for ids in [0..500, 500..1_000] {
        let events = ids
            .map(|id| json!({ "hardwareId": id, "kind": "heartbeat", "deviceTime": 0 }))
            .collect();
        fixture
            .gateway
            .post("/gateway/events", events)
            .await
            .expect_status(200);
    }

    let devices = list_devices(&fixture).await;
    assert_eq!(devices.len(), 1_000);
    assert!(
        devices
            .iter()
            .all(|device| device["hardwareId"] != "OLDEST")
    );
}

#[sqlx::test]
async fn device_expires_30_days_after_its_last_event(pool: PgPool) {
    let fixture = TrapFixture::new(pool).await;
    send_unknown_event(&fixture, "OLDER").await;
    send_unknown_event(&fixture, "NEWER").await;
    fixture.delete_events_after(TimeDelta::days(30)).await;

    assert_eq!(
        collect_field(&list_devices(&fixture).await, "hardwareId"),
        json!(["NEWER"])
    );
}
