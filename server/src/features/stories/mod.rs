//! Stories: writing, sending to a parent, deciding, reading and deleting.

mod approval;
mod cells;
mod deletion;
mod free_plan;
mod own_story;
mod readable;
mod reading;
mod seen_requests;
mod writing;

pub use self::{
    approval::{Decision, waiting_for_parent},
    cells::{
        character::{Character, Emotion, Look},
        content::{Content, Page, StoryCharacter},
        drawing::Drawing,
        values::{Color, Genre, Theme},
    },
    free_plan::make_room_for_all,
    own_story::{OwnStory, touch},
    readable::{Readable, Sight},
    reading::{
        cards::StoryCard,
        explore_page::{shared_with_everyone, store_faces},
        person::Person,
    },
};
use super::prelude::*;

wire_enum!(pub StoryStatus { Draft, Pending, Approved });

wire_enum!(
    /// Who reads an approved story, from the narrowest audience to the widest.
    #[derive(PartialOrd)]
    pub Visibility { Family, Friends, Everyone }
);

pub fn register(r: &mut Registry) {
    writing::register(r);
    approval::register(r);
    reading::register(r);
    deletion::register(r);
}
