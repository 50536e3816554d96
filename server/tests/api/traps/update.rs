use serde_json::json;
use sqlx::PgPool;

use crate::support::*;

#[sqlx::test]
async fn absent_field_is_unchanged_and_null_clears(pool: PgPool) {
    let fixture = TrapFixture::new(pool).await;
    fixture.update(json!({ "locationNote": "Dry store" })).await;

    assert_eq!(
        fixture.update(json!({ "label": "T-09" })).await["locationNote"],
        "Dry store"
    );
    assert_eq!(
        fixture.update(json!({ "locationNote": null })).await["locationNote"],
        json!(null)
    );
}

#[sqlx::test]
async fn edit_is_logged_with_its_changes(pool: PgPool) {
    let fixture = TrapFixture::new(pool).await;
    let cage = fixture.owner.find_trap_type("Live-catch cage").await;
    fixture
        .update(json!({ "label": "T-09", "typeId": cage["id"] }))
        .await;

    let entries = fixture.list_log_entries("trap_updated").await;
    assert_eq!(
        collect_field(&entries, "text"),
        json!(["T-09 edited: Renamed from T-01; Type set to Live-catch cage"])
    );
}

#[sqlx::test]
async fn edit_without_a_change_logs_nothing(pool: PgPool) {
    let fixture = TrapFixture::new(pool).await;
    fixture.update(fixture.trap.clone()).await;

    assert_eq!(
        collect_field(&fixture.owner.list("/log").await, "kind"),
        json!(["trap_created"])
    );
}

#[sqlx::test]
async fn renaming_to_a_taken_label_is_a_conflict(pool: PgPool) {
    let fixture = TrapFixture::new(pool).await;
    fixture
        .owner
        .create_trap(&fixture.customer, "Ø-2", json!({}))
        .await;

    fixture
        .owner
        .patch(&fixture.build_path(""), json!({ "label": "ø-2" }))
        .await
        .expect_error(409, "label_taken");
}

#[sqlx::test]
async fn position_change_logs_old_and_new_coordinates(pool: PgPool) {
    let fixture = TrapFixture::new(pool).await;
    let position = json!({ "lat": 55.67613, "lng": 12.56838 });
    fixture
        .owner
        .put(&fixture.build_path("/position"), position.clone())
        .await
        .expect_status(200);

    let entries = fixture.list_log_entries("position_changed").await;
    assert_eq!(
        entries[0]["text"],
        "T-01 moved 4 m: From 55.67610, 12.56834 to 55.67613, 12.56838"
    );
    assert_eq!(entries[0]["details"]["to"], position);
}

#[sqlx::test]
async fn half_given_position_names_the_missing_coordinate(pool: PgPool) {
    let fixture = TrapFixture::new(pool).await;

    fixture
        .owner
        .put(&fixture.build_path("/position"), json!({ "lat": 1 }))
        .await
        .expect_field_error("lng", "required");
    fixture
        .owner
        .patch(&fixture.build_path(""), json!({ "lng": 1 }))
        .await
        .expect_field_error("lat", "required");
}

async fn create_site(fixture: &TrapFixture, customer: &serde_json::Value) -> serde_json::Value {
    fixture
        .owner
        .post(
            "/sites",
            json!({ "customerId": customer["id"], "name": "Mill" }),
        )
        .await
        .expect_status(201)
}

#[sqlx::test]
async fn site_must_belong_to_the_traps_customer(pool: PgPool) {
    let fixture = TrapFixture::new(pool).await;
    let site = create_site(
        &fixture,
        &fixture.owner.create_customer("Millbrook Dairy").await,
    )
    .await;

    fixture
        .owner
        .patch(&fixture.build_path(""), json!({ "siteId": site["id"] }))
        .await
        .expect_field_error("siteId", "invalid");
}

#[sqlx::test]
async fn changing_the_customer_clears_the_site(pool: PgPool) {
    let fixture = TrapFixture::new(pool).await;
    fixture
        .update(json!({ "siteId": create_site(&fixture, &fixture.customer).await["id"] }))
        .await;
    let other_customer = fixture.owner.create_customer("Millbrook Dairy").await;

    assert_eq!(
        fixture
            .update(json!({ "customerId": other_customer["id"] }))
            .await["siteId"],
        json!(null)
    );
}

#[sqlx::test]
async fn archived_type_stays_with_its_traps_but_takes_no_new_one(pool: PgPool) {
    let fixture = TrapFixture::new(pool).await;
    let type_id = fixture.trap["typeId"].as_str().unwrap();
    fixture
        .owner
        .patch(
            &format!("/trap-types/{type_id}"),
            json!({ "archived": true }),
        )
        .await
        .expect_status(200);

    fixture
        .update(json!({ "label": "T-09", "typeId": type_id }))
        .await;
    let request =
        json!({ "customerId": fixture.customer["id"], "typeId": type_id, "label": "T-02" });
    fixture
        .owner
        .post("/traps", request)
        .await
        .expect_field_error("typeId", "invalid");
}

#[sqlx::test]
async fn deletion_frees_the_label_and_hardware_id(pool: PgPool) {
    let fixture = TrapFixture::new(pool).await;
    fixture
        .owner
        .delete(&fixture.build_path(""))
        .await
        .expect_status(204);

    let successor = fixture
        .owner
        .create_trap(&fixture.customer, "T-01", json!({}))
        .await;
    assert_eq!(successor["hardwareId"], fixture.trap["hardwareId"]);
}

#[sqlx::test]
async fn deletion_appends_only_trap_deleted(pool: PgPool) {
    let fixture = TrapFixture::new(pool).await;
    fixture
        .owner
        .delete(&fixture.build_path(""))
        .await
        .expect_status(204);

    assert_eq!(
        collect_field(&fixture.owner.list("/log").await, "kind"),
        json!(["trap_deleted", "trap_created"])
    );
}
