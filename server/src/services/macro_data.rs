//! The `/macro` responses.

use std::sync::Arc;

use chrono::{DateTime, TimeDelta, Utc};
use futures_util::future::join_all;

use super::cache::{Cached, CachedResponse, MEBIBYTE, MemoryCache, RETRY_INTERVAL};
use super::series::{Closes, SeriesService};
use crate::clock::Clock;
use crate::domain::candle::HistoryRange;
use crate::domain::macro_data::{
    Benchmark, BenchmarkId, MacroResponse, MacroSeriesId, SeriesId, build_macro_points,
};
use crate::error::{ApiError, ApiResult};
use crate::providers::upstream::FetchContext;

/// The series that a verdict needs.
pub const VERDICT_SERIES_IDS: [SeriesId; 6] = [
    SeriesId::Macro(MacroSeriesId::Vix),
    SeriesId::Macro(MacroSeriesId::Us10y),
    SeriesId::Macro(MacroSeriesId::Dxy),
    SeriesId::Benchmark(BenchmarkId::Kospi),
    SeriesId::Benchmark(BenchmarkId::Sp500),
    SeriesId::Benchmark(BenchmarkId::Bitcoin),
];
const RECENT_BENCHMARK_CLOSE_COUNT: usize = 60;
const MAX_EXCHANGE_RATE_AGE: TimeDelta = TimeDelta::days(12);
const MAX_RESPONSE_LIFETIME: TimeDelta = TimeDelta::minutes(5);

pub struct MacroService {
    clock: Arc<dyn Clock>,
    series: Arc<SeriesService>,
    responses: MemoryCache<HistoryRange, CachedResponse>,
}

impl MacroService {
    pub fn new(clock: Arc<dyn Clock>, series: Arc<SeriesService>) -> Self {
        let responses = MemoryCache::new(clock.clone(), 4 * MEBIBYTE, CachedResponse::byte_count);
        Self {
            clock,
            series,
            responses,
        }
    }

    pub async fn load_response(
        &self,
        range: HistoryRange,
        context: FetchContext,
    ) -> ApiResult<CachedResponse> {
        let response = self
            .responses
            .get_or_load(&range, context, |_| self.build_response(range, context))
            .await?;
        Ok(CachedResponse::clone(&response.value))
    }

    async fn build_response(
        &self,
        range: HistoryRange,
        context: FetchContext,
    ) -> ApiResult<Cached<CachedResponse>> {
        let (all_series, exchange_rates) = tokio::join!(
            self.load_verdict_series(range, context),
            self.series.load_recent_closes(SeriesId::UsdKrw, context)
        );
        let now = self.clock.now();
        let is_available = match range {
            HistoryRange::OneYear => all_series.iter().any(Option::is_some),
            HistoryRange::FiveYears => all_series.iter().all(Option::is_some),
        };
        if !is_available {
            return Err(ApiError::UpstreamUnavailable);
        }

        let exchange_rates = exchange_rates.ok();
        let mut body = MacroResponse {
            macro_points: Vec::new(),
            benchmarks: Vec::new(),
            usd_krw: exchange_rates
                .as_ref()
                .and_then(|rates| get_current_rate(&rates.value, now)),
            is_stale: all_series.iter().flatten().any(Cached::is_stale),
        };
        for (series_id, series) in VERDICT_SERIES_IDS.into_iter().zip(&all_series) {
            if let Some(series) = series {
                add_series(&mut body, series_id, &series.value, range);
            }
        }
        let expiries = all_series.iter().chain([&exchange_rates]).map(|series| {
            series
                .as_ref()
                .map_or(now + RETRY_INTERVAL, |series| series.expires_at)
        });
        Ok(CachedResponse::build_entry(
            &body,
            now,
            expiries.fold(now + MAX_RESPONSE_LIFETIME, DateTime::min),
        ))
    }

    async fn load_verdict_series(
        &self,
        range: HistoryRange,
        context: FetchContext,
    ) -> Vec<Option<Cached<Closes>>> {
        let loads = VERDICT_SERIES_IDS.map(|series_id| async move {
            match range {
                HistoryRange::OneYear => self
                    .series
                    .load_recent_closes(series_id, context)
                    .await
                    .ok(),
                HistoryRange::FiveYears => self.series.load_history(series_id, context).await.ok(),
            }
        });
        join_all(loads).await
    }
}

fn get_current_rate(rates: &Closes, now: DateTime<Utc>) -> Option<f64> {
    rates
        .last()
        .filter(|row| now.date_naive() - row.date <= MAX_EXCHANGE_RATE_AGE)
        .map(|row| row.close)
}

fn add_series(body: &mut MacroResponse, series_id: SeriesId, closes: &Closes, range: HistoryRange) {
    let (point_count, close_count) = match range {
        HistoryRange::OneYear => (1, RECENT_BENCHMARK_CLOSE_COUNT),
        HistoryRange::FiveYears => (usize::MAX, usize::MAX),
    };
    match series_id {
        SeriesId::Macro(series_id) => body.macro_points.extend(get_last_rows(
            &build_macro_points(series_id, closes),
            point_count,
        )),
        SeriesId::Benchmark(benchmark_id) => body.benchmarks.push(Benchmark {
            benchmark_id,
            closes: get_last_rows(closes, close_count).to_vec(),
        }),
        SeriesId::UsdKrw => {}
    }
}

fn get_last_rows<T>(rows: &[T], row_count: usize) -> &[T] {
    &rows[rows.len().saturating_sub(row_count)..]
}
