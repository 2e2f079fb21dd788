//! Decides whether a text names an asset's issuer.

use std::sync::LazyLock;

use regex::Regex;
use unicode_normalization::UnicodeNormalization;

use crate::domain::asset::Asset;
use crate::domain::asset_name::{get_aliases, get_short_name};
use crate::domain::calendar::Exchange;
use crate::domain::language::Language;
use crate::domain::pattern::compile_pattern;

/// Particles and nouns that Korean attaches to a name without a space. Any other syllable makes it
/// another name: 카카오뱅크 is not 카카오.
const KOREAN_SUFFIXES: &[&str] = &[
    "은", "는", "이", "가", "을", "를", "의", "에", "엔", "와", "과", "도", "만", "로", "으로",
    "서", "에서", "에도", "에게", "와의", "과의", "까지", "부터", "보다", "처럼", "마저", "조차",
    "이어", "랑", "이랑", "나", "발", "측", "주", "주가", "주식",
];

static PREFERRED_SHARE_SUFFIX: LazyLock<Regex> =
    LazyLock::new(|| compile_pattern(r"[0-9]?우[A-C]?$"));

/// Returns the short name of the company or coin behind `asset`, in `language` where it has one.
pub fn get_issuer_name(asset: &Asset, language: Language) -> &str {
    let display_name = match (language, &asset.name_ko) {
        (Language::Ko, Some(name_ko)) => name_ko,
        _ => &asset.name,
    };
    let short_name = get_short_name(display_name);
    // The code of a KRX common share ends in 0; a preferred share is named after it: 삼성전자우.
    let is_preferred_share =
        asset.market.exchange() == Exchange::Krx && !asset.symbol.as_str().ends_with('0');
    match PREFERRED_SHARE_SUFFIX.find(short_name) {
        Some(suffix) if is_preferred_share => &short_name[..suffix.start()],
        _ => short_name,
    }
}

/// Matches an asset's short names and aliases as whole words, ignoring case.
pub struct NameMatcher {
    names: Vec<String>,
}

impl NameMatcher {
    pub fn new(asset: &Asset) -> Self {
        let names = [Language::En, Language::Ko]
            .map(|language| get_issuer_name(asset, language))
            .iter()
            .chain(get_aliases(asset.symbol.as_str()))
            .filter(|name| !name.is_empty())
            .map(|name| normalize_text(name))
            .collect();
        Self { names }
    }

    pub fn is_match(&self, text: &str) -> bool {
        let text = normalize_text(text);
        self.names.iter().any(|name| {
            text.match_indices(name).any(|(start_index, _)| {
                let following_text = &text[start_index + name.len()..];
                let attached_text = following_text
                    .split(|character| !is_word_character(character))
                    .next()
                    .unwrap_or_default();
                !text[..start_index].ends_with(is_word_character)
                    && (attached_text.is_empty() || KOREAN_SUFFIXES.contains(&attached_text))
            })
        })
    }
}

fn normalize_text(text: &str) -> String {
    text.nfkc()
        .collect::<String>()
        .to_lowercase()
        .replace('’', "'")
}

/// Hanja is no word character, because headlines attach it to names: 美엔비디아, 삼성전자株.
fn is_word_character(character: char) -> bool {
    character.is_ascii_alphanumeric() || matches!(character, 'à'..='ÿ' | '가'..='힣')
}
