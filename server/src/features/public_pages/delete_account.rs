//! Deleting an account without the app. The proof is a code sent to the account's address.

use axum::{Form, http::StatusCode};
use maud::{Markup, html};

use super::page;
use crate::features::{
    accounts::{
        codes::{CODES_PER_CLIENT, EmailAddress, Purpose, WRONG_CODE},
        deletion,
    },
    prelude::*,
};

const TITLE: &str = "Delete an account";

#[derive(Deserialize)]
pub struct Entered {
    email: String,
    code: Option<String>,
}

pub async fn show() -> Response {
    page(TITLE, address_form(""))
}

pub async fn submit(
    app: App,
    client: ClientAddress,
    Form(entered): Form<Entered>,
) -> Result<Response> {
    let problem = match next_step(app, client, &entered).await {
        Err(Error::Refused(problem)) => problem,
        outcome => return Ok(page(TITLE, outcome?)),
    };
    let message = match problem.code {
        "invalid_field" => "That does not look like an e-mail address.",
        "wrong_code" => "That code is wrong or too old. Check it, or start again for a new one.",
        "rate_limited" => "That was too many tries. Please come back later.",
        _ => "We cannot do that just now. Please delete the account in the app, or see Support.",
    };
    let body = html! {
        p.error role="alert" { (message) }
        @if entered.code.is_some() { (code_form(&entered.email)) } @else { (address_form(&entered.email)) }
    };
    Ok((StatusCode::from_u16(problem.status)?, page(TITLE, body)).into_response())
}

/// A code goes to any address, so that the page does not reveal who has an account.
async fn next_step(app: App, client: ClientAddress, entered: &Entered) -> Result<Markup> {
    app.limit(&CODES_PER_CLIENT, client)?;
    let email = EmailAddress::try_from(entered.email.clone()).or(Err(INVALID_FIELD))?;
    let purpose = Purpose { action: "delete your account", holder: &email };
    let Some(code) = entered.code.clone() else {
        purpose.mail_code(app, &email).await?;
        return Ok(code_form(&email));
    };
    purpose.redeem(app, &code.try_into().or(Err(WRONG_CODE))?).await?;
    let deleted = app.write(move |tx| deletion::delete_by_email(tx, &email)).await?;
    Ok(html! {
        @if deleted == 0 {
            p { "No account uses that address, so there was nothing to delete." }
        } @else {
            p role="status" { "Your account has been deleted. Your tablets erase their copies when they next connect." }
            (billing_warning())
        }
    })
}

fn billing_warning() -> Markup {
    html! {
        p.warning {
            "Deleting an account does not cancel its subscription. Cancel it in the App Store or "
            "Google Play, or the store will go on billing you."
        }
    }
}

fn address_form(email: &str) -> Markup {
    html! {
        p {
            "This deletes your account, your children's profiles and all of their stories and pictures, "
            "for good. To keep a copy, first download your family's data in the Parent Dashboard."
        }
        (billing_warning())
        form method="post" {
            label { "The account's e-mail address" input name="email" type="email" autocomplete="email" required value=(email); }
            button { "Send me a code" }
        }
        p.hint { "If you chose Hide My Email, your Apple Account's settings show the address, under Sign in with Apple." }
    }
}

fn code_form(email: &str) -> Markup {
    html! {
        p { "We sent a code to " b { (email) } ". Entering it deletes every account with that address. This cannot be undone." }
        form method="post" {
            input type="hidden" name="email" value=(email);
            label { "Code" input name="code" inputmode="numeric" autocomplete="one-time-code" required; }
            button.danger { "Delete my account for good" }
        }
        p { a href="/delete-account" { "Start again" } }
    }
}
