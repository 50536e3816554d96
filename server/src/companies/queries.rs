use chrono::{DateTime, Utc};
use sqlx::{PgConnection, PgExecutor};
use uuid::Uuid;

use super::invites::revoke_pending_invites;
use super::model::{Company, Member, UpdateUserRequest, User};
use crate::auth::CurrentUser;
use crate::auth::model::Role;
use crate::auth::sessions::SESSION_LIFETIME;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::http::PageRequest;
use crate::state::AppState;
use crate::trap_types::create_starter_types;

/// Creates a company with its starter trap types and returns its ID.
pub async fn create_company(
    connection: &mut PgConnection,
    name: &str,
    now: DateTime<Utc>,
) -> sqlx::Result<Uuid> {
    let id = Uuid::now_v7();
    sqlx::query!(
        "INSERT INTO companies (id, name, created_at) VALUES ($1, $2, $3)",
        id,
        name,
        now
    )
    .execute(&mut *connection)
    .await?;
    create_starter_types(connection, id, now).await?;
    Ok(id)
}

pub async fn get_company(
    state: &AppState,
    executor: impl PgExecutor<'_>,
    id: Uuid,
) -> sqlx::Result<Company> {
    sqlx::query_as!(
        Company,
        r#"SELECT id, name, signal_timeout_min, created_at, $2::boolean AS "push_relay_configured!"
           FROM companies WHERE id = $1"#,
        id,
        state.config.push_relay_url.is_some(),
    )
    .fetch_one(executor)
    .await
}

pub async fn update_company(
    executor: impl PgExecutor<'_>,
    id: Uuid,
    name: Option<String>,
    signal_timeout_min: Option<i32>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE companies SET name = coalesce($2, name), signal_timeout_min = coalesce($3, signal_timeout_min)
         WHERE id = $1",
        id,
        name,
        signal_timeout_min,
    )
    .execute(executor)
    .await?;
    Ok(())
}

pub async fn get_user(
    executor: impl PgExecutor<'_>,
    id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<User> {
    sqlx::query_as!(
        User,
        r#"SELECT id, company_id, role AS "role: Role", name, email, email_alerts, alert_email, push_enabled,
                  password_hash IS NOT NULL AS "has_password!",
                  ARRAY(SELECT p.token FROM sessions s JOIN push_tokens p ON p.session_id = s.id
                        WHERE s.user_id = users.id AND s.last_used_at > $2 ORDER BY s.id) AS "push_tokens!"
           FROM users WHERE id = $1"#,
        id,
        now - SESSION_LIFETIME,
    )
    .fetch_optional(executor)
    .await?
    .ok_or_else(|| ApiError::not_found("user", id))
}

pub async fn list_members(
    executor: impl PgExecutor<'_>,
    company_id: Uuid,
    page: &PageRequest<(String, Uuid)>,
) -> sqlx::Result<Vec<Member>> {
    let (after_name, after_id) = page.after.clone().unzip();
    sqlx::query_as!(
        Member,
        r#"SELECT id, role AS "role: Role", name, email, email_alerts, alert_email
           FROM users
           WHERE company_id = $1 AND ($2::text IS NULL OR (name, id) > ($2, $3))
           ORDER BY name, id
           LIMIT $4"#,
        company_id,
        after_name,
        after_id,
        page.get_fetch_limit(),
    )
    .fetch_all(executor)
    .await
}

/// Applies normalized `changes`.
pub async fn update_user(
    executor: impl PgExecutor<'_>,
    company_id: Uuid,
    id: Uuid,
    changes: UpdateUserRequest,
) -> ApiResult<Member> {
    sqlx::query_as!(
        Member,
        r#"UPDATE users
           SET name = coalesce($3, name),
               email_alerts = coalesce($4, email_alerts),
               alert_email = CASE WHEN $5 THEN coalesce($6, email) ELSE alert_email END,
               push_enabled = coalesce($7, push_enabled),
               time_zone = coalesce($8, time_zone)
           WHERE company_id = $1 AND id = $2
           RETURNING id, role AS "role: Role", name, email, email_alerts, alert_email"#,
        company_id,
        id,
        changes.name,
        changes.email_alerts,
        changes.alert_email.is_some(),
        changes.alert_email.flatten(),
        changes.push_enabled,
        changes.time_zone,
    )
    .fetch_optional(executor)
    .await?
    .ok_or_else(|| ApiError::not_found("member", id))
}

/// The user's sessions and push tokens are deleted by cascade.
pub async fn delete_technician(
    executor: impl PgExecutor<'_>,
    company_id: Uuid,
    id: Uuid,
) -> ApiResult<()> {
    sqlx::query_scalar!(
        "DELETE FROM users WHERE company_id = $1 AND id = $2 AND role = 'technician' RETURNING id",
        company_id,
        id
    )
    .fetch_optional(executor)
    .await?
    .map(drop)
    .ok_or_else(|| ApiError::not_found("technician", id))
}

/// Must run in a transaction, which the caller rolls back on an error.
pub async fn transfer_ownership(
    connection: &mut PgConnection,
    owner: &CurrentUser,
    successor_id: Uuid,
) -> ApiResult<()> {
    sqlx::query_scalar!(
        "UPDATE users SET role = 'technician' WHERE id = $1 AND role = 'owner' RETURNING id",
        owner.id
    )
    .fetch_optional(&mut *connection)
    .await?
    .ok_or_else(|| {
        ApiError::new(
            ErrorCode::OwnerOnly,
            "a concurrent request has transferred the ownership",
        )
    })?;
    sqlx::query_scalar!(
        "UPDATE users SET role = 'owner' WHERE company_id = $1 AND id = $2 RETURNING id",
        owner.company_id,
        successor_id
    )
    .fetch_optional(connection)
    .await?
    .ok_or_else(|| ApiError::not_found("member", successor_id))?;
    Ok(())
}

/// Must run in a transaction, which the caller rolls back on an error.
pub async fn delete_account(connection: &mut PgConnection, user: &CurrentUser) -> ApiResult<()> {
    // The role is read again, because ownership may have been transferred since the request was
    // authenticated.
    let role = sqlx::query_scalar!(
        r#"DELETE FROM users WHERE id = $1 RETURNING role AS "role: Role""#,
        user.id
    )
    .fetch_optional(&mut *connection)
    .await?;
    if role != Some(Role::Owner) {
        return Ok(());
    }

    // Revoking waits for an invite that is being accepted, so the count includes that member.
    revoke_pending_invites(&mut *connection, user.company_id).await?;
    let member_count = sqlx::query_scalar!(
        r#"SELECT count(*) AS "count!" FROM users WHERE company_id = $1"#,
        user.company_id
    )
    .fetch_one(&mut *connection)
    .await?;
    if member_count > 0 {
        let message = "the company has other members; transfer the ownership or remove them first";
        return Err(ApiError::new(ErrorCode::OwnerHasMembers, message));
    }
    // Nobody is left to see an alert, so the gateway must get an error instead of an
    // acknowledgement.
    sqlx::query!(
        "DELETE FROM gateways WHERE company_id = $1",
        user.company_id
    )
    .execute(connection)
    .await?;
    Ok(())
}
