//! The proof that a child may read a story. The rule itself is the view `readable_stories`.

use crate::features::prelude::*;

/// Reading pages, signing picture URLs, liking, commenting and reporting all ask for one.
/// A parent reads as their child.
#[derive(Clone, Copy)]
pub struct Readable {
    viewer: Uuid,
    seq: i64,
    story: Uuid,
    author: Uuid,
    author_account: Uuid,
}

impl Readable {
    /// A story that the viewer may not see is not found, like one that does not exist.
    pub fn check(db: &Sql, viewer: Uuid, story: Uuid) -> Result<Self> {
        db.one(
            "SELECT viewer_id, seq, id, child_id, account_id
             FROM readable_stories WHERE viewer_id = ? AND id = ?",
            (viewer, story),
            Self::from_view,
        )
    }

    /// From a row of `readable_stories` that begins with the columns that `check` selects.
    pub(super) fn from_view(row: &Row) -> rusqlite::Result<Self> {
        let (viewer, seq, story, author, author_account) = row.try_into()?;
        Ok(Self { viewer, seq, story, author, author_account })
    }

    pub fn sight(&self) -> Sight {
        Sight { viewer: self.viewer, story: self.story }
    }

    pub fn viewer(&self) -> Uuid {
        self.viewer
    }

    pub fn story(&self) -> Uuid {
        self.story
    }

    pub fn author(&self) -> Uuid {
        self.author
    }

    pub fn author_account(&self) -> Uuid {
        self.author_account
    }

    pub(super) fn seq(&self) -> i64 {
        self.seq
    }
}

/// As much of a `Readable` as signing a picture takes, for a list that reads no more of each row.
#[derive(Clone, Copy)]
pub struct Sight {
    viewer: Uuid,
    story: Uuid,
}

impl Sight {
    /// From a row of `readable_stories` for this viewer, which begins with the story's id.
    pub(super) fn from_view(viewer: Child, row: &Row) -> rusqlite::Result<Self> {
        Ok(Self { viewer: viewer.id(), story: row.get(0)? })
    }

    pub fn viewer(self) -> Uuid {
        self.viewer
    }

    pub fn story(self) -> Uuid {
        self.story
    }
}
