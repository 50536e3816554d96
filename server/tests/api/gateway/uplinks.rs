use chrono::{DateTime, TimeDelta, Utc};
use serde_json::{Value, json};
use sqlx::PgPool;

use super::things_stack::post_message;
use crate::support::*;

pub async fn set_mapping(fixture: &TrapFixture, mapping: Value) {
    let path = format!("/trap-types/{}", fixture.trap["typeId"].as_str().unwrap());
    fixture
        .owner
        .patch(&path, json!({ "uplinkMapping": mapping }))
        .await
        .expect_status(200);
}

pub async fn create_mapped_trap(pool: PgPool, mapping: Value) -> TrapFixture {
    let fixture = TrapFixture::new(pool).await;
    set_mapping(&fixture, mapping).await;
    fixture
}

pub async fn create_level_trap(pool: PgPool) -> TrapFixture {
    create_mapped_trap(
        pool,
        json!({ "stateField": "trapState", "triggeredValues": ["trapped"], "armedValues": ["normal"] }),
    )
    .await
}

/// Posts an uplink and returns the trap afterwards.
pub async fn send_uplink(fixture: &TrapFixture, time: DateTime<Utc>, decoded: Value) -> Value {
    post_message(
        fixture,
        time,
        "uplink_message",
        json!({ "decoded_payload": decoded }),
    )
    .await;
    fixture.reload().await
}

/// Reports each of `values` in `field`, a minute apart, and returns the trap's counter after each.
pub async fn report_values(fixture: &TrapFixture, field: &str, values: Value) -> Value {
    let mut counters = Vec::new();
    for value in values.as_array().unwrap() {
        counters.push(
            send_uplink(fixture, fixture.tick(), json!({ field: value })).await["counter"].take(),
        );
    }
    counters.into()
}

async fn report_states(fixture: &TrapFixture, states: &[&str]) -> Value {
    report_values(fixture, "trapState", json!(states)).await
}

#[sqlx::test]
async fn level_counts_once_per_change_regardless_of_confirmation(pool: PgPool) {
    let fixture = create_level_trap(pool).await;
    assert_eq!(
        report_states(&fixture, &["normal", "trapped"]).await,
        json!([0, 1])
    );
    fixture
        .owner
        .confirm_notification(&fixture.list_open_notifications().await[0], "tap-1")
        .await
        .expect_status(200);

    assert_eq!(
        report_states(&fixture, &["trapped", "trapped", "normal", "trapped"]).await,
        json!([1, 1, 1, 2])
    );
}

#[sqlx::test]
async fn retried_or_delayed_old_uplink_changes_no_level(pool: PgPool) {
    let fixture = create_level_trap(pool).await;
    let first_time = fixture.tick();
    send_uplink(&fixture, first_time, json!({ "trapState": "normal" })).await;
    report_states(&fixture, &["trapped"]).await;
    for time in [first_time, first_time + TimeDelta::seconds(1)] {
        send_uplink(&fixture, time, json!({ "trapState": "normal" })).await;
    }

    assert_eq!(report_states(&fixture, &["trapped"]).await, json!([1]));
}

#[sqlx::test]
async fn unlisted_or_absent_state_changes_no_level(pool: PgPool) {
    let fixture = create_level_trap(pool).await;
    let states = json!(["trapped", "moved", null, "trapped"]);

    assert_eq!(
        report_values(&fixture, "trapState", states).await,
        json!([1, 1, 1, 1])
    );
}

#[sqlx::test]
async fn emptying_resets_the_level(pool: PgPool) {
    let fixture = create_level_trap(pool).await;
    report_states(&fixture, &["trapped"]).await;
    fixture.record_service("emptied", fixture.tick()).await;

    assert_eq!(
        report_states(&fixture, &["trapped", "trapped"]).await,
        json!([2, 2])
    );
}

