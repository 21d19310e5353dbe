//! Live events, in one room for each account. An event carries an id and never anyone's words.

use std::collections::{HashMap, hash_map::Entry};

use parking_lot::Mutex;
use serde::Serialize;
use tokio::sync::mpsc;
use utoipa::ToSchema;
use uuid::Uuid;

use super::error::{Refusal, Result};

/// A socket that falls this far behind is closed. Its app refetches when it connects again.
const BACKLOG: usize = 1024;
const SOCKETS_PER_ACCOUNT: u32 = 100;
const ROOM_FULL: Refusal =
    Refusal::too_many("too_many_sockets", "This account has too many sockets.");

crate::wire_enum!(pub Event {
    ApprovalNeeded,
    StoryDecided,
    FriendRequest,
    CommentPending,
    StoryChanged,
    IllustrationDone,
    /// The profiles, their switches or the subscription changed.
    AccountChanged,
    /// A friendship, a block, a comment or what reports hide changed.
    SharingChanged,
});

#[derive(Clone, Copy, Serialize, ToSchema)]
pub struct LiveEvent {
    #[serde(rename = "type")]
    event: Event,
    id: Uuid,
}

#[derive(Default)]
pub struct Rooms(Mutex<HashMap<Uuid, Vec<mpsc::Sender<LiveEvent>>>>);

impl Rooms {
    pub(super) fn publish(&self, account: Uuid, event: Event, id: Uuid) {
        if let Some(room) = self.0.lock().get_mut(&account) {
            room.retain(|seat| seat.try_send(LiveEvent { event, id }).is_ok());
        }
    }
}

impl super::Base {
    pub fn join_room(&self, account: Uuid) -> Result<Seat<'_>> {
        let mut rooms = self.rooms.0.lock();
        let room = rooms.entry(account).or_default();
        if room.len() >= self.scaled(SOCKETS_PER_ACCOUNT) as usize {
            return Err(ROOM_FULL.into());
        }
        let (seat, events) = mpsc::channel(BACKLOG);
        room.push(seat);
        metrics::gauge!("live_sockets").increment(1);
        Ok(Seat { rooms: &self.rooms, account, events })
    }
}

/// One socket's place in a room. The last to leave removes the room.
pub struct Seat<'a> {
    rooms: &'a Rooms,
    account: Uuid,
    events: mpsc::Receiver<LiveEvent>,
}

impl Seat<'_> {
    /// Nothing, once events have been missed.
    pub async fn next(&mut self) -> Option<LiveEvent> {
        self.events.recv().await
    }
}

impl Drop for Seat<'_> {
    fn drop(&mut self) {
        metrics::gauge!("live_sockets").decrement(1);
        self.events.close();
        if let Entry::Occupied(mut room) = self.rooms.0.lock().entry(self.account) {
            room.get_mut().retain(|seat| !seat.is_closed());
            if room.get().is_empty() {
                room.remove();
            }
        }
    }
}
