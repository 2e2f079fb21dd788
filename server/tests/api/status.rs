use reqwest::{Method, StatusCode};
use serde_json::{Value, json};

use crate::support::app::{ApiResponse, TestApp};

#[tokio::test]
async fn status_of_the_production_application_is_not_sample_data() {
    let app = TestApp::start().await;

    assert_eq!(app.get("/status").await.body["isSampleData"], false);
}

#[tokio::test]
async fn health_reports_an_available_database() {
    let response = TestApp::start().await.get("/health").await;

    assert_eq!(response.status, StatusCode::OK);
    assert_eq!(response.body, json!({"isDatabaseAvailable": true}));
}

#[tokio::test]
async fn unknown_route_returns_a_json_error() {
    let response = TestApp::start().await.get("/orders").await;

    assert_eq!(response.status, StatusCode::NOT_FOUND);
    assert_eq!(response.body["code"], "route_not_found");
}

#[tokio::test]
async fn matching_etag_returns_304_even_when_a_proxy_weakened_it() {
    let app = TestApp::start().await;
    let etag = format!(
        "W/{}",
        app.get("/status").await.headers["etag"].to_str().unwrap()
    );

    let response = ApiResponse::receive(
        app.client
            .build_request(Method::GET, "/status")
            .header("if-none-match", etag),
    )
    .await;

    assert_eq!(
        (response.status, response.body),
        (StatusCode::NOT_MODIFIED, Value::Null)
    );
}

#[tokio::test]
async fn committed_openapi_document_matches_the_code() {
    let committed_document: Value =
        serde_json::from_str(include_str!("../../openapi.json")).unwrap();

    let served_document = TestApp::start().await.get("/openapi.json").await.body;

    assert!(
        served_document == committed_document,
        "server/openapi.json is out of date: run `npm run generate:api`"
    );
}
