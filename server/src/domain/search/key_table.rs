//! A sorted table of search keys, or of their suffixes, that is queried by binary search.

use std::sync::Arc;

/// The suffix of `key` from `byte_offset`, and the asset that it names.
pub struct KeyEntry {
    key: Arc<str>,
    byte_offset: u32,
    asset_index: u32,
}

impl KeyEntry {
    pub fn new(key: &Arc<str>, byte_offset: usize, asset_index: usize) -> Self {
        Self {
            key: Arc::clone(key),
            byte_offset: byte_offset as u32,
            asset_index: asset_index as u32,
        }
    }

    fn as_bytes(&self) -> &[u8] {
        &self.key.as_bytes()[self.byte_offset as usize..]
    }
}

pub struct KeyTable {
    entries: Box<[KeyEntry]>,
}

impl KeyTable {
    pub fn new(mut entries: Vec<KeyEntry>) -> Self {
        entries.sort_unstable_by(|left, right| left.as_bytes().cmp(right.as_bytes()));
        Self {
            entries: entries.into(),
        }
    }

    /// Returns the asset index of each entry that equals `query_key`.
    pub fn find_equal(&self, query_key: &str) -> impl Iterator<Item = usize> {
        self.find_range(query_key, |text| text == query_key.as_bytes())
    }

    /// Returns the asset index of each entry that starts with `query_key`.
    pub fn find_prefixed(&self, query_key: &str) -> impl Iterator<Item = usize> {
        self.find_range(query_key, |text| text.starts_with(query_key.as_bytes()))
    }

    fn find_range(
        &self,
        query_key: &str,
        is_match: impl Fn(&[u8]) -> bool,
    ) -> impl Iterator<Item = usize> {
        let start = self
            .entries
            .partition_point(|entry| entry.as_bytes() < query_key.as_bytes());
        let candidates = &self.entries[start..];
        let match_count = candidates.partition_point(|entry| is_match(entry.as_bytes()));
        candidates[..match_count]
            .iter()
            .map(|entry| entry.asset_index as usize)
    }
}
