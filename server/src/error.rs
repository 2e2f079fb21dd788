//! The one error type of the HTTP API, with its status and stable code.

use actix_web::http::{StatusCode, header};
use actix_web::{HttpResponse, ResponseError};
use serde::Serialize;
use utoipa::ToSchema;

use crate::domain::symbol::{InvalidSymbol, Symbol};

pub type ApiResult<T> = Result<T, ApiError>;

/// The message is sent to the client. Log an internal cause where it occurs.
#[derive(Clone, Debug, PartialEq, thiserror::Error)]
pub enum ApiError {
    #[error("{0}")]
    InvalidRequest(String),
    #[error("symbol {0} is unknown")]
    SymbolNotFound(Symbol),
    #[error("no route matches the method and path")]
    RouteNotFound,
    #[error("request body exceeds {limit_bytes} bytes")]
    PayloadTooLarge { limit_bytes: usize },
    #[error("request rate limit exceeded; retry after {retry_after_seconds} s")]
    RateLimited { retry_after_seconds: u64 },
    #[error("upstream data is unavailable and no usable copy is stored")]
    UpstreamUnavailable,
    #[error("summary is unavailable")]
    SummaryUnavailable,
    #[error("internal server error")]
    Internal,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ErrorCode {
    InvalidRequest,
    SymbolNotFound,
    RouteNotFound,
    PayloadTooLarge,
    RateLimited,
    UpstreamUnavailable,
    SummaryUnavailable,
    InternalError,
}

#[derive(Debug, Serialize, ToSchema)]
pub struct ErrorBody {
    pub code: ErrorCode,
    /// Technical English for developers. Clients choose their own text by `code`.
    pub message: String,
}

impl ApiError {
    pub fn code(&self) -> ErrorCode {
        match self {
            Self::InvalidRequest(_) => ErrorCode::InvalidRequest,
            Self::SymbolNotFound(_) => ErrorCode::SymbolNotFound,
            Self::RouteNotFound => ErrorCode::RouteNotFound,
            Self::PayloadTooLarge { .. } => ErrorCode::PayloadTooLarge,
            Self::RateLimited { .. } => ErrorCode::RateLimited,
            Self::UpstreamUnavailable => ErrorCode::UpstreamUnavailable,
            Self::SummaryUnavailable => ErrorCode::SummaryUnavailable,
            Self::Internal => ErrorCode::InternalError,
        }
    }
}

impl From<InvalidSymbol> for ApiError {
    fn from(error: InvalidSymbol) -> Self {
        Self::InvalidRequest(error.to_string())
    }
}

impl ResponseError for ApiError {
    fn status_code(&self) -> StatusCode {
        match self {
            Self::InvalidRequest(_) => StatusCode::BAD_REQUEST,
            Self::SymbolNotFound(_) | Self::RouteNotFound => StatusCode::NOT_FOUND,
            Self::PayloadTooLarge { .. } => StatusCode::PAYLOAD_TOO_LARGE,
            Self::RateLimited { .. } => StatusCode::TOO_MANY_REQUESTS,
            Self::UpstreamUnavailable | Self::SummaryUnavailable => StatusCode::SERVICE_UNAVAILABLE,
            Self::Internal => StatusCode::INTERNAL_SERVER_ERROR,
        }
    }

    fn error_response(&self) -> HttpResponse {
        let mut response = HttpResponse::build(self.status_code());
        response.insert_header((header::CACHE_CONTROL, "no-store"));
        if let Self::RateLimited {
            retry_after_seconds,
        } = self
        {
            response.insert_header((header::RETRY_AFTER, *retry_after_seconds));
        }
        response.json(ErrorBody {
            code: self.code(),
            message: self.to_string(),
        })
    }
}
