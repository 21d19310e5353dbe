//! The sync route: one batch of a tablet's changes, in one transaction.

use std::collections::BTreeMap;

use serde_json::Value;

use super::{
    batch::Batch,
    draft::{DraftReply, UnsignedDraft},
    family_room,
    merge::Edit,
};
use crate::features::{
    prelude::*,
    reports::{ReportTarget, id_is_taken},
    stories::{
        OwnStory,
        cells::{Cell, Key},
        free_plan,
    },
};

/// Holds all of a story's words, or the largest drawing, as both `was` and `now`.
const MAX_BATCH_BYTES: usize = 1024 * 1024;
const MAX_BATCH_CELLS: usize = 500;
const MOST_STORIES: u32 = 2000;
const TOO_MANY_CELLS: Refusal =
    Refusal::invalid("batch_too_large", "A batch holds at most 500 cells.").field("changes");
const STORY_LIMIT: Refusal = Refusal::conflict("story_limit", "This child has too many stories.");

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SyncRequest {
    /// A batch that has been seen before changes nothing.
    batch_id: Uuid,
    /// Makes the story if the server does not have it.
    create: Option<bool>,
    /// The `submissionId` of the approved story that the child chose to edit.
    reopen: Option<Uuid>,
    changes: BTreeMap<String, CellChange>,
    /// Values that the server lost in a restore. They go straight to saved words.
    #[serde(default)]
    rescue: BTreeMap<String, Value>,
    /// The copy that the tablet has. If it is the latest, its drawings are not sent again.
    known: Option<KnownCopy>,
}

#[derive(Clone, Copy, PartialEq, Deserialize, ToSchema)]
struct KnownCopy {
    epoch: Uuid,
    version: u32,
}

/// What the editor was showing, and what the cell is now. Null means absent.
#[derive(Deserialize, ToSchema)]
struct CellChange {
    #[serde(default)]
    was: Value,
    #[serde(default)]
    now: Value,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SyncReply {
    #[serde(flatten)]
    draft: DraftReply,
    /// The cells where a value was refused, or overwritten unseen. Any words are in saved words.
    set_aside: Vec<String>,
    /// The drawings left out of `cells`, because they are as in the `known` copy.
    left_out: Vec<String>,
}

impl From<SyncRequest> for Batch {
    fn from(request: SyncRequest) -> Self {
        let cell = |value: Value| (!value.is_null()).then(|| Cell::new(&value));
        let rescued =
            request.rescue.into_iter().filter_map(|(name, value)| Some((name, cell(value)?)));
        let (mut edits, mut strays) = (Vec::new(), Vec::from_iter(rescued));
        for (name, change) in request.changes {
            let (was, now) = (cell(change.was), cell(change.now));
            let Ok(key) = name.parse() else {
                strays.extend(now.map(|now| (name, now)));
                continue;
            };
            let required = matches!(key, Key::Title | Key::Genre | Key::Theme | Key::Order);
            let valid = now.as_ref().map_or(!required, |now| now.suits(key));
            edits.push(Edit { key, was, now, valid });
        }
        Self { id: request.batch_id, reopen: request.reopen, edits, strays }
    }
}

pub async fn sync(
    app: App,
    child: Child,
    Path(id): Path<Uuid>,
    Json(request): Json<SyncRequest, MAX_BATCH_BYTES>,
) -> Result<Json<SyncReply>> {
    if request.changes.len() + request.rescue.len() > MAX_BATCH_CELLS {
        return Err(TOO_MANY_CELLS.into());
    }
    let known = request.known;
    let (may_create, batch) = (request.create == Some(true), Batch::from(request));
    let written = app.write(move |tx| {
        let story = match OwnStory::find(tx, child, id)? {
            Some(story) => story,
            None if may_create => create(app, tx, child, id)?,
            None => return Err(NOT_FOUND.into()),
        };
        let edited: Vec<Key> = batch.edits.iter().map(|edit| edit.key).collect();
        let was_level = known == Some(KnownCopy { epoch: app.epoch, version: story.version });
        let (mut cells, set_aside) = batch.apply(app, tx, story)?;
        let is_known =
            |key: &Key| was_level && matches!(key, Key::Drawing(_)) && !edited.contains(key);
        let left_out =
            cells.0.extract_if(.., |key, _| is_known(key)).map(|(key, _)| key.into()).collect();
        Ok((
            UnsignedDraft::new(tx, OwnStory::of_child(tx, child, id)?, cells)?,
            set_aside,
            left_out,
        ))
    });
    let (draft, set_aside, left_out) = written.await?;
    Ok(Json(SyncReply { draft: draft.sign(app), set_aside, left_out }))
}

fn create(app: App, tx: &Tx, child: Child, id: Uuid) -> Result<OwnStory> {
    if tx.value::<u32>("SELECT count(*) FROM stories WHERE child_id = ?", [child.id()])?
        >= app.scaled(MOST_STORIES)
    {
        return Err(STORY_LIMIT.into());
    }
    if id_is_taken(tx, ReportTarget::Story, id)? {
        return Err(NOT_FOUND.into());
    }
    family_room::refuse_if_full(app, tx, child.account())?;
    let seq: i64 = tx.value(
        "INSERT INTO stories (id, child_id, account_id, over_limit, created_at)
         VALUES (?, ?, ?, ?, ?) RETURNING seq",
        (id, child.id(), child.account(), !free_plan::has_room(tx, child)?, tx.now()),
    )?;
    tx.run(
        "INSERT INTO story_cells (story_seq, updated_at, cells) VALUES (?, ?, '{}')",
        (seq, tx.now()),
    )?;
    OwnStory::of_child(tx, child, id)
}
