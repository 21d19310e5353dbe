//! OpenID Connect as Google and Apple speak it: the authorization address and signed tokens.

use anyhow::Context;
use async_trait::async_trait;
use jsonwebtoken::{Algorithm, DecodingKey, Validation};
use serde::{Deserialize, de::DeserializeOwned};
use serde_json::Value;
use url::Url;

use super::{Identity, IdentityProvider, discovery::Discovery};
use crate::outside::failure::Failure;

/// What differs between the providers. Issuers are pinned here, not taken from discovery.
pub struct Dialect {
    issuers: &'static [&'static str],
    authorization: &'static [(&'static str, &'static str)],
}

pub const GOOGLE: Dialect = Dialect {
    issuers: &["https://accounts.google.com", "accounts.google.com"],
    authorization: &[
        ("response_type", "id_token"),
        ("scope", "openid email"),
        ("prompt", "select_account"),
    ],
};

pub const APPLE: Dialect = Dialect {
    issuers: &[super::apple::ISSUER],
    authorization: &[("response_type", "code id_token"), ("scope", "email")],
};

pub struct OpenId {
    pub dialect: Dialect,
    pub discovery: Discovery,
    pub client_ids: Vec<String>,
    /// The one of `client_ids` that a browser signs in with.
    pub web_client_id: Option<String>,
}

#[derive(Deserialize)]
struct IdClaims {
    sub: String,
    aud: Value,
    nonce: String,
    email: Option<String>,
    /// Apple sends a boolean or a string.
    #[serde(default)]
    email_verified: Value,
}

impl OpenId {
    /// The claims of an unexpired token that this provider signed for one of `audiences`.
    pub async fn claims<T: DeserializeOwned>(
        &self,
        token: &str,
        audiences: &[String],
    ) -> Result<T, Failure> {
        let header = jsonwebtoken::decode_header(token).map_err(Failure::rejected)?;
        let key_id = header.kid.ok_or_else(|| Failure::rejected("no key id"))?;
        let published = self.discovery.published(|copy| copy.keys.find(&key_id).is_some()).await?;
        let key = published.keys.find(&key_id).ok_or_else(|| Failure::rejected("unknown key"))?;

        let mut rules = Validation::new(Algorithm::RS256);
        rules.set_required_spec_claims(&["exp", "iss", "aud"]);
        rules.set_issuer(self.dialect.issuers);
        rules.set_audience(audiences);
        rules.validate_nbf = true;
        rules.leeway = 5;
        let decoded =
            DecodingKey::from_jwk(key).and_then(|key| jsonwebtoken::decode(token, &key, &rules));
        Ok(decoded.map_err(Failure::rejected)?.claims)
    }
}

#[async_trait]
impl IdentityProvider for OpenId {
    fn has_web_flow(&self) -> bool {
        self.web_client_id.is_some()
    }

    async fn authorization_url(&self) -> Result<Url, Failure> {
        let published = self.discovery.published(|_| true).await?;
        let mut url =
            Url::parse(&published.endpoints.authorization_endpoint).context("a bad endpoint")?;
        let client_id =
            self.web_client_id.as_ref().ok_or_else(|| Failure::rejected("no web client"))?;
        url.query_pairs_mut()
            .extend_pairs(self.dialect.authorization)
            .append_pair("client_id", client_id)
            .append_pair("response_mode", "form_post");
        Ok(url)
    }

    async fn verify(&self, id_token: &str) -> Result<Identity, Failure> {
        let IdClaims { sub, aud, nonce, email, email_verified } =
            self.claims(id_token, &self.client_ids).await?;
        if sub.is_empty() {
            return Err(Failure::rejected("no subject"));
        }
        let verified = email_verified == true || email_verified == "true";
        Ok(Identity {
            subject: sub,
            email: email.filter(|_| verified).map(|address| address.to_lowercase()),
            client_id: aud.as_str().or(aud[0].as_str()).unwrap_or_default().into(),
            nonce,
        })
    }
}
