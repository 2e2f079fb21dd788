use async_trait::async_trait;
use chrono::TimeDelta;

use super::Job;
use crate::services::Services;

/// Downloads each filing registry's code map once it is missing or a day old.
pub struct RefreshCodeMaps;

#[async_trait]
impl Job for RefreshCodeMaps {
    fn name(&self) -> &'static str {
        "refresh_code_maps"
    }

    /// Short, so that a newly configured registry does not wait a day for its map.
    fn interval(&self) -> TimeDelta {
        TimeDelta::minutes(10)
    }

    async fn run(&self, services: &Services) -> anyhow::Result<()> {
        services.sources.refresh_code_maps().await
    }
}
