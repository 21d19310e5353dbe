//! Builds a picture's prompt from the synced page, the cast and the genre.

use serde_json::json;

use super::cleaner::Cleaner;
use crate::{
    base::filter::{Filter, Profile},
    features::{
        prelude::*,
        stories::{Character, Content, Emotion, Genre, Look, Readable},
    },
    outside::images::{PaintOrder, PictureStyle},
};

/// Free of the family's nicknames and handles, and of contact details.
#[derive(Serialize, ToSchema)]
pub struct Prompt {
    /// The other three fields as one text.
    prompt: String,
    text: String,
    genre: Genre,
    cast: Vec<CastMember>,
}

/// A `Character` after cleaning, which can lengthen its words past a character's limits.
#[derive(Serialize, ToSchema)]
struct CastMember {
    name: String,
    age: i32,
    emotion: Emotion,
    r#trait: Option<String>,
    look: Option<Look>,
}

impl Prompt {
    pub fn for_page(filter: &Filter, db: &Sql, story: &Readable, page: Uuid) -> Result<Self> {
        let Content { genre, pages, characters, .. } = Content::load(db, story)?;
        let page = pages.iter().find(|it| it.id == page).ok_or(NOT_FOUND)?;
        let children: Vec<[String; 2]> = db.all(
            "SELECT nickname, handle FROM children WHERE account_id = ? ORDER BY created_at",
            [story.author_account()],
            |row| Ok([row.get(0)?, row.get(1)?]),
        )?;
        let family_names = Vec::from_iter(children.iter().flatten().map(String::as_str));
        let cast_names = Vec::from_iter(characters.iter().map(|it| &*it.character.name));
        let cleaner = Cleaner::new(filter, &family_names, &cast_names);

        let text = cleaner.clean(&page.text);
        let cast =
            Vec::from_iter(characters.iter().map(|it| CastMember::new(&it.character, &cleaner)));
        let introductions = String::from_iter(cast.iter().map(CastMember::introduction));
        let kind = genre.to_string().replace('_', " ");
        Ok(Self { prompt: format!("{text}\n\n{introductions}Genre: {kind}."), text, genre, cast })
    }

    pub fn hits_word_list(&self, filter: &Filter) -> bool {
        filter.scan(&self.prompt, Profile::Story).iter().any(|finding| !finding.kind.is_contact())
    }

    pub fn into_order(self, style: PictureStyle) -> PaintOrder {
        let scene = json!({ "text": self.text, "genre": self.genre, "cast": self.cast });
        PaintOrder { prompt: self.prompt, style, aspect_ratio: "4:3", seed: rand::random(), scene }
    }
}

impl CastMember {
    fn new(character: &Character, cleaner: &Cleaner) -> Self {
        let r#trait = character.r#trait.as_ref().map(|words| cleaner.clean(words));
        Self {
            name: cleaner.clean(character.name.trim()),
            age: *character.age,
            emotion: character.emotion,
            r#trait: r#trait.filter(|words| !words.trim().is_empty()),
            look: character.look.clone(),
        }
    }

    fn introduction(&self) -> String {
        let Self { name, age, emotion, .. } = self;
        let more = self.r#trait.as_ref().map(|words| format!(", {words}")).unwrap_or_default();
        format!("Character: {name}, age {age}, {emotion}{more}.\n")
    }
}
