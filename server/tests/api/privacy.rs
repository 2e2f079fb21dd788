//! What the real binary logs, measures and stores.

use chrono::Utc;
use diesel::dsl::sql;
use diesel::prelude::*;
use diesel::sql_types::Text;
use reqwest::{Method, StatusCode};
use serde_json::{Value, json};
use wiremock::matchers::path;
use wiremock::{Mock, Request, ResponseTemplate};

use crate::support::app::{ApiClient, ApiResponse, TestApp, TestAppBuilder, wait_until};
use crate::support::explainer_mock::*;
use crate::support::market_mock::MockMarket;
use crate::support::server_process::ServerProcess;

const PEER_ADDRESS: &str = "127.0.0.1";
const FORWARDED_ADDRESS: &str = "203.0.113.77";
const SEARCH_TEXT: &str = "confidentialquery";
const WATCHLIST: &str = "IMO,BRK-B";
const AUTOCOMPLETE_PATH: &str = "/front-api/search/autoComplete";

/// Returns the parsed log lines.
async fn stop_server(server: ServerProcess) -> Vec<Value> {
    server.send_signal("TERM").await;
    server
        .wait_for_exit()
        .await
        .1
        .iter()
        .map(|line| serde_json::from_str(line).unwrap())
        .collect()
}

fn find_free_address() -> String {
    std::net::TcpListener::bind("127.0.0.1:0")
        .unwrap()
        .local_addr()
        .unwrap()
        .to_string()
}

async fn get_metrics_text(metrics_address: &str) -> String {
    let response = ApiClient::new(metrics_address)
        .build_request(Method::GET, "/metrics")
        .send()
        .await;
    response.unwrap().text().await.unwrap()
}

/// Each upstream that receives private text fails in a way that could repeat it.
async fn mount_leaking_upstreams(builder: &TestAppBuilder) {
    let upstream = &builder.upstream;
    let echo_request = |request: &Request| {
        let echo = format!("{} {:?}", request.url, request.headers);
        ResponseTemplate::new(200).set_body_json(json!({"result": echo, "choices": echo}))
    };
    for request_path in [AUTOCOMPLETE_PATH, MODEL_PATH] {
        Mock::given(path(request_path))
            .respond_with(echo_request)
            .mount(upstream)
            .await;
    }
    // A redirect loop ends in a client error, which carries the URL.
    let redirect_to_self = |request: &Request| {
        ResponseTemplate::new(302)
            .insert_header("location", format!("?{}", request.url.query().unwrap()))
    };
    Mock::given(path(DART_CODE_MAP_PATH))
        .respond_with(redirect_to_self)
        .mount(upstream)
        .await;
    mock_path(
        upstream,
        GOOGLE_PATH,
        build_dated_rss_response(&["Apple rises - Sample Wire"], Utc::now()),
    )
    .await;
}

async fn wait_until_upstreams_received(builder: &TestAppBuilder, texts: [&str; 3]) {
    wait_until(async || {
        let requests = builder.upstream.received_requests().await.unwrap();
        let received_text: String = requests
            .iter()
            .map(|request| format!("{} {:?}", request.url, request.headers))
            .collect();
        texts.iter().all(|text| received_text.contains(text))
    })
    .await;
}

fn dump_tables(builder: &TestAppBuilder) -> String {
    let dump = sql::<Text>("schema_to_xml('public', true, false, '')::text");
    diesel::select(dump)
        .get_result(&mut builder.database.connect())
        .unwrap()
}

/// The server's own addresses and its upstreams' hosts are loopback too, and may be logged.
fn remove_server_addresses(mut log_line: Value) -> Value {
    let fields = log_line["fields"].as_object_mut().unwrap();
    fields.remove("host");
    if fields["message"] == "listening" || fields["message"] == "serving metrics" {
        fields.remove("address");
    }
    log_line
}

