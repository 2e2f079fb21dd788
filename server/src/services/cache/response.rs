use std::hash::{DefaultHasher, Hasher};

use actix_web::body::BoxBody;
use actix_web::http::StatusCode;
use actix_web::http::header::{CACHE_CONTROL, CONTENT_TYPE, ETAG, HeaderValue, IF_NONE_MATCH};
use actix_web::web::Bytes;
use actix_web::{HttpRequest, HttpResponse, Responder};
use chrono::{DateTime, TimeDelta, Utc};
use serde::Serialize;

use super::Cached;

/// The header is built once, so a downstream cache can keep a body this long past its expiry here.
const MAX_AGE_LIMIT_SECONDS: i64 = 15;

/// A JSON body serialized once, with its headers. Cloning shares the bytes.
#[derive(Clone, Debug)]
pub struct CachedResponse {
    body: Bytes,
    etag: HeaderValue,
    cache_control: HeaderValue,
}

impl CachedResponse {
    /// `lifetime` is how long the body remains valid.
    pub fn new(body: &impl Serialize, lifetime: TimeDelta) -> Self {
        let body = serde_json::to_vec(body).expect("response types serialize to JSON");
        let mut hasher = DefaultHasher::new();
        hasher.write(&body);
        let max_age = lifetime.num_seconds().clamp(0, MAX_AGE_LIMIT_SECONDS);
        Self {
            // The boxed slice drops the vector's spare capacity.
            body: Bytes::from(body.into_boxed_slice()),
            etag: build_header_value(format!("\"{:016x}\"", hasher.finish())),
            cache_control: build_header_value(format!("public, max-age={max_age}")),
        }
    }

    /// Builds the cache entry of a body that is valid from `now` until `expires_at`.
    pub fn build_entry(
        body: &impl Serialize,
        now: DateTime<Utc>,
        expires_at: DateTime<Utc>,
    ) -> Cached<Self> {
        Cached::new(Self::new(body, expires_at - now), expires_at)
    }

    pub fn byte_count(&self) -> usize {
        self.body.len()
    }

    /// `If-None-Match` can list several tags, and a compressing proxy prefixes them with `W/`.
    fn is_known_to_client(&self, request: &HttpRequest) -> bool {
        let client_tags = request
            .headers()
            .get(IF_NONE_MATCH)
            .and_then(|value| value.to_str().ok());
        client_tags.is_some_and(|tags| {
            tags.split(',')
                .any(|tag| self.etag == tag.trim().trim_start_matches("W/"))
        })
    }
}

fn build_header_value(text: String) -> HeaderValue {
    HeaderValue::try_from(text).expect("text is visible ASCII")
}

impl Responder for CachedResponse {
    type Body = BoxBody;

    fn respond_to(self, request: &HttpRequest) -> HttpResponse {
        let mut response = if self.is_known_to_client(request) {
            HttpResponse::new(StatusCode::NOT_MODIFIED)
        } else {
            HttpResponse::with_body(StatusCode::OK, BoxBody::new(self.body))
        };
        let headers = response.headers_mut();
        headers.insert(CONTENT_TYPE, HeaderValue::from_static("application/json"));
        headers.insert(ETAG, self.etag);
        headers.insert(CACHE_CONTROL, self.cache_control);
        response
    }
}
