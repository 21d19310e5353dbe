//! What a family may do with and without premium.

use crate::features::prelude::*;

const FREE_PICTURES_PER_CHILD: u32 = 2;
/// Or deleting a profile and making another would give pictures without end.
const FREE_PICTURES_PER_FAMILY: u32 = 10;

pub const REQUIRED: Refusal =
    Refusal::forbidden("premium_required", "This needs a trial or a subscription.");

pub fn is_premium(db: &Sql, account: Uuid) -> Result<bool> {
    db.exists(
        "SELECT 1 FROM purchases WHERE account_id = ? AND premium_until > ?",
        (account, Time::now()),
    )
}

#[derive(Clone, Copy)]
pub enum PictureAllowance {
    Premium,
    Free { child_used: u32, family_used: u32 },
    Expired,
}

impl PictureAllowance {
    /// How many more may be started, given those being painted now. Premium sets no number.
    pub fn left(self, painting_for_child: u32, painting_for_family: u32) -> Option<u32> {
        match self {
            Self::Premium => None,
            Self::Expired => Some(0),
            Self::Free { child_used, family_used } => Some(u32::min(
                FREE_PICTURES_PER_CHILD.saturating_sub(child_used + painting_for_child),
                FREE_PICTURES_PER_FAMILY.saturating_sub(family_used + painting_for_family),
            )),
        }
    }
}

pub fn picture_allowance(db: &Sql, child: Uuid) -> Result<PictureAllowance> {
    let (child_used, family_used, premium_until): (_, _, Option<Time>) = db.one(
        "SELECT children.pictures_painted, accounts.pictures_painted,
                (SELECT max(premium_until) FROM purchases WHERE account_id = accounts.id)
         FROM children JOIN accounts ON accounts.id = children.account_id WHERE children.id = ?",
        [child],
        |row| row.try_into(),
    )?;
    Ok(match premium_until {
        None => PictureAllowance::Free { child_used, family_used },
        Some(until) if until > Time::now() => PictureAllowance::Premium,
        Some(_) => PictureAllowance::Expired,
    })
}

/// Call when a picture has become ready.
pub fn count_picture(tx: &Tx, child: Uuid) -> Result<()> {
    let account: Uuid =
        tx.value("UPDATE children SET pictures_painted = pictures_painted + 1 WHERE id = ? RETURNING account_id", [child])?;
    tx.run("UPDATE accounts SET pictures_painted = pictures_painted + 1 WHERE id = ?", [account])
        .map(drop)
}
