//! Yahoo Finance: the fallback for stocks and series, and the source of the dollar-priced coins.

mod chart;
mod search;
mod symbols;
#[cfg(test)]
mod tests;

use async_trait::async_trait;
use chrono::{Days, NaiveDate, NaiveTime};
use futures_util::future::try_join_all;
use url::Url;

use self::chart::{Chart, parse_chart, parse_spark};
use self::search::parse_search;
use self::symbols::{format_symbol, get_series_symbol, is_dollar_pair, list_dollar_pairs};
use super::error::{ProviderError, ProviderResult};
use super::market_data::{DirectoryPage, MarketDataProvider};
use super::upstream::{FetchContext, UpstreamClient, UpstreamOptions};
use crate::domain::asset::{DirectoryEntry, Market};
use crate::domain::asset_name::clean_display_name;
use crate::domain::calendar::Exchange;
use crate::domain::candle::{Candle, DailyClose, DateRange};
use crate::domain::macro_data::SeriesId;
use crate::domain::quote::ProviderQuote;
use crate::domain::symbol::Symbol;

/// The spark route answers 400 to a longer list.
const MAX_SPARK_SYMBOL_COUNT: usize = 20;

pub struct YahooProvider {
    client: UpstreamClient,
}

impl YahooProvider {
    pub fn new(api_url: Url, options: UpstreamOptions) -> reqwest::Result<Self> {
        Ok(Self {
            client: UpstreamClient::new(api_url, options)?,
        })
    }

    async fn fetch_chart(
        &self,
        yahoo_symbol: &str,
        dates: DateRange,
        context: FetchContext,
    ) -> ProviderResult<Chart> {
        // A day on each side covers the exchange's offset from UTC.
        let period = [
            ("period1", convert_to_timestamp(dates.start - Days::new(1))),
            ("period2", convert_to_timestamp(dates.end + Days::new(2))),
        ];
        let path = format!("/v8/finance/chart/{}", yahoo_symbol.replace('^', "%5E"));
        let request = self.client.get(&path).query(&period);
        let request = request.query(&[("interval", "1d")]);
        self.client.fetch(request, context, parse_chart).await
    }

    /// Returns the latest session of each of `entries` that Yahoo prices in the asset's currency.
    async fn fetch_sessions<'a>(
        &self,
        entries: &'a [DirectoryEntry],
        context: FetchContext,
    ) -> ProviderResult<Vec<(&'a DirectoryEntry, Chart)>> {
        let batches = entries.chunks(MAX_SPARK_SYMBOL_COUNT);
        let sessions = try_join_all(batches.map(|batch| self.fetch_spark(batch, context))).await?;
        Ok(sessions.into_iter().flatten().collect())
    }

    async fn fetch_spark<'a>(
        &self,
        batch: &'a [DirectoryEntry],
        context: FetchContext,
    ) -> ProviderResult<Vec<(&'a DirectoryEntry, Chart)>> {
        let symbols: Vec<String> = batch
            .iter()
            .map(|entry| format_symbol(&entry.asset))
            .collect();
        let request = self.client.get("/v7/finance/spark").query(&[
            ("symbols", symbols.join(",").as_str()),
            ("range", "1d"),
            ("interval", "1d"),
        ]);
        let charts = match self.client.fetch(request, context, parse_spark).await {
            // None of the symbols is known.
            Err(ProviderError::Status(404)) => Vec::new(),
            result => result?,
        };
        let find_entry = |chart: Chart| {
            let index = symbols
                .iter()
                .position(|text| text == chart.yahoo_symbol())?;
            let entry = &batch[index];
            chart
                .is_priced_in(entry.asset.currency)
                .then_some((entry, chart))
        };
        Ok(charts.into_iter().filter_map(find_entry).collect())
    }
}

fn convert_to_timestamp(date: NaiveDate) -> i64 {
    date.and_time(NaiveTime::MIN).and_utc().timestamp()
}

#[async_trait]
impl MarketDataProvider for YahooProvider {
    fn name(&self) -> &'static str {
        "Yahoo Finance"
    }

    fn supports_symbol(&self, symbol: &Symbol) -> bool {
        symbol.exchange() != Exchange::Crypto || is_dollar_pair(symbol)
    }

    async fn fetch_quotes(
        &self,
        entries: &[DirectoryEntry],
        context: FetchContext,
    ) -> ProviderResult<Vec<ProviderQuote>> {
        let sessions = self.fetch_sessions(entries, context).await?;
        let quotes = sessions
            .iter()
            .filter_map(|(entry, chart)| chart.to_quote(entry.symbol()));
        Ok(quotes.collect())
    }

    async fn fetch_candles(
        &self,
        entry: &DirectoryEntry,
        dates: DateRange,
        context: FetchContext,
    ) -> ProviderResult<Vec<Candle>> {
        let asset = &entry.asset;
        match self
            .fetch_chart(&format_symbol(asset), dates, context)
            .await
        {
            Ok(chart) if chart.is_priced_in(asset.currency) => Ok(chart.to_candles(&asset.symbol)),
            Ok(_) => Err(ProviderError::InvalidBody(format!(
                "chart {}: currency is not {:?}",
                asset.symbol, asset.currency
            ))),
            // 404 is an unknown symbol, and 400 a period without data.
            Err(ProviderError::Status(400 | 404)) => Ok(Vec::new()),
            Err(error) => Err(error),
        }
    }

    async fn fetch_series(
        &self,
        series_id: SeriesId,
        dates: DateRange,
        context: FetchContext,
    ) -> ProviderResult<Vec<DailyClose>> {
        let yahoo_symbol = get_series_symbol(series_id);
        let chart = self.fetch_chart(yahoo_symbol, dates, context).await?;
        Ok(chart.to_closes())
    }

    fn directory_markets(&self) -> &'static [Market] {
        &[Market::Crypto]
    }

    async fn fetch_directory_page(
        &self,
        _market: Market,
        _page_number: usize,
        _context: FetchContext,
    ) -> ProviderResult<DirectoryPage> {
        Ok(DirectoryPage {
            entries: list_dollar_pairs(),
            has_next_page: false,
        })
    }

    async fn search_assets(
        &self,
        query: &str,
        context: FetchContext,
    ) -> ProviderResult<Vec<DirectoryEntry>> {
        // Yahoo's names are English.
        if !query.is_ascii() {
            return Err(ProviderError::Unsupported);
        }
        let parameters = [("q", query), ("quotesCount", "10"), ("newsCount", "0")];
        let request = self.client.get("/v1/finance/search").query(&parameters);
        self.client.fetch(request, context, parse_search).await
    }

    async fn find_asset(
        &self,
        symbol: &Symbol,
        context: FetchContext,
    ) -> ProviderResult<Option<DirectoryEntry>> {
        let entries = if is_dollar_pair(symbol) {
            list_dollar_pairs()
        } else {
            self.search_assets(symbol.as_str(), context).await?
        };
        Ok(entries.into_iter().find(|entry| entry.symbol() == symbol))
    }

    async fn fetch_english_names(
        &self,
        entries: &[DirectoryEntry],
        context: FetchContext,
    ) -> ProviderResult<Vec<DirectoryEntry>> {
        let sessions = self.fetch_sessions(entries, context).await?;
        let named_entries = sessions.into_iter().filter_map(|(entry, chart)| {
            let mut entry = entry.clone();
            entry.asset.name = clean_display_name(chart.long_name()?);
            Some(entry)
        });
        Ok(named_entries.collect())
    }
}
