//! Takes a family's names and any contact details out of words that are about to leave the server.

use std::{cmp::Reverse, ops::Range};

use super::names::Folded;
use crate::base::filter::{Filter, Profile};

/// Rare in stories, of no gender, and the name of nothing that a painter would draw.
const NEUTRAL_NAMES: [&str; 20] = [
    "Remy", "Tavi", "Lumi", "Marlo", "Nuri", "Corin", "Zuri", "Emlyn", "Jules", "Ilan", "Orrin",
    "Yael", "Ashby", "Kiran", "Devi", "Teagan", "Sasha", "Oakley", "Noor", "Ellery",
];
const SOMEBODY: &str = "a child";

pub struct Cleaner<'a> {
    filter: &'a Filter,
    swaps: Vec<Swap<'a>>,
}

struct Swap<'a> {
    typed: &'a str,
    name: Folded,
    becomes: &'static str,
}

impl<'a> Cleaner<'a> {
    /// A private name that a character bears becomes a neutral name, the same one on every page.
    pub fn new(filter: &'a Filter, family_names: &[&'a str], cast_names: &[&'a str]) -> Self {
        let fold = |names: &[&str]| Vec::from_iter(names.iter().map(|name| Folded::new(name)));
        let (family, cast) = (fold(family_names), fold(cast_names));
        let mut neutral = NEUTRAL_NAMES.into_iter().filter(|neutral| {
            !family.iter().chain(&cast).any(|name| name.holds(&Folded::new(neutral)))
        });
        let telling = cast_names.iter().filter(|name| contacts(filter, name).next().is_some());
        let swaps = family_names.iter().chain(telling).map(|&typed| {
            let name = Folded::new(typed);
            let in_cast = cast_names.contains(&typed) || cast.iter().any(|it| it.holds(&name));
            let becomes = in_cast.then(|| neutral.next()).flatten().unwrap_or(SOMEBODY);
            Swap { typed, name, becomes }
        });
        Self { filter, swaps: swaps.collect() }
    }

    /// Everything else stays word for word.
    pub fn clean(&self, text: &str) -> String {
        let mut cleaned = replace(text, self.private_parts(text));
        // Closing a gap can bring two halves of a number or a name together.
        loop {
            let left = self.private_parts(&cleaned);
            if left.is_empty() {
                return cleaned;
            }
            cleaned = replace(&cleaned, left.into_iter().map(|(at, _)| (at, "")).collect());
        }
    }

    fn private_parts(&self, text: &str) -> Vec<(Range<usize>, &'static str)> {
        let folded = Folded::new(text);
        let mut parts = Vec::new();
        for Swap { typed, name, becomes } in &self.swaps {
            parts.extend(folded.find(name).into_iter().map(|at| (at, *becomes)));
            // A nickname of emoji alone has no words to match.
            if !typed.contains(char::is_alphanumeric) {
                parts.extend(
                    text.match_indices(typed).map(|(at, it)| (at..at + it.len(), *becomes)),
                );
            }
        }
        parts.extend(contacts(self.filter, text).map(|at| (at, "")));
        parts.retain(|(at, _)| !at.is_empty());
        parts
    }
}

fn contacts(filter: &Filter, text: &str) -> impl Iterator<Item = Range<usize>> {
    let found = filter.scan(text, Profile::Story).into_iter();
    found.filter(|finding| finding.kind.is_contact()).map(|finding| finding.range)
}

/// Where parts overlap, as a name inside an e-mail address does, the first and longest speaks for all.
fn replace(text: &str, mut parts: Vec<(Range<usize>, &str)>) -> String {
    parts.sort_by_key(|(at, _)| (at.start, Reverse(at.end)));
    let (mut replaced, mut done) = (String::new(), 0);
    for (at, with) in parts {
        if at.start >= done {
            replaced.extend([&text[done..at.start], with]);
        }
        done = done.max(at.end);
    }
    replaced + &text[done..]
}

#[cfg(test)]
mod tests {
    use std::sync::LazyLock;

    use proptest::{prelude::*, sample::select, test_runner::RngSeed};

    use super::*;

    static FILTER: LazyLock<Filter> = LazyLock::new(|| Filter::new(&Default::default()));
    const HARMLESS: &[&str] =
        &["the", "Dragon", "flew", "7", "🦊", "été", "witch,", "sword!", "قمر"];

    fn clean(family: &[&str], cast: &[&str], text: &str) -> String {
        Cleaner::new(&FILTER, family, cast).clean(text)
    }

    #[test]
    fn a_character_named_after_a_child_gets_a_name_that_nobody_else_has() {
        let (family, cast) = (["Mia", "Tavi", "Leo"], ["Princess MIA", "Remy"]);
        assert_eq!(clean(&family, &cast, cast[0]), "Princess Lumi");
        assert_eq!(clean(&family, &cast, "mia met Remy and Leo."), "Lumi met Remy and a child.");
    }

    #[test]
    fn contact_details_go_whole_even_with_a_name_inside() {
        assert_eq!(clean(&["Mia"], &[], "Write to mia@example.com now"), "Write to  now");
        assert_eq!(clean(&[], &["pip@example.com"], "pip@example.com ran"), "Remy ran");
    }

    #[test]
    fn odd_nicknames_go_too() {
        assert_eq!(clean(&["🦊🦊"], &[], "I am 🦊🦊"), "I am a child");
        assert_eq!(clean(&["Child"], &[], "Child ran"), "a  ran");
    }

    proptest! {
        #![proptest_config(ProptestConfig { cases: 128, rng_seed: RngSeed::Fixed(1), ..Default::default() })]

        #[test]
        fn no_name_or_contact_detail_is_left(
            nickname in "Qx[a-z]{0,8}",
            handle in "qx[a-z0-9_]{1,13}",
            in_cast: bool,
            picks in prop::collection::vec((0..12usize, any::<bool>(), "[ .,!?'\n()-]{1,2}"), 0..24),
        ) {
            let private = [&nickname, &handle, "call 555 867 5309", "jo@example.com"];
            let words = [&private[..], HARMLESS].concat();
            let text = String::from_iter(picks.iter().map(|(word, shouted, gap)| {
                if *shouted { words[*word].to_uppercase() + gap } else { words[*word].to_owned() + gap }
            }));
            let cast = if in_cast { &private[..1] } else { &[] };
            let cleaned = clean(&private[..2], cast, &text).to_lowercase();
            for trace in ["qx", "867", "@example"] {
                prop_assert!(!cleaned.contains(trace), "{cleaned}");
            }
        }

        #[test]
        fn other_words_stay_exactly_as_typed(words in prop::collection::vec((select(HARMLESS), "[ \n]{1,2}"), 0..24)) {
            let text = String::from_iter(words.iter().flat_map(|(word, gap)| [word, gap.as_str()]));
            prop_assert_eq!(clean(&["Drag", "the_dragon"], &["Pip"], &text), text);
        }

        #[test]
        fn any_text_comes_clean_in_one_go(nickname in "\\PC{2,4}", text in "\\PC{0,30}") {
            let once = clean(&[&nickname], &[], &format!("{text} {nickname} {text}"));
            prop_assert_eq!(clean(&[&nickname], &[], &once), once);
        }
    }
}
