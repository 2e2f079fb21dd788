//! Current prices. Misses that arrive together, from one request or many, share an upstream batch.

use std::collections::HashMap;
use std::num::NonZeroU32;
use std::sync::{Arc, Mutex, MutexGuard, PoisonError};
use std::time::Duration;

use chrono::TimeDelta;
use tokio::sync::oneshot;
use tokio::time::{Instant, sleep_until};

use super::ServiceDependencies;
use super::cache::{CacheStore, Cached, MEBIBYTE, MemoryCache};
use super::directory::DirectoryService;
use crate::domain::asset::{DirectoryEntry, Listing};
use crate::domain::calendar::Exchange;
use crate::domain::lifetime::Lifetime;
use crate::domain::price::PriceSnapshot;
use crate::domain::symbol::Symbol;
use crate::error::{ApiError, ApiResult};
use crate::providers::error::ProviderError;
use crate::providers::upstream::FetchContext;

const LIFETIME: Lifetime = Lifetime {
    provisional: TimeDelta::seconds(30),
    settled: TimeDelta::minutes(30),
};
/// Long, since the row is the only record of a delisted asset's last close.
const RETENTION: TimeDelta = TimeDelta::days(400);
const BATCH_WINDOW: Duration = Duration::from_millis(20);

struct PriceRequest {
    entry: Arc<DirectoryEntry>,
    /// The newest expired copy.
    previous: Option<Cached<PriceSnapshot>>,
    context: FetchContext,
    sender: oneshot::Sender<ApiResult<Cached<PriceSnapshot>>>,
}

/// Holds at most one request per asset, since the memory cache merges the rest.
#[derive(Default)]
struct PendingBatch {
    requests: Vec<PriceRequest>,
    last_started_at: Option<Instant>,
}

/// What the providers said about one symbol.
#[derive(Default)]
struct FetchOutcome {
    price: Option<PriceSnapshot>,
    has_answer: bool,
    has_failure: bool,
}

pub struct PriceService {
    dependencies: ServiceDependencies,
    directory: Arc<DirectoryService>,
    memory: MemoryCache<Symbol, PriceSnapshot>,
    store: CacheStore<Symbol, PriceSnapshot>,
    pending_batches: Mutex<HashMap<Exchange, PendingBatch>>,
    batch_interval: Duration,
}

impl PriceService {
    pub fn new(
        dependencies: ServiceDependencies,
        directory: Arc<DirectoryService>,
        upstream_requests_per_second: NonZeroU32,
    ) -> Self {
        Self {
            directory,
            memory: MemoryCache::new(dependencies.clock.clone(), 6 * MEBIBYTE, size_of_val),
            store: CacheStore::new(dependencies.database.clone(), "price", RETENTION),
            pending_batches: Mutex::default(),
            // Two exchanges share a host. Under load, batches grow instead of queueing for it.
            batch_interval: Duration::from_secs(2) / upstream_requests_per_second.get(),
            dependencies,
        }
    }

    pub async fn load_price(
        self: &Arc<Self>,
        entry: &Arc<DirectoryEntry>,
        context: FetchContext,
    ) -> ApiResult<Cached<PriceSnapshot>> {
        let load = |previous| async move {
            let (sender, receiver) = oneshot::channel();
            self.enqueue_request(PriceRequest {
                entry: entry.clone(),
                previous,
                context,
                sender,
            });
            receiver.await.map_err(|_| ApiError::UpstreamUnavailable)?
        };
        self.memory.get_or_load(entry.symbol(), context, load).await
    }

    fn enqueue_request(self: &Arc<Self>, request: PriceRequest) {
        let exchange = request.entry.symbol().exchange();
        let mut batches = self.lock_pending_batches();
        let batch = batches.entry(exchange).or_default();
        batch.requests.push(request);
        if batch.requests.len() > 1 {
            return;
        }
        let window_end = Instant::now() + BATCH_WINDOW;
        let start_time = batch.last_started_at.map_or(window_end, |time| {
            window_end.max(time + self.batch_interval)
        });
        batch.last_started_at = Some(start_time);
        let service = self.clone();
        tokio::spawn(async move {
            sleep_until(start_time).await;
            let requests = std::mem::take(
                &mut service
                    .lock_pending_batches()
                    .entry(exchange)
                    .or_default()
                    .requests,
            );
            service.load_batch(requests).await;
        });
    }

