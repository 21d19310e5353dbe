//! A child's side of making friends: finding a handle, asking, and answering.

use std::time::Duration;

use super::{are_friends, can_see, check_room, part};
use crate::features::{children::Handle, notices, prelude::*, stories::Person};

/// By account, for searching and asking together, so that nobody can collect handles.
const SEARCHES: Limit = Limit::new("handle_searches", 60, DAY);
const REJECTION_LASTS: Duration = Duration::from_hours(30 * 24);

const OWN_HANDLE: Refusal =
    Refusal::invalid("own_handle", "A child cannot befriend themself.").field("handle");
const ALREADY_FRIENDS: Refusal = Refusal::conflict("already_friends", "They are friends already.");
const ALREADY_REQUESTED: Refusal = Refusal::conflict("already_requested", "Already requested.");

pub fn register(r: &mut Registry) {
    r.get("/friend-search", search, "Find a child by their exact handle");
    r.post("/friend-requests", ask, "Ask to be friends; the request goes to the child's parent");
    r.get("/friend-requests", incoming, "List the requests that the child can answer");
    r.get("/sent-friend-requests", outgoing, "List the child's own requests that are still open");
    r.post("/friend-requests/{id}/accept", accept, "Accept a request");
    r.post("/friend-requests/{id}/reject", reject, "Reject a request");
    r.post("/friend-requests/{id}/cancel", cancel, "Take back the child's own request");
}

wire_enum!(pub FriendRequestStatus { AwaitingParent, Sent, Accepted, Rejected, Cancelled });

/// A request as it is stored, for whoever may change it.
pub(super) struct Request {
    pub id: Uuid,
    pub status: FriendRequestStatus,
    pub from: Uuid,
    pub from_account: Uuid,
    pub to: Uuid,
    pub to_account: Uuid,
}

impl Request {
    pub fn load(db: &Sql, id: Uuid) -> Result<Self> {
        db.one(
            "SELECT status, from_id, sender.account_id, to_id, receiver.account_id
             FROM friend_requests request
             JOIN children sender ON sender.id = from_id
             JOIN children receiver ON receiver.id = to_id
             WHERE request.id = ?",
            [id],
            |row| {
                let (status, from, from_account, to, to_account) = row.try_into()?;
                Ok(Self { id, status, from, from_account, to, to_account })
            },
        )
    }

    pub fn is_closed(&self) -> bool {
        matches!(self.status, FriendRequestStatus::Rejected | FriendRequestStatus::Cancelled)
    }

    /// Says no for the receiving side, also to a friendship that the request has led to.
    pub fn reject(&self, tx: &Tx) -> Result<()> {
        if self.from_account != self.to_account {
            tx.run(
                "INSERT OR REPLACE INTO rejections (child_id, account_id, rejected_at)
                 VALUES (?, ?, ?)",
                (self.to, self.from_account, tx.now()),
            )?;
        }
        self.close(tx, FriendRequestStatus::Rejected)
    }

    pub fn close(&self, tx: &Tx, status: FriendRequestStatus) -> Result<()> {
        if self.status == FriendRequestStatus::AwaitingParent {
            // The other family never learned of it, so nothing of theirs changes.
            tx.publish(self.from_account, Event::SharingChanged, self.from);
        } else {
            part(tx, self.from, self.to)?;
        }
        let change = (status, self.id);
        tx.run("UPDATE friend_requests SET status = ?, waits_for = NULL WHERE id = ?", change)?;
        Ok(())
    }
}

/// Whether a request from `from` may reach `to` at all.
pub(super) fn is_reachable(db: &Sql, from: Uuid, to: Uuid) -> Result<bool> {
    Ok(can_see(db, from, to)?
        && can_see(db, to, from)?
        && db
            .exists("SELECT 1 FROM children WHERE id = ? AND friend_requests <> 'closed'", [to])?)
}

#[derive(Deserialize, ToSchema)]
struct FriendHandle {
    handle: Handle,
}

wire_enum!(Relation {
    Stranger,
    Yourself,
    Friend,
    /// Asked already, or told no in the last 30 days. A child is not shown which.
    Requested,
});

#[derive(Serialize, ToSchema)]
struct FoundChild {
    #[serde(flatten)]
    person: Person,
    relation: Relation,
}

/// Blocked, closed and unknown handles are all alike not found.
fn find(db: &Sql, child: Child, handle: &Handle) -> Result<FoundChild> {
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
    } else if db.exists(
        "SELECT 1 FROM friend_requests
         WHERE to_id = ?1 AND from_id = ?2 AND status IN ('awaiting_parent', 'sent')
         UNION ALL
         SELECT 1 FROM rejections WHERE child_id = ?1 AND account_id = ?3 AND rejected_at > ?4",
        (person.id, child.id(), child.account(), Time::now() - REJECTION_LASTS),
    )? {
        Relation::Requested
    } else {
        Relation::Stranger
    };
    Ok(FoundChild { person, relation })
}

