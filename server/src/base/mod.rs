//! What every feature stands on: the database, authority, wire types, jobs and limits.

pub mod authority;
pub mod db;
pub mod error;
pub mod filter;
pub mod http;
pub mod jobs;
pub mod journal;
mod known_callers;
pub mod limits;
pub mod list;
pub mod registry;
pub mod rooms;
pub mod secrets;
pub mod sessions;
pub mod settings;
pub mod tidy;
pub mod time;
mod tombstones;
pub mod wire;

use std::sync::Arc;

use tokio::task::JoinHandle;
use tokio_util::{sync::CancellationToken, task::TaskTracker};
use uuid::Uuid;

use self::{
    db::{Database, Sql, Store, Tx},
    error::Result,
    journal::Journal,
    known_callers::KnownCallers,
    limits::Limiters,
    rooms::Rooms,
    secrets::Secrets,
    sessions::Sessions,
    settings::Settings,
};

pub struct Base {
    pub settings: Settings,
    pub secrets: Secrets,
    pub sessions: Sessions,
    pub rooms: Arc<Rooms>,
    /// Changes when the database is restored from a backup.
    pub epoch: Uuid,
    /// Cancelled when the server begins to shut down.
    pub stopping: CancellationToken,
    db: Arc<Database>,
    journal: Arc<Journal>,
    known_callers: KnownCallers,
    limiters: Limiters,
    tasks: TaskTracker,
}

/// The state that handlers and jobs are given: a `Base`, and whatever the layers above add.
pub trait State: AsRef<Base> + Copy + Send + Sync + 'static {}

impl Base {
    pub async fn open(settings: Settings, store: impl Store) -> Result<Self> {
        let secrets = Secrets::load_or_make(&settings.folders.data_dir)?;
        let rooms = Arc::<Rooms>::default();
        let db = Arc::new(Database::open(store, rooms.clone())?);
        let epoch = db.write(|tx| {
            tx.run("INSERT OR IGNORE INTO server (id, epoch) VALUES (1, ?)", [Uuid::new_v4()])?;
            tx.value("SELECT epoch FROM server WHERE id = 1", [])
        });
        Ok(Self {
            epoch: epoch.await?,
            sessions: Sessions::new(&secrets)?,
            journal: Arc::new(Journal::beside(&settings.folders.backup_dir())),
            stopping: CancellationToken::new(),
            known_callers: KnownCallers::default(),
            limiters: Limiters::default(),
            tasks: TaskTracker::new(),
            settings,
            secrets,
            rooms,
            db,
        })
    }

    /// Reads one snapshot of the database, on the calling thread: an indexed query takes less time
    /// than handing it to another thread would.
    pub fn read<T>(&self, read: impl FnOnce(&Sql) -> Result<T>) -> Result<T> {
        self.db.read(read)
    }

    /// Like `read`, on a thread that may block.
    pub async fn read_long<T: Send + 'static>(
        &self,
        read: impl FnOnce(&Sql) -> Result<T> + Send + 'static,
    ) -> Result<T> {
        let db = self.db.clone();
        self.tasks.spawn_blocking(move || db.read(read)).await?
    }

    /// Runs `write` on the writer and returns once it is on disk. An error undoes all of it. It
    /// runs whole, events included, even if the caller is cancelled.
    pub async fn write<T: Send + 'static>(
        &self,
        write: impl FnOnce(&Tx) -> Result<T> + Send + 'static,
    ) -> Result<T> {
        let (value, journalled) = self.db.write(|tx| Ok((write(tx)?, tx.journalled.get()))).await?;
        // The change is committed and its entry waits in the table, so a failure here can be retried.
        if journalled && let Err(error) = self.flush_journal().await {
            tracing::error!(%error, "the journal could not be written");
        }
        Ok(value)
    }

    /// Starts work that outlives its request, and that a shutdown waits for.
    pub fn spawn<T: Send + 'static>(
        &self,
        work: impl Future<Output = T> + Send + 'static,
    ) -> JoinHandle<T> {
        self.tasks.spawn(work)
    }

    pub async fn spawned_work_done(&self) {
        self.tasks.close();
        self.tasks.wait().await;
    }

    /// Commits what is queued and folds the write-ahead log into the database file.
    pub async fn close(&self) -> Result<()> {
        self.db.close().await.map(drop)
    }
}
