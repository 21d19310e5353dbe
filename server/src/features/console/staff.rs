//! Taking someone off the staff. It is journalled, so that a restore does not let them back in.

use crate::features::prelude::*;

#[derive(Serialize, Deserialize)]
pub struct StaffRemoved(pub Uuid);

impl StaffRemoved {
    pub fn carry_out(&self, db: &Sql) -> Result<()> {
        db.run("DELETE FROM staff WHERE id = ?", [self.0]).map(drop)
    }
}

impl Lasting for StaffRemoved {
    const KIND: &str = "staff_removed";

    fn apply(&self, tx: &Tx) -> Result<()> {
        self.carry_out(tx)
    }
}
