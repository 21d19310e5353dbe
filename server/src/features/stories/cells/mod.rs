//! A story is a map of cells, each replaced as a whole. This is that map, and how it is stored.

pub mod character;
pub mod content;
pub mod drawing;
mod drawing_outline;
mod key;
pub mod values;

use std::{collections::BTreeMap, sync::Arc};

use rusqlite::types::{FromSql, FromSqlError, FromSqlResult, ValueRef};
use serde::de::DeserializeOwned;
use serde_json::{Value, value::RawValue};

pub use self::key::Key;
use self::{
    character::Character,
    drawing::Drawing,
    values::{Genre, Language, PageText, Theme, Title},
};
use super::Readable;
use crate::features::prelude::*;

const DEFAULT_LANGUAGE: &str = "en";
const USUAL_STORED_BYTES: usize = 8 * 1024;
/// SQLite overwrites a row in place while its size stays the same, so stored words grow in steps.
const STORED_STEP_BYTES: usize = 128;

/// A value as compact JSON with sorted fields, so it is compared and sent on without being parsed.
#[derive(Clone, Debug, Serialize, Deserialize)]
pub struct Cell(Arc<RawValue>);

impl Cell {
    pub fn new(value: &Value) -> Self {
        Self(serde_json::value::to_raw_value(value).expect("any Value can be written").into())
    }

    pub fn json(&self) -> &str {
        self.0.get()
    }

    pub fn parse<T: DeserializeOwned>(&self) -> Option<T> {
        serde_json::from_str(self.json()).ok()
    }

    /// Whether `key` may hold this, as far as can be told without the story.
    pub fn suits(&self, key: Key) -> bool {
        match key {
            Key::Title => self.is_only::<Title>(),
            Key::Genre => self.is_only::<Genre>(),
            Key::Theme => self.is_only::<Theme>(),
            Key::Language => self.is_only::<Language>(),
            Key::Order => self.parse::<Vec<String>>().is_some(),
            Key::Page(_) => self.parse::<PageText>().is_some(),
            Key::Image(_) => self.is_only::<Uuid>(),
            Key::Character(_) => self.is_only::<Character>(),
            Key::Drawing(_) => {
                self.is_only::<Drawing>()
                    && self.parse().is_some_and(|it| Drawing::has_valid_strokes(&it))
            }
        }
    }

    /// Whether the two mean the same in `key`'s cell. A character's null fields count as absent.
    pub fn same_in(&self, key: Key, other: Option<&Self>) -> bool {
        let meaning = |cell: &Self| cell.parse().map(without_null_fields);
        other.is_some_and(|other| {
            self == other || matches!(key, Key::Character(_)) && meaning(self) == meaning(other)
        })
    }

    /// A `T` and nothing more: an unknown field would be stored without any parent seeing it.
    fn is_only<T: Serialize + DeserializeOwned>(&self) -> bool {
        let known = self.parse::<T>().and_then(|known| serde_json::to_value(known).ok());
        known.zip(self.parse()).is_some_and(|(known, sent)| holds_all(&known, &sent))
    }
}

fn without_null_fields(value: Value) -> Value {
    let Value::Object(fields) = value else { return value };
    let given = fields.into_iter().filter(|(_, field)| !field.is_null());
    given.map(|(name, field)| (name, without_null_fields(field))).collect()
}

fn holds_all(known: &Value, sent: &Value) -> bool {
    match sent {
        Value::Object(fields) => {
            known.is_object() && fields.iter().all(|(name, field)| holds_all(&known[name], field))
        }
        Value::Array(items) => {
            known.is_array()
                && items.iter().enumerate().all(|(at, item)| holds_all(&known[at], item))
        }
        Value::Number(number) => number.as_f64() == known.as_f64(),
        _ => sent == known,
    }
}

impl PartialEq for Cell {
    fn eq(&self, other: &Self) -> bool {
        self.json() == other.json()
    }
}

#[derive(Clone, Debug, Default, PartialEq, Serialize, Deserialize)]
pub struct Cells(pub BTreeMap<Key, Cell>);

impl Cells {
    pub fn get<T: DeserializeOwned>(&self, key: Key) -> Option<T> {
        self.0.get(&key)?.parse()
    }

    pub fn order(&self) -> Vec<Uuid> {
        self.0.get(&Key::Order).map(page_ids).unwrap_or_default()
    }

