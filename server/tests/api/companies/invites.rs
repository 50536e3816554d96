use chrono::TimeDelta;
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::*;

pub const INVITED_EMAIL: &str = "tom@example.com";

pub async fn create_invite(owner: &Account) -> Value {
    owner
        .post("/invites", json!({ "email": " Tom@Example.com " }))
        .await
        .expect_status(201)
}

pub fn format_path(invite: &Value) -> String {
    format!("/invites/{}", get_id(invite))
}

async fn resend_invite(owner: &Account, invite: &Value) -> TestResponse {
    owner
        .post(&format!("{}/resend", format_path(invite)), json!({}))
        .await
}

#[sqlx::test]
async fn invite_mail_names_the_inviter_and_the_company(pool: PgPool) {
    let (app, sink) = TestApp::with_smtp_sink(pool).await;

    create_invite(&app.create_owner().await).await;
    app.send_due_deliveries().await;

    assert_eq!(sink.list_recipients(), [INVITED_EMAIL]);
    assert_eq!(
        sink.get_last_mail().subject,
        "Olivia Owner invited you to Acme Pest Control on Trapward"
    );
}

#[sqlx::test]
async fn conflicting_invite_says_what_the_address_already_has(pool: PgPool) {
    let app = TestApp::new(pool);
    let (owner, other_owner) = (app.create_owner().await, app.create_owner().await);
    create_invite(&owner).await;

    for (email, expected_code) in [
        (INVITED_EMAIL, "invite_pending"),
        (&owner.email, "already_member"),
        (&other_owner.email, "email_taken"),
    ] {
        owner
            .post("/invites", json!({ "email": email }))
            .await
            .expect_error(409, expected_code);
    }
    assert_eq!(owner.list("/invites").await.len(), 1);
}

#[sqlx::test]
async fn invite_is_listed_as_expired_after_7_days(pool: PgPool) {
    let app = TestApp::new(pool);
    let owner = app.create_owner().await;
    create_invite(&owner).await;

    app.clock.advance(TimeDelta::days(7));

    assert_eq!(owner.list("/invites").await[0]["status"], "expired");
}

#[sqlx::test]
async fn expired_address_can_be_invited_again(pool: PgPool) {
    let app = TestApp::new(pool);
    let owner = app.create_owner().await;
    create_invite(&owner).await;
    app.clock.advance(TimeDelta::days(7));

    let invite = create_invite(&owner).await;

    assert_eq!(owner.list("/invites").await, [invite]);
}

#[sqlx::test]
async fn resend_mails_again_and_restarts_the_7_days(pool: PgPool) {
    let (app, sink) = TestApp::with_smtp_sink(pool).await;
    let owner = app.create_owner().await;
    let invite = create_invite(&owner).await;
    app.send_due_deliveries().await;
    app.clock.advance(TimeDelta::days(8));

    let renewed = resend_invite(&owner, &invite).await.expect_status(200);
    app.send_due_deliveries().await;

    assert_eq!(renewed["expiresAt"], json!(app.now() + TimeDelta::days(7)));
    assert_eq!(sink.list_mails().len(), 2);
}

#[sqlx::test]
async fn address_gets_5_invite_mails_an_hour(pool: PgPool) {
    let app = TestApp::new(pool);
    let owner = app.create_owner().await;
    let invite = create_invite(&owner).await;
    for _ in 0..4 {
        resend_invite(&owner, &invite).await.expect_status(200);
    }

    resend_invite(&owner, &invite)
        .await
        .expect_error(429, "throttled");
}

#[sqlx::test]
async fn revoked_invite_is_neither_listed_nor_mailed(pool: PgPool) {
    let (app, sink) = TestApp::with_smtp_sink(pool).await;
    let owner = app.create_owner().await;
    let invite = create_invite(&owner).await;

    owner.delete(&format_path(&invite)).await.expect_status(204);
    app.send_due_deliveries().await;

    assert!(owner.list("/invites").await.is_empty());
    assert!(sink.list_mails().is_empty());
}

#[sqlx::test]
async fn invite_of_another_company_is_not_found(pool: PgPool) {
    let app = TestApp::new(pool);
    let invite = create_invite(&app.create_owner().await).await;
    let other_owner = app.create_owner().await;

    resend_invite(&other_owner, &invite)
        .await
        .expect_status(404);
    other_owner
        .delete(&format_path(&invite))
        .await
        .expect_status(404);
    assert!(other_owner.list("/invites").await.is_empty());
}
