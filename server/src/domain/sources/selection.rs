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

/// Selects what was published about one asset between `window_start` and `now`.
pub struct SourceSelector<'a> {
    asset: &'a Asset,
    name_matcher: NameMatcher,
    window_start: DateTime<Utc>,
    now: DateTime<Utc>,
}

impl<'a> SourceSelector<'a> {
    pub fn new(asset: &'a Asset, window_start: DateTime<Utc>, now: DateTime<Utc>) -> Self {
        Self {
            asset,
            name_matcher: NameMatcher::new(asset),
            window_start,
            now,
        }
    }

    /// Returns up to 8 sources, newest first.
    pub fn select_sources<'b>(
        &self,
        items: impl IntoIterator<Item = &'b FeedItem>,
        language: Language,
    ) -> Vec<Source> {
        self.select_rows(items, language)
            .into_iter()
            .map(|(_, source)| source)
            .collect()
    }

    /// Returns the items that [`Self::select_sources`] would show.
    pub fn select_items(&self, items: &[FeedItem]) -> Vec<FeedItem> {
        self.select_rows(items, Language::default())
            .into_iter()
            .map(|(item, _)| item.clone())
            .collect()
    }

    fn select_rows<'b>(
        &self,
        items: impl IntoIterator<Item = &'b FeedItem>,
        language: Language,
    ) -> Vec<(&'b FeedItem, Source)> {
        let mut items: Vec<&FeedItem> = items
            .into_iter()
            .filter(|item| self.is_relevant(item))
            .collect();
        items.sort_by_key(|item| (is_routine_filing(item), Reverse(item.published_at)));

        let issuer_name = get_issuer_name(self.asset, language);
        let (mut seen_urls, mut seen_titles) = (HashSet::new(), HashSet::new());
        let (mut disclosures, news): (Vec<_>, Vec<_>) = items
            .into_iter()
            .filter_map(|item| Some((item, build_source(item, issuer_name, language)?)))
            .filter(|(item, source)| {
                // Two filings with one title are different documents, unless they are routine.
                let needs_unique_title = source.kind == SourceKind::News || is_routine_filing(item);
                seen_urls.insert(source.url.clone())
                    && (!needs_unique_title || seen_titles.insert(normalize_title(&source.title)))
            })
            .partition(|(_, source)| source.kind == SourceKind::Disclosure);

        disclosures
            .truncate(RESERVED_DISCLOSURE_COUNT.max(MAX_SOURCE_COUNT.saturating_sub(news.len())));
        let mut rows: Vec<_> = disclosures
            .into_iter()
            .chain(news)
            .take(MAX_SOURCE_COUNT)
            .collect();
        rows.sort_by_key(|(item, _)| Reverse(item.published_at));
        rows
    }

    fn is_relevant(&self, item: &FeedItem) -> bool {
        let is_recent =
            item.published_at > self.window_start && item.published_at <= self.now + MAX_CLOCK_SKEW;
        is_recent
            && match &item.content {
                FeedContent::Article { headline, lead } => {
                    self.name_matcher.is_match(headline) || self.name_matcher.is_match(lead)
                }
                FeedContent::Filing(_) => true,
            }
    }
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
