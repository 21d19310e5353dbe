//! The push jobs: send to the devices that a parent enrolled, and forget those that are gone.

use std::{collections::HashMap, time::Duration};

use crate::{features::prelude::*, outside::push::Outcome};

/// Expo's advice for when to ask whether a message was delivered.
const RECEIPTS_AFTER: Duration = Duration::from_mins(15);
/// About an hour. A push that is later than that is only noise.
const TRIES: u32 = 20;

#[derive(Serialize, Deserialize)]
pub struct SendPush {
    account: Uuid,
    title: String,
    body: String,
}

impl Job for SendPush {
    const KIND: &'static str = "send_push";
    const TRIES: u32 = TRIES;
}

#[derive(Serialize, Deserialize)]
pub struct CheckReceipts {
    tokens_by_ticket: HashMap<String, String>,
}

impl Job for CheckReceipts {
    const KIND: &'static str = "check_push_receipts";
    const TRIES: u32 = TRIES;
}

pub fn push_to_parent(tx: &Tx, account: Uuid, title: &str, body: &str) -> Result<()> {
    tx.enqueue(&SendPush { account, title: title.into(), body: body.into() })
}

pub async fn send(app: App, SendPush { account, title, body }: SendPush) -> Result<()> {
    let tokens: Vec<String> = app.read(|db| {
        db.column(
            "SELECT push_token FROM sessions CROSS JOIN devices ON session_id = id
             WHERE account_id = ? AND push_token IS NOT NULL",
            [account],
        )
    })?;
    let Some(pusher) = app.outside.push.as_ref().filter(|_| !tokens.is_empty()) else {
        return Ok(());
    };
    let tickets = pusher.send(&tokens, &title, &body).await?;
    app.write(move |tx| {
        let mut tokens_by_ticket = HashMap::new();
        for (token, ticket) in tokens.into_iter().zip(tickets) {
            heed(tx, &token, &ticket)?;
            tokens_by_ticket.extend(ticket.id.map(|id| (id, token)));
        }
        if tokens_by_ticket.is_empty() {
            return Ok(());
        }
        tx.enqueue_at(&CheckReceipts { tokens_by_ticket }, tx.now() + RECEIPTS_AFTER)
    })
    .await
}

pub async fn check_receipts(
    app: App,
    CheckReceipts { tokens_by_ticket }: CheckReceipts,
) -> Result<()> {
    let tickets: Vec<_> = tokens_by_ticket.keys().map(String::as_str).collect();
    let Some(pusher) = &app.outside.push else { return Ok(()) };
    let receipts = pusher.receipts(&tickets).await?;
    app.write(move |tx| {
        let mut known =
            receipts.iter().filter_map(|(id, receipt)| Some((tokens_by_ticket.get(id)?, receipt)));
        known.try_for_each(|(token, receipt)| heed(tx, token, receipt))
    })
    .await
}

fn heed(tx: &Tx, token: &str, outcome: &Outcome) -> Result<()> {
    if outcome.device_is_gone() {
        tx.run("UPDATE devices SET push_token = NULL WHERE push_token = ?", [token])?;
    } else if let Some(error) = outcome.error() {
        tracing::warn!(error, "a push message was not delivered");
    }
    Ok(())
}
