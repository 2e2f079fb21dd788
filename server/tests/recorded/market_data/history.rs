use stock_advisor_server::domain::candle::{normalize_candles, normalize_closes};
use stock_advisor_server::domain::macro_data::{BenchmarkId, MacroSeriesId, SeriesId};

use super::replay::{replay_sample, replay_samples};
use super::{SAMPLE_DATES, build_entry, read_number, read_rows};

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
