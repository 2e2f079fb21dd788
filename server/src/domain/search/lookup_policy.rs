//! Decides when a provider can improve on the directory's matches, which lack US ETFs and most
//! English names of Korean stocks.

use std::ops::RangeInclusive;

use super::{MatchKind, SearchMatch, SearchQuery};

const US_TICKER_LENGTHS: RangeInclusive<usize> = 2..=5;
/// A prefix of one of this many largest assets is most likely being typed toward that asset.
const WELL_KNOWN_ASSET_COUNT: usize = 300;

#[derive(Clone, Copy, Debug, PartialEq)]
pub enum LookupPolicy {
    Skip,
    /// Answer now, and look the query up for later searches.
    InBackground,
    BeforeAnswering,
}

pub fn choose_lookup_policy(query: &SearchQuery, best_match: Option<&SearchMatch>) -> LookupPolicy {
    let key = query.key();
    let is_ticker_like =
        US_TICKER_LENGTHS.contains(&key.len()) && key.bytes().all(|byte| byte.is_ascii_lowercase());
    let has_incomplete_syllable = query.text().chars().any(is_hangul_letter);
    if key.len() < 2 || has_incomplete_syllable {
        return LookupPolicy::Skip;
    }
    let Some(best_match) = best_match else {
        return LookupPolicy::BeforeAnswering;
    };
    match best_match.kind {
        MatchKind::Prefix if is_ticker_like && best_match.size_rank < WELL_KNOWN_ASSET_COUNT => {
            LookupPolicy::InBackground
        }
        MatchKind::Prefix if is_ticker_like => LookupPolicy::BeforeAnswering,
        MatchKind::WordPrefix | MatchKind::Substring if key.is_ascii() => {
            LookupPolicy::BeforeAnswering
        }
        _ => LookupPolicy::Skip,
    }
}

/// Returns whether `character` is a consonant or vowel outside a syllable.
fn is_hangul_letter(character: char) -> bool {
    ('ㄱ'..='ㆎ').contains(&character)
}

#[cfg(test)]
mod tests {
    use super::LookupPolicy::*;
    use super::MatchKind::*;
    use super::*;
    use crate::domain::asset::{Asset, Market};
    use crate::domain::symbol::Symbol;

    fn choose_policy(text: &str, best_match: Option<(MatchKind, usize)>) -> LookupPolicy {
        let asset = Asset::new(Symbol::parse("A").unwrap(), "A".into(), None, Market::Nyse);
        let best_match = best_match.map(|(kind, size_rank)| SearchMatch {
            asset: &asset,
            kind,
            size_rank,
        });
        choose_lookup_policy(&SearchQuery::parse(text).unwrap(), best_match.as_ref())
    }

    #[test]
    fn query_without_a_match_is_looked_up() {
        assert_eq!(choose_policy("qqq", None), BeforeAnswering);
    }

    #[test]
    fn exact_match_is_not_looked_up() {
        assert_eq!(choose_policy("aapl", Some((ExactTicker, 5000))), Skip);
        assert_eq!(choose_policy("apple", Some((ExactName, 5000))), Skip);
    }

    #[test]
    fn possible_ticker_that_starts_a_large_name_is_looked_up_in_the_background() {
        assert_eq!(choose_policy("tesl", Some((Prefix, 299))), InBackground);
    }

    #[test]
    fn possible_ticker_that_starts_only_small_names_is_looked_up() {
        assert_eq!(choose_policy("spy", Some((Prefix, 300))), BeforeAnswering);
    }

    #[test]
    fn longer_prefix_is_not_looked_up() {
        assert_eq!(choose_policy("micros", Some((Prefix, 5000))), Skip);
    }

    #[test]
    fn latin_query_that_starts_no_name_is_looked_up() {
        let policy = choose_policy("vanguard", Some((WordPrefix, 0)));

        assert_eq!(policy, BeforeAnswering);
    }

    #[test]
    fn korean_query_with_a_match_is_not_looked_up() {
        assert_eq!(choose_policy("전자", Some((Substring, 5000))), Skip);
    }

    #[test]
    fn incomplete_input_is_not_looked_up() {
        for text in ["q", "%%", "쿼ㅋ"] {
            assert_eq!(choose_policy(text, None), Skip, "{text}");
        }
    }
}
