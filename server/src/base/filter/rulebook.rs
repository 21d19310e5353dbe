//! Reads the files in `rules/` into patterns, and matches them against folded text.
//!
//! ```text
//! $pet = cat|dog           a list; an indented line goes on with further choices
//! [insult: comment story]  the kind of the rules below, and the profiles that use them
//! you ~smelly $pet         a regular expression over whole words; ~word may be disguised
//! i go to <name> school    <name> is any word that is not in the list $common
//! ! hot dog                an exception: the rules above do not count where it matches
//! ```

use std::{collections::HashMap, ops::Range};

use regex::{Captures, Regex, RegexBuilder};
use serde::de::DeserializeOwned;

use super::{Kind, Profile, fold::Folded, spelling};

const FILES: [&str; 6] = [
    include_str!("rules/common.txt"),
    include_str!("rules/bad-words.txt"),
    include_str!("rules/insults.txt"),
    include_str!("rules/links.txt"),
    include_str!("rules/whereabouts.txt"),
    include_str!("rules/numbers.txt"),
];

const NOT_INSIDE_A_WORD: &str = r"(?-u:\b{start-half}|\b{end-half})";

struct Section {
    kind: Kind,
    profiles: Vec<Profile>,
    patterns: Vec<String>,
    exceptions: Vec<String>,
}

pub struct Rulebook {
    lists: HashMap<String, String>,
    sections: Vec<Section>,
}

impl Rulebook {
    /// Panics on a mistake in the bundled files, as every test of the filter then does.
    pub fn bundled() -> Self {
        let shorthand = Regex::new(r"\\.|\[(?:\\.|[^\]])*\]|[$~][a-z_]+|<name>|[(']").unwrap();
        let mut book = Self { lists: HashMap::new(), sections: Vec::new() };
        let text = FILES.join("\n").replace("\n  ", "|");
        for line in text.lines().filter(|line| !line.is_empty() && !line.starts_with('#')) {
            let expanded = |pattern| {
                shorthand.replace_all(pattern, |found: &Captures| book.expand(&found[0])).into()
            };
            if let Some((name, choices)) =
                line.strip_prefix('$').and_then(|it| it.split_once(" = "))
            {
                book.lists.insert(name.to_owned(), expanded(choices));
            } else if let Some(section) = Section::headed(line) {
                book.sections.push(section);
            } else {
                let exception = line.strip_prefix("! ");
                let pattern = expanded(exception.unwrap_or(line));
                let section = book.sections.last_mut().expect("a rule follows a heading");
                match exception {
                    Some(_) => section.exceptions.push(pattern),
                    None => section.patterns.push(pattern),
                }
            }
        }
        book
    }

    fn expand(&self, shorthand: &str) -> String {
        match shorthand.split_at(1) {
            ("$", name) => format!("(?:{})", self.list(name)),
            ("~", word) => spelling::disguised(word),
            ("<", _) => "([a-z][a-z']+)".into(),
            ("(", _) => "(?:".into(),
            ("'", _) => "'?".into(),
            _ => shorthand.into(),
        }
    }

    fn list(&self, name: &str) -> &str {
        self.lists.get(name).unwrap_or_else(|| panic!("the rules have no list named {name}"))
    }

    /// The choices of a list that holds plain words.
    pub fn words(&self, name: &str) -> impl Iterator<Item = &str> {
        self.list(name).split('|')
    }

    /// Finds a list's choices as whole words.
    pub fn finder(&self, name: &str) -> Regex {
        whole_words(self.list(name))
    }

    /// Matches a text that is one of a list's choices and no more.
    pub fn exactly(&self, name: &str) -> Regex {
        compiled(&format!("^(?:{})$", self.list(name)))
    }

    pub fn rules(&self) -> Vec<Rule> {
        let common = self.exactly("common");
        let rule = |section: &Section| Rule {
            kind: section.kind,
            profiles: section.profiles.clone(),
            pattern: whole_words(&section.patterns.join("|")),
            exceptions: either(&section.exceptions),
            common: Some(common.clone()),
        };
        self.sections.iter().map(rule).collect()
    }
}

impl Section {
    fn headed(line: &str) -> Option<Self> {
        fn named<T: DeserializeOwned>(name: &str) -> T {
            serde_json::from_value(name.into()).expect("a heading names a kind and its profiles")
        }
        let (kind, profiles) = line.strip_prefix('[')?.strip_suffix(']')?.split_once(": ")?;
        let profiles = profiles.split(' ').map(named).collect();
        Some(Self { kind: named(kind), profiles, patterns: Vec::new(), exceptions: Vec::new() })
    }
}

pub struct Rule {
    pub kind: Kind,
    pub profiles: Vec<Profile>,
    pattern: Regex,
    exceptions: Option<Regex>,
    common: Option<Regex>,
}

impl Rule {
    pub fn bad_words(pattern: Regex) -> Self {
        let profiles = vec![Profile::Comment, Profile::Story, Profile::Handle, Profile::Nickname];
        Self { kind: Kind::BadWord, profiles, pattern, exceptions: None, common: None }
    }

    pub fn find(&self, text: &str) -> Vec<Range<usize>> {
        let found = self.pattern.captures_iter(text).filter(|found| self.names_are_names(found));
        let found = found.map(|found| found.get_match().range()).collect();
        match &self.exceptions {
            Some(exceptions) => outside(found, exceptions, text),
            None => found,
        }
    }

    fn names_are_names(&self, found: &Captures) -> bool {
        let mut names = found.iter().skip(1).flatten();
        !names.any(|name| self.common.as_ref().is_some_and(|common| common.is_match(name.as_str())))
    }
}

/// Those of the sorted `ranges` that touch no match of `exceptions`.
pub fn outside(mut ranges: Vec<Range<usize>>, exceptions: &Regex, text: &str) -> Vec<Range<usize>> {
    let mut exceptions = exceptions.find_iter(text).peekable();
    ranges.retain(|range| {
        while exceptions.next_if(|passed| passed.end() <= range.start).is_some() {}
        exceptions.peek().is_none_or(|next| range.end <= next.start())
    });
    ranges
}

/// One pattern for an operator's words, or none if there are none.
pub fn any_of(words: &[String], pattern: fn(&str) -> String) -> Option<Regex> {
    let folded = words.iter().map(|word| Folded::new(word)).filter(|it| !it.text().is_empty());
    either(&folded.map(|word| pattern(word.text())).collect::<Vec<_>>())
}

fn either(patterns: &[String]) -> Option<Regex> {
    (!patterns.is_empty()).then(|| whole_words(&patterns.join("|")))
}

fn whole_words(pattern: &str) -> Regex {
    compiled(&format!("{NOT_INSIDE_A_WORD}(?:{pattern}){NOT_INSIDE_A_WORD}"))
}

pub fn compiled(pattern: &str) -> Regex {
    // An operator's list may be long, and the default limit is meant for strangers' patterns.
    RegexBuilder::new(pattern).size_limit(usize::MAX).build().expect("a rule is a valid pattern")
}
