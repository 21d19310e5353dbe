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
    /// A story that the viewer may not see is not found, like one that does not exist.
    pub fn load(app: App, db: &Sql, viewer: Uuid, id: Uuid) -> Result<Self> {
        let (story, author, (status, visibility, approved_at, like_count)) = db.one(
            "SELECT viewer_id, seq, id, child_id, account_id,
               author_id, nickname, avatar_color, avatar_kind, status, visibility, approved_at, like_count
             FROM story_cards WHERE viewer_id = ? AND id = ?",
            (viewer, id),
            |row| {
                let standing = (row.get(9)?, row.get(10)?, row.get(11)?, row.get(12)?);
                Ok((Readable::from_view(row)?, Person::from_row(row, 5)?, standing))
            },
        )?;
        let Content { title, genre, theme, language, pages, characters } =
            Content::load(db, &story)?;
        let pages = with_pictures(app, db, &story, pages)?;
        Ok(Self {
            id,
            author,
            status,
            visibility,
            approved_at,
            like_count,
            title,
            genre,
            theme,
            language,
            pages,
            characters,
        })
    }
}

fn with_pictures(app: App, db: &Sql, story: &Readable, pages: Vec<Page>) -> Result<Vec<StoryPage>> {
    let mut sources = Vec::<(Uuid, PictureSource)>::new();
    if pages.iter().any(|page| page.image.is_some()) {
        let ready = "SELECT id, source FROM illustrations WHERE story_id = ? AND status = 'ready'";
        sources = db.all(ready, [story.story()], |row| row.try_into())?;
    }
    let show = |Page { id, text, image, drawing }| {
        let image = sources.iter().find(|(ready, _)| Some(*ready) == image);
        let image = image.map(|&(id, source)| PagePicture {
            picture: illustrations::picture(app, story, id),
            source,
        });
        StoryPage { id, text, drawing: drawing.filter(|_| image.is_none()), image }
    };
    Ok(pages.into_iter().map(show).collect())
}

pub async fn read(app: App, viewer: Child, Path(id): Path<Uuid>) -> Result<Json<Story>> {
    app.read(|db| Story::load(app, db, viewer.id(), id)).map(Json)
}

pub async fn read_as_parent(app: App, parent: Parent, Path(id): Path<Uuid>) -> Result<Json<Story>> {
    app.read(|db| {
        let author = OwnStory::of_parent(db, parent, id)?.readable.author();
        Story::load(app, db, author, id).map(Json)
    })
}
