use chrono::TimeDelta;
use reqwest::StatusCode;
use serde_json::json;
use stock_advisor_server::domain::asset::Market;

use crate::support::app::{TestApp, wait_until};
use crate::support::json::list_field;
use crate::support::market_mock::{
    MockAsset, MockMarket, NAVER_QUOTE_PATH, start_with_assets, start_with_market,
};

fn build_symbols(count: usize) -> Vec<String> {
    (0..count).map(|index| format!("S{index}")).collect()
}

/// Returns the path that asks for all fifty stocks.
async fn start_with_fifty_stocks() -> (TestApp, MockMarket, String) {
    let symbols = build_symbols(50);
    let stocks = symbols
        .iter()
        .map(|symbol| MockAsset::with_change(symbol, Market::Nasdaq, 1.0));
    let (app, market) = start_with_assets(&TestApp::builder().await, stocks).await;
    (
        app,
        market,
        format!("/quotes?symbols={}", symbols.join(",")),
    )
}

#[tokio::test]
async fn fifty_symbols_share_one_upstream_call() {
    let (app, _market, path) = start_with_fifty_stocks().await;

    let body = app.get(&path).await.body;

    assert_eq!(list_field(&body["quotes"], "symbol"), build_symbols(50));
    assert_eq!(app.count_upstream_requests(NAVER_QUOTE_PATH).await, 1);
}

#[tokio::test]
async fn one_delisted_stock_is_marked_while_the_other_forty_nine_update() {
    let (app, market, path) = start_with_fifty_stocks().await;
    app.get(&path).await;
    market.update_asset("S0", |asset| {
        (asset.closes, asset.is_in_directory) = (Vec::new(), false)
    });
    app.clock.set_time("2027-01-11T22:00:00Z");
    app.run_job("refresh_directory").await;

    let quotes = app.get(&path).await.body["quotes"].take();

    assert_eq!(quotes[0]["status"], "delisted");
    assert_eq!(list_field(&quotes, "tradingDate")[1..], ["2027-01-11"; 49]);
}

#[tokio::test]
async fn bad_symbols_fail_alone() {
    let (app, market) = start_with_market().await;
    let _failure = market.fail_routes("^/v1/ticker").await;

    let body = app
        .get("/quotes?symbols=AAPL,a!b,ZZZZ,BTC-KRW,005930")
        .await
        .body;

    assert_eq!(list_field(&body["quotes"], "symbol"), ["AAPL", "005930"]);
    assert_eq!(
        body["failures"],
        json!([
            {"symbol": "a!b", "code": "invalid_request"},
            {"symbol": "ZZZZ", "code": "symbol_not_found"},
            {"symbol": "BTC-KRW", "code": "upstream_unavailable"},
        ])
    );
}

#[tokio::test]
async fn spellings_of_one_symbol_give_one_quote() {
    let (app, _market) = start_with_market().await;

    assert_eq!(
        list_field(
            &app.get("/quotes?symbols=BRK.B,brk-b").await.body["quotes"],
            "symbol"
        ),
        ["BRK-B"]
    );
}

#[tokio::test]
async fn sparkline_appears_after_the_background_fetch() {
    let (app, _market) = start_with_market().await;
    let has_sparkline =
        async || app.get("/quotes?symbols=AAPL").await.body["quotes"][0]["recentCloses"].is_array();

    assert!(!has_sparkline().await);
    wait_until(has_sparkline).await;
}

#[tokio::test]
async fn quotes_are_stale_during_an_outage() {
    let (app, market) = start_with_market().await;
    app.get("/quotes?symbols=AAPL,BTC-KRW").await;

    let _failure = market.fail_routes("").await;
    app.clock.advance(TimeDelta::hours(1));

    assert_eq!(
        list_field(
            &app.get("/quotes?symbols=AAPL,BTC-KRW").await.body["quotes"],
            "isStale"
        ),
        [true, true]
    );
}

#[tokio::test]
async fn watchlist_response_is_not_cacheable() {
    let (app, _market) = start_with_market().await;

    assert_eq!(
        app.get("/quotes?symbols=AAPL").await.headers["cache-control"],
        "private, no-store"
    );
}

#[tokio::test]
async fn zero_or_fifty_one_symbols_get_400_without_an_upstream_call() {
    let app = TestApp::start().await;

    for count in [0, 51] {
        let response = app
            .get(&format!(
                "/quotes?symbols={}",
                build_symbols(count).join(",")
            ))
            .await;

        assert_eq!(response.status, StatusCode::BAD_REQUEST, "{count} symbols");
    }
    assert_eq!(app.count_upstream_requests("/").await, 0);
}
