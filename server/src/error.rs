//! The one error type of every handler, and its JSON body.

use std::collections::BTreeMap;

use axum::Json;
use axum::http::{StatusCode, header};
use axum::response::{IntoResponse, Response};
use chrono::TimeDelta;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::database::is_transient;
use crate::http::validation::{FieldError, FieldErrorCode};

/// The SQLSTATE class of a value that PostgreSQL cannot represent, such as a time in a cursor.
const DATA_EXCEPTION_CLASS: &str = "22";

pub type ApiResult<T> = Result<T, ApiError>;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ErrorCode {
    Unauthenticated,
    InvalidCredentials,
    InvalidCode,
    OwnerOnly,
    NotFound,
    MethodNotAllowed,
    TooLarge,
    Invalid,
    Throttled,
    Unavailable,
    Internal,
    EmailTaken,
    InvitePending,
    InviteExpired,
    InviteRevoked,
    AlreadyMember,
    OwnerHasMembers,
    LabelTaken,
    NameTaken,
    HardwareIdTaken,
    CustomerHasTraps,
    AlreadyConfirmed,
    AlreadyVoided,
}

impl ErrorCode {
    fn to_status(self) -> StatusCode {
        use ErrorCode::*;
        match self {
            Unauthenticated | InvalidCredentials | InvalidCode => StatusCode::UNAUTHORIZED,
            OwnerOnly => StatusCode::FORBIDDEN,
            NotFound => StatusCode::NOT_FOUND,
            MethodNotAllowed => StatusCode::METHOD_NOT_ALLOWED,
            TooLarge => StatusCode::PAYLOAD_TOO_LARGE,
            Invalid => StatusCode::UNPROCESSABLE_ENTITY,
            Throttled => StatusCode::TOO_MANY_REQUESTS,
            Unavailable => StatusCode::SERVICE_UNAVAILABLE,
            Internal => StatusCode::INTERNAL_SERVER_ERROR,
            EmailTaken | InvitePending | InviteExpired | InviteRevoked | AlreadyMember
            | OwnerHasMembers | LabelTaken | NameTaken | HardwareIdTaken | CustomerHasTraps
            | AlreadyConfirmed | AlreadyVoided => StatusCode::CONFLICT,
        }
    }
}

#[derive(Clone, Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ErrorBody {
    pub code: ErrorCode,
    /// Technical English, not for display to users.
    pub message: String,
    /// Keyed by request path, such as `traps[2].note`.
    #[serde(skip_serializing_if = "BTreeMap::is_empty")]
    pub field_errors: BTreeMap<String, FieldError>,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub confirmed_by_name: Option<String>,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub conflicting_trap_id: Option<Uuid>,
}

#[derive(Clone, Debug, thiserror::Error)]
#[error("{}", body.message)]
pub struct ApiError {
    pub body: Box<ErrorBody>,
    retry_after: Option<TimeDelta>,
}

impl ApiError {
    pub fn new(code: ErrorCode, message: impl Into<String>) -> Self {
        let body = ErrorBody {
            code,
            message: message.into(),
            field_errors: BTreeMap::new(),
            confirmed_by_name: None,
            conflicting_trap_id: None,
        };
        Self {
            body: Box::new(body),
            retry_after: None,
        }
    }

    pub fn not_found(resource: &str, id: impl std::fmt::Display) -> Self {
        Self::new(
            ErrorCode::NotFound,
            format!("{resource} {id} does not exist"),
        )
    }

    /// A 404 for an ID in the request's `field`.
    pub fn reference_not_found(resource: &str, field: &str, id: Uuid) -> Self {
        Self::not_found(resource, id).with_field(field, FieldErrorCode::NotFound)
    }

    /// A 422 for one field. `message` continues the field's name: "must be positive".
    pub fn invalid_field(field: &str, code: FieldErrorCode, message: &str) -> Self {
        let message = format!("{field} {message}");
        Self::new(ErrorCode::Invalid, message).with_field(field, code)
    }

    pub fn throttled(message: impl Into<String>, retry_after: TimeDelta) -> Self {
        Self {
            retry_after: Some(retry_after),
            ..Self::new(ErrorCode::Throttled, message)
        }
    }

    /// Attaches this error's message to `field`, so that a form can show it there.
    pub fn with_field(mut self, field: &str, code: FieldErrorCode) -> Self {
        let error = FieldError::new(code, self.body.message.clone());
        self.body.field_errors.insert(field.to_owned(), error);
        self
    }
}

impl IntoResponse for ApiError {
    fn into_response(self) -> Response {
        let retry_after = self
            .retry_after
            .map(|delay| [(header::RETRY_AFTER, delay.num_seconds().max(1).to_string())]);
        (self.body.code.to_status(), retry_after, Json(self.body)).into_response()
    }
}

impl From<anyhow::Error> for ApiError {
    fn from(error: anyhow::Error) -> Self {
        error
            .downcast::<sqlx::Error>()
            .map_or_else(report_internal_error, Self::from)
    }
}

impl From<sqlx::Error> for ApiError {
    fn from(error: sqlx::Error) -> Self {
        let sqlstate = error.as_database_error().and_then(|error| error.code());
        if is_transient(&error) {
            tracing::warn!(%error, "database unavailable");
            Self::new(
                ErrorCode::Unavailable,
                "the database is unavailable; retry the request",
            )
        } else if sqlstate.is_some_and(|code| code.starts_with(DATA_EXCEPTION_CLASS)) {
            tracing::warn!(%error, "database rejected a value");
            Self::new(
                ErrorCode::Invalid,
                "the request contains a value that cannot be stored",
            )
        } else {
            report_internal_error(error.into())
        }
    }
}

fn report_internal_error(error: anyhow::Error) -> ApiError {
    tracing::error!("{error:#}");
    ApiError::new(ErrorCode::Internal, "internal server error")
}
