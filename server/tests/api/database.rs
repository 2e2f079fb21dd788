//! The schema, pruning, replicas that share a database, and its outages.

use std::collections::BTreeSet;
use std::time::Duration;

use chrono::TimeDelta;
use diesel::RunQueryDsl;
use diesel::dsl::sql;
use diesel::sql_types::Text;
use futures_util::future::join_all;
use regex::Regex;
use reqwest::StatusCode;
use serde_json::json;
use stock_advisor_server::configuration::Timeouts;

use crate::support::app::{GENEROUS_TIMEOUTS, TestApp, wait_until};
use crate::support::database_proxy::{DatabaseProxy, ProxyMode};
use crate::support::market_mock::{MockMarket, start_with_assets, start_with_market};

async fn start_behind_proxy() -> (TestApp, MockMarket, DatabaseProxy) {
    let builder = TestApp::builder().await;
    let proxy = DatabaseProxy::start(&builder.database).await;
    // The directory is stored by a replica with generous timeouts.
    let (_, market) = start_with_assets(&builder, []).await;
    let timeouts = Timeouts {
        database: Timeouts::default().database,
        ..GENEROUS_TIMEOUTS
    };
    let app = builder
        .with_variable("DATABASE_URL", proxy.url.as_str())
        .with_timeouts(timeouts)
        .start()
        .await;
    (app, market, proxy)
}

async fn wait_for_health(app: &TestApp, expected_status: StatusCode) {
    wait_until(async || app.get("/health").await.status == expected_status).await;
}

/// Returns each column of `schema.rs` as `table.column type`, with `?` after a nullable one.
fn list_declared_columns() -> BTreeSet<String> {
    let table_pattern = Regex::new(r"(\w+) \(.*\) \{([^}]*)\}").unwrap();
    let column_pattern = Regex::new(r"(\w+) -> (Nullable<)?(\w+)").unwrap();
    let mut columns = BTreeSet::new();
    for table in table_pattern.captures_iter(include_str!("../../src/db/schema.rs")) {
        for column in column_pattern.captures_iter(&table[2]) {
            let nullable_mark = column.get(2).map_or("", |_| "?");
            columns.insert(format!(
                "{}.{} {}{nullable_mark}",
                &table[1],
                &column[1],
                column[3].to_lowercase()
            ));
        }
    }
    columns
}

#[tokio::test]
async fn schema_file_matches_the_migrations() {
    let app = TestApp::start().await;

    let migrated_columns = sql::<Text>(
        "SELECT table_name || '.' || column_name || ' ' || udt_name || CASE is_nullable WHEN 'YES' THEN '?' ELSE '' END
         FROM information_schema.columns WHERE table_schema = 'public' AND table_name <> '__diesel_schema_migrations'",
    )
    .load::<String>(&mut app.database.connect())
    .unwrap();

    assert_eq!(
        list_declared_columns(),
        BTreeSet::from_iter(migrated_columns)
    );
}

#[tokio::test]
async fn prune_job_deletes_old_candles_and_keeps_the_last_price() {
    let (app, _market) = start_with_market().await;
    app.get("/candles/AAPL").await;
    assert_eq!(
        app.database
            .count_rows("cache_entries WHERE key LIKE 'candles:%'"),
        1
    );

    app.clock.advance(TimeDelta::days(15));
    app.run_job("prune_cache").await;

    assert_eq!(
        app.database
            .count_rows("cache_entries WHERE key LIKE 'candles:%'"),
        0
    );
    assert_eq!(
        app.database
            .count_rows("cache_entries WHERE key LIKE 'price:%'"),
        1
    );
}

#[tokio::test]
async fn replicas_start_together_on_an_empty_database() {
    let builder = TestApp::builder().await;

    let replicas = join_all([builder.start(), builder.start(), builder.start()]).await;

    for replica in replicas {
        assert_eq!(replica.get("/health").await.status, StatusCode::OK);
    }
}

