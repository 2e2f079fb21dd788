//! A price source that generates its data.

mod catalog;
mod price_path;

use std::collections::HashMap;
use std::sync::Arc;

use async_trait::async_trait;
use chrono::NaiveDate;
use stock_advisor_server::clock::Clock;
use stock_advisor_server::domain::asset::{Asset, Currency, DirectoryEntry, Market};
use stock_advisor_server::domain::calendar::{Exchange, TradingCalendar};
use stock_advisor_server::domain::candle::{Candle, DailyClose, DateRange};
use stock_advisor_server::domain::macro_data::{BenchmarkId, SeriesId};
use stock_advisor_server::domain::movers::{MoverCandidate, MoverDirection};
use stock_advisor_server::domain::quote::{MarketPhase, ProviderQuote};
use stock_advisor_server::domain::symbol::Symbol;
use stock_advisor_server::providers::error::ProviderResult;
use stock_advisor_server::providers::market_data::{DirectoryPage, MarketDataProvider};
use stock_advisor_server::providers::upstream::FetchContext;

use self::catalog::{HALTED_SYMBOL, SampleAsset, get_series_path, list_sample_assets};
use self::price_path::build_random_generator;

const HALTED_SESSION_COUNT: usize = 30;
const ALL_MARKETS: [Market; 6] = [
    Market::Kospi,
    Market::Kosdaq,
    Market::Nasdaq,
    Market::Nyse,
    Market::Amex,
    Market::Crypto,
];
const BITCOIN_SEED: &str = "BTC";

struct GeneratedAsset {
    entry: DirectoryEntry,
    closes: Vec<f64>,
}

pub struct SampleMarketData {
    clock: Arc<dyn Clock>,
    calendar: Arc<TradingCalendar>,
    assets: HashMap<Symbol, GeneratedAsset>,
}

impl SampleMarketData {
    pub fn new(clock: Arc<dyn Clock>, calendar: Arc<TradingCalendar>) -> Self {
        let assets = list_sample_assets()
            .into_iter()
            .map(|SampleAsset { entry, path }| {
                let symbol = entry.symbol().clone();
                // The pairs of one coin move together.
                let seed = symbol
                    .split_coin_pair()
                    .map_or(symbol.as_str(), |(ticker, _)| ticker);
                let closes = path.generate_closes(&mut build_random_generator(seed));
                let closes = closes
                    .into_iter()
                    .map(|close| round_price(close, &entry.asset))
                    .collect();
                (symbol, GeneratedAsset { entry, closes })
            });
        Self {
            clock,
            calendar,
            assets: assets.collect(),
        }
    }

    /// Dates `closes` so that the last one is `skipped_session_count` sessions before the latest.
    fn assign_dates(
        &self,
        closes: &[f64],
        exchange: Exchange,
        skipped_session_count: usize,
        start_date: NaiveDate,
    ) -> Vec<DailyClose> {
        let latest_date = self
            .calendar
            .get_latest_session(exchange, self.clock.now())
            .date;
        let dates = std::iter::successors(Some(latest_date), |date| {
            Some(self.calendar.get_previous_session(exchange, *date).date)
        });
        let dates = dates
            .skip(skipped_session_count)
            .take_while(|date| *date >= start_date);
        let mut rows: Vec<_> = dates
            .zip(closes.iter().rev())
            .map(|(date, close)| DailyClose {
                date,
                close: *close,
            })
            .collect();
        rows.reverse();
        rows
    }

    fn build_quote(&self, asset: &GeneratedAsset) -> ProviderQuote {
        let (symbol, now) = (asset.entry.symbol(), self.clock.now());
        let close_count = asset.closes.len();
        ProviderQuote {
            symbol: symbol.clone(),
            price: asset.closes[close_count - 1],
            previous_close: Some(asset.closes[close_count - 2]),
            traded_at: now.min(
                self.calendar
                    .get_latest_session(symbol.exchange(), now)
                    .closes_at,
            ),
            phase: MarketPhase::Unknown,
            is_halted: symbol.as_str() == HALTED_SYMBOL,
            delay_minutes: 0,
        }
    }

    fn list_market_assets(&self, market: Market) -> impl Iterator<Item = &GeneratedAsset> {
        self.assets
            .values()
            .filter(move |asset| asset.entry.asset.market == market)
    }
}

