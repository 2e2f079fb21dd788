//! The checks that a model's text passes before anyone reads it.

use std::sync::LazyLock;

use regex::{Captures, Regex};
use unicode_normalization::UnicodeNormalization;

use super::figures::contains_ungrounded_figure;
use super::{MoveFacts, contains_order_instruction};
use crate::domain::pattern::compile_pattern;

const MAX_SUMMARY_CHARACTER_COUNT: usize = 1200;

/// Why a summary was rejected. The message is also the correction sent to the model, so it never
/// quotes the rejected text.
#[derive(Debug, Clone, Copy, PartialEq, Eq, thiserror::Error)]
pub enum SummaryRejection {
    #[error("the summary is longer than {MAX_SUMMARY_CHARACTER_COUNT} characters")]
    TooLong,
    #[error(
        "the summary addresses the reader, gives advice or evaluates a trade, instead of only describing what happened"
    )]
    OrderInstruction,
    #[error("the summary cites no source, or a number that is not in sources")]
    InvalidCitation,
    #[error("the summary contains a link or a domain name")]
    Link,
    #[error("the summary states a price or percentage that is not in the data")]
    UngroundedFigure,
}

static CITATION_LIST: LazyLock<Regex> =
    LazyLock::new(|| compile_pattern(r"\[[0-9]+(?:, ?[0-9]+)+\]"));
static CITATION_RANGE: LazyLock<Regex> =
    LazyLock::new(|| compile_pattern(r"\[([0-9])[-–~]([0-9])\]"));
/// Any bracket with a digit, so that a malformed citation such as `[Source 9]` is checked too.
static CITATION: LazyLock<Regex> =
    LazyLock::new(|| compile_pattern(r"\[([^\[\]]*[0-9][^\[\]]*)\]"));
static URL: LazyLock<Regex> = LazyLock::new(|| {
    compile_pattern(r"(?i)://|www\.|\]\([^)\s]*[./:]|mailto:|[a-z0-9]\.[a-z]{2,}/")
});
static DOMAIN_NAME: LazyLock<Regex> =
    LazyLock::new(|| compile_pattern(r"(?:[A-Za-z0-9-]+\.)+(?:[a-z]{2,}|(?i:com|net|org))"));

/// Returns `text` as one paragraph with `[1, 2]` and `[1-2]` written as `[1][2]`, if it passes every check
/// against `facts`, the data that the model was given.
pub fn validate_summary(text: &str, facts: &MoveFacts) -> Result<String, SummaryRejection> {
    let text = text
        .nfkc()
        .collect::<String>()
        .replace('*', "")
        .replace('【', "[")
        .replace('】', "]");
    if text.chars().count() > MAX_SUMMARY_CHARACTER_COUNT {
        return Err(SummaryRejection::TooLong);
    }
    // Line breaks start clauses, so this check precedes their removal.
    if contains_order_instruction(&text) {
        return Err(SummaryRejection::OrderInstruction);
    }
    let paragraph = text.split_whitespace().collect::<Vec<_>>().join(" ");
    let summary = split_citations(&paragraph);
    if !has_valid_citations(&summary, facts.sources.len()) {
        return Err(SummaryRejection::InvalidCitation);
    }
    if contains_link(&summary, facts) {
        return Err(SummaryRejection::Link);
    }
    if contains_ungrounded_figure(&summary, &facts.format_json().nfkc().collect::<String>()) {
        return Err(SummaryRejection::UngroundedFigure);
    }
    Ok(summary)
}

fn split_citations(paragraph: &str) -> String {
    let text = CITATION_RANGE.replace_all(paragraph, |range: &Captures| {
        let digits = range[1].as_bytes()[0]..=range[2].as_bytes()[0];
        digits
            .map(|digit| format!("[{}]", char::from(digit)))
            .collect::<String>()
    });
    CITATION_LIST
        .replace_all(&text, |list: &Captures| {
            list[0].replace(' ', "").replace(',', "][")
        })
        .into_owned()
}

fn has_valid_citations(summary: &str, source_count: usize) -> bool {
    CITATION.is_match(summary)
        && CITATION.captures_iter(summary).all(|citation| {
            citation[1]
                .parse()
                .is_ok_and(|number: usize| (1..=source_count).contains(&number))
        })
}

/// A domain name passes only as the asset's name (Amazon.com) or an outlet, never from a headline.
fn contains_link(summary: &str, facts: &MoveFacts) -> bool {
    let known_domain_names: Vec<String> = facts
        .sources
        .iter()
        .map(|source| &source.outlet)
        .chain([&facts.name])
        .flat_map(|name| DOMAIN_NAME.find_iter(name))
        .map(|domain_name| domain_name.as_str().to_lowercase())
        .collect();
    URL.is_match(summary)
        || DOMAIN_NAME
            .find_iter(summary)
            .any(|domain_name| !known_domain_names.contains(&domain_name.as_str().to_lowercase()))
}
