//! The HTTP client of every adapter: one per host, with a timeout, a body size limit, pacing and a circuit breaker.

mod circuit_breaker;
mod pacer;

use std::num::NonZeroU32;
use std::sync::Arc;
use std::time::Duration;

use chrono::{DateTime, TimeDelta, Utc};
use reqwest::header::{HeaderMap, RETRY_AFTER};
use reqwest::{Method, RequestBuilder, Response, StatusCode, retry};
use serde::de::DeserializeOwned;
use tokio::time::{Instant, timeout_at};
use url::Url;

use self::circuit_breaker::CircuitBreaker;
use self::pacer::Pacer;
use super::error::{ProviderError, ProviderResult};
use crate::clock::Clock;

/// Naver and Yahoo refuse requests without a browser-style agent.
const DEFAULT_USER_AGENT: &str = concat!(
    "Mozilla/5.0 (compatible; StockAdvisor/",
    env!("CARGO_PKG_VERSION"),
    ")"
);
const DEFAULT_MAX_BODY_BYTES: usize = 2 * 1024 * 1024;
const DEFAULT_RETRY_AFTER: TimeDelta = TimeDelta::seconds(60);
const BACKGROUND_TIMEOUT: Duration = Duration::from_secs(120);

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum Priority {
    User,
    Background,
}

/// Who waits for an upstream call, and until when. One context spans all calls of a request.
#[derive(Clone, Copy, Debug)]
pub struct FetchContext {
    pub priority: Priority,
    pub deadline: Instant,
}

impl FetchContext {
    pub fn for_user(timeout: Duration) -> Self {
        Self {
            priority: Priority::User,
            deadline: Instant::now() + timeout,
        }
    }

    pub fn for_background() -> Self {
        Self {
            priority: Priority::Background,
            deadline: Instant::now() + BACKGROUND_TIMEOUT,
        }
    }
}

/// Yahoo needs rustls. OpenDART offers only ciphers that rustls lacks, so it needs the native library.
#[derive(Clone, Copy, Debug)]
pub enum TlsBackend {
    Rustls,
    Native,
}

/// Adapters override single fields with struct update syntax.
#[derive(Clone)]
pub struct UpstreamOptions {
    pub clock: Arc<dyn Clock>,
    pub requests_per_second: NonZeroU32,
    /// Limits one call from connecting to the end of the body.
    pub timeout: Duration,
    /// Applies to the decompressed body.
    pub max_body_bytes: usize,
    pub tls_backend: TlsBackend,
    pub user_agent: String,
}

impl UpstreamOptions {
    pub fn new(clock: Arc<dyn Clock>, requests_per_second: NonZeroU32, timeout: Duration) -> Self {
        Self {
            clock,
            requests_per_second,
            timeout,
            max_body_bytes: DEFAULT_MAX_BODY_BYTES,
            tls_backend: TlsBackend::Rustls,
            user_agent: DEFAULT_USER_AGENT.to_owned(),
        }
    }
}

pub struct UpstreamClient {
    base_url: Url,
    http_client: reqwest::Client,
    pacer: Pacer,
    circuit_breaker: CircuitBreaker,
    options: UpstreamOptions,
}

impl UpstreamClient {
    pub fn new(base_url: Url, options: UpstreamOptions) -> reqwest::Result<Self> {
        let builder = reqwest::Client::builder()
            .user_agent(&options.user_agent)
            .retry(build_retry_policy(&base_url));
        let builder = match options.tls_backend {
            TlsBackend::Rustls => builder.tls_backend_rustls(),
            TlsBackend::Native => builder.tls_backend_native(),
        };
        Ok(Self {
            base_url,
            http_client: builder.build()?,
            pacer: Pacer::new(options.requests_per_second),
            circuit_breaker: CircuitBreaker::default(),
            options,
        })
    }

    /// Starts a GET request. `path` starts with a slash and is appended to the base URL's path.
    pub fn get(&self, path: &str) -> RequestBuilder {
        self.http_client.get(self.build_url(path))
    }

    pub fn post(&self, path: &str) -> RequestBuilder {
        self.http_client.post(self.build_url(path))
    }

    pub async fn fetch_json<T: DeserializeOwned>(
        &self,
        request: RequestBuilder,
        context: FetchContext,
    ) -> ProviderResult<T> {
        self.fetch(request, context, |body| Ok(serde_json::from_slice(body)?))
            .await
    }

