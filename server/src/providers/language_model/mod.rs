//! The model that writes summaries.

pub mod chat_completions;

use std::sync::Arc;

use async_trait::async_trait;

use self::chat_completions::ChatCompletions;
use super::error::ProviderResult;
use super::upstream::{FetchContext, UpstreamOptions};
use crate::configuration::ModelConfiguration;
use crate::domain::explanation::SummaryPrompt;

/// A completion gets the time of this many price calls: 15 s.
const TIMEOUT_MULTIPLIER: u32 = 6;

#[async_trait]
pub trait LanguageModel: Send + Sync {
    /// Returns the model's complete, unchecked text. A refusal or a truncated text is an error.
    async fn write_summary(
        &self,
        prompt: &SummaryPrompt,
        context: FetchContext,
    ) -> ProviderResult<String>;
}

/// Returns `None` when no model is configured.
pub fn build_language_model(
    configuration: &ModelConfiguration,
    options: &UpstreamOptions,
) -> reqwest::Result<Option<Arc<dyn LanguageModel>>> {
    let Some(endpoint) = configuration.endpoint.clone() else {
        tracing::warn!("summaries are off: they need MODEL_API_URL and MODEL_NAME");
        return Ok(None);
    };
    let options = UpstreamOptions {
        timeout: options.timeout * TIMEOUT_MULTIPLIER,
        ..options.clone()
    };
    Ok(Some(Arc::new(ChatCompletions::new(endpoint, options)?)))
}
