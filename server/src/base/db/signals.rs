//! What the rest of the server is told of a commit. A hook finds it, so nothing that a trigger or
//! a cascade does is missed.

use std::sync::{
    Arc,
    atomic::{AtomicBool, AtomicU64, Ordering::SeqCst},
};

use rusqlite::hooks::Action;
use tokio::sync::watch;

use super::Sql;
use crate::base::error::Result;

#[derive(Default)]
pub struct Signals {
    new_jobs: watch::Sender<()>,
    revocations: AtomicU64,
    group_adds_job: AtomicBool,
    group_revokes: AtomicBool,
}

impl Signals {
    pub(super) fn of_writer(sql: &Sql) -> Result<Arc<Self>> {
        let signals = Arc::<Self>::default();
        let noted = signals.clone();
        sql.connection().update_hook(Some(move |action, _: &str, table: &str, _| {
            match (action, table) {
                (Action::SQLITE_INSERT, "jobs") => noted.group_adds_job.store(true, SeqCst),
                (_, "revocations") => noted.group_revokes.store(true, SeqCst),
                _ => {}
            }
        }))?;
        Ok(signals)
    }

    /// Call once a group has ended, and before anyone hears of it.
    pub(super) fn send(&self) {
        if self.group_revokes.swap(false, SeqCst) {
            self.revocations.fetch_add(1, SeqCst);
        }
        if self.group_adds_job.swap(false, SeqCst) {
            self.new_jobs.send_replace(());
        }
    }

    /// Changes after each commit that added a job.
    pub fn new_jobs(&self) -> watch::Receiver<()> {
        self.new_jobs.subscribe()
    }

    /// Rises with each commit that deleted a session or a child.
    pub fn revocations(&self) -> u64 {
        self.revocations.load(SeqCst)
    }
}
