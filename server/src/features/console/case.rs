//! One case: the evidence beside its reports, and the moderator's ruling.

use axum::{Form, http::StatusCode, response::Redirect};
use maud::{Markup, html};

use super::{
    audit::{self, Action},
    evidence, layout, queue,
    sign_in::Moderator,
};
use crate::features::{
    prelude::*,
    reports::{
        ReportReason,
        cases::{Case, CaseStatus},
        snapshots::Snapshot,
        suspensions::{Suspension, is_suspended},
    },
};

pub async fn show(app: App, moderator: Moderator, Path(id): Path<Uuid>) -> Result<Markup> {
    let page = page(app, moderator.clone(), id, false).await?;
    app.write(move |tx| audit::log(tx, &moderator, Action::View, Some(id))).await?;
    Ok(page)
}

#[derive(Deserialize)]
pub struct Ruling {
    action: Action,
    /// The `state` of the case on the page that the moderator saw.
    seen: String,
}

/// Changes when a colleague decides, or another version of the target joins the case.
fn state(db: &Sql, case: &Case) -> Result<String> {
    let versions: u32 = db.value("SELECT count(*) FROM snapshots WHERE case_id = ?", [case.id])?;
    Ok(format!("{}-{versions}", case.status))
}

pub async fn act(
    app: App,
    moderator: Moderator,
    Path(id): Path<Uuid>,
    Form(Ruling { action, seen }): Form<Ruling>,
) -> Result<Response> {
    let actor = moderator.clone();
    let ruled = app.write(move |tx| {
        let case = Case::load(tx, id)?;
        if state(tx, &case)? != seen {
            return Ok(false);
        }
        let suspension = |in_force| Suspension { account: case.target.account, case: id, in_force };
        match action {
            Action::Restore => case.restore(tx),
            Action::Remove => case.remove(tx),
            Action::Suspend => suspension(true).announce(tx),
            Action::Reinstate => suspension(false).announce(tx),
            Action::SignIn | Action::View => Err(INVALID_FIELD.into()),
        }?;
        audit::log(tx, &actor, action, Some(id)).and(Ok(true))
    });
    Ok(match (ruled.await?, action) {
        (false, _) => (StatusCode::CONFLICT, page(app, moderator, id, true).await?).into_response(),
        (true, Action::Restore | Action::Remove) => Redirect::to("/").into_response(),
        (true, _) => Redirect::to(&format!("/cases/{id}")).into_response(),
    })
}

async fn page(app: App, moderator: Moderator, id: Uuid, was_stale: bool) -> Result<Markup> {
    app.read_long(move |db| {
        let case = Case::load(db, id)?;
        let content = html! {
            (queue::chips(db, &case)?)
            @if was_stale {
                p.card.error role="alert" { "This case changed while you were reading, so nothing was done. Look again." }
            }
            .case {
                div {
                    @for (at, snapshot) in Snapshot::all_in(db, &case)? {
                        article.card {
                            p.quiet { "As it was on " (layout::when(at)) }
                            (evidence::show(app, id, snapshot.as_ref()))
                        }
                    }
                }
                form.side method="post" {
                    input type="hidden" name="seen" value=(state(db, &case)?);
                    (decision(&case))
                    (reports(db, &case)?)
                    (family(db, &case)?)
                }
            }
        };
        layout::page(db, &moderator, &format!("Review a {}", case.target.kind), content)
    })
    .await
}

fn button(action: Action, class: &str, label: &str) -> Markup {
    html! { button class=(class) name="action" value=(action) { (label) } }
}

fn decision(case: &Case) -> Markup {
    html! {
        section.card {
            h2 { "Decision" }
            @if case.status != CaseStatus::Restored {
                (button(Action::Restore, "primary", "Restore"))
                p.quiet { "It is fine for children. It shows, and reports no longer hide this version." }
            }
            @if case.status != CaseStatus::Removed {
                (button(Action::Remove, "danger", "Remove"))
                p.quiet { "Other children no longer see it. Its author loses nothing, and their parent is told." }
            }
        }
    }
}

fn reports(db: &Sql, case: &Case) -> Result<Markup> {
    let reports: Vec<(ReportReason, bool, u32, bool, Time)> = db.all(
        "SELECT reason, by_parent, dense_rank() OVER (ORDER BY account_id), counts, created_at
         FROM reports WHERE case_id = ? ORDER BY 3, created_at",
        [case.id],
        |row| row.try_into(),
    )?;
    Ok(html! {
        @if !reports.is_empty() {
            section.card {
                h2 { "Reports" }
                @for (reason, by_parent, family, counts, at) in reports {
                    p {
                        b.reason { (reason) }
                        ", says a " (if by_parent { "parent" } else { "child" }) " of family " (family)
                        br;
                        span.quiet { (layout::when(at)) @if !counts { " · not counted" } }
                    }
                }
            }
        }
    })
}

fn family(db: &Sql, case: &Case) -> Result<Markup> {
    let account = case.target.account;
    let removals: u32 = db.value(
        "SELECT count(*) FROM cases WHERE account_id = ? AND status = 'removed'",
        [account],
    )?;
    let author: Option<(String, String)> = db.maybe(
        "SELECT nickname, handle FROM children WHERE id = ?",
        [case.target.author],
        |row| row.try_into(),
    )?;
    Ok(html! {
        section.card {
            h2 { "The author" }
            p {
                @if let Some((nickname, handle)) = author { b { bdi { (nickname) } } " @" (handle) }
                @else { "This profile has been deleted." }
                br;
                span.quiet { "Removals in this family: " (removals) }
            }
            @if is_suspended(db, account)? {
                p.error { "This family's sharing is suspended." }
                (button(Action::Reinstate, "", "Reinstate sharing"))
            } @else if db.exists("SELECT 1 FROM accounts WHERE id = ?", [account])? {
                (button(Action::Suspend, "", "Suspend the family's sharing"))
            }
        }
    })
}
