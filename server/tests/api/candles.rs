use chrono::TimeDelta;
use reqwest::StatusCode;
use serde_json::{Value, json};
use wiremock::ResponseTemplate;

use crate::support::app::TestApp;
use crate::support::json::list_field;
use crate::support::market_mock::{
    NAVER_US_CHART_PATH, build_closes, start_with_assets, start_with_market,
};

async fn list_candle_field(app: &TestApp, path: &str, field: &str) -> Vec<Value> {
    list_field(&app.get(path).await.body["candles"], field)
}

fn build_chart_row(date: &str, open: f64, close: Option<f64>) -> Value {
    json!({"localDate": date, "openPrice": open, "highPrice": open, "lowPrice": open, "closePrice": close})
}

#[tokio::test]
async fn default_range_covers_a_year_oldest_first() {
    let (app, _market) = start_with_market().await;

    let dates = list_candle_field(&app, "/candles/AAPL", "date").await;

    assert_eq!(
        [dates.first(), dates.last()],
        [Some(&json!("2025-12-26")), Some(&json!("2027-01-08"))]
    );
}

#[tokio::test]
async fn five_years_of_a_us_stock_are_paged_without_gaps() {
    let (app, market) = start_with_market().await;
    market.update_asset("AAPL", |asset| {
        asset.closes = (1..=1400).map(|index| 1000.0 + f64::from(index)).collect()
    });

    let candles = app.get("/candles/AAPL?range=5y").await.body["candles"].take();

    let closes: Vec<f64> = list_field(&candles, "close")
        .iter()
        .map(|close| close.as_f64().unwrap())
        .collect();
    assert_eq!(candles[0]["date"], "2021-12-27");
    assert!(closes.windows(2).all(|pair| pair[1] == pair[0] + 1.0));
    assert_eq!(closes.last(), Some(&2400.0));
}

#[tokio::test]
async fn five_years_of_a_coin_have_every_day() {
    let (app, _market) = start_with_market().await;

    let dates = list_candle_field(&app, "/candles/BTC-KRW?range=5y", "date").await;

    assert_eq!((&dates[0], dates.len()), (&json!("2021-12-25"), 1841));
}

#[tokio::test]
async fn unknown_range_gets_400_with_its_name_and_value() {
    let response = TestApp::start().await.get("/candles/AAPL?range=2y").await;

    assert_eq!(response.status, StatusCode::BAD_REQUEST);
    assert!(
        response.body["message"]
            .as_str()
            .unwrap()
            .starts_with("invalid parameter range: unknown variant `2y`")
    );
}

#[tokio::test]
async fn invalid_rows_are_dropped_and_the_dates_stay_aligned() {
    let (app, market) = start_with_market().await;
    let rows = [
        build_chart_row("20270104", 98.0, Some(98.0)),
        build_chart_row("20270105", 99.0, None),
        build_chart_row("20270106", 0.0, Some(98.0)),
        build_chart_row("20270107", 100.0, Some(100.0)),
        build_chart_row("20270108", 101.0, Some(101.0)),
        build_chart_row("20270108", 101.0, Some(102.0)),
        build_chart_row("20270111", 0.0, None),
    ];
    let _chart = market
        .override_routes(
            NAVER_US_CHART_PATH,
            ResponseTemplate::new(200).set_body_json(rows),
        )
        .await;

    assert_eq!(
        list_candle_field(&app, "/candles/AAPL", "date").await,
        ["2027-01-04", "2027-01-07", "2027-01-08"]
    );
    assert_eq!(
        list_candle_field(&app, "/candles/AAPL", "close").await,
        [98.0, 100.0, 102.0]
    );
}

#[tokio::test]
async fn split_replaces_the_series_before_it_expires() {
    let (app, market) = start_with_assets(
        &TestApp::builder().await.with_time("2027-01-08T15:00:00Z"),
        [],
    )
    .await;
    app.get("/candles/AAPL").await;

    market.update_asset("AAPL", |asset| {
        asset.closes.iter_mut().for_each(|close| *close /= 10.0)
    });
    app.clock.advance(TimeDelta::minutes(1));

    let closes = list_candle_field(&app, "/candles/AAPL", "close").await;
    assert!(closes.iter().all(|close| close.as_f64().unwrap() < 11.0));
}

#[tokio::test]
async fn series_from_before_a_split_is_not_served_as_stale() {
    let (app, market) = start_with_market().await;
    app.get("/candles/AAPL").await;

    market.update_asset("AAPL", |asset| asset.closes = vec![10.0, 10.2]);
    let _failure = market.fail_routes(NAVER_US_CHART_PATH).await;
    app.clock.advance(TimeDelta::days(1));

    assert_eq!(
        app.get("/candles/AAPL").await.status,
        StatusCode::SERVICE_UNAVAILABLE
    );
}

#[tokio::test]
async fn series_that_stops_before_the_previous_session_is_never_joined_to_the_quote() {
    let (app, market) = start_with_market().await;
    market.update_asset("AAPL", |asset| {
        (asset.closes, asset.missing_candle_count) = (build_closes(300, &[103.0, 102.0]), 2)
    });

    assert_eq!(
        app.get("/candles/AAPL").await.status,
        StatusCode::SERVICE_UNAVAILABLE
    );
    assert_eq!(app.get("/quote/AAPL").await.body["zScore"], Value::Null);
}

#[tokio::test]
async fn expired_series_that_still_agrees_is_served_as_stale() {
    let (app, market) = start_with_market().await;
    app.get("/candles/AAPL").await;

    let _failure = market.fail_routes(NAVER_US_CHART_PATH).await;
    app.clock.advance(TimeDelta::days(1));

    assert_eq!(app.get("/candles/AAPL").await.body["isStale"], true);
}
