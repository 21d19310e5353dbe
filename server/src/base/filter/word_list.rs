//! Looks words up in the `rustrict` crate's list of swearing, slurs and sexual terms.
//! Only whole words and its graver entries count: left alone, it flags "wife" and "daddy".

use std::{ops::Range, str::Chars, sync::LazyLock};

use regex::Regex;
use rustrict::{Censor, Replacements, Type};

use super::{
    Profile,
    fold::Folded,
    rulebook::{self, Rulebook},
};

/// A word of plain letters is taken as spelled, or a child's "dik" for "dig" would be swearing.
static AS_SPELLED: LazyLock<Replacements> = LazyLock::new(Replacements::new);

const STRUCK_OUT: char = '\u{2588}';
/// Shorter entries collide with names, other languages and misspellings. Our rules hold the
/// few that matter.
const SHORTEST_WORD: usize = 4;
const LONGEST_PHRASE: usize = 3;

pub struct WordList {
    word: Regex,
    ending: Regex,
    innocent: Regex,
    innocent_in_stories: Regex,
}

impl WordList {
    pub fn new(book: &Rulebook) -> Self {
        Self {
            word: rulebook::compiled(r"[\w$@']+"),
            ending: book.exactly("ending"),
            innocent: book.finder("innocent"),
            innocent_in_stories: book.finder("innocent_in_stories"),
        }
    }

    pub fn find(&self, folded: &Folded, profile: Profile) -> Vec<Range<usize>> {
        let text = folded.text();
        let grave = (Type::PROFANE | Type::OFFENSIVE | Type::SEXUAL) & Type::MODERATE_OR_HIGHER;
        if !censor(text, grave).analyze_is(grave) {
            return Vec::new();
        }
        let words: Vec<_> = self.word.find_iter(text).map(|word| word.range()).collect();
        let accents = folded.altered_letters(0..text.len());
        let mut found = Vec::new();
        for (index, first) in words.iter().enumerate() {
            for last in words[index..].iter().take(LONGEST_PHRASE) {
                let range = first.start..last.end;
                // Among other accented words, an accent is spelling and no disguise: "hạnh phúc".
                let foreign = (1..accents).contains(&folded.altered_letters(range.clone()));
                let least = if first == last { grave } else { grave & Type::SEVERE };
                if !foreign && self.is_listed(&text[range.clone()], least) {
                    found.push(range);
                }
            }
        }
        let innocent =
            if profile == Profile::Story { &self.innocent_in_stories } else { &self.innocent };
        rulebook::outside(found, innocent, text)
    }

    fn is_listed(&self, words: &str, least: Type) -> bool {
        let letters = words.bytes().filter(|byte| !byte.is_ascii_digit()).count();
        if letters < SHORTEST_WORD {
            return false;
        }
        let mut censor = censor(words, least);
        if !words.contains(|c: char| c.is_ascii_digit() || matches!(c, '$' | '@')) {
            censor.with_replacements(&AS_SPELLED);
        }
        let struck = censor.censor();
        let rest = struck.trim_start_matches([STRUCK_OUT, ' ']);
        rest.len() < struck.len()
            && self.ending.is_match(rest)
            && !words.strip_suffix(rest).is_some_and(|listed| listed.ends_with(' '))
    }
}

fn censor(text: &str, least: Type) -> Censor<Chars<'_>> {
    let mut censor = Censor::from_str(text);
    censor
        .with_censor_threshold(least)
        .with_censor_first_character_threshold(least)
        .with_censor_replacement(STRUCK_OUT)
        .with_ignore_self_censoring(true);
    censor
}
