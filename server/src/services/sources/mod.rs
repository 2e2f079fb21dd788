//! Merges an asset's news and filing feeds into its list of sources.

mod code_maps;

use std::sync::Arc;

use anyhow::Context;
use chrono::{DateTime, TimeDelta, Utc};
use futures_util::future::join_all;

use self::code_maps::CodeMaps;
use super::ServiceDependencies;
use super::cache::{CacheStore, Cached, MEBIBYTE, MemoryCache, RETRY_INTERVAL, StoredCache};
use super::directory::DirectoryService;
use crate::domain::asset::Asset;
use crate::domain::language::Language;
use crate::domain::sources::{
    FeedItem, SourceKind, SourceSelector, SourcesResponse, calculate_window_start,
};
use crate::domain::symbol::Symbol;
use crate::error::ApiResult;
use crate::providers::error::{ProviderError, ProviderResult};
use crate::providers::sources::{FeedRequest, SourceProvider};
use crate::providers::upstream::FetchContext;

const FEED_LIFETIME: TimeDelta = TimeDelta::minutes(5);
const FEED_RETENTION: TimeDelta = TimeDelta::days(3);
const RESPONSE_LIFETIME: TimeDelta = TimeDelta::seconds(30);
/// Approximate size of an item, most of it the link.
const ITEM_BYTES: usize = 1024;

/// Provider name, symbol and edition.
type FeedKey = (&'static str, Symbol, Language);

pub struct SourceService {
    dependencies: ServiceDependencies,
    directory: Arc<DirectoryService>,
    providers: Vec<Arc<dyn SourceProvider>>,
    code_maps: CodeMaps,
    feeds: StoredCache<FeedKey, Vec<FeedItem>>,
    responses: MemoryCache<(Symbol, Language), SourcesResponse>,
}

impl SourceService {
    pub fn new(
        dependencies: ServiceDependencies,
        directory: Arc<DirectoryService>,
        providers: Vec<Arc<dyn SourceProvider>>,
    ) -> Self {
        let clock = &dependencies.clock;
        let feed_store = CacheStore::new(dependencies.database.clone(), "feed", FEED_RETENTION);
        Self {
            code_maps: CodeMaps::new(&dependencies),
            feeds: StoredCache::new(feed_store, clock.clone(), 8 * MEBIBYTE, |items| {
                items.len() * ITEM_BYTES
            }),
            responses: MemoryCache::new(clock.clone(), 4 * MEBIBYTE, |response| {
                response.sources.len() * ITEM_BYTES
            }),
            dependencies,
            directory,
            providers,
        }
    }

    /// Fails only for a symbol that cannot be resolved: failed feeds are part of the response.
    pub async fn load_sources(
        &self,
        symbol: &Symbol,
        language: Language,
        context: FetchContext,
    ) -> ApiResult<Cached<SourcesResponse>> {
        let entry = self.directory.resolve_entry(symbol, context).await?;
        let load = async |_| Ok(self.merge_feeds(&entry.asset, language, context).await);
        self.responses
            .get_or_load(&(symbol.clone(), language), context, load)
            .await
    }

    /// Refreshes every map that is due, and then reports the first failure.
    pub async fn refresh_code_maps(&self) -> anyhow::Result<()> {
        let refreshes = self
            .providers
            .iter()
            .filter(|provider| provider.has_code_map())
            .map(async |provider| {
                let result = self.code_maps.refresh_map(provider.as_ref()).await;
                result.with_context(|| format!("{} code map was not refreshed", provider.name()))
            });
        join_all(refreshes).await.into_iter().collect()
    }

    async fn merge_feeds(
        &self,
        asset: &Asset,
        language: Language,
        context: FetchContext,
    ) -> Cached<SourcesResponse> {
        let now = self.dependencies.clock.now();
        let window_start = self.get_window_start(asset, now);
        let selector = &SourceSelector::new(asset, window_start, now);
        let loads = self.providers.iter().filter_map(|provider| {
            let request = FeedRequest {
                asset,
                edition: provider.select_edition(asset, language)?,
                lookback: now - window_start,
                filer_id: None,
            };
            Some(async move {
                let key = (provider.name(), asset.symbol.clone(), request.edition);
                let fetch = |_| self.fetch_feed(provider.as_ref(), request, selector, context);
                (
                    provider.kind(),
                    self.feeds.load(&key, context, fetch).await.ok(),
                )
            })
        });
        let feeds = join_all(loads).await;

        let loaded_feeds = || feeds.iter().filter_map(|(_, feed)| feed.as_ref());
        let sources =
            selector.select_sources(loaded_feeds().flat_map(|feed| feed.value.iter()), language);
        let is_fresh =
            |feed: &Option<Cached<_>>| feed.as_ref().is_some_and(|feed| !feed.is_stale());
        // A stale copy without a current item is no evidence that there is no news.
        let has_failed = |kind: &SourceKind| {
            let mut feeds_of_kind = feeds
                .iter()
                .filter(|(feed_kind, _)| feed_kind == kind)
                .peekable();
            feeds_of_kind.peek().is_some()
                && !feeds_of_kind.any(|(_, feed)| is_fresh(feed))
                && !sources.iter().any(|source| source.kind == *kind)
        };
        let response = SourcesResponse {
            failed_source_kinds: [SourceKind::News, SourceKind::Disclosure]
                .into_iter()
                .filter(has_failed)
                .collect(),
            is_stale: loaded_feeds().any(Cached::is_stale),
            sources,
        };
        let is_complete = feeds.iter().all(|(_, feed)| is_fresh(feed));
        let lifetime = if is_complete {
            RESPONSE_LIFETIME
        } else {
            RETRY_INTERVAL
        };
        Cached::new(response, self.dependencies.clock.now() + lifetime)
    }

    /// Uses the calendar's trading date, so that sources neither wait for a quote nor fail with it.
    fn get_window_start(&self, asset: &Asset, now: DateTime<Utc>) -> DateTime<Utc> {
        let (calendar, exchange) = (&self.dependencies.calendar, asset.market.exchange());
        calculate_window_start(
            calendar,
            exchange,
            calendar.get_latest_session(exchange, now).date,
        )
    }

    /// Returns only the items that can be shown, which keeps a cached feed small.
    async fn fetch_feed(
        &self,
        provider: &dyn SourceProvider,
        mut request: FeedRequest<'_>,
        selector: &SourceSelector<'_>,
        context: FetchContext,
    ) -> ProviderResult<Cached<Vec<FeedItem>>> {
        let expires_at = self.dependencies.clock.now() + FEED_LIFETIME;
        if provider.has_code_map() {
            let lookup = self
                .code_maps
                .find_filer_id(provider, &request.asset.symbol, context)
                .await;
            request.filer_id = lookup.map_err(|_| ProviderError::Unsupported)?;
            if request.filer_id.is_none() {
                return Ok(Cached::new(Vec::new(), expires_at));
            }
        }
        let items = provider.fetch_items(&request, context).await?;
        Ok(Cached::new(selector.select_items(&items), expires_at))
    }
}
