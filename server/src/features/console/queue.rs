//! Lists of cases: those that wait, those decided, and those that led to a suspension.

use maud::{Markup, html};

use super::{layout, sign_in::Moderator};
use crate::features::{
    prelude::*,
    reports::{
        cases::{Case, CaseStatus},
        snapshots::Snapshot,
    },
};

const PAGE: usize = 30;

struct Listing {
    title: &'static str,
    when_empty: &'static str,
    /// Selects a case's columns and then `listed_at`, after a cursor and up to a limit.
    sql: &'static str,
    start: Cursor,
}

pub async fn waiting(app: App, moderator: Moderator, paging: Query<Paging>) -> Result<Markup> {
    let listing = Listing {
        title: "Waiting",
        when_empty: "Nothing is waiting. You will get a mail when something is.",
        sql: "SELECT *, opened_at AS listed_at FROM cases
              WHERE status = 'open' AND (opened_at, id) > (?, ?) ORDER BY opened_at, id LIMIT ?",
        start: Cursor::OLDEST,
    };
    listing.show(app, moderator, paging).await
}

pub async fn decided(app: App, moderator: Moderator, paging: Query<Paging>) -> Result<Markup> {
    let listing = Listing {
        title: "Decided",
        when_empty: "No case has been decided yet.",
        sql: "SELECT *, closed_at AS listed_at FROM cases
              WHERE closed_at NOT NULL AND (closed_at, id) < (?, ?)
              ORDER BY closed_at DESC, id DESC LIMIT ?",
        start: Cursor::NEWEST,
    };
    listing.show(app, moderator, paging).await
}

pub async fn suspended(app: App, moderator: Moderator, paging: Query<Paging>) -> Result<Markup> {
    let listing = Listing {
        title: "Suspended",
        when_empty: "No family's sharing is suspended.",
        sql: "SELECT cases.*, since AS listed_at FROM suspensions CROSS JOIN cases ON id = case_id
              WHERE (since, case_id) < (?, ?) ORDER BY since DESC, case_id DESC LIMIT ?",
        start: Cursor::NEWEST,
    };
    listing.show(app, moderator, paging).await
}

impl Listing {
    async fn show(
        self,
        app: App,
        moderator: Moderator,
        Query(paging): Query<Paging>,
    ) -> Result<Markup> {
        let after = paging.cursor.unwrap_or(self.start);
        app.read_long(move |db| {
            let rows = db.all(self.sql, (after.at, after.id, PAGE as u32 + 1), |row| {
                Ok((Case::from_row(row)?, row.get("listed_at")?))
            })?;
            let cases = List::page(rows, PAGE, |&(case, at)| Cursor { at, id: case.id });
            let content = html! {
                @if cases.items.is_empty() {
                    p.card.empty { (self.when_empty) }
                } @else {
                    ul.card.cases { @for (case, at) in &cases.items { li { (line(db, case, *at)?) } } }
                }
                (layout::more(cases.next))
            };
            layout::page(db, &moderator, self.title, content)
        })
        .await
    }
}

fn line(db: &Sql, case: &Case, at: Time) -> Result<Markup> {
    let headline = match Snapshot::all_in(db, case)?.into_iter().find_map(|(_, kept)| kept) {
        Some(Snapshot::Story(story)) => story.title,
        Some(Snapshot::Comment(text)) => text,
        Some(Snapshot::Profile { nickname, .. }) => nickname,
        Some(Snapshot::Picture(_)) => "A generated picture".into(),
        None => "No longer kept".into(),
    };
    Ok(html! {
        a href={ "/cases/" (case.id) } {
            span class={ "kind " (case.target.kind) } { (case.target.kind) }
            span.headline { bdi { (headline) } span.quiet { (layout::when(at)) } }
            (chips(db, case)?)
        }
    })
}

/// Why a case is here, and how it stands.
pub fn chips(db: &Sql, case: &Case) -> Result<Markup> {
    let reports: u32 = db.value("SELECT count(*) FROM reports WHERE case_id = ?", [case.id])?;
    let holds: Option<(bool, bool, bool)> = db.maybe(
        "SELECT held, freehand_unchecked, hidden FROM stories WHERE id = ? AND status = 'approved'",
        [case.target.id],
        |row| row.try_into(),
    )?;
    let (flagged, freehand, hidden) = holds.unwrap_or_default();
    Ok(html! {
        span.chips {
            @if reports > 0 { span.chip { (reports) " report" @if reports > 1 { "s" } } }
            @match case.status {
                CaseStatus::Restored => span.chip.good { "Restored" },
                CaseStatus::Removed => span.chip.bad { "Removed" },
                CaseStatus::Open => {
                    @if flagged { span.chip.held { "Flagged words" } }
                    @if freehand { span.chip.held { "Freehand drawing" } }
                    @if case.hides || hidden { span.chip.bad { "Hidden" } }
                }
            }
        }
    })
}
