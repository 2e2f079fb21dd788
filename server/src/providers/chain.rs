//! Fallback between price sources.

use std::sync::Arc;

use super::error::{ProviderError, ProviderResult};
use super::market_data::MarketDataProvider;
use crate::domain::symbol::Symbol;

/// Price sources in order of preference.
#[derive(Clone)]
pub struct ProviderChain(Vec<Arc<dyn MarketDataProvider>>);

impl ProviderChain {
    pub fn new(providers: Vec<Arc<dyn MarketDataProvider>>) -> Self {
        Self(providers)
    }

    pub fn iter(&self) -> std::slice::Iter<'_, Arc<dyn MarketDataProvider>> {
        self.0.iter()
    }

    pub fn filter_by_symbol(&self, symbol: &Symbol) -> Self {
        Self(
            self.iter()
                .filter(|provider| provider.supports_symbol(symbol))
                .cloned()
                .collect(),
        )
    }

    /// Returns the first success of `call`, or the error of the last provider that offers the data.
    pub async fn try_each<'a, T, F>(
        &'a self,
        call: impl Fn(&'a dyn MarketDataProvider) -> F,
    ) -> ProviderResult<T>
    where
        F: Future<Output = ProviderResult<T>>,
    {
        let mut last_error = ProviderError::Unsupported;
        for provider in &self.0 {
            match call(provider.as_ref()).await {
                Ok(value) => return Ok(value),
                Err(ProviderError::Unsupported) => {}
                Err(error) => last_error = error,
            }
        }
        Err(last_error)
    }
}
