//! Canonical asset identifiers. Provider spellings stay inside the adapters.

use std::fmt;
use std::sync::{Arc, LazyLock};

use regex::Regex;
use serde::{Deserialize, Serialize};

use super::asset::Currency;
use super::calendar::Exchange;
use super::pattern::compile_pattern;

const MAX_ECHOED_CHARACTER_COUNT: usize = 40;

static CANONICAL_PATTERN: LazyLock<Regex> = LazyLock::new(|| {
    let krx_code = "[0-9][0-9A-Z]{5}";
    let coin_pair = "[0-9A-Z]{1,15}-(KRW|USD)";
    let us_ticker = "[A-Z][0-9A-Z]{0,9}(-[A-Z]{1,4})?";
    compile_pattern(&format!("^({krx_code}|{coin_pair}|{us_ticker})$"))
});

/// `AAPL`, `BRK-B`, `005930`, `BTC-KRW` or `BTC-USD`.
#[derive(Clone, Debug, PartialEq, Eq, Hash, PartialOrd, Ord, Serialize, Deserialize)]
#[serde(try_from = "String")]
pub struct Symbol(Arc<str>);

#[derive(Debug, PartialEq, thiserror::Error)]
#[error("invalid symbol {0:?}: expected a form such as AAPL, BRK-B, 005930 or BTC-KRW")]
pub struct InvalidSymbol(String);

impl Symbol {
    /// Accepts any case, `BRK.B`, `BRK/B` and `BRK B`, and a `.KS` or `.KQ` suffix on a KRX code.
    pub fn parse(input: &str) -> Result<Self, InvalidSymbol> {
        let mut text = input
            .trim()
            .to_ascii_uppercase()
            .replace(['.', '/', ' '], "-");
        let has_krx_suffix = text.ends_with("-KS") || text.ends_with("-KQ");
        if has_krx_suffix && starts_with_digit(&text) {
            text.truncate(text.len() - "-KS".len());
        }
        if !CANONICAL_PATTERN.is_match(&text) {
            return Err(InvalidSymbol(
                input.chars().take(MAX_ECHOED_CHARACTER_COUNT).collect(),
            ));
        }
        Ok(Self(text.into()))
    }

    pub fn as_str(&self) -> &str {
        &self.0
    }

    /// Returns `("BTC", Currency::Krw)` for `BTC-KRW`, and `None` for a stock.
    pub fn split_coin_pair(&self) -> Option<(&str, Currency)> {
        match self.0.split_once('-')? {
            (ticker, "KRW") => Some((ticker, Currency::Krw)),
            (ticker, "USD") => Some((ticker, Currency::Usd)),
            _ => None,
        }
    }

    pub fn exchange(&self) -> Exchange {
        if self.split_coin_pair().is_some() {
            Exchange::Crypto
        } else if starts_with_digit(&self.0) {
            Exchange::Krx
        } else {
            Exchange::Us
        }
    }

    pub fn currency(&self) -> Currency {
        match self.split_coin_pair() {
            Some((_, currency)) => currency,
            None if self.exchange() == Exchange::Krx => Currency::Krw,
            None => Currency::Usd,
        }
    }
}

fn starts_with_digit(text: &str) -> bool {
    text.starts_with(|character: char| character.is_ascii_digit())
}

impl TryFrom<String> for Symbol {
    type Error = InvalidSymbol;

    fn try_from(text: String) -> Result<Self, InvalidSymbol> {
        Self::parse(&text)
    }
}

impl fmt::Display for Symbol {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        formatter.write_str(&self.0)
    }
}

#[cfg(test)]
mod tests {
    use proptest::prelude::*;

    use super::*;
    use crate::test_support::build_proptest_config;

    fn canonicalize(input: &str) -> String {
        Symbol::parse(input).unwrap().to_string()
    }

    #[test]
    fn krx_codes_keep_zeros_and_letters() {
        assert_eq!(
            ["0126z0", "00680K", "005930"].map(canonicalize),
            ["0126Z0", "00680K", "005930"]
        );
    }

    #[test]
    fn krx_suffix_is_removed() {
        assert_eq!(
            ["005930.KS", "247540.kq"].map(canonicalize),
            ["005930", "247540"]
        );
    }

    #[test]
    fn share_class_spellings_resolve_to_one_symbol() {
        assert_eq!(
            ["BRK.B", "brk-b", "BRK/B", " BRK B "].map(canonicalize),
            ["BRK-B"; 4]
        );
    }

    #[test]
    fn coin_and_stock_with_one_ticker_differ_in_exchange() {
        let exchanges =
            ["T", "T-KRW", "1INCH-KRW"].map(|text| Symbol::parse(text).unwrap().exchange());

        assert_eq!(
            exchanges,
            [Exchange::Us, Exchange::Crypto, Exchange::Crypto]
        );
    }

    #[test]
    fn malformed_input_is_rejected() {
        for input in ["", "5930", "삼성전자", "AAPL,MSFT", "../x", "A?b=c", "-KRW"] {
            assert!(Symbol::parse(input).is_err(), "accepted {input:?}");
        }
    }

    proptest! {
        #![proptest_config(build_proptest_config())]

        #[test]
        fn parsing_is_idempotent(input in "\\PC{0,12}|[0-9a-zA-Z]{1,7}([./ -](KS|KRW|b))?") {
            if let Ok(symbol) = Symbol::parse(&input) {
                prop_assert_eq!(Symbol::parse(symbol.as_str()), Ok(symbol));
            }
        }
    }
}
