//! The in-memory index of the directory, and the ranking of its matches.

mod asset_keys;
mod key_table;
mod lookup_policy;
mod normalization;
mod query;
mod ranking;
mod spelling;
#[cfg(test)]
mod tests;

use std::sync::Arc;

use serde::Serialize;
use utoipa::ToSchema;

use self::asset_keys::AssetKeys;
pub use self::lookup_policy::{LookupPolicy, choose_lookup_policy};
pub use self::query::{InvalidSearchQuery, SearchQuery};
pub use self::ranking::MatchKind;
use self::ranking::{BestMatches, RankedEntry, rank_by_size};
use super::asset::{Asset, Currency, DirectoryEntry};
use super::asset_name::remove_legal_form;
use super::language::Language;

const MAX_MATCH_COUNT: usize = 10;
const MAX_SUGGESTION_COUNT: usize = 5;

#[derive(Debug, Serialize, ToSchema)]
pub struct SearchResponse {
    /// Up to 10 matches, best first.
    pub assets: Vec<Asset>,
    /// Up to 5 assets with a similar spelling. Empty when `assets` has a match.
    pub suggestions: Vec<Asset>,
}

impl SearchResponse {
    pub fn is_empty(&self) -> bool {
        self.assets.is_empty() && self.suggestions.is_empty()
    }

    /// Appends each of `assets` that is not yet suggested, up to the limit.
    pub fn add_suggestions<'a>(&mut self, assets: impl IntoIterator<Item = &'a Asset>) {
        for asset in assets {
            if self.suggestions.len() < MAX_SUGGESTION_COUNT && !self.suggestions.contains(asset) {
                self.suggestions.push(asset.clone());
            }
        }
    }
}

#[derive(Clone, Copy, Debug)]
pub struct SearchMatch<'a> {
    pub asset: &'a Asset,
    pub kind: MatchKind,
    /// The number of larger assets in the index. Both pairs of a coin have the same rank.
    pub size_rank: usize,
}

pub struct SearchIndex {
    /// Largest first, so a smaller asset index wins a tie.
    entries: Vec<RankedEntry>,
    keys: AssetKeys,
}

impl SearchIndex {
    pub fn new(entries: &[Arc<DirectoryEntry>]) -> Self {
        let entries = rank_by_size(entries);
        let keys = AssetKeys::new(entries.iter().map(|ranked| &ranked.entry.asset));
        Self { entries, keys }
    }

    pub fn is_empty(&self) -> bool {
        self.entries.is_empty()
    }

    /// Returns up to 10 matches by kind, then by size. Of a coin's two pairs, the one in the
    /// currency of `language` comes first.
    pub fn find_matches(&self, query: &SearchQuery, language: Language) -> Vec<SearchMatch<'_>> {
        let matches = self.find_key_matches(query.key(), language);
        if !matches.is_empty() {
            return matches;
        }
        // Display names have no legal form. It is removed last, since "samsung se" can be a prefix.
        let bare_name = SearchQuery::from_text(&remove_legal_form(query.text()));
        if bare_name.key() == query.key() {
            return matches;
        }
        self.find_key_matches(bare_name.key(), language)
    }

    fn find_key_matches(&self, key: &str, language: Language) -> Vec<SearchMatch<'_>> {
        let keys = &self.keys;
        if key.is_empty() {
            return Vec::new();
        }

        let mut best = BestMatches::default();
        best.add(MatchKind::ExactTicker, || keys.tickers.find_equal(key));
        best.add(MatchKind::ExactName, || keys.names.find_equal(key));
        for table in [&keys.tickers, &keys.names, &keys.initials] {
            best.add(MatchKind::Prefix, || table.find_prefixed(key));
        }
        best.add(MatchKind::WordPrefix, || {
            keys.word_suffixes.find_prefixed(key)
        });
        best.add(MatchKind::Substring, || {
            keys.inner_suffixes.find_prefixed(key)
        });

        let mut matches: Vec<SearchMatch> = best
            .matches
            .into_iter()
            .map(|(kind, asset_index)| self.build_match(kind, asset_index))
            .collect();
        let preferred_currency = match language {
            Language::En => Currency::Usd,
            Language::Ko => Currency::Krw,
        };
        matches.sort_by_key(|found| {
            let is_other_currency = found.asset.currency != preferred_currency;
            (found.kind, found.size_rank, is_other_currency)
        });
        matches.truncate(MAX_MATCH_COUNT);
        matches
    }

    /// Returns the assets of `matches`, or suggestions for `query` when there are none.
    pub fn build_response(
        &self,
        matches: &[SearchMatch],
        query: &SearchQuery,
        language: Language,
    ) -> SearchResponse {
        let mut response = SearchResponse {
            assets: matches.iter().map(|found| found.asset.clone()).collect(),
            suggestions: Vec::new(),
        };
        if matches.is_empty() {
            response.add_suggestions(self.find_suggestions(query, language));
        }
        response
    }

    /// Returns near spellings of the whole query, or else the results of its first word ("tesla stock").
    fn find_suggestions(&self, query: &SearchQuery, language: Language) -> Vec<&Asset> {
        let mut suggestions = self.find_similar_assets(query);
        if suggestions.is_empty()
            && let Some((first_word, _)) = query.text().split_once(char::is_whitespace)
        {
            let first_word = SearchQuery::from_text(first_word);
            let matches = self.find_matches(&first_word, language);
            suggestions = matches.iter().map(|found| found.asset).collect();
            if suggestions.is_empty() {
                suggestions = self.find_similar_assets(&first_word);
            }
        }
        suggestions
    }

    fn find_similar_assets(&self, query: &SearchQuery) -> Vec<&Asset> {
        let asset_indexes = self.keys.spellings.find_similar(query.key());
        asset_indexes
            .into_iter()
            .map(|asset_index| &self.entries[asset_index].entry.asset)
            .collect()
    }

    fn build_match(&self, kind: MatchKind, asset_index: usize) -> SearchMatch<'_> {
        let RankedEntry { entry, size_rank } = &self.entries[asset_index];
        SearchMatch {
            asset: &entry.asset,
            kind,
            size_rank: *size_rank,
        }
    }
}
