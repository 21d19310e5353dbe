//! Lists of stories. Each reads the view `story_cards`, so the access rule is inside its query.

use super::person::Person;
use crate::features::{
    illustrations::{self, Picture},
    prelude::*,
    stories::{Genre, Readable, StoryStatus, Theme, Visibility, cells::values::PageCount},
};

/// The part of a card that is the same for every reader, for as long as a story stays approved.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CardFace {
    pub id: Uuid,
    author: Person,
    title: String,
    genre: Genre,
    theme: Theme,
    language: String,
    page_count: PageCount,
    approved_at: Option<Time>,
}

impl CardFace {
    pub fn from_view(row: &Row) -> rusqlite::Result<Self> {
        Ok(Self {
            id: row.get(2)?,
            author: Person::from_row(row, 5)?,
            title: row.get(9)?,
            genre: row.get(10)?,
            theme: row.get(11)?,
            language: row.get(12)?,
            page_count: row.get(13)?,
            approved_at: row.get(16)?,
        })
    }
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StoryCard {
    #[serde(flatten)]
    face: CardFace,
    /// The first picture in the story.
    cover: Option<Picture>,
    like_count: u32,
}

impl StoryCard {
    fn from_view(app: App, row: &Row) -> rusqlite::Result<Self> {
        let readable = Readable::from_view(row)?;
        let cover =
            row.get::<_, Option<_>>(14)?.map(|id| illustrations::picture(app, &readable, id));
        Ok(Self { face: CardFace::from_view(row)?, cover, like_count: row.get(15)? })
    }
}

/// A card with what only the author's parent is told.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct FamilyStoryCard {
    #[serde(flatten)]
    card: StoryCard,
    status: StoryStatus,
    visibility: Visibility,
    decline_note: Option<String>,
    /// Hidden from other families until a moderator clears its flagged words.
    held: bool,
    /// Hidden by reports or by a moderator.
    hidden: bool,
    submitted_at: Option<Time>,
    updated_at: Time,
}

impl FamilyStoryCard {
    pub fn from_view(app: App, row: &Row) -> rusqlite::Result<Self> {
        let (status, visibility) = (row.get("status")?, row.get("visibility")?);
        let is_shared = status == StoryStatus::Approved && visibility != Visibility::Family;
        Ok(Self {
            card: StoryCard::from_view(app, row)?,
            status,
            visibility,
            decline_note: row.get("decline_note")?,
            held: is_shared && row.get("held")?,
            hidden: row.get("hidden")?,
            submitted_at: row.get("submitted_at")?,
            updated_at: row.get("updated_at")?,
        })
    }
}

pub async fn by_child(
    app: App,
    viewer: Child,
    Path(author): Path<Uuid>,
) -> Result<List<StoryCard>> {
    app.read(|db| {
        db.all(
            "SELECT * FROM story_cards WHERE viewer_id = ? AND child_id = ? ORDER BY approved_at DESC",
            (viewer.id(), author),
            |row| StoryCard::from_view(app, row),
        )
    })
    .map(List::from)
}

pub async fn for_parent(
    app: App,
    parent: Parent,
    Path(id): Path<Uuid>,
) -> Result<List<FamilyStoryCard>> {
    app.read(|db| {
        db.all(
            "SELECT card.*, updated_at FROM story_cards card CROSS JOIN story_cells ON story_seq = seq
             WHERE viewer_id = ?1 AND child_id = ?1 ORDER BY updated_at DESC",
            [parent.child(db, id)?.id()],
            |row| FamilyStoryCard::from_view(app, row),
        )
    })
    .map(List::from)
}
