//! The simple values that cells hold.

use crate::features::prelude::*;

pub const MAX_PAGES: usize = 20;
pub const MAX_CHARACTERS: usize = 8;

wire_text!(pub Title, 1..=60);
wire_text!(pub PageText, 0..=1000);
wire_text!(
    /// What one page at least must hold before its story can be sent.
    pub FinishedPage, 20..=1000
);
wire_text!(pub Language, 2..=35, pattern = "^[A-Za-z]{2,3}(-[A-Za-z0-9]{1,8})*$");
wire_text!(pub Color, 7..=7, pattern = "^#[0-9A-Fa-f]{6}$");
wire_number!(pub PageCount, 1..=MAX_PAGES as i32);
wire_number!(pub CharacterCount, 0..=MAX_CHARACTERS as i32);

wire_enum!(
    #[derive(Default)]
    pub Genre { #[default] FairyTale, Adventure, Mystery, Space, Animals, Funny }
);
wire_enum!(
    #[derive(Default)]
    pub Theme { #[default] Friendship, Courage, Magic, Nature, Family, Discovery }
);
