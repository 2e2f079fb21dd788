//! The HTTP API against PostgreSQL and mock upstreams on loopback. One binary keeps link time low.

#![allow(
    clippy::unwrap_used,
    reason = "a panic in a test helper fails the test"
)]

mod status;
mod support;
