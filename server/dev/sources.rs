//! Stand-in feeds. Their outlets are fictional, and their links lead to example.com.

use async_trait::async_trait;
use chrono::{DateTime, TimeDelta, Utc};
use stock_advisor_server::domain::asset::Asset;
use stock_advisor_server::domain::calendar::{Exchange, TradingCalendar};
use stock_advisor_server::domain::language::Language;
use stock_advisor_server::domain::sources::{
    FeedContent, FeedItem, Filing, SourceKind, get_issuer_name,
};
use stock_advisor_server::providers::error::{ProviderError, ProviderResult};
use stock_advisor_server::providers::sources::google_news::select_news_edition;
use stock_advisor_server::providers::sources::{FeedRequest, SourceProvider};
use stock_advisor_server::providers::upstream::FetchContext;

use crate::stories::{Bilingual, list_stories};

const OUTLETS: [Bilingual; 3] = [
    Bilingual("Sample Wire", "샘플통신"),
    Bilingual("Example Daily", "예시일보"),
    Bilingual("Demo Markets", "데모경제"),
];
const STORY_INTERVAL: TimeDelta = TimeDelta::minutes(95);
const FILING_AGE: TimeDelta = TimeDelta::hours(23);

/// Returns the latest moment of trading, so that every item precedes the move that it explains.
fn get_last_trading_time(asset: &Asset) -> DateTime<Utc> {
    let now = Utc::now();
    now.min(
        TradingCalendar::default()
            .get_latest_session(asset.market.exchange(), now)
            .closes_at,
    )
}

pub struct SampleNews;

#[async_trait]
impl SourceProvider for SampleNews {
    fn name(&self) -> &'static str {
        "Sample news"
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
        _context: FetchContext,
    ) -> ProviderResult<Vec<FeedItem>> {
        let FeedRequest { asset, edition, .. } = *request;
        if asset.symbol.as_str() == "MSFT" {
            return Err(ProviderError::Status(503));
        }
        let name = get_issuer_name(asset, edition);
        let separator = Bilingual(" ", ", ").select(edition);
        let last_trading_time = get_last_trading_time(asset);
        let items = (1..)
            .zip(list_stories(&asset.symbol))
            .zip(OUTLETS.iter().cycle())
            .map(|((number, story), outlet)| FeedItem {
                content: FeedContent::Article {
                    headline: format!("{name}{separator}{}", story.headline.select(edition)),
                    lead: String::new(),
                },
                outlet: outlet.select(edition).to_owned(),
                published_at: last_trading_time - STORY_INTERVAL * number,
                url: format!("https://example.com/news/{}/{number}", asset.symbol),
            });
        Ok(items.collect())
    }
}

pub struct SampleFilings;

#[async_trait]
impl SourceProvider for SampleFilings {
    fn name(&self) -> &'static str {
        "Sample filings"
    }

    fn kind(&self) -> SourceKind {
        SourceKind::Disclosure
    }

    fn select_edition(&self, asset: &Asset, language: Language) -> Option<Language> {
        (asset.market.exchange() != Exchange::Crypto).then_some(language)
    }

    async fn fetch_items(
        &self,
        request: &FeedRequest<'_>,
        _context: FetchContext,
    ) -> ProviderResult<Vec<FeedItem>> {
        let asset = request.asset;
        let filing = match asset.symbol.as_str() {
            "AAPL" | "NVDA" => Filing::Sec {
                form: "8-K".into(),
                items: vec!["2.02".into()],
            },
            "247540" => Filing::Dart {
                report_name: "신규시설투자등".into(),
            },
            _ => return Ok(Vec::new()),
        };
        Ok(vec![FeedItem {
            content: FeedContent::Filing(filing),
            outlet: Bilingual("Sample Registry", "샘플공시")
                .select(request.edition)
                .to_owned(),
            published_at: get_last_trading_time(asset) - FILING_AGE,
            url: format!("https://example.com/filings/{}", asset.symbol),
        }])
    }
}
