//! `GET /sources/{symbol}`: filings and their code maps.

use chrono::TimeDelta;
use diesel::prelude::*;
use serde_json::json;
use stock_advisor_server::db::schema::cache_entries;
use wiremock::ResponseTemplate;

use super::{get_query_parameter, list_titles, start_app};
use crate::support::app::TestApp;
use crate::support::explainer_mock::*;

async fn start_app_without_code_maps() -> TestApp {
    start_app(&TestApp::builder().await.with_registries()).await
}

async fn start_filings_app() -> TestApp {
    let app = start_app_without_code_maps().await;
    app.run_job("refresh_code_maps").await;
    app
}

fn build_forbidden_response() -> ResponseTemplate {
    ResponseTemplate::new(403)
        .set_body_string("<html><body>Undeclared automated tool</body></html>")
}

#[tokio::test]
async fn an_sec_filing_has_a_readable_title() {
    let response = start_filings_app().await.get("/sources/AAPL").await;

    assert_eq!(
        list_titles(&response),
        ["Apple beats estimates", "Apple: earnings (8-K)"]
    );
}

#[tokio::test]
async fn a_dart_filing_has_a_readable_title() {
    let response = start_filings_app()
        .await
        .get("/sources/005930?language=ko")
        .await;

    assert_eq!(list_titles(&response), ["삼성전자: 자사주 취득 결정"]);
}

#[tokio::test]
async fn edgar_is_asked_by_padded_cik() {
    let app = start_filings_app().await;

    app.get("/sources/AAPL").await;

    assert_eq!(
        get_query_parameter(&app, EDGAR_PATH, "CIK").await,
        "0000000001"
    );
}

#[tokio::test]
async fn the_sec_receives_the_contact_of_the_operator() {
    let requests = start_filings_app()
        .await
        .list_upstream_requests(SEC_CODE_MAP_PATH)
        .await;

    assert_eq!(requests[0].headers["user-agent"], SEC_USER_AGENT);
}

#[tokio::test]
async fn a_preferred_share_has_the_filings_of_its_common_share() {
    let app = start_filings_app().await;

    app.get("/sources/005935").await;

    assert_eq!(
        get_query_parameter(&app, DART_PATH, "crpCd").await,
        "00000007"
    );
}

#[tokio::test]
async fn an_asset_outside_the_code_map_has_no_filings_and_no_failure() {
    let app = start_app_without_code_maps().await;
    app.override_path(SEC_CODE_MAP_PATH, build_sec_code_map_response(&["MSFT"]))
        .await;
    app.run_job("refresh_code_maps").await;

    let response = app.get("/sources/AAPL").await;

    assert_eq!(
        (list_titles(&response), &response.body["failedSourceKinds"]),
        (vec!["Apple beats estimates"], &json!([]))
    );
}

#[tokio::test]
async fn disclosures_fail_until_the_code_map_is_loaded() {
    let response = start_app_without_code_maps()
        .await
        .get("/sources/AAPL")
        .await;

    assert_eq!(response.body["failedSourceKinds"], json!(["disclosure"]));
}

#[tokio::test]
async fn sec_403_with_html_is_a_failed_disclosure() {
    let app = start_filings_app().await;
    app.override_path(EDGAR_PATH, build_forbidden_response())
        .await;

    assert_eq!(
        app.get("/sources/AAPL").await.body["failedSourceKinds"],
        json!(["disclosure"])
    );
}

#[tokio::test]
async fn sec_403_with_html_stores_nothing() {
    let app = start_filings_app().await;
    app.override_path(EDGAR_PATH, build_forbidden_response())
        .await;

    app.get("/sources/AAPL").await;

    let feed_rows = cache_entries::table
        .filter(cache_entries::key.like("feed:%"))
        .select(cache_entries::key);
    let mut keys: Vec<String> = feed_rows.load(&mut app.database.connect()).unwrap();
    keys.sort();
    assert_eq!(
        keys,
        [
            r#"feed:["Google News","AAPL","en"]"#,
            r#"feed:["Yahoo Finance RSS","AAPL","en"]"#
        ]
    );
}

#[tokio::test]
async fn sec_403_stops_requests_for_10_minutes() {
    let app = start_filings_app().await;
    app.override_path(EDGAR_PATH, build_forbidden_response())
        .await;

    let mut request_counts = Vec::new();
    for minute_count in [0, 9, 1] {
        app.clock.advance(TimeDelta::minutes(minute_count));
        app.get("/sources/AAPL").await;
        request_counts.push(app.count_upstream_requests(EDGAR_PATH).await);
    }

    assert_eq!(request_counts, [1, 1, 2]);
}

#[tokio::test]
async fn a_code_map_is_downloaded_once_a_day() {
    let app = start_filings_app().await;

    let mut request_counts = Vec::new();
    for hour_count in [23, 1] {
        app.clock.advance(TimeDelta::hours(hour_count));
        app.run_job("refresh_code_maps").await;
        request_counts.push(app.count_upstream_requests(SEC_CODE_MAP_PATH).await);
    }

    assert_eq!(request_counts, [1, 2]);
}

#[tokio::test]
async fn a_partial_download_keeps_the_stored_code_map() {
    let app = start_filings_app().await;
    app.override_path(SEC_CODE_MAP_PATH, build_sec_code_map_response(&["MSFT"]))
        .await;
    app.clock.advance(TimeDelta::days(1));

    app.jobs.run_job("refresh_code_maps").await.unwrap_err();

    assert!(list_titles(&app.get("/sources/AAPL").await).contains(&"Apple: earnings (8-K)"));
}

#[tokio::test]
async fn one_failing_registry_does_not_block_the_code_map_of_the_other() {
    let app = start_app_without_code_maps().await;
    app.override_path(SEC_CODE_MAP_PATH, ResponseTemplate::new(500))
        .await;

    app.jobs.run_job("refresh_code_maps").await.unwrap_err();

    assert_eq!(
        app.get("/sources/005930").await.body["sources"][0]["outlet"],
        "DART"
    );
}
