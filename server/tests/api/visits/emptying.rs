use chrono::TimeDelta;
use serde_json::Value;
use sqlx::PgPool;

use crate::support::*;

pub async fn create_activated_trap(pool: PgPool) -> (ServiceFixture, Value) {
    let fixture = ServiceFixture::new(pool).await;
    let trap = fixture.create_trap("T-01", "Snap trap").await;
    fixture.activate_trap(&trap, 1).await;
    (fixture, trap)
}

#[track_caller]
pub fn assert_trap(trap: &Value, expected_state: &str, expected_needs_emptying: bool) {
    assert_eq!(trap["state"], expected_state, "{trap}");
    assert_eq!(
        trap["needsEmptyingSince"].is_string(),
        expected_needs_emptying,
        "{trap}"
    );
}

#[sqlx::test]
async fn emptied_clears_the_activation(pool: PgPool) {
    let (fixture, trap) = create_activated_trap(pool).await;

    fixture
        .service_trap(&trap, "emptied", fixture.app.now())
        .await;

    assert_trap(&fixture.owner.reload_trap(&trap).await, "ok", false);
}

#[sqlx::test]
async fn emptied_confirms_no_notification(pool: PgPool) {
    let (fixture, trap) = create_activated_trap(pool).await;

    fixture
        .service_trap(&trap, "emptied", fixture.app.now())
        .await;

    assert_eq!(
        fixture.owner.list("/notifications?status=open").await.len(),
        1
    );
}

#[sqlx::test]
async fn other_actions_do_not_empty_a_trap(pool: PgPool) {
    let (fixture, trap) = create_activated_trap(pool).await;

    fixture
        .service_trap(&trap, "inspection", fixture.app.now())
        .await;

    assert_trap(&fixture.owner.reload_trap(&trap).await, "activated", true);
}

#[sqlx::test]
async fn confirmed_trap_still_needs_emptying(pool: PgPool) {
    let (fixture, trap) = create_activated_trap(pool).await;

    fixture.confirm_open_notifications().await;

    let trap = fixture.owner.reload_trap(&trap).await;
    assert_trap(&trap, "ok", true);
    assert_eq!(trap["serviceNeeds"][0]["kind"], "emptying");
}

#[sqlx::test]
async fn late_emptied_leaves_a_newer_activation_pending(pool: PgPool) {
    let (fixture, trap) = create_activated_trap(pool).await;
    let visited_at = fixture.advance_minutes(10);
    fixture.activate_trap(&trap, 1).await;

    fixture.service_trap(&trap, "emptied", visited_at).await;

    assert_trap(&fixture.owner.reload_trap(&trap).await, "activated", true);
}

#[sqlx::test]
async fn slow_device_clock_does_not_put_an_activation_before_the_visit(pool: PgPool) {
    let (fixture, trap) = create_activated_trap(pool).await;
    let visited_at = fixture.advance_minutes(10);
    fixture.advance_minutes(10);
    fixture
        .gateway
        .post_event(&trap, "activation", visited_at - TimeDelta::hours(1))
        .await;

    fixture.service_trap(&trap, "emptied", visited_at).await;

    assert_trap(&fixture.owner.reload_trap(&trap).await, "activated", true);
}

#[sqlx::test]
async fn activation_racing_an_earlier_emptied_stays_pending(pool: PgPool) {
    let (fixture, trap) = create_activated_trap(pool).await;

    for _ in 0..20 {
        let visited_at = fixture.app.now();
        tokio::join!(
            fixture.activate_trap(&trap, 1),
            fixture.service_trap(&trap, "emptied", visited_at)
        );

        assert_trap(&fixture.owner.reload_trap(&trap).await, "activated", true);
    }
}
