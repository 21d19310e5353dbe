//! Who reads an approved story. Only the parent chooses, with the approval or later.

use super::screening::Screening;
use crate::features::{
    prelude::*,
    stories::{Content, OwnStory, StoryStatus, Visibility, cells::Stored, touch},
};

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AudienceChange {
    visibility: Visibility,
}

pub async fn change(
    app: App,
    parent: Parent,
    Path(id): Path<Uuid>,
    Json(AudienceChange { visibility }): Json<AudienceChange>,
) -> Result<NoContent> {
    let screened = app.read(|db| OwnStory::of_parent(db, parent, id))?.submission;
    let screening = screen(app, parent, id).await?;
    app.write(move |tx| {
        let story = OwnStory::of_parent(tx, parent, id)?;
        story.require(StoryStatus::Approved, screened.unwrap_or_default())?;
        set(tx, &story, visibility, &screening)?;
        touch(tx, parent.account(), id)?;
        Ok(NoContent)
    })
    .await
}

/// The filter is too slow for the writer, which then checks that the version is still the same.
pub async fn screen(app: App, parent: Parent, id: Uuid) -> Result<Screening> {
    app.read_long(move |db| {
        let story = OwnStory::of_parent(db, parent, id)?;
        Ok(Screening::of(app, &Content::load(db, &story.readable)?))
    })
    .await
}

/// `story` is as it was before this request.
pub fn set(tx: &Tx, story: &OwnStory, visibility: Visibility, screening: &Screening) -> Result<()> {
    if visibility < story.visibility {
        tx.record(&Narrowed { story: story.readable.story(), to: visibility })?;
    } else {
        tx.run("UPDATE stories SET visibility = ? WHERE seq = ?", (visibility, story.seq()))?;
    }
    if visibility == Visibility::Family {
        return Ok(());
    }
    if story.status != StoryStatus::Approved || story.visibility == Visibility::Family {
        hold_for_moderator(tx, story, screening)?;
    }
    say_yes_to_named_friends(tx, story)
}

fn hold_for_moderator(tx: &Tx, story: &OwnStory, screening: &Screening) -> Result<()> {
    let flagged = !screening.flags.is_empty();
    tx.run(
        "UPDATE stories SET held = ?, freehand_unchecked = ? WHERE seq = ?",
        (flagged, screening.freehand, story.seq()),
    )?;
    Ok(())
}

fn say_yes_to_named_friends(tx: &Tx, story: &OwnStory) -> Result<()> {
    let Stored::<Vec<Uuid>>(named) =
        tx.value("SELECT named_friends FROM stories WHERE seq = ?", [story.seq()])?;
    tx.run("UPDATE stories SET named_friends = '[]' WHERE seq = ?", [story.seq()])?;
    for friend in named {
        tx.run(
            "INSERT OR IGNORE INTO parent_yeses SELECT child_id, friend_id FROM friendships WHERE child_id = ? AND friend_id = ?",
            [story.readable.author(), friend],
        )?;
    }
    Ok(())
}

#[derive(Serialize, Deserialize)]
pub struct Narrowed {
    story: Uuid,
    to: Visibility,
}

impl Lasting for Narrowed {
    const KIND: &'static str = "audience_narrowed";

    fn apply(&self, tx: &Tx) -> Result<()> {
        tx.run(
            "UPDATE stories SET visibility = ? WHERE id = ? AND visibility <> 'family'",
            (self.to, self.story),
        )?;
        Ok(())
    }
}
