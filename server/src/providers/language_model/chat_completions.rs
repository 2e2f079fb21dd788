//! The Chat Completions protocol, which hosted vendors and self-run model servers share.

use async_trait::async_trait;
use secrecy::ExposeSecret;
use serde::Deserialize;
use serde_json::json;

use super::LanguageModel;
use crate::configuration::ModelEndpoint;
use crate::domain::explanation::SummaryPrompt;
use crate::providers::error::{ProviderError, ProviderResult};
use crate::providers::upstream::{FetchContext, UpstreamClient, UpstreamOptions};

/// Includes the hidden tokens of a reasoning model; the summary itself needs about 300.
const MAX_COMPLETION_TOKEN_COUNT: u32 = 2000;

pub struct ChatCompletions {
    client: UpstreamClient,
    endpoint: ModelEndpoint,
}

impl ChatCompletions {
    pub fn new(endpoint: ModelEndpoint, options: UpstreamOptions) -> reqwest::Result<Self> {
        Ok(Self {
            client: UpstreamClient::new(endpoint.api_url.clone(), options)?,
            endpoint,
        })
    }
}

#[async_trait]
impl LanguageModel for ChatCompletions {
    async fn write_summary(
        &self,
        prompt: &SummaryPrompt,
        context: FetchContext,
    ) -> ProviderResult<String> {
        let mut request = self.client.post("/chat/completions").json(&json!({
            "model": self.endpoint.name,
            "messages": [
                {"role": "system", "content": prompt.format_instructions()},
                {"role": "user", "content": prompt.facts.format_json()},
            ],
            "max_completion_tokens": MAX_COMPLETION_TOKEN_COUNT,
            "store": false,
        }));
        if let Some(api_key) = &self.endpoint.api_key {
            request = request.bearer_auth(api_key.expose_secret());
        }
        // A refusal concerns one prompt, so it is detected after the call and spares the circuit breaker.
        self.client
            .fetch_json::<Completion>(request, context)
            .await?
            .into_text()
    }
}

#[derive(Deserialize)]
pub struct Completion {
    choices: Vec<Choice>,
}

#[derive(Deserialize)]
struct Choice {
    finish_reason: FinishReason,
    message: Message,
}

#[derive(Debug, PartialEq, Deserialize)]
#[serde(rename_all = "snake_case")]
enum FinishReason {
    Stop,
    Length,
    ContentFilter,
    #[serde(other)]
    Other,
}

#[derive(Deserialize)]
struct Message {
    content: Option<String>,
    refusal: Option<String>,
}

impl Completion {
    /// Returns the first choice's text if the model finished it, did not refuse, and wrote something.
    pub fn into_text(self) -> ProviderResult<String> {
        let build_error = |reason: &str| ProviderError::InvalidBody(format!("completion {reason}"));
        let Choice {
            finish_reason,
            message,
        } = self
            .choices
            .into_iter()
            .next()
            .ok_or_else(|| build_error("has no choice"))?;
        if finish_reason != FinishReason::Stop {
            return Err(build_error(&format!("has finish_reason {finish_reason:?}")));
        }
        if message.refusal.is_some_and(|refusal| !refusal.is_empty()) {
            return Err(build_error("is a refusal"));
        }
        message
            .content
            .filter(|content| !content.trim().is_empty())
            .ok_or_else(|| build_error("is blank"))
    }
}
