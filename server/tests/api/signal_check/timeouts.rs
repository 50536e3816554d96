use serde_json::json;
use sqlx::PgPool;

use crate::delivery::AlertFixture;
use crate::support::*;

#[sqlx::test]
async fn silence_beyond_the_timeout_raises_exactly_one_alert(pool: PgPool) {
    let fixture = AlertFixture::new(pool).await;
    fixture.set_company_timeout(15).await;
    fixture.post_heartbeat().await;

    assert_eq!(fixture.run_checks_for(15).await, 0);
    assert_eq!(fixture.run_checks_for(5).await, 1);
    assert_eq!(fixture.run_checks_for(60).await, 0);

    assert_eq!(fixture.list_notifications().await[0]["kind"], "signal_lost");
    assert_eq!(
        fixture.owner.reload_trap(&fixture.trap).await["state"],
        "no_signal"
    );
}

#[sqlx::test]
async fn heartbeat_restores_the_signal_and_restarts_the_timeout(pool: PgPool) {
    let fixture = AlertFixture::new(pool).await;
    fixture.run_checks_for(65).await;

    fixture.post_heartbeat().await;

    assert_eq!(
        fixture.owner.reload_trap(&fixture.trap).await["state"],
        "ok"
    );
    assert_eq!(fixture.run_checks_for(60).await, 0);
    assert_eq!(fixture.run_checks_for(5).await, 1);
}

#[sqlx::test]
async fn placed_trap_that_never_reported_is_logged_with_a_hint(pool: PgPool) {
    let fixture = AlertFixture::new(pool).await;

    fixture.run_checks_for(65).await;

    let entries = fixture.owner.list("/log?kind=notification").await;
    assert_eq!(
        entries[0]["detail"],
        "No first report within 1 h. Check the hardware ID"
    );
}

#[sqlx::test]
async fn manual_unplaced_and_deleted_traps_are_not_monitored(pool: PgPool) {
    let fixture = AlertFixture::new(pool).await;
    fixture
        .owner
        .create_trap(&fixture.customer, "Manual", json!({ "hardwareId": null }))
        .await;
    fixture
        .owner
        .create_trap(
            &fixture.customer,
            "Unplaced",
            json!({ "lat": null, "lng": null }),
        )
        .await;
    fixture
        .owner
        .delete(&format!("/traps/{}", get_id(&fixture.trap)))
        .await
        .expect_status(204);

    assert_eq!(fixture.run_checks_for(65).await, 0);
}

#[sqlx::test]
async fn type_timeout_replaces_the_company_timeout(pool: PgPool) {
    let fixture = AlertFixture::new(pool).await;
    let path = format!("/trap-types/{}", fixture.trap["typeId"].as_str().unwrap());
    fixture
        .owner
        .patch(&path, json!({ "signalTimeoutMin": 120 }))
        .await
        .expect_status(200);

    assert_eq!(fixture.run_checks_for(120).await, 0);
    assert_eq!(fixture.run_checks_for(5).await, 1);
}

#[sqlx::test]
async fn activated_trap_raises_a_signal_alert_and_stays_activated(pool: PgPool) {
    let fixture = AlertFixture::new(pool).await;
    fixture.post_activations(1).await;

    assert_eq!(fixture.run_checks_for(65).await, 1);

    let trap = fixture.owner.reload_trap(&fixture.trap).await;
    assert_eq!(
        (&trap["state"], &trap["signalLostAt"]),
        (&json!("activated"), &json!(fixture.app.now()))
    );
}
