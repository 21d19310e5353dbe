//! Illustrations: from a page's words to picture files, and who may load those.

mod files;
mod pass;

pub use self::files::{Picture, picture};
use self::pass::Passes;
use super::prelude::*;
use crate::base::Base;
pub use crate::outside::images::PictureSource;

wire_enum!(pub PictureStatus { Generating, Ready, Failed, Discarded });

pub fn register(r: &mut Registry) {
    files::register(r);
}

pub struct Illustrations {
    passes: Passes,
}

impl Illustrations {
    pub fn new(base: &Base) -> Self {
        Self { passes: Passes::new(&base.secrets.key("picture passes")) }
    }
}
