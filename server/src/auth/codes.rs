//! Six-digit one-time codes. They prove an address, whether or not it has an account.

use std::time::Duration;

use anyhow::Context;
use chrono::TimeDelta;
use hmac::{Hmac, KeyInit, Mac};
use secrecy::{ExposeSecret, SecretString};
use sha2::Sha256;
use sqlx::{Postgres, Transaction};

use super::throttle::Throttle;
use crate::delivery::mail::{MailError, build_code_mail};
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::http::{FieldErrorCode, Validator};
use crate::state::AppState;

const CODE_LENGTH: usize = 6;
const CODE_LIFETIME: TimeDelta = TimeDelta::minutes(10);
const MAX_ATTEMPTS_PER_CODE: i32 = 5;
const CODE_REQUESTS: Throttle = Throttle {
    scope: "code requests",
    max_attempts: 5,
    window: TimeDelta::hours(1),
};
const CODE_FAILURES: Throttle = Throttle {
    scope: "failed code attempts",
    max_attempts: 20,
    window: TimeDelta::days(1),
};
/// Short, because the user waits for the response.
const SEND_TIMEOUT: Duration = Duration::from_secs(10);

/// Replaces the address's code and mails it. The mail bypasses the delivery queue, which would
/// store the code.
pub async fn send_code(state: &AppState, email: &str) -> ApiResult<()> {
    let now = state.clock.now();
    let code = format!("{:0CODE_LENGTH$}", rand::random_range(0..1_000_000));
    let code_hmac = build_code_hmac(state, email, &code)?
        .finalize()
        .into_bytes();

    let mut transaction = state.pool.begin().await?;
    CODE_REQUESTS
        .count_attempt(&mut transaction, email, now)
        .await?;
    sqlx::query!(
        "INSERT INTO one_time_codes (email, code_hmac, expires_at) VALUES ($1, $2, $3)
         ON CONFLICT (email) DO UPDATE SET code_hmac = $2, expires_at = $3, attempt_count = 0",
        email,
        code_hmac.as_slice(),
        now + CODE_LIFETIME,
    )
    .execute(&mut *transaction)
    .await?;
    transaction.commit().await?;

    let mail = build_code_mail(code, CODE_LIFETIME);
    state
        .delivery
        .mailer
        .send(email, &mail, SEND_TIMEOUT)
        .await
        .map_err(|error| {
            tracing::warn!(%error, "cannot send a one-time code");
            match error {
                MailError::RecipientRefused(_) => ApiError::invalid_field(
                    "email",
                    FieldErrorCode::Invalid,
                    "was refused by the mail server",
                ),
                MailError::NotSent(_) => ApiError::new(
                    ErrorCode::Unavailable,
                    "the mail server is unavailable; retry the request",
                ),
            }
        })
}

/// Returns the digits of a code that was typed or pasted with spaces or hyphens.
pub fn normalize_code(validator: &mut Validator, typed_code: &SecretString) -> SecretString {
    let code = typed_code.expose_secret().replace(
        |character: char| character.is_whitespace() || character == '-',
        "",
    );
    if code.len() != CODE_LENGTH || !code.bytes().all(|byte| byte.is_ascii_digit()) {
        validator.reject(
            "code",
            FieldErrorCode::Invalid,
            &format!("must have {CODE_LENGTH} digits"),
        );
    }
    code.into()
}

/// Returns an open transaction that has consumed the code, so that a sign-in that fails leaves it
/// usable.
pub async fn consume_code(
    state: &AppState,
    email: &str,
    code: &SecretString,
) -> ApiResult<Transaction<'static, Postgres>> {
    let now = state.clock.now();
    let reject = || ApiError::new(ErrorCode::InvalidCode, "code is incorrect, expired or used");

    let mut transaction = state.pool.begin().await?;
    // The row lock serializes concurrent guesses.
    let stored_hmac = sqlx::query_scalar!(
        "UPDATE one_time_codes SET attempt_count = attempt_count + 1
         WHERE email = $1 AND expires_at > $2 AND attempt_count < $3
         RETURNING code_hmac",
        email,
        now,
        MAX_ATTEMPTS_PER_CODE,
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or_else(reject)?;
    CODE_FAILURES
        .count_attempt(&mut transaction, email, now)
        .await?;

    if build_code_hmac(state, email, code.expose_secret())?
        .verify_slice(&stored_hmac)
        .is_err()
    {
        transaction.commit().await?;
        return Err(reject());
    }
    CODE_FAILURES
        .refund_attempt(&mut *transaction, email)
        .await?;
    sqlx::query!("DELETE FROM one_time_codes WHERE email = $1", email)
        .execute(&mut *transaction)
        .await?;
    Ok(transaction)
}

/// Keyed, because a plain hash of six digits is reversed by trying all of them.
fn build_code_hmac(state: &AppState, email: &str, code: &str) -> anyhow::Result<Hmac<Sha256>> {
    let key = state.config.jwt_secret.expose_secret().as_bytes();
    let hmac = Hmac::<Sha256>::new_from_slice(key).context("JWT_SECRET is not a valid HMAC key")?;
    Ok(hmac.chain_update(format!("one-time code\0{email}\0{code}")))
}
