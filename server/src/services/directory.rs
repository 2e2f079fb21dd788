//! The asset directory: stored in PostgreSQL and held in memory by every replica.

use std::collections::HashMap;
use std::num::NonZeroU32;
use std::sync::{Arc, PoisonError, RwLock, RwLockReadGuard};

use chrono::TimeDelta;
use governor::{DefaultDirectRateLimiter, Quota, RateLimiter};
use tokio::sync::{Mutex, watch};

use super::ServiceDependencies;
use super::cache::{Cached, MEBIBYTE, MemoryCache};
use crate::db::{DatabaseError, assets};
use crate::domain::asset::{DirectoryEntry, DirectoryRecord, Listing};
use crate::domain::symbol::Symbol;
use crate::error::{ApiError, ApiResult};
use crate::providers::upstream::FetchContext;

const UNKNOWN_SYMBOL_LIFETIME: TimeDelta = TimeDelta::hours(1);
/// Limits lookups of symbols outside the directory, so that random ones leave the upstream allowance to real ones.
const LOOKUP_QUOTA: Quota =
    Quota::per_second(NonZeroU32::MIN).allow_burst(NonZeroU32::new(20).expect("20 is not zero"));

type Entries = HashMap<Symbol, (Arc<DirectoryEntry>, Listing)>;

pub struct DirectoryService {
    dependencies: ServiceDependencies,
    entries: RwLock<Entries>,
    loaded_revision: Mutex<i64>,
    change_sender: watch::Sender<()>,
    /// Symbols that the providers were recently asked about.
    lookups: MemoryCache<Symbol, ()>,
    lookup_limiter: DefaultDirectRateLimiter,
}

impl DirectoryService {
    pub fn new(dependencies: ServiceDependencies) -> Self {
        Self {
            entries: RwLock::default(),
            loaded_revision: Mutex::default(),
            change_sender: watch::Sender::new(()),
            lookups: MemoryCache::new(dependencies.clock.clone(), 2 * MEBIBYTE, |_| 0),
            lookup_limiter: RateLimiter::direct(LOOKUP_QUOTA),
            dependencies,
        }
    }

    /// Returns every asset except removed ones, in no order.
    pub fn list_entries(&self) -> Vec<Arc<DirectoryEntry>> {
        let entries = self.read_entries();
        entries
            .values()
            .filter(|(_, listing)| *listing != Listing::Removed)
            .map(|(entry, _)| entry.clone())
            .collect()
    }

    pub fn get_entry(&self, symbol: &Symbol) -> Option<Arc<DirectoryEntry>> {
        self.read_entries()
            .get(symbol)
            .map(|(entry, _)| entry.clone())
    }

    pub fn get_listing(&self, symbol: &Symbol) -> Option<Listing> {
        self.read_entries().get(symbol).map(|(_, listing)| *listing)
    }

    /// The receiver is marked as changed after each change to the entries.
    pub fn subscribe(&self) -> watch::Receiver<()> {
        self.change_sender.subscribe()
    }

    /// Returns the symbol's entry, asking the providers for one that the directory lacks.
    pub async fn resolve_entry(
        &self,
        symbol: &Symbol,
        context: FetchContext,
    ) -> ApiResult<Arc<DirectoryEntry>> {
        if let Some(entry) = self.get_entry(symbol) {
            return Ok(entry);
        }
        self.lookups
            .get_or_load(symbol, context, |_| self.look_up_symbol(symbol, context))
            .await?;
        self.get_entry(symbol)
            .ok_or_else(|| ApiError::SymbolNotFound(symbol.clone()))
    }

