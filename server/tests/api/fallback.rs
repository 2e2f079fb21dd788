//! Yahoo as the second provider.

use std::time::Duration;

use serde_json::json;
use stock_advisor_server::configuration::Timeouts;
use stock_advisor_server::domain::asset::Market;

use crate::support::app::{GENEROUS_TIMEOUTS, TestApp};
use crate::support::json::{assert_fields, list_field};
use crate::support::market_mock::{
    MockAsset, MockMarket, NAVER_PATH_PATTERN, NAVER_QUOTE_PATH, NAVER_US_CHART_PATH,
    YAHOO_PRICE_OFFSET, build_closes, build_hanging_response, start_with_assets, start_with_market,
};

const YAHOO_PRICE: f64 = 102.0 + YAHOO_PRICE_OFFSET;

async fn start_with_yahoo() -> (TestApp, MockMarket) {
    let (app, market) = start_with_market().await;
    market.enable_yahoo();
    (app, market)
}

async fn are_all_candles_from_yahoo(app: &TestApp) -> bool {
    let closes = list_field(&app.get("/candles/AAPL").await.body["candles"], "close");
    closes.len() > 200
        && closes
            .iter()
            .all(|close| close.as_f64().unwrap().fract() == YAHOO_PRICE_OFFSET)
}

#[tokio::test]
async fn yahoo_is_not_called_while_naver_works() {
    let (app, _market) = start_with_yahoo().await;

    assert_fields(
        &app.get("/quote/005930").await.body,
        json!({"price": 102, "delayedMin": 0}),
    );
    assert_eq!(
        app.count_upstream_requests("/v7/").await + app.count_upstream_requests("/v8/").await,
        0
    );
}

#[tokio::test]
async fn fallback_quote_has_the_delay_of_yahoo() {
    let (app, market) = start_with_yahoo().await;
    let _failure = market.fail_routes(NAVER_PATH_PATTERN).await;

    assert_fields(
        &app.get("/quote/005930").await.body,
        json!({"price": YAHOO_PRICE, "delayedMin": 20, "isStale": false}),
    );
}

#[tokio::test]
async fn yahoo_answers_when_naver_hangs() {
    let timeouts = Timeouts {
        upstream_call: Duration::from_secs(2),
        ..GENEROUS_TIMEOUTS
    };
    let (app, market) =
        start_with_assets(&TestApp::builder().await.with_timeouts(timeouts), []).await;
    market.enable_yahoo();
    let _hang = market
        .override_routes(NAVER_QUOTE_PATH, build_hanging_response())
        .await;

    assert_eq!(app.get("/quote/005930").await.body["price"], YAHOO_PRICE);
}

#[tokio::test]
async fn only_the_symbols_that_naver_lacks_go_to_yahoo() {
    let (app, market) = start_with_yahoo().await;
    market.update_asset("AAPL", |asset| {
        asset.naver_fields = json!({"closePrice": "-"})
    });

    assert_eq!(
        list_field(
            &app.get("/quotes?symbols=AAPL,IMO").await.body["quotes"],
            "price"
        ),
        [YAHOO_PRICE, 102.0]
    );
}

#[tokio::test]
async fn stored_series_is_replaced_whole_when_the_provider_changes() {
    let (app, market) = start_with_yahoo().await;
    app.get("/candles/AAPL").await;

    let _failure = market.fail_routes(NAVER_US_CHART_PATH).await;
    app.clock.set_time("2027-01-10T12:00:00Z");

    assert!(are_all_candles_from_yahoo(&app).await);
}

#[tokio::test]
async fn outdated_naver_series_falls_back_to_yahoo() {
    let (app, market) = start_with_yahoo().await;
    market.update_asset("AAPL", |asset| {
        (asset.closes, asset.missing_candle_count) = (build_closes(300, &[103.0, 102.0]), 5)
    });

    assert!(are_all_candles_from_yahoo(&app).await);
}

#[tokio::test]
async fn bitcoin_benchmark_falls_back_to_the_dollar_pair() {
    let (app, market) = start_with_yahoo().await;
    let _failure = market.fail_routes("^/v1/candles").await;

    let benchmark = app.get("/macro").await.body["benchmarks"][2].take();

    assert_eq!(
        (&benchmark["benchmarkId"], &benchmark["closes"][59]["close"]),
        (&json!("BITCOIN"), &json!(101.0 + YAHOO_PRICE_OFFSET))
    );
}

#[tokio::test]
async fn dollar_coin_comes_from_yahoo() {
    let (app, market) = start_with_yahoo().await;
    market.add_assets([MockAsset::new(
        "ETH-USD",
        "Ethereum",
        "이더리움",
        Market::Crypto,
    )]);

    let quote = app.get("/quote/ETH-USD").await.body;

    assert_eq!(
        (&quote["price"], &quote["asset"]["currency"]),
        (&json!(YAHOO_PRICE), &json!("USD"))
    );
}

#[tokio::test]
async fn first_start_with_naver_down_has_every_input_of_a_verdict() {
    let builder = TestApp::builder().await;
    let market = MockMarket::mount(&builder).await;
    market.enable_yahoo();
    let _failure = market.fail_routes(NAVER_PATH_PATTERN).await;
    let app = builder.start().await;

    let macro_data = app.get("/macro").await.body;

    assert_eq!(app.get("/quote/AAPL").await.body["price"], YAHOO_PRICE);
    assert!(are_all_candles_from_yahoo(&app).await);
    assert_eq!(
        list_field(&macro_data["macroPoints"], "seriesId"),
        ["VIX", "US10Y", "DXY"]
    );
    assert_eq!(
        list_field(&macro_data["benchmarks"], "benchmarkId"),
        ["KOSPI", "SP500", "BITCOIN"]
    );
}

#[tokio::test]
async fn disabled_source_is_absent_from_the_status() {
    let app = TestApp::builder()
        .await
        .with_variable("UPBIT_API_URL", "")
        .start()
        .await;

    let provider_names = app.get("/status").await.body["providers"].take();

    assert_eq!(
        provider_names.as_array().unwrap()[..2],
        ["Naver", "Yahoo Finance"]
    );
}
