//! The signed-in devices of an account: their sessions, names and push enrolment.

use crate::features::prelude::*;

/// Past this, the device unused for longest is signed out. It is also one batch of push messages.
const MOST_DEVICES: u32 = 100;

const NO_PUSH: Refusal =
    Refusal::conflict("push_not_configured", "This server sends no push messages.");

pub fn register(r: &mut Registry) {
    r.post("/auth/renew", renew, "Give this device's session another 30 days");
    r.post("/auth/sign-out", sign_out, "Sign this device out");
    r.get("/account/devices", list, "The account's signed-in devices");
    r.delete("/account/devices/{id}", remove, "Sign a device out");
    r.put("/account/push", enrol, "Send the parent's notices to this device");
    r.delete("/account/push", withdraw, "Stop sending notices to this device");
    r.replay::<SignedOut>();
}

wire_text!(pub DeviceName, 1..=100, tidy = one_line);
wire_text!(PushToken, 1..=200, pattern = r"^Expo(nent)?PushToken\[.+\]$");

#[derive(Serialize, ToSchema)]
pub struct SignedIn {
    token: String,
    account: SignedInAccount,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct SignedInAccount {
    id: Uuid,
    needs_setup: bool,
}

impl SignedIn {
    fn new(db: &Sql, id: Uuid, token: String) -> Result<Self> {
        let needs_setup = db.value("SELECT pin_hash IS NULL FROM accounts WHERE id = ?", [id])?;
        Ok(Self { token, account: SignedInAccount { id, needs_setup } })
    }
}

pub fn add(app: App, tx: &Tx, account: Uuid, name: Option<DeviceName>) -> Result<SignedIn> {
    let session = app.sessions.open(tx, account)?;
    tx.run(
        "INSERT INTO devices (session_id, name, seen_at) VALUES (?, ?, ?)",
        (session.id, name, tx.now()),
    )?;
    tx.run(
        "DELETE FROM sessions WHERE id IN
           (SELECT id FROM sessions WHERE account_id = ? ORDER BY expires_at DESC LIMIT -1 OFFSET ?)",
        (account, MOST_DEVICES),
    )?;
    SignedIn::new(tx, account, session.token)
}

async fn renew(app: App, device: Device) -> Result<Json<SignedIn>> {
    app.write(move |tx| {
        tx.run(
            "UPDATE devices SET seen_at = ? WHERE session_id = ?",
            (tx.now(), device.session()),
        )?;
        SignedIn::new(tx, device.account(), app.sessions.renew(tx, device)?).map(Json)
    })
    .await
}

/// Journalled, so that a restore does not let a lost tablet back in.
#[derive(Serialize, Deserialize)]
struct SignedOut {
    session: Uuid,
}

impl Lasting for SignedOut {
    const KIND: &'static str = "signed_out";

    fn apply(&self, tx: &Tx) -> Result<()> {
        tx.run("DELETE FROM sessions WHERE id = ?", [self.session]).map(drop)
    }
}

async fn sign_out(app: App, device: Device) -> Result<NoContent> {
    end_session(app, device.account(), device.session()).await
}

async fn remove(app: App, parent: Parent, Path(session): Path<Uuid>) -> Result<NoContent> {
    end_session(app, parent.account(), session).await
}

async fn end_session(app: App, account: Uuid, session: Uuid) -> Result<NoContent> {
    app.write(move |tx| {
        let session = tx
            .value("SELECT id FROM sessions WHERE id = ? AND account_id = ?", (session, account))?;
        end(tx, account, session).and(Ok(NoContent))
    })
    .await
}

pub fn end(tx: &Tx, account: Uuid, session: Uuid) -> Result<()> {
    tx.publish(account, Event::AccountChanged, account);
    tx.record(&SignedOut { session })
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct SignedInDevice {
    id: Uuid,
    name: Option<DeviceName>,
    seen_at: Time,
    push_on: bool,
    is_this_device: bool,
}

async fn list(app: App, parent: Parent) -> Result<List<SignedInDevice>> {
    app.read(|db| {
        db.all(
            "SELECT id, name, seen_at, push_token IS NOT NULL, id = ?
             FROM sessions JOIN devices ON session_id = id
             WHERE account_id = ? AND expires_at > ? ORDER BY expires_at DESC",
            (parent.device().session(), parent.account(), Time::now()),
            |row| {
                let (id, name, seen_at, push_on, is_this_device) = row.try_into()?;
                Ok(SignedInDevice { id, name, seen_at, push_on, is_this_device })
            },
        )
    })
    .map(List::from)
}

#[derive(Deserialize, ToSchema)]
struct PushEnrolment {
    token: PushToken,
}

async fn enrol(
    app: App,
    parent: Parent,
    Json(PushEnrolment { token }): Json<PushEnrolment>,
) -> Result<NoContent> {
    app.outside.push.as_ref().ok_or(NO_PUSH)?;
    set_push_token(app, parent, Some(token)).await
}

async fn withdraw(app: App, parent: Parent) -> Result<NoContent> {
    set_push_token(app, parent, None).await
}

async fn set_push_token(app: App, parent: Parent, token: Option<PushToken>) -> Result<NoContent> {
    app.write(move |tx| {
        // A device that changed hands must stop getting its last family's notices.
        tx.run("UPDATE devices SET push_token = NULL WHERE push_token = ?", [&token])?;
        tx.run(
            "UPDATE devices SET push_token = ? WHERE session_id = ?",
            (token, parent.device().session()),
        )?;
        Ok(NoContent)
    })
    .await
}
