//! Cases: what waits for a moderator, and what a ruling does. A target has one open case at most.

use super::{ReportTarget, Target, snapshots::Snapshot, staff_notice};
use crate::features::{notices, prelude::*, stories::Readable};

wire_enum!(pub CaseStatus { Open, Restored, Removed });

#[derive(Clone, Copy, Serialize, Deserialize)]
pub struct Case {
    pub id: Uuid,
    pub target: Target,
    pub status: CaseStatus,
    pub hides: bool,
    pub opened_at: Time,
    pub closed_at: Option<Time>,
}

/// The whole case is journalled, so that what a restore keeps hidden is still in the queue.
impl Lasting for Case {
    const KIND: &str = "case";

    fn apply(&self, tx: &Tx) -> Result<()> {
        self.save(tx)?;
        hide_as_cases_say(tx, self.target.kind, self.target.subject)
    }
}

pub fn hide_as_cases_say(tx: &Tx, kind: ReportTarget, subject: Uuid) -> Result<()> {
    let hidden = is_hidden(tx, subject)?;
    let change = match kind {
        ReportTarget::Story | ReportTarget::Picture => "UPDATE stories SET hidden = ? WHERE id = ?",
        ReportTarget::Comment => "UPDATE comments SET hidden = ? WHERE id = ?",
        ReportTarget::Profile if hidden => {
            "INSERT OR IGNORE INTO hidden_children (child_id, cause)
                 SELECT id, 'profile' FROM children WHERE id = ?2"
        }
        ReportTarget::Profile => {
            "DELETE FROM hidden_children WHERE child_id = ?2 AND cause = 'profile'"
        }
    };
    tx.run(change, (hidden, subject)).map(drop)
}

/// Sets the holds of a story that is being shared, and queues it if it has any. A hidden story is
/// queued too, since only a moderator can let its new version through.
pub fn hold_story(tx: &Tx, story: &Readable, flagged: bool, freehand: bool) -> Result<()> {
    let target = Target::story(story);
    // The cases decide, since a story sent again after a restore has lost its own mark.
    let hidden = is_hidden(tx, target.id)?;
    tx.run(
        "UPDATE stories SET held = 0, freehand_unchecked = 0, hidden = ? WHERE id = ?",
        (hidden, target.id),
    )?;
    let removed = Case::removed_pictures(tx, &target)?;
    if !(flagged || freehand || hidden) && removed.is_empty() {
        return Ok(());
    }
    let snapshot = Snapshot::take(tx, &target)?;
    if !hidden && snapshot.was_cleared(tx, &target)? {
        return Ok(());
    }
    let put_back = removed.iter().any(|case| snapshot.pictures().contains(&case.target.id));
    let holds = (flagged || put_back, freehand, target.id);
    tx.run("UPDATE stories SET held = ?, freehand_unchecked = ? WHERE id = ?", holds)?;
    snapshot.note(tx, &Case::open_for(tx, target)?)
}

impl Case {
    /// From `SELECT * FROM cases`.
    pub fn from_row(row: &Row) -> rusqlite::Result<Self> {
        let (id, kind, target, subject, author, account, status, hides, opened_at, closed_at) =
            row.try_into()?;
        let target = Target { kind, id: target, subject, author, account };
        Ok(Self { id, target, status, hides, opened_at, closed_at })
    }

    pub fn load(db: &Sql, id: Uuid) -> Result<Self> {
        db.one("SELECT * FROM cases WHERE id = ?", [id], Self::from_row)
    }

    pub(super) fn open_for(tx: &Tx, target: Target) -> Result<Self> {
        if let Some(open) = Self::all_for(tx, &target, CaseStatus::Open)?.pop() {
            return Ok(open);
        }
        let (id, status) = (Uuid::new_v4(), CaseStatus::Open);
        let case = Self { id, target, status, hides: false, opened_at: tx.now(), closed_at: None };
        case.save(tx)?;
        staff_notice::schedule(tx)?;
        Ok(case)
    }

    fn all_for(db: &Sql, target: &Target, status: CaseStatus) -> Result<Vec<Self>> {
        let wanted = (target.id, status);
        db.all("SELECT * FROM cases WHERE target_id = ? AND status = ?", wanted, Self::from_row)
    }

