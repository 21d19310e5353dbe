//! Six-digit codes that prove access to a mailbox: random, single-use, 10 minutes, 5 tries.

use aws_lc_rs::hmac;

use crate::{
    features::{notices, prelude::*},
    outside::mail::Letter,
};

const LIFE_MINUTES: u32 = 10;
const TRIES: u32 = 5;
/// With five tries each, this bounds both guessing and the mail that a stranger can cause.
const CODES_PER_PURPOSE: Limit = Limit::new("codes_per_purpose", 10, DAY);
/// A school's parents may all sign in on one evening, from its one address.
pub const CODES_PER_CLIENT: Limit = Limit::new("codes_per_client", 600, HOUR);

pub const WRONG_CODE: Refusal =
    Refusal::invalid("wrong_code", "The code is wrong, used up or too old.").field("code");
const NO_MAIL: Refusal = Refusal::conflict("mail_not_configured", "This server sends no mail.");

wire_text!(pub EmailAddress, 3..=254, tidy = plain, pattern = r"^[^\s@]+@[^\s@]+\.[^\s@]+$");
wire_text!(pub MailedCode, 6..=6, tidy = without_blanks, pattern = "^[0-9]+$");

fn without_blanks(text: &str) -> String {
    plain(text).split_whitespace().collect()
}

/// What a code allows, and to whom. A new code for the same purpose replaces the old one.
#[derive(Clone, Copy, Hash)]
pub struct Purpose<'a> {
    /// Completes "Your code to …".
    pub action: &'static str,
    pub holder: &'a str,
}

impl Purpose<'_> {
    pub async fn mail_code(self, app: App, to: &str) -> Result<()> {
        app.outside.mail.as_ref().ok_or(NO_MAIL)?;
        to.parse::<lettre::Address>().or(Err(INVALID_FIELD.field("email")))?;
        app.limit(&CODES_PER_PURPOSE, self)?;
        let code = format!("{:06}", rand::random_range(0..1_000_000));
        let letter = Letter {
            to: to.into(),
            subject: format!("Your code to {}", self.action),
            text: format!(
                "Your Children Storytelling code to {} is:\n\n{code}\n\n\
                 It works once, for {LIFE_MINUTES} minutes. If you did not ask for it, \
                 keep it to yourself and nothing will change.",
                self.action
            ),
        };
        let (purpose, hash) = (self.keyed_hash(app, ""), self.keyed_hash(app, &code));
        app.write(move |tx| {
            let expiry = tx.now() + LIFE_MINUTES * MINUTE;
            tx.run(
                "INSERT OR REPLACE INTO mailed_codes (purpose, hash, expires_at) VALUES (?, ?, ?)",
                (purpose, hash, expiry),
            )?;
            notices::send_before(tx, letter, expiry)
        })
        .await
    }

    pub async fn redeem(self, app: App, code: &MailedCode) -> Result<()> {
        let (purpose, hash) = (self.keyed_hash(app, ""), self.keyed_hash(app, code));
        // A refusal would undo the write, so the try is committed first and refused afterwards.
        let right = app.write(move |tx| {
            tx.run("UPDATE mailed_codes SET tries = tries + 1 WHERE purpose = ?", [&purpose])?;
            let spent = tx.run(
                "DELETE FROM mailed_codes WHERE purpose = ? AND hash = ? AND tries <= ? AND expires_at > ?",
                (purpose, hash, TRIES, tx.now()),
            )?;
            Ok(spent == 1)
        });
        if right.await? { Ok(()) } else { Err(WRONG_CODE.into()) }
    }

    fn keyed_hash(self, app: App, code: &str) -> Vec<u8> {
        let key = hmac::Key::new(hmac::HMAC_SHA256, &app.secrets.key("mailed codes"));
        hmac::sign(&key, format!("{code}:{}:{}", self.action, self.holder).as_bytes())
            .as_ref()
            .into()
    }
}
