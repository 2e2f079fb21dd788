//! News and filing feeds.

pub mod dart;
pub mod edgar;
pub mod google_news;
mod rss;
#[cfg(test)]
mod tests;
pub mod yahoo_rss;

use std::collections::HashMap;
use std::sync::Arc;

use async_trait::async_trait;
use chrono::TimeDelta;

use self::dart::Dart;
use self::edgar::Edgar;
use self::google_news::GoogleNews;
use self::yahoo_rss::YahooRss;
use super::error::{ProviderError, ProviderResult};
use super::upstream::{FetchContext, UpstreamOptions};
use crate::configuration::SourceConfiguration;
use crate::domain::asset::Asset;
use crate::domain::language::Language;
use crate::domain::sources::{FeedItem, SourceKind};

/// A registry's code map: its identifier of each filer, by ticker or stock code.
pub type FilerIds = HashMap<String, String>;

pub struct FeedRequest<'a> {
    pub asset: &'a Asset,
    /// The result of [`SourceProvider::select_edition`].
    pub edition: Language,
    /// How far back the caller needs items.
    pub lookback: TimeDelta,
    /// The asset's entry in the provider's code map, if it has one.
    pub filer_id: Option<String>,
}

#[async_trait]
pub trait SourceProvider: Send + Sync {
    /// Shown by `/status`, and part of the keys of stored feeds and code maps.
    fn name(&self) -> &'static str;

    fn kind(&self) -> SourceKind;

    /// Returns the edition that serves a reader of `language`, or `None` if `asset` is not covered.
    fn select_edition(&self, asset: &Asset, language: Language) -> Option<Language>;

    /// Returns the feed's dated items, unfiltered. An empty list means that the feed has none.
    async fn fetch_items(
        &self,
        request: &FeedRequest<'_>,
        context: FetchContext,
    ) -> ProviderResult<Vec<FeedItem>>;

    /// Returns whether `fetch_items` needs a `filer_id` from `fetch_filer_ids`.
    fn has_code_map(&self) -> bool {
        false
    }

    async fn fetch_filer_ids(&self, _context: FetchContext) -> ProviderResult<FilerIds> {
        Err(ProviderError::Unsupported)
    }
}

/// Builds the adapters of the enabled feeds.
pub fn build_source_providers(
    configuration: &SourceConfiguration,
    options: &UpstreamOptions,
) -> reqwest::Result<Vec<Arc<dyn SourceProvider>>> {
    // Feeds run concurrently and have no fallback, so each gets the time of two price calls.
    let options = UpstreamOptions {
        timeout: options.timeout * 2,
        ..options.clone()
    };
    let SourceConfiguration {
        google_news_url,
        yahoo_rss_url,
        sec_url,
        sec_user_agent,
        dart_url,
        opendart_url,
        dart_api_key,
    } = configuration.clone();
    let mut providers: Vec<Arc<dyn SourceProvider>> = Vec::new();
    if let Some(url) = google_news_url {
        providers.push(Arc::new(GoogleNews::new(url, options.clone())?));
    }
    if let Some(url) = yahoo_rss_url {
        providers.push(Arc::new(YahooRss::new(url, options.clone())?));
    }
    if let (Some(url), Some(user_agent)) = (sec_url, sec_user_agent) {
        providers.push(Arc::new(Edgar::new(url, user_agent, options.clone())?));
    } else {
        tracing::warn!("SEC filings are off: they need SEC_USER_AGENT and SEC_URL");
    }
    if let (Some(dart_url), Some(opendart_url), Some(api_key)) =
        (dart_url, opendart_url, dart_api_key)
    {
        providers.push(Arc::new(Dart::new(
            dart_url,
            opendart_url,
            api_key,
            options,
        )?));
    } else {
        tracing::warn!("DART filings are off: they need DART_API_KEY, DART_URL and OPENDART_URL");
    }
    Ok(providers)
}
