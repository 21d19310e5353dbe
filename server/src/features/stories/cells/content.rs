//! A story's cells as a book: pages in their order, and the cast.

use std::{collections::BTreeMap, fmt};

use serde::de::{Deserializer, Error as _, MapAccess, Visitor};

use super::{
    DEFAULT_LANGUAGE, Key,
    character::Character,
    drawing::Drawing,
    stored_drawings, stored_words,
    values::{Genre, Theme},
};
use crate::features::{prelude::*, stories::Readable};

#[derive(Default, Serialize, Deserialize)]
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
        let Words(mut content) = stored_words(db, story)?;
        let mut drawings = BTreeMap::from_iter(stored_drawings(db, story)?);
        for page in &mut content.pages {
            page.drawing = drawings.remove(&page.id);
        }
        Ok(content)
    }

    /// Whether a reader would be shown strokes, which no filter can read. A picture covers a drawing.
    pub fn shows_freehand(&self) -> bool {
        let uncovered = self.pages.iter().filter(|page| page.image.is_none());
        uncovered.flat_map(|page| &page.drawing).any(Drawing::has_freehand)
    }
}

/// The stored cells, each parsed straight into its place: opening a story reads its words once.
struct Words(Content);

impl<'de> Deserialize<'de> for Words {
    fn deserialize<D: Deserializer<'de>>(deserializer: D) -> Result<Self, D::Error> {
        deserializer.deserialize_map(Self(Content {
            language: DEFAULT_LANGUAGE.into(),
            ..Content::default()
        }))
    }
}

impl<'de> Visitor<'de> for Words {
    type Value = Self;

    fn expecting(&self, f: &mut fmt::Formatter) -> fmt::Result {
        f.write_str("a story's cells")
    }

    fn visit_map<M: MapAccess<'de>>(self, mut cells: M) -> Result<Self, M::Error> {
        let Self(mut content) = self;
        let mut order = Vec::<Uuid>::new();
        let (mut texts, mut images) = (BTreeMap::new(), BTreeMap::new());
        while let Some(key) = cells.next_key()? {
            match key {
                Key::Title => content.title = cells.next_value()?,
                Key::Genre => content.genre = cells.next_value()?,
                Key::Theme => content.theme = cells.next_value()?,
                Key::Language => content.language = cells.next_value()?,
                Key::Order => order = cells.next_value()?,
                Key::Page(id) => _ = texts.insert(id, cells.next_value()?),
                Key::Image(id) => _ = images.insert(id, cells.next_value()?),
                Key::Character(id) => {
                    content.characters.push(StoryCharacter { id, character: cells.next_value()? });
                }
                Key::Drawing(_) => return Err(M::Error::custom("drawings are stored apart")),
            }
        }
        content.pages.extend(order.into_iter().map(|id| {
            let text = texts.remove(&id).unwrap_or_default();
            Page { id, text, image: images.remove(&id), drawing: None }
        }));
        Ok(Self(content))
    }
}
