use chrono::TimeDelta;
use sqlx::PgPool;
use trapward_server::jobs::{self, check_signals};

use crate::delivery::AlertFixture;
use crate::support::*;

#[sqlx::test]
async fn two_concurrent_checks_raise_one_alert(pool: PgPool) {
    let fixture = AlertFixture::new(pool).await;
    fixture.app.clock.advance(TimeDelta::minutes(65));

    tokio::try_join!(
        check_signals(&fixture.app.state),
        check_signals(&fixture.app.state)
    )
    .unwrap();

    assert_eq!(fixture.list_notifications().await.len(), 1);
}

#[sqlx::test]
async fn heartbeat_that_commits_after_the_scan_prevents_the_alert(pool: PgPool) {
    let fixture = AlertFixture::new(pool.clone()).await;
    fixture.app.clock.advance(TimeDelta::minutes(65));
    let mut blocker = pool.begin().await.unwrap();
    sqlx::query("SELECT FROM traps FOR UPDATE")
        .execute(&mut *blocker)
        .await
        .unwrap();

    // The heartbeat queues for the trap first, and the check finds the trap silent before it queues
    // too.
    let check = async {
        wait_for_blocked_statements(&pool, 1).await;
        check_signals(&fixture.app.state).await.unwrap()
    };
    let release = async {
        wait_for_blocked_statements(&pool, 2).await;
        blocker.commit().await.unwrap();
    };
    let ((), alert_count, ()) = tokio::join!(fixture.post_heartbeat(), check, release);

    assert_eq!(alert_count, 0);
    assert_eq!(
        fixture.owner.reload_trap(&fixture.trap).await["state"],
        "ok"
    );
}

#[sqlx::test]
async fn scheduler_runs_the_check(pool: PgPool) {
    let fixture = AlertFixture::new(pool.clone()).await;
    let scheduled_app = TestApp::builder(pool)
        .with_variable("SIGNAL_CHECK_CRON", "* * * * * *")
        .build();
    scheduled_app.clock.advance(TimeDelta::minutes(65));

    jobs::start(&scheduled_app.state).await.unwrap();

    wait_until("the alert exists", async || {
        fixture.list_notifications().await.len() == 1
    })
    .await;
}

#[sqlx::test]
async fn invalid_schedule_is_refused_by_name(pool: PgPool) {
    let app = TestApp::builder(pool)
        .with_variable("SIGNAL_CHECK_CRON", "every 5 minutes")
        .build();

    let error = jobs::start(&app.state).await.unwrap_err();

    assert!(
        error
            .to_string()
            .starts_with("SIGNAL_CHECK_CRON is invalid"),
        "{error}"
    );
}
