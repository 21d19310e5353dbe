//! The mail job. A letter waits in the database until the mail server takes it.

use crate::{
    features::prelude::*,
    outside::{failure::unless_rejected, mail::Letter},
};

#[derive(Serialize, Deserialize)]
pub struct SendMail {
    letter: Letter,
    useless_after: Time,
}

impl Job for SendMail {
    const KIND: &'static str = "send_mail";
}

pub fn send_before(tx: &Tx, letter: Letter, useless_after: Time) -> Result<()> {
    tx.enqueue(&SendMail { letter, useless_after })
}

/// Does nothing if the account has no working address.
pub fn mail_parent(tx: &Tx, account: Uuid, subject: &str, text: &str) -> Result<()> {
    let address = tx.maybe(
        "SELECT email FROM accounts WHERE id = ? AND email IS NOT NULL AND email_forwards",
        [account],
        |row| row.get(0),
    )?;
    let Some(to) = address else { return Ok(()) };
    send_before(tx, Letter { to, subject: subject.into(), text: text.into() }, tx.now() + 3 * DAY)
}

pub async fn send(app: App, SendMail { mut letter, useless_after }: SendMail) -> Result<()> {
    if let Some(mailer) = &app.outside.mail
        && Time::now() < useless_after
    {
        letter.text +=
            &format!("\n\nChildren Storytelling\nHelp: {}/support\n", app.settings.public_url);
        unless_rejected(mailer.send(&letter).await)?;
    }
    Ok(())
}
