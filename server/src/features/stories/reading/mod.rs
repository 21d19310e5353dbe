//! Reading: whole stories, and the cards that lists show.

pub(super) mod cards;
pub(super) mod explore_page;
pub(super) mod person;
pub(super) mod story;

use crate::features::prelude::*;

pub fn register(r: &mut Registry) {
    r.get("/stories/{id}", story::read, "Read a story");
    r.get("/parent/stories/{id}", story::read_as_parent, "Read a child's story, in any status");
    r.get(
        "/children/{id}/stories",
        cards::by_child,
        "List the stories of a child that one may read",
    );
    r.get("/parent/children/{id}/stories", cards::for_parent, "List all of a child's stories");
}
