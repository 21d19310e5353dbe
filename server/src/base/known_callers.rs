//! The callers whose token and child were checked a moment ago. All are forgotten as soon as any
//! session or child is deleted, so none outlasts their rights.

use std::time::Duration;

use quick_cache::sync::Cache;
use uuid::Uuid;

use super::{authority::Device, time::Time};

/// About 7 MB.
const MOST_CALLERS: usize = 50_000;
/// Bounds how long a change that another program made to the database goes unnoticed.
const LONGEST_MEMORY: Duration = Duration::from_mins(5);

/// A token is kept only as its hash.
#[derive(Clone, Copy, PartialEq, Eq, Hash)]
pub struct Credentials([u8; 32], Option<Uuid>);

impl Credentials {
    pub fn new(token: &str, child: Option<Uuid>) -> Self {
        Self(blake3::hash(token.as_bytes()).into(), child)
    }
}

/// Taken before a check, so that a deletion in the midst of it spoils its result.
#[derive(Clone, Copy)]
pub struct Moment {
    pub time: Time,
    pub revocations: u64,
}

#[derive(Clone, Copy)]
struct Known {
    device: Device,
    until: Time,
    revocations: u64,
}

pub struct KnownCallers(Cache<Credentials, Known>);

impl Default for KnownCallers {
    fn default() -> Self {
        Self(Cache::new(MOST_CALLERS))
    }
}

impl KnownCallers {
    pub fn recall(&self, credentials: &Credentials, now: Moment) -> Option<Device> {
        let Known { device, until, revocations } = self.0.get(credentials)?;
        (revocations == now.revocations && now.time < until).then_some(device)
    }

    pub fn remember(
        &self,
        credentials: Credentials,
        device: Device,
        checked: Moment,
        expiry: Time,
    ) {
        let until = expiry.min(checked.time + LONGEST_MEMORY);
        self.0.insert(credentials, Known { device, until, revocations: checked.revocations });
    }
}

#[cfg(test)]
mod tests {
    use super::*;
    use crate::base::time::MINUTE;

    #[test]
    fn a_caller_is_known_only_with_the_same_token_and_child_until_a_revocation_or_the_expiry() {
        let (callers, child) = (KnownCallers::default(), Some(Uuid::max()));
        let device = Device { account: Uuid::nil(), session: Uuid::nil() };
        let minute = |number| Time::from_millis(0) + MINUTE * number;
        let checked = Moment { time: minute(0), revocations: 7 };
        callers.remember(Credentials::new("long", child), device, checked, minute(60));
        callers.remember(Credentials::new("short", child), device, checked, minute(2));
        let knows = |token, child, at, revocations| {
            let now = Moment { time: minute(at), revocations };
            callers.recall(&Credentials::new(token, child), now).is_some()
        };
        assert!(knows("long", child, 4, 7) && knows("short", child, 1, 7));
        assert!(!knows("long", child, 5, 7) && !knows("short", child, 2, 7));
        assert!(!knows("long", child, 1, 8));
        assert!(!knows("long", Some(Uuid::nil()), 1, 7) && !knows("other", child, 1, 7));
    }
}