#[async_trait]
impl MarketDataProvider for SampleMarketData {
    fn name(&self) -> &'static str {
        "Sample data"
    }

    fn supports_symbol(&self, _: &Symbol) -> bool {
        true
    }

    async fn fetch_quotes(
        &self,
        entries: &[DirectoryEntry],
        _: FetchContext,
    ) -> ProviderResult<Vec<ProviderQuote>> {
        let assets = entries
            .iter()
            .filter_map(|entry| self.assets.get(entry.symbol()));
        Ok(assets.map(|asset| self.build_quote(asset)).collect())
    }

    async fn fetch_candles(
        &self,
        entry: &DirectoryEntry,
        dates: DateRange,
        _: FetchContext,
    ) -> ProviderResult<Vec<Candle>> {
        let symbol = entry.symbol();
        let closes = self
            .assets
            .get(symbol)
            .map_or(&[][..], |asset| &asset.closes);
        let skipped_session_count = if symbol.as_str() == HALTED_SYMBOL {
            HALTED_SESSION_COUNT
        } else {
            0
        };
        let rows = self.assign_dates(
            closes,
            symbol.exchange(),
            skipped_session_count,
            dates.start,
        );
        let previous_rows = rows.first().into_iter().chain(&rows);
        let build_candle = |(row, previous_row): (&DailyClose, &DailyClose)| Candle {
            symbol: symbol.clone(),
            date: row.date,
            open: previous_row.close,
            high: row.close.max(previous_row.close),
            low: row.close.min(previous_row.close),
            close: row.close,
            volume: 1_000_000.0,
        };
        Ok(rows.iter().zip(previous_rows).map(build_candle).collect())
    }

    async fn fetch_series(
        &self,
        series_id: SeriesId,
        dates: DateRange,
        _: FetchContext,
    ) -> ProviderResult<Vec<DailyClose>> {
        let mut random = match series_id {
            SeriesId::Benchmark(BenchmarkId::Bitcoin) => build_random_generator(BITCOIN_SEED),
            _ => build_random_generator(series_id),
        };
        let closes = get_series_path(series_id).generate_closes(&mut random);
        let closes: Vec<_> = closes
            .into_iter()
            .map(|close| round_to_decimals(close, 2))
            .collect();
        Ok(self.assign_dates(&closes, series_id.exchange(), 0, dates.start))
    }

    fn directory_markets(&self) -> &'static [Market] {
        &ALL_MARKETS
    }

    async fn fetch_directory_page(
        &self,
        market: Market,
        _: usize,
        _: FetchContext,
    ) -> ProviderResult<DirectoryPage> {
        let entries = self
            .list_market_assets(market)
            .map(|asset| asset.entry.clone())
            .collect();
        Ok(DirectoryPage {
            entries,
            has_next_page: false,
        })
    }

    async fn fetch_movers(
        &self,
        market: Market,
        _: MoverDirection,
        _: FetchContext,
    ) -> ProviderResult<Vec<MoverCandidate>> {
        let build_candidate = |asset: &GeneratedAsset| MoverCandidate {
            entry: asset.entry.clone(),
            quote: self.build_quote(asset),
            traded_value: asset.entry.size_usd,
        };
        Ok(self
            .list_market_assets(market)
            .map(build_candidate)
            .collect())
    }

    /// The directory holds every sample asset.
    async fn search_assets(&self, _: &str, _: FetchContext) -> ProviderResult<Vec<DirectoryEntry>> {
        Ok(Vec::new())
    }
}

/// Rounds to about the market's tick: cents, or three to four significant digits in won.
fn round_price(price: f64, asset: &Asset) -> f64 {
    let magnitude = price.log10().floor() as i32;
    let decimal_count = match (asset.currency, asset.market) {
        (Currency::Usd, _) => 2,
        (Currency::Krw, Market::Crypto) if price >= 1.0 => (3 - magnitude).max(-3),
        (Currency::Krw, _) => (2 - magnitude).max(-2),
    };
    round_to_decimals(price, decimal_count)
}

fn round_to_decimals(value: f64, decimal_count: i32) -> f64 {
    let factor = 10_f64.powi(decimal_count.abs());
    if decimal_count < 0 {
        (value / factor).round() * factor
    } else {
        (value * factor).round() / factor
    }
}
