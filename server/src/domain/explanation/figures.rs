//! Reads the prices and percentages that a text states, in English and Korean notation.

use std::sync::LazyLock;

use regex::{Captures, Regex};

use crate::domain::asset::Currency;

/// Largest relative error that trailing zeros excuse: "$240" may stand for 243, "$300" not for 257.
const TRAILING_ZERO_TOLERANCE: f64 = 0.02;

#[derive(Debug, Clone, Copy, PartialEq)]
enum Unit {
    Percent,
    Money(Currency),
    /// A number without a unit that is written like a price: "187.42", "71,200", "2조6000억".
    Unspecified,
}

/// An unsigned number with its unit and the precision to which it was written.
#[derive(Debug, Clone, PartialEq)]
pub struct Figure {
    pub text: String,
    unit: Unit,
    value: f64,
    tolerance: f64,
}

impl Figure {
    /// Returns whether this figure equals `input` or is a rounding of it.
    pub fn is_rounding_of(&self, input: &Figure) -> bool {
        let has_compatible_unit = match (self.unit, input.unit) {
            (Unit::Unspecified, _) => true,
            // Korean headlines omit the currency after a multiplier: "2조6000억 증여".
            (Unit::Money(Currency::Krw), Unit::Unspecified) => {
                input.text.contains(['만', '억', '조'])
            }
            (unit, input_unit) => unit == input_unit,
        };
        has_compatible_unit && (self.value - input.value).abs() <= self.tolerance * (1.0 + 1e-9)
    }
}

const DIGITS: &str = r"[0-9]+(?:,[0-9]{3})*(?:\.[0-9]+)?";

static FIGURE_PATTERN: LazyLock<Regex> = LazyLock::new(|| {
    let korean_multiplier = "(?:[천백]?[만억조]|[천백])";
    Regex::new(&format!(
        r"(?xi)
        (?<context>\b(?:at|near|around|above|below)\ )?
        (?<prefix>[$₩]|\b(?:usd|krw))?\ ?
        (?<amount>
            (?:{DIGITS}{korean_multiplier}\ ?)*{DIGITS}{korean_multiplier}(?:{DIGITS})?(?:\ {DIGITS}원)?
            | {DIGITS}(?:[\ -]?(?:thousand|million|billion|trillion|bn|tn)\b|[kmbt]\b)?
        )
        (?:[\ -]?(?<suffix>%|per\ ?cent|pct\b|퍼센트|dollars?\b|usd\b|달러|won\b|krw\b|원))?"
    ))
    .expect("FIGURE_PATTERN is a valid pattern")
});

static TERM_PATTERN: LazyLock<Regex> = LazyLock::new(|| {
    Regex::new(&format!(
        r"(?<digits>{DIGITS})[ -]?(?<multiplier>[천백]?[만억조]|[천백]|[a-zA-Z]+)?"
    ))
    .expect("TERM_PATTERN is a valid pattern")
});

/// Returns the figures of `text` in order. Counts, years and citations are not figures.
pub fn extract_figures(text: &str) -> Vec<Figure> {
    FIGURE_PATTERN
        .captures_iter(text)
        .filter_map(|captures| {
            let (value, tolerance) = parse_amount(&captures["amount"])?;
            Some(Figure {
                text: captures[0].trim().to_owned(),
                unit: parse_unit(&captures, value)?,
                value,
                tolerance,
            })
        })
        .collect()
}

fn parse_unit(captures: &Captures, value: f64) -> Option<Unit> {
    let amount = &captures["amount"];
    let marker = captures.name("prefix").or(captures.name("suffix"));
    match marker
        .map(|marker| marker.as_str().to_lowercase())
        .as_deref()
    {
        Some("$" | "usd" | "dollar" | "dollars" | "달러") => Some(Unit::Money(Currency::Usd)),
        Some("₩" | "krw" | "won" | "원") => Some(Unit::Money(Currency::Krw)),
        Some(_) => Some(Unit::Percent),
        None if amount.ends_with('원') => Some(Unit::Money(Currency::Krw)),
        None => {
            let is_price_level = captures.name("context").is_some() && value >= 100.0;
            let is_integer = amount.bytes().all(|byte| byte.is_ascii_digit());
            (is_price_level || !is_integer).then_some(Unit::Unspecified)
        }
    }
}

