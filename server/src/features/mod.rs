//! The product, feature by feature, and the state that the features share.

pub mod accounts;
pub mod backups;
pub mod children;
pub mod comments;
pub mod console;
pub mod dashboard;
pub mod explore;
pub mod friends;
pub mod illustrations;
pub mod likes;
pub mod live;
pub mod notices;
pub mod operations;
pub mod prelude;
pub mod premium;
pub mod public_pages;
pub mod reports;
pub mod stories;
pub mod web_app;

use std::{convert::Infallible, ops::Deref};

use axum::{extract::FromRequestParts, http::request};

use self::prelude::Registry;
use crate::{
    base::{
        self, Base, State,
        db::Store,
        error::Result,
        filter::{Filter, FilterSettings},
        http::openapi::Describe,
    },
    outside::{self, Outside},
};

pub fn registry() -> Registry {
    let mut r = Registry::default();
    accounts::register(&mut r);
    children::register(&mut r);
    dashboard::register(&mut r);
    illustrations::register(&mut r);
    notices::register(&mut r);
    premium::register(&mut r);
    public_pages::register(&mut r);
    stories::register(&mut r);
    live::register(&mut r);
    web_app::register(&mut r);
    friends::register(&mut r);
    explore::register(&mut r);
    likes::register(&mut r);
    comments::register(&mut r);
    reports::register(&mut r);
    console::register(&mut r);
    backups::register(&mut r);
    operations::register(&mut r);
    r
}

#[derive(clap::Args)]
#[group(skip)]
pub struct Settings {
    #[command(flatten)]
    pub base: base::settings::Settings,
    #[command(flatten)]
    pub filter: FilterSettings,
    #[command(flatten)]
    pub outside: outside::Settings,
    #[command(flatten)]
    pub illustrations: illustrations::Settings,
    #[command(flatten)]
    pub web_app: web_app::Settings,
    #[command(flatten)]
    pub backups: backups::Settings,
    #[command(flatten)]
    pub operations: operations::Settings,
    #[command(flatten)]
    pub accounts: accounts::Settings,
    #[command(flatten)]
    pub notices: notices::Settings,
    #[command(flatten)]
    pub premium: premium::Settings,
    #[command(flatten)]
    pub operator: public_pages::Settings,
    #[command(flatten)]
    pub sharing: explore::Settings,
    #[command(flatten)]
    pub console: console::Settings,
}

pub struct Parts {
    base: Base,
    pub filter: Filter,
    pub outside: Outside,
    pub illustrations: illustrations::Illustrations,
    pub web_app: web_app::Settings,
    pub backups: backups::Settings,
    pub operations: operations::Settings,
    pub accounts: accounts::Settings,
    pub notices: notices::Settings,
    pub premium: premium::Settings,
    pub operator: public_pages::Settings,
    pub sharing: explore::Settings,
    pub console: console::Settings,
}

/// The running server. It lasts as long as the process, so any closure can take a copy.
#[derive(Clone, Copy)]
pub struct App(&'static Parts);

impl App {
    pub async fn open(settings: Settings, store: impl Store) -> Result<Self> {
        let outside = Outside::new(settings.outside, &settings.base)?;
        let base = Base::open(settings.base, store).await?;
        let illustrations =
            illustrations::Illustrations::new(&settings.illustrations, &base, &outside);
        let parts = Parts {
            filter: Filter::new(&settings.filter),
            web_app: settings.web_app,
            backups: settings.backups,
            operations: settings.operations,
            accounts: settings.accounts,
            notices: settings.notices,
            premium: settings.premium,
            operator: settings.operator,
            sharing: settings.sharing,
            console: settings.console,
            illustrations,
            outside,
            base,
        };
        Ok(Self(Box::leak(Box::new(parts))))
    }
}

impl Deref for App {
    type Target = Parts;
    fn deref(&self) -> &Parts {
        self.0
    }
}

impl Deref for Parts {
    type Target = Base;
    fn deref(&self) -> &Base {
        &self.base
    }
}

impl AsRef<Base> for App {
    fn as_ref(&self) -> &Base {
        &self.base
    }
}

impl State for App {}
impl Describe for App {}

impl FromRequestParts<Self> for App {
    type Rejection = Infallible;
    async fn from_request_parts(_: &mut request::Parts, app: &Self) -> Result<Self, Infallible> {
        Ok(*app)
    }
}
