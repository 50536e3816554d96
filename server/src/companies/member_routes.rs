use axum::extract::State;
use axum::http::StatusCode;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::model::{Member, UpdateMemberRequest, UpdateUserRequest};
use super::queries;
use crate::auth::{CurrentUser, Owner};
use crate::error::{ApiError, ApiResult, ErrorBody, ErrorCode};
use crate::http::{Json, Page, PageParams, PageRequest, Path};
use crate::live::LiveResource;
use crate::state::AppState;

pub fn routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_members))
        .routes(routes!(update_member, remove_member))
}

/// Lists the company's members by name.
#[utoipa::path(get, path = "/members", tag = "company", params(PageParams), responses((status = 200, body = Page<Member>)))]
async fn list_members(
    State(state): State<AppState>,
    user: CurrentUser,
    page: PageRequest<(String, Uuid)>,
) -> ApiResult<Json<Page<Member>>> {
    let members = queries::list_members(&state.pool, user.company_id, &page).await?;
    Ok(Json(page.build_page(members, |member| {
        (member.name.clone(), member.id)
    })))
}

/// Sets a member's e-mail alerts.
#[utoipa::path(patch, path = "/members/{id}", tag = "company", params(("id" = Uuid, Path)),
    request_body = UpdateMemberRequest,
    responses((status = 200, body = Member), (status = 403, body = ErrorBody)))]
async fn update_member(
    State(state): State<AppState>,
    Owner(owner): Owner,
    Path(id): Path<Uuid>,
    Json(request): Json<UpdateMemberRequest>,
) -> ApiResult<Json<Member>> {
    let changes = UpdateUserRequest::from(request).normalize()?;
    let member = queries::update_user(&state.pool, owner.company_id, id, changes).await?;
    state
        .live
        .publish_all(owner.company_id, LiveResource::Members);
    Ok(Json(member))
}

/// Deletes a technician's account and ends their sessions. The log keeps their name.
#[utoipa::path(delete, path = "/members/{id}", tag = "company", params(("id" = Uuid, Path)),
    responses((status = 204), (status = 403, body = ErrorBody)))]
async fn remove_member(
    State(state): State<AppState>,
    Owner(owner): Owner,
    Path(id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    if id == owner.id {
        return Err(ApiError::new(
            ErrorCode::Invalid,
            "id names the owner, who leaves with DELETE /me",
        ));
    }
    queries::delete_technician(&state.pool, owner.company_id, id).await?;
    state.live.revalidate_sessions(owner.company_id);
    state
        .live
        .publish_all(owner.company_id, LiveResource::Members);
    Ok(StatusCode::NO_CONTENT)
}
