//! The server's side of the Story Editor: drafts, sync and saved words.

mod batch;
pub(super) mod draft;
mod family_room;
mod merge;
mod reopening;
mod saved_words;
mod sync;

use super::cells::{
    character::Character,
    drawing::{Drawing, DrawingPoints},
    values::{CharacterCount, FinishedPage, Language, PageText, Title},
};
use crate::features::prelude::*;

pub fn register(r: &mut Registry) {
    r.get("/drafts", draft::list, "List the versions of all of one's own stories");
    r.get("/stories/{id}/draft", draft::get, "Fetch one's own story as cells");
    r.post("/stories/{id}/sync", sync::sync, "Create a story or change its cells");
    r.get("/stories/{id}/saved", saved_words::list, "List a story's saved words");
    r.get("/parent/stories/{id}/saved", saved_words::list_for_parent, "List a child's saved words");
    r.delete("/stories/{id}/saved/{savedId}", saved_words::throw_away, "Throw saved words away");
    r.replay::<reopening::Reopened>();
    r.replay::<saved_words::ThrownAway>();

    // Sync takes any JSON as a cell, so that it can set an invalid one aside. These are the valid ones.
    r.schema::<Title>();
    r.schema::<Language>();
    r.schema::<PageText>();
    r.schema::<FinishedPage>();
    r.schema::<Character>();
    r.schema::<CharacterCount>();
    r.schema::<Drawing>();
    r.schema::<DrawingPoints>();
}
