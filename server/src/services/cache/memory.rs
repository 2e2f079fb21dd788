use std::hash::Hash;
use std::sync::Arc;
use std::time::Duration;

use chrono::{DateTime, Utc};
use moka::future::Cache;
use moka::policy::EvictionPolicy;
use tokio::time::timeout_at;

use super::{Cached, RETRY_INTERVAL};
use crate::clock::Clock;
use crate::error::{ApiError, ApiResult};
use crate::providers::upstream::FetchContext;

/// Approximate size of a key, an `Arc` and moka's bookkeeping.
const ENTRY_OVERHEAD_BYTES: usize = 400;
/// Lets a load that ran out of upstream time still return its stale copy.
const DEADLINE_GRACE_PERIOD: Duration = Duration::from_millis(500);

enum Slot<T> {
    Loaded(Cached<T>),
    Failed {
        error: ApiError,
        retry_at: DateTime<Utc>,
    },
}

impl<T> Clone for Slot<T> {
    fn clone(&self) -> Self {
        match self {
            Self::Loaded(cached) => Self::Loaded(cached.clone()),
            Self::Failed { error, retry_at } => Self::Failed {
                error: error.clone(),
                retry_at: *retry_at,
            },
        }
    }
}

impl<T> Slot<T> {
    fn into_result(self) -> ApiResult<Cached<T>> {
        match self {
            Self::Loaded(cached) => Ok(cached),
            Self::Failed { error, .. } => Err(error),
        }
    }
}

/// A bounded in-process cache that runs one load per key at a time and briefly remembers a failure.
/// Expired values stay until they are evicted, as the fallback of the next load.
pub struct MemoryCache<K, T> {
    slots: Cache<K, Slot<T>>,
    clock: Arc<dyn Clock>,
}

impl<K, T> MemoryCache<K, T>
where
    K: Clone + Eq + Hash + Send + Sync + 'static,
    T: Send + Sync + 'static,
{
    pub fn new(
        clock: Arc<dyn Clock>,
        capacity_bytes: u64,
        estimate_bytes: fn(&T) -> usize,
    ) -> Self {
        let slots = Cache::builder()
            .max_capacity(capacity_bytes)
            .eviction_policy(EvictionPolicy::lru())
            .weigher(move |_, slot| {
                let value_bytes = match slot {
                    Slot::Loaded(cached) => estimate_bytes(&cached.value),
                    Slot::Failed { .. } => 0,
                };
                u32::try_from(value_bytes + ENTRY_OVERHEAD_BYTES).unwrap_or(u32::MAX)
            })
            .build();
        Self { slots, clock }
    }

    /// Returns the value in memory, even an expired one, without loading.
    pub async fn peek(&self, key: &K) -> Option<Cached<T>> {
        self.slots.get(key).await?.into_result().ok()
    }

    /// Returns the unexpired value, or the result of `load`, which receives the expired one.
    /// Fails with `UpstreamUnavailable` shortly after the context's deadline.
    pub async fn get_or_load<F>(
        &self,
        key: &K,
        context: FetchContext,
        load: impl FnOnce(Option<Cached<T>>) -> F,
    ) -> ApiResult<Cached<T>>
    where
        F: Future<Output = ApiResult<Cached<T>>>,
    {
        self.get_acceptable_or_load(key, context, |_| true, load)
            .await
    }

    /// Like [`Self::get_or_load`], and also loads when `is_acceptable` rejects an unexpired value.
    pub async fn get_acceptable_or_load<F>(
        &self,
        key: &K,
        context: FetchContext,
        is_acceptable: impl Fn(&Cached<T>) -> bool + Sync,
        load: impl FnOnce(Option<Cached<T>>) -> F,
    ) -> ApiResult<Cached<T>>
    where
        F: Future<Output = ApiResult<Cached<T>>>,
    {
        let now = self.clock.now();
        let needs_load = |slot: &Slot<T>| match slot {
            Slot::Loaded(cached) => cached.expires_at <= now || !is_acceptable(cached),
            Slot::Failed { retry_at, .. } => *retry_at <= now,
        };
        let previous = match self.slots.get(key).await {
            Some(slot) if !needs_load(&slot) => return slot.into_result(),
            slot => slot.and_then(|slot| slot.into_result().ok()),
        };
        // Boxed, so that the future of a cache hit stays small.
        let load_slot = Box::pin(async {
            match load(previous).await {
                Ok(cached) => Slot::Loaded(cached),
                Err(error) => Slot::Failed {
                    error,
                    retry_at: self.clock.now() + RETRY_INTERVAL,
                },
            }
        });
        let merged_load = self
            .slots
            .entry_by_ref(key)
            .or_insert_with_if(load_slot, needs_load);
        match timeout_at(context.deadline + DEADLINE_GRACE_PERIOD, merged_load).await {
            Ok(entry) => entry.into_value().into_result(),
            Err(_) => Err(ApiError::UpstreamUnavailable),
        }
    }
}

#[cfg(test)]
mod tests {
    use super::*;
    use crate::clock::SystemClock;

    fn build_cache(capacity_bytes: usize) -> MemoryCache<u32, ()> {
        MemoryCache::new(Arc::new(SystemClock), capacity_bytes as u64, |()| 0)
    }

    #[tokio::test]
    async fn entry_count_stays_within_the_capacity() {
        let cache = build_cache(10 * ENTRY_OVERHEAD_BYTES);

        for key in 0..100 {
            let load = async |_| Ok(Cached::new((), DateTime::<Utc>::MAX_UTC));
            cache
                .get_or_load(&key, FetchContext::for_background(), load)
                .await
                .unwrap();
        }
        cache.slots.run_pending_tasks().await;

        assert_eq!(cache.slots.entry_count(), 10);
    }

    #[tokio::test(start_paused = true)]
    async fn load_that_outlasts_the_deadline_fails() {
        let context = FetchContext::for_user(Duration::from_secs(6));

        let result = build_cache(1000)
            .get_or_load(&1, context, |_| std::future::pending())
            .await;

        assert_eq!(result.unwrap_err(), ApiError::UpstreamUnavailable);
    }
}
