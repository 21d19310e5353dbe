//! The command line.

mod backup;
mod doctor;
mod safe_settings;
pub mod serve;
mod staff;

use std::process::ExitCode;

use clap::{CommandFactory, FromArgMatches, Parser};
use tracing_subscriber::EnvFilter;

use self::safe_settings::Given;
use crate::{
    base::error::Result,
    features::{self, Settings},
};

/// The Children Storytelling server. Every setting can be given as an environment variable.
#[derive(Parser)]
#[command(version)]
struct Cli {
    #[command(subcommand)]
    command: Command,
    /// How much to log: error, warn, info, or debug for a line on every request.
    #[arg(long, env, global = true, default_value = "info")]
    log_level: tracing::Level,
}

#[derive(clap::Subcommand)]
enum Command {
    /// Serve the API, the web app and the moderator console.
    Serve(Box<Settings>),
    /// Check the settings and try each configured service.
    Doctor(Box<Settings>),
    /// Back up the database and the pictures, also while the server runs.
    Backup(Box<backup::Backup>),
    /// Put a backup in place, while the server is stopped.
    Restore(Box<backup::Restore>),
    /// Say who may open the moderator console.
    Staff(staff::Staff),
    /// Print the OpenAPI document.
    Openapi,
}

pub fn run() -> ExitCode {
    let matches = Cli::command().get_matches();
    let Cli { command, log_level } =
        Cli::from_arg_matches(&matches).unwrap_or_else(|error| error.exit());
    let given = Given(matches.subcommand().map_or(&matches, |(_, given)| given));
    // Libraries stay at warn: their debug lines can quote what they send.
    let filter = EnvFilter::new(format!("warn,storytelling_server={log_level}"));
    tracing_subscriber::fmt().json().flatten_event(true).with_env_filter(filter).init();

    let runtime = tokio::runtime::Runtime::new().expect("threads can be started");
    let outcome = runtime.block_on(command.run(given));
    // A backup that is under way must not hold up the exit. The next one starts afresh.
    runtime.shutdown_background();
    match outcome {
        Ok(()) => ExitCode::SUCCESS,
        Err(error) => {
            eprintln!("error: {error}");
            ExitCode::FAILURE
        }
    }
}

impl Command {
    async fn run(self, given: Given<'_>) -> Result<()> {
        match self {
            Self::Serve(settings) => {
                given.check()?;
                serve::run(*settings).await?;
            }
            Self::Doctor(settings) => doctor::run(*settings, given).await?,
            Self::Backup(backup) => backup.run().await?,
            Self::Restore(restore) => restore.run().await?,
            Self::Staff(change) => staff::run(change)?,
            Self::Openapi => println!("{:#}", features::registry().document.to_json()),
        }
        Ok(())
    }
}
