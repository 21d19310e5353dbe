//! Restores a backup. The new database is made ready beside the old one and put in its place by
//! one rename, so an interrupted restore can simply be run again.

use std::{collections::HashSet, path::Path};

use anyhow::{Context, anyhow};
use tokio::fs;
use uuid::Uuid;

use super::{
    KEPT_AT_MOST,
    shelf::{Backup, Shelf, empty_folder},
    take::{copy_file, for_each_file, ready_pictures},
};
use crate::{
    base::{
        db::{Database, DiskStore, Sql, Tx},
        error::Result,
        journal::{Entry, Journal},
        registry::Replays,
        time::Time,
    },
    features::{self, illustrations::RemovePicture},
    outside::picture_store::PictureStore,
};

impl Backup {
    pub fn is_covered_by_journal(&self) -> bool {
        Time::now().since(self.taken_at) <= KEPT_AT_MOST
    }
}

/// The caller has claimed the data folder. Returns the number of journal entries replayed.
pub async fn restore(
    backup: &Backup,
    data_dir: &Path,
    pictures: &PictureStore,
    shelf: &Shelf,
) -> Result<usize> {
    let workshop = data_dir.join("restoring");
    empty_folder(&workshop).await?;
    let prepared = prepare(backup, &workshop, pictures, shelf).await;
    if prepared.is_ok() {
        let live = DiskStore::in_folder(data_dir).file;
        // SQLite would apply the old database's log to the new one.
        fs::write(live.with_extension("db-wal"), []).await?;
        fs::rename(DiskStore::in_folder(&workshop).file, live).await?;
        fs::File::open(data_dir).await?.sync_all().await?;
    }
    fs::remove_dir_all(workshop).await?;
    prepared
}

async fn prepare(
    backup: &Backup,
    workshop: &Path,
    pictures: &PictureStore,
    shelf: &Shelf,
) -> Result<usize> {
    let store = DiskStore::in_folder(workshop);
    fs::copy(DiskStore::in_folder(&backup.dir).file, &store.file).await?;
    let db = Database::open(store, Default::default())?;
    let verdict: String = db.read(|db| db.value("PRAGMA integrity_check(1)", []))?;
    if verdict != "ok" {
        return Err(anyhow!("This backup is damaged, and nothing was restored: {verdict}").into());
    }

    let entries = Journal::beside(shelf.dir()).entries_after(db.read(Sql::last_journal_entry)?)?;
    let (replayed, stored) = (entries.len(), pictures.all().await?);
    let ready = db.write(move |tx| {
        tx.run("UPDATE server SET epoch = ? WHERE id = 1", [Uuid::new_v4()])?;
        let replays = features::registry().replays;
        entries.into_iter().try_for_each(|entry| replay(tx, &replays, entry))?;
        let ready = ready_pictures(tx)?;
        // No row names a picture painted since the backup, so no deletion would ever reach it.
        for &(story, id) in stored.difference(&HashSet::from_iter(ready.clone())) {
            tx.enqueue(&RemovePicture { story, id })?;
        }
        Ok(ready)
    });
    let copies = PictureStore::on_disk(&backup.dir)?;
    for_each_file(ready.await?, |story, id, which| copy_file(&copies, pictures, story, id, which))
        .await?;
    Ok(db.close().await?.then_some(replayed).context("the restored database stayed busy")?)
}

fn replay(tx: &Tx, replays: &Replays, Entry { seq, kind, change }: Entry) -> Result<()> {
    let apply = replays
        .get(&*kind)
        .with_context(|| format!("The journal comes from a newer release: it holds {kind}"))?;
    apply(tx, change)
        .map_err(|error| anyhow!("replaying journal entry {seq} ({kind}): {error}"))?;
    // New entries go on from the last number, so that an older backup can still be restored.
    tx.run("UPDATE sqlite_sequence SET seq = ? WHERE name = 'journal'", [seq]).map(drop)
}
