//! Rebuilds the database file after deletions. `secure_delete` zeroes a deleted row, but not the
//! stale copy that SQLite now and then leaves in a page's spare room when it moves rows about.

use std::time::{Duration, Instant};

use super::Sql;
use crate::base::error::Result;

/// 64 MB. Writes wait for a rebuild, so a larger file is left to the `compact` command.
const MOST_PAGES: i64 = 16_384;
const AT_MOST_EVERY: Duration = Duration::from_secs(20);

impl Sql {
    /// Call when deleting words that must leave no trace.
    pub fn note_words_erased(&self) -> Result<()> {
        self.run("UPDATE server SET words_erased = 1 WHERE id = 1", []).map(drop)
    }
}

#[derive(Default)]
pub struct Compaction {
    last_try: Option<Instant>,
}

impl Compaction {
    /// The writer must be paused. Says whether it is done with: false means "ask again shortly".
    pub fn run_if_needed(&mut self, db: &Sql) -> Result<bool> {
        let needed: bool = db.value("SELECT words_erased FROM server WHERE id = 1", [])?;
        if !needed || db.value::<i64>("PRAGMA page_count", [])? > MOST_PAGES {
            return Ok(true);
        }
        if self.last_try.is_some_and(|last| last.elapsed() < AT_MOST_EVERY) {
            return Ok(false);
        }
        self.last_try = Some(Instant::now());
        db.run("VACUUM", [])?;
        db.run("UPDATE server SET words_erased = 0 WHERE id = 1", [])?;
        Ok(true)
    }
}
