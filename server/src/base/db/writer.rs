//! The one thread that writes. It commits whatever is waiting as a group, so that many requests
//! share one wait for the disk, and gives each a savepoint, so that each fails alone.

use std::{
    panic::{AssertUnwindSafe, catch_unwind},
    sync::Arc,
    thread,
    time::Instant,
};

use anyhow::{Context, anyhow};
use tokio::sync::{mpsc, oneshot};

use super::{Signals, Sql, Tx, checkpointer::Checkpointer, erasing::wipe_free_pages, tx::Effect};
use crate::base::{error::Result, rooms::Rooms};

const QUEUE_LENGTH: usize = 4096;
const LARGEST_GROUP: usize = 256;

type GroupError = Arc<rusqlite::Error>;

trait Request: Send {
    /// Says whether its changes should be kept.
    fn run(&mut self, tx: &Tx) -> bool;
    fn reply(self: Box<Self>, committed: Result<(), GroupError>);
}

struct Write<F, T> {
    work: Option<F>,
    outcome: Option<Result<T>>,
    caller: oneshot::Sender<Result<T>>,
}

impl<F: FnOnce(&Tx) -> Result<T> + Send, T: Send> Request for Write<F, T> {
    fn run(&mut self, tx: &Tx) -> bool {
        self.outcome = self.work.take().map(|work| work(tx));
        matches!(self.outcome, Some(Ok(_)))
    }

    fn reply(self: Box<Self>, committed: Result<(), GroupError>) {
        // Even a refusal is withdrawn when its group fails: it may rest on a change now undone.
        let outcome = match committed {
            Ok(()) => self.outcome.unwrap_or_else(|| Err(anyhow!("a write panicked").into())),
            Err(error) => Err(error.into()),
        };
        self.caller.send(outcome).ok();
    }
}

pub struct Writer(mpsc::Sender<Box<dyn Request>>);

impl Writer {
    pub fn start(
        sql: Sql,
        checkpointer: Arc<Checkpointer>,
        rooms: Arc<Rooms>,
        signals: Arc<Signals>,
    ) -> Result<Self> {
        let (sender, mut queue) = mpsc::channel::<Box<dyn Request>>(QUEUE_LENGTH);
        let runtime = tokio::runtime::Handle::current();
        thread::Builder::new().name("writer".into()).spawn(move || {
            let _effects_may_spawn = runtime.enter();
            let sizes = metrics::histogram!("write_group_size");
            let durations = metrics::histogram!("write_group_seconds");
            let mut group = Vec::new();
            while queue.blocking_recv_many(&mut group, LARGEST_GROUP) > 0 {
                let started = Instant::now();
                let committed =
                    checkpointer.while_writing(|| commit_or_undo(&sql, &rooms, &mut group));
                sizes.record(group.len() as f64);
                durations.record(started.elapsed());

                signals.send();
                let committed = committed.map(run_effects).map_err(Arc::new);
                group.drain(..).for_each(|request| request.reply(committed.clone()));
            }
        })?;
        Ok(Self(sender))
    }

    pub async fn write<T: Send + 'static>(
        &self,
        work: impl FnOnce(&Tx) -> Result<T> + Send + 'static,
    ) -> Result<T> {
        let (caller, outcome) = oneshot::channel();
        let request = Box::new(Write { work: Some(work), outcome: None, caller });
        self.0.send(request).await.ok();
        outcome.await.context("the writer has stopped")?
    }
}

fn commit_or_undo(
    sql: &Sql,
    rooms: &Arc<Rooms>,
    group: &mut [Box<dyn Request>],
) -> rusqlite::Result<Vec<Effect>> {
    let step = |statement| sql.connection().prepare_cached(statement)?.execute([]);
    let mut commit = || {
        let mut effects = Vec::new();
        step("BEGIN IMMEDIATE")?;
        for request in group.iter_mut() {
            let tx = Tx::new(sql, rooms);
            let changes_before = sql.connection().total_changes();
            step("SAVEPOINT request")?;
            if catch_unwind(AssertUnwindSafe(|| request.run(&tx))).unwrap_or(false) {
                effects.extend(tx.into_effects());
            } else {
                // This fails if SQLite has undone the whole group, as it may on a disk error.
                step("ROLLBACK TO request")?;
                if sql.connection().total_changes() != changes_before {
                    wipe_free_pages(sql.connection())?;
                }
            }
            step("RELEASE request")?;
        }
        step("COMMIT").map(|_| effects)
    };
    commit().inspect_err(|_| {
        step("ROLLBACK").ok();
    })
}

fn run_effects(effects: Vec<Effect>) {
    for effect in effects {
        catch_unwind(AssertUnwindSafe(effect)).ok();
    }
}
