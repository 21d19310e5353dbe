//! Push messages to the devices that a parent has enrolled, through Expo's push service.

use std::collections::HashMap;

use anyhow::Result;
use async_trait::async_trait;
use serde::{Deserialize, de::DeserializeOwned};
use serde_json::{Value, json};
use url::Url;
use uuid::Uuid;

use super::beneath;

#[derive(clap::Args, Clone)]
#[group(skip)]
pub struct Settings {
    /// Expo's push API, https://exp.host/--/api/v2/push. Unset, nothing is pushed.
    #[arg(long, env)]
    push_api_url: Option<Url>,
    /// Needed once enhanced push security is on for the Expo project.
    #[arg(long, env, hide_env_values = true)]
    push_access_token: Option<String>,
}

/// A ticket for a message that was handed over, or the later receipt for its delivery.
#[derive(Deserialize)]
pub struct Outcome {
    /// A ticket's id, by which to ask for its receipt.
    pub id: Option<String>,
    #[serde(default)]
    details: Value,
}

impl Outcome {
    pub fn error(&self) -> Option<&str> {
        self.details["error"].as_str()
    }

    pub fn device_is_gone(&self) -> bool {
        self.error() == Some("DeviceNotRegistered")
    }
}

#[async_trait]
pub trait Pusher: Send + Sync {
    /// One ticket for each token, in order. At most 100 tokens.
    async fn send(&self, tokens: &[String], title: &str, body: &str) -> Result<Vec<Outcome>>;
    /// The receipts that are ready, by ticket id.
    async fn receipts(&self, tickets: &[&str]) -> Result<HashMap<String, Outcome>>;

    async fn probe(&self) -> Result<()> {
        self.receipts(&[&Uuid::new_v4().to_string()]).await.map(drop)
    }
}

struct ExpoPush {
    http: reqwest::Client,
    api: Url,
    access_token: Option<String>,
}

pub fn pusher(settings: Settings, http: reqwest::Client) -> Option<Box<dyn Pusher>> {
    Some(Box::new(ExpoPush {
        http,
        api: settings.push_api_url?,
        access_token: settings.push_access_token,
    }))
}

impl ExpoPush {
    async fn call<T: DeserializeOwned>(&self, method: &str, body: Value) -> Result<T> {
        let mut request = self.http.post(beneath(&self.api, [method]));
        if let Some(token) = &self.access_token {
            request = request.bearer_auth(token);
        }
        let mut reply: Value = request.json(&body).send().await?.error_for_status()?.json().await?;
        Ok(serde_json::from_value(reply["data"].take())?)
    }
}

#[async_trait]
impl Pusher for ExpoPush {
    async fn send(&self, tokens: &[String], title: &str, body: &str) -> Result<Vec<Outcome>> {
        let messages = tokens.iter().map(|to| json!({ "to": to, "title": title, "body": body }));
        self.call("send", messages.collect()).await
    }

    async fn receipts(&self, tickets: &[&str]) -> Result<HashMap<String, Outcome>> {
        self.call("getReceipts", json!({ "ids": tickets })).await
    }
}