    pub fn language(&self) -> String {
        self.get(Key::Language).unwrap_or_else(|| DEFAULT_LANGUAGE.into())
    }

    /// The keys that were added, changed or removed.
    pub fn changed_since(&self, before: &Self) -> Vec<Key> {
        let removed = before.0.keys().filter(|key| !self.0.contains_key(key));
        let written = self.0.iter().filter(|(key, cell)| before.0.get(key) != Some(cell));
        written.map(|(key, _)| key).chain(removed).copied().collect()
    }

    pub fn load(db: &Sql, story: &Readable) -> Result<Self> {
        let mut cells: Self = stored_words(db, story)?;
        let drawings = stored_drawings(db, story)?.into_iter();
        cells.0.extend(drawings.map(|(page, drawing)| (Key::Drawing(page), drawing)));
        Ok(cells)
    }

    pub fn store(&self, tx: &Tx, story: &Readable, changed: &[Key]) -> Result<()> {
        let row = (self.words_as_stored(), story.seq());
        tx.run("UPDATE story_cells SET cells = ? WHERE story_seq = ?", row)?;
        for key in changed {
            let Key::Drawing(page) = key else { continue };
            match self.0.get(key) {
                Some(drawing) => tx.run(
                    "INSERT OR REPLACE INTO drawings (story_seq, page_id, drawing) VALUES (?, ?, ?)",
                    (story.seq(), page, drawing.json()),
                ),
                None => tx.run("DELETE FROM drawings WHERE story_seq = ? AND page_id = ?", (story.seq(), page)),
            }?;
        }
        if changed
            .iter()
            .any(|key| !matches!(key, Key::Page(_) | Key::Character(_) | Key::Drawing(_)))
        {
            self.store_cover(tx, story)?;
        }
        Ok(())
    }

    /// A JSON object of all but the drawings. Keys need no escaping, and cells are JSON already.
    fn words_as_stored(&self) -> String {
        let mut json = String::with_capacity(USUAL_STORED_BYTES) + "{";
        let words = self.0.iter().filter(|(key, _)| !matches!(key, Key::Drawing(_)));
        for (at, (key, cell)) in words.enumerate() {
            let opening = if at == 0 { "\"" } else { ",\"" };
            key.spelled(|key| json.extend([opening, key, "\":", cell.json()]));
        }
        json.push('}');
        let spare = json.len().next_multiple_of(STORED_STEP_BYTES) - json.len();
        json + &" ".repeat(spare)
    }

    fn store_cover(&self, tx: &Tx, story: &Readable) -> Result<()> {
        let order = self.order();
        tx.run(
            "UPDATE stories SET title = ?, genre = ?, theme = ?, language = ?, page_count = ?, cover_id = ?
             WHERE seq = ?",
            (
                self.get::<String>(Key::Title).unwrap_or_default(),
                self.get::<Genre>(Key::Genre).unwrap_or_default(),
                self.get::<Theme>(Key::Theme).unwrap_or_default(),
                self.language(),
                order.len() as u32,
                order.iter().find_map(|page| self.get::<Uuid>(Key::Image(*page))),
                story.seq(),
            ),
        )?;
        Ok(())
    }
}

fn stored_words<T: DeserializeOwned>(db: &Sql, story: &Readable) -> Result<T> {
    let Stored(words) =
        db.value("SELECT cells FROM story_cells WHERE story_seq = ?", [story.seq()])?;
    Ok(words)
}

fn stored_drawings<T: DeserializeOwned>(db: &Sql, story: &Readable) -> Result<Vec<(Uuid, T)>> {
    db.all("SELECT page_id, drawing FROM drawings WHERE story_seq = ?", [story.seq()], |row| {
        Ok((row.get(0)?, row.get::<_, Stored<T>>(1)?.0))
    })
}

/// The ids in an `order` cell, passing over whatever else is in it.
pub fn page_ids(order: &Cell) -> Vec<Uuid> {
    order.parse::<Vec<String>>().iter().flatten().flat_map(|id| id.parse()).collect()
}

/// A column that holds JSON.
pub struct Stored<T>(pub T);

impl<T: DeserializeOwned> FromSql for Stored<T> {
    fn column_result(value: ValueRef) -> FromSqlResult<Self> {
        serde_json::from_str(value.as_str()?).map(Self).map_err(FromSqlError::other)
    }
}
