//! All bodies here are synthetic.

use proptest::prelude::*;
use serde_json::{Value, json};

use super::symbols::parse_symbol;
use super::*;
use crate::domain::asset::Asset;
use crate::test_support::{build_proptest_config, parse_date, parse_time};

/// Returns a Seoul chart with one row per `(day of January 2027, close)`, last traded on the 8th.
fn build_chart_json(rows: &[(u32, Option<f64>)]) -> Value {
    let get_timestamp = |day: u32| parse_time(&format!("2027-01-{day:02}T00:00:00Z")).timestamp();
    let timestamps: Vec<_> = rows.iter().map(|(day, _)| get_timestamp(*day)).collect();
    let closes: Vec<_> = rows.iter().map(|(_, close)| close).collect();
    json!({
        "meta": {
            "symbol": "005930.KS",
            "currency": "KRW",
            "exchangeTimezoneName": "Asia/Seoul",
            "regularMarketPrice": 64_000,
            "regularMarketTime": get_timestamp(8) + 3600,
            "chartPreviousClose": 81_000,
        },
        "timestamp": timestamps,
        "indicators": {"quote": [{"open": closes, "high": closes, "low": closes, "close": closes}]},
    })
}

fn parse_chart_json(chart: Value) -> ProviderResult<Chart> {
    parse_chart(json!({"chart": {"result": [chart]}}).to_string().as_bytes())
}

fn build_symbol() -> Symbol {
    Symbol::parse("005930").unwrap()
}

fn get_previous_close(rows: &[(u32, Option<f64>)]) -> Option<f64> {
    let chart = parse_chart_json(build_chart_json(rows)).unwrap();
    chart.to_quote(&build_symbol()).unwrap().previous_close
}

#[test]
fn previous_close_of_several_days_is_the_row_before_the_quote() {
    let rows = [(6, Some(80e3)), (7, Some(63_500.0)), (8, Some(64e3))];

    assert_eq!(get_previous_close(&rows), Some(63_500.0));
}

#[test]
fn previous_close_of_one_day_is_the_close_before_the_range() {
    assert_eq!(get_previous_close(&[(8, Some(64e3))]), Some(81_000.0));
}

#[test]
fn previous_close_is_unknown_when_its_row_is_null() {
    let rows = [(6, Some(80e3)), (7, None), (8, Some(64e3))];

    assert_eq!(get_previous_close(&rows), None);
}

#[test]
fn previous_close_is_unknown_when_the_range_starts_after_the_quote() {
    assert_eq!(get_previous_close(&[(11, None)]), None);
}

#[test]
fn null_row_is_dropped_and_dates_stay_aligned() {
    let chart = build_chart_json(&[(6, Some(100.0)), (7, None), (8, Some(102.0))]);

    let candles = parse_chart_json(chart).unwrap().to_candles(&build_symbol());

    let rows: Vec<_> = candles.iter().map(|row| (row.date, row.close)).collect();
    let expected = [("2027-01-06", 100.0), ("2027-01-08", 102.0)];
    assert_eq!(
        rows,
        expected.map(|(date, close)| (parse_date(date), close))
    );
}

#[test]
fn row_is_dated_in_the_time_zone_of_its_exchange() {
    let mut chart = build_chart_json(&[(8, Some(1400.0))]);
    chart["meta"]["exchangeTimezoneName"] = json!("Europe/London");
    chart["timestamp"] = json!([parse_time("2026-07-01T23:00:00Z").timestamp()]);

    let closes = parse_chart_json(chart).unwrap().to_closes();

    assert_eq!(closes[0].date, parse_date("2026-07-02"));
}

#[test]
fn yield_is_rounded_to_its_quoted_value() {
    let chart = build_chart_json(&[(8, Some(4.249_999_5))]);

    assert_eq!(parse_chart_json(chart).unwrap().to_closes()[0].close, 4.25);
}

#[test]
fn range_without_data_has_no_rows() {
    let mut chart = build_chart_json(&[]);
    chart.as_object_mut().unwrap().remove("timestamp");
    chart["indicators"] = json!({"quote": [{}]});

    assert!(parse_chart_json(chart).unwrap().to_closes().is_empty());
}

