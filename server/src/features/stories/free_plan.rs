//! The free plan's one story. A story made past it may have been written offline, so it is kept,
//! but marked: it cannot be sent or illustrated until there is room.

use super::{OwnStory, touch};
use crate::features::{prelude::*, premium};

pub(super) fn has_room(db: &Sql, child: Child) -> Result<bool> {
    Ok(!db.exists("SELECT 1 FROM stories WHERE child_id = ?", [child.id()])?
        || premium::is_premium(db, child.account())?)
}

impl OwnStory {
    pub fn require_room(&self) -> Result<()> {
        if self.over_limit { Err(premium::REQUIRED.into()) } else { Ok(()) }
    }
}

/// After a deletion: if only marked stories are left, the oldest takes the free place.
pub(super) fn pass_on_free_place(tx: &Tx, account: Uuid, child: Uuid) -> Result<()> {
    let unmarked: Vec<Uuid> = tx.column(
        "UPDATE stories SET over_limit = 0
         WHERE seq = (SELECT min(seq) FROM stories WHERE child_id = ?1)
           AND NOT EXISTS (SELECT 1 FROM stories WHERE child_id = ?1 AND NOT over_limit)
         RETURNING id",
        [child],
    )?;
    unmarked.into_iter().try_for_each(|story| touch(tx, account, story))
}

/// For when the account gains premium. The marks do not come back when it ends.
pub fn make_room_for_all(tx: &Tx, account: Uuid) -> Result<()> {
    let unmarked: Vec<Uuid> = tx.column(
        "UPDATE stories SET over_limit = 0
         WHERE over_limit AND child_id IN (SELECT id FROM children WHERE account_id = ?)
         RETURNING id",
        [account],
    )?;
    unmarked.into_iter().try_for_each(|story| touch(tx, account, story))
}
