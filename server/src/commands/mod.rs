//! The command line.

pub mod serve;
mod staff;

use std::process::ExitCode;

use clap::Parser;
use tracing_subscriber::EnvFilter;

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
    /// Say who may open the moderator console.
    Staff(staff::Staff),
    /// Print the OpenAPI document.
    Openapi,
}

#[tokio::main]
pub async fn run() -> ExitCode {
    let Cli { command, log_level } = Cli::parse();
    // Libraries stay at warn: their debug lines can quote what they send.
    let filter = EnvFilter::new(format!("warn,storytelling_server={log_level}"));
    tracing_subscriber::fmt().json().flatten_event(true).with_env_filter(filter).init();
    match command.run().await {
        Ok(()) => ExitCode::SUCCESS,
        Err(error) => {
            eprintln!("error: {error}");
            ExitCode::FAILURE
        }
    }
}

impl Command {
    async fn run(self) -> Result<()> {
        match self {
            Self::Serve(settings) => serve::run(*settings).await?,
            Self::Staff(change) => staff::run(change)?,
            Self::Openapi => println!("{:#}", features::registry().document.to_json()),
        }
        Ok(())
    }
}
