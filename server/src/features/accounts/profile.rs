//! Parent Setup, with its consent, and the account's own details.

use super::{
    Provider,
    pin::ParentToken,
    pin_hash::{self, Pin},
};
use crate::features::{prelude::*, public_pages::NOTICE_VERSION};

pub const SETUP_REQUIRED: Refusal =
    Refusal::forbidden("setup_required", "Parent Setup comes first.");
const ALREADY_SET_UP: Refusal =
    Refusal::conflict("already_set_up", "This account already has a PIN.");
const CONSENT_REQUIRED: Refusal =
    Refusal::invalid("consent_required", "The parent must agree to the notice.").field("consent");

pub fn register(r: &mut Registry) {
    r.post("/account/setup", set_up, "Set the parent's name and PIN, and record their consent");
    r.get("/account", show, "The account's details");
    r.patch("/account", change, "Change the parent's name or their notices");
    r.get("/account/name", name, "What the children call their parent");
}

wire_text!(DisplayName, 1..=40, tidy = one_line);

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ParentSetup {
    display_name: DisplayName,
    pin: Pin,
    consent: bool,
}

/// Adding a child takes a parent token, and the first comes from here: so no child's data is
/// accepted before consent.
async fn set_up(
    app: App,
    device: Device,
    Json(setup): Json<ParentSetup>,
) -> Result<Json<ParentToken>> {
    if !setup.consent {
        return Err(CONSENT_REQUIRED.into());
    }
    let hash = pin_hash::make(app, device, setup.pin).await?;
    let changed = app.write(move |tx| {
        tx.run(
            "UPDATE accounts SET display_name = ?, pin_hash = ?, consent_version = ?, consented_at = ?
             WHERE id = ? AND pin_hash IS NULL",
            (setup.display_name, hash, NOTICE_VERSION, tx.now(), device.account()),
        )
    });
    if changed.await? == 0 {
        return Err(ALREADY_SET_UP.into());
    }
    Ok(ParentToken::issue(app, device))
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Account {
    id: Uuid,
    provider: Provider,
    email: Option<String>,
    display_name: DisplayName,
    notices_by_mail: bool,
    consent_version: String,
    consented_at: Time,
    created_at: Time,
}

impl Account {
    pub fn of(db: &Sql, parent: Parent) -> Result<Self> {
        db.one(
            "SELECT id, provider, email, display_name, notices_by_mail, consent_version, consented_at, created_at
             FROM accounts WHERE id = ?",
            [parent.account()],
            |row| {
                Ok(Self {
                    id: row.get(0)?,
                    provider: row.get(1)?,
                    email: row.get(2)?,
                    display_name: row.get(3)?,
                    notices_by_mail: row.get(4)?,
                    consent_version: row.get(5)?,
                    consented_at: row.get(6)?,
                    created_at: row.get(7)?,
                })
            },
        )
    }
}

async fn show(app: App, parent: Parent) -> Result<Json<Account>> {
    app.read(|db| Account::of(db, parent)).map(Json)
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct AccountChange {
    display_name: Option<DisplayName>,
    notices_by_mail: Option<bool>,
}

async fn change(
    app: App,
    parent: Parent,
    Json(change): Json<AccountChange>,
) -> Result<Json<Account>> {
    app.write(move |tx| {
        tx.run(
            "UPDATE accounts
             SET display_name = coalesce(?, display_name), notices_by_mail = coalesce(?, notices_by_mail)
             WHERE id = ?",
            (change.display_name, change.notices_by_mail, parent.account()),
        )?;
        Account::of(tx, parent).map(Json)
    })
    .await
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ParentName {
    display_name: Option<DisplayName>,
}

async fn name(app: App, device: Device) -> Result<Json<ParentName>> {
    let display_name = app.read(|db| {
        db.value("SELECT display_name FROM accounts WHERE id = ?", [device.account()])
    })?;
    Ok(Json(ParentName { display_name }))
}
