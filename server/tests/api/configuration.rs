//! Validation and documentation of the environment variables.

use std::collections::BTreeSet;

use regex::Regex;
use stock_advisor_server::configuration::{Configuration, Environment};

fn load_error_message(variables: &[(&str, &str)]) -> String {
    let variables = [("DATABASE_URL", "postgres://localhost/unused")]
        .iter()
        .chain(variables);
    let environment = Environment(
        variables
            .map(|(name, value)| (name.to_string(), value.to_string()))
            .collect(),
    );
    Configuration::load(&environment).unwrap_err().to_string()
}

fn collect_captures(pattern: &str, text: &str) -> BTreeSet<String> {
    Regex::new(pattern)
        .unwrap()
        .captures_iter(text)
        .map(|captures| captures[1].to_owned())
        .collect()
}

#[test]
fn an_invalid_variable_is_named() {
    for (name, value) in [
        ("RATE_LIMIT_PER_MINUTE", "0"),
        ("TRUSTED_PROXIES", "10.0.0.0/8,proxy"),
        ("METRICS_ADDRESS", "9090"),
        ("MODEL_API_URL", "localhost:11434"),
        ("MODEL_DAILY_CALL_LIMIT", "-1"),
        ("SEC_USER_AGENT", "two\nlines"),
    ] {
        assert!(
            load_error_message(&[(name, value)])
                .starts_with(&format!("invalid environment variable {name}:")),
            "{name}"
        );
    }
}

#[test]
fn a_model_url_needs_a_model_name() {
    assert!(load_error_message(&[("MODEL_API_URL", "http://127.0.0.1/v1")]).contains("MODEL_NAME"));
}

#[test]
fn the_error_for_an_invalid_key_does_not_quote_it() {
    let variables = [
        ("MODEL_API_URL", "http://127.0.0.1/v1"),
        ("MODEL_NAME", "model"),
        ("MODEL_API_KEY", "secret\nkey"),
    ];

    assert!(!load_error_message(&variables).contains("secret"));
}

#[test]
fn the_documentation_lists_exactly_the_variables_that_the_server_reads() {
    let source = concat!(
        include_str!("../../src/configuration.rs"),
        include_str!("../../src/configuration/explainer.rs"),
        include_str!("../../src/configuration/operations.rs"),
        include_str!("../../src/telemetry.rs"),
    );
    let mut variable_names = collect_captures(r#""([A-Z]+(?:_[A-Z]+)+)""#, source);
    variable_names.remove("CARGO_CRATE_NAME");

    assert_eq!(
        collect_captures(
            r"(?m)^\| `([A-Z_]+)`",
            include_str!("../../../docs/configuration.md")
        ),
        variable_names
    );
}
