//! The parents' side of a friend request: the sender's parent first, then the receiver's.

use super::{
    parent_said_yes,
    rejections::has_rejected,
    say_yes,
    search::is_reachable,
    stored_request::{FriendRequestStatus, Request},
};
use crate::features::{
    notices,
    prelude::*,
    stories::{Decision, Person},
};

const REQUEST_CLOSED: Refusal =
    Refusal::conflict("request_closed", "This request was rejected or taken back.");

pub fn register(r: &mut Registry) {
    r.get("/parent/friend-requests", waiting, "List the requests that wait for the parent");
    r.post(
        "/friend-requests/{id}/decision",
        decide,
        "Approve or decline, as either child's parent",
    );
}

wire_enum!(RequestDirection { Sent, Received });

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct WaitingFriendRequest {
    id: Uuid,
    /// A received request is `accepted` if the child has already said yes.
    status: FriendRequestStatus,
    direction: RequestDirection,
    created_at: Time,
    /// The parent's own child.
    child: Person,
    other: Person,
    other_handle: String,
}

fn waiting_requests(db: &Sql, account: Uuid) -> Result<Vec<WaitingFriendRequest>> {
    db.all(
        "SELECT request.id, status, iif(own.id = from_id, 'sent', 'received'), request.created_at,
           own.id, own.nickname, own.avatar_color, own.avatar_kind,
           other.id, other.nickname, other.avatar_color, other.avatar_kind, other.handle
         FROM friend_requests request
         CROSS JOIN children own ON own.id = iif(status = 'awaiting_parent', from_id, to_id)
         CROSS JOIN visible_children other
           ON viewer_id = own.id AND other.id = iif(own.id = from_id, to_id, from_id)
         WHERE waits_for = ? ORDER BY request.created_at",
        [account],
        |row| {
            Ok(WaitingFriendRequest {
                id: row.get(0)?,
                status: row.get(1)?,
                direction: row.get(2)?,
                created_at: row.get(3)?,
                child: Person::from_row(row, 4)?,
                other: Person::from_row(row, 8)?,
                other_handle: row.get(12)?,
            })
        },
    )
}

pub fn waiting_for_parent(db: &Sql, account: Uuid) -> Result<u32> {
    Ok(waiting_requests(db, account)?.len().try_into()?)
}

async fn waiting(app: App, parent: Parent) -> Result<List<WaitingFriendRequest>> {
    app.read(|db| waiting_requests(db, parent.account())).map(List::from)
}

#[derive(Deserialize, ToSchema)]
pub struct ParentDecision {
    pub decision: Decision,
}

async fn decide(
    app: App,
    parent: Parent,
    Path(id): Path<Uuid>,
    Json(body): Json<ParentDecision>,
) -> Result<NoContent> {
    app.write(move |tx| {
        let request = Request::load(tx, id)?;
        let unsent = request.status == FriendRequestStatus::AwaitingParent;
        let sending = request.from_account == parent.account();
        let receiving = request.to_account == parent.account() && !unsent;
        match body.decision {
            _ if !sending && !receiving => return Err(NOT_FOUND.into()),
            Decision::Approve if request.is_closed() => return Err(REQUEST_CLOSED.into()),
            Decision::Approve if unsent => send(tx, &request)?,
            Decision::Approve if receiving => say_yes(tx, request.to, request.from)?,
            Decision::Approve => say_yes(tx, request.from, request.to)?,
            Decision::Decline if request.is_closed() => {}
            Decision::Decline if receiving => request.reject(tx)?,
            Decision::Decline => request.close(tx, FriendRequestStatus::Rejected)?,
        }
        tx.publish(parent.account(), Event::FriendRequest, id);
        Ok(NoContent)
    })
    .await
}

fn send(tx: &Tx, request: &Request) -> Result<()> {
    let Request { id, from, to, to_account, .. } = *request;
    if !is_reachable(tx, from, to)? || has_rejected(tx, to, request.from_account)? {
        return request.close(tx, FriendRequestStatus::Cancelled);
    }
    tx.run(
        "UPDATE friend_requests SET status = 'sent', waits_for = ? WHERE id = ?",
        [to_account, id],
    )?;
    say_yes(tx, from, to)?;
    if request.from_account == to_account || parent_said_yes(tx, to, from)? {
        tx.publish(to_account, Event::FriendRequest, id);
        say_yes(tx, to, from)
    } else {
        notices::tell_parent(tx, to_account, Event::FriendRequest, id)
    }
}
