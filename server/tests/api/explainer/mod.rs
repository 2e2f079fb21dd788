//! Sources and summaries.

mod filings;
mod sources;
mod summary;
mod summary_cache;

use reqwest::StatusCode;
use serde_json::json;
use stock_advisor_server::domain::asset::Market;

use crate::support::app::{ApiResponse, TestApp, TestAppBuilder};
use crate::support::explainer_mock::*;
use crate::support::market_mock::{MockAsset, MockMarket, build_closes, start_with_assets};

/// Friday, 11:00 in New York.
const SESSION_TIME: &str = "2027-01-08T16:00:00Z";
const SUMMARY: &str = "Apple rose after its results beat estimates [1].";

/// Apple is up 1% and has one headline and one filing. Samsung has one filing and no news.
async fn start_app_with_market(builder: &TestAppBuilder) -> (TestApp, MockMarket) {
    builder.clock.set_time(SESSION_TIME);
    let preferred_share = MockAsset::new("005935", "삼성전자우", "삼성전자우", Market::Kospi);
    let (app, market) = start_with_assets(builder, [preferred_share]).await;
    set_apple_change(&market, 1.0);
    for (request_path, response) in [
        (
            GOOGLE_PATH,
            build_rss_response(&["Apple beats estimates - Sample Wire"]),
        ),
        (YAHOO_PATH, build_rss_response(&[])),
        (EDGAR_PATH, build_edgar_response(&["2.02"])),
        (
            DART_PATH,
            build_rss_response(&["(유가)삼성전자 - 주요사항보고서(자기주식취득결정)"]),
        ),
        (
            SEC_CODE_MAP_PATH,
            build_sec_code_map_response(&["AAPL", "MSFT", "KO"]),
        ),
        (
            DART_CODE_MAP_PATH,
            build_dart_code_map_response("005930", "00000007"),
        ),
        (MODEL_PATH, build_completion_response(SUMMARY)),
    ] {
        mock_path(&app.upstream, request_path, response).await;
    }
    (app, market)
}

async fn start_app(builder: &TestAppBuilder) -> TestApp {
    start_app_with_market(builder).await.0
}

async fn start_model_app() -> TestApp {
    start_app(&TestApp::builder().await.with_model()).await
}

fn set_apple_change(market: &MockMarket, change_pct: f64) {
    market.update_asset("AAPL", |asset| {
        asset.closes = build_closes(70, &[100.0, 100.0 + change_pct])
    });
}

async fn explain_apple(app: &TestApp) -> ApiResponse {
    app.client
        .post_explain(json!({"symbol": "AAPL", "level": "beginner"}))
        .await
}

#[track_caller]
fn assert_summary_unavailable(response: &ApiResponse) {
    assert_eq!(
        (response.status, &response.body["code"]),
        (
            StatusCode::SERVICE_UNAVAILABLE,
            &json!("summary_unavailable")
        )
    );
}

fn list_titles(response: &ApiResponse) -> Vec<&str> {
    let sources = response.body["sources"].as_array().unwrap();
    sources
        .iter()
        .map(|source| source["title"].as_str().unwrap())
        .collect()
}

/// Reads a parameter of the first upstream request to `request_path`.
async fn get_query_parameter(app: &TestApp, request_path: &str, name: &str) -> String {
    let requests = app.list_upstream_requests(request_path).await;
    requests[0]
        .url
        .query_pairs()
        .find(|(key, _)| key == name)
        .unwrap()
        .1
        .into_owned()
}
