use axum::extract::State;
use axum::http::StatusCode;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::create::{self, CreateOutcome};
use super::model::{CreateVisitRequest, Visit, VisitListParams, VoidVisitRequest};
use super::queries::{self, VisitKey};
use super::validation::validate_visit;
use super::void;
use crate::auth::CurrentUser;
use crate::database::begin_snapshot;
use crate::error::ApiResult;
use crate::http::{
    IdsParams, Json, MAX_TEXT_LENGTH, Page, PageParams, PageRequest, Path, Query, Validator,
};
use crate::live::LiveResource;
use crate::state::AppState;

pub fn routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_visits, create_visit))
        .routes(routes!(get_visit))
        .routes(routes!(void_visit))
}

/// Lists visits by visit time, newest first, void ones included.
#[utoipa::path(
    get, path = "/visits", tag = "visits", params(VisitListParams, IdsParams, PageParams),
    responses((status = 200, body = Page<Visit>))
)]
async fn list_visits(
    State(state): State<AppState>,
    user: CurrentUser,
    Query(params): Query<VisitListParams>,
    Query(ids): Query<IdsParams>,
    page: PageRequest<VisitKey>,
) -> ApiResult<Json<Page<Visit>>> {
    let ids = ids.parse()?;
    let limit = page.get_fetch_limit();
    let mut transaction = begin_snapshot(&state.pool).await?;
    let visits = queries::list_visits(
        &mut transaction,
        user.company_id,
        &params,
        ids.as_deref(),
        page.after,
        limit,
    )
    .await?;
    transaction.commit().await?;
    Ok(Json(page.build_page(visits, |visit| {
        (visit.header.at, visit.header.id)
    })))
}

/// Records a visit, once per `clientId`.
#[utoipa::path(
    post, path = "/visits", tag = "visits", request_body = CreateVisitRequest,
    responses(
        (status = 201, body = Visit),
        (status = 200, body = Visit, description = "The visit that is already stored under this `clientId`"),
    )
)]
async fn create_visit(
    State(state): State<AppState>,
    user: CurrentUser,
    Json(request): Json<CreateVisitRequest>,
) -> ApiResult<(StatusCode, Json<Visit>)> {
    let now = state.clock.now();
    let new_visit = validate_visit(request, now)?;
    let mut transaction = state.pool.begin().await?;
    let outcome = create::create_visit(&mut transaction, &user, &new_visit, now).await?;
    transaction.commit().await?;
    match outcome {
        CreateOutcome::Repeated(visit) => Ok((StatusCode::OK, Json(visit))),
        CreateOutcome::Created(visit) => {
            announce_visit(&state, &visit);
            Ok((StatusCode::CREATED, Json(visit)))
        }
    }
}

/// Returns a visit, void or not.
#[utoipa::path(
    get, path = "/visits/{id}", tag = "visits", params(("id" = Uuid, Path)), responses((status = 200, body = Visit))
)]
async fn get_visit(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Visit>> {
    queries::require_visit(&mut *state.pool.acquire().await?, user.company_id, id)
        .await
        .map(Json)
}

/// Voids a visit, as its author or the owner. It stays visible and no longer counts.
#[utoipa::path(
    post, path = "/visits/{id}/void", tag = "visits", params(("id" = Uuid, Path)), request_body = VoidVisitRequest,
    responses((status = 200, body = Visit))
)]
async fn void_visit(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(id): Path<Uuid>,
    Json(request): Json<VoidVisitRequest>,
) -> ApiResult<Json<Visit>> {
    let mut validator = Validator::default();
    let reason = validator.require_text("reason", &request.reason, MAX_TEXT_LENGTH);
    validator.finish()?;

    let mut transaction = state.pool.begin().await?;
    let visit = void::void_visit(&mut transaction, &user, id, reason, state.clock.now()).await?;
    transaction.commit().await?;
    announce_visit(&state, &visit);
    Ok(Json(visit))
}

fn announce_visit(state: &AppState, visit: &Visit) {
    let company_id = visit.header.company_id;
    state
        .live
        .publish(company_id, LiveResource::Visits, [visit.header.id]);
    state.live.publish(
        company_id,
        LiveResource::Traps,
        visit.trap_ids.iter().copied(),
    );
    state.live.publish_all(company_id, LiveResource::Log);
}
