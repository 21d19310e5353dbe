//! Blocks. One covers the other family, both ways; between siblings, just those two.

use super::{account_of, part};
use crate::features::{prelude::*, stories::Person};

const BLOCKS: Limit = Limit::new("blocks", 200, DAY);
const OWN_PROFILE: Refusal =
    Refusal::invalid("own_profile", "A child cannot block themself.").field("childId");
const PARENTS_BLOCK: Refusal =
    Refusal::forbidden("parents_block", "Only the parent can lift a block that they made.");

pub fn register(r: &mut Registry) {
    r.get("/blocks", own_blocks, "List whom the child has blocked");
    r.post("/blocks", block_as_child, "Block a child and their family");
    r.delete("/blocks/{id}", unblock_as_child, "Lift a block that the child made");
    r.get("/parent/children/{id}/blocks", childs_blocks, "List a child's blocks for their parent");
    r.post("/parent/children/{id}/blocks", block_as_parent, "Block someone on a child's behalf");
    r.delete(
        "/parent/children/{id}/blocks/{blockId}",
        unblock_as_parent,
        "Lift one of a child's blocks",
    );
    r.replay::<Blocked>();
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct Block {
    id: Uuid,
    /// The child cannot lift it: the parent made it, or a sibling whose profile is deleted.
    by_parent: bool,
    created_at: Time,
    /// As they were when blocked. Null if that profile is deleted, or was already out of sight.
    blocked: Option<Person>,
}

fn blocks_of(db: &Sql, child: Child) -> Result<Vec<Block>> {
    db.all(
        "SELECT id, by_parent OR child_id IS NULL, created_at, blocked_id, nickname, avatar_color, avatar_kind
         FROM blocks WHERE account_id = ?1 AND coalesce(child_id, ?2) = ?2 ORDER BY created_at DESC",
        [child.account(), child.id()],
        |row| {
            let blocked = row.get::<_, Option<String>>(4)?.map(|_| Person::from_row(row, 3));
            let (id, by_parent, created_at) = row.try_into()?;
            Ok(Block { id, by_parent, created_at, blocked: blocked.transpose()? })
        },
    )
}

async fn own_blocks(app: App, child: Child) -> Result<List<Block>> {
    app.read(|db| blocks_of(db, child)).map(List::from)
}

async fn childs_blocks(app: App, parent: Parent, Path(id): Path<Uuid>) -> Result<List<Block>> {
    app.read(|db| blocks_of(db, parent.child(db, id)?)).map(List::from)
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct NewBlock {
    child_id: Uuid,
}

#[derive(Serialize, Deserialize)]
struct Blocked {
    /// Each side as (child, account), the blocking one first.
    sides: [(Uuid, Uuid); 2],
    by_parent: bool,
}

impl Lasting for Blocked {
    const KIND: &str = "blocked";

    fn apply(&self, tx: &Tx) -> Result<()> {
        let [own @ (child, account), theirs @ (other, other_account)] = self.sides;
        let id = Uuid::new_v4();
        // In a restored backup either child may be missing.
        tx.run(
            "INSERT INTO blocks (id, account_id, child_id, blocked_id, by_parent, created_at)
             SELECT ?, own.id, child.id, other.id, ?, ?
             FROM accounts own CROSS JOIN accounts theirs
             LEFT JOIN children child ON child.id = ? LEFT JOIN children other ON other.id = ?
             WHERE own.id = ? AND theirs.id = ?
               AND (own.id <> theirs.id OR (child.id NOT NULL AND other.id NOT NULL))
             ON CONFLICT DO UPDATE SET by_parent = by_parent OR excluded.by_parent",
            (id, self.by_parent, tx.now(), child, other, account, other_account),
        )?;
        if account == other_account || !has_blocked(tx, other_account, account)? {
            tx.run(
                "UPDATE blocks SET (nickname, avatar_color, avatar_kind) =
                   (SELECT nickname, avatar_color, avatar_kind FROM children WHERE id = blocked_id)
                 WHERE id = ?",
                [id],
            )?;
        }
        let if_siblings = |child| (account == other_account).then_some(child);
        for (one, other) in [(own, theirs), (theirs, own)] {
            tx.run(
                "INSERT INTO block_sides (block_id, account_id, other_account_id, child_id, other_id)
                 SELECT id, ?, ?, ?, ? FROM blocks WHERE id = ?",
                (one.1, other.1, if_siblings(one.0), if_siblings(other.0), id),
            )?;
        }
        Ok(())
    }
}

fn has_blocked(db: &Sql, account: Uuid, other_account: Uuid) -> Result<bool> {
    db.exists(
        "SELECT 1 FROM block_sides side CROSS JOIN blocks block ON block.id = block_id
         WHERE side.account_id = ?1 AND other_account_id = ?2 AND block.account_id = ?1",
        [account, other_account],
    )
}

fn block(tx: &Tx, child: Child, other: Uuid, by_parent: bool) -> Result<NoContent> {
    if other == child.id() {
        return Err(OWN_PROFILE.into());
    }
    let sides = [(child.id(), child.account()), (other, account_of(tx, other)?)];
    tx.record(&Blocked { sides, by_parent })?;
    part(tx, child.id(), other)?;
    Ok(NoContent)
}

async fn block_as_child(app: App, child: Child, Json(new): Json<NewBlock>) -> Result<NoContent> {
    app.limit(&BLOCKS, child.id())?;
    app.write(move |tx| block(tx, child, new.child_id, false)).await
}

async fn block_as_parent(
    app: App,
    parent: Parent,
    Path(id): Path<Uuid>,
    Json(new): Json<NewBlock>,
) -> Result<NoContent> {
    app.limit(&BLOCKS, parent.account())?;
    app.write(move |tx| block(tx, parent.child(tx, id)?, new.child_id, true)).await
}

fn unblock(tx: &Tx, child: Child, id: Uuid, by_parent: bool) -> Result<NoContent> {
    let parents_own: bool = tx.value(
        "SELECT by_parent OR child_id IS NULL FROM blocks
         WHERE id = ?1 AND account_id = ?2 AND coalesce(child_id, ?3) = ?3",
        [id, child.account(), child.id()],
    )?;
    if parents_own && !by_parent {
        return Err(PARENTS_BLOCK.into());
    }
    tx.run("DELETE FROM blocks WHERE id = ?", [id])?;
    tx.publish(child.account(), Event::SharingChanged, child.id());
    Ok(NoContent)
}

async fn unblock_as_child(app: App, child: Child, Path(id): Path<Uuid>) -> Result<NoContent> {
    app.write(move |tx| unblock(tx, child, id, false)).await
}

async fn unblock_as_parent(
    app: App,
    parent: Parent,
    Path((child, id)): Path<(Uuid, Uuid)>,
) -> Result<NoContent> {
    app.write(move |tx| unblock(tx, parent.child(tx, child)?, id, true)).await
}
