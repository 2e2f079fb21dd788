use chrono::TimeDelta;
use futures_util::future::join_all;
use reqwest::StatusCode;
use serde_json::json;
use stock_advisor_server::domain::asset::Market;

use crate::support::app::TestApp;
use crate::support::json::assert_fields;
use crate::support::market_mock::{
    MockAsset, NAVER_US_CHART_PATH, build_closes, start_with_assets, start_with_market,
};

const US_STOCK_QUOTE_PATH: &str = "/api/realtime/worldstock/stock/";

#[tokio::test]
async fn closed_quote_has_its_change_session_and_next_open() {
    let (app, _market) = start_with_market().await;

    let quote = app.get("/quote/AAPL").await.body;

    assert_fields(
        &quote,
        json!({
            "asset": {"symbol": "AAPL", "name": "Apple", "nameKo": "애플", "market": "NASDAQ", "currency": "USD"},
            "price": 102, "prevClose": 100, "changePct": 2, "asOf": "2027-01-08T21:00:00Z", "tradingDate": "2027-01-08",
            "session": "closed", "status": "active", "nextOpenAt": "2027-01-11T14:30:00Z", "isStale": false,
        }),
    );
}

#[tokio::test]
async fn z_score_uses_only_the_changes_before_the_trading_date() {
    let (app, _market) = start_with_market().await;
    // Thirty changes each of +1% and of -100/101%.
    let std_dev_pct = (1.0 + 100.0 / 101.0) / 2.0 * (60.0_f64 / 59.0).sqrt();

    let quote = app.get("/quote/AAPL").await.body;

    assert_fields(
        &quote,
        json!({"dailyChangeStdDevPct": std_dev_pct, "zScore": 2.0 / std_dev_pct}),
    );
}

#[tokio::test]
async fn recent_closes_span_a_month_and_end_with_the_price() {
    let (app, _market) = start_with_market().await;

    let quote = app.get("/quote/AAPL").await.body;

    let closes = quote["recentCloses"].as_array().unwrap();
    assert_eq!((closes.len(), closes.last()), (21, Some(&json!(102.0))));
}

#[tokio::test]
async fn each_market_is_compared_with_its_own_benchmark() {
    let ether = MockAsset::new("ETH-KRW", "Ethereum", "이더리움", Market::Crypto);
    let (app, _market) = start_with_assets(&TestApp::builder().await, [ether]).await;

    for (symbol, benchmark_id, change_pct) in [
        ("005930", json!("KOSPI"), json!(1)),
        ("247540", json!("KOSDAQ"), json!(1)),
        ("IMO", json!("SP500"), json!(1)),
        ("ETH-KRW", json!("BITCOIN"), json!(2)),
        ("BTC-KRW", json!(null), json!(null)),
    ] {
        let quote = app.get(&format!("/quote/{symbol}")).await.body;

        assert_fields(
            &quote,
            json!({"benchmarkId": benchmark_id, "benchmarkChangePct": change_pct}),
        );
    }
}

#[tokio::test]
async fn coin_quote_is_always_open_with_its_change_in_percent() {
    let (app, market) = start_with_market().await;
    market.update_asset("BTC-KRW", |coin| {
        coin.closes = build_closes(70, &[100.0, 103.45])
    });

    let quote = app.get("/quote/BTC-KRW").await.body;

    assert_fields(
        &quote,
        json!({"changePct": 3.45, "session": "open", "nextOpenAt": null}),
    );
}

#[tokio::test]
async fn tiny_price_keeps_its_significant_digits() {
    let (app, market) = start_with_market().await;
    market.update_asset("BTC-KRW", |coin| {
        coin.closes = vec![0.000_006_4, 0.000_006_44]
    });

    let quote = app.get("/quote/BTC-KRW").await.body;

    assert_eq!(
        (&quote["price"], &quote["prevClose"]),
        (&json!(0.000_006_44), &json!(0.000_006_4))
    );
}

