use axum::extract::State;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::model::{CustomerStatistics, StatisticsParams, TrapStatistics};
use super::queries;
use super::weeks::list_recent_weeks;
use crate::auth::CurrentUser;
use crate::calendar::parse_time_zone;
use crate::customers::queries::require_customer;
use crate::error::{ApiError, ApiResult};
use crate::http::{Json, Path, Query};
use crate::state::AppState;

pub fn routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(get_trap_statistics))
        .routes(routes!(get_customer_statistics))
}

/// Counts a trap's activations per week.
#[utoipa::path(
    get, path = "/traps/{id}/statistics", tag = "statistics", params(("id" = Uuid, Path), StatisticsParams),
    responses((status = 200, body = TrapStatistics))
)]
async fn get_trap_statistics(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(id): Path<Uuid>,
    Query(params): Query<StatisticsParams>,
) -> ApiResult<Json<TrapStatistics>> {
    let weeks = list_recent_weeks(
        state.clock.now(),
        parse_time_zone(params.time_zone.as_deref())?,
    );
    let mut connection = state.pool.acquire().await?;
    if !queries::has_trap(&mut connection, user.company_id, id).await? {
        return Err(ApiError::not_found("trap", id));
    }
    Ok(Json(TrapStatistics {
        weeks: queries::count_weekly_activations(&mut connection, &[id], None, &weeks).await?,
    }))
}

/// Counts a customer's activations per week, and lists its most active traps.
#[utoipa::path(
    get, path = "/customers/{id}/statistics", tag = "statistics", params(("id" = Uuid, Path), StatisticsParams),
    responses((status = 200, body = CustomerStatistics))
)]
async fn get_customer_statistics(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(id): Path<Uuid>,
    Query(params): Query<StatisticsParams>,
) -> ApiResult<Json<CustomerStatistics>> {
    let weeks = list_recent_weeks(
        state.clock.now(),
        parse_time_zone(params.time_zone.as_deref())?,
    );
    let mut connection = state.pool.acquire().await?;
    require_customer(&mut connection, user.company_id, id).await?;
    let trap_ids = queries::list_assigned_trap_ids(&mut connection, id).await?;
    Ok(Json(CustomerStatistics {
        weeks: queries::count_weekly_activations(&mut connection, &trap_ids, Some(id), &weeks)
            .await?,
        most_active_traps: queries::list_most_active_traps(&mut connection, id, weeks[0].start)
            .await?,
    }))
}
