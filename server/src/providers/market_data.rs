//! The interface of a price source.

use async_trait::async_trait;

use super::error::{ProviderError, ProviderResult};
use super::upstream::FetchContext;
use crate::domain::asset::{DirectoryEntry, Market};
use crate::domain::candle::{Candle, DailyClose, DateRange};
use crate::domain::macro_data::SeriesId;
use crate::domain::movers::{MoverCandidate, MoverDirection};
use crate::domain::quote::ProviderQuote;
use crate::domain::symbol::Symbol;

#[derive(Debug)]
pub struct DirectoryPage {
    pub entries: Vec<DirectoryEntry>,
    pub has_next_page: bool,
}

/// Services try providers in order and skip one that returns [`ProviderError::Unsupported`].
/// An adapter only translates: the services sort, deduplicate and validate the rows of a series.
#[async_trait]
pub trait MarketDataProvider: Send + Sync {
    /// The name that `/status` shows to users.
    fn name(&self) -> &'static str;

    /// Returns whether the provider prices this kind of symbol. No other symbol is passed to it.
    fn supports_symbol(&self, symbol: &Symbol) -> bool;

    /// Returns the quotes that exist, in any order, splitting `entries` into upstream batches.
    /// An asset that the provider does not know is left out; that is not an error.
    async fn fetch_quotes(
        &self,
        entries: &[DirectoryEntry],
        context: FetchContext,
    ) -> ProviderResult<Vec<ProviderQuote>>;

    /// Returns split-adjusted daily candles that cover `dates`, or none for an unknown asset.
    async fn fetch_candles(
        &self,
        entry: &DirectoryEntry,
        dates: DateRange,
        context: FetchContext,
    ) -> ProviderResult<Vec<Candle>>;

    /// Returns daily closes that cover `dates`.
    async fn fetch_series(
        &self,
        series_id: SeriesId,
        dates: DateRange,
        context: FetchContext,
    ) -> ProviderResult<Vec<DailyClose>>;

    /// The markets that [`Self::fetch_directory_page`] lists.
    fn directory_markets(&self) -> &'static [Market] {
        &[]
    }

    /// Returns one page of a market's assets, largest first. `page_number` starts at 1.
    /// A list that ends before its announced length is an error.
    async fn fetch_directory_page(
        &self,
        _market: Market,
        _page_number: usize,
        _context: FetchContext,
    ) -> ProviderResult<DirectoryPage> {
        Err(ProviderError::Unsupported)
    }

    /// Returns stocks among which the market's 20 largest moves in `direction` are.
    async fn fetch_movers(
        &self,
        _market: Market,
        _direction: MoverDirection,
        _context: FetchContext,
    ) -> ProviderResult<Vec<MoverCandidate>> {
        Err(ProviderError::Unsupported)
    }

    /// Returns the provider's matches for a name or ticker, on the supported markets only.
    async fn search_assets(
        &self,
        _query: &str,
        _context: FetchContext,
    ) -> ProviderResult<Vec<DirectoryEntry>> {
        Err(ProviderError::Unsupported)
    }

    /// Returns those of `entries` for which the provider has an English name, with that name.
    async fn fetch_english_names(
        &self,
        _entries: &[DirectoryEntry],
        _context: FetchContext,
    ) -> ProviderResult<Vec<DirectoryEntry>> {
        Err(ProviderError::Unsupported)
    }

    /// Looks up a symbol that the directory lacks. `None` means that the provider does not know it.
    async fn find_asset(
        &self,
        symbol: &Symbol,
        context: FetchContext,
    ) -> ProviderResult<Option<DirectoryEntry>> {
        let entries = self.search_assets(symbol.as_str(), context).await?;
        Ok(entries.into_iter().find(|entry| entry.symbol() == symbol))
    }
}
