//! A whole story, as the reader, the review screen and a printed book show it.

use super::person::Person;
use crate::{
    features::{
        illustrations::{self, Picture},
        prelude::*,
        stories::{
            Content, Drawing, Genre, OwnStory, Page, Readable, StoryCharacter, StoryStatus, Theme,
            Visibility,
        },
    },
    outside::images::PictureSource,
};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Story {
    id: Uuid,
    author: Person,
    status: StoryStatus,
    visibility: Visibility,
    approved_at: Option<Time>,
    like_count: u32,
    title: String,
    genre: Genre,
    theme: Theme,
    /// A BCP 47 tag.
    language: String,
    pages: Vec<StoryPage>,
    characters: Vec<StoryCharacter>,
}

#[derive(Serialize, ToSchema)]
struct StoryPage {
    id: Uuid,
    text: String,
    image: Option<PagePicture>,
    /// Null under a picture: what the parent was not shown is sent to nobody.
    drawing: Option<Drawing>,
}

#[derive(Serialize, ToSchema)]
struct PagePicture {
    #[serde(flatten)]
    picture: Picture,
    source: PictureSource,
}

impl Story {
    pub fn new(app: App, db: &Sql, story: &Readable, content: Content) -> Result<Self> {
        let Content { title, genre, theme, language, pages, characters } = content;
        let sources: Vec<(Uuid, PictureSource)> = db.all(
            "SELECT id, source FROM illustrations WHERE story_id = ? AND status = 'ready'",
            [story.story()],
            |row| row.try_into(),
        )?;
        let show = |Page { id, text, image, drawing }| {
            let image = sources.iter().find(|(ready, _)| Some(*ready) == image);
            let image = image.map(|&(id, source)| PagePicture {
                picture: illustrations::picture(app, story, id),
                source,
            });
            StoryPage { id, text, drawing: drawing.filter(|_| image.is_none()), image }
        };
        db.one(
            "SELECT child_id, nickname, avatar_color, avatar_kind, status, visibility, approved_at, like_count
             FROM stories JOIN children ON children.id = child_id WHERE seq = ?",
            [story.seq()],
            |row| {
                Ok(Self {
                    id: story.story(),
                    author: Person::from_row(row, 0)?,
                    status: row.get(4)?,
                    visibility: row.get(5)?,
                    approved_at: row.get(6)?,
                    like_count: row.get(7)?,
                    pages: pages.into_iter().map(show).collect(),
                    title,
                    genre,
                    theme,
                    language,
                    characters,
                })
            },
        )
    }
}

pub async fn read(app: App, viewer: Child, Path(id): Path<Uuid>) -> Result<Json<Story>> {
    app.read(|db| {
        let story = Readable::check(db, viewer.id(), id)?;
        Story::new(app, db, &story, Content::load(db, &story)?).map(Json)
    })
}

pub async fn read_as_parent(app: App, parent: Parent, Path(id): Path<Uuid>) -> Result<Json<Story>> {
    app.read(|db| {
        let story = OwnStory::of_parent(db, parent, id)?.readable;
        Story::new(app, db, &story, Content::load(db, &story)?).map(Json)
    })
}
