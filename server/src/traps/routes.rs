use axum::extract::State;
use axum::http::StatusCode;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::counter_reset::{CounterResetRequest, reset_counter};
use super::events::{TrapEvent, list_events};
use super::model::{Position, Trap};
use super::queries::{TrapKey, TrapListParams, list_keys, require_row};
use super::requests::{CreateTrapBatchRequest, CreateTrapRequest, UpdateTrapRequest};
use super::response::{load_traps, require_trap};
use super::update::ChangedTraps;
use super::{create, update};
use crate::auth::CurrentUser;
use crate::database::begin_snapshot;
use crate::error::ApiResult;
use crate::http::{IdsParams, Json, Page, PageParams, PageRequest, Path, Query};
use crate::live::LiveResource;
use crate::state::AppState;

pub fn routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_traps, create_trap))
        .routes(routes!(create_trap_batch))
        .routes(routes!(get_trap, update_trap, delete_trap))
        .routes(routes!(set_trap_position))
        .routes(routes!(reset_trap_counter))
        .routes(routes!(list_trap_events))
}

/// Lists traps in the natural order of their labels.
#[utoipa::path(get, path = "/traps", tag = "traps", params(PageParams, IdsParams, TrapListParams),
    responses((status = 200, body = Page<Trap>)))]
async fn list_traps(
    State(state): State<AppState>,
    user: CurrentUser,
    page: PageRequest<TrapKey>,
    Query(ids): Query<IdsParams>,
    Query(params): Query<TrapListParams>,
) -> ApiResult<Json<Page<Trap>>> {
    let ids = ids.parse()?;
    let mut transaction = begin_snapshot(&state.pool).await?;
    let keys = list_keys(
        &mut transaction,
        user.company_id,
        &params,
        ids.as_deref(),
        &page,
    )
    .await?;
    let page = page.build_page(keys, Clone::clone).map(|(_, id)| id);
    let items = load_traps(
        &mut transaction,
        user.company_id,
        &page.items,
        state.clock.now(),
    )
    .await?;
    transaction.commit().await?;
    Ok(Json(Page {
        items,
        next_cursor: page.next_cursor,
    }))
}

/// Creates a trap. 409: `label_taken`, or `hardware_id_taken` with `conflictingTrapId`.
#[utoipa::path(post, path = "/traps", tag = "traps", responses((status = 201, body = Trap)))]
async fn create_trap(
    State(state): State<AppState>,
    user: CurrentUser,
    Json(request): Json<CreateTrapRequest>,
) -> ApiResult<(StatusCode, Json<Trap>)> {
    let move_hardware_id = request.move_hardware_id;
    let fields = request.validate()?;
    let now = state.clock.now();
    let mut transaction = state.pool.begin().await?;
    let (id, changed) =
        create::create_trap(&mut transaction, &user, fields, move_hardware_id, now).await?;
    let trap = require_trap(&mut transaction, user.company_id, id, now).await?;
    transaction.commit().await?;
    announce_changes(&state, &user, changed);
    Ok((StatusCode::CREATED, Json(trap)))
}

/// Creates one trap per label, all or none. 409: `label_taken`.
#[utoipa::path(post, path = "/traps/batch", tag = "traps", responses((status = 201, body = Page<Trap>)))]
async fn create_trap_batch(
    State(state): State<AppState>,
    user: CurrentUser,
    Json(request): Json<CreateTrapBatchRequest>,
) -> ApiResult<(StatusCode, Json<Page<Trap>>)> {
    let fields = request.validate()?;
    let now = state.clock.now();
    let mut transaction = state.pool.begin().await?;
    let ids = create::create_trap_batch(&mut transaction, &user, &fields, now).await?;
    let traps = load_traps(&mut transaction, user.company_id, &ids, now).await?;
    transaction.commit().await?;
    announce_changes(&state, &user, ids.into());
    Ok((StatusCode::CREATED, Json(Page::complete(traps))))
}