#[tokio::test]
async fn one_of_two_replicas_runs_a_job_and_both_get_its_result() {
    let builder = TestApp::builder().await;
    let market = MockMarket::mount(&builder).await;
    let _failure = market.fail_routes("autoComplete").await;
    let replicas = [builder.start().await, builder.start().await];

    join_all(
        replicas
            .iter()
            .map(|replica| replica.run_job("refresh_directory")),
    )
    .await;

    assert_eq!(
        replicas[0]
            .count_upstream_requests("/stock/exchange/NASDAQ/")
            .await,
        1
    );
    for replica in replicas {
        replica.run_job("synchronize_directory").await;
        assert_eq!(replica.get("/quote/AAPL").await.status, StatusCode::OK);
    }
}

#[tokio::test]
async fn replica_reuses_what_another_fetched() {
    let builder = TestApp::builder().await;
    let (first_replica, _market) = start_with_assets(&builder, []).await;
    let second_replica = builder.start().await;
    let paths = ["/quote/AAPL", "/candles/AAPL", "/macro"];
    let first_responses = join_all(paths.map(|path| first_replica.get(path))).await;
    let request_count = first_replica.count_upstream_requests("/").await;

    for (path, first_response) in paths.into_iter().zip(first_responses) {
        assert_eq!(
            second_replica.get(path).await.headers["etag"],
            first_response.headers["etag"],
            "{path}"
        );
    }
    assert_eq!(
        second_replica.count_upstream_requests("/").await,
        request_count
    );
}

#[tokio::test]
async fn reads_under_load_all_succeed_across_a_database_restart() {
    let (app, _market, proxy) = start_behind_proxy().await;
    let send_requests = async {
        loop {
            let responses = join_all(
                ["/quote/AAPL", "/candles/005930", "/macro"]
                    .repeat(4)
                    .into_iter()
                    .map(|path| app.get(path)),
            )
            .await;
            assert!(
                responses
                    .iter()
                    .all(|response| response.status == StatusCode::OK)
            );
            tokio::time::sleep(Duration::from_millis(10)).await;
        }
    };
    let restart_database = async {
        app.get("/quote/AAPL").await;
        proxy.set_mode(ProxyMode::Disconnect);
        wait_for_health(&app, StatusCode::SERVICE_UNAVAILABLE).await;
        proxy.set_mode(ProxyMode::Forward);
        wait_for_health(&app, StatusCode::OK).await;
    };

    tokio::select! {
        () = send_requests => {}
        () = restart_database => {}
    }
}

#[tokio::test]
async fn server_stores_again_after_the_database_returns() {
    let (app, _market, proxy) = start_behind_proxy().await;
    proxy.set_mode(ProxyMode::Disconnect);
    wait_for_health(&app, StatusCode::SERVICE_UNAVAILABLE).await;

    proxy.set_mode(ProxyMode::Forward);

    // The first writes can still fall into the reconnect delay, so each poll fetches a new price.
    wait_until(async || {
        app.clock.advance(TimeDelta::minutes(1));
        app.get("/quote/BTC-KRW").await;
        app.database
            .count_rows("cache_entries WHERE key LIKE 'price:%'")
            == 1
    })
    .await;
}

#[tokio::test]
async fn uncached_quote_is_served_while_the_database_hangs() {
    let (app, _market, proxy) = start_behind_proxy().await;

    proxy.set_mode(ProxyMode::Hang);

    assert!(app.get("/quote/AAPL").await.body["zScore"].is_number());
    assert_eq!(
        app.get("/health").await.body,
        json!({"isDatabaseAvailable": false})
    );
}

#[tokio::test]
async fn memory_gives_stale_data_when_the_database_and_the_providers_are_down() {
    let (app, market, proxy) = start_behind_proxy().await;
    app.get("/quote/AAPL").await;

    proxy.set_mode(ProxyMode::Disconnect);
    let _failure = market.fail_routes("").await;
    app.clock.advance(TimeDelta::hours(1));

    assert_eq!(app.get("/quote/AAPL").await.body["isStale"], true);
}
