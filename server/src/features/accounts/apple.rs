//! Apple's side of an account: the refresh token that deletion must revoke, and Apple's notices.

use super::{
    devices,
    sign_in::{self, NOT_OFFERED, ProviderToken},
};
use crate::{
    features::prelude::*,
    outside::{
        failure::unless_rejected,
        identity::{AppleAccounts, AppleEventKind},
    },
};

pub fn register(r: &mut Registry) {
    r.post(
        "/auth/apple/notifications",
        notified,
        "Where Apple reports changes to an Apple Account",
    );
    r.job(keep_token);
    r.job(revoke_token);
}

fn apple(app: &App) -> Result<&AppleAccounts> {
    Ok(app.outside.identities.apple_accounts.as_ref().ok_or(NOT_OFFERED)?)
}

#[derive(Serialize, Deserialize)]
pub struct KeepToken {
    pub account: Uuid,
    pub client_id: String,
    pub code: ProviderToken,
}

impl Job for KeepToken {
    const KIND: &'static str = "keep_apple_token";
    /// The code lasts five minutes.
    const TRIES: u32 = 9;
}

async fn keep_token(app: App, KeepToken { account, client_id, code }: KeepToken) -> Result<()> {
    let Some(token) = unless_rejected(apple(&app)?.refresh_token(&client_id, &code).await)? else {
        return Ok(());
    };
    app.write(move |tx| {
        let kept = tx.run(
            "INSERT OR REPLACE INTO apple_tokens (account_id, client_id, refresh_token)
             SELECT id, ?, ? FROM accounts WHERE id = ?",
            (&client_id, &token, account),
        )?;
        // The account may have been deleted while Apple answered.
        if kept == 0 { tx.enqueue(&RevokeToken { client_id, token }) } else { Ok(()) }
    })
    .await
}

#[derive(Serialize, Deserialize)]
struct RevokeToken {
    client_id: String,
    token: String,
}

impl Job for RevokeToken {
    const KIND: &'static str = "revoke_apple_token";
}

pub fn revoke_tokens(tx: &Tx, account: Uuid) -> Result<()> {
    let tokens = tx.all(
        "SELECT client_id, refresh_token FROM apple_tokens WHERE account_id = ?",
        [account],
        |row| Ok(RevokeToken { client_id: row.get(0)?, token: row.get(1)? }),
    )?;
    tokens.iter().try_for_each(|job| tx.enqueue(job))
}

async fn revoke_token(app: App, RevokeToken { client_id, token }: RevokeToken) -> Result<()> {
    Ok(apple(&app)?.revoke(&client_id, &token).await?)
}

#[derive(Deserialize, ToSchema)]
struct AppleAccountNotification {
    payload: ProviderToken,
}

/// Losing the Apple Account signs the family out but deletes nothing: a notice from outside must
/// not destroy a child's writing. The parent can still delete it all from the public page.
async fn notified(
    app: App,
    Json(AppleAccountNotification { payload }): Json<AppleAccountNotification>,
) -> Result<NoContent> {
    let event = apple(&app)?.event(&payload).await.map_err(sign_in::refuse)?;
    app.write(move |tx| match event.kind {
        AppleEventKind::ConsentRevoked | AppleEventKind::AccountDeleted => sign_out(tx, &event.sub),
        AppleEventKind::EmailEnabled | AppleEventKind::EmailDisabled => tx
            .run(
                "UPDATE accounts SET email = coalesce(lower(?), email), email_forwards = ?
             WHERE provider = 'apple' AND auth_user_id = ?",
                (event.email, matches!(event.kind, AppleEventKind::EmailEnabled), event.sub),
            )
            .map(drop),
        AppleEventKind::Other => Ok(()),
    })
    .await?;
    Ok(NoContent)
}

fn sign_out(tx: &Tx, subject: &str) -> Result<()> {
    let sessions: Vec<(Uuid, Uuid)> = tx.all(
        "SELECT account_id, sessions.id FROM accounts CROSS JOIN sessions ON account_id = accounts.id
         WHERE provider = 'apple' AND auth_user_id = ?",
        [subject],
        |row| row.try_into(),
    )?;
    sessions.into_iter().try_for_each(|(account, session)| devices::end(tx, account, session))
}
