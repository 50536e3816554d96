use axum::extract::FromRequestParts;
use axum::http::request::Parts;
use uuid::Uuid;

use super::model::Role;
use super::sessions::authenticate;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::http::extract::get_bearer_token;
use crate::state::AppState;

/// The user of the request's session token.
#[derive(Clone, Debug)]
pub struct CurrentUser {
    pub id: Uuid,
    pub company_id: Uuid,
    pub session_id: Uuid,
    pub role: Role,
    pub name: String,
}

impl FromRequestParts<AppState> for CurrentUser {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let token = get_bearer_token(&parts.headers).ok_or_else(|| {
            ApiError::new(
                ErrorCode::Unauthenticated,
                "the Authorization header must be `Bearer <session token>`",
            )
        })?;
        authenticate(state, token).await
    }
}

/// A [`CurrentUser`] who owns the company.
pub struct Owner(pub CurrentUser);

impl FromRequestParts<AppState> for Owner {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let user = CurrentUser::from_request_parts(parts, state).await?;
        match user.role {
            Role::Owner => Ok(Self(user)),
            Role::Technician => Err(ApiError::new(
                ErrorCode::OwnerOnly,
                "this call requires the role owner",
            )),
        }
    }
}
