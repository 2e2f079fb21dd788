//! Obtains a checked summary from the model, within the daily call limit.

use std::sync::Arc;

use anyhow::{bail, ensure};

use crate::db::model_call_counts::{release_call, reserve_call};
use crate::domain::explanation::{SummaryPrompt, validate_summary};
use crate::providers::error::ProviderError;
use crate::providers::language_model::LanguageModel;
use crate::providers::upstream::FetchContext;
use crate::services::ServiceDependencies;

pub struct SummaryWriter {
    pub dependencies: ServiceDependencies,
    pub model: Arc<dyn LanguageModel>,
    pub daily_call_limit: u32,
}

impl SummaryWriter {
    /// Asks once more, with the reason, when the first text is rejected. A failed call is not repeated.
    pub async fn write_summary(
        &self,
        mut prompt: SummaryPrompt,
        context: FetchContext,
    ) -> anyhow::Result<String> {
        loop {
            let text = self.call_model(&prompt, context).await?;
            match validate_summary(&text, &prompt.facts) {
                Ok(summary) => return Ok(summary),
                Err(rejection) if prompt.rejection.is_none() => prompt.rejection = Some(rejection),
                Err(rejection) => bail!("second attempt was rejected: {rejection}"),
            }
        }
    }

    /// Without the database the limit cannot be enforced, so no call is made.
    async fn call_model(
        &self,
        prompt: &SummaryPrompt,
        context: FetchContext,
    ) -> anyhow::Result<String> {
        let database = &self.dependencies.database;
        let (date, call_limit) = (
            self.dependencies.clock.now().date_naive(),
            self.daily_call_limit,
        );
        let is_reserved = database
            .run_with_timeout(move |connection| reserve_call(connection, date, call_limit))
            .await?;
        ensure!(
            is_reserved,
            "MODEL_DAILY_CALL_LIMIT of {call_limit} is reached for {date}"
        );

        let result = self.model.write_summary(prompt, context).await;
        // Otherwise, readers who retry during an outage would use up the day's calls.
        if matches!(
            result,
            Err(ProviderError::CircuitOpen | ProviderError::Throttled)
        ) {
            database
                .run_with_timeout(move |connection| release_call(connection, date))
                .await?;
        }
        Ok(result?)
    }
}
