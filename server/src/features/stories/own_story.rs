//! A story in the hands of its author or their parent, who alone may change it.

use super::{Readable, StoryStatus, Visibility, seen_requests::RecentRequests};
use crate::features::prelude::*;

const STORY_DELETED: Refusal = Refusal::gone("story_deleted", "This story was deleted.");

pub struct OwnStory {
    pub readable: Readable,
    pub version: u32,
    pub status: StoryStatus,
    pub visibility: Visibility,
    pub submission: Option<Uuid>,
    pub decline_note: Option<String>,
    pub over_limit: bool,
    pub images_used: u32,
    pub saved_count: u32,
    pub updated_at: Time,
    pub(super) recent_requests: RecentRequests,
}

impl OwnStory {
    pub fn of_child(db: &Sql, child: Child, id: Uuid) -> Result<Self> {
        Ok(Self::find(db, child, id)?.ok_or(NOT_FOUND)?)
    }

    pub fn of_parent(db: &Sql, parent: Parent, id: Uuid) -> Result<Self> {
        let author = db.value("SELECT child_id FROM stories WHERE id = ?", [id])?;
        Self::of_child(db, parent.child(db, author)?, id)
    }

    /// Nothing if the child never had this story. One that they deleted is refused as gone.
    pub(super) fn find(db: &Sql, child: Child, id: Uuid) -> Result<Option<Self>> {
        let story = db.maybe(
            "SELECT child_id, seq, id, child_id, account_id, version, status, visibility,
               submission_id, decline_note, over_limit, images_used, saved_count, updated_at, recent_requests
             FROM stories CROSS JOIN story_cells ON story_seq = seq WHERE child_id = ? AND id = ?",
            (child.id(), id),
            |row| {
                Ok(Self {
                    readable: Readable::from_view(row)?,
                    version: row.get(5)?,
                    status: row.get(6)?,
                    visibility: row.get(7)?,
                    submission: row.get(8)?,
                    decline_note: row.get(9)?,
                    over_limit: row.get(10)?,
                    images_used: row.get(11)?,
                    saved_count: row.get(12)?,
                    updated_at: row.get(13)?,
                    recent_requests: row.get(14)?,
                })
            },
        )?;
        if story.is_none() && db.was_deleted(id, child.id())? {
            return Err(STORY_DELETED.into());
        }
        Ok(story)
    }

    pub(super) fn seq(&self) -> i64 {
        self.readable.seq()
    }
}

/// Tells the family's tablets that their copy of the story is out of date.
pub fn touch(tx: &Tx, account: Uuid, story: Uuid) -> Result<()> {
    tx.run(
        "UPDATE story_cells SET version = version + 1, updated_at = ?
         WHERE story_seq = (SELECT seq FROM stories WHERE id = ?)",
        (tx.now(), story),
    )?;
    tx.publish(account, Event::StoryChanged, story);
    Ok(())
}
