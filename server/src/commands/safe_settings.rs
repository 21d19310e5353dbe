//! Refuses settings that would expose families or strand them. There is no development flag: a
//! server is held to the stricter rules as soon as PUBLIC_URL is beyond the local network.

use anyhow::anyhow;
use clap::{ArgMatches, parser::ValueSource};
use url::{Host, Url};

use crate::base::error::Result;

const SIGN_IN_METHODS: [&str; 3] = ["GOOGLE_CLIENT_IDS", "APPLE_SIGN_IN_KEY_FILE", "SMTP_URL"];

const REQUIRED_IN_PUBLIC: [(&str, &str); 5] = [
    ("TRUSTED_PROXIES", "every family would share the rate limits of the TLS proxy's address"),
    ("SMTP_URL", "a forgotten PIN could never be reset"),
    ("OPERATOR_NAME", "the privacy page must say who holds the data"),
    ("SUPPORT_EMAIL", "parents must be able to reach you"),
    (
        "OUTSIDE_PAINTER_NAME",
        "parents must be told who gets their children's words. Name the company whose AI paints \
         the pictures, or say `none` if your own servers paint them",
    ),
];

/// Whoever answers at one of these decides who is signed in and who has paid.
const HTTPS_IN_PUBLIC: [&str; 7] = [
    "PUBLIC_URL",
    "GOOGLE_DISCOVERY_URL",
    "APPLE_DISCOVERY_URL",
    "APP_STORE_API_URL",
    "APP_STORE_SANDBOX_API_URL",
    "PLAY_API_URL",
    "PUSH_API_URL",
];

/// The settings as the operator gave them, by name.
pub struct Given<'a>(pub &'a ArgMatches);

impl Given<'_> {
    /// Names everything that is wrong at once.
    pub fn check(&self) -> Result<()> {
        let mut faults = Vec::new();
        if SIGN_IN_METHODS.iter().all(|name| self.value(name).is_none()) {
            faults
                .push(format!("Nobody could sign in: set one of {}.", SIGN_IN_METHODS.join(", ")));
        }
        if !self.url("PUBLIC_URL").is_some_and(|url| is_local(&url)) {
            let missing = REQUIRED_IN_PUBLIC.iter().filter(|(name, _)| self.value(name).is_none());
            faults.extend(missing.map(|(name, reason)| format!("{name} is missing: {reason}.")));
            let plain = HTTPS_IN_PUBLIC
                .iter()
                .filter(|name| self.url(name).is_some_and(|url| url.scheme() != "https"));
            faults.extend(plain.map(|name| format!("{name} must start with https://.")));
            if self.0.get_one::<f64>("rate_limit_scale") > Some(&10.0) {
                faults.push(
                    "RATE_LIMIT_SCALE must be 10 at most: e-mailed codes could be guessed.".into(),
                );
            }
        }
        match faults.is_empty() {
            true => Ok(()),
            false => {
                Err(anyhow!("These settings are unsafe or missing.\n  {}", faults.join("\n  "))
                    .into())
            }
        }
    }

    fn value(&self, name: &str) -> Option<&str> {
        let id = name.to_lowercase();
        self.0.value_source(&id).filter(|source| *source != ValueSource::DefaultValue)?;
        self.0.get_raw(&id)?.next()?.to_str().filter(|value| !value.trim().is_empty())
    }

    fn url(&self, name: &str) -> Option<Url> {
        self.value(name)?.parse().ok()
    }
}

fn is_local(url: &Url) -> bool {
    match url.host() {
        Some(Host::Ipv4(address)) => {
            address.is_loopback() || address.is_private() || address.is_link_local()
        }
        Some(Host::Ipv6(address)) => address.is_loopback() || address.is_unique_local(),
        host => host == Some(Host::Domain("localhost")),
    }
}
