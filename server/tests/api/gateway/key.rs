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
    let fixture = TrapFixture::new(pool).await;

    fixture
        .owner
        .post("/gateway/events", json!([]))
        .await
        .expect_error(401, "unauthenticated");
    fixture
        .gateway
        .get("/traps")
        .await
        .expect_error(401, "unauthenticated");
}

#[sqlx::test]
async fn replaced_key_is_refused_and_shown_as_the_last_rejection(pool: PgPool) {
    let fixture = TrapFixture::new(pool).await;
    fixture.app.create_gateway(&fixture.owner).await;

    let error = fixture
        .send_event("activation", json!({}))
        .await
        .expect_error(401, "unauthenticated");
    assert_eq!(
        get_status(&fixture.owner).await["lastRejection"]["message"],
        error["message"]
    );
}

#[sqlx::test]
async fn key_selects_the_company(pool: PgPool) {
    let fixture = TrapFixture::new(pool.clone()).await;
    let other_company = TrapFixture::new(pool).await;
    other_company.activate().await;
    assert_eq!(fixture.reload().await["counter"], 0);

    fixture.activate().await;
    assert_eq!(fixture.reload().await["counter"], 1);
}

#[sqlx::test]
async fn status_has_the_time_of_the_last_event(pool: PgPool) {
    let fixture = TrapFixture::new(pool).await;
    fixture.send_event("heartbeat", json!({})).await;
    fixture.send_event("heartbeat", json!({})).await;

    assert_eq!(
        get_status(&fixture.owner).await["lastEventAt"],
        json!(fixture.app.now())
    );
}

#[sqlx::test]
async fn status_has_the_cause_of_the_last_rejection(pool: PgPool) {
    let fixture = TrapFixture::new(pool).await;
    fixture
        .gateway
        .post(
            "/gateway/events",
            json!([{ "kind": "heartbeat", "deviceTime": 0 }]),
        )
        .await
        .expect_status(200);

    let expected = json!({ "at": fixture.app.now(), "endpoint": "/gateway/events", "message": "event at index 0: hardwareId is required" });
    assert_eq!(get_status(&fixture.owner).await["lastRejection"], expected);
}
