//! A child's side of making friends: asking, and answering.

use super::{
    check_room,
    search::{FoundChild, FriendHandle, Relation, SEARCHES, find},
    stored_request::{FriendRequestStatus, Request},
};
use crate::features::{notices, prelude::*, stories::Person};

const OWN_HANDLE: Refusal =
    Refusal::invalid("own_handle", "A child cannot befriend themself.").field("handle");
const ALREADY_FRIENDS: Refusal = Refusal::conflict("already_friends", "They are friends already.");
const ALREADY_REQUESTED: Refusal = Refusal::conflict("already_requested", "Already requested.");

pub fn register(r: &mut Registry) {
    r.post("/friend-requests", ask, "Ask to be friends; the request goes to the child's parent");
    r.get("/friend-requests", incoming, "List the requests that the child can answer");
    r.get("/sent-friend-requests", outgoing, "List the child's own requests that are still open");
    r.post("/friend-requests/{id}/accept", accept, "Accept a request");
    r.post("/friend-requests/{id}/reject", reject, "Reject a request");
    r.post("/friend-requests/{id}/cancel", cancel, "Take back the child's own request");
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
        check_room(tx, from)?;
        check_room(tx, to)?;
        for (one, other, account) in [(from, to, request.from_account), (to, from, child.account())]
        {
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
