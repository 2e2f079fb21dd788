//! Finds the search keys within a small edit distance of a misspelled query.

use std::collections::BTreeMap;

/// The shortest key that is corrected: below it, one edit reaches many unrelated keys.
const MIN_CORRECTED_LENGTH: usize = 4;
/// The shortest key in which two edits are allowed.
const MIN_LENGTH_FOR_TWO_EDITS: usize = 8;

struct Term {
    key: Box<str>,
    character_set: u64,
    asset_index: usize,
}

#[derive(Default)]
pub struct SpellingIndex {
    terms_by_length: BTreeMap<usize, Vec<Term>>,
}

impl SpellingIndex {
    pub fn add_term(&mut self, key: &str, asset_index: usize) {
        let terms = self.terms_by_length.entry(key.chars().count()).or_default();
        terms.push(Term {
            key: key.into(),
            character_set: build_character_set(key),
            asset_index,
        });
    }

    /// Returns the asset index of each term near `query_key`, by edit distance and then by index.
    pub fn find_similar(&self, query_key: &str) -> Vec<usize> {
        let length = query_key.chars().count();
        let max_distance = match length {
            ..MIN_CORRECTED_LENGTH => return Vec::new(),
            MIN_CORRECTED_LENGTH..MIN_LENGTH_FOR_TWO_EDITS => 1,
            _ => 2,
        };
        let character_set = build_character_set(query_key);

        // An edit removes at most one distinct character and adds at most one, so comparing the
        // sets rejects nearly every term before the edit distance is computed.
        let mut matches: Vec<(usize, usize)> = self
            .terms_by_length
            .range(length - max_distance..=length + max_distance)
            .flat_map(|(_, terms)| terms)
            .filter(|term| {
                (character_set & !term.character_set).count_ones() as usize <= max_distance
                    && (term.character_set & !character_set).count_ones() as usize <= max_distance
            })
            .map(|term| (strsim::osa_distance(query_key, &term.key), term.asset_index))
            .filter(|(distance, _)| *distance <= max_distance)
            .collect();
        matches.sort_unstable();
        matches.into_iter().map(|(_, index)| index).collect()
    }
}

/// Returns the characters of `key` as a bit set, hashed to 64 positions.
fn build_character_set(key: &str) -> u64 {
    key.chars()
        .fold(0, |set, character| set | 1 << (u32::from(character) % 64))
}

#[cfg(test)]
mod tests {
    use proptest::prelude::*;

    use super::*;
    use crate::test_support::build_proptest_config;

    fn build_index(keys: &[&str]) -> SpellingIndex {
        let mut index = SpellingIndex::default();
        for (asset_index, key) in keys.iter().enumerate() {
            index.add_term(key, asset_index);
        }
        index
    }

    #[test]
    fn nearer_term_comes_first() {
        let index = build_index(&["macrosift", "microsoft", "micron"]);

        assert_eq!(index.find_similar("microsaft"), [1, 0]);
    }

    #[test]
    fn short_query_allows_one_edit() {
        let index = build_index(&["tesla", "tulsi"]);

        assert_eq!(index.find_similar("telsa"), [0]);
    }

    #[test]
    fn query_of_three_characters_is_not_corrected() {
        assert!(build_index(&["abcd"]).find_similar("abc").is_empty());
    }

    proptest! {
        #![proptest_config(build_proptest_config())]

        #[test]
        fn any_single_edit_is_corrected(
            prefix in "[a-zㄱ-ㅣ]{2,6}",
            removed in "[a-zㄱ-ㅣ]?",
            inserted in "[a-zㄱ-ㅣ]?",
            suffix in "[a-zㄱ-ㅣ]{2,6}",
        ) {
            let index = build_index(&[&format!("{prefix}{removed}{suffix}")]);

            prop_assert_eq!(index.find_similar(&format!("{prefix}{inserted}{suffix}")), [0]);
        }
    }
}
