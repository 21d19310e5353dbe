//! What a target looked like when it was reported, kept for at most 28 days.

use std::time::Duration;

use aws_lc_rs::digest::{SHA256, digest};

use super::{ReportTarget, Target, cases::Case};
use crate::{
    features::{
        prelude::*,
        stories::{Content, Readable},
    },
    outside::picture_store::Rendition,
};

/// The hourly sweep gets there before the 28th day ends.
const KEPT: Duration = Duration::from_hours(28 * 24 - 2);

#[derive(Serialize, Deserialize)]
pub enum Snapshot {
    Story(Content),
    Comment(String),
    Profile { nickname: String, handle: String },
    Picture(Uuid),
}

impl Snapshot {
    pub fn take(db: &Sql, target: &Target) -> Result<Self> {
        let id = target.id;
        Ok(match target.kind {
            ReportTarget::Story => {
                Self::Story(Content::load(db, &Readable::check(db, target.author, id)?)?)
            }
            ReportTarget::Comment => {
                Self::Comment(db.value("SELECT text FROM comments WHERE id = ?", [id])?)
            }
            ReportTarget::Picture => Self::Picture(id),
            ReportTarget::Profile => {
                db.one("SELECT nickname, handle FROM children WHERE id = ?", [id], |row| {
                    Ok(Self::Profile { nickname: row.get(0)?, handle: row.get(1)? })
                })?
            }
        })
    }

    /// None once the target is deleted.
    fn of_today(db: &Sql, target: &Target) -> Result<Option<Self>> {
        if_found(Self::take(db, target))
    }

    /// The same content is the same version, however often it is sent and approved.
    fn version(&self) -> Result<Vec<u8>> {
        Ok(digest(&SHA256, &serde_json::to_vec(self)?).as_ref().into())
    }

    pub fn pictures(&self) -> Vec<Uuid> {
        match self {
            Self::Story(story) => story.pages.iter().filter_map(|page| page.image).collect(),
            Self::Picture(id) => vec![*id],
            _ => Vec::new(),
        }
    }

    /// Adds this version to a case without copying it.
    pub(super) fn note(&self, tx: &Tx, case: &Case) -> Result<()> {
        let note = "INSERT OR IGNORE INTO snapshots (case_id, version, taken_at) VALUES (?, ?, ?)";
        tx.run(note, (case.id, self.version()?, tx.now())).map(drop)
    }

    /// Adds this version to a case, with a copy that outlasts editing and deletion.
    pub(super) fn keep(&self, tx: &Tx, case: &Case) -> Result<()> {
        let copied = tx.run(
            "INSERT INTO snapshots (case_id, version, taken_at, content) VALUES (?, ?, ?3, ?4)
             ON CONFLICT DO UPDATE SET taken_at = ?3, content = ?4 WHERE content IS NULL",
            (case.id, self.version()?, tx.now(), serde_json::to_string(self)?),
        )?;
        let pictures = self.pictures();
        if copied > 0 && !pictures.is_empty() {
            tx.enqueue(&KeepPictures { case: case.id, story: case.target.subject, pictures })?;
        }
        Ok(())
    }

    pub(super) fn was_cleared(&self, db: &Sql, target: &Target) -> Result<bool> {
        db.exists(
            "SELECT 1 FROM cases JOIN snapshots ON case_id = cases.id
             WHERE target_id = ? AND status = 'restored' AND version = ?",
            (target.id, self.version()?),
        )
    }

    /// The target as it is today, if the case shows that version.
    pub(super) fn current_in(db: &Sql, case: &Case) -> Result<Option<Self>> {
        let Some(today) = Self::of_today(db, &case.target)? else { return Ok(None) };
        let wanted = (case.id, today.version()?);
        let shown =
            db.exists("SELECT 1 FROM snapshots WHERE case_id = ? AND version = ?", wanted)?;
        Ok(shown.then_some(today))
    }

    /// A case's versions, newest first. One without a copy is read from the target itself, but
    /// only while that is unchanged: moderators see nothing that was not reported or held.
    pub fn all_in(db: &Sql, case: &Case) -> Result<Vec<(Time, Option<Self>)>> {
        let rows: Vec<(Time, Vec<u8>, Option<String>)> = db.all(
            "SELECT taken_at, version, content FROM snapshots WHERE case_id = ? ORDER BY taken_at DESC",
            [case.id],
            |row| row.try_into(),
        )?;
        let read = |version: Vec<u8>, copy: Option<String>| match copy {
            Some(json) => Ok(Some(serde_json::from_str(&json)?)),
            None => Self::of_today(db, &case.target)
                .map(|today| today.filter(|it| it.version().is_ok_and(|its| its == version))),
        };
        rows.into_iter().map(|(at, version, copy)| Ok((at, read(version, copy)?))).collect()
    }
}

#[derive(Serialize, Deserialize)]
pub struct KeepPictures {
    case: Uuid,
    story: Uuid,
    pictures: Vec<Uuid>,
}

impl Job for KeepPictures {
    const KIND: &str = "keep_reported_pictures";
}

pub async fn keep_pictures(app: App, job: KeepPictures) -> Result<()> {
    let KeepPictures { case, story, pictures } = job;
    for id in pictures {
        let Some(webp) = app.outside.pictures.get(story, id, Rendition::Thumbnail).await? else {
            continue;
        };
        let keep = "INSERT OR REPLACE INTO snapshot_pictures (case_id, picture_id, taken_at, webp)
                    VALUES (?, ?, ?, ?)";
        app.write(move |tx| tx.run(keep, (case, id, tx.now(), &webp[..]))).await?;
    }
    Ok(())
}

pub async fn forget_old(app: App) -> Result<()> {
    app.write(|tx| {
        let limit = [tx.now() - KEPT];
        let forget = "UPDATE snapshots SET content = NULL WHERE content NOT NULL AND taken_at < ?";
        tx.run(forget, limit)?;
        tx.run("DELETE FROM snapshot_pictures WHERE taken_at < ?", limit).map(drop)
    })
    .await
}

/// For a backup, which would otherwise keep a copy for 28 days more. Each table is emptied whole,
/// because that zeroes all of its pages.
pub fn drop_copies(backup: &Sql) -> Result<()> {
    Ok(backup.connection().execute_batch(
        "PRAGMA foreign_keys = OFF;
         BEGIN;
         CREATE TEMP TABLE versions AS SELECT case_id, version, taken_at FROM snapshots;
         DELETE FROM snapshots;
         DELETE FROM snapshot_pictures;
         INSERT INTO snapshots (case_id, version, taken_at) SELECT * FROM versions;
         COMMIT;",
    )?)
}
