//! The routes that gateways call.

use axum::extract::{Request, State};
use serde::Deserialize;
use utoipa::IntoParams;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use super::batcher::submit_events;
use super::formats::generic::GatewayEvents;
use super::formats::{ParsedEvents, chirpstack, generic, things_stack};
use super::key::Gateway;
use super::model::{EventKind, EventResult, EventResults, EventStatus};
use super::status::{record_event, record_rejection};
use crate::error::ApiResult;
use crate::http::extract::read_body;
use crate::http::{Json, Query};
use crate::state::AppState;

const MAX_BODY_BYTES: usize = 2_500_000;

pub fn routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(post_gateway_events))
        .routes(routes!(post_things_stack_message))
        .routes(routes!(post_chirpstack_event))
}

/// Ingests one event or up to 500.
///
/// An invalid event in an array does not affect the others; a single one is a 422.
#[utoipa::path(post, path = "/gateway/events", tag = "gateway", security(("gatewayKey" = [])),
    request_body = GatewayEvents, responses((status = 200, body = EventResults)))]
async fn post_gateway_events(
    State(state): State<AppState>,
    gateway: Gateway,
    request: Request,
) -> ApiResult<Json<EventResults>> {
    handle_request(&state, &gateway, request, generic::parse_request).await
}

/// Ingests a webhook message of The Things Stack v3, in its JSON format.
#[utoipa::path(post, path = "/gateway/things-stack", tag = "gateway", security(("gatewayKey" = [])),
    request_body = Object, responses((status = 200, body = EventResults)))]
async fn post_things_stack_message(
    State(state): State<AppState>,
    gateway: Gateway,
    request: Request,
) -> ApiResult<Json<EventResults>> {
    handle_request(&state, &gateway, request, things_stack::parse_request).await
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct ChirpstackParams {
    /// The event type, which ChirpStack appends. `up`, `join` and `status` are ingested.
    #[param(required = true, nullable = false, example = "up")]
    event: Option<String>,
}

/// Ingests an event of ChirpStack v4's HTTP integration, in its JSON encoding.
#[utoipa::path(post, path = "/gateway/chirpstack", tag = "gateway", security(("gatewayKey" = [])),
    params(ChirpstackParams), request_body = Object, responses((status = 200, body = EventResults)))]
async fn post_chirpstack_event(
    State(state): State<AppState>,
    gateway: Gateway,
    Query(params): Query<ChirpstackParams>,
    request: Request,
) -> ApiResult<Json<EventResults>> {
    handle_request(&state, &gateway, request, |body| {
        chirpstack::parse_request(params.event.as_deref(), body)
    })
    .await
}

async fn handle_request(
    state: &AppState,
    gateway: &Gateway,
    request: Request,
    parse: impl FnOnce(&[u8]) -> ApiResult<ParsedEvents>,
) -> ApiResult<Json<EventResults>> {
    let uri = request.uri().clone();
    let parsed = read_body(request, MAX_BODY_BYTES)
        .await
        .and_then(|body| parse(&body));
    let rejection = describe_rejection(&parsed);
    let results = match parsed {
        Ok(events) => ingest_valid_events(state, gateway, events).await,
        Err(error) => Err(error),
    };
    if let Some(message) = rejection {
        record_rejection(state, gateway.company_id, uri.path(), &message).await;
    }
    Ok(Json(EventResults { results: results? }))
}

fn describe_rejection(parsed: &ApiResult<ParsedEvents>) -> Option<String> {
    match parsed {
        Err(error) => Some(error.to_string()),
        Ok(events) => events.iter().enumerate().find_map(|(index, event)| {
            event
                .as_ref()
                .err()
                .map(|error| format!("event at index {index}: {error}"))
        }),
    }
}

async fn ingest_valid_events(
    state: &AppState,
    gateway: &Gateway,
    parsed: ParsedEvents,
) -> ApiResult<Vec<EventResult>> {
    let (mut results, mut events, mut result_indexes) = (Vec::new(), Vec::new(), Vec::new());
    for (index, element) in parsed.into_iter().enumerate() {
        let message = match element {
            Ok(parsed) => {
                events.push(parsed.event);
                result_indexes.push(index);
                (!parsed.warnings.is_empty()).then(|| parsed.warnings.join("; "))
            }
            Err(error) => Some(error.to_string()),
        };
        results.push(EventResult {
            status: EventStatus::Invalid,
            message,
        });
    }
    if events.is_empty() {
        return Ok(results);
    }

    let has_only_heartbeats = events
        .iter()
        .all(|event| event.kind == EventKind::Heartbeat);
    let statuses = submit_events(state, gateway.company_id, events).await?;
    record_event(state, gateway, has_only_heartbeats).await;
    for (index, status) in result_indexes.into_iter().zip(statuses) {
        results[index].status = status;
    }
    Ok(results)
}
