//! The two tokens: a session JWT, which names a revocable row, and a parent token, which the PIN
//! buys and which exists only in memory.

use std::{
    collections::HashMap,
    time::{Duration, Instant},
};

use base64::{Engine, prelude::BASE64_URL_SAFE_NO_PAD};
use jsonwebtoken::{Algorithm, DecodingKey, EncodingKey, Header, Validation};
use parking_lot::Mutex;
use serde::{Deserialize, Serialize};
use uuid::Uuid;

use super::{authority::Device, db::Tx, error::Result, secrets::Secrets, time::Time};

const SESSION_LIFE: Duration = Duration::from_hours(30 * 24);
const PARENT_IDLE: Duration = Duration::from_mins(5);
const PARENT_PREFIX: &str = "parent_";

/// What a token claims. Whether its session still stands is for `authority` to find out.
#[derive(Clone, Copy)]
pub(super) struct Bearer {
    pub account: Uuid,
    pub session: Uuid,
    pub kind: TokenKind,
}

#[derive(Clone, Copy, PartialEq)]
pub(super) enum TokenKind {
    Session { expiry: Time },
    Parent,
}

#[derive(Serialize, Deserialize)]
struct Claims {
    sub: Uuid,
    sid: Uuid,
    exp: i64,
}

pub struct NewSession {
    pub id: Uuid,
    pub token: String,
}

pub struct Sessions {
    signing_key: EncodingKey,
    checking_key: DecodingKey,
    validation: Validation,
    /// Each parent token's holder, and when it lapses unless it is used.
    parents: Mutex<HashMap<String, (Bearer, Instant)>>,
}

impl Sessions {
    pub fn new(secrets: &Secrets) -> Result<Self> {
        let key = secrets.key("sessions");
        Ok(Self {
            signing_key: EncodingKey::from_secret(&key)?,
            checking_key: DecodingKey::from_secret(&key)?,
            validation: Validation::new(Algorithm::HS256),
            parents: Mutex::default(),
        })
    }

    pub fn open(&self, tx: &Tx, account: Uuid) -> Result<NewSession> {
        let (id, expiry) = (Uuid::now_v7(), tx.now() + SESSION_LIFE);
        tx.run(
            "INSERT INTO sessions (id, account_id, expires_at) VALUES (?, ?, ?)",
            (id, account, expiry),
        )?;
        Ok(NewSession { id, token: self.sign(account, id, expiry)? })
    }

    /// Gives the session its full life again, and returns a token that says so.
    pub fn renew(&self, tx: &Tx, device: Device) -> Result<String> {
        let expiry = tx.now() + SESSION_LIFE;
        tx.run("UPDATE sessions SET expires_at = ? WHERE id = ?", (expiry, device.session()))?;
        self.sign(device.account(), device.session(), expiry)
    }

    /// A parent token, for a device that has just proved the PIN.
    pub fn unlock(&self, device: Device) -> String {
        let token =
            PARENT_PREFIX.to_owned() + &BASE64_URL_SAFE_NO_PAD.encode(rand::random::<[u8; 32]>());
        let bearer = Bearer {
            account: device.account(),
            session: device.session(),
            kind: TokenKind::Parent,
        };
        let now = Instant::now();
        let mut parents = self.parents.lock();
        if parents.len() == parents.capacity() {
            parents.retain(|_, (_, lapses)| *lapses > now);
        }
        parents.insert(token.clone(), (bearer, now + PARENT_IDLE));
        token
    }

    /// Ends the device's parent tokens.
    pub fn lock(&self, device: Device) {
        self.parents.lock().retain(|_, (bearer, _)| bearer.session != device.session());
    }

    /// Ends the parent tokens of the account's other devices.
    pub fn lock_others(&self, device: Device) {
        self.parents.lock().retain(|_, (bearer, _)| {
            bearer.account != device.account() || bearer.session == device.session()
        });
    }

    pub(super) fn bearer(&self, token: &str, now: Instant) -> Option<Bearer> {
        if token.starts_with(PARENT_PREFIX) {
            let mut parents = self.parents.lock();
            let (bearer, lapses) = parents.get_mut(token).filter(|(_, lapses)| *lapses > now)?;
            *lapses = now + PARENT_IDLE;
            return Some(*bearer);
        }
        let Claims { sub, sid, exp } =
            jsonwebtoken::decode(token, &self.checking_key, &self.validation).ok()?.claims;
        let expiry = Time::from_millis(exp.saturating_mul(1000));
        Some(Bearer { account: sub, session: sid, kind: TokenKind::Session { expiry } })
    }

    fn sign(&self, account: Uuid, session: Uuid, expiry: Time) -> Result<String> {
        let claims = Claims { sub: account, sid: session, exp: expiry.seconds() };
        Ok(jsonwebtoken::encode(&Header::new(Algorithm::HS256), &claims, &self.signing_key)?)
    }
}

#[cfg(test)]
mod tests {
    use super::*;
    use crate::base::time::{DAY, MINUTE};

    fn sessions() -> Sessions {
        Sessions::new(&Secrets::load_or_make(tempfile::tempdir().unwrap().path()).unwrap()).unwrap()
    }

    #[test]
    fn a_parent_token_lasts_while_it_is_used_and_lapses_after_five_idle_minutes() {
        let sessions = sessions();
        let token = sessions.unlock(Device { account: Uuid::new_v4(), session: Uuid::new_v4() });
        let works_after =
            |minutes| sessions.bearer(&token, Instant::now() + MINUTE * minutes).is_some();
        assert_eq!([4, 8, 12, 18].map(works_after), [true, true, true, false]);
    }

    #[test]
    fn a_session_token_expires_and_is_good_on_its_own_server_only() {
        let (ours, theirs, id) = (sessions(), sessions(), Uuid::new_v4());
        let fresh = ours.sign(id, id, Time::now() + DAY).unwrap();
        let expired = ours.sign(id, id, Time::now() - DAY).unwrap();
        assert!(
            ours.bearer(&fresh, Instant::now())
                .is_some_and(|bearer| bearer.kind != TokenKind::Parent)
        );
        assert!(ours.bearer(&expired, Instant::now()).is_none());
        assert!(theirs.bearer(&fresh, Instant::now()).is_none());
    }
}
