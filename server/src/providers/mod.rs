//! Interfaces to upstream sources, and their adapters.

pub mod chain;
pub mod error;
pub mod language_model;
pub mod market_data;
pub mod naver;
pub mod sources;
pub mod upbit;
pub mod upstream;
pub mod yahoo;

use std::sync::Arc;

use self::chain::ProviderChain;
use self::language_model::{LanguageModel, build_language_model};
use self::market_data::MarketDataProvider;
use self::naver::NaverProvider;
use self::sources::{SourceProvider, build_source_providers};
use self::upbit::UpbitProvider;
use self::upstream::{UpstreamClient, UpstreamOptions};
use self::yahoo::YahooProvider;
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

/// Returns the enabled price sources in order of preference.
pub fn build_market_data_chain(
    upstream: &UpstreamConfiguration,
    options: &UpstreamOptions,
) -> reqwest::Result<ProviderChain> {
    let mut providers: Vec<Arc<dyn MarketDataProvider>> = Vec::new();
    if let Some(provider) = NaverProvider::new(upstream, options)? {
        providers.push(Arc::new(provider));
    }
    if let Some(url) = &upstream.upbit_api_url {
        let client = UpstreamClient::new(url.clone(), options.clone())?;
        providers.push(Arc::new(UpbitProvider::new(client)));
    }
    if let Some(url) = &upstream.yahoo_api_url {
        providers.push(Arc::new(YahooProvider::new(url.clone(), options.clone())?));
    }
    Ok(ProviderChain::new(providers))
}
