//! Random, single-use strings that each stand for one step of a sign-in.

use std::time::Duration;

use aws_lc_rs::digest::{SHA256, digest};
use base64::{Engine, prelude::BASE64_URL_SAFE_NO_PAD};
use serde::de::DeserializeOwned;

use crate::features::prelude::*;

pub trait Ticket: Serialize + DeserializeOwned {
    /// Keeps a ticket of one kind from passing for another.
    const KIND: &'static str;
    const LIFE: Duration = Duration::from_mins(10);

    fn issue(&self, tx: &Tx) -> Result<String> {
        let ticket = random_text();
        tx.run(
            "INSERT INTO tickets (hash, contents, expires_at) VALUES (?, ?, ?)",
            (hash(Self::KIND, &ticket), serde_json::to_string(self)?, tx.now() + Self::LIFE),
        )?;
        Ok(ticket)
    }

    fn redeem(tx: &Tx, ticket: &str) -> Result<Option<Self>> {
        let contents: Option<String> = tx.maybe(
            "DELETE FROM tickets WHERE hash = ? AND expires_at > ? RETURNING contents",
            (hash(Self::KIND, ticket), tx.now()),
            |row| row.get(0),
        )?;
        Ok(contents.map(|json| serde_json::from_str(&json)).transpose()?)
    }
}

pub fn random_text() -> String {
    BASE64_URL_SAFE_NO_PAD.encode(rand::random::<[u8; 32]>())
}

pub fn hash(kind: &str, secret: &str) -> Vec<u8> {
    digest(&SHA256, format!("{kind}:{secret}").as_bytes()).as_ref().into()
}
