//! JSON logs on standard output, and Prometheus metrics on their own address.

use std::net::SocketAddr;
use std::time::Duration;

use actix_web::dev::Server;
use actix_web::http::StatusCode;
use actix_web::web::{self, Data};
use actix_web::{App, HttpResponse, HttpServer};
use anyhow::Context;
use prometheus::{HistogramOpts, HistogramVec, Registry, TEXT_FORMAT, TextEncoder};
use tracing::level_filters::LevelFilter;
use tracing_subscriber::filter::Targets;
use tracing_subscriber::prelude::*;

use crate::configuration::{ConfigurationError, Environment};
use crate::error::{ApiError, ApiResult};

const DURATION_BUCKETS_SECONDS: [f64; 10] =
    [0.001, 0.005, 0.025, 0.1, 0.25, 0.5, 1.0, 2.5, 7.0, 25.0];

/// `LOG_LEVEL` applies to this crate. Libraries never log below `warn`, where they print URLs and addresses.
pub fn initialize_logging(environment: &Environment) -> Result<(), ConfigurationError> {
    let level = environment.parse("LOG_LEVEL")?.unwrap_or(LevelFilter::INFO);
    let filter = Targets::new()
        .with_default(level.min(LevelFilter::WARN))
        .with_target(env!("CARGO_CRATE_NAME"), level);
    tracing_subscriber::registry()
        .with(tracing_subscriber::fmt::layer().json())
        .with(filter)
        .init();
    Ok(())
}

pub struct RequestMetrics {
    durations: HistogramVec,
}

impl RequestMetrics {
    pub fn observe_request(&self, route: &str, status: StatusCode, duration: Duration) {
        self.durations
            .with_label_values(&[route, status.as_str()])
            .observe(duration.as_secs_f64());
    }
}

/// Binds `address`. The returned server answers `GET /metrics` once it is awaited.
pub fn build_metrics_server(address: SocketAddr) -> anyhow::Result<(RequestMetrics, Server)> {
    let options = HistogramOpts::new(
        "http_request_duration_seconds",
        "Time to answer a request, by route pattern and status.",
    )
    .buckets(DURATION_BUCKETS_SECONDS.into());
    let durations = HistogramVec::new(options, &["route", "status"])?;
    let registry = Data::new(Registry::new());
    registry.register(Box::new(durations.clone()))?;

    let server = HttpServer::new(move || {
        App::new()
            .app_data(registry.clone())
            .route("/metrics", web::get().to(get_metrics))
    })
    .workers(1)
    .disable_signals()
    .bind(address)
    .with_context(|| format!("cannot listen on METRICS_ADDRESS {address}"))?;
    tracing::info!(address = %server.addrs()[0], "serving metrics");
    Ok((RequestMetrics { durations }, server.run()))
}

async fn get_metrics(registry: Data<Registry>) -> ApiResult<HttpResponse> {
    let text = TextEncoder::new()
        .encode_to_string(&registry.gather())
        .map_err(|_| ApiError::Internal)?;
    Ok(HttpResponse::Ok().content_type(TEXT_FORMAT).body(text))
}
