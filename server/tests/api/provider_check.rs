//! The `check-providers` command.

use std::process::Output;

use serde_json::json;
use stock_advisor_server::configuration::Environment;
use stock_advisor_server::provider_check::{CheckReport, check_providers};
use tokio::process::Command;
use wiremock::ResponseTemplate;

use crate::support::app::{TestApp, TestAppBuilder};
use crate::support::market_mock::MockMarket;

async fn mount_sources() -> (TestAppBuilder, MockMarket) {
    let builder = TestApp::builder().await;
    let model_url = format!("{}/v1", builder.upstream.uri());
    let mut builder = builder
        .with_variable("MODEL_API_URL", &model_url)
        .with_variable("MODEL_NAME", "example");
    builder.variables.remove("DATABASE_URL");
    let market = MockMarket::mount(&builder).await;
    (builder, market)
}

async fn run_checks(builder: &TestAppBuilder) -> CheckReport {
    let environment = Environment(builder.variables.clone());
    let report = check_providers(&environment, builder.clock.clone());
    report.await.unwrap()
}

fn get_outcome(report: &CheckReport, source: &str, check: &str) -> Result<String, String> {
    let mut results = report.results.iter();
    let result = results.find(|row| row.source_name == source && row.check_name == check);
    result.unwrap().outcome.clone()
}

fn build_completion(text: &str) -> ResponseTemplate {
    let choice = json!({"finish_reason": "stop", "message": {"content": text}});
    ResponseTemplate::new(200).set_body_json(json!({"choices": [choice]}))
}

/// Runs the binary with the model as its only source.
async fn run_command(builder: &TestAppBuilder) -> Output {
    let variables = builder.variables.iter().map(|(name, value)| {
        let is_enabled = name.starts_with("MODEL_") || !name.ends_with("_URL");
        (name, if is_enabled { value } else { "" })
    });
    let mut command = Command::new(env!("CARGO_BIN_EXE_stock-advisor-server"));
    let command = command.arg("check-providers").envs(variables);
    command.output().await.unwrap()
}

#[tokio::test]
async fn valid_reply_passes_with_its_figures() {
    let (builder, _market) = mount_sources().await;

    let report = run_checks(&builder).await;

    let expected = "102 at 2027-01-08 21:00 UTC, previous close 100";
    assert_eq!(
        get_outcome(&report, "Naver", "quote AAPL").unwrap(),
        expected
    );
}

#[tokio::test]
async fn failing_source_is_reported_with_its_cause() {
    let (builder, _market) = mount_sources().await;

    let report = run_checks(&builder).await;

    let cause = get_outcome(&report, "Yahoo Finance", "quote 005930").unwrap_err();
    assert_eq!(cause, "upstream answered with status 503");
}

#[tokio::test]
async fn reply_without_prices_fails() {
    let (builder, market) = mount_sources().await;
    market.update_asset("AAPL", |asset| asset.closes.clear());

    let report = run_checks(&builder).await;

    let cause = get_outcome(&report, "Naver", "quote AAPL").unwrap_err();
    assert_eq!(cause, "reply has no quote");
}

#[tokio::test]
async fn outdated_candles_fail() {
    let (builder, market) = mount_sources().await;
    market.update_asset("AAPL", |asset| asset.missing_candle_count = 15);

    let report = run_checks(&builder).await;

    let cause = get_outcome(&report, "Naver", "candles AAPL").unwrap_err();
    assert!(cause.ends_with("over 12 days ago"), "{cause}");
}

#[tokio::test]
async fn series_in_another_unit_fails() {
    let (builder, _market) = mount_sources().await;

    let report = run_checks(&builder).await;

    let cause = get_outcome(&report, "Naver", "series US10Y").unwrap_err();
    assert_eq!(cause, "close 101 is outside 0.3..=20.0");
}

#[tokio::test]
async fn disabled_source_is_not_checked() {
    let (builder, _market) = mount_sources().await;

    let report = run_checks(&builder.with_variable("UPBIT_API_URL", "")).await;

    assert!(report.results.iter().all(|row| row.source_name != "Upbit"));
}

#[tokio::test]
async fn feed_with_a_dated_item_passes() {
    let (builder, market) = mount_sources().await;
    let feed = "<rss version=\"2.0\"><channel><title>News</title><item><title>Apple rises</title>\
        <link>https://example.com/a</link><pubDate>Fri, 08 Jan 2027 12:00:00 GMT</pubDate>\
        </item></channel></rss>";
    let reply = ResponseTemplate::new(200).set_body_string(feed);
    let _guard = market.override_routes("^/rss/2.0/", reply).await;

    let report = run_checks(&builder).await;

    let detail = get_outcome(&report, "Yahoo Finance RSS", "feed AAPL").unwrap();
    assert_eq!(detail, "1 items, newest 2027-01-08");
}

#[tokio::test]
async fn summary_that_the_server_would_reject_fails() {
    let (builder, market) = mount_sources().await;
    let reply = build_completion("Revenue rose.");
    let _guard = market.override_routes("/chat/completions", reply).await;

    let report = run_checks(&builder).await;

    let cause = get_outcome(&report, "Model", "summary").unwrap_err();
    assert!(cause.starts_with("summary was rejected"), "{cause}");
}

#[tokio::test]
async fn command_prints_a_table_and_succeeds_when_every_check_passes() {
    let (builder, market) = mount_sources().await;
    let reply = build_completion("Apple rose today. It reported higher revenue [1].");
    let _guard = market.override_routes("/chat/completions", reply).await;

    let output = run_command(&builder).await;

    let table = String::from_utf8(output.stdout).unwrap();
    let last_row: Vec<_> = table.lines().last().unwrap().split_whitespace().collect();
    assert_eq!(last_row[..3], ["Model", "summary", "ok"]);
    assert!(output.status.success());
}

#[tokio::test]
async fn command_exits_with_1_when_a_check_fails() {
    let (builder, _market) = mount_sources().await;

    let output = run_command(&builder).await;

    assert!(String::from_utf8(output.stdout).unwrap().contains("FAILED"));
    assert_eq!(output.status.code(), Some(1));
}
