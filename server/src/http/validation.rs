use std::collections::BTreeMap;
use std::fmt::Display;
use std::ops::RangeInclusive;

use serde::{Deserialize, Deserializer, Serialize};
use utoipa::ToSchema;

use crate::error::{ApiError, ApiResult, ErrorCode};

/// Lengths are in code points.
pub const MAX_TEXT_LENGTH: u32 = 200;
pub const MAX_NOTE_LENGTH: u32 = 2_000;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum FieldErrorCode {
    Required,
    Invalid,
    TooShort,
    TooLong,
    OutOfRange,
    Taken,
    NotFound,
    InFuture,
    Duplicate,
    Incorrect,
}

#[derive(Clone, Debug, Serialize, ToSchema)]
pub struct FieldError {
    pub code: FieldErrorCode,
    pub message: String,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub min: Option<f64>,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub max: Option<f64>,
}

impl FieldError {
    pub fn new(code: FieldErrorCode, message: String) -> Self {
        Self {
            code,
            message,
            min: None,
            max: None,
        }
    }
}

/// Normalizes a request's fields and collects the first error of each. The returned values are
/// valid only if [`Validator::finish`] succeeds.
#[derive(Default)]
pub struct Validator {
    errors: BTreeMap<String, FieldError>,
}

impl Validator {
    /// `message` continues the field's name: "must be positive".
    pub fn reject(&mut self, field: &str, code: FieldErrorCode, message: &str) -> &mut FieldError {
        self.errors
            .entry(field.to_owned())
            .or_insert_with(|| FieldError::new(code, format!("{field} {message}")))
    }

    /// Returns the trimmed text, which must not be blank.
    pub fn require_text(&mut self, field: &str, value: &str, max_length: u32) -> String {
        self.check_text(field, Some(value), max_length)
            .unwrap_or_else(|| {
                self.reject(field, FieldErrorCode::Required, "is required");
                String::new()
            })
    }

    /// Returns the trimmed text, or `None` if it is absent or blank.
    pub fn check_text(
        &mut self,
        field: &str,
        value: Option<&str>,
        max_length: u32,
    ) -> Option<String> {
        let text = value.map(str::trim).filter(|text| !text.is_empty())?;
        if text.contains('\0') {
            self.reject(field, FieldErrorCode::Invalid, "must not contain U+0000");
        } else if text.chars().count() > max_length as usize {
            let message = format!("must have at most {max_length} characters");
            self.reject(field, FieldErrorCode::TooLong, &message).max = Some(max_length.into());
        }
        Some(text.to_owned())
    }

    /// Returns the address trimmed and in lower case.
    pub fn require_email(&mut self, field: &str, value: &str) -> String {
        let address = self
            .require_text(field, value, MAX_TEXT_LENGTH)
            .to_lowercase();
        if address.parse::<lettre::Address>().is_err() {
            self.reject(field, FieldErrorCode::Invalid, "must be an e-mail address");
        }
        address
    }

    pub fn check_range<T>(&mut self, field: &str, value: T, range: RangeInclusive<T>) -> T
    where
        T: Copy + Display + PartialOrd + Into<f64>,
    {
        if !range.contains(&value) {
            let (min, max) = range.into_inner();
            let message = format!("must be between {min} and {max}, but is {value}");
            let error = self.reject(field, FieldErrorCode::OutOfRange, &message);
            (error.min, error.max) = (Some(min.into()), Some(max.into()));
        }
        value
    }

    /// Checks the length of an array. Returns early, so that an oversized array is not validated
    /// item by item.
    pub fn check_item_count(
        field: &str,
        item_count: usize,
        range: RangeInclusive<u32>,
    ) -> ApiResult<()> {
        let (min, max) = range.into_inner();
        let mut validator = Self::default();
        if item_count < min as usize {
            let message = format!("must have at least {min} items");
            validator
                .reject(field, FieldErrorCode::TooShort, &message)
                .min = Some(min.into());
        } else if item_count > max as usize {
            let message = format!("must have at most {max} items, but has {item_count}");
            validator
                .reject(field, FieldErrorCode::TooLong, &message)
                .max = Some(max.into());
        }
        validator.finish()
    }

    pub fn finish(self) -> ApiResult<()> {
        if self.errors.is_empty() {
            return Ok(());
        }
        let messages: Vec<_> = self
            .errors
            .values()
            .map(|error| error.message.as_str())
            .collect();
        let mut error = ApiError::new(ErrorCode::Invalid, messages.join("; "));
        error.body.field_errors = self.errors;
        Err(error)
    }
}

/// With `#[serde(default)]`, reads an absent PATCH field as `None` and null as `Some(None)`.
pub fn deserialize_patch<'de, T, D>(deserializer: D) -> Result<Option<Option<T>>, D::Error>
where
    T: Deserialize<'de>,
    D: Deserializer<'de>,
{
    Option::deserialize(deserializer).map(Some)
}
