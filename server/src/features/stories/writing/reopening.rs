//! An edit makes an approved story a draft again, which takes it from its readers.

use crate::features::{
    prelude::*,
    stories::{OwnStory, cells::Cells},
};

pub fn return_to_draft(tx: &Tx, story: &OwnStory, approved: &Cells) -> Result<()> {
    tx.record(&Reopened { story: story.readable.story() })?;
    let row = (story.seq(), serde_json::to_string(approved)?);
    tx.run("INSERT OR REPLACE INTO approved_cells (story_seq, cells) VALUES (?, ?)", row).map(drop)
}

/// Journalled, because the edit may have taken out something that a restore must not share again.
#[derive(Serialize, Deserialize)]
pub struct Reopened {
    story: Uuid,
}

impl Lasting for Reopened {
    const KIND: &str = "story_reopened";

    fn apply(&self, tx: &Tx) -> Result<()> {
        let unshare = "UPDATE stories SET status = 'draft', submission_id = NULL WHERE id = ?";
        tx.run(unshare, [self.story]).map(drop)
    }
}
