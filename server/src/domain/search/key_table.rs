//! A sorted table of search keys, or of their suffixes, that is queried by binary search.

/// A range of the table's text, and the asset that it names.
struct Entry {
    start: u32,
    end: u32,
    asset_index: u32,
}

impl Entry {
    fn get_key<'a>(&self, text: &'a str) -> &'a [u8] {
        &text.as_bytes()[self.start as usize..self.end as usize]
    }
}

/// Call [`Self::sort`] after the last addition.
#[derive(Default)]
pub struct KeyTable {
    /// All keys, concatenated. The suffixes of a key share its bytes.
    text: String,
    entries: Vec<Entry>,
}

impl KeyTable {
    pub fn add_key(&mut self, key: &str, asset_index: usize) {
        self.add_suffixes(key, &[0], asset_index);
    }

    /// Adds the suffix of `key` from each of `byte_offsets`.
    pub fn add_suffixes(&mut self, key: &str, byte_offsets: &[usize], asset_index: usize) {
        let key_start = self.text.len();
        self.text.push_str(key);
        self.entries.extend(byte_offsets.iter().map(|offset| Entry {
            start: (key_start + offset) as u32,
            end: self.text.len() as u32,
            asset_index: asset_index as u32,
        }));
    }

    pub fn sort(&mut self) {
        self.entries
            .sort_unstable_by_key(|entry| entry.get_key(&self.text));
    }

    /// Returns the asset index of each entry that equals `query_key`.
    pub fn find_equal(&self, query_key: &str) -> impl Iterator<Item = usize> {
        self.find_range(query_key, |key| key == query_key.as_bytes())
    }

    /// Returns the asset index of each entry that starts with `query_key`.
    pub fn find_prefixed(&self, query_key: &str) -> impl Iterator<Item = usize> {
        self.find_range(query_key, |key| key.starts_with(query_key.as_bytes()))
    }

    fn find_range(
        &self,
        query_key: &str,
        is_match: impl Fn(&[u8]) -> bool,
    ) -> impl Iterator<Item = usize> {
        let start = self
            .entries
            .partition_point(|entry| entry.get_key(&self.text) < query_key.as_bytes());
        let candidates = &self.entries[start..];
        let match_count = candidates.partition_point(|entry| is_match(entry.get_key(&self.text)));
        candidates[..match_count]
            .iter()
            .map(|entry| entry.asset_index as usize)
    }
}
