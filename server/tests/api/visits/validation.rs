use chrono::TimeDelta;
use serde_json::json;
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::*;

#[sqlx::test]
async fn time_up_to_five_minutes_ahead_becomes_the_receipt_time(pool: PgPool) {
    let fixture = ServiceFixture::new(pool).await;

    let visit = fixture
        .create_visit(json!({ "at": fixture.app.now() + TimeDelta::minutes(5), "note": "Done" }))
        .await;

    assert_eq!(visit["at"], json!(fixture.app.now()));
}

#[sqlx::test]
async fn note_length_is_counted_in_code_points(pool: PgPool) {
    let fixture = ServiceFixture::new(pool).await;

    fixture
        .post_visit(json!({ "note": "🐭".repeat(2_000) }))
        .await
        .expect_status(201);
    fixture
        .post_visit(json!({ "note": "🐭".repeat(2_001) }))
        .await
        .expect_field_error("note", "too_long");
}

#[sqlx::test]
async fn invalid_visit_fields_are_named(pool: PgPool) {
    let fixture = ServiceFixture::new(pool).await;
    let service = json!({ "trapId": Uuid::nil(), "actions": ["inspection"] });

    for (fields, field, code) in [
        (
            json!({ "at": fixture.app.now() + TimeDelta::seconds(301) }),
            "at",
            "in_future",
        ),
        (json!({ "at": "2026-03-01T09:00:00" }), "at", "invalid"),
        (json!({ "clientId": " " }), "clientId", "required"),
        (json!({ "note": " " }), "note", "required"),
        (
            json!({ "traps": [service, service] }),
            "traps[1].trapId",
            "duplicate",
        ),
        (
            json!({ "traps": vec![&service; 1_001] }),
            "traps",
            "too_long",
        ),
    ] {
        fixture
            .post_visit(fields)
            .await
            .expect_field_error(field, code);
    }
}

#[sqlx::test]
async fn invalid_trap_fields_are_named(pool: PgPool) {
    let fixture = ServiceFixture::new(pool).await;
    let trap = fixture.create_trap("T-01", "Snap trap").await;

    for (action, details, field, code) in [
        (
            "bait_changed",
            json!({ "baitAmountGrams": -1 }),
            "baitAmountGrams",
            "out_of_range",
        ),
        (
            "emptied",
            json!({ "catchCount": -1 }),
            "catchCount",
            "out_of_range",
        ),
        (
            "emptied",
            json!({ "species": "x".repeat(201) }),
            "species",
            "too_long",
        ),
        ("polished", json!({}), "actions[0]", "invalid"),
    ] {
        let response = fixture
            .post_visit(json!({ "traps": [build_service(&trap, &[action], details)] }))
            .await;
        response.expect_field_error(&format!("traps[0].{field}"), code);
    }
}

#[sqlx::test]
async fn repeated_action_is_stored_once(pool: PgPool) {
    let fixture = ServiceFixture::new(pool).await;
    let trap = fixture.create_trap("T-01", "Snap trap").await;

    let visit = fixture
        .create_visit(
            json!({ "traps": [build_service(&trap, &["emptied", "emptied"], json!({}))] }),
        )
        .await;

    assert_eq!(visit["traps"][0]["actions"], json!(["emptied"]));
}

#[sqlx::test]
async fn trap_of_another_company_is_named_and_nothing_is_stored(pool: PgPool) {
    let fixture = ServiceFixture::new(pool.clone()).await;
    let own_trap = fixture.create_trap("T-01", "Snap trap").await;
    let foreign_trap = ServiceFixture::new(pool)
        .await
        .create_trap("T-02", "Snap trap")
        .await;
    let services =
        [own_trap, foreign_trap].map(|trap| build_service(&trap, &["emptied"], json!({})));

    let error = fixture
        .post_visit(json!({ "traps": services }))
        .await
        .expect_error(404, "not_found");

    assert_eq!(error["fieldErrors"]["traps[1].trapId"]["code"], "not_found");
    assert_eq!(fixture.owner.list("/visits").await.len(), 0);
}

#[sqlx::test]
async fn value_without_its_action_is_stored_and_logged(pool: PgPool) {
    let fixture = ServiceFixture::new(pool).await;
    let trap = fixture.create_trap("T-01", "Snap trap").await;
    let values = json!({ "finding": "damaged", "catchCount": 1, "species": "Brown rat" });

    let visit = fixture
        .create_visit(json!({ "traps": [build_service(&trap, &["bait_changed"], values)] }))
        .await;

    assert_eq!(visit["traps"][0]["catchCount"], 1);
    assert_eq!(
        fixture.list_log_texts("kind=note").await,
        json!(["T-01 note: Trap damaged; 1 catch, Brown rat"])
    );
}

#[sqlx::test]
async fn catch_count_does_not_imply_emptying(pool: PgPool) {
    let fixture = ServiceFixture::new(pool).await;
    let trap = fixture.create_trap("T-01", "Snap trap").await;
    fixture.activate_trap(&trap, 1).await;
    let service = build_service(&trap, &["inspection"], json!({ "catchCount": 1 }));

    fixture.create_visit(json!({ "traps": [service] })).await;

    assert_eq!(fixture.owner.reload_trap(&trap).await["state"], "activated");
}

#[sqlx::test]
async fn visit_that_only_lists_a_trap_is_stored(pool: PgPool) {
    let fixture = ServiceFixture::new(pool).await;
    let trap = fixture.create_trap("T-01", "Snap trap").await;

    let visit = fixture
        .create_visit(json!({ "traps": [build_service(&trap, &[], json!({}))] }))
        .await;

    assert_eq!(visit["trapIds"], json!([trap["id"]]));
}
