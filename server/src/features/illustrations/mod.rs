//! Illustrations: from a page's words to picture files, and who may load those.

pub mod pass;

use self::pass::Passes;
use crate::base::Base;

pub struct Illustrations {
    pub passes: Passes,
}

impl Illustrations {
    pub fn new(base: &Base) -> Self {
        Self { passes: Passes::new(&base.secrets.key("picture passes")) }
    }
}
