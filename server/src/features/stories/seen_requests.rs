//! The batches and submits that have taken effect on a story, so that none does twice. The latest
//! wait beside its cells, which a save writes anyway, and go to their own table together.

use super::OwnStory;
use crate::features::prelude::*;

const FREE_PLACE: uuid::Bytes = [0; _];

/// Eight places for ids.
pub type RecentRequests = [u8; 8 * FREE_PLACE.len()];

impl OwnStory {
    pub(super) fn has_seen(&self, db: &Sql, request: Uuid) -> Result<bool> {
        let (places, _) = self.recent_requests.as_chunks();
        let earlier = "SELECT 1 FROM story_requests WHERE story_seq = ? AND request_id = ?";
        Ok(!request.is_nil() && places.contains(request.as_bytes())
            || db.exists(earlier, (self.seq(), request))?)
    }

    /// Takes the story, whose `recent_requests` are out of date afterwards.
    pub(super) fn note_seen(self, tx: &Tx, request: Uuid) -> Result<()> {
        let mut recent = self.recent_requests;
        let (places, _) = recent.as_chunks_mut();
        match places.iter().position(|place| *place == FREE_PLACE) {
            Some(free) if !request.is_nil() => places[free] = request.into_bytes(),
            _ => {
                let taken = places.iter().filter(|place| **place != FREE_PLACE);
                for id in taken.chain([request.as_bytes()]) {
                    let note = "INSERT INTO story_requests (story_seq, request_id) VALUES (?, ?)";
                    tx.run(note, (self.seq(), id))?;
                }
                places.fill(FREE_PLACE);
            }
        }
        let keep = "UPDATE story_cells SET recent_requests = ? WHERE story_seq = ?";
        tx.run(keep, (recent, self.seq())).map(drop)
    }
}
