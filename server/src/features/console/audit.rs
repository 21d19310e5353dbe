//! The audit log: who signed in, looked at a case, or acted on one.

use maud::{Markup, html};

use super::{layout, sign_in::Moderator};
use crate::features::prelude::*;

const PAGE: usize = 100;

wire_enum!(pub Action { SignIn, View, Restore, Remove, Suspend, Reinstate });

impl Action {
    fn in_words(self) -> &'static str {
        match self {
            Self::SignIn => "Signed in",
            Self::View => "Looked at a case",
            Self::Restore => "Restored",
            Self::Remove => "Removed",
            Self::Suspend => "Suspended a family's sharing",
            Self::Reinstate => "Reinstated a family's sharing",
        }
    }
}

pub fn log(tx: &Tx, moderator: &Moderator, action: Action, case: Option<Uuid>) -> Result<()> {
    let add = "INSERT INTO audit_log (at, id, staff_email, action, case_id) VALUES (?, ?, ?, ?, ?)";
    tx.run(add, (tx.now(), Uuid::now_v7(), moderator.email(), action, case)).map(drop)
}

pub async fn show(app: App, moderator: Moderator, Query(paging): Query<Paging>) -> Result<Markup> {
    let after = paging.cursor.unwrap_or(Cursor::NEWEST);
    app.read(|db| {
        let rows: Vec<(Time, Uuid, String, Action, Option<Uuid>)> = db.all(
            "SELECT at, id, staff_email, action, case_id FROM audit_log
             WHERE (at, id) < (?, ?) ORDER BY at DESC, id DESC LIMIT ?",
            (after.at, after.id, PAGE as u32 + 1),
            |row| row.try_into(),
        )?;
        let entries = List::page(rows, PAGE, |&(at, id, ..)| Cursor { at, id });
        let content = html! {
            table.card {
                thead { tr { th { "When" } th { "Who" } th { "What" } } }
                tbody {
                    @for (at, _, email, action, case) in entries.items {
                        tr {
                            td.quiet { (layout::when(at)) }
                            td { (email) }
                            td { a href=[case.map(|id| format!("/cases/{id}"))] { (action.in_words()) } }
                        }
                    }
                }
            }
            (layout::more(entries.next))
        };
        layout::page(db, &moderator, "Audit log", content)
    })
}
