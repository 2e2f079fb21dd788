//! Builders shared by the unit tests.

use chrono::{DateTime, NaiveDate, Utc};
use proptest::test_runner::{Config, RngSeed};

/// A fixed seed makes every run of a property test use the same inputs.
pub fn build_proptest_config() -> Config {
    Config {
        rng_seed: RngSeed::Fixed(1),
        failure_persistence: None,
        ..Config::default()
    }
}

pub fn parse_time(rfc_3339_text: &str) -> DateTime<Utc> {
    rfc_3339_text.parse().unwrap()
}

pub fn parse_date(iso_text: &str) -> NaiveDate {
    iso_text.parse().unwrap()
}
