use axum::extract::State;
use axum::http::StatusCode;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::model::{CreateTrapTypeRequest, TrapType, UpdateTrapTypeRequest};
use super::queries;
use super::validation::validate_trap_type;
use crate::auth::{CurrentUser, Owner};
use crate::database::violates_constraint;
use crate::error::{ApiError, ApiResult, ErrorBody, ErrorCode};
use crate::http::{FieldErrorCode, IdsParams, Json, Page, PageParams, PageRequest, Path, Query};
use crate::live::LiveResource;
use crate::state::AppState;
use crate::traps::uplink_state::reconcile_uplink_state;

pub fn routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_trap_types, create_trap_type))
        .routes(routes!(update_trap_type))
}

/// Lists trap types in order of creation, archived ones included.
#[utoipa::path(
    get, path = "/trap-types", tag = "trapTypes", params(IdsParams, PageParams),
    responses((status = 200, body = Page<TrapType>))
)]
async fn list_trap_types(
    State(state): State<AppState>,
    user: CurrentUser,
    Query(ids): Query<IdsParams>,
    page: PageRequest<Uuid>,
) -> ApiResult<Json<Page<TrapType>>> {
    let ids = ids.parse()?;
    let limit = Some(page.get_fetch_limit());
    let mut connection = state.pool.acquire().await?;
    let trap_types = queries::list_trap_types(
        &mut connection,
        user.company_id,
        ids.as_deref(),
        page.after,
        limit,
    )
    .await?;
    Ok(Json(page.build_page(trap_types, |trap_type| trap_type.id)))
}

/// Creates a trap type.
#[utoipa::path(
    post, path = "/trap-types", tag = "trapTypes", request_body = CreateTrapTypeRequest,
    responses((status = 201, body = TrapType), (status = 403, body = ErrorBody))
)]
async fn create_trap_type(
    State(state): State<AppState>,
    Owner(user): Owner,
    Json(request): Json<CreateTrapTypeRequest>,
) -> ApiResult<(StatusCode, Json<TrapType>)> {
    let fields = validate_trap_type(request)?;
    let id = Uuid::now_v7();
    let mut connection = state.pool.acquire().await?;
    queries::save_trap_type(
        &mut connection,
        user.company_id,
        id,
        &fields,
        false,
        state.clock.now(),
    )
    .await
    .map_err(|error| map_save_error(error, &fields.name))?;
    state
        .live
        .publish(user.company_id, LiveResource::TrapTypes, [id]);
    Ok((
        StatusCode::CREATED,
        Json(queries::require_trap_type(&mut connection, user.company_id, id).await?),
    ))
}

/// Edits a trap type. A changed `uplinkMapping` clears the counter baselines of the type's traps.
#[utoipa::path(
    patch, path = "/trap-types/{id}", tag = "trapTypes", params(("id" = Uuid, Path)),
    request_body = UpdateTrapTypeRequest, responses((status = 200, body = TrapType), (status = 403, body = ErrorBody))
)]
async fn update_trap_type(
    State(state): State<AppState>,
    Owner(user): Owner,
    Path(id): Path<Uuid>,
    Json(request): Json<UpdateTrapTypeRequest>,
) -> ApiResult<Json<TrapType>> {
    let mut transaction = state.pool.begin().await?;
    let current = queries::lock_trap_type(&mut transaction, user.company_id, id).await?;
    let archived = request.archived.unwrap_or(current.archived);
    let fields = validate_trap_type(request.merge_with(&current))?;
    queries::save_trap_type(
        &mut transaction,
        user.company_id,
        id,
        &fields,
        archived,
        state.clock.now(),
    )
    .await
    .map_err(|error| map_save_error(error, &fields.name))?;
    let trap_ids = queries::list_trap_ids(&mut transaction, user.company_id, id).await?;
    reconcile_uplink_state(
        &mut transaction,
        &trap_ids,
        current.uplink_mapping.as_deref(),
        fields.uplink_mapping.as_ref(),
    )
    .await?;
    let trap_type = queries::require_trap_type(&mut transaction, user.company_id, id).await?;
    transaction.commit().await?;

    state
        .live
        .publish(user.company_id, LiveResource::TrapTypes, [id]);
    // A trap's service status derives from its type.
    state
        .live
        .publish(user.company_id, LiveResource::Traps, trap_ids);
    Ok(Json(trap_type))
}

fn map_save_error(error: sqlx::Error, name: &str) -> ApiError {
    if !violates_constraint(&error, "trap_types_name_key") {
        return error.into();
    }
    ApiError::new(
        ErrorCode::NameTaken,
        format!("another trap type has the name {name:?}"),
    )
    .with_field("name", FieldErrorCode::Taken)
}