    /// Adds assets found outside a refresh. A known asset gains only the fields that it lacks.
    pub async fn register_entries(&self, entries: Vec<DirectoryEntry>) {
        let changed_entries = self.add_entries_in_memory(entries, Listing::Registered);
        if changed_entries.is_empty() {
            return;
        }
        let symbols = changed_entries.keys().map(Symbol::to_string).collect();
        let build_changes = |mut stored_records: HashMap<Symbol, DirectoryRecord>| {
            let merge = |(symbol, entry)| match stored_records.remove(&symbol) {
                Some(record) => DirectoryRecord {
                    entry: record.entry.fill_missing_fields(&entry),
                    ..record
                },
                None => DirectoryRecord {
                    entry,
                    listing: Listing::Registered,
                },
            };
            changed_entries.into_iter().map(merge).collect()
        };
        let database = &self.dependencies.database;
        if let Err(error) = database
            .run_with_timeout(|connection| {
                assets::update_records(connection, Some(symbols), build_changes)
            })
            .await
        {
            tracing::warn!(%error, "registered assets were not stored");
        }
    }

    /// Makes assets usable on this replica without storing them. Returns the entries that changed.
    pub fn add_entries_in_memory(
        &self,
        new_entries: Vec<DirectoryEntry>,
        listing: Listing,
    ) -> HashMap<Symbol, DirectoryEntry> {
        let mut changed_entries = HashMap::new();
        self.update_entries(|entries| {
            for new_entry in new_entries.into_iter().filter(DirectoryEntry::is_valid) {
                let known = entries.get(new_entry.symbol());
                let (entry, listing) = match known {
                    Some((entry, listing)) => (
                        DirectoryEntry::clone(entry).fill_missing_fields(&new_entry),
                        *listing,
                    ),
                    None => (new_entry, listing),
                };
                if known.is_none_or(|(known_entry, _)| **known_entry != entry) {
                    changed_entries.insert(entry.symbol().clone(), entry.clone());
                    entries.insert(entry.symbol().clone(), (Arc::new(entry), listing));
                }
            }
            !changed_entries.is_empty()
        });
        changed_entries
    }

    /// Loads the rows that any replica has written since the last call.
    pub async fn load_stored_changes(&self) -> Result<(), DatabaseError> {
        let mut loaded_revision = self.loaded_revision.lock().await;
        let revision = *loaded_revision;
        let (records, newest_revision) = self
            .dependencies
            .database
            .run(move |connection| assets::load_changed_records(connection, revision))
            .await?;
        self.update_entries(|entries| {
            let has_changed = !records.is_empty();
            entries.extend(records.into_iter().map(|record| {
                (
                    record.entry.symbol().clone(),
                    (Arc::new(record.entry), record.listing),
                )
            }));
            has_changed
        });
        *loaded_revision = newest_revision;
        Ok(())
    }

    /// Registers the asset if a provider knows it. Fails when every provider of its kind failed,
    /// since only a working provider can say that a symbol is unknown.
    async fn look_up_symbol(
        &self,
        symbol: &Symbol,
        context: FetchContext,
    ) -> ApiResult<Cached<()>> {
        self.lookup_limiter
            .check()
            .map_err(|_| ApiError::UpstreamUnavailable)?;
        let providers = self.dependencies.providers.filter_by_symbol(symbol);
        let mut has_answer = providers.iter().len() == 0;
        for provider in providers.iter() {
            let Ok(entry) = provider.find_asset(symbol, context).await else {
                continue;
            };
            has_answer = true;
            if let Some(entry) = entry {
                self.register_entries(vec![entry]).await;
                break;
            }
        }
        let expires_at = self.dependencies.clock.now() + UNKNOWN_SYMBOL_LIFETIME;
        has_answer
            .then(|| Cached::new((), expires_at))
            .ok_or(ApiError::UpstreamUnavailable)
    }

    fn read_entries(&self) -> RwLockReadGuard<'_, Entries> {
        self.entries.read().unwrap_or_else(PoisonError::into_inner)
    }

    /// `update` returns whether it changed anything.
    fn update_entries(&self, update: impl FnOnce(&mut Entries) -> bool) {
        let has_changed = update(&mut self.entries.write().unwrap_or_else(PoisonError::into_inner));
        if has_changed {
            self.change_sender.send_replace(());
        }
    }
}
