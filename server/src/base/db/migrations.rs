//! The schema's numbered steps. A released step never changes: add another.

use anyhow::{Result, ensure};
use rusqlite::Connection;
use rusqlite_migration::{M, Migrations};

const STEPS: &[M] = &[
    M::up(include_str!("../../../migrations/01_base.sql")),
    M::up(include_str!("../../../migrations/02_accounts.sql")),
    M::up(include_str!("../../../migrations/03_friends.sql")),
    M::up(include_str!("../../../migrations/04_stories.sql")),
    M::up(include_str!("../../../migrations/05_illustrations.sql")),
    M::up(include_str!("../../../migrations/06_sharing.sql")),
    M::up(include_str!("../../../migrations/07_revocations.sql")),
    M::up(include_str!("../../../migrations/08_one_page_saves.sql")),
];

pub fn refuse_if_newer(connection: &Connection) -> Result<()> {
    let version = usize::from(Migrations::from_slice(STEPS).current_version(connection)?);
    ensure!(
        version <= STEPS.len(),
        "The database comes from a newer release (its schema is {version}, this release's is {}). \
         It was left untouched: run the newer release.",
        STEPS.len()
    );
    Ok(())
}

pub fn bring_up_to_date(connection: &mut Connection) -> Result<()> {
    refuse_if_newer(connection)?;
    connection.pragma_update(None, "journal_mode", "WAL")?;
    Ok(Migrations::from_slice(STEPS).to_latest(connection)?)
}
