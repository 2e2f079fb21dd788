//! The Naver and Upbit adapters on recorded replies. Expected values are read from the replies themselves.

mod autocomplete;
mod replay;
mod yahoo;

use chrono::NaiveDate;
use serde_json::Value;
use stock_advisor_server::domain::asset::{Asset, DirectoryEntry, Market};
use stock_advisor_server::domain::calendar::TradingCalendar;
use stock_advisor_server::domain::candle::{DateRange, normalize_candles, normalize_closes};
use stock_advisor_server::domain::macro_data::{BenchmarkId, MacroSeriesId, SeriesId};
use stock_advisor_server::domain::movers::{MoverDirection, rank_movers};
use stock_advisor_server::domain::quote::{MarketPhase, ProviderQuote};
use stock_advisor_server::domain::statistics::calculate_change_pct;
use stock_advisor_server::domain::symbol::Symbol;
use stock_advisor_server::providers::error::ProviderError;

use self::replay::{replay_sample, replay_samples};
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

fn calculate_quote_change_pct(quote: &ProviderQuote) -> f64 {
    calculate_change_pct(quote.previous_close.unwrap(), quote.price)
}

#[tokio::test]
async fn naver_quotes_have_their_price_change_and_phase() {
    use MarketPhase::{AfterMarket, Closed, PreOpen};
    for (sample_path, expected_phases) in [
        ("naver/polling_domestic_stock_closed.json", &[Closed][..]),
        (
            "naver/polling_domestic_stock_after_market_batch.json",
            &[AfterMarket, AfterMarket, Closed],
        ),
        ("naver/polling_world_stock_closed.json", &[Closed]),
        (
            "naver/polling_world_stock_pre_market_batch.json",
            &[Closed; 3],
        ),
        ("naver/polling_world_stock_preopen.json", &[PreOpen]),
    ] {
        let rows = read_rows(sample_path, "/datas");
        let entries: Vec<_> = rows
            .iter()
            .map(|row| {
                build_entry(
                    row["symbolCode"].as_str().unwrap(),
                    row["reutersCode"].as_str(),
                )
            })
            .collect();
        let replay = replay_sample(sample_path).await;

        let quotes = replay
            .provider
            .fetch_quotes(&entries, replay.context)
            .await
            .unwrap();

        assert_eq!(
            quotes.iter().map(|quote| quote.phase).collect::<Vec<_>>(),
            expected_phases,
            "{sample_path}"
        );
        for (quote, row) in quotes.iter().zip(&rows) {
            assert_eq!(
                (quote.price, quote.is_halted),
                (read_number(&row["closePrice"]), false)
            );
            assert!(
                (calculate_quote_change_pct(quote) - read_number(&row["fluctuationsRatio"])).abs()
                    < 0.01
            );
        }
    }
}

#[tokio::test]
async fn candles_keep_every_row() {
    for (sample_path, symbol, close_field) in [
        (
            "naver/chart_domestic_item_005930.json",
            "005930",
            "closePrice",
        ),
        (
            "naver/chart_domestic_item_005930_after_market.json",
            "005930",
            "closePrice",
        ),
        ("naver/chart_foreign_item_aapl.json", "AAPL", "closePrice"),
        ("naver/chart_unknown_code.json", "AAPL", "closePrice"),
        ("upbit/candles_days_krw_btc.json", "BTC-KRW", "trade_price"),
    ] {
        let replay = replay_sample(sample_path).await;

        let candles = replay
            .provider
            .fetch_candles(
                &build_entry(symbol, Some("AAPL.O")),
                SAMPLE_DATES,
                replay.context,
            )
            .await
            .unwrap();

        let expected_closes: Vec<_> = read_rows(sample_path, "")
            .iter()
            .map(|row| read_number(&row[close_field]))
            .collect();
        assert_eq!(
            candles
                .iter()
                .map(|candle| candle.close)
                .collect::<Vec<_>>(),
            expected_closes,
            "{sample_path}"
        );
        assert_eq!(
            normalize_candles(candles, SAMPLE_DATES.end).len(),
            expected_closes.len(),
            "{sample_path}"
        );
    }
}

