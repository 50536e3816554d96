//! Sign-up, sign-in and sessions.

mod code_sign_in;
mod codes;
mod extractors;
pub mod model;
mod password;
mod password_sign_in;
mod routes;
pub mod sessions;
mod signup;
mod signup_token;
pub mod throttle;

use chrono::{DateTime, Utc};
use jsonwebtoken::{DecodingKey, EncodingKey};
use secrecy::ExposeSecret;
use sqlx::PgPool;

pub use extractors::{CurrentUser, Owner};
pub use routes::routes;

use crate::config::Config;

pub struct AuthState {
    encoding_key: EncodingKey,
    decoding_key: DecodingKey,
}

impl AuthState {
    pub fn new(config: &Config) -> anyhow::Result<Self> {
        let secret = config.jwt_secret.expose_secret().as_bytes();
        Ok(Self {
            encoding_key: EncodingKey::from_secret(secret)?,
            decoding_key: DecodingKey::from_secret(secret)?,
        })
    }
}

/// Deletes expired sessions, codes and throttle counters. No rule depends on it, because readers
/// check expiry.
pub async fn delete_expired_records(pool: &PgPool, now: DateTime<Utc>) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM sessions WHERE last_used_at <= $1",
        now - sessions::SESSION_LIFETIME
    )
    .execute(pool)
    .await?;
    sqlx::query!("DELETE FROM one_time_codes WHERE expires_at <= $1", now)
        .execute(pool)
        .await?;
    sqlx::query!(
        "DELETE FROM throttles WHERE $1 >= ALL (attempts_expire_at)",
        now
    )
    .execute(pool)
    .await?;
    Ok(())
}