/// Returns a trap that is not deleted.
#[utoipa::path(get, path = "/traps/{id}", tag = "traps", params(("id" = Uuid, Path)),
    responses((status = 200, body = Trap)))]
async fn get_trap(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Trap>> {
    let mut connection = state.pool.acquire().await?;
    Ok(Json(
        require_trap(&mut connection, user.company_id, id, state.clock.now()).await?,
    ))
}

/// Edits a trap. 409: `label_taken`, or `hardware_id_taken` with `conflictingTrapId`.
#[utoipa::path(patch, path = "/traps/{id}", tag = "traps", params(("id" = Uuid, Path)),
    responses((status = 200, body = Trap)))]
async fn update_trap(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(id): Path<Uuid>,
    Json(request): Json<UpdateTrapRequest>,
) -> ApiResult<Json<Trap>> {
    let patch = request.validate()?;
    let now = state.clock.now();
    let mut transaction = state.pool.begin().await?;
    let changed = update::update_trap(&mut transaction, &user, id, patch, now).await?;
    let trap = require_trap(&mut transaction, user.company_id, id, now).await?;
    transaction.commit().await?;
    announce_changes(&state, &user, changed);
    Ok(Json(trap))
}

/// Moves a trap and logs the old and new coordinates.
#[utoipa::path(put, path = "/traps/{id}/position", tag = "traps", params(("id" = Uuid, Path)),
    responses((status = 200, body = Trap)))]
async fn set_trap_position(
    state: State<AppState>,
    user: CurrentUser,
    Path(id): Path<Uuid>,
    Json(position): Json<Position>,
) -> ApiResult<Json<Trap>> {
    update_trap(state, user, Path(id), Json(position.into())).await
}

/// Hides a trap and frees its label and hardware ID. Its log entries stay.
#[utoipa::path(delete, path = "/traps/{id}", tag = "traps", params(("id" = Uuid, Path)), responses((status = 204)))]
async fn delete_trap(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    let mut transaction = state.pool.begin().await?;
    update::delete_trap(&mut transaction, &user, id, state.clock.now()).await?;
    transaction.commit().await?;
    announce_changes(&state, &user, vec![id].into());
    Ok(StatusCode::NO_CONTENT)
}

/// Sets the counter to 0, once per `clientId`, and logs the reason and the previous value.
#[utoipa::path(post, path = "/traps/{id}/counter-reset", tag = "traps", params(("id" = Uuid, Path)),
    responses((status = 200, body = Trap)))]
async fn reset_trap_counter(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(id): Path<Uuid>,
    Json(request): Json<CounterResetRequest>,
) -> ApiResult<Json<Trap>> {
    let now = state.clock.now();
    let mut transaction = state.pool.begin().await?;
    reset_counter(&mut transaction, &user, id, request, now).await?;
    let trap = require_trap(&mut transaction, user.company_id, id, now).await?;
    transaction.commit().await?;
    announce_changes(&state, &user, vec![id].into());
    Ok(Json(trap))
}

/// Lists a trap's raw events, last received first.
#[utoipa::path(get, path = "/traps/{id}/events", tag = "traps", params(("id" = Uuid, Path), PageParams),
    responses((status = 200, body = Page<TrapEvent>)))]
async fn list_trap_events(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(id): Path<Uuid>,
    page: PageRequest<Uuid>,
) -> ApiResult<Json<Page<TrapEvent>>> {
    let mut connection = state.pool.acquire().await?;
    require_row(&mut connection, user.company_id, id).await?;
    Ok(Json(list_events(&mut connection, id, &page).await?))
}

fn announce_changes(state: &AppState, user: &CurrentUser, changed: ChangedTraps) {
    state
        .live
        .publish(user.company_id, LiveResource::Traps, changed.trap_ids);
    state.live.publish_all(user.company_id, LiveResource::Log);
    if changed.quarantine_changed {
        state
            .live
            .publish_all(user.company_id, LiveResource::QuarantinedDevices);
    }
}
