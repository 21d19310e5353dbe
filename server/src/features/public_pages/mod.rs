//! The pages that anyone may read, filled from the operator's settings: privacy, terms, support
//! and account deletion. The stores ask for the address of each.

mod delete_account;
mod privacy;
mod support;
mod terms;

use axum::{
    http::header::{CONTENT_SECURITY_POLICY, CONTENT_TYPE},
    routing::get,
};
use maud::{DOCTYPE, Markup, html};

use super::prelude::*;

/// Recorded with each consent. Change it whenever the privacy page or Parent Setup's notice does.
pub const NOTICE_VERSION: &str = "2027-01";

const PAGES: [(&str, &str); 4] = [
    ("/privacy", "Privacy"),
    ("/terms", "Terms"),
    ("/support", "Support"),
    ("/delete-account", "Delete an account"),
];
const POLICY: &str = "default-src 'none'; style-src 'self'; img-src data:; form-action 'self'; frame-ancestors 'none'";

#[derive(clap::Args)]
#[group(skip)]
pub struct Settings {
    /// Who runs this service, as the privacy page and the terms name them.
    #[arg(long, env, default_value = "the operator of this server")]
    operator_name: String,
    /// Their postal address and telephone number.
    #[arg(long, env)]
    operator_address: Option<String>,
    /// Where parents write for help.
    #[arg(long, env)]
    support_email: Option<lettre::Address>,
    /// The company whose AI paints the pictures, as parents are told, or `none` if they are painted
    /// on this service's own servers. A public server must say which.
    #[arg(long, env)]
    outside_painter_name: Option<String>,
}

impl Settings {
    fn outside_painter(&self) -> Option<&str> {
        let name = self.outside_painter_name.as_deref()?.trim();
        (!name.is_empty() && !name.eq_ignore_ascii_case("none")).then_some(name)
    }
}

pub fn register(r: &mut Registry) {
    r.get("/account/notice", notice, "The facts in the notice that Parent Setup shows");
    r.unlisted("/privacy", get(privacy::show));
    r.unlisted("/terms", get(terms::show));
    r.unlisted("/support", get(support::show));
    r.unlisted("/delete-account", get(delete_account::show).post(delete_account::submit));
    r.unlisted(
        "/pages.css",
        get(async || ([(CONTENT_TYPE, "text/css")], include_str!("pages.css"))),
    );
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ConsentNotice {
    version: &'static str,
    /// Null when pictures are painted on the operator's own servers.
    outside_painter: Option<String>,
}

async fn notice(app: App) -> Json<ConsentNotice> {
    Json(ConsentNotice {
        version: NOTICE_VERSION,
        outside_painter: app.operator.outside_painter().map(String::from),
    })
}

pub fn page(title: &str, body: Markup) -> Response {
    let document = html! {
        (DOCTYPE)
        html lang="en" {
            head {
                meta charset="utf-8";
                meta name="viewport" content="width=device-width, initial-scale=1";
                title { (title) " · Children Storytelling" }
                link rel="icon" href="data:,";
                link rel="stylesheet" href="/pages.css";
            }
            body {
                header {
                    a.brand href="/" { "Children" b { "Storytelling" } }
                    nav {
                        @for (path, name) in PAGES {
                            a href=(path) aria-current=[(name == title).then_some("page")] { (name) }
                        }
                    }
                }
                main { h1 { (title) } (body) }
            }
        }
    };
    ([(CONTENT_SECURITY_POLICY, POLICY)], document).into_response()
}

fn contact(operator: &Settings) -> Markup {
    html! {
        h2 { "Contact" }
        p { "This service is run by " (operator.operator_name) "." }
        @if let Some(address) = &operator.operator_address { p { (address) } }
        @if let Some(email) = &operator.support_email {
            p { "Write to " a href={ "mailto:" (email) } { (email) } "." }
        }
    }
}
