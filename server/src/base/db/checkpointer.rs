//! Moves the write-ahead log into the database file, off the writer's thread, and empties the log
//! soon after each change, because deleted words linger in it.

use std::{
    sync::Arc,
    thread,
    time::{Duration, Instant},
};

use parking_lot::Mutex;
use rusqlite::ffi::SQLITE_IOERR_FSYNC;

use super::{Sql, file_sync::sync_file};
use crate::base::error::Result;

/// Short, so that a commit never waits for the disk behind many copied pages.
const TICK: Duration = Duration::from_millis(50);
/// The writer is paused while the log is reset, so a long reader is not waited for.
const READER_PATIENCE: Duration = Duration::from_millis(5);
/// About 32 MB.
const LONG_LOG_PAGES: i64 = 8000;
const QUIET_AFTER: Duration = Duration::from_secs(1);
const EMPTY_AT_LEAST_EVERY: Duration = Duration::from_secs(30);

/// When the log was first and last written to since it was empty.
#[derive(Clone, Copy)]
struct Written {
    first: Instant,
    last: Instant,
}

pub struct Checkpointer {
    sql: Mutex<Sql>,
    /// Held by the writer during a group, and by the checkpointer while it resets the log.
    log: Mutex<Option<Written>>,
}

impl Checkpointer {
    pub fn start(sql: Sql) -> Result<Arc<Self>> {
        sql.connection().busy_timeout(READER_PATIENCE)?;
        let checkpointer = Arc::new(Self { sql: Mutex::new(sql), log: Mutex::default() });
        let while_open = Arc::downgrade(&checkpointer);
        thread::Builder::new().name("checkpointer".into()).spawn(move || {
            while let Some(outcome) = while_open.upgrade().map(|it| it.tick()) {
                if let Err(error) = &outcome {
                    tracing::error!(%error, "a checkpoint failed");
                }
                thread::sleep(if outcome.is_ok() { TICK } else { 20 * TICK });
            }
        })?;
        Ok(checkpointer)
    }

    pub fn while_writing<T>(&self, write: impl FnOnce() -> T) -> T {
        let mut log = self.log.lock();
        let last = Instant::now();
        *log = Some(Written { first: log.map_or(last, |written| written.first), last });
        write()
    }

    /// Says whether it could: a reader may still need the log.
    pub fn empty_log(&self) -> Result<bool> {
        let mut log = self.log.lock();
        let emptied = self.checkpoint("PRAGMA wal_checkpoint(TRUNCATE)")?.is_some();
        log.take_if(|_| emptied);
        Ok(emptied)
    }

    fn tick(&self) -> Result<()> {
        let Some(Written { first, last }) = *self.log.lock() else { return Ok(()) };
        // This does nearly all of the copying beside the writer, so the pauses below are short.
        let pages = self.copy_beside_writer()?;
        if last.elapsed() > QUIET_AFTER || first.elapsed() > EMPTY_AT_LEAST_EVERY {
            self.catch_up()?;
            self.empty_log()?;
        } else if pages > Some(LONG_LOG_PAGES) {
            self.catch_up()?;
            // A writer that never rests never finds the log fully copied, and so never rewinds it.
            let _writer_paused = self.log.lock();
            self.checkpoint("PRAGMA wal_checkpoint(RESTART)")?;
        }
        Ok(())
    }

    /// Each pass copies what was written during the last, so less is left for the writer's pause.
    fn catch_up(&self) -> Result<()> {
        (0..2).try_for_each(|_| self.copy_beside_writer().map(drop))
    }

    /// SQLite syncs the file only once a checkpoint reaches the log's end, which under load is
    /// during the writer's pause.
    fn copy_beside_writer(&self) -> Result<Option<i64>> {
        let pages = self.checkpoint("PRAGMA wal_checkpoint(PASSIVE)")?;
        sync_file(self.sql.lock().connection()).inspect_err(stop_if_unsynced)?;
        Ok(pages)
    }

    /// The log's length in pages, or nothing if another connection was in the way.
    fn checkpoint(&self, pragma: &'static str) -> Result<Option<i64>> {
        let (busy, pages): (bool, i64) =
            (self.sql.lock().connection().query_row(pragma, [], |row| row.try_into()))
                .inspect_err(stop_if_unsynced)?;
        Ok((!busy).then_some(pages))
    }
}

/// Linux reports a failed sync once. The next would pass, and the log be emptied of the only good
/// copy. A new start copies the whole log again.
fn stop_if_unsynced(error: &rusqlite::Error) {
    if error.sqlite_error().is_some_and(|error| error.extended_code == SQLITE_IOERR_FSYNC) {
        tracing::error!(%error, "the disk did not take the database's pages; stopping");
        std::process::abort();
    }
}
