use serde_json::json;
use sqlx::PgPool;

use crate::support::*;

#[sqlx::test]
async fn database_refuses_to_change_or_delete_an_entry(pool: PgPool) {
    ServiceFixture::new(pool.clone())
        .await
        .create_visit(json!({ "note": "Done" }))
        .await;

    for statement in [
        "UPDATE log_entries SET title = ''",
        "DELETE FROM log_entries",
        "TRUNCATE log_entries",
    ] {
        let error = sqlx::query(statement).execute(&pool).await.unwrap_err();
        assert!(
            error.to_string().contains("append-only"),
            "{statement}: {error}"
        );
    }
}

#[sqlx::test]
async fn entry_keeps_the_customer_name_of_its_moment(pool: PgPool) {
    let fixture = ServiceFixture::new(pool).await;
    fixture.create_visit(json!({ "note": "Done" })).await;

    let path = format!("/customers/{}", get_id(&fixture.customer));
    fixture
        .owner
        .patch(&path, json!({ "name": "Quayside Bakery" }))
        .await
        .expect_status(200);

    assert_eq!(
        fixture.owner.list("/log").await[0]["customerName"],
        "Harbour Bakery"
    );
}

#[sqlx::test]
async fn deleted_trap_and_customer_keep_their_entries(pool: PgPool) {
    let fixture = ServiceFixture::new(pool).await;
    let trap = fixture.create_trap("T-01", "Snap trap").await;
    let (trap_id, customer_id) = (get_id(&trap), get_id(&fixture.customer));
    fixture
        .owner
        .delete(&format!("/traps/{trap_id}"))
        .await
        .expect_status(204);
    fixture
        .owner
        .delete(&format!("/customers/{customer_id}"))
        .await
        .expect_status(204);

    let entries = fixture
        .owner
        .list(&format!("/log?customerId={customer_id}&trapId={trap_id}"))
        .await;

    assert_eq!(
        collect_field(&entries, "kind"),
        json!(["trap_deleted", "trap_created"])
    );
}
