use axum::extract::State;
use axum::http::StatusCode;
use chrono::TimeDelta;
use sqlx::{Postgres, Transaction};
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::model::{CreateInviteRequest, Invite};
use super::queries;
use crate::auth::throttle::Throttle;
use crate::auth::{CurrentUser, Owner};
use crate::delivery::enqueue_invite;
use crate::error::{ApiResult, ErrorBody};
use crate::http::{Json, Page, PageParams, PageRequest, Path, Validator};
use crate::live::LiveResource;
use crate::state::AppState;

const MAILS_PER_COMPANY: Throttle = Throttle {
    scope: "invite mails per company",
    max_attempts: 100,
    window: TimeDelta::days(1),
};
const MAILS_PER_ADDRESS: Throttle = Throttle {
    scope: "invite mails per address",
    max_attempts: 5,
    window: TimeDelta::hours(1),
};

pub fn routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_invites, create_invite))
        .routes(routes!(resend_invite))
        .routes(routes!(revoke_invite))
}

/// Lists pending and expired invites, newest first.
#[utoipa::path(get, path = "/invites", tag = "invites", params(PageParams), responses((status = 200, body = Page<Invite>)))]
async fn list_invites(
    State(state): State<AppState>,
    user: CurrentUser,
    page: PageRequest<Uuid>,
) -> ApiResult<Json<Page<Invite>>> {
    let invites =
        queries::list_invites(&state.pool, user.company_id, &page, state.clock.now()).await?;
    Ok(Json(page.build_page(invites, |invite| invite.id)))
}

/// Invites an address to join as a technician.
#[utoipa::path(post, path = "/invites", tag = "invites", request_body = CreateInviteRequest,
    responses((status = 201, body = Invite), (status = 403, body = ErrorBody)))]
async fn create_invite(
    State(state): State<AppState>,
    Owner(owner): Owner,
    Json(request): Json<CreateInviteRequest>,
) -> ApiResult<(StatusCode, Json<Invite>)> {
    let mut validator = Validator::default();
    let email = validator.require_email("email", &request.email);
    validator.finish()?;

    let mut transaction = state.pool.begin().await?;
    let invite =
        queries::insert_invite(&mut transaction, &owner, &email, state.clock.now()).await?;
    commit_with_mail(&state, transaction, &invite).await?;
    Ok((StatusCode::CREATED, Json(invite)))
}

/// Mails an invite again and restarts its 7 days.
#[utoipa::path(post, path = "/invites/{id}/resend", tag = "invites", params(("id" = Uuid, Path)),
    responses((status = 200, body = Invite), (status = 403, body = ErrorBody)))]
async fn resend_invite(
    State(state): State<AppState>,
    Owner(owner): Owner,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Invite>> {
    let mut transaction = state.pool.begin().await?;
    let invite = queries::renew_invite(&mut transaction, &owner, id, state.clock.now()).await?;
    commit_with_mail(&state, transaction, &invite).await?;
    Ok(Json(invite))
}

/// Revokes an invite.
#[utoipa::path(delete, path = "/invites/{id}", tag = "invites", params(("id" = Uuid, Path)),
    responses((status = 204), (status = 403, body = ErrorBody)))]
async fn revoke_invite(
    State(state): State<AppState>,
    Owner(owner): Owner,
    Path(id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    queries::revoke_invite(&state.pool, owner.company_id, id).await?;
    state
        .live
        .publish_all(owner.company_id, LiveResource::Invites);
    Ok(StatusCode::NO_CONTENT)
}

/// Commits `invite` together with its queued mail, or neither.
async fn commit_with_mail(
    state: &AppState,
    mut transaction: Transaction<'_, Postgres>,
    invite: &Invite,
) -> ApiResult<()> {
    let now = state.clock.now();
    queries::reject_registered_address(&mut transaction, invite.company_id, &invite.email).await?;
    MAILS_PER_COMPANY
        .count_attempt(&mut transaction, &invite.company_id.to_string(), now)
        .await?;
    MAILS_PER_ADDRESS
        .count_attempt(&mut transaction, &invite.email, now)
        .await?;
    enqueue_invite(&mut transaction, invite.company_id, invite.id, now).await?;
    transaction.commit().await?;

    state.delivery.wake_workers();
    state
        .live
        .publish_all(invite.company_id, LiveResource::Invites);
    Ok(())
}
