pub mod app;
pub mod clock;
pub mod database;
pub mod database_proxy;
pub mod explainer_mock;
pub mod json;
pub mod market_mock;
pub mod server_process;
