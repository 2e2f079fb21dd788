use std::sync::Arc;

use stock_advisor_server::application::Application;
use stock_advisor_server::clock::SystemClock;
use stock_advisor_server::configuration::{Configuration, Environment};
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
        Some(command) => {
            anyhow::bail!("unknown command {command:?}: expected print-openapi or none")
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
