//! The settings that belong to no single feature.

use std::{
    net::{IpAddr, SocketAddr},
    path::PathBuf,
};

use ipnet::IpNet;
use url::Url;

#[derive(Clone, clap::Args)]
#[group(skip)]
pub struct Settings {
    /// The address that the API listens on.
    #[arg(long, env, default_value = "127.0.0.1")]
    pub host: IpAddr,
    /// The API's port.
    #[arg(long, env, default_value_t = 8080)]
    pub port: u16,
    /// The address that families reach the server at, such as https://stories.example.com.
    #[arg(long, env, value_parser = origin)]
    pub public_url: String,
    #[command(flatten)]
    pub folders: Folders,
    /// Proxies whose X-Forwarded-For is believed: addresses or networks, separated by commas.
    #[arg(long, env, value_delimiter = ',', value_parser = network)]
    pub trusted_proxies: Vec<IpNet>,
    /// Multiplies every rate limit and daily cap.
    #[arg(long, env, default_value_t = 1.0, value_parser = scale)]
    pub rate_limit_scale: f64,
}

impl Settings {
    pub fn address(&self) -> SocketAddr {
        (self.host, self.port).into()
    }
}

#[derive(Clone, clap::Args)]
#[group(skip)]
pub struct Folders {
    /// The folder of the database, the pictures and the server's secret key.
    #[arg(long, env)]
    pub data_dir: PathBuf,
    /// The folder of the backups and the journal [default: DATA_DIR/backups].
    #[arg(long, env)]
    backup_dir: Option<PathBuf>,
}

impl Folders {
    pub fn backup_dir(&self) -> PathBuf {
        self.backup_dir.clone().unwrap_or_else(|| self.data_dir.join("backups"))
    }
}

/// Gives the address without a closing slash, ready for a path.
fn origin(text: &str) -> Result<String, &'static str> {
    Url::parse(text)
        .ok()
        .filter(|url| matches!(url.scheme(), "http" | "https") && url.path() == "/")
        .map(|url| url.origin().ascii_serialization())
        .ok_or("expected an address with no path, such as https://stories.example.com")
}

fn network(text: &str) -> Result<IpNet, &'static str> {
    let text = text.trim();
    text.parse()
        .or_else(|_| text.parse::<IpAddr>().map(IpNet::from))
        .map_err(|_| "expected an address or a network, such as 10.0.0.0/8")
}

fn scale(text: &str) -> Result<f64, &'static str> {
    text.trim()
        .parse()
        .ok()
        .filter(|scale| *scale > 0.0 && *scale <= 1e6)
        .ok_or("expected a number above 0, up to 1000000")
}
