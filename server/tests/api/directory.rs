use chrono::TimeDelta;
use futures_util::future::join_all;
use reqwest::StatusCode;
use serde_json::json;
use stock_advisor_server::domain::asset::Market;
use wiremock::ResponseTemplate;

use crate::support::app::TestApp;
use crate::support::market_mock::{
    MockAsset, MockMarket, NASDAQ_LIST_PATH, build_stocks, start_with_assets, start_with_market,
};

const AUTOCOMPLETE_PATH: &str = "/front-api/search/autoComplete";

fn build_unlisted_fund() -> MockAsset {
    MockAsset {
        is_in_directory: false,
        ..MockAsset::with_change("QQQ", Market::Nasdaq, 1.0)
    }
}

/// Loads a quote, then withdraws it upstream: its status then tells whether the asset was removed.
async fn start_with_withdrawn_quote() -> (TestApp, MockMarket) {
    let (app, market) = start_with_assets(&TestApp::builder().await, build_stocks(10)).await;
    app.get("/quote/S0").await;
    market.update_asset("S0", |asset| {
        (asset.closes, asset.is_in_directory) = (Vec::new(), false)
    });
    app.clock.advance(TimeDelta::days(1));
    (app, market)
}

#[tokio::test]
async fn refresh_reads_every_page() {
    let (app, _market) = start_with_assets(&TestApp::builder().await, build_stocks(250)).await;

    assert_eq!(
        app.database.count_rows("assets WHERE market = 'NASDAQ'"),
        251
    );
}

#[tokio::test]
async fn refresh_is_skipped_until_its_interval_has_passed() {
    let (app, _market) = start_with_market().await;

    app.clock.advance(TimeDelta::hours(23));
    app.run_job("refresh_directory").await;

    assert_eq!(app.count_upstream_requests(NASDAQ_LIST_PATH).await, 1);
}

#[tokio::test]
async fn restarted_server_has_the_stored_directory() {
    let builder = TestApp::builder().await;
    let (_first_app, market) = start_with_assets(&builder, []).await;
    let _failure = market.fail_routes("marketValue|autoComplete").await;

    let restarted_app = builder.start().await;

    assert_eq!(
        restarted_app.get("/quote/BRK-B").await.body["asset"]["nameKo"],
        "버크셔 해서웨이"
    );
}

#[tokio::test]
async fn empty_cut_or_failed_list_delists_nothing() {
    for response in [
        ResponseTemplate::new(200).set_body_json(json!({"stocks": [], "totalCount": 0})),
        ResponseTemplate::new(200).set_body_json(json!({"stocks": [], "totalCount": 4000})),
        ResponseTemplate::new(500),
    ] {
        let (app, market) = start_with_withdrawn_quote().await;
        let _list = market.override_routes(NASDAQ_LIST_PATH, response).await;

        assert!(app.jobs.run_job("refresh_directory").await.is_err());
        assert_eq!(app.get("/quote/S0").await.body["status"], "active");
    }
}

#[tokio::test]
async fn list_that_lost_half_of_its_assets_delists_nothing() {
    let (app, market) = start_with_withdrawn_quote().await;
    for index in 1..5 {
        market.update_asset(&format!("S{index}"), |asset| asset.is_in_directory = false);
    }

    app.run_job("refresh_directory").await;

    assert_eq!(app.get("/quote/S0").await.body["status"], "active");
}

#[tokio::test]
async fn refresh_without_korean_names_keeps_the_stored_ones() {
    let (app, market) = start_with_market().await;
    market.update_asset("AAPL", |asset| asset.name_ko = asset.name.clone());
    app.clock.advance(TimeDelta::days(1));

    app.run_job("refresh_directory").await;

    assert_eq!(app.get("/quote/AAPL").await.body["asset"]["nameKo"], "애플");
}

#[tokio::test]
async fn stock_that_moves_to_kospi_keeps_its_symbol() {
    let (app, market) = start_with_assets(
        &TestApp::builder().await,
        [MockAsset::with_change("999990", Market::Kosdaq, 1.0)],
    )
    .await;
    market.update_asset("247540", |asset| asset.market = Market::Kospi);
    app.clock.advance(TimeDelta::days(1));

    app.run_job("refresh_directory").await;

    assert_eq!(
        app.database.count_rows(
            "assets WHERE symbol = '247540' AND market = 'KOSPI' AND listing = 'listed'"
        ),
        1
    );
}

#[tokio::test]
async fn fund_outside_the_lists_is_found_and_survives_a_refresh() {
    let (app, _market) =
        start_with_assets(&TestApp::builder().await, [build_unlisted_fund()]).await;
    assert_eq!(app.get("/quote/QQQ").await.body["price"], 101.0);

    app.clock.advance(TimeDelta::days(1));
    app.run_job("refresh_directory").await;

    assert_eq!(
        app.database
            .count_rows("assets WHERE symbol = 'QQQ' AND listing = 'registered'"),
        1
    );
}

#[tokio::test]
async fn unknown_symbol_gets_404_and_is_looked_up_once() {
    let (app, _market) = start_with_market().await;
    app.get("/candles/ZZZZ").await;
    app.clock.advance(TimeDelta::minutes(30));

    let response = app.get("/quote/ZZZZ").await;

    assert_eq!(
        (response.status, &response.body["code"]),
        (StatusCode::NOT_FOUND, &json!("symbol_not_found"))
    );
    assert_eq!(app.count_upstream_requests(AUTOCOMPLETE_PATH).await, 1);
}

#[tokio::test]
async fn unknown_symbol_gets_503_while_no_provider_works() {
    let (app, market) = start_with_market().await;
    let _failure = market.fail_routes("").await;

    for path in ["/quote/ZZZZ", "/quote/ZZZZ-KRW"] {
        assert_eq!(
            app.get(path).await.status,
            StatusCode::SERVICE_UNAVAILABLE,
            "{path}"
        );
    }
}

#[tokio::test]
async fn random_symbols_cannot_use_up_the_upstream_allowance() {
    let (app, _market) = start_with_market().await;
    let paths: Vec<_> = (0..200).map(|index| format!("/quote/Z{index}")).collect();

    join_all(paths.iter().map(|path| app.get(path))).await;

    assert!(app.count_upstream_requests(AUTOCOMPLETE_PATH).await < 50);
    assert_eq!(app.get("/quote/AAPL").await.status, StatusCode::OK);
}
