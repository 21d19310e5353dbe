//! Lists, and the keyset cursors that page them.

use std::marker::PhantomData;

use axum::response::{IntoResponse, Response};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    http::{Json, USUAL_REPLY_BYTES, json_response},
    time::Time,
};

#[derive(Serialize)]
pub struct List<T> {
    pub items: Vec<T>,
    #[serde(skip_serializing_if = "Option::is_none")]
    pub next: Option<Cursor>,
}

impl<T> List<T> {
    /// Makes a page from a query that asked for `size + 1` rows: the extra one shows there is more.
    pub fn page(mut items: Vec<T>, size: usize, place: impl Fn(&T) -> Cursor) -> Self {
        let more = items.len() > size;
        items.truncate(size);
        Self { next: items.last().filter(|_| more).map(place), items }
    }
}

impl<T> From<Vec<T>> for List<T> {
    fn from(items: Vec<T>) -> Self {
        Self { items, next: None }
    }
}

impl<T: Serialize> IntoResponse for List<T> {
    fn into_response(self) -> Response {
        Json(self).into_response()
    }
}

/// A page of `T`s that are written as JSON by hand. On the wire it is a `List<T>`.
pub struct WrittenList<T> {
    json: String,
    room: usize,
    last: Option<Cursor>,
    next: Option<Cursor>,
    items: PhantomData<T>,
}

impl<T> WrittenList<T> {
    pub fn of_size(room: usize) -> Self {
        let json = String::with_capacity(USUAL_REPLY_BYTES) + r#"{"items":["#;
        Self { json, room, last: None, next: None, items: PhantomData }
    }

    /// Where to write the item. One past the page's size only shows that there is more.
    pub fn next_item(&mut self, place: Cursor) -> Option<&mut String> {
        if self.room == 0 {
            self.next = self.last;
            return None;
        }
        self.room -= 1;
        if self.last.replace(place).is_some() {
            self.json.push(',');
        }
        Some(&mut self.json)
    }
}

impl<T> IntoResponse for WrittenList<T> {
    fn into_response(mut self) -> Response {
        match self.next {
            Some(next) => self.json.extend([r#"],"next":""#, &String::from(next), r#""}"#]),
            None => self.json.push_str("]}"),
        }
        json_response(self.json.into())
    }
}

/// Where a page ended. Send it back as `cursor` for the next one.
#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize)]
#[serde(try_from = "String", into = "String")]
pub struct Cursor {
    pub at: Time,
    pub id: Uuid,
}

impl Cursor {
    /// Before the first row of `WHERE (at, id) < (?, ?) ORDER BY at DESC, id DESC`.
    pub const NEWEST: Self = Self { at: Time::from_millis(i64::MAX), id: Uuid::max() };
    /// Before the first row of `WHERE (at, id) > (?, ?) ORDER BY at, id`.
    pub const OLDEST: Self = Self { at: Time::from_millis(0), id: Uuid::nil() };
}

impl From<Cursor> for String {
    fn from(Cursor { at, id }: Cursor) -> Self {
        format!("{}-{}", at.millis(), id.simple())
    }
}

impl TryFrom<String> for Cursor {
    type Error = &'static str;
    fn try_from(text: String) -> Result<Self, Self::Error> {
        let parse = |(at, id): (&str, &str)| {
            Some(Self { at: Time::from_millis(at.parse().ok()?), id: id.parse().ok()? })
        };
        text.split_once('-').and_then(parse).ok_or("expected the `next` of an earlier page")
    }
}

impl ToSchema for Cursor {}

impl utoipa::PartialSchema for Cursor {
    fn schema() -> utoipa::openapi::RefOr<utoipa::openapi::Schema> {
        super::wire::text_schema(34..=51, Some("^[0-9]{1,18}-[0-9a-f]{32}$"))
    }
}

/// The query of a list that has no other parameter.
#[derive(Deserialize, ToSchema)]
pub struct Paging {
    pub cursor: Option<Cursor>,
}
