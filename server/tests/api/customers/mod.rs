use serde_json::json;
use sqlx::PgPool;

use crate::support::*;

#[sqlx::test]
async fn new_company_has_no_customers(pool: PgPool) {
    let owner = TestApp::new(pool).create_owner().await;

    assert_eq!(
        owner.get("/customers").await.expect_status(200),
        json!({ "items": [], "nextCursor": null })
    );
}

#[sqlx::test]
async fn create_normalizes_text(pool: PgPool) {
    let owner = TestApp::new(pool).create_owner().await;

    let request =
        json!({ "name": " Bäckerei Ørsted ", "email": " Info@Example.COM ", "phone": "  " });
    let customer = owner.post("/customers", request).await.expect_status(201);

    assert_eq!(customer["name"], "Bäckerei Ørsted");
    assert_eq!(customer["email"], "info@example.com");
    assert_eq!(customer["phone"], json!(null));
}

#[sqlx::test]
async fn invalid_fields_are_named(pool: PgPool) {
    let owner = TestApp::new(pool).create_owner().await;

    for (request, field, code) in [
        (json!({}), "name", "required"),
        (json!({ "name": " " }), "name", "required"),
        (json!({ "name": "a\0b" }), "name", "invalid"),
        (
            json!({ "name": "A", "email": "nobody" }),
            "email",
            "invalid",
        ),
        (
            json!({ "name": "A", "notes": "x".repeat(2_001) }),
            "notes",
            "too_long",
        ),
    ] {
        owner
            .post("/customers", request)
            .await
            .expect_field_error(field, code);
    }
}

#[sqlx::test]
async fn patch_keeps_absent_fields_and_clears_null_ones(pool: PgPool) {
    let owner = TestApp::new(pool).create_owner().await;
    let request = json!({ "name": "Harbour Bakery", "phone": "555 0100", "notes": "Ring twice" });
    let mut expected = owner.post("/customers", request).await.expect_status(201);
    let path = format!("/customers/{}", get_id(&expected));

    owner
        .patch(&path, json!({ "notes": null }))
        .await
        .expect_status(200);

    expected["notes"] = json!(null);
    assert_eq!(owner.get(&path).await.expect_status(200), expected);
}

#[sqlx::test]
async fn pages_follow_natural_name_order(pool: PgPool) {
    let owner = TestApp::new(pool).create_owner().await;
    for name in ["Store 10", "bakery", "Store 2", "Dairy", "Store 2"] {
        owner.create_customer(name).await;
    }

    let customers = owner.list("/customers?limit=1").await;

    assert_eq!(
        collect_field(&customers, "name"),
        json!(["bakery", "Dairy", "Store 2", "Store 2", "Store 10"])
    );
}

#[sqlx::test]
async fn ids_parameter_selects_customers(pool: PgPool) {
    let owner = TestApp::new(pool).create_owner().await;
    owner.create_customer("Harbour Bakery").await;
    let dairy = owner.create_customer("Millbrook Dairy").await;

    assert_eq!(
        owner
            .list(&format!("/customers?ids={}", get_id(&dairy)))
            .await,
        [dairy]
    );
}

#[sqlx::test]
async fn customer_with_traps_cannot_be_deleted(pool: PgPool) {
    let fixture = ServiceFixture::new(pool).await;
    fixture.create_trap("T-01", "Snap trap").await;

    let response = fixture
        .owner
        .delete(&format!("/customers/{}", get_id(&fixture.customer)))
        .await;

    response.expect_error(409, "customer_has_traps");
}

#[sqlx::test]
async fn deleted_customer_is_listed_only_on_request(pool: PgPool) {
    let owner = TestApp::new(pool).create_owner().await;
    let path = format!(
        "/customers/{}",
        get_id(&owner.create_customer("Harbour Bakery").await)
    );

    owner.delete(&path).await.expect_status(204);

    owner.get(&path).await.expect_error(404, "not_found");
    assert_eq!(owner.list("/customers").await.len(), 0);
    assert_eq!(
        collect_field(&owner.list("/customers?deleted=true").await, "name"),
        json!(["Harbour Bakery"])
    );
}
