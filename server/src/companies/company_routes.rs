use std::ops::RangeInclusive;

use axum::extract::State;
use axum::http::StatusCode;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use super::model::{Company, TransferOwnershipRequest, UpdateCompanyRequest};
use super::queries;
use crate::auth::{CurrentUser, Owner};
use crate::error::{ApiResult, ErrorBody};
use crate::http::{Json, MAX_TEXT_LENGTH, Validator};
use crate::live::LiveResource;
use crate::state::AppState;

const SIGNAL_TIMEOUT_MINUTES: RangeInclusive<i32> = 15..=1_440;

pub fn routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(get_company, update_company))
        .routes(routes!(transfer_ownership))
}

/// Returns the user's company.
#[utoipa::path(get, path = "/company", tag = "company", responses((status = 200, body = Company)))]
async fn get_company(State(state): State<AppState>, user: CurrentUser) -> ApiResult<Json<Company>> {
    Ok(Json(
        queries::get_company(&state, &state.pool, user.company_id).await?,
    ))
}

/// Changes the company's name or signal timeout.
#[utoipa::path(patch, path = "/company", tag = "company", request_body = UpdateCompanyRequest,
    responses((status = 200, body = Company), (status = 403, body = ErrorBody)))]
async fn update_company(
    State(state): State<AppState>,
    Owner(owner): Owner,
    Json(request): Json<UpdateCompanyRequest>,
) -> ApiResult<Json<Company>> {
    let mut validator = Validator::default();
    let name = request
        .name
        .map(|name| validator.require_text("name", &name, MAX_TEXT_LENGTH));
    let signal_timeout_min = request
        .signal_timeout_min
        .map(|minutes| validator.check_range("signalTimeoutMin", minutes, SIGNAL_TIMEOUT_MINUTES));
    validator.finish()?;

    queries::update_company(&state.pool, owner.company_id, name, signal_timeout_min).await?;
    state
        .live
        .publish_all(owner.company_id, LiveResource::Company);
    get_company(State(state), owner).await
}

/// Makes another member the owner, and the caller a technician.
#[utoipa::path(put, path = "/company/owner", tag = "company", request_body = TransferOwnershipRequest,
    responses((status = 204), (status = 403, body = ErrorBody)))]
async fn transfer_ownership(
    State(state): State<AppState>,
    Owner(owner): Owner,
    Json(request): Json<TransferOwnershipRequest>,
) -> ApiResult<StatusCode> {
    let mut transaction = state.pool.begin().await?;
    queries::transfer_ownership(&mut transaction, &owner, request.user_id).await?;
    transaction.commit().await?;
    state
        .live
        .publish_all(owner.company_id, LiveResource::Members);
    Ok(StatusCode::NO_CONTENT)
}
