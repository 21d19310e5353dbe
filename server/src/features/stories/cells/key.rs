//! The name of a cell.

use std::str::FromStr;

use serde::{Deserializer, Serializer, de};
use uuid::fmt::Hyphenated;

use crate::features::prelude::*;

#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord)]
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

impl Key {
    /// Lends the key as text. Each save writes all of a story's keys twice, so nothing is allocated.
    pub(super) fn spelled<T>(self, take: impl FnOnce(&str) -> T) -> T {
        let (kind, id) = match self {
            Self::Title => return take("title"),
            Self::Genre => return take("genre"),
            Self::Theme => return take("theme"),
            Self::Language => return take("language"),
            Self::Order => return take("order"),
            Self::Page(id) => ("page/", id),
            Self::Image(id) => ("image/", id),
            Self::Character(id) => ("char/", id),
            Self::Drawing(id) => ("drawing/", id),
        };
        let text = &mut [0; 64][..kind.len() + Hyphenated::LENGTH];
        text[..kind.len()].copy_from_slice(kind.as_bytes());
        id.hyphenated().encode_lower(&mut text[kind.len()..]);
        take(str::from_utf8(text).expect("a key is ASCII"))
    }
}

impl From<Key> for String {
    fn from(key: Key) -> Self {
        key.spelled(str::to_owned)
    }
}

impl Serialize for Key {
    fn serialize<S: Serializer>(&self, serializer: S) -> Result<S::Ok, S::Error> {
        self.spelled(|text| serializer.serialize_str(text))
    }
}

impl<'de> Deserialize<'de> for Key {
    fn deserialize<D: Deserializer<'de>>(deserializer: D) -> Result<Self, D::Error> {
        <&str>::deserialize(deserializer)?.parse().map_err(de::Error::custom)
    }
}
