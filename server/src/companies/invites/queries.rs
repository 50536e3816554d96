use chrono::{DateTime, TimeDelta, Utc};
use sqlx::{PgConnection, PgExecutor};
use uuid::Uuid;

use super::model::{Invite, InviteOffer, InviteStatus};
use crate::auth::CurrentUser;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::http::{FieldErrorCode, PageRequest};

const INVITE_LIFETIME: TimeDelta = TimeDelta::days(7);
/// How long after its expiry an invite is still offered, so that the app can say why it does not
/// work.
const OFFER_RETENTION: TimeDelta = TimeDelta::days(30);

/// Lists pending and expired invites, newest first.
pub async fn list_invites(
    executor: impl PgExecutor<'_>,
    company_id: Uuid,
    page: &PageRequest<Uuid>,
    now: DateTime<Utc>,
) -> sqlx::Result<Vec<Invite>> {
    sqlx::query_as!(
        Invite,
        r#"SELECT id, company_id, email, get_invite_status(invites, $4) AS "status!: InviteStatus", expires_at, created_at
           FROM invites
           WHERE company_id = $1 AND status = 'pending' AND ($2::uuid IS NULL OR id < $2)
           ORDER BY id DESC
           LIMIT $3"#,
        company_id,
        page.after,
        page.get_fetch_limit(),
        now,
    )
    .fetch_all(executor)
    .await
}

/// Lists each company's latest invite to `email`, unless it was accepted or the address has an
/// account.
pub async fn list_invite_offers(
    executor: impl PgExecutor<'_>,
    email: &str,
    now: DateTime<Utc>,
) -> sqlx::Result<Vec<InviteOffer>> {
    let mut offers = sqlx::query_as!(
        InviteOffer,
        r#"SELECT DISTINCT ON (i.company_id)
                  i.id, c.name AS company_name, i.invited_by_name, get_invite_status(i, $2) AS "status!: InviteStatus"
           FROM invites i JOIN companies c ON c.id = i.company_id
           WHERE i.email = $1 AND i.expires_at > $3 AND NOT EXISTS (SELECT FROM users WHERE email = $1)
           ORDER BY i.company_id, i.id DESC"#,
        email,
        now,
        now - OFFER_RETENTION,
    )
    .fetch_all(executor)
    .await?;
    offers.retain(|offer| offer.status != InviteStatus::Accepted);
    Ok(offers)
}

/// Creates an invite, or renews the company's expired invite to `email`.
pub async fn insert_invite(
    connection: &mut PgConnection,
    owner: &CurrentUser,
    email: &str,
    now: DateTime<Utc>,
) -> ApiResult<Invite> {
    sqlx::query_as!(
        Invite,
        r#"INSERT INTO invites (id, company_id, email, invited_by_name, expires_at, created_at)
           VALUES ($1, $2, $3, $4, $5, $6)
           ON CONFLICT (company_id, email) WHERE status = 'pending' DO UPDATE
           SET invited_by_name = $4, expires_at = $5 WHERE get_invite_status(invites, $6) = 'expired'
           RETURNING id, company_id, email, status AS "status: InviteStatus", expires_at, created_at"#,
        Uuid::now_v7(),
        owner.company_id,
        email,
        owner.name,
        now + INVITE_LIFETIME,
        now,
    )
    .fetch_optional(connection)
    .await?
    .ok_or_else(|| {
        ApiError::new(ErrorCode::InvitePending, "email already has a pending invite")
            .with_field("email", FieldErrorCode::Duplicate)
    })
}

/// Restarts the lifetime of a pending or expired invite.
pub async fn renew_invite(
    connection: &mut PgConnection,
    owner: &CurrentUser,
    id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<Invite> {
    sqlx::query_as!(
        Invite,
        r#"UPDATE invites SET invited_by_name = $3, expires_at = $4
           WHERE company_id = $1 AND id = $2 AND status = 'pending'
           RETURNING id, company_id, email, status AS "status: InviteStatus", expires_at, created_at"#,
        owner.company_id,
        id,
        owner.name,
        now + INVITE_LIFETIME,
    )
    .fetch_optional(connection)
    .await?
    .ok_or_else(|| ApiError::not_found("open invite", id))
}

/// Fails if `email` has an account, because a user belongs to one company.
pub async fn reject_registered_address(
    connection: &mut PgConnection,
    company_id: Uuid,
    email: &str,
) -> ApiResult<()> {
    let error = match sqlx::query_scalar!("SELECT company_id FROM users WHERE email = $1", email)
        .fetch_optional(connection)
        .await?
    {
        None => return Ok(()),
        Some(id) if id == company_id => {
            ApiError::new(ErrorCode::AlreadyMember, "email belongs to a member")
        }
        Some(_) => ApiError::new(
            ErrorCode::EmailTaken,
            "email has an account in another company",
        ),
    };
    Err(error.with_field("email", FieldErrorCode::Taken))
}

/// Revoking an invite again changes nothing.
pub async fn revoke_invite(
    executor: impl PgExecutor<'_>,
    company_id: Uuid,
    id: Uuid,
) -> ApiResult<()> {
    sqlx::query_scalar!(
        "UPDATE invites SET status = 'revoked' WHERE company_id = $1 AND id = $2 AND status <> 'accepted' RETURNING id",
        company_id,
        id,
    )
    .fetch_optional(executor)
    .await?
    .map(drop)
    .ok_or_else(|| ApiError::not_found("open invite", id))
}

pub async fn revoke_pending_invites(
    executor: impl PgExecutor<'_>,
    company_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE invites SET status = 'revoked' WHERE company_id = $1 AND status = 'pending'",
        company_id
    )
    .execute(executor)
    .await?;
    Ok(())
}

/// Marks the invite to `proven_email` as accepted and returns its company's ID.
pub async fn accept_invite(
    connection: &mut PgConnection,
    id: Uuid,
    proven_email: &str,
    now: DateTime<Utc>,
) -> ApiResult<Uuid> {
    let invite = sqlx::query!(
        r#"SELECT company_id, get_invite_status(invites, $3) AS "status!: InviteStatus"
           FROM invites WHERE id = $1 AND email = $2 FOR NO KEY UPDATE"#,
        id,
        proven_email,
        now,
    )
    .fetch_optional(&mut *connection)
    .await?
    .ok_or_else(|| ApiError::not_found("invite", id))?;

    let (code, reason) = match invite.status {
        InviteStatus::Pending => {
            sqlx::query!("UPDATE invites SET status = 'accepted' WHERE id = $1", id)
                .execute(connection)
                .await?;
            return Ok(invite.company_id);
        }
        InviteStatus::Accepted => (ErrorCode::AlreadyMember, "was already accepted"),
        InviteStatus::Revoked => (ErrorCode::InviteRevoked, "was revoked"),
        InviteStatus::Expired => (ErrorCode::InviteExpired, "has expired"),
    };
    Err(ApiError::new(code, format!("invite {id} {reason}")))
}
