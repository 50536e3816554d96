use chrono::TimeDelta;
use serde_json::json;
use sqlx::PgPool;

use super::{MARCH, get_report, request_report};
use crate::support::*;

#[sqlx::test]
async fn moved_trap_leaks_nothing_between_reports(pool: PgPool) {
    let fixture = ServiceFixture::new(pool).await;
    let trap = fixture.create_trap("T-01", "Snap trap").await;
    fixture.activate_trap(&trap, 2).await;
    fixture
        .service_trap(&trap, "inspection", fixture.app.now())
        .await;
    let mut expected = get_report(&fixture, MARCH).await;
    let dairy = fixture.move_trap(&trap).await;
    fixture.activate_trap(&trap, 1).await;

    let dairy_trap = request_report(&fixture, &dairy, MARCH)
        .await
        .expect_status(200)["traps"][0]
        .take();

    expected["traps"][0]["removed"] = json!(true);
    assert_eq!(get_report(&fixture, MARCH).await, expected);
    assert_eq!(
        (&dairy_trap["activationCount"], &dairy_trap["lastServiceAt"]),
        (&json!(1), &json!(null))
    );
}

#[sqlx::test]
async fn traps_are_those_that_stood_there_in_the_period(pool: PgPool) {
    let fixture = ServiceFixture::new(pool).await;
    let deleted_trap = fixture.create_trap("T-01", "Snap trap").await;
    fixture.create_trap("T-02", "Snap trap").await;
    fixture
        .owner
        .delete(&format!("/traps/{}", get_id(&deleted_trap)))
        .await
        .expect_status(204);
    fixture.app.clock.advance(TimeDelta::days(2));
    fixture.create_trap("T-03", "Snap trap").await;

    for (day, expected) in [
        ("02", json!(["T-01", "T-02"])),
        ("03", json!(["T-02"])),
        ("04", json!(["T-02", "T-03"])),
    ] {
        let report = get_report(&fixture, &format!("from=2026-03-{day}&to=2026-03-{day}")).await;
        assert_eq!(
            collect_field(report["traps"].as_array().unwrap(), "label"),
            expected,
            "{day}"
        );
    }
}

#[sqlx::test]
async fn visit_from_before_a_trap_was_entered_lists_the_trap(pool: PgPool) {
    let fixture = ServiceFixture::new(pool).await;
    let trap = fixture.create_trap("T-01", "Snap trap").await;
    let visit = fixture
        .service_trap(&trap, "inspection", fixture.app.now() - TimeDelta::days(10))
        .await;

    let report = get_report(&fixture, "from=2026-02-01&to=2026-02-28").await;

    assert_eq!(report["traps"][0]["lastServiceAt"], visit["at"]);
}

#[sqlx::test]
async fn site_report_counts_only_that_site(pool: PgPool) {
    let fixture = ServiceFixture::new(pool).await;
    let (shop, shop_trap) = fixture.create_site_with_trap("Shop", "T-01").await;
    let (_, store_trap) = fixture.create_site_with_trap("Store", "T-02").await;
    fixture.activate_trap(&shop_trap, 1).await;
    fixture.activate_trap(&store_trap, 2).await;
    let services = [&shop_trap, &store_trap]
        .map(|trap| build_service(trap, &["emptied"], json!({ "catchCount": 1 })));
    fixture.create_visit(json!({ "traps": services })).await;
    fixture
        .service_trap(&store_trap, "inspection", fixture.app.now())
        .await;

    let report = get_report(&fixture, &format!("{MARCH}&siteId={}", get_id(&shop))).await;

    let expected = json!({ "trapCount": 1, "activationCount": 1, "catchCount": 1, "findingCount": 0, "visitCount": 1, "outageCount": 0 });
    assert_eq!(report["summary"], expected);
}

#[sqlx::test]
async fn site_of_another_customer_is_not_found(pool: PgPool) {
    let fixture = ServiceFixture::new(pool).await;
    let (site, _) = fixture.create_site_with_trap("Shop", "T-01").await;
    let dairy = fixture.owner.create_customer("Millbrook Dairy").await;

    let response = request_report(
        &fixture,
        &dairy,
        &format!("{MARCH}&siteId={}", get_id(&site)),
    )
    .await;

    response.expect_error(404, "not_found");
}

#[sqlx::test]
async fn invalid_periods_are_named(pool: PgPool) {
    let fixture = ServiceFixture::new(pool).await;

    for (query, field, code) in [
        ("to=2026-03-31", "from", "required"),
        ("from=1.3.2026&to=2026-03-31", "from", "invalid"),
        ("from=2026-03-02&to=2026-03-01", "to", "out_of_range"),
        ("from=2016-03-01&to=2026-03-01", "to", "out_of_range"),
    ] {
        request_report(&fixture, &fixture.customer, query)
            .await
            .expect_field_error(field, code);
    }
}
