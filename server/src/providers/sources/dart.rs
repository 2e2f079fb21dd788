//! Korea's DART: the company RSS feed, and OpenDART's map from stock code to corporation code.

use std::io::{BufReader, Cursor, Read};
use std::time::Duration;

use async_trait::async_trait;
use secrecy::{ExposeSecret, SecretString};
use serde::Deserialize;
use url::Url;
use zip::ZipArchive;

use super::rss::{RssItem, parse_rss_items};
use super::{FeedRequest, FilerIds, SourceProvider};
use crate::domain::asset::Asset;
use crate::domain::calendar::Exchange;
use crate::domain::language::Language;
use crate::domain::sources::{FeedContent, FeedItem, Filing, SourceKind};
use crate::providers::error::{ProviderError, ProviderResult};
use crate::providers::upstream::{FetchContext, TlsBackend, UpstreamClient, UpstreamOptions};

/// The archive is about 4 MB, and its XML about 30 MB.
const MAX_ARCHIVE_BYTES: usize = 16 * 1024 * 1024;
const MAX_XML_BYTES: u64 = 96 * 1024 * 1024;
const ARCHIVE_TIMEOUT: Duration = Duration::from_secs(90);

pub struct Dart {
    feed_client: UpstreamClient,
    code_map_client: UpstreamClient,
    api_key: SecretString,
}

impl Dart {
    pub fn new(
        dart_url: Url,
        opendart_url: Url,
        api_key: SecretString,
        options: UpstreamOptions,
    ) -> reqwest::Result<Self> {
        let code_map_options = UpstreamOptions {
            timeout: ARCHIVE_TIMEOUT,
            max_body_bytes: MAX_ARCHIVE_BYTES,
            tls_backend: TlsBackend::Native,
            ..options.clone()
        };
        Ok(Self {
            feed_client: UpstreamClient::new(dart_url, options)?,
            code_map_client: UpstreamClient::new(opendart_url, code_map_options)?,
            api_key,
        })
    }
}

#[async_trait]
impl SourceProvider for Dart {
    fn name(&self) -> &'static str {
        "DART"
    }

    fn kind(&self) -> SourceKind {
        SourceKind::Disclosure
    }

    fn select_edition(&self, asset: &Asset, _language: Language) -> Option<Language> {
        (asset.market.exchange() == Exchange::Krx).then_some(Language::Ko)
    }

    async fn fetch_items(
        &self,
        request: &FeedRequest<'_>,
        context: FetchContext,
    ) -> ProviderResult<Vec<FeedItem>> {
        let filer_id = request
            .filer_id
            .as_deref()
            .ok_or(ProviderError::Unsupported)?;
        let http_request = self
            .feed_client
            .get("/api/companyRSS.xml")
            .query(&[("crpCd", filer_id)]);
        self.feed_client
            .fetch(http_request, context, parse_feed)
            .await
    }

    fn has_code_map(&self) -> bool {
        true
    }

    async fn fetch_filer_ids(&self, context: FetchContext) -> ProviderResult<FilerIds> {
        let request = self
            .code_map_client
            .get("/api/corpCode.xml")
            .query(&[("crtfc_key", self.api_key.expose_secret())]);
        let archive = self
            .code_map_client
            .fetch(request, context, |body| Ok(body.to_vec()))
            .await?;
        tokio::task::spawn_blocking(move || parse_code_map(&archive))
            .await
            .map_err(build_code_map_error)?
    }
}

pub fn parse_feed(body: &[u8]) -> ProviderResult<Vec<FeedItem>> {
    Ok(parse_rss_items(body)?
        .into_iter()
        .filter_map(convert_item)
        .collect())
}

/// The title is `(<market>)<company> - <report name>`. The filer is often a private person and is not kept.
fn convert_item(item: RssItem) -> Option<FeedItem> {
    let (_, report_name) = item.title.split_once(" - ")?;
    Some(FeedItem {
        content: FeedContent::Filing(Filing::Dart {
            report_name: report_name.trim().to_owned(),
        }),
        outlet: "DART".to_owned(),
        published_at: item.published_at,
        url: item.url,
    })
}

#[derive(Deserialize)]
struct CorporationList {
    list: Vec<Corporation>,
}

#[derive(Deserialize)]
struct Corporation {
    corp_code: String,
    /// Blank for an unlisted company.
    stock_code: String,
}

/// Reads the ZIP archive that holds `CORPCODE.xml`. OpenDART answers a rejected key with plain XML.
pub fn parse_code_map(archive: &[u8]) -> ProviderResult<FilerIds> {
    let mut archive = ZipArchive::new(Cursor::new(archive))
        .map_err(|error| build_code_map_error(format!("{error}; check DART_API_KEY")))?;
    let xml = archive
        .by_name("CORPCODE.xml")
        .map_err(build_code_map_error)?
        .take(MAX_XML_BYTES);
    let corporations: CorporationList =
        quick_xml::de::from_reader(BufReader::new(xml)).map_err(build_code_map_error)?;
    Ok(corporations
        .list
        .into_iter()
        .filter(|corporation| !corporation.stock_code.trim().is_empty())
        .map(|corporation| (corporation.stock_code, corporation.corp_code))
        .collect())
}

fn build_code_map_error(cause: impl std::fmt::Display) -> ProviderError {
    ProviderError::InvalidBody(format!("DART code map: {cause}"))
}
