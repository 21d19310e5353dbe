//! Where the database lives.

use std::{
    fs::File,
    path::{Path, PathBuf},
};

use anyhow::Context;
use rusqlite::Connection;

use super::erasing;
use crate::base::secrets::make_private_dir;

/// Gives connections to one SQLite database. Every route runs the same SQL on any store.
pub trait Store: Send + Sync + 'static {
    fn connect(&self) -> rusqlite::Result<Connection>;
}

pub struct DiskStore {
    pub file: PathBuf,
}

impl DiskStore {
    pub fn in_folder(dir: &Path) -> Self {
        Self { file: dir.join("storytelling.db") }
    }

    /// For a command, which must not make an empty database in a mistyped folder.
    pub fn existing(dir: &Path) -> anyhow::Result<Self> {
        Some(Self::in_folder(dir)).filter(|store| store.file.exists()).with_context(|| {
            format!("DATA_DIR {} has no database yet. Start the server once.", dir.display())
        })
    }

    /// Keeps other servers, and restores, out of the folder until the returned file is closed.
    pub fn claim_folder(dir: &Path) -> anyhow::Result<File> {
        let claim = make_private_dir(dir)
            .and_then(|()| File::create(dir.join("server.lock")))
            .with_context(|| format!("DATA_DIR {} cannot be written", dir.display()))?;
        claim.try_lock().ok().with_context(|| {
            format!("DATA_DIR {} is in use by a running server. Stop that first.", dir.display())
        })?;
        Ok(claim)
    }
}

impl Store for DiskStore {
    fn connect(&self) -> rusqlite::Result<Connection> {
        erasing::connect(&self.file)
    }
}
