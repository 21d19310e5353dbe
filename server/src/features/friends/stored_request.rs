//! A friend request as it is stored, and the ways in which either family closes it.

use super::{part, rejections::Rejected};
use crate::features::prelude::*;

wire_enum!(pub FriendRequestStatus { AwaitingParent, Sent, Accepted, Rejected, Cancelled });

pub struct Request {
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
            tx.record(&Rejected { by: self.to, family: self.from_account, at: tx.now() })?;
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
