//! Derives the search keys of each asset and sorts them into one table per kind of match.

use std::sync::Arc;

use super::key_table::{KeyEntry, KeyTable};
use super::normalization::{find_inner_boundaries, normalize_text, normalize_to_initials};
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
        let mut builder = Builder::default();
        for (asset_index, asset) in assets.enumerate() {
            builder.add_asset(asset, asset_index);
        }
        Self {
            tickers: KeyTable::new(builder.tickers),
            names: KeyTable::new(builder.names),
            initials: KeyTable::new(builder.initials),
            word_suffixes: KeyTable::new(builder.word_suffixes),
            inner_suffixes: KeyTable::new(builder.inner_suffixes),
            spellings: builder.spellings,
        }
    }
}

#[derive(Default)]
struct Builder {
    tickers: Vec<KeyEntry>,
    names: Vec<KeyEntry>,
    initials: Vec<KeyEntry>,
    word_suffixes: Vec<KeyEntry>,
    inner_suffixes: Vec<KeyEntry>,
    spellings: SpellingIndex,
}

impl Builder {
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
                self.add_name(name, asset_index);
            }
            if short_name.contains('&') {
                self.add_name(&short_name.replace('&', "and"), asset_index);
            }
        }
    }

    fn add_ticker(&mut self, ticker: &str, asset_index: usize) {
        let key = normalize_text(ticker).into();
        self.tickers.push(KeyEntry::new(&key, 0, asset_index));
        // Similar KRX codes belong to unrelated companies.
        if !key.starts_with(|character: char| character.is_ascii_digit()) {
            self.spellings.add_term(&key, asset_index);
        }
    }

    fn add_name(&mut self, name: &str, asset_index: usize) -> Arc<str> {
        let key = normalize_text(name).into();
        self.names.push(KeyEntry::new(&key, 0, asset_index));
        key
    }

    fn add_short_name(&mut self, short_name: &str, asset_index: usize) {
        let key = self.add_name(short_name, asset_index);
        for boundary in find_inner_boundaries(short_name) {
            let entry = KeyEntry::new(&key, boundary.byte_offset, asset_index);
            if boundary.is_word_start {
                self.word_suffixes.push(entry);
            } else {
                self.inner_suffixes.push(entry);
            }
        }

        if !short_name.is_ascii() {
            let initials = normalize_to_initials(short_name).into();
            self.initials.push(KeyEntry::new(&initials, 0, asset_index));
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
