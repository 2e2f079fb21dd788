//! What the server is connected to, and whether it is ready.

use diesel::connection::SimpleConnection;
use serde::Serialize;
use utoipa::ToSchema;

use crate::db::Database;
use crate::providers::Providers;

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StatusResponse {
    /// The names of the enabled sources.
    pub providers: Vec<String>,
    /// The prices are generated for development and must be labelled as such.
    pub is_sample_data: bool,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct HealthResponse {
    pub is_database_available: bool,
}

pub struct StatusService {
    database: Database,
    status: StatusResponse,
}

impl StatusService {
    pub fn new(database: Database, providers: &Providers) -> Self {
        let status = StatusResponse {
            providers: providers
                .market_data
                .iter()
                .map(|provider| provider.name())
                .chain(providers.sources.iter().map(|provider| provider.name()))
                .map(str::to_owned)
                .collect(),
            is_sample_data: providers.is_sample_data,
        };
        Self { database, status }
    }

    pub fn get_status(&self) -> &StatusResponse {
        &self.status
    }

    pub async fn check_health(&self) -> HealthResponse {
        let result = self
            .database
            .run_with_timeout(|connection| connection.batch_execute("SELECT 1"))
            .await;
        HealthResponse {
            is_database_available: result.is_ok(),
        }
    }
}
