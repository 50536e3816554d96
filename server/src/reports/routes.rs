use axum::extract::State;
use sqlx::PgConnection;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::assemble::assemble_report;
use super::model::CustomerReport;
use super::queries;
use super::scope::ReportParams;
use crate::auth::CurrentUser;
use crate::customers::model::Customer;
use crate::customers::queries::require_customer;
use crate::database::begin_snapshot;
use crate::error::{ApiError, ApiResult};
use crate::http::{Json, Path, Query};
use crate::sites::model::Site;
use crate::sites::queries::find_site;
use crate::state::AppState;

pub fn routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(get_customer_report))
}

/// Returns the figures for a period. A deleted customer or site can still be reported on.
#[utoipa::path(
    get, path = "/customers/{id}/report", tag = "reports", params(("id" = Uuid, Path), ReportParams),
    responses((status = 200, body = CustomerReport))
)]
async fn get_customer_report(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(id): Path<Uuid>,
    Query(params): Query<ReportParams>,
) -> ApiResult<Json<CustomerReport>> {
    let scope = params.parse(id)?;
    // One snapshot, so that the totals and the tables agree.
    let mut transaction = begin_snapshot(&state.pool).await?;
    let customer = require_customer(&mut transaction, user.company_id, id).await?;
    let site = match scope.site_id {
        Some(site_id) => Some(require_site(&mut transaction, &customer, site_id).await?),
        None => None,
    };
    let company_name = queries::get_company_name(&mut transaction, user.company_id).await?;
    let records = queries::load_records(&mut transaction, &scope).await?;
    transaction.commit().await?;
    Ok(Json(assemble_report(
        company_name,
        customer,
        site,
        &scope,
        records,
    )))
}

async fn require_site(
    connection: &mut PgConnection,
    customer: &Customer,
    site_id: Uuid,
) -> ApiResult<Site> {
    let site = find_site(connection, customer.company_id, site_id).await?;
    site.filter(|site| site.customer_id == customer.id)
        .ok_or_else(|| ApiError::reference_not_found("site", "siteId", site_id))
}
