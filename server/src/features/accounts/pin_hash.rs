//! Hashes PINs with Argon2id. Four digits cannot resist guessing, so the server's secret is mixed
//! in, and a stolen database alone reveals none.

use argon2::{
    Algorithm, Argon2, Params, Version,
    password_hash::{PasswordHasher, PasswordVerifier, phc::PasswordHash},
};
use tokio::sync::Semaphore;

use crate::features::prelude::*;

/// Each hash takes 19 MB and a core, so a crowd of unlocks must not crowd out the children.
static HASHING: Semaphore = Semaphore::const_new(2);
pub const HASHES: Limit = Limit::new("pin_hashes", 60, MINUTE);

wire_text!(pub Pin, 4..=4, pattern = "^[0-9]+$");

pub async fn make(app: App, device: Device, pin: Pin) -> Result<String> {
    app.limit(&HASHES, device.account())?;
    with_hasher(app, move |hasher| Ok(hasher.hash_password(pin.as_bytes())?.to_string())).await
}

pub async fn matches(app: App, pin: Pin, hash: String) -> Result<bool> {
    with_hasher(app, move |hasher| {
        Ok(hasher.verify_password(pin.as_bytes(), &PasswordHash::new(&hash)?).is_ok())
    })
    .await
}

async fn with_hasher<T: Send + 'static>(
    app: App,
    work: impl FnOnce(Argon2) -> Result<T> + Send + 'static,
) -> Result<T> {
    let turn = HASHING.acquire().await?;
    tokio::task::spawn_blocking(move || {
        let _turn = turn;
        let secret = app.secrets.key("pins");
        work(Argon2::new_with_secret(
            &secret,
            Algorithm::Argon2id,
            Version::V0x13,
            Params::DEFAULT,
        )?)
    })
    .await?
}