#[tokio::test]
async fn naver_series_keep_every_row() {
    for (sample_path, series_id) in [
        (
            "naver/chart_domestic_index_kospi.json",
            SeriesId::Benchmark(BenchmarkId::Kospi),
        ),
        (
            "naver/chart_domestic_index_kosdaq.json",
            SeriesId::Benchmark(BenchmarkId::Kosdaq),
        ),
        (
            "naver/index_price_sp500.json",
            SeriesId::Benchmark(BenchmarkId::Sp500),
        ),
        (
            "naver/index_price_vix.json",
            SeriesId::Macro(MacroSeriesId::Vix),
        ),
        (
            "naver/marketindex_us10y_prices.json",
            SeriesId::Macro(MacroSeriesId::Us10y),
        ),
        ("naver/marketindex_usdkrw_prices.json", SeriesId::UsdKrw),
    ] {
        // The index quote is of a closed market, so it adds no row.
        let replay = replay_samples(&[
            ("realtime", 200, "naver/polling_world_index.json"),
            ("", 200, sample_path),
        ])
        .await;

        let closes = replay
            .provider
            .fetch_series(series_id, SAMPLE_DATES, replay.context)
            .await
            .unwrap();

        let expected_closes: Vec<_> = read_rows(sample_path, "")
            .iter()
            .map(|row| read_number(&row["closePrice"]))
            .collect();
        assert_eq!(
            closes.iter().map(|row| row.close).collect::<Vec<_>>(),
            expected_closes,
            "{sample_path}"
        );
        assert_eq!(
            normalize_closes(closes, SAMPLE_DATES.end).len(),
            expected_closes.len(),
            "{sample_path}"
        );
    }
}

#[tokio::test]
async fn naver_directory_rows_are_all_valid_entries_with_a_size() {
    for (sample_path, market) in [
        (
            "naver/list_market_value_nasdaq_all_fields.json",
            Market::Nasdaq,
        ),
        ("naver/list_market_value_nyse_all_fields.json", Market::Nyse),
        ("naver/list_market_value_amex_all_fields.json", Market::Amex),
        ("naver/list_volume_kospi_all_fields.json", Market::Kospi),
        ("naver/list_volume_kosdaq_all_fields.json", Market::Kosdaq),
    ] {
        let replay = replay_sample(sample_path).await;

        let page = replay
            .provider
            .fetch_directory_page(market, 1, replay.context)
            .await
            .unwrap();

        assert_eq!(
            page.entries.len(),
            read_rows(sample_path, "/stocks").len(),
            "{sample_path}"
        );
        assert!(
            page.has_next_page
                && page
                    .entries
                    .iter()
                    .all(|entry| entry.is_valid() && entry.size_usd > 0.0),
            "{sample_path}"
        );
    }
}

#[tokio::test]
async fn naver_share_class_has_the_canonical_symbol_and_its_own_code() {
    let replay = replay_sample("naver/list_market_value_nyse_all_fields.json").await;

    let page = replay
        .provider
        .fetch_directory_page(Market::Nyse, 1, replay.context)
        .await
        .unwrap();

    let entry = page
        .entries
        .iter()
        .find(|entry| entry.symbol().as_str() == "BRK-B")
        .unwrap();
    assert_eq!(entry.provider_code.as_deref(), Some("BRKb"));
}