#[tokio::test]
async fn spellings_of_a_symbol_resolve_to_one_asset() {
    let (app, _market) = start_with_market().await;

    for spelling in ["BRK.B", "brk-b", "BRK%2FB"] {
        assert_eq!(
            app.get(&format!("/quote/{spelling}")).await.body["symbol"],
            "BRK-B",
            "{spelling}"
        );
    }
    assert_eq!(app.count_upstream_requests(US_STOCK_QUOTE_PATH).await, 1);
}

#[tokio::test]
async fn market_comes_from_the_directory_and_not_from_a_suffix() {
    let (app, _market) = start_with_market().await;

    assert_eq!(
        app.get("/quote/247540.KS").await.body["asset"]["market"],
        "KOSDAQ"
    );
}

#[tokio::test]
async fn krx_code_with_a_letter_resolves() {
    let (app, _market) = start_with_assets(
        &TestApp::builder().await,
        [MockAsset::with_change("0126Z0", Market::Kospi, 1.0)],
    )
    .await;

    assert_eq!(app.get("/quote/0126z0").await.body["symbol"], "0126Z0");
}

#[tokio::test]
async fn coin_and_stock_with_one_ticker_have_separate_quotes() {
    let (app, _market) = start_with_assets(
        &TestApp::builder().await,
        [MockAsset::with_change("BTC", Market::Nyse, 7.0)],
    )
    .await;

    assert_eq!(app.get("/quote/BTC").await.body["price"], 107.0);
    assert_eq!(app.get("/quote/BTC-KRW").await.body["price"], 102.0);
}

#[tokio::test]
async fn malformed_symbol_gets_400_with_its_value() {
    let response = TestApp::start().await.get("/quote/A!B").await;

    assert_eq!(response.status, StatusCode::BAD_REQUEST);
    assert!(
        response.body["message"]
            .as_str()
            .unwrap()
            .contains(r#"symbol "A!B""#)
    );
}

#[tokio::test]
async fn zero_previous_close_gives_no_change() {
    let (app, market) = start_with_market().await;
    market.update_asset("AAPL", |asset| {
        asset.naver_fields = json!({"compareToPreviousClosePrice": "102"})
    });

    let quote = app.get("/quote/AAPL").await.body;

    assert_fields(
        &quote,
        json!({"price": 102, "prevClose": null, "changePct": null, "zScore": null}),
    );
}

#[tokio::test]
async fn single_candle_gives_a_quote_without_a_z_score() {
    let (app, market) = start_with_market().await;
    market.update_asset("AAPL", |asset| asset.closes = vec![50.0]);

    assert_fields(
        &app.get("/quote/AAPL").await.body,
        json!({"price": 50, "zScore": null, "recentCloses": [50.0]}),
    );
}

#[tokio::test]
async fn quote_is_served_without_its_candles_and_gains_them_later() {
    let (app, market) = start_with_market().await;
    let failure = market.fail_routes(NAVER_US_CHART_PATH).await;
    assert_fields(
        &app.get("/quote/AAPL").await.body,
        json!({"price": 102, "zScore": null, "isStale": false}),
    );

    drop(failure);
    app.clock.advance(TimeDelta::seconds(10));

    assert!(app.get("/quote/AAPL").await.body["zScore"].is_number());
}

#[tokio::test]
async fn quote_has_cache_headers() {
    let (app, _market) = start_with_market().await;

    let headers = app.get("/quote/AAPL").await.headers;

    assert_eq!(headers["cache-control"], "public, max-age=15");
    assert!(headers.contains_key("etag"));
}

#[tokio::test]
async fn concurrent_misses_make_one_upstream_call_per_resource() {
    let (app, _market) = start_with_market().await;

    let responses = join_all(
        ["/quote/AAPL", "/candles/AAPL"]
            .repeat(50)
            .into_iter()
            .map(|path| app.get(path)),
    )
    .await;

    assert!(
        responses
            .iter()
            .all(|response| response.status == StatusCode::OK)
    );
    assert_eq!(app.count_upstream_requests(US_STOCK_QUOTE_PATH).await, 1);
    assert_eq!(app.count_upstream_requests(NAVER_US_CHART_PATH).await, 1);
}
