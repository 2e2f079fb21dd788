use std::sync::Arc;

use stock_advisor_server::application::Application;
use stock_advisor_server::clock::SystemClock;
use stock_advisor_server::configuration::{Configuration, Environment};
use stock_advisor_server::provider_check::check_providers;
use stock_advisor_server::providers::Providers;
use stock_advisor_server::routes::build_openapi_document;
use stock_advisor_server::telemetry::initialize_logging;

#[tokio::main]
async fn main() -> anyhow::Result<()> {
    match std::env::args().nth(1).as_deref() {
        None => run_server().await,
        Some("print-openapi") => {
            println!("{}", build_openapi_document().to_pretty_json()?);
            Ok(())
        }
        Some("check-providers") => run_provider_checks().await,
        Some(command) => {
            anyhow::bail!(
                "unknown command {command:?}: expected print-openapi, check-providers or none"
            )
        }
    }
}

async fn run_server() -> anyhow::Result<()> {
    let environment = Environment::from_process();
    initialize_logging(&environment)?;
    let configuration = Configuration::load(&environment)?;
    let clock = Arc::new(SystemClock);
    let providers = Providers::from_configuration(&configuration, clock.clone())?;
    Ok(Application::build(configuration, providers, clock)
        .await?
        .run()
        .await?)
}

async fn run_provider_checks() -> anyhow::Result<()> {
    // Standard error names the sources that are off; standard output holds only the table.
    tracing_subscriber::fmt()
        .with_writer(std::io::stderr)
        .with_max_level(tracing::Level::WARN)
        .init();
    let report = check_providers(&Environment::from_process(), Arc::new(SystemClock)).await?;
    print!("{report}");
    let (check_count, failure_count) = (report.results.len(), report.count_failures());
    anyhow::ensure!(check_count > 0, "no source is enabled");
    anyhow::ensure!(
        failure_count == 0,
        "{failure_count} of {check_count} checks failed"
    );
    Ok(())
}
