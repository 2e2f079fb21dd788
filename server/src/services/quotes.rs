//! Quotes: a price joined to its candles and benchmark, singly and in lists.

use std::sync::Arc;

use futures_util::future::{OptionFuture, join_all};
use serde::Serialize;
use utoipa::ToSchema;

use super::ServiceDependencies;
use super::cache::{Cached, CachedResponse, MEBIBYTE, MemoryCache, RETRY_INTERVAL};
use super::candles::CandleService;
use super::directory::DirectoryService;
use super::prices::PriceService;
use super::series::SeriesService;
use crate::domain::asset::DirectoryEntry;
use crate::domain::candle::HistoryRange;
use crate::domain::macro_data::{BenchmarkId, SeriesId};
use crate::domain::price::PriceSnapshot;
use crate::domain::quote::Quote;
use crate::domain::quote_composition::{QuoteInputs, compose_quote};
use crate::domain::symbol::Symbol;
use crate::error::{ApiResult, ErrorCode};
use crate::providers::upstream::FetchContext;

#[derive(Debug, Default, Serialize, ToSchema)]
pub struct QuotesResponse {
    /// In the order of the request. Fields that need candles are null until a background fetch has them.
    pub quotes: Vec<Quote>,
    pub failures: Vec<QuoteFailure>,
}

#[derive(Debug, Serialize, ToSchema)]
pub struct QuoteFailure {
    /// As it was requested.
    pub symbol: String,
    pub code: ErrorCode,
}

struct QuoteEntry {
    quote: Arc<Quote>,
    response: CachedResponse,
}

pub struct QuoteService {
    dependencies: ServiceDependencies,
    directory: Arc<DirectoryService>,
    prices: Arc<PriceService>,
    candles: Arc<CandleService>,
    series: Arc<SeriesService>,
    entries: MemoryCache<Symbol, QuoteEntry>,
}

impl QuoteService {
    pub fn new(
        dependencies: ServiceDependencies,
        directory: Arc<DirectoryService>,
        prices: Arc<PriceService>,
        candles: Arc<CandleService>,
        series: Arc<SeriesService>,
    ) -> Self {
        // The struct takes about as many bytes as its JSON.
        let entries = MemoryCache::new(
            dependencies.clock.clone(),
            8 * MEBIBYTE,
            |entry: &QuoteEntry| 2 * entry.response.byte_count(),
        );
        Self {
            dependencies,
            directory,
            prices,
            candles,
            series,
            entries,
        }
    }

    pub async fn load_response(
        &self,
        symbol: &Symbol,
        context: FetchContext,
    ) -> ApiResult<CachedResponse> {
        Ok(self
            .load_entry(symbol, context)
            .await?
            .value
            .response
            .clone())
    }

    pub async fn load_quote(
        &self,
        symbol: &Symbol,
        context: FetchContext,
    ) -> ApiResult<Arc<Quote>> {
        Ok(self.load_entry(symbol, context).await?.value.quote.clone())
    }

    /// Each symbol succeeds or fails alone. Spellings of one symbol give one quote.
    pub async fn load_quotes(
        &self,
        symbol_texts: &[&str],
        context: FetchContext,
    ) -> QuotesResponse {
        let results = join_all(
            symbol_texts
                .iter()
                .map(|text| self.load_list_quote(text, context)),
        )
        .await;
        let mut response = QuotesResponse::default();
        for (text, result) in symbol_texts.iter().zip(results) {
            match result {
                Ok(quote)
                    if response
                        .quotes
                        .iter()
                        .any(|earlier| earlier.symbol == quote.symbol) => {}
                Ok(quote) => response.quotes.push(quote),
                Err(error) => response.failures.push(QuoteFailure {
                    symbol: text.to_string(),
                    code: error.code(),
                }),
            }
        }
        response
    }

    /// Uses only the candles and benchmark in memory, so that they never delay a list.
    pub async fn build_list_quote(
        &self,
        entry: &Arc<DirectoryEntry>,
        price: &PriceSnapshot,
        is_stale: bool,
    ) -> Quote {
        let now = self.dependencies.clock.now();
        let series = self.candles.get_series_or_prefetch(entry, price).await;
        let benchmark = OptionFuture::from(
            get_benchmark_series_id(entry).map(|id| self.series.peek_recent_closes(id)),
        )
        .await;
        let benchmark = benchmark.flatten().filter(|closes| closes.is_fresh_at(now));
        let inputs = QuoteInputs {
            asset: &entry.asset,
            price,
            is_stale,
            series: series.as_deref(),
            benchmark_closes: benchmark.as_ref().map(|closes| closes.value.as_slice()),
        };
        compose_quote(&inputs, &self.dependencies.calendar, now)
    }

    async fn load_list_quote(&self, symbol_text: &str, context: FetchContext) -> ApiResult<Quote> {
        let entry = self
            .directory
            .resolve_entry(&Symbol::parse(symbol_text)?, context)
            .await?;
        let price = self.prices.load_price(&entry, context).await?;
        Ok(self
            .build_list_quote(&entry, &price.value, price.is_stale())
            .await)
    }

    async fn load_entry(
        &self,
        symbol: &Symbol,
        context: FetchContext,
    ) -> ApiResult<Cached<QuoteEntry>> {
        self.entries
            .get_or_load(symbol, context, |_| self.build_entry(symbol, context))
            .await
    }

    /// Without candles or a benchmark, the quote still goes out, with null fields and a short lifetime.
    async fn build_entry(
        &self,
        symbol: &Symbol,
        context: FetchContext,
    ) -> ApiResult<Cached<QuoteEntry>> {
        let entry = self.directory.resolve_entry(symbol, context).await?;
        let load_price_and_series = async {
            let price = self.prices.load_price(&entry, context).await?;
            let series = self
                .candles
                .load_series(&entry, &price.value, HistoryRange::OneYear, context)
                .await
                .ok();
            ApiResult::Ok((price, series))
        };
        let load_benchmark = OptionFuture::from(
            get_benchmark_series_id(&entry).map(|id| self.series.load_recent_closes(id, context)),
        );
        let (price_and_series, benchmark) = tokio::join!(load_price_and_series, load_benchmark);
        let (price, series) = price_and_series?;

        let now = self.dependencies.clock.now();
        let has_benchmark = benchmark.is_some();
        // A stale benchmark can be hours older than the price, on the same date.
        let benchmark = benchmark
            .and_then(Result::ok)
            .filter(|closes| !closes.is_stale());
        let is_complete = series.is_some() && benchmark.is_some() == has_benchmark;
        let expires_at = if is_complete {
            price.expires_at
        } else {
            price.expires_at.min(now + RETRY_INTERVAL)
        };
        let inputs = QuoteInputs {
            asset: &entry.asset,
            price: &price.value,
            is_stale: price.is_stale(),
            series: series.as_ref().map(|series| series.value.as_ref()),
            benchmark_closes: benchmark.as_ref().map(|closes| closes.value.as_slice()),
        };
        let quote = Arc::new(compose_quote(&inputs, &self.dependencies.calendar, now));
        let response = CachedResponse::new(&quote, expires_at - now);
        Ok(Cached::new(QuoteEntry { quote, response }, expires_at))
    }
}

fn get_benchmark_series_id(entry: &DirectoryEntry) -> Option<SeriesId> {
    BenchmarkId::select_for_asset(&entry.asset).map(SeriesId::Benchmark)
}
