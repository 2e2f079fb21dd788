//! Schedules the jobs, and lets one replica at a time run each.

use std::sync::Arc;
use std::time::Duration;

use actix_web::web;
use anyhow::Context;
use chrono::TimeDelta;
use diesel::QueryResult;
use tokio::task::JoinSet;

use super::{Job, list_jobs};
use crate::db::job_runs;
use crate::services::Services;

/// A replica checks this often whether a job is due, so it takes over from one that has died.
const MAX_POLL_INTERVAL: Duration = Duration::from_secs(30);
const INITIAL_RETRY_DELAY: Duration = Duration::from_secs(5);
const MAX_RETRY_DELAY: Duration = Duration::from_secs(30 * 60);

#[derive(Clone)]
pub struct JobRunner {
    services: Arc<Services>,
}

impl JobRunner {
    pub fn new(services: Arc<Services>) -> Self {
        Self { services }
    }

    /// Runs every job now and then at its interval, until the returned set is dropped.
    pub fn spawn_schedules(&self) -> JoinSet<()> {
        list_jobs()
            .into_iter()
            .map(|job| self.clone().run_schedule(job))
            .collect()
    }

    /// Runs the named job if it is due and no other replica is running it.
    pub async fn run_job(&self, job_name: &str) -> anyhow::Result<()> {
        let job = list_jobs()
            .into_iter()
            .find(|job| job.name() == job_name)
            .with_context(|| format!("no job is named {job_name}"))?;
        self.run_if_due(job.as_ref()).await
    }

    async fn run_schedule(self, job: Arc<dyn Job>) {
        let interval = job
            .interval()
            .to_std()
            .expect("a job's interval is positive");
        let mut retry_delay = INITIAL_RETRY_DELAY;
        loop {
            let delay = match self.run_if_due(job.as_ref()).await {
                Ok(()) => {
                    retry_delay = INITIAL_RETRY_DELAY;
                    if job.runs_on_every_replica() {
                        interval
                    } else {
                        interval.min(MAX_POLL_INTERVAL)
                    }
                }
                Err(error) => {
                    tracing::warn!(job = job.name(), error = format!("{error:#}"), "job failed");
                    let delay = retry_delay.min(interval);
                    retry_delay = MAX_RETRY_DELAY.min(retry_delay * 2);
                    delay
                }
            };
            tokio::time::sleep(delay).await;
        }
    }

    async fn run_if_due(&self, job: &dyn Job) -> anyhow::Result<()> {
        if job.runs_on_every_replica() {
            return job.run(&self.services).await;
        }
        let (name, interval) = (job.name(), job.interval());
        if !self.is_due(name, interval).await? {
            return Ok(());
        }
        // A connection outside the pool releases the lock even when this task is cancelled.
        let mut connection = self
            .services
            .dependencies
            .database
            .open_connection()
            .await?;
        let lock = web::block(move || -> QueryResult<_> {
            Ok(job_runs::try_lock_job(&mut connection, name)?.then_some(connection))
        });
        let Some(mut connection) = lock.await?? else {
            return Ok(());
        };
        let result = self.run_while_locked(job).await;
        web::block(move || job_runs::unlock_job(&mut connection, name)).await??;
        result
    }

    async fn run_while_locked(&self, job: &dyn Job) -> anyhow::Result<()> {
        let name = job.name();
        // Another replica can have finished the job just before this one took the lock.
        if self.is_due(name, job.interval()).await? {
            let dependencies = &self.services.dependencies;
            let started_at = dependencies.clock.now();
            job.run(&self.services).await?;
            dependencies
                .database
                .run(move |connection| job_runs::record_success(connection, name, started_at))
                .await?;
        }
        Ok(())
    }

    async fn is_due(&self, job_name: &'static str, interval: TimeDelta) -> anyhow::Result<bool> {
        let dependencies = &self.services.dependencies;
        let interval_start = dependencies.clock.now() - interval;
        let has_run = dependencies.database.run(move |connection| {
            job_runs::has_succeeded_after(connection, job_name, interval_start)
        });
        Ok(!has_run.await?)
    }
}
