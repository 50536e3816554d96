use axum::extract::State;
use axum::http::header;
use axum::response::IntoResponse;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use super::export::stream_csv;
use super::filter::LogParams;
use super::model::LogEntry;
use super::queries::{LogKey, list_entries};
use crate::auth::CurrentUser;
use crate::error::ApiResult;
use crate::http::{Json, Page, PageParams, PageRequest, Query};
use crate::state::AppState;

pub fn routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_log_entries))
        .routes(routes!(export_log))
}

/// Lists the entries that match every filter, newest first.
#[utoipa::path(
    get, path = "/log", tag = "log", params(LogParams, PageParams), responses((status = 200, body = Page<LogEntry>))
)]
async fn list_log_entries(
    State(state): State<AppState>,
    user: CurrentUser,
    Query(params): Query<LogParams>,
    page: PageRequest<LogKey>,
) -> ApiResult<Json<Page<LogEntry>>> {
    let filter = params.parse(user.company_id)?;
    let entries = list_entries(&state.pool, &filter, page.after, page.get_fetch_limit()).await?;
    Ok(Json(page.build_page(entries, |entry| (entry.at, entry.id))))
}

/// Streams every matching entry as CSV, newest first, with times in `timeZone`.
#[utoipa::path(
    get, path = "/log/export", tag = "log", params(LogParams),
    responses((status = 200, body = String, content_type = "text/csv"))
)]
async fn export_log(
    State(state): State<AppState>,
    user: CurrentUser,
    Query(params): Query<LogParams>,
) -> ApiResult<impl IntoResponse> {
    let headers = [
        (header::CONTENT_TYPE, "text/csv; charset=utf-8"),
        (
            header::CONTENT_DISPOSITION,
            "attachment; filename=\"trapward-log.csv\"",
        ),
    ];
    Ok((
        headers,
        stream_csv(state.pool.clone(), params.parse(user.company_id)?).await?,
    ))
}
