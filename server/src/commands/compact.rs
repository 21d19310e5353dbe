//! `compact`: rebuilds a database that is too large for the running server to rebuild.

use std::path::PathBuf;

use crate::base::{
    db::{DiskStore, Store, migrations},
    error::Result,
};

#[derive(clap::Args)]
#[group(skip)]
pub struct Compact {
    /// The server's data folder.
    #[arg(long, env)]
    data_dir: PathBuf,
}

pub fn run(Compact { data_dir }: Compact) -> Result<()> {
    let store = DiskStore::existing(&data_dir)?;
    let _claim = DiskStore::claim_folder(&data_dir)?;
    let connection = store.connect()?;
    migrations::refuse_if_newer(&connection)?;
    connection.execute_batch("VACUUM; PRAGMA wal_checkpoint(TRUNCATE);")?;
    println!("The database file now holds no trace of what was deleted.");
    Ok(())
}
