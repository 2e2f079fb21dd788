//! SEC EDGAR: the company Atom feed, and the map from ticker to CIK.

use std::sync::atomic::{AtomicI64, Ordering};
use std::sync::{Arc, LazyLock};

use async_trait::async_trait;
use atom_syndication::{Entry, Feed};
use chrono::{DateTime, TimeDelta};
use regex::Regex;
use reqwest::RequestBuilder;
use serde::Deserialize;
use serde::de::IgnoredAny;
use url::Url;

use super::{FeedRequest, FilerIds, SourceProvider};
use crate::clock::Clock;
use crate::domain::asset::Asset;
use crate::domain::calendar::Exchange;
use crate::domain::language::Language;
use crate::domain::pattern::compile_pattern;
use crate::domain::sources::{FeedContent, FeedItem, Filing, SourceKind};
use crate::providers::error::{ProviderError, ProviderResult};
use crate::providers::upstream::{FetchContext, UpstreamClient, UpstreamOptions};

/// The SEC blocks an address for about this long, and each further request prolongs the block.
const BLOCK_DURATION: TimeDelta = TimeDelta::minutes(10);

static ITEM_NUMBER: LazyLock<Regex> = LazyLock::new(|| compile_pattern(r"Item ([0-9]\.[0-9]{2}):"));

pub struct Edgar {
    client: UpstreamClient,
    clock: Arc<dyn Clock>,
    /// Unix time in seconds before which no request is sent.
    blocked_until: AtomicI64,
}

impl Edgar {
    /// `user_agent` is the operator's organization and contact address, which the SEC requires.
    pub fn new(
        base_url: Url,
        user_agent: String,
        options: UpstreamOptions,
    ) -> reqwest::Result<Self> {
        let options = UpstreamOptions {
            user_agent,
            ..options
        };
        Ok(Self {
            clock: options.clock.clone(),
            blocked_until: AtomicI64::default(),
            client: UpstreamClient::new(base_url, options)?,
        })
    }

    async fn fetch_resource<T>(
        &self,
        request: RequestBuilder,
        context: FetchContext,
        parse_body: fn(&[u8]) -> ProviderResult<T>,
    ) -> ProviderResult<T> {
        let now = self.clock.now();
        if now.timestamp() < self.blocked_until.load(Ordering::Relaxed) {
            return Err(ProviderError::CircuitOpen);
        }
        let result = self.client.fetch(request, context, parse_body).await;
        if matches!(result, Err(ProviderError::Status(403 | 429))) {
            self.blocked_until
                .store((now + BLOCK_DURATION).timestamp(), Ordering::Relaxed);
        }
        result
    }
}

#[async_trait]
impl SourceProvider for Edgar {
    fn name(&self) -> &'static str {
        "SEC EDGAR"
    }

    fn kind(&self) -> SourceKind {
        SourceKind::Disclosure
    }

    fn select_edition(&self, asset: &Asset, _language: Language) -> Option<Language> {
        (asset.market.exchange() == Exchange::Us).then_some(Language::En)
    }

    async fn fetch_items(
        &self,
        request: &FeedRequest<'_>,
        context: FetchContext,
    ) -> ProviderResult<Vec<FeedItem>> {
        let http_request = self.client.get("/cgi-bin/browse-edgar").query(&[
            ("action", "getcompany"),
            (
                "CIK",
                request
                    .filer_id
                    .as_deref()
                    .ok_or(ProviderError::Unsupported)?,
            ),
            ("owner", "exclude"),
            ("start", "0"),
            ("count", "100"),
            ("output", "atom"),
        ]);
        self.fetch_resource(http_request, context, parse_feed).await
    }

    fn has_code_map(&self) -> bool {
        true
    }

    async fn fetch_filer_ids(&self, context: FetchContext) -> ProviderResult<FilerIds> {
        let request = self.client.get("/files/company_tickers_exchange.json");
        self.fetch_resource(request, context, parse_code_map).await
    }
}

/// feed-rs rejects the `text/xml` content of EDGAR's entries, so atom_syndication reads this feed.
pub fn parse_feed(body: &[u8]) -> ProviderResult<Vec<FeedItem>> {
    let feed = Feed::read_from(body)
        .map_err(|error| ProviderError::InvalidBody(format!("Atom: {error}")))?;
    Ok(feed.entries.iter().filter_map(convert_entry).collect())
}

fn convert_entry(entry: &Entry) -> Option<FeedItem> {
    let summary = entry.summary.as_ref().map_or("", |summary| &summary.value);
    Some(FeedItem {
        content: FeedContent::Filing(Filing::Sec {
            form: entry.categories.first()?.term.clone(),
            items: ITEM_NUMBER
                .captures_iter(summary)
                .map(|item| item[1].to_owned())
                .collect(),
        }),
        outlet: "SEC EDGAR".to_owned(),
        // atom_syndication reports a missing `updated` as the epoch.
        published_at: Some(entry.updated.to_utc()).filter(|time| *time != DateTime::UNIX_EPOCH)?,
        url: entry.links.first()?.href.clone(),
    })
}

#[derive(Deserialize)]
struct TickerFile {
    /// Rows of CIK, name, ticker and exchange.
    data: Vec<(u64, IgnoredAny, Option<String>, IgnoredAny)>,
}

pub fn parse_code_map(body: &[u8]) -> ProviderResult<FilerIds> {
    let rows = serde_json::from_slice::<TickerFile>(body)?.data.into_iter();
    Ok(rows
        .filter_map(|(cik, _, ticker, _)| Some((ticker?, format!("{cik:010}"))))
        .collect())
}
