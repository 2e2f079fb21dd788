//! Upbit's public API: coins priced in won, with days that start at 00:00 UTC.

use std::collections::HashMap;

use async_trait::async_trait;
use chrono::{DateTime, NaiveDateTime};
use serde::Deserialize;

use super::error::{ProviderError, ProviderResult};
use super::market_data::{DirectoryPage, MarketDataProvider};
use super::upstream::{FetchContext, UpstreamClient};
use crate::domain::asset::{Asset, Currency, DirectoryEntry, Market};
use crate::domain::candle::{Candle, DailyClose, DateRange};
use crate::domain::macro_data::{BenchmarkId, SeriesId};
use crate::domain::quote::{MarketPhase, ProviderQuote};
use crate::domain::symbol::Symbol;

const CANDLE_PAGE_SIZE: usize = 200;
/// Enough for five years.
const MAX_CANDLE_PAGE_COUNT: usize = 10;
/// A larger batch asks for all tickers, to keep the URL short.
const MAX_NAMED_TICKER_COUNT: usize = 60;

#[derive(Deserialize)]
struct MarketRow {
    market: String,
    korean_name: String,
    english_name: String,
}

#[derive(Deserialize)]
struct TickerRow {
    market: String,
    trade_price: Option<f64>,
    prev_closing_price: Option<f64>,
    /// Epoch milliseconds.
    trade_timestamp: Option<i64>,
    acc_trade_price_24h: Option<f64>,
}

impl TickerRow {
    fn to_quote(&self) -> Option<ProviderQuote> {
        Some(ProviderQuote {
            symbol: parse_market_code(&self.market)?,
            price: self.trade_price?,
            previous_close: self.prev_closing_price,
            traded_at: DateTime::from_timestamp_millis(self.trade_timestamp?)?,
            phase: MarketPhase::Unknown,
            is_halted: false,
            delay_minutes: 0,
        })
    }
}

#[derive(Deserialize)]
struct CandleRow {
    candle_date_time_utc: NaiveDateTime,
    opening_price: f64,
    high_price: f64,
    low_price: f64,
    trade_price: f64,
    candle_acc_trade_volume: f64,
}

pub struct UpbitProvider {
    client: UpstreamClient,
}

impl UpbitProvider {
    pub fn new(client: UpstreamClient) -> Self {
        Self { client }
    }

    async fn fetch_all_tickers(&self, context: FetchContext) -> ProviderResult<Vec<TickerRow>> {
        let request = self
            .client
            .get("/v1/ticker/all")
            .query(&[("quote_currencies", "KRW")]);
        self.client.fetch_json(request, context).await
    }

    async fn fetch_tickers(
        &self,
        entries: &[DirectoryEntry],
        context: FetchContext,
    ) -> ProviderResult<Vec<TickerRow>> {
        if entries.len() > MAX_NAMED_TICKER_COUNT {
            return self.fetch_all_tickers(context).await;
        }
        let codes: Vec<_> = entries
            .iter()
            .map(|entry| format_market_code(entry.symbol()))
            .collect();
        let request = self
            .client
            .get("/v1/ticker")
            .query(&[("markets", codes.join(","))]);
        match self.client.fetch_json(request, context).await {
            // One delisted market fails the whole batch.
            Err(ProviderError::Status(404)) => self.fetch_all_tickers(context).await,
            result => result,
        }
    }

    async fn fetch_market_entries(
        &self,
        context: FetchContext,
    ) -> ProviderResult<Vec<DirectoryEntry>> {
        let rows: Vec<MarketRow> = self
            .client
            .fetch_json(self.client.get("/v1/market/all"), context)
            .await?;
        let build_entry = |row: MarketRow| {
            let asset = Asset::new(
                parse_market_code(&row.market)?,
                row.english_name,
                Some(row.korean_name),
                Market::Crypto,
            );
            Some(DirectoryEntry {
                asset,
                provider_code: None,
                size_usd: 0.0,
            })
        };
        Ok(rows.into_iter().filter_map(build_entry).collect())
    }

