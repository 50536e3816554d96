use chrono::TimeDelta;
use futures_util::future::join_all;
use serde_json::json;
use sqlx::PgPool;

use crate::support::*;

const VISIT_KINDS: &str = "kind=visit,service,note";

#[sqlx::test]
async fn two_traps_with_two_actions_and_a_note_give_six_entries(pool: PgPool) {
    let fixture = ServiceFixture::new(pool).await;
    let traps = [
        fixture.create_trap("T-10", "Snap trap").await,
        fixture.create_trap("T-2", "Snap trap").await,
    ];
    let services =
        traps.map(|trap| build_service(&trap, &["bait_changed", "battery_changed"], json!({})));

    fixture
        .create_visit(json!({ "traps": services, "note": "Entrance gap sealed" }))
        .await;

    let expected = json!([
        "Note: “Entrance gap sealed”",
        "T-2 bait changed",
        "T-2 battery changed",
        "T-10 bait changed",
        "T-10 battery changed",
        "Visit: 2 traps serviced",
    ]);
    assert_eq!(fixture.list_log_texts(VISIT_KINDS).await, expected);
}

#[sqlx::test]
async fn details_of_a_trap_reach_the_log(pool: PgPool) {
    let fixture = ServiceFixture::new(pool).await;
    let trap = fixture.create_trap("T-01", "Snap trap").await;
    let details = json!({
        "finding": "bait_consumed", "catchCount": 2, "species": "House mouse",
        "baitProduct": "Non-toxic block", "baitAmountGrams": 20, "note": "Spring is weak",
    });

    fixture
        .create_visit(json!({ "traps": [build_service(&trap, &["emptied", "bait_changed", "inspection"], details)] }))
        .await;

    let expected = json!([
        "T-01 inspected: Bait consumed",
        "T-01 bait changed: Non-toxic block, 20 g",
        "T-01 emptied: 2 catches, House mouse",
        "T-01 note: “Spring is weak”",
        "Visit: 1 trap serviced",
    ]);
    assert_eq!(fixture.list_log_texts(VISIT_KINDS).await, expected);
}

#[sqlx::test]
async fn visit_with_only_a_note_is_stored(pool: PgPool) {
    let fixture = ServiceFixture::new(pool).await;

    let visit = fixture
        .create_visit(json!({ "note": "Nobody on site" }))
        .await;

    assert_eq!(
        fixture
            .owner
            .get(&format!("/visits/{}", get_id(&visit)))
            .await
            .expect_status(200),
        visit
    );
}

#[sqlx::test]
async fn concurrent_saves_with_one_client_id_write_one_visit(pool: PgPool) {
    let fixture = ServiceFixture::new(pool).await;
    let trap = fixture.create_trap("T-01", "Snap trap").await;
    let request =
        fixture.build_visit(json!({ "traps": [build_service(&trap, &["emptied"], json!({}))] }));

    let responses = join_all((0..8).map(|_| fixture.owner.post("/visits", request.clone()))).await;

    let mut statuses: Vec<_> = responses.iter().map(|response| response.status).collect();
    statuses.sort_unstable();
    assert_eq!(statuses, [200, 200, 200, 200, 200, 200, 200, 201]);
    assert!(
        responses
            .iter()
            .all(|response| response.body == responses[0].body)
    );
    assert_eq!(
        fixture.list_log_texts(VISIT_KINDS).await,
        json!(["T-01 emptied", "Visit: 1 trap serviced"])
    );
}

#[sqlx::test]
async fn client_id_is_scoped_by_company(pool: PgPool) {
    let first = ServiceFixture::new(pool.clone()).await;
    let second = ServiceFixture::new(pool).await;
    first
        .create_visit(json!({ "clientId": "shared", "note": "First" }))
        .await;

    assert_eq!(
        second
            .create_visit(json!({ "clientId": "shared", "note": "Second" }))
            .await["note"],
        "Second"
    );
}

#[sqlx::test]
async fn action_that_the_type_lacks_is_stored(pool: PgPool) {
    let fixture = ServiceFixture::new(pool).await;
    let trap = fixture.create_trap("K-01", "Glue board").await;

    let visit = fixture
        .service_trap(&trap, "gas_changed", fixture.app.now())
        .await;

    assert_eq!(visit["traps"][0]["actions"], json!(["gas_changed"]));
}

#[sqlx::test]
async fn visit_to_a_deleted_trap_and_customer_is_accepted(pool: PgPool) {
    let fixture = ServiceFixture::new(pool).await;
    let trap = fixture.create_trap("T-01", "Snap trap").await;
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

    let visit = fixture
        .service_trap(&trap, "emptied", fixture.app.now())
        .await;

    assert_eq!(visit["trapIds"], json!([trap["id"]]));
}

#[sqlx::test]
async fn moved_trap_is_described_as_it_stood_at_the_visited_customer(pool: PgPool) {
    let fixture = ServiceFixture::new(pool).await;
    let (_, trap) = fixture.create_site_with_trap("Shop", "T-01").await;
    let visited_at = fixture.advance_minutes(10);
    fixture.advance_minutes(10);
    fixture.move_trap(&trap).await;

    let visit = fixture.service_trap(&trap, "inspection", visited_at).await;

    assert_eq!(
        (
            &visit["traps"][0]["siteName"],
            &visit["traps"][0]["locationNote"]
        ),
        (&json!("Shop"), &json!(null))
    );
}

#[sqlx::test]
async fn list_filters_by_trap_and_orders_by_visit_time(pool: PgPool) {
    let fixture = ServiceFixture::new(pool).await;
    let trap = fixture.create_trap("T-01", "Snap trap").await;
    let newer = fixture
        .service_trap(&trap, "inspection", fixture.app.now())
        .await;
    let older = fixture
        .service_trap(&trap, "inspection", fixture.app.now() - TimeDelta::days(1))
        .await;
    fixture
        .create_visit(json!({ "note": "Covers no trap" }))
        .await;

    assert_eq!(
        fixture
            .owner
            .list(&format!("/visits?trapId={}&limit=1", get_id(&trap)))
            .await,
        [newer, older]
    );
}
