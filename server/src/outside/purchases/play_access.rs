//! Access tokens for the Play Developer API, from a service account's key file.

use std::{
    path::Path,
    time::{Duration, Instant},
};

use anyhow::Result;
use parking_lot::Mutex;
use serde::Deserialize;
use serde_json::json;

use crate::outside::{failure::Failure, signing_key::SigningKey};

const SCOPE: &str = "https://www.googleapis.com/auth/androidpublisher";
const GRANT_TYPE: &str = "urn:ietf:params:oauth:grant-type:jwt-bearer";

#[derive(Deserialize)]
struct ServiceAccount {
    client_email: String,
    private_key: String,
    token_uri: String,
}

#[derive(Deserialize)]
struct Grant {
    access_token: String,
    expires_in: u32,
}

pub struct PlayAccess {
    key: SigningKey,
    token_uri: String,
    token: Mutex<Option<(String, Instant)>>,
}

impl PlayAccess {
    pub fn new(file: &Path) -> Result<Self> {
        let account: ServiceAccount = serde_json::from_slice(&std::fs::read(file)?)?;
        let key = SigningKey::google(&account.private_key, &account.client_email)?;
        Ok(Self { key, token_uri: account.token_uri, token: Mutex::default() })
    }

    /// A token is reused for half of its life.
    pub async fn token(&self, http: &reqwest::Client) -> Result<String, Failure> {
        if let Some((token, _)) =
            self.token.lock().clone().filter(|(_, until)| Instant::now() < *until)
        {
            return Ok(token);
        }
        let assertion = self.key.sign(json!({ "aud": self.token_uri, "scope": SCOPE }))?;
        let request = http
            .post(&self.token_uri)
            .form(&[("grant_type", GRANT_TYPE), ("assertion", &assertion)]);
        let grant: Grant = request.send().await?.error_for_status()?.json().await?;
        let until = Instant::now() + Duration::from_secs(grant.expires_in.into()) / 2;
        *self.token.lock() = Some((grant.access_token.clone(), until));
        Ok(grant.access_token)
    }
}
