use chrono::TimeDelta;
use serde_json::{Value, json};
use sqlx::PgPool;
use trapward_server::jobs::check_signals;

use super::get_report;
use crate::support::*;

const NEXT_DAY: &str = "from=2026-03-03&to=2026-03-03";

/// The trap loses its signal on 2 March.
async fn create_silent_trap(pool: PgPool) -> (ServiceFixture, Value) {
    let fixture = ServiceFixture::new(pool).await;
    let trap = fixture.create_trap("T-01", "Snap trap").await;
    fixture.advance_minutes(120);
    assert_eq!(check_signals(&fixture.app.state).await.unwrap(), 1);
    (fixture, trap)
}

#[sqlx::test]
async fn outage_is_listed_in_each_period_that_it_overlaps(pool: PgPool) {
    let (fixture, trap) = create_silent_trap(pool).await;
    let lost_at = fixture.app.now();
    fixture.app.clock.advance(TimeDelta::days(1));
    fixture
        .gateway
        .post_event(&trap, "heartbeat", fixture.app.now())
        .await;

    let outage = json!({ "trapLabel": "T-01", "lostAt": lost_at, "restoredAt": fixture.app.now() });
    for (day, expected) in [
        ("01", json!([])),
        ("02", json!([outage])),
        ("03", json!([outage])),
        ("04", json!([])),
    ] {
        let report = get_report(&fixture, &format!("from=2026-03-{day}&to=2026-03-{day}")).await;
        assert_eq!(report["outages"], expected, "{day}");
    }
}

#[sqlx::test]
async fn open_outage_continues_into_later_periods(pool: PgPool) {
    let (fixture, _) = create_silent_trap(pool).await;

    assert_eq!(
        get_report(&fixture, NEXT_DAY).await["summary"]["outageCount"],
        1
    );
}

#[sqlx::test]
async fn open_outage_ends_with_the_deletion_of_its_trap(pool: PgPool) {
    let (fixture, trap) = create_silent_trap(pool).await;

    fixture
        .owner
        .delete(&format!("/traps/{}", get_id(&trap)))
        .await
        .expect_status(204);

    assert_eq!(
        get_report(&fixture, NEXT_DAY).await["summary"]["outageCount"],
        0
    );
}
