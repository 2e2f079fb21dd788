//! Settings of the news feeds, the filing registries and the language model.

use reqwest::header::HeaderValue;
use secrecy::SecretString;
use url::Url;

use super::{ConfigurationError, Environment};

const DEFAULT_MODEL_DAILY_CALL_LIMIT: u32 = 2000;

/// `None` disables a feed. A registry also needs its contact or key.
#[derive(Clone, Debug)]
pub struct SourceConfiguration {
    pub google_news_url: Option<Url>,
    pub yahoo_rss_url: Option<Url>,
    pub sec_url: Option<Url>,
    pub sec_user_agent: Option<String>,
    pub dart_url: Option<Url>,
    pub opendart_url: Option<Url>,
    pub dart_api_key: Option<SecretString>,
}

impl SourceConfiguration {
    pub fn load(environment: &Environment) -> Result<Self, ConfigurationError> {
        Ok(Self {
            google_news_url: environment
                .parse_origin("GOOGLE_NEWS_URL", "https://news.google.com")?,
            yahoo_rss_url: environment
                .parse_origin("YAHOO_RSS_URL", "https://feeds.finance.yahoo.com")?,
            sec_url: environment.parse_origin("SEC_URL", "https://www.sec.gov")?,
            sec_user_agent: load_header_text(environment, "SEC_USER_AGENT")?,
            dart_url: environment.parse_origin("DART_URL", "https://dart.fss.or.kr")?,
            opendart_url: environment.parse_origin("OPENDART_URL", "https://opendart.fss.or.kr")?,
            dart_api_key: environment.get_text("DART_API_KEY").map(SecretString::from),
        })
    }
}

#[derive(Clone, Debug)]
pub struct ModelEndpoint {
    /// The base URL, such as `http://127.0.0.1:11434/v1`.
    pub api_url: Url,
    pub name: String,
    /// A self-run server may need none.
    pub api_key: Option<SecretString>,
}

#[derive(Clone, Debug)]
pub struct ModelConfiguration {
    /// `None` disables summaries.
    pub endpoint: Option<ModelEndpoint>,
    pub daily_call_limit: u32,
}

impl ModelConfiguration {
    pub fn load(environment: &Environment) -> Result<Self, ConfigurationError> {
        Ok(Self {
            endpoint: load_model_endpoint(environment)?,
            daily_call_limit: environment
                .parse("MODEL_DAILY_CALL_LIMIT")?
                .unwrap_or(DEFAULT_MODEL_DAILY_CALL_LIMIT),
        })
    }
}

fn load_model_endpoint(
    environment: &Environment,
) -> Result<Option<ModelEndpoint>, ConfigurationError> {
    let Some(api_url) = environment.parse::<Url>("MODEL_API_URL")? else {
        return Ok(None);
    };
    if !matches!(api_url.scheme(), "http" | "https") {
        return Err(ConfigurationError::new(
            "MODEL_API_URL",
            "expected an http or https URL",
        ));
    }
    let name = environment.parse("MODEL_NAME")?.ok_or_else(|| {
        ConfigurationError::new("MODEL_NAME", "required when MODEL_API_URL is set")
    })?;
    let api_key = load_header_text(environment, "MODEL_API_KEY")?.map(SecretString::from);
    Ok(Some(ModelEndpoint {
        api_url,
        name,
        api_key,
    }))
}

fn load_header_text(
    environment: &Environment,
    name: &'static str,
) -> Result<Option<String>, ConfigurationError> {
    environment.parse::<HeaderValue>(name)?;
    environment.parse(name)
}
