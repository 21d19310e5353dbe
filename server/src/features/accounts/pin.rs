//! The PIN: unlocking the parent area, the lock after wrong tries, and changing it.

use std::time::Duration;

use super::{
    pin_hash::{self, HASHES, Pin},
    profile::SETUP_REQUIRED,
};
use crate::features::{notices, prelude::*};

const TRIES: u32 = 5;
const LOCK: Duration = Duration::from_secs(60);
const LOCKS_BEFORE_MAIL: u32 = 3;

const WRONG_PIN: Refusal = Refusal::forbidden("wrong_pin", "That is not the PIN.").field("pin");
const PIN_LOCKED: Refusal = Refusal::too_many("pin_locked", "Too many wrong PINs. Wait a minute.");

pub fn register(r: &mut Registry) {
    r.post("/parent/unlock", unlock, "Swap the PIN for a parent token");
    r.post("/parent/lock", lock, "End this device's parent tokens");
    r.put("/parent/pin", change, "Change the PIN");
}

#[derive(Deserialize, ToSchema)]
struct PinEntry {
    pin: Pin,
}

#[derive(Serialize, ToSchema)]
pub struct ParentToken {
    token: String,
}

impl ParentToken {
    pub fn issue(app: App, device: Device) -> Json<Self> {
        Json(Self { token: app.sessions.unlock(device) })
    }
}

async fn unlock(
    app: App,
    device: Device,
    Json(PinEntry { pin }): Json<PinEntry>,
) -> Result<Json<ParentToken>> {
    // Spawned, so that a caller who hangs up still has a right PIN forgiven and a lock counted.
    app.spawn(check(app, device.account(), pin)).await??;
    Ok(ParentToken::issue(app, device))
}

async fn check(app: App, account: Uuid, pin: Pin) -> Result<()> {
    let Try { hash, is_last } = app.write(move |tx| count_try(app, tx, account)).await?;
    if pin_hash::matches(app, pin, hash).await? {
        app.write(move |tx| forgive_tries(tx, account)).await
    } else if is_last {
        app.write(move |tx| count_lock(tx, account)).await?;
        Err(WRONG_PIN.retry_after(LOCK).into())
    } else {
        Err(WRONG_PIN.into())
    }
}

struct Try {
    hash: String,
    is_last: bool,
}

/// A try counts as wrong until it is shown to be right, so guesses sent at once get five, too.
fn count_try(app: App, tx: &Tx, account: Uuid) -> Result<Try> {
    let (hash, tries, locked_until): (Option<String>, u32, Time) = tx.one(
        "SELECT pin_hash, pin_tries + 1, pin_locked_until FROM accounts WHERE id = ?",
        [account],
        |row| row.try_into(),
    )?;
    let hash = hash.ok_or(SETUP_REQUIRED)?;
    if locked_until > tx.now() {
        return Err(PIN_LOCKED.retry_after(locked_until.since(tx.now())).into());
    }
    app.limit(&HASHES, account)?;
    let is_last = tries >= TRIES;
    let (tries, locked_until) = if is_last { (0, tx.now() + LOCK) } else { (tries, locked_until) };
    tx.run(
        "UPDATE accounts SET pin_tries = ?, pin_locked_until = ? WHERE id = ?",
        (tries, locked_until, account),
    )?;
    Ok(Try { hash, is_last })
}

fn forgive_tries(tx: &Tx, account: Uuid) -> Result<()> {
    tx.run("UPDATE accounts SET pin_tries = 0, pin_locked_until = 0 WHERE id = ?", [account])
        .map(drop)
}

fn count_lock(tx: &Tx, account: Uuid) -> Result<()> {
    let locks_today: u32 = tx.value(
        "UPDATE accounts SET pin_locks = iif(pin_locks_since > ?1, pin_locks + 1, 1),
                             pin_locks_since = iif(pin_locks_since > ?1, pin_locks_since, ?2)
         WHERE id = ?3 RETURNING pin_locks",
        (tx.now() - DAY, tx.now(), account),
    )?;
    if locks_today == LOCKS_BEFORE_MAIL {
        notices::mail_parent(
            tx,
            account,
            "Someone keeps trying your parent PIN",
            "Wrong PINs have locked your parent area three times in a day. If that was not you, \
             you may want to choose a PIN that is harder to guess, under Settings in the Parent Dashboard.",
        )?;
    }
    Ok(())
}

async fn lock(app: App, parent: Parent) -> NoContent {
    app.sessions.lock(parent.device());
    NoContent
}

async fn change(
    app: App,
    parent: Parent,
    Json(PinEntry { pin }): Json<PinEntry>,
) -> Result<NoContent> {
    replace(app, parent.device(), pin).await?;
    Ok(NoContent)
}

/// For a caller who has proved to be the parent.
pub async fn replace(app: App, device: Device, pin: Pin) -> Result<()> {
    let (account, hash) = (device.account(), pin_hash::make(app, device, pin).await?);
    app.write(move |tx| {
        tx.run("UPDATE accounts SET pin_hash = ? WHERE id = ?", (hash, account))?;
        forgive_tries(tx, account)?;
        tx.after_commit(move || app.sessions.lock_others(device));
        notices::mail_parent(
            tx,
            account,
            "Your parent PIN was changed",
            "The PIN for your parent area has just been changed. If that was not you, \
             reset it from the PIN screen, then check the devices listed under Settings.",
        )
    })
    .await
}
