use chrono::{DateTime, Days, NaiveDate, Utc, Weekday};
use chrono_tz::Tz;

use crate::calendar::{TimeRange, get_local_date};

const WEEK_COUNT: u64 = 12;

pub struct Week {
    pub monday: NaiveDate,
    pub range: TimeRange,
}

/// Returns the current week and those before it, oldest first.
pub fn list_recent_weeks(now: DateTime<Utc>, time_zone: Tz) -> Vec<Week> {
    let current_monday = get_local_date(now, time_zone).week(Weekday::Mon).first_day();
    (0..WEEK_COUNT)
        .rev()
        .map(|age_weeks| current_monday - Days::new(7 * age_weeks))
        .map(|monday| Week { monday, range: TimeRange::from_days(monday, monday + Days::new(6), time_zone) })
        .collect()
}
