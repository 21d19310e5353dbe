//! The server's one secret, made on the first start, and the keys derived from it.

use std::{
    fs::{self, DirBuilder, File},
    io::Write,
    os::unix::fs::{DirBuilderExt, OpenOptionsExt},
    path::{Path, PathBuf},
};

use anyhow::{Context, Result, ensure};
use aws_lc_rs::hmac;

const KEY_BYTES: usize = 32;

pub struct Secrets(hmac::Key);

impl Secrets {
    pub fn file(data_dir: &Path) -> PathBuf {
        data_dir.join("secret.key")
    }

    pub fn load_or_make(data_dir: &Path) -> Result<Self> {
        let file = Self::file(data_dir);
        if !file.exists() {
            make(data_dir, &file)
                .with_context(|| format!("DATA_DIR {} cannot be written", data_dir.display()))?;
        }
        let secret = fs::read(&file).with_context(|| format!("reading {}", file.display()))?;
        ensure!(secret.len() == KEY_BYTES, "{} is damaged", file.display());
        Ok(Self(hmac::Key::new(hmac::HMAC_SHA256, &secret)))
    }

    /// Each purpose has its own key, so that nothing signed for one passes for another.
    pub fn key(&self, purpose: &str) -> [u8; KEY_BYTES] {
        let tag = hmac::sign(&self.0, purpose.as_bytes());
        tag.as_ref().try_into().expect("SHA-256 gives 32 bytes")
    }
}

/// Makes a folder, and those above it, that only the server's user can enter.
pub fn make_private_dir(dir: &Path) -> std::io::Result<()> {
    DirBuilder::new().recursive(true).mode(0o700).create(dir)
}

fn make(data_dir: &Path, file: &Path) -> std::io::Result<()> {
    make_private_dir(data_dir)?;
    let partial = file.with_extension("partial");
    let mut key =
        File::options().write(true).create(true).truncate(true).mode(0o600).open(&partial)?;
    key.write_all(&rand::random::<[u8; KEY_BYTES]>())?;
    key.sync_all()?;
    fs::rename(partial, file)?;
    File::open(data_dir)?.sync_all()
}