#[tokio::test]
async fn naver_rankings_give_shares_with_the_listed_change() {
    use MoverDirection::{Gainers, Losers};
    for (sample_path, market, direction, expected_count) in [
        ("naver/list_up_kospi.json", Market::Kospi, Gainers, 15),
        ("naver/list_down_kospi.json", Market::Kospi, Losers, 8),
        ("naver/list_up_kosdaq.json", Market::Kosdaq, Gainers, 20),
        ("naver/list_down_kosdaq.json", Market::Kosdaq, Losers, 20),
        ("naver/list_up_nasdaq.json", Market::Nasdaq, Gainers, 20),
        ("naver/list_down_nasdaq.json", Market::Nasdaq, Losers, 20),
        ("naver/list_up_nyse.json", Market::Nyse, Gainers, 20),
    ] {
        let rows = read_rows(sample_path, "/stocks");
        let replay = replay_sample(sample_path).await;

        let candidates = replay
            .provider
            .fetch_movers(market, direction, replay.context)
            .await
            .unwrap();
        let recorded_at = candidates
            .iter()
            .map(|candidate| candidate.quote.traded_at)
            .max()
            .unwrap();
        let movers = rank_movers(
            candidates,
            direction,
            &TradingCalendar::default(),
            recorded_at,
        );

        assert_eq!(movers.len(), expected_count, "{sample_path}");
        for mover in movers {
            let row = rows
                .iter()
                .find(|row| is_row_of(row, mover.entry.symbol()))
                .unwrap();
            let listed_change_pct = read_number(
                row.get("fluctuationsRatio")
                    .unwrap_or(&row["fluctuationsRatioRaw"]),
            );
            assert!(
                (calculate_change_pct(mover.price.previous_close.unwrap(), mover.price.price)
                    - listed_change_pct)
                    .abs()
                    < 0.01
            );
            assert!(
                !["Right", "Units"]
                    .iter()
                    .any(|word| mover.entry.asset.name.contains(word)),
                "{:?}",
                mover.entry
            );
        }
    }
}

fn is_row_of(row: &Value, symbol: &Symbol) -> bool {
    let code = row
        .get("itemCode")
        .unwrap_or(&row["symbolCode"])
        .as_str()
        .unwrap();
    code.replace(" PR", "-P") == symbol.as_str()
}

#[tokio::test]
async fn naver_unknown_code_is_an_absent_quote() {
    let replay = replay_samples(&[("", 409, "naver/basic_error_unknown_stock.json")]).await;

    assert_eq!(
        replay
            .provider
            .fetch_quotes(&[build_entry("JPM", Some("JPM.N"))], replay.context)
            .await,
        Ok(Vec::new())
    );
}

#[tokio::test]
async fn naver_route_errors_are_failures() {
    for (status, sample_path) in [
        (404, "naver/error_unknown_route.json"),
        (400, "naver/list_error_unknown_exchange.json"),
    ] {
        let replay = replay_samples(&[("", status, sample_path)]).await;

        let result = replay
            .provider
            .fetch_directory_page(Market::Nyse, 1, replay.context)
            .await;

        assert_eq!(result.unwrap_err(), ProviderError::Status(status));
    }
}

#[tokio::test]
async fn upbit_tickers_give_the_signed_change_after_an_unknown_market_failed_the_batch() {
    for sample_path in [
        "upbit/ticker_batch.json",
        "upbit/ticker_with_unchanged_price.json",
    ] {
        let replay = replay_samples(&[
            ("ticker$", 404, "upbit/ticker_error_unknown_market.json"),
            ("ticker/all", 200, sample_path),
        ])
        .await;

        let quotes = replay
            .provider
            .fetch_quotes(&[build_entry("BTC-KRW", None)], replay.context)
            .await
            .unwrap();

        let rows = read_rows(sample_path, "");
        assert_eq!(quotes.len(), rows.len());
        for (quote, row) in quotes.iter().zip(rows) {
            assert!(
                (calculate_quote_change_pct(quote)
                    - 100.0 * read_number(&row["signed_change_rate"]))
                .abs()
                    < 1e-6
            );
        }
    }
}

#[tokio::test]
async fn upbit_directory_has_the_won_markets_with_their_traded_value() {
    let markets_path = "upbit/market_all_details.json";
    let replay = replay_samples(&[
        ("market/all", 200, markets_path),
        ("ticker/all", 200, "upbit/ticker_batch.json"),
    ])
    .await;

    let entries = replay
        .provider
        .fetch_directory_page(Market::Crypto, 1, replay.context)
        .await
        .unwrap()
        .entries;

    let won_market_count = read_rows(markets_path, "")
        .iter()
        .filter(|row| row["market"].as_str().unwrap().starts_with("KRW-"))
        .count();
    let ether = entries
        .iter()
        .find(|entry| entry.symbol().as_str() == "ETH-KRW")
        .unwrap();
    assert_eq!(entries.len(), won_market_count);
    assert!(ether.size_usd > 0.0 && ether.asset.has_english_name());
}
