//! Finds seven or more digits that read as a phone number: in a row, split up or spelled out.

use std::{collections::HashMap, ops::Range};

use regex::Regex;

use super::{
    Profile,
    rulebook::{self, Rulebook},
};

const FEWEST_DIGITS: usize = 7;

/// Digits that were typed together, or one number word.
struct Group {
    range: Range<usize>,
    digits: String,
}

pub struct PhoneNumbers {
    values: HashMap<String, String>,
    numeral: Regex,
    numerals: Regex,
    close_gap: Regex,
    wide_gap: Regex,
    calling: Regex,
    everyday: Regex,
    phone_shape: Regex,
}

impl PhoneNumbers {
    pub fn new(book: &Rulebook) -> Self {
        let entries = book.words("number_words").filter_map(|entry| entry.split_once(' '));
        let values: HashMap<String, String> = entries
            .flat_map(|(digits, words)| words.split(' ').map(move |it| (it.into(), digits.into())))
            .collect();
        let mut words: Vec<&str> = values.keys().map(String::as_str).collect();
        words.sort_by_key(|word| std::cmp::Reverse(word.len()));
        let words = words.join("|");
        Self {
            numeral: rulebook::compiled(&format!("[0-9]+|{words}")),
            numerals: rulebook::compiled(&format!(
                r"(?-u:\b{{start-half}})(?:[0-9_]|{words}){{1,24}}(?-u:\b{{end-half}})|[0-9]+"
            )),
            values,
            close_gap: book.exactly("close_gap"),
            wide_gap: book.exactly("wide_gap"),
            calling: book.finder("calling"),
            everyday: book.finder("everyday_number"),
            phone_shape: book.finder("phone_shape"),
        }
    }

    pub fn find(&self, text: &str, profile: Profile) -> Vec<Range<usize>> {
        if profile == Profile::Handle {
            return Vec::new();
        }
        let numerals: Vec<_> = self.numerals.find_iter(text).map(|it| it.range()).collect();
        let groups = self.groups(text, &numerals);
        if digit_count(&groups) < FEWEST_DIGITS {
            return Vec::new();
        }
        if self.calling.is_match(text) {
            let gap = if profile == Profile::Story { &self.close_gap } else { &self.wide_gap };
            return chains(text, &groups, gap).map(span).collect();
        }
        let in_a_row = groups.iter().filter(|group| {
            group.digits.len() >= FEWEST_DIGITS && !(profile == Profile::Story && is_round(group))
        });
        let unexplained = self.groups(text, &rulebook::outside(numerals, &self.everyday, text));
        let split_up = chains(text, &unexplained, &self.close_gap)
            .filter(|chain| !is_counting(chain) && !chain.iter().all(is_round));
        let shaped = self.phone_shape.find_iter(text).filter(|_| profile != Profile::Story);
        let in_a_row = in_a_row.map(|group| group.range.clone());
        in_a_row.chain(split_up.map(span)).chain(shaped.map(|it| it.range())).collect()
    }

    fn groups(&self, text: &str, numerals: &[Range<usize>]) -> Vec<Group> {
        let groups_in = |numerals: &Range<usize>| {
            let start = numerals.start;
            self.numeral.find_iter(&text[numerals.clone()]).map(move |it| Group {
                range: start + it.start()..start + it.end(),
                digits: self.values.get(it.as_str()).map_or(it.as_str(), String::as_str).into(),
            })
        };
        numerals.iter().flat_map(groups_in).collect()
    }
}

/// Runs of groups with only a `gap` between neighbours, and enough digits for a phone number.
fn chains<'a>(
    text: &'a str,
    groups: &'a [Group],
    gap: &'a Regex,
) -> impl Iterator<Item = &'a [Group]> {
    groups
        .chunk_by(|left, right| gap.is_match(&text[left.range.end..right.range.start]))
        .filter(|chain| digit_count(chain) >= FEWEST_DIGITS)
}

fn digit_count(groups: &[Group]) -> usize {
    groups.iter().map(|group| group.digits.len()).sum()
}

fn span(chain: &[Group]) -> Range<usize> {
    chain[0].range.start..chain[chain.len() - 1].range.end
}

/// 1000000 gold coins, or 9999999 of them.
fn is_round(group: &Group) -> bool {
    let leading = group.digits.trim_end_matches(['0', '9']).len();
    leading <= 3 && group.digits.len() >= 2 * leading
}

/// Counting up, down or in steps, or saying one number again and again.
fn is_counting(chain: &[Group]) -> bool {
    let value = |group: &Group| group.digits.parse::<u64>().unwrap_or(u64::MAX);
    let mut steps = HashMap::<u64, usize>::new();
    for pair in chain.windows(2) {
        *steps.entry(value(&pair[0]).abs_diff(value(&pair[1]))).or_default() += 1;
    }
    steps.values().any(|&alike| alike >= 2 && 4 * alike >= 3 * (chain.len() - 1))
}
