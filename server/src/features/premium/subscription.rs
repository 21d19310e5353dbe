//! A family's subscription, as the parent sees it: the best of the account's purchases.

use std::time::Duration;

use crate::{
    features::prelude::*,
    outside::purchases::{Phase, StoreName},
};

/// How long before a trial ends the parent is reminded, by a notice and a badge.
pub const TRIAL_WARNING: Duration = Duration::from_hours(3 * 24);

wire_enum!(pub SubscriptionStatus { None, Trial, Active, Expired });

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Subscription {
    status: SubscriptionStatus,
    store: Option<StoreName>,
    trial_ends_at: Option<Time>,
    /// Null once cancelled.
    pub renews_at: Option<Time>,
    /// When premium ended, or will end because it does not renew.
    ends_at: Option<Time>,
    /// The store could not take the payment, and keeps premium going while it tries again.
    payment_problem: bool,
}

impl Subscription {
    const NONE: Self = Self {
        status: SubscriptionStatus::None,
        store: None,
        trial_ends_at: None,
        renews_at: None,
        ends_at: None,
        payment_problem: false,
    };

    pub fn of(db: &Sql, account: Uuid) -> Result<Self> {
        let best: Option<(_, Phase, bool, Time, bool)> = db.maybe(
            "SELECT store, phase, renews, period_ends_at, premium_until > ? FROM purchases
             WHERE account_id = ? ORDER BY premium_until DESC LIMIT 1",
            (Time::now(), account),
            |row| row.try_into(),
        )?;
        let Some((store, phase, renews, period_ends_at, is_premium)) = best else {
            return Ok(Self::NONE);
        };
        if !is_premium {
            let ends_at = Some(period_ends_at).filter(|end| *end <= Time::now());
            return Ok(Self { status: SubscriptionStatus::Expired, store, ends_at, ..Self::NONE });
        }
        let in_trial = phase == Phase::Trial;
        Ok(Self {
            status: if in_trial { SubscriptionStatus::Trial } else { SubscriptionStatus::Active },
            store,
            trial_ends_at: in_trial.then_some(period_ends_at),
            renews_at: renews.then_some(period_ends_at),
            ends_at: (!renews).then_some(period_ends_at),
            payment_problem: phase == Phase::Grace,
        })
    }

    pub fn needs_attention(&self) -> bool {
        self.status == SubscriptionStatus::Expired
            || self.trial_ends_at.is_some_and(|end| end - TRIAL_WARNING <= Time::now())
    }
}
