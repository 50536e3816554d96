use chrono::TimeDelta;
use serde_json::json;
use sqlx::PgPool;

use crate::support::*;

const EMAIL: &str = "mara@example.com";

#[sqlx::test]
async fn signup_creates_an_owner_with_default_settings(pool: PgPool) {
    let app = TestApp::new(pool);

    let session = app.sign_up(" Mara@Example.COM ").await.expect_status(201);

    let expected_user = json!({
        "id": session["user"]["id"], "companyId": session["company"]["id"], "role": "owner", "name": "Mara Lind",
        "email": EMAIL, "emailAlerts": false, "alertEmail": EMAIL, "pushEnabled": true, "pushTokens": [],
        "hasPassword": true,
    });
    assert_eq!(session["user"], expected_user);
    assert_eq!(session["company"]["name"], "Lind Pest Care");
    assert_eq!(session["company"]["signalTimeoutMin"], 60);
}

#[sqlx::test]
async fn new_company_has_only_the_starter_trap_types(pool: PgPool) {
    let app = TestApp::new(pool);

    let owner = app.open_session(&app.sign_up(EMAIL).await.expect_status(201));

    assert_eq!(owner.list("/trap-types").await.len(), 10);
    assert!(owner.list("/customers").await.is_empty());
}

#[sqlx::test]
async fn address_is_taken_in_any_letter_case(pool: PgPool) {
    let app = TestApp::new(pool);
    app.sign_up(EMAIL).await.expect_status(201);

    app.sign_up("MARA@example.com")
        .await
        .expect_error(409, "email_taken");
}

#[sqlx::test]
async fn invalid_signup_names_every_field(pool: PgPool) {
    let app = TestApp::new(pool);

    let request = json!({ "name": " ", "email": "mara", "password": "1234567" });
    let errors = app
        .post_anonymously("/auth/signup", request)
        .await
        .expect_error(422, "invalid")["fieldErrors"]
        .take();

    let codes = ["name", "email", "password", "companyName"].map(|field| &errors[field]["code"]);
    assert_eq!(codes, ["required", "invalid", "too_short", "required"]);
}

#[sqlx::test]
async fn password_length_is_counted_in_characters(pool: PgPool) {
    let app = TestApp::new(pool);
    let build_request = |length| json!({ "name": "Mara", "companyName": "Lind", "email": EMAIL, "password": "ø".repeat(length) });

    app.post_anonymously("/auth/signup", build_request(201))
        .await
        .expect_field_error("password", "too_long");
    app.post_anonymously("/auth/signup", build_request(200))
        .await
        .expect_status(201);
}

#[sqlx::test]
async fn signup_token_creates_an_account_without_a_password(pool: PgPool) {
    let (app, sink) = TestApp::with_smtp_sink(pool).await;
    let grant = app.prove_address(&sink, EMAIL).await;

    let request = json!({ "name": "Mara", "companyName": "Lind", "signupToken": grant["signupToken"], "email": "other@example.com" });
    let session = app
        .post_anonymously("/auth/signup", request)
        .await
        .expect_status(201);

    assert_eq!(session["user"]["email"], EMAIL);
    assert_eq!(session["user"]["hasPassword"], false);
}

#[sqlx::test]
async fn signup_token_expires_after_30_minutes(pool: PgPool) {
    let (app, sink) = TestApp::with_smtp_sink(pool).await;
    let grant = app.prove_address(&sink, EMAIL).await;
    app.clock.advance(TimeDelta::minutes(30));

    let request =
        json!({ "name": "Mara", "companyName": "Lind", "signupToken": grant["signupToken"] });

    app.post_anonymously("/auth/signup", request)
        .await
        .expect_error(401, "invalid_code");
}

#[sqlx::test]
async fn signup_token_is_not_a_session_token(pool: PgPool) {
    let (app, sink) = TestApp::with_smtp_sink(pool).await;
    let grant = app.prove_address(&sink, EMAIL).await;

    let client = app.create_client(grant["signupToken"].as_str().unwrap());

    client.get("/me").await.expect_error(401, "unauthenticated");
}
