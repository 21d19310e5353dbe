//! Comments, as children write, read and remove them. The parents' part is in `review`.

mod review;

pub use review::waiting_for_parent;

use super::{
    likes::Reactions,
    notices,
    prelude::*,
    reports::{ReportTarget, id_is_taken},
    stories::{Person, Readable},
};
use crate::base::filter::Profile;

const PAGE: usize = 50;
const COMMENTS: Limit = Limit::new("comments", 500, DAY);

const COMMENT_BLOCKED: Refusal =
    Refusal::invalid("comment_blocked", "Please keep comments kind and private.").field("text");
const COMMENT_NOT_ALLOWED: Refusal =
    Refusal::forbidden("comment_not_allowed", "This child cannot comment on this story.");
const ID_TAKEN: Refusal = Refusal::conflict("id_taken", "Something else has this id.").field("id");

pub fn register(r: &mut Registry) {
    r.get("/stories/{id}/comments", list, "List a story's comments, newest first");
    r.post("/stories/{id}/comments", write, "Write a comment; it goes to the child's parent");
    r.delete("/comments/{id}", remove_as_child, "Remove one's own comment, or any on one's story");
    r.replay::<Removed>();
    review::register(r);
}

wire_text!(CommentText, 1..=200);
wire_enum!(CommentStatus { Pending, Visible, Removed });
wire_enum!(
    /// Whose parent decides next.
    NextParent { Writer, Owner }
);

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct Comment {
    id: Uuid,
    text: String,
    status: CommentStatus,
    created_at: Time,
    next_parent: Option<NextParent>,
    writer: Person,
    may_remove: bool,
}

impl Comment {
    /// From a row of `comments_in_full`. With no `reader`, it is for a parent.
    fn from_view(row: &Row, reader: Option<Child>) -> rusqlite::Result<Self> {
        let (id, text, status, created_at) = row.try_into()?;
        let (waits_for, writers_account): (Option<Uuid>, Uuid) = (row.get(4)?, row.get(5)?);
        let whose = |it| if it == writers_account { NextParent::Writer } else { NextParent::Owner };
        let writer = Person::from_row(row, 6)?;
        let removers = [writer.id, row.get(10)?];
        let may_remove = reader.is_none_or(|reader| removers.contains(&reader.id()));
        Ok(Self {
            id,
            text,
            status,
            created_at,
            next_parent: waits_for.map(whose),
            writer,
            may_remove,
        })
    }

    fn place(&self) -> Cursor {
        Cursor { at: self.created_at, id: self.id }
    }
}

async fn list(
    app: App,
    child: Child,
    Path(id): Path<Uuid>,
    Query(paging): Query<Paging>,
) -> Result<List<Comment>> {
    let after = paging.cursor.unwrap_or(Cursor::NEWEST);
    let comments = app.read(|db| {
        if !Reactions::of(db, &Readable::check(db, child.id(), id)?)?.shows_comments {
            return Ok(Vec::new());
        }
        db.all(
            "SELECT * FROM readable_comments
             WHERE reader_id = ? AND story_id = ? AND (created_at, id) < (?, ?)
             ORDER BY created_at DESC, id DESC LIMIT ?",
            (child.id(), id, after.at, after.id, PAGE as u32 + 1),
            |row| Comment::from_view(row, Some(child)),
        )
    })?;
    Ok(List::page(comments, PAGE, Comment::place))
}

#[derive(Deserialize, ToSchema)]
struct NewComment {
    id: Uuid,
    text: CommentText,
}

async fn write(
    app: App,
    child: Child,
    Path(id): Path<Uuid>,
    Json(new): Json<NewComment>,
) -> Result<Json<Comment>> {
    app.limit(&COMMENTS, child.id())?;
    let is_blocked = app.filter.blocks(&new.text, Profile::Comment);
    app.write(move |tx| {
        let story = Readable::check(tx, child.id(), id)?;
        if !id_is_taken(tx, ReportTarget::Comment, new.id)? {
            Reactions::of(tx, &story)?.may_comment.then_some(()).ok_or(COMMENT_NOT_ALLOWED)?;
            (!is_blocked).then_some(()).ok_or(COMMENT_BLOCKED)?;
            tx.run(
                "INSERT INTO comments (id, story_id, child_id, owner_id, text, status, waits_for, created_at)
                 VALUES (?, ?, ?, ?, ?, 'pending', ?, ?)",
                (new.id, id, child.id(), story.author(), new.text, child.account(), tx.now()),
            )?;
            notices::tell_parent(tx, child.account(), Event::CommentPending, new.id)?;
        }
        let own = tx.maybe(
            "SELECT * FROM comments_in_full WHERE id = ? AND writer_id = ? AND story_id = ?",
            [new.id, child.id(), id],
            |row| Comment::from_view(row, Some(child)),
        )?;
        Ok(Json(own.ok_or(ID_TAKEN)?))
    })
    .await
}

#[derive(Serialize, Deserialize)]
struct Removed(Uuid);

impl Lasting for Removed {
    const KIND: &str = "comment_removed";

    fn apply(&self, tx: &Tx) -> Result<()> {
        let erase =
            "UPDATE comments SET status = 'removed', text = '', waits_for = NULL WHERE id = ?";
        tx.run(erase, [self.0]).map(drop)
    }
}

async fn remove_as_child(app: App, child: Child, Path(id): Path<Uuid>) -> Result<NoContent> {
    app.write(move |tx| {
        let status: CommentStatus = tx.value(
            "SELECT status FROM comments
             WHERE id = ?1 AND (child_id = ?2 OR (owner_id = ?2 AND status <> 'pending'))",
            [id, child.id()],
        )?;
        if status != CommentStatus::Removed {
            tx.record(&Removed(id))?;
            tell_both_families(tx, id)?;
        }
        Ok(NoContent)
    })
    .await
}

fn tell_both_families(tx: &Tx, comment: Uuid) -> Result<()> {
    let (writers, owners, story) = tx.one(
        "SELECT writer_account_id, owner_account_id, story_id FROM comments_in_full WHERE id = ?",
        [comment],
        |row| row.try_into(),
    )?;
    [writers, owners].into_iter().for_each(|it| tx.publish(it, Event::SharingChanged, story));
    Ok(())
}
