//! `staff`: who may open the moderator console. It works beside a running server.

use std::path::PathBuf;

use anyhow::anyhow;
use uuid::Uuid;

use crate::{
    base::{
        db::{DiskStore, Sql},
        error::Result,
    },
    features::accounts::codes::EmailAddress,
};

#[derive(clap::Args)]
#[group(skip)]
pub struct Staff {
    /// The server's data folder.
    #[arg(long, env)]
    data_dir: PathBuf,
    #[command(subcommand)]
    change: Change,
}

#[derive(clap::Subcommand)]
enum Change {
    /// Let an e-mail address sign in.
    Add(Member),
    /// Take an address off the staff, and sign it out.
    Remove(Member),
    /// Print every address.
    List,
}

#[derive(clap::Args)]
struct Member {
    #[arg(value_parser = |text: &str| EmailAddress::try_from(text.to_owned()))]
    email: EmailAddress,
}

pub fn run(Staff { data_dir, change }: Staff) -> Result<()> {
    let store = DiskStore::in_folder(&data_dir);
    if !store.file.exists() {
        let folder = data_dir.display();
        return Err(anyhow!("DATA_DIR {folder} has no database yet. Start the server once.").into());
    }
    let db = Sql::connect(&store)?;
    match change {
        Change::Add(Member { email }) => {
            db.run(
                "INSERT OR IGNORE INTO staff (id, email) VALUES (?, ?)",
                (Uuid::new_v4(), &email),
            )?;
            println!("{} can now sign in to the moderator console.", &*email);
        }
        Change::Remove(Member { email }) => {
            if db.run("DELETE FROM staff WHERE email = ?", [&email])? == 0 {
                return Err(anyhow!("{} is not on the staff.", &*email).into());
            }
            println!("{} is signed out and off the staff.", &*email);
        }
        Change::List => {
            let addresses: Vec<String> = db.column("SELECT email FROM staff", [])?;
            addresses.iter().for_each(|email| println!("{email}"));
        }
    }
    Ok(())
}
