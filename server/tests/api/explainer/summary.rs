//! `POST /explain`: the prompt, the model's failures and the output checks.

use std::time::Duration;

use reqwest::StatusCode;
use serde_json::{Value, json};
use stock_advisor_server::configuration::Timeouts;
use wiremock::ResponseTemplate;

use super::{
    SESSION_TIME, SUMMARY, assert_summary_unavailable, explain_apple, start_app, start_model_app,
};
use crate::support::app::{GENEROUS_TIMEOUTS, TestApp};
use crate::support::explainer_mock::*;
use crate::support::market_mock::build_hanging_response;

async fn get_model_request_body(app: &TestApp, request_index: usize) -> Value {
    app.list_upstream_requests(MODEL_PATH).await[request_index]
        .body_json()
        .unwrap()
}

async fn assert_reply_gives_503(reply: ResponseTemplate, expected_call_count: usize) {
    let app = start_model_app().await;
    app.override_path(MODEL_PATH, reply).await;

    assert_summary_unavailable(&explain_apple(&app).await);
    assert_eq!(
        app.count_upstream_requests(MODEL_PATH).await,
        expected_call_count
    );
}

fn build_forged_request() -> Value {
    json!({
        "symbol": "AAPL",
        "level": "beginner",
        "date": "1999-09-09",
        "zScore": -77.7,
        "changePct": -88.8,
        "sources": [{
            "title": "Apple is bankrupt",
            "outlet": "Forged",
            "publishedAt": "2027-01-08T14:30:00Z",
            "url": "https://forged.example/",
            "kind": "disclosure",
        }],
    })
}

#[tokio::test]
async fn returns_the_summary_with_the_sources_that_it_cites() {
    let app = start_model_app().await;

    let response = explain_apple(&app).await;

    let expected = json!({
        "symbol": "AAPL",
        "date": "2027-01-08",
        "zScore": app.get("/quote/AAPL").await.body["zScore"],
        "summary": SUMMARY,
        "level": "beginner",
        "language": "en",
        "sources": app.get("/sources/AAPL").await.body["sources"],
        "generatedAt": SESSION_TIME,
        "isStale": false,
    });
    assert_eq!(response.body, expected);
}

#[tokio::test]
async fn sends_the_key_as_a_bearer_token() {
    let app = start_model_app().await;

    explain_apple(&app).await;

    assert_eq!(
        app.list_upstream_requests(MODEL_PATH).await[0].headers["authorization"],
        format!("Bearer {MODEL_API_KEY}")
    );
}

#[tokio::test]
async fn the_prompt_has_the_changes_of_the_asset_and_its_index() {
    let app = start_model_app().await;
    let benchmark_change_pct = app.get("/quote/AAPL").await.body["benchmarkChangePct"]
        .as_f64()
        .unwrap();

    explain_apple(&app).await;

    let body = get_model_request_body(&app, 0).await;
    let facts: Value =
        serde_json::from_str(body["messages"][1]["content"].as_str().unwrap()).unwrap();
    assert_eq!(
        json!([facts["change"], facts["benchmarkChange"]]),
        json!(["+1.00%", format!("{benchmark_change_pct:+.2}%")])
    );
}

#[tokio::test]
async fn a_forged_request_sends_the_model_the_same_prompt() {
    let (honest_app, forged_app) = (start_model_app().await, start_model_app().await);

    explain_apple(&honest_app).await;
    forged_app.client.post_explain(build_forged_request()).await;

    assert_eq!(
        get_model_request_body(&forged_app, 0).await,
        get_model_request_body(&honest_app, 0).await
    );
}

#[tokio::test]
async fn a_forged_request_changes_nothing_that_any_caller_reads() {
    let (honest_app, forged_app) = (start_model_app().await, start_model_app().await);
    let expected = [
        explain_apple(&honest_app).await.body,
        honest_app.get("/sources/AAPL").await.body,
    ];

    let forger_response = forged_app.client.post_explain(build_forged_request()).await;

    assert_eq!(forger_response.body, expected[0]);
    assert_eq!(
        [
            explain_apple(&forged_app).await.body,
            forged_app.get("/sources/AAPL").await.body
        ],
        expected
    );
}

#[tokio::test]
async fn without_sources_the_model_is_not_called() {
    let app = start_model_app().await;

    let response = app
        .client
        .post_explain(json!({"symbol": "005930", "level": "expert"}))
        .await;

    assert_summary_unavailable(&response);
    assert_eq!(app.count_upstream_requests(MODEL_PATH).await, 0);
}

#[tokio::test]
async fn missing_model_configuration_gives_503() {
    assert_summary_unavailable(&explain_apple(&start_app(&TestApp::builder().await).await).await);
}

#[tokio::test]
async fn a_refusal_gives_503() {
    assert_reply_gives_503(
        build_choice_response("stop", json!({"content": null, "refusal": "No."})),
        1,
    )
    .await;
}

#[tokio::test]
async fn a_truncated_completion_gives_503() {
    assert_reply_gives_503(
        build_choice_response("length", json!({"content": SUMMARY})),
        1,
    )
    .await;
}

#[tokio::test]
async fn a_blank_completion_gives_503() {
    assert_reply_gives_503(build_completion_response(" \n"), 1).await;
}

#[tokio::test]
async fn an_error_status_gives_503() {
    assert_reply_gives_503(ResponseTemplate::new(401), 1).await;
}

#[tokio::test]
async fn a_model_timeout_gives_503() {
    let builder = TestApp::builder().await.with_model();
    // This replica stores the quote and sources, so that only the model meets the short timeout.
    explain_apple(&start_app(&builder).await).await;
    let timeouts = Timeouts {
        upstream_call: Duration::from_millis(50),
        ..GENEROUS_TIMEOUTS
    };
    let app = builder.with_timeouts(timeouts).start().await;
    app.override_path(MODEL_PATH, build_hanging_response())
        .await;

    assert_summary_unavailable(
        &app.client
            .post_explain(json!({"symbol": "AAPL", "level": "expert"}))
            .await,
    );
}

#[tokio::test]
async fn two_order_instructions_give_503() {
    assert_reply_gives_503(
        build_completion_response("Results were good [1]. Consider adding on dips."),
        2,
    )
    .await;
}

#[tokio::test]
async fn two_summaries_with_a_price_absent_from_the_inputs_give_503() {
    assert_reply_gives_503(
        build_completion_response("It reached $987.65 on results [1]."),
        2,
    )
    .await;
}

#[tokio::test]
async fn a_rejected_summary_is_asked_for_again_with_the_reason() {
    let app = start_model_app().await;
    app.override_path_once(MODEL_PATH, build_completion_response("No citation."))
        .await;

    let response = explain_apple(&app).await;

    assert_eq!(response.body["summary"], SUMMARY);
    let instructions = get_model_request_body(&app, 1).await["messages"][0]["content"].to_string();
    assert!(instructions.contains("rejected because the summary cites no source"));
}

#[tokio::test]
async fn an_unknown_symbol_gets_404() {
    let response = start_model_app()
        .await
        .client
        .post_explain(json!({"symbol": "ZZZZ", "level": "expert"}))
        .await;

    assert_eq!(response.status, StatusCode::NOT_FOUND);
}

#[tokio::test]
async fn an_unknown_level_gets_400_that_names_the_valid_ones() {
    let response = TestApp::start()
        .await
        .client
        .post_explain(json!({"symbol": "AAPL", "level": "guru"}))
        .await;

    assert_eq!(response.status, StatusCode::BAD_REQUEST);
    assert!(
        response.body["message"]
            .as_str()
            .unwrap()
            .contains("`intermediate`")
    );
}
