//! Keeps the asset directory current.

use std::collections::HashMap;
use std::sync::Arc;

use anyhow::{Context, bail};
use async_trait::async_trait;
use chrono::TimeDelta;
use futures_util::future::join_all;

use super::Job;
use crate::db::assets;
use crate::domain::asset::{DirectoryEntry, DirectoryRecord, Listing, Market};
use crate::domain::symbol::Symbol;
use crate::providers::error::ProviderError;
use crate::providers::market_data::MarketDataProvider;
use crate::providers::upstream::FetchContext;
use crate::services::Services;

const MAX_PAGE_COUNT: usize = 1000;
/// A market's list that has lost a larger share of its assets is partial, whatever the provider says.
const MAX_REMOVED_SHARE: f64 = 0.2;

/// Downloads every provider's lists. Each page is searchable on this replica as it arrives, and
/// the result is stored in one transaction per provider.
pub struct RefreshDirectory;

#[async_trait]
impl Job for RefreshDirectory {
    fn name(&self) -> &'static str {
        "refresh_directory"
    }

    fn interval(&self) -> TimeDelta {
        TimeDelta::days(1)
    }

    async fn run(&self, services: &Services) -> anyhow::Result<()> {
        let providers = services
            .dependencies
            .providers
            .iter()
            .filter(|provider| !provider.directory_markets().is_empty());
        let results =
            join_all(providers.map(|provider| refresh_provider_assets(services, provider.clone())))
                .await;
        results.into_iter().collect()
    }
}

/// Loads what other replicas have stored.
pub struct SynchronizeDirectory;

#[async_trait]
impl Job for SynchronizeDirectory {
    fn name(&self) -> &'static str {
        "synchronize_directory"
    }

    fn interval(&self) -> TimeDelta {
        TimeDelta::seconds(5)
    }

    fn runs_on_every_replica(&self) -> bool {
        true
    }

    async fn run(&self, services: &Services) -> anyhow::Result<()> {
        Ok(services.directory.load_stored_changes().await?)
    }
}

async fn refresh_provider_assets(
    services: &Services,
    provider: Arc<dyn MarketDataProvider>,
) -> anyhow::Result<()> {
    let markets = provider.directory_markets();
    let results = join_all(
        markets
            .iter()
            .map(|market| fetch_market_entries(services, provider.as_ref(), *market)),
    )
    .await;

    let mut entries = HashMap::new();
    let mut complete_markets = Vec::new();
    let mut outcome = Ok(());
    for (market, result) in markets.iter().zip(results) {
        match result {
            Ok(market_entries) => {
                entries.extend(
                    market_entries
                        .into_iter()
                        .map(|entry| (entry.symbol().clone(), entry)),
                );
                complete_markets.push(*market);
            }
            Err(error) if error.downcast_ref() == Some(&ProviderError::Unsupported) => {}
            Err(error) => {
                outcome = Err(error)
                    .with_context(|| format!("{} list of {market} is incomplete", provider.name()))
            }
        }
    }
    // One market's list can hold another's assets, so a failure anywhere removes nothing.
    if outcome.is_err() {
        complete_markets.clear();
    }
    tracing::info!(
        provider = provider.name(),
        asset_count = entries.len(),
        "fetched directory"
    );

    let build_changes = move |stored_records: HashMap<Symbol, DirectoryRecord>| {
        let provider_records: Vec<_> = stored_records
            .values()
            .filter(|record| provider.supports_symbol(record.entry.symbol()))
            .collect();
        let mut changes: Vec<_> = complete_markets
            .iter()
            .flat_map(|market| list_removals(&provider_records, *market, &entries))
            .collect();
        changes.extend(entries.into_values().map(|entry| {
            let entry = match stored_records.get(entry.symbol()) {
                Some(record) => entry.fill_missing_fields(&record.entry),
                None => entry,
            };
            DirectoryRecord {
                entry,
                listing: Listing::Listed,
            }
        }));
        changes
    };
    services
        .dependencies
        .database
        .run(|connection| assets::update_records(connection, None, build_changes))
        .await?;
    services.directory.load_stored_changes().await?;
    outcome
}

async fn fetch_market_entries(
    services: &Services,
    provider: &dyn MarketDataProvider,
    market: Market,
) -> anyhow::Result<Vec<DirectoryEntry>> {
    let mut entries = Vec::new();
    for page_number in 1..=MAX_PAGE_COUNT {
        let mut page = provider
            .fetch_directory_page(market, page_number, FetchContext::for_background())
            .await?;
        page.entries.retain(DirectoryEntry::is_valid);
        services
            .directory
            .add_entries_in_memory(page.entries.clone(), Listing::Listed);
        entries.append(&mut page.entries);
        if !page.has_next_page {
            anyhow::ensure!(!entries.is_empty(), "list is empty");
            return Ok(entries);
        }
    }
    bail!("list exceeds {MAX_PAGE_COUNT} pages")
}

/// Returns the market's listed records that `fetched_entries` lacks, marked as removed.
fn list_removals(
    records: &[&DirectoryRecord],
    market: Market,
    fetched_entries: &HashMap<Symbol, DirectoryEntry>,
) -> Vec<DirectoryRecord> {
    let listed_records = records
        .iter()
        .filter(|record| record.listing == Listing::Listed && record.entry.asset.market == market);
    let listed_count = listed_records.clone().count();
    let removals: Vec<_> = listed_records
        .filter(|record| !fetched_entries.contains_key(record.entry.symbol()))
        .map(|record| DirectoryRecord {
            entry: record.entry.clone(),
            listing: Listing::Removed,
        })
        .collect();
    if removals.len() as f64 > (listed_count as f64 * MAX_REMOVED_SHARE).ceil() {
        tracing::warn!(%market, listed_count, absent_count = removals.len(), "list is partial; no asset is removed");
        return Vec::new();
    }
    removals
}
