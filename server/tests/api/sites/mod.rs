use serde_json::json;
use sqlx::PgPool;

use crate::support::*;

#[sqlx::test]
async fn list_filters_by_customer(pool: PgPool) {
    let fixture = ServiceFixture::new(pool).await;
    let (site, _) = fixture.create_site_with_trap("Shop", "T-01").await;
    let dairy = fixture.owner.create_customer("Millbrook Dairy").await;
    fixture
        .owner
        .post(
            "/sites",
            json!({ "customerId": dairy["id"], "name": "Barn" }),
        )
        .await
        .expect_status(201);

    let sites = fixture
        .owner
        .list(&format!("/sites?customerId={}", get_id(&fixture.customer)))
        .await;

    assert_eq!(sites, [site]);
}

#[sqlx::test]
async fn create_rejects_a_customer_of_another_company(pool: PgPool) {
    let fixture = ServiceFixture::new(pool).await;
    let other_owner = fixture.app.create_owner().await;

    let response = other_owner
        .post(
            "/sites",
            json!({ "customerId": fixture.customer["id"], "name": "Shop" }),
        )
        .await;

    assert_eq!(
        response.expect_error(404, "not_found")["fieldErrors"]["customerId"]["code"],
        "not_found"
    );
}

#[sqlx::test]
async fn patch_changes_only_the_given_fields(pool: PgPool) {
    let fixture = ServiceFixture::new(pool).await;
    let (mut expected, _) = fixture.create_site_with_trap("Shop", "T-01").await;

    let response = fixture
        .owner
        .patch(
            &format!("/sites/{}", get_id(&expected)),
            json!({ "accessNotes": " Gate 4 " }),
        )
        .await;

    expected["accessNotes"] = json!("Gate 4");
    assert_eq!(response.expect_status(200), expected);
}

#[sqlx::test]
async fn delete_leaves_traps_with_the_customer_and_logs_the_change(pool: PgPool) {
    let fixture = ServiceFixture::new(pool).await;
    let (site, trap) = fixture.create_site_with_trap("Shop", "T-01").await;

    fixture
        .owner
        .delete(&format!("/sites/{}", get_id(&site)))
        .await
        .expect_status(204);

    let trap = fixture.owner.reload_trap(&trap).await;
    assert_eq!(
        (&trap["customerId"], &trap["siteId"]),
        (&fixture.customer["id"], &json!(null))
    );
    assert_eq!(
        fixture.list_log_texts("kind=trap_updated").await,
        json!(["T-01 updated: Its site, Shop, was deleted"])
    );
}

#[sqlx::test]
async fn deleting_a_customer_deletes_its_sites(pool: PgPool) {
    let fixture = ServiceFixture::new(pool).await;
    let (_, trap) = fixture.create_site_with_trap("Shop", "T-01").await;
    fixture
        .owner
        .delete(&format!("/traps/{}", get_id(&trap)))
        .await
        .expect_status(204);

    fixture
        .owner
        .delete(&format!("/customers/{}", get_id(&fixture.customer)))
        .await
        .expect_status(204);

    assert_eq!(fixture.owner.list("/sites").await.len(), 0);
    assert_eq!(
        collect_field(&fixture.owner.list("/sites?deleted=true").await, "name"),
        json!(["Shop"])
    );
}
