//! `ImageGenerator`, and its adapter for one or more painter services.

use std::{
    sync::{
        Arc,
        atomic::{AtomicUsize, Ordering},
    },
    time::Duration,
};

use anyhow::{Context, Result, bail, ensure};
use async_trait::async_trait;
use base64::{Engine, prelude::BASE64_STANDARD};
use serde::{Deserialize, Serialize};
use url::Url;

const MAX_REPLY_BYTES: usize = 16 << 20;
const CONNECT_TIMEOUT: Duration = Duration::from_secs(3);

crate::wire_enum!(pub PictureStyle { Storybook, Watercolour, Cartoon });
crate::wire_enum!(pub PictureSource { Ai, Art });

/// Everything that leaves the server for one picture. It names no child, family or story.
#[derive(Serialize)]
#[serde(rename_all = "camelCase")]
pub struct PaintOrder {
    pub prompt: String,
    pub style: PictureStyle,
    pub aspect_ratio: &'static str,
    pub seed: u32,
    /// The prompt's parts (text, genre and cast), for engines that read the page themselves.
    #[serde(flatten)]
    pub scene: serde_json::Value,
}

pub struct Painting {
    /// The words that the engine was given: the prompt, and whatever the painter added.
    pub sent: String,
    pub outcome: Outcome,
}

pub enum Outcome {
    Painted { png: Vec<u8>, source: PictureSource },
    Unsafe,
    Failed,
}

#[async_trait]
pub trait ImageGenerator: Send + Sync {
    /// Dropping the future calls the picture off.
    async fn generate(&self, order: &PaintOrder) -> Result<Painting>;
    /// How many pictures may be asked for at once.
    fn slots(&self) -> usize;
    /// Checks that painting could work, without painting.
    async fn probe(&self) -> Result<()>;
}

#[derive(clap::Args)]
#[group(skip)]
pub struct Settings {
    /// The painters' addresses, separated by commas
    #[arg(long, env, value_delimiter = ',', default_value = "http://127.0.0.1:8084")]
    painter_urls: Vec<Url>,
    /// The secret that the painters share with this server
    #[arg(long, env, hide_env_values = true)]
    painter_secret: Option<String>,
    /// How many pictures each painter works on at once
    #[arg(long, env, default_value_t = 8, value_parser = clap::value_parser!(u16).range(1..))]
    painter_slots: u16,
}

pub struct Painters {
    http: reqwest::Client,
    /// A request holds a clone of its painter's address, so the count of clones is the load.
    addresses: Vec<Arc<str>>,
    secret: Option<String>,
    slots: usize,
    turn: AtomicUsize,
}

#[derive(Deserialize)]
#[serde(tag = "outcome", rename_all = "lowercase")]
enum Reply {
    Painted { sent: String, png: String, source: PictureSource },
    Unsafe { sent: String },
    Failed { sent: String },
}

impl Painters {
    pub fn new(settings: &Settings) -> Result<Self> {
        let urls = &settings.painter_urls;
        Ok(Self {
            // A fresh connection per picture costs nothing, and is never one that a painter just closed.
            http: reqwest::Client::builder()
                .connect_timeout(CONNECT_TIMEOUT)
                .pool_max_idle_per_host(0)
                .no_proxy()
                .build()?,
            addresses: urls.iter().map(|url| url.as_str().trim_end_matches('/').into()).collect(),
            secret: settings.painter_secret.clone(),
            slots: urls.len() * usize::from(settings.painter_slots),
            turn: AtomicUsize::new(0),
        })
    }

    fn secret(&self) -> Result<&str> {
        self.secret.as_deref().context("PAINTER_SECRET is not set")
    }

    fn least_busy_first(&self) -> Vec<&Arc<str>> {
        let mut painters: Vec<_> = self.addresses.iter().collect();
        painters.rotate_left(self.turn.fetch_add(1, Ordering::Relaxed) % self.addresses.len());
        painters.sort_by_cached_key(|address| Arc::strong_count(address));
        painters
    }

    async fn ask(&self, address: Arc<str>, order: &PaintOrder) -> Result<Painting> {
        let request = self.http.post(format!("{address}/paint")).bearer_auth(self.secret()?);
        let mut response = request.json(order).send().await?;
        let mut body = Vec::new();
        while let Some(chunk) = response.chunk().await? {
            body.extend_from_slice(&chunk);
            ensure!(body.len() <= MAX_REPLY_BYTES, "its reply is too large");
        }
        let Ok(reply) = serde_json::from_slice(&body) else {
            bail!("it answered {}", response.status());
        };
        let (sent, outcome) = match reply {
            Reply::Painted { sent, png, source } => {
                (sent, Outcome::Painted { png: BASE64_STANDARD.decode(png)?, source })
            }
            Reply::Unsafe { sent } => (sent, Outcome::Unsafe),
            Reply::Failed { sent } => (sent, Outcome::Failed),
        };
        Ok(Painting { sent, outcome })
    }
}

#[async_trait]
impl ImageGenerator for Painters {
    /// A painter that is down, loading or dies in mid-picture passes the order to the next. One that
    /// answers has the last word: it has done its own retries, and each costs money.
    async fn generate(&self, order: &PaintOrder) -> Result<Painting> {
        for address in self.least_busy_first() {
            match self.ask(address.clone(), order).await {
                Ok(painting) => return Ok(painting),
                Err(error) => tracing::warn!(%address, "a painter dropped out: {error:#}"),
            }
        }
        bail!("no painter answered")
    }

    fn slots(&self) -> usize {
        self.slots
    }

    async fn probe(&self) -> Result<()> {
        for address in &self.addresses {
            let request = self.http.get(format!("{address}/engine")).bearer_auth(self.secret()?);
            let response = request.send().await?;
            let (status, said) = (response.status(), response.text().await?);
            ensure!(!status.is_client_error(), "{address} refused PAINTER_SECRET");
            ensure!(status.is_success(), "{address}: {said}");
        }
        Ok(())
    }
}
