//! The text filter: finds bad words, insults and contact details, however they are disguised.
//! What it looks for is data, in `rules/`. It calls no outside service.

mod fold;
mod numbers;
mod rulebook;
mod spelling;
#[cfg(test)]
mod tests;
mod word_list;

use std::ops::Range;

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use fold::Folded;
use numbers::PhoneNumbers;
use rulebook::{Rule, Rulebook};
use word_list::WordList;

#[derive(clap::Args, Clone, Debug, Default)]
#[group(skip)]
pub struct FilterSettings {
    /// Words and phrases to flag besides the bundled ones, separated by commas.
    #[arg(long, env, value_delimiter = ',')]
    pub filter_add: Vec<String>,
    /// Words and phrases never to flag, separated by commas.
    #[arg(long, env, value_delimiter = ',')]
    pub filter_allow: Vec<String>,
}

/// Where a text will be shown, which decides how strict the filter is.
#[derive(Clone, Copy, Debug, PartialEq, Deserialize)]
#[serde(rename_all = "snake_case")]
pub enum Profile {
    Comment,
    /// Stories and picture prompts: witches, rude trolls and a million gold coins are fine.
    Story,
    Handle,
    Nickname,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
#[schema(as = FlagKind)]
pub enum Kind {
    BadWord,
    Insult,
    Email,
    Link,
    Phone,
    Username,
    Address,
    School,
}

impl Kind {
    pub fn is_contact(self) -> bool {
        !matches!(self, Self::BadWord | Self::Insult)
    }
}

#[derive(Clone, Debug, PartialEq)]
pub struct Finding {
    pub kind: Kind,
    /// Bytes of the text as it was typed.
    pub range: Range<usize>,
}

impl Finding {
    /// The range in code points, which is how the wire counts.
    pub fn char_range(&self, text: &str) -> Range<usize> {
        let start = text[..self.range.start].chars().count();
        start..start + text[self.range.clone()].chars().count()
    }
}

pub struct Filter {
    rules: Vec<Rule>,
    words: WordList,
    phone_numbers: PhoneNumbers,
    allowed: Option<regex::Regex>,
}

impl Filter {
    pub fn new(settings: &FilterSettings) -> Self {
        let book = Rulebook::bundled();
        let mut rules = book.rules();
        rules.extend(
            rulebook::any_of(&settings.filter_add, spelling::disguised).map(Rule::bad_words),
        );
        Self {
            rules,
            words: WordList::new(&book),
            phone_numbers: PhoneNumbers::new(&book),
            allowed: rulebook::any_of(&settings.filter_allow, regex::escape),
        }
    }

    pub fn blocks(&self, text: &str, profile: Profile) -> bool {
        !self.scan(text, profile).is_empty()
    }

    /// Everything found, in reading order. No two findings overlap.
    pub fn scan(&self, text: &str, profile: Profile) -> Vec<Finding> {
        let plain = match profile {
            Profile::Handle => Folded::new(&text.replace('_', " ")),
            _ => Folded::new(text),
        };
        let undisguised = plain.undisguised();
        let mut found = Vec::new();
        for view in std::iter::once(&plain).chain(&undisguised) {
            let mut add = |kind, range| found.push(Finding { kind, range: view.typed(range) });
            for rule in self.rules.iter().filter(|rule| rule.profiles.contains(&profile)) {
                rule.find(view.text()).into_iter().for_each(|range| add(rule.kind, range));
            }
            self.words.find(view, profile).into_iter().for_each(|range| add(Kind::BadWord, range));
            let numbers = self.phone_numbers.find(view.text(), profile);
            numbers.into_iter().for_each(|range| add(Kind::Phone, range));
        }
        for allowed in self.allowed.iter().flat_map(|allowed| allowed.find_iter(plain.text())) {
            let allowed = plain.typed(allowed.range());
            found.retain(|it| it.range.start < allowed.start || allowed.end < it.range.end);
        }
        merged(found)
    }
}

/// Joins findings that overlap. The first to start, then the longest, gives the kind.
fn merged(mut found: Vec<Finding>) -> Vec<Finding> {
    found.sort_by_key(|it| (it.range.start, std::cmp::Reverse(it.range.end), it.kind));
    found.dedup_by(|next, kept| {
        let overlaps = next.range.start < kept.range.end;
        if overlaps {
            kept.range.end = kept.range.end.max(next.range.end);
        }
        overlaps
    });
    found
}
