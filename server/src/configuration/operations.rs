//! Settings of the rate limit and the metrics endpoint.

use std::net::{IpAddr, SocketAddr};
use std::num::NonZeroU32;

use ipnet::IpNet;

use super::{ConfigurationError, Environment};

/// High, because a phone carrier puts many users behind one address.
const DEFAULT_RATE_LIMIT_PER_MINUTE: NonZeroU32 = NonZeroU32::new(3000).expect("3000 is not zero");

#[derive(Clone, Debug)]
pub struct OperationsConfiguration {
    pub rate_limit_per_minute: NonZeroU32,
    /// The peers whose `X-Forwarded-For` header counts.
    pub trusted_proxies: Vec<IpNet>,
    /// `None` disables metrics.
    pub metrics_address: Option<SocketAddr>,
}

impl OperationsConfiguration {
    pub fn load(environment: &Environment) -> Result<Self, ConfigurationError> {
        Ok(Self {
            rate_limit_per_minute: environment
                .parse("RATE_LIMIT_PER_MINUTE")?
                .unwrap_or(DEFAULT_RATE_LIMIT_PER_MINUTE),
            trusted_proxies: load_trusted_proxies(environment)?,
            metrics_address: environment.parse("METRICS_ADDRESS")?,
        })
    }
}

fn load_trusted_proxies(environment: &Environment) -> Result<Vec<IpNet>, ConfigurationError> {
    let name = "TRUSTED_PROXIES";
    let entries = environment
        .get_text(name)
        .into_iter()
        .flat_map(|text| text.split(','))
        .map(str::trim);
    entries
        .map(|entry| {
            entry
                .parse()
                .or_else(|_| entry.parse::<IpAddr>().map(IpNet::from))
        })
        .collect::<Result<_, _>>()
        .map_err(|_| {
            ConfigurationError::new(
                name,
                "expected addresses or networks separated by commas, such as 127.0.0.1,10.0.0.0/8",
            )
        })
}
