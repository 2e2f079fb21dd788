//! The gainers and losers of each stock market.

use std::sync::Arc;

use chrono::TimeDelta;

use super::ServiceDependencies;
use super::cache::{
    CacheStore, Cached, CachedResponse, MEBIBYTE, MemoryCache, RETRY_INTERVAL, StoredCache,
};
use super::directory::DirectoryService;
use super::quotes::QuoteService;
use crate::domain::asset::Market;
use crate::domain::lifetime::Lifetime;
use crate::domain::movers::{Mover, MoverDirection, MoversResponse, rank_movers};
use crate::domain::quote::Session;
use crate::error::ApiResult;
use crate::providers::error::{ProviderError, ProviderResult};
use crate::providers::upstream::FetchContext;

const LIFETIME: Lifetime = Lifetime {
    provisional: TimeDelta::seconds(90),
    settled: TimeDelta::minutes(30),
};
const RETENTION: TimeDelta = TimeDelta::days(14);

type ListKey = (Market, MoverDirection);

pub struct MoversService {
    dependencies: ServiceDependencies,
    directory: Arc<DirectoryService>,
    quotes: Arc<QuoteService>,
    rankings: StoredCache<ListKey, Vec<Mover>>,
    responses: MemoryCache<ListKey, CachedResponse>,
}

impl MoversService {
    pub fn new(
        dependencies: ServiceDependencies,
        directory: Arc<DirectoryService>,
        quotes: Arc<QuoteService>,
    ) -> Self {
        let store = CacheStore::new(dependencies.database.clone(), "movers", RETENTION);
        Self {
            directory,
            quotes,
            rankings: StoredCache::new(store, dependencies.clock.clone(), MEBIBYTE, |movers| {
                size_of_val(movers.as_slice())
            }),
            responses: MemoryCache::new(
                dependencies.clock.clone(),
                MEBIBYTE,
                CachedResponse::byte_count,
            ),
            dependencies,
        }
    }

    pub async fn load_response(
        &self,
        market: Market,
        direction: MoverDirection,
        context: FetchContext,
    ) -> ApiResult<CachedResponse> {
        let build_response = |_| async move {
            let list = self.load_list(market, direction, context).await?;
            Ok(CachedResponse::build_entry(
                &list.value,
                self.dependencies.clock.now(),
                list.expires_at,
            ))
        };
        let response = self
            .responses
            .get_or_load(&(market, direction), context, build_response)
            .await?;
        Ok(CachedResponse::clone(&response.value))
    }

    /// Also queues the fetch of the candles that its z-scores lack, and then expires soon.
    pub async fn load_list(
        &self,
        market: Market,
        direction: MoverDirection,
        context: FetchContext,
    ) -> ApiResult<Cached<MoversResponse>> {
        let fetch = |previous| self.fetch_ranking(market, direction, previous, context);
        let ranking = self
            .rankings
            .load(&(market, direction), context, fetch)
            .await?;
        // A stock listed since the last directory refresh must open like any other.
        self.directory
            .register_entries(
                ranking
                    .value
                    .iter()
                    .map(|mover| mover.entry.clone())
                    .collect(),
            )
            .await;

        let mut movers = Vec::new();
        for mover in ranking.value.iter() {
            let entry = self
                .directory
                .get_entry(mover.entry.symbol())
                .unwrap_or_else(|| Arc::new(mover.entry.clone()));
            movers.push(
                self.quotes
                    .build_list_quote(&entry, &mover.price, ranking.is_stale())
                    .await,
            );
        }
        let has_all_candles = movers.iter().all(|quote| quote.recent_closes.is_some());
        let retry_at = self.dependencies.clock.now() + RETRY_INTERVAL;
        let expires_at = if has_all_candles {
            ranking.expires_at
        } else {
            ranking.expires_at.min(retry_at)
        };
        Ok(Cached::new(
            MoversResponse {
                movers,
                is_stale: ranking.is_stale(),
            },
            expires_at,
        ))
    }

    async fn fetch_ranking(
        &self,
        market: Market,
        direction: MoverDirection,
        previous: Option<Arc<Vec<Mover>>>,
        context: FetchContext,
    ) -> ProviderResult<Cached<Vec<Mover>>> {
        let ServiceDependencies {
            clock,
            calendar,
            providers,
            ..
        } = &self.dependencies;
        let candidates = providers
            .try_each(|provider| provider.fetch_movers(market, direction, context))
            .await?;
        let now = clock.now();
        let mut movers = rank_movers(candidates, direction, calendar, now);

        // Providers clear their rankings before the open; the last session's list stays until then.
        let latest_date = calendar.get_latest_session(market.exchange(), now).date;
        if movers.is_empty()
            && let Some(previous) = previous
            && let Some(first_mover) = previous
                .first()
                .filter(|mover| mover.price.trading_date == latest_date)
        {
            if first_mover.price.session == Session::Open {
                return Err(ProviderError::InvalidBody(format!(
                    "ranking of {market} is empty, and the stored one is not final"
                )));
            }
            movers = previous.to_vec();
        }
        let session = movers
            .iter()
            .map(|mover| mover.price.session)
            .find(|session| *session == Session::Open);
        Ok(Cached::new(
            movers,
            LIFETIME.calculate_expiry(calendar, market.exchange(), session, now),
        ))
    }
}
