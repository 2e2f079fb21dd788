//! Naver's spellings of symbols and exchanges.

use crate::domain::asset::{DirectoryEntry, Market};
use crate::domain::calendar::Exchange;
use crate::domain::symbol::Symbol;

/// Returns `BRK-B` for `BRK B`, and `ACR-PD` for the preferred share `ACR PRD`.
pub fn parse_symbol(code: &str) -> Option<Symbol> {
    Symbol::parse(&code.replace(" PR", " P")).ok()
}

pub fn parse_exchange_code(code: &str) -> Option<Market> {
    match code {
        "KS" => Some(Market::Kospi),
        "KQ" => Some(Market::Kosdaq),
        "NSQ" => Some(Market::Nasdaq),
        "NYS" => Some(Market::Nyse),
        "AMX" => Some(Market::Amex),
        _ => None,
    }
}

/// Returns the code for Naver's paths. A US asset that only another provider has named has none.
pub fn get_code(entry: &DirectoryEntry) -> Option<&str> {
    let is_path_segment = |code: &&str| {
        code.chars()
            .all(|character| character.is_ascii_alphanumeric() || "._-".contains(character))
    };
    match entry.symbol().exchange() {
        Exchange::Krx => Some(entry.symbol().as_str()),
        Exchange::Us | Exchange::Crypto => entry.provider_code.as_deref().filter(is_path_segment),
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn share_classes_get_the_canonical_spelling() {
        let symbols = ["BRK B", "ACR PRD", "PRU", "0126Z0"]
            .map(|code| parse_symbol(code).unwrap().to_string());

        assert_eq!(symbols, ["BRK-B", "ACR-PD", "PRU", "0126Z0"]);
    }
}
