//! Search over the directory, completed by the providers' autocomplete.

mod autocomplete;
mod live_index;

use std::sync::Arc;
use std::time::Duration;

use chrono::TimeDelta;
use tokio::time::{Instant, timeout_at};

use self::autocomplete::{Autocomplete, Lookup};
use self::live_index::LiveIndex;
use super::ServiceDependencies;
use super::cache::CachedResponse;
use super::directory::DirectoryService;
use crate::domain::language::Language;
use crate::domain::search::{
    LookupPolicy, SearchIndex, SearchQuery, SearchResponse, choose_lookup_policy,
};
use crate::domain::symbol::Symbol;
use crate::error::{ApiError, ApiResult};
use crate::providers::upstream::FetchContext;

/// Limits the wait for a rebuilt index, and for a provider when the directory has a result to show.
const SHORT_TIMEOUT: Duration = Duration::from_millis(700);
const RESPONSE_LIFETIME: TimeDelta = TimeDelta::minutes(1);

pub struct SearchService {
    directory: Arc<DirectoryService>,
    live_index: LiveIndex,
    autocomplete: Arc<Autocomplete>,
}

impl SearchService {
    pub async fn start(
        dependencies: ServiceDependencies,
        directory: Arc<DirectoryService>,
    ) -> anyhow::Result<Self> {
        Ok(Self {
            live_index: LiveIndex::start(directory.clone()).await?,
            autocomplete: Arc::new(Autocomplete::new(dependencies, directory.clone())),
            directory,
        })
    }

    /// Fails only when there is no result to show and the asset may still exist: the directory is
    /// empty, or no provider answered.
    pub async fn search_assets(
        &self,
        query: &SearchQuery,
        language: Language,
        context: FetchContext,
    ) -> ApiResult<CachedResponse> {
        let mut snapshot = self.live_index.get_snapshot();
        if snapshot.is_outdated() && snapshot.index.find_matches(query, language).is_empty() {
            let deadline = Instant::now() + SHORT_TIMEOUT;
            snapshot = self.live_index.wait_for_rebuild(deadline).await;
        }
        let matches = snapshot.index.find_matches(query, language);
        let mut response = snapshot.index.build_response(&matches, query, language);

        let is_complete = match choose_lookup_policy(query, matches.first()) {
            LookupPolicy::Skip => true,
            LookupPolicy::InBackground => {
                let context = FetchContext::for_background();
                let lookup = self.autocomplete.start_lookup(query, context).await;
                matches!(lookup, Lookup::Cached(_))
            }
            LookupPolicy::BeforeAnswering => {
                self.add_provider_matches(&mut response, query, language, context)
                    .await?
            }
        };
        if response.is_empty() && snapshot.index.is_empty() {
            return Err(ApiError::UpstreamUnavailable);
        }
        let lifetime = if is_complete && !snapshot.is_outdated() {
            RESPONSE_LIFETIME
        } else {
            TimeDelta::zero()
        };
        Ok(CachedResponse::new(&response, lifetime))
    }

    /// Returns whether `response` now includes the providers' answer.
    async fn add_provider_matches(
        &self,
        response: &mut SearchResponse,
        query: &SearchQuery,
        language: Language,
        context: FetchContext,
    ) -> ApiResult<bool> {
        let symbols = match self.autocomplete.start_lookup(query, context).await {
            Lookup::OverQuota => return Ok(false),
            Lookup::Cached(symbols) => symbols,
            Lookup::Started(task) => {
                let deadline = if response.is_empty() {
                    context.deadline
                } else {
                    Instant::now() + SHORT_TIMEOUT
                };
                match timeout_at(deadline, task).await {
                    Ok(Ok(Ok(symbols))) => symbols,
                    _ if response.is_empty() => return Err(ApiError::UpstreamUnavailable),
                    _ => return Ok(false),
                }
            }
        };
        if !symbols.is_empty() {
            self.merge_found_assets(response, &symbols, query, language);
        }
        Ok(true)
    }

    /// Ranks the assets of `symbols` together with the matches in `response`, without waiting for the
    /// next rebuild. Those that only the provider relates to `query` become suggestions.
    fn merge_found_assets(
        &self,
        response: &mut SearchResponse,
        symbols: &[Symbol],
        query: &SearchQuery,
        language: Language,
    ) {
        let matched_symbols = response.assets.iter().map(|asset| &asset.symbol);
        let new_symbols = matched_symbols.filter(|symbol| !symbols.contains(symbol));
        let entries: Vec<_> = (symbols.iter().chain(new_symbols))
            .filter_map(|symbol| self.directory.get_entry(symbol))
            .collect();
        let index = SearchIndex::new(&entries);
        let matches = index.find_matches(query, language);
        if matches.is_empty() {
            response.add_suggestions(entries.iter().map(|entry| &entry.asset));
        } else {
            *response = index.build_response(&matches, query, language);
        }
    }
}
