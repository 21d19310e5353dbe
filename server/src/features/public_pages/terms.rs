//! The terms of use, which also state the subscription's terms as the stores require.

use maud::html;

use super::{contact, page};
use crate::features::prelude::*;

pub async fn show(app: App) -> Response {
    let body = html! {
        p {
            "An account belongs to a parent or legal guardian, who answers for up to five children's "
            "profiles. Please keep your PIN from your children."
        }
        h2 { "Your children's stories" }
        p {
            "A story stays its author's. You allow us to store it, to paint pictures for it and to show "
            "it to the readers you choose, until it is deleted. Pictures are made by a computer and can "
            "be odd or wrong, so look at them before you approve a story."
        }
        h2 { "House rules" }
        ul {
            li { "Be kind. Bullying, hate, and sexual or frightening content are not tolerated." }
            li { "Share no addresses, phone numbers, schools, links or other contact details." }
            li { "Share only your child's own work, and never pose as a child." }
        }
        p {
            "Anyone can report a story, comment, picture or profile, and block a family. We may hide "
            "what breaks these rules and stop a family from sharing. Its own stories stay readable to it."
        }
        h2 { "Premium" }
        p {
            "Without premium, each child can keep one story and paint two pictures. Premium lifts those "
            "limits for all of your children. A story holds at most nine painted pictures, and a "
            "family has a daily allowance of them."
        }
        p {
            "The store shows the price and the length of the free trial before you buy, and charges "
            "your store account when the trial ends. The subscription renews by itself unless you "
            "cancel it in the store at least 24 hours before a period ends. Refunds are the store's to "
            "give. When premium ends, stories stay readable but no new pictures can be painted."
        }
        h2 { "Leaving" }
        p {
            "You can " a href="/delete-account" { "delete your account" } " at any time. "
            "That does not cancel a subscription: only you can, in the store."
        }
        (contact(&app.operator))
    };
    page("Terms", body)
}
