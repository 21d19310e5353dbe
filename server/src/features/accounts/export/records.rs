//! What the export holds, as it is read from the database and written as JSON.

use serde_json::{Map, Value};

use crate::features::{
    accounts::profile::Account,
    children::{self, ChildProfile},
    prelude::*,
    premium::Subscription,
    stories::{Content, OwnStory, StoryStatus, Visibility},
};

#[derive(Serialize)]
pub struct Family {
    account: Account,
    subscription: Subscription,
    devices: Vec<Value>,
    reports: Vec<Value>,
    pub children: Vec<ChildRecord>,
}

#[derive(Serialize)]
pub struct ChildRecord {
    #[serde(flatten)]
    pub profile: ChildProfile,
    pub stories: Vec<StoryEntry>,
    friends: Vec<Value>,
    likes: Vec<Value>,
    comments: Vec<Value>,
    blocks: Vec<Value>,
}

#[derive(Serialize)]
pub struct StoryEntry {
    pub id: Uuid,
    pub title: String,
    pub folder: String,
}

impl Family {
    pub fn load(db: &Sql, parent: Parent) -> Result<Self> {
        let children = children::of_family(db, parent.device())?.into_iter();
        let records = |sql| db.all(sql, [parent.account()], as_object);
        Ok(Self {
            account: Account::of(db, parent)?,
            subscription: Subscription::of(db, parent.account())?,
            devices: records(
                "SELECT name, seen_at AS seenAt FROM sessions CROSS JOIN devices ON session_id = id
                 WHERE account_id = ?",
            )?,
            reports: records(
                "SELECT reason, created_at AS createdAt FROM reports WHERE account_id = ?",
            )?,
            children: children
                .map(|profile| ChildRecord::load(db, profile))
                .collect::<Result<_>>()?,
        })
    }
}

impl ChildRecord {
    fn load(db: &Sql, profile: ChildProfile) -> Result<Self> {
        let records = |sql| db.all(sql, [profile.id], as_object);
        let titles: Vec<(Uuid, String)> = db.all(
            "SELECT id, title FROM stories WHERE child_id = ? ORDER BY created_at",
            [profile.id],
            |row| row.try_into(),
        )?;
        let stories = (1..).zip(titles).map(|(number, (id, title))| {
            let folder =
                format!("stories by {}/{number:02} {}", &*profile.handle, file_name(&title));
            StoryEntry { id, title, folder: folder.trim_end().into() }
        });
        Ok(Self {
            stories: stories.collect(),
            friends: records(
                "SELECT nickname, since FROM friendships CROSS JOIN children ON id = friend_id WHERE child_id = ?",
            )?,
            likes: records(
                "SELECT story_id AS storyId, created_at AS createdAt FROM likes WHERE child_id = ?",
            )?,
            comments: records(
                "SELECT story_id AS storyId, text, status, created_at AS createdAt FROM comments WHERE child_id = ?",
            )?,
            blocks: records(
                "SELECT blocked_id AS childId, created_at AS createdAt FROM blocks WHERE child_id = ?",
            )?,
            profile,
        })
    }
}

#[derive(Serialize)]
#[serde(rename_all = "camelCase")]
pub struct StoryRecord {
    #[serde(flatten)]
    pub content: Content,
    status: StoryStatus,
    visibility: Visibility,
    decline_note: Option<String>,
    updated_at: Time,
    saved_words: Value,
    illustrations: Vec<Value>,
    /// Every picture that has a file, on a page or not.
    #[serde(skip)]
    pub pictures: Vec<Uuid>,
}

impl StoryRecord {
    pub fn load(db: &Sql, parent: Parent, id: Uuid) -> Result<Self> {
        let story = OwnStory::of_parent(db, parent, id)?;
        Ok(Self {
            content: Content::load(db, &story.readable)?,
            saved_words: serde_json::to_value(story.saved_words(db)?)?,
            illustrations: db.all(
                "SELECT id, style, status, sent AS prompt, created_at AS createdAt FROM illustrations WHERE story_id = ?",
                [id],
                as_object,
            )?,
            pictures: db.column("SELECT id FROM illustrations WHERE story_id = ? AND status = 'ready'", [id])?,
            status: story.status,
            visibility: story.visibility,
            decline_note: story.decline_note,
            updated_at: story.updated_at,
        })
    }
}

/// A row by its column names. In these queries every blob is an id, and every number a time.
fn as_object(row: &Row) -> rusqlite::Result<Value> {
    use rusqlite::types::ValueRef::{Blob, Integer};
    let field = |(column, name): (usize, &str)| {
        let text = match row.get_ref(column)? {
            Blob(_) => Some(row.get::<_, Uuid>(column)?.to_string()),
            Integer(millis) => Some(Time::from_millis(millis).to_string()),
            _ => row.get(column)?,
        };
        Ok((name.to_owned(), text.into()))
    };
    row.as_ref()
        .column_names()
        .into_iter()
        .enumerate()
        .map(field)
        .collect::<Result<Map<_, _>, _>>()
        .map(Value::Object)
}

/// A title's letters and digits, which every file system accepts.
fn file_name(title: &str) -> String {
    one_line(&title.replace(|letter: char| !letter.is_alphanumeric(), " "))
}
