//! Notifications get lost, so every purchase is asked about again: daily, when a trial's reminder
//! falls due, and when its period ends.

use std::time::Duration;

use super::{ledger, subscription::TRIAL_WARNING};
use crate::{
    features::prelude::*,
    outside::{failure::unless_rejected, purchases::StoreName},
};

/// The stores stop retrying a payment, and Play stops answering, this long after a period's end.
const CAN_RECOVER_FOR: Duration = Duration::from_hours(60 * 24);

#[derive(Serialize, Deserialize)]
pub struct Recheck {
    store: StoreName,
    id: String,
    due: Time,
}

impl Job for Recheck {
    const KIND: &'static str = "recheck_purchase";
    /// Each one schedules the next, so none may be given up.
    const TRIES: u32 = u32::MAX;
}

fn next_check(now: Time, period_ends_at: Time) -> Option<Time> {
    let moments =
        [period_ends_at - TRIAL_WARNING, period_ends_at, period_ends_at + HOUR, now + DAY];
    moments.into_iter().filter(|at| now < *at && *at < period_ends_at + CAN_RECOVER_FOR).min()
}

pub fn schedule(tx: &Tx, store: StoreName, id: &str, period_ends_at: Time) -> Result<()> {
    let due = next_check(tx.now(), period_ends_at);
    let moved = tx.run(
        "UPDATE purchases SET recheck_at = ?1
         WHERE store = ?2 AND store_transaction_id = ?3 AND recheck_at IS NOT ?1",
        (due, store, id),
    )?;
    match due {
        Some(due) if moved == 1 => tx.enqueue_at(&Recheck { store, id: id.into(), due }, due),
        _ => Ok(()),
    }
}

pub async fn recheck(app: App, Recheck { store, id, due }: Recheck) -> Result<()> {
    let still_due = app.read(|db| {
        db.maybe(
            "SELECT period_ends_at FROM purchases
             WHERE store = ? AND store_transaction_id = ? AND recheck_at = ?",
            (store, &id, due),
            |row| row.get(0),
        )
    })?;
    let Some(period_ends_at) = still_due else { return Ok(()) };
    let answer = unless_rejected(ledger::ask(app, store, &id).await)?;
    // A store that disowns a purchase may only be misconfigured, so the purchase runs its course.
    app.write(move |tx| match answer {
        Some(answer) => answer.record(tx, None),
        None => schedule(tx, store, &id, period_ends_at),
    })
    .await
}

#[cfg(test)]
mod tests {
    use proptest::{prelude::*, test_runner::RngSeed};

    use super::*;

    proptest! {
        #![proptest_config(ProptestConfig { rng_seed: RngSeed::Fixed(1), ..Default::default() })]

        #[test]
        fn checks_come_daily_meet_the_period_end_and_stop(minutes_left in 1..600_000u32) {
            let now = Time::from_millis(1_800_000_000_000);
            let end = now + MINUTE * minutes_left;
            let checks: Vec<_> = std::iter::successors(Some(now), |at| next_check(*at, end)).take(1000).collect();
            prop_assert!(checks.len() < 1000 && checks.contains(&end));
            prop_assert!(checks.windows(2).all(|pair| pair[1].since(pair[0]) <= DAY));
            prop_assert!(end - TRIAL_WARNING < now || checks.contains(&(end - TRIAL_WARNING)));
        }
    }
}
