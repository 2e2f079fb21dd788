//! Assembles the server. Production, the dev entry and the tests differ only in what they pass in.

use std::net::SocketAddr;
use std::sync::Arc;

use actix_web::dev::Server;
use actix_web::web::Data;
use actix_web::{App, HttpServer};
use anyhow::Context;
use chrono::Datelike;

use crate::clock::Clock;
use crate::configuration::Configuration;
use crate::jobs::JobRunner;
use crate::providers::Providers;
use crate::routes::configure_routes;
use crate::services::Services;

/// After SIGTERM, requests in flight get this long. It exceeds the slowest route's deadline.
const SHUTDOWN_TIMEOUT_SECONDS: u64 = 30;

pub struct Application {
    pub address: SocketAddr,
    pub jobs: JobRunner,
    /// Serves requests once it is awaited.
    pub server: Server,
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

        let server = HttpServer::new(move || {
            App::new()
                .app_data(Data::from(services.clone()))
                .app_data(timeouts)
                .configure(configure_routes)
        })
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
        })
    }

    /// Serves requests and runs the background jobs until SIGTERM or SIGINT.
    pub async fn run(self) -> std::io::Result<()> {
        tracing::info!(address = %self.address, "listening");
        let _schedules = self.jobs.spawn_schedules();
        self.server.await
    }
}
