//! Backups: a folder each, with the database and its pictures, taken while the server serves.

mod restore;
mod shelf;
mod take;

use std::time::Duration;

pub use self::{restore::restore, shelf::Shelf, take::take};
use super::prelude::*;

/// The privacy page promises that deleted words have left the backups by then.
const KEPT_AT_MOST: Duration = Duration::from_hours(28 * 24);

#[derive(clap::Args)]
#[group(skip)]
pub struct Settings {
    /// Hours between backups. With 0, only the `backup` command takes them.
    #[arg(long, env, default_value_t = 24)]
    backup_every_hours: u16,
    /// Set to false when the pictures are in a bucket that keeps its own history.
    #[arg(long, env, default_value_t = true, action = clap::ArgAction::Set)]
    backup_pictures: bool,
}

pub fn register(r: &mut Registry) {
    r.every("backups", 10 * MINUTE, keep_schedule);
    r.every("journal", MINUTE, clear_filed_journal_entries);
}

async fn keep_schedule(app: App) -> Result<()> {
    let shelf = Shelf::claim(&app.settings.folders.backup_dir()).await?;
    shelf.remove_expired().await?;
    let period = HOUR * app.backups.backup_every_hours.into();
    if !period.is_zero()
        && shelf.backups()?.last().is_none_or(|last| Time::now().since(last.taken_at) >= period)
    {
        let backup =
            take(&app.backups, &app.settings.folders.data_dir, &app.outside.pictures, &shelf)
                .await?;
        tracing::info!(backup = backup.name(), "backed up");
    }
    Ok(())
}

/// Also files any entry that a crash, or a full disk, left behind.
async fn clear_filed_journal_entries(app: App) -> Result<()> {
    let filed = app.flush_journal().await?;
    app.write(move |tx| tx.run("DELETE FROM journal WHERE seq <= ?", [filed]).map(drop)).await
}
