//! "Something is waiting for you", in batches: one notice counts all that waits when it goes out.

use super::{mail::mail_parent, push::push_to_parent};
use crate::features::{dashboard::Waiting, prelude::*};

#[derive(Serialize, Deserialize)]
pub struct NoticeOfWaiting {
    account: Uuid,
}

impl Job for NoticeOfWaiting {
    const KIND: &'static str = "notice_of_waiting";
}

/// Call when something starts to wait for a parent. Their open apps hear at once, and mail and
/// push follow with the next batch.
pub fn tell_parent(tx: &Tx, account: Uuid, event: Event, id: Uuid) -> Result<()> {
    tx.publish(account, event, id);
    let first_of_batch = tx.run(
        "UPDATE accounts SET waiting_since = ? WHERE id = ? AND waiting_since IS NULL",
        (tx.now(), account),
    )? == 1;
    if first_of_batch { tx.enqueue(&NoticeOfWaiting { account }) } else { Ok(()) }
}

pub async fn send(app: App, job: NoticeOfWaiting) -> Result<()> {
    let account = job.account;
    app.write(move |tx| {
        let batch: Option<(Time, Time, bool)> = tx.maybe(
            "SELECT waiting_since, noticed_at, notices_by_mail FROM accounts
             WHERE id = ? AND waiting_since IS NOT NULL",
            [account],
            |row| row.try_into(),
        )?;
        let Some((waiting_since, noticed_at, by_mail)) = batch else { return Ok(()) };
        let due = Time::max(
            waiting_since + app.notices.notice_delay_seconds * SECOND,
            noticed_at + app.notices.notice_gap_minutes * MINUTE,
        );
        if due > tx.now() {
            return tx.enqueue_at(&job, due);
        }
        tx.run("UPDATE accounts SET waiting_since = NULL WHERE id = ?", [account])?;
        let Some(summary) = summary(&Waiting::for_account(tx, account)?) else { return Ok(()) };
        tx.run("UPDATE accounts SET noticed_at = ? WHERE id = ?", (tx.now(), account))?;
        if by_mail {
            let text = format!(
                "{summary} in the Parent Dashboard. Open the app and tap Parent.\n\n\
                 You can switch these messages off there, under Settings."
            );
            mail_parent(tx, account, &summary, &text)?;
        }
        push_to_parent(tx, account, &summary, "Open the Parent Dashboard to take a look.")
    })
    .await
}

fn summary(waiting: &Waiting) -> Option<String> {
    let kinds = [
        (waiting.approvals, "story", "stories"),
        (waiting.friend_requests, "friend request", "friend requests"),
        (waiting.comments, "comment", "comments"),
    ];
    let parts: Vec<_> = kinds
        .iter()
        .filter(|(count, ..)| *count > 0)
        .map(|(count, one, many)| format!("{count} {}", if *count == 1 { one } else { many }))
        .collect();
    let list = match parts.split_last()? {
        (only, []) => only.clone(),
        (last, others) => format!("{} and {last}", others.join(", ")),
    };
    let total: u32 = kinds.iter().map(|(count, ..)| count).sum();
    Some(format!("{list} {} waiting for you", if total == 1 { "is" } else { "are" }))
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn a_summary_counts_only_what_waits() {
        let of = |approvals, friend_requests, comments| {
            summary(&Waiting { approvals, friend_requests, comments })
        };
        assert_eq!(of(0, 0, 0), None);
        assert_eq!(of(1, 0, 0).unwrap(), "1 story is waiting for you");
        assert_eq!(of(0, 1, 1).unwrap(), "1 friend request and 1 comment are waiting for you");
        assert_eq!(
            of(2, 3, 1).unwrap(),
            "2 stories, 3 friend requests and 1 comment are waiting for you"
        );
    }
}