#[tokio::test]
async fn no_client_address_search_text_or_key_is_logged_measured_or_stored() {
    let metrics_address = find_free_address();
    let builder = (TestApp::builder().await.with_model().with_registries())
        .with_variable("LOG_LEVEL", "trace")
        .with_variable("TRUSTED_PROXIES", PEER_ADDRESS)
        .with_variable("METRICS_ADDRESS", &metrics_address);
    mount_leaking_upstreams(&builder).await;
    MockMarket::mount(&builder).await;
    let server = ServerProcess::start(&builder).await;
    wait_until(async || server.client.get("/quote/AAPL").await.status == StatusCode::OK).await;

    for path_and_query in [
        format!("/search?q={SEARCH_TEXT}"),
        format!("/search?q=apple&language={SEARCH_TEXT}"),
        format!("/search?q={}", SEARCH_TEXT.repeat(200)),
        format!("/quote/{SEARCH_TEXT}"),
        format!("/{SEARCH_TEXT}"),
        format!("/quotes?symbols={WATCHLIST}"),
    ] {
        let request = server.client.build_request(Method::GET, &path_and_query);
        ApiResponse::receive(request.header("x-forwarded-for", FORWARDED_ADDRESS)).await;
    }
    let explanation = server
        .client
        .post_explain(json!({"symbol": "AAPL", "level": "expert"}))
        .await;
    wait_until_upstreams_received(&builder, [SEARCH_TEXT, MODEL_API_KEY, DART_API_KEY]).await;
    let metrics = get_metrics_text(&metrics_address).await;
    let log: Value = stop_server(server)
        .await
        .into_iter()
        .map(remove_server_addresses)
        .collect();

    for (output, expected_text) in [
        (log.to_string(), "summary was not written"),
        (metrics, r#"route="/search""#),
        (dump_tables(&builder), "Apple rises"),
        (explanation.body.to_string(), "summary_unavailable"),
    ] {
        assert!(output.contains(expected_text), "{expected_text} is missing");
        for private_text in [
            PEER_ADDRESS,
            FORWARDED_ADDRESS,
            SEARCH_TEXT,
            WATCHLIST,
            MODEL_API_KEY,
            DART_API_KEY,
        ] {
            assert!(
                !output.to_lowercase().contains(&private_text.to_lowercase()),
                "{private_text} is in {output}"
            );
        }
    }
}

#[tokio::test]
async fn the_default_level_logs_only_failed_requests() {
    let builder = TestApp::builder().await;
    let server = ServerProcess::start(&builder).await;

    for request_path in ["/status", "/orders", "/quote/AAPL"] {
        server.client.get(request_path).await;
    }

    let log = stop_server(server).await;
    let request_fields = log
        .iter()
        .map(|line| &line["fields"])
        .filter(|fields| fields["route"].is_string());
    let requests: Value = request_fields
        .map(|fields| json!([fields["route"], fields["status_code"]]))
        .collect();
    assert_eq!(requests, json!([["/quote/{symbol}", 503]]));
}

#[tokio::test]
async fn metrics_count_requests_by_route_pattern_and_status() {
    let metrics_address = find_free_address();
    let builder = TestApp::builder()
        .await
        .with_variable("METRICS_ADDRESS", &metrics_address);
    let server = ServerProcess::start(&builder).await;

    for request_path in ["/quote/!", "/quote/!!"] {
        server.client.get(request_path).await;
    }

    let expected_line =
        r#"http_request_duration_seconds_count{route="/quote/{symbol}",status="400"} 2"#;
    assert!(
        get_metrics_text(&metrics_address)
            .await
            .lines()
            .any(|line| line == expected_line)
    );
}

#[tokio::test]
async fn the_api_address_serves_no_metrics() {
    let app = TestApp::builder()
        .await
        .with_variable("METRICS_ADDRESS", "127.0.0.1:0")
        .start()
        .await;

    assert_eq!(app.get("/metrics").await.status, StatusCode::NOT_FOUND);
}
