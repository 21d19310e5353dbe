//! Sign-in providers: who a signed ID token says a parent is. Each may be left unconfigured.

mod apple;
mod discovery;
mod openid;

use std::{path::PathBuf, sync::Arc};

use anyhow::{Result, bail};
use async_trait::async_trait;
use url::Url;

pub use self::apple::{AppleAccounts, AppleEventKind};
use self::discovery::Discovery;
pub(super) use self::openid::OpenId;
use super::{
    failure::{Failure, answered},
    signing_key::SigningKey,
};

#[derive(clap::Args, Clone)]
#[group(skip)]
pub struct Settings {
    /// Google OAuth client ids, the web client's first. Unset, there is no Google sign-in.
    #[arg(long, env, value_delimiter = ',')]
    google_client_ids: Vec<String>,
    /// Google's OpenID Connect discovery document.
    #[arg(
        long,
        env,
        default_value = "https://accounts.google.com/.well-known/openid-configuration"
    )]
    google_discovery_url: Url,
    /// The iOS app's bundle id.
    #[arg(long, env)]
    pub apple_bundle_id: Option<String>,
    /// The Services ID for Sign in with Apple on Android and the web.
    #[arg(long, env, requires = "apple_sign_in_key_file")]
    apple_services_id: Option<String>,
    /// The Apple developer team's id.
    #[arg(long, env)]
    apple_team_id: Option<String>,
    /// The id of the Sign in with Apple key.
    #[arg(long, env)]
    apple_sign_in_key_id: Option<String>,
    /// That key's .p8 file. Unset, there is no Apple sign-in.
    #[arg(long, env)]
    apple_sign_in_key_file: Option<PathBuf>,
    /// Apple's OpenID Connect discovery document.
    #[arg(long, env, default_value = "https://appleid.apple.com/.well-known/openid-configuration")]
    apple_discovery_url: Url,
}

pub struct Identity {
    pub subject: String,
    /// Only an address that the provider has verified.
    pub email: Option<String>,
    pub client_id: String,
    pub nonce: String,
}

#[async_trait]
pub trait IdentityProvider: Send + Sync {
    fn has_web_flow(&self) -> bool;
    /// Where a browser signs in. The caller adds `redirect_uri`, `state` and `nonce`.
    async fn authorization_url(&self) -> Result<Url, Failure>;
    async fn verify(&self, id_token: &str) -> Result<Identity, Failure>;
}

pub struct Identities {
    pub google: Option<Arc<dyn IdentityProvider>>,
    pub apple: Option<Arc<dyn IdentityProvider>>,
    pub apple_accounts: Option<AppleAccounts>,
    /// Google's keys also sign Play's notifications, with or without Google sign-in.
    pub(super) google_tokens: Arc<OpenId>,
}

impl Identities {
    pub fn new(settings: &Settings, http: &reqwest::Client) -> Result<Self> {
        let google = Arc::new(OpenId {
            dialect: openid::GOOGLE,
            discovery: Discovery::new(http.clone(), settings.google_discovery_url.clone()),
            client_ids: settings.google_client_ids.clone(),
            web_client_id: settings.google_client_ids.first().cloned(),
        });
        let apple_accounts = apple_accounts(settings, http)?;
        Ok(Self {
            google: google.has_web_flow().then(|| google.clone() as _),
            apple: apple_accounts.as_ref().map(|accounts| accounts.openid.clone() as _),
            apple_accounts,
            google_tokens: google,
        })
    }

    pub async fn probe(&self) -> Vec<(&'static str, Result<()>)> {
        let mut outcomes = Vec::new();
        for (label, provider) in [("Google sign-in", &self.google), ("Apple sign-in", &self.apple)]
        {
            if let Some(provider) = provider {
                outcomes.push((label, answered(provider.authorization_url().await)));
            }
        }
        outcomes
    }
}

fn apple_accounts(settings: &Settings, http: &reqwest::Client) -> Result<Option<AppleAccounts>> {
    let Some(key_file) = &settings.apple_sign_in_key_file else { return Ok(None) };
    let (Some(bundle_id), Some(team_id), Some(key_id)) =
        (&settings.apple_bundle_id, &settings.apple_team_id, &settings.apple_sign_in_key_id)
    else {
        bail!("Apple sign-in also needs APPLE_BUNDLE_ID, APPLE_TEAM_ID and APPLE_SIGN_IN_KEY_ID");
    };
    let openid = Arc::new(OpenId {
        dialect: openid::APPLE,
        discovery: Discovery::new(http.clone(), settings.apple_discovery_url.clone()),
        client_ids: settings.apple_services_id.iter().chain([bundle_id]).cloned().collect(),
        web_client_id: settings.apple_services_id.clone(),
    });
    Ok(Some(AppleAccounts { openid, key: SigningKey::apple(key_file, key_id, team_id)? }))
}
