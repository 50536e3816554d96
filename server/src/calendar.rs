//! Calendar days in an IANA time zone, as ranges of instants.

use chrono::{DateTime, Datelike, Days, NaiveDate, NaiveTime, TimeDelta, Utc};
use chrono_tz::{TZ_VARIANTS, Tz};

use crate::error::ApiResult;
use crate::http::{FieldErrorCode, Validator};

const SUPPORTED_YEARS: std::ops::RangeInclusive<i32> = 1970..=9998;
/// Offset changes are multiples of this step.
const OFFSET_STEP: TimeDelta = TimeDelta::minutes(15);

/// A half-open range: `start` is included and `end` is not.
#[derive(Debug, Clone, Copy, PartialEq)]
pub struct TimeRange {
    pub start: DateTime<Utc>,
    pub end: DateTime<Utc>,
}

impl TimeRange {
    /// Covers `first_day` to `last_day`, both included.
    pub fn from_days(first_day: NaiveDate, last_day: NaiveDate, time_zone: Tz) -> Self {
        Self {
            start: get_day_start(first_day, time_zone),
            end: get_day_start(last_day + Days::new(1), time_zone),
        }
    }

    /// Parses `YYYY-MM-DD` as that whole day, or an RFC 3339 instant as that one microsecond.
    pub fn parse(text: &str, time_zone: Tz) -> Option<Self> {
        parse_date(text)
            .map(|date| Self::from_days(date, date, time_zone))
            .or_else(|| {
                parse_instant(text).map(|start| Self {
                    start,
                    end: start + TimeDelta::microseconds(1),
                })
            })
    }

    pub fn contains(&self, instant: DateTime<Utc>) -> bool {
        (self.start..self.end).contains(&instant)
    }
}

/// Parses a request's `timeZone`, which defaults to UTC.
pub fn parse_time_zone(name: Option<&str>) -> ApiResult<Tz> {
    let Some(name) = name.map(str::trim).filter(|name| !name.is_empty()) else {
        return Ok(Tz::UTC);
    };
    let mut validator = Validator::default();
    let time_zone = require_time_zone(&mut validator, name);
    validator.finish().map(|()| time_zone)
}

/// Reads the IANA name in the field `timeZone`, regardless of letter case.
pub fn require_time_zone(validator: &mut Validator, name: &str) -> Tz {
    let is_named = |time_zone: &Tz| time_zone.name().eq_ignore_ascii_case(name.trim());
    TZ_VARIANTS.into_iter().find(is_named).unwrap_or_else(|| {
        let message = "must be an IANA name, such as Europe/Copenhagen";
        validator.reject("timeZone", FieldErrorCode::Invalid, message);
        Tz::UTC
    })
}

pub fn parse_date(text: &str) -> Option<NaiveDate> {
    NaiveDate::parse_from_str(text.trim(), "%Y-%m-%d")
        .ok()
        .filter(|date| SUPPORTED_YEARS.contains(&date.year()))
}

pub fn parse_instant(text: &str) -> Option<DateTime<Utc>> {
    let text = text.trim();
    DateTime::parse_from_rfc3339(text)
        // In a query string, the unescaped `+` of an offset arrives as a space.
        .or_else(|_| DateTime::parse_from_rfc3339(&text.replace(' ', "+")))
        .ok()
        .filter(|instant| SUPPORTED_YEARS.contains(&instant.year()))
        .map(|instant| instant.to_utc())
}

/// Some zones skip midnight when daylight saving starts; that day begins at its first valid time.
pub fn get_day_start(date: NaiveDate, time_zone: Tz) -> DateTime<Utc> {
    let mut local_time = date.and_time(NaiveTime::MIN);
    loop {
        match local_time.and_local_timezone(time_zone).earliest() {
            Some(start) => return start.to_utc(),
            None => local_time += OFFSET_STEP,
        }
    }
}

#[cfg(test)]
mod tests {
    use chrono_tz::America::Santiago;
    use chrono_tz::Europe::Copenhagen;

    use super::*;

    #[test]
    fn day_starts_at_local_midnight() {
        let range = TimeRange::parse("2027-01-10", Copenhagen).unwrap();
        assert_eq!(range.start.to_rfc3339(), "2027-01-09T23:00:00+00:00");
    }

    #[test]
    fn day_of_a_daylight_saving_change_has_23_hours() {
        let range = TimeRange::parse("2027-03-28", Copenhagen).unwrap();
        assert_eq!(range.end - range.start, TimeDelta::hours(23));
    }

    #[test]
    fn day_without_midnight_starts_at_its_first_valid_time() {
        let range = TimeRange::parse("2024-09-08", Santiago).unwrap();
        assert_eq!(
            range.start.with_timezone(&Santiago).to_rfc3339(),
            "2024-09-08T01:00:00-03:00"
        );
    }

    #[test]
    fn instant_accepts_a_space_in_place_of_the_offset_sign() {
        let instant = parse_instant("2027-01-10T08:00:00 01:00").unwrap();
        assert_eq!(instant.to_rfc3339(), "2027-01-10T07:00:00+00:00");
    }

    #[test]
    fn ambiguous_or_unsupported_times_are_rejected() {
        for text in [
            "10-01-27",
            "10/01/2027",
            "2027-01-10T08:00:00",
            "2027-02-30",
            "+262142-12-31",
        ] {
            assert_eq!(TimeRange::parse(text, Copenhagen), None, "{text}");
        }
    }

    #[test]
    fn time_zone_ignores_letter_case_and_surrounding_spaces() {
        assert_eq!(
            parse_time_zone(Some(" europe/copenhagen ")).unwrap(),
            Copenhagen
        );
    }
}
