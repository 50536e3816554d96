use chrono::TimeDelta;
use serde_json::json;
use sqlx::PgPool;

use crate::support::*;

const EMAIL: &str = "mara@example.com";
const NEW_PASSWORD: &str = "another long phrase";

async fn create_app_with_account(pool: PgPool) -> (TestApp, Client) {
    let app = TestApp::new(pool);
    let client = app.open_session(&app.sign_up(EMAIL).await.expect_status(201));
    (app, client)
}

#[sqlx::test]
async fn login_ignores_letter_case_and_spaces_in_the_address(pool: PgPool) {
    let (app, _) = create_app_with_account(pool).await;

    let session = app
        .log_in(" MARA@example.com ", PASSWORD)
        .await
        .expect_status(200);

    assert_eq!(
        app.open_session(&session)
            .get("/me")
            .await
            .expect_status(200)["email"],
        EMAIL
    );
}

#[sqlx::test]
async fn wrong_password_and_unknown_address_get_the_same_answer(pool: PgPool) {
    let (app, _) = create_app_with_account(pool).await;

    let for_wrong_password = app
        .log_in(EMAIL, NEW_PASSWORD)
        .await
        .expect_error(401, "invalid_credentials");
    let for_unknown_address = app
        .log_in("nobody@example.com", PASSWORD)
        .await
        .expect_status(401);

    assert_eq!(for_wrong_password, for_unknown_address);
}

#[sqlx::test]
async fn ten_failures_block_login_for_15_minutes(pool: PgPool) {
    let (app, _) = create_app_with_account(pool).await;
    for _ in 0..10 {
        app.log_in(EMAIL, NEW_PASSWORD).await.expect_status(401);
    }

    let blocked = app.log_in(EMAIL, PASSWORD).await;
    app.clock.advance(TimeDelta::minutes(15));

    assert_eq!(blocked.headers["retry-after"], "900");
    blocked.expect_error(429, "throttled");
    app.log_in(EMAIL, PASSWORD).await.expect_status(200);
}

#[sqlx::test]
async fn new_password_replaces_the_current_one(pool: PgPool) {
    let (app, client) = create_app_with_account(pool).await;

    client
        .put(
            "/me/password",
            json!({ "currentPassword": PASSWORD, "newPassword": NEW_PASSWORD }),
        )
        .await
        .expect_status(200);

    app.log_in(EMAIL, PASSWORD).await.expect_status(401);
    app.log_in(EMAIL, NEW_PASSWORD).await.expect_status(200);
}

#[sqlx::test]
async fn password_change_needs_the_current_password(pool: PgPool) {
    let (_app, client) = create_app_with_account(pool).await;

    let missing = client
        .put("/me/password", json!({ "newPassword": NEW_PASSWORD }))
        .await;
    let wrong = client
        .put(
            "/me/password",
            json!({ "currentPassword": "a guess", "newPassword": NEW_PASSWORD }),
        )
        .await;

    missing.expect_field_error("currentPassword", "required");
    wrong.expect_field_error("currentPassword", "incorrect");
}

#[sqlx::test]
async fn password_change_ends_only_the_other_sessions(pool: PgPool) {
    let (app, client) = create_app_with_account(pool).await;
    let other_client = app.open_session(&app.log_in(EMAIL, PASSWORD).await.expect_status(200));

    client
        .put(
            "/me/password",
            json!({ "currentPassword": PASSWORD, "newPassword": NEW_PASSWORD }),
        )
        .await
        .expect_status(200);

    client.get("/me").await.expect_status(200);
    other_client.get("/me").await.expect_status(401);
}

#[sqlx::test]
async fn code_session_replaces_a_forgotten_password_for_15_minutes(pool: PgPool) {
    let (app, sink) = TestApp::with_smtp_sink(pool).await;
    let owner = app.create_owner().await;
    owner
        .put("/me/password", json!({ "newPassword": PASSWORD }))
        .await
        .expect_status(200);
    let client = app.open_session(&app.prove_address(&sink, &owner.email).await);

    let in_time = client
        .put("/me/password", json!({ "newPassword": NEW_PASSWORD }))
        .await;
    app.clock.advance(TimeDelta::minutes(15));
    let too_late = client
        .put("/me/password", json!({ "newPassword": PASSWORD }))
        .await;

    in_time.expect_status(200);
    too_late.expect_field_error("currentPassword", "required");
}
