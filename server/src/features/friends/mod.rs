//! Friendships, and a parent's yes to a person. Requests and blocks have files of their own.

mod blocks;
mod decisions;
mod rejections;
mod requests;
mod search;
mod stored_request;

pub use decisions::{ParentDecision, waiting_for_parent};

use super::{prelude::*, stories::Person};

const MOST_FRIENDS: u32 = 100;
const FRIEND_LIMIT: Refusal =
    Refusal::conflict("friend_limit", "One of the two children already has 100 friends.");

pub fn register(r: &mut Registry) {
    r.get("/friends", own_friends, "List the child's friends");
    r.get("/friends/{childId}", profile, "Show a friend");
    r.delete("/friends/{childId}", unfriend, "End a friendship");
    r.get(
        "/parent/children/{id}/friends",
        childs_friends,
        "List a child's friends for their parent",
    );
    r.delete(
        "/parent/children/{id}/friends/{childId}",
        unfriend_for_child,
        "End a child's friendship",
    );
    r.replay::<Parted>();
    r.replay::<rejections::Rejected>();
    search::register(r);
    requests::register(r);
    decisions::register(r);
    blocks::register(r);
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Friend {
    #[serde(flatten)]
    pub person: Person,
    since: Time,
    /// Whether the child's parent has said yes to this friend, whose comments then need only the
    /// friend's own parent.
    parent_said_yes: bool,
    /// Only a parent is told it.
    handle: Option<String>,
}

pub fn friends_of(db: &Sql, child: Uuid) -> Result<Vec<Friend>> {
    db.all(
        "SELECT friend.id, nickname, avatar_color, avatar_kind, since, handle,
           EXISTS (SELECT 1 FROM parent_yeses WHERE child_id = ?1 AND other_id = friend.id)
         FROM friendships
         CROSS JOIN visible_children friend ON viewer_id = ?1 AND friend.id = friend_id
         WHERE child_id = ?1 ORDER BY nickname COLLATE NOCASE",
        [child],
        |row| {
            Ok(Friend {
                person: Person::from_row(row, 0)?,
                since: row.get(4)?,
                handle: row.get(5)?,
                parent_said_yes: row.get(6)?,
            })
        },
    )
}

async fn own_friends(app: App, child: Child) -> Result<List<Friend>> {
    let friends = app.read(|db| friends_of(db, child.id()))?.into_iter();
    Ok(Vec::from_iter(friends.map(|friend| Friend { handle: None, ..friend })).into())
}

async fn profile(app: App, child: Child, Path(id): Path<Uuid>) -> Result<Json<Friend>> {
    let mut friends = own_friends(app, child).await?.items.into_iter();
    Ok(Json(friends.find(|friend| friend.person.id == id).ok_or(NOT_FOUND)?))
}

async fn childs_friends(app: App, parent: Parent, Path(id): Path<Uuid>) -> Result<List<Friend>> {
    app.read(|db| friends_of(db, parent.child(db, id)?.id())).map(List::from)
}

async fn unfriend(app: App, child: Child, Path(friend): Path<Uuid>) -> Result<NoContent> {
    app.write(move |tx| {
        if are_friends(tx, child.id(), friend)? {
            part(tx, child.id(), friend)?;
        }
        Ok(NoContent)
    })
    .await
}

async fn unfriend_for_child(
    app: App,
    parent: Parent,
    Path((id, friend)): Path<(Uuid, Uuid)>,
) -> Result<NoContent> {
    unfriend(app, app.read(|db| parent.child(db, id))?, Path(friend)).await
}

/// Ends a friendship, with the requests that led to it and both parents' yeses.
#[derive(Serialize, Deserialize)]
struct Parted([Uuid; 2]);

impl Lasting for Parted {
    const KIND: &str = "unfriended";

    fn apply(&self, tx: &Tx) -> Result<()> {
        let [one, other] = self.0;
        for pair in [[one, other], [other, one]] {
            tx.run("DELETE FROM friendships WHERE child_id = ? AND friend_id = ?", pair)?;
            tx.run("DELETE FROM parent_yeses WHERE child_id = ? AND other_id = ?", pair)?;
            tx.run(
                "UPDATE friend_requests SET status = 'cancelled', waits_for = NULL
                 WHERE from_id = ? AND to_id = ? AND status <> 'rejected'",
                pair,
            )?;
        }
        Ok(())
    }
}

fn part(tx: &Tx, one: Uuid, other: Uuid) -> Result<()> {
    tx.record(&Parted([one, other]))?;
    for child in [one, other] {
        tx.publish(account_of(tx, child)?, Event::SharingChanged, child);
    }
    Ok(())
}

pub fn are_friends(db: &Sql, one: Uuid, other: Uuid) -> Result<bool> {
    db.exists("SELECT 1 FROM friendships WHERE child_id = ? AND friend_id = ?", [one, other])
}

/// Records that `child`'s parent has said yes to `other` as a person.
pub fn say_yes(tx: &Tx, child: Uuid, other: Uuid) -> Result<()> {
    let pair = [child, other];
    tx.run("INSERT OR IGNORE INTO parent_yeses (child_id, other_id) VALUES (?, ?)", pair)?;
    tx.run(
        "UPDATE friend_requests SET waits_for = NULL
         WHERE to_id = ? AND from_id = ? AND status IN ('sent', 'accepted')",
        pair,
    )?;
    Ok(())
}

pub fn parent_said_yes(db: &Sql, child: Uuid, other: Uuid) -> Result<bool> {
    db.exists("SELECT 1 FROM parent_yeses WHERE child_id = ? AND other_id = ?", [child, other])
}

/// False once a block, a report or a moderator keeps `other` from `viewer`.
pub fn can_see(db: &Sql, viewer: Uuid, other: Uuid) -> Result<bool> {
    db.exists("SELECT 1 FROM visible_children WHERE viewer_id = ? AND id = ?", [viewer, other])
}

pub fn account_of(db: &Sql, child: Uuid) -> Result<Uuid> {
    db.value("SELECT account_id FROM children WHERE id = ?", [child])
}

fn check_room(db: &Sql, child: Uuid) -> Result<()> {
    let friends: u32 = db.value("SELECT count(*) FROM friendships WHERE child_id = ?", [child])?;
    Ok((friends < MOST_FRIENDS).then_some(()).ok_or(FRIEND_LIMIT)?)
}
