use proptest::prelude::*;
use serde_json::Value;

use super::build_facts;
use crate::domain::explanation::prompt::NumberedSource;
use crate::domain::explanation::{MoveFacts, SummaryRejection, validate_summary};
use crate::test_support::build_proptest_config;

fn build_case_facts(case: &Value) -> MoveFacts {
    let get_text = |key: &str| case[key].as_str().map(str::to_owned);
    let facts = build_facts();
    MoveFacts {
        price: get_text("price").unwrap(),
        previous_close: None,
        change: get_text("change"),
        z_score: get_text("zScore"),
        daily_change_standard_deviation: get_text("deviation"),
        benchmark_change: get_text("benchmarkChange"),
        sources: (1..)
            .zip(case["headlines"].as_array().unwrap())
            .map(|(number, headline)| NumberedSource {
                number,
                headline: headline.as_str().unwrap().into(),
                ..facts.sources[0].clone()
            })
            .collect(),
        ..facts
    }
}

fn get_rejection(text: &str) -> Option<SummaryRejection> {
    validate_summary(text, &build_facts()).err()
}

#[test]
fn accepts_rounded_figures_from_the_quote_and_headlines() {
    let text = "It rose 3.2% to $206 (z 2.1) as the S&P 500 fell 0.4%. Cloud sales grew 18% to 315억 달러 [1].";

    assert_eq!(validate_summary(text, &build_facts()).as_deref(), Ok(text));
}

#[test]
fn rejects_a_price_absent_from_the_inputs() {
    assert_eq!(
        get_rejection("It closed at $215.30 [1]."),
        Some(SummaryRejection::UngroundedFigure)
    );
}

#[test]
fn rejects_a_percentage_absent_from_the_inputs() {
    assert_eq!(
        get_rejection("주가가 ７％ 올랐습니다 [1]."),
        Some(SummaryRejection::UngroundedFigure)
    );
}

#[test]
fn rejects_an_order_instruction() {
    assert_eq!(
        get_rejection("Sales grew [1]\n**Buy** now"),
        Some(SummaryRejection::OrderInstruction)
    );
}

#[test]
fn rejects_a_summary_without_a_citation() {
    assert_eq!(
        get_rejection("Sales grew."),
        Some(SummaryRejection::InvalidCitation)
    );
}

#[test]
fn rejects_a_citation_outside_the_sources() {
    for text in [
        "Sales grew [0].",
        "Sales grew [1][3].",
        "Sales grew [1] and costs fell [2-3].",
        "Sales grew [1] and costs fell [Source 9].",
        "Sales grew [1, 99999999999999999999].",
    ] {
        assert_eq!(
            get_rejection(text),
            Some(SummaryRejection::InvalidCitation),
            "{text}"
        );
    }
}

#[test]
fn rejects_a_link() {
    for text in [
        "See https://example.com [1].",
        "See www.example.com [1].",
        "See [1](/x).",
        "See amazon.com/deal [1].",
    ] {
        assert_eq!(get_rejection(text), Some(SummaryRejection::Link), "{text}");
    }
}

#[test]
fn rejects_a_domain_name_taken_from_a_headline() {
    assert_eq!(
        get_rejection("More is at scam.example [2]."),
        Some(SummaryRejection::Link)
    );
}

#[test]
fn accepts_the_domain_name_of_the_asset_or_an_outlet() {
    assert_eq!(
        get_rejection("Amazon.com grew in the U.S., wire.example.com reports [1]."),
        None
    );
}

#[test]
fn rejects_an_overlong_summary() {
    assert_eq!(
        get_rejection(&"Sales grew [1]. ".repeat(100)),
        Some(SummaryRejection::TooLong)
    );
}

#[test]
fn splits_a_citation_list() {
    assert_eq!(
        validate_summary("Sales grew [1, 2].", &build_facts()).unwrap(),
        "Sales grew [1][2]."
    );
}

#[test]
fn expands_a_citation_range() {
    assert_eq!(
        validate_summary("Sales grew [1-2].", &build_facts()).unwrap(),
        "Sales grew [1][2]."
    );
}

#[test]
fn rejects_a_domain_name_that_is_only_part_of_an_outlet() {
    assert_eq!(
        get_rejection("More is at ample.com [1]."),
        Some(SummaryRejection::Link)
    );
}

/// Each case holds the data of one move, and a summary per language and level.
#[test]
fn accepts_realistic_summaries_at_every_level() {
    let cases: Vec<Value> =
        serde_json::from_str(include_str!("../../../../tests/data/summaries.json")).unwrap();
    let mut rejections = Vec::new();

    for case in &cases {
        let facts = build_case_facts(case);
        for summary in case["summaries"].as_array().unwrap() {
            if let Err(rejection) = validate_summary(summary.as_str().unwrap(), &facts) {
                rejections.push((rejection, summary));
            }
        }
    }

    assert_eq!(rejections, []);
}

#[test]
fn returns_one_plain_paragraph() {
    assert_eq!(
        validate_summary("**Sales** grew [1].\n\nIt rose. ", &build_facts()).unwrap(),
        "Sales grew [1]. It rose."
    );
}

proptest! {
    #![proptest_config(build_proptest_config())]

    #[test]
    fn an_accepted_summary_always_has_a_citation(text in r"(\PC{0,6}|\[[0-9, ]{1,4}\]|[$₩%][0-9.]{1,5}){0,6}") {
        if let Ok(summary) = validate_summary(&text, &build_facts()) {
            prop_assert!(summary.contains("[1]") || summary.contains("[2]"));
        }
    }
}
