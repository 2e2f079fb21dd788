//! Background jobs.

mod code_maps;
mod directory;
mod english_names;
mod market_data;
mod model_call_counts;
mod prune;
mod runner;

use std::sync::Arc;

use async_trait::async_trait;
use chrono::TimeDelta;

pub use self::runner::JobRunner;
use crate::services::Services;

#[async_trait]
pub trait Job: Send + Sync {
    /// Names the job's advisory lock, its row in `job_runs` and its log lines.
    fn name(&self) -> &'static str;

    fn interval(&self) -> TimeDelta;

    /// By default one replica runs a job per interval. A job that fills its own process's memory returns true.
    fn runs_on_every_replica(&self) -> bool {
        false
    }

    async fn run(&self, services: &Services) -> anyhow::Result<()>;
}

fn list_jobs() -> Vec<Arc<dyn Job>> {
    vec![
        Arc::new(directory::RefreshDirectory),
        Arc::new(directory::SynchronizeDirectory),
        Arc::new(market_data::WarmSeries),
        Arc::new(market_data::WarmMovers),
        Arc::new(market_data::RefreshSeriesHistory),
        Arc::new(code_maps::RefreshCodeMaps),
        Arc::new(model_call_counts::PruneModelCallCounts),
        Arc::new(english_names::FetchEnglishNames),
        Arc::new(prune::PruneCache),
    ]
}
