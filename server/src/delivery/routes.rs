use axum::extract::State;
use axum::http::StatusCode;
use chrono::TimeDelta;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use super::Channel;
use super::enqueue::enqueue_test_alert;
use super::push::{PushPlatform, PushToken, register_token};
use crate::auth::CurrentUser;
use crate::auth::throttle::Throttle;
use crate::error::ApiResult;
use crate::http::{FieldErrorCode, Json, Validator};
use crate::state::AppState;

/// Several times the length of an APNs or FCM token, and within PostgreSQL's limit for an index
/// entry.
const MAX_TOKEN_LENGTH: u32 = 1_024;
const TEST_ALERTS: Throttle = Throttle {
    scope: "test alerts",
    max_attempts: 10,
    window: TimeDelta::hours(1),
};

#[derive(Deserialize, ToSchema)]
struct PushTokenRequest {
    /// The APNs or FCM device token.
    token: String,
    platform: PushPlatform,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct TestAlertResult {
    email_queued: bool,
    push_queued: bool,
}

pub fn routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(set_push_token))
        .routes(routes!(send_test_alert))
}

/// Sets the session's push token, and removes that token from any other session.
#[utoipa::path(put, path = "/me/push-token", tag = "profile", request_body = PushTokenRequest, responses((status = 204)))]
async fn set_push_token(
    State(state): State<AppState>,
    user: CurrentUser,
    Json(request): Json<PushTokenRequest>,
) -> ApiResult<StatusCode> {
    let mut validator = Validator::default();
    let token = validator.require_text("token", &request.token, MAX_TOKEN_LENGTH);
    if !token.is_ascii() {
        validator.reject("token", FieldErrorCode::Invalid, "must be ASCII");
    }
    validator.finish()?;

    register_token(
        &state.pool,
        user.session_id,
        &PushToken {
            token,
            platform: request.platform,
        },
    )
    .await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Sends the user a test alert on each channel that a real alert would use.
#[utoipa::path(post, path = "/me/test-alert", tag = "profile", responses((status = 202, body = TestAlertResult)))]
async fn send_test_alert(
    State(state): State<AppState>,
    user: CurrentUser,
) -> ApiResult<(StatusCode, Json<TestAlertResult>)> {
    let now = state.clock.now();
    let mut transaction = state.pool.begin().await?;
    TEST_ALERTS
        .count_attempt(&mut transaction, &user.id.to_string(), now)
        .await?;
    let channels = enqueue_test_alert(&mut transaction, user.id, now).await?;
    transaction.commit().await?;
    state.delivery.wake_workers();

    let result = TestAlertResult {
        email_queued: channels.contains(&Channel::Email),
        push_queued: channels.contains(&Channel::Push) && state.delivery.push_sender.is_some(),
    };
    Ok((StatusCode::ACCEPTED, Json(result)))
}
