use std::collections::HashMap;
use std::marker::PhantomData;

use chrono::TimeDelta;
use serde::Serialize;
use serde::de::DeserializeOwned;

use super::Cached;
use crate::db::Database;
use crate::db::cache_entries::{self, CacheRow};

/// One kind of value in the `cache_entries` table. A database failure is logged and acts as a miss,
/// so requests go on during an outage.
pub struct CacheStore<K, T> {
    database: Database,
    namespace: &'static str,
    retention: TimeDelta,
    types: PhantomData<fn(K) -> T>,
}

impl<K: Serialize, T: Serialize + DeserializeOwned> CacheStore<K, T> {
    /// A row is pruned `retention` after it expires.
    pub fn new(database: Database, namespace: &'static str, retention: TimeDelta) -> Self {
        Self {
            database,
            namespace,
            retention,
            types: PhantomData,
        }
    }

    pub async fn read(&self, key: &K) -> Option<Cached<T>> {
        self.read_many(std::slice::from_ref(key)).await.pop()?
    }

    /// Returns the values of `keys` in the same order, expired ones included.
    pub async fn read_many(&self, keys: &[K]) -> Vec<Option<Cached<T>>> {
        let row_keys: Vec<String> = keys.iter().map(|key| self.build_row_key(key)).collect();
        let query_keys = row_keys.clone();
        let rows = self
            .database
            .run_with_timeout(move |connection| cache_entries::load_rows(connection, &query_keys))
            .await;
        let rows = rows
            .inspect_err(
                |error| tracing::warn!(namespace = self.namespace, %error, "cache read failed"),
            )
            .unwrap_or_default();
        let mut values: HashMap<String, Cached<T>> = rows
            .into_iter()
            // A value in another version's format is a miss.
            .filter_map(|row| {
                Some((
                    row.key,
                    Cached::new(serde_json::from_value(row.value).ok()?, row.expires_at),
                ))
            })
            .collect();
        row_keys.iter().map(|key| values.remove(key)).collect()
    }

    pub async fn write(&self, key: &K, cached: &Cached<T>) {
        self.write_many(&[(key, cached)]).await;
    }

    /// Writes all entries in one statement. Their keys must be distinct.
    pub async fn write_many(&self, entries: &[(&K, &Cached<T>)]) {
        if entries.is_empty() {
            return;
        }
        let rows = entries
            .iter()
            .map(|(key, cached)| CacheRow {
                key: self.build_row_key(key),
                value: serde_json::json!(cached.value),
                expires_at: cached.expires_at,
                retained_until: cached.expires_at + self.retention,
            })
            .collect();
        if let Err(error) = self
            .database
            .run_with_timeout(move |connection| cache_entries::upsert_rows(connection, rows))
            .await
        {
            tracing::warn!(namespace = self.namespace, %error, "cache write failed");
        }
    }

    fn build_row_key(&self, key: &K) -> String {
        format!("{}:{}", self.namespace, serde_json::json!(key))
    }
}
