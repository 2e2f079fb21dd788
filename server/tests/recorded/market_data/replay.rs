//! Serves recorded replies to a real adapter on loopback.

use std::sync::Arc;

use stock_advisor_server::clock::SystemClock;
use stock_advisor_server::configuration::{Environment, Timeouts, UpstreamConfiguration};
use stock_advisor_server::providers::build_market_data_chain;
use stock_advisor_server::providers::market_data::MarketDataProvider;
use stock_advisor_server::providers::upstream::{FetchContext, UpstreamOptions};
use wiremock::matchers::{any, path_regex};
use wiremock::{Mock, MockServer, ResponseTemplate};

use crate::read_sample;

pub struct Replay {
    pub provider: Arc<dyn MarketDataProvider>,
    pub context: FetchContext,
    _server: MockServer,
}

/// Serves each `(path pattern, status, sample)` once, and an empty page after that.
pub async fn replay_samples(routes: &[(&str, u16, &str)]) -> Replay {
    let server = MockServer::start().await;
    for (pattern, status, sample_path) in routes {
        let response = ResponseTemplate::new(*status).set_body_bytes(read_sample(sample_path));
        Mock::given(path_regex(*pattern))
            .respond_with(response)
            .up_to_n_times(1)
            .mount(&server)
            .await;
    }
    Mock::given(path_regex("/(up|down|marketValue)"))
        .respond_with(ResponseTemplate::new(200).set_body_string(r#"{"stocks":[]}"#))
        .mount(&server)
        .await;
    Mock::given(any())
        .respond_with(ResponseTemplate::new(200).set_body_string("[]"))
        .mount(&server)
        .await;

    let names = [
        "NAVER_API_URL",
        "NAVER_POLLING_URL",
        "NAVER_MOBILE_URL",
        "UPBIT_API_URL",
        "YAHOO_API_URL",
    ];
    let upstream = UpstreamConfiguration::load(&Environment(
        names.map(|name| (name.into(), server.uri())).into(),
    ))
    .unwrap();
    let options = UpstreamOptions::new(
        Arc::new(SystemClock),
        upstream.requests_per_second,
        Timeouts::default().request,
    );
    let providers = build_market_data_chain(&upstream, &options).unwrap();
    let is_sample_source = |provider: &&Arc<dyn MarketDataProvider>| {
        let (sample_directory, _) = routes[0].2.split_once('/').unwrap();
        provider.name().to_lowercase().starts_with(sample_directory)
    };
    Replay {
        provider: providers.iter().find(is_sample_source).unwrap().clone(),
        context: FetchContext::for_background(),
        _server: server,
    }
}

pub async fn replay_sample(sample_path: &str) -> Replay {
    replay_samples(&[("", 200, sample_path)]).await
}
