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

/// Says whether the cells now take more room. Triggers count saved words and approved cells.
pub fn count(tx: &Tx, story: &OwnStory, before: &Cells, after: &Cells) -> Result<bool> {
    let growth = room_for(after) - room_for(before);
    if growth != 0 {
        let grow = "UPDATE stories SET cell_bytes = cell_bytes + ? WHERE seq = ?";
        tx.run(grow, (growth, story.seq()))?;
    }
    Ok(growth > 0)
}

pub fn refuse_if_overfull(app: App, db: &Sql, story: &OwnStory) -> Result<()> {
    let is_overfull = db.exists(
        "SELECT 1 FROM accounts WHERE id = ? AND story_bytes > ? * 1024",
        (story.readable.author_account(), app.scaled(MOST_KIB)),
    )?;
    if is_overfull { Err(FULL.into()) } else { Ok(()) }
}

fn room_for(cells: &Cells) -> i64 {
    let bytes: usize = cells.0.values().map(|cell| cell.json().len()).sum();
    bytes.next_multiple_of(BLOCK_BYTES) as i64
}
