//! Caching: memory in front of PostgreSQL, with concurrent misses merged and stale data on failure.

mod memory;
mod response;
mod store;
mod stored;

use std::sync::Arc;

use chrono::{DateTime, TimeDelta, Utc};

pub use self::memory::MemoryCache;
pub use self::response::CachedResponse;
pub use self::store::CacheStore;
pub use self::stored::StoredCache;

/// How long a failure, a stale value or an incomplete response is served before the next attempt.
pub const RETRY_INTERVAL: TimeDelta = TimeDelta::seconds(3);
pub const MEBIBYTE: u64 = 1024 * 1024;

#[derive(Debug)]
pub struct Cached<T> {
    pub value: Arc<T>,
    pub expires_at: DateTime<Utc>,
    /// Set for a stale value, whose `expires_at` is the time of the next attempt.
    original_expires_at: Option<DateTime<Utc>>,
}

impl<T> Cached<T> {
    pub fn new(value: T, expires_at: DateTime<Utc>) -> Self {
        Self {
            value: Arc::new(value),
            expires_at,
            original_expires_at: None,
        }
    }

    pub fn is_stale(&self) -> bool {
        self.original_expires_at.is_some()
    }

    pub fn is_fresh_at(&self, time: DateTime<Utc>) -> bool {
        !self.is_stale() && time < self.expires_at
    }

    /// Marks a value that could not be refreshed, and keeps it in use until the next attempt.
    pub fn into_stale(self, now: DateTime<Utc>) -> Self {
        Self {
            original_expires_at: Some(self.get_original_expiry()),
            expires_at: now + RETRY_INTERVAL,
            value: self.value,
        }
    }

    /// Returns the copy that was fetched last.
    pub fn select_newest(copies: impl IntoIterator<Item = Self>) -> Option<Self> {
        copies.into_iter().max_by_key(Self::get_original_expiry)
    }

    fn get_original_expiry(&self) -> DateTime<Utc> {
        self.original_expires_at.unwrap_or(self.expires_at)
    }
}

impl<T> Clone for Cached<T> {
    fn clone(&self) -> Self {
        Self {
            value: Arc::clone(&self.value),
            ..*self
        }
    }
}
