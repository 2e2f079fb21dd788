use proptest::prelude::*;
use serde_json::{Value, json};

use super::*;
use crate::domain::calendar::TradingCalendar;
use crate::domain::price::PriceSnapshot;
use crate::test_support::{build_field_text_strategy, build_proptest_config, parse_time};

fn parse_row(row: Value) -> StockRow {
    serde_json::from_value(row).unwrap()
}

fn is_share(ticker: &str, name: &str) -> bool {
    parse_row(json!({"stockEndType": "stock", "symbolCode": ticker, "stockName": name})).is_share()
}

#[test]
fn placeholders_are_not_numbers() {
    assert_eq!(
        ["-", "", "N/A", "NaN", "inf", "4조 3,369억"].map(parse_number),
        [None; 6]
    );
}

#[test]
fn previous_close_is_the_price_minus_the_signed_change() {
    let row =
        parse_row(json!({"compareToPreviousClosePrice": "-1,500", "fluctuationsRatio": "-2.10"}));

    assert_eq!(row.calculate_previous_close(70_000.0), Some(71_500.0));
}

#[test]
fn previous_close_of_a_price_rounded_to_cents_comes_from_the_percent() {
    let row =
        parse_row(json!({"compareToPreviousClosePrice": "0.01", "fluctuationsRatio": "25.00"}));

    assert_eq!(row.calculate_previous_close(0.04), Some(0.032));
}

#[test]
fn rights_warrants_and_units_are_not_shares() {
    assert!(!is_share("EXM RT", "Example"));
    assert!(!is_share("EXMPW", "예시"));
    assert!(!is_share("EXM", "Example Acquisition Units"));
}

#[test]
fn common_and_preferred_stocks_are_shares() {
    assert!(is_share("UNH", "UnitedHealth Group"));
    assert!(is_share("GOOGL", "알파벳 Class A"));
    assert!(is_share("EXM PRD", "예시 우선주 시리즈 D"));
}

#[test]
fn repeated_english_name_is_not_a_korean_name() {
    let row = parse_row(
        json!({"symbolCode": "EXM", "stockName": "Example Corp", "stockNameEng": "Example Corp"}),
    );

    assert_eq!(row.to_entry(Market::Nyse).unwrap().asset.name_ko, None);
}

proptest! {
    #![proptest_config(build_proptest_config())]

    #[test]
    fn parsed_number_is_finite(text in "\\PC{0,8}|[-+]?[0-9,.]{0,8}(e[0-9]{1,4})?") {
        prop_assert!(parse_number(&text).is_none_or(f64::is_finite));
    }

    #[test]
    fn any_row_gives_a_finite_change_or_none(
        [price, change, change_pct, time] in prop::array::uniform4(build_field_text_strategy()),
        status in "OPEN|CLOSE|PREOPEN|X",
    ) {
        let quotes = [time.as_str(), "2027-01-08T11:00:00+09:00"].into_iter().filter_map(|time| {
            let row = json!({
                "closePrice": price, "compareToPreviousClosePrice": change,
                "fluctuationsRatio": change_pct, "localTradedAt": time, "marketStatus": status,
            });
            parse_row(row).to_quote(Symbol::parse("005930").unwrap())
        });
        let (calendar, now) = (TradingCalendar::default(), parse_time("2027-01-08T03:00:00Z"));

        for snapshot in quotes.filter_map(|quote| PriceSnapshot::from_provider_quote(&quote, &calendar, now)) {
            let change_pct = snapshot.previous_close.map(|close| calculate_change_pct(close, snapshot.price));
            prop_assert!(change_pct.is_none_or(f64::is_finite) && snapshot.as_of <= now);
        }
    }

    #[test]
    fn any_row_gives_a_canonical_symbol_or_no_entry(
        code in "[A-Z]{1,4}( PR[A-Z]| [A-Z])?|\\PC{0,8}",
        name in "\\PC{0,20}",
        market_cap in build_field_text_strategy(),
    ) {
        let row = parse_row(json!({"symbolCode": code, "stockName": name, "marketValueRaw": market_cap}));

        if let Some(entry) = row.to_entry(Market::Nyse) {
            prop_assert_eq!(&Symbol::parse(entry.symbol().as_str()).unwrap(), entry.symbol());
            prop_assert!(entry.size_usd.is_finite());
        }
    }
}
