//! Interfaces to upstream sources, and their adapters.

pub mod error;
pub mod market_data;
pub mod upstream;
