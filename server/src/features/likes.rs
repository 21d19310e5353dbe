//! Likes, and the one rule of who may like or comment on a story.

use super::{prelude::*, stories::Readable};

const LIKE_NOT_ALLOWED: Refusal =
    Refusal::forbidden("like_not_allowed", "This child cannot like this story.");

pub fn register(r: &mut Registry) {
    r.get("/stories/{id}/reactions", show, "Show a story's likes, and what the child may add");
    r.put("/stories/{id}/like", like, "Like a story");
    r.delete("/stories/{id}/like", unlike, "Take a like back");
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Reactions {
    liked: bool,
    like_count: u32,
    may_like: bool,
    /// False when the reader's parent, or the author's, has switched comments off.
    pub shows_comments: bool,
    pub may_comment: bool,
}

impl Reactions {
    pub fn of(db: &Sql, story: &Readable) -> Result<Self> {
        let (liked, like_count, may_like, shows_comments) = db.one(
            "SELECT EXISTS (SELECT 1 FROM likes WHERE story_id = ?1 AND child_id = ?2), like_count,
               status = 'approved'
                 AND EXISTS (SELECT 1 FROM visible_children WHERE viewer_id = author.id AND id = ?2)
                 AND (EXISTS (SELECT 1 FROM friendships WHERE child_id = ?2 AND friend_id = author.id)
                   OR visibility = 'everyone'
                     AND (SELECT explore FROM operator_settings WHERE id = 1) = 'on'),
               author.comments_on AND reader.comments_on
             FROM stories story
             JOIN children author ON author.id = story.child_id
             JOIN children reader ON reader.id = ?2
             WHERE story.id = ?1",
            [story.story(), story.viewer()],
            |row| row.try_into(),
        )?;
        let may_comment = may_like && shows_comments;
        Ok(Self { liked, like_count, may_like, shows_comments, may_comment })
    }
}

async fn show(app: App, child: Child, Path(id): Path<Uuid>) -> Result<Json<Reactions>> {
    app.read(|db| Reactions::of(db, &Readable::check(db, child.id(), id)?)).map(Json)
}

async fn like(app: App, child: Child, Path(id): Path<Uuid>) -> Result<Json<Reactions>> {
    app.write(move |tx| {
        let story = Readable::check(tx, child.id(), id)?;
        Reactions::of(tx, &story)?.may_like.then_some(()).ok_or(LIKE_NOT_ALLOWED)?;
        tx.run(
            "INSERT OR IGNORE INTO likes (story_id, child_id, created_at) VALUES (?, ?, ?)",
            (id, child.id(), tx.now()),
        )?;
        Reactions::of(tx, &story).map(Json)
    })
    .await
}

async fn unlike(app: App, child: Child, Path(id): Path<Uuid>) -> Result<Json<Reactions>> {
    app.write(move |tx| {
        let story = Readable::check(tx, child.id(), id)?;
        tx.run("DELETE FROM likes WHERE story_id = ? AND child_id = ?", [id, child.id()])?;
        Reactions::of(tx, &story).map(Json)
    })
    .await
}
