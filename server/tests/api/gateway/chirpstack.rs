use serde_json::{Value, json};
use sqlx::PgPool;

use super::uplinks::create_level_trap;
use crate::support::*;

/// Posts an event of the test's trap at the current time, with `fields` added.
async fn post_event(fixture: &TrapFixture, query: &str, mut fields: Value) -> TestResponse {
    fields["time"] = json!(fixture.app.now().to_rfc3339());
    fields["deviceInfo"] = json!({ "deviceName": "Dry store", "devEui": "hwt01" });
    fixture
        .gateway
        .post(&format!("/gateway/chirpstack{query}"), fields)
        .await
}

#[sqlx::test]
async fn join_status_and_up_with_the_same_time_all_apply(pool: PgPool) {
    let fixture = create_level_trap(pool).await;
    post_event(&fixture, "?event=join", json!({}))
        .await
        .expect_status(200);
    post_event(&fixture, "?event=status", json!({ "batteryLevel": 72.4 }))
        .await
        .expect_status(200);
    post_event(
        &fixture,
        "?event=up",
        json!({ "object": { "trapState": "trapped" } }),
    )
    .await
    .expect_status(200);

    let trap = fixture.reload().await;
    assert_eq!(
        (&trap["counter"], &trap["batteryPct"]),
        (&json!(1), &json!(72))
    );
}

#[sqlx::test]
async fn status_without_a_battery_level_is_only_a_heartbeat(pool: PgPool) {
    let fixture = TrapFixture::new(pool).await;
    for flag in ["batteryLevelUnavailable", "externalPowerSource"] {
        fixture.tick();
        post_event(
            &fixture,
            "?event=status",
            json!({ "batteryLevel": 0, flag: true }),
        )
        .await
        .expect_status(200);

        let trap = fixture.reload().await;
        assert_eq!(
            (&trap["batteryPct"], &trap["batteryLow"]),
            (&json!(null), &json!(false)),
            "{flag}"
        );
        assert_eq!(trap["lastHeartbeatAt"], json!(fixture.app.now()));
    }
}

#[sqlx::test]
async fn network_events_change_nothing(pool: PgPool) {
    let fixture = TrapFixture::new(pool).await;
    for event_type in ["ack", "txack", "log", "location", "integration"] {
        post_event(&fixture, &format!("?event={event_type}"), json!({}))
            .await
            .expect_status(200);
    }

    assert_eq!(fixture.reload().await, fixture.trap);
}

#[sqlx::test]
async fn event_type_is_required(pool: PgPool) {
    let fixture = TrapFixture::new(pool).await;
    post_event(&fixture, "", json!({}))
        .await
        .expect_field_error("event", "required");
}

#[sqlx::test]
async fn event_without_a_device_id_is_rejected(pool: PgPool) {
    let fixture = TrapFixture::new(pool).await;
    let response = fixture
        .gateway
        .post(
            "/gateway/chirpstack?event=up",
            json!({ "devEUI": "AQEBAQEBAQE=" }),
        )
        .await;

    response.expect_field_error("deviceInfo.devEui", "required");
}
