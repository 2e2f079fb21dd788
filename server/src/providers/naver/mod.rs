//! Naver's undocumented API: Korean and US stocks, indices and macro series.

mod autocomplete;
mod history;
mod lists;
mod stock_row;
mod symbols;

use async_trait::async_trait;
use futures_util::future::try_join_all;
use serde::Deserialize;
use url::Url;

use self::stock_row::StockRow;
use self::symbols::get_code;
use super::error::{ProviderError, ProviderResult};
use super::market_data::{DirectoryPage, MarketDataProvider};
use super::upstream::{FetchContext, UpstreamClient, UpstreamOptions};
use crate::configuration::UpstreamConfiguration;
use crate::domain::asset::{DirectoryEntry, Market};
use crate::domain::calendar::Exchange;
use crate::domain::candle::{Candle, DailyClose, DateRange};
use crate::domain::macro_data::SeriesId;
use crate::domain::movers::{MoverCandidate, MoverDirection};
use crate::domain::quote::ProviderQuote;
use crate::domain::symbol::Symbol;

const QUOTE_BATCH_SIZE: usize = 60;

#[derive(Deserialize)]
struct PollingBody {
    datas: Vec<StockRow>,
}

/// Naver has three hosts, and each can be disabled alone.
pub struct NaverProvider {
    api_client: Option<UpstreamClient>,
    polling_client: Option<UpstreamClient>,
    mobile_client: Option<UpstreamClient>,
}

impl NaverProvider {
    /// Returns `None` when all three hosts are disabled.
    pub fn new(
        upstream: &UpstreamConfiguration,
        options: &UpstreamOptions,
    ) -> reqwest::Result<Option<Self>> {
        let build_client = |url: &Option<Url>| {
            url.clone()
                .map(|url| UpstreamClient::new(url, options.clone()))
                .transpose()
        };
        let provider = Self {
            api_client: build_client(&upstream.naver_api_url)?,
            polling_client: build_client(&upstream.naver_polling_url)?,
            mobile_client: build_client(&upstream.naver_mobile_url)?,
        };
        let is_enabled = provider.api_client.is_some()
            || provider.polling_client.is_some()
            || provider.mobile_client.is_some();
        Ok(is_enabled.then_some(provider))
    }

    fn get_api_client(&self) -> ProviderResult<&UpstreamClient> {
        self.api_client.as_ref().ok_or(ProviderError::Unsupported)
    }

    fn get_mobile_client(&self) -> ProviderResult<&UpstreamClient> {
        self.mobile_client
            .as_ref()
            .ok_or(ProviderError::Unsupported)
    }

    async fn fetch_polling_rows(
        &self,
        route: &str,
        codes: &[&str],
        context: FetchContext,
    ) -> ProviderResult<Vec<StockRow>> {
        let client = self
            .polling_client
            .as_ref()
            .ok_or(ProviderError::Unsupported)?;
        let request = client.get(&format!("/api/realtime/{route}/{}", codes.join(",")));
        match client.fetch_json::<PollingBody>(request, context).await {
            Ok(body) => Ok(body.datas),
            // Naver's status for an unknown code.
            Err(ProviderError::Status(409)) if codes.len() == 1 => Ok(Vec::new()),
            Err(error) => Err(error),
        }
    }

    async fn fetch_exchange_quotes(
        &self,
        exchange: Exchange,
        entries: &[DirectoryEntry],
        context: FetchContext,
    ) -> ProviderResult<Vec<ProviderQuote>> {
        let route = if exchange == Exchange::Krx {
            "domestic/stock"
        } else {
            "worldstock/stock"
        };
        let entries: Vec<_> = entries
            .iter()
            .filter(|entry| entry.symbol().exchange() == exchange)
            .collect();
        let codes: Vec<_> = entries.iter().filter_map(|entry| get_code(entry)).collect();
        let batches = try_join_all(
            codes
                .chunks(QUOTE_BATCH_SIZE)
                .map(|codes| self.fetch_polling_rows(route, codes, context)),
        )
        .await?;
        let build_quote = |row: &StockRow| {
            let code = row.code()?;
            let entry = entries.iter().find(|entry| get_code(entry) == Some(code))?;
            row.to_quote(entry.symbol().clone())
        };
        Ok(batches.iter().flatten().filter_map(build_quote).collect())
    }
}

#[async_trait]
impl MarketDataProvider for NaverProvider {
    fn name(&self) -> &'static str {
        "Naver"
    }

    fn supports_symbol(&self, symbol: &Symbol) -> bool {
        symbol.exchange() != Exchange::Crypto
    }

    async fn fetch_quotes(
        &self,
        entries: &[DirectoryEntry],
        context: FetchContext,
    ) -> ProviderResult<Vec<ProviderQuote>> {
        let fetches = [Exchange::Krx, Exchange::Us]
            .map(|exchange| self.fetch_exchange_quotes(exchange, entries, context));
        Ok(try_join_all(fetches).await?.concat())
    }

    async fn fetch_candles(
        &self,
        entry: &DirectoryEntry,
        dates: DateRange,
        context: FetchContext,
    ) -> ProviderResult<Vec<Candle>> {
        self.fetch_stock_candles(entry, dates, context).await
    }

    async fn fetch_series(
        &self,
        series_id: SeriesId,
        dates: DateRange,
        context: FetchContext,
    ) -> ProviderResult<Vec<DailyClose>> {
        self.fetch_daily_series(series_id, dates, context).await
    }

    fn directory_markets(&self) -> &'static [Market] {
        &Market::STOCK_MARKETS
    }

    async fn fetch_directory_page(
        &self,
        market: Market,
        page_number: usize,
        context: FetchContext,
    ) -> ProviderResult<DirectoryPage> {
        self.fetch_market_cap_page(market, page_number, context)
            .await
    }

    async fn fetch_movers(
        &self,
        market: Market,
        direction: MoverDirection,
        context: FetchContext,
    ) -> ProviderResult<Vec<MoverCandidate>> {
        self.fetch_ranking(market, direction, context).await
    }

    async fn search_assets(
        &self,
        query: &str,
        context: FetchContext,
    ) -> ProviderResult<Vec<DirectoryEntry>> {
        self.fetch_autocomplete(query, context).await
    }
}
