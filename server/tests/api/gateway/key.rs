use serde_json::json;
use sqlx::PgPool;

use crate::support::*;

async fn get_status(owner: &Account) -> serde_json::Value {
    owner.get("/company/gateway").await.expect_status(200)
}

#[sqlx::test]
async fn new_company_has_no_gateway(pool: PgPool) {
    let owner = TestApp::new(pool).create_owner().await;

    assert_eq!(
        get_status(&owner).await,
        json!({ "keyCreatedAt": null, "lastEventAt": null, "lastRejection": null })
    );
}

#[sqlx::test]
async fn session_token_and_gateway_key_are_not_interchangeable(pool: PgPool) {
    let test = MonitoredTrap::create(pool).await;

    test.owner
        .post("/gateway/events", json!([]))
        .await
        .expect_error(401, "unauthenticated");
    test.gateway
        .get("/traps")
        .await
        .expect_error(401, "unauthenticated");
}

#[sqlx::test]
async fn replaced_key_is_refused_and_shown_as_the_last_rejection(pool: PgPool) {
    let test = MonitoredTrap::create(pool).await;
    test.app.create_gateway(&test.owner).await;

    let error = test
        .send_event("activation", json!({}))
        .await
        .expect_error(401, "unauthenticated");
    assert_eq!(
        get_status(&test.owner).await["lastRejection"]["message"],
        error["message"]
    );
}

#[sqlx::test]
async fn key_selects_the_company(pool: PgPool) {
    let test = MonitoredTrap::create(pool.clone()).await;
    let other_company = MonitoredTrap::create(pool).await;
    other_company.activate().await;
    assert_eq!(test.reload().await["counter"], 0);

    test.activate().await;
    assert_eq!(test.reload().await["counter"], 1);
}

#[sqlx::test]
async fn status_has_the_time_of_the_last_event(pool: PgPool) {
    let test = MonitoredTrap::create(pool).await;
    test.send_event("heartbeat", json!({})).await;
    test.send_event("heartbeat", json!({})).await;

    assert_eq!(
        get_status(&test.owner).await["lastEventAt"],
        json!(test.app.now())
    );
}

#[sqlx::test]
async fn status_has_the_cause_of_the_last_rejection(pool: PgPool) {
    let test = MonitoredTrap::create(pool).await;
    test.gateway
        .post(
            "/gateway/events",
            json!([{ "kind": "heartbeat", "deviceTime": 0 }]),
        )
        .await
        .expect_status(200);

    let expected = json!({ "at": test.app.now(), "endpoint": "/gateway/events", "message": "event at index 0: hardwareId is required" });
    assert_eq!(get_status(&test.owner).await["lastRejection"], expected);
}
