use std::error::Error;

pub type ProviderResult<T> = Result<T, ProviderError>;

/// Why an upstream call failed. No variant holds a URL, since one can contain a key or search text.
#[derive(Clone, Debug, PartialEq, thiserror::Error)]
pub enum ProviderError {
    #[error("provider does not offer this data, or its source is disabled")]
    Unsupported,
    #[error("upstream answered with status {0}")]
    Status(u16),
    #[error("upstream call timed out")]
    Timeout,
    #[error("upstream connection failed: {0}")]
    Connection(String),
    #[error("upstream body exceeds {limit_bytes} bytes")]
    BodyTooLarge { limit_bytes: usize },
    #[error("invalid upstream body: {0}")]
    InvalidBody(String),
    #[error("call skipped: the host's circuit breaker is open")]
    CircuitOpen,
    #[error("call skipped: no request slot for the host before the deadline")]
    Throttled,
}

impl ProviderError {
    /// Returns whether the error counts toward the host's circuit breaker. A status that concerns
    /// only the requested resource does not.
    pub fn is_host_failure(&self) -> bool {
        !matches!(
            self,
            Self::Unsupported
                | Self::CircuitOpen
                | Self::Throttled
                | Self::Status(400 | 404 | 409 | 422)
        )
    }
}

impl From<reqwest::Error> for ProviderError {
    fn from(error: reqwest::Error) -> Self {
        if error.is_timeout() {
            return Self::Timeout;
        }
        let error = error.without_url();
        let causes = std::iter::successors(Some(&error as &dyn Error), |&cause| cause.source());
        Self::Connection(
            causes
                .map(ToString::to_string)
                .collect::<Vec<_>>()
                .join(": "),
        )
    }
}

impl From<serde_json::Error> for ProviderError {
    /// Keeps the position only: serde's message quotes the body, which can echo search text.
    fn from(error: serde_json::Error) -> Self {
        Self::InvalidBody(format!(
            "JSON {:?} error at line {}, column {}",
            error.classify(),
            error.line(),
            error.column()
        ))
    }
}
