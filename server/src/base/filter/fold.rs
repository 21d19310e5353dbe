//! Brings text to one spelling for the matchers, and remembers where each part was typed.

use std::ops::Range;

use finl_unicode::categories::CharacterCategories;
use unicode_normalization::UnicodeNormalization;

use crate::base::tidy::ascii_digit;

/// Runs of symbols that look like letters or digits but do not decompose: first, last, meaning.
const LOOK_ALIKE_RUNS: [(char, char, u8); 6] = [
    ('🅐', '🅩', b'a'),
    ('🅰', '🆉', b'a'),
    ('❶', '❾', b'1'),
    ('➀', '➈', b'1'),
    ('➊', '➒', b'1'),
    ('⓵', '⓽', b'1'),
];

/// Single characters that Unicode's own table of look-alikes leaves out, above what they mean.
const LOOK_ALIKES: [&str; 2] = [
    "ᴀʙᴄᴅᴇꜰɢʜɪᴊᴋʟᴍɴᴏᴘʀꜱᴛᴜᴠᴡʏᴢктм⓿‘’。｡", //
    "abcdefghijklmnoprstuvwyzktm0''..",
];

#[derive(Default)]
pub struct Folded {
    text: String,
    /// For each byte of `text`, the typed bytes that it came from.
    origins: Vec<Range<usize>>,
}

impl Folded {
    /// Lower case, single spaces and ASCII digits, with no accents and nothing invisible.
    pub fn new(typed: &str) -> Self {
        let mut folded = Self::default();
        let mut at = 0;
        for word in typed.split_inclusive(char::is_whitespace) {
            // A Cyrillic "о" is a disguise among Latin letters, and only a letter in Russian.
            let among_latin =
                word.contains(|c: char| c.is_ascii_alphabetic() || ('ᴀ'..='ᴢ').contains(&c));
            for c in word.chars() {
                folded.fold(c, at..at + c.len_utf8(), among_latin);
                at += c.len_utf8();
            }
        }
        folded
    }

    fn fold(&mut self, c: char, origin: Range<usize>, among_latin: bool) {
        if c.is_whitespace() {
            if !self.text.is_empty() && !self.text.ends_with(' ') {
                self.push(' ', origin);
            }
        } else if c.is_ascii() {
            self.push(c.to_ascii_lowercase(), origin);
        } else if !c.is_format() && !c.is_mark() {
            let bare = || c.nfkd().filter(|c| !c.is_mark()).flat_map(char::to_lowercase);
            if bare().all(|c| c.is_ascii()) {
                bare().for_each(|c| self.push(c, origin.clone()));
            } else {
                let lower = c.to_lowercase().next().unwrap_or(c);
                let may_disguise = among_latin || !lower.is_letter();
                let ascii = may_disguise.then(|| look_alike(lower)).flatten();
                self.push(ascii.unwrap_or(lower), origin);
            }
        }
    }

    fn push(&mut self, c: char, origin: Range<usize>) {
        self.text.push(c);
        self.origins.resize(self.text.len(), origin);
    }

    /// A second reading, if it differs: "s p a c e d" and "streeetched" words closed up, and
    /// digits inside words ("l0ser") read as letters.
    pub fn undisguised(&self) -> Option<Self> {
        let chars: Vec<(usize, char)> = self.text.char_indices().collect();
        let mut view = Self::default();
        for (index, &(offset, c)) in chars.iter().enumerate() {
            let near = |step: isize| {
                index.checked_add_signed(step).and_then(|at| chars.get(at)).map_or(' ', |it| it.1)
            };
            let alone = |step: isize| {
                near(step).is_ascii_alphanumeric()
                    && !near(2 * step).is_alphanumeric()
                    && near(2 * step) != '\''
            };
            let letter = |step| near(step).is_ascii_lowercase();
            let spacer = !c.is_alphanumeric()
                && !matches!(c, '\'' | '@')
                && alone(-1)
                && alone(1)
                && (letter(-1) || letter(1));
            let stretched = letter(0) && near(-1) == c && (near(1) == c || near(-2) == c);
            if !spacer && !stretched {
                let in_word =
                    |side: isize| letter(side) || (near(side).is_ascii_digit() && letter(2 * side));
                let meant = super::spelling::letter_for(c).filter(|_| in_word(-1) && in_word(1));
                view.push(meant.unwrap_or(c), self.origins[offset].clone());
            }
        }
        (view.text != self.text).then_some(view)
    }

    pub fn text(&self) -> &str {
        self.text.trim_end()
    }

    /// Where a non-empty range of the folded text was typed.
    pub fn typed(&self, range: Range<usize>) -> Range<usize> {
        self.origins[range.start].start..self.origins[range.end - 1].end
    }

    /// How many of these letters were typed with an accent, or in another alphabet.
    pub fn altered_letters(&self, range: Range<usize>) -> usize {
        range
            .filter(|&at| self.text.as_bytes()[at].is_ascii_lowercase())
            .filter(|&at| self.origins[at].len() > 1)
            .count()
    }
}

fn look_alike(c: char) -> Option<char> {
    if let Some(digit) = ascii_digit(c) {
        return Some(digit);
    }
    if let Some((first, _, ascii)) = LOOK_ALIKE_RUNS.iter().find(|run| (run.0..=run.1).contains(&c))
    {
        return char::from_u32(u32::from(*ascii) + c as u32 - *first as u32);
    }
    let [signs, meanings] = LOOK_ALIKES.map(str::chars);
    if let Some((_, meaning)) = signs.zip(meanings).find(|(sign, _)| *sign == c) {
        return Some(meaning);
    }
    let twin = unicode_security::skeleton(c.encode_utf8(&mut [0; 4])).next();
    twin.filter(|twin| twin.is_ascii() && twin.is_alphabetic() == c.is_alphabetic())
        .map(|twin| twin.to_ascii_lowercase())
}
