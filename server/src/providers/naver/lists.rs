//! Naver's paged stock lists: the directory and the rankings.

use serde::Deserialize;

use super::NaverProvider;
use super::stock_row::StockRow;
use crate::domain::asset::Market;
use crate::domain::calendar::Exchange;
use crate::domain::movers::{MOVER_COUNT, MoverCandidate, MoverDirection};
use crate::providers::error::{ProviderError, ProviderResult};
use crate::providers::market_data::DirectoryPage;
use crate::providers::upstream::FetchContext;

const PAGE_SIZE: usize = 100;
const MAX_RANKING_PAGE_COUNT: usize = 6;
/// More than a list needs, since a ranking is not strictly ordered during the session.
const SUFFICIENT_CANDIDATE_COUNT: usize = MOVER_COUNT + 5;
const MARKET_CAP_ORDER: &str = "marketValue";

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct ListPage {
    stocks: Vec<StockRow>,
    #[serde(default)]
    total_count: usize,
}

impl ListPage {
    fn has_next_page(&self, page_number: usize) -> bool {
        !self.stocks.is_empty() && page_number * PAGE_SIZE < self.total_count
    }
}

impl NaverProvider {
    pub(super) async fn fetch_market_cap_page(
        &self,
        market: Market,
        page_number: usize,
        context: FetchContext,
    ) -> ProviderResult<DirectoryPage> {
        let page = self
            .fetch_list_page(market, MARKET_CAP_ORDER, page_number, context)
            .await?;
        // `totalCount` can be slightly high, so only a whole missing page counts.
        if page.stocks.is_empty() && page_number * PAGE_SIZE <= page.total_count {
            return Err(ProviderError::InvalidBody(format!(
                "page {page_number} of {market} is empty although totalCount is {}",
                page.total_count
            )));
        }
        Ok(DirectoryPage {
            entries: page
                .stocks
                .iter()
                .filter_map(|row| row.to_entry(market))
                .collect(),
            has_next_page: page.has_next_page(page_number),
        })
    }

    pub(super) async fn fetch_ranking(
        &self,
        market: Market,
        direction: MoverDirection,
        context: FetchContext,
    ) -> ProviderResult<Vec<MoverCandidate>> {
        let order = match (market, direction) {
            // AMEX is not known to have rankings, and its whole list is four pages.
            (Market::Amex, _) => MARKET_CAP_ORDER,
            (_, MoverDirection::Gainers) => "up",
            (_, MoverDirection::Losers) => "down",
        };
        let mut candidates = Vec::new();
        for page_number in 1..=MAX_RANKING_PAGE_COUNT {
            let page = self
                .fetch_list_page(market, order, page_number, context)
                .await?;
            candidates.extend(
                page.stocks
                    .iter()
                    .filter_map(|row| build_candidate(row, market)),
            );
            let has_enough =
                order != MARKET_CAP_ORDER && candidates.len() >= SUFFICIENT_CANDIDATE_COUNT;
            if has_enough || !page.has_next_page(page_number) {
                break;
            }
        }
        Ok(candidates)
    }

    async fn fetch_list_page(
        &self,
        market: Market,
        order: &str,
        page_number: usize,
        context: FetchContext,
    ) -> ProviderResult<ListPage> {
        let (client, path) = match market.exchange() {
            Exchange::Krx => (
                self.get_mobile_client()?,
                format!("/api/stocks/{order}/{market}"),
            ),
            Exchange::Us => (
                self.get_api_client()?,
                format!("/stock/exchange/{market}/{order}"),
            ),
            Exchange::Crypto => return Err(ProviderError::Unsupported),
        };
        client
            .fetch_json(
                client
                    .get(&path)
                    .query(&[("page", page_number), ("pageSize", PAGE_SIZE)]),
                context,
            )
            .await
    }
}

fn build_candidate(row: &StockRow, market: Market) -> Option<MoverCandidate> {
    let entry = row
        .to_entry(market)
        .filter(|entry| row.is_share() && entry.asset.market == market)?;
    Some(MoverCandidate {
        quote: row.to_quote(entry.symbol().clone())?,
        traded_value: row.parse_traded_value(),
        entry,
    })
}
