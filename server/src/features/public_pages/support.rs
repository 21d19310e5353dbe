//! The support page: the questions that parents ask most, and whom to write to.

use maud::html;

use super::{contact, page};
use crate::features::prelude::*;

const ANSWERS: [(&str, &str); 6] = [
    (
        "I forgot my PIN",
        "Tap Parent, then Forgot PIN. You sign in again, and we e-mail you a code.",
    ),
    (
        "I signed in and my children are gone",
        "Apple, Google and e-mail each lead to an account of their own, even with the same address. \
         Sign out, and sign in the way you did at first.",
    ),
    (
        "I paid, but premium is off",
        "Open Subscription in the Parent Dashboard, on a device that is signed in to the store you \
         bought from, and tap Restore.",
    ),
    (
        "How do I cancel?",
        "In your App Store or Google Play subscriptions. Premium lasts until the end of the period you paid for.",
    ),
    (
        "My child's words have vanished",
        "When two tablets change the same page, the other version goes to Saved words, in that story's editor.",
    ),
    (
        "We saw something unkind or unsafe",
        "Tap Report. It is hidden from your child at once, and a moderator looks at it. You can also \
         block the other family. If a child is in danger, call your local emergency number.",
    ),
];

pub async fn show(app: App) -> Response {
    let body = html! {
        @for (question, answer) in ANSWERS { h2 { (question) } p { (answer) } }
        (contact(&app.operator))
    };
    page("Support", body)
}
