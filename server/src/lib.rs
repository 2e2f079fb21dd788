//! The Stock Advisor API server: market data, search and move explanations over public sources.

pub mod clock;
pub mod domain;
pub mod error;
pub mod providers;

#[cfg(test)]
mod test_support;
