//! What a parent is shown before deciding.

use super::screening::{Flag, Screening};
use crate::features::{
    friends,
    prelude::*,
    stories::{
        Content, OwnStory, Person,
        cells::{Cells, Key, Stored},
        reading::{cards::FamilyStoryCard, story::Story},
    },
};

const NOT_SENT: Refusal = Refusal::conflict("not_sent", "This story is a draft.");

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Review {
    submission_id: Uuid,
    story: Story,
    /// If there are any, sharing the story holds it from other families until a moderator clears it.
    flags: Vec<Flag>,
    /// If so, until a moderator clears it, the story reaches only children whose parent has said
    /// yes to its author.
    has_freehand: bool,
    /// Since the last approval. Null if there was none.
    changes: Option<Vec<ChangedCell>>,
    /// Who would read it. Sharing the story says yes to each of them.
    friends: Vec<Person>,
}

#[derive(Serialize, ToSchema)]
struct ChangedCell {
    #[schema(value_type = String)]
    key: Key,
    /// The approved text. Null for a new cell, and for one that holds no text.
    before: Option<String>,
}

pub async fn review(app: App, parent: Parent, Path(id): Path<Uuid>) -> Result<Json<Review>> {
    let review =
        app.read_long(move |db| Review::of(app, db, &OwnStory::of_parent(db, parent, id)?)).await?;
    // Remembered, so that a friend made between this and the decision gets no yes from it.
    let named =
        serde_json::to_string(&Vec::from_iter(review.friends.iter().map(|friend| friend.id)))?;
    app.write(move |tx| {
        tx.run(
            "UPDATE stories SET named_friends = ?1 WHERE id = ?2 AND named_friends <> ?1",
            (named, id),
        )
    })
    .await?;
    Ok(Json(review))
}

impl Review {
    fn of(app: App, db: &Sql, story: &OwnStory) -> Result<Self> {
        let submission_id = story.submission.ok_or(NOT_SENT)?;
        let cells = Cells::load(db, &story.readable)?;
        let content = Content::load(db, &story.readable)?;
        let Screening { flags, freehand } = Screening::of(app, &content);
        Ok(Self {
            submission_id,
            story: Story::load(app, db, story.readable.author(), story.readable.story())?,
            flags,
            has_freehand: freehand,
            changes: changes_since_approval(db, story, &cells)?,
            friends: friends::friends_of(db, story.readable.author())?
                .into_iter()
                .map(|friend| friend.person)
                .collect(),
        })
    }
}

fn changes_since_approval(
    db: &Sql,
    story: &OwnStory,
    cells: &Cells,
) -> Result<Option<Vec<ChangedCell>>> {
    db.maybe("SELECT cells FROM approved_cells WHERE story_seq = ?", [story.seq()], |row| {
        let Stored::<Cells>(approved) = row.get(0)?;
        let changed = cells.changed_since(&approved).into_iter();
        Ok(changed.map(|key| ChangedCell { key, before: approved.get(key) }).collect())
    })
}

pub async fn waiting(app: App, parent: Parent) -> Result<List<FamilyStoryCard>> {
    app.read(|db| {
        db.all(
            "SELECT card.*, updated_at FROM children child
             CROSS JOIN story_cards card ON viewer_id = child.id AND child_id = child.id
             CROSS JOIN story_cells ON story_seq = seq
             WHERE child.account_id = ? AND status = 'pending' ORDER BY submitted_at",
            [parent.account()],
            |row| FamilyStoryCard::from_view(app, row),
        )
    })
    .map(List::from)
}
