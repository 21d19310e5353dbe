//! The app stores. A receipt or a notification only names a purchase; its state is always asked for.

mod app_store;
mod app_store_signatures;
#[cfg(test)]
mod app_store_vectors;
mod play;
mod play_access;

use anyhow::Result;
use async_trait::async_trait;
use uuid::Uuid;

use self::{
    app_store::{AppStore, AppStoreSettings},
    play::{Play, PlaySettings},
};
use super::{
    beneath,
    failure::{Failure, answered},
    identity::{self, Identities},
};
use crate::{base::time::Time, wire_enum};

#[derive(clap::Args, Clone)]
#[group(skip)]
pub struct Settings {
    #[command(flatten)]
    app_store: AppStoreSettings,
    #[command(flatten)]
    play: PlaySettings,
}

wire_enum!(pub StoreName { Apple, Google });
wire_enum!(pub Phase { Trial, Paid, Grace, Ended });

/// A subscription as its store describes it now.
pub struct Purchase {
    pub id: String,
    pub product_id: String,
    pub phase: Phase,
    pub renews: bool,
    /// The end of the trial, the paid period or the grace period.
    pub period_ends_at: Time,
    /// The account that the app named when buying.
    pub bought_for: Option<Uuid>,
    /// An earlier purchase whose place this one takes.
    pub replaces: Option<String>,
    pub acknowledged: bool,
}

#[async_trait]
pub trait PurchaseStore: Send + Sync {
    /// The id of the purchase that a receipt is for.
    fn read_receipt(&self, receipt: &str) -> Result<String, Failure>;
    /// The id of the purchase that a genuine notification is about, if it is about one.
    async fn read_notification(
        &self,
        payload: &str,
        bearer: &str,
    ) -> Result<Option<String>, Failure>;
    async fn purchase(&self, id: &str) -> Result<Purchase, Failure>;
    async fn acknowledge(&self, _id: &str, _product_id: &str) -> Result<(), Failure> {
        Ok(())
    }
}

pub struct Stores {
    apple: Option<AppStore>,
    google: Option<Play>,
}

impl Stores {
    pub fn new(
        settings: &Settings,
        identity: &identity::Settings,
        identities: &Identities,
        http: &reqwest::Client,
    ) -> Result<Self> {
        Ok(Self {
            apple: AppStore::new(&settings.app_store, identity.apple_bundle_id.as_deref(), http)?,
            google: Play::new(&settings.play, identities.google_tokens.clone(), http)?,
        })
    }

    pub fn get(&self, name: StoreName) -> Option<&dyn PurchaseStore> {
        match name {
            StoreName::Apple => self.apple.as_ref().map(|store| store as _),
            StoreName::Google => self.google.as_ref().map(|store| store as _),
        }
    }

    /// Asks about a purchase that cannot exist. Being told so proves the address and the key.
    pub async fn probe(&self) -> Vec<(&'static str, Result<()>)> {
        let mut outcomes = Vec::new();
        for (label, name) in [("App Store", StoreName::Apple), ("Google Play", StoreName::Google)] {
            if let Some(store) = self.get(name) {
                outcomes.push((label, answered(store.purchase("1").await)));
            }
        }
        outcomes
    }
}
