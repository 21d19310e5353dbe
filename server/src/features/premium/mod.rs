//! Premium: what the stores say that a family has bought, and what that allows.

mod allowance;
mod ledger;
mod recheck;
mod routes;
mod subscription;

pub use self::{
    allowance::{REQUIRED, count_picture, is_premium, picture_allowance},
    subscription::Subscription,
};
use super::prelude::*;

#[derive(clap::Args)]
#[group(skip)]
pub struct Settings {
    /// The ids of the subscription products that give premium, the same in both stores.
    #[arg(long, env, value_delimiter = ',', default_value = "premium_monthly")]
    premium_product_ids: Vec<String>,
    /// A page that Buy and Manage open, with `?account=`, where the app has no store of its own.
    #[arg(long, env)]
    web_checkout_url: Option<url::Url>,
}

pub fn register(r: &mut Registry) {
    routes::register(r);
    r.job(ledger::acknowledge);
    r.job(recheck::recheck);
}
