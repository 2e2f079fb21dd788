//! Yahoo Finance headlines, for US stocks and coins. All are in English.

use async_trait::async_trait;
use url::Url;

use super::rss::{RssItem, parse_rss_items};
use super::{FeedRequest, SourceProvider};
use crate::domain::asset::{Asset, Currency};
use crate::domain::language::Language;
use crate::domain::sources::{FeedContent, FeedItem, SourceKind};
use crate::providers::error::ProviderResult;
use crate::providers::upstream::{FetchContext, UpstreamClient, UpstreamOptions};

pub struct YahooRss {
    client: UpstreamClient,
}

impl YahooRss {
    pub fn new(base_url: Url, options: UpstreamOptions) -> reqwest::Result<Self> {
        Ok(Self {
            client: UpstreamClient::new(base_url, options)?,
        })
    }
}

#[async_trait]
impl SourceProvider for YahooRss {
    fn name(&self) -> &'static str {
        "Yahoo Finance RSS"
    }

    fn kind(&self) -> SourceKind {
        SourceKind::News
    }

    /// The symbols priced in dollars are the ones that Yahoo spells as we do.
    fn select_edition(&self, asset: &Asset, _language: Language) -> Option<Language> {
        (asset.currency == Currency::Usd).then_some(Language::En)
    }

    async fn fetch_items(
        &self,
        request: &FeedRequest<'_>,
        context: FetchContext,
    ) -> ProviderResult<Vec<FeedItem>> {
        let parameters = [
            ("s", request.asset.symbol.as_str()),
            ("region", "US"),
            ("lang", "en-US"),
        ];
        let http_request = self.client.get("/rss/2.0/headline").query(&parameters);
        self.client.fetch(http_request, context, parse_feed).await
    }
}

pub fn parse_feed(body: &[u8]) -> ProviderResult<Vec<FeedItem>> {
    Ok(parse_rss_items(body)?
        .into_iter()
        .filter_map(convert_item)
        .collect())
}

/// The feed names no outlet, so the link's host stands for it.
fn convert_item(item: RssItem) -> Option<FeedItem> {
    let url = Url::parse(&item.url).ok()?;
    Some(FeedItem {
        content: FeedContent::Article {
            headline: item.title,
            lead: item.description,
        },
        outlet: url.host_str()?.trim_start_matches("www.").to_owned(),
        published_at: item.published_at,
        url: item.url,
    })
}
