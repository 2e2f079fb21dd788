use async_trait::async_trait;
use chrono::TimeDelta;

use super::Job;
use crate::db::model_call_counts::delete_counts_before;
use crate::services::Services;

const RETENTION: TimeDelta = TimeDelta::days(90);

/// Deletes old daily counts. Recent ones show the operator how near the limit is.
pub struct PruneModelCallCounts;

#[async_trait]
impl Job for PruneModelCallCounts {
    fn name(&self) -> &'static str {
        "prune_model_call_counts"
    }

    fn interval(&self) -> TimeDelta {
        TimeDelta::days(1)
    }

    async fn run(&self, services: &Services) -> anyhow::Result<()> {
        let dependencies = &services.dependencies;
        let first_kept_date = (dependencies.clock.now() - RETENTION).date_naive();
        dependencies
            .database
            .run(move |connection| delete_counts_before(connection, first_kept_date))
            .await?;
        Ok(())
    }
}
