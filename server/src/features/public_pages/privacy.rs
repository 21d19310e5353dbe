//! The privacy page. Every sentence must stay true of the code.

use maud::html;

use super::{NOTICE_VERSION, contact, page};
use crate::features::prelude::*;

const KEPT: [(&str, &str); 7] = [
    (
        "Your name, e-mail address and sign-in id, a hash of your PIN, and your consent",
        "Until you delete the account",
    ),
    (
        "Each child's nickname, handle, birth year, avatar, friends, likes and comments",
        "Until you delete the child's profile",
    ),
    ("Stories, characters, drawings and pictures", "Until you or your child delete the story"),
    (
        "Each device's kind, last use and, if you ask for notifications, push address",
        "Until it signs out, or is unused for 30 days",
    ),
    (
        "Your subscription's state and store reference. We never see payment details",
        "Until you delete the account",
    ),
    ("A copy of anything reported, for our moderators", "At most 28 days"),
    ("Backups, and logs that hold no one's words", "At most 28 days"),
];

pub async fn show(app: App) -> Response {
    let body = html! {
        p.hint { "Version " (NOTICE_VERSION) }
        p {
            "Children write picture books here, and a parent decides who reads them. There is no "
            "advertising, no analytics and no location tracking. We take nothing about a child "
            "until their parent has agreed."
        }
        h2 { "What we keep, and for how long" }
        table {
            tr { th { "What" } th { "How long" } }
            @for (what, how_long) in KEPT { tr { td { (what) } td { (how_long) } } }
        }
        h2 { "Who sees it" }
        ul {
            li { "You can read everything your child writes." }
            li { "Other children read a story only after you approve it, and you choose which: nobody, friends or everyone." }
            li { "Other children see a nickname and an avatar, never a birth year. A parent who is asked about a friend request also sees the handle." }
            li { "A comment needs its writer's parent to approve it. Children who can read that story then see it." }
            li { "Our moderators see what is reported, and shared stories that need a check first." }
        }
        h2 { "Who paints the pictures" }
        p {
            "When a child taps Generate, that page's words and the story's characters "
            @match app.operator.outside_painter() {
                Some(painter) => { "are sent to " (painter) ", whose AI paints the picture. " }
                None => { "become a picture on our own servers. They go to no other company. " }
            }
            "Your family's nicknames and handles, and any contact details we spot, are taken out first. "
            "You can switch painting off for each child."
        }
        h2 { "Other companies" }
        p {
            "Apple or Google signs you in, if you choose them, and handles your subscription. Our mail "
            "provider carries messages to you, and Expo, Apple and Google carry notifications. No message "
            "or notification holds a child's name or words."
        }
        h2 { "Your choices" }
        p {
            "In the Parent Dashboard you can download all of your family's data, change or delete a "
            "child's profile, or delete the account, which also withdraws your consent. You can "
            a href="/delete-account" { "delete the account without the app" } " too. Deleted words and "
            "pictures are erased from our live storage within a minute, and from our backups within 28 days. "
            "We keep only a random id, so that your tablets know to erase their copies."
        }
        (contact(&app.operator))
    };
    page("Privacy", body)
}
