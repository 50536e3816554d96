//! Signing in with a password, and changing it.

use chrono::TimeDelta;
use secrecy::{ExposeSecret, SecretString};

use super::CurrentUser;
use super::model::{LoginRequest, Session, SetPasswordRequest, SignInMethod};
use super::password::{check_new_password, hash_password, verify_password};
use super::sessions::{end_sessions, start_session};
use super::throttle::Throttle;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::http::{FieldErrorCode, Validator};
use crate::state::AppState;

const PASSWORD_FAILURES: Throttle = Throttle {
    scope: "failed password attempts",
    max_attempts: 10,
    window: TimeDelta::minutes(15),
};
/// A session that began by code this recently may replace a forgotten password.
const RECOVERY_PERIOD: TimeDelta = TimeDelta::minutes(15);

pub async fn sign_in_by_password(state: &AppState, request: LoginRequest) -> ApiResult<Session> {
    let mut validator = Validator::default();
    let email = validator.require_email("email", &request.email);
    validator.finish()?;

    let stored_hash =
        sqlx::query_scalar!("SELECT password_hash FROM users WHERE email = $1", email)
            .fetch_optional(&state.pool)
            .await?
            .flatten();
    let reject = || {
        ApiError::new(
            ErrorCode::InvalidCredentials,
            "email or password is incorrect",
        )
    };
    if !check_password(state, &email, request.password, stored_hash.clone()).await? {
        return Err(reject());
    }

    let mut transaction = state.pool.begin().await?;
    // A password that was replaced during the comparison must not yield a session.
    let user_id = sqlx::query_scalar!(
        "SELECT id FROM users WHERE email = $1 AND password_hash = $2 FOR SHARE",
        email,
        stored_hash
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or_else(reject)?;
    let session = start_session(state, &mut transaction, user_id, SignInMethod::Password).await?;
    transaction.commit().await?;
    Ok(session)
}

/// Sets the user's password and ends their other sessions.
pub async fn replace_password(
    state: &AppState,
    user: &CurrentUser,
    request: SetPasswordRequest,
) -> ApiResult<()> {
    let mut validator = Validator::default();
    check_new_password(&mut validator, "newPassword", &request.new_password);
    validator.finish()?;

    let reject_ended_session =
        || ApiError::new(ErrorCode::Unauthenticated, "the session has ended");
    let account = sqlx::query!(
        r#"SELECT u.email, u.password_hash, s.method = 'code' AND s.created_at > $2 AS "is_recovery!"
           FROM sessions s JOIN users u ON u.id = s.user_id
           WHERE s.id = $1"#,
        user.session_id,
        state.clock.now() - RECOVERY_PERIOD,
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or_else(reject_ended_session)?;
    if account.password_hash.is_some() && !account.is_recovery {
        let password = request
            .current_password
            .filter(|password| !password.expose_secret().is_empty());
        let password = password.ok_or_else(|| {
            ApiError::invalid_field("currentPassword", FieldErrorCode::Required, "is required")
        })?;
        if !check_password(state, &account.email, password, account.password_hash).await? {
            return Err(ApiError::invalid_field(
                "currentPassword",
                FieldErrorCode::Incorrect,
                "is incorrect",
            ));
        }
    }

    let new_hash = hash_password(request.new_password).await?;
    let mut transaction = state.pool.begin().await?;
    sqlx::query!(
        "UPDATE users SET password_hash = $2 WHERE id = $1",
        user.id,
        new_hash
    )
    .execute(&mut *transaction)
    .await?;
    // Read under the user's row lock: the first proof of the address may have ended the session
    // during hashing.
    sqlx::query_scalar!("SELECT id FROM sessions WHERE id = $1", user.session_id)
        .fetch_optional(&mut *transaction)
        .await?
        .ok_or_else(reject_ended_session)?;
    end_sessions(&mut transaction, user.id, Some(user.session_id)).await?;
    PASSWORD_FAILURES
        .clear_attempts(&mut *transaction, &account.email)
        .await?;
    transaction.commit().await?;
    state.live.revalidate_sessions(user.company_id);
    Ok(())
}

/// Counts the attempt before the comparison, so that concurrent guesses cannot exceed the limit.
async fn check_password(
    state: &AppState,
    email: &str,
    password: SecretString,
    stored_hash: Option<String>,
) -> ApiResult<bool> {
    PASSWORD_FAILURES
        .count_attempt(&mut *state.pool.acquire().await?, email, state.clock.now())
        .await?;
    let is_correct = verify_password(password, stored_hash).await?;
    if is_correct {
        PASSWORD_FAILURES.clear_attempts(&state.pool, email).await?;
    }
    Ok(is_correct)
}
