//! `backup` and `restore`.

use std::path::PathBuf;

use anyhow::anyhow;

use crate::{
    base::{
        db::{DiskStore, Sql},
        error::Result,
        journal::Journal,
        secrets::Secrets,
        settings::Folders,
    },
    features::backups::{self, Shelf},
    outside::picture_store::{self, PictureStore},
};

#[derive(clap::Args)]
#[group(skip)]
pub struct Backup {
    #[command(flatten)]
    folders: Folders,
    #[command(flatten)]
    backups: backups::Settings,
    #[command(flatten)]
    pictures: picture_store::Settings,
}

impl Backup {
    pub async fn run(&self) -> Result<()> {
        let (pictures, shelf) = self.open().await?;
        shelf.remove_expired().await?;
        let backup =
            backups::take(&self.backups, &self.folders.data_dir, &pictures, &shelf).await?;
        println!("{}", backup.dir.display());
        Ok(())
    }

    async fn open(&self) -> Result<(PictureStore, Shelf)> {
        let shelf = Shelf::claim(&self.folders.backup_dir()).await?;
        Ok((PictureStore::open(&self.pictures, &self.folders.data_dir)?, shelf))
    }
}

#[derive(clap::Args)]
#[group(skip)]
pub struct Restore {
    /// The backup's name. Leave it out to see the names.
    name: Option<PathBuf>,
    /// Restore a backup older than the journal, although that may bring back deleted stories.
    #[arg(long)]
    even_if_expired: bool,
    #[command(flatten)]
    backup: Backup,
}

impl Restore {
    pub async fn run(self) -> Result<()> {
        let data_dir = &self.backup.folders.data_dir;
        let (pictures, shelf) = self.backup.open().await?;
        let wanted = shelf.find(&self.name.unwrap_or_default())?;
        let _claim = DiskStore::claim_folder(data_dir)?;
        if !wanted.is_covered_by_journal() && !self.even_if_expired {
            return Err(anyhow!(
                "This backup is older than the journal, so deletions made since could be undone. \
                 To restore it all the same, add --even-if-expired."
            )
            .into());
        }

        let live = DiskStore::in_folder(data_dir);
        if live.file.exists() {
            let keep_present_state = async {
                Journal::beside(shelf.dir()).file_new_entries(&Sql::connect(&live)?)?;
                backups::take(&self.backup.backups, data_dir, &pictures, &shelf).await
            };
            // A damaged database is the usual reason to restore, so this may fail.
            match keep_present_state.await {
                Ok(kept) => println!("Kept the present state as {}.", kept.name()),
                Err(error) => println!("The present state could not be kept: {error}"),
            }
        }
        let replayed = backups::restore(&wanted, data_dir, &pictures, &shelf).await?;
        println!("Restored {}, and replayed {replayed} journal entries.", wanted.name());
        if !Secrets::file(data_dir).exists() {
            println!(
                "Put your copy of secret.key in DATA_DIR before starting. \
                 Without it, every parent must sign in again and reset their PIN."
            );
        }
        Ok(())
    }
}
