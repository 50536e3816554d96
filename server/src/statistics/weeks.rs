use chrono::{DateTime, Days, NaiveDate, Utc, Weekday};
use chrono_tz::Tz;

use crate::calendar::get_day_start;

const WEEK_COUNT: u64 = 12;

pub struct Week {
    pub monday: NaiveDate,
    pub start: DateTime<Utc>,
}

/// Returns the current week and those before it, oldest first.
pub fn list_recent_weeks(now: DateTime<Utc>, time_zone: Tz) -> Vec<Week> {
    let current_monday = now
        .with_timezone(&time_zone)
        .date_naive()
        .week(Weekday::Mon)
        .first_day();
    (0..WEEK_COUNT)
        .rev()
        .map(|age_weeks| current_monday - Days::new(7 * age_weeks))
        .map(|monday| Week {
            monday,
            start: get_day_start(monday, time_zone),
        })
        .collect()
}
