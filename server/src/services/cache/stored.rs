use std::hash::Hash;
use std::sync::Arc;

use chrono::TimeDelta;
use serde::Serialize;
use serde::de::DeserializeOwned;

use super::{CacheStore, Cached, MemoryCache};
use crate::clock::Clock;
use crate::error::{ApiError, ApiResult};
use crate::providers::error::ProviderResult;
use crate::providers::upstream::{FetchContext, Priority};

/// A background load renews a value this long before it expires, so that users keep hitting the cache.
const BACKGROUND_RENEWAL_MARGIN: TimeDelta = TimeDelta::seconds(30);

/// Reads memory, then PostgreSQL, then the source; when the source fails, returns the newest copy as stale.
pub struct StoredCache<K, T> {
    memory: MemoryCache<K, T>,
    store: CacheStore<K, T>,
    clock: Arc<dyn Clock>,
}

impl<K, T> StoredCache<K, T>
where
    K: Clone + Eq + Hash + Serialize + Send + Sync + 'static,
    T: Serialize + DeserializeOwned + Send + Sync + 'static,
{
    pub fn new(
        store: CacheStore<K, T>,
        clock: Arc<dyn Clock>,
        capacity_bytes: u64,
        estimate_bytes: fn(&T) -> usize,
    ) -> Self {
        Self {
            memory: MemoryCache::new(clock.clone(), capacity_bytes, estimate_bytes),
            store,
            clock,
        }
    }

    /// Returns the value in memory, even an expired one, without I/O.
    pub async fn peek(&self, key: &K) -> Option<Cached<T>> {
        self.memory.peek(key).await
    }

    /// `fetch` receives the newest expired copy. Its failure is never stored.
    pub async fn load<F>(
        &self,
        key: &K,
        context: FetchContext,
        fetch: impl FnOnce(Option<Arc<T>>) -> F,
    ) -> ApiResult<Cached<T>>
    where
        F: Future<Output = ProviderResult<Cached<T>>>,
    {
        self.load_usable(key, context, |_| true, fetch).await
    }

    /// Like [`Self::load`], and never returns a value that `is_usable` rejects, not even as stale.
    pub async fn load_usable<F>(
        &self,
        key: &K,
        context: FetchContext,
        is_usable: impl Fn(&T) -> bool + Sync,
        fetch: impl FnOnce(Option<Arc<T>>) -> F,
    ) -> ApiResult<Cached<T>>
    where
        F: Future<Output = ProviderResult<Cached<T>>>,
    {
        let now = self.clock.now();
        let required_until = match context.priority {
            Priority::User => now,
            Priority::Background => now + BACKGROUND_RENEWAL_MARGIN,
        };
        let is_acceptable = |cached: &Cached<T>| {
            is_usable(&cached.value) && (cached.is_stale() || cached.is_fresh_at(required_until))
        };
        let is_usable = &is_usable;
        let load = |in_memory: Option<Cached<T>>| async move {
            let copies = self.store.read(key).await.into_iter().chain(in_memory);
            let newest = Cached::select_newest(copies.filter(|cached| is_usable(&cached.value)));
            if let Some(cached) = newest
                .as_ref()
                .filter(|cached| cached.is_fresh_at(required_until))
            {
                return Ok(cached.clone());
            }
            match fetch(newest.as_ref().map(|cached| cached.value.clone())).await {
                Ok(cached) => {
                    self.store.write(key, &cached).await;
                    Ok(cached)
                }
                Err(_) => newest
                    .map(|cached| cached.into_stale(self.clock.now()))
                    .ok_or(ApiError::UpstreamUnavailable),
            }
        };
        let cached = self
            .memory
            .get_acceptable_or_load(key, context, is_acceptable, load)
            .await?;
        // A merged load can have been started by a caller with another `is_usable`.
        if is_usable(&cached.value) {
            Ok(cached)
        } else {
            Err(ApiError::UpstreamUnavailable)
        }
    }
}
