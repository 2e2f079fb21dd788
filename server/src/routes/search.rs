use actix_web::get;
use actix_web::web::{Data, Query};
use serde::Deserialize;
use utoipa::IntoParams;

use super::parameters::{parse_optional_parameter, parse_required_parameter};
use crate::domain::language::Language;
use crate::domain::search::{SearchQuery, SearchResponse};
use crate::error::{ApiError, ApiResult, ErrorBody};
use crate::providers::upstream::FetchContext;
use crate::services::Services;
use crate::services::cache::CachedResponse;

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct SearchParameters {
    /// A ticker, code or name in English or Korean, or a part of one.
    #[param(required = true, value_type = String, min_length = 1, max_length = 100)]
    q: Option<String>,
    /// Orders a coin's won and dollar pairs.
    #[param(value_type = Option<Language>)]
    language: Option<String>,
}

/// Finds stocks and coins by ticker or name.
#[utoipa::path(
    params(SearchParameters),
    responses(
        (status = OK, body = SearchResponse),
        (status = BAD_REQUEST, body = ErrorBody),
        (status = SERVICE_UNAVAILABLE, body = ErrorBody),
    ),
)]
#[get("/search")]
pub async fn search_assets(
    parameters: Query<SearchParameters>,
    services: Data<Services>,
    context: FetchContext,
) -> ApiResult<CachedResponse> {
    let text: String = parse_required_parameter("q", parameters.q.as_deref())?;
    let query =
        SearchQuery::parse(&text).map_err(|error| ApiError::InvalidRequest(error.to_string()))?;
    let language = parse_optional_parameter("language", parameters.language.as_deref())?;
    let search = &services.search;
    search
        .search_assets(&query, language.unwrap_or_default(), context)
        .await
}
