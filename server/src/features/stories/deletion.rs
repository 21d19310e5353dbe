//! Deleting a story. Its pages, pictures, likes and comments follow by their foreign keys.

use super::{OwnStory, StoryStatus, free_plan};
use crate::features::prelude::*;

const STORY_WAITING: Refusal =
    Refusal::conflict("story_waiting", "A story that waits for a parent must be taken back first.");

pub fn register(r: &mut Registry) {
    r.delete("/stories/{id}", delete_own, "Delete one's own draft or approved story");
    r.delete("/parent/stories/{id}", delete_childs, "Delete a child's story");
    r.replay::<StoryDeleted>();
}

async fn delete_own(app: App, child: Child, Path(id): Path<Uuid>) -> Result<NoContent> {
    app.write(move |tx| {
        if tx.was_deleted(id, child.id())? {
            return Ok(NoContent);
        }
        if OwnStory::of_child(tx, child, id)?.status == StoryStatus::Pending {
            return Err(STORY_WAITING.into());
        }
        tx.record(&StoryDeleted { story: id, child: child.id(), account: child.account() })?;
        Ok(NoContent)
    })
    .await
}

async fn delete_childs(app: App, parent: Parent, Path(id): Path<Uuid>) -> Result<NoContent> {
    app.write(move |tx| {
        let child = OwnStory::of_parent(tx, parent, id)?.readable.author();
        tx.record(&StoryDeleted { story: id, child, account: parent.account() })?;
        Ok(NoContent)
    })
    .await
}

#[derive(Serialize, Deserialize)]
struct StoryDeleted {
    story: Uuid,
    child: Uuid,
    account: Uuid,
}

impl Lasting for StoryDeleted {
    const KIND: &'static str = "story_deleted";

    fn apply(&self, tx: &Tx) -> Result<()> {
        tx.run("DELETE FROM stories WHERE id = ? AND child_id = ?", [self.story, self.child])?;
        tx.leave_tombstone(self.story, self.child)?;
        tx.publish(self.account, Event::StoryChanged, self.story);
        free_plan::pass_on_free_place(tx, self.account, self.child)
    }
}
