use std::sync::LazyLock;

use actix_web::http::header::CACHE_CONTROL;
use actix_web::web::Data;
use actix_web::{HttpResponse, get};
use chrono::TimeDelta;

use super::build_openapi_document;
use crate::services::Services;
use crate::services::cache::CachedResponse;
use crate::services::status::{HealthResponse, StatusResponse};

/// Names the enabled sources and tells whether the prices are sample data.
#[utoipa::path(responses((status = OK, body = StatusResponse)))]
#[get("/status")]
pub async fn get_status(services: Data<Services>) -> CachedResponse {
    CachedResponse::new(services.status.get_status(), TimeDelta::MAX)
}

/// Reports whether the database answers. Without it, other routes go on from memory and their sources.
#[utoipa::path(responses((status = OK, body = HealthResponse), (status = SERVICE_UNAVAILABLE, body = HealthResponse)))]
#[get("/health")]
pub async fn get_health(services: Data<Services>) -> HttpResponse {
    let health = services.status.check_health().await;
    let mut response = if health.is_database_available {
        HttpResponse::Ok()
    } else {
        HttpResponse::ServiceUnavailable()
    };
    response
        .insert_header((CACHE_CONTROL, "no-store"))
        .json(health)
}

/// Returns this document.
#[utoipa::path(responses((status = OK, body = Object)))]
#[get("/openapi.json")]
pub async fn get_openapi_document() -> CachedResponse {
    static RESPONSE: LazyLock<CachedResponse> =
        LazyLock::new(|| CachedResponse::new(&build_openapi_document(), TimeDelta::MAX));
    RESPONSE.clone()
}
