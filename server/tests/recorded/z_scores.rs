//! The z-scores of the verdict cases, on real prices.

use chrono::{NaiveDate, Utc};
use serde::Deserialize;
use stock_advisor_server::domain::asset::{Asset, Market};
use stock_advisor_server::domain::calendar::TradingCalendar;
use stock_advisor_server::domain::candle::{Candle, HistoryRange};
use stock_advisor_server::domain::candle_series::CandleSeries;
use stock_advisor_server::domain::price::PriceSnapshot;
use stock_advisor_server::domain::quote::{Session, TradingStatus};
use stock_advisor_server::domain::quote_composition::{QuoteInputs, compose_quote};
use stock_advisor_server::domain::symbol::Symbol;

use crate::read_shared_file;

#[derive(Debug, Deserialize)]
#[serde(rename_all = "camelCase")]
struct VerdictCase {
    file: String,
    market: Market,
    trading_date: NaiveDate,
    expected_z_score: Option<f64>,
}

/// Returns the year of candles that the server would hold on the case's date.
fn read_candles(case: &VerdictCase, symbol: &Symbol) -> Vec<Candle> {
    let dates = HistoryRange::OneYear.get_dates_until(case.trading_date);
    let content = String::from_utf8(read_shared_file(&format!("datasets/{}", case.file))).unwrap();
    let parse_line = |line: &str| {
        let (date, numbers) = line.split_once(',').unwrap();
        let date = date
            .parse()
            .ok()
            .filter(|date| (dates.start..=dates.end).contains(date))?;
        let numbers: Vec<f64> = numbers
            .split(',')
            .map(|number| number.parse().unwrap())
            .collect();
        let [open, high, low, close, volume] = numbers.try_into().unwrap();
        Some(Candle {
            symbol: symbol.clone(),
            date,
            open,
            high,
            low,
            close,
            volume,
        })
    };
    content.lines().skip(1).filter_map(parse_line).collect()
}

fn calculate_z_score(case: &VerdictCase, calendar: &TradingCalendar) -> Option<f64> {
    let symbol = Symbol::parse(
        case.file
            .trim_start_matches("candles/")
            .trim_end_matches(".csv"),
    )
    .unwrap();
    let candles = read_candles(case, &symbol);
    let mut closes = candles.iter().rev().map(|candle| candle.close);
    let price = PriceSnapshot {
        price: closes.next().unwrap(),
        previous_close: closes.next(),
        is_change_reset: false,
        as_of: Utc::now(),
        trading_date: case.trading_date,
        session: Session::Closed,
        status: TradingStatus::Active,
        is_after_market: false,
        delay_minutes: 0,
    };
    let inputs = QuoteInputs {
        asset: &Asset::new(symbol, case.file.clone(), None, case.market),
        price: &price,
        is_stale: false,
        series: Some(&CandleSeries {
            candles,
            fetch_date: case.trading_date,
            is_provisional: false,
        }),
        benchmark_closes: None,
    };
    compose_quote(&inputs, calendar, price.as_of).z_score
}

#[test]
fn every_verdict_case_has_its_expected_z_score() {
    let cases: Vec<VerdictCase> =
        serde_json::from_slice(&read_shared_file("datasets/verdict-cases.json")).unwrap();
    let calendar = TradingCalendar::default();

    assert_eq!(cases.len(), 504);
    for case in &cases {
        match (calculate_z_score(case, &calendar), case.expected_z_score) {
            (Some(actual), Some(expected)) => {
                assert!((actual - expected).abs() < 1e-5, "{case:?} gave {actual}")
            }
            (actual, expected) => assert_eq!(actual, expected, "{case:?}"),
        }
    }
}
