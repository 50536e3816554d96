use chrono::TimeDelta;
use sqlx::PgPool;
use trapward_server::jobs::{self, check_outage};

use crate::delivery::AlertFixture;
use crate::support::*;

async fn create_checked_fixture(pool: PgPool, timeout_minutes: i64) -> AlertFixture {
    let fixture = AlertFixture::new(pool).await;
    fixture.set_company_timeout(timeout_minutes).await;
    fixture.check_after(0).await;
    fixture
}

#[sqlx::test]
async fn first_check_on_a_new_database_is_not_an_outage(pool: PgPool) {
    let fixture = AlertFixture::new(pool).await;

    assert_eq!(fixture.check_after(65).await, 1);
}

#[sqlx::test]
async fn one_missed_check_is_not_an_outage(pool: PgPool) {
    let fixture = create_checked_fixture(pool, 15).await;
    fixture.run_checks_for(10).await;

    assert_eq!(fixture.check_after(10).await, 1);
}

#[sqlx::test]
async fn outage_of_30_minutes_raises_no_alert_for_a_trap_that_reports_again(pool: PgPool) {
    let fixture = create_checked_fixture(pool, 15).await;

    fixture.check_after(30).await;
    fixture.run_checks_for(10).await;
    fixture.post_heartbeat().await;
    fixture.run_checks_for(15).await;

    assert!(fixture.list_notifications().await.is_empty());
}

#[sqlx::test]
async fn outage_longer_than_the_timeout_holds_alerts_for_the_timeout(pool: PgPool) {
    let fixture = create_checked_fixture(pool, 15).await;

    assert_eq!(
        fixture.check_after(30).await + fixture.run_checks_for(10).await,
        0
    );
    assert_eq!(fixture.run_checks_for(5).await, 1);
}

#[sqlx::test]
async fn outage_shorter_than_the_timeout_holds_alerts_for_its_own_length(pool: PgPool) {
    let fixture = create_checked_fixture(pool, 60).await;
    fixture.run_checks_for(50).await;

    assert_eq!(
        fixture.check_after(20).await + fixture.run_checks_for(15).await,
        0
    );
    assert_eq!(fixture.run_checks_for(5).await, 1);
}

#[sqlx::test]
async fn short_outage_does_not_end_the_hold_of_an_earlier_one(pool: PgPool) {
    let fixture = create_checked_fixture(pool, 60).await;

    assert_eq!(
        fixture.check_after(120).await
            + fixture.check_after(15).await
            + fixture.run_checks_for(40).await,
        0
    );
    assert_eq!(fixture.run_checks_for(5).await, 1);
}

#[sqlx::test]
async fn hourly_signal_check_on_a_running_server_is_not_an_outage(pool: PgPool) {
    let fixture = create_checked_fixture(pool, 15).await;
    for _ in 0..11 {
        fixture.app.clock.advance(TimeDelta::minutes(5));
        check_outage(&fixture.app.state).await.unwrap();
    }

    assert_eq!(fixture.check_after(5).await, 1);
}

#[sqlx::test]
async fn outage_checks_do_not_depend_on_the_signal_check_schedule(pool: PgPool) {
    let app = TestApp::builder(pool.clone())
        .with_variable("SIGNAL_CHECK_CRON", "0 0 0 1 1 *")
        .build();

    jobs::start(&app.state).await.unwrap();

    let has_checked = async || {
        let query = sqlx::query("SELECT FROM signal_check_state");
        query.fetch_optional(&pool).await.unwrap().is_some()
    };
    wait_until("an outage check is recorded", has_checked).await;
}
