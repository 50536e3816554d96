//! A session token is a JWT that names a row in `sessions`, so deleting the row revokes it at once.

use anyhow::Context;
use chrono::TimeDelta;
use jsonwebtoken::{Algorithm, Header, Validation};
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use uuid::Uuid;

use super::CurrentUser;
use super::model::{Role, Session, SignInMethod};
use crate::companies::{get_company, get_user};
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::state::AppState;

/// Counted from the session's last use.
pub const SESSION_LIFETIME: TimeDelta = TimeDelta::days(30);
/// `last_used_at` is written at most this often, so that most requests only read.
const LAST_USE_RESOLUTION: TimeDelta = TimeDelta::minutes(1);

#[derive(Serialize, Deserialize)]
struct SessionClaims {
    sid: Uuid,
}

/// Starts a session and returns its token.
pub async fn create_session(
    state: &AppState,
    connection: &mut PgConnection,
    user_id: Uuid,
    method: SignInMethod,
) -> ApiResult<String> {
    let claims = SessionClaims {
        sid: Uuid::now_v7(),
    };
    sqlx::query!(
        "INSERT INTO sessions (id, user_id, method, created_at, last_used_at) VALUES ($1, $2, $3, $4, $4)",
        claims.sid,
        user_id,
        method as SignInMethod,
        state.clock.now(),
    )
    .execute(connection)
    .await?;
    let token = jsonwebtoken::encode(
        &Header::new(Algorithm::HS256),
        &claims,
        &state.auth.encoding_key,
    );
    Ok(token.context("cannot sign the session token")?)
}

/// Returns the user of `token` and extends the session.
pub async fn authenticate(state: &AppState, token: &str) -> ApiResult<CurrentUser> {
    let reject = || {
        ApiError::new(
            ErrorCode::Unauthenticated,
            "the session token is invalid or has ended",
        )
    };
    let mut validation = Validation::new(Algorithm::HS256);
    // Expiry slides with use, so it is in the row and not in the token.
    validation.required_spec_claims.clear();
    let session_id =
        jsonwebtoken::decode::<SessionClaims>(token, &state.auth.decoding_key, &validation)
            .map_err(|_| reject())?
            .claims
            .sid;

    let now = state.clock.now();
    let row = sqlx::query!(
        r#"SELECT u.id, u.company_id, u.role AS "role: Role", u.name, s.last_used_at
           FROM sessions s JOIN users u ON u.id = s.user_id
           WHERE s.id = $1 AND s.last_used_at > $2"#,
        session_id,
        now - SESSION_LIFETIME,
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or_else(reject)?;

    if now - row.last_used_at >= LAST_USE_RESOLUTION {
        sqlx::query!(
            "UPDATE sessions SET last_used_at = $2 WHERE id = $1",
            session_id,
            now
        )
        .execute(&state.pool)
        .await?;
    }
    Ok(CurrentUser {
        id: row.id,
        company_id: row.company_id,
        session_id,
        role: row.role,
        name: row.name,
    })
}

/// Starts a session and returns it with its user and company.
pub async fn start_session(
    state: &AppState,
    connection: &mut PgConnection,
    user_id: Uuid,
    method: SignInMethod,
) -> ApiResult<Session> {
    let token = create_session(state, connection, user_id, method).await?;
    let user = get_user(&mut *connection, user_id, state.clock.now()).await?;
    let company = get_company(state, connection, user.company_id).await?;
    Ok(Session {
        token,
        user,
        company,
    })
}

/// Ends the user's sessions, and with them their push tokens. The caller revalidates the company's
/// WebSockets.
pub async fn end_sessions(
    connection: &mut PgConnection,
    user_id: Uuid,
    kept_session_id: Option<Uuid>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM sessions WHERE user_id = $1 AND id IS DISTINCT FROM $2",
        user_id,
        kept_session_id
    )
    .execute(connection)
    .await?;
    Ok(())
}
