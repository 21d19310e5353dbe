//! Deleting an account. Foreign keys and their triggers take everything else with it.

use super::apple;
use crate::features::{notices, prelude::*, premium::Subscription};

pub fn register(r: &mut Registry) {
    r.delete("/account", delete_own, "Delete the account and all of the family's data");
    r.replay::<AccountDeleted>();
}

#[derive(Serialize, Deserialize)]
struct AccountDeleted {
    account: Uuid,
}

impl Lasting for AccountDeleted {
    const KIND: &'static str = "account_deleted";

    fn apply(&self, tx: &Tx) -> Result<()> {
        tx.run("DELETE FROM accounts WHERE id = ?", [self.account])?;
        tx.leave_tombstone(self.account, self.account)
    }
}

async fn delete_own(app: App, parent: Parent) -> Result<NoContent> {
    app.write(move |tx| delete(tx, parent.account())).await?;
    Ok(NoContent)
}

/// For someone who has proved that the mailbox is theirs. Returns how many accounts used it.
pub fn delete_by_email(tx: &Tx, email: &str) -> Result<usize> {
    let accounts = tx.column("SELECT id FROM accounts WHERE email = ?", [email])?;
    accounts.iter().try_for_each(|account| delete(tx, *account))?;
    Ok(accounts.len())
}

fn delete(tx: &Tx, account: Uuid) -> Result<()> {
    let mut farewell = "Your account, your children's profiles and all of their stories and pictures have been deleted.".to_owned();
    if Subscription::of(tx, account)?.renews_at.is_some() {
        farewell += "\n\nYour subscription has not been cancelled, because only you can do that. \
                     Cancel it in the App Store or Google Play, or the store will go on billing you.";
    }
    notices::mail_parent(tx, account, "Your account was deleted", &farewell)?;
    apple::revoke_tokens(tx, account)?;
    tx.publish(account, Event::AccountChanged, account);
    tx.record(&AccountDeleted { account })
}
