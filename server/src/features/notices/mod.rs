//! How a parent hears of things, by mail and push. No notice holds a child's name or words.

mod mail;
mod push;
mod waiting;

use jiff::Timestamp;

pub use self::{
    mail::{mail_parent, send_before},
    waiting::tell_parent,
};
use super::prelude::*;

#[derive(clap::Args)]
#[group(skip)]
pub struct Settings {
    /// How long something waits before the parent is told, in case they are already at hand.
    #[arg(long, env, default_value_t = 10)]
    notice_delay_seconds: u32,
    /// The least time between two notices of what is waiting.
    #[arg(long, env, default_value_t = 30)]
    notice_gap_minutes: u32,
}

pub fn register(r: &mut Registry) {
    r.job(mail::send);
    r.job(push::send);
    r.job(push::check_receipts);
    r.job(waiting::send);
}

/// It is about money, so the switch for notices does not silence it.
pub fn trial_is_ending(tx: &Tx, account: Uuid, ends_at: Time, renews: bool) -> Result<()> {
    let subject = "Your free trial ends soon";
    let then = if renews {
        "Your subscription then starts, unless you cancel it in the store at least a day before."
    } else {
        "You will not be charged. Stories stay readable, but new pictures need a subscription."
    };
    let text = format!(
        "Your free trial ends on {}. {then}",
        Timestamp::from(ends_at).strftime("%-d %B at %H:%M UTC")
    );
    mail_parent(tx, account, subject, &text)?;
    push::push_to_parent(tx, account, subject, &text)
}
