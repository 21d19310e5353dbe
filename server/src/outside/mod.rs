//! The services that the server calls: a trait and a real adapter for each.

use crate::base::error::Result;

#[derive(clap::Args)]
#[group(skip)]
pub struct Settings {}

pub struct Outside {}

impl Outside {
    /// Makes no call: a service that is down must not keep the server from starting.
    pub fn new(_settings: Settings, _base: &crate::base::settings::Settings) -> Result<Self> {
        Ok(Self {})
    }

    /// Tries each configured service, for `doctor`.
    pub async fn probe(&self) -> Vec<(&'static str, Result<()>)> {
        Vec::new()
    }
}
