//! The line for the painters' slots: bounded, and served one family at a time in rotation.

use std::{
    collections::HashMap,
    sync::{Arc, Weak},
};

use parking_lot::Mutex;
use tokio::sync::Semaphore;
use uuid::Uuid;

/// Per slot. Further back than this, a picture would use up its minute waiting.
const PLACES_PER_SLOT: usize = 32;

pub struct PaintingQueue {
    slots: Arc<Semaphore>,
    slot_count: usize,
    /// Each `Place` holds its family's lane, so the count of holders is the family's pictures in line.
    lanes: Mutex<HashMap<Uuid, Weak<Lane>>>,
}

struct Lane {
    /// A family takes at most half of the slots, so the next family's picture starts at once.
    share: Semaphore,
    /// Lets one of the family's pictures at a time wait for a slot, which makes the rotation.
    turnstile: tokio::sync::Mutex<()>,
}

/// A picture's place in the line. Dropping it, at any moment, gives everything back.
pub struct Place {
    lane: Arc<Lane>,
    slots: Arc<Semaphore>,
}

impl PaintingQueue {
    pub fn new(slot_count: usize) -> Self {
        Self { slots: Arc::new(Semaphore::new(slot_count)), slot_count, lanes: Mutex::default() }
    }

    /// Gives nothing when the line is full, or this family alone fills a third of it.
    pub fn join(&self, family: Uuid) -> Option<Place> {
        let places = self.slot_count * PLACES_PER_SLOT;
        let mut lanes = self.lanes.lock();
        lanes.retain(|_, lane| lane.strong_count() > 0);
        let taken: usize = lanes.values().map(Weak::strong_count).sum();
        let own = lanes.entry(family).or_default();
        if taken >= places || own.strong_count() >= places / 3 {
            return None;
        }
        let lane = own.upgrade().unwrap_or_else(|| {
            let share = Semaphore::new(self.slot_count.div_ceil(2));
            Arc::new(Lane { share, turnstile: tokio::sync::Mutex::default() })
        });
        *own = Arc::downgrade(&lane);
        Some(Place { lane, slots: self.slots.clone() })
    }
}

impl Place {
    pub async fn when_its_turn<T>(self, work: impl Future<Output = T>) -> T {
        let _share = self.lane.share.acquire().await;
        let turnstile = self.lane.turnstile.lock().await;
        let _slot = self.slots.acquire().await;
        drop(turnstile);
        work.await
    }
}

#[cfg(test)]
mod tests {
    use std::{future::pending, iter::from_fn, pin::pin};

    use futures_util::{FutureExt, future::join_all};

    use super::*;

    const BUSY: Uuid = Uuid::from_u128(1);
    const QUIET: Uuid = Uuid::from_u128(2);

    #[tokio::test]
    async fn families_take_turns_however_many_one_asked_for_first() {
        let queue = PaintingQueue::new(1);
        let painted = &Mutex::new(Vec::new());
        join_all([BUSY, BUSY, BUSY, BUSY, QUIET, QUIET].map(|family| {
            queue.join(family).unwrap().when_its_turn(async move {
                painted.lock().push(family);
                tokio::task::yield_now().await;
            })
        }))
        .await;
        assert_eq!(*painted.lock(), [BUSY, QUIET, BUSY, QUIET, BUSY, BUSY]);
    }

    #[test]
    fn a_family_whose_pictures_hang_leaves_slots_for_others() {
        let queue = PaintingQueue::new(4);
        let hanging = (0..9).map(|_| queue.join(BUSY).unwrap().when_its_turn(pending::<()>()));
        let mut hanging = pin!(join_all(hanging));
        assert!(hanging.as_mut().now_or_never().is_none());
        assert!(queue.join(QUIET).unwrap().when_its_turn(async {}).now_or_never().is_some());
    }

    #[test]
    fn the_line_is_bounded_and_one_family_cannot_fill_it() {
        let queue = PaintingQueue::new(3);
        let own: Vec<_> = from_fn(|| queue.join(BUSY)).collect();
        let others: Vec<_> = from_fn(|| queue.join(Uuid::new_v4())).collect();
        assert_eq!((own.len(), others.len()), (32, 64));
        drop(own);
        assert!(queue.join(BUSY).is_some());
    }
}
