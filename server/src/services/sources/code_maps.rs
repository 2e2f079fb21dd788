//! The filing registries' maps from symbol to filer. A job downloads them; a request only reads them.

use std::sync::Arc;

use anyhow::ensure;
use chrono::TimeDelta;

use crate::clock::Clock;
use crate::domain::calendar::Exchange;
use crate::domain::symbol::Symbol;
use crate::error::{ApiError, ApiResult};
use crate::providers::sources::{FilerIds, SourceProvider};
use crate::providers::upstream::FetchContext;
use crate::services::ServiceDependencies;
use crate::services::cache::{CacheStore, Cached, MEBIBYTE, MemoryCache};

const STORED_LIFETIME: TimeDelta = TimeDelta::days(1);
const MEMORY_LIFETIME: TimeDelta = TimeDelta::hours(1);
const RETENTION: TimeDelta = TimeDelta::days(30);
const ENTRY_BYTES: usize = 100;

pub struct CodeMaps {
    store: CacheStore<&'static str, FilerIds>,
    memory: MemoryCache<&'static str, FilerIds>,
    clock: Arc<dyn Clock>,
}

impl CodeMaps {
    pub fn new(dependencies: &ServiceDependencies) -> Self {
        let clock = dependencies.clock.clone();
        Self {
            store: CacheStore::new(dependencies.database.clone(), "code_map", RETENTION),
            memory: MemoryCache::new(clock.clone(), 8 * MEBIBYTE, |filer_ids| {
                filer_ids.len() * ENTRY_BYTES
            }),
            clock,
        }
    }

    /// Returns `None` for an asset that files nothing, such as an ETF. Fails until the map is loaded.
    pub async fn find_filer_id(
        &self,
        provider: &dyn SourceProvider,
        symbol: &Symbol,
        context: FetchContext,
    ) -> ApiResult<Option<String>> {
        let name = provider.name();
        let load = async |in_memory| {
            let mut cached = self
                .store
                .read(&name)
                .await
                .or(in_memory)
                .ok_or(ApiError::UpstreamUnavailable)?;
            cached.expires_at = self.clock.now() + MEMORY_LIFETIME;
            Ok(cached)
        };
        let filer_ids = self.memory.get_or_load(&name, context, load).await?.value;
        Ok(filer_ids
            .get(symbol.as_str())
            .or_else(|| filer_ids.get(&get_common_share_code(symbol)?))
            .cloned())
    }

    /// Replaces the provider's map if it has expired. An empty or partial download leaves it as it is.
    pub async fn refresh_map(&self, provider: &dyn SourceProvider) -> anyhow::Result<()> {
        let (name, now) = (provider.name(), self.clock.now());
        let stored = self.store.read(&name).await;
        if stored
            .as_ref()
            .is_some_and(|stored| stored.is_fresh_at(now))
        {
            return Ok(());
        }
        let filer_ids = provider
            .fetch_filer_ids(FetchContext::for_background())
            .await?;
        let (filer_count, stored_count) = (
            filer_ids.len(),
            stored.map_or(0, |stored| stored.value.len()),
        );
        ensure!(
            filer_count * 2 > stored_count,
            "download has {filer_count} filers, the stored map {stored_count}"
        );
        self.store
            .write(&name, &Cached::new(filer_ids, now + STORED_LIFETIME))
            .await;
        tracing::info!(provider = name, filer_count, "fetched code map");
        Ok(())
    }
}

/// DART lists a KRX preferred share only under the code of its common share, which ends in 0.
fn get_common_share_code(symbol: &Symbol) -> Option<String> {
    (symbol.exchange() == Exchange::Krx).then(|| format!("{:.5}0", symbol.as_str()))
}
