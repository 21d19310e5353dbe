//! The app makes the ids of stories, comments and pictures, and a report names its target by id.
//! If two things shared one, reports of the first would hide the second, or neither.

use super::ReportTarget;
use crate::features::prelude::*;

/// A case of the same kind does not count: after a restore, it may be all that is left of a story
/// that its tablet is sending again.
pub fn id_is_taken(db: &Sql, kind: ReportTarget, id: Uuid) -> Result<bool> {
    db.exists(
        "SELECT 1 FROM stories WHERE id = ?1
         UNION ALL SELECT 1 FROM comments WHERE id = ?1
         UNION ALL SELECT 1 FROM illustrations WHERE id = ?1
         UNION ALL SELECT 1 FROM paintings WHERE id = ?1
         UNION ALL SELECT 1 FROM children WHERE id = ?1
         UNION ALL SELECT 1 FROM tombstones WHERE id = ?1
         UNION ALL SELECT 1 FROM cases WHERE target_id = ?1 AND target_type <> ?2",
        (id, kind),
    )
}
