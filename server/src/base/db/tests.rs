use std::{sync::mpsc, time::Duration};

use futures_util::{FutureExt, future::join_all};

use super::*;
use crate::base::error::NOT_FOUND;

fn open() -> (Database, tempfile::TempDir) {
    let folder = tempfile::tempdir().unwrap();
    (Database::open(DiskStore::in_folder(folder.path()), Arc::default()).unwrap(), folder)
}

fn add(tx: &Tx, number: u32) -> Result<usize> {
    tx.run("INSERT INTO schedules (name, last_at) VALUES (?1, ?1)", [number])
}

fn added(db: &Database) -> Vec<u32> {
    db.read(|db| db.column("SELECT last_at FROM schedules ORDER BY 1", [])).unwrap()
}

#[tokio::test]
async fn a_request_that_fails_or_panics_leaves_no_trace_and_spares_its_group() {
    let (db, _folder) = open();
    let (effect, effects) = mpsc::channel();
    let outcomes = join_all((0..9).map(|number| {
        let effect = effect.clone();
        db.write(move |tx| {
            add(tx, number)?;
            tx.after_commit(move || effect.send(number).unwrap());
            assert_ne!(number, 4, "this request is meant to panic");
            if number % 3 == 0 { Ok(()) } else { Err(NOT_FOUND.into()) }
        })
    }));
    assert_eq!(outcomes.await.iter().flatten().count(), 3);
    assert_eq!(added(&db), [0, 3, 6]);
    assert_eq!(Vec::from_iter(effects.try_iter()), [0, 3, 6]);
}

#[tokio::test]
async fn a_write_whose_caller_has_left_still_commits_and_has_its_effects() {
    let (db, _folder) = open();
    let ((leave, left), (effect, effects)) = (mpsc::channel(), mpsc::channel());
    let write = db.write(move |tx| {
        left.recv()?;
        tx.after_commit(move || effect.send(()).unwrap());
        add(tx, 1)
    });
    assert!(write.now_or_never().is_none());
    leave.send(()).unwrap();
    effects.recv_timeout(Duration::from_mins(1)).unwrap();
    assert_eq!(added(&db), [1]);
}

#[tokio::test]
async fn a_reader_cannot_write() {
    let (db, _folder) = open();
    assert!(db.read(|db| db.run("DELETE FROM schedules", [])).is_err());
}
