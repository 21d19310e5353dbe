//! A parent's account: signing in, devices, Parent Setup, the PIN, export and deletion.

mod apple;
mod browser;
pub mod codes;
pub mod deletion;
mod devices;
mod email;
mod export;
mod pin;
mod pin_hash;
mod pin_reset;
mod profile;
mod sign_in;
pub mod tickets;

use std::time::Duration;

use url::Url;

use super::prelude::*;

/// Long enough for a parent who was interrupted to come back to Parent Setup.
const UNFINISHED_KEPT: Duration = Duration::from_hours(30 * 24);

#[derive(clap::Args)]
#[group(skip)]
pub struct Settings {
    /// Where a browser may return after sign-in, besides PUBLIC_URL: the app's scheme, and any
    /// other origin that serves the web app.
    #[arg(long, env, value_delimiter = ',', default_value = "storytelling://")]
    sign_in_return_urls: Vec<Url>,
}

wire_enum!(pub Provider { Apple, Google, Email });

pub fn register(r: &mut Registry) {
    sign_in::register(r);
    browser::register(r);
    email::register(r);
    apple::register(r);
    devices::register(r);
    profile::register(r);
    pin::register(r);
    pin_reset::register(r);
    export::register(r);
    deletion::register(r);
    r.every("forget_unfinished_sign_ins", HOUR, forget_unfinished_sign_ins);
}

/// Someone who never finished Parent Setup never consented, so their address is not kept either.
async fn forget_unfinished_sign_ins(app: App) -> Result<()> {
    app.write(|tx| {
        tx.run("DELETE FROM tickets WHERE expires_at <= ?", [tx.now()])?;
        tx.run("DELETE FROM mailed_codes WHERE expires_at <= ?", [tx.now()])?;
        tx.run("DELETE FROM sessions WHERE expires_at <= ?", [tx.now()])?;
        tx.run(
            "DELETE FROM accounts WHERE pin_hash IS NULL AND created_at < ?
             AND NOT EXISTS (SELECT 1 FROM sessions WHERE account_id = accounts.id)",
            [tx.now() - UNFINISHED_KEPT],
        )?;
        Ok(())
    })
    .await
}
