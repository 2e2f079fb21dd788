//! PostgreSQL access. Every table is a cache that the server can rebuild from its sources.

pub mod assets;
pub mod cache_entries;
pub mod job_runs;
pub mod model_call_counts;
pub mod schema;

use std::sync::{Arc, Mutex, MutexGuard, PoisonError};
use std::time::{Duration, Instant};

use actix_web::web;
use anyhow::{Context, anyhow};
use diesel::prelude::*;
use diesel::r2d2::{ConnectionManager, Pool};
use diesel_migrations::{EmbeddedMigrations, MigrationHarness, embed_migrations};
use secrecy::{ExposeSecret, SecretString};

const MIGRATIONS: EmbeddedMigrations = embed_migrations!();
const POOL_SIZE: u32 = 8;
const FIRST_CONNECTION_TIMEOUT: Duration = Duration::from_secs(30);
/// After a failed connection attempt, queries fail at once for this long instead of each waiting.
const RECONNECT_DELAY: Duration = Duration::from_secs(1);

#[derive(Debug, thiserror::Error)]
pub enum DatabaseError {
    #[error("database is unavailable: {0}")]
    Unavailable(String),
    #[error("database query failed: {0}")]
    Query(#[from] diesel::result::Error),
}

#[derive(Clone)]
pub struct Database {
    url: SecretString,
    pool: Pool<ConnectionManager<PgConnection>>,
    connection_failed_at: Arc<Mutex<Option<Instant>>>,
}

impl Database {
    /// Applies pending migrations and opens the pool. `timeout` limits the wait for a connection.
    pub async fn connect(url: SecretString, timeout: Duration) -> anyhow::Result<Self> {
        let pool = Pool::builder()
            .max_size(POOL_SIZE)
            .min_idle(Some(0))
            .connection_timeout(timeout)
            .build_unchecked(ConnectionManager::new(url.expose_secret()));
        let database = Self {
            url,
            pool,
            connection_failed_at: Arc::default(),
        };
        let connection = database.open_connection().await?;
        web::block(move || run_migrations(connection)).await??;
        // A slow first connection must not fail the queries of the start-up.
        let pool = database.pool.clone();
        web::block(move || pool.get_timeout(FIRST_CONNECTION_TIMEOUT).map(drop)).await??;
        Ok(database)
    }

    /// Runs `query` on a pooled connection, off the async threads.
    pub async fn run<T: Send + 'static>(
        &self,
        query: impl FnOnce(&mut PgConnection) -> QueryResult<T> + Send + 'static,
    ) -> Result<T, DatabaseError> {
        if self
            .lock_failure_time()
            .is_some_and(|time| time.elapsed() < RECONNECT_DELAY)
        {
            return Err(DatabaseError::Unavailable(
                "the last connection attempt failed".into(),
            ));
        }
        let database = self.clone();
        web::block(move || {
            let mut connection = database.pool.get().map_err(|error| {
                if database.pool.state().connections == 0 {
                    *database.lock_failure_time() = Some(Instant::now());
                }
                DatabaseError::Unavailable(error.to_string())
            })?;
            Ok(query(&mut connection)?)
        })
        .await
        .map_err(|error| DatabaseError::Unavailable(error.to_string()))?
    }

    /// Like [`Self::run`], for a query that a request waits on: a hung connection cannot hold it up.
    pub async fn run_with_timeout<T: Send + 'static>(
        &self,
        query: impl FnOnce(&mut PgConnection) -> QueryResult<T> + Send + 'static,
    ) -> Result<T, DatabaseError> {
        let timeout = self.pool.connection_timeout();
        tokio::time::timeout(timeout, self.run(query))
            .await
            .map_err(|_| DatabaseError::Unavailable(format!("no reply within {timeout:?}")))?
    }

    /// Opens a connection outside the pool. Dropping it releases its advisory locks.
    pub async fn open_connection(&self) -> anyhow::Result<PgConnection> {
        let url = self.url.clone();
        web::block(move || PgConnection::establish(url.expose_secret()))
            .await?
            .context("cannot connect to DATABASE_URL")
    }

    fn lock_failure_time(&self) -> MutexGuard<'_, Option<Instant>> {
        self.connection_failed_at
            .lock()
            .unwrap_or_else(PoisonError::into_inner)
    }
}

fn run_migrations(mut connection: PgConnection) -> anyhow::Result<()> {
    // Replicas that start together take turns. The lock ends with the connection.
    diesel::sql_query("SELECT pg_advisory_lock(hashtext('migrations'))")
        .execute(&mut connection)?;
    connection
        .run_pending_migrations(MIGRATIONS)
        .map_err(|error| anyhow!("database migration failed: {error}"))?;
    Ok(())
}
