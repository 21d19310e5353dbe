//! Illustrations: from a page's words to picture files, and who may load those.

mod admission;
mod cleaner;
mod files;
mod links;
mod names;
mod painting;
mod pass;
mod prompt;
mod queue;
mod records;
mod renditions;

use std::time::Duration;

pub use self::{
    files::RemovePicture,
    links::{Picture, picture, write_picture},
};
use self::{pass::Passes, queue::PaintingQueue};
use super::prelude::*;
pub use crate::outside::images::PictureSource;
use crate::{base::Base, outside::Outside};

wire_enum!(pub PictureStatus { Generating, Ready, Failed, Discarded });
wire_enum!(PictureFailure { Unsafe, Error });

pub fn register(r: &mut Registry) {
    admission::register(r);
    records::register(r);
    files::register(r);
    r.on_start(painting::fail_unfinished);
}

#[derive(clap::Args)]
#[group(skip)]
pub struct Settings {
    /// How many pictures one family may ask for in a day (UTC). It bounds the painting bill.
    #[arg(long, env, default_value_t = 100)]
    pictures_per_day: u32,
    /// A picture fails when it has taken this long, waiting included. At most 60.
    #[arg(long, env, default_value_t = 60, value_parser = clap::value_parser!(u32).range(1..=60))]
    paint_seconds: u32,
}

pub struct Illustrations {
    passes: Passes,
    queue: PaintingQueue,
    daily_cap: u32,
    time_limit: Duration,
}

impl Illustrations {
    pub fn new(settings: &Settings, base: &Base, outside: &Outside) -> Self {
        Self {
            passes: Passes::new(base.secrets.key("picture passes")),
            queue: PaintingQueue::new(outside.images.slots()),
            daily_cap: base.scaled(settings.pictures_per_day),
            time_limit: SECOND * settings.paint_seconds,
        }
    }
}
