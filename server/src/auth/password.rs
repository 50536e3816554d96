//! The password rule, and Argon2id hashes computed off the async workers.

use anyhow::Result;
use argon2::Argon2;
use argon2::password_hash::phc::PasswordHash;
use argon2::password_hash::{PasswordHasher, PasswordVerifier};
use secrecy::{ExposeSecret, SecretString};
use tokio::sync::Semaphore;

use crate::http::{FieldErrorCode, Validator};

const MIN_PASSWORD_LENGTH: u32 = 8;
const MAX_PASSWORD_LENGTH: u32 = 200;

/// Each hash occupies a core and 19 MiB, so a burst of sign-ins must not starve ingestion.
static HASH_PERMITS: Semaphore = Semaphore::const_new(2);

/// A password is neither trimmed nor subject to a composition rule.
pub fn check_new_password(validator: &mut Validator, field: &str, password: &SecretString) {
    let length = password.expose_secret().chars().count();
    if length == 0 {
        validator.reject(field, FieldErrorCode::Required, "is required");
    } else if length < MIN_PASSWORD_LENGTH as usize {
        let message = format!("must have at least {MIN_PASSWORD_LENGTH} characters");
        validator
            .reject(field, FieldErrorCode::TooShort, &message)
            .min = Some(MIN_PASSWORD_LENGTH.into());
    } else if length > MAX_PASSWORD_LENGTH as usize {
        let message = format!("must have at most {MAX_PASSWORD_LENGTH} characters");
        validator
            .reject(field, FieldErrorCode::TooLong, &message)
            .max = Some(MAX_PASSWORD_LENGTH.into());
    }
}

pub async fn hash_password(password: SecretString) -> Result<String> {
    run_blocking(move || {
        let hash = Argon2::default().hash_password(password.expose_secret().as_bytes())?;
        Ok(hash.to_string())
    })
    .await
}

/// Takes as long without a `stored_hash` as with one, so timing does not reveal accounts.
pub async fn verify_password(password: SecretString, stored_hash: Option<String>) -> Result<bool> {
    let Some(stored_hash) = stored_hash else {
        hash_password(password).await?;
        return Ok(false);
    };
    run_blocking(move || {
        let hash = PasswordHash::new(&stored_hash)?;
        let password = password.expose_secret().as_bytes();
        Ok(Argon2::default().verify_password(password, &hash).is_ok())
    })
    .await
}

async fn run_blocking<T: Send + 'static>(
    compute: impl FnOnce() -> Result<T> + Send + 'static,
) -> Result<T> {
    let permit = HASH_PERMITS.acquire().await?;
    // The task owns the permit, because it keeps running when the client disconnects.
    tokio::task::spawn_blocking(move || {
        let _permit = permit;
        compute()
    })
    .await?
}
