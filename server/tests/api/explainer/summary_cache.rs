//! `POST /explain`: caching, rewrites and the daily call limit.

use std::time::Duration;

use chrono::TimeDelta;
use diesel::prelude::*;
use futures_util::future::join_all;
use reqwest::StatusCode;
use serde_json::json;
use stock_advisor_server::db::schema::model_call_counts;
use wiremock::ResponseTemplate;

use super::{
    SUMMARY, assert_summary_unavailable, explain_apple, set_apple_change, start_app,
    start_app_with_market, start_model_app,
};
use crate::support::app::{ApiResponse, TestApp, TestAppBuilder};
use crate::support::explainer_mock::*;
use crate::support::json::assert_fields;
use crate::support::market_mock::MockMarket;

const REWRITTEN_SUMMARY: &str = "The mood changed after the report [1].";
const LEVELS: [&str; 3] = ["beginner", "intermediate", "expert"];

/// Returns an app that has summarized a change of +1%, and whose model now answers with `next_reply`.
async fn start_app_with_summary(next_reply: ResponseTemplate) -> (TestApp, MockMarket) {
    let (app, market) =
        start_app_with_market(&TestApp::builder().await.with_model().with_registries()).await;
    app.run_job("refresh_code_maps").await;
    assert_eq!(explain_apple(&app).await.body["summary"], SUMMARY);
    app.override_path(MODEL_PATH, next_reply).await;
    (app, market)
}

async fn explain_after_change(
    next_reply: ResponseTemplate,
    change_pct: f64,
    minute_count: i64,
) -> ApiResponse {
    let (app, market) = start_app_with_summary(next_reply).await;
    app.clock.advance(TimeDelta::minutes(minute_count));
    set_apple_change(&market, change_pct);
    explain_apple(&app).await
}

async fn explain_after_new_filing(next_reply: ResponseTemplate, minute_count: i64) -> ApiResponse {
    let (app, _market) = start_app_with_summary(next_reply).await;
    app.clock.advance(TimeDelta::minutes(minute_count));
    app.override_path(EDGAR_PATH, build_edgar_response(&["2.02", "5.02"]))
        .await;
    explain_apple(&app).await
}

fn build_rewrite_response() -> ResponseTemplate {
    build_completion_response(REWRITTEN_SUMMARY)
}

async fn build_limited_app(call_limit: &str) -> TestAppBuilder {
    TestApp::builder()
        .await
        .with_model()
        .with_variable("MODEL_DAILY_CALL_LIMIT", call_limit)
}

fn load_call_counts(app: &TestApp) -> Vec<i64> {
    model_call_counts::table
        .select(model_call_counts::call_count)
        .load(&mut app.database.connect())
        .unwrap()
}

#[tokio::test]
async fn each_level_and_language_is_written_once() {
    let app = start_model_app().await;

    for level in LEVELS.repeat(2) {
        for language in ["en", "ko"] {
            app.client
                .post_explain(json!({"symbol": "AAPL", "level": level, "language": language}))
                .await;
        }
    }

    assert_eq!(app.count_upstream_requests(MODEL_PATH).await, 6);
}

#[tokio::test]
async fn one_model_call_serves_concurrent_readers() {
    let app = start_model_app().await;
    app.override_path(
        MODEL_PATH,
        build_completion_response(SUMMARY).set_delay(Duration::from_millis(200)),
    )
    .await;

    let responses = join_all((0..50).map(|_| explain_apple(&app))).await;

    assert!(
        responses
            .iter()
            .all(|response| response.body["summary"] == SUMMARY)
    );
    assert_eq!(app.count_upstream_requests(MODEL_PATH).await, 1);
}

#[tokio::test]
async fn a_replica_reuses_the_summary_that_another_wrote() {
    let builder = TestApp::builder().await.with_model();
    let first_replica = start_app(&builder).await;
    explain_apple(&first_replica).await;
    first_replica
        .override_path(MODEL_PATH, build_rewrite_response())
        .await;

    assert_eq!(
        explain_apple(&builder.start().await).await.body["summary"],
        SUMMARY
    );
}

#[tokio::test]
async fn a_failure_is_not_cached() {
    let app = start_model_app().await;
    app.override_path_once(MODEL_PATH, ResponseTemplate::new(500))
        .await;
    assert_summary_unavailable(&explain_apple(&app).await);

    assert_eq!(explain_apple(&app).await.body["summary"], SUMMARY);
}

#[tokio::test]
async fn a_small_further_move_keeps_the_summary() {
    assert_eq!(
        explain_after_change(build_rewrite_response(), 2.5, 10)
            .await
            .body["summary"],
        SUMMARY
    );
}

