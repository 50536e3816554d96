use axum::http::Method;
use serde_json::json;
use sqlx::PgPool;

use crate::support::*;

async fn send_for_result(fixture: &TrapFixture, overrides: serde_json::Value) -> serde_json::Value {
    fixture
        .send_event("activation", overrides)
        .await
        .expect_status(200)["results"][0]
        .take()
}

#[sqlx::test]
async fn spellings_of_an_event_are_duplicates(pool: PgPool) {
    let fixture = TrapFixture::new(pool).await;
    send_for_result(&fixture, json!({ "deviceTime": "2026-03-02T09:00:00Z" })).await;
    for (field, value) in [
        ("deviceTime", json!("2026-03-02T10:00:00.000000400+01:00")),
        ("deviceTime", json!(" 2026-03-02 04:00:00-0500 ")),
        ("deviceTime", json!("2026-03-02t09:00:00z")),
        ("deviceTime", json!(1_772_442_000)),
        ("deviceTime", json!("1772442000")),
        ("deviceTime", json!(1_772_442_000.0)),
        ("deviceTime", json!(1_772_442_000_000_i64)),
        ("hardwareId", json!(" hw:t 01")),
        ("hardwareId", json!("HW\u{2013}T01")),
        ("kind", json!(" Activation ")),
        ("unknownField", json!([1])),
    ] {
        let mut overrides = json!({ "deviceTime": "2026-03-02T09:00:00Z" });
        overrides[field] = value.clone();
        assert_eq!(
            send_for_result(&fixture, overrides).await,
            json!({ "status": "duplicate" }),
            "{field}: {value}"
        );
    }
}

#[sqlx::test]
async fn single_invalid_event_names_its_field(pool: PgPool) {
    let fixture = TrapFixture::new(pool).await;
    for (field, value, expected_code) in [
        ("hardwareId", json!(null), "required"),
        ("hardwareId", json!({}), "invalid"),
        ("hardwareId", json!("A\0"), "invalid"),
        ("hardwareId", json!("A".repeat(201)), "too_long"),
        ("kind", json!("fired"), "invalid"),
        ("deviceTime", json!("02/03/2026"), "invalid"),
        ("deviceTime", json!(1e18), "invalid"),
        ("deviceTime", json!("NaN"), "invalid"),
    ] {
        fixture
            .send_event("activation", json!({ field: value }))
            .await
            .expect_field_error(field, expected_code);
    }
}

#[sqlx::test]
async fn time_without_an_offset_is_ambiguous(pool: PgPool) {
    let fixture = TrapFixture::new(pool).await;
    let error = fixture
        .send_event("activation", json!({ "deviceTime": "2026-03-02T09:00:00" }))
        .await
        .expect_status(422);

    assert!(
        error["message"]
            .as_str()
            .unwrap()
            .contains("without an offset"),
        "{error}"
    );
}

#[sqlx::test]
async fn array_results_are_independent_and_in_request_order(pool: PgPool) {
    let fixture = TrapFixture::new(pool).await;
    let build_event =
        |hardware_id| json!({ "hardwareId": hardware_id, "kind": "activation", "deviceTime": 0 });
    let events = json!([
        build_event(""),
        build_event("HW-T-01"),
        7,
        build_event("HW-T-01"),
        build_event("OTHER")
    ]);

    let body = fixture
        .gateway
        .post("/gateway/events", events)
        .await
        .expect_status(200);
    let statuses = collect_field(body["results"].as_array().unwrap(), "status");
    assert_eq!(
        statuses,
        json!(["invalid", "accepted", "invalid", "duplicate", "quarantined"])
    );
}

#[sqlx::test]
async fn unusable_optional_part_is_dropped_and_the_event_applies(pool: PgPool) {
    let fixture = TrapFixture::new(pool).await;
    let deeply_nested = (0..200).fold(json!(1), |inner, _| json!([inner]));
    for (field, value) in [
        ("batteryPct", json!(101)),
        ("batteryPct", json!("low")),
        ("payload", json!({ "data": "x".repeat(4_096) })),
        ("payload", json!({ "data": "\0" })),
        ("payload", deeply_nested),
    ] {
        let result = send_for_result(&fixture, json!({ field: value })).await;
        assert_eq!(result["status"], "accepted");
        assert!(
            result["message"]
                .as_str()
                .unwrap()
                .starts_with(&format!("{field} was dropped")),
            "{result}"
        );
    }
}

#[sqlx::test]
async fn battery_is_read_from_text(pool: PgPool) {
    let fixture = TrapFixture::new(pool).await;
    for (value, expected) in [("87", 87), (" 64 % ", 64), ("41,6", 42)] {
        send_for_result(&fixture, json!({ "batteryPct": value })).await;
        assert_eq!(fixture.reload().await["batteryPct"], expected);
    }
}

#[sqlx::test]
async fn request_holds_at_most_500_events(pool: PgPool) {
    let fixture = TrapFixture::new(pool).await;
    let build_events = |count: i64| {
        (0..count)
            .map(
                |time| json!({ "hardwareId": "HW-T-01", "kind": "activation", "deviceTime": time }),
            )
            .collect()
    };

    fixture
        .gateway
        .post("/gateway/events", build_events(501))
        .await
        .expect_error(413, "too_large");
    fixture
        .gateway
        .post("/gateway/events", build_events(500))
        .await
        .expect_status(200);
    assert_eq!(fixture.reload().await["counter"], 500);
}

#[sqlx::test]
async fn oversized_body_is_refused_with_the_limit(pool: PgPool) {
    let fixture = TrapFixture::new(pool).await;
    let response = fixture
        .gateway
        .send(Method::POST, "/gateway/events", " ".repeat(2_500_001))
        .await;

    assert_eq!(
        response.expect_error(413, "too_large")["message"],
        "the request body exceeds the limit of 2.5 MB"
    );
}
