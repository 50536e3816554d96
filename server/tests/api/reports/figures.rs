use serde_json::json;
use sqlx::PgPool;

use super::{MARCH, get_report};
use crate::support::*;

#[sqlx::test]
async fn counter_reset_does_not_change_the_activation_count(pool: PgPool) {
    let fixture = ServiceFixture::new(pool).await;
    let trap = fixture.create_trap("T-01", "Snap trap").await;
    fixture.activate_trap(&trap, 3).await;
    let request = json!({ "clientId": "reset-1", "reason": "New contract year" });
    fixture
        .owner
        .post(&format!("/traps/{}/counter-reset", get_id(&trap)), request)
        .await
        .expect_status(200);

    let report = get_report(&fixture, MARCH).await;

    assert_eq!(
        (
            &report["summary"]["activationCount"],
            &report["traps"][0]["activationCount"]
        ),
        (&json!(3), &json!(3))
    );
}

#[sqlx::test]
async fn months_begin_in_the_time_zone_and_include_empty_ones(pool: PgPool) {
    let fixture = ServiceFixture::new(pool).await;
    let trap = fixture.create_trap("T-01", "Snap trap").await;
    fixture
        .gateway
        .post_event(&trap, "activation", "2026-02-28T22:30:00Z".parse().unwrap())
        .await;
    let service = build_service(
        &trap,
        &["emptied", "inspection"],
        json!({ "catchCount": 2, "finding": "activity" }),
    );
    fixture
        .create_visit(json!({ "at": "2026-02-28T23:30:00Z", "traps": [service] }))
        .await;

    let report = get_report(
        &fixture,
        "from=2026-01-31&to=2026-03-01&timeZone=Europe/Copenhagen",
    )
    .await;

    let expected = json!([
        { "month": "2026-01", "activationCount": 0, "catchCount": 0, "findingCount": 0 },
        { "month": "2026-02", "activationCount": 1, "catchCount": 0, "findingCount": 0 },
        { "month": "2026-03", "activationCount": 0, "catchCount": 2, "findingCount": 1 },
    ]);
    assert_eq!(report["months"], expected);
}

#[sqlx::test]
async fn baits_and_species_are_grouped_regardless_of_letter_case(pool: PgPool) {
    let fixture = ServiceFixture::new(pool).await;
    let trap = fixture.create_trap("T-01", "Snap trap").await;
    for (product, grams, species) in [
        ("Nut paste", 0.1, "Brown rat"),
        ("nut  PASTE", 0.2, "brown rat"),
    ] {
        let details = json!({ "baitProduct": product, "baitAmountGrams": grams, "species": species, "catchCount": 2 });
        let service = build_service(&trap, &["bait_changed", "emptied"], details);
        fixture
            .create_visit(json!({ "at": fixture.advance_minutes(1), "traps": [service] }))
            .await;
    }

    let report = get_report(&fixture, MARCH).await;

    assert_eq!(
        report["consumables"],
        json!([{ "kind": "bait", "changeCount": 2 }])
    );
    assert_eq!(
        report["baits"],
        json!([{ "product": "Nut paste", "changeCount": 2, "amountGrams": 0.3 }])
    );
    assert_eq!(
        report["species"],
        json!([{ "species": "Brown rat", "catchCount": 4 }])
    );
}

#[sqlx::test]
async fn visit_lists_only_traps_with_a_note_or_a_finding(pool: PgPool) {
    let fixture = ServiceFixture::new(pool).await;
    let mut services = Vec::new();
    for (label, details) in [
        ("T-01", json!({ "finding": "no_activity" })),
        ("T-02", json!({ "finding": "damaged" })),
        ("T-03", json!({ "note": "Behind a pallet" })),
    ] {
        services.push(build_service(
            &fixture.create_trap(label, "Snap trap").await,
            &["inspection"],
            details,
        ));
    }
    fixture.create_visit(json!({ "traps": services })).await;

    let visit = get_report(&fixture, MARCH).await["visits"][0].take();

    assert_eq!(visit["trapCount"], 3);
    assert_eq!(
        collect_field(visit["trapNotes"].as_array().unwrap(), "trapLabel"),
        json!(["T-02", "T-03"])
    );
}

#[sqlx::test]
async fn void_visit_counts_nowhere(pool: PgPool) {
    let fixture = ServiceFixture::new(pool).await;
    let trap = fixture.create_trap("T-01", "Snap trap").await;
    fixture.activate_trap(&trap, 1).await;
    let expected = get_report(&fixture, MARCH).await;
    let service = build_service(
        &trap,
        &["emptied", "bait_changed"],
        json!({ "catchCount": 1 }),
    );
    let visit = fixture.create_visit(json!({ "traps": [service] })).await;

    fixture
        .void_visit(&fixture.owner, &visit)
        .await
        .expect_status(200);

    assert_eq!(get_report(&fixture, MARCH).await, expected);
}

#[sqlx::test]
async fn response_times_run_from_the_receipt_of_each_activation(pool: PgPool) {
    let fixture = ServiceFixture::new(pool).await;
    let trap = fixture.create_trap("T-01", "Snap trap").await;
    fixture.activate_trap(&trap, 1).await;
    fixture.advance_minutes(11);
    fixture.confirm_open_notifications().await;
    fixture
        .service_trap(&trap, "emptied", fixture.advance_minutes(49))
        .await;
    fixture.activate_trap(&trap, 1).await;

    let report = get_report(&fixture, MARCH).await;

    assert_eq!(
        report["timeToConfirmation"],
        json!({ "count": 1, "medianMinutes": 11, "maxMinutes": 11, "openCount": 1 })
    );
    assert_eq!(
        report["timeToEmptying"],
        json!({ "count": 1, "medianMinutes": 60, "maxMinutes": 60, "openCount": 1 })
    );
}

#[sqlx::test]
async fn time_to_emptying_ignores_types_that_need_none(pool: PgPool) {
    let fixture = ServiceFixture::new(pool).await;
    fixture
        .activate_trap(&fixture.create_trap("S-01", "Sewer trap").await, 1)
        .await;

    assert_eq!(
        get_report(&fixture, MARCH).await["timeToEmptying"]["openCount"],
        0
    );
}
