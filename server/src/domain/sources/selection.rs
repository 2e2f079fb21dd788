//! Chooses the sources of an asset from the items of all its feeds.

use std::cmp::Reverse;
use std::collections::HashSet;

use chrono::{DateTime, NaiveDate, TimeDelta, Utc};
use url::Url;

use super::relevance::{NameMatcher, get_issuer_name};
use super::{FeedContent, FeedItem, Source, SourceKind};
use crate::domain::asset::Asset;
use crate::domain::calendar::{Exchange, TradingCalendar};
use crate::domain::language::Language;

const MAX_SOURCE_COUNT: usize = 8;
const RESERVED_DISCLOSURE_COUNT: usize = 3;
const MAX_TITLE_CHARACTER_COUNT: usize = 400;
const MAX_OUTLET_CHARACTER_COUNT: usize = 100;
const MAX_URL_BYTE_COUNT: usize = 2048;
const LOOKBACK_BEFORE_OPEN: TimeDelta = TimeDelta::hours(48);
const MAX_CLOCK_SKEW: TimeDelta = TimeDelta::minutes(10);

/// Returns the earlier of the previous session's close and 48 hours before the open of
/// `trading_date`, so that a filing of Friday evening explains Monday.
pub fn calculate_window_start(
    calendar: &TradingCalendar,
    exchange: Exchange,
    trading_date: NaiveDate,
) -> DateTime<Utc> {
    let previous_close = calendar
        .get_previous_session(exchange, trading_date)
        .closes_at;
    calendar
        .get_session(exchange, trading_date)
        .map_or(previous_close, |session| {
            previous_close.min(session.opens_at - LOOKBACK_BEFORE_OPEN)
        })
}

/// Returns up to 8 sources about `asset` published between `window_start` and `now`, newest first.
pub fn select_sources<'a>(
    items: impl IntoIterator<Item = &'a FeedItem>,
    asset: &Asset,
    language: Language,
    window_start: DateTime<Utc>,
    now: DateTime<Utc>,
) -> Vec<Source> {
    let name_matcher = NameMatcher::new(asset);
    let mut items: Vec<&FeedItem> = items
        .into_iter()
        .filter(|item| {
            item.published_at > window_start && item.published_at <= now + MAX_CLOCK_SKEW
        })
        .filter(|item| match &item.content {
            FeedContent::Article { headline, lead } => {
                name_matcher.is_match(headline) || name_matcher.is_match(lead)
            }
            FeedContent::Filing(_) => true,
        })
        .collect();
    items.sort_by_key(|item| (is_routine_filing(item), Reverse(item.published_at)));

    let issuer_name = get_issuer_name(asset, language);
    let (mut seen_urls, mut seen_titles) = (HashSet::new(), HashSet::new());
    let (mut disclosures, news): (Vec<Source>, Vec<Source>) = items
        .into_iter()
        .filter_map(|item| {
            let source = build_source(item, issuer_name, language)?;
            // Two filings with one title are different documents, unless they are routine.
            let has_unique_title = source.kind == SourceKind::News || is_routine_filing(item);
            let is_new = seen_urls.insert(source.url.clone())
                && (!has_unique_title || seen_titles.insert(normalize_title(&source.title)));
            is_new.then_some(source)
        })
        .partition(|source| source.kind == SourceKind::Disclosure);

    disclosures
        .truncate(RESERVED_DISCLOSURE_COUNT.max(MAX_SOURCE_COUNT.saturating_sub(news.len())));
    let mut sources: Vec<Source> = disclosures
        .into_iter()
        .chain(news)
        .take(MAX_SOURCE_COUNT)
        .collect();
    sources.sort_by_key(|source| Reverse(source.published_at));
    sources
}

fn is_routine_filing(item: &FeedItem) -> bool {
    matches!(&item.content, FeedContent::Filing(filing) if filing.is_routine())
}

fn build_source(item: &FeedItem, issuer_name: &str, language: Language) -> Option<Source> {
    let url = Url::parse(&item.url).ok().filter(|url| {
        matches!(url.scheme(), "http" | "https") && url.as_str().len() <= MAX_URL_BYTE_COUNT
    })?;
    let (title, kind) = match &item.content {
        FeedContent::Article { headline, .. } => (headline.clone(), SourceKind::News),
        FeedContent::Filing(filing) => (
            filing.format_title(issuer_name, language)?,
            SourceKind::Disclosure,
        ),
    };
    Some(Source {
        title: clean_text(&title, MAX_TITLE_CHARACTER_COUNT)?,
        outlet: clean_text(&item.outlet, MAX_OUTLET_CHARACTER_COUNT)?,
        published_at: item.published_at,
        url: url.into(),
        kind,
    })
}

/// Returns `text` on one line, or `None` if it is blank or too long: truncation could change a figure.
fn clean_text(text: &str, max_character_count: usize) -> Option<String> {
    let words: Vec<&str> = text
        .split(|character: char| character.is_whitespace() || character.is_control())
        .filter(|word| !word.is_empty())
        .collect();
    Some(words.join(" ")).filter(|line| (1..=max_character_count).contains(&line.chars().count()))
}

fn normalize_title(title: &str) -> String {
    title
        .chars()
        .filter(|character| character.is_alphanumeric())
        .flat_map(char::to_lowercase)
        .collect()
}
