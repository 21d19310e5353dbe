//! The ways in which one word gets disguised, as a pattern.

/// A letter and the signs typed in its place.
const STAND_INS: [(char, &str); 11] = [
    ('a', "4@"),
    ('b', "8"),
    ('c', "(<"),
    ('e', "3"),
    ('g', "9"),
    ('i', "1!|"),
    ('l', "1|"),
    ('o', "0"),
    ('s', "5$"),
    ('t', "7+"),
    ('u', "v"),
];

pub fn letter_for(sign: char) -> Option<char> {
    let is_sign = sign.is_ascii_digit() || sign == '$';
    STAND_INS.iter().find(|(_, signs)| is_sign && signs.contains(sign)).map(|(letter, _)| *letter)
}

/// Matches `word` stretched, with signs for letters, starred out, or with gaps between letters.
/// Gaps and signs do not mix here: together they would find "ass" in "as 5 stars".
pub fn disguised(word: &str) -> String {
    let masked: String = word.chars().enumerate().map(|(at, c)| masked(c, at > 0)).collect();
    let letters: Vec<String> = word.chars().filter(|c| *c != ' ').map(escaped).collect();
    format!("(?:{masked}|{})", letters.join("[^a-z0-9']{0,3}"))
}

fn masked(letter: char, may_be_starred: bool) -> String {
    let signs = STAND_INS.iter().find(|(it, _)| *it == letter).map_or("", |(_, signs)| signs);
    let stars = match letter {
        _ if !may_be_starred => "",
        'a' | 'e' | 'i' | 'o' | 'u' => "*#@%&_",
        _ => "*#",
    };
    let letter = escaped(letter);
    format!("[{letter}{}{}]{letter}*", regex::escape(signs), regex::escape(stars))
}

fn escaped(c: char) -> String {
    regex::escape(c.encode_utf8(&mut [0; 4]))
}
