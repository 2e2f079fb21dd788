//! Settings from environment variables, validated once at start.

mod explainer;
mod operations;

use std::collections::HashMap;
use std::fmt::Display;
use std::net::{IpAddr, Ipv4Addr, SocketAddr};
use std::num::NonZeroU32;

use std::str::FromStr;
use std::sync::Arc;
use std::time::Duration;

use secrecy::SecretString;
use url::Url;

pub use self::explainer::{ModelConfiguration, ModelEndpoint, SourceConfiguration};
pub use self::operations::OperationsConfiguration;
use crate::clock::Clock;
use crate::domain::calendar::TradingCalendar;
use crate::providers::upstream::UpstreamOptions;

const DEFAULT_BIND_ADDRESS: SocketAddr = SocketAddr::new(IpAddr::V4(Ipv4Addr::LOCALHOST), 8080);
const DEFAULT_UPSTREAM_REQUESTS_PER_SECOND: NonZeroU32 = NonZeroU32::new(5).expect("5 is not zero");

#[derive(Debug, thiserror::Error)]
#[error("invalid environment variable {name}: {reason}")]
pub struct ConfigurationError {
    name: &'static str,
    reason: String,
}

impl ConfigurationError {
    pub fn new(name: &'static str, reason: impl Display) -> Self {
        Self {
            name,
            reason: reason.to_string(),
        }
    }
}

/// Variables by name. Errors never quote a value, since it can be a secret.
pub struct Environment(pub HashMap<String, String>);

impl Environment {
    pub fn from_process() -> Self {
        let variables = std::env::vars_os().filter_map(|(name, value)| {
            Some((name.into_string().ok()?, value.into_string().ok()?))
        });
        Self(variables.collect())
    }

    /// Returns `None` for an unset or empty variable.
    pub fn get_text(&self, name: &str) -> Option<&str> {
        self.0
            .get(name)
            .map(|value| value.trim())
            .filter(|value| !value.is_empty())
    }

    pub fn parse<T: FromStr<Err: Display>>(
        &self,
        name: &'static str,
    ) -> Result<Option<T>, ConfigurationError> {
        self.get_text(name)
            .map(str::parse)
            .transpose()
            .map_err(|error| ConfigurationError::new(name, error))
    }

    /// Returns `default_origin` for an unset variable, and `None` (source disabled) for an empty one.
    pub fn parse_origin(
        &self,
        name: &'static str,
        default_origin: &str,
    ) -> Result<Option<Url>, ConfigurationError> {
        let text = self
            .0
            .get(name)
            .map_or(default_origin, |value| value.trim());
        if text.is_empty() {
            return Ok(None);
        }
        let url = Url::parse(text).map_err(|error| ConfigurationError::new(name, error))?;
        if !matches!(url.scheme(), "http" | "https") || url.path() != "/" || url.query().is_some() {
            return Err(ConfigurationError::new(
                name,
                "expected an http or https origin without a path",
            ));
        }
        Ok(Some(url))
    }
}

#[derive(Clone, Copy, Debug)]
pub struct Timeouts {
    /// For all upstream calls of one request, fallback included. Leaves time to answer within 7 s.
    pub request: Duration,
    /// For one upstream call. Two of them fit in `request`.
    pub upstream_call: Duration,
    pub database: Duration,
}

impl Default for Timeouts {
    fn default() -> Self {
        Self {
            request: Duration::from_secs(6),
            upstream_call: Duration::from_millis(2500),
            database: Duration::from_secs(1),
        }
    }
}

/// The addresses and pace of the price sources. `None` disables a source.
#[derive(Clone, Debug)]
pub struct UpstreamConfiguration {
    pub naver_api_url: Option<Url>,
    pub naver_polling_url: Option<Url>,
    pub naver_mobile_url: Option<Url>,
    pub upbit_api_url: Option<Url>,
    pub yahoo_api_url: Option<Url>,
    pub requests_per_second: NonZeroU32,
}

