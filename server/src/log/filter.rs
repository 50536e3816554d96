use chrono::{DateTime, Utc};
use chrono_tz::Tz;
use serde::Deserialize;
use serde::de::value::{Error, StrDeserializer};
use utoipa::IntoParams;
use uuid::Uuid;

use super::model::LogKind;
use crate::calendar::{TimeRange, parse_time_zone};
use crate::error::{ApiError, ApiResult};
use crate::http::FieldErrorCode;

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct LogParams {
    customer_id: Option<Uuid>,
    /// Also matches the visit-level entries of visits that covered a trap at the site.
    site_id: Option<Uuid>,
    /// Also matches the visit-level entries of visits that covered the trap.
    trap_id: Option<Uuid>,
    /// One `LogKind`, or several separated by commas.
    kind: Option<String>,
    /// Inclusive. An RFC 3339 instant, or `YYYY-MM-DD` for the start of that day in `timeZone`.
    from: Option<String>,
    /// Inclusive. An RFC 3339 instant, or `YYYY-MM-DD` for the end of that day in `timeZone`.
    to: Option<String>,
    /// An IANA name. The default is UTC.
    time_zone: Option<String>,
}

pub struct LogFilter {
    pub company_id: Uuid,
    pub customer_id: Option<Uuid>,
    pub site_id: Option<Uuid>,
    pub trap_id: Option<Uuid>,
    /// Without repetitions. Empty for every kind.
    pub kinds: Vec<LogKind>,
    pub start: Option<DateTime<Utc>>,
    /// Exclusive.
    pub end: Option<DateTime<Utc>>,
    pub time_zone: Tz,
}

impl LogParams {
    pub fn parse(self, company_id: Uuid) -> ApiResult<LogFilter> {
        let time_zone = parse_time_zone(self.time_zone.as_deref())?;
        let start = parse_bound("from", self.from.as_deref(), time_zone)?.map(|range| range.start);
        let end = parse_bound("to", self.to.as_deref(), time_zone)?.map(|range| range.end);
        if start.zip(end).is_some_and(|(start, end)| end <= start) {
            return Err(ApiError::invalid_field(
                "to",
                FieldErrorCode::OutOfRange,
                "must not be before from",
            ));
        }
        let kinds = parse_kinds(&self.kind.unwrap_or_default())?;
        let Self {
            customer_id,
            site_id,
            trap_id,
            ..
        } = self;
        Ok(LogFilter {
            company_id,
            customer_id,
            site_id,
            trap_id,
            kinds,
            start,
            end,
            time_zone,
        })
    }
}

fn parse_bound(field: &str, text: Option<&str>, time_zone: Tz) -> ApiResult<Option<TimeRange>> {
    let Some(text) = text.filter(|text| !text.trim().is_empty()) else {
        return Ok(None);
    };
    TimeRange::parse(text, time_zone).map(Some).ok_or_else(|| {
        ApiError::invalid_field(
            field,
            FieldErrorCode::Invalid,
            "must be YYYY-MM-DD or an RFC 3339 time with an offset",
        )
    })
}

fn parse_kinds(list: &str) -> ApiResult<Vec<LogKind>> {
    let mut kinds = Vec::new();
    for name in list
        .to_lowercase()
        .split(',')
        .map(str::trim)
        .filter(|name| !name.is_empty())
    {
        let kind = LogKind::deserialize(StrDeserializer::<Error>::new(name)).map_err(|error| {
            ApiError::invalid_field(
                "kind",
                FieldErrorCode::Invalid,
                &format!("is invalid: {error}"),
            )
        })?;
        if !kinds.contains(&kind) {
            kinds.push(kind);
        }
    }
    Ok(kinds)
}
