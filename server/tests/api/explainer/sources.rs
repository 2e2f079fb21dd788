//! `GET /sources/{symbol}`: news.

use std::time::Duration;

use chrono::TimeDelta;
use reqwest::StatusCode;
use serde_json::json;
use stock_advisor_server::configuration::Timeouts;
use wiremock::ResponseTemplate;

use super::{get_query_parameter, list_titles, start_app};
use crate::support::app::{GENEROUS_TIMEOUTS, TestApp};
use crate::support::explainer_mock::*;
use crate::support::market_mock::build_hanging_response;

const PAST_FEED_LIFETIME: TimeDelta = TimeDelta::minutes(6);

async fn start_news_app() -> TestApp {
    start_app(&TestApp::builder().await).await
}

#[tokio::test]
async fn returns_a_headline_with_its_outlet_time_and_link() {
    let response = start_news_app().await.get("/sources/aapl").await;

    let expected_source = json!({
        "title": "Apple beats estimates",
        "outlet": "Sample Wire",
        "publishedAt": "2027-01-08T14:00:00Z",
        "url": "https://example.com/Apple-beats-estimates---Sample-Wire",
        "kind": "news",
    });
    assert_eq!(
        response.body,
        json!({"sources": [expected_source], "failedSourceKinds": [], "isStale": false})
    );
}

#[tokio::test]
async fn merges_feeds_without_duplicates_or_other_companies() {
    let app = start_news_app().await;
    let titles = [
        "APPLE beats estimates",
        "Apple opens a store",
        "Oil rallies",
    ];
    app.override_path(YAHOO_PATH, build_rss_response(&titles))
        .await;

    assert_eq!(
        list_titles(&app.get("/sources/AAPL").await),
        ["Apple beats estimates", "Apple opens a store"]
    );
}

#[tokio::test]
async fn asks_google_for_the_short_name_over_the_whole_window() {
    let app = start_news_app().await;

    app.get("/sources/AAPL").await;

    assert_eq!(
        get_query_parameter(&app, GOOGLE_PATH, "q").await,
        r#""Apple" stock when:3d"#
    );
}

#[tokio::test]
async fn uses_the_korean_edition_for_a_korean_stock_in_english() {
    let app = start_news_app().await;

    app.get("/sources/005930?language=en").await;

    assert_eq!(
        get_query_parameter(&app, GOOGLE_PATH, "ceid").await,
        "KR:ko"
    );
}

#[tokio::test]
async fn searches_the_korean_name_of_a_us_stock_in_korean() {
    let app = start_news_app().await;

    app.get("/sources/AAPL?language=ko").await;

    assert_eq!(
        get_query_parameter(&app, GOOGLE_PATH, "q").await,
        r#""애플" 주가 when:3d"#
    );
}

#[tokio::test]
async fn empty_feeds_are_no_failure() {
    let app = start_news_app().await;
    app.override_path(GOOGLE_PATH, build_rss_response(&[]))
        .await;

    assert_eq!(
        app.get("/sources/AAPL").await.body,
        json!({"sources": [], "failedSourceKinds": [], "isStale": false})
    );
}

#[tokio::test]
async fn one_working_feed_means_that_news_did_not_fail() {
    let app = start_news_app().await;
    app.override_path(GOOGLE_PATH, ResponseTemplate::new(500))
        .await;

    assert_eq!(
        app.get("/sources/AAPL").await.body["failedSourceKinds"],
        json!([])
    );
}

#[tokio::test]
async fn each_kind_of_faulty_reply_is_failed_news() {
    let app = start_news_app().await;
    for response in [
        ResponseTemplate::new(500),
        ResponseTemplate::new(200).set_body_string("<html><body>Service notice</body></html>"),
        ResponseTemplate::new(200)
            .set_body_string(r#"<rss version="2.0"><channel><item><title>삼성"#),
        build_rss_response(&[&"삼성전자".repeat(100_000)]),
        ResponseTemplate::new(429),
    ] {
        app.override_path_once(GOOGLE_PATH, response).await;
        app.clock.advance(PAST_FEED_LIFETIME);

        assert_eq!(
            app.get("/sources/005930").await.body["failedSourceKinds"],
            json!(["news"])
        );
    }
    assert_eq!(app.count_upstream_requests(GOOGLE_PATH).await, 5);
}

#[tokio::test]
async fn a_hanging_feed_does_not_hold_back_the_others() {
    let timeouts = Timeouts {
        upstream_call: Duration::from_secs(1),
        ..GENEROUS_TIMEOUTS
    };
    let builder = TestApp::builder().await;
    start_app(&builder).await;
    let app = builder.with_timeouts(timeouts).start().await;
    app.override_path(YAHOO_PATH, build_hanging_response())
        .await;

    assert_eq!(
        list_titles(&app.get("/sources/AAPL").await),
        ["Apple beats estimates"]
    );
}

#[tokio::test]
async fn a_disabled_feed_is_no_failure() {
    let app = start_app(
        &TestApp::builder()
            .await
            .with_variable("GOOGLE_NEWS_URL", ""),
    )
    .await;

    assert_eq!(
        app.get("/sources/005930").await.body["failedSourceKinds"],
        json!([])
    );
}

#[tokio::test]
async fn a_failing_feed_gives_its_stored_headlines_as_stale() {
    let app = start_news_app().await;
    app.get("/sources/AAPL").await;
    app.override_path(GOOGLE_PATH, ResponseTemplate::new(500))
        .await;
    app.clock.advance(PAST_FEED_LIFETIME);

    let response = app.get("/sources/AAPL").await;

    assert_eq!(
        (list_titles(&response), &response.body["isStale"]),
        (vec!["Apple beats estimates"], &json!(true))
    );
}

#[tokio::test]
async fn a_stale_empty_feed_is_failed_news() {
    let app = start_news_app().await;
    app.get("/sources/005930").await;
    app.override_path(GOOGLE_PATH, ResponseTemplate::new(500))
        .await;
    app.clock.advance(PAST_FEED_LIFETIME);

    assert_eq!(
        app.get("/sources/005930").await.body["failedSourceKinds"],
        json!(["news"])
    );
}

#[tokio::test]
async fn a_replica_reuses_the_feed_that_another_fetched() {
    let builder = TestApp::builder().await;
    let first_replica = start_app(&builder).await;
    first_replica.get("/sources/AAPL").await;

    let response = builder.start().await.get("/sources/AAPL").await;

    assert_eq!(
        (
            list_titles(&response).len(),
            first_replica.count_upstream_requests(GOOGLE_PATH).await
        ),
        (1, 1)
    );
}

#[tokio::test]
async fn an_unknown_symbol_gets_404() {
    assert_eq!(
        start_news_app().await.get("/sources/ZZZZ").await.status,
        StatusCode::NOT_FOUND
    );
}

#[tokio::test]
async fn an_unsupported_language_gets_400() {
    assert_eq!(
        start_news_app()
            .await
            .get("/sources/AAPL?language=fr")
            .await
            .status,
        StatusCode::BAD_REQUEST
    );
}
