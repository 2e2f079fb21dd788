//! Derives the search keys of each asset and sorts them into one table per kind of match.

use super::key_table::KeyTable;
use super::normalization::{find_suffix_offsets, normalize_text, normalize_to_initials};
use super::spelling::SpellingIndex;
use crate::domain::asset::Asset;
use crate::domain::asset_name::{get_aliases, get_english_name, get_short_name};
use crate::domain::calendar::Exchange;

/// Korean business groups whose listed names start with Latin letters, and the Hangul spelling.
const GROUP_NAME_SPELLINGS: [(&str, &str); 9] = [
    ("CJ", "씨제이"),
    ("GS", "지에스"),
    ("HD", "에이치디"),
    ("KB", "케이비"),
    ("KT", "케이티"),
    ("LG", "엘지"),
    ("LS", "엘에스"),
    ("POSCO", "포스코"),
    ("SK", "에스케이"),
];

#[derive(Default)]
pub struct AssetKeys {
    pub tickers: KeyTable,
    pub names: KeyTable,
    /// The initial consonants of Korean names. They match as a prefix only.
    pub initials: KeyTable,
    /// Each short name from every later word.
    pub word_suffixes: KeyTable,
    /// Each short name from every letter or syllable inside a word.
    pub inner_suffixes: KeyTable,
    pub spellings: SpellingIndex,
}

impl AssetKeys {
    /// The tables refer to an asset by its index in `assets`.
    pub fn new<'a>(assets: impl Iterator<Item = &'a Asset>) -> Self {
        let mut keys = Self::default();
        for (asset_index, asset) in assets.enumerate() {
            keys.add_asset(asset, asset_index);
        }
        keys.tickers.sort();
        keys.names.sort();
        keys.initials.sort();
        keys.word_suffixes.sort();
        keys.inner_suffixes.sort();
        keys
    }

    fn add_asset(&mut self, asset: &Asset, asset_index: usize) {
        let symbol = asset.symbol.as_str();
        self.add_ticker(symbol, asset_index);
        if let Some((coin_ticker, _)) = asset.symbol.split_coin_pair() {
            self.add_ticker(coin_ticker, asset_index);
        }

        let hangul_name = spell_group_name_in_hangul(asset);
        let mut names = vec![asset.name.as_str()];
        names.extend(hangul_name.as_deref());
        names.extend(asset.name_ko.as_deref());
        names.extend(get_english_name(symbol));
        names.extend(get_aliases(symbol));
        names.sort_unstable();
        names.dedup();
        for name in names {
            let short_name = get_short_name(name);
            self.add_short_name(short_name, asset_index);
            if short_name != name {
                self.names.add_key(&normalize_text(name), asset_index);
            }
            if short_name.contains('&') {
                let key = normalize_text(&short_name.replace('&', "and"));
                self.names.add_key(&key, asset_index);
            }
        }
    }

    fn add_ticker(&mut self, ticker: &str, asset_index: usize) {
        let key = normalize_text(ticker);
        self.tickers.add_key(&key, asset_index);
        // Similar KRX codes belong to unrelated companies.
        if !key.starts_with(|character: char| character.is_ascii_digit()) {
            self.spellings.add_term(&key, asset_index);
        }
    }

    fn add_short_name(&mut self, short_name: &str, asset_index: usize) {
        let key = normalize_text(short_name);
        self.names.add_key(&key, asset_index);
        let offsets = find_suffix_offsets(short_name);
        self.word_suffixes
            .add_suffixes(&key, &offsets.word_starts, asset_index);
        self.inner_suffixes
            .add_suffixes(&key, &offsets.inside_words, asset_index);
        if !short_name.is_ascii() {
            self.initials
                .add_key(&normalize_to_initials(short_name), asset_index);
        }

        self.spellings.add_term(&key, asset_index);
        if let Some((first_word, _)) = short_name.split_once(' ') {
            self.spellings
                .add_term(&normalize_text(first_word), asset_index);
        }
    }
}

/// Returns "엘지전자" for the KRX stock "LG전자".
fn spell_group_name_in_hangul(asset: &Asset) -> Option<String> {
    let is_korean = asset.market.exchange() == Exchange::Krx;
    let name = asset.name_ko.as_deref().filter(|_| is_korean)?;
    GROUP_NAME_SPELLINGS
        .iter()
        .find_map(|(latin, hangul)| Some(format!("{hangul}{}", name.strip_prefix(latin)?)))
}
