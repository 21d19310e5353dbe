//! Tells the staff by mail that something waits, at most once in ten minutes.

use std::time::Duration;

use crate::{
    features::{notices, prelude::*},
    outside::mail::Letter,
};

const LEAST_GAP: Duration = Duration::from_mins(10);

#[derive(Serialize, Deserialize)]
pub struct StaffNotice;

impl Job for StaffNotice {
    const KIND: &str = "staff_notice";
}

pub fn schedule(tx: &Tx) -> Result<()> {
    let latest: Time = tx.value("SELECT at FROM staff_notice WHERE id = 1", [])?;
    if latest > tx.now() {
        return Ok(());
    }
    let due = tx.now().max(latest + LEAST_GAP);
    tx.run("UPDATE staff_notice SET at = ? WHERE id = 1", [due])?;
    tx.enqueue_at(&StaffNotice, due)
}

pub async fn send(app: App, _: StaffNotice) -> Result<()> {
    app.write(move |tx| {
        let subject = match super::cases::waiting(tx)? {
            0 => return Ok(()),
            1 => "1 case is waiting for a moderator".to_owned(),
            many => format!("{many} cases are waiting for a moderator"),
        };
        let text = format!("{subject}: {}", app.console.url());
        for to in tx.column("SELECT email FROM staff", [])? {
            let letter = Letter { to, subject: subject.clone(), text: text.clone() };
            notices::send_before(tx, letter, tx.now() + DAY)?;
        }
        Ok(())
    })
    .await
}
