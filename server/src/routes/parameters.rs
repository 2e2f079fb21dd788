//! Request parsing shared by the handlers.

use std::future::{Ready, ready};

use actix_web::dev::Payload;
use actix_web::{FromRequest, HttpRequest};
use serde::de::DeserializeOwned;
use serde::de::value::{Error, StrDeserializer};

use crate::configuration::Timeouts;
use crate::error::{ApiError, ApiResult};
use crate::providers::upstream::FetchContext;

/// Parses an enum parameter. Serde's own query errors name the value but not the parameter.
pub fn parse_optional_parameter<T: DeserializeOwned>(
    name: &str,
    value: Option<&str>,
) -> ApiResult<Option<T>> {
    value
        .map(|value| T::deserialize(StrDeserializer::<Error>::new(value)))
        .transpose()
        .map_err(|error| ApiError::InvalidRequest(format!("invalid parameter {name}: {error}")))
}

pub fn parse_required_parameter<T: DeserializeOwned>(
    name: &str,
    value: Option<&str>,
) -> ApiResult<T> {
    parse_optional_parameter(name, value)?
        .ok_or_else(|| ApiError::InvalidRequest(format!("missing parameter {name}")))
}

/// As a handler argument, starts the request's deadline.
impl FromRequest for FetchContext {
    type Error = ApiError;
    type Future = Ready<ApiResult<Self>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        let timeouts = request.app_data::<Timeouts>().ok_or(ApiError::Internal);
        ready(timeouts.map(|timeouts| Self::for_user(timeouts.request)))
    }
}
