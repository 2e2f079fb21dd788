//! Reads the prices and percentages that a text states, in English and Korean notation.

use std::ops::RangeInclusive;
use std::sync::LazyLock;

use regex::{Captures, Regex};

use crate::domain::asset::Currency;
use crate::domain::pattern::compile_pattern;

/// Largest relative error that trailing zeros excuse: "$240" may stand for 243, "$300" not for 257.
const TRAILING_ZERO_TOLERANCE: f64 = 0.02;

#[derive(Debug, Clone, Copy, PartialEq)]
enum Unit {
    Percent,
    Money(Currency),
    /// An amount in euros, pounds, yen or yuan.
    OtherMoney,
    /// A number without a unit that is written like a price: "187.42", "71,200", "2조6000억".
    Unspecified,
    /// Any other integer: "500 jobs", "2027".
    Count,
}

/// An unsigned number with its unit and the values that it may stand for.
#[derive(Debug, Clone, PartialEq)]
struct Figure {
    unit: Unit,
    value: f64,
    range: RangeInclusive<f64>,
}

impl Figure {
    /// Returns whether this figure equals `input` or is a rounding of it.
    fn is_rounding_of(&self, input: &Figure) -> bool {
        let has_compatible_unit = match (self.unit, input.unit) {
            (Unit::Unspecified, _) => true,
            // Headlines omit the currency of a large amount: "2조6000억 증여", "Bitcoin tops 100K".
            (Unit::Money(_) | Unit::OtherMoney, Unit::Unspecified) => input.value >= 1000.0,
            (unit, input_unit) => unit == input_unit,
        };
        has_compatible_unit && self.range.contains(&input.value)
    }
}

const DIGITS: &str = r"[0-9]+(?:,[0-9]{3})*(?:\.[0-9]+)?";

static FIGURE_PATTERN: LazyLock<Regex> = LazyLock::new(|| {
    let korean_multiplier = "(?:[천백]?[만억조]|[천백])";
    compile_pattern(&format!(
        r"(?xi)
        (?:\b(?<qualifier>at|near|around|above|over|more\ than|below|under|less\ than)\ )?
        (?<prefix>[$₩€£¥]|\b(?:usd|krw))?\ ?
        (?<amount>
            (?:{DIGITS}{korean_multiplier}\ ?)*{DIGITS}{korean_multiplier}(?:{DIGITS}|\ [0-9],?[0-9]{{2,3}})?
            | {DIGITS}(?:[\ -]?(?:thousand|million|billion|trillion|ml?n|bl?n|tn|tr|trln)\b|[kmbt]\b)?
        )
        (?:[\ -]?(?<suffix>%|per\ ?cent|pct\b|퍼센트|bps?|basis\ points?
            |dollars?\b|usd\b|달러|cents?\b|센트|won\b|krw\b|원|euros?\b|유로|yen\b|yuan\b|위안))?
        (?:\ ?(?<korean_qualifier>대|넘|이상|미만|이내))?"
    ))
});

static TERM_PATTERN: LazyLock<Regex> = LazyLock::new(|| {
    compile_pattern(&format!(
        r"(?<digits>{DIGITS})[ -]?(?<multiplier>[천백]?[만억조]|[천백]|[a-zA-Z]+)?"
    ))
});

static PERCENT_RANGE: LazyLock<Regex> =
    LazyLock::new(|| compile_pattern(&format!(r"({DIGITS})(?:[-–~]| to )({DIGITS}%)")));

const NUMBER_WORDS: &str = "zero|one|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve|thirteen|fourteen|fifteen|sixteen|seventeen|eighteen|nineteen|twenty";

static SPELLED_PERCENTAGE: LazyLock<Regex> =
    LazyLock::new(|| compile_pattern(&format!(r"(?i)\b({NUMBER_WORDS}) per ?cent")));

/// Returns whether `summary` states a price or percentage that `input_text` does not support.
/// Counts, years and citations need no support.
pub fn contains_ungrounded_figure(summary: &str, input_text: &str) -> bool {
    let inputs = extract_figures(input_text);
    extract_figures(summary).iter().any(|figure| {
        figure.unit != Unit::Count && !inputs.iter().any(|input| figure.is_rounding_of(input))
    })
}

fn extract_figures(text: &str) -> Vec<Figure> {
    let text = PERCENT_RANGE.replace_all(text, "$1% $2");
    let text = SPELLED_PERCENTAGE.replace_all(&text, |captures: &Captures| {
        let smaller_words = NUMBER_WORDS
            .split('|')
            .take_while(|word| !word.eq_ignore_ascii_case(&captures[1]));
        format!("{}%", smaller_words.count())
    });
    FIGURE_PATTERN
        .captures_iter(&text)
        .filter_map(|captures| parse_figure(&captures))
        .collect()
}

fn parse_figure(captures: &Captures) -> Option<Figure> {
    let (value, tolerance) = parse_amount(&captures["amount"])?;
    let (unit, scale) = parse_unit(captures, value);
    // A bound reaches one whole unit of its last digit: "over 3%" and "3%대" may stand for 3.9%.
    let (lower_error, upper_error) =
        match get_either_group(captures, "qualifier", "korean_qualifier").as_str() {
            "above" | "over" | "more than" | "대" | "넘" | "이상" => {
                (tolerance, 2.0 * tolerance)
            }
            "below" | "under" | "less than" | "미만" | "이내" => (2.0 * tolerance, tolerance),
            _ => (tolerance, tolerance),
        };
    let margin = 1.0 + 1e-9;
    Some(Figure {
        unit,
        value: value * scale,
        range: (value - lower_error * margin) * scale..=(value + upper_error * margin) * scale,
    })
}

/// Returns the first of two groups that matched, in lowercase, or an empty string.
fn get_either_group(captures: &Captures, first_name: &str, second_name: &str) -> String {
    let group = captures.name(first_name).or(captures.name(second_name));
    group.map_or_else(String::new, |group| group.as_str().to_lowercase())
}

/// Returns the unit, and the factor that converts `value` to it.
fn parse_unit(captures: &Captures, value: f64) -> (Unit, f64) {
    match get_either_group(captures, "prefix", "suffix").as_str() {
        "$" | "usd" | "dollar" | "dollars" | "달러" => (Unit::Money(Currency::Usd), 1.0),
        "cent" | "cents" | "센트" => (Unit::Money(Currency::Usd), 0.01),
        "₩" | "krw" | "won" | "원" => (Unit::Money(Currency::Krw), 1.0),
        "%" | "percent" | "per cent" | "pct" | "퍼센트" => (Unit::Percent, 1.0),
        "bp" | "bps" | "basis point" | "basis points" => (Unit::Percent, 0.01),
        "" => {
            let is_integer = captures["amount"].bytes().all(|byte| byte.is_ascii_digit());
            let is_year = (1990.0..2050.0).contains(&value);
            let is_price_level = captures.name("qualifier").is_some() && value >= 100.0 && !is_year;
            if is_integer && !is_price_level {
                (Unit::Count, 1.0)
            } else {
                (Unit::Unspecified, 1.0)
            }
        }
        _ => (Unit::OtherMoney, 1.0),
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
        "m" | "mn" | "mln" | "million" => 1e6,
        "b" | "bn" | "bln" | "billion" => 1e9,
        "t" | "tn" | "tr" | "trln" | "trillion" => 1e12,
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
mod tests;
