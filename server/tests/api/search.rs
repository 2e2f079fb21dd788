//! `/search` over the directory, and its use of the providers' autocomplete.

use reqwest::StatusCode;
use serde_json::{Value, json};
use stock_advisor_server::domain::asset::Market;
use wiremock::ResponseTemplate;

use crate::support::app::{ApiResponse, TestApp, wait_until};
use crate::support::market_mock::{
    MockAsset, MockMarket, build_hanging_response, start_with_assets,
};

const AUTOCOMPLETE_PATH: &str = "/front-api/search/autoComplete";
const YAHOO_SEARCH_PATH: &str = "/v1/finance/search";

/// Starts a second replica on the refreshed directory, since a replica indexes it before it listens.
async fn start_indexed_app(assets: impl IntoIterator<Item = MockAsset>) -> (TestApp, MockMarket) {
    let builder = TestApp::builder().await;
    let (_, market) = start_with_assets(&builder, assets).await;
    (builder.start().await, market)
}

fn build_unlisted_etf(symbol: &str) -> MockAsset {
    MockAsset {
        is_in_directory: false,
        ..MockAsset::new(symbol, "Example ETF", "예시 ETF", Market::Nasdaq)
    }
}

fn list_symbols(assets: &Value) -> Vec<&str> {
    let assets = assets.as_array().unwrap().iter();
    assets
        .map(|asset| asset["symbol"].as_str().unwrap())
        .collect()
}

fn list_matches(response: &ApiResponse) -> Vec<&str> {
    assert_eq!(response.status, StatusCode::OK, "{}", response.body);
    list_symbols(&response.body["assets"])
}

#[tokio::test]
async fn krx_code_has_the_market_of_the_directory() {
    let (app, _) = start_indexed_app([]).await;

    let response = app.get("/search?q=247540.KS").await;

    let expected = json!({
        "symbol": "247540",
        "name": "EcoPro BM",
        "nameKo": "에코프로비엠",
        "market": "KOSDAQ",
        "currency": "KRW",
    });
    assert_eq!(
        response.body,
        json!({"assets": [expected], "suggestions": []})
    );
}

#[tokio::test]
async fn partly_composed_korean_name_matches() {
    let (app, _) = start_indexed_app([]).await;

    assert_eq!(list_matches(&app.get("/search?q=삼ㅅ").await), ["005930"]);
}

#[tokio::test]
async fn language_orders_the_pairs_of_a_coin() {
    let (app, _) = start_indexed_app([]).await;

    let english = app.get("/search?q=bitcoin").await;
    let korean = app.get("/search?q=bitcoin&language=ko").await;

    assert_eq!(list_matches(&english), ["BTC-USD", "BTC-KRW"]);
    assert_eq!(list_matches(&korean), ["BTC-KRW", "BTC-USD"]);
}

#[tokio::test]
async fn misspelled_name_gets_suggestions() {
    let (app, _) = start_indexed_app([]).await;

    let response = app.get("/search?q=berkshier").await;

    assert!(list_matches(&response).is_empty());
    assert_eq!(list_symbols(&response.body["suggestions"]), ["BRK-B"]);
}

#[tokio::test]
async fn refreshed_directory_becomes_searchable_without_a_restart() {
    let (app, _) = start_with_assets(&TestApp::builder().await, []).await;

    wait_until(async || app.get("/search?q=imperial").await.body["assets"][0]["symbol"] == "IMO")
        .await;
}

#[tokio::test]
async fn invalid_parameter_is_named() {
    let app = TestApp::start().await;

    for (query, expected) in [
        (String::new(), "missing parameter q"),
        ("q=%20".into(), "invalid parameter q: blank"),
        (format!("q={}", "가".repeat(101)), "q: 101 characters"),
        ("q=a&language=fr".into(), "language: unknown variant `fr`"),
    ] {
        let response = app.get(&format!("/search?{query}")).await;

        assert_eq!(response.status, StatusCode::BAD_REQUEST);
        let message = response.body["message"].as_str().unwrap();
        assert!(message.contains(expected), "{message}");
    }
}

#[tokio::test]
async fn good_directory_answer_calls_no_provider() {
    let (app, _) = start_indexed_app([]).await;

    for query in ["a", "aapl", "apple", "berkshi", "삼성", "전자"] {
        assert!(!list_matches(&app.get(&format!("/search?q={query}")).await).is_empty());
    }

    assert_eq!(app.count_upstream_requests(AUTOCOMPLETE_PATH).await, 0);
}

#[tokio::test]
async fn asset_outside_the_directory_is_found_by_autocomplete() {
    let (app, _) = start_indexed_app([build_unlisted_etf("QQQ")]).await;

    assert_eq!(list_matches(&app.get("/search?q=QQQ").await), ["QQQ"]);
}

