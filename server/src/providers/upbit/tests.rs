use proptest::prelude::*;
use serde_json::json;

use super::*;
use crate::domain::calendar::TradingCalendar;
use crate::domain::price::PriceSnapshot;
use crate::test_support::{build_proptest_config, parse_time};

#[test]
fn market_in_another_currency_has_no_symbol() {
    assert_eq!(["BTC-ETH", "USDT-BTC"].map(parse_market_code), [None, None]);
}

proptest! {
    #![proptest_config(build_proptest_config())]

    #[test]
    fn market_code_survives_a_round_trip(code in "KRW-[0-9A-Z]{1,10}") {
        prop_assert_eq!(format_market_code(&parse_market_code(&code).unwrap()), code);
    }

    #[test]
    fn any_ticker_gives_a_positive_price_or_none(
        code in "KRW-[A-Z]{3}|\\PC{0,10}",
        price in any::<f64>(),
        timestamp in prop_oneof![any::<i64>(), -9_000_000_000_000_000..9_000_000_000_000_000_i64],
    ) {
        let row: TickerRow = serde_json::from_value(json!({"market": code, "trade_price": price, "trade_timestamp": timestamp})).unwrap();
        let now = parse_time("2027-01-08T03:00:00Z");

        let snapshot = row.to_quote().and_then(|quote| PriceSnapshot::from_provider_quote(&quote, &TradingCalendar::default(), now));

        prop_assert!(snapshot.is_none_or(|snapshot| snapshot.price > 0.0 && snapshot.as_of <= now));
    }
}
