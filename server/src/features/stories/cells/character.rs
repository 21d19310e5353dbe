//! A character, as a `char/<id>` cell holds it.

use serde::Deserializer;

use crate::features::prelude::*;

wire_text!(pub CharacterName, 1..=20);
wire_number!(pub CharacterAge, 0..=999);
wire_text!(pub CharacterTrait, 0..=60);
wire_text!(
    /// The art package owns the vocabulary.
    pub LookPart, 1..=20, pattern = "^[a-z_]+$"
);
wire_enum!(pub Emotion { Happy, Sad, Brave, Scared, Angry, Curious, Silly });

#[derive(Clone, Serialize, Deserialize, ToSchema)]
pub struct Character {
    pub name: CharacterName,
    pub age: CharacterAge,
    pub emotion: Emotion,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub r#trait: Option<CharacterTrait>,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub look: Option<Look>,
}

/// The art package fills in any part that is left out.
#[derive(Clone, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Look {
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    kind: Option<LookPart>,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    skin: Option<LookPart>,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    hair: Option<LookPart>,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    hair_color: Option<LookPart>,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    outfit: Option<LookPart>,
    #[serde(default, skip_serializing_if = "Option::is_none", deserialize_with = "extras")]
    #[schema(nullable = false, max_items = 4)]
    extras: Option<Vec<LookPart>>,
}

fn extras<'de, D: Deserializer<'de>>(from: D) -> Result<Option<Vec<LookPart>>, D::Error> {
    #[derive(Deserialize)]
    struct Extras(#[serde(deserialize_with = "at_most::<_, _, 4>")] Vec<LookPart>);

    Ok(Option::deserialize(from)?.map(|Extras(parts)| parts))
}
