//! Rebuilds the database file after deletions. `secure_delete` zeroes a deleted row, but not the
//! stale copy that SQLite now and then leaves in a page's spare room when it moves rows about.

use std::time::{Duration, Instant};

use super::Sql;
use crate::base::error::Result;

/// 64 MB. Writes wait for a rebuild, so a larger file is left to the `compact` command.
const MOST_PAGES: i64 = 16_384;
const AT_MOST_EVERY: Duration = Duration::from_secs(20);

#[derive(Default)]
pub struct Compaction {
    last_try: Option<Instant>,
    /// Every deletion is journalled, so the journal's count shows whether there has been one.
    done_up_to: i64,
}

impl Compaction {
    /// Says whether it is done with: false means "ask again shortly".
    pub fn run_if_needed(&mut self, db: &Sql) -> Result<bool> {
        let journalled = db.last_journal_entry()?;
        if journalled == self.done_up_to || db.value::<i64>("PRAGMA page_count", [])? > MOST_PAGES {
            return Ok(true);
        }
        if self.last_try.is_some_and(|last| last.elapsed() < AT_MOST_EVERY) {
            return Ok(false);
        }
        self.last_try = Some(Instant::now());
        db.run("VACUUM", [])?;
        self.done_up_to = journalled;
        Ok(true)
    }
}
