//! A push token belongs to one session and ends with it.

use chrono::{DateTime, Utc};
use sqlx::PgPool;
use uuid::Uuid;

use super::{PushPlatform, PushToken};
use crate::auth::sessions::SESSION_LIFETIME;

/// Replaces the session's token. A session that has ended meanwhile gets none.
pub async fn register_token(
    pool: &PgPool,
    session_id: Uuid,
    token: &PushToken,
) -> sqlx::Result<()> {
    let mut transaction = pool.begin().await?;
    // The lock serializes the session's registrations, which overlap when a token rotates.
    sqlx::query_scalar!(
        "SELECT id FROM sessions WHERE id = $1 FOR NO KEY UPDATE",
        session_id
    )
    .fetch_optional(&mut *transaction)
    .await?;
    sqlx::query!("DELETE FROM push_tokens WHERE session_id = $1", session_id)
        .execute(&mut *transaction)
        .await?;
    sqlx::query!(
        "INSERT INTO push_tokens (session_id, token, platform) SELECT id, $2, $3 FROM sessions WHERE id = $1
         ON CONFLICT (token) DO UPDATE SET session_id = $1, platform = $3",
        session_id,
        token.token,
        token.platform as PushPlatform,
    )
    .execute(&mut *transaction)
    .await?;
    transaction.commit().await
}

/// Returns no token if the user has switched push off.
pub async fn list_enabled_tokens(
    pool: &PgPool,
    user_id: Uuid,
    now: DateTime<Utc>,
) -> sqlx::Result<Vec<PushToken>> {
    sqlx::query_as!(
        PushToken,
        r#"SELECT p.token, p.platform AS "platform: PushPlatform"
           FROM users u JOIN sessions s ON s.user_id = u.id JOIN push_tokens p ON p.session_id = s.id
           WHERE u.id = $1 AND u.push_enabled AND s.last_used_at > $2
           ORDER BY s.id"#,
        user_id,
        now - SESSION_LIFETIME,
    )
    .fetch_all(pool)
    .await
}

pub async fn delete_tokens(pool: &PgPool, tokens: &[String]) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM push_tokens WHERE token = ANY($1)", tokens)
        .execute(pool)
        .await?;
    Ok(())
}
