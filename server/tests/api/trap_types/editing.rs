use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::*;

async fn patch_snap_trap(client: &Client, request: Value) -> TestResponse {
    let trap_type = client.find_trap_type("Snap trap").await;
    client
        .patch(&format!("/trap-types/{}", get_id(&trap_type)), request)
        .await
}

#[sqlx::test]
async fn new_company_has_ten_starter_types(pool: PgPool) {
    let owner = TestApp::new(pool).create_owner().await;

    let trap_types = owner.list("/trap-types?limit=3").await;

    assert_eq!(trap_types.len(), 10);
    assert_eq!(
        (&trap_types[0]["name"], &trap_types[9]["name"]),
        (&json!("Snap trap"), &json!("Glue board"))
    );
}

#[sqlx::test]
async fn edit_does_not_reach_the_copy_of_another_company(pool: PgPool) {
    let app = TestApp::new(pool);
    let (owner, other_owner) = (app.create_owner().await, app.create_owner().await);

    patch_snap_trap(&owner, json!({ "requiresEmptying": false }))
        .await
        .expect_status(200);

    assert_eq!(
        other_owner.find_trap_type("Snap trap").await["requiresEmptying"],
        true
    );
}

#[sqlx::test]
async fn created_type_is_listed(pool: PgPool) {
    let owner = TestApp::new(pool).create_owner().await;
    let request = json!({ "name": " Mole trap ", "requiresEmptying": true, "consumables": [{ "kind": "gas" }] });

    let created = owner.post("/trap-types", request).await.expect_status(201);

    assert_eq!(owner.find_trap_type("Mole trap").await, created);
}

#[sqlx::test]
async fn technician_cannot_edit_a_type(pool: PgPool) {
    let app = TestApp::new(pool);
    let technician = app
        .create_technician(&app.create_owner().await, "Tom Technician")
        .await;

    patch_snap_trap(&technician, json!({ "archived": true }))
        .await
        .expect_error(403, "owner_only");
}

#[sqlx::test]
async fn name_is_unique_regardless_of_letter_case(pool: PgPool) {
    let owner = TestApp::new(pool).create_owner().await;

    patch_snap_trap(&owner, json!({ "name": "GLUE board" }))
        .await
        .expect_error(409, "name_taken");
}

#[sqlx::test]
async fn archiving_changes_no_other_field(pool: PgPool) {
    let owner = TestApp::new(pool).create_owner().await;
    let mut expected = patch_snap_trap(&owner, json!({ "signalTimeoutMin": 1_500 }))
        .await
        .expect_status(200);

    patch_snap_trap(&owner, json!({ "archived": true }))
        .await
        .expect_status(200);

    expected["archived"] = json!(true);
    assert_eq!(owner.find_trap_type("Snap trap").await, expected);
}

#[sqlx::test]
async fn invalid_rules_are_named(pool: PgPool) {
    let owner = TestApp::new(pool).create_owner().await;

    for (request, field, code) in [
        (
            json!({ "consumables": [{ "kind": "gas" }, { "kind": "gas" }] }),
            "consumables[1].kind",
            "duplicate",
        ),
        (
            json!({ "consumables": [{ "kind": "bait", "intervalDays": 0 }] }),
            "consumables[0].intervalDays",
            "out_of_range",
        ),
        (
            json!({ "consumables": [{ "kind": "gas", "activationCapacity": -1 }] }),
            "consumables[0].activationCapacity",
            "out_of_range",
        ),
        (
            json!({ "inspectionIntervalDays": 0 }),
            "inspectionIntervalDays",
            "out_of_range",
        ),
        (
            json!({ "signalTimeoutMin": 14 }),
            "signalTimeoutMin",
            "out_of_range",
        ),
        (
            json!({ "signalTimeoutMin": 10_081 }),
            "signalTimeoutMin",
            "out_of_range",
        ),
    ] {
        patch_snap_trap(&owner, request)
            .await
            .expect_field_error(field, code);
    }
}

#[sqlx::test]
async fn invalid_mappings_are_named(pool: PgPool) {
    let owner = TestApp::new(pool).create_owner().await;

    for (mapping, field, code) in [
        (
            json!({ "batteryPctField": "battery" }),
            "stateField",
            "required",
        ),
        (
            json!({ "stateField": "state", "counterField": "count" }),
            "counterField",
            "invalid",
        ),
        (
            json!({ "counterField": "trap..count" }),
            "counterField",
            "invalid",
        ),
        (
            json!({ "stateField": "state", "triggeredValues": [" "] }),
            "triggeredValues",
            "required",
        ),
        (
            json!({ "stateField": "state", "triggeredValues": ["on"], "armedValues": ["ON"] }),
            "armedValues",
            "duplicate",
        ),
    ] {
        let response = patch_snap_trap(&owner, json!({ "uplinkMapping": mapping })).await;
        response.expect_field_error(&format!("uplinkMapping.{field}"), code);
    }
}

#[sqlx::test]
async fn mapping_is_normalized(pool: PgPool) {
    let owner = TestApp::new(pool).create_owner().await;
    let mapping = json!({ "stateField": " trap . state ", "triggeredValues": [" trapped", "Trapped", ""], "counterField": "" });

    let trap_type = patch_snap_trap(&owner, json!({ "uplinkMapping": mapping }))
        .await
        .expect_status(200);

    assert_eq!(trap_type["uplinkMapping"]["stateField"], "trap.state");
    assert_eq!(
        trap_type["uplinkMapping"]["triggeredValues"],
        json!(["trapped"])
    );
}

#[sqlx::test]
async fn armed_value_must_not_be_another_spelling_of_a_triggered_value(pool: PgPool) {
    let owner = TestApp::new(pool).create_owner().await;
    let mut request = owner.find_trap_type("Snap trap").await;
    request["uplinkMapping"] =
        json!({ "stateField": "sprung", "triggeredValues": ["true"], "armedValues": ["1"] });

    let response = owner.post("/trap-types", request).await;

    response.expect_field_error("uplinkMapping.armedValues", "duplicate");
}
