//! What Sign in with Apple asks beyond OpenID Connect: revocable tokens and account notifications.

use std::sync::Arc;

use anyhow::anyhow;
use serde::Deserialize;
use serde_json::{Value, json};

use super::{discovery::Endpoints, openid::OpenId};
use crate::outside::{failure::Failure, signing_key::SigningKey};

pub const ISSUER: &str = "https://appleid.apple.com";

pub struct AppleAccounts {
    pub(super) openid: Arc<OpenId>,
    pub(super) key: SigningKey,
}

#[derive(Deserialize)]
pub struct AppleEvent {
    #[serde(rename = "type")]
    pub kind: AppleEventKind,
    pub sub: String,
    pub email: Option<String>,
}

#[derive(Deserialize)]
#[serde(rename_all = "kebab-case")]
pub enum AppleEventKind {
    EmailEnabled,
    EmailDisabled,
    ConsentRevoked,
    #[serde(alias = "account-delete")]
    AccountDeleted,
    #[serde(other)]
    Other,
}

impl AppleAccounts {
    pub async fn refresh_token(&self, client_id: &str, code: &str) -> Result<String, Failure> {
        let form = [("grant_type", "authorization_code"), ("code", code)];
        let reply: Value =
            self.post(|all| &all.token_endpoint, client_id, form).await?.json().await?;
        match (reply["refresh_token"].as_str(), reply["error"].as_str()) {
            (Some(token), _) => Ok(token.into()),
            (_, Some("invalid_grant")) => Err(Failure::rejected("the code is spent or too old")),
            (_, error) => Err(anyhow!("Apple answered {error:?}").into()),
        }
    }

    pub async fn revoke(&self, client_id: &str, refresh_token: &str) -> Result<(), Failure> {
        let form = [("token_type_hint", "refresh_token"), ("token", refresh_token)];
        self.post(|all| &all.revocation_endpoint, client_id, form).await?.error_for_status()?;
        Ok(())
    }

    pub async fn event(&self, payload: &str) -> Result<AppleEvent, Failure> {
        let mut claims: Value = self.openid.claims(payload, &self.openid.client_ids).await?;
        // Apple documents an object, and sends that object as a string of JSON.
        match claims["events"].take() {
            Value::String(text) => serde_json::from_str(&text),
            object => serde_json::from_value(object),
        }
        .map_err(Failure::rejected)
    }

    async fn post(
        &self,
        endpoint: fn(&Endpoints) -> &String,
        client_id: &str,
        fields: [(&str, &str); 2],
    ) -> Result<reqwest::Response, Failure> {
        let discovery = &self.openid.discovery;
        let url = endpoint(&discovery.published(|_| true).await?.endpoints).clone();
        let secret = self.key.sign(json!({ "sub": client_id, "aud": ISSUER }))?;
        let form = [[("client_id", client_id), ("client_secret", &secret)], fields].concat();
        Ok(discovery.http.post(url).form(&form).send().await?)
    }
}
