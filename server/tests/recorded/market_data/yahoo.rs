//! Yahoo's chart, spark and search routes.

use serde_json::Value;
use stock_advisor_server::domain::asset::{DirectoryEntry, Market};
use stock_advisor_server::domain::candle::{Candle, DailyClose};
use stock_advisor_server::domain::macro_data::{MacroSeriesId, SeriesId};

use super::replay::{replay_sample, replay_samples};
use super::{SAMPLE_DATES, build_entry, read_number, read_rows};

const CLOSES_POINTER: &str = "/chart/result/0/indicators/quote/0/close";

async fn fetch_candles(sample_path: &str, status: u16, symbol: &str) -> Vec<Candle> {
    let replay = replay_samples(&[("", status, sample_path)]).await;
    let entry = build_entry(symbol, None);
    let provider = &replay.provider;
    let candles = provider.fetch_candles(&entry, SAMPLE_DATES, replay.context);
    candles.await.unwrap()
}

async fn fetch_closes(sample_path: &str, series_id: SeriesId) -> Vec<DailyClose> {
    let replay = replay_sample(sample_path).await;
    let provider = &replay.provider;
    let closes = provider.fetch_series(series_id, SAMPLE_DATES, replay.context);
    closes.await.unwrap()
}

/// Yahoo's prices have single precision.
fn read_closes(sample_path: &str) -> Vec<f32> {
    let rows = read_rows(sample_path, CLOSES_POINTER);
    let closes = rows.iter().filter_map(Value::as_f64);
    closes.map(|close| close as f32).collect()
}

fn build_spark_entries() -> [DirectoryEntry; 4] {
    ["SPY", "122630", "005930", "TQQQ"].map(|symbol| {
        let mut entry = build_entry(symbol, None);
        if symbol.len() == 6 {
            entry.asset.market = Market::Kospi;
        }
        entry
    })
}

#[tokio::test]
async fn every_chart_close_becomes_one_dated_candle() {
    for (file_name, symbol) in [
        ("chart_005930_ks_5d", "005930"),
        ("chart_005930_ks_6mo", "005930"),
        ("chart_aapl_6mo_dividends", "AAPL"),
        ("chart_aapl_6mo_session_open", "AAPL"),
        ("chart_btc_usd", "BTC-USD"),
        ("chart_nvda_split", "NVDA"),
    ] {
        let sample_path = format!("yahoo/{file_name}.json");

        let candles = fetch_candles(&sample_path, 200, symbol).await;

        let closes: Vec<_> = candles.iter().map(|candle| candle.close as f32).collect();
        assert_eq!(closes, read_closes(&sample_path), "{file_name}");
        assert!(candles.is_sorted_by(|left, right| left.date < right.date));
    }
}

#[tokio::test]
async fn delisted_symbol_has_no_candles() {
    let candles = fetch_candles("yahoo/chart_error_delisted.json", 404, "WSKT").await;

    assert!(candles.is_empty());
}

#[tokio::test]
async fn series_keep_their_unit() {
    for (sample_path, series_id) in [
        (
            "yahoo/chart_tnx.json",
            SeriesId::Macro(MacroSeriesId::Us10y),
        ),
        ("yahoo/chart_usdkrw_5d.json", SeriesId::UsdKrw),
    ] {
        let rows = fetch_closes(sample_path, series_id).await;

        let meta = &read_rows(sample_path, "/chart/result")[0]["meta"];
        let expected = read_number(&meta["regularMarketPrice"]);
        assert_eq!(rows.last().unwrap().close, expected, "{sample_path}");
    }
}

#[tokio::test]
async fn currency_rows_after_a_null_row_have_their_london_dates() {
    let rows = fetch_closes("yahoo/chart_inr_null_row.json", SeriesId::UsdKrw).await;

    let last_dates = rows.last_chunk().unwrap().map(|row| row.date.to_string());
    assert_eq!(last_dates, ["2017-07-12", "2017-07-13"]);
}

#[tokio::test]
async fn spark_quotes_have_the_close_before_their_session() {
    let sample_path = "yahoo/spark_1d_batch.json";
    let replay = replay_sample(sample_path).await;
    let entries = build_spark_entries();

    let quotes = replay.provider.fetch_quotes(&entries, replay.context).await;

    let prices: Vec<_> = (quotes.unwrap().iter())
        .map(|quote| [quote.price, quote.previous_close.unwrap()])
        .collect();
    let expected: Vec<_> = (read_rows(sample_path, "/spark/result").iter())
        .map(|result| &result["response"][0]["meta"])
        .map(|meta| [&meta["regularMarketPrice"], &meta["chartPreviousClose"]].map(read_number))
        .collect();
    assert_eq!(prices, expected);
}

#[tokio::test]
async fn spark_gives_the_english_name_of_a_korean_stock() {
    let replay = replay_sample("yahoo/spark_1d_batch.json").await;
    let entries = build_spark_entries();

    let names = replay
        .provider
        .fetch_english_names(&entries, replay.context);

    assert_eq!(names.await.unwrap()[2].asset.name, "Samsung Electronics");
}

#[tokio::test]
async fn search_drops_foreign_listings_and_options() {
    let replay = replay_sample("yahoo/search_aapl.json").await;

    let entries = replay.provider.search_assets("AAPL", replay.context).await;

    let symbols: Vec<_> = (entries.unwrap().iter())
        .map(|entry| entry.symbol().to_string())
        .collect();
    assert_eq!(symbols, ["AAPL", "AAPB", "AAPU"]);
}
