use axum::extract::State;
use axum::http::StatusCode;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use super::CurrentUser;
use super::code_sign_in::sign_in_by_code;
use super::codes::send_code;
use super::model::{
    CodeRequest, CodeVerification, LoginRequest, Session, SetPasswordRequest, SignupRequest,
    VerifyCodeRequest,
};
use super::password_sign_in::{replace_password, sign_in_by_password};
use super::signup::create_account;
use crate::companies::get_user;
use crate::companies::model::User;
use crate::error::ApiResult;
use crate::http::{Json, Validator};
use crate::state::AppState;

pub fn routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(sign_up))
        .routes(routes!(log_in))
        .routes(routes!(log_out))
        .routes(routes!(request_code))
        .routes(routes!(verify_code))
        .routes(routes!(set_password))
}

/// Creates an account with a new company, or in the company of an invite.
#[utoipa::path(post, path = "/auth/signup", tag = "auth", security(()), request_body = SignupRequest,
    responses((status = 201, body = Session)))]
async fn sign_up(
    State(state): State<AppState>,
    Json(request): Json<SignupRequest>,
) -> ApiResult<(StatusCode, Json<Session>)> {
    Ok((
        StatusCode::CREATED,
        Json(create_account(&state, request).await?),
    ))
}

/// Starts a session with a password.
#[utoipa::path(post, path = "/auth/login", tag = "auth", security(()), request_body = LoginRequest,
    responses((status = 200, body = Session)))]
async fn log_in(
    State(state): State<AppState>,
    Json(request): Json<LoginRequest>,
) -> ApiResult<Json<Session>> {
    sign_in_by_password(&state, request).await.map(Json)
}

/// Ends the session, with its WebSockets and push token.
#[utoipa::path(post, path = "/auth/logout", tag = "auth", responses((status = 204)))]
async fn log_out(State(state): State<AppState>, user: CurrentUser) -> ApiResult<StatusCode> {
    sqlx::query!("DELETE FROM sessions WHERE id = $1", user.session_id)
        .execute(&state.pool)
        .await?;
    state.live.revalidate_sessions(user.company_id);
    Ok(StatusCode::NO_CONTENT)
}

/// Mails a one-time code. The answer is the same whether or not the address has an account.
#[utoipa::path(post, path = "/auth/code/request", tag = "auth", security(()), request_body = CodeRequest,
    responses((status = 204)))]
async fn request_code(
    State(state): State<AppState>,
    Json(request): Json<CodeRequest>,
) -> ApiResult<StatusCode> {
    let mut validator = Validator::default();
    let email = validator.require_email("email", &request.email);
    validator.finish()?;
    send_code(&state, &email).await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Exchanges a one-time code for a session, or for a signup token if the address has no account.
#[utoipa::path(post, path = "/auth/code/verify", tag = "auth", security(()), request_body = VerifyCodeRequest,
    responses((status = 200, body = CodeVerification)))]
async fn verify_code(
    State(state): State<AppState>,
    Json(request): Json<VerifyCodeRequest>,
) -> ApiResult<Json<CodeVerification>> {
    sign_in_by_code(&state, request).await.map(Json)
}

/// Sets the user's password and ends their other sessions.
#[utoipa::path(put, path = "/me/password", tag = "auth", request_body = SetPasswordRequest,
    responses((status = 200, body = User)))]
async fn set_password(
    State(state): State<AppState>,
    user: CurrentUser,
    Json(request): Json<SetPasswordRequest>,
) -> ApiResult<Json<User>> {
    replace_password(&state, &user, request).await?;
    get_user(&state.pool, user.id, state.clock.now())
        .await
        .map(Json)
}