#[test]
fn closes_that_do_not_match_the_timestamps_are_rejected() {
    let mut chart = build_chart_json(&[(7, Some(100.0)), (8, Some(102.0))]);
    chart["indicators"]["quote"][0]["close"] = json!([102.0]);

    let expected = ProviderError::InvalidBody("chart 005930.KS: 1 closes for 2 timestamps".into());
    assert_eq!(parse_chart_json(chart).err(), Some(expected));
}

#[test]
fn symbols_convert_to_and_from_yahoo_spellings() {
    for (canonical, market, expected) in [
        ("005930", Market::Kospi, "005930.KS"),
        ("247540", Market::Kosdaq, "247540.KQ"),
        ("BRK-B", Market::Nyse, "BRK-B"),
        ("ACME-WS", Market::Nyse, "ACME-WT"),
        ("BTC-USD", Market::Crypto, "BTC-USD"),
    ] {
        let symbol = Symbol::parse(canonical).unwrap();
        let asset = Asset::new(symbol.clone(), "Name".into(), None, market);

        assert_eq!(format_symbol(&asset), expected);
        assert_eq!(parse_symbol(expected), Some(symbol));
    }
}

#[test]
fn search_keeps_stocks_and_etfs_on_supported_exchanges() {
    let body = json!({"quotes": [
        {"symbol": "ACME", "exchange": "NYQ", "quoteType": "EQUITY", "longname": "Acme Inc."},
        {"symbol": "ACMX", "exchange": "PCX", "quoteType": "ETF", "shortname": "Acme ETF"},
        {"symbol": "ACME.L", "exchange": "LSE", "quoteType": "EQUITY", "longname": "Acme plc"},
        {"symbol": "ACMFX", "exchange": "NMS", "quoteType": "MUTUALFUND", "longname": "Fund"},
        {"name": "Acme Labs", "isYahooFinance": false},
    ]});

    let entries = parse_search(body.to_string().as_bytes()).unwrap();

    let symbols: Vec<_> = entries.iter().map(|row| row.symbol().as_str()).collect();
    assert_eq!(symbols, ["ACME", "ACMX"]);
}

fn generate_json_value() -> impl Strategy<Value = Value> {
    let scalar = prop_oneof![
        Just(Value::Null),
        any::<i64>().prop_map(Value::from),
        (-9_000_000_000_000_i64..9_000_000_000_000).prop_map(Value::from),
        any::<f64>().prop_map(Value::from),
        "\\PC{0,12}".prop_map(Value::from),
    ];
    prop_oneof![
        scalar.clone(),
        prop::collection::vec(scalar, 0..3).prop_map(Value::from)
    ]
}

proptest! {
    #![proptest_config(build_proptest_config())]

    #[test]
    fn price_in_cents_survives_single_precision(cents in 1_u32..10_000_000) {
        let price = f64::from(cents) / 100.0;
        let chart = build_chart_json(&[(8, Some(f64::from(price as f32)))]);

        let candles = parse_chart_json(chart).unwrap().to_candles(&build_symbol());

        prop_assert_eq!(candles[0].close, price);
    }

    #[test]
    fn chart_with_any_field_replaced_is_rejected_or_has_no_extra_row(
        pointer in prop::sample::select(&[
            "/timestamp",
            "/timestamp/0",
            "/meta/regularMarketTime",
            "/meta/exchangeTimezoneName",
            "/indicators/quote",
            "/indicators/quote/0/open",
            "/indicators/quote/0/close/1",
        ][..]),
        value in generate_json_value(),
    ) {
        let mut chart = build_chart_json(&[(7, Some(100.0)), (8, Some(102.0))]);
        *chart.pointer_mut(pointer).unwrap() = value;

        if let Ok(chart) = parse_chart_json(chart) {
            chart.to_quote(&build_symbol());
            prop_assert!(chart.to_candles(&build_symbol()).len() <= 2);
        }
    }

    #[test]
    fn search_item_with_any_text_gives_at_most_one_entry(symbol in "\\PC{0,12}", name in "\\PC{0,30}") {
        let item = json!({"symbol": symbol, "exchange": "NMS", "quoteType": "ETF", "longname": name});

        let entries = parse_search(json!({"quotes": [item]}).to_string().as_bytes());

        prop_assert!(entries.unwrap().len() <= 1);
    }

    #[test]
    fn arbitrary_bytes_are_rejected(body in any::<Vec<u8>>()) {
        prop_assert!(parse_chart(&body).is_err());
        prop_assert!(parse_spark(&body).is_err());
        prop_assert!(parse_search(&body).is_err());
    }
}
