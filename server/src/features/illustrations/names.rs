//! Finds a name in a child's text: as whole words, in any case, with or without its accents.

use std::ops::Range;

use unicode_normalization::{UnicodeNormalization, char::is_combining_mark};

/// Text reduced for comparing. Each letter remembers the bytes that it came from.
pub struct Folded {
    letters: Vec<char>,
    sources: Vec<Range<usize>>,
}

impl Folded {
    pub fn new(text: &str) -> Self {
        let mut folded = Self { letters: Vec::new(), sources: Vec::new() };
        for (start, typed) in text.char_indices() {
            let source = start..start + typed.len_utf8();
            // By way of upper case, so that ß meets ss and ς meets σ.
            for letter in typed.nfkd().flat_map(char::to_uppercase).flat_map(char::to_lowercase) {
                folded.push(letter, source.clone());
            }
        }
        folded
    }

    fn push(&mut self, letter: char, source: Range<usize>) {
        // A handle's underscore is no space: "brave_fox" must not take every brave fox away.
        let kept = is_letter(letter) || letter == '_';
        if is_accent_or_invisible(letter) {
            if let Some(last) = self.sources.last_mut() {
                last.end = source.end;
            }
        } else if kept || self.letters.last().is_some_and(|&last| last != ' ') {
            self.letters.push(if kept { letter } else { ' ' });
            self.sources.push(source);
        }
    }

    /// The byte ranges at which `name` stands in this text.
    pub fn find(&self, name: &Self) -> Vec<Range<usize>> {
        let name = name.letters.strip_suffix(&[' ']).unwrap_or(&name.letters);
        if name.is_empty() {
            return Vec::new();
        }
        (self.letters.windows(name.len()).enumerate())
            .filter(|&(at, here)| here == name && self.is_edge(at) && self.is_edge(at + name.len()))
            .map(|(at, _)| self.sources[at].start..self.sources[at + name.len() - 1].end)
            .collect()
    }

    pub fn holds(&self, name: &Self) -> bool {
        !self.find(name).is_empty()
    }

    fn is_edge(&self, at: usize) -> bool {
        let in_a_word = |&letter: &char| is_letter(letter) && !runs_on(letter);
        at == 0 || self.letters.get(at - 1..=at).is_none_or(|pair| !pair.iter().all(in_a_word))
    }
}

fn is_letter(letter: char) -> bool {
    letter.is_alphanumeric() || is_combining_mark(letter)
}

fn is_accent_or_invisible(letter: char) -> bool {
    matches!(letter, '\u{AD}' | '\u{300}'..='\u{36F}' | '\u{200C}'..='\u{200F}' | '\u{FE00}'..='\u{FE0F}')
}

/// Thai, Lao, Burmese, Korean, Khmer, Japanese and Chinese put no space after a name.
fn runs_on(letter: char) -> bool {
    matches!(letter, '\u{E00}'..='\u{EFF}' | '\u{1000}'..='\u{109F}' | '\u{1100}'..='\u{11FF}')
        || matches!(letter, '\u{1780}'..='\u{17FF}' | '\u{3040}'..='\u{9FFF}')
}

#[cfg(test)]
mod tests {
    use super::*;

    fn found<'a>(name: &str, text: &'a str) -> Vec<&'a str> {
        Folded::new(text).find(&Folded::new(name)).into_iter().map(|at| &text[at]).collect()
    }

    #[test]
    fn a_name_is_found_however_it_is_typed() {
        assert_eq!(found("Mia", "MIA and mia's Ｍｉａ, (Mia)"), ["MIA", "mia", "Ｍｉａ", "Mia"]);
        assert_eq!(found("Zoë", "Zoe, ZOË, Zoe\u{308}!"), ["Zoe", "ZOË", "Zoe\u{308}"]);
        assert_eq!(found("🌟 Mary Jo 🌟", "mary-jo, Mary\n Jo"), ["mary-jo", "Mary\n Jo"]);
        assert_eq!(found("Νίκος", "Ο ΝΙΚΟΣ"), ["ΝΙΚΟΣ"]);
        assert_eq!(found("小明", "今天小明去公园"), ["小明"]);
        assert_eq!(found("민준", "민준이는 달렸다"), ["민준"]);
    }

    #[test]
    fn other_words_are_left_alone() {
        assert!(found("Mia", "Miami is amiable").is_empty());
        assert!(found("brave_fox", "a brave fox").is_empty());
        assert!(found("राम", "रामायण").is_empty());
    }
}
