//! Saved words: a child's work that sync could not keep on the page, kept where they can get it back.

use aws_lc_rs::digest::{Digest, SHA256, digest};
use serde_json::Value;

use crate::features::{
    prelude::*,
    stories::{
        OwnStory,
        cells::{Cell, Cells, Key, Stored},
        touch,
    },
};

const MOST_SAVED: u32 = 2000;
const MOST_SAVED_KIB: u32 = 8 * 1024;
/// The whole batch is refused, so its words stay on the tablet.
const FULL: Refusal =
    Refusal::conflict("saved_words_full", "This story has too many saved words. Throw some away.");

/// Those of the values that are a child's own work, and are not saved yet.
pub fn unsaved(
    db: &Sql,
    story: &OwnStory,
    values: &[(String, Cell)],
) -> Result<Vec<(String, Cell)>> {
    let mut unsaved = Vec::new();
    for (key, value) in values.iter().filter(|(key, value)| is_own_work(key, value)) {
        if !is_saved(db, story, key, value)? {
            unsaved.push((key.clone(), value.clone()));
        }
    }
    Ok(unsaved)
}

pub fn is_saved(db: &Sql, story: &OwnStory, key: &str, value: &Cell) -> Result<bool> {
    let saved = "SELECT 1 FROM saved_words WHERE story_seq = ? AND digest = ?";
    db.exists(saved, (story.seq(), fingerprint(key, value).as_ref()))
}

/// The batch that fills the list is still taken, so a refusal has nothing to undo.
pub fn refuse_if_full(app: App, db: &Sql, story: &OwnStory) -> Result<()> {
    let is_full = db.exists(
        "SELECT 1 FROM stories WHERE seq = ? AND (saved_count >= ? OR saved_bytes >= ? * 1024)",
        (story.seq(), app.scaled(MOST_SAVED), app.scaled(MOST_SAVED_KIB)),
    )?;
    if is_full { Err(FULL.into()) } else { Ok(()) }
}

pub fn save(tx: &Tx, story: &OwnStory, key: &str, value: &Cell) -> Result<()> {
    tx.run(
        "INSERT OR IGNORE INTO saved_words (id, story_seq, key, digest, saved_at, value)
         VALUES (?, ?, ?, ?, ?, ?)",
        (
            Uuid::new_v4(),
            story.seq(),
            key,
            fingerprint(key, value).as_ref(),
            tx.now(),
            value.json(),
        ),
    )
    .map(drop)
}

/// Put back is an ordinary edit: saved words leave the list in the step that returns them to a cell.
pub fn drop_put_back(tx: &Tx, story: &OwnStory, cells: &Cells, changed: &[Key]) -> Result<()> {
    for (key, value) in changed.iter().filter_map(|key| cells.0.get_key_value(key)) {
        let fingerprint = fingerprint(&String::from(*key), value);
        tx.run(
            "DELETE FROM saved_words WHERE story_seq = ? AND digest = ?",
            (story.seq(), fingerprint.as_ref()),
        )?;
    }
    Ok(())
}

fn fingerprint(key: &str, value: &Cell) -> Digest {
    digest(&SHA256, [key, value.json()].concat().as_bytes())
}

/// It goes by the key's first word alone, so that a bad id loses no words either.
fn is_own_work(key: &str, value: &Cell) -> bool {
    match (key.split('/').next(), value.parse()) {
        (Some("title" | "page"), Some(Value::String(text))) => !text.trim().is_empty(),
        (Some("char"), Some(Value::Object(fields))) => !fields.is_empty(),
        (Some("drawing"), Some(drawing)) => drawing["items"].get(0).is_some(),
        _ => false,
    }
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SavedWords {
    id: Uuid,
    /// The cell that it was meant for.
    key: String,
    /// As it was sent, which may not be valid for the cell.
    #[schema(value_type = Value)]
    value: Cell,
    saved_at: Time,
}

impl OwnStory {
    /// Newest first.
    pub fn saved_words(&self, db: &Sql) -> Result<Vec<SavedWords>> {
        db.all(
            "SELECT id, key, value, saved_at FROM saved_words WHERE story_seq = ? ORDER BY rowid DESC",
            [self.seq()],
            |row| {
                let (id, key, Stored(value), saved_at) = row.try_into()?;
                Ok(SavedWords { id, key, value, saved_at })
            },
        )
    }
}

pub async fn list(app: App, child: Child, Path(id): Path<Uuid>) -> Result<List<SavedWords>> {
    app.read_long(move |db| OwnStory::of_child(db, child, id)?.saved_words(db))
        .await
        .map(List::from)
}

pub async fn list_for_parent(
    app: App,
    parent: Parent,
    Path(id): Path<Uuid>,
) -> Result<List<SavedWords>> {
    app.read_long(move |db| OwnStory::of_parent(db, parent, id)?.saved_words(db))
        .await
        .map(List::from)
}

pub async fn throw_away(
    app: App,
    child: Child,
    Path((story, saved)): Path<(Uuid, Uuid)>,
) -> Result<NoContent> {
    app.write(move |tx| {
        let seq = OwnStory::of_child(tx, child, story)?.seq();
        if tx.exists("SELECT 1 FROM saved_words WHERE story_seq = ? AND id = ?", (seq, saved))? {
            tx.record(&ThrownAway { story, saved })?;
            touch(tx, child.account(), story)?;
        }
        Ok(NoContent)
    })
    .await
}

#[derive(Serialize, Deserialize)]
pub struct ThrownAway {
    story: Uuid,
    saved: Uuid,
}

impl Lasting for ThrownAway {
    const KIND: &'static str = "saved_words_thrown_away";

    fn apply(&self, tx: &Tx) -> Result<()> {
        tx.run(
            "DELETE FROM saved_words WHERE story_seq = (SELECT seq FROM stories WHERE id = ?) AND id = ?",
            (self.story, self.saved),
        )
        .map(drop)
    }
}
