//! Records what a store says of a purchase. One purchase belongs to one account.

use std::time::Duration;

use super::{recheck, subscription::TRIAL_WARNING};
use crate::{
    features::{notices, prelude::*},
    outside::{
        failure::{Failure, unless_rejected},
        purchases::{Phase, Purchase, PurchaseStore, StoreName},
    },
};

/// A renewing purchase outlasts its period by this much unless the store says otherwise, so that
/// a store that is down at renewal time takes nothing from a paying family.
const RENEWAL_LEEWAY: Duration = DAY;

const PURCHASE_TAKEN: Refusal =
    Refusal::conflict("purchase_taken", "That purchase belongs to another account.");

pub fn store(app: &App, name: StoreName) -> Result<&dyn PurchaseStore, Failure> {
    app.outside.stores.get(name).ok_or_else(|| Failure::rejected("that store is not configured"))
}

/// A store's answer, with the time at which it was asked.
pub struct Answer {
    store: StoreName,
    purchase: Purchase,
    asked_at: Time,
}

pub async fn ask(app: App, name: StoreName, id: &str) -> Result<Answer, Failure> {
    let asked_at = Time::now();
    let purchase = store(&app, name)?.purchase(id).await?;
    if !app.premium.premium_product_ids.contains(&purchase.product_id) {
        return Err(Failure::rejected("PREMIUM_PRODUCT_IDS does not list that product"));
    }
    Ok(Answer { store: name, purchase, asked_at })
}

impl Answer {
    /// `claimant` is the account that delivered a receipt, if one did.
    pub fn record(&self, tx: &Tx, claimant: Option<Uuid>) -> Result<()> {
        let Self { store, purchase, .. } = self;
        let Some(account) = self.owner(tx)?.or(claimant) else { return Ok(()) };
        if claimant.is_some_and(|claimant| claimant != account) {
            return Err(PURCHASE_TAKEN.into());
        }
        if !self.save(tx, account)? {
            return Ok(());
        }
        tx.run(
            "UPDATE purchases SET replaced = 1, phase = 'ended', premium_until = 0, recheck_at = NULL
             WHERE store = ? AND store_transaction_id = ?",
            (store, &purchase.replaces),
        )?;
        if !purchase.acknowledged && purchase.phase != Phase::Ended {
            tx.enqueue(&Acknowledge {
                store: *store,
                id: purchase.id.clone(),
                product_id: purchase.product_id.clone(),
            })?;
        }
        self.remind_of_trial(tx, account)?;
        if super::is_premium(tx, account)? {
            crate::features::stories::make_room_for_all(tx, account)?;
        }
        tx.publish(account, Event::AccountChanged, account);
        recheck::schedule(tx, *store, &purchase.id, purchase.period_ends_at)
    }

    /// Whoever holds it already; else whom it was bought for; else who held the one it replaces.
    /// A deleted account holds nothing, so a parent who starts again can restore their purchase.
    fn owner(&self, db: &Sql) -> Result<Option<Uuid>> {
        db.value(
            "SELECT coalesce(
               (SELECT account_id FROM purchases WHERE store = ?1 AND store_transaction_id = ?2),
               (SELECT id FROM accounts WHERE id = ?3),
               (SELECT account_id FROM purchases WHERE store = ?1 AND store_transaction_id = ?4))",
            (self.store, &self.purchase.id, self.purchase.bought_for, &self.purchase.replaces),
        )
    }

    /// False if something newer is known already.
    fn save(&self, tx: &Tx, account: Uuid) -> Result<bool> {
        let Purchase { ref id, phase, renews, period_ends_at, .. } = self.purchase;
        let premium_until = match phase {
            Phase::Ended => period_ends_at.min(self.asked_at),
            Phase::Trial | Phase::Paid if renews => period_ends_at + RENEWAL_LEEWAY,
            _ => period_ends_at,
        };
        let saved = tx.run(
            "INSERT INTO purchases
               (store, store_transaction_id, account_id, phase, renews, period_ends_at, premium_until, asked_at)
             VALUES (?1, ?2, ?3, ?4, ?5, ?6, ?7, ?8)
             ON CONFLICT DO UPDATE
             SET phase = ?4, renews = ?5, period_ends_at = ?6, premium_until = ?7, asked_at = ?8
             WHERE asked_at <= ?8 AND NOT replaced",
            (self.store, id, account, phase, renews, period_ends_at, premium_until, self.asked_at),
        )?;
        Ok(saved == 1)
    }

    fn remind_of_trial(&self, tx: &Tx, account: Uuid) -> Result<()> {
        let Purchase { ref id, phase, renews, period_ends_at, .. } = self.purchase;
        if phase != Phase::Trial || tx.now() < period_ends_at - TRIAL_WARNING {
            return Ok(());
        }
        let first_time = tx.run(
            "UPDATE purchases SET trial_reminded = 1
             WHERE store = ? AND store_transaction_id = ? AND NOT trial_reminded",
            (self.store, id),
        )? == 1;
        if first_time {
            notices::trial_is_ending(tx, account, period_ends_at, renews)
        } else {
            Ok(())
        }
    }
}

/// Play refunds a purchase that is not acknowledged within three days.
#[derive(Serialize, Deserialize)]
pub struct Acknowledge {
    store: StoreName,
    id: String,
    product_id: String,
}

impl Job for Acknowledge {
    const KIND: &'static str = "acknowledge_purchase";
}

pub async fn acknowledge(app: App, job: Acknowledge) -> Result<()> {
    unless_rejected(store(&app, job.store)?.acknowledge(&job.id, &job.product_id).await)?;
    Ok(())
}
