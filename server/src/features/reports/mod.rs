//! Reports. One hides its target from the reporter; three hide it from everyone, until a moderator
//! has looked.

pub mod cases;
pub mod snapshots;
mod staff_notice;
pub mod suspensions;
mod target_ids;

use std::time::Duration;

pub use cases::{hide_as_cases_say, hold_story};
pub use target_ids::id_is_taken;

use self::{cases::Case, snapshots::Snapshot};
use super::{friends, prelude::*, stories::Readable};

const REPORTS_THAT_HIDE: u32 = 3;
/// A family with this many dismissed targets in the period can no longer help to hide anything.
const DISMISSALS_TOLERATED: u32 = 3;
const DISMISSAL_PERIOD: Duration = Duration::from_hours(30 * 24);
const REPORTS: Limit = Limit::new("reports", 100, DAY);

pub fn register(r: &mut Registry) {
    r.post("/reports", report_as_child, "Report a story, comment, profile or picture");
    r.post("/parent/children/{id}/reports", report_as_parent, "Report on a child's behalf");
    r.replay::<Case>();
    r.replay::<HiddenFromReporter>();
    r.replay::<suspensions::Suspension>();
    r.job(snapshots::keep_pictures);
    r.job(staff_notice::send);
    r.every("forget_old_snapshots", HOUR, snapshots::forget_old);
}

wire_enum!(pub ReportTarget { Story, Comment, Profile, Picture });
wire_enum!(pub ReportReason { Unkind, Scary, Private, Other });

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct NewReport {
    target_type: ReportTarget,
    target_id: Uuid,
    reason: ReportReason,
}

/// Something that can be reported, and whose it is.
#[derive(Clone, Copy, Serialize, Deserialize)]
pub struct Target {
    pub kind: ReportTarget,
    pub id: Uuid,
    /// What is hidden for it: itself, or for a picture its story.
    pub subject: Uuid,
    pub author: Uuid,
    pub account: Uuid,
}

impl Target {
    fn story(story: &Readable) -> Self {
        let (id, author, account) = (story.story(), story.author(), story.author_account());
        Self { kind: ReportTarget::Story, id, subject: id, author, account }
    }

    /// Only what the reporter can see can be reported.
    fn seen_by(db: &Sql, reporter: Reporter, kind: ReportTarget, id: Uuid) -> Result<Self> {
        let child = reporter.child.id();
        let author = match kind {
            ReportTarget::Story => return Ok(Self::story(&Readable::check(db, child, id)?)),
            ReportTarget::Picture => {
                let story = db.value("SELECT story_id FROM illustrations WHERE id = ?", [id])?;
                return Ok(Self { kind, id, ..Self::story(&Readable::check(db, child, story)?) });
            }
            ReportTarget::Comment => writer_of(db, reporter, id)?,
            ReportTarget::Profile => {
                // A child may well block first and report afterwards.
                let blocked = "SELECT 1 FROM blocks WHERE child_id = ? AND blocked_id = ?";
                let known = friends::can_see(db, child, id)? || db.exists(blocked, [child, id])?;
                known.then_some(id).ok_or(NOT_FOUND)?
            }
        };
        Ok(Self { kind, id, subject: id, author, account: friends::account_of(db, author)? })
    }
}

/// A parent can also report a comment that waits for them, which their child cannot see yet.
fn writer_of(db: &Sql, reporter: Reporter, comment: Uuid) -> Result<Uuid> {
    let Reporter { child, is_parent } = reporter;
    let (writer, story) = db.one(
        "SELECT writer_id, story_id FROM readable_comments WHERE id = ?1 AND reader_id = ?2
         UNION ALL SELECT child_id, story_id FROM comments WHERE id = ?1 AND waits_for = ?3",
        (comment, child.id(), is_parent.then(|| child.account())),
        |row| row.try_into(),
    )?;
    Readable::check(db, child.id(), story).and(Ok(writer))
}

#[derive(Clone, Copy)]
struct Reporter {
    child: Child,
    is_parent: bool,
}

async fn report_as_child(app: App, child: Child, Json(new): Json<NewReport>) -> Result<NoContent> {
    report(app, Reporter { child, is_parent: false }, new).await
}

async fn report_as_parent(
    app: App,
    parent: Parent,
    Path(id): Path<Uuid>,
    Json(new): Json<NewReport>,
) -> Result<NoContent> {
    let child = app.read(|db| parent.child(db, id))?;
    report(app, Reporter { child, is_parent: true }, new).await
}

async fn report(app: App, reporter: Reporter, new: NewReport) -> Result<NoContent> {
    let child = reporter.child;
    app.limit(&REPORTS, child.id())?;
    app.write(move |tx| {
        let reported = [child.id(), new.target_id];
        if tx.exists("SELECT 1 FROM hidden_from WHERE child_id = ? AND target_id = ?", reported)? {
            return Ok(NoContent);
        }
        let target = Target::seen_by(tx, reporter, new.target_type, new.target_id)?;
        file(tx, reporter, target, new.reason)?;
        tx.record(&HiddenFromReporter { child: child.id(), ids: [target.id, target.subject] })?;
        tx.publish(child.account(), Event::SharingChanged, target.subject);
        Ok(NoContent)
    })
    .await
}

#[derive(Serialize, Deserialize)]
struct HiddenFromReporter {
    child: Uuid,
    ids: [Uuid; 2],
}

impl Lasting for HiddenFromReporter {
    const KIND: &str = "hidden_from_reporter";

    fn apply(&self, tx: &Tx) -> Result<()> {
        let hide = "INSERT OR IGNORE INTO hidden_from (child_id, target_id)
                    SELECT id, ? FROM children WHERE id = ?";
        self.ids.into_iter().try_for_each(|id| tx.run(hide, [id, self.child]).map(drop))
    }
}

fn file(tx: &Tx, reporter: Reporter, target: Target, reason: ReportReason) -> Result<()> {
    let Reporter { child, is_parent } = reporter;
    let snapshot = Snapshot::take(tx, &target)?;
    let case = Case::open_for(tx, target)?;
    snapshot.keep(tx, &case)?;
    let counts = !snapshot.was_cleared(tx, &target)? && !is_often_wrong(tx, child.account())?;
    tx.run(
        "INSERT INTO reports (id, case_id, reporter_id, account_id, by_parent, reason, counts, created_at)
         VALUES (?, ?, ?, ?, ?, ?, ?, ?)",
        (Uuid::new_v4(), case.id, child.id(), child.account(), is_parent, reason, counts, tx.now()),
    )?;
    let counted: u32 =
        tx.value("SELECT count(*) FROM reports WHERE case_id = ? AND counts", [case.id])?;
    if counted >= REPORTS_THAT_HIDE && !case.hides {
        Case { hides: true, ..case }.announce(tx)?;
    }
    Ok(())
}

fn is_often_wrong(tx: &Tx, account: Uuid) -> Result<bool> {
    let dismissed: u32 = tx.value(
        "SELECT count(DISTINCT target_id) FROM reports CROSS JOIN cases ON cases.id = case_id
         WHERE reports.account_id = ? AND status = 'restored' AND closed_at > ?",
        (account, tx.now() - DISMISSAL_PERIOD),
    )?;
    Ok(dismissed >= DISMISSALS_TOLERATED)
}
