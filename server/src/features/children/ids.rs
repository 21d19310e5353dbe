//! A child's id ends in a mark of their account. Other families see the id, and without the mark
//! one could claim it after a restore had lost the profile.

use crate::features::prelude::*;

const RANDOM_BYTES: usize = 12;

pub fn new_id(account: Uuid) -> Uuid {
    marked(Uuid::new_v4(), account)
}

pub fn was_made_for(account: Uuid, id: Uuid) -> bool {
    marked(id, account) == id
}

fn marked(id: Uuid, account: Uuid) -> Uuid {
    let mut bytes = id.into_bytes();
    let (random, mark) = bytes.split_at_mut(RANDOM_BYTES);
    blake3::Hasher::new().update(account.as_ref()).update(random).finalize_xof().fill(mark);
    Uuid::from_bytes(bytes)
}
