//! Asks the providers for assets that the directory lacks, within a small share of the upstream allowance.

use std::num::NonZeroU32;
use std::sync::Arc;

use chrono::TimeDelta;
use governor::{DefaultDirectRateLimiter, Quota, RateLimiter};
use tokio::task::JoinHandle;

use crate::domain::search::SearchQuery;
use crate::domain::symbol::Symbol;
use crate::error::{ApiError, ApiResult};
use crate::providers::error::ProviderError;
use crate::providers::upstream::{FetchContext, Priority};
use crate::services::ServiceDependencies;
use crate::services::cache::{Cached, MEBIBYTE, MemoryCache};
use crate::services::directory::DirectoryService;

const RESULT_LIFETIME: TimeDelta = TimeDelta::hours(6);
const SYMBOL_BYTES: usize = 48;
const USER_QUOTA: Quota =
    Quota::per_second(NonZeroU32::MIN).allow_burst(NonZeroU32::new(8).expect("8 is not zero"));
const BACKGROUND_QUOTA: Quota = Quota::per_minute(NonZeroU32::new(6).expect("6 is not zero"));

/// The symbols that the providers returned for a query. All of them are in the directory.
pub type FoundSymbols = Arc<Vec<Symbol>>;

pub enum Lookup {
    Cached(FoundSymbols),
    /// The task runs to its end even when the handle is dropped.
    Started(JoinHandle<ApiResult<FoundSymbols>>),
    OverQuota,
}

pub struct Autocomplete {
    dependencies: ServiceDependencies,
    directory: Arc<DirectoryService>,
    symbols_by_key: MemoryCache<String, Vec<Symbol>>,
    user_limiter: DefaultDirectRateLimiter,
    background_limiter: DefaultDirectRateLimiter,
}

impl Autocomplete {
    pub fn new(dependencies: ServiceDependencies, directory: Arc<DirectoryService>) -> Self {
        Self {
            symbols_by_key: MemoryCache::new(dependencies.clock.clone(), 4 * MEBIBYTE, |symbols| {
                symbols.len() * SYMBOL_BYTES
            }),
            user_limiter: RateLimiter::direct(USER_QUOTA),
            background_limiter: RateLimiter::direct(BACKGROUND_QUOTA),
            dependencies,
            directory,
        }
    }

    pub async fn start_lookup(
        self: &Arc<Self>,
        query: &SearchQuery,
        context: FetchContext,
    ) -> Lookup {
        let key = query.key().to_owned();
        if let Some(cached) = self.symbols_by_key.peek(&key).await
            && cached.expires_at > self.dependencies.clock.now()
        {
            return Lookup::Cached(cached.value);
        }
        let limiter = match context.priority {
            Priority::User => &self.user_limiter,
            Priority::Background => &self.background_limiter,
        };
        if limiter.check().is_err() {
            return Lookup::OverQuota;
        }

        let (autocomplete, query) = (self.clone(), query.clone());
        Lookup::Started(tokio::spawn(async move {
            let load = |_| autocomplete.register_matches(&query, context);
            let cache = &autocomplete.symbols_by_key;
            Ok(cache.get_or_load(&key, context, load).await?.value)
        }))
    }

    /// Registers the matches of the first provider that has any. Fails when no provider answered.
    async fn register_matches(
        &self,
        query: &SearchQuery,
        context: FetchContext,
    ) -> ApiResult<Cached<Vec<Symbol>>> {
        let mut entries = Vec::new();
        let (mut has_answer, mut has_failure) = (false, false);
        for provider in self.dependencies.providers.iter() {
            match provider.search_assets(query.text(), context).await {
                Ok(matches) => (entries, has_answer) = (matches, true),
                Err(error) => has_failure |= error != ProviderError::Unsupported,
            }
            if !entries.is_empty() {
                break;
            }
        }
        if has_failure && !has_answer {
            return Err(ApiError::UpstreamUnavailable);
        }

        let symbols = entries.iter().map(|entry| entry.symbol().clone()).collect();
        self.directory.register_entries(entries).await;
        let expires_at = self.dependencies.clock.now() + RESULT_LIFETIME;
        Ok(Cached::new(symbols, expires_at))
    }
}
