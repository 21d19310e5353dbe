//! The parents' side of comments. The writer's parent always decides; then the story owner's,
//! unless they have said yes to the writer as a person.

use super::{Comment, CommentStatus, PAGE, Removed, tell_both_families};
use crate::features::{
    friends::{self, ParentDecision},
    likes::Reactions,
    notices,
    prelude::*,
    stories::{Decision, Person, Readable},
};

const CANNOT_APPROVE: Refusal = Refusal::conflict(
    "comment_not_allowed",
    "The comment was removed, or its writer can no longer comment on this story.",
);

pub fn register(r: &mut Registry) {
    r.get("/parent/comments", waiting, "List the comments that wait for the parent, oldest first");
    r.get(
        "/parent/children/{id}/comments",
        of_child,
        "List comments by a child and on their stories",
    );
    r.post("/comments/{id}/decision", decide_one, "Approve, decline or remove, as either parent");
    r.post("/parent/comment-decisions", decide_many, "Decide on several comments at once");
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct FamilyComment {
    #[serde(flatten)]
    comment: Comment,
    owner: Person,
    story_id: Uuid,
    /// Null when the parent's child can no longer read the story.
    story_title: Option<String>,
    /// It waits for this parent, and its writer may still comment there.
    may_approve: bool,
}

/// A row of `comments_in_full`, before it is cut down to what one parent may know.
struct Stored {
    comment: Comment,
    owner: Person,
    story: Uuid,
    title: String,
    waits_for: Option<Uuid>,
    owners_account: Uuid,
}

impl Stored {
    fn from_view(row: &Row) -> rusqlite::Result<Self> {
        Ok(Self {
            comment: Comment::from_view(row, None)?,
            waits_for: row.get(4)?,
            owner: Person::from_row(row, 10)?,
            story: row.get(14)?,
            title: row.get(15)?,
            owners_account: row.get(16)?,
        })
    }

    /// None once the writer cannot read the story.
    fn writers_rights(&self, db: &Sql) -> Result<Option<Reactions>> {
        let story = if_found(Readable::check(db, self.comment.writer.id, self.story))?;
        story.map(|story| Reactions::of(db, &story)).transpose()
    }

    fn shown_to(self, db: &Sql, parent: Parent) -> Result<FamilyComment> {
        let rights = self.writers_rights(db)?;
        let may_read = rights.is_some() || self.owners_account == parent.account();
        Ok(FamilyComment {
            may_approve: self.waits_for == Some(parent.account())
                && rights.is_some_and(|it| it.may_comment),
            story_title: may_read.then_some(self.title),
            story_id: self.story,
            comment: self.comment,
            owner: self.owner,
        })
    }
}

fn page_for(db: &Sql, parent: Parent, rows: Vec<Stored>) -> Result<List<FamilyComment>> {
    let shown = rows.into_iter().map(|row| row.shown_to(db, parent)).collect::<Result<_>>()?;
    Ok(List::page(shown, PAGE, |it: &FamilyComment| it.comment.place()))
}

pub fn waiting_for_parent(db: &Sql, account: Uuid) -> Result<u32> {
    db.value("SELECT count(*) FROM comments WHERE waits_for = ?", [account])
}

async fn waiting(
    app: App,
    parent: Parent,
    Query(paging): Query<Paging>,
) -> Result<List<FamilyComment>> {
    let after = paging.cursor.unwrap_or(Cursor::OLDEST);
    app.read(|db| {
        let rows = db.all(
            "SELECT * FROM comments_in_full WHERE waits_for = ? AND (created_at, id) > (?, ?)
             ORDER BY created_at, id LIMIT ?",
            (parent.account(), after.at, after.id, PAGE as u32 + 1),
            Stored::from_view,
        )?;
        page_for(db, parent, rows)
    })
}

async fn of_child(
    app: App,
    parent: Parent,
    Path(id): Path<Uuid>,
    Query(paging): Query<Paging>,
) -> Result<List<FamilyComment>> {
    let after = paging.cursor.unwrap_or(Cursor::NEWEST);
    app.read(|db| {
        let rows = db.all(
            "SELECT * FROM comments_in_full
             WHERE writer_id = ?1 AND (created_at, id) < (?2, ?3) AND status <> 'removed'
             UNION ALL
             SELECT * FROM comments_in_full
             WHERE owner_id = ?1 AND (created_at, id) < (?2, ?3) AND writer_id <> ?1 AND NOT hidden
               AND (status = 'visible' OR waits_for = owner_account_id)
             ORDER BY created_at DESC, id DESC LIMIT ?4",
            (parent.child(db, id)?.id(), after.at, after.id, PAGE as u32 + 1),
            Stored::from_view,
        )?;
        page_for(db, parent, rows)
    })
}

fn decide(tx: &Tx, parent: Parent, id: Uuid, decision: Decision) -> Result<()> {
    // The owner's parent learns of a comment only once the writer's parent has approved it.
    let stored = tx.one(
        "SELECT * FROM comments_in_full WHERE id = ?1
           AND (writer_account_id = ?2 OR (owner_account_id = ?2 AND coalesce(waits_for, ?2) = ?2))",
        [id, parent.account()],
        Stored::from_view,
    )?;
    match (decision, stored.comment.status) {
        (Decision::Decline, CommentStatus::Removed) => return Ok(()),
        (Decision::Decline, _) => tx.record(&Removed(id))?,
        (Decision::Approve, CommentStatus::Removed) => return Err(CANNOT_APPROVE.into()),
        (Decision::Approve, _) if stored.waits_for != Some(parent.account()) => return Ok(()),
        (Decision::Approve, _) => approve(tx, parent, &stored)?,
    }
    tell_both_families(tx, id)
}

fn approve(tx: &Tx, parent: Parent, stored: &Stored) -> Result<()> {
    let Stored { comment, owner, owners_account, .. } = stored;
    stored.writers_rights(tx)?.filter(|rights| rights.may_comment).ok_or(CANNOT_APPROVE)?;
    if *owners_account == parent.account()
        || friends::parent_said_yes(tx, owner.id, comment.writer.id)?
    {
        let show = "UPDATE comments SET status = 'visible', waits_for = NULL WHERE id = ?";
        return tx.run(show, [comment.id]).map(drop);
    }
    tx.run("UPDATE comments SET waits_for = ? WHERE id = ?", [*owners_account, comment.id])?;
    notices::tell_parent(tx, *owners_account, Event::CommentPending, comment.id)
}

async fn decide_one(
    app: App,
    parent: Parent,
    Path(id): Path<Uuid>,
    Json(body): Json<ParentDecision>,
) -> Result<NoContent> {
    app.write(move |tx| decide(tx, parent, id, body.decision).and(Ok(NoContent))).await
}

#[derive(Deserialize, ToSchema)]
struct CommentDecisions {
    #[serde(deserialize_with = "at_most::<_, _, 200>")]
    #[schema(max_items = 200)]
    ids: Vec<Uuid>,
    decision: Decision,
}

#[derive(Serialize, ToSchema)]
struct DecidedComments {
    /// Those that are gone, or can no longer be approved. The others are decided.
    skipped: Vec<Uuid>,
}

async fn decide_many(
    app: App,
    parent: Parent,
    Json(batch): Json<CommentDecisions>,
) -> Result<Json<DecidedComments>> {
    app.write(move |tx| {
        let mut skipped = Vec::new();
        for id in batch.ids {
            match decide(tx, parent, id, batch.decision) {
                Err(Error::Refused(_)) => skipped.push(id),
                decided => decided?,
            }
        }
        Ok(Json(DecidedComments { skipped }))
    })
    .await
}
