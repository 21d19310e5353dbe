//! The name of a cell.

use std::str::FromStr;

use serde::{Deserializer, de};

use crate::features::prelude::*;

#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Serialize)]
#[serde(into = "String")]
pub enum Key {
    Title,
    Genre,
    Theme,
    Language,
    Order,
    Page(Uuid),
    Image(Uuid),
    Character(Uuid),
    Drawing(Uuid),
}

impl FromStr for Key {
    type Err = &'static str;
    fn from_str(text: &str) -> Result<Self, Self::Err> {
        let (kind, id) =
            text.split_once('/').map_or((text, None), |(kind, id)| (kind, Some(id.parse())));
        Ok(match (kind, id) {
            ("title", None) => Self::Title,
            ("genre", None) => Self::Genre,
            ("theme", None) => Self::Theme,
            ("language", None) => Self::Language,
            ("order", None) => Self::Order,
            ("page", Some(Ok(id))) => Self::Page(id),
            ("image", Some(Ok(id))) => Self::Image(id),
            ("char", Some(Ok(id))) => Self::Character(id),
            ("drawing", Some(Ok(id))) => Self::Drawing(id),
            _ => return Err("not a cell's key"),
        })
    }
}

impl From<Key> for String {
    fn from(key: Key) -> Self {
        let with_id = |kind: &str, id: Uuid| {
            [kind, id.hyphenated().encode_lower(&mut Uuid::encode_buffer())].concat()
        };
        match key {
            Key::Title => "title".into(),
            Key::Genre => "genre".into(),
            Key::Theme => "theme".into(),
            Key::Language => "language".into(),
            Key::Order => "order".into(),
            Key::Page(id) => with_id("page/", id),
            Key::Image(id) => with_id("image/", id),
            Key::Character(id) => with_id("char/", id),
            Key::Drawing(id) => with_id("drawing/", id),
        }
    }
}

impl<'de> Deserialize<'de> for Key {
    fn deserialize<D: Deserializer<'de>>(deserializer: D) -> Result<Self, D::Error> {
        <&str>::deserialize(deserializer)?.parse().map_err(de::Error::custom)
    }
}
