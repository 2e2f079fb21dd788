//! Daily closes of the benchmarks, the macro series and USD/KRW.

use chrono::{Days, TimeDelta};

use super::ServiceDependencies;
use super::cache::{CacheStore, Cached, MEBIBYTE, StoredCache};
use crate::domain::candle::{DailyClose, DateRange, HistoryRange, normalize_closes};
use crate::domain::lifetime::Lifetime;
use crate::domain::macro_data::SeriesId;
use crate::error::ApiResult;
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
const RETENTION: TimeDelta = TimeDelta::days(14);
/// Holds 60 sessions across the longest holidays.
const RECENT_PERIOD: Days = Days::new(100);

pub type Closes = Vec<DailyClose>;

pub struct SeriesService {
    dependencies: ServiceDependencies,
    recent_closes: StoredCache<SeriesId, Closes>,
    histories: CacheStore<SeriesId, Closes>,
}

impl SeriesService {
    pub fn new(dependencies: ServiceDependencies) -> Self {
        let store = CacheStore::new(dependencies.database.clone(), "series", RETENTION);
        Self {
            recent_closes: StoredCache::new(
                store,
                dependencies.clock.clone(),
                MEBIBYTE,
                |closes| size_of_val(closes.as_slice()),
            ),
            histories: CacheStore::new(dependencies.database.clone(), "series_history", RETENTION),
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

    /// Returns the stored five-year histories in the order of `series_ids`, without fetching.
    pub async fn read_histories(&self, series_ids: &[SeriesId]) -> Vec<Option<Cached<Closes>>> {
        self.histories.read_many(series_ids).await
    }

    /// Takes dozens of upstream calls, so only a background job does it.
    pub async fn refresh_history(&self, series_id: SeriesId) -> ProviderResult<()> {
        let now = self.dependencies.clock.now();
        let dates =
            HistoryRange::FiveYears.get_dates_until(series_id.exchange().get_local_date(now));
        let closes = self
            .fetch_closes(series_id, dates, FetchContext::for_background())
            .await?;
        self.histories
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
