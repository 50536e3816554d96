use chrono::TimeDelta;
use serde_json::{Value, json};
use sqlx::PgPool;

use super::invites::{INVITED_EMAIL, create_invite, format_path};
use crate::support::*;

async fn create_app_with_invite(pool: PgPool) -> (TestApp, SmtpSink, Account, Value) {
    let (app, sink) = TestApp::with_smtp_sink(pool).await;
    let owner = app.create_owner().await;
    let invite = create_invite(&owner).await;
    (app, sink, owner, invite)
}

async fn join_company(app: &TestApp, grant: &Value, invite: &Value) -> TestResponse {
    let request = json!({ "name": "Tom Berg", "signupToken": grant["signupToken"], "inviteId": invite["id"] });
    app.post_anonymously("/auth/signup", request).await
}

#[sqlx::test]
async fn proven_address_is_offered_its_invite(pool: PgPool) {
    let (app, sink, _, invite) = create_app_with_invite(pool).await;

    let grant = app.prove_address(&sink, INVITED_EMAIL).await;

    let expected = json!([{ "id": invite["id"], "companyName": "Acme Pest Control", "invitedByName": "Olivia Owner", "status": "pending" }]);
    assert_eq!(grant["invites"], expected);
}

#[sqlx::test]
async fn proven_address_joins_as_a_technician(pool: PgPool) {
    let (app, sink, owner, invite) = create_app_with_invite(pool).await;
    let grant = app.prove_address(&sink, INVITED_EMAIL).await;

    let session = join_company(&app, &grant, &invite).await.expect_status(201);

    assert_eq!(session["company"]["id"], json!(owner.company_id));
    assert_eq!(session["user"]["role"], "technician");
    assert!(owner.list("/invites").await.is_empty());
}

#[sqlx::test]
async fn password_signup_with_an_invited_address_is_sent_to_the_code_flow(pool: PgPool) {
    let (app, ..) = create_app_with_invite(pool).await;

    app.sign_up(INVITED_EMAIL)
        .await
        .expect_error(409, "invite_pending");
}

#[sqlx::test]
async fn knowing_the_address_and_the_invite_id_is_not_enough_to_join(pool: PgPool) {
    let (app, _, _, invite) = create_app_with_invite(pool).await;

    let request = json!({ "name": "Tom", "email": INVITED_EMAIL, "password": PASSWORD, "inviteId": invite["id"] });

    app.post_anonymously("/auth/signup", request)
        .await
        .expect_field_error("signupToken", "required");
}

#[sqlx::test]
async fn proof_of_another_address_is_not_enough_to_join(pool: PgPool) {
    let (app, sink, _, invite) = create_app_with_invite(pool).await;
    let grant = app.prove_address(&sink, "other@example.com").await;

    join_company(&app, &grant, &invite)
        .await
        .expect_error(404, "not_found");
}

#[sqlx::test]
async fn expired_invite_is_refused_as_expired(pool: PgPool) {
    let (app, sink, _, invite) = create_app_with_invite(pool).await;
    app.clock.advance(TimeDelta::days(7));

    let grant = app.prove_address(&sink, INVITED_EMAIL).await;

    assert_eq!(grant["invites"][0]["status"], "expired");
    join_company(&app, &grant, &invite)
        .await
        .expect_error(409, "invite_expired");
}

#[sqlx::test]
async fn revoked_invite_is_refused_as_revoked(pool: PgPool) {
    let (app, sink, owner, invite) = create_app_with_invite(pool).await;
    let grant = app.prove_address(&sink, INVITED_EMAIL).await;

    owner.delete(&format_path(&invite)).await.expect_status(204);

    join_company(&app, &grant, &invite)
        .await
        .expect_error(409, "invite_revoked");
}

#[sqlx::test]
async fn deleting_the_last_account_revokes_its_invites(pool: PgPool) {
    let (app, sink, owner, invite) = create_app_with_invite(pool).await;
    let grant = app.prove_address(&sink, INVITED_EMAIL).await;

    owner.delete("/me").await.expect_status(204);

    join_company(&app, &grant, &invite)
        .await
        .expect_error(409, "invite_revoked");
}

#[sqlx::test]
async fn removed_technician_cannot_use_their_invite_again(pool: PgPool) {
    let (app, sink, owner, invite) = create_app_with_invite(pool).await;
    let grant = app.prove_address(&sink, INVITED_EMAIL).await;
    let session = join_company(&app, &grant, &invite).await.expect_status(201);

    owner
        .delete(&format!("/members/{}", get_id(&session["user"])))
        .await
        .expect_status(204);

    join_company(&app, &grant, &invite).await.expect_status(409);
}
