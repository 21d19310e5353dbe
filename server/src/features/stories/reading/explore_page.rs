//! A page of Explore. It is the busiest list, so it is pasted together from JSON that was written
//! at approval: reading each card's fields and serialising them is twice the work.

use super::cards::{CardFace, StoryCard};
use crate::{
    base::list::WrittenList,
    features::{
        illustrations,
        prelude::*,
        stories::{Genre, Sight},
    },
};

const PAGE: usize = 20;

/// Call when a story is approved, and with no `story` when its author's name or avatar changes.
pub fn store_faces(tx: &Tx, author: Uuid, story: Option<Uuid>) -> Result<()> {
    let faces = tx.all(
        "SELECT * FROM story_cards
         WHERE viewer_id = ?1 AND child_id = ?1 AND status = 'approved' AND id = coalesce(?2, id)",
        (author, story),
        CardFace::from_view,
    )?;
    for face in faces {
        let row = (serde_json::to_string(&face)?, face.id);
        tx.run("UPDATE stories SET face = ? WHERE id = ?", row)?;
    }
    Ok(())
}

/// Newest first.
pub fn shared_with_everyone(
    app: App,
    db: &Sql,
    viewer: Child,
    genre: Option<Genre>,
    after: Option<Cursor>,
) -> Result<WrittenList<StoryCard>> {
    let sql = if genre.is_some() {
        "SELECT id, approved_at, like_count, cover_id, face
         FROM readable_stories
         WHERE viewer_id = ? AND status = 'approved' AND visibility = 'everyone' AND genre = ?
           AND (approved_at, id) < (?, ?) AND NOT hidden AND NOT held
         ORDER BY approved_at DESC, id DESC LIMIT ?"
    } else {
        "SELECT id, approved_at, like_count, cover_id, face
         FROM readable_stories
         WHERE viewer_id = ? AND status = 'approved' AND visibility = 'everyone' AND ? IS NULL
           AND (approved_at, id) < (?, ?) AND NOT hidden AND NOT held
         ORDER BY approved_at DESC, id DESC LIMIT ?"
    };
    let after = after.unwrap_or(Cursor::NEWEST);
    let (mut page, now) = (WrittenList::of_size(PAGE), Time::now());
    db.all(sql, (viewer.id(), genre, after.at, after.id, PAGE as u32 + 1), |row| {
        let story = Sight::from_view(viewer, row)?;
        let place = Cursor { at: row.get(1)?, id: story.story() };
        page.next_item(place).map_or(Ok(()), |json| write_card(app, story, row, now, json))
    })?;
    Ok(page)
}

fn write_card(
    app: App,
    story: Sight,
    row: &Row,
    now: Time,
    json: &mut String,
) -> rusqlite::Result<()> {
    json.extend([r#"{"likeCount":"#, &row.get::<_, u32>(2)?.to_string(), r#","cover":"#]);
    match row.get(3)? {
        Some(cover) => illustrations::write_picture(app, story, cover, now, json),
        None => json.push_str("null"),
    }
    json.extend([",", row.get_ref(4)?.as_str()?.trim_start_matches('{')]);
    Ok(())
}
