//! Daily candles, always checked against the asset's current price.

use std::sync::Arc;
use std::time::Duration;

use chrono::TimeDelta;
use moka::future::Cache;
use tokio::sync::Semaphore;

use super::ServiceDependencies;
use super::cache::{CacheStore, Cached, CachedResponse, MEBIBYTE, MemoryCache, StoredCache};
use super::directory::DirectoryService;
use super::prices::PriceService;
use crate::domain::asset::DirectoryEntry;
use crate::domain::candle::{CandlesResponse, HistoryRange, normalize_candles};
use crate::domain::candle_series::CandleSeries;
use crate::domain::lifetime::{Lifetime, is_provisional};
use crate::domain::price::PriceSnapshot;
use crate::domain::quote::TradingStatus;
use crate::domain::symbol::Symbol;
use crate::error::ApiResult;
use crate::providers::error::{ProviderError, ProviderResult};
use crate::providers::upstream::FetchContext;

const LIFETIME: Lifetime = Lifetime {
    provisional: TimeDelta::minutes(15),
    settled: TimeDelta::hours(12),
};
const RETENTION: TimeDelta = TimeDelta::days(14);
const MAX_QUEUED_PREFETCH_COUNT: usize = 512;
const MAX_RUNNING_PREFETCH_COUNT: usize = 2;
/// A symbol whose candles are unavailable is prefetched at most this often.
const PREFETCH_INTERVAL: Duration = Duration::from_secs(120);

type SeriesKey = (Symbol, HistoryRange);

pub struct CandleService {
    dependencies: ServiceDependencies,
    directory: Arc<DirectoryService>,
    prices: Arc<PriceService>,
    series: StoredCache<SeriesKey, CandleSeries>,
    responses: MemoryCache<SeriesKey, CachedResponse>,
    prefetched_symbols: Cache<Symbol, ()>,
    prefetch_queue: Arc<Semaphore>,
    prefetch_slots: Semaphore,
}

impl CandleService {
    pub fn new(
        dependencies: ServiceDependencies,
        directory: Arc<DirectoryService>,
        prices: Arc<PriceService>,
    ) -> Self {
        let store = CacheStore::new(dependencies.database.clone(), "candles", RETENTION);
        Self {
            directory,
            prices,
            series: StoredCache::new(store, dependencies.clock.clone(), 24 * MEBIBYTE, |series| {
                size_of_val(series.candles.as_slice())
            }),
            responses: MemoryCache::new(
                dependencies.clock.clone(),
                32 * MEBIBYTE,
                CachedResponse::byte_count,
            ),
            prefetched_symbols: Cache::builder()
                .max_capacity(10_000)
                .time_to_live(PREFETCH_INTERVAL)
                .build(),
            prefetch_queue: Arc::new(Semaphore::new(MAX_QUEUED_PREFETCH_COUNT)),
            prefetch_slots: Semaphore::new(MAX_RUNNING_PREFETCH_COUNT),
            dependencies,
        }
    }

    pub async fn load_response(
        &self,
        symbol: Symbol,
        range: HistoryRange,
        context: FetchContext,
    ) -> ApiResult<CachedResponse> {
        let key = (symbol, range);
        let response = self
            .responses
            .get_or_load(&key, context, |_| {
                self.build_response(&key.0, range, context)
            })
            .await?;
        Ok(CachedResponse::clone(&response.value))
    }

    /// Returns a series that agrees with `price`, refetching one that does not.
    pub async fn load_series(
        &self,
        entry: &DirectoryEntry,
        price: &PriceSnapshot,
        range: HistoryRange,
        context: FetchContext,
    ) -> ApiResult<Cached<CandleSeries>> {
        let is_usable =
            |series: &CandleSeries| series.agrees_with(price, &self.dependencies.calendar);
        let fetch = |previous| self.fetch_series(entry, price, range, previous, context);
        self.series
            .load_usable(&(entry.symbol().clone(), range), context, is_usable, fetch)
            .await
    }

