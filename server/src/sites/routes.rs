use axum::extract::State;
use axum::http::StatusCode;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::model::{CreateSiteRequest, Site, SiteListParams, UpdateSiteRequest};
use super::queries;
use crate::auth::CurrentUser;
use crate::customers::queries::lock_customer;
use crate::database::collect_column;
use crate::error::{ApiError, ApiResult};
use crate::http::{IdsParams, Json, Page, PageParams, PageRequest, Path, Query};
use crate::live::LiveResource;
use crate::log::model::LogDetails;
use crate::log::{NewLogEntry, append_entries};
use crate::state::AppState;
use crate::traps::snapshot::load_snapshots;

pub fn routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_sites, create_site))
        .routes(routes!(update_site, delete_site))
}

/// Lists sites by name.
#[utoipa::path(
    get, path = "/sites", tag = "sites", params(SiteListParams, IdsParams, PageParams),
    responses((status = 200, body = Page<Site>))
)]
async fn list_sites(
    State(state): State<AppState>,
    user: CurrentUser,
    Query(params): Query<SiteListParams>,
    Query(ids): Query<IdsParams>,
    page: PageRequest<(String, Uuid)>,
) -> ApiResult<Json<Page<Site>>> {
    let ids = ids.parse()?;
    let mut connection = state.pool.acquire().await?;
    let sites = queries::list_sites(
        &mut connection,
        user.company_id,
        &params,
        ids.as_deref(),
        &page,
    )
    .await?;
    Ok(Json(
        page.build_page(sites, |site| (site.name.clone(), site.id)),
    ))
}

/// Creates a site of a customer.
#[utoipa::path(
    post, path = "/sites", tag = "sites", request_body = CreateSiteRequest, responses((status = 201, body = Site))
)]
async fn create_site(
    State(state): State<AppState>,
    user: CurrentUser,
    Json(request): Json<CreateSiteRequest>,
) -> ApiResult<(StatusCode, Json<Site>)> {
    let fields = request.validate()?;
    let mut transaction = state.pool.begin().await?;
    if !lock_customer(&mut transaction, user.company_id, fields.customer_id).await? {
        return Err(ApiError::reference_not_found(
            "customer",
            "customerId",
            fields.customer_id,
        ));
    }
    let site = queries::save_site(
        &mut transaction,
        user.company_id,
        Uuid::now_v7(),
        &fields,
        state.clock.now(),
    )
    .await?;
    transaction.commit().await?;
    state
        .live
        .publish(user.company_id, LiveResource::Sites, [site.id]);
    Ok((StatusCode::CREATED, Json(site)))
}

/// Edits a site.
#[utoipa::path(
    patch, path = "/sites/{id}", tag = "sites", params(("id" = Uuid, Path)), request_body = UpdateSiteRequest,
    responses((status = 200, body = Site))
)]
async fn update_site(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(id): Path<Uuid>,
    Json(request): Json<UpdateSiteRequest>,
) -> ApiResult<Json<Site>> {
    let mut transaction = state.pool.begin().await?;
    let current = queries::lock_site(&mut transaction, user.company_id, id).await?;
    let fields = request.merge_with(current).validate()?;
    let site = queries::save_site(
        &mut transaction,
        user.company_id,
        id,
        &fields,
        state.clock.now(),
    )
    .await?;
    transaction.commit().await?;
    state
        .live
        .publish(user.company_id, LiveResource::Sites, [id]);
    Ok(Json(site))
}

/// Hides a site. Its traps stay with the customer, without a site, and its log entries remain.
#[utoipa::path(delete, path = "/sites/{id}", tag = "sites", params(("id" = Uuid, Path)), responses((status = 204)))]
async fn delete_site(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    let now = state.clock.now();
    let mut transaction = state.pool.begin().await?;
    let site = queries::lock_site(&mut transaction, user.company_id, id).await?;
    let trap_ids = queries::delete_site(&mut transaction, &site, now).await?;
    let traps = load_snapshots(&mut transaction, &trap_ids).await?;
    let entries = collect_column(&traps, |trap| {
        NewLogEntry::for_trap(trap, now, LogDetails::TrapUpdated, "updated")
            .with_detail(format!("Its site, {}, was deleted", site.name))
            .with_user(&user)
    });
    append_entries(&mut transaction, &entries, now).await?;
    transaction.commit().await?;

    state
        .live
        .publish(user.company_id, LiveResource::Sites, [id]);
    state
        .live
        .publish(user.company_id, LiveResource::Traps, trap_ids);
    state.live.publish_all(user.company_id, LiveResource::Log);
    Ok(StatusCode::NO_CONTENT)
}
