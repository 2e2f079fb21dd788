//! The Stock Advisor API server: market data, search and move explanations over public sources.

pub mod application;
pub mod clock;
pub mod configuration;
pub mod db;
pub mod domain;
pub mod error;
pub mod jobs;
pub mod middleware;
pub mod provider_check;
pub mod providers;
pub mod routes;
pub mod services;
pub mod telemetry;

#[cfg(test)]
mod test_support;
