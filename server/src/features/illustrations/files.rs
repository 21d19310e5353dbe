//! A picture's files: serving them, and removing them.

use axum::http::header::{CACHE_CONTROL, CONTENT_TYPE};

use crate::{
    features::{prelude::*, stories::Readable},
    outside::picture_store::Rendition,
};

pub fn register(r: &mut Registry) {
    let page = |app, ids, pass| serve(app, ids, pass, Rendition::Page);
    let thumbnail = |app, ids, pass| serve(app, ids, pass, Rendition::Thumbnail);
    r.get("/pictures/{storyId}/{id}/page.webp", page, "A picture at page size")
        .produces(200, "image/webp");
    r.get("/pictures/{storyId}/{id}/thumbnail.webp", thumbnail, "A picture's thumbnail")
        .produces(200, "image/webp");
    r.job(remove);
}

#[derive(Deserialize, ToSchema)]
struct PicturePass {
    pass: Option<String>,
}

/// A pass only says who is looking. Whether they still may is asked afresh every time.
async fn serve(
    app: App,
    Path((story, id)): Path<(Uuid, Uuid)>,
    Query(query): Query<PicturePass>,
    which: Rendition,
) -> Result<Response> {
    let pass = query.pass.unwrap_or_default();
    let viewer = app.illustrations.passes.holder(&pass, story, id, Time::now()).ok_or(NOT_FOUND)?;
    app.read(|db| {
        Readable::check(db, viewer, story)?;
        // Only the author sees a picture that is on no page.
        db.value::<bool>(
            "SELECT 1 FROM illustrations picture JOIN stories story ON story.id = picture.story_id
             WHERE picture.id = ? AND picture.status = 'ready' AND (story.child_id = ?
               OR (SELECT instr(cells, ?) FROM story_cells WHERE story_seq = story.seq))",
            (id, viewer, id.to_string()),
        )
    })?;
    let webp = app.outside.pictures.get(story, id, which).await?.ok_or(NOT_FOUND)?;
    let headers =
        [(CONTENT_TYPE, "image/webp"), (CACHE_CONTROL, "private, max-age=300, immutable")];
    Ok((headers, webp).into_response())
}

/// The `remove_picture_files` trigger writes this job too.
#[derive(Serialize, Deserialize)]
pub struct RemovePicture {
    pub story: Uuid,
    pub id: Uuid,
}

impl Job for RemovePicture {
    const KIND: &'static str = "remove_picture";
}

async fn remove(app: App, RemovePicture { story, id }: RemovePicture) -> Result<()> {
    Ok(app.outside.pictures.remove(story, id).await?)
}
