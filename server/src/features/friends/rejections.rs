//! A family that was told no cannot ask that child again for 30 days, from any of its profiles.

use std::time::Duration;

use crate::features::prelude::*;

const LASTS: Duration = Duration::from_hours(30 * 24);

#[derive(Serialize, Deserialize)]
pub struct Rejected {
    pub by: Uuid,
    pub family: Uuid,
    pub at: Time,
}

impl Lasting for Rejected {
    const KIND: &str = "family_rejected";

    fn apply(&self, tx: &Tx) -> Result<()> {
        tx.run(
            "INSERT OR REPLACE INTO rejections (child_id, account_id, rejected_at)
             SELECT child.id, family.id, ? FROM children child, accounts family
             WHERE child.id = ? AND family.id = ?",
            (self.at, self.by, self.family),
        )?;
        Ok(())
    }
}

pub fn has_rejected(db: &Sql, child: Uuid, family: Uuid) -> Result<bool> {
    db.exists(
        "SELECT 1 FROM rejections WHERE child_id = ? AND account_id = ? AND rejected_at > ?",
        (child, family, Time::now() - LASTS),
    )
}
