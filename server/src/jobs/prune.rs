use async_trait::async_trait;
use chrono::TimeDelta;

use super::Job;
use crate::db::cache_entries;
use crate::services::Services;

/// Deletes the cache rows that are past their retention.
pub struct PruneCache;

#[async_trait]
impl Job for PruneCache {
    fn name(&self) -> &'static str {
        "prune_cache"
    }

    fn interval(&self) -> TimeDelta {
        TimeDelta::hours(1)
    }

    async fn run(&self, services: &Services) -> anyhow::Result<()> {
        let now = services.dependencies.clock.now();
        let row_count = services
            .dependencies
            .database
            .run(move |connection| cache_entries::delete_rows_past_retention(connection, now))
            .await?;
        tracing::info!(row_count, "pruned cache rows");
        Ok(())
    }
}
