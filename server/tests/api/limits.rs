//! Limits on request size and rate.

use reqwest::{Method, StatusCode};
use serde_json::json;

use crate::support::app::{ApiResponse, TestApp};

async fn start_app_allowing_one_request(trusted_proxies: &str) -> TestApp {
    let builder = TestApp::builder().await;
    builder
        .with_variable("RATE_LIMIT_PER_MINUTE", "1")
        .with_variable("TRUSTED_PROXIES", trusted_proxies)
        .start()
        .await
}

async fn get_forwarded_status(app: &TestApp, forwarded_for: &str) -> StatusCode {
    let request = app
        .client
        .build_request(Method::GET, "/status")
        .header("x-forwarded-for", forwarded_for);
    ApiResponse::receive(request).await.status
}

fn build_path(byte_count: usize) -> String {
    format!("{:a<byte_count$}", "/status?padding=")
}

#[tokio::test]
async fn request_past_the_rate_limit_gets_429_with_retry_after() {
    let app = start_app_allowing_one_request("").await;
    app.get("/status").await;

    let response = app.get("/status").await;

    assert_eq!(
        (response.status, &response.body["code"]),
        (StatusCode::TOO_MANY_REQUESTS, &json!("rate_limited"))
    );
    let retry_after_seconds: u64 = response.headers["retry-after"]
        .to_str()
        .unwrap()
        .parse()
        .unwrap();
    assert!((1..=61).contains(&retry_after_seconds));
}

#[tokio::test]
async fn forwarded_address_from_an_unconfigured_peer_does_not_reset_the_limit() {
    let app = start_app_allowing_one_request("10.0.0.0/8").await;
    get_forwarded_status(&app, "192.0.2.1").await;

    assert_eq!(
        get_forwarded_status(&app, "192.0.2.2").await,
        StatusCode::TOO_MANY_REQUESTS
    );
}

#[tokio::test]
async fn clients_behind_a_configured_proxy_have_separate_limits() {
    let app = start_app_allowing_one_request("10.0.0.0/8, 127.0.0.1").await;

    let mut statuses = Vec::new();
    for client_address in ["192.0.2.1", "192.0.2.1", "192.0.2.2"] {
        statuses.push(get_forwarded_status(&app, client_address).await.as_u16());
    }

    assert_eq!(statuses, [200, 429, 200]);
}

#[tokio::test]
async fn path_and_query_of_2048_bytes_are_accepted() {
    assert_eq!(
        TestApp::start().await.get(&build_path(2048)).await.status,
        StatusCode::OK
    );
}

#[tokio::test]
async fn longer_query_gets_400_that_names_the_limit() {
    let response = TestApp::start().await.get(&build_path(2049)).await;

    assert_eq!(response.status, StatusCode::BAD_REQUEST);
    assert_eq!(
        response.body["message"],
        "path and query have 2049 bytes; the limit is 2048"
    );
}

#[tokio::test]
async fn body_over_32_kibibytes_gets_413() {
    let app = TestApp::start().await;

    let response = app
        .client
        .post_explain(
            json!({"symbol": "AAPL", "level": "expert", "padding": "a".repeat(32 * 1024)}),
        )
        .await;

    assert_eq!(
        (response.status, &response.body["code"]),
        (StatusCode::PAYLOAD_TOO_LARGE, &json!("payload_too_large"))
    );
}
