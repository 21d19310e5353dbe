//! What the parent should look at in a story, and a moderator too before other families read it.

use crate::{
    base::filter::{Kind, Profile},
    features::{
        prelude::*,
        stories::{Content, StoryCharacter, cells::Key},
    },
};

wire_enum!(CharacterField { Name, Trait });

#[derive(Serialize, ToSchema)]
pub struct Flag {
    /// The cell's key.
    #[schema(value_type = String)]
    key: Key,
    /// Null unless the cell is a character.
    field: Option<CharacterField>,
    kind: Kind,
    /// The first code point of the flagged words.
    start: u32,
    /// The code point after them.
    end: u32,
}

pub struct Screening {
    pub flags: Vec<Flag>,
    pub freehand: bool,
}

impl Screening {
    pub fn of(app: App, content: &Content) -> Self {
        let mut texts = vec![(Key::Title, None, &*content.title)];
        texts.extend(content.pages.iter().map(|page| (Key::Page(page.id), None, &*page.text)));
        for StoryCharacter { id, character } in &content.characters {
            let key = Key::Character(*id);
            texts.push((key, Some(CharacterField::Name), &character.name));
            texts.extend(
                character.r#trait.as_deref().map(|text| (key, Some(CharacterField::Trait), text)),
            );
        }
        let flags = texts.into_iter().flat_map(|(key, field, text)| {
            app.filter.scan(text, Profile::Story).into_iter().map(move |finding| {
                let range = finding.char_range(text);
                Flag {
                    key,
                    field,
                    kind: finding.kind,
                    start: range.start as u32,
                    end: range.end as u32,
                }
            })
        });
        Self { flags: flags.collect(), freehand: content.shows_freehand() }
    }
}
