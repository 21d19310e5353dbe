//! Changes that a restore must not undo: deletions, blocks, hidings, unfriendings and narrowed
//! audiences. They are kept by id, a file for each day, beside the backups.

use std::{
    fs::{self, File},
    io::Write,
    path::{Path, PathBuf},
};

use jiff::Timestamp;
use parking_lot::Mutex;
use serde::{Deserialize, Serialize, de::DeserializeOwned};
use serde_json::Value;

use super::{
    Base,
    db::{Sql, Tx},
    error::Result,
    secrets::make_private_dir,
    time::Time,
};

/// A change that outlasts a restore. It holds ids only, and is registered with `Registry::replay`.
pub trait Lasting: Serialize + DeserializeOwned {
    const KIND: &'static str;

    /// Also runs on a restored database, where what it names may be missing or already changed.
    fn apply(&self, tx: &Tx) -> Result<()>;
}

impl Tx<'_> {
    /// Applies the change now, and again after any restore of an older backup.
    pub fn record<C: Lasting>(&self, change: &C) -> Result<()> {
        change.apply(self)?;
        self.journalled.set(true);
        self.add_to_journal(change)
    }
}

impl Sql {
    /// For a command that has made the change itself, beside the server.
    pub fn add_to_journal<C: Lasting>(&self, change: &C) -> Result<()> {
        let row = (C::KIND, serde_json::to_string(change)?);
        self.run("INSERT INTO journal (kind, change) VALUES (?, ?)", row).map(drop)
    }

    /// The number of the last entry whose change this database includes.
    pub fn last_journal_entry(&self) -> Result<i64> {
        self.value("SELECT seq FROM sqlite_sequence WHERE name = 'journal'", [])
    }
}

#[derive(PartialEq, Serialize, Deserialize)]
pub struct Entry {
    pub seq: i64,
    pub kind: String,
    pub change: Value,
}

pub struct Journal {
    dir: PathBuf,
    last_filed: Mutex<i64>,
}

impl Journal {
    pub fn beside(backup_dir: &Path) -> Self {
        Self { dir: backup_dir.join("journal"), last_filed: Mutex::new(0) }
    }

    /// In order, each once.
    pub fn entries_after(&self, seq: i64) -> Result<Vec<Entry>> {
        let mut entries = Vec::new();
        for file in self.files()? {
            // A line cut short by a crash was never struck from the table, and was filed again.
            let text = fs::read_to_string(file)?;
            let whole = text.lines().flat_map(serde_json::from_str::<Entry>);
            entries.extend(whole.filter(|entry| entry.seq > seq));
        }
        entries.sort_by_key(|entry| entry.seq);
        entries.dedup();
        Ok(entries)
    }

    pub fn forget_days_before(&self, time: Time) -> Result<()> {
        let first_kept = self.file_for(time);
        Ok(self.files()?.iter().filter(|file| **file < first_kept).try_for_each(fs::remove_file)?)
    }

    /// Copies the table's new entries to today's file, and returns the last number filed.
    pub fn file_new_entries(&self, db: &Sql) -> Result<i64> {
        let mut last_filed = self.last_filed.lock();
        let entries = db.all(
            "SELECT seq, kind, change FROM journal WHERE seq > ? ORDER BY seq",
            [*last_filed],
            |row| Ok(Entry { seq: row.get(0)?, kind: row.get(1)?, change: row.get(2)? }),
        )?;
        if let Some(last) = entries.last() {
            let lines = entries.iter().map(serde_json::to_string).collect::<Result<Vec<_>, _>>()?;
            make_private_dir(&self.dir)?;
            let mut file =
                File::options().append(true).create(true).open(self.file_for(Time::now()))?;
            file.write_all(format!("\n{}", lines.join("\n")).as_bytes())?;
            file.sync_all()?;
            *last_filed = last.seq;
        }
        Ok(*last_filed)
    }

    fn file_for(&self, time: Time) -> PathBuf {
        self.dir.join(Timestamp::from(time).strftime("%F.jsonl").to_string())
    }

    fn files(&self) -> Result<Vec<PathBuf>> {
        make_private_dir(&self.dir)?;
        fs::read_dir(&self.dir)?.map(|entry| Ok(entry?.path())).collect()
    }
}

impl Base {
    /// Returns the last number that is safely in the files.
    pub async fn flush_journal(&self) -> Result<i64> {
        let journal = self.journal.clone();
        self.read_long(move |db| journal.file_new_entries(db)).await
    }
}
