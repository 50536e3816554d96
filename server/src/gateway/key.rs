//! The gateway key, which authenticates `/gateway/*` and selects the company.

use axum::extract::FromRequestParts;
use axum::http::request::Parts;
use chrono::{DateTime, Utc};
use sha2::{Digest, Sha256};
use sqlx::PgPool;
use uuid::Uuid;

use super::shared_reads::SharedReads;
use super::status::record_rejection;
use crate::database::retry_once;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::http::extract::get_bearer_token;
use crate::state::AppState;

/// Tells a gateway key from other secrets, for people and for secret scanners.
const KEY_PREFIX: &str = "twk_";

/// The company of the request's gateway key.
pub struct Gateway {
    pub company_id: Uuid,
    pub key_created_at: DateTime<Utc>,
    pub last_event_at: Option<DateTime<Utc>>,
}

#[derive(Clone)]
pub struct KeyRow {
    company_id: Uuid,
    key_created_at: DateTime<Utc>,
    last_event_at: Option<DateTime<Utc>>,
    is_current: bool,
}

/// A lookup per request would cost more than the merged ingestion that follows it.
pub type KeyLookups = SharedReads<ApiResult<Option<KeyRow>>>;

impl FromRequestParts<AppState> for Gateway {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let reject = |message| ApiError::new(ErrorCode::Unauthenticated, message);
        let key = get_bearer_token(&parts.headers)
            .ok_or_else(|| reject("the Authorization header must be `Bearer <gateway key>`"))?;
        let key_hash = hash_key(key);
        let row = state
            .key_lookups
            .read_value(&key_hash, find_key(&state.pool, &key_hash))
            .await?
            .ok_or_else(|| reject("the gateway key is unknown"))?;

        if !row.is_current {
            let error = reject("the gateway key has been replaced; send the current key");
            record_rejection(state, row.company_id, parts.uri.path(), &error.body.message).await;
            return Err(error);
        }
        Ok(Self {
            company_id: row.company_id,
            key_created_at: row.key_created_at,
            last_event_at: row.last_event_at,
        })
    }
}

async fn find_key(pool: &PgPool, key_hash: &[u8]) -> ApiResult<Option<KeyRow>> {
    let start_query = || {
        sqlx::query_as!(
            KeyRow,
            r#"SELECT company_id, key_created_at, last_event_at, key_hash = $1 AS "is_current!"
               FROM gateways WHERE key_hash = $1 OR previous_key_hash = $1"#,
            key_hash,
        )
        .fetch_optional(pool)
    };
    Ok(retry_once(start_query).await?)
}

/// Creates the company's key, which ends its previous one, and returns it. Only its hash is stored.
pub async fn replace_key(
    pool: &PgPool,
    company_id: Uuid,
    now: DateTime<Utc>,
) -> sqlx::Result<String> {
    let key = format!("{KEY_PREFIX}{}", hex::encode(rand::random::<[u8; 32]>()));
    sqlx::query!(
        "INSERT INTO gateways (company_id, key_hash, key_created_at) VALUES ($1, $2, $3)
         ON CONFLICT (company_id) DO UPDATE SET previous_key_hash = gateways.key_hash, key_hash = $2, key_created_at = $3",
        company_id,
        hash_key(&key),
        now,
    )
    .execute(pool)
    .await?;
    Ok(key)
}

fn hash_key(key: &str) -> Vec<u8> {
    Sha256::digest(key).to_vec()
}
