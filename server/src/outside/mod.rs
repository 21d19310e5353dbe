//! The services that the server calls: a trait and a real adapter for each.

pub mod images;
pub mod picture_store;

use self::{
    images::{ImageGenerator, Painters},
    picture_store::PictureStore,
};
use crate::base::error::Result;

#[derive(clap::Args)]
#[group(skip)]
pub struct Settings {
    #[command(flatten)]
    pub images: images::Settings,
    #[command(flatten)]
    pub pictures: picture_store::Settings,
}

pub struct Outside {
    pub images: Box<dyn ImageGenerator>,
    pub pictures: PictureStore,
}

impl Outside {
    /// Makes no call: a service that is down must not keep the server from starting.
    pub fn new(settings: Settings, base: &crate::base::settings::Settings) -> Result<Self> {
        Ok(Self {
            images: Box::new(Painters::new(&settings.images)?),
            pictures: PictureStore::open(&settings.pictures, &base.data_dir)?,
        })
    }

    /// Tries each configured service, for `doctor`.
    pub async fn probe(&self) -> Vec<(&'static str, Result<()>)> {
        vec![
            ("painters", self.images.probe().await.map_err(Into::into)),
            ("picture store", self.pictures.probe().await.map_err(Into::into)),
        ]
    }
}