#[sqlx::test]
async fn emptying_before_the_last_activation_keeps_the_level(pool: PgPool) {
    let fixture = create_level_trap(pool).await;
    let visit_time = fixture.tick();
    report_states(&fixture, &["trapped"]).await;
    fixture.record_service("emptied", visit_time).await;

    assert_eq!(report_states(&fixture, &["trapped"]).await, json!([1]));
}

#[sqlx::test]
async fn voided_emptying_keeps_the_level(pool: PgPool) {
    let fixture = create_level_trap(pool).await;
    report_states(&fixture, &["trapped"]).await;
    fixture
        .void_visit(&fixture.record_service("emptied", fixture.tick()).await)
        .await;

    assert_eq!(report_states(&fixture, &["trapped"]).await, json!([1]));
}

async fn create_counter_trap(pool: PgPool) -> TrapFixture {
    create_mapped_trap(pool, json!({ "counterField": "kills" })).await
}

#[sqlx::test]
async fn counter_increase_raises_an_alert_per_activation(pool: PgPool) {
    let fixture = create_counter_trap(pool).await;

    assert_eq!(
        report_values(&fixture, "kills", json!([7, 10.0, "10"])).await,
        json!([0, 3, 3])
    );
    assert_eq!(fixture.list_open_notifications().await.len(), 3);
}

#[sqlx::test]
async fn restarted_counter_is_a_new_baseline(pool: PgPool) {
    let fixture = create_counter_trap(pool).await;
    assert_eq!(
        report_values(&fixture, "kills", json!([7, 1, 2])).await,
        json!([0, 0, 1])
    );
}

#[sqlx::test]
async fn counter_increase_above_100_is_one_activation(pool: PgPool) {
    let fixture = create_counter_trap(pool).await;
    assert_eq!(
        report_values(&fixture, "kills", json!([0, 100, 201, 203])).await,
        json!([0, 100, 101, 103])
    );
}

#[sqlx::test]
async fn changed_mapping_clears_the_baseline(pool: PgPool) {
    let fixture = create_counter_trap(pool).await;
    report_values(&fixture, "kills", json!([2])).await;
    set_mapping(&fixture, json!({ "counterField": "shots" })).await;

    assert_eq!(
        report_values(&fixture, "shots", json!([9, 10])).await,
        json!([0, 1])
    );
}

#[sqlx::test]
async fn level_read_under_a_corrected_mapping_does_not_hide_the_next_activation(pool: PgPool) {
    let inverted_mapping = json!({ "stateField": "sprung", "triggeredValues": ["0"] });
    let fixture = create_mapped_trap(pool, inverted_mapping).await;
    report_values(&fixture, "sprung", json!([0])).await;
    set_mapping(
        &fixture,
        json!({ "stateField": "sprung", "triggeredValues": ["1"] }),
    )
    .await;

    assert_eq!(
        report_values(&fixture, "sprung", json!([1])).await,
        json!([2])
    );
}

#[sqlx::test]
async fn added_triggered_value_keeps_the_level(pool: PgPool) {
    let mapping = json!({ "stateField": "sprung", "triggeredValues": ["1"] });
    let fixture = create_mapped_trap(pool, mapping).await;
    report_values(&fixture, "sprung", json!([1])).await;
    set_mapping(
        &fixture,
        json!({ "stateField": "sprung", "triggeredValues": ["1", "2"] }),
    )
    .await;

    assert_eq!(
        report_values(&fixture, "sprung", json!([1])).await,
        json!([1])
    );
}

#[sqlx::test]
async fn new_type_with_the_same_mapping_keeps_the_baseline(pool: PgPool) {
    let fixture = create_counter_trap(pool).await;
    report_values(&fixture, "kills", json!([2])).await;
    let mut request = fixture.owner.find_trap_type("Snap trap").await;
    request["name"] = json!("Snap trap, outdoor");
    let new_type = fixture
        .owner
        .post("/trap-types", request)
        .await
        .expect_status(201);
    fixture.update(json!({ "typeId": new_type["id"] })).await;

    assert_eq!(
        report_values(&fixture, "kills", json!([3])).await,
        json!([1])
    );
}
