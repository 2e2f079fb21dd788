//! Each fault ends in stored data marked as stale, or in 503; never in "not found" or a wrong number.

use std::time::Duration;

use chrono::TimeDelta;
use futures_util::future::join_all;
use reqwest::StatusCode;
use serde_json::json;
use stock_advisor_server::configuration::Timeouts;
use wiremock::ResponseTemplate;

use crate::support::app::{GENEROUS_TIMEOUTS, TestApp};
use crate::support::json::assert_fields;
use crate::support::market_mock::{
    MockMarket, NAVER_QUOTE_PATH, build_hanging_response, start_with_assets, start_with_market,
};

const CACHED_PATHS: [&str; 5] = [
    "/quote/AAPL",
    "/quote/BTC-KRW",
    "/candles/AAPL",
    "/macro",
    "/movers?market=NASDAQ&dir=gainers",
];
const UNCACHED_PATHS: [&str; 3] = [
    "/quote/005930",
    "/candles/247540",
    "/movers?market=KOSPI&dir=gainers",
];

/// The faulty replica has only what a healthy one stored in PostgreSQL.
async fn assert_stale_data_or_503(fault: ResponseTemplate, timeouts: Timeouts) {
    let builder = TestApp::builder().await;
    let (healthy_app, market) = start_with_assets(&builder, []).await;
    for path in CACHED_PATHS {
        healthy_app.get(path).await;
    }
    let _fault = market.override_routes("", fault).await;
    builder.clock.advance(TimeDelta::hours(1));
    let app = builder.with_timeouts(timeouts).start().await;

    let (stale_responses, failed_responses) = tokio::join!(
        join_all(CACHED_PATHS.map(|path| app.get(path))),
        join_all(UNCACHED_PATHS.map(|path| app.get(path))),
    );

    assert_eq!(stale_responses[0].body["price"], 102.0);
    for response in stale_responses {
        assert_fields(&response.body, json!({"isStale": true}));
    }
    for response in failed_responses {
        assert_eq!(
            (response.status, &response.body["code"]),
            (
                StatusCode::SERVICE_UNAVAILABLE,
                &json!("upstream_unavailable")
            )
        );
    }
}

async fn assert_fault_is_survived(status: u16, body: impl Into<String>) {
    assert_stale_data_or_503(
        ResponseTemplate::new(status).set_body_string(body),
        GENEROUS_TIMEOUTS,
    )
    .await;
}

/// Makes one quote request, fails it with `response`, and restores the upstream.
async fn fail_one_quote(app: &TestApp, market: &MockMarket, response: ResponseTemplate) {
    let _fault = market.override_routes(NAVER_QUOTE_PATH, response).await;
    app.get("/quote/005930").await;
}

async fn get_status_after(app: &TestApp, seconds: i64) -> StatusCode {
    app.clock.advance(TimeDelta::seconds(seconds));
    app.get("/quote/005930").await.status
}

async fn assert_host_is_paused(response: ResponseTemplate, expected_seconds: i64) {
    let (app, market) = start_with_market().await;

    fail_one_quote(&app, &market, response).await;

    assert_eq!(
        get_status_after(&app, expected_seconds - 10).await,
        StatusCode::SERVICE_UNAVAILABLE
    );
    assert_eq!(get_status_after(&app, 10).await, StatusCode::OK);
}

#[tokio::test]
async fn status_429_with_a_plain_text_body_gives_stale_data_or_503() {
    assert_fault_is_survived(429, "Too Many Requests").await;
}

#[tokio::test]
async fn status_500_gives_stale_data_or_503() {
    assert_fault_is_survived(500, "").await;
}

#[tokio::test]
async fn status_403_gives_stale_data_or_503() {
    assert_fault_is_survived(403, "Forbidden").await;
}

#[tokio::test]
async fn html_with_status_200_gives_stale_data_or_503() {
    assert_fault_is_survived(200, "<html><body>Service notice</body></html>").await;
}

#[tokio::test]
async fn truncated_body_gives_stale_data_or_503() {
    assert_fault_is_survived(200, r#"{"datas":[{"reutersCode":"AAPL.O","closePrice":"1"#).await;
}

#[tokio::test]
async fn oversized_body_gives_stale_data_or_503() {
    let row = json!({"reutersCode": "AAPL.O", "closePrice": "1", "localTradedAt": "2027-01-08T16:00:00-05:00"});

    assert_fault_is_survived(
        200,
        json!({"datas": [row], "padding": " ".repeat(3 * 1024 * 1024)}).to_string(),
    )
    .await;
}

#[tokio::test]
async fn changed_field_type_gives_stale_data_or_503() {
    let row = json!({"reutersCode": "AAPL.O", "closePrice": {"value": 1}, "localTradedAt": "2027-01-08T16:00:00-05:00"});

    assert_fault_is_survived(200, json!({"datas": [row], "stocks": [row]}).to_string()).await;
}

/// The upstream call's own timeout is far longer, so only the request's deadline can end it.
#[tokio::test]
async fn hang_gives_stale_data_or_503() {
    let timeouts = Timeouts {
        request: Duration::from_secs(2),
        upstream_call: Duration::from_secs(3600),
        ..GENEROUS_TIMEOUTS
    };

    assert_stale_data_or_503(build_hanging_response(), timeouts).await;
}

#[tokio::test]
async fn retry_after_in_seconds_is_obeyed() {
    assert_host_is_paused(
        ResponseTemplate::new(429).insert_header("retry-after", "300"),
        300,
    )
    .await;
}

#[tokio::test]
async fn retry_after_as_a_date_is_obeyed() {
    assert_host_is_paused(
        ResponseTemplate::new(503).insert_header("retry-after", "Fri, 08 Jan 2027 22:05:00 GMT"),
        300,
    )
    .await;
}

#[tokio::test]
async fn status_429_without_retry_after_pauses_the_host_for_a_minute() {
    assert_host_is_paused(ResponseTemplate::new(429), 60).await;
}

#[tokio::test]
async fn backoff_of_one_host_does_not_affect_another() {
    let (app, market) = start_with_market().await;

    fail_one_quote(&app, &market, ResponseTemplate::new(429)).await;

    assert_eq!(app.get("/quote/BTC-KRW").await.status, StatusCode::OK);
}

#[tokio::test]
async fn circuit_breaker_stops_calls_after_five_failures() {
    let (app, market) = start_with_market().await;
    let _failure = market.fail_routes(NAVER_QUOTE_PATH).await;

    for _ in 0..6 {
        get_status_after(&app, 3).await;
    }

    assert_eq!(app.count_upstream_requests(NAVER_QUOTE_PATH).await, 5);
}

#[tokio::test]
async fn stale_quote_becomes_fresh_when_the_provider_recovers() {
    let (app, market) = start_with_market().await;
    app.get("/quote/005930").await;
    app.clock.advance(TimeDelta::hours(1));
    fail_one_quote(&app, &market, ResponseTemplate::new(500)).await;

    app.clock.advance(TimeDelta::seconds(10));

    assert_eq!(app.get("/quote/005930").await.body["isStale"], false);
}
