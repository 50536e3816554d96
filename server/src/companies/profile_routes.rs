use axum::extract::State;
use axum::http::StatusCode;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use super::model::{UpdateUserRequest, User};
use super::queries;
use crate::auth::CurrentUser;
use crate::error::ApiResult;
use crate::http::Json;
use crate::live::LiveResource;
use crate::state::AppState;

pub fn routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(get_profile, update_profile, delete_account))
}

/// Returns the signed-in user.
#[utoipa::path(get, path = "/me", tag = "profile", responses((status = 200, body = User)))]
async fn get_profile(State(state): State<AppState>, user: CurrentUser) -> ApiResult<Json<User>> {
    queries::get_user(&state.pool, user.id, state.clock.now())
        .await
        .map(Json)
}

/// Changes the user's name or notification settings.
#[utoipa::path(patch, path = "/me", tag = "profile", request_body = UpdateUserRequest, responses((status = 200, body = User)))]
async fn update_profile(
    State(state): State<AppState>,
    user: CurrentUser,
    Json(request): Json<UpdateUserRequest>,
) -> ApiResult<Json<User>> {
    queries::update_user(&state.pool, user.company_id, user.id, request.normalize()?).await?;
    state
        .live
        .publish_all(user.company_id, LiveResource::Members);
    get_profile(State(state), user).await
}

/// Deletes the user's account.
///
/// The log keeps their name. An owner must be the company's last member.
#[utoipa::path(delete, path = "/me", tag = "profile", responses((status = 204)))]
async fn delete_account(State(state): State<AppState>, user: CurrentUser) -> ApiResult<StatusCode> {
    let mut transaction = state.pool.begin().await?;
    queries::delete_account(&mut transaction, &user).await?;
    transaction.commit().await?;
    state.live.revalidate_sessions(user.company_id);
    state
        .live
        .publish_all(user.company_id, LiveResource::Members);
    Ok(StatusCode::NO_CONTENT)
}
