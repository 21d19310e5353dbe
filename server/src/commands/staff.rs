//! `staff`: who may open the moderator console. It works beside a running server.

use std::path::PathBuf;

use anyhow::Context;
use uuid::Uuid;

use crate::{
    base::{
        db::{DiskStore, Sql},
        error::Result,
    },
    features::{accounts::codes::EmailAddress, console::staff::StaffRemoved},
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
    let db = Sql::connect(&DiskStore::existing(&data_dir)?)?;
    match change {
        Change::Add(Member { email }) => {
            db.run(
                "INSERT OR IGNORE INTO staff (id, email) VALUES (?, ?)",
                (Uuid::new_v4(), &email),
            )?;
            println!("{} can now sign in to the moderator console.", &*email);
        }
        Change::Remove(Member { email }) => {
            let id =
                db.maybe("SELECT id FROM staff WHERE email = ?", [&email], |row| row.get(0))?;
            let removed =
                StaffRemoved(id.with_context(|| format!("{} is not on the staff.", &*email))?);
            db.add_to_journal(&removed)?;
            removed.carry_out(&db)?;
            println!("{} is signed out and off the staff.", &*email);
        }
        Change::List => {
            let addresses: Vec<String> = db.column("SELECT email FROM staff", [])?;
            addresses.iter().for_each(|email| println!("{email}"));
        }
    }
    Ok(())
}
