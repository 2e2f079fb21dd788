//! Builders shared by the unit tests.

use chrono::{DateTime, NaiveDate, Utc};
use proptest::prelude::{Strategy, any, prop_oneof};
use proptest::test_runner::{Config, RngSeed};

use crate::domain::candle::Candle;
use crate::domain::price::PriceSnapshot;
use crate::domain::quote::{Session, TradingStatus};
use crate::domain::symbol::Symbol;

/// A fixed seed makes every run of a property test use the same inputs.
pub fn build_proptest_config() -> Config {
    Config {
        rng_seed: RngSeed::Fixed(1),
        failure_persistence: None,
        ..Config::default()
    }
}

/// Text for a numeric or date field of an upstream row: plausible, extreme or arbitrary.
pub fn build_field_text_strategy() -> impl Strategy<Value = String> {
    prop_oneof![
        "-?[0-9]{1,3}(,[0-9]{3})?(\\.[0-9]{1,4})?",
        any::<f64>().prop_map(|number| format!("{number:e}")),
        "[0-9]{4}-0[1-9]-[0-3][0-9]T[01][0-9]:00:00[+-][01][0-9]:00",
        "[+-]?[0-9]{4,6}0[1-9][0-3][0-9]",
        "\\PC{0,12}",
    ]
}

pub fn parse_time(rfc_3339_text: &str) -> DateTime<Utc> {
    rfc_3339_text.parse().unwrap()
}

pub fn parse_date(iso_text: &str) -> NaiveDate {
    iso_text.parse().unwrap()
}

pub fn build_candle(date: &str, close: f64) -> Candle {
    Candle {
        symbol: Symbol::parse("AAPL").unwrap(),
        date: parse_date(date),
        open: close,
        high: close,
        low: close,
        close,
        volume: 1000.0,
    }
}

/// A US close of Friday 2027-01-08.
pub fn build_price(price: f64, previous_close: f64) -> PriceSnapshot {
    PriceSnapshot {
        price,
        previous_close: Some(previous_close),
        is_change_reset: false,
        as_of: parse_time("2027-01-08T21:00:00Z"),
        trading_date: parse_date("2027-01-08"),
        session: Session::Closed,
        status: TradingStatus::Active,
        is_after_market: false,
        delay_minutes: 0,
    }
}
