use chrono::{DateTime, SubsecRound, Utc};

/// The source of `now` for every rule, so that tests control time.
pub trait Clock: Send + Sync {
    fn now(&self) -> DateTime<Utc>;
}

pub struct SystemClock;

impl Clock for SystemClock {
    fn now(&self) -> DateTime<Utc> {
        truncate_to_microseconds(Utc::now())
    }
}

/// PostgreSQL keeps microseconds, so a finer time would differ from its stored copy.
pub fn truncate_to_microseconds(time: DateTime<Utc>) -> DateTime<Utc> {
    time.trunc_subsecs(6)
}
