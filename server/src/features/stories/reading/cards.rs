//! Lists of stories. Each reads the view `story_cards`, so the access rule is inside its query.

use super::person::Person;
use crate::features::{
    illustrations::{self, Picture},
    prelude::*,
    stories::{Genre, Readable, StoryStatus, Theme, Visibility, cells::values::PageCount},
};

const EXPLORE_PAGE: usize = 20;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StoryCard {
    id: Uuid,
    author: Person,
    title: String,
    genre: Genre,
    theme: Theme,
    language: String,
    page_count: PageCount,
    /// The first picture in the story.
    cover: Option<Picture>,
    like_count: u32,
    approved_at: Option<Time>,
}

impl StoryCard {
    fn from_view(app: App, row: &Row) -> rusqlite::Result<Self> {
        let readable = Readable::from_view(row)?;
        Ok(Self {
            id: readable.story(),
            author: Person::from_row(row, 5)?,
            title: row.get(9)?,
            genre: row.get(10)?,
            theme: row.get(11)?,
            language: row.get(12)?,
            page_count: row.get(13)?,
            cover: row
                .get::<_, Option<_>>(14)?
                .map(|id| illustrations::picture(app, &readable, id)),
            like_count: row.get(15)?,
            approved_at: row.get(16)?,
        })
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

/// One page of Explore, newest first.
pub fn shared_with_everyone(
    app: App,
    db: &Sql,
    viewer: Child,
    genre: Option<Genre>,
    after: Option<Cursor>,
) -> Result<List<StoryCard>> {
    let sql = if genre.is_some() {
        "SELECT * FROM story_cards
         WHERE viewer_id = ? AND status = 'approved' AND visibility = 'everyone' AND genre = ?
           AND (approved_at, id) < (?, ?) AND NOT hidden AND NOT held
         ORDER BY approved_at DESC, id DESC LIMIT ?"
    } else {
        "SELECT * FROM story_cards
         WHERE viewer_id = ? AND status = 'approved' AND visibility = 'everyone' AND ? IS NULL
           AND (approved_at, id) < (?, ?) AND NOT hidden AND NOT held
         ORDER BY approved_at DESC, id DESC LIMIT ?"
    };
    let after = after.unwrap_or(Cursor::NEWEST);
    let wanted = (viewer.id(), genre, after.at, after.id, EXPLORE_PAGE as u32 + 1);
    let cards = db.all(sql, wanted, |row| StoryCard::from_view(app, row))?;
    Ok(List::page(cards, EXPLORE_PAGE, |card| Cursor {
        at: card.approved_at.unwrap_or(after.at),
        id: card.id,
    }))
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
            "SELECT * FROM story_cards WHERE viewer_id = ?1 AND child_id = ?1 ORDER BY updated_at DESC",
            [parent.child(db, id)?.id()],
            |row| FamilyStoryCard::from_view(app, row),
        )
    })
    .map(List::from)
}
