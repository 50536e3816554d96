use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::*;

const VISIT_KINDS: &str = "kind=visit,service,note,visit_voided";

async fn inspect_traps(fixture: &ServiceFixture, traps: &[&Value], note: &str) -> Value {
    let services: Vec<_> = traps
        .iter()
        .map(|trap| build_service(trap, &["inspection"], json!({})))
        .collect();
    fixture
        .create_visit(json!({ "at": fixture.advance_minutes(1), "traps": services, "note": note }))
        .await
}

#[sqlx::test]
async fn visit_at_half_past_midnight_falls_on_its_local_day(pool: PgPool) {
    let fixture = ServiceFixture::new(pool).await;
    fixture
        .create_visit(json!({ "at": "2026-03-01T00:30:00+01:00", "note": "Night call" }))
        .await;

    for (day, expected_count) in [("2026-02-28", 0), ("2026-03-01", 1)] {
        let path = format!("/log?kind=visit&from={day}&to={day}&timeZone=Europe/Copenhagen");
        assert_eq!(
            fixture.owner.list(&path).await.len(),
            expected_count,
            "{day}"
        );
    }
}

#[sqlx::test]
async fn instant_bounds_are_inclusive(pool: PgPool) {
    let fixture = ServiceFixture::new(pool).await;
    for second in 1..=4 {
        fixture
            .create_visit(
                json!({ "at": format!("2026-03-01T12:00:0{second}Z"), "note": second.to_string() }),
            )
            .await;
    }

    let texts = fixture
        .list_log_texts("kind=note&from=2026-03-01T12:00:02Z&to=2026-03-01T13:00:03+01:00&limit=1")
        .await;

    assert_eq!(texts, json!(["Note: “3”", "Note: “2”"]));
}

#[sqlx::test]
async fn moved_trap_leaks_no_entries_between_customers(pool: PgPool) {
    let fixture = ServiceFixture::new(pool).await;
    let trap = fixture.create_trap("T-01", "Snap trap").await;
    inspect_traps(&fixture, &[&trap], "At the bakery").await;
    let dairy = fixture.move_trap(&trap).await;
    fixture.activate_trap(&trap, 1).await;

    for (customer, expected) in [
        (&fixture.customer, json!(["note", "service", "visit"])),
        (&dairy, json!(["notification"])),
    ] {
        let path = format!(
            "/log?customerId={}&{VISIT_KINDS},notification",
            get_id(customer)
        );
        for path in [format!("{path}&trapId={}", get_id(&trap)), path] {
            assert_eq!(
                collect_field(&fixture.owner.list(&path).await, "kind"),
                expected,
                "{path}"
            );
        }
    }
}

#[sqlx::test]
async fn trap_history_includes_the_visits_that_covered_it(pool: PgPool) {
    let fixture = ServiceFixture::new(pool).await;
    let trap = fixture.create_trap("T-01", "Snap trap").await;
    let other_trap = fixture.create_trap("T-02", "Snap trap").await;
    let visit = inspect_traps(&fixture, &[&trap, &other_trap], "Both").await;
    inspect_traps(&fixture, &[&other_trap], "Other").await;
    fixture
        .void_visit(&fixture.owner, &visit)
        .await
        .expect_status(200);

    let texts = fixture
        .list_log_texts(&format!("trapId={}&{VISIT_KINDS}&limit=1", get_id(&trap)))
        .await;

    let expected = json!([
        "Visit voided: Wrong customer",
        "Note: “Both”",
        "T-01 inspected",
        "Visit: 2 traps serviced"
    ]);
    assert_eq!(texts, expected);
}

#[sqlx::test]
async fn site_history_includes_each_covering_visit_once(pool: PgPool) {
    let fixture = ServiceFixture::new(pool).await;
    let (shop, shop_trap) = fixture.create_site_with_trap("Shop", "T-01").await;
    let (_, store_trap) = fixture.create_site_with_trap("Store", "T-02").await;
    inspect_traps(&fixture, &[&shop_trap, &store_trap], "Both").await;
    inspect_traps(&fixture, &[&shop_trap], "Shop").await;
    inspect_traps(&fixture, &[&store_trap], "Store").await;

    let query = format!("siteId={}&kind=note,service", get_id(&shop));

    let expected = json!([
        "Note: “Shop”",
        "T-01 inspected",
        "Note: “Both”",
        "T-01 inspected"
    ]);
    assert_eq!(fixture.list_log_texts(&query).await, expected);
    assert_eq!(
        fixture
            .list_log_texts(&format!("{query}&trapId={}", get_id(&shop_trap)))
            .await,
        expected
    );
    assert_eq!(
        fixture
            .list_log_texts(&format!("{query}&trapId={}", get_id(&store_trap)))
            .await,
        json!([])
    );
}

#[sqlx::test]
async fn new_entry_does_not_shift_later_pages(pool: PgPool) {
    let fixture = ServiceFixture::new(pool).await;
    inspect_traps(&fixture, &[], "First").await;
    let first_page = fixture.owner.get("/log?limit=1").await.expect_status(200);
    inspect_traps(&fixture, &[], "Second").await;

    let texts = fixture
        .list_log_texts(&format!(
            "cursor={}",
            first_page["nextCursor"].as_str().unwrap()
        ))
        .await;

    assert_eq!(texts, json!(["Visit: No traps serviced"]));
}

#[sqlx::test]
async fn kind_ignores_letter_case_spaces_and_repetition(pool: PgPool) {
    let fixture = ServiceFixture::new(pool).await;
    inspect_traps(&fixture, &[], "Done").await;

    assert_eq!(
        fixture.list_log_texts("kind=Note,%20note,").await,
        json!(["Note: “Done”"])
    );
}

#[sqlx::test]
async fn only_a_notification_entry_has_an_email_status(pool: PgPool) {
    let fixture = ServiceFixture::new(pool).await;
    fixture
        .activate_trap(&fixture.create_trap("T-01", "Snap trap").await, 1)
        .await;
    fixture.confirm_open_notifications().await;

    assert_eq!(
        collect_field(&fixture.owner.list("/log").await, "emailStatus"),
        json!([null, "off", null])
    );
}

#[sqlx::test]
async fn trap_filter_shows_nothing_to_another_company(pool: PgPool) {
    let fixture = ServiceFixture::new(pool).await;
    let trap = fixture.create_trap("T-01", "Snap trap").await;
    inspect_traps(&fixture, &[&trap], "Done").await;

    let entries = fixture
        .app
        .create_owner()
        .await
        .list(&format!("/log?trapId={}", get_id(&trap)))
        .await;

    assert_eq!(entries.len(), 0);
}

#[sqlx::test]
async fn invalid_parameters_are_named(pool: PgPool) {
    let owner = TestApp::new(pool).create_owner().await;

    for (query, field, code) in [
        ("kind=visits", "kind", "invalid"),
        ("from=01/03/2026", "from", "invalid"),
        ("from=2026-03-02&to=2026-03-01", "to", "out_of_range"),
        ("timeZone=Copenhagen", "timeZone", "invalid"),
        ("trapId=T-01", "trapId", "invalid"),
        ("cursor=abc", "cursor", "invalid"),
    ] {
        owner
            .get(&format!("/log?{query}"))
            .await
            .expect_field_error(field, code);
    }
}
