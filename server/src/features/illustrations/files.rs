//! A picture's files: their signed URLs, serving them, and removing them.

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

/// The URLs need no header and last five to ten minutes. Their paths never change: cache by path.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Picture {
    pub id: Uuid,
    pub url: String,
    pub thumbnail_url: String,
}

impl Picture {
    /// As `Serialize` would, without its search for characters to escape: these texts have none.
    pub fn write_json(&self, json: &mut String) {
        json.extend([r#"{"id":""#, self.id.hyphenated().encode_lower(&mut Uuid::encode_buffer())]);
        json.extend([
            r#"","url":""#,
            &self.url,
            r#"","thumbnailUrl":""#,
            &self.thumbnail_url,
            r#""}"#,
        ]);
    }
}

/// One HMAC and no SQL, since lists call it for every cover.
pub fn picture(app: App, readable: &Readable, id: Uuid) -> Picture {
    let (origin, story) = (&app.settings.public_url, readable.story());
    let pass = app.illustrations.passes.issue(readable.viewer(), story, id, Time::now());
    let [story_text, id_text] = &mut [Uuid::encode_buffer(); 2];
    let folder = &*story.hyphenated().encode_lower(story_text);
    let name = &*id.hyphenated().encode_lower(id_text);
    let link =
        |file| [origin, "/pictures/", folder, "/", name, "/", file, "?pass=", &pass].concat();
    Picture { id, url: link("page.webp"), thumbnail_url: link("thumbnail.webp") }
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
