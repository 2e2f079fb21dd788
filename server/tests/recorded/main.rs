//! The adapters' parsers on replies recorded from the real sources. The recordings belong to their
//! providers, so they live outside the repository, under `SHARED_DIRECTORY`.

#![allow(
    clippy::unwrap_used,
    reason = "a panic in a test helper fails the test"
)]

mod explainer;
mod market_data;
mod z_scores;

use std::path::PathBuf;

/// `sample_path` is relative to the `samples` directory.
fn read_sample(sample_path: &str) -> Vec<u8> {
    read_shared_file(&format!("samples/{sample_path}"))
}

fn read_shared_file(relative_path: &str) -> Vec<u8> {
    let shared_directory = std::env::var_os("SHARED_DIRECTORY").expect("SHARED_DIRECTORY is set");
    let path = PathBuf::from(shared_directory).join(relative_path);
    std::fs::read(&path).unwrap_or_else(|error| panic!("cannot read {}: {error}", path.display()))
}
