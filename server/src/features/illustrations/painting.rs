//! An admitted picture's way through the queue, the painter and the store, and how it ends.

use std::time::Duration;

use anyhow::Context;
use futures_util::future::join_all;
use tokio::time::{Instant, sleep, timeout};

use super::{PictureFailure, files::RemovePicture, queue::Place, renditions};
use crate::{
    features::{prelude::*, premium, stories},
    outside::images::{Outcome, PaintOrder, Painting, PictureSource},
};

/// A shutdown waits this long, which lets a quick picture finish and still ends in time.
const SHUTDOWN_GRACE: Duration = Duration::from_secs(4);

type Ending = Result<PictureSource, PictureFailure>;

pub async fn paint(app: App, story: Uuid, id: Uuid, order: PaintOrder, place: Place) {
    let began = Instant::now();
    let mut sent = None;
    let attempt = async {
        let painting = ask_painter(app, id, &order, place).await?;
        sent = Some(painting.sent);
        anyhow::Ok(match painting.outcome {
            Outcome::Painted { png, source } => {
                store(app, story, id, png).await.map(|()| Ok(source))?
            }
            Outcome::Unsafe => Err(PictureFailure::Unsafe),
            Outcome::Failed => Err(PictureFailure::Error),
        })
    };
    let ending = attempt.await.unwrap_or_else(|error| {
        tracing::error!(%id, "a picture failed: {error:#}");
        Err(PictureFailure::Error)
    });
    let outcome = ending.map_or_else(|failure| failure.to_string(), |_| "ready".into());
    metrics::histogram!("picture_seconds", "outcome" => outcome).record(began.elapsed());

    // On a full disk this keeps trying, or the picture would stay `generating` until a restart.
    let record = move |tx: &Tx| finish(tx, id, ending, sent);
    while let Err(error) = app.write(record.clone()).await
        && !app.stopping.is_cancelled()
    {
        tracing::error!(%id, %error, "a picture's ending could not be recorded");
        sleep(SECOND * 2).await;
    }
}

/// The time limit counts from Generate. Giving up hangs up on the painter, so nothing comes late.
async fn ask_painter(
    app: App,
    id: Uuid,
    order: &PaintOrder,
    place: Place,
) -> anyhow::Result<Painting> {
    let painting = place.when_its_turn(async {
        // The words of a story deleted while its picture waited must not leave the server.
        let wanted = app.read(|db| db.exists("SELECT 1 FROM illustrations WHERE id = ?", [id]));
        if !wanted.unwrap_or(false) {
            return Ok(Painting { sent: String::new(), outcome: Outcome::Failed });
        }
        app.outside.images.generate(order).await
    });
    let grace_over = async {
        app.stopping.cancelled().await;
        sleep(SHUTDOWN_GRACE).await;
    };
    tokio::select! {
        painted = timeout(app.illustrations.time_limit, painting) => painted.context("timed out")?,
        () = grace_over => anyhow::bail!("the server is stopping"),
    }
}

async fn store(app: App, story: Uuid, id: Uuid, png: Vec<u8>) -> anyhow::Result<()> {
    let files = tokio::task::spawn_blocking(|| renditions::make(png)).await??;
    // Every write ends before any failure is reported, so that none lands after the clean-up.
    let writes = files.map(|(which, bytes)| app.outside.pictures.put(story, id, which, bytes));
    let written: anyhow::Result<()> = join_all(writes).await.into_iter().collect();
    if written.is_err() {
        // A bucket that timed out may still carry the write out, so clean up a second time, later.
        app.write(move |tx| tx.enqueue_at(&RemovePicture { story, id }, tx.now() + MINUTE / 2))
            .await
            .ok();
    }
    written
}

pub async fn fail_unfinished(app: App) -> Result<()> {
    app.write(|tx| {
        let unfinished = tx.column("SELECT id FROM paintings", [])?;
        unfinished.into_iter().try_for_each(|id| finish(tx, id, Err(PictureFailure::Error), None))
    })
    .await
}

/// Only here is a slot used, and only by a picture that is ready.
pub fn finish(tx: &Tx, id: Uuid, ending: Ending, sent: Option<String>) -> Result<()> {
    let ended = "DELETE FROM paintings WHERE id = ? RETURNING story_id, child_id, account_id";
    let Some((story, child, account)) = tx.maybe(ended, [id], |row| row.try_into())? else {
        return Ok(());
    };
    let story_remains = tx.run(
        "UPDATE illustrations SET status = iif(?2, 'ready', 'failed'), undecided = ?2,
           source = ?3, failure = ?4, sent = coalesce(?5, sent)
         WHERE id = ?1",
        (id, ending.is_ok(), ending.ok(), ending.err(), sent),
    )? == 1;
    if story_remains && ending.is_ok() {
        tx.run("UPDATE stories SET images_used = images_used + 1 WHERE id = ?", [story])?;
        premium::count_picture(tx, child)?;
    } else {
        tx.enqueue(&RemovePicture { story, id })?;
    }
    tx.publish(account, Event::IllustrationDone, id);
    stories::touch(tx, account, story)
}
