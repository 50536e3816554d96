//! Keyset pagination: a cursor is the encoded sort key of the previous page's last row.

use axum::extract::FromRequestParts;
use axum::http::request::Parts;
use serde::{Deserialize, Serialize, de::DeserializeOwned};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::{FieldErrorCode, Query, Validator};
use crate::error::{ApiError, ApiResult};

const DEFAULT_LIMIT: u32 = 100;
const MAX_LIMIT: u32 = 500;
/// The most IDs in an `ids` filter, and therefore in a live update.
pub const MAX_IDS: usize = 100;

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Page<T> {
    pub items: Vec<T>,
    #[schema(required)]
    pub next_cursor: Option<String>,
}

impl<T> Page<T> {
    /// A list that has no further page.
    pub fn complete(items: Vec<T>) -> Self {
        Self {
            items,
            next_cursor: None,
        }
    }

    pub fn map<U>(self, convert: impl FnMut(T) -> U) -> Page<U> {
        Page {
            items: self.items.into_iter().map(convert).collect(),
            next_cursor: self.next_cursor,
        }
    }
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct PageParams {
    /// `nextCursor` of the previous page.
    cursor: Option<String>,
    #[param(minimum = 1, maximum = 500, default = 100)]
    limit: Option<u32>,
}

/// Extracts [`PageParams`]. `Key` is the list's sort key, such as `(String, Uuid)`.
pub struct PageRequest<Key> {
    pub after: Option<Key>,
    limit: u32,
}

impl<Key: Serialize> PageRequest<Key> {
    /// The query's `LIMIT`: one extra row reveals whether another page follows.
    pub fn get_fetch_limit(&self) -> i64 {
        i64::from(self.limit) + 1
    }

    pub fn build_page<T>(&self, mut items: Vec<T>, get_key: impl Fn(&T) -> Key) -> Page<T> {
        let has_next_page = items.len() > self.limit as usize;
        items.truncate(self.limit as usize);
        let next_cursor = items
            .last()
            .filter(|_| has_next_page)
            .map(|item| hex::encode(serde_json::json!(get_key(item)).to_string()));
        Page { items, next_cursor }
    }
}

impl<Key: DeserializeOwned, S: Sync> FromRequestParts<S> for PageRequest<Key> {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &S) -> ApiResult<Self> {
        let Query(params) = Query::<PageParams>::from_request_parts(parts, state).await?;
        let mut validator = Validator::default();
        let limit = validator.check_range(
            "limit",
            params.limit.unwrap_or(DEFAULT_LIMIT),
            1..=MAX_LIMIT,
        );
        let cursor = params.cursor.filter(|cursor| !cursor.is_empty());
        let after = cursor.as_deref().and_then(decode_cursor);
        if cursor.is_some() && after.is_none() {
            validator.reject(
                "cursor",
                FieldErrorCode::Invalid,
                "must be a nextCursor of this list",
            );
        }
        validator.finish()?;
        Ok(Self { after, limit })
    }
}

fn decode_cursor<Key: DeserializeOwned>(cursor: &str) -> Option<Key> {
    serde_json::from_slice(&hex::decode(cursor).ok()?).ok()
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct IdsParams {
    /// Up to 100 comma-separated IDs. Rows that fail the other filters are omitted.
    ids: Option<String>,
}

impl IdsParams {
    /// Returns `None` when the list is not filtered by ID.
    pub fn parse(&self) -> ApiResult<Option<Vec<Uuid>>> {
        let Some(list) = &self.ids else {
            return Ok(None);
        };
        let ids = list
            .split(',')
            .map(str::trim)
            .filter(|id| !id.is_empty())
            .map(Uuid::parse_str)
            .collect::<Result<Vec<_>, _>>()
            .map_err(|_| {
                ApiError::invalid_field(
                    "ids",
                    FieldErrorCode::Invalid,
                    "must be comma-separated UUIDs",
                )
            })?;
        Validator::check_item_count("ids", ids.len(), 0..=MAX_IDS as u32)?;
        Ok(Some(ids))
    }
}
