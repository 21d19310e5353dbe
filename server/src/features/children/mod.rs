//! Child profiles: at most five to an account, made, changed and deleted by the parent.

mod details;
mod handles;
mod ids;
mod switches;

pub use self::details::Handle;
use self::{
    details::{AvatarKind, BirthYear, Nickname},
    switches::{FriendRequestRule, Switches},
};
use super::{
    prelude::*,
    reports::{ReportTarget, hide_as_cases_say, id_is_taken},
    stories::Color,
};

const MOST_CHILDREN: i32 = 5;
const CHILD_LIMIT: Refusal = Refusal::conflict("child_limit", "Maximum of 5 child profiles.");

wire_number!(pub ChildCount, 0..=MOST_CHILDREN);

pub fn register(r: &mut Registry) {
    r.get("/children", list, "The account's children");
    r.post("/children", add, "Add a child");
    r.patch("/children/{id}", change, "Change a child's profile or switches");
    r.delete(
        "/children/{id}",
        delete,
        "Delete a child, with their stories, friendships, likes and comments",
    );
    r.get(
        "/handle-suggestion",
        handles::suggest,
        "A free handle that says nothing about the child",
    );
    r.replay::<ChildDeleted>();
    r.replay::<switches::SwitchesSet>();
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ChildProfile {
    pub id: Uuid,
    pub nickname: Nickname,
    pub handle: Handle,
    birth_year: BirthYear,
    avatar_color: Color,
    avatar_kind: Option<AvatarKind>,
    friend_requests: FriendRequestRule,
    comments_on: bool,
    explore_on: bool,
    pictures_on: bool,
    created_at: Time,
}

pub fn of_family(db: &Sql, device: Device) -> Result<Vec<ChildProfile>> {
    db.all(
        "SELECT id, nickname, handle, birth_year, avatar_color, avatar_kind,
                friend_requests, comments_on, explore_on, pictures_on, created_at
         FROM children WHERE account_id = ? ORDER BY created_at",
        [device.account()],
        |row| {
            Ok(ChildProfile {
                id: row.get(0)?,
                nickname: row.get(1)?,
                handle: row.get(2)?,
                birth_year: row.get(3)?,
                avatar_color: row.get(4)?,
                avatar_kind: row.get(5)?,
                friend_requests: row.get(6)?,
                comments_on: row.get(7)?,
                explore_on: row.get(8)?,
                pictures_on: row.get(9)?,
                created_at: row.get(10)?,
            })
        },
    )
}

async fn list(app: App, device: Device) -> Result<List<ChildProfile>> {
    app.read(|db| of_family(db, device)).map(List::from)
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct NewChild {
    /// Only for a profile that a restore lost, so that tablets can send its stories again.
    id: Option<Uuid>,
    nickname: Nickname,
    handle: Handle,
    birth_year: BirthYear,
    avatar_color: Color,
    avatar_kind: Option<AvatarKind>,
    switches: Option<Switches>,
}

async fn add(app: App, parent: Parent, Json(child): Json<NewChild>) -> Result<Json<ChildProfile>> {
    details::check(app, Some(&child.nickname), Some(&child.handle), Some(child.birth_year))?;
    let account = parent.account();
    let id = child.id.unwrap_or_else(|| ids::new_id(account));
    ids::was_made_for(account, id).then_some(()).ok_or(NOT_FOUND)?;
    app.write(move |tx| {
        if id_is_taken(tx, ReportTarget::Profile, id)? {
            return finish_saving(tx, parent, parent.child(tx, id)?.id(), None);
        }
        if *count(tx, parent)? >= MOST_CHILDREN {
            return Err(CHILD_LIMIT.into());
        }
        handles::check_free(app, tx, parent, &child.handle, id)?;
        tx.run(
            "INSERT INTO children (id, account_id, nickname, handle, birth_year, avatar_color, avatar_kind, created_at)
             VALUES (?, ?, ?, ?, ?, ?, ?, ?)",
            (id, account, child.nickname, child.handle, child.birth_year, child.avatar_color, child.avatar_kind, tx.now()),
        )?;
        hide_as_cases_say(tx, ReportTarget::Profile, id)?;
        finish_saving(tx, parent, id, child.switches)
    })
    .await
}

pub fn count(db: &Sql, parent: Parent) -> Result<ChildCount> {
    db.value("SELECT count(*) FROM children WHERE account_id = ?", [parent.account()])
}

/// What is left out stays as it is.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ChildChange {
    nickname: Option<Nickname>,
    handle: Option<Handle>,
    birth_year: Option<BirthYear>,
    avatar_color: Option<Color>,
    avatar_kind: Option<AvatarKind>,
    switches: Option<Switches>,
}

async fn change(
    app: App,
    parent: Parent,
    Path(id): Path<Uuid>,
    Json(change): Json<ChildChange>,
) -> Result<Json<ChildProfile>> {
    details::check(app, change.nickname.as_ref(), change.handle.as_ref(), change.birth_year)?;
    app.write(move |tx| {
        let child = parent.child(tx, id)?;
        if let Some(handle) = &change.handle {
            handles::check_free(app, tx, parent, handle, id)?;
        }
        tx.run(
            "UPDATE children SET nickname = coalesce(?, nickname), handle = coalesce(?, handle),
               birth_year = coalesce(?, birth_year), avatar_color = coalesce(?, avatar_color),
               avatar_kind = coalesce(?, avatar_kind)
             WHERE id = ?",
            (
                change.nickname,
                change.handle,
                change.birth_year,
                change.avatar_color,
                change.avatar_kind,
                child.id(),
            ),
        )?;
        super::stories::store_faces(tx, id, None)?;
        finish_saving(tx, parent, id, change.switches)
    })
    .await
}

fn finish_saving(
    tx: &Tx,
    parent: Parent,
    child: Uuid,
    switches: Option<Switches>,
) -> Result<Json<ChildProfile>> {
    if let Some(switches) = switches {
        tx.record(&switches::SwitchesSet { child, switches })?;
    }
    tx.publish(parent.account(), Event::AccountChanged, child);
    let saved = of_family(tx, parent.device())?.into_iter().find(|profile| profile.id == child);
    Ok(Json(saved.ok_or(NOT_FOUND)?))
}

#[derive(Serialize, Deserialize)]
struct ChildDeleted {
    child: Uuid,
    account: Uuid,
}

impl Lasting for ChildDeleted {
    const KIND: &'static str = "child_deleted";

    fn apply(&self, tx: &Tx) -> Result<()> {
        tx.run("DELETE FROM children WHERE id = ?", [self.child])?;
        tx.leave_tombstone(self.child, self.account)
    }
}

async fn delete(app: App, parent: Parent, Path(id): Path<Uuid>) -> Result<NoContent> {
    app.write(move |tx| {
        tx.record(&ChildDeleted { child: parent.child(tx, id)?.id(), account: parent.account() })?;
        tx.publish(parent.account(), Event::AccountChanged, id);
        Ok(NoContent)
    })
    .await
}
