//! Where picture files live: the data folder, or an S3-compatible bucket.

use std::{
    collections::HashSet,
    io::ErrorKind,
    path::{Path, PathBuf},
    time::Duration,
};

use anyhow::{Context, Result, ensure};
use bytes::Bytes;
use futures_util::TryStreamExt;
use object_store::{
    ClientOptions, ObjectStore, ObjectStoreExt, RetryConfig, aws::AmazonS3Builder,
    local::LocalFileSystem, path::Path as Key,
};
use url::Url;
use uuid::Uuid;

const S3_PATIENCE: Duration = Duration::from_secs(6);

#[derive(clap::Args)]
#[group(skip)]
pub struct Settings {
    /// Keeps pictures in this S3-compatible bucket instead of the data folder
    #[arg(long, env)]
    s3_bucket: Option<String>,
    /// The store's address, unless it is Amazon's
    #[arg(long, env)]
    s3_endpoint: Option<Url>,
    /// The bucket's region
    #[arg(long, env, default_value = "us-east-1")]
    s3_region: String,
    /// Required with a bucket
    #[arg(long, env, hide_env_values = true)]
    s3_access_key_id: Option<String>,
    /// Required with a bucket
    #[arg(long, env, hide_env_values = true)]
    s3_secret_access_key: Option<String>,
}

/// The files that make up one picture.
#[derive(Clone, Copy, Debug, PartialEq)]
pub enum Rendition {
    Original,
    Page,
    Thumbnail,
}

impl Rendition {
    pub const ALL: [Self; 3] = [Self::Original, Self::Page, Self::Thumbnail];

    /// The file's path in the data folder or the bucket.
    pub fn key(self, story: Uuid, picture: Uuid) -> String {
        let ending = match self {
            Self::Original => "png",
            Self::Page => "page.webp",
            Self::Thumbnail => "thumbnail.webp",
        };
        format!("illustrations/{story}/{picture}.{ending}")
    }
}

pub struct PictureStore {
    files: Box<dyn ObjectStore>,
    /// The data folder, when the files are on disk.
    disk: Option<PathBuf>,
}

impl PictureStore {
    pub fn open(settings: &Settings, data_dir: &Path) -> Result<Self> {
        let Some(bucket) = &settings.s3_bucket else {
            return Self::on_disk(data_dir);
        };
        // With no keys the library would ask the cloud's metadata address for some.
        let (key_id, secret) = (settings.s3_access_key_id.as_ref())
            .zip(settings.s3_secret_access_key.as_ref())
            .context("S3_BUCKET needs S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY")?;
        let retry =
            RetryConfig { max_retries: 2, retry_timeout: S3_PATIENCE, ..Default::default() };
        let mut s3 = AmazonS3Builder::new()
            .with_bucket_name(bucket)
            .with_region(&settings.s3_region)
            .with_access_key_id(key_id)
            .with_secret_access_key(secret)
            .with_client_options(ClientOptions::new().with_timeout(S3_PATIENCE))
            .with_retry(retry);
        if let Some(endpoint) = &settings.s3_endpoint {
            s3 = s3.with_endpoint(endpoint.as_str()).with_allow_http(endpoint.scheme() == "http");
        }
        Ok(Self { files: Box::new(s3.build()?), disk: None })
    }

    pub fn on_disk(folder: &Path) -> Result<Self> {
        std::fs::create_dir_all(folder)?;
        let files = LocalFileSystem::new_with_prefix(folder)?.with_fsync(true);
        Ok(Self { files: Box::new(files), disk: Some(folder.into()) })
    }

    /// Once this returns, the file survives a power cut.
    pub async fn put(&self, story: Uuid, id: Uuid, which: Rendition, bytes: Bytes) -> Result<()> {
        self.files.put(&which.key(story, id).into(), bytes.into()).await?;
        Ok(())
    }

    pub async fn get(&self, story: Uuid, id: Uuid, which: Rendition) -> Result<Option<Bytes>> {
        match self.files.get(&which.key(story, id).into()).await {
            Err(object_store::Error::NotFound { .. }) => Ok(None),
            found => Ok(Some(found?.bytes().await?)),
        }
    }

    /// The story and the id of every picture that has a file.
    pub async fn all(&self) -> Result<HashSet<(Uuid, Uuid)>> {
        let ids = |key: Key| {
            let mut parts = key.as_ref().split(['/', '.']).skip(1).flat_map(Uuid::try_parse);
            parts.next().zip(parts.next())
        };
        let files = self.files.list(Some(&"illustrations".into()));
        Ok(files.try_filter_map(async |file| Ok(ids(file.location))).try_collect().await?)
    }

    /// Removes whatever exists of a picture, so it is safe to repeat.
    pub async fn remove(&self, story: Uuid, id: Uuid) -> Result<()> {
        if let Some(disk) = &self.disk {
            let folder = disk.join(Rendition::Original.key(story, id)).with_file_name("");
            return Ok(tokio::task::spawn_blocking(move || sweep(&folder, id)).await??);
        }
        for which in Rendition::ALL {
            match self.files.delete(&which.key(story, id).into()).await {
                Err(object_store::Error::NotFound { .. }) => {}
                deleted => deleted?,
            }
        }
        Ok(())
    }

    /// Writes, reads and deletes a small file.
    pub async fn probe(&self) -> Result<()> {
        let key = Key::from("probe");
        self.files.put(&key, "probe".into()).await?;
        let read = self.files.get(&key).await?.bytes().await?;
        self.files.delete(&key).await?;
        ensure!(read == "probe", "the store changed a file");
        Ok(())
    }
}

/// A crash can leave a half-written `name#1`, which `object_store` can neither list nor delete.
fn sweep(folder: &Path, id: Uuid) -> std::io::Result<()> {
    let entries = match std::fs::read_dir(folder) {
        Err(error) if matches!(error.kind(), ErrorKind::NotFound | ErrorKind::NotADirectory) => {
            return Ok(());
        }
        entries => entries?,
    };
    for entry in entries {
        let entry = entry?;
        if entry.file_name().to_string_lossy().starts_with(&id.to_string()) {
            std::fs::remove_file(entry.path())?;
        }
    }
    // This fails while the story has other pictures, as it should.
    std::fs::remove_dir(folder).ok();
    Ok(())
}

#[cfg(test)]
mod tests {
    use super::*;

    #[tokio::test]
    async fn removing_a_picture_takes_half_written_files_and_spares_the_others() -> Result<()> {
        let folder = tempfile::tempdir()?;
        let store = PictureStore::on_disk(folder.path())?;
        let [story, first, second] = [(); 3].map(|()| Uuid::new_v4());
        for id in [first, second] {
            store.put(story, id, Rendition::Original, "png".into()).await?;
        }
        let story_folder = folder.path().join(format!("illustrations/{story}"));
        std::fs::write(story_folder.join(format!("{first}.page.webp#1")), "half")?;

        store.remove(story, first).await?;
        assert_eq!(store.get(story, first, Rendition::Original).await?, None);
        assert_eq!(std::fs::read(story_folder.join(format!("{second}.png")))?, b"png");

        store.remove(story, second).await?;
        assert!(!story_folder.exists());
        store.remove(story, second).await
    }
}
