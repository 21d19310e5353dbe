//! Writes the zip while it is being downloaded, so that only one file is ever in memory, and
//! nothing is left on disk to outlive a deletion.

use std::{io, io::Write, sync::Arc};

use axum::body::Body;
use parking_lot::Mutex;
use tokio::sync::mpsc;
use zip::{
    CompressionMethod, ZipWriter,
    write::{SimpleFileOptions, StreamWriter},
};

use super::{
    pages,
    records::{Family, StoryEntry, StoryRecord},
};
use crate::{features::prelude::*, outside::picture_store::Rendition};

type Download = mpsc::Sender<io::Result<Vec<u8>>>;

pub fn stream(app: App, parent: Parent, family: Family) -> Body {
    let (download, mut chunks) = mpsc::channel(1);
    tokio::spawn(async move {
        if let Err(error) = write(app, parent, family, &download).await
            && !download.is_closed()
        {
            tracing::error!(%error, "an export failed");
            // Breaks the download off, so that half a file cannot pass for the whole.
            download.send(Err(io::ErrorKind::Other.into())).await.ok();
        }
    });
    Body::from_stream(futures_util::stream::poll_fn(move |context| chunks.poll_recv(context)))
}

async fn write(app: App, parent: Parent, family: Family, download: &Download) -> Result<()> {
    let unsent = Unsent::default();
    let mut archive = Archive { zip: ZipWriter::new_stream(unsent.clone()), unsent, download };
    archive.add("index.html", pages::index(&family)).await?;
    archive.add("account.json", serde_json::to_vec_pretty(&family)?).await?;
    for child in &family.children {
        for &StoryEntry { id, ref folder, .. } in &child.stories {
            let story = app.read_long(move |db| StoryRecord::load(db, parent, id)).await;
            let Some(story) = if_found(story)? else { continue };
            archive
                .add(
                    &format!("{folder}/story.html"),
                    pages::story(&story.content, &child.profile.nickname),
                )
                .await?;
            archive
                .add(&format!("{folder}/story.json"), serde_json::to_vec_pretty(&story)?)
                .await?;
            for picture in story.pictures {
                if let Some(png) =
                    app.outside.pictures.get(id, picture, Rendition::Original).await?
                {
                    archive.add(&format!("{folder}/{picture}.png"), png).await?;
                }
            }
        }
    }
    archive.zip.finish()?;
    archive.unsent.send(download).await
}

struct Archive<'a> {
    zip: ZipWriter<StreamWriter<Unsent>>,
    unsent: Unsent,
    download: &'a Download,
}

impl Archive<'_> {
    async fn add(&mut self, name: &str, contents: impl AsRef<[u8]>) -> Result<()> {
        // Even PNGs are deflated, at the quickest level: some unzippers cannot find the end of a
        // streamed entry that is merely stored.
        let options = SimpleFileOptions::DEFAULT
            .compression_method(CompressionMethod::Deflated)
            .compression_level(Some(1));
        self.zip.start_file(name, options)?;
        tokio::task::block_in_place(|| self.zip.write_all(contents.as_ref()))?;
        self.unsent.send(self.download).await
    }
}

/// What the zip writer has written and the download has yet to take.
#[derive(Clone, Default)]
struct Unsent(Arc<Mutex<Vec<u8>>>);

impl Unsent {
    async fn send(&self, download: &Download) -> Result<()> {
        let bytes = std::mem::take(&mut *self.0.lock());
        Ok(download.send(Ok(bytes)).await?)
    }
}

impl Write for Unsent {
    fn write(&mut self, bytes: &[u8]) -> io::Result<usize> {
        self.0.lock().write(bytes)
    }

    fn flush(&mut self) -> io::Result<()> {
        Ok(())
    }
}
