//! Keeps the data that every user needs in the cache.

use anyhow::Context;
use async_trait::async_trait;
use chrono::TimeDelta;
use futures_util::future::join_all;

use super::Job;
use crate::domain::asset::Market;
use crate::domain::macro_data::{BenchmarkId, SeriesId};
use crate::domain::movers::MoverDirection;
use crate::providers::upstream::FetchContext;
use crate::services::Services;
use crate::services::macro_data::VERDICT_SERIES_IDS;

/// Shorter than the margin by which a background load renews a value before it expires.
const WARMING_INTERVAL: TimeDelta = TimeDelta::seconds(20);

pub struct WarmMovers;

#[async_trait]
impl Job for WarmMovers {
    fn name(&self) -> &'static str {
        "warm_movers"
    }

    fn interval(&self) -> TimeDelta {
        WARMING_INTERVAL
    }

    async fn run(&self, services: &Services) -> anyhow::Result<()> {
        let mut outcome = Ok(());
        // One list at a time: a user who asks for a list that is being loaded waits at background priority.
        for market in Market::STOCK_MARKETS {
            for direction in MoverDirection::ALL {
                if let Err(error) = services
                    .movers
                    .load_list(market, direction, FetchContext::for_background())
                    .await
                {
                    outcome = Err(error).with_context(|| format!("{direction:?} of {market}"));
                }
            }
        }
        outcome
    }
}

pub struct WarmSeries;

#[async_trait]
impl Job for WarmSeries {
    fn name(&self) -> &'static str {
        "warm_series"
    }

    fn interval(&self) -> TimeDelta {
        WARMING_INTERVAL
    }

    async fn run(&self, services: &Services) -> anyhow::Result<()> {
        let mut outcome = Ok(());
        for series_id in VERDICT_SERIES_IDS
            .into_iter()
            .chain([SeriesId::UsdKrw, SeriesId::Benchmark(BenchmarkId::Kosdaq)])
        {
            if let Err(error) = services
                .series
                .load_recent_closes(series_id, FetchContext::for_background())
                .await
            {
                outcome = Err(error).with_context(|| format!("series {series_id:?}"));
            }
        }
        outcome
    }
}

/// Loads the five years of benchmarks and macro series that the app's backtest needs.
pub struct RefreshSeriesHistory;

#[async_trait]
impl Job for RefreshSeriesHistory {
    fn name(&self) -> &'static str {
        "refresh_series_history"
    }

    fn interval(&self) -> TimeDelta {
        TimeDelta::hours(3)
    }

    async fn run(&self, services: &Services) -> anyhow::Result<()> {
        let refreshes = VERDICT_SERIES_IDS.map(|series_id| async move {
            services
                .series
                .refresh_history(series_id)
                .await
                .with_context(|| format!("history of {series_id:?}"))
        });
        join_all(refreshes).await.into_iter().collect()
    }
}
