//! The frame and the small parts that the console's pages share.

use axum::http::{StatusCode, header};
use jiff::Timestamp;
use maud::{DOCTYPE, Markup, html};

use super::sign_in::Moderator;
use crate::features::{prelude::*, reports::cases};

const SECTIONS: [(&str, &str); 4] = [
    ("/", "Waiting"),
    ("/decided", "Decided"),
    ("/suspended", "Suspended"),
    ("/audit", "Audit log"),
];

fn document(title: &str, body: Markup) -> Markup {
    html! {
        (DOCTYPE)
        html lang="en" {
            head {
                meta charset="utf-8";
                meta name="viewport" content="width=device-width, initial-scale=1";
                title { (title) " · Moderator console" }
                link rel="icon" href="data:,";
                link rel="stylesheet" href="/console.css";
            }
            body { (body) }
        }
    }
}

fn brand() -> Markup {
    html! { p.brand { "Children Storytelling" span { "Moderator console" } } }
}

/// A page for someone who may not be signed in.
pub fn alone(title: &str, content: Markup) -> Markup {
    document(title, html! { main.alone { (brand()) section.card { h1 { (title) } (content) } } })
}

pub fn page(db: &Sql, moderator: &Moderator, title: &str, content: Markup) -> Result<Markup> {
    let waiting = cases::waiting(db)?;
    let body = html! {
        header {
            (brand())
            nav {
                @for (path, name) in SECTIONS {
                    a href=(path) aria-current=[(name == title).then_some("page")] {
                        (name)
                        @if path == "/" && waiting > 0 { " " span.count { (waiting) } }
                    }
                }
            }
            form method="post" action="/sign-out" { span.quiet { (moderator.email()) } button { "Sign out" } }
        }
        main { h1 { (title) } (content) }
    };
    Ok(document(title, body))
}

/// Handlers and extractors refuse as the API does. A person needs a page and a way on.
pub fn with_failure_as_page(response: Response) -> Response {
    let kind = response.headers().get(header::CONTENT_TYPE);
    let is_page = kind.is_some_and(|kind| kind.as_bytes().starts_with(b"text/html"));
    let advice = match response.status() {
        status if is_page || status.as_u16() < 400 => return response,
        StatusCode::NOT_FOUND => {
            "There is nothing here. The family may have unshared or deleted it."
        }
        StatusCode::TOO_MANY_REQUESTS => "That was too many tries. Wait a while.",
        StatusCode::CONFLICT => "Signing in needs mail, and this server has no SMTP_URL.",
        status if status.is_server_error() => {
            "The server failed, and nothing was changed. Try again."
        }
        _ => {
            "The form was not accepted. Check what you typed, and send it from the console itself."
        }
    };
    let (mut parts, _) = response.into_parts();
    parts.headers.clear();
    (parts, alone("That did not work", html! { p { (advice) } a href="/" { "Back to the queue" } }))
        .into_response()
}

pub fn when(time: Time) -> Markup {
    html! { time datetime=(time) { (Timestamp::from(time).strftime("%-d %b %Y, %H:%M UTC")) } }
}

pub fn more(next: Option<Cursor>) -> Markup {
    html! { @if let Some(next) = next { a.more href={ "?cursor=" (String::from(next)) } { "Next page" } } }
}
