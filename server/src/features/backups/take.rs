//! Takes a backup: one snapshot of the database, then the pictures that the snapshot names.

use std::path::Path;

use futures_util::{StreamExt, TryStreamExt, stream};
use tokio::fs;
use uuid::Uuid;

use super::{
    Settings,
    shelf::{Backup, Shelf},
};
use crate::{
    base::{
        db::{DiskStore, Sql, Store, migrations},
        error::Result,
    },
    features::reports::snapshots,
    outside::picture_store::{PictureStore, Rendition},
};

const FILES_AT_ONCE: usize = 8;

pub async fn take(
    settings: &Settings,
    data_dir: &Path,
    pictures: &PictureStore,
    shelf: &Shelf,
) -> Result<Backup> {
    let previous = shelf.backups()?.pop();
    let live = DiskStore::existing(data_dir)?;
    shelf
        .add(|dir| async move {
            let copy = DiskStore::in_folder(&dir);
            let ready = tokio::task::spawn_blocking(move || snapshot(&live, &copy)).await??;
            if settings.backup_pictures {
                copy_pictures(ready, pictures, previous, &dir).await?;
            }
            Ok(())
        })
        .await
}

/// It is one long read, so the writer never waits for it.
fn snapshot(live: &DiskStore, copy: &DiskStore) -> Result<Vec<(Uuid, Uuid)>> {
    let connection = live.connect()?;
    migrations::refuse_if_newer(&connection)?;
    connection.execute("VACUUM INTO ?", [copy.file.to_string_lossy()])?;
    let copy = Sql::connect(copy)?;
    snapshots::drop_copies(&copy)?;
    ready_pictures(&copy)
}

/// Each one's story and id.
pub fn ready_pictures(db: &Sql) -> Result<Vec<(Uuid, Uuid)>> {
    let sql =
        "SELECT story_id, id FROM illustrations WHERE status = 'ready' -- scans: backups only";
    db.all(sql, [], |row| row.try_into())
}

/// A picture never changes, so backups share it through a hard link and it takes space once.
async fn copy_pictures(
    ready: Vec<(Uuid, Uuid)>,
    live: &PictureStore,
    previous: Option<Backup>,
    dir: &Path,
) -> Result<()> {
    let (copies, previous) = (&PictureStore::on_disk(dir)?, &previous);
    for_each_file(ready, |story, id, which| async move {
        let key = which.key(story, id);
        if let Some(previous) = previous {
            fs::create_dir_all(dir.join(&key).with_file_name("")).await?;
            if fs::hard_link(previous.dir.join(&key), dir.join(&key)).await.is_ok() {
                return Ok(());
            }
        }
        copy_file(live, copies, story, id, which).await
    })
    .await
}

/// A file that is missing was deleted after the snapshot, and the journal says so.
pub async fn copy_file(
    from: &PictureStore,
    to: &PictureStore,
    story: Uuid,
    id: Uuid,
    which: Rendition,
) -> Result<()> {
    if let Some(bytes) = from.get(story, id, which).await? {
        to.put(story, id, which, bytes).await?;
    }
    Ok(())
}

pub async fn for_each_file<F: Future<Output = Result<()>>>(
    pictures: Vec<(Uuid, Uuid)>,
    handle: impl Fn(Uuid, Uuid, Rendition) -> F,
) -> Result<()> {
    let handle = &handle;
    let each_file = |(story, id)| async move {
        for which in Rendition::ALL {
            handle(story, id, which).await?;
        }
        Ok(())
    };
    stream::iter(pictures).map(Ok).try_for_each_concurrent(FILES_AT_ONCE, each_file).await
}
