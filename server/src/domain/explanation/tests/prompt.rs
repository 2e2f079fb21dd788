use serde_json::{Value, json};

use super::build_facts;
use crate::domain::explanation::{Level, SummaryPrompt};
use crate::domain::language::Language;

fn build_prompt(level: Level, language: Language) -> SummaryPrompt {
    SummaryPrompt {
        facts: build_facts(),
        level,
        language,
        rejection: None,
    }
}

fn parse_user_message() -> Value {
    serde_json::from_str(&build_facts().format_json()).unwrap()
}

#[test]
fn the_prompt_has_name_market_and_currency() {
    let message = parse_user_message();

    assert_eq!(
        json!([message["name"], message["market"], message["currency"]]),
        json!(["Amazon.com, Inc.", "NASDAQ", "USD"])
    );
}

#[test]
fn the_prompt_has_the_change_of_the_index() {
    let message = parse_user_message();

    assert_eq!(
        json!([message["benchmark"], message["benchmarkChange"]]),
        json!(["S&P 500", "-0.42%"])
    );
}

#[test]
fn the_prompt_marks_a_headline_published_after_the_close() {
    let sources = &parse_user_message()["sources"];

    assert_eq!(
        json!([sources[0]["isAfterClose"], sources[1]["isAfterClose"]]),
        json!([false, true])
    );
}

#[test]
fn a_headline_cannot_leave_its_json_string() {
    assert_eq!(
        parse_user_message()["sources"][1]["headline"],
        build_facts().sources[1].headline
    );
}

#[test]
fn the_instructions_hold_no_outside_text() {
    assert!(
        !build_prompt(Level::Expert, Language::En)
            .format_instructions()
            .contains("Amazon")
    );
}

#[test]
fn the_instructions_differ_for_every_level_and_language() {
    let instructions: std::collections::HashSet<String> =
        [Level::Beginner, Level::Intermediate, Level::Expert]
            .into_iter()
            .flat_map(|level| {
                [Language::En, Language::Ko]
                    .map(|language| build_prompt(level, language).format_instructions())
            })
            .collect();

    assert_eq!(instructions.len(), 6);
}