/// Returns the value of `amount` ("7만 1,200", "2.6 trillion") and the error that its rounding allows.
fn parse_amount(amount: &str) -> Option<(f64, f64)> {
    let mut value = 0.0;
    let mut tolerance = 0.0;
    for term in TERM_PATTERN.captures_iter(amount) {
        let digits = term["digits"].replace(',', "");
        let multiplier = term
            .name("multiplier")
            .map_or(1.0, |multiplier| parse_multiplier(multiplier.as_str()));
        value += digits.parse::<f64>().ok()? * multiplier;

        let count_half_units = |exponent: i32| 0.5 * 10_f64.powi(exponent) * multiplier;
        tolerance = match digits.split_once('.') {
            Some((_, decimals)) => count_half_units(-i32::try_from(decimals.len()).ok()?),
            None => {
                let zero_count = digits.len() - digits.trim_end_matches('0').len();
                count_half_units(i32::try_from(zero_count).ok()?)
                    .min(value * TRAILING_ZERO_TOLERANCE)
                    .max(count_half_units(0))
            }
        };
    }
    Some((value, tolerance))
}

fn parse_multiplier(multiplier: &str) -> f64 {
    match multiplier.to_lowercase().as_str() {
        "k" | "thousand" => 1e3,
        "m" | "million" => 1e6,
        "b" | "bn" | "billion" => 1e9,
        "t" | "tn" | "trillion" => 1e12,
        korean_multiplier => korean_multiplier
            .chars()
            .map(|syllable| match syllable {
                '백' => 1e2,
                '천' => 1e3,
                '만' => 1e4,
                '억' => 1e8,
                '조' => 1e12,
                _ => 1.0,
            })
            .product(),
    }
}

#[cfg(test)]
mod tests {
    use proptest::prelude::*;

    use super::*;

    fn is_grounded(stated_text: &str, input_text: &str) -> bool {
        extract_figures(stated_text)[0].is_rounding_of(&extract_figures(input_text)[0])
    }

    #[test]
    fn accepts_a_rounded_figure() {
        for (stated_text, input_text) in [
            ("3.2%", "+3.21%"),
            ("3 percent", "-3.21%"),
            ("$187", "$187.42"),
            ("$240", "$243.10"),
            ("$0.0000064", "$0.00000644"),
            ("7만 원", "₩71200"),
        ] {
            assert!(is_grounded(stated_text, input_text), "{stated_text}");
        }
    }

    #[test]
    fn accepts_the_same_amount_in_another_notation() {
        for (stated_text, input_text) in [
            ("7만 1,200원", "₩71200"),
            ("7만1200원", "₩71200"),
            ("71,200 won", "₩71200"),
            ("3조 달러", "$3 Trillion"),
            ("$3T", "$3 Trillion"),
            ("2.6 trillion won", "2조6000억"),
            ("2조 6천억 원", "2.6조"),
        ] {
            assert!(is_grounded(stated_text, input_text), "{stated_text}");
        }
    }

    #[test]
    fn rejects_a_different_value() {
        for (stated_text, input_text) in [
            ("3.3%", "3.21%"),
            ("$300", "$257.00"),
            ("closed at 190.10", "$187.42"),
            ("closed at 195", "$187.42"),
            ("$3 billion", "$3 Trillion"),
            ("7만 5,000원", "₩71200"),
        ] {
            assert!(!is_grounded(stated_text, input_text), "{stated_text}");
        }
    }

    #[test]
    fn rejects_a_different_unit() {
        for (stated_text, input_text) in
            [("$3.21", "3.21%"), ("$71,200", "₩71200"), ("2.6%", "2.6")]
        {
            assert!(!is_grounded(stated_text, input_text), "{stated_text}");
        }
    }

    #[test]
    fn ignores_counts_years_and_citations() {
        assert_eq!(
            extract_figures("The S&P 500 rose for 3 days in 2027 (8-K, 10-K) [1]."),
            []
        );
    }

    proptest! {
        #![proptest_config(crate::test_support::build_proptest_config())]

        #[test]
        fn accepts_every_rounding_of_a_price(price in 0.01..1e7_f64, decimal_count in 0..4_usize) {
            let (stated_text, input_text) = (format!("${price:.decimal_count$}"), format!("${price}"));

            prop_assert!(is_grounded(&stated_text, &input_text));
        }

        #[test]
        fn never_returns_a_negative_value(text in r"[0-9$₩%,. 천만억조원kb٣-]{0,40}|\PC*") {
            prop_assert!(extract_figures(&text).iter().all(|figure| figure.value >= 0.0));
        }
    }
}
