//! Asks SQLite how it would run each statement in the source, each trigger and each cascade, and
//! fails if any would read a whole table. A statement that means to says `-- scans: <why>`.

use std::{fs, path::Path};

use regex::Regex;
use rusqlite::Connection;

/// Tables and partial indexes that hold only what is in hand, however many families there are.
const SMALL: [&str; 4] = ["sqlite_sequence", "staff", "paintings", "cases_queue"];

fn schema() -> Connection {
    let mut db = Connection::open_in_memory().unwrap();
    super::migrations::bring_up_to_date(&mut db).unwrap();
    db
}

fn texts(db: &Connection, sql: &str, column: usize) -> Vec<String> {
    let mut statement = db.prepare(sql).unwrap_or_else(|error| panic!("{error}: {sql}"));
    statement.raw_query().mapped(|row| row.get(column)).map(Result::unwrap).collect()
}

fn scans(db: &Connection, statements: &[String]) -> Vec<String> {
    // A SEARCH with no constraint in brackets walks the table until it meets a match.
    let scan = Regex::new(r"^SCAN |^SEARCH [^(]+$|AUTOMATIC").unwrap();
    let harmless =
        Regex::new(&format!(r"\b(CONSTANT ROW|VIRTUAL TABLE|subquery|{})\b", SMALL.join("|")))
            .unwrap();
    let mut found = Vec::new();
    for sql in statements.iter().filter(|sql| !sql.contains("-- scans: ")) {
        for step in texts(db, &format!("EXPLAIN QUERY PLAN {sql}"), 3) {
            if scan.is_match(&step) && !harmless.is_match(&step) {
                found.push(format!("{step} in: {sql}"));
            }
        }
    }
    found
}

fn source_under(path: &Path) -> String {
    match fs::read_dir(path) {
        Ok(entries) => entries.map(|entry| source_under(&entry.unwrap().path())).collect(),
        Err(_) if path.ends_with(file!()) || path.ends_with("tests.rs") => String::new(),
        Err(_) => fs::read_to_string(path).unwrap_or_default(),
    }
}

fn matches(pattern: &str, text: &str) -> Vec<String> {
    Regex::new(pattern).unwrap().captures_iter(text).map(|found| found[1].to_owned()).collect()
}

#[test]
fn no_statement_scans_a_large_table() {
    let source = source_under(Path::new("src"));
    let statements = matches(r#""((?:SELECT|INSERT|UPDATE|DELETE FROM|WITH) [^"]+)""#, &source);
    assert!(statements.len() > 100);
    assert_eq!(scans(&schema(), &statements), [""; 0]);
}

#[test]
fn no_trigger_or_cascade_scans_a_large_table() {
    let db = schema();
    let triggers = texts(&db, "SELECT sql FROM sqlite_schema WHERE type = 'trigger'", 0).concat();
    let triggers = Regex::new(r"\b(old|new)\.\w+").unwrap().replace_all(&triggers, "?");
    let mut statements = matches(r"(?:BEGIN|;)\s+((?:INSERT|UPDATE|DELETE)[^;]+)", &triggers);
    statements.extend(texts(
        &db,
        "SELECT format('SELECT 1 FROM %s WHERE %s = ?', child.name, link.[from])
         FROM sqlite_schema child, pragma_foreign_key_list(child.name) link",
        0,
    ));
    assert_eq!(scans(&db, &statements), [""; 0]);
}

#[test]
fn a_scan_is_noticed() {
    assert_eq!(scans(&schema(), &["SELECT id FROM stories WHERE title = ?".into()]).len(), 1);
}
