//! Assembles the server. Production, the dev entry and the tests differ only in what they pass in.

use std::net::SocketAddr;
use std::sync::Arc;

use actix_web::dev::Server;
use actix_web::middleware::from_fn;
use actix_web::web::Data;
use actix_web::{App, HttpServer};
use anyhow::Context;
use chrono::Datelike;

use crate::clock::Clock;
use crate::configuration::Configuration;
use crate::jobs::JobRunner;
use crate::middleware::{RequestMiddleware, build_json_configuration};
use crate::providers::Providers;
use crate::routes::configure_routes;
use crate::services::Services;
use crate::telemetry::build_metrics_server;

/// After SIGTERM, requests in flight get this long. It exceeds the slowest route's deadline.
const SHUTDOWN_TIMEOUT_SECONDS: u64 = 30;
/// Actix writes a larger body to the socket without copying it. Its default exceeds a year of candles.
const WRITE_BUFFER_BYTE_COUNT: usize = 8 * 1024;

pub struct Application {
    pub address: SocketAddr,
    pub jobs: JobRunner,
    /// Serves requests once it is awaited.
    pub server: Server,
    metrics_server: Option<Server>,
}

impl Application {
    /// Migrates the database, loads the stored directory and binds the address.
    pub async fn build(
        configuration: Configuration,
        providers: Providers,
        clock: Arc<dyn Clock>,
    ) -> anyhow::Result<Self> {
        let next_year = clock.now().year() + 1;
        if !configuration.calendar.covers_year(next_year) {
            tracing::warn!(
                year = next_year,
                "trading calendar lists no holidays for the year; every weekday will count as a trading day"
            );
        }
        let services = Arc::new(Services::build(&configuration, providers, clock).await?);
        let jobs = JobRunner::new(services.clone());
        let timeouts = configuration.timeouts;
        let operations = &configuration.operations;
        let (metrics, metrics_server) = operations
            .metrics_address
            .map(build_metrics_server)
            .transpose()?
            .unzip();
        let middleware = Arc::new(RequestMiddleware::new(operations, metrics));

        let server = HttpServer::new(move || {
            let middleware = middleware.clone();
            App::new()
                .wrap(from_fn(move |request, next| {
                    middleware.clone().handle_request(request, next)
                }))
                .app_data(build_json_configuration())
                .app_data(Data::from(services.clone()))
                .app_data(timeouts)
                .configure(configure_routes)
        })
        .h1_write_buffer_size(WRITE_BUFFER_BYTE_COUNT)
        .shutdown_timeout(SHUTDOWN_TIMEOUT_SECONDS)
        .bind(configuration.bind_address)
        .with_context(|| {
            format!(
                "cannot listen on BIND_ADDRESS {}",
                configuration.bind_address
            )
        })?;
        Ok(Self {
            address: server.addrs()[0],
            jobs,
            server: server.run(),
            metrics_server,
        })
    }

    /// Serves requests and runs the background jobs until SIGTERM or SIGINT.
    pub async fn run(self) -> std::io::Result<()> {
        tracing::info!(address = %self.address, "listening");
        let _schedules = self.jobs.spawn_schedules();
        if let Some(metrics_server) = self.metrics_server {
            tokio::spawn(metrics_server);
        }
        self.server.await
    }
}
