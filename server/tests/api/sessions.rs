//! Quotes across the open, the close, halts and delistings.

use chrono::TimeDelta;
use reqwest::StatusCode;
use serde_json::json;
use stock_advisor_server::domain::asset::Market;

use crate::support::app::TestApp;
use crate::support::json::{assert_fields, list_field};
use crate::support::market_mock::{
    MockAsset, MockMarket, build_closes, start_with_assets, start_with_market,
};

const KRX_MORNING: &str = "2027-01-08T11:00:00+09:00";
const KRX_NIGHT: &str = "2027-01-08T21:00:00+09:00";
const KRX_PRE_OPEN: &str = "2027-01-11T08:40:00+09:00";

async fn start_at(time: &str) -> (TestApp, MockMarket) {
    start_with_assets(&TestApp::builder().await.with_time(time), []).await
}

fn reset_change_before_open(asset: &mut MockAsset) {
    asset.naver_fields = json!({"marketStatus": "PREOPEN", "compareToPreviousClosePrice": "0", "localTradedAt": KRX_PRE_OPEN});
}

fn halt_for_ten_sessions(asset: &mut MockAsset) {
    asset.closes = build_closes(100, &[99.0; 11]);
    asset.missing_candle_count = 10;
    asset.naver_fields = json!({"tradeStopType": {"name": "HALTED"}});
}

async fn delist_asset(app: &TestApp, market: &MockMarket, symbol: &str) {
    market.update_asset(symbol, |asset| {
        (asset.closes, asset.is_in_directory) = (Vec::new(), false)
    });
    app.clock.advance(TimeDelta::days(4));
    app.run_job("refresh_directory").await;
}

#[tokio::test]
async fn close_replaces_a_price_fetched_during_the_session() {
    let (app, market) = start_at(KRX_MORNING).await;
    assert_fields(
        &app.get("/quote/005930").await.body,
        json!({"price": 102, "session": "open"}),
    );

    market.update_asset("005930", |asset| {
        asset.closes = build_closes(300, &[100.0, 95.0])
    });
    app.clock.set_time(KRX_NIGHT);

    assert_fields(
        &app.get("/quote/005930").await.body,
        json!({"price": 95, "session": "closed"}),
    );
    assert_eq!(
        list_field(&app.get("/candles/005930").await.body["candles"], "close").pop(),
        Some(json!(95.0))
    );
}

#[tokio::test]
async fn stale_intraday_price_is_not_presented_as_the_close() {
    let (app, market) = start_at(KRX_MORNING).await;
    app.get("/quote/005930").await;

    let _failure = market.fail_routes("").await;
    app.clock.set_time(KRX_NIGHT);

    assert_fields(
        &app.get("/quote/005930").await.body,
        json!({"session": "open", "asOf": "2027-01-08T02:00:00Z", "isStale": true}),
    );
}

#[tokio::test]
async fn after_market_quote_is_open() {
    let time = "2027-01-08T17:00:00+09:00";
    let (app, market) = start_at(time).await;
    market.update_asset("005930", |asset| asset.naver_fields = json!({"marketStatus": "OPEN", "marketSessionType": "afterMarket", "localTradedAt": time}));

    assert_fields(
        &app.get("/quote/005930").await.body,
        json!({"session": "open", "isAfterMarket": true, "nextOpenAt": null}),
    );
}

#[tokio::test]
async fn change_reset_before_the_open_comes_from_the_candles() {
    let (app, market) = start_at(KRX_PRE_OPEN).await;
    market.update_asset("005930", reset_change_before_open);

    let quote = app.get("/quote/005930").await.body;

    assert_fields(
        &quote,
        json!({"changePct": 2, "tradingDate": "2027-01-08", "status": "active", "session": "closed"}),
    );
}

#[tokio::test]
async fn change_reset_before_the_open_prefers_the_stored_quote() {
    let (app, market) = start_at(KRX_NIGHT).await;
    // The official previous close differs from the candle, which includes the after-market.
    market.update_asset("005930", |asset| {
        asset.naver_fields = json!({"compareToPreviousClosePrice": "3"})
    });
    app.get("/quote/005930").await;

    market.update_asset("005930", reset_change_before_open);
    app.clock.set_time(KRX_PRE_OPEN);

    assert_eq!(app.get("/quote/005930").await.body["prevClose"], 99.0);
}

#[tokio::test]
async fn halted_stock_has_its_last_close_with_that_date() {
    let (app, market) = start_with_market().await;
    market.update_asset("AAPL", halt_for_ten_sessions);

    let quote = app.get("/quote/AAPL").await.body;

    assert_fields(
        &quote,
        json!({"status": "halted", "session": "closed", "price": 99, "tradingDate": "2026-12-23", "changePct": null}),
    );
}

#[tokio::test]
async fn halted_stock_has_the_candles_that_exist() {
    let (app, market) = start_with_market().await;
    market.update_asset("AAPL", halt_for_ten_sessions);

    assert_eq!(
        list_field(&app.get("/candles/AAPL").await.body["candles"], "date").pop(),
        Some(json!("2026-12-23"))
    );
}

#[tokio::test]
async fn stock_without_a_quote_or_listing_is_delisted_and_keeps_its_prices() {
    let (app, market) = start_with_assets(
        &TestApp::builder().await,
        [MockAsset::with_change("GONE", Market::Nasdaq, 5.0)],
    )
    .await;
    app.get("/quote/GONE").await;

    delist_asset(&app, &market, "GONE").await;

    assert_fields(
        &app.get("/quote/GONE").await.body,
        json!({"status": "delisted", "session": "closed", "price": 105, "isStale": false}),
    );
    assert_eq!(
        list_field(&app.get("/candles/GONE").await.body["candles"], "close").len(),
        72
    );
}

#[tokio::test]
async fn delisted_coin_does_not_fail_the_other_coins_of_its_batch() {
    let (app, market) = start_with_assets(
        &TestApp::builder().await,
        [MockAsset::with_change("GONE-KRW", Market::Crypto, 5.0)],
    )
    .await;
    app.get("/quote/GONE-KRW").await;

    delist_asset(&app, &market, "GONE-KRW").await;

    assert_eq!(
        list_field(
            &app.get("/quotes?symbols=GONE-KRW,BTC-KRW").await.body["quotes"],
            "status"
        ),
        ["delisted", "active"]
    );
}

#[tokio::test]
async fn removed_stock_is_stale_and_not_delisted_while_the_providers_fail() {
    let (app, market) = start_with_assets(
        &TestApp::builder().await,
        [MockAsset::with_change("GONE", Market::Nasdaq, 5.0)],
    )
    .await;
    app.get("/quote/GONE").await;
    delist_asset(&app, &market, "GONE").await;

    let _failure = market.fail_routes("").await;

    assert_fields(
        &app.get("/quote/GONE").await.body,
        json!({"status": "active", "isStale": true}),
    );
}

#[tokio::test]
async fn listed_stock_without_a_quote_is_stale() {
    let (app, market) = start_with_market().await;
    app.get("/quote/AAPL").await;

    market.update_asset("AAPL", |asset| asset.closes.clear());
    app.clock.advance(TimeDelta::hours(1));

    assert_fields(
        &app.get("/quote/AAPL").await.body,
        json!({"status": "active", "price": 102, "isStale": true}),
    );
}

#[tokio::test]
async fn listed_stock_without_a_quote_or_stored_copy_gets_503() {
    let (app, market) = start_with_market().await;
    market.update_asset("AAPL", |asset| asset.closes.clear());

    assert_eq!(
        app.get("/quote/AAPL").await.status,
        StatusCode::SERVICE_UNAVAILABLE
    );
}
