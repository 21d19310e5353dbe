//! Resetting a forgotten PIN. On a shared tablet a child can sign in again with one tap, so it
//! takes a fresh sign-in and a code from the parent's mailbox.

use std::time::Duration;

use super::{
    Provider,
    codes::{MailedCode, Purpose},
    pin::{self, ParentToken},
    pin_hash::Pin,
    profile::SETUP_REQUIRED,
};
use crate::features::prelude::*;

const FRESH_FOR: Duration = Duration::from_mins(10);
const ACTION: &str = "reset your parent PIN";

const SIGN_IN_AGAIN: Refusal =
    Refusal::conflict("fresh_sign_in_required", "Sign in again before resetting the PIN.");
const NO_EMAIL: Refusal = Refusal::conflict("no_email", "This account has no e-mail address.");

pub fn register(r: &mut Registry) {
    r.get("/parent/pin-reset", show, "What resetting the PIN will take on this device");
    r.post("/parent/pin-reset/code", send_code, "Mail a code to reset the PIN");
    r.post("/parent/pin-reset", reset, "Set a new PIN with the mailed code");
}

struct Standing {
    provider: Provider,
    email: Option<String>,
    needs_sign_in: bool,
}

fn standing(db: &Sql, device: Device) -> Result<Standing> {
    let row = db.maybe(
        "SELECT provider, email, confirmed_at FROM accounts, devices
         WHERE id = ? AND session_id = ? AND pin_hash IS NOT NULL",
        (device.account(), device.session()),
        |row| row.try_into(),
    )?;
    let (provider, email, confirmed_at): (_, _, Time) = row.ok_or(SETUP_REQUIRED)?;
    // For an account that signs in by mailed code, the reset code is itself a fresh sign-in.
    let needs_sign_in = provider != Provider::Email && confirmed_at + FRESH_FOR < Time::now();
    Ok(Standing { provider, email, needs_sign_in })
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct PinResetSteps {
    provider: Provider,
    needs_sign_in: bool,
    /// Enough of the address for its owner to recognise it.
    email_hint: Option<String>,
}

async fn show(app: App, device: Device) -> Result<Json<PinResetSteps>> {
    let Standing { provider, email, needs_sign_in } = app.read(|db| standing(db, device))?;
    let parts = email.as_ref().and_then(|address| address.rsplit_once('@'));
    let email_hint = parts.map(|(name, domain)| format!("{name:.1}•••@{domain}"));
    Ok(Json(PinResetSteps { provider, needs_sign_in, email_hint }))
}

async fn send_code(app: App, device: Device) -> Result<NoContent> {
    let Standing { email, needs_sign_in, .. } = app.read(|db| standing(db, device))?;
    if needs_sign_in {
        return Err(SIGN_IN_AGAIN.into());
    }
    let holder = &device.account().to_string();
    Purpose { action: ACTION, holder }.mail_code(app, &email.ok_or(NO_EMAIL)?).await?;
    Ok(NoContent)
}

#[derive(Deserialize, ToSchema)]
struct PinReset {
    code: MailedCode,
    pin: Pin,
}

async fn reset(
    app: App,
    device: Device,
    Json(PinReset { code, pin }): Json<PinReset>,
) -> Result<Json<ParentToken>> {
    let holder = &device.account().to_string();
    Purpose { action: ACTION, holder }.redeem(app, &code).await?;
    pin::replace(app, device, pin).await?;
    Ok(ParentToken::issue(app, device))
}
