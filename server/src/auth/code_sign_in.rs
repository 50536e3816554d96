//! What a correct one-time code leads to: a session, or the grant to sign up.

use super::codes::{consume_code, normalize_code};
use super::model::{
    CodeSession, CodeVerification, Session, SignInMethod, SignupGrant, VerifyCodeRequest,
};
use super::sessions::{end_sessions, start_session};
use super::signup_token::create_signup_token;
use crate::companies::invites::list_invite_offers;
use crate::error::ApiResult;
use crate::http::Validator;
use crate::live::LiveResource;
use crate::state::AppState;

pub async fn sign_in_by_code(
    state: &AppState,
    request: VerifyCodeRequest,
) -> ApiResult<CodeVerification> {
    let mut validator = Validator::default();
    let email = validator.require_email("email", &request.email);
    let code = normalize_code(&mut validator, &request.code);
    validator.finish()?;

    let now = state.clock.now();
    let mut transaction = consume_code(state, &email, &code).await?;
    let account = sqlx::query!(
        "SELECT id, email_verified_at FROM users WHERE email = $1 FOR NO KEY UPDATE",
        email
    )
    .fetch_optional(&mut *transaction)
    .await?;
    let Some(account) = account else {
        let invites = list_invite_offers(&mut *transaction, &email, now).await?;
        let grant = SignupGrant {
            signup_token: create_signup_token(state, email)?,
            invites,
        };
        transaction.commit().await?;
        return Ok(CodeVerification::Signup(grant));
    };

    // Whoever registered the address with a password may not have owned it, so they lose all
    // access.
    let is_first_proof = account.email_verified_at.is_none();
    if is_first_proof {
        sqlx::query!(
            "UPDATE users SET email_verified_at = $2, password_hash = NULL, alert_email = email WHERE id = $1",
            account.id,
            now,
        )
        .execute(&mut *transaction)
        .await?;
        end_sessions(&mut transaction, account.id, None).await?;
    }
    let Session {
        token,
        user,
        company,
    } = start_session(state, &mut transaction, account.id, SignInMethod::Code).await?;
    transaction.commit().await?;

    if is_first_proof {
        state.live.revalidate_sessions(company.id);
        state.live.publish_all(company.id, LiveResource::Members);
    }
    Ok(CodeVerification::Session(Box::new(CodeSession {
        token,
        user,
        company,
        password_reset: is_first_proof,
    })))
}
