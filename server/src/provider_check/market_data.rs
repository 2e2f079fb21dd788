//! Checks of a price source.

use std::ops::RangeInclusive;
use std::slice;

use anyhow::{Context, ensure};
use chrono::{DateTime, Days, NaiveDate, Utc};

use super::{SourceChecks, list_reference_entries};
use crate::domain::asset::{DirectoryEntry, Market};
use crate::domain::candle::{DateRange, is_valid_price, normalize_candles, normalize_closes};
use crate::domain::macro_data::{BenchmarkId, MacroSeriesId, SeriesId};
use crate::domain::movers::MoverDirection;
use crate::providers::market_data::MarketDataProvider;
use crate::providers::upstream::FetchContext;

const HISTORY_LENGTH: Days = Days::new(45);
const MIN_ROW_COUNT: usize = 20;
/// Exceeds the longest exchange holiday.
const MAX_AGE_DAYS: i64 = 12;
/// An ETF, which no directory list holds.
const SEARCHED_TICKER: &str = "SPY";

/// Name, series and plausible values. A value outside them means that the unit has changed.
const SERIES: [(&str, SeriesId, RangeInclusive<f64>); 8] = {
    use SeriesId::{Benchmark, Macro, UsdKrw};
    [
        ("KOSPI", Benchmark(BenchmarkId::Kospi), 500.0..=5e4),
        ("KOSDAQ", Benchmark(BenchmarkId::Kosdaq), 200.0..=1e4),
        ("SP500", Benchmark(BenchmarkId::Sp500), 1e3..=5e4),
        ("BITCOIN", Benchmark(BenchmarkId::Bitcoin), 1e3..=1e10),
        ("VIX", Macro(MacroSeriesId::Vix), 5.0..=150.0),
        ("US10Y", Macro(MacroSeriesId::Us10y), 0.3..=20.0),
        ("DXY", Macro(MacroSeriesId::Dxy), 50.0..=200.0),
        ("USDKRW", UsdKrw, 500.0..=5000.0),
    ]
};

pub async fn check_price_source(
    provider: &dyn MarketDataProvider,
    now: DateTime<Utc>,
) -> SourceChecks {
    let source = PriceSource {
        provider,
        today: now.date_naive(),
    };
    let mut checks = SourceChecks::new(provider.name());
    let entries = list_reference_entries().into_iter();
    for entry in entries.filter(|entry| provider.supports_symbol(entry.symbol())) {
        let name = format!("quote {}", entry.symbol());
        checks.run_check(name, source.check_quote(&entry)).await;
        let name = format!("candles {}", entry.symbol());
        checks.run_check(name, source.check_candles(&entry)).await;
    }
    for (name, series_id, plausible_values) in SERIES {
        let check = source.check_series(series_id, plausible_values);
        checks.run_check(format!("series {name}"), check).await;
    }
    for &market in provider.directory_markets() {
        let check = source.check_directory(market);
        checks.run_check(format!("directory {market}"), check).await;
    }
    for market in Market::STOCK_MARKETS {
        let check = source.check_movers(market);
        checks.run_check(format!("movers {market}"), check).await;
    }
    let name = format!("search {SEARCHED_TICKER}");
    checks.run_check(name, source.check_search()).await;
    checks
}

struct PriceSource<'a> {
    provider: &'a dyn MarketDataProvider,
    /// The UTC date. Seoul's date can be one later.
    today: NaiveDate,
}

impl PriceSource<'_> {
    async fn check_quote(&self, entry: &DirectoryEntry) -> anyhow::Result<String> {
        let context = FetchContext::for_background();
        let entries = slice::from_ref(entry);
        let quotes = self.provider.fetch_quotes(entries, context).await?;
        let quote = quotes.first().context("reply has no quote")?;
        let price = quote.price;
        ensure!(is_valid_price(price), "price {price} is not positive");
        let previous_close = quote.previous_close.filter(|close| is_valid_price(*close));
        let previous_close = previous_close.context("reply has no previous close")?;
        self.ensure_recent(quote.traded_at.date_naive())?;
        let time = quote.traded_at.format("%F %R UTC");
        Ok(format!(
            "{price} at {time}, previous close {previous_close}"
        ))
    }

    async fn check_candles(&self, entry: &DirectoryEntry) -> anyhow::Result<String> {
        let (dates, context) = (self.get_history_dates(), FetchContext::for_background());
        let candles = self.provider.fetch_candles(entry, dates, context).await?;
        let candles = normalize_candles(candles, dates.end);
        let last = candles.last().context("reply has no valid row")?;
        self.describe_history(candles.len(), last.date, last.close)
    }

    async fn check_series(
        &self,
        series_id: SeriesId,
        plausible_values: RangeInclusive<f64>,
    ) -> anyhow::Result<String> {
        let (dates, context) = (self.get_history_dates(), FetchContext::for_background());
        let closes = self
            .provider
            .fetch_series(series_id, dates, context)
            .await?;
        let closes = normalize_closes(closes, dates.end);
        let last = closes.last().context("reply has no valid row")?;
        ensure!(
            plausible_values.contains(&last.close),
            "close {} is outside {plausible_values:?}",
            last.close
        );
        self.describe_history(closes.len(), last.date, last.close)
    }

    async fn check_directory(&self, market: Market) -> anyhow::Result<String> {
        let context = FetchContext::for_background();
        let page = self.provider.fetch_directory_page(market, 1, context);
        let mut entries = page.await?.entries;
        entries.retain(DirectoryEntry::is_valid);
        let first = entries.first().context("first page has no valid asset")?;
        Ok(format!("{} assets, from {}", entries.len(), first.symbol()))
    }

    async fn check_movers(&self, market: Market) -> anyhow::Result<String> {
        let (direction, context) = (MoverDirection::Gainers, FetchContext::for_background());
        let candidates = self.provider.fetch_movers(market, direction, context);
        let stock_count = candidates.await?.len();
        ensure!(
            stock_count > 0,
            "ranking has no priced stock, which is normal only shortly before the open"
        );
        Ok(format!("{stock_count} stocks"))
    }

    async fn check_search(&self) -> anyhow::Result<String> {
        let context = FetchContext::for_background();
        let entries = self
            .provider
            .search_assets(SEARCHED_TICKER, context)
            .await?;
        let entry = entries
            .iter()
            .find(|entry| entry.symbol().as_str() == SEARCHED_TICKER)
            .with_context(|| format!("{} results lack {SEARCHED_TICKER}", entries.len()))?;
        Ok(format!("{} on {}", entry.asset.name, entry.asset.market))
    }

    fn get_history_dates(&self) -> DateRange {
        DateRange {
            start: self.today - HISTORY_LENGTH,
            end: self.today + Days::new(1),
        }
    }

    fn describe_history(
        &self,
        row_count: usize,
        last_date: NaiveDate,
        last_close: f64,
    ) -> anyhow::Result<String> {
        self.ensure_recent(last_date)?;
        ensure!(
            row_count >= MIN_ROW_COUNT,
            "{row_count} valid rows, expected at least {MIN_ROW_COUNT}"
        );
        Ok(format!("{last_close} on {last_date}, {row_count} rows"))
    }

    fn ensure_recent(&self, date: NaiveDate) -> anyhow::Result<()> {
        ensure!(
            (self.today - date).num_days() <= MAX_AGE_DAYS,
            "last price is dated {date}, over {MAX_AGE_DAYS} days ago"
        );
        Ok(())
    }
}
