//! The name of a cell.

use std::{fmt, str::FromStr};

use serde::{Deserializer, Serializer, de};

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

impl fmt::Display for Key {
    fn fmt(&self, f: &mut fmt::Formatter) -> fmt::Result {
        match self {
            Self::Title => f.write_str("title"),
            Self::Genre => f.write_str("genre"),
            Self::Theme => f.write_str("theme"),
            Self::Language => f.write_str("language"),
            Self::Order => f.write_str("order"),
            Self::Page(id) => write!(f, "page/{id}"),
            Self::Image(id) => write!(f, "image/{id}"),
            Self::Character(id) => write!(f, "char/{id}"),
            Self::Drawing(id) => write!(f, "drawing/{id}"),
        }
    }
}

impl Serialize for Key {
    fn serialize<S: Serializer>(&self, serializer: S) -> Result<S::Ok, S::Error> {
        serializer.collect_str(self)
    }
}

impl<'de> Deserialize<'de> for Key {
    fn deserialize<D: Deserializer<'de>>(deserializer: D) -> Result<Self, D::Error> {
        <&str>::deserialize(deserializer)?.parse().map_err(de::Error::custom)
    }
}
