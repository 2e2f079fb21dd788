use chrono::{NaiveDate, TimeDelta};
use reqwest::StatusCode;
use serde_json::{Value, json};
use wiremock::ResponseTemplate;

use crate::support::json::{assert_fields, list_field};
use crate::support::market_mock::start_with_market;

/// Returns 21 daily rows, newest first: 4.30 twenty times, after 4.00.
fn build_series_response(last_date: &str) -> ResponseTemplate {
    let last_date: NaiveDate = last_date.parse().unwrap();
    let rows: Vec<_> = (0..=20)
        .map(|age| {
            json!({
                "localTradedAt": format!("{}T23:05:00-05:00", last_date - TimeDelta::days(age)),
                "closePrice": if age == 20 { "4.0000" } else { "4.3000" },
            })
        })
        .collect();
    ResponseTemplate::new(200).set_body_json(rows)
}

#[tokio::test]
async fn default_range_has_the_latest_points_and_sixty_closes_per_benchmark() {
    let (app, _market) = start_with_market().await;

    let body = app.get("/macro").await.body;

    assert_eq!(
        list_field(&body["macroPoints"], "seriesId"),
        ["VIX", "US10Y", "DXY"]
    );
    assert_eq!(
        list_field(&body["benchmarks"], "benchmarkId"),
        ["KOSPI", "SP500", "BITCOIN"]
    );
    assert!(
        list_field(&body["benchmarks"], "closes")
            .iter()
            .all(|closes| closes.as_array().unwrap().len() == 60)
    );
    assert_fields(&body, json!({"usdKrw": 101, "isStale": false}));
}

#[tokio::test]
async fn old_observation_keeps_its_own_local_date() {
    let (app, market) = start_with_market().await;
    let _series = market
        .override_routes("US10YT", build_series_response("2026-12-09"))
        .await;

    let body = app.get("/macro").await.body;

    assert_fields(
        &body["macroPoints"][1],
        json!({"date": "2026-12-09", "value": 4.3, "change20d": 0.3}),
    );
}

#[tokio::test]
async fn old_exchange_rate_is_left_out() {
    let (app, market) = start_with_market().await;
    let _series = market
        .override_routes("FX_USDKRW", build_series_response("2026-12-09"))
        .await;

    assert_eq!(app.get("/macro").await.body["usdKrw"], Value::Null);
}

#[tokio::test]
async fn unavailable_series_is_left_out() {
    let (app, market) = start_with_market().await;
    let _failure = market.fail_routes("VIX").await;

    assert_eq!(
        list_field(&app.get("/macro").await.body["macroPoints"], "seriesId"),
        ["US10Y", "DXY"]
    );
}

#[tokio::test]
async fn no_series_at_all_gets_503() {
    let (app, market) = start_with_market().await;
    let _failure = market.fail_routes("").await;

    assert_eq!(
        app.get("/macro").await.status,
        StatusCode::SERVICE_UNAVAILABLE
    );
}

#[tokio::test]
async fn series_warmed_by_the_job_are_served_as_stale_during_an_outage() {
    let (app, market) = start_with_market().await;
    app.run_job("warm_series").await;

    let _failure = market.fail_routes("").await;
    app.clock.advance(TimeDelta::hours(1));

    let body = app.get("/macro").await.body;
    assert_eq!(
        (
            &body["isStale"],
            list_field(&body["benchmarks"], "benchmarkId").len()
        ),
        (&json!(true), 3)
    );
}

#[tokio::test]
async fn history_gets_503_until_its_job_has_run() {
    let (app, _market) = start_with_market().await;

    assert_eq!(
        app.get("/macro?range=5y").await.status,
        StatusCode::SERVICE_UNAVAILABLE
    );
}

#[tokio::test]
async fn history_covers_five_years_of_every_series() {
    let (app, _market) = start_with_market().await;
    app.run_job("refresh_series_history").await;

    let body = app.get("/macro?range=5y").await.body;

    let is_five_years_old = |row: &&Value| row["date"].as_str().unwrap() <= "2022-01-08";
    let mut old_series_ids: Vec<_> = body["macroPoints"]
        .as_array()
        .unwrap()
        .iter()
        .filter(is_five_years_old)
        .map(|point| &point["seriesId"])
        .collect();
    old_series_ids.dedup();
    assert_eq!(old_series_ids, ["VIX", "US10Y", "DXY"]);
    assert_eq!(
        list_field(&body["benchmarks"], "closes")
            .iter()
            .filter(|closes| is_five_years_old(&&closes[0]))
            .count(),
        3
    );
}

#[tokio::test]
async fn history_that_its_job_could_not_renew_is_stale() {
    let (app, _market) = start_with_market().await;
    app.run_job("refresh_series_history").await;

    app.clock.advance(TimeDelta::days(2));

    assert_eq!(app.get("/macro?range=5y").await.body["isStale"], true);
}