#[tokio::test]
async fn asset_found_by_autocomplete_is_quotable_without_another_lookup() {
    let (app, _) = start_indexed_app([build_unlisted_etf("QQQ")]).await;
    app.get("/search?q=QQQ").await;

    let response = app.get("/quote/QQQ").await;

    assert_eq!(response.body["price"], 102.0);
    assert_eq!(app.count_upstream_requests(AUTOCOMPLETE_PATH).await, 1);
}

#[tokio::test]
async fn ticker_that_starts_a_large_name_is_found_by_a_later_search() {
    let (app, _) = start_indexed_app([build_unlisted_etf("BERK")]).await;

    assert_eq!(list_matches(&app.get("/search?q=BERK").await), ["BRK-B"]);

    wait_until(async || list_matches(&app.get("/search?q=BERK").await) == ["BERK", "BRK-B"]).await;
}

#[tokio::test]
async fn provider_result_that_does_not_match_the_text_is_a_suggestion() {
    let (app, market) = start_indexed_app([]).await;
    let item = json!({"code": "AAPL", "name": "애플", "typeCode": "NASDAQ"});
    let reply = ResponseTemplate::new(200).set_body_json(json!({"result": {"items": [item]}}));
    let _guard = market.override_routes(AUTOCOMPLETE_PATH, reply).await;

    let response = app.get("/search?q=아이폰").await;

    assert_eq!(list_symbols(&response.body["suggestions"]), ["AAPL"]);
}

#[tokio::test]
async fn yahoo_is_asked_when_naver_fails() {
    let (app, market) = start_indexed_app([build_unlisted_etf("QQQ")]).await;
    market.enable_yahoo();
    let _guard = market.fail_routes(AUTOCOMPLETE_PATH).await;

    assert_eq!(list_matches(&app.get("/search?q=QQQ").await), ["QQQ"]);
}

#[tokio::test]
async fn query_that_a_working_provider_does_not_know_has_no_results() {
    let (app, _) = start_indexed_app([]).await;

    let response = app.get("/search?q=zzzzzz").await;

    assert_eq!(response.body, json!({"assets": [], "suggestions": []}));
}

#[tokio::test]
async fn provider_outage_is_not_reported_as_no_results() {
    let (app, market) = start_indexed_app([]).await;
    let _guard = market.fail_routes(AUTOCOMPLETE_PATH).await;

    let response = app.get("/search?q=QQQ").await;

    assert_eq!(response.status, StatusCode::SERVICE_UNAVAILABLE);
}

#[tokio::test]
async fn empty_directory_is_not_reported_as_no_results() {
    let app = TestApp::start().await;

    let response = app.get("/search?q=ㅅ").await;

    assert_eq!(response.status, StatusCode::SERVICE_UNAVAILABLE);
}

#[tokio::test]
async fn hanging_provider_leaves_the_directory_answer_uncached() {
    let (app, market) = start_indexed_app([]).await;
    let hang = build_hanging_response();
    let _guard = market.override_routes(AUTOCOMPLETE_PATH, hang).await;

    let response = app.get("/search?q=hathaway").await;

    assert_eq!(list_matches(&response), ["BRK-B"]);
    assert_eq!(response.headers["cache-control"], "public, max-age=0");
    assert_eq!(app.count_upstream_requests(YAHOO_SEARCH_PATH).await, 0);
}

#[tokio::test]
async fn spellings_of_one_query_share_a_lookup() {
    let (app, _) = start_indexed_app([]).await;

    for query in ["zzzzzz", "ZZZZZZ", "zzz%20zzz"] {
        app.get(&format!("/search?q={query}")).await;
    }

    assert_eq!(app.count_upstream_requests(AUTOCOMPLETE_PATH).await, 1);
}

#[tokio::test]
async fn burst_of_unknown_queries_is_answered_with_few_lookups() {
    let (app, _) = start_indexed_app([]).await;
    let paths: Vec<_> = (0..100)
        .map(|index| format!("/search?q=zz{index}"))
        .collect();

    let responses = futures_util::future::join_all(paths.iter().map(|path| app.get(path))).await;

    assert!(
        responses
            .iter()
            .all(|response| list_matches(response).is_empty())
    );
    assert!(app.count_upstream_requests(AUTOCOMPLETE_PATH).await < 40);
}

#[tokio::test]
async fn korean_stock_becomes_searchable_by_its_yahoo_name() {
    let stock = MockAsset::new("123450", "unused", "예시전자", Market::Kosdaq);
    let (app, market) = start_indexed_app([stock]).await;
    let meta = json!({
        "symbol": "123450.KQ",
        "longName": "Yesi Electronics Co., Ltd.",
        "currency": "KRW",
        "exchangeTimezoneName": "Asia/Seoul",
    });
    let chart = json!({"meta": meta, "indicators": {"quote": [{}]}});
    let body = json!({"spark": {"result": [{"response": [chart]}]}});
    let reply = ResponseTemplate::new(200).set_body_json(body);
    let _guard = market.override_routes("/v7/finance/spark", reply).await;

    app.run_job("fetch_english_names").await;

    wait_until(async || list_matches(&app.get("/search?q=yesi").await) == ["123450"]).await;
}
