//! A story's cells as a book: pages in their order, and the cast.

use super::{
    Cells, Key,
    character::Character,
    drawing::Drawing,
    values::{Genre, Theme},
};
use crate::features::{prelude::*, stories::Readable};

#[derive(Serialize, Deserialize)]
pub struct Content {
    pub title: String,
    pub genre: Genre,
    pub theme: Theme,
    pub language: String,
    pub pages: Vec<Page>,
    pub characters: Vec<StoryCharacter>,
}

#[derive(Serialize, Deserialize)]
pub struct Page {
    pub id: Uuid,
    pub text: String,
    pub image: Option<Uuid>,
    pub drawing: Option<Drawing>,
}

#[derive(Clone, Serialize, Deserialize, ToSchema)]
pub struct StoryCharacter {
    pub id: Uuid,
    #[serde(flatten)]
    pub character: Character,
}

impl Content {
    pub fn load(db: &Sql, story: &Readable) -> Result<Self> {
        Ok(Self::from(&Cells::load(db, story)?))
    }

    /// Whether a reader would be shown strokes, which no filter can read. A picture covers a drawing.
    pub fn shows_freehand(&self) -> bool {
        let uncovered = self.pages.iter().filter(|page| page.image.is_none());
        uncovered.flat_map(|page| &page.drawing).any(Drawing::has_freehand)
    }
}

impl From<&Cells> for Content {
    fn from(cells: &Cells) -> Self {
        let page = |id| Page {
            id,
            text: cells.get(Key::Page(id)).unwrap_or_default(),
            image: cells.get(Key::Image(id)),
            drawing: cells.get(Key::Drawing(id)),
        };
        let characters = cells.0.iter().filter_map(|(key, cell)| match *key {
            Key::Character(id) => Some(StoryCharacter { id, character: cell.parse()? }),
            _ => None,
        });
        Self {
            title: cells.get(Key::Title).unwrap_or_default(),
            genre: cells.get(Key::Genre).unwrap_or_default(),
            theme: cells.get(Key::Theme).unwrap_or_default(),
            language: cells.language(),
            pages: cells.order().into_iter().map(page).collect(),
            characters: characters.collect(),
        }
    }
}
