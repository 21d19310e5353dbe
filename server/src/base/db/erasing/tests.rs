use std::{collections::BTreeMap, fs, sync::Arc};

use rand::{RngExt, SeedableRng, rngs::StdRng};
use regex::bytes::Regex;

use super::*;
use crate::base::{
    db::{Database, DiskStore},
    error::{NOT_FOUND, Result},
};

fn traces_in(file: &Path) -> usize {
    Regex::new("erased").unwrap().find_iter(&fs::read(file).unwrap()).count()
}

/// Rewrites rows at random sizes, deletes half of them, and checks that the rest are unharmed.
fn traces_after_churn(
    seed: u64,
    connect: fn(&Path) -> rusqlite::Result<Connection>,
) -> Result<usize> {
    let folder = tempfile::tempdir()?;
    let file = folder.path().join("churned.db");
    let db = connect(&file)?;
    db.execute_batch(
        "PRAGMA journal_mode = WAL; PRAGMA synchronous = OFF; PRAGMA secure_delete = ON;
         CREATE TABLE pages (id INTEGER PRIMARY KEY, words TEXT);
         CREATE INDEX pages_by_words ON pages (words);",
    )?;
    let (mut random, mut rows) = (StdRng::seed_from_u64(seed), BTreeMap::new());
    for step in 0..3000 {
        let id = random.random_range(0..1000u32);
        let repeats = random.random_range(1..if step % 20 == 0 { 2000 } else { 120 });
        let words = if id % 2 == 0 { "erased " } else { "kept " }.repeat(repeats);
        db.execute("INSERT OR REPLACE INTO pages VALUES (?, ?)", (id, &words))?;
        rows.insert(id, words);
    }
    db.execute("DELETE FROM pages WHERE id % 2 = 0", [])?;
    rows.retain(|id, _| id % 2 != 0);
    drop(db);

    let plain = Connection::open(&file)?;
    assert_eq!(plain.query_row("PRAGMA integrity_check", [], |row| row.get::<_, String>(0))?, "ok");
    let mut all = plain.prepare("SELECT id, words FROM pages")?;
    let stored = all.query_map([], |row| <(u32, String)>::try_from(row))?;
    assert!(stored.map(Result::unwrap).eq(rows));
    Ok(traces_in(&file))
}

#[test]
fn moved_rows_leave_traces_with_secure_delete_alone_and_none_here() -> Result<()> {
    for seed in 0..if std::env::var_os("DEEP").is_some() { 40 } else { 2 } {
        assert_ne!(traces_after_churn(seed, |file| Connection::open(file))?, 0, "seed {seed}");
        assert_eq!(traces_after_churn(seed, connect)?, 0, "seed {seed}");
    }
    Ok(())
}

#[tokio::test]
async fn a_request_that_is_undone_leaves_no_words_in_free_pages() -> Result<()> {
    let add = "INSERT INTO schedules (name, last_at) VALUES (?, 0)";
    for free_pages in [20, FREE_PAGES_IN_REACH as usize + 1000] {
        let folder = tempfile::tempdir()?;
        let store = || DiskStore::in_folder(folder.path());
        let db = Database::open(store(), Arc::default())?;
        db.write(move |tx| tx.run(add, ["x".repeat(free_pages * 4096)])).await?;
        db.write(|tx| tx.run("DELETE FROM schedules", [])).await?;
        let refused = db.write(move |tx| -> Result<()> {
            tx.run(add, ["erased ".repeat(100_000)])?;
            Err(NOT_FOUND.into())
        });
        assert!(refused.await.is_err());
        assert!(db.close().await?);
        assert_eq!(traces_in(&store().file), 0);
    }
    Ok(())
}

#[test]
fn pages_that_could_be_mistaken_for_b_tree_pages_are_ruled_out() -> Result<()> {
    let folder = tempfile::tempdir()?;
    let file = folder.path().join("any.db");
    let most: u32 = connect(&file)?.pragma_query_value(None, "max_page_count", |row| row.get(0))?;
    assert_eq!(most, page_gap::MOST_PAGES);
    Connection::open(&file)?.execute_batch("PRAGMA auto_vacuum = FULL; VACUUM;")?;
    assert!(connect(&file).unwrap_err().to_string().contains("auto_vacuum"));
    Ok(())
}
