//! Adds English names to Korean assets, whose listings have none.

use std::time::Duration;

use async_trait::async_trait;
use chrono::TimeDelta;

use super::Job;
use crate::domain::asset::DirectoryEntry;
use crate::domain::calendar::Exchange;
use crate::providers::error::ProviderError;
use crate::providers::upstream::FetchContext;
use crate::services::Services;

const MAX_ASSETS_PER_RUN: usize = 1000;
const BATCH_SIZE: usize = 20;
/// Far below the configured request rate, since a 429 would also suspend the fallback prices.
const BATCH_INTERVAL: Duration = Duration::from_secs(2);

/// Names the largest assets first. A stored name is kept, so each is fetched once.
pub struct FetchEnglishNames;

#[async_trait]
impl Job for FetchEnglishNames {
    fn name(&self) -> &'static str {
        "fetch_english_names"
    }

    fn interval(&self) -> TimeDelta {
        TimeDelta::hours(1)
    }

    async fn run(&self, services: &Services) -> anyhow::Result<()> {
        let entries = list_unnamed_entries(services);
        let mut batch_timer = tokio::time::interval(BATCH_INTERVAL);
        for batch in entries.chunks(BATCH_SIZE) {
            batch_timer.tick().await;
            let context = FetchContext::for_background();
            let providers = &services.dependencies.providers;
            let names = providers.try_each(|provider| provider.fetch_english_names(batch, context));
            match names.await {
                Err(ProviderError::Unsupported) => break,
                result => services.directory.register_entries(result?).await,
            }
        }
        Ok(())
    }
}

fn list_unnamed_entries(services: &Services) -> Vec<DirectoryEntry> {
    let mut entries = services.directory.list_entries();
    entries.retain(|entry| {
        entry.asset.market.exchange() == Exchange::Krx && !entry.asset.has_english_name()
    });
    entries.sort_by(|left, right| right.size_usd.total_cmp(&left.size_usd));
    let largest_entries = entries.iter().take(MAX_ASSETS_PER_RUN);
    largest_entries
        .map(|entry| DirectoryEntry::clone(entry))
        .collect()
}
