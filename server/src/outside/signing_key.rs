//! A private key with which the server proves itself to Apple or Google, by short-lived JWTs.

use std::path::Path;

use anyhow::{Context, Result};
use jsonwebtoken::{Algorithm, EncodingKey, Header};
use serde_json::Value;

const LIFETIME_SECONDS: u64 = 600;

pub struct SigningKey {
    header: Header,
    key: EncodingKey,
    issuer: String,
}

impl SigningKey {
    /// From a `.p8` file as Apple issues it.
    pub fn apple(file: &Path, key_id: &str, issuer: &str) -> Result<Self> {
        let pem = std::fs::read(file).with_context(|| format!("cannot read {}", file.display()))?;
        let key = EncodingKey::from_ec_pem(&pem)
            .with_context(|| format!("{} is not a .p8 key", file.display()))?;
        let header = Header { kid: Some(key_id.into()), ..Header::new(Algorithm::ES256) };
        Ok(Self { header, key, issuer: issuer.into() })
    }

    pub fn google(pem: &str, issuer: &str) -> Result<Self> {
        let key = EncodingKey::from_rsa_pem(pem.as_bytes())?;
        Ok(Self { header: Header::new(Algorithm::RS256), key, issuer: issuer.into() })
    }

    pub fn sign(&self, mut claims: Value) -> Result<String> {
        let now = jsonwebtoken::get_current_timestamp();
        claims["iss"] = self.issuer.as_str().into();
        claims["iat"] = now.into();
        claims["exp"] = (now + LIFETIME_SECONDS).into();
        Ok(jsonwebtoken::encode(&self.header, &claims, &self.key)?)
    }
}
