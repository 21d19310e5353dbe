//! Brings text, as people really type and paste it, to the form that is checked and stored.
//! A child's story and comments never pass through here.

use finl_unicode::categories::CharacterCategories;
use unicode_normalization::UnicodeNormalization;

pub fn trimmed(text: &str) -> String {
    text.trim().to_owned()
}

/// For names: runs of blanks become one space, and nothing is left that hides or reverses letters.
pub fn one_line(text: &str) -> String {
    let shown = text.replace(char::is_control, " ").replace(is_unseen, "");
    shown.split_whitespace().collect::<Vec<_>>().join(" ")
}

/// The joiners are not among these: emoji and Persian need them.
fn is_unseen(sign: char) -> bool {
    matches!(sign, '\u{200B}' | '\u{200E}' | '\u{200F}' | '\u{2800}' | '\u{3164}' | '\u{FEFF}')
        || matches!(sign, '\u{202A}'..='\u{202E}' | '\u{2060}'..='\u{2069}')
}

/// For handles, addresses and codes: the same in any case, and from any script's keyboard.
pub fn plain(text: &str) -> String {
    let signs = text.nfkc().filter(|sign| !sign.is_format());
    String::from_iter(signs.map(|sign| ascii_digit(sign).unwrap_or(sign))).trim().to_lowercase()
}

pub fn ascii_digit(sign: char) -> Option<char> {
    // Unicode lays each script's digits out as 0 to 9 in a row.
    let run = ('\0'..=sign).rev().take_while(|sign| sign.is_number_decimal()).count();
    char::from_digit(run.checked_sub(1)? as u32 % 10, 10)
}

#[cfg(test)]
mod tests {
    use proptest::{prelude::*, test_runner::RngSeed};

    use super::*;

    #[test]
    fn every_keyboard_gives_the_same_plain_text() {
        for typed in [" Fox_709\r\n", "ｆｏｘ＿７０９", "fox_٧٠٩", "fox_७०९", "\u{200E}fox_۷۰۹"]
        {
            assert_eq!(plain(typed), "fox_709");
        }
    }

    #[test]
    fn a_name_loses_what_cannot_be_seen_and_keeps_its_joiners() {
        assert_eq!(one_line("\u{202E}Mia\u{200B}\0\r\nJo\u{3164}"), "Mia Jo");
        assert_eq!(one_line("👩\u{200D}🚀"), "👩\u{200D}🚀");
    }

    proptest! {
        #![proptest_config(ProptestConfig { rng_seed: RngSeed::Fixed(1), ..Default::default() })]

        #[test]
        fn a_tidied_name_is_one_line_and_stays_as_it_is(text in "(?s).{0,30}") {
            let name = one_line(&text);
            prop_assert!(!name.contains(char::is_control));
            prop_assert_eq!(one_line(&name), name);
        }
    }
}
