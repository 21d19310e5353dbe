//! The services that the server calls: a trait and a real adapter for each.

pub mod failure;
pub mod identity;
pub mod images;
pub mod mail;
pub mod picture_store;
pub mod purchases;
pub mod push;
mod signing_key;

use std::time::Duration;

use self::{
    identity::Identities,
    images::{ImageGenerator, Painters},
    mail::Mailer,
    picture_store::PictureStore,
    purchases::Stores,
    push::Pusher,
};
use crate::base::error::Result;

/// How long a sign-in provider or a store may take. The app gives up on us after eight seconds.
const PATIENCE: Duration = Duration::from_secs(5);

#[derive(clap::Args)]
#[group(skip)]
pub struct Settings {
    #[command(flatten)]
    pub images: images::Settings,
    #[command(flatten)]
    pub pictures: picture_store::Settings,
    #[command(flatten)]
    pub identity: identity::Settings,
    #[command(flatten)]
    pub purchases: purchases::Settings,
    #[command(flatten)]
    pub mail: mail::Settings,
    #[command(flatten)]
    pub push: push::Settings,
}

pub struct Outside {
    pub images: Box<dyn ImageGenerator>,
    pub pictures: PictureStore,
    pub identities: Identities,
    pub stores: Stores,
    pub mail: Option<Box<dyn Mailer>>,
    pub push: Option<Box<dyn Pusher>>,
}

impl Outside {
    /// Makes no call: a service that is down must not keep the server from starting.
    pub fn new(settings: Settings, base: &crate::base::settings::Settings) -> Result<Self> {
        let http = reqwest::Client::builder().timeout(PATIENCE).build()?;
        let identities = Identities::new(&settings.identity, &http)?;
        Ok(Self {
            images: Box::new(Painters::new(&settings.images)?),
            pictures: PictureStore::open(&settings.pictures, &base.folders.data_dir)?,
            stores: Stores::new(&settings.purchases, &settings.identity, &identities, &http)?,
            mail: mail::mailer(&settings.mail)?,
            push: push::pusher(settings.push, http),
            identities,
        })
    }

    /// Tries each configured service, for `doctor`.
    pub async fn probe(&self) -> Vec<(&'static str, Result<()>)> {
        let mut outcomes = vec![
            ("painters", self.images.probe().await),
            ("picture store", self.pictures.probe().await),
        ];
        outcomes.extend(self.identities.probe().await);
        outcomes.extend(self.stores.probe().await);
        if let Some(mail) = &self.mail {
            outcomes.push(("mail", mail.probe().await));
        }
        if let Some(push) = &self.push {
            outcomes.push(("push", push.probe().await));
        }
        outcomes
            .into_iter()
            .map(|(service, outcome)| (service, outcome.map_err(Into::into)))
            .collect()
    }
}

/// `base` with more path segments, each escaped, since an id can come from a client.
fn beneath<'a>(base: &url::Url, segments: impl IntoIterator<Item = &'a str>) -> url::Url {
    let mut url = base.clone();
    if let Ok(mut path) = url.path_segments_mut() {
        path.pop_if_empty().extend(segments);
    }
    url
}
