//! The record of each picture: the child's look at one, discarding it, and the parent's list.

use super::{PictureFailure, PictureSource, PictureStatus, RemovePicture, picture};
use crate::{
    features::{
        prelude::*,
        stories::{self, Content, OwnStory, Readable},
    },
    outside::images::PictureStyle,
};

const PAGE_SIZE: usize = 20;
const IN_USE: Refusal = Refusal::conflict("picture_in_use", "Take the picture off its page first.");

pub fn register(r: &mut Registry) {
    r.get("/illustrations/{id}", get, "How a picture is coming along");
    r.delete("/illustrations/{id}", discard, "Discard a picture. Its slot stays used");
    r.get("/stories/{id}/illustrations", list, "Every picture asked for, and the words sent");
    r.replay::<Discarded>();
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Illustration {
    id: Uuid,
    page_id: Uuid,
    style: PictureStyle,
    status: PictureStatus,
    failure: Option<PictureFailure>,
    source: Option<PictureSource>,
    /// Exactly what the engine was told. Null if the word list stopped it, and nothing was sent.
    sent: Option<String>,
    created_at: Time,
    url: Option<String>,
    thumbnail_url: Option<String>,
}

impl Illustration {
    pub fn load(app: App, db: &Sql, story: &Readable, id: Uuid) -> Result<Self> {
        let (page_id, style, status, failure, source, sent, created_at) = db.one(
            "SELECT page_id, style, status, failure, source, sent, created_at
             FROM illustrations WHERE id = ? AND story_id = ?",
            (id, story.story()),
            |row| row.try_into(),
        )?;
        let links = (status == PictureStatus::Ready).then(|| picture(app, story, id));
        let (url, thumbnail_url) = links.map(|it| (it.url, it.thumbnail_url)).unzip();
        Ok(Self {
            id,
            page_id,
            style,
            status,
            failure,
            source,
            sent,
            created_at,
            url,
            thumbnail_url,
        })
    }
}

fn story_of(db: &Sql, child: Child, picture: Uuid) -> Result<Readable> {
    let story = db.value("SELECT story_id FROM illustrations WHERE id = ?", [picture])?;
    Ok(OwnStory::of_child(db, child, story)?.readable)
}

async fn get(app: App, child: Child, Path(id): Path<Uuid>) -> Result<Json<Illustration>> {
    app.read(|db| Illustration::load(app, db, &story_of(db, child, id)?, id)).map(Json)
}

fn is_on_a_page(db: &Sql, story: &Readable, picture: Uuid) -> Result<bool> {
    Ok(Content::load(db, story)?.pages.iter().any(|page| page.image == Some(picture)))
}

async fn discard(app: App, child: Child, Path(id): Path<Uuid>) -> Result<NoContent> {
    app.write(move |tx| {
        let story = story_of(tx, child, id)?;
        if is_on_a_page(tx, &story, id)? {
            return Err(IN_USE.into());
        }
        if tx.exists("SELECT 1 FROM illustrations WHERE id = ? AND status = 'ready'", [id])? {
            tx.record(&Discarded { child: child.id(), story: story.story(), id })?;
        }
        Ok(NoContent)
    })
    .await
}

#[derive(Serialize, Deserialize)]
struct Discarded {
    child: Uuid,
    story: Uuid,
    id: Uuid,
}

impl Lasting for Discarded {
    const KIND: &str = "picture_discarded";

    fn apply(&self, tx: &Tx) -> Result<()> {
        let Self { child, story, id } = *self;
        let Some(readable) = if_found(Readable::check(tx, child, story))? else { return Ok(()) };
        // A restore can put it back on its page, and a story must stay whole.
        if is_on_a_page(tx, &readable, id)? {
            return Ok(());
        }
        tx.run("UPDATE illustrations SET status = 'discarded', undecided = 0 WHERE id = ?", [id])?;
        tx.enqueue(&RemovePicture { story, id })?;
        stories::touch(tx, readable.author_account(), story)
    }
}

async fn list(
    app: App,
    parent: Parent,
    Path(story): Path<Uuid>,
    Query(Paging { cursor }): Query<Paging>,
) -> Result<List<Illustration>> {
    let before = cursor.unwrap_or(Cursor::NEWEST);
    app.read(|db| {
        let readable = OwnStory::of_parent(db, parent, story)?.readable;
        let ids = db.column(
            "SELECT id FROM illustrations WHERE story_id = ? AND (created_at, id) < (?, ?)
             ORDER BY created_at DESC, id DESC LIMIT ?",
            (story, before.at, before.id, PAGE_SIZE as u32 + 1),
        )?;
        let items = ids.into_iter().map(|id| Illustration::load(app, db, &readable, id));
        let place = |it: &Illustration| Cursor { at: it.created_at, id: it.id };
        Ok(List::page(items.collect::<Result<_>>()?, PAGE_SIZE, place))
    })
}