    /// Pages backwards from today.
    async fn fetch_symbol_candles(
        &self,
        symbol: &Symbol,
        dates: DateRange,
        context: FetchContext,
    ) -> ProviderResult<Vec<Candle>> {
        let mut rows: Vec<CandleRow> = Vec::new();
        for _ in 0..MAX_CANDLE_PAGE_COUNT {
            let mut query = vec![
                ("market", format_market_code(symbol)),
                ("count", CANDLE_PAGE_SIZE.to_string()),
            ];
            query.extend(rows.last().map(|row| {
                (
                    "to",
                    row.candle_date_time_utc
                        .format("%Y-%m-%dT%H:%M:%SZ")
                        .to_string(),
                )
            }));
            let page: Vec<CandleRow> = match self
                .client
                .fetch_json(self.client.get("/v1/candles/days").query(&query), context)
                .await
            {
                Err(ProviderError::Status(404)) if rows.is_empty() => Vec::new(),
                result => result?,
            };
            let is_last_page = page.len() < CANDLE_PAGE_SIZE
                || page
                    .iter()
                    .any(|row| row.candle_date_time_utc.date() <= dates.start);
            rows.extend(page);
            if is_last_page {
                break;
            }
        }
        let candles = rows.into_iter().map(|row| Candle {
            symbol: symbol.clone(),
            date: row.candle_date_time_utc.date(),
            open: row.opening_price,
            high: row.high_price,
            low: row.low_price,
            close: row.trade_price,
            volume: row.candle_acc_trade_volume,
        });
        Ok(candles
            .filter(|candle| candle.date >= dates.start)
            .collect())
    }
}

#[async_trait]
impl MarketDataProvider for UpbitProvider {
    fn name(&self) -> &'static str {
        "Upbit"
    }

    fn supports_symbol(&self, symbol: &Symbol) -> bool {
        matches!(symbol.split_coin_pair(), Some((_, Currency::Krw)))
    }

    async fn fetch_quotes(
        &self,
        entries: &[DirectoryEntry],
        context: FetchContext,
    ) -> ProviderResult<Vec<ProviderQuote>> {
        Ok(self
            .fetch_tickers(entries, context)
            .await?
            .iter()
            .filter_map(TickerRow::to_quote)
            .collect())
    }

    async fn fetch_candles(
        &self,
        entry: &DirectoryEntry,
        dates: DateRange,
        context: FetchContext,
    ) -> ProviderResult<Vec<Candle>> {
        self.fetch_symbol_candles(entry.symbol(), dates, context)
            .await
    }

    async fn fetch_series(
        &self,
        series_id: SeriesId,
        dates: DateRange,
        context: FetchContext,
    ) -> ProviderResult<Vec<DailyClose>> {
        if series_id != SeriesId::Benchmark(BenchmarkId::Bitcoin) {
            return Err(ProviderError::Unsupported);
        }
        let symbol = Symbol::parse("BTC-KRW").expect("BTC-KRW is a valid symbol");
        let candles = self.fetch_symbol_candles(&symbol, dates, context).await?;
        Ok(candles
            .iter()
            .map(|candle| DailyClose {
                date: candle.date,
                close: candle.close,
            })
            .collect())
    }

    fn directory_markets(&self) -> &'static [Market] {
        &[Market::Crypto]
    }

    async fn fetch_directory_page(
        &self,
        _: Market,
        _: usize,
        context: FetchContext,
    ) -> ProviderResult<DirectoryPage> {
        let (mut entries, tickers) = tokio::try_join!(
            self.fetch_market_entries(context),
            self.fetch_all_tickers(context)
        )?;
        let traded_values: HashMap<_, _> = tickers
            .iter()
            .filter_map(|row| parse_market_code(&row.market).zip(row.acc_trade_price_24h))
            .collect();
        for entry in &mut entries {
            entry.size_usd = Currency::Krw
                .convert_to_size_usd(traded_values.get(entry.symbol()).copied().unwrap_or(0.0));
        }
        Ok(DirectoryPage {
            entries,
            has_next_page: false,
        })
    }

    async fn find_asset(
        &self,
        symbol: &Symbol,
        context: FetchContext,
    ) -> ProviderResult<Option<DirectoryEntry>> {
        Ok(self
            .fetch_market_entries(context)
            .await?
            .into_iter()
            .find(|entry| entry.symbol() == symbol))
    }
}

/// Returns `BTC-KRW` for `KRW-BTC`, and `None` for a market in another currency.
fn parse_market_code(code: &str) -> Option<Symbol> {
    Symbol::parse(&format!("{}-KRW", code.strip_prefix("KRW-")?)).ok()
}

fn format_market_code(symbol: &Symbol) -> String {
    format!("KRW-{}", symbol.as_str().trim_end_matches("-KRW"))
}

#[cfg(test)]
mod tests;
