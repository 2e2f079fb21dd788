use std::collections::HashMap;
use std::sync::Arc;
use std::thread::JoinHandle;
use std::time::Duration;

use actix_web::dev::ServerHandle;
use reqwest::header::HeaderMap;
use reqwest::{Method, RequestBuilder, StatusCode};
use serde_json::Value;
use stock_advisor_server::application::Application;
use stock_advisor_server::configuration::{Configuration, Environment, Timeouts};
use stock_advisor_server::jobs::JobRunner;
use stock_advisor_server::providers::Providers;
use wiremock::MockServer;

use super::clock::TestClock;
use super::database::TestDatabase;

/// Friday 2027-01-08 after the US close: every stock market is closed, and its last session is that day.
pub const DEFAULT_TIME: &str = "2027-01-08T22:00:00Z";
const UPSTREAM_URL_VARIABLES: [&str; 10] = [
    "NAVER_API_URL",
    "NAVER_POLLING_URL",
    "NAVER_MOBILE_URL",
    "UPBIT_API_URL",
    "YAHOO_API_URL",
    "YAHOO_RSS_URL",
    "GOOGLE_NEWS_URL",
    "SEC_URL",
    "DART_URL",
    "OPENDART_URL",
];
/// Long enough that a slow machine never triggers one by accident.
pub const GENEROUS_TIMEOUTS: Timeouts = Timeouts {
    request: Duration::from_secs(30),
    upstream_call: Duration::from_secs(20),
    database: Duration::from_secs(20),
};

/// Every upstream URL points at the one mock server. Starting two apps from one builder gives two replicas.
pub struct TestAppBuilder {
    pub upstream: Arc<MockServer>,
    pub database: Arc<TestDatabase>,
    pub clock: Arc<TestClock>,
    pub variables: HashMap<String, String>,
    timeouts: Timeouts,
}

impl TestAppBuilder {
    pub fn with_variable(mut self, name: &str, value: &str) -> Self {
        self.variables.insert(name.into(), value.into());
        self
    }

    pub fn with_time(self, rfc_3339_time: &str) -> Self {
        self.clock.set_time(rfc_3339_time);
        self
    }

    pub fn with_timeouts(mut self, timeouts: Timeouts) -> Self {
        self.timeouts = timeouts;
        self
    }

    /// Starts the production application. No job runs until the test calls [`TestApp::run_job`].
    pub async fn start(&self) -> TestApp {
        self.start_with_providers(|_| {}).await
    }

    /// Like [`Self::start`], after `replace_providers` has swapped real adapters for the test's own.
    pub async fn start_with_providers(
        &self,
        replace_providers: impl FnOnce(&mut Providers),
    ) -> TestApp {
        let mut configuration = Configuration::load(&Environment(self.variables.clone())).unwrap();
        configuration.timeouts = self.timeouts;
        let mut providers =
            Providers::from_configuration(&configuration, self.clock.clone()).unwrap();
        replace_providers(&mut providers);
        let application = Application::build(configuration, providers, self.clock.clone())
            .await
            .unwrap();
        let server = application.server;
        TestApp {
            client: ApiClient::new(&application.address.to_string()),
            jobs: application.jobs,
            upstream: self.upstream.clone(),
            clock: self.clock.clone(),
            database: self.database.clone(),
            server_handle: server.handle(),
            // On its own thread, so that `drop` can wait for it.
            server_thread: Some(std::thread::spawn(|| {
                actix_web::rt::System::new().block_on(server).unwrap()
            })),
        }
    }
}

pub struct TestApp {
    pub client: ApiClient,
    pub jobs: JobRunner,
    pub upstream: Arc<MockServer>,
    pub clock: Arc<TestClock>,
    pub database: Arc<TestDatabase>,
    server_handle: ServerHandle,
    server_thread: Option<JoinHandle<()>>,
}

impl TestApp {
    pub async fn builder() -> TestAppBuilder {
        // An unpooled server: a late request of one test must not reach another.
        let upstream = MockServer::builder().start().await;
        let database = TestDatabase::create();
        let mut variables: HashMap<_, _> = UPSTREAM_URL_VARIABLES
            .map(|name| (name.into(), upstream.uri()))
            .into();
        variables.insert("DATABASE_URL".into(), database.url.to_string());
        variables.insert("BIND_ADDRESS".into(), "127.0.0.1:0".into());
        variables.insert("UPSTREAM_REQUESTS_PER_SECOND".into(), "10000".into());
        variables.insert("RATE_LIMIT_PER_MINUTE".into(), "1000000".into());
        TestAppBuilder {
            upstream: Arc::new(upstream),
            database: Arc::new(database),
            clock: Arc::new(TestClock::new(DEFAULT_TIME)),
            variables,
            timeouts: GENEROUS_TIMEOUTS,
        }
    }

    pub async fn start() -> Self {
        Self::builder().await.start().await
    }

    pub async fn get(&self, path_and_query: &str) -> ApiResponse {
        self.client.get(path_and_query).await
    }

    pub async fn run_job(&self, job_name: &str) {
        self.jobs.run_job(job_name).await.unwrap();
    }

    pub async fn count_upstream_requests(&self, path_prefix: &str) -> usize {
        let requests = self.upstream.received_requests().await.unwrap();
        requests
            .iter()
            .filter(|request| request.url.path().starts_with(path_prefix))
            .count()
    }
}

impl Drop for TestApp {
    fn drop(&mut self) {
        // `stop` sends its command at once; joining the thread replaces awaiting its future.
        drop(self.server_handle.stop(false));
        self.server_thread.take().unwrap().join().unwrap();
    }
}

#[derive(Debug)]
pub struct ApiResponse {
    pub status: StatusCode,
    pub headers: HeaderMap,
    /// Null for an empty body.
    pub body: Value,
}

impl ApiResponse {
    pub async fn receive(request: RequestBuilder) -> Self {
        let response = request.send().await.unwrap();
        let (status, headers) = (response.status(), response.headers().clone());
        let bytes = response.bytes().await.unwrap();
        let body = if bytes.is_empty() {
            Value::Null
        } else {
            serde_json::from_slice(&bytes).unwrap()
        };
        Self {
            status,
            headers,
            body,
        }
    }
}

pub struct ApiClient {
    pub base_url: String,
    http_client: reqwest::Client,
}

impl ApiClient {
    pub fn new(address: &str) -> Self {
        let http_client = reqwest::Client::builder()
            .tls_backend_rustls()
            .tls_certs_only([])
            .no_proxy()
            .build()
            .unwrap();
        Self {
            base_url: format!("http://{address}"),
            http_client,
        }
    }

    pub fn build_request(&self, method: Method, path_and_query: &str) -> RequestBuilder {
        self.http_client
            .request(method, format!("{}{path_and_query}", self.base_url))
    }

    pub async fn get(&self, path_and_query: &str) -> ApiResponse {
        ApiResponse::receive(self.build_request(Method::GET, path_and_query)).await
    }
}

/// Polls `condition`, and panics when it has not held within the generous request timeout.
pub async fn wait_until(condition: impl AsyncFn() -> bool) {
    let poll = async {
        while !condition().await {
            tokio::time::sleep(Duration::from_millis(20)).await;
        }
    };
    tokio::time::timeout(GENEROUS_TIMEOUTS.request, poll)
        .await
        .expect("condition holds before the timeout");
}
