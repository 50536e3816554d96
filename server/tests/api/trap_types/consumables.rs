use chrono::TimeDelta;
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::*;

const SELF_RESETTING_TRAP: &str = "CO₂ self-resetting trap";

async fn get_consumable(fixture: &ServiceFixture, trap: &Value, kind: &str) -> Value {
    let trap = fixture.owner.reload_trap(trap).await;
    trap["consumables"]
        .as_array()
        .unwrap()
        .iter()
        .find(|consumable| consumable["kind"] == kind)
        .unwrap()
        .clone()
}

async fn report_battery(fixture: &ServiceFixture, trap: &Value, battery_pct: i32) {
    let device_time = fixture.advance_minutes(1);
    let event = json!({ "hardwareId": trap["hardwareId"], "kind": "battery", "deviceTime": device_time, "batteryPct": battery_pct });
    fixture
        .gateway
        .post("/gateway/events", event)
        .await
        .expect_status(200);
}

#[sqlx::test]
async fn canister_of_24_is_due_soon_after_20_activations_and_due_after_24(pool: PgPool) {
    let fixture = ServiceFixture::new(pool).await;
    let trap = fixture.create_trap("G-01", SELF_RESETTING_TRAP).await;

    for (activation_count, expected) in [(19, "ok"), (1, "due_soon"), (3, "due_soon"), (1, "due")] {
        fixture.activate_trap(&trap, activation_count).await;
        assert_eq!(
            get_consumable(&fixture, &trap, "gas").await["status"],
            expected
        );
    }
}

#[sqlx::test]
async fn counter_reset_does_not_refill_a_canister(pool: PgPool) {
    let fixture = ServiceFixture::new(pool).await;
    let trap = fixture.create_trap("G-01", SELF_RESETTING_TRAP).await;
    fixture.activate_trap(&trap, 3).await;

    let request = json!({ "clientId": "reset-1", "reason": "New contract year" });
    fixture
        .owner
        .post(&format!("/traps/{}/counter-reset", get_id(&trap)), request)
        .await
        .expect_status(200);

    assert_eq!(
        get_consumable(&fixture, &trap, "gas").await["remainingActivations"],
        21
    );
}

#[sqlx::test]
async fn backdated_change_counts_only_later_activations(pool: PgPool) {
    let fixture = ServiceFixture::new(pool).await;
    let trap = fixture.create_trap("G-01", SELF_RESETTING_TRAP).await;
    fixture.activate_trap(&trap, 5).await;
    let changed_at = fixture.app.now();
    fixture.activate_trap(&trap, 2).await;

    fixture.service_trap(&trap, "gas_changed", changed_at).await;

    assert_eq!(
        get_consumable(&fixture, &trap, "gas").await["remainingActivations"],
        22
    );
}

#[sqlx::test]
async fn latest_change_is_chosen_by_visit_time(pool: PgPool) {
    let fixture = ServiceFixture::new(pool).await;
    let trap = fixture.create_trap("T-01", "Snap trap").await;
    let now = fixture.app.now();

    fixture
        .service_trap(&trap, "bait_changed", now - TimeDelta::days(1))
        .await;
    fixture
        .service_trap(&trap, "bait_changed", now - TimeDelta::days(9))
        .await;

    let bait = get_consumable(&fixture, &trap, "bait").await;
    assert_eq!(bait["dueAt"], json!(now + TimeDelta::days(29)));
    assert_eq!(bait["changedByName"], "Olivia Owner");
}

#[sqlx::test]
async fn estimate_ignores_activations_older_than_30_days(pool: PgPool) {
    let fixture = ServiceFixture::new(pool).await;
    let trap = fixture.create_trap("G-01", SELF_RESETTING_TRAP).await;
    fixture.activate_trap(&trap, 3).await;
    fixture.app.clock.advance(TimeDelta::days(20));
    // The request also keeps the session from expiring.
    assert!(get_consumable(&fixture, &trap, "gas").await["estimatedEmptyAt"].is_string());
    fixture.activate_trap(&trap, 3).await;
    fixture.app.clock.advance(TimeDelta::days(20));

    let gas = get_consumable(&fixture, &trap, "gas").await;

    assert_eq!(
        gas["estimatedEmptyAt"],
        json!(fixture.app.now() + TimeDelta::days(180))
    );
}

