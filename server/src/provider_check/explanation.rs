//! Checks of the sources of an explanation: the feeds and the model.

use anyhow::{Context, anyhow};
use chrono::{DateTime, TimeDelta, Utc};

use super::{SourceChecks, list_reference_entries};
use crate::domain::asset::Asset;
use crate::domain::explanation::{
    Level, MoveFacts, NumberedSource, SummaryPrompt, validate_summary,
};
use crate::domain::language::Language;
use crate::domain::quote::Session;
use crate::domain::sources::SourceKind;
use crate::providers::language_model::LanguageModel;
use crate::providers::sources::{FeedRequest, SourceProvider};
use crate::providers::upstream::FetchContext;

const NEWS_LOOKBACK: TimeDelta = TimeDelta::days(7);
/// Every listed company files at least once a quarter.
const DISCLOSURE_LOOKBACK: TimeDelta = TimeDelta::days(120);

pub async fn check_feed(feed: &dyn SourceProvider) -> SourceChecks {
    let mut checks = SourceChecks::new(feed.name());
    let [korean_stock, us_stock, ..] = list_reference_entries();
    for asset in [&korean_stock.asset, &us_stock.asset] {
        if let Some(edition) = feed.select_edition(asset, Language::En) {
            let name = format!("feed {}", asset.symbol);
            let check = check_items(feed, asset, edition);
            checks.run_check(name, check).await;
        }
    }
    checks
}

async fn check_items(
    feed: &dyn SourceProvider,
    asset: &Asset,
    edition: Language,
) -> anyhow::Result<String> {
    let context = FetchContext::for_background();
    let mut filer_id = None;
    if feed.has_code_map() {
        let mut filer_ids = feed.fetch_filer_ids(context).await.context("code map")?;
        let found_id = filer_ids.remove(asset.symbol.as_str());
        filer_id = Some(found_id.with_context(|| format!("code map lacks {}", asset.symbol))?);
    }
    let lookback = match feed.kind() {
        SourceKind::News => NEWS_LOOKBACK,
        SourceKind::Disclosure => DISCLOSURE_LOOKBACK,
    };
    let request = FeedRequest {
        asset,
        edition,
        lookback,
        filer_id,
    };
    let items = feed.fetch_items(&request, context).await?;
    let newest_time = items.iter().map(|item| item.published_at).max();
    let newest_date = newest_time.context("feed has no dated item")?.date_naive();
    Ok(format!("{} items, newest {newest_date}", items.len()))
}

/// Requests one summary of a made-up move, and applies the server's output checks to it.
pub async fn check_model(model: &dyn LanguageModel, now: DateTime<Utc>) -> SourceChecks {
    let prompt = build_prompt(now);
    let check = async {
        let context = FetchContext::for_background();
        let text = model.write_summary(&prompt, context).await?;
        let summary = validate_summary(&text, &prompt.facts)
            .map_err(|rejection| anyhow!("summary was rejected because {rejection}"))?;
        Ok(format!("{} characters", summary.chars().count()))
    };
    let mut checks = SourceChecks::new("Model");
    checks.run_check("summary".into(), check).await;
    checks
}

fn build_prompt(now: DateTime<Utc>) -> SummaryPrompt {
    let [_, us_stock, ..] = list_reference_entries();
    let asset = us_stock.asset;
    let source = NumberedSource {
        number: 1,
        kind: SourceKind::News,
        outlet: "Example News".into(),
        published_at: now.format("%F 09:00").to_string(),
        is_after_close: false,
        headline: format!("{} reports higher quarterly revenue", asset.name),
    };
    let facts = MoveFacts {
        name: asset.name,
        korean_name: asset.name_ko,
        symbol: asset.symbol,
        market: asset.market,
        currency: asset.currency,
        trading_date: now.date_naive(),
        session: Session::Closed,
        price: "$103".into(),
        previous_close: Some("$100".into()),
        change: Some("+3.00%".into()),
        daily_change_standard_deviation: None,
        z_score: None,
        benchmark: None,
        benchmark_change: None,
        sources: vec![source],
    };
    SummaryPrompt {
        facts,
        level: Level::Intermediate,
        language: Language::En,
        rejection: None,
    }
}
