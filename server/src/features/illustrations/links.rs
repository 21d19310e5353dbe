//! A picture's signed URLs. Making them takes no SQL, since lists do it for every cover.

use crate::features::{
    prelude::*,
    stories::{Readable, Sight},
};

/// The URLs need no header and last five to ten minutes. Their paths never change: cache by path.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Picture {
    pub id: Uuid,
    pub url: String,
    pub thumbnail_url: String,
}

pub fn picture(app: App, readable: &Readable, id: Uuid) -> Picture {
    with_links(app, readable.sight(), id, Time::now(), |_, page, thumbnail| Picture {
        id,
        url: page.concat(),
        thumbnail_url: thumbnail.concat(),
    })
}

/// A `Picture` as JSON, with no search for characters to escape: its texts have none.
pub fn write_picture(app: App, sight: Sight, id: Uuid, now: Time, json: &mut String) {
    with_links(app, sight, id, now, |id, page, thumbnail| {
        json.extend([r#"{"id":""#, id, r#"","url":""#]);
        json.extend(page);
        json.push_str(r#"","thumbnailUrl":""#);
        json.extend(thumbnail);
        json.push_str(r#""}"#);
    });
}

/// Lends the picture's id as text, and the pieces of its page-size and thumbnail URLs.
fn with_links<T>(
    app: App,
    sight: Sight,
    id: Uuid,
    now: Time,
    join: impl FnOnce(&str, [&str; 7], [&str; 7]) -> T,
) -> T {
    let pass = app.illustrations.passes.issue(sight.viewer(), sight.story(), id, now);
    let [story_text, id_text] = &mut [Uuid::encode_buffer(); 2];
    let folder = &*sight.story().hyphenated().encode_lower(story_text);
    let name = &*id.hyphenated().encode_lower(id_text);
    let link = |file| [&app.settings.public_url, "/pictures/", folder, "/", name, file, &pass];
    join(name, link("/page.webp?pass="), link("/thumbnail.webp?pass="))
}
