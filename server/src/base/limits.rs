//! Rate limits, kept in memory and multiplied by RATE_LIMIT_SCALE.

use std::{
    collections::HashMap,
    hash::{BuildHasher, Hash, RandomState},
    num::NonZeroU32,
    time::Duration,
};

use governor::{DefaultKeyedRateLimiter, Quota, RateLimiter, clock::Clock};
use parking_lot::RwLock;

use super::{
    Base,
    error::{Refusal, Result},
};

const RATE_LIMITED: Refusal =
    Refusal::too_many("rate_limited", "Too many requests. Wait a little.");

/// A bucket that holds `count` and refills evenly over `period`.
pub struct Limit {
    name: &'static str,
    count: u32,
    period: Duration,
}

impl Limit {
    pub const fn new(name: &'static str, count: u32, period: Duration) -> Self {
        Self { name, count, period }
    }
}

#[derive(Default)]
pub struct Limiters {
    by_name: RwLock<HashMap<&'static str, DefaultKeyedRateLimiter<u64>>>,
    /// Keys are kept as hashes: they are small, and hold nobody's address.
    hasher: RandomState,
}

impl Base {
    /// Counts one use by `key`, or refuses with 429.
    pub fn limit(&self, limit: &Limit, key: impl Hash) -> Result<()> {
        let Limiters { by_name, hasher } = &self.limiters;
        let take = |limiter: &DefaultKeyedRateLimiter<u64>| {
            limiter.check_key(&hasher.hash_one(&key)).map_err(|empty| {
                metrics::counter!("rate_limited_total", "limit" => limit.name).increment(1);
                RATE_LIMITED.retry_after(empty.wait_time_from(limiter.clock().now())).into()
            })
        };
        if let Some(limiter) = by_name.read().get(limit.name) {
            return take(limiter);
        }
        take(
            by_name
                .write()
                .entry(limit.name)
                .or_insert_with(|| RateLimiter::keyed(self.quota(limit))),
        )
    }

    /// A cap multiplied by RATE_LIMIT_SCALE, and at least 1.
    pub fn scaled(&self, cap: u32) -> u32 {
        ((f64::from(cap) * self.settings.rate_limit_scale) as u32).max(1)
    }

    /// Frees the memory of buckets that have refilled.
    pub fn forget_idle_limits(&self) {
        for limiter in self.limiters.by_name.read().values() {
            limiter.retain_recent();
            limiter.shrink_to_fit();
        }
    }

    fn quota(&self, limit: &Limit) -> Quota {
        let count = self.scaled(limit.count);
        let refill = (limit.period / count).max(Duration::from_nanos(1));
        let quota = Quota::with_period(refill).expect("the period is not zero");
        quota.allow_burst(NonZeroU32::new(count).expect("a scaled cap is not zero"))
    }
}
