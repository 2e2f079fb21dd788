//! The price adapters on recorded replies. Expected values are read from the replies.

mod autocomplete;
mod history;
mod lists;
mod quotes;
mod replay;
mod yahoo;

use chrono::NaiveDate;
use serde_json::Value;
use stock_advisor_server::domain::asset::{Asset, DirectoryEntry, Market};
use stock_advisor_server::domain::candle::DateRange;
use stock_advisor_server::domain::symbol::Symbol;

use crate::read_sample;

/// Contains the dates of every sample, and is one request long.
const SAMPLE_DATES: DateRange = DateRange {
    start: NaiveDate::from_ymd_opt(2026, 1, 1).unwrap(),
    end: NaiveDate::from_ymd_opt(2026, 12, 31).unwrap(),
};

/// Returns the array at the JSON pointer `rows_pointer`.
fn read_rows(sample_path: &str, rows_pointer: &str) -> Vec<Value> {
    let body: Value = serde_json::from_slice(&read_sample(sample_path)).unwrap();
    body.pointer(rows_pointer)
        .unwrap()
        .as_array()
        .unwrap()
        .clone()
}

fn read_number(value: &Value) -> f64 {
    value
        .as_f64()
        .unwrap_or_else(|| value.as_str().unwrap().replace(',', "").parse().unwrap())
}

fn build_entry(symbol: &str, provider_code: Option<&str>) -> DirectoryEntry {
    let asset = Asset::new(
        Symbol::parse(symbol).unwrap(),
        symbol.into(),
        None,
        Market::Nasdaq,
    );
    DirectoryEntry {
        asset,
        provider_code: provider_code.map(String::from),
        size_usd: 0.0,
    }
}
