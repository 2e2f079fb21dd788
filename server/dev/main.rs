//! The development server: the production application with stand-ins for every upstream source.

mod language_model;
mod market;
mod sources;
mod stories;

use std::num::NonZeroU32;
use std::sync::Arc;

use diesel::connection::SimpleConnection;
use stock_advisor_server::application::Application;
use stock_advisor_server::clock::SystemClock;
use stock_advisor_server::configuration::{Configuration, Environment};
use stock_advisor_server::db::Database;
use stock_advisor_server::providers::Providers;
use stock_advisor_server::providers::chain::ProviderChain;
use stock_advisor_server::telemetry::initialize_logging;

use self::language_model::SampleModel;
use self::market::SampleMarketData;
use self::sources::{SampleFilings, SampleNews};

/// No stand-in is paced, and the rate also sets the interval between quote batches.
const UPSTREAM_REQUESTS_PER_SECOND: NonZeroU32 = NonZeroU32::MAX;
/// These finish before the first request is answered. The z-scores of movers follow within seconds.
const STARTUP_JOB_NAMES: [&str; 4] = [
    "refresh_directory",
    "refresh_series_history",
    "warm_series",
    "warm_movers",
];

#[tokio::main]
async fn main() -> anyhow::Result<()> {
    let environment = Environment::from_process();
    initialize_logging(&environment)?;
    let mut configuration = Configuration::load(&environment)?;
    configuration.upstream.requests_per_second = UPSTREAM_REQUESTS_PER_SECOND;
    clear_caches(&configuration).await?;

    let clock = Arc::new(SystemClock);
    let market_data = SampleMarketData::new(clock.clone(), configuration.calendar.clone());
    let providers = Providers {
        market_data: ProviderChain::new(vec![Arc::new(market_data)]),
        sources: vec![Arc::new(SampleNews), Arc::new(SampleFilings)],
        language_model: Some(Arc::new(SampleModel)),
        is_sample_data: true,
    };
    let application = Application::build(configuration, providers, clock).await?;
    for job_name in STARTUP_JOB_NAMES {
        application.jobs.run_job(job_name).await?;
    }
    Ok(application.run().await?)
}

/// Samples are dated from today, so those of an earlier run would not match.
async fn clear_caches(configuration: &Configuration) -> anyhow::Result<()> {
    let database = Database::connect(
        configuration.database_url.clone(),
        configuration.timeouts.database,
    )
    .await?;
    Ok(database
        .open_connection()
        .await?
        .batch_execute("TRUNCATE assets, cache_entries, job_runs")?)
}
