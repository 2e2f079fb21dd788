//! Keeps a search index in step with the directory, without blocking searches.

use std::sync::Arc;
use std::time::Duration;

use tokio::sync::watch;
use tokio::task::{JoinError, JoinSet, spawn_blocking};
use tokio::time::{Instant, sleep, timeout_at};

use crate::domain::search::SearchIndex;
use crate::services::directory::DirectoryService;

/// Merges the changes of a refresh, which arrive page by page, into few rebuilds.
const MIN_REBUILD_INTERVAL: Duration = Duration::from_millis(200);

pub struct IndexSnapshot {
    pub index: SearchIndex,
    /// Subscribed just before the entries were read.
    directory_changes: watch::Receiver<()>,
}

impl IndexSnapshot {
    async fn build(directory: Arc<DirectoryService>) -> Result<Arc<Self>, JoinError> {
        spawn_blocking(move || {
            let directory_changes = directory.subscribe();
            Arc::new(Self {
                index: SearchIndex::new(&directory.list_entries()),
                directory_changes,
            })
        })
        .await
    }

    pub fn is_outdated(&self) -> bool {
        self.directory_changes.has_changed().unwrap_or(false)
    }
}

pub struct LiveIndex {
    snapshots: watch::Receiver<Arc<IndexSnapshot>>,
    /// Dropping the set stops the task.
    _rebuild_task: JoinSet<anyhow::Result<()>>,
}

impl LiveIndex {
    pub async fn start(directory: Arc<DirectoryService>) -> Result<Self, JoinError> {
        let (sender, snapshots) = watch::channel(IndexSnapshot::build(directory.clone()).await?);
        Ok(Self {
            snapshots,
            _rebuild_task: JoinSet::from_iter([rebuild_on_change(directory, sender)]),
        })
    }

    pub fn get_snapshot(&self) -> Arc<IndexSnapshot> {
        self.snapshots.borrow().clone()
    }

    /// Returns a snapshot of the current directory, or the newest one at `deadline`.
    pub async fn wait_for_rebuild(&self, deadline: Instant) -> Arc<IndexSnapshot> {
        let mut snapshots = self.snapshots.clone();
        let rebuild = snapshots.wait_for(|snapshot| !snapshot.is_outdated());
        drop(timeout_at(deadline, rebuild).await);
        self.get_snapshot()
    }
}

async fn rebuild_on_change(
    directory: Arc<DirectoryService>,
    sender: watch::Sender<Arc<IndexSnapshot>>,
) -> anyhow::Result<()> {
    loop {
        let mut directory_changes = sender.borrow().directory_changes.clone();
        directory_changes.changed().await?;
        sender.send_replace(IndexSnapshot::build(directory.clone()).await?);
        sleep(MIN_REBUILD_INTERVAL).await;
    }
}
