//! Who is calling. A `Device`, `Child` or `Parent` is made only here, so holding one is proof.

use std::time::Instant;

use axum::{
    extract::FromRequestParts,
    http::{header::AUTHORIZATION, request::Parts},
};
use serde_json::json;
use uuid::Uuid;

use super::{
    Base, State,
    db::Sql,
    error::{Error, Refusal, Result},
    http::openapi::{Describe, Operation},
    known_callers::{Credentials, Moment},
    limits::Limit,
    sessions::{Bearer, TokenKind},
    time::{MINUTE, Time},
};

pub const BAD_TOKEN: Refusal =
    Refusal::unauthorized("unauthorized", "The token is missing, expired or signed out.");
pub const ACCOUNT_DELETED: Refusal = Refusal::gone("account_deleted", "This account was deleted.");
const CHILD_DELETED: Refusal = Refusal::gone("child_deleted", "This child's profile was deleted.");
const PARENT_REQUIRED: Refusal =
    Refusal::forbidden("parent_required", "This needs the parent token that the PIN gives.");
const CHILD_REQUIRED: Refusal =
    Refusal::forbidden("child_required", "X-Child-Id must name a child of this account.");

/// Room for five tablets that each fetch a large library at once.
const ACCOUNT_REQUESTS: Limit = Limit::new("account_requests", 6000, MINUTE);

/// A signed-in tablet, which has a child's rights at most.
#[derive(Clone, Copy)]
pub struct Device {
    pub(super) account: Uuid,
    pub(super) session: Uuid,
}

impl Device {
    pub fn from_token(base: &Base, token: &str) -> Result<Self> {
        Ok(identify(base, token, None)?.device)
    }

    /// For a caller that stays connected: refuses once it is signed out or its account is deleted.
    pub fn check_again(self, base: &Base) -> Result<()> {
        base.read(|db| self.standing(db, None)).map(drop)
    }

    pub fn account(self) -> Uuid {
        self.account
    }

    pub fn session(self) -> Uuid {
        self.session
    }

    /// When the session expires, and whether its account has this child.
    fn standing(self, db: &Sql, child: Option<Uuid>) -> Result<(Time, bool)> {
        let standing = db.maybe(
            "SELECT expires_at, EXISTS (SELECT 1 FROM children WHERE id = ? AND account_id = sessions.account_id)
             FROM sessions WHERE id = ? AND expires_at > ?",
            (child, self.session, Time::now()),
            |row| row.try_into(),
        )?;
        match standing {
            Some((_, false))
                if let Some(child) = child
                    && db.was_deleted(child, self.account)? =>
            {
                Err(CHILD_DELETED.into())
            }
            Some(standing) => Ok(standing),
            None if db.was_deleted(self.account, self.account)? => Err(ACCOUNT_DELETED.into()),
            None => Err(BAD_TOKEN.into()),
        }
    }
}

#[derive(Clone, Copy)]
pub struct Child {
    id: Uuid,
    account: Uuid,
}

impl Child {
    pub fn id(self) -> Uuid {
        self.id
    }

    pub fn account(self) -> Uuid {
        self.account
    }
}

/// A device that has proved the PIN.
#[derive(Clone, Copy)]
pub struct Parent(Device);

impl Parent {
    pub fn account(self) -> Uuid {
        self.0.account
    }

    pub fn device(self) -> Device {
        self.0
    }

    /// Acts for one of their own children. Anyone else's is not found.
    pub fn child(self, db: &Sql, id: Uuid) -> Result<Child> {
        let account = self.account();
        db.one("SELECT 1 FROM children WHERE id = ? AND account_id = ?", (id, account), |_| {
            Ok(Child { id, account })
        })
    }
}

struct Caller {
    device: Device,
    is_parent: bool,
    child: Option<Uuid>,
}

fn identify(base: &Base, token: &str, child: Option<Uuid>) -> Result<Caller> {
    let caller = recall_or_check(base, token, child)?;
    base.limit(&ACCOUNT_REQUESTS, caller.device.account)?;
    Ok(caller)
}

fn recall_or_check(base: &Base, token: &str, named: Option<Uuid>) -> Result<Caller> {
    let credentials = Credentials::new(token, named);
    let now = Moment { time: Time::now(), revocations: base.db.signals.revocations() };
    if let Some(device) = base.known_callers.recall(&credentials, now) {
        return Ok(Caller { device, is_parent: false, child: named });
    }
    let Bearer { account, session, kind } =
        base.sessions.bearer(token, Instant::now()).ok_or(BAD_TOKEN)?;
    let device = Device { account, session };
    let (session_expiry, has_child) = base.read(|db| device.standing(db, named))?;
    let child = named.filter(|_| has_child);
    // A parent token is checked each time, since each use keeps it from lapsing.
    if let TokenKind::Session { expiry } = kind
        && child == named
    {
        base.known_callers.remember(credentials, device, now, expiry.min(session_expiry));
    }
    Ok(Caller { device, is_parent: kind == TokenKind::Parent, child })
}

fn token(parts: &Parts) -> Result<&str> {
    let header =
        parts.headers.get(AUTHORIZATION).and_then(|value| value.to_str().ok()?.split_once(' '));
    let (_, token) =
        header.filter(|(scheme, _)| scheme.eq_ignore_ascii_case("bearer")).ok_or(BAD_TOKEN)?;
    Ok(token.trim())
}

impl<S: State> FromRequestParts<S> for Device {
    type Rejection = Error;
    async fn from_request_parts(parts: &mut Parts, state: &S) -> Result<Self> {
        Self::from_token(state.as_ref(), token(parts)?)
    }
}

impl Describe for Device {
    fn describe(operation: &mut Operation) {
        operation.caller("device", json!([{ "session": [] }]));
    }
}

impl<S: State> FromRequestParts<S> for Child {
    type Rejection = Error;
    async fn from_request_parts(parts: &mut Parts, state: &S) -> Result<Self> {
        let named = parts
            .headers
            .get("x-child-id")
            .and_then(|id| Uuid::try_parse_ascii(id.as_bytes()).ok());
        let Caller { device, child, .. } = identify(state.as_ref(), token(parts)?, named)?;
        Ok(Self { id: child.ok_or(CHILD_REQUIRED)?, account: device.account })
    }
}

impl Describe for Child {
    fn describe(operation: &mut Operation) {
        operation.caller("child", json!([{ "session": [], "child": [] }]));
    }
}

impl<S: State> FromRequestParts<S> for Parent {
    type Rejection = Error;
    async fn from_request_parts(parts: &mut Parts, state: &S) -> Result<Self> {
        let Caller { device, is_parent, .. } = identify(state.as_ref(), token(parts)?, None)?;
        Ok(is_parent.then_some(Self(device)).ok_or(PARENT_REQUIRED)?)
    }
}

impl Describe for Parent {
    fn describe(operation: &mut Operation) {
        operation.caller("parent", json!([{ "parent": [] }]));
    }
}