    async fn load_batch(&self, requests: Vec<PriceRequest>) {
        let requests = self.answer_from_store(requests).await;
        let Some(context) = requests
            .iter()
            .map(|request| request.context)
            .max_by_key(|context| context.deadline)
        else {
            return;
        };
        let entries: Vec<_> = requests
            .iter()
            .map(|request| DirectoryEntry::clone(&request.entry))
            .collect();
        let outcomes = self.fetch_prices(&entries, context).await;
        let results: Vec<_> = requests
            .iter()
            .map(|request| self.resolve_request(request, &outcomes[request.entry.symbol()]))
            .collect();

        let fresh_prices: HashMap<_, _> = (entries.iter().zip(&results))
            .filter_map(|(entry, result)| {
                Some((
                    entry.symbol(),
                    result.as_ref().ok().filter(|price| !price.is_stale())?,
                ))
            })
            .collect();
        self.store.write_many(&Vec::from_iter(fresh_prices)).await;
        for (request, result) in requests.into_iter().zip(results) {
            // The receiver is gone when its request has timed out.
            request.sender.send(result).ok();
        }
    }

    /// Answers the requests whose price another replica has stored, and returns the rest.
    async fn answer_from_store(&self, requests: Vec<PriceRequest>) -> Vec<PriceRequest> {
        let symbols: Vec<_> = requests
            .iter()
            .map(|request| request.entry.symbol().clone())
            .collect();
        let stored_prices = self.store.read_many(&symbols).await;
        let now = self.dependencies.clock.now();
        let mut remaining_requests = Vec::new();
        for (request, stored_price) in requests.into_iter().zip(stored_prices) {
            match Cached::select_newest(stored_price.into_iter().chain(request.previous)) {
                Some(price) if price.is_fresh_at(now) => drop(request.sender.send(Ok(price))),
                previous => remaining_requests.push(PriceRequest {
                    previous,
                    ..request
                }),
            }
        }
        remaining_requests
    }

    /// Asks each provider in turn for the prices that the earlier ones did not give.
    async fn fetch_prices(
        &self,
        entries: &[DirectoryEntry],
        context: FetchContext,
    ) -> HashMap<Symbol, FetchOutcome> {
        let ServiceDependencies {
            clock,
            calendar,
            providers,
            ..
        } = &self.dependencies;
        let mut outcomes: HashMap<_, _> = entries
            .iter()
            .map(|entry| (entry.symbol().clone(), FetchOutcome::default()))
            .collect();
        for provider in providers.iter() {
            let is_needed = |entry: &&DirectoryEntry| {
                provider.supports_symbol(entry.symbol()) && outcomes[entry.symbol()].price.is_none()
            };
            let batch: Vec<_> = entries.iter().filter(is_needed).cloned().collect();
            if batch.is_empty() {
                continue;
            }
            let result = provider.fetch_quotes(&batch, context).await;
            for entry in &batch {
                let outcome = outcomes.entry(entry.symbol().clone()).or_default();
                match &result {
                    Ok(quotes) => {
                        let quote = quotes.iter().find(|quote| quote.symbol == *entry.symbol());
                        outcome.price = quote.and_then(|quote| {
                            PriceSnapshot::from_provider_quote(quote, calendar, clock.now())
                        });
                        outcome.has_answer = true;
                    }
                    Err(ProviderError::Unsupported) => {}
                    Err(_) => outcome.has_failure = true,
                }
            }
        }
        outcomes
    }

    fn resolve_request(
        &self,
        request: &PriceRequest,
        outcome: &FetchOutcome,
    ) -> ApiResult<Cached<PriceSnapshot>> {
        let symbol = request.entry.symbol();
        let now = self.dependencies.clock.now();
        let is_delisted = match self.directory.get_listing(symbol) {
            Some(Listing::Removed) => outcome.has_answer,
            // No list vouches for this asset either way, so every provider must agree.
            Some(Listing::Registered) => outcome.has_answer && !outcome.has_failure,
            Some(Listing::Listed) | None => false,
        };
        let price = match (&outcome.price, &request.previous) {
            (Some(price), Some(previous)) => price.clone().restore_change(&previous.value),
            (Some(price), None) => price.clone(),
            (None, Some(previous)) if is_delisted => previous.value.to_delisted(),
            (None, Some(previous)) => return Ok(previous.clone().into_stale(now)),
            (None, None) if is_delisted => return Err(ApiError::SymbolNotFound(symbol.clone())),
            (None, None) => return Err(ApiError::UpstreamUnavailable),
        };
        let expires_at = LIFETIME.calculate_expiry(
            &self.dependencies.calendar,
            symbol.exchange(),
            Some(price.session),
            now,
        );
        Ok(Cached::new(price, expires_at))
    }

    fn lock_pending_batches(&self) -> MutexGuard<'_, HashMap<Exchange, PendingBatch>> {
        self.pending_batches
            .lock()
            .unwrap_or_else(PoisonError::into_inner)
    }
}
