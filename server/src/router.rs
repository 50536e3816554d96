use std::time::Duration;

use axum::Router;
use axum::extract::Request;
use axum::http::{HeaderValue, Method, StatusCode, Uri, header};
use axum::middleware::map_response;
use axum::response::{IntoResponse, Response};
use tower_http::compression::{CompressionLayer, CompressionLevel, predicate::SizeAbove};
use tower_http::cors::{Any, CorsLayer};
use tower_http::set_header::SetResponseHeaderLayer;
use tower_http::timeout::TimeoutLayer;
use tower_http::trace::TraceLayer;
use utoipa::OpenApi;
use utoipa_axum::router::OpenApiRouter;

use crate::error::{ApiError, ErrorCode};
use crate::openapi::{BaseDocument, complete_document};
use crate::state::AppState;

/// Limits the time until the response starts, not a streamed body or a WebSocket.
const REQUEST_TIMEOUT: Duration = Duration::from_secs(30);
const MIN_COMPRESSED_BYTES: u16 = 4_096;

fn collect_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::with_openapi(BaseDocument::openapi())
        .merge(crate::health::routes())
        .merge(crate::auth::routes())
        .merge(crate::companies::routes())
        .merge(crate::customers::routes())
        .merge(crate::sites::routes())
        .merge(crate::trap_types::routes())
        .merge(crate::traps::routes())
        .merge(crate::gateway::routes())
        .merge(crate::notifications::routes())
        .merge(crate::delivery::routes())
        .merge(crate::visits::routes())
        .merge(crate::log::routes())
        .merge(crate::reports::routes())
        .merge(crate::statistics::routes())
        .merge(crate::live::routes())
}

pub fn build_openapi() -> utoipa::openapi::OpenApi {
    complete_document(collect_routes().into_openapi())
}

pub fn build_router(state: AppState) -> Router {
    let cors = CorsLayer::new()
        .allow_origin(state.config.cors_allowed_origins.clone())
        .allow_methods(Any)
        .allow_headers([header::AUTHORIZATION, header::CONTENT_TYPE])
        .expose_headers([header::RETRY_AFTER, header::CONTENT_DISPOSITION])
        .max_age(Duration::from_secs(3_600));
    let compression = CompressionLayer::new()
        .quality(CompressionLevel::Fastest)
        .compress_when(SizeAbove::new(MIN_COMPRESSED_BYTES.into()));
    // iOS would otherwise keep responses in a disk cache that outlives the session.
    let cache_control = SetResponseHeaderLayer::overriding(
        header::CACHE_CONTROL,
        HeaderValue::from_static("no-store"),
    );
    // The span leaves out the query string and headers, which can hold personal data and
    // credentials.
    let trace = TraceLayer::new_for_http().make_span_with(
        |request: &Request| tracing::info_span!("request", method = %request.method(), path = request.uri().path()),
    );

    Router::from(collect_routes())
        .fallback(reject_unknown_path)
        .method_not_allowed_fallback(reject_unknown_method)
        .layer(TimeoutLayer::with_status_code(
            StatusCode::REQUEST_TIMEOUT,
            REQUEST_TIMEOUT,
        ))
        .layer(map_response(describe_timeout))
        .layer(cache_control)
        .layer(compression)
        .layer(cors)
        .layer(trace)
        .with_state(state)
}

async fn reject_unknown_path(uri: Uri) -> ApiError {
    ApiError::not_found("path", uri.path())
}

async fn reject_unknown_method(method: Method, uri: Uri) -> ApiError {
    ApiError::new(
        ErrorCode::MethodNotAllowed,
        format!("{} does not accept {method}", uri.path()),
    )
}

/// Replaces the empty response of [`TimeoutLayer`] with the API's error body.
async fn describe_timeout(response: Response) -> Response {
    if response.status() != StatusCode::REQUEST_TIMEOUT {
        return response;
    }
    let message = format!(
        "the request took longer than {} seconds",
        REQUEST_TIMEOUT.as_secs()
    );
    ApiError::new(ErrorCode::Unavailable, message).into_response()
}
