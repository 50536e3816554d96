//! A signup token is a JWT that carries a proven address from the code check to the sign-up.

use anyhow::Context;
use chrono::TimeDelta;
use jsonwebtoken::{Algorithm, Header, Validation};
use serde::{Deserialize, Serialize};

use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::state::AppState;

const LIFETIME: TimeDelta = TimeDelta::minutes(30);
/// Keeps signup tokens and session tokens, which share a key, from standing in for each other.
const AUDIENCE: &str = "signup";

#[derive(Serialize, Deserialize)]
struct SignupClaims {
    aud: String,
    email: String,
    exp: i64,
}

pub fn create_signup_token(state: &AppState, email: String) -> anyhow::Result<String> {
    let claims = SignupClaims {
        aud: AUDIENCE.to_owned(),
        email,
        exp: (state.clock.now() + LIFETIME).timestamp(),
    };
    jsonwebtoken::encode(
        &Header::new(Algorithm::HS256),
        &claims,
        &state.auth.encoding_key,
    )
    .context("cannot sign the signup token")
}

/// Returns the address that `token` proves.
pub fn verify_signup_token(state: &AppState, token: &str) -> ApiResult<String> {
    let mut validation = Validation::new(Algorithm::HS256);
    validation.set_audience(&[AUDIENCE]);
    // The library would compare `exp` with the system time instead of the injected clock.
    validation.validate_exp = false;
    jsonwebtoken::decode::<SignupClaims>(token, &state.auth.decoding_key, &validation)
        .ok()
        .filter(|decoded| decoded.claims.exp > state.clock.now().timestamp())
        .map(|decoded| decoded.claims.email)
        .ok_or_else(|| {
            ApiError::new(
                ErrorCode::InvalidCode,
                "signupToken is invalid or expired; request a new code",
            )
        })
}
