use axum::extract::State;
use serde::Deserialize;
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::model::Notification;
use super::queries::NotificationListParams;
use super::{confirm, queries};
use crate::auth::CurrentUser;
use crate::error::ApiResult;
use crate::http::{
    IdsParams, Json, MAX_TEXT_LENGTH, Page, PageParams, PageRequest, Path, Query, Validator,
};
use crate::live::LiveResource;
use crate::state::AppState;

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ConfirmRequest {
    client_id: String,
}

pub fn routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_notifications))
        .routes(routes!(confirm_notification))
}

/// Lists notifications, newest first.
#[utoipa::path(get, path = "/notifications", tag = "notifications", params(PageParams, IdsParams, NotificationListParams),
    responses((status = 200, body = Page<Notification>)))]
async fn list_notifications(
    State(state): State<AppState>,
    user: CurrentUser,
    page: PageRequest<Uuid>,
    Query(ids): Query<IdsParams>,
    Query(params): Query<NotificationListParams>,
) -> ApiResult<Json<Page<Notification>>> {
    Ok(Json(
        queries::list_notifications(&state.pool, user.company_id, &params, ids.parse()?, &page)
            .await?,
    ))
}

/// Confirms a notification.
///
/// 409 `already_confirmed`, with `confirmedByName`, when another `clientId` came first.
#[utoipa::path(post, path = "/notifications/{id}/confirm", tag = "notifications", params(("id" = Uuid, Path)),
    responses((status = 200, body = Notification)))]
async fn confirm_notification(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(id): Path<Uuid>,
    Json(request): Json<ConfirmRequest>,
) -> ApiResult<Json<Notification>> {
    let mut validator = Validator::default();
    let client_id = validator.require_text("clientId", &request.client_id, MAX_TEXT_LENGTH);
    validator.finish()?;

    let mut transaction = state.pool.begin().await?;
    let notification =
        confirm::confirm_notification(&mut transaction, &user, id, &client_id, state.clock.now())
            .await?;
    transaction.commit().await?;

    state
        .live
        .publish(user.company_id, LiveResource::Notifications, [id]);
    state
        .live
        .publish(user.company_id, LiveResource::Traps, [notification.trap_id]);
    state.live.publish_all(user.company_id, LiveResource::Log);
    Ok(Json(notification))
}
