//! Replacements for axum's extractors that reject with [`ApiError`] and name the offending field.

use std::error::Error;
use std::fmt::Display;

use axum::body::Bytes;
use axum::extract::{FromRequest, FromRequestParts, Request};
use axum::http::{HeaderMap, header, request::Parts};
use axum::response::{IntoResponse, Response};
use futures_util::StreamExt;
use serde::{Serialize, de::DeserializeOwned};

use super::validation::FieldErrorCode;
use crate::error::{ApiError, ApiResult, ErrorCode};

const MAX_BODY_BYTES: usize = 1_000_000;
const UTF8_BOM: &[u8] = b"\xEF\xBB\xBF";

/// A JSON request or response body. A request's `Content-Type` is not checked.
pub struct Json<T>(pub T);

impl<T: DeserializeOwned, S: Sync> FromRequest<S> for Json<T> {
    type Rejection = ApiError;

    async fn from_request(request: Request, _: &S) -> ApiResult<Self> {
        parse_json(&read_body(request, MAX_BODY_BYTES).await?).map(Self)
    }
}

impl<T: Serialize> IntoResponse for Json<T> {
    fn into_response(self) -> Response {
        axum::Json(self.0).into_response()
    }
}

pub struct Query<T>(pub T);

impl<T: DeserializeOwned, S: Sync> FromRequestParts<S> for Query<T> {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, _: &S) -> ApiResult<Self> {
        match axum::extract::Query::try_from_uri(&parts.uri) {
            Ok(query) => Ok(Self(query.0)),
            Err(rejection) => {
                let cause = std::iter::successors(rejection.source(), |&error| error.source())
                    .find_map(|error| {
                        error.downcast_ref::<serde_path_to_error::Error<serde::de::value::Error>>()
                    });
                Err(cause.map_or_else(
                    || ApiError::new(ErrorCode::Invalid, rejection.body_text()),
                    describe_field_error,
                ))
            }
        }
    }
}

/// Path parameters. A malformed ID names no resource, so it is a 404.
pub struct Path<T>(pub T);

impl<T: DeserializeOwned + Send, S: Send + Sync> FromRequestParts<S> for Path<T> {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &S) -> ApiResult<Self> {
        match axum::extract::Path::from_request_parts(parts, state).await {
            Ok(path) => Ok(Self(path.0)),
            Err(rejection) => Err(ApiError::new(ErrorCode::NotFound, rejection.body_text())),
        }
    }
}

/// Returns the credential of an `Authorization: Bearer` header.
pub fn get_bearer_token(headers: &HeaderMap) -> Option<&str> {
    let (scheme, token) = headers
        .get(header::AUTHORIZATION)?
        .to_str()
        .ok()?
        .split_once(' ')?;
    scheme.eq_ignore_ascii_case("bearer").then(|| token.trim())
}

/// Reads the body without a byte order mark, and stops as soon as it exceeds `max_bytes`.
pub async fn read_body(request: Request, max_bytes: usize) -> ApiResult<Bytes> {
    let mut chunks = request.into_body().into_data_stream();
    let mut body = Vec::new();
    while let Some(chunk) = chunks.next().await {
        let chunk = chunk.map_err(|error| {
            ApiError::new(
                ErrorCode::Invalid,
                format!("cannot read the request body: {error}"),
            )
        })?;
        if body.len() + chunk.len() > max_bytes {
            let message = format!(
                "the request body exceeds the limit of {} MB",
                max_bytes as f64 / 1e6
            );
            return Err(ApiError::new(ErrorCode::TooLarge, message));
        }
        body.extend_from_slice(&chunk);
    }
    let start = if body.starts_with(UTF8_BOM) {
        UTF8_BOM.len()
    } else {
        0
    };
    Ok(Bytes::from(body).slice(start..))
}

pub fn parse_json<'a, T: serde::Deserialize<'a>>(body: &'a [u8]) -> ApiResult<T> {
    let describe_syntax_error = |error: &serde_json::Error| {
        ApiError::new(
            ErrorCode::Invalid,
            format!("the request body is not valid JSON: {error}"),
        )
    };
    let mut deserializer = serde_json::Deserializer::from_slice(body);
    let value = serde_path_to_error::deserialize(&mut deserializer).map_err(|error| {
        if error.inner().is_data() {
            describe_field_error(&error)
        } else {
            describe_syntax_error(error.inner())
        }
    })?;
    deserializer
        .end()
        .map_err(|error| describe_syntax_error(&error))?;
    Ok(value)
}

fn describe_field_error<E: Display>(error: &serde_path_to_error::Error<E>) -> ApiError {
    let cause = error.inner().to_string();
    let path = error.path();
    let is_root = path.iter().next().is_none();
    // serde reports a missing field at its parent, and names it only in the message.
    let missing_field = cause
        .strip_prefix("missing field `")
        .and_then(|rest| rest.split('`').next());
    match missing_field {
        Some(name) if is_root => {
            ApiError::invalid_field(name, FieldErrorCode::Required, "is required")
        }
        Some(name) => ApiError::invalid_field(
            &format!("{path}.{name}"),
            FieldErrorCode::Required,
            "is required",
        ),
        None if is_root => ApiError::new(
            ErrorCode::Invalid,
            format!("the request is invalid: {cause}"),
        ),
        None => ApiError::invalid_field(
            &path.to_string(),
            FieldErrorCode::Invalid,
            &format!("is invalid: {cause}"),
        ),
    }
}
