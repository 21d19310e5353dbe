//! The folder of backups. A backup is named for its time, and has that name only once it is whole.

use std::{
    fs::File,
    path::{Path, PathBuf},
};

use anyhow::Context;
use jiff::Timestamp;
use tokio::fs;

use super::KEPT_AT_MOST;
use crate::base::{
    error::Result,
    journal::Journal,
    secrets::make_private_dir,
    time::{HOUR, Time},
};

pub struct Backup {
    pub dir: PathBuf,
    pub taken_at: Time,
}

impl Backup {
    fn at(dir: PathBuf) -> Option<Self> {
        let taken_at = dir.file_name()?.to_str()?.parse::<Timestamp>().ok()?.into();
        dir.is_dir().then_some(Self { dir, taken_at })
    }

    pub fn name(&self) -> String {
        name_for(self.taken_at)
    }
}

fn name_for(time: Time) -> String {
    Timestamp::from(time).strftime("%Y%m%dT%H%M%S%.3fZ").to_string()
}

pub struct Shelf {
    dir: PathBuf,
    _claim: File,
}

impl Shelf {
    /// Waits until no other backup or restore is running.
    pub async fn claim(dir: &Path) -> Result<Self> {
        let claim = make_private_dir(dir)
            .and_then(|()| File::create(dir.join("backups.lock")))
            .with_context(|| format!("BACKUP_DIR {} cannot be written", dir.display()))?;
        let _claim = tokio::task::spawn_blocking(|| claim.lock().map(|()| claim)).await??;
        Ok(Self { dir: dir.into(), _claim })
    }

    pub fn dir(&self) -> &Path {
        &self.dir
    }

    /// Oldest first.
    pub fn backups(&self) -> Result<Vec<Backup>> {
        let entries = std::fs::read_dir(&self.dir)?.collect::<Result<Vec<_>, _>>()?;
        let mut backups =
            Vec::from_iter(entries.iter().filter_map(|entry| Backup::at(entry.path())));
        backups.sort_by_key(|backup| backup.taken_at);
        Ok(backups)
    }

    /// By its name, or by a path that ends in it.
    pub fn find(&self, name: &Path) -> Result<Backup> {
        let backups = self.backups()?;
        let names =
            String::from_iter(backups.iter().map(|backup| format!("\n  {}", backup.name())));
        let found = backups.into_iter().find(|backup| backup.dir.file_name() == name.file_name());
        Ok(found.with_context(|| {
            format!("Name one of the backups in {}:{names}", self.dir.display())
        })?)
    }

    /// Adds the backup that `fill` writes into the folder that it is given.
    pub async fn add<F: Future<Output = Result<()>>>(
        &self,
        fill: impl FnOnce(PathBuf) -> F,
    ) -> Result<Backup> {
        let taken_at = Time::now();
        let (partial, dir) = (self.dir.join("partial"), self.dir.join(name_for(taken_at)));
        empty_folder(&partial).await?;
        if let Err(error) = fill(partial.clone()).await {
            fs::remove_dir_all(&partial).await?;
            return Err(error);
        }
        fs::rename(partial, &dir).await?;
        fs::File::open(&self.dir).await?.sync_all().await?;
        Ok(Backup { dir, taken_at })
    }

    pub async fn remove_expired(&self) -> Result<()> {
        let limit = Time::now() - KEPT_AT_MOST;
        Journal::beside(&self.dir).forget_days_before(limit)?;
        let expired = self.dir.join("partial");
        // An hour early, so that none passes the limit before the next look.
        for backup in self.backups()?.into_iter().filter(|backup| backup.taken_at < limit + HOUR) {
            // It loses its name first, so that an interruption leaves nothing that looks whole.
            empty_folder(&expired).await?;
            fs::rename(backup.dir, &expired).await?;
        }
        empty_folder(&expired).await?;
        Ok(fs::remove_dir(expired).await?)
    }
}

pub async fn empty_folder(dir: &Path) -> Result<()> {
    if fs::try_exists(dir).await? {
        fs::remove_dir_all(dir).await?;
    }
    Ok(make_private_dir(dir)?)
}
