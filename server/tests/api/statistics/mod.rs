use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::*;

async fn get_customer_statistics(fixture: &ServiceFixture, customer: &Value) -> Value {
    fixture
        .owner
        .get(&format!("/customers/{}/statistics", get_id(customer)))
        .await
        .expect_status(200)
}

#[sqlx::test]
async fn trap_has_twelve_weeks_ending_with_the_current_one(pool: PgPool) {
    let fixture = ServiceFixture::new(pool).await;
    let trap = fixture.create_trap("T-01", "Snap trap").await;
    fixture.activate_trap(&trap, 2).await;
    fixture
        .gateway
        .post_event(&trap, "heartbeat", fixture.app.now())
        .await;

    let statistics = fixture
        .owner
        .get(&format!("/traps/{}/statistics", get_id(&trap)))
        .await
        .expect_status(200);

    assert_eq!(
        statistics["weeks"][0],
        json!({ "weekStart": "2025-12-15", "count": 0 })
    );
    assert_eq!(
        statistics["weeks"].as_array().unwrap()[11..],
        [json!({ "weekStart": "2026-03-02", "count": 2 })]
    );
}

#[sqlx::test]
async fn week_starts_on_monday_in_the_time_zone(pool: PgPool) {
    let fixture = ServiceFixture::new(pool).await;
    let trap = fixture.create_trap("T-01", "Snap trap").await;
    fixture
        .gateway
        .post_event(&trap, "activation", "2026-03-01T23:30:00Z".parse().unwrap())
        .await;

    for (time_zone, expected_week_index) in [("UTC", 10), ("Europe/Copenhagen", 11)] {
        let path = format!("/traps/{}/statistics?timeZone={time_zone}", get_id(&trap));
        assert_eq!(
            fixture.owner.get(&path).await.expect_status(200)["weeks"][expected_week_index]["count"],
            1
        );
    }
}

#[sqlx::test]
async fn most_active_traps_are_ordered_by_count(pool: PgPool) {
    let fixture = ServiceFixture::new(pool).await;
    for (label, activation_count) in [("T-01", 1), ("T-02", 0), ("T-03", 2)] {
        fixture
            .activate_trap(
                &fixture.create_trap(label, "Snap trap").await,
                activation_count,
            )
            .await;
    }

    let statistics = get_customer_statistics(&fixture, &fixture.customer).await;

    assert_eq!(
        collect_field(statistics["mostActiveTraps"].as_array().unwrap(), "label"),
        json!(["T-03", "T-01"])
    );
}

#[sqlx::test]
async fn activations_stay_with_the_customer_of_their_moment(pool: PgPool) {
    let fixture = ServiceFixture::new(pool).await;
    let trap = fixture.create_trap("T-01", "Snap trap").await;
    fixture.activate_trap(&trap, 2).await;
    let dairy = fixture.move_trap(&trap).await;
    fixture.activate_trap(&trap, 1).await;

    assert_eq!(
        get_customer_statistics(&fixture, &fixture.customer).await["weeks"][11]["count"],
        2
    );
    assert_eq!(
        get_customer_statistics(&fixture, &dairy).await["weeks"][11]["count"],
        1
    );
}
