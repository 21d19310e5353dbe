//! SQLite: one writer that commits in groups, a pool of readers, and a checkpointer.

mod checkpointer;
mod erasing;
mod file_sync;
pub mod migrations;
#[cfg(test)]
mod query_plans;
mod signals;
mod sql;
mod store;
#[cfg(test)]
mod tests;
mod tx;
mod writer;

use std::{
    sync::Arc,
    thread::{self, ThreadId},
};

use parking_lot::Mutex;

use self::{checkpointer::Checkpointer, writer::Writer};
pub use self::{
    signals::Signals,
    sql::Sql,
    store::{DiskStore, Store},
    tx::Tx,
};
use super::{error::Result, rooms::Rooms};

pub struct Database {
    store: Box<dyn Store>,
    /// Each with the thread that last used it.
    idle_readers: Mutex<Vec<(ThreadId, Box<Sql>)>>,
    writer: Writer,
    checkpointer: Arc<Checkpointer>,
    pub signals: Arc<Signals>,
}

impl Database {
    pub fn open(store: impl Store, rooms: Arc<Rooms>) -> Result<Self> {
        migrations::bring_up_to_date(&mut store.connect()?)?;
        let checkpointer = Checkpointer::start(Sql::connect(&store)?)?;
        let writing = Sql::connect(&store)?;
        let signals = Signals::of_writer(&writing)?;
        let writer = Writer::start(writing, checkpointer.clone(), rooms, signals.clone())?;
        Ok(Self {
            store: Box::new(store),
            idle_readers: Mutex::default(),
            writer,
            checkpointer,
            signals,
        })
    }

    pub fn read<T>(&self, read: impl FnOnce(&Sql) -> Result<T>) -> Result<T> {
        let thread = thread::current().id();
        let reader = self.idle_reader(thread).map_or_else(|| self.new_reader(), Ok)?;
        reader.run("BEGIN", [])?;
        let result = read(&reader);
        reader.run("ROLLBACK", [])?;
        self.idle_readers.lock().push((thread, reader));
        result
    }

    pub async fn write<T: Send + 'static>(
        &self,
        write: impl FnOnce(&Tx) -> Result<T> + Send + 'static,
    ) -> Result<T> {
        self.writer.write(write).await
    }

    /// Says whether the database file is now whole without its log.
    pub async fn close(&self) -> Result<bool> {
        self.write(|_| Ok(())).await?;
        self.checkpointer.empty_log()
    }

    /// Prefers the one that `thread` had last, whose statements are still in its core's cache.
    fn idle_reader(&self, thread: ThreadId) -> Option<Box<Sql>> {
        let mut idle = self.idle_readers.lock();
        let own = idle.iter().rposition(|(user, _)| *user == thread);
        own.map(|at| idle.swap_remove(at)).or_else(|| idle.pop()).map(|(_, reader)| reader)
    }

    fn new_reader(&self) -> Result<Box<Sql>> {
        let reader = Sql::connect(&*self.store)?;
        reader.connection().pragma_update(None, "query_only", true)?;
        Ok(Box::new(reader))
    }
}
