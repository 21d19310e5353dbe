//! What an OpenID provider publishes: its endpoints and signing keys, cached and kept current.

use std::{sync::Arc, time::Duration};

use anyhow::{Context, Result};
use jsonwebtoken::jwk::JwkSet;
use parking_lot::RwLock;
use reqwest::header::{CACHE_CONTROL, HeaderMap};
use serde::Deserialize;
use tokio::time::{Instant, sleep_until, timeout};
use url::Url;

use crate::outside::PATIENCE;

const BETWEEN_FETCHES: Duration = Duration::from_secs(1);
const USUAL_LIFETIME: Duration = Duration::from_secs(3600);

#[derive(Deserialize)]
pub struct Endpoints {
    pub authorization_endpoint: String,
    pub token_endpoint: String,
    pub revocation_endpoint: String,
    jwks_uri: String,
}

pub struct Published {
    pub endpoints: Endpoints,
    pub keys: JwkSet,
    fetched_at: Instant,
    lifetime: Duration,
}

pub struct Discovery {
    pub http: reqwest::Client,
    url: Url,
    cached: RwLock<Option<Arc<Published>>>,
    /// When the last fetch began. Held while fetching, so that callers share one fetch.
    last_try: tokio::sync::Mutex<Option<Instant>>,
}

impl Discovery {
    pub fn new(http: reqwest::Client, url: Url) -> Self {
        Self { http, url, cached: RwLock::default(), last_try: Default::default() }
    }

    /// The cached copy if it is fresh and `serves`, else a new one. While the provider is down, an
    /// old copy that serves is better than nothing.
    pub async fn published(&self, serves: impl Fn(&Published) -> bool) -> Result<Arc<Published>> {
        let usable = self.cached.read().clone().filter(|copy| serves(copy));
        match usable {
            Some(copy) if copy.fetched_at.elapsed() < copy.lifetime => Ok(copy),
            _ => {
                let fetched = timeout(PATIENCE, self.refresh()).await.context("no answer in time");
                fetched.flatten().or_else(|error| usable.ok_or(error))
            }
        }
    }

    /// A copy fetched after this call began. Callers wait their turn instead of being refused, so a
    /// new key works at once, yet made-up key ids cause at most one fetch a second.
    async fn refresh(&self) -> Result<Arc<Published>> {
        let asked_at = Instant::now();
        let mut last_try = self.last_try.lock().await;
        if last_try.is_none_or(|at| at < asked_at) {
            if let Some(at) = *last_try {
                sleep_until(at + BETWEEN_FETCHES).await;
            }
            let fetched = self.fetch(*last_try.insert(Instant::now())).await?;
            *self.cached.write() = Some(Arc::new(fetched));
        }
        let newest = self.cached.read().clone();
        newest.filter(|copy| copy.fetched_at >= asked_at).context("the last fetch failed")
    }

    async fn fetch(&self, fetched_at: Instant) -> Result<Published> {
        let get = async |url: &str| self.http.get(url).send().await?.error_for_status();
        let endpoints: Endpoints = get(self.url.as_str()).await?.json().await?;
        let reply = get(&endpoints.jwks_uri).await?;
        let lifetime = max_age(reply.headers()).unwrap_or(USUAL_LIFETIME);
        Ok(Published { endpoints, keys: reply.json().await?, fetched_at, lifetime })
    }
}

fn max_age(headers: &HeaderMap) -> Option<Duration> {
    let mut directives = headers.get(CACHE_CONTROL)?.to_str().ok()?.split(',');
    let seconds = directives.find_map(|directive| directive.trim().strip_prefix("max-age="))?;
    seconds.parse().ok().map(Duration::from_secs)
}
