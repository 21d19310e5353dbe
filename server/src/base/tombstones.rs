//! The ids of deleted accounts, children and stories. Their owners are answered 410 for ever, which
//! is how a tablet tells a deletion from a server that has lost something.

use uuid::Uuid;

use super::{
    db::{Sql, Tx},
    error::Result,
};

impl Tx<'_> {
    /// Call it even when there is no row: a restored backup may be older than what was deleted.
    pub fn leave_tombstone(&self, id: Uuid, owner: Uuid) -> Result<()> {
        self.run("INSERT OR IGNORE INTO tombstones (id, owner_id) VALUES (?, ?)", [id, owner])
            .map(drop)
    }
}

impl Sql {
    pub fn was_deleted(&self, id: Uuid, owner: Uuid) -> Result<bool> {
        self.exists("SELECT 1 FROM tombstones WHERE id = ? AND owner_id = ?", [id, owner])
    }
}