    fn removed_pictures(db: &Sql, story: &Target) -> Result<Vec<Self>> {
        db.all(
            "SELECT * FROM cases WHERE subject_id = ? AND target_type = 'picture' AND status = 'removed'",
            [story.id],
            Self::from_row,
        )
    }

    fn save(&self, tx: &Tx) -> Result<()> {
        let Self { id, target: it, status, hides, opened_at, closed_at } = *self;
        tx.run(
            "INSERT INTO cases VALUES (?, ?, ?, ?, ?, ?, ?7, ?8, ?, ?10)
             ON CONFLICT DO UPDATE SET status = ?7, hides = ?8, closed_at = ?10",
            (
                id, it.kind, it.id, it.subject, it.author, it.account, status, hides, opened_at,
                closed_at,
            ),
        )?;
        Ok(())
    }

    pub(super) fn announce(&self, tx: &Tx) -> Result<()> {
        tx.publish(self.target.account, Event::SharingChanged, self.target.subject);
        tx.record(self)
    }

    /// Finds nothing wrong: the target shows again, and these versions are not hidden again.
    pub fn restore(self, tx: &Tx) -> Result<()> {
        let mut undone = Self::all_for(tx, &self.target, CaseStatus::Removed)?;
        undone.push(self);
        let mut was_kept_back = self.release_story(tx)?;
        for case in undone {
            was_kept_back |= case.hides;
            let (status, closed_at) = (CaseStatus::Restored, Some(tx.now()));
            Self { status, hides: false, closed_at, ..case }.announce(tx)?;
        }
        if was_kept_back && !is_hidden(tx, self.target.subject)? {
            self.mail_author(
                tx,
                "can be seen",
                "found nothing wrong, so it is no longer held back",
            )?;
        }
        self.mail_reporters(tx, "found that it keeps to the rules. It stays hidden from your child")
    }

    pub fn remove(self, tx: &Tx) -> Result<()> {
        let (status, closed_at) = (CaseStatus::Removed, Some(tx.now()));
        Self { status, hides: true, closed_at, ..self }.announce(tx)?;
        let outcome = "found that it is not right for other children, who no longer see it. \
                       Your child keeps all of their stories";
        self.mail_author(tx, "is no longer shared", outcome)?;
        self.mail_reporters(tx, "removed it")
    }

    /// Lifts what holds a story back, if it is still a version that this case showed. A removed
    /// picture goes on hiding it for as long as it is on a page. True if anything was lifted.
    fn release_story(&self, tx: &Tx) -> Result<bool> {
        let Some(story @ Snapshot::Story(_)) = Snapshot::current_in(tx, self)? else {
            return Ok(false);
        };
        let mut taken_off = Self::removed_pictures(tx, &self.target)?;
        taken_off.retain(|case| case.hides && !story.pictures().contains(&case.target.id));
        taken_off.iter().try_for_each(|case| Self { hides: false, ..*case }.announce(tx))?;
        let release = "UPDATE stories SET held = 0, freehand_unchecked = 0
                       WHERE id = ? AND (held OR freehand_unchecked)";
        Ok(tx.run(release, [self.target.id])? + taken_off.len() > 0)
    }

    fn mail_author(&self, tx: &Tx, state: &str, outcome: &str) -> Result<()> {
        let kind = self.target.kind;
        let text = format!("A moderator has looked at your child's {kind} and {outcome}.");
        notices::mail_parent(
            tx,
            self.target.account,
            &format!("Your child's {kind} {state}"),
            &text,
        )
    }

    fn mail_reporters(&self, tx: &Tx, outcome: &str) -> Result<()> {
        let kind = self.target.kind;
        let text = format!(
            "A moderator has looked at the {kind} that your family reported, and {outcome}. \
             Thank you for telling us."
        );
        let families =
            "SELECT DISTINCT account_id FROM reports WHERE case_id = ? AND account_id NOT NULL";
        tx.column(families, [self.id])?.into_iter().try_for_each(|family| {
            notices::mail_parent(tx, family, "We looked at your report", &text)
        })
    }
}

pub fn waiting(db: &Sql) -> Result<u32> {
    db.value("SELECT count(*) FROM cases WHERE status = 'open'", [])
}

fn is_hidden(db: &Sql, subject: Uuid) -> Result<bool> {
    db.exists("SELECT 1 FROM cases WHERE subject_id = ? AND hides", [subject])
}