#[sqlx::test]
async fn battery_change_hides_the_reading_until_a_later_one(pool: PgPool) {
    let fixture = ServiceFixture::new(pool).await;
    let trap = fixture.create_trap("T-01", "Snap trap").await;
    report_battery(&fixture, &trap, 12).await;
    assert_eq!(
        get_consumable(&fixture, &trap, "battery").await["status"],
        "due"
    );

    fixture
        .service_trap(&trap, "battery_changed", fixture.advance_minutes(1))
        .await;
    assert_eq!(
        fixture.owner.reload_trap(&trap).await["batteryPct"],
        json!(null)
    );

    report_battery(&fixture, &trap, 98).await;
    assert_eq!(fixture.owner.reload_trap(&trap).await["batteryPct"], 98);
}

#[sqlx::test]
async fn battery_change_hides_the_reading_of_a_type_without_a_battery(pool: PgPool) {
    let fixture = ServiceFixture::new(pool).await;
    let trap = fixture.create_trap("B-01", "Bait station").await;
    report_battery(&fixture, &trap, 12).await;

    fixture
        .service_trap(&trap, "battery_changed", fixture.advance_minutes(1))
        .await;

    assert_eq!(fixture.owner.reload_trap(&trap).await["batteryLow"], false);
}

#[sqlx::test]
async fn glue_board_has_no_consumables(pool: PgPool) {
    let fixture = ServiceFixture::new(pool).await;

    assert_eq!(
        fixture.create_trap("K-01", "Glue board").await["consumables"],
        json!([])
    );
}

#[sqlx::test]
async fn any_action_restarts_the_inspection_interval(pool: PgPool) {
    let fixture = ServiceFixture::new(pool).await;
    let trap = fixture.create_trap("K-01", "Glue board").await;
    fixture.app.clock.advance(TimeDelta::days(15));
    fixture
        .service_trap(&trap, "emptied", fixture.app.now())
        .await;

    let trap = fixture.owner.reload_trap(&trap).await;

    assert_eq!(
        trap["inspectionDueAt"],
        json!(fixture.app.now() + TimeDelta::days(30))
    );
}

#[sqlx::test]
async fn changing_the_type_keeps_the_history(pool: PgPool) {
    let fixture = ServiceFixture::new(pool).await;
    let trap = fixture.create_trap("T-01", "Snap trap").await;
    fixture.activate_trap(&trap, 2).await;

    let request = json!({ "typeId": fixture.owner.find_trap_type("Electric trap").await["id"] });
    fixture
        .owner
        .patch(&format!("/traps/{}", get_id(&trap)), request)
        .await
        .expect_status(200);

    assert_eq!(
        get_consumable(&fixture, &trap, "battery").await["remainingActivations"],
        48
    );
}

#[sqlx::test]
async fn list_gives_each_trap_its_own_status(pool: PgPool) {
    let fixture = ServiceFixture::new(pool).await;
    let mut traps = Vec::new();
    for (label, type_name) in [
        ("A", "Live-catch cage"),
        ("B", "Glue board"),
        ("C", "Live-catch cage"),
    ] {
        traps.push(fixture.create_trap(label, type_name).await);
    }
    fixture.app.clock.advance(TimeDelta::days(8));
    fixture
        .service_trap(&traps[0], "bait_changed", fixture.app.now())
        .await;

    let traps = fixture.owner.list("/traps").await;

    let bait_need =
        json!({ "kind": "bait", "status": "due", "at": fixture.app.now() - TimeDelta::days(1) });
    assert_eq!(
        collect_field(&traps, "serviceNeeds"),
        json!([[], [], [bait_need]])
    );
}
