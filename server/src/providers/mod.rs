//! Interfaces to upstream sources, and their adapters.

pub mod chain;
pub mod error;
pub mod language_model;
pub mod market_data;
pub mod sources;
pub mod upstream;
pub mod yahoo;

use std::sync::Arc;

use self::chain::ProviderChain;
use self::language_model::{LanguageModel, build_language_model};
use self::market_data::MarketDataProvider;
use self::sources::{SourceProvider, build_source_providers};
use self::upstream::UpstreamOptions;
use crate::clock::Clock;
use crate::configuration::{Configuration, UpstreamConfiguration};

/// Everything that the application fetches from. An entry point builds it and passes it in.
pub struct Providers {
    pub market_data: ProviderChain,
    pub sources: Vec<Arc<dyn SourceProvider>>,
    pub language_model: Option<Arc<dyn LanguageModel>>,
    pub is_sample_data: bool,
}

impl Providers {
    /// Builds the adapters of the real sources.
    pub fn from_configuration(
        configuration: &Configuration,
        clock: Arc<dyn Clock>,
    ) -> anyhow::Result<Self> {
        let options = configuration.build_upstream_options(clock);
        Ok(Self {
            market_data: build_market_data_chain(&configuration.upstream, &options)?,
            sources: build_source_providers(&configuration.sources, &options)?,
            language_model: build_language_model(&configuration.model, &options)?,
            is_sample_data: false,
        })
    }
}

pub fn build_market_data_chain(
    _upstream: &UpstreamConfiguration,
    _options: &UpstreamOptions,
) -> reqwest::Result<ProviderChain> {
    let providers: Vec<Arc<dyn MarketDataProvider>> = Vec::new();
    Ok(ProviderChain::new(providers))
}
