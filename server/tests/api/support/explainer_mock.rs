//! Synthetic feeds, code maps and completions on the mock upstream.

use std::io::{Cursor, Write};

use chrono::{DateTime, Utc};
use reqwest::Method;
use serde_json::{Value, json};
use wiremock::matchers::path;
use wiremock::{Mock, MockServer, Request, ResponseTemplate};
use zip::ZipWriter;
use zip::write::SimpleFileOptions;

use super::app::{ApiClient, ApiResponse, TestApp, TestAppBuilder};

pub const GOOGLE_PATH: &str = "/rss/search";
pub const YAHOO_PATH: &str = "/rss/2.0/headline";
pub const EDGAR_PATH: &str = "/cgi-bin/browse-edgar";
pub const DART_PATH: &str = "/api/companyRSS.xml";
pub const SEC_CODE_MAP_PATH: &str = "/files/company_tickers_exchange.json";
pub const DART_CODE_MAP_PATH: &str = "/api/corpCode.xml";
pub const MODEL_PATH: &str = "/v1/chat/completions";

pub const MODEL_API_KEY: &str = "secret-model-key";
pub const DART_API_KEY: &str = "secret-dart-key";
pub const SEC_USER_AGENT: &str = "Example Operator operator@example.com";

/// Returns a feed of `titles`, published on the morning of 2027-01-08 in New York.
pub fn build_rss_response(titles: &[&str]) -> ResponseTemplate {
    build_dated_rss_response(titles, "2027-01-08T14:00:00Z".parse().unwrap())
}

pub fn build_dated_rss_response(titles: &[&str], published_at: DateTime<Utc>) -> ResponseTemplate {
    let date = published_at.to_rfc2822();
    let items: String = titles
        .iter()
        .map(|title| {
            format!(
                "<item><title>{title}</title><link>https://example.com/{}</link>
                <pubDate>{date}</pubDate></item>",
                title.replace(' ', "-")
            )
        })
        .collect();
    ResponseTemplate::new(200).set_body_string(format!(
        r#"<rss version="2.0"><channel><title>Feed</title>{items}</channel></rss>"#
    ))
}

/// Returns a feed with one 8-K entry for each of `item_numbers`.
pub fn build_edgar_response(item_numbers: &[&str]) -> ResponseTemplate {
    let entries: String = item_numbers
        .iter()
        .map(|number| {
            format!(
                r#"<entry><category term="8-K"/><link href="https://example.com/filings/{number}"/>
                <summary>Item {number}: Caption</summary><updated>2027-01-08T08:00:00-05:00</updated></entry>"#
            )
        })
        .collect();
    ResponseTemplate::new(200).set_body_string(format!(
        r#"<feed xmlns="http://www.w3.org/2005/Atom">{entries}</feed>"#
    ))
}

/// The first ticker has CIK 1, the second CIK 2, and so on.
pub fn build_sec_code_map_response(tickers: &[&str]) -> ResponseTemplate {
    let rows: Vec<Value> = (1..)
        .zip(tickers)
        .map(|(cik, ticker)| json!([cik, "Name", ticker, null]))
        .collect();
    ResponseTemplate::new(200).set_body_json(json!({"data": rows}))
}

pub fn build_dart_code_map_response(stock_code: &str, corporation_code: &str) -> ResponseTemplate {
    let mut archive = ZipWriter::new(Cursor::new(Vec::new()));
    archive
        .start_file("CORPCODE.xml", SimpleFileOptions::default())
        .unwrap();
    write!(archive, "<result><list><corp_code>{corporation_code}</corp_code><stock_code>{stock_code}</stock_code></list></result>").unwrap();
    ResponseTemplate::new(200).set_body_bytes(archive.finish().unwrap().into_inner())
}

pub fn build_choice_response(finish_reason: &str, message: Value) -> ResponseTemplate {
    ResponseTemplate::new(200)
        .set_body_json(json!({"choices": [{"finish_reason": finish_reason, "message": message}]}))
}

pub fn build_completion_response(text: &str) -> ResponseTemplate {
    build_choice_response("stop", json!({"content": text, "refusal": null}))
}

pub async fn mock_path(upstream: &MockServer, request_path: &str, response: ResponseTemplate) {
    Mock::given(path(request_path))
        .respond_with(response)
        .mount(upstream)
        .await;
}

fn build_override(request_path: &str, response: ResponseTemplate) -> Mock {
    Mock::given(path(request_path))
        .respond_with(response)
        .with_priority(1)
}

impl TestAppBuilder {
    pub fn with_model(self) -> Self {
        let api_url = format!("{}/v1", self.upstream.uri());
        self.with_variable("MODEL_API_URL", &api_url)
            .with_variable("MODEL_NAME", "test-model")
            .with_variable("MODEL_API_KEY", MODEL_API_KEY)
    }

    pub fn with_registries(self) -> Self {
        self.with_variable("SEC_USER_AGENT", SEC_USER_AGENT)
            .with_variable("DART_API_KEY", DART_API_KEY)
    }
}

impl TestApp {
    /// Takes precedence over [`mock_path`] for the rest of the test.
    pub async fn override_path(&self, request_path: &str, response: ResponseTemplate) {
        build_override(request_path, response)
            .mount(&self.upstream)
            .await;
    }

    pub async fn override_path_once(&self, request_path: &str, response: ResponseTemplate) {
        build_override(request_path, response)
            .up_to_n_times(1)
            .mount(&self.upstream)
            .await;
    }

    pub async fn list_upstream_requests(&self, request_path: &str) -> Vec<Request> {
        let mut requests = self.upstream.received_requests().await.unwrap();
        requests.retain(|request| request.url.path() == request_path);
        requests
    }
}

impl ApiClient {
    pub async fn post_explain(&self, body: Value) -> ApiResponse {
        ApiResponse::receive(self.build_request(Method::POST, "/explain").json(&body)).await
    }
}
