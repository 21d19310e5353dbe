//! A parent approves or declines.

use super::{audience, screening::Screening};
use crate::features::{
    prelude::*,
    stories::{OwnStory, StoryStatus, Visibility, store_faces, touch},
};

wire_enum!(pub Decision { Approve, Decline });
wire_text!(DeclineNote, 0..=200);

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StoryDecision {
    submission_id: Uuid,
    decision: Decision,
    /// Shown to the child with a declined story.
    note: Option<DeclineNote>,
    /// Without one, the story keeps its audience, which at first is `friends`.
    visibility: Option<Visibility>,
}

pub async fn decide(
    app: App,
    parent: Parent,
    Path(id): Path<Uuid>,
    Json(StoryDecision { submission_id, decision, note, visibility }): Json<StoryDecision>,
) -> Result<NoContent> {
    let screening = audience::screen(app, parent, id).await?;
    app.write(move |tx| {
        let story = OwnStory::of_parent(tx, parent, id)?;
        story.require(StoryStatus::Pending, submission_id)?;
        match decision {
            Decision::Approve => {
                approve(tx, &story, visibility.unwrap_or(story.visibility), &screening)?
            }
            Decision::Decline => decline(tx, &story, note.as_deref().unwrap_or(""))?,
        }
        tx.publish(parent.account(), Event::StoryDecided, id);
        touch(tx, parent.account(), id)?;
        Ok(NoContent)
    })
    .await
}

fn approve(tx: &Tx, story: &OwnStory, visibility: Visibility, screening: &Screening) -> Result<()> {
    tx.run(
        "UPDATE stories SET status = 'approved', approved_at = ? WHERE seq = ?",
        (tx.now(), story.seq()),
    )?;
    tx.run("DELETE FROM approved_cells WHERE story_seq = ?", [story.seq()])?;
    store_faces(tx, story.readable.author(), Some(story.readable.story()))?;
    audience::set(tx, story, visibility, screening)
}

fn decline(tx: &Tx, story: &OwnStory, note: &str) -> Result<()> {
    tx.run(
        "UPDATE stories SET status = 'draft', submission_id = NULL, decline_note = ? WHERE seq = ?",
        (note, story.seq()),
    )?;
    Ok(())
}
