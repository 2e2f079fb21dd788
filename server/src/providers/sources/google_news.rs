//! Google News search, as RSS.

use async_trait::async_trait;
use quick_xml::escape::unescape;
use url::Url;

use super::rss::{RssItem, parse_rss_items};
use super::{FeedRequest, SourceProvider};
use crate::domain::asset::Asset;
use crate::domain::calendar::Exchange;
use crate::domain::language::Language;
use crate::domain::sources::{FeedContent, FeedItem, SourceKind, get_issuer_name};
use crate::providers::error::ProviderResult;
use crate::providers::upstream::{FetchContext, UpstreamClient, UpstreamOptions};

pub struct GoogleNews {
    client: UpstreamClient,
}

impl GoogleNews {
    pub fn new(base_url: Url, options: UpstreamOptions) -> reqwest::Result<Self> {
        Ok(Self {
            client: UpstreamClient::new(base_url, options)?,
        })
    }
}

#[async_trait]
impl SourceProvider for GoogleNews {
    fn name(&self) -> &'static str {
        "Google News"
    }

    fn kind(&self) -> SourceKind {
        SourceKind::News
    }

    fn select_edition(&self, asset: &Asset, language: Language) -> Option<Language> {
        Some(select_news_edition(asset, language))
    }

    async fn fetch_items(
        &self,
        request: &FeedRequest<'_>,
        context: FetchContext,
    ) -> ProviderResult<Vec<FeedItem>> {
        let edition_parameters = match request.edition {
            Language::En => [("hl", "en-US"), ("gl", "US"), ("ceid", "US:en")],
            Language::Ko => [("hl", "ko"), ("gl", "KR"), ("ceid", "KR:ko")],
        };
        let http_request = self
            .client
            .get("/rss/search")
            .query(&[("q", build_query(request))])
            .query(&edition_parameters);
        self.client.fetch(http_request, context, parse_feed).await
    }
}

/// Korean stocks are covered in Korean, and a Korean search needs a Korean name.
pub fn select_news_edition(asset: &Asset, language: Language) -> Language {
    match asset.market.exchange() {
        Exchange::Krx => Language::Ko,
        _ if asset.name_ko.is_none() => Language::En,
        _ => language,
    }
}

/// Returns a query such as `"NVIDIA" stock when:3d`. Inside quotes, a name cannot act as an operator.
fn build_query(request: &FeedRequest) -> String {
    let name = get_issuer_name(request.asset, request.edition).replace(['"', '“', '”'], "");
    let topic = match (request.asset.market.exchange(), request.edition) {
        (Exchange::Crypto, Language::En) => "crypto",
        (Exchange::Crypto, Language::Ko) => "코인",
        (_, Language::En) => "stock",
        (_, Language::Ko) => "주가",
    };
    format!(
        "\"{name}\" {topic} when:{}d",
        request.lookback.num_days() + 1
    )
}

pub fn parse_feed(body: &[u8]) -> ProviderResult<Vec<FeedItem>> {
    Ok(parse_rss_items(body)?
        .into_iter()
        .filter_map(convert_item)
        .collect())
}

/// The title is `<headline> - <outlet>`, and either part can contain the separator. feed-rs does not
/// expose `<source>`, so the outlet comes from the `<font>` element of the description.
fn convert_item(item: RssItem) -> Option<FeedItem> {
    let (headline, outlet) = parse_outlet(&item.description)
        .and_then(|outlet| Some((item.title.strip_suffix(&format!(" - {outlet}"))?, outlet)))
        .or_else(|| {
            item.title
                .rsplit_once(" - ")
                .map(|(headline, outlet)| (headline, outlet.to_owned()))
        })?;
    Some(FeedItem {
        content: FeedContent::Article {
            headline: headline.to_owned(),
            lead: String::new(),
        },
        outlet,
        published_at: item.published_at,
        url: item.url,
    })
}

fn parse_outlet(description: &str) -> Option<String> {
    let (preceding_html, _) = description.split_once("</font>")?;
    let (_, escaped_outlet) = preceding_html.rsplit_once('>')?;
    Some(unescape(escaped_outlet).ok()?.into_owned())
}
