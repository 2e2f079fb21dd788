//! The fields that the RSS adapters share.

use chrono::{DateTime, Utc};

use crate::providers::error::{ProviderError, ProviderResult};

pub struct RssItem {
    pub title: String,
    /// Empty when the item has none.
    pub description: String,
    pub url: String,
    pub published_at: DateTime<Utc>,
}

/// Returns the items of `body` that have a title, a link and a date.
pub fn parse_rss_items(body: &[u8]) -> ProviderResult<Vec<RssItem>> {
    let feed = feed_rs::parser::parse(body)
        .map_err(|error| ProviderError::InvalidBody(format!("RSS: {error}")))?;
    let items = feed.entries.into_iter().filter_map(|entry| {
        Some(RssItem {
            title: entry.title?.content,
            description: entry
                .summary
                .map(|summary| summary.content)
                .unwrap_or_default(),
            url: entry.links.into_iter().next()?.href,
            published_at: entry.published?,
        })
    });
    Ok(items.collect())
}
