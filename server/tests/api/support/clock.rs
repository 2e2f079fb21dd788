use std::sync::Mutex;

use chrono::{DateTime, TimeDelta, Utc};
use stock_advisor_server::clock::Clock;

/// A clock that moves only when a test moves it.
pub struct TestClock(Mutex<DateTime<Utc>>);

impl TestClock {
    pub fn new(rfc_3339_time: &str) -> Self {
        Self(Mutex::new(rfc_3339_time.parse().unwrap()))
    }

    pub fn set_time(&self, rfc_3339_time: &str) {
        *self.0.lock().unwrap() = rfc_3339_time.parse().unwrap();
    }

    pub fn advance(&self, duration: TimeDelta) {
        *self.0.lock().unwrap() += duration;
    }
}

impl Clock for TestClock {
    fn now(&self) -> DateTime<Utc> {
        *self.0.lock().unwrap()
    }
}
