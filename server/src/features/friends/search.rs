//! Finding a child by their exact handle.

use super::{are_friends, can_see, rejections::has_rejected};
use crate::features::{children::Handle, prelude::*, stories::Person};

/// By account, for searching and asking together, so that nobody can collect handles. A full
/// bucket and one day's refill stay under 200.
pub const SEARCHES: Limit = Limit::new("handle_searches", 95, DAY);

pub fn register(r: &mut Registry) {
    r.get("/friend-search", search, "Find a child by their exact handle");
}

/// Whether a request from `from` may reach `to` at all.
pub fn is_reachable(db: &Sql, from: Uuid, to: Uuid) -> Result<bool> {
    Ok(can_see(db, from, to)?
        && can_see(db, to, from)?
        && db
            .exists("SELECT 1 FROM children WHERE id = ? AND friend_requests <> 'closed'", [to])?)
}

#[derive(Deserialize, ToSchema)]
pub struct FriendHandle {
    pub handle: Handle,
}

wire_enum!(pub Relation {
    Stranger,
    Yourself,
    Friend,
    /// Asked already, or told no in the last 30 days. A child is not shown which.
    Requested,
});

#[derive(Serialize, ToSchema)]
pub struct FoundChild {
    #[serde(flatten)]
    pub person: Person,
    pub relation: Relation,
}

/// Blocked, closed and unknown handles are all alike not found.
pub fn find(db: &Sql, child: Child, handle: &Handle) -> Result<FoundChild> {
    let person = db.one(
        "SELECT id, nickname, avatar_color, avatar_kind FROM visible_children
         WHERE viewer_id = ? AND handle = ?",
        (child.id(), handle),
        |row| Person::from_row(row, 0),
    )?;
    let relation = if person.id == child.id() {
        Relation::Yourself
    } else if are_friends(db, child.id(), person.id)? {
        Relation::Friend
    } else if !is_reachable(db, child.id(), person.id)? {
        return Err(NOT_FOUND.into());
    } else if has_rejected(db, person.id, child.account())? || has_asked(db, child.id(), person.id)?
    {
        Relation::Requested
    } else {
        Relation::Stranger
    };
    Ok(FoundChild { person, relation })
}

fn has_asked(db: &Sql, from: Uuid, to: Uuid) -> Result<bool> {
    db.exists(
        "SELECT 1 FROM friend_requests
         WHERE from_id = ? AND to_id = ? AND status IN ('awaiting_parent', 'sent')",
        [from, to],
    )
}

async fn search(
    app: App,
    child: Child,
    Query(wanted): Query<FriendHandle>,
) -> Result<Json<FoundChild>> {
    app.limit(&SEARCHES, child.account())?;
    app.read(|db| find(db, child, &wanted.handle)).map(Json)
}