    /// Returns the year of candles in memory if it agrees with `price`; otherwise queues its fetch.
    /// An expired series will do, since a list uses only the closes before today.
    pub async fn get_series_or_prefetch(
        self: &Arc<Self>,
        entry: &Arc<DirectoryEntry>,
        price: &PriceSnapshot,
    ) -> Option<Arc<CandleSeries>> {
        let cached = self
            .series
            .peek(&(entry.symbol().clone(), HistoryRange::OneYear))
            .await;
        let series = cached
            .map(|cached| cached.value)
            .filter(|series| series.agrees_with(price, &self.dependencies.calendar));
        if series.is_none() {
            self.queue_prefetch(entry.clone(), price.clone()).await;
        }
        series
    }

    async fn queue_prefetch(self: &Arc<Self>, entry: Arc<DirectoryEntry>, price: PriceSnapshot) {
        let Ok(queue_permit) = self.prefetch_queue.clone().try_acquire_owned() else {
            return;
        };
        if !self
            .prefetched_symbols
            .entry_by_ref(entry.symbol())
            .or_default()
            .await
            .is_fresh()
        {
            return;
        }
        let service = self.clone();
        tokio::spawn(async move {
            let _permits = (queue_permit, service.prefetch_slots.acquire().await);
            // On failure the list keeps its null fields.
            service
                .load_series(
                    &entry,
                    &price,
                    HistoryRange::OneYear,
                    FetchContext::for_background(),
                )
                .await
                .ok();
        });
    }

    /// The response expires with the price, so it is checked against each new one.
    async fn build_response(
        &self,
        symbol: &Symbol,
        range: HistoryRange,
        context: FetchContext,
    ) -> ApiResult<Cached<CachedResponse>> {
        let entry = self.directory.resolve_entry(symbol, context).await?;
        let price = self.prices.load_price(&entry, context).await?;
        let result = self.load_series(&entry, &price.value, range, context).await;
        let now = self.dependencies.clock.now();
        let series = match result {
            // The last close of an asset that is not trading is shown even without a chart.
            Err(_) if price.value.status != TradingStatus::Active => {
                Cached::new(CandleSeries::default(), now).into_stale(now)
            }
            result => result?,
        };
        let body = CandlesResponse {
            candles: series
                .value
                .get_candles_through(price.value.trading_date)
                .to_vec(),
            is_stale: series.is_stale() || price.is_stale(),
        };
        Ok(CachedResponse::build_entry(
            &body,
            now,
            series.expires_at.min(price.expires_at),
        ))
    }

    /// The whole series comes from one provider: their split adjustments differ.
    async fn fetch_series(
        &self,
        entry: &DirectoryEntry,
        price: &PriceSnapshot,
        range: HistoryRange,
        previous: Option<Arc<CandleSeries>>,
        context: FetchContext,
    ) -> ProviderResult<Cached<CandleSeries>> {
        let ServiceDependencies {
            clock,
            calendar,
            providers,
            ..
        } = &self.dependencies;
        let (symbol, now) = (entry.symbol(), clock.now());
        let dates = range.get_dates_until(symbol.exchange().get_local_date(now));
        let is_provisional = is_provisional(calendar, symbol.exchange(), Some(price.session), now);
        let providers = providers.filter_by_symbol(symbol);
        let fetch = providers.try_each(|provider| async move {
            let candles = normalize_candles(
                provider.fetch_candles(entry, dates, context).await?,
                dates.end,
            );
            let series = CandleSeries {
                candles,
                fetch_date: dates.end,
                is_provisional,
            };
            if !series.agrees_with(price, calendar) {
                tracing::warn!(
                    provider = provider.name(),
                    "candles disagree with the quote"
                );
                return Err(ProviderError::InvalidBody(
                    "candles disagree with the quote".into(),
                ));
            }
            Ok(series)
        });
        let series = match (fetch.await?, previous) {
            // Providers drop the history of a delisted asset.
            (series, Some(previous)) if series.candles.is_empty() => CandleSeries::clone(&previous),
            (series, _) => series,
        };
        Ok(Cached::new(
            series,
            LIFETIME.calculate_expiry(calendar, symbol.exchange(), Some(price.session), now),
        ))
    }
}
