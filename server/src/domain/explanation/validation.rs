//! The checks that a model's text passes before anyone reads it.

use std::sync::LazyLock;

use regex::{Captures, Regex};
use unicode_normalization::UnicodeNormalization;

use super::figures::extract_figures;
use super::{MoveFacts, contains_order_instruction};

const MAX_SUMMARY_CHARACTER_COUNT: usize = 1200;

/// Why a summary was rejected. The message is also the correction sent to the model, so it never
/// quotes the rejected text.
#[derive(Debug, Clone, Copy, PartialEq, Eq, thiserror::Error)]
pub enum SummaryRejection {
    #[error("the summary is longer than {MAX_SUMMARY_CHARACTER_COUNT} characters")]
    TooLong,
    #[error("the summary tells the reader to buy, sell, hold or size a position")]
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
static CITATION: LazyLock<Regex> = LazyLock::new(|| compile_pattern(r"\[([0-9]+)\]"));
static URL: LazyLock<Regex> = LazyLock::new(|| {
    compile_pattern(r"(?i)://|www\.|\]\([^)\s]*[./:]|mailto:|[a-z0-9]\.[a-z]{2,}/")
});
static DOMAIN_NAME: LazyLock<Regex> =
    LazyLock::new(|| compile_pattern(r"(?:[A-Za-z0-9-]+\.)+(?:[a-z]{2,}|COM|NET|ORG)"));

fn compile_pattern(pattern: &str) -> Regex {
    Regex::new(pattern).expect("validation patterns are valid regular expressions")
}

/// Returns `text` as one paragraph with `[1, 2]` written as `[1][2]`, if it passes every check
/// against `facts`, the data that the model was given.
pub fn validate_summary(text: &str, facts: &MoveFacts) -> Result<String, SummaryRejection> {
    let text: String = text.nfkc().filter(|character| *character != '*').collect();
    if text.chars().count() > MAX_SUMMARY_CHARACTER_COUNT {
        return Err(SummaryRejection::TooLong);
    }
    // Line breaks start clauses, so this check precedes their removal.
    if contains_order_instruction(&text) {
        return Err(SummaryRejection::OrderInstruction);
    }
    let paragraph = text.split_whitespace().collect::<Vec<_>>().join(" ");
    let summary = CITATION_LIST.replace_all(&paragraph, |list: &Captures| {
        list[0].replace(' ', "").replace(',', "][")
    });
    if !has_valid_citations(&summary, facts.sources.len()) {
        return Err(SummaryRejection::InvalidCitation);
    }
    if contains_link(&summary, facts) {
        return Err(SummaryRejection::Link);
    }
    if contains_ungrounded_figure(&summary, facts) {
        return Err(SummaryRejection::UngroundedFigure);
    }
    Ok(summary.into_owned())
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
    let known_names: Vec<String> = facts
        .sources
        .iter()
        .map(|source| &source.outlet)
        .chain([&facts.name])
        .map(|name| name.to_lowercase())
        .collect();
    URL.is_match(summary)
        || DOMAIN_NAME.find_iter(summary).any(|domain_name| {
            let domain_name = domain_name.as_str().to_lowercase();
            !known_names.iter().any(|name| name.contains(&domain_name))
        })
}

fn contains_ungrounded_figure(summary: &str, facts: &MoveFacts) -> bool {
    let input_figures = extract_figures(&facts.format_json().nfkc().collect::<String>());
    extract_figures(summary).iter().any(|figure| {
        !input_figures
            .iter()
            .any(|input| figure.is_rounding_of(input))
    })
}
