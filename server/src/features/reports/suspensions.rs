//! Suspending a family's sharing: other families see and hear nothing of its children, who can
//! still write and read.

use crate::features::{notices, prelude::*};

#[derive(Serialize, Deserialize)]
pub struct Suspension {
    pub account: Uuid,
    /// The case that led to it.
    pub case: Uuid,
    pub in_force: bool,
}

impl Lasting for Suspension {
    const KIND: &str = "suspension";

    fn apply(&self, tx: &Tx) -> Result<()> {
        if self.in_force {
            tx.run(
                "INSERT OR IGNORE INTO suspensions (account_id, case_id, since)
                 SELECT id, ?, ? FROM accounts WHERE id = ?",
                (self.case, tx.now(), self.account),
            )?;
            tx.run(
                "INSERT OR IGNORE INTO hidden_children (child_id, cause)
                 SELECT id, 'suspension' FROM children WHERE account_id = ?",
                [self.account],
            )?;
        } else {
            tx.run("DELETE FROM suspensions WHERE account_id = ?", [self.account])?;
            tx.run(
                "DELETE FROM hidden_children
                 WHERE cause = 'suspension' AND child_id IN (SELECT id FROM children WHERE account_id = ?)",
                [self.account],
            )?;
        }
        Ok(())
    }
}

impl Suspension {
    /// Applies it and tells the parent, unless things already stand so.
    pub fn announce(&self, tx: &Tx) -> Result<()> {
        if is_suspended(tx, self.account)? == self.in_force {
            return Ok(());
        }
        tx.record(self)?;
        let (subject, text) = if self.in_force {
            (
                "Sharing is paused for your family",
                "A moderator has paused sharing for your family. Your children can still write, \
                 illustrate and read, but other families no longer see their stories, comments or \
                 friend requests. If you think that this is a mistake, please write to us.",
            )
        } else {
            (
                "Your family can share again",
                "A moderator has switched sharing back on. Your children's friends see their \
                 stories and comments again.",
            )
        };
        notices::mail_parent(tx, self.account, subject, text)
    }
}

pub fn is_suspended(db: &Sql, account: Uuid) -> Result<bool> {
    db.exists("SELECT 1 FROM suspensions WHERE account_id = ?", [account])
}
