//! Sign-up, sign-in and sessions.

mod extractors;
pub mod model;
mod routes;
pub mod sessions;

use jsonwebtoken::{DecodingKey, EncodingKey};
use secrecy::ExposeSecret;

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
        Ok(Self { encoding_key: EncodingKey::from_secret(secret)?, decoding_key: DecodingKey::from_secret(secret)? })
    }
}
