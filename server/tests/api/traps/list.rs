use serde_json::json;
use sqlx::PgPool;

use crate::support::*;

#[sqlx::test]
async fn pages_follow_the_natural_order_of_labels(pool: PgPool) {
    let fixture = TrapFixture::new(pool).await;
    for label in ["T-10", "t-3", "T-2", "Attic"] {
        fixture
            .owner
            .create_trap(&fixture.customer, label, json!({}))
            .await;
    }

    let traps = fixture.owner.list("/traps?limit=2").await;
    assert_eq!(
        collect_field(&traps, "label"),
        json!(["Attic", "T-01", "T-2", "t-3", "T-10"])
    );
}

#[sqlx::test]
async fn list_is_filtered_by_customer_or_ids(pool: PgPool) {
    let fixture = TrapFixture::new(pool).await;
    let other_customer = fixture.owner.create_customer("Millbrook Dairy").await;
    let other_trap = fixture
        .owner
        .create_trap(&other_customer, "M-01", json!({}))
        .await;

    for filter in [
        format!("customerId={}", get_id(&other_customer)),
        format!("ids={}", get_id(&other_trap)),
    ] {
        let traps = fixture.owner.list(&format!("/traps?{filter}")).await;
        assert_eq!(collect_field(&traps, "label"), json!(["M-01"]), "{filter}");
    }
}

#[sqlx::test]
async fn deleted_trap_is_listed_only_on_request(pool: PgPool) {
    let fixture = TrapFixture::new(pool).await;
    fixture
        .owner
        .delete(&fixture.build_path(""))
        .await
        .expect_status(204);

    fixture
        .owner
        .get(&fixture.build_path(""))
        .await
        .expect_error(404, "not_found");
    assert!(fixture.owner.list("/traps").await.is_empty());
    assert_eq!(
        collect_field(&fixture.owner.list("/traps?deleted=true").await, "deleted"),
        json!([true])
    );
}

#[sqlx::test]
async fn raw_events_are_listed_newest_first(pool: PgPool) {
    let fixture = TrapFixture::new(pool).await;
    fixture.send_event("activation", json!({})).await;
    fixture
        .send_event(
            "battery",
            json!({ "batteryPct": 40, "payload": { "rssi": -90 } }),
        )
        .await;

    let events = fixture
        .owner
        .list(&fixture.build_path("/events?limit=1"))
        .await;
    assert_eq!(
        collect_field(&events, "kind"),
        json!(["battery", "activation"])
    );
    assert_eq!(
        collect_field(&events, "payload"),
        json!([{ "rssi": -90 }, null])
    );
}
