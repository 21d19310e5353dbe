//! Handles are unique, and the suggested ones are random, so that knowing a child's name does not
//! help a stranger to find them.

use super::Handle;
use crate::{base::filter::Profile, features::prelude::*};

/// "Taken" reveals that a handle exists, so it must not be a way round the limit on searching.
const HANDLE_CHECKS: Limit = Limit::new("handle_checks", 80, DAY);
const HANDLE_TAKEN: Refusal =
    Refusal::conflict("handle_taken", "Another child has that handle.").field("handle");

const QUALITIES: [&str; 24] = [
    "amber", "bold", "brave", "busy", "calm", "coral", "cosy", "eager", "fair", "glad", "happy",
    "jolly", "keen", "kind", "lucky", "merry", "mint", "misty", "neat", "quick", "snowy", "sunny",
    "swift", "wise",
];
const CREATURES: [&str; 24] = [
    "bear", "bee", "crab", "deer", "dove", "finch", "fox", "frog", "gecko", "hare", "heron",
    "koala", "lemur", "lion", "llama", "moose", "newt", "otter", "owl", "panda", "robin", "seal",
    "tiger", "wren",
];

pub fn check_free(app: App, db: &Sql, parent: Parent, handle: &Handle, child: Uuid) -> Result<()> {
    app.limit(&HANDLE_CHECKS, parent.account())?;
    let taken =
        db.exists("SELECT 1 FROM children WHERE handle = ? AND id != ?", (handle, child))?;
    if taken { Err(HANDLE_TAKEN.into()) } else { Ok(()) }
}

#[derive(Serialize, ToSchema)]
pub struct HandleSuggestion {
    handle: String,
}

pub async fn suggest(app: App, _: Parent) -> Result<Json<HandleSuggestion>> {
    loop {
        let [quality, creature] =
            [QUALITIES, CREATURES].map(|words| words[rand::random_range(..words.len())]);
        let handle = format!("{quality}_{creature}_{}", rand::random_range(100..1000));
        let taken =
            app.read(|db| db.exists("SELECT 1 FROM children WHERE handle = ?", [&handle]))?;
        if !taken && !app.filter.blocks(&handle, Profile::Handle) {
            return Ok(Json(HandleSuggestion { handle }));
        }
    }
}
