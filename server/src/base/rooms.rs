//! Live events, in one room for each account. An event carries an id and never anyone's words.

use std::collections::HashMap;

use parking_lot::Mutex;
use serde::Serialize;
use tokio::sync::broadcast;
use utoipa::ToSchema;
use uuid::Uuid;

use super::error::{Refusal, Result};

/// A socket that falls this far behind is closed. Its app refetches when it connects again.
const BACKLOG: usize = 64;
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
});

#[derive(Clone, Copy, Serialize, ToSchema)]
pub struct LiveEvent {
    #[serde(rename = "type")]
    event: Event,
    id: Uuid,
}

#[derive(Default)]
pub struct Rooms(Mutex<HashMap<Uuid, broadcast::Sender<LiveEvent>>>);

impl Rooms {
    pub(super) fn publish(&self, account: Uuid, event: Event, id: Uuid) {
        if let Some(room) = self.0.lock().get(&account) {
            room.send(LiveEvent { event, id }).ok();
        }
    }
}

impl super::Base {
    pub fn join_room(&self, account: Uuid) -> Result<Seat<'_>> {
        let mut rooms = self.rooms.0.lock();
        let room = rooms.entry(account).or_insert_with(|| broadcast::Sender::new(BACKLOG));
        if room.receiver_count() >= self.scaled(SOCKETS_PER_ACCOUNT) as usize {
            return Err(ROOM_FULL.into());
        }
        metrics::gauge!("live_sockets").increment(1);
        Ok(Seat { rooms: &self.rooms, account, events: Some(room.subscribe()) })
    }
}

/// One socket's place in a room. The last to leave removes the room.
pub struct Seat<'a> {
    rooms: &'a Rooms,
    account: Uuid,
    events: Option<broadcast::Receiver<LiveEvent>>,
}

impl Seat<'_> {
    /// Nothing, once events have been missed.
    pub async fn next(&mut self) -> Option<LiveEvent> {
        self.events.as_mut()?.recv().await.ok()
    }
}

impl Drop for Seat<'_> {
    fn drop(&mut self) {
        metrics::gauge!("live_sockets").decrement(1);
        let mut rooms = self.rooms.0.lock();
        self.events = None;
        if rooms.get(&self.account).is_some_and(|room| room.receiver_count() == 0) {
            rooms.remove(&self.account);
        }
    }
}
