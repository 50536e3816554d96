use chrono::TimeDelta;
use serde_json::json;
use sqlx::PgPool;

use super::emptying::{assert_trap, create_activated_trap};
use crate::support::*;

#[sqlx::test]
async fn void_restores_due_dates(pool: PgPool) {
    let fixture = ServiceFixture::new(pool).await;
    let trap = fixture.create_trap("B-01", "Bait station").await;
    fixture.app.clock.advance(TimeDelta::days(25));
    let expected = fixture.owner.reload_trap(&trap).await;
    let visit = fixture
        .service_trap(&trap, "bait_changed", fixture.app.now())
        .await;
    assert_ne!(fixture.owner.reload_trap(&trap).await, expected);

    fixture
        .void_visit(&fixture.owner, &visit)
        .await
        .expect_status(200);

    assert_eq!(fixture.owner.reload_trap(&trap).await, expected);
}

#[sqlx::test]
async fn void_restores_the_activation_and_the_need_for_emptying(pool: PgPool) {
    let (fixture, trap) = create_activated_trap(pool).await;
    let visit = fixture
        .service_trap(&trap, "emptied", fixture.advance_minutes(10))
        .await;

    fixture
        .void_visit(&fixture.owner, &visit)
        .await
        .expect_status(200);

    assert_trap(&fixture.owner.reload_trap(&trap).await, "activated", true);
}

#[sqlx::test]
async fn void_does_not_undo_a_confirmation(pool: PgPool) {
    let (fixture, trap) = create_activated_trap(pool).await;
    let visit = fixture
        .service_trap(&trap, "emptied", fixture.advance_minutes(10))
        .await;
    fixture.confirm_open_notifications().await;

    fixture
        .void_visit(&fixture.owner, &visit)
        .await
        .expect_status(200);

    assert_trap(&fixture.owner.reload_trap(&trap).await, "ok", true);
}

#[sqlx::test]
async fn void_does_not_undo_the_emptying_of_another_visit(pool: PgPool) {
    let (fixture, trap) = create_activated_trap(pool).await;
    fixture
        .service_trap(&trap, "emptied", fixture.advance_minutes(10))
        .await;
    let visit = fixture
        .service_trap(&trap, "emptied", fixture.advance_minutes(10))
        .await;

    fixture
        .void_visit(&fixture.owner, &visit)
        .await
        .expect_status(200);

    assert_trap(&fixture.owner.reload_trap(&trap).await, "ok", false);
}

#[sqlx::test]
async fn void_visit_stays_listed_and_its_entries_are_marked(pool: PgPool) {
    let fixture = ServiceFixture::new(pool).await;
    let visit = fixture.create_visit(json!({ "note": "Done" })).await;

    let voided = fixture
        .void_visit(&fixture.owner, &visit)
        .await
        .expect_status(200);

    assert_eq!(voided["voidReason"], "Wrong customer");
    assert_eq!(fixture.owner.list("/visits").await, [voided]);
    let entries = fixture.owner.list("/log").await;
    assert_eq!(
        collect_field(&entries, "kind"),
        json!(["visit_voided", "note", "visit"])
    );
    assert_eq!(
        collect_field(&entries, "voided"),
        json!([false, true, true])
    );
}

#[sqlx::test]
async fn only_the_author_or_the_owner_can_void(pool: PgPool) {
    let fixture = ServiceFixture::new(pool).await;
    let author = fixture
        .app
        .create_technician(&fixture.owner, "Tom Technician")
        .await;
    let colleague = fixture
        .app
        .create_technician(&fixture.owner, "Cleo Colleague")
        .await;

    for (client, expected_status) in [(&colleague, 403), (&author, 200), (&fixture.owner, 200)] {
        let visit = author
            .post("/visits", fixture.build_visit(json!({ "note": "Done" })))
            .await
            .expect_status(201);
        fixture
            .void_visit(client, &visit)
            .await
            .expect_status(expected_status);
    }
}

#[sqlx::test]
async fn second_void_is_a_conflict(pool: PgPool) {
    let fixture = ServiceFixture::new(pool).await;
    let visit = fixture.create_visit(json!({ "note": "Done" })).await;
    fixture
        .void_visit(&fixture.owner, &visit)
        .await
        .expect_status(200);

    fixture
        .void_visit(&fixture.owner, &visit)
        .await
        .expect_error(409, "already_voided");
}

#[sqlx::test]
async fn void_requires_a_reason(pool: PgPool) {
    let fixture = ServiceFixture::new(pool).await;
    let visit = fixture.create_visit(json!({ "note": "Done" })).await;

    let response = fixture
        .owner
        .post(
            &format!("/visits/{}/void", get_id(&visit)),
            json!({ "reason": " " }),
        )
        .await;

    response.expect_field_error("reason", "required");
}
