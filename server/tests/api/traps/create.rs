use serde_json::json;
use sqlx::PgPool;

use crate::support::*;

#[sqlx::test]
async fn trap_without_position_starts_unplaced(pool: PgPool) {
    let fixture = TrapFixture::new(pool).await;
    let trap = fixture
        .owner
        .create_trap(
            &fixture.customer,
            " T-02 ",
            json!({ "lat": null, "lng": null }),
        )
        .await;

    assert_eq!(trap["label"], "T-02");
    assert_eq!(trap["state"], "unplaced");
    assert_eq!(trap["monitoring"], "waiting");
    assert_eq!(trap["counter"], 0);
}

#[sqlx::test]
async fn trap_without_hardware_id_is_manual(pool: PgPool) {
    let fixture = TrapFixture::new(pool).await;
    let trap = fixture
        .owner
        .create_trap(&fixture.customer, "T-02", json!({ "hardwareId": " " }))
        .await;

    assert_eq!(trap["monitoring"], "manual");
}

#[sqlx::test]
async fn creation_is_logged_with_its_user(pool: PgPool) {
    let entries = TrapFixture::new(pool)
        .await
        .list_log_entries("trap_created")
        .await;

    assert_eq!(
        collect_field(&entries, "text"),
        json!(["T-01 added: Snap trap, hardware ID HW-T-01, at 55.67610, 12.56834"])
    );
    assert_eq!(entries[0]["userName"], "Olivia Owner");
}

#[sqlx::test]
async fn label_is_unique_per_customer_regardless_of_case(pool: PgPool) {
    let fixture = TrapFixture::new(pool).await;
    let other_customer = fixture.owner.create_customer("Millbrook Dairy").await;
    let build_request = |customer_id| json!({ "customerId": customer_id, "typeId": fixture.trap["typeId"], "label": "t-01" });

    fixture
        .owner
        .post("/traps", build_request(&fixture.customer["id"]))
        .await
        .expect_error(409, "label_taken");
    fixture
        .owner
        .post("/traps", build_request(&other_customer["id"]))
        .await
        .expect_status(201);
}

#[sqlx::test]
async fn invalid_field_is_named(pool: PgPool) {
    let fixture = TrapFixture::new(pool).await;
    for (field, value, expected_code) in [
        ("label", json!(" "), "required"),
        ("label", json!("x".repeat(201)), "too_long"),
        ("label", json!("a\0b"), "invalid"),
        ("hardwareId", json!("-:-"), "invalid"),
        ("lat", json!(90.1), "out_of_range"),
        ("lng", json!(-181), "out_of_range"),
        ("lng", json!(null), "required"),
        ("lat", json!("north"), "invalid"),
    ] {
        let mut request = json!({ "customerId": fixture.customer["id"], "typeId": fixture.trap["typeId"], "label": "T-02", "lat": 1, "lng": 2 });
        request[field] = value;
        fixture
            .owner
            .post("/traps", request)
            .await
            .expect_field_error(field, expected_code);
    }
}

async fn post_batch(fixture: &TrapFixture, labels: impl serde::Serialize) -> TestResponse {
    let request = json!({ "customerId": fixture.customer["id"], "typeId": fixture.trap["typeId"], "labels": labels });
    fixture.owner.post("/traps/batch", request).await
}

#[sqlx::test]
async fn batch_creates_and_logs_every_trap(pool: PgPool) {
    let fixture = TrapFixture::new(pool).await;
    let page = post_batch(&fixture, ["T-02", "T-03"])
        .await
        .expect_status(201);

    assert_eq!(
        collect_field(page["items"].as_array().unwrap(), "label"),
        json!(["T-02", "T-03"])
    );
    assert_eq!(fixture.list_log_entries("trap_created").await.len(), 3);
}

#[sqlx::test]
async fn batch_with_a_taken_label_creates_nothing(pool: PgPool) {
    let fixture = TrapFixture::new(pool).await;
    let error = post_batch(&fixture, ["T-02", "t-01"])
        .await
        .expect_error(409, "label_taken");

    assert_eq!(error["fieldErrors"]["labels[1]"]["code"], "taken");
    assert_eq!(fixture.owner.list("/traps").await.len(), 1);
}

#[sqlx::test]
async fn batch_rejects_a_repeated_label(pool: PgPool) {
    let fixture = TrapFixture::new(pool).await;
    post_batch(&fixture, ["T-02", "t-02"])
        .await
        .expect_field_error("labels[1]", "duplicate");
}

#[sqlx::test]
async fn batch_has_1_to_200_labels(pool: PgPool) {
    let fixture = TrapFixture::new(pool).await;
    post_batch(&fixture, Vec::<String>::new())
        .await
        .expect_field_error("labels", "too_short");
    post_batch(&fixture, vec!["T"; 201])
        .await
        .expect_field_error("labels", "too_long");
}