#[tokio::test]
async fn a_large_further_move_rewrites_the_summary() {
    assert_eq!(
        explain_after_change(build_rewrite_response(), 9.0, 10)
            .await
            .body["summary"],
        REWRITTEN_SUMMARY
    );
}

#[tokio::test]
async fn a_sign_flip_rewrites_the_summary() {
    assert_eq!(
        explain_after_change(build_rewrite_response(), -0.5, 10)
            .await
            .body["summary"],
        REWRITTEN_SUMMARY
    );
}

#[tokio::test]
async fn a_contradicted_summary_is_neither_served_nor_rewritten_within_10_minutes() {
    assert_summary_unavailable(&explain_after_change(build_rewrite_response(), -5.0, 9).await);
}

#[tokio::test]
async fn a_contradicted_summary_is_not_served_when_its_rewrite_fails() {
    assert_summary_unavailable(&explain_after_change(ResponseTemplate::new(500), -5.0, 10).await);
}

#[tokio::test]
async fn a_new_disclosure_rewrites_the_summary() {
    assert_eq!(
        explain_after_new_filing(build_rewrite_response(), 10)
            .await
            .body["summary"],
        REWRITTEN_SUMMARY
    );
}

#[tokio::test]
async fn a_new_disclosure_keeps_the_summary_within_10_minutes() {
    assert_eq!(
        explain_after_new_filing(build_rewrite_response(), 9)
            .await
            .body["summary"],
        SUMMARY
    );
}

#[tokio::test]
async fn a_failed_rewrite_for_a_disclosure_gives_the_previous_summary_as_stale() {
    let body = explain_after_new_filing(ResponseTemplate::new(500), 10)
        .await
        .body;

    assert_fields(&body, json!({"summary": SUMMARY, "isStale": true}));
}

#[tokio::test]
async fn the_next_trading_date_has_its_own_summary() {
    let (app, _market) = start_app_with_summary(build_rewrite_response()).await;
    app.clock.set_time("2027-01-11T16:00:00Z");
    let feed = build_dated_rss_response(
        &["Apple opens a store - Sample Wire"],
        "2027-01-11T14:00:00Z".parse().unwrap(),
    );
    app.override_path(GOOGLE_PATH, feed).await;

    let response = explain_apple(&app).await;

    assert_fields(
        &response.body,
        json!({"date": "2027-01-11", "summary": REWRITTEN_SUMMARY}),
    );
}

#[tokio::test]
async fn the_daily_limit_holds_across_replicas() {
    let builder = build_limited_app("4").await;
    let replicas = [start_app(&builder).await, builder.start().await];

    let requests = replicas
        .iter()
        .zip(["en", "ko"])
        .flat_map(|(replica, language)| {
            LEVELS.map(|level| {
                replica
                    .client
                    .post_explain(json!({"symbol": "AAPL", "level": level, "language": language}))
            })
        });
    let responses = join_all(requests).await;

    let success_count = responses
        .iter()
        .filter(|response| response.status == StatusCode::OK)
        .count();
    assert_eq!(
        (
            success_count,
            replicas[0].count_upstream_requests(MODEL_PATH).await
        ),
        (4, 4)
    );
}

#[tokio::test]
async fn the_daily_limit_resets_at_midnight_utc() {
    let app = start_app(&build_limited_app("1").await).await;
    app.client
        .post_explain(json!({"symbol": "AAPL", "level": "expert"}))
        .await;
    assert_summary_unavailable(&explain_apple(&app).await);

    app.clock.set_time("2027-01-09T00:00:00Z");

    assert_eq!(explain_apple(&app).await.status, StatusCode::OK);
}

#[tokio::test]
async fn calls_skipped_during_a_backoff_do_not_count_toward_the_limit() {
    let app = start_model_app().await;
    app.override_path(MODEL_PATH, ResponseTemplate::new(429))
        .await;

    for _ in 0..3 {
        explain_apple(&app).await;
    }

    assert_eq!(load_call_counts(&app), [1]);
}

#[tokio::test]
async fn call_counts_are_pruned_after_90_days() {
    let app = start_model_app().await;
    explain_apple(&app).await;

    let mut row_counts = Vec::new();
    for day_count in [90, 1] {
        app.clock.advance(TimeDelta::days(day_count));
        app.run_job("prune_model_call_counts").await;
        row_counts.push(load_call_counts(&app).len());
    }

    assert_eq!(row_counts, [1, 0]);
}
