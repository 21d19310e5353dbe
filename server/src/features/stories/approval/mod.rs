//! From Finish to a parent's decision. Others read exactly the version that the parent reviewed:
//! each submit has its own id, a decision names it, and a waiting story cannot change.

mod audience;
mod decision;
mod review;
mod screening;
mod submission;

pub use self::decision::Decision;
use crate::features::prelude::*;

const STALE: Refusal =
    Refusal::conflict("stale_submission", "This version of the story is no longer waiting.");

pub fn register(r: &mut Registry) {
    r.post("/stories/{id}/submit", submission::submit, "Send a draft to the parent");
    r.post("/stories/{id}/take-back", submission::take_back, "Make a waiting story a draft again");
    r.get("/parent/approvals", review::waiting, "List the stories that wait, oldest first");
    r.get("/stories/{id}/review", review::review, "Review a waiting or approved story");
    r.post("/stories/{id}/decision", decision::decide, "Approve or decline a waiting story");
    r.put("/stories/{id}/visibility", audience::change, "Change who reads an approved story");
    r.replay::<audience::Narrowed>();
}

pub fn waiting_for_parent(db: &Sql, account: Uuid) -> Result<u32> {
    db.value(
        "SELECT count(*) FROM children JOIN stories ON child_id = children.id
         WHERE children.account_id = ? AND status = 'pending'",
        [account],
    )
}
