//! Serves the summary of a move, and decides when to write one.

mod writer;

use std::sync::Arc;
use std::time::Duration;

use chrono::{NaiveDate, TimeDelta};

use self::writer::SummaryWriter;
use super::ServiceDependencies;
use super::cache::{CacheStore, Cached, MEBIBYTE, MemoryCache};
use super::quotes::QuoteService;
use super::sources::SourceService;
use crate::domain::explanation::{
    Level, MoveExplanation, MoveFacts, StoredExplanation, SummaryPrompt, assess_freshness,
};
use crate::domain::language::Language;
use crate::domain::quote::Quote;
use crate::domain::sources::Source;
use crate::domain::symbol::Symbol;
use crate::error::{ApiError, ApiResult};
use crate::providers::language_model::LanguageModel;
use crate::providers::upstream::FetchContext;

/// Added to the deadline for the quote and sources. The sum stays below the app's 25 s.
const WRITING_TIMEOUT: Duration = Duration::from_secs(17);
/// Outlasts the longest market closure; the next trading date has another key.
const LIFETIME: TimeDelta = TimeDelta::days(10);
/// Approximate size of a summary with 8 sources.
const EXPLANATION_BYTES: usize = 8 * 1024;

type ExplanationKey = (Symbol, NaiveDate, Level, Language);
/// `None` is a failed attempt: its concurrent readers share it, and no later reader accepts it.
type Attempt = Option<StoredExplanation>;

pub struct ExplanationService {
    dependencies: ServiceDependencies,
    quotes: Arc<QuoteService>,
    sources: Arc<SourceService>,
    writer: Option<SummaryWriter>,
    memory: MemoryCache<ExplanationKey, Attempt>,
    store: CacheStore<ExplanationKey, StoredExplanation>,
}

impl ExplanationService {
    pub fn new(
        dependencies: ServiceDependencies,
        quotes: Arc<QuoteService>,
        sources: Arc<SourceService>,
        model: Option<Arc<dyn LanguageModel>>,
        daily_call_limit: u32,
    ) -> Self {
        Self {
            writer: model.map(|model| SummaryWriter {
                dependencies: dependencies.clone(),
                model,
                daily_call_limit,
            }),
            memory: MemoryCache::new(dependencies.clock.clone(), 8 * MEBIBYTE, |_| {
                EXPLANATION_BYTES
            }),
            store: CacheStore::new(
                dependencies.database.clone(),
                "explanation",
                TimeDelta::zero(),
            ),
            dependencies,
            quotes,
            sources,
        }
    }

    pub async fn load_explanation(
        &self,
        symbol: &Symbol,
        level: Level,
        language: Language,
        context: FetchContext,
    ) -> ApiResult<MoveExplanation> {
        let (quote, sources) = tokio::try_join!(
            self.quotes.load_quote(symbol, context),
            self.sources.load_sources(symbol, language, context),
        )?;
        let sources = &sources.value.sources;
        let key = (symbol.clone(), quote.trading_date, level, language);
        let context = FetchContext {
            deadline: context.deadline + WRITING_TIMEOUT,
            ..context
        };

        let is_current = |cached: &Cached<Attempt>| {
            Option::as_ref(&cached.value)
                .is_some_and(|stored| !self.is_rewrite_due(stored, &quote, sources))
        };
        let load = async |in_memory: Option<Cached<Attempt>>| {
            let in_memory = in_memory.and_then(|cached| Arc::unwrap_or_clone(cached.value));
            let attempt = self
                .read_or_write_explanation(&key, in_memory, &quote, sources, context)
                .await;
            Ok(Cached::new(
                attempt,
                self.dependencies.clock.now() + LIFETIME,
            ))
        };
        let stored = self
            .memory
            .get_acceptable_or_load(&key, context, is_current, load)
            .await;
        let stored = stored
            .ok()
            .and_then(|cached| Arc::unwrap_or_clone(cached.value))
            .ok_or(ApiError::SummaryUnavailable)?;

        let freshness = assess_freshness(&stored, &quote, sources, self.dependencies.clock.now());
        if freshness.is_contradicted {
            return Err(ApiError::SummaryUnavailable);
        }
        Ok(MoveExplanation {
            is_stale: quote.is_stale || freshness.is_rewrite_due,
            ..stored.explanation
        })
    }

    fn is_rewrite_due(
        &self,
        stored: &StoredExplanation,
        quote: &Quote,
        sources: &[Source],
    ) -> bool {
        assess_freshness(stored, quote, sources, self.dependencies.clock.now()).is_rewrite_due
    }

    /// Prefers what another replica has stored. When writing fails, returns the previous explanation.
    async fn read_or_write_explanation(
        &self,
        key: &ExplanationKey,
        in_memory: Attempt,
        quote: &Quote,
        sources: &[Source],
        context: FetchContext,
    ) -> Attempt {
        let in_database = self
            .store
            .read(key)
            .await
            .map(|cached| Arc::unwrap_or_clone(cached.value));
        let previous = in_database
            .into_iter()
            .chain(in_memory)
            .max_by_key(|stored| stored.explanation.generated_at);
        let is_current = previous
            .as_ref()
            .is_some_and(|stored| !self.is_rewrite_due(stored, quote, sources));
        let Some(writer) = self
            .writer
            .as_ref()
            .filter(|_| !is_current && !sources.is_empty())
        else {
            return previous;
        };

        let &(_, date, level, language) = key;
        let session = self
            .dependencies
            .calendar
            .get_session(quote.asset.market.exchange(), date);
        let facts = MoveFacts::new(
            quote,
            sources,
            session.map_or(quote.as_of, |session| session.closes_at),
        );
        let prompt = SummaryPrompt {
            facts,
            level,
            language,
            rejection: None,
        };
        let summary = match writer.write_summary(prompt, context).await {
            Ok(summary) => summary,
            Err(error) => {
                tracing::warn!(%error, "summary was not written");
                return previous;
            }
        };
        let generated_at = self.dependencies.clock.now();
        let stored = StoredExplanation {
            explanation: MoveExplanation {
                symbol: quote.symbol.clone(),
                date,
                z_score: quote.z_score,
                summary,
                level,
                language,
                sources: sources.to_vec(),
                generated_at,
                is_stale: false,
            },
            change_pct: quote.change_pct,
        };
        self.store
            .write(key, &Cached::new(stored.clone(), generated_at + LIFETIME))
            .await;
        Some(stored)
    }
}
