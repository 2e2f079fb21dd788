//! HTTP handlers. Each parses its input, calls one service and returns JSON.

mod explain;
mod market_data;
pub mod parameters;
mod search;
mod sources;
mod status;

use actix_web::App;
use actix_web::web::{self, PathConfig, QueryConfig};
use utoipa::OpenApi;
use utoipa_actix_web::AppExt;
use utoipa_actix_web::service_config::ServiceConfig;

use crate::domain::candle::HistoryRange;
use crate::domain::language::Language;
use crate::domain::movers::MoverDirection;
use crate::error::{ApiError, ApiResult};

#[derive(OpenApi)]
#[openapi(
    info(
        title = "Stock Advisor API",
        description = "Prices, search and move explanations for Korean stocks, US stocks and coins. Anonymous and read-only."
    ),
    // Schemas of bodies are collected from the handlers; those of query parameters are not.
    components(schemas(HistoryRange, Language, MoverDirection))
)]
struct ApiDescription;

fn register_handlers(routes: &mut ServiceConfig) {
    routes.service(market_data::get_quote);
    routes.service(market_data::get_quotes);
    routes.service(market_data::get_candles);
    routes.service(market_data::get_macro);
    routes.service(market_data::get_movers);
    routes.service(sources::get_sources);
    routes.service(search::search_assets);
    routes.service(explain::explain_move);
    routes.service(status::get_status);
    routes.service(status::get_health);
    routes.service(status::get_openapi_document);
}

pub fn configure_routes(routes: &mut web::ServiceConfig) {
    routes
        .app_data(
            QueryConfig::default()
                .error_handler(|error, _| ApiError::InvalidRequest(error.to_string()).into()),
        )
        .app_data(
            PathConfig::default()
                .error_handler(|error, _| ApiError::InvalidRequest(error.to_string()).into()),
        )
        .default_service(web::to(async || -> ApiResult<String> {
            Err(ApiError::RouteNotFound)
        }));
    register_handlers(&mut ServiceConfig::new(routes));
}

pub fn build_openapi_document() -> utoipa::openapi::OpenApi {
    let app = App::new()
        .into_utoipa_app()
        .openapi(ApiDescription::openapi())
        .configure(register_handlers);
    let (_, mut document) = app.split_for_parts();
    document.info.license = None;
    document
}
