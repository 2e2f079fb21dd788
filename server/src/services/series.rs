//! Daily closes of the benchmarks, the macro series and USD/KRW.

use chrono::{Days, TimeDelta};

use super::ServiceDependencies;
use super::cache::{CacheStore, Cached, MEBIBYTE, MemoryCache, StoredCache};
use crate::domain::candle::{DailyClose, DateRange, HistoryRange, normalize_closes};
use crate::domain::lifetime::Lifetime;
use crate::domain::macro_data::SeriesId;
use crate::error::{ApiError, ApiResult};
use crate::providers::error::{ProviderError, ProviderResult};
use crate::providers::upstream::FetchContext;

const BENCHMARK_LIFETIME: Lifetime = Lifetime {
    provisional: TimeDelta::seconds(90),
    settled: TimeDelta::minutes(30),
};
/// Yields and currencies also move outside exchange hours.
const MACRO_LIFETIME: Lifetime = Lifetime {
    provisional: TimeDelta::minutes(5),
    settled: TimeDelta::minutes(15),
};
const HISTORY_LIFETIME: TimeDelta = TimeDelta::days(1);
const HISTORY_READ_INTERVAL: TimeDelta = TimeDelta::minutes(30);
const RETENTION: TimeDelta = TimeDelta::days(14);
/// Holds 60 sessions across the longest holidays.
const RECENT_PERIOD: Days = Days::new(100);

pub type Closes = Vec<DailyClose>;

pub struct SeriesService {
    dependencies: ServiceDependencies,
    recent_closes: StoredCache<SeriesId, Closes>,
    histories: MemoryCache<SeriesId, Closes>,
    history_store: CacheStore<SeriesId, Closes>,
}

impl SeriesService {
    pub fn new(dependencies: ServiceDependencies) -> Self {
        let store = CacheStore::new(dependencies.database.clone(), "series", RETENTION);
        let estimate_bytes = |closes: &Closes| size_of_val(closes.as_slice());
        Self {
            recent_closes: StoredCache::new(
                store,
                dependencies.clock.clone(),
                MEBIBYTE,
                estimate_bytes,
            ),
            histories: MemoryCache::new(dependencies.clock.clone(), MEBIBYTE, estimate_bytes),
            history_store: CacheStore::new(
                dependencies.database.clone(),
                "series_history",
                RETENTION,
            ),
            dependencies,
        }
    }

    pub async fn load_recent_closes(
        &self,
        series_id: SeriesId,
        context: FetchContext,
    ) -> ApiResult<Cached<Closes>> {
        let fetch = |_| async move {
            let now = self.dependencies.clock.now();
            let end = series_id.exchange().get_local_date(now);
            let closes = self
                .fetch_closes(
                    series_id,
                    DateRange {
                        start: end - RECENT_PERIOD,
                        end,
                    },
                    context,
                )
                .await?;
            let lifetime = match series_id {
                SeriesId::Benchmark(_) => BENCHMARK_LIFETIME,
                SeriesId::Macro(_) | SeriesId::UsdKrw => MACRO_LIFETIME,
            };
            Ok(Cached::new(
                closes,
                lifetime.calculate_expiry(
                    &self.dependencies.calendar,
                    series_id.exchange(),
                    None,
                    now,
                ),
            ))
        };
        self.recent_closes.load(&series_id, context, fetch).await
    }

    /// Returns the closes in memory, even expired ones, without I/O.
    pub async fn peek_recent_closes(&self, series_id: SeriesId) -> Option<Cached<Closes>> {
        self.recent_closes.peek(&series_id).await
    }

    /// Returns the five-year history that the background job has stored, without fetching.
    pub async fn load_history(
        &self,
        series_id: SeriesId,
        context: FetchContext,
    ) -> ApiResult<Cached<Closes>> {
        let read = |in_memory: Option<Cached<Closes>>| async move {
            let stored = self.history_store.read(&series_id).await;
            let mut history = stored.or(in_memory).ok_or(ApiError::UpstreamUnavailable)?;
            let now = self.dependencies.clock.now();
            if !history.is_fresh_at(now) {
                return Ok(history.into_stale(now));
            }
            history.expires_at = history.expires_at.min(now + HISTORY_READ_INTERVAL);
            Ok(history)
        };
        self.histories.get_or_load(&series_id, context, read).await
    }

    /// Takes dozens of upstream calls, so only a background job does it.
    pub async fn refresh_history(&self, series_id: SeriesId) -> ProviderResult<()> {
        let now = self.dependencies.clock.now();
        let dates =
            HistoryRange::FiveYears.get_dates_until(series_id.exchange().get_local_date(now));
        let closes = self
            .fetch_closes(series_id, dates, FetchContext::for_background())
            .await?;
        self.history_store
            .write(&series_id, &Cached::new(closes, now + HISTORY_LIFETIME))
            .await;
        Ok(())
    }

    async fn fetch_closes(
        &self,
        series_id: SeriesId,
        dates: DateRange,
        context: FetchContext,
    ) -> ProviderResult<Closes> {
        let fetch = self.dependencies.providers.try_each(|provider| async move {
            let closes = normalize_closes(
                provider.fetch_series(series_id, dates, context).await?,
                dates.end,
            );
            if closes.is_empty() {
                return Err(ProviderError::InvalidBody(format!(
                    "series {series_id:?} has no valid row"
                )));
            }
            Ok(closes)
        });
        fetch.await
    }
}
