use std::time::Duration;

use chrono::TimeDelta;
use reqwest::StatusCode;
use serde_json::{Value, json};
use stock_advisor_server::domain::asset::Market;
use wiremock::ResponseTemplate;

use crate::support::app::{TestApp, wait_until};
use crate::support::json::{assert_fields, list_field};
use crate::support::market_mock::{
    MockAsset, MockMarket, NAVER_US_CHART_PATH, build_hanging_response, start_with_assets,
    start_with_market,
};

const LOSERS_PATH: &str = "/movers?market=NASDAQ&dir=losers";
const GAINERS_PATH: &str = "/movers?market=NASDAQ&dir=gainers";

fn build_stock(symbol: &str, change_pct: f64, naver_fields: Value) -> MockAsset {
    MockAsset {
        naver_fields,
        ..MockAsset::with_change(symbol, Market::Nasdaq, change_pct)
    }
}

async fn start_with_stocks(stocks: impl IntoIterator<Item = MockAsset>) -> (TestApp, MockMarket) {
    start_with_assets(&TestApp::builder().await, stocks).await
}

async fn list_symbols(app: &TestApp, path: &str) -> Vec<Value> {
    list_field(&app.get(path).await.body["movers"], "symbol")
}

fn build_empty_ranking() -> ResponseTemplate {
    ResponseTemplate::new(200).set_body_json(json!({"stocks": [], "totalCount": 0}))
}

#[tokio::test]
async fn losers_are_the_twenty_largest_falls_in_ascending_order() {
    let (app, _market) = start_with_stocks(
        (1..=25).map(|size| build_stock(&format!("L{size}"), -f64::from(size), json!({}))),
    )
    .await;

    let expected_symbols: Vec<_> = (6..=25).rev().map(|size| format!("L{size}")).collect();
    assert_eq!(list_symbols(&app, LOSERS_PATH).await, expected_symbols);
}

#[tokio::test]
async fn ties_go_by_traded_value() {
    let (app, _market) = start_with_stocks([
        build_stock("THIN", 9.0, json!({"accumulatedTradingValueRaw": "10"})),
        build_stock("BUSY", 9.0, json!({"accumulatedTradingValueRaw": "500"})),
    ])
    .await;

    assert_eq!(
        list_symbols(&app, GAINERS_PATH).await,
        ["BUSY", "THIN", "AAPL"]
    );
}

#[tokio::test]
async fn funds_rights_halts_and_invalid_prices_are_left_out() {
    let (app, _market) = start_with_stocks([
        build_stock("FUND", 9.0, json!({"stockEndType": "etf"})),
        build_stock(
            "RGHT",
            9.0,
            json!({"stockNameEng": "Example Acquisition Rights"}),
        ),
        build_stock("HALT", 9.0, json!({"tradeStopType": {"name": "HALTED"}})),
        build_stock("ZERO", 9.0, json!({"closePrice": "0.00"})),
        build_stock("BASE", 9.0, json!({"compareToPreviousClosePrice": "109"})),
    ])
    .await;

    assert_eq!(list_symbols(&app, GAINERS_PATH).await, ["AAPL"]);
}

#[tokio::test]
async fn further_pages_are_read_when_funds_fill_the_first() {
    let funds = (0..100)
        .map(|index| build_stock(&format!("F{index}"), -9.0, json!({"stockEndType": "etf"})));
    let (app, _market) =
        start_with_stocks(funds.chain([build_stock("LAST", -1.0, json!({}))])).await;

    assert_eq!(list_symbols(&app, LOSERS_PATH).await, ["LAST"]);
}

#[tokio::test]
async fn amex_lists_split_its_whole_directory_by_sign() {
    let (app, _market) = start_with_stocks([
        MockAsset::with_change("DOWN", Market::Amex, -3.0),
        MockAsset::with_change("FLAT", Market::Amex, 0.0),
    ])
    .await;

    assert_eq!(
        list_symbols(&app, "/movers?market=AMEX&dir=gainers").await,
        ["IMO"]
    );
    assert_eq!(
        list_symbols(&app, "/movers?market=AMEX&dir=losers").await,
        ["DOWN"]
    );
}

#[tokio::test]
async fn list_does_not_wait_for_candles() {
    let (app, market) = start_with_market().await;
    let hang = build_hanging_response();
    let _hang = market.override_routes(NAVER_US_CHART_PATH, hang).await;

    let response = tokio::time::timeout(Duration::from_secs(10), app.get(GAINERS_PATH))
        .await
        .unwrap();

    assert_fields(
        &response.body["movers"][0],
        json!({"changePct": 2, "zScore": null}),
    );
}

#[tokio::test]
async fn warming_job_leads_to_z_scores_without_a_further_ranking_call() {
    let (app, _market) = start_with_market().await;

    app.run_job("warm_movers").await;

    wait_until(async || {
        app.clock.advance(TimeDelta::seconds(3));
        app.get(GAINERS_PATH).await.body["movers"][0]["zScore"].is_number()
    })
    .await;
    assert_eq!(
        app.count_upstream_requests("/stock/exchange/NASDAQ/up")
            .await,
        1
    );
}

#[tokio::test]
async fn last_session_stays_when_the_ranking_is_cleared_before_the_open() {
    let (app, market) = start_with_market().await;
    app.get(GAINERS_PATH).await;

    let _ranking = market.override_routes("/up$", build_empty_ranking()).await;
    app.clock.set_time("2027-01-11T08:00:00-05:00");

    assert_fields(
        &app.get(GAINERS_PATH).await.body["movers"][0],
        json!({"symbol": "AAPL", "tradingDate": "2027-01-08", "isStale": false}),
    );
}

#[tokio::test]
async fn empty_ranking_of_a_new_session_replaces_the_old_list() {
    let (app, market) = start_with_market().await;
    app.get(GAINERS_PATH).await;

    let _ranking = market.override_routes("/up$", build_empty_ranking()).await;
    app.clock.set_time("2027-01-11T12:00:00-05:00");

    assert_eq!(app.get(GAINERS_PATH).await.body["movers"], json!([]));
}

#[tokio::test]
async fn stored_list_is_stale_during_an_outage() {
    let (app, market) = start_with_market().await;
    app.get(GAINERS_PATH).await;

    let _failure = market.fail_routes("").await;
    app.clock.advance(TimeDelta::hours(1));

    let body = app.get(GAINERS_PATH).await.body;
    assert_eq!(
        (&body["isStale"], &body["movers"][0]["symbol"]),
        (&json!(true), &json!("AAPL"))
    );
}

#[tokio::test]
async fn stock_listed_since_the_last_refresh_has_a_quote() {
    let (app, market) = start_with_market().await;
    market.add_assets([build_stock("IPO", 30.0, json!({}))]);
    let _failure = market.fail_routes("autoComplete").await;

    app.get(GAINERS_PATH).await;

    assert_eq!(app.get("/quote/IPO").await.body["price"], 130.0);
}

#[tokio::test]
async fn invalid_parameters_get_400_with_their_name() {
    let app = TestApp::start().await;

    for (query, name) in [
        ("market=CRYPTO&dir=losers", "market"),
        ("market=LSE&dir=losers", "market"),
        ("market=NYSE&dir=up", "dir"),
        ("market=NYSE", "dir"),
    ] {
        let response = app.get(&format!("/movers?{query}")).await;

        assert_eq!(response.status, StatusCode::BAD_REQUEST);
        assert!(
            response.body["message"]
                .as_str()
                .unwrap()
                .contains(&format!("parameter {name}")),
            "{query}"
        );
    }
}
