//! Caching, fallback and the composition of responses.

pub mod cache;
pub mod candles;
pub mod directory;
pub mod explanation;
pub mod macro_data;
pub mod movers;
pub mod prices;
pub mod quotes;
pub mod search;
pub mod series;
pub mod sources;
pub mod status;

use std::sync::Arc;

use self::candles::CandleService;
use self::directory::DirectoryService;
use self::explanation::ExplanationService;
use self::macro_data::MacroService;
use self::movers::MoversService;
use self::prices::PriceService;
use self::quotes::QuoteService;
use self::search::SearchService;
use self::series::SeriesService;
use self::sources::SourceService;
use self::status::StatusService;
use crate::clock::Clock;
use crate::configuration::Configuration;
use crate::db::Database;
use crate::domain::calendar::TradingCalendar;
use crate::providers::Providers;
use crate::providers::chain::ProviderChain;

/// What most services need.
#[derive(Clone)]
pub struct ServiceDependencies {
    pub clock: Arc<dyn Clock>,
    pub calendar: Arc<TradingCalendar>,
    pub database: Database,
    pub providers: ProviderChain,
}

/// Handlers receive this as `Data<Services>`.
pub struct Services {
    pub dependencies: ServiceDependencies,
    pub directory: Arc<DirectoryService>,
    pub candles: Arc<CandleService>,
    pub series: Arc<SeriesService>,
    pub quotes: Arc<QuoteService>,
    pub macro_data: MacroService,
    pub movers: MoversService,
    pub sources: Arc<SourceService>,
    pub explanations: ExplanationService,
    pub search: SearchService,
    pub status: StatusService,
}

impl Services {
    pub async fn build(
        configuration: &Configuration,
        providers: Providers,
        clock: Arc<dyn Clock>,
    ) -> anyhow::Result<Self> {
        let database = Database::connect(
            configuration.database_url.clone(),
            configuration.timeouts.database,
        )
        .await?;
        let status = StatusService::new(database.clone(), &providers);
        let dependencies = ServiceDependencies {
            clock,
            calendar: configuration.calendar.clone(),
            database,
            providers: providers.market_data,
        };
        let directory = Arc::new(DirectoryService::new(dependencies.clone()));
        directory.load_stored_changes().await?;
        let prices = Arc::new(PriceService::new(
            dependencies.clone(),
            directory.clone(),
            configuration.upstream.requests_per_second,
        ));
        let candles = Arc::new(CandleService::new(
            dependencies.clone(),
            directory.clone(),
            prices.clone(),
        ));
        let series = Arc::new(SeriesService::new(dependencies.clone()));
        let quotes = Arc::new(QuoteService::new(
            dependencies.clone(),
            directory.clone(),
            prices,
            candles.clone(),
            series.clone(),
        ));
        let macro_data = MacroService::new(dependencies.clock.clone(), series.clone());
        let movers = MoversService::new(dependencies.clone(), directory.clone(), quotes.clone());
        let sources = Arc::new(SourceService::new(
            dependencies.clone(),
            directory.clone(),
            providers.sources,
        ));
        let explanations = ExplanationService::new(
            dependencies.clone(),
            quotes.clone(),
            sources.clone(),
            providers.language_model,
            configuration.model.daily_call_limit,
        );
        let search = SearchService::start(dependencies.clone(), directory.clone()).await?;
        Ok(Self {
            dependencies,
            directory,
            search,
            candles,
            series,
            quotes,
            macro_data,
            movers,
            sources,
            explanations,
            status,
        })
    }
}
