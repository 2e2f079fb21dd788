//! The production binary under signals and bad configuration.

use std::time::Duration;

use diesel::connection::SimpleConnection;
use reqwest::{Method, StatusCode};
use serde_json::json;
use stock_advisor_server::domain::asset::Market;
use tokio::process::Command;
use wiremock::matchers::query_param;
use wiremock::{Match, Request, ResponseTemplate};

use crate::support::app::{TestApp, wait_until};
use crate::support::market_mock::{
    MockAsset, MockMarket, NASDAQ_LIST_PATH, build_hanging_response, build_stocks,
    start_with_assets,
};
use crate::support::server_process::ServerProcess;

const BLOCKED_INSERTS: &str = "pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock' AND query LIKE 'INSERT%'";

async fn kill_server(server: ServerProcess) {
    server.send_signal("KILL").await;
    server.wait_for_exit().await;
}

#[tokio::test]
async fn invalid_variable_stops_the_server_with_its_name() {
    let builder = TestApp::builder()
        .await
        .with_variable("BIND_ADDRESS", "everywhere");

    let output = Command::new(env!("CARGO_BIN_EXE_stock-advisor-server"))
        .envs(&builder.variables)
        .output()
        .await
        .unwrap();

    assert!(!output.status.success());
    assert!(
        String::from_utf8(output.stderr)
            .unwrap()
            .contains("invalid environment variable BIND_ADDRESS")
    );
}

#[tokio::test]
async fn sigterm_finishes_the_request_in_flight() {
    let builder = TestApp::builder().await;
    let (_, market) = start_with_assets(&builder, []).await;
    let slow_reply = ResponseTemplate::new(200).set_body_json(json!([{"market": "KRW-BTC", "trade_price": 103, "trade_timestamp": 1_700_000_000_000_i64}]));
    let slow_route = market
        .override_routes("^/v1/ticker$", slow_reply.set_delay(Duration::from_secs(1)))
        .await;
    let server = ServerProcess::start(&builder).await;

    let terminate_during_request = async {
        slow_route.wait_for_request().await;
        server.send_signal("TERM").await;
    };
    let (response, ()) = tokio::join!(
        server.client.get("/quote/BTC-KRW"),
        terminate_during_request
    );

    assert_eq!(
        (response.status, &response.body["price"]),
        (StatusCode::OK, &json!(103.0))
    );
    assert!(server.wait_for_exit().await.0.success());
}

#[tokio::test]
async fn kill_between_directory_pages_stores_no_partial_list_and_the_next_start_completes_it() {
    let builder = TestApp::builder().await;
    let market = MockMarket::mount(&builder).await;
    market.add_assets(build_stocks(150));
    let is_second_page = |request: &Request| {
        request.url.path() == NASDAQ_LIST_PATH && query_param("page", "2").matches(request)
    };
    let hang = market
        .override_requests(is_second_page, build_hanging_response())
        .await;
    let server = ServerProcess::start(&builder).await;
    hang.wait_for_request().await;

    kill_server(server).await;

    assert_eq!(
        builder
            .database
            .count_rows("assets WHERE market = 'NASDAQ' AND listing = 'listed'"),
        0
    );
    drop(hang);
    let _restarted_server = ServerProcess::start(&builder).await;
    wait_until(async || {
        builder
            .database
            .count_rows("assets WHERE market = 'NASDAQ' AND listing = 'listed'")
            == 151
    })
    .await;
}

#[tokio::test]
async fn kill_during_the_directory_write_stores_none_of_it() {
    let builder = TestApp::builder()
        .await
        .with_variable("UPBIT_API_URL", "")
        .with_variable("YAHOO_API_URL", "");
    let market = MockMarket::mount(&builder).await;
    let _no_movers = market.fail_routes("/(up|down)$").await;
    market.add_assets(build_stocks(2100));
    drop(builder.start().await);
    // The write takes two statements, and this trigger blocks the second on a lock that the test holds.
    let mut connection = builder.database.connect();
    connection.batch_execute(
        "CREATE FUNCTION block_large_write() RETURNS trigger LANGUAGE plpgsql AS $$ BEGIN
             IF (SELECT count(*) FROM assets) >= 2000 THEN PERFORM pg_advisory_lock(1); END IF;
             RETURN NULL;
         END $$;
         CREATE TRIGGER block_large_write BEFORE INSERT ON assets EXECUTE FUNCTION block_large_write();
         SELECT pg_advisory_lock(1)",
    ).unwrap();
    let server = ServerProcess::start(&builder).await;
    wait_until(async || builder.database.count_rows(BLOCKED_INSERTS) == 1).await;

    kill_server(server).await;
    // Releases the write, then waits for its transaction to end.
    connection
        .batch_execute("SELECT pg_advisory_unlock(1); BEGIN; LOCK TABLE assets; COMMIT")
        .unwrap();

    assert_eq!(
        builder
            .database
            .count_rows("assets WHERE listing = 'listed'"),
        0
    );
}

#[tokio::test]
async fn kill_between_candle_pages_stores_no_partial_series() {
    let builder = TestApp::builder().await;
    let (_, market) = start_with_assets(
        &builder,
        [MockAsset::new(
            "ETH-KRW",
            "Ethereum",
            "이더리움",
            Market::Crypto,
        )],
    )
    .await;
    let is_later_page = |request: &Request| {
        request
            .url
            .query()
            .is_some_and(|query| query.contains("KRW-ETH") && query.contains("to="))
    };
    let hang = market
        .override_requests(is_later_page, build_hanging_response())
        .await;
    let server = ServerProcess::start(&builder).await;
    tokio::spawn(
        server
            .client
            .build_request(Method::GET, "/candles/ETH-KRW")
            .send(),
    );
    hang.wait_for_request().await;

    kill_server(server).await;

    assert_eq!(
        builder
            .database
            .count_rows("cache_entries WHERE key LIKE 'price:%ETH-KRW%'"),
        1
    );
    assert_eq!(
        builder
            .database
            .count_rows("cache_entries WHERE key LIKE 'candles:%ETH-KRW%'"),
        0
    );
}
