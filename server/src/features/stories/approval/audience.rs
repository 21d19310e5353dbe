//! Who reads an approved story. Only the parent chooses, with the approval or later.

use super::screening::Screening;
use crate::features::{
    friends,
    prelude::*,
    reports,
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
        reports::hold_story(tx, &story.readable, !screening.flags.is_empty(), screening.freehand)?;
    }
    say_yes_to_named_friends(tx, story)
}

fn say_yes_to_named_friends(tx: &Tx, story: &OwnStory) -> Result<()> {
    let Stored::<Vec<Uuid>>(named) =
        tx.value("SELECT named_friends FROM stories WHERE seq = ?", [story.seq()])?;
    tx.run("UPDATE stories SET named_friends = '[]' WHERE seq = ?", [story.seq()])?;
    for friend in named {
        let author = story.readable.author();
        if friends::are_friends(tx, author, friend)? {
            friends::say_yes(tx, author, friend)?;
        }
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
