//! The child's side: sending a story, and taking it back.

use super::STALE;
use crate::features::{
    notices,
    prelude::*,
    stories::{
        OwnStory, StoryStatus,
        cells::{Cells, Key, values::FinishedPage},
        touch,
        writing::draft::DraftReply,
    },
};

const TOO_SHORT: Refusal = Refusal::invalid("too_short", "One page needs 20 characters or more.");
const UNTITLED: Refusal = Refusal::invalid("untitled", "The story needs a title.").field("title");
const ALREADY_APPROVED: Refusal =
    Refusal::conflict("already_approved", "This story is already approved.");

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SubmitRequest {
    request_id: Uuid,
}

pub async fn submit(
    app: App,
    child: Child,
    Path(id): Path<Uuid>,
    Json(request): Json<SubmitRequest>,
) -> Result<Json<DraftReply>> {
    app.write(move |tx| {
        let story = OwnStory::of_child(tx, child, id)?;
        if !story.has_seen(tx, request.request_id)? {
            match story.status {
                StoryStatus::Draft => send(tx, child, &story)?,
                // Another tablet has sent these same words.
                StoryStatus::Pending => {}
                StoryStatus::Approved => return Err(ALREADY_APPROVED.into()),
            }
            story.note_seen(tx, request.request_id)?;
        }
        DraftReply::load(app, tx, child, id).map(Json)
    })
    .await
}

fn send(tx: &Tx, child: Child, story: &OwnStory) -> Result<()> {
    story.require_room()?;
    let cells = Cells::load(tx, &story.readable)?;
    cells
        .order()
        .into_iter()
        .find_map(|page| cells.get::<FinishedPage>(Key::Page(page)))
        .ok_or(TOO_SHORT)?;
    cells.0.get(&Key::Title).ok_or(UNTITLED)?;
    tx.run(
        "UPDATE stories SET status = 'pending', submission_id = ?, submitted_at = ?,
           decline_note = NULL, named_friends = '[]'
         WHERE seq = ?",
        (Uuid::new_v4(), tx.now(), story.seq()),
    )?;
    notices::tell_parent(tx, child.account(), Event::ApprovalNeeded, story.readable.story())?;
    touch(tx, child.account(), story.readable.story())
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TakeBackRequest {
    submission_id: Uuid,
}

pub async fn take_back(
    app: App,
    child: Child,
    Path(id): Path<Uuid>,
    Json(request): Json<TakeBackRequest>,
) -> Result<Json<DraftReply>> {
    app.write(move |tx| {
        let story = OwnStory::of_child(tx, child, id)?;
        if story.status != StoryStatus::Draft {
            story.require(StoryStatus::Pending, request.submission_id)?;
            tx.run(
                "UPDATE stories SET status = 'draft', submission_id = NULL WHERE seq = ?",
                [story.seq()],
            )?;
            touch(tx, child.account(), id)?;
        }
        DraftReply::load(app, tx, child, id).map(Json)
    })
    .await
}

impl OwnStory {
    /// Refuses a request that was made for another version of the story.
    pub(super) fn require(&self, status: StoryStatus, submission: Uuid) -> Result<()> {
        if self.status == status && self.submission == Some(submission) {
            Ok(())
        } else {
            Err(STALE.into())
        }
    }
}
