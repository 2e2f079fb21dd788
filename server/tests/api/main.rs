//! The HTTP API against PostgreSQL and mock upstreams on loopback. One binary keeps link time low.

#![allow(
    clippy::unwrap_used,
    reason = "a panic in a test helper fails the test"
)]

mod candles;
mod configuration;
mod database;
mod directory;
mod explainer;
mod fallback;
mod limits;
mod macro_data;
mod movers;
mod privacy;
mod process;
mod provider_check;
mod quote;
mod quote_batch;
mod search;
mod sessions;
mod status;
mod support;
mod upstream_faults;
mod upstream_retry;