    /// Sends `request` and parses a 2xx body. A body that `parse_body` rejects counts as a host failure.
    pub async fn fetch<T>(
        &self,
        request: RequestBuilder,
        context: FetchContext,
        parse_body: impl FnOnce(&[u8]) -> ProviderResult<T>,
    ) -> ProviderResult<T> {
        self.wait_for_slot(context).await?;
        // Running out of the caller's time is not the host's fault, so it bypasses the breaker.
        let body = timeout_at(context.deadline, self.download_body(request))
            .await
            .map_err(|_| ProviderError::Timeout)?;
        let result = body.and_then(|body| parse_body(&body));
        match &result {
            Err(error) if error.is_host_failure() => {
                let host = self.base_url.host_str();
                tracing::warn!(host, %error, "upstream call failed");
                self.circuit_breaker
                    .record_failure(self.options.clock.now());
            }
            _ => self.circuit_breaker.record_success(),
        }
        result
    }

    fn build_url(&self, path: &str) -> Url {
        let mut url = self.base_url.clone();
        url.set_path(&format!(
            "{}{path}",
            self.base_url.path().trim_end_matches('/')
        ));
        url
    }

    async fn wait_for_slot(&self, context: FetchContext) -> ProviderResult<()> {
        if self.circuit_breaker.is_open(self.options.clock.now()) {
            return Err(ProviderError::CircuitOpen);
        }
        self.pacer.wait_for_slot(context).await?;
        // The breaker can have opened while this call was queued.
        self.circuit_breaker.admit_call(self.options.clock.now())
    }

    async fn download_body(&self, request: RequestBuilder) -> ProviderResult<Vec<u8>> {
        let response = request.timeout(self.options.timeout).send().await?;
        let status = response.status();
        if status.is_success() {
            return read_limited_body(response, self.options.max_body_bytes).await;
        }
        let now = self.options.clock.now();
        // Upbit answers 418 once it has blocked an address.
        let is_rate_limited = matches!(
            status,
            StatusCode::TOO_MANY_REQUESTS | StatusCode::IM_A_TEAPOT
        );
        let retry_after = parse_retry_after(response.headers(), now)
            .or(is_rate_limited.then_some(DEFAULT_RETRY_AFTER));
        if let Some(retry_after) = retry_after {
            self.circuit_breaker.open(now, retry_after);
        }
        Err(ProviderError::Status(status.as_u16()))
    }
}

/// A host can close an idle connection just as it is reused, so a GET without a response is sent once more.
fn build_retry_policy(base_url: &Url) -> retry::Builder {
    let host = base_url.host_str().unwrap_or_default().to_owned();
    retry::for_host(host)
        .max_retries_per_request(1)
        .classify_fn(|attempt| {
            if attempt.method() == Method::GET && attempt.error().is_some() {
                attempt.retryable()
            } else {
                attempt.success()
            }
        })
}

async fn read_limited_body(mut response: Response, limit_bytes: usize) -> ProviderResult<Vec<u8>> {
    let mut body = Vec::new();
    while let Some(chunk) = response.chunk().await? {
        if body.len() + chunk.len() > limit_bytes {
            return Err(ProviderError::BodyTooLarge { limit_bytes });
        }
        body.extend_from_slice(&chunk);
    }
    Ok(body)
}

/// Reads `Retry-After` as seconds or as an HTTP date.
fn parse_retry_after(headers: &HeaderMap, now: DateTime<Utc>) -> Option<TimeDelta> {
    let text = headers.get(RETRY_AFTER)?.to_str().ok()?;
    match text.parse::<u32>() {
        Ok(seconds) => Some(TimeDelta::seconds(seconds.into())),
        Err(_) => Some(DateTime::parse_from_rfc2822(text).ok()?.to_utc() - now),
    }
}

#[cfg(test)]
mod tests {
    use proptest::prelude::*;

    use super::*;
    use crate::test_support::build_proptest_config;

    proptest! {
        #![proptest_config(build_proptest_config())]

        #[test]
        fn any_retry_after_pauses_a_host_for_at_most_a_day(text in "[0-9]{1,22}|0[1-9] Jan [0-9]{4} 00:00:00 GMT|[ -~]{0,30}") {
            let now = DateTime::UNIX_EPOCH;
            let headers = HeaderMap::from_iter([(RETRY_AFTER, text.parse().unwrap())]);
            let breaker = CircuitBreaker::default();

            breaker.open(now, parse_retry_after(&headers, now).unwrap_or_default());

            prop_assert!(breaker.is_open(now) && !breaker.is_open(now + TimeDelta::days(1)));
        }
    }
}
