//! The routes with which users set up and diagnose gateways.

use axum::extract::State;
use axum::http::StatusCode;
use serde::Serialize;
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::key::replace_key;
use super::quarantine::{DeviceKey, QuarantinedDevice, delete_quarantined_device, list_devices};
use super::status::{GatewayStatus, load_status};
use super::uplink_fields::{UplinkField, load_uplink_fields};
use crate::auth::{CurrentUser, Owner};
use crate::error::{ApiError, ApiResult, ErrorBody};
use crate::http::{Json, Page, PageParams, PageRequest, Path};
use crate::live::LiveResource;
use crate::state::AppState;
use crate::traps::hardware_id::normalize_hardware_id;

#[derive(Serialize, ToSchema)]
struct GatewayKey {
    key: String,
}

pub fn routes() -> OpenApiRouter<AppState> {
    super::webhooks::routes()
        .routes(routes!(create_gateway_key))
        .routes(routes!(get_gateway_status))
        .routes(routes!(list_quarantined_devices))
        .routes(routes!(dismiss_quarantined_device))
        .routes(routes!(list_uplink_fields))
}

/// Creates or replaces the company's gateway key.
///
/// This response is the only place where the key appears.
#[utoipa::path(post, path = "/company/gateway-key", tag = "gateway",
    responses((status = 201, body = GatewayKey), (status = 403, body = ErrorBody)))]
async fn create_gateway_key(
    State(state): State<AppState>,
    Owner(user): Owner,
) -> ApiResult<(StatusCode, Json<GatewayKey>)> {
    let key = replace_key(&state.pool, user.company_id, state.clock.now()).await?;
    state
        .live
        .publish_all(user.company_id, LiveResource::Gateway);
    Ok((StatusCode::CREATED, Json(GatewayKey { key })))
}

/// Returns when the key was created, the last event arrived, and a request was last rejected.
#[utoipa::path(get, path = "/company/gateway", tag = "gateway", responses((status = 200, body = GatewayStatus)))]
async fn get_gateway_status(
    State(state): State<AppState>,
    user: CurrentUser,
) -> ApiResult<Json<GatewayStatus>> {
    Ok(Json(load_status(&state.pool, user.company_id).await?))
}

/// Lists the hardware IDs that sent events and belong to no trap, last seen first.
#[utoipa::path(get, path = "/quarantined-devices", tag = "gateway", params(PageParams),
    responses((status = 200, body = Page<QuarantinedDevice>)))]
async fn list_quarantined_devices(
    State(state): State<AppState>,
    user: CurrentUser,
    page: PageRequest<DeviceKey>,
) -> ApiResult<Json<Page<QuarantinedDevice>>> {
    Ok(Json(
        list_devices(&state.pool, user.company_id, &page).await?,
    ))
}

/// Removes a device from the quarantine until its next event.
#[utoipa::path(delete, path = "/quarantined-devices/{hardwareId}", tag = "gateway",
    params(("hardwareId" = String, Path)), responses((status = 204)))]
async fn dismiss_quarantined_device(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(hardware_id): Path<String>,
) -> ApiResult<StatusCode> {
    let mut connection = state.pool.acquire().await?;
    if !delete_quarantined_device(
        &mut connection,
        user.company_id,
        &normalize_hardware_id(&hardware_id),
    )
    .await?
    {
        return Err(ApiError::not_found("quarantined device", hardware_id));
    }
    state
        .live
        .publish_all(user.company_id, LiveResource::QuarantinedDevices);
    Ok(StatusCode::NO_CONTENT)
}

/// Lists the decoded fields that the type's traps have sent recently.
#[utoipa::path(get, path = "/trap-types/{id}/uplink-fields", tag = "gateway", params(("id" = Uuid, Path)),
    responses((status = 200, body = Page<UplinkField>)))]
async fn list_uplink_fields(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Page<UplinkField>>> {
    Ok(Json(Page::complete(
        load_uplink_fields(&state.pool, user.company_id, id).await?,
    )))
}
