//! A character, as a `char/<id>` cell holds it.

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

#[derive(Clone, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Look {
    pub kind: LookPart,
    pub skin: LookPart,
    pub hair: LookPart,
    pub hair_color: LookPart,
    pub outfit: LookPart,
    #[serde(deserialize_with = "at_most::<_, _, 4>")]
    #[schema(max_items = 4)]
    pub extras: Vec<LookPart>,
}