impl UpstreamConfiguration {
    pub fn load(environment: &Environment) -> Result<Self, ConfigurationError> {
        Ok(Self {
            naver_api_url: environment
                .parse_origin("NAVER_API_URL", "https://api.stock.naver.com")?,
            naver_polling_url: environment
                .parse_origin("NAVER_POLLING_URL", "https://polling.finance.naver.com")?,
            naver_mobile_url: environment
                .parse_origin("NAVER_MOBILE_URL", "https://m.stock.naver.com")?,
            upbit_api_url: environment.parse_origin("UPBIT_API_URL", "https://api.upbit.com")?,
            yahoo_api_url: environment
                .parse_origin("YAHOO_API_URL", "https://query1.finance.yahoo.com")?,
            requests_per_second: environment
                .parse("UPSTREAM_REQUESTS_PER_SECOND")?
                .unwrap_or(DEFAULT_UPSTREAM_REQUESTS_PER_SECOND),
        })
    }
}

#[derive(Clone, Debug)]
pub struct Configuration {
    pub database_url: SecretString,
    pub bind_address: SocketAddr,
    pub calendar: Arc<TradingCalendar>,
    pub upstream: UpstreamConfiguration,
    pub sources: SourceConfiguration,
    pub model: ModelConfiguration,
    pub operations: OperationsConfiguration,
    pub timeouts: Timeouts,
}

impl Configuration {
    pub fn load(environment: &Environment) -> Result<Self, ConfigurationError> {
        Ok(Self {
            database_url: load_database_url(environment)?,
            bind_address: environment
                .parse("BIND_ADDRESS")?
                .unwrap_or(DEFAULT_BIND_ADDRESS),
            calendar: Arc::new(load_calendar(environment)?),
            upstream: UpstreamConfiguration::load(environment)?,
            sources: SourceConfiguration::load(environment)?,
            model: ModelConfiguration::load(environment)?,
            operations: OperationsConfiguration::load(environment)?,
            timeouts: Timeouts::default(),
        })
    }

    pub fn build_upstream_options(&self, clock: Arc<dyn Clock>) -> UpstreamOptions {
        UpstreamOptions::new(
            clock,
            self.upstream.requests_per_second,
            self.timeouts.upstream_call,
        )
    }
}

fn load_database_url(environment: &Environment) -> Result<SecretString, ConfigurationError> {
    let name = "DATABASE_URL";
    environment
        .get_text(name)
        .filter(|url| url.starts_with("postgres://") || url.starts_with("postgresql://"))
        .map(SecretString::from)
        .ok_or_else(|| {
            ConfigurationError::new(
                name,
                "expected an address such as postgres://localhost/stock_advisor",
            )
        })
}

fn load_calendar(environment: &Environment) -> Result<TradingCalendar, ConfigurationError> {
    let name = "TRADING_CALENDAR_PATH";
    let Some(path) = environment.get_text(name) else {
        return Ok(TradingCalendar::default());
    };
    let content = std::fs::read(path).map_err(|error| ConfigurationError::new(name, error))?;
    serde_json::from_slice(&content).map_err(|error| ConfigurationError::new(name, error))
}

#[cfg(test)]
mod tests {
    use super::*;

    fn load_with(name: &str, value: &str) -> Result<Configuration, ConfigurationError> {
        let variables = [
            ("DATABASE_URL", "postgres://localhost/example"),
            (name, value),
        ];
        Configuration::load(&Environment(
            variables
                .map(|(name, value)| (name.into(), value.into()))
                .into(),
        ))
    }

    #[test]
    fn empty_origin_disables_only_its_source() {
        let upstream = load_with("UPBIT_API_URL", "").unwrap().upstream;

        assert_eq!(upstream.upbit_api_url, None);
        assert_eq!(
            upstream.naver_api_url.unwrap().as_str(),
            "https://api.stock.naver.com/"
        );
    }

    #[test]
    fn invalid_value_is_reported_with_its_variable() {
        for (name, value) in [
            ("DATABASE_URL", ""),
            ("BIND_ADDRESS", "8080"),
            ("NAVER_API_URL", "http://127.0.0.1/path"),
            ("UPBIT_API_URL", "ftp://127.0.0.1"),
            ("UPSTREAM_REQUESTS_PER_SECOND", "0"),
            ("TRADING_CALENDAR_PATH", "missing.json"),
        ] {
            assert_eq!(load_with(name, value).unwrap_err().name, name);
        }
    }

    #[test]
    fn debug_output_hides_the_database_password() {
        let configuration =
            load_with("DATABASE_URL", "postgres://user:hunter2@localhost/example").unwrap();

        assert!(!format!("{configuration:?}").contains("hunter2"));
    }
}
