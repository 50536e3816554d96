use std::sync::Mutex;

use chrono::{DateTime, TimeDelta, Utc};
use trapward_server::clock::Clock;

/// Stands still until a test moves it. It starts on a Monday.
pub struct FakeClock(Mutex<DateTime<Utc>>);

impl Default for FakeClock {
    fn default() -> Self {
        Self(Mutex::new("2026-03-02T09:00:00Z".parse().unwrap()))
    }
}

impl FakeClock {
    pub fn advance(&self, duration: TimeDelta) {
        *self.0.lock().unwrap() += duration;
    }

    pub fn set(&self, time: DateTime<Utc>) {
        *self.0.lock().unwrap() = time;
    }
}

impl Clock for FakeClock {
    fn now(&self) -> DateTime<Utc> {
        *self.0.lock().unwrap()
    }
}