async fn search(
    app: App,
    child: Child,
    Query(wanted): Query<FriendHandle>,
) -> Result<Json<FoundChild>> {
    app.limit(&SEARCHES, child.account())?;
    app.read(|db| find(db, child, &wanted.handle)).map(Json)
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct FriendRequest {
    id: Uuid,
    status: FriendRequestStatus,
    created_at: Time,
    other: Person,
}

impl FriendRequest {
    fn from_row(row: &Row) -> rusqlite::Result<Self> {
        let other = Person::from_row(row, 3)?;
        Ok(Self { id: row.get(0)?, status: row.get(1)?, created_at: row.get(2)?, other })
    }
}

async fn ask(
    app: App,
    child: Child,
    Json(wanted): Json<FriendHandle>,
) -> Result<Json<FriendRequest>> {
    app.limit(&SEARCHES, child.account())?;
    app.write(move |tx| {
        let FoundChild { person: other, relation } = find(tx, child, &wanted.handle)?;
        match relation {
            Relation::Yourself => Err(OWN_HANDLE.into()),
            Relation::Friend => Err(ALREADY_FRIENDS.into()),
            Relation::Requested => Err(ALREADY_REQUESTED.into()),
            Relation::Stranger => check_room(tx, child.id()),
        }?;
        let (id, status) = (Uuid::new_v4(), FriendRequestStatus::AwaitingParent);
        tx.run(
            "INSERT INTO friend_requests (id, from_id, to_id, status, waits_for, created_at)
             VALUES (?, ?, ?, ?, ?, ?)",
            (id, child.id(), other.id, status, child.account(), tx.now()),
        )?;
        notices::tell_parent(tx, child.account(), Event::FriendRequest, id)?;
        Ok(Json(FriendRequest { id, status, created_at: tx.now(), other }))
    })
    .await
}

/// Under "ask me first", a request shows only once the parent has said yes to its sender.
fn answerable(db: &Sql, child: Child) -> Result<Vec<FriendRequest>> {
    db.all(
        "SELECT request.id, status, request.created_at, sender.id, nickname, avatar_color, avatar_kind
         FROM friend_requests request
         CROSS JOIN visible_children sender ON viewer_id = ?1 AND sender.id = from_id
         WHERE to_id = ?1 AND status = 'sent' AND (
           EXISTS (SELECT 1 FROM children WHERE id = ?1 AND friend_requests = 'open')
           OR EXISTS (SELECT 1 FROM parent_yeses WHERE child_id = ?1 AND other_id = from_id))
         ORDER BY request.created_at DESC",
        [child.id()],
        FriendRequest::from_row,
    )
}

async fn incoming(app: App, child: Child) -> Result<List<FriendRequest>> {
    app.read(|db| answerable(db, child)).map(List::from)
}

async fn outgoing(app: App, child: Child) -> Result<List<FriendRequest>> {
    let open = app.read(|db| {
        db.all(
            "SELECT request.id, status, request.created_at, asked.id, nickname, avatar_color, avatar_kind
             FROM friend_requests request
             CROSS JOIN visible_children asked ON viewer_id = ?1 AND asked.id = to_id
             WHERE from_id = ?1 AND status IN ('awaiting_parent', 'sent')
             ORDER BY request.created_at DESC",
            [child.id()],
            FriendRequest::from_row,
        )
    });
    open.map(List::from)
}

/// The request, if the child may answer it. None if it already has this answer.
fn to_answer(
    db: &Sql,
    child: Child,
    id: Uuid,
    answer: FriendRequestStatus,
) -> Result<Option<Request>> {
    let request = Request::load(db, id)?;
    if request.to == child.id() && request.status == answer {
        return Ok(None);
    }
    answerable(db, child)?.iter().find(|it| it.id == id).ok_or(NOT_FOUND)?;
    Ok(Some(request))
}

async fn accept(app: App, child: Child, Path(id): Path<Uuid>) -> Result<NoContent> {
    app.write(move |tx| {
        let Some(request) = to_answer(tx, child, id, FriendRequestStatus::Accepted)? else {
            return Ok(NoContent);
        };
        let Request { from, to, .. } = request;
        for (one, other, account) in [(from, to, request.from_account), (to, from, child.account())]
        {
            check_room(tx, one)?;
            let friendship = (one, other, tx.now());
            tx.run(
                "INSERT INTO friendships (child_id, friend_id, since) VALUES (?, ?, ?)",
                friendship,
            )?;
            tx.publish(account, Event::FriendRequest, id);
        }
        tx.run("UPDATE friend_requests SET status = 'accepted' WHERE id = ?", [id])?;
        // The two may have asked each other.
        tx.run(
            "UPDATE friend_requests SET status = 'accepted', waits_for = NULL
             WHERE from_id = ? AND to_id = ? AND status IN ('awaiting_parent', 'sent')",
            [to, from],
        )?;
        Ok(NoContent)
    })
    .await
}

async fn reject(app: App, child: Child, Path(id): Path<Uuid>) -> Result<NoContent> {
    app.write(move |tx| {
        if let Some(request) = to_answer(tx, child, id, FriendRequestStatus::Rejected)? {
            request.reject(tx)?;
        }
        Ok(NoContent)
    })
    .await
}

async fn cancel(app: App, child: Child, Path(id): Path<Uuid>) -> Result<NoContent> {
    app.write(move |tx| {
        let request = Request::load(tx, id)?;
        match request.status {
            _ if request.from != child.id() => return Err(NOT_FOUND.into()),
            FriendRequestStatus::Accepted => return Err(ALREADY_FRIENDS.into()),
            _ if request.is_closed() => {}
            _ => request.close(tx, FriendRequestStatus::Cancelled)?,
        }
        Ok(NoContent)
    })
    .await
}
