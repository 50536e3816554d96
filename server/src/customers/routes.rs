use axum::extract::State;
use axum::http::StatusCode;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::model::{CreateCustomerRequest, Customer, CustomerListParams, UpdateCustomerRequest};
use super::queries;
use crate::auth::CurrentUser;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::http::{IdsParams, Json, Page, PageParams, PageRequest, Path, Query};
use crate::live::LiveResource;
use crate::state::AppState;

pub fn routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_customers, create_customer))
        .routes(routes!(get_customer, update_customer, delete_customer))
}

/// Lists customers by name.
#[utoipa::path(
    get, path = "/customers", tag = "customers", params(CustomerListParams, IdsParams, PageParams),
    responses((status = 200, body = Page<Customer>))
)]
async fn list_customers(
    State(state): State<AppState>,
    user: CurrentUser,
    Query(params): Query<CustomerListParams>,
    Query(ids): Query<IdsParams>,
    page: PageRequest<(String, Uuid)>,
) -> ApiResult<Json<Page<Customer>>> {
    let ids = ids.parse()?;
    let mut connection = state.pool.acquire().await?;
    let customers = queries::list_customers(
        &mut connection,
        user.company_id,
        params.deleted,
        ids.as_deref(),
        &page,
    )
    .await?;
    Ok(Json(page.build_page(customers, |customer| {
        (customer.name.clone(), customer.id)
    })))
}

/// Creates a customer.
#[utoipa::path(
    post, path = "/customers", tag = "customers", request_body = CreateCustomerRequest,
    responses((status = 201, body = Customer))
)]
async fn create_customer(
    State(state): State<AppState>,
    user: CurrentUser,
    Json(request): Json<CreateCustomerRequest>,
) -> ApiResult<(StatusCode, Json<Customer>)> {
    let fields = request.validate()?;
    let mut connection = state.pool.acquire().await?;
    let customer = queries::save_customer(
        &mut connection,
        user.company_id,
        Uuid::now_v7(),
        &fields,
        state.clock.now(),
    )
    .await?;
    state
        .live
        .publish(user.company_id, LiveResource::Customers, [customer.id]);
    Ok((StatusCode::CREATED, Json(customer)))
}

/// Returns a customer that is not deleted.
#[utoipa::path(
    get, path = "/customers/{id}", tag = "customers", params(("id" = Uuid, Path)),
    responses((status = 200, body = Customer))
)]
async fn get_customer(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Customer>> {
    let customer =
        queries::find_customer(&mut *state.pool.acquire().await?, user.company_id, id).await?;
    customer
        .filter(|customer| !customer.deleted)
        .map(Json)
        .ok_or_else(|| ApiError::not_found("customer", id))
}

/// Edits a customer.
#[utoipa::path(
    patch, path = "/customers/{id}", tag = "customers", params(("id" = Uuid, Path)),
    request_body = UpdateCustomerRequest, responses((status = 200, body = Customer))
)]
async fn update_customer(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(id): Path<Uuid>,
    Json(request): Json<UpdateCustomerRequest>,
) -> ApiResult<Json<Customer>> {
    let mut transaction = state.pool.begin().await?;
    if !queries::lock_customer(&mut transaction, user.company_id, id).await? {
        return Err(ApiError::not_found("customer", id));
    }
    let current = queries::require_customer(&mut transaction, user.company_id, id).await?;
    let fields = request.merge_with(current).validate()?;
    let customer = queries::save_customer(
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
        .publish(user.company_id, LiveResource::Customers, [id]);
    Ok(Json(customer))
}

/// Hides a customer that has no traps, with its sites. Its visits and log entries remain.
#[utoipa::path(
    delete, path = "/customers/{id}", tag = "customers", params(("id" = Uuid, Path)), responses((status = 204))
)]
async fn delete_customer(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    let mut transaction = state.pool.begin().await?;
    if !queries::lock_customer(&mut transaction, user.company_id, id).await? {
        return Err(ApiError::not_found("customer", id));
    }
    let trap_count = queries::count_traps(&mut transaction, id).await?;
    if trap_count > 0 {
        let message =
            format!("customer {id} cannot be deleted while it has traps (it has {trap_count})");
        return Err(ApiError::new(ErrorCode::CustomerHasTraps, message));
    }
    let site_ids = queries::delete_customer(&mut transaction, id, state.clock.now()).await?;
    transaction.commit().await?;
    state
        .live
        .publish(user.company_id, LiveResource::Customers, [id]);
    state
        .live
        .publish(user.company_id, LiveResource::Sites, site_ids);
    Ok(StatusCode::NO_CONTENT)
}
