use chrono::{Datelike, Days, Months, NaiveDate};
use chrono_tz::Tz;
use serde::Deserialize;
use utoipa::IntoParams;
use uuid::Uuid;

use crate::calendar::{TimeRange, parse_date, parse_time_zone};
use crate::error::{ApiError, ApiResult};
use crate::http::FieldErrorCode;

const MAX_PERIOD_YEARS: u32 = 10;

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct ReportParams {
    /// The first day.
    #[param(format = Date)]
    from: String,
    /// The last day, less than 10 years after `from`.
    #[param(format = Date)]
    to: String,
    /// The IANA name of the zone in which days begin. The default is UTC.
    time_zone: Option<String>,
    /// Limits the report to one of the customer's sites.
    site_id: Option<Uuid>,
}

/// The customer, site and period that a report covers.
pub struct ReportScope {
    pub customer_id: Uuid,
    pub site_id: Option<Uuid>,
    pub first_day: NaiveDate,
    pub last_day: NaiveDate,
    pub time_zone: Tz,
    pub range: TimeRange,
}

impl ReportParams {
    pub fn parse(self, customer_id: Uuid) -> ApiResult<ReportScope> {
        let time_zone = parse_time_zone(self.time_zone.as_deref())?;
        let first_day = parse_day("from", &self.from)?;
        let last_day = parse_day("to", &self.to)?;
        if !(first_day..first_day + Months::new(12 * MAX_PERIOD_YEARS)).contains(&last_day) {
            let message = format!(
                "must not be before from, and must be less than {MAX_PERIOD_YEARS} years after it"
            );
            return Err(ApiError::invalid_field(
                "to",
                FieldErrorCode::OutOfRange,
                &message,
            ));
        }
        let range = TimeRange::from_days(first_day, last_day, time_zone);
        Ok(ReportScope {
            customer_id,
            site_id: self.site_id,
            first_day,
            last_day,
            time_zone,
            range,
        })
    }
}

impl ReportScope {
    /// Returns the first day and the range of each calendar month that the period touches.
    pub fn list_months(&self) -> impl Iterator<Item = (NaiveDate, TimeRange)> {
        let first_month = self.first_day - Days::new(self.first_day.day0().into());
        (0..)
            .map(move |index| first_month + Months::new(index))
            .take_while(|month| *month <= self.last_day)
            .map(|month| {
                (
                    month,
                    TimeRange::from_days(
                        month,
                        month + Months::new(1) - Days::new(1),
                        self.time_zone,
                    ),
                )
            })
    }
}

fn parse_day(field: &str, text: &str) -> ApiResult<NaiveDate> {
    parse_date(text).ok_or_else(|| {
        ApiError::invalid_field(
            field,
            FieldErrorCode::Invalid,
            "must be a date as YYYY-MM-DD",
        )
    })
}
