use std::sync::LazyLock;

use proptest::prelude::*;
use proptest::test_runner::RngSeed;

use super::{Filter, FilterSettings, Kind, Profile};

static FILTER: LazyLock<Filter> = LazyLock::new(|| Filter::new(&FilterSettings::default()));

fn found(text: &str, profile: Profile) -> Vec<(Kind, &str)> {
    FILTER.scan(text, profile).into_iter().map(|it| (it.kind, &text[it.range])).collect()
}

#[test]
fn every_example_gets_its_verdict() {
    let mut wrong = Vec::new();
    for section in include_str!("examples.txt").split("\n[").skip(1) {
        let (heading, examples) = section.split_once("]\n").unwrap();
        let (profile, verdict) = heading.split_once(": ").unwrap();
        let profile = serde_json::from_value(profile.into()).unwrap();
        for example in examples.lines() {
            if FILTER.blocks(example, profile) != (verdict == "flag") {
                wrong.push(format!("{heading}: {example} {:?}", found(example, profile)));
            }
        }
    }
    assert!(wrong.is_empty(), "{}", wrong.join("\n"));
}

#[test]
fn findings_name_the_words_as_they_were_typed() {
    let page = "🦊 Zoë said SH1T.  Write to Zoe@Example.com, or ring ５５５ ０１４４! I live at 12 Elm Road.";
    assert_eq!(
        found(page, Profile::Story),
        [
            (Kind::BadWord, "SH1T"),
            (Kind::Email, "Zoe@Example.com"),
            (Kind::Phone, "５５５ ０１４４"),
            (Kind::Address, "I live at 12 Elm Road"),
        ]
    );
    assert_eq!(FILTER.scan(page, Profile::Story)[0].char_range(page), 11..15);
}

#[test]
fn an_operator_adds_and_allows_words() {
    let filter = Filter::new(&FilterSettings {
        filter_add: vec![" Smeg Head ".into(), "grünk".into(), "c++".into(), String::new()],
        filter_allow: vec!["Damn".into(), "tales.example.org".into()],
    });
    for text in ["you SMEG HEAD", "smeghead", "g r u n k", "gr*nk", "c++", "damn this shit"] {
        assert!(filter.blocks(text, Profile::Comment), "{text}");
    }
    for text in ["damn good", "grunkle", "see tales.example.org", "abc"] {
        assert!(!filter.blocks(text, Profile::Comment), "{text}");
    }
}

proptest! {
    #![proptest_config(ProptestConfig {
        rng_seed: RngSeed::Fixed(4),
        failure_persistence: None,
        ..ProptestConfig::default()
    })]

    #[test]
    fn findings_are_whole_characters_in_order(
        text in r"(\PC|[ .@_\u{200b}\u{301}]|sh1t|555|ﬃ|½|dot com|you suck|İ){0,40}",
    ) {
        for profile in [Profile::Comment, Profile::Story, Profile::Handle, Profile::Nickname] {
            let mut reached = 0;
            for finding in FILTER.scan(&text, profile) {
                prop_assert!(reached <= finding.range.start);
                reached = finding.range.end;
                prop_assert!(text.get(finding.range).is_some_and(|part| !part.is_empty()));
            }
        }
    }

    #[test]
    fn a_phone_number_is_found_in_any_script_and_however_it_is_split(
        number in "[2-9][0-9]{2}55501[0-9]{2}",
        zero in prop::sample::select(vec!['0', '٠', '۰', '०', '০', '๐', '０', '𝟎', '𝟘']),
        gap in "|[ ._*~🐱\u{200b}-]| - ",
    ) {
        let digit = |c: char| char::from_u32(zero as u32 + c as u32 - '0' as u32).unwrap();
        let parts = [&number[..3], &number[3..6], &number[6..]];
        let typed = parts.map(|part| part.chars().map(digit).collect::<String>()).join(&gap);
        let comment = format!("great story {typed} bye");
        prop_assert_eq!(found(&comment, Profile::Comment), [(Kind::Phone, typed.as_str())]);
    }

    #[test]
    fn swearing_is_found_in_any_case_and_with_any_gaps(
        word in "(?i-u:fuck|shit|bitch|asshole|bastard)",
        gap in "|[ ._/🔥\u{200b}\u{301}-]",
    ) {
        let letters: Vec<String> = word.chars().map(String::from).collect();
        let comment = format!("well {} then", letters.join(&gap));
        prop_assert!(FILTER.blocks(&comment, Profile::Comment));
    }
}
