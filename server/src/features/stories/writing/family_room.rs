//! The cap on all the words and drawings that one family stores.

use crate::features::{
    prelude::*,
    stories::{OwnStory, cells::Cells},
};

const MOST_KIB: u32 = 1024 * 1024;
/// Cells are counted in whole blocks, so that most saves of a page have nothing to count or check.
const BLOCK_BYTES: usize = 4096;
/// The whole batch is refused, so its words stay on the tablet.
const FULL: Refusal = Refusal::conflict(
    "family_storage_full",
    "This family's stories have filled their room. Delete an old story.",
);

/// Triggers count saved words and approved cells.
pub fn growth(before: &Cells, after: &Cells) -> i64 {
    room_for(after) - room_for(before)
}

pub fn count(tx: &Tx, story: &OwnStory, growth: i64) -> Result<()> {
    if growth != 0 {
        let grow = "UPDATE stories SET cell_bytes = cell_bytes + ? WHERE seq = ?";
        tx.run(grow, (growth, story.seq()))?;
    }
    Ok(())
}

/// The batch that fills the room is still taken, so a refusal has nothing to undo.
pub fn refuse_if_full(app: App, db: &Sql, account: Uuid) -> Result<()> {
    refuse_from(app, db, account, MOST_KIB)
}

/// For what a full room must not stop: taking a story from its readers, or putting words back.
pub fn refuse_if_twice_full(app: App, db: &Sql, account: Uuid) -> Result<()> {
    refuse_from(app, db, account, 2 * MOST_KIB)
}

fn refuse_from(app: App, db: &Sql, account: Uuid, kib: u32) -> Result<()> {
    let is_full = db.exists(
        "SELECT 1 FROM accounts WHERE id = ? AND story_bytes >= ? * 1024",
        (account, app.scaled(kib)),
    )?;
    if is_full { Err(FULL.into()) } else { Ok(()) }
}

fn room_for(cells: &Cells) -> i64 {
    let bytes: usize = cells.0.values().map(|cell| cell.json().len()).sum();
    bytes.next_multiple_of(BLOCK_BYTES) as i64
}
