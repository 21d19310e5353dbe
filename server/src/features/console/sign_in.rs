//! Staff sign in with a mailed code, and then hold a cookie for a working day.

use std::time::Duration;

use axum::{
    Form,
    extract::FromRequestParts,
    http::{StatusCode, header, request::Parts},
    response::Redirect,
};
use maud::{Markup, html};

use super::{
    audit::{self, Action},
    layout,
};
use crate::features::{
    accounts::{
        codes::{CODES_PER_CLIENT, EmailAddress, MailedCode, Purpose, WRONG_CODE},
        tickets::{hash, random_text},
    },
    prelude::*,
};

const COOKIE: &str = "moderator";
const SESSION_LASTS: Duration = Duration::from_hours(12);

/// A signed-in member of staff. It is made only here, so holding one is proof.
#[derive(Clone)]
pub struct Moderator {
    email: String,
    session: Vec<u8>,
}

impl Moderator {
    pub fn email(&self) -> &str {
        &self.email
    }
}

impl FromRequestParts<App> for Moderator {
    type Rejection = Response;

    async fn from_request_parts(parts: &mut Parts, app: &App) -> Result<Self, Response> {
        let headers = parts.headers.get_all(header::COOKIE).iter().flat_map(|it| it.to_str());
        let mut cookies =
            headers.flat_map(|it| it.split(';')).filter_map(|it| it.trim().split_once('='));
        let session = hash(COOKIE, cookies.find(|it| it.0 == COOKIE).map_or("", |it| it.1));
        let email = app.read(|db| {
            db.maybe(
                "SELECT email FROM staff_sessions JOIN staff ON staff.id = staff_id
                 WHERE hash = ? AND expires_at > ?",
                (&session, Time::now()),
                |row| row.get(0),
            )
        });
        match email.map_err(Error::into_response)? {
            Some(email) => Ok(Self { email, session }),
            None => Err(Redirect::to("/sign-in").into_response()),
        }
    }
}

#[derive(Deserialize)]
pub struct Entered {
    email: EmailAddress,
    #[serde(default)]
    code: String,
}

impl Entered {
    fn purpose(&self) -> Purpose<'_> {
        Purpose { action: "open the moderator console", holder: &self.email }
    }
}

pub async fn ask_address() -> Markup {
    layout::alone(
        "Sign in",
        html! {
            p { "We will mail you a six-digit code." }
            form method="post" action="/sign-in" {
                label for="email" { "E-mail address" }
                input #email name="email" type="email" autocomplete="email" required autofocus;
                button.primary { "Send a code" }
            }
        },
    )
}

fn ask_code(email: &str, was_wrong: bool) -> Markup {
    layout::alone(
        "Check your mail",
        html! {
            p { "If " b { (email) } " belongs to a moderator, a code is on its way there." }
            form method="post" action="/sign-in/code" {
                input name="email" type="hidden" value=(email);
                label for="code" { "Code" }
                input #code name="code" inputmode="numeric" autocomplete="one-time-code" required autofocus;
                @if was_wrong { p.error role="alert" { (WRONG_CODE.detail) } }
                button.primary { "Sign in" }
            }
            a href="/sign-in" { "Send another code" }
        },
    )
}

/// The reply is the same for any address, so that it does not tell who is on the staff.
pub async fn send_code(
    app: App,
    client: ClientAddress,
    Form(entered): Form<Entered>,
) -> Result<Markup> {
    app.limit(&CODES_PER_CLIENT, client)?;
    if app.read(|db| db.exists("SELECT 1 FROM staff WHERE email = ?", [&entered.email]))? {
        entered.purpose().mail_code(app, &entered.email).await?;
    }
    Ok(ask_code(&entered.email, false))
}

pub async fn check_code(app: App, Form(entered): Form<Entered>) -> Result<Response> {
    let redeemed = match MailedCode::try_from(entered.code.clone()) {
        Ok(code) => entered.purpose().redeem(app, &code).await,
        Err(_) => Err(WRONG_CODE.into()),
    };
    if redeemed.as_ref().is_err_and(|error| error.is(WRONG_CODE)) {
        return Ok(
            (StatusCode::UNPROCESSABLE_ENTITY, ask_code(&entered.email, true)).into_response()
        );
    }
    redeemed?;
    let secret = random_text();
    let moderator = Moderator { email: entered.email.to_string(), session: hash(COOKIE, &secret) };
    app.write(move |tx| {
        let staff: Uuid = tx.value("SELECT id FROM staff WHERE email = ?", [&moderator.email])?;
        tx.run(
            "DELETE FROM staff_sessions WHERE staff_id = ? AND expires_at <= ?",
            (staff, tx.now()),
        )?;
        tx.run(
            "INSERT INTO staff_sessions (hash, staff_id, expires_at) VALUES (?, ?, ?)",
            (&moderator.session, staff, tx.now() + SESSION_LASTS),
        )?;
        audit::log(tx, &moderator, Action::SignIn, None)
    })
    .await?;
    Ok(go_home_with_cookie(app, &secret, SESSION_LASTS))
}

pub async fn sign_out(app: App, moderator: Moderator) -> Result<Response> {
    app.write(|tx| tx.run("DELETE FROM staff_sessions WHERE hash = ?", [moderator.session]))
        .await?;
    Ok(go_home_with_cookie(app, "", Duration::ZERO))
}

fn go_home_with_cookie(app: App, secret: &str, lasts: Duration) -> Response {
    let secure = if app.console.url().starts_with("https:") { "; Secure" } else { "" };
    let seconds = lasts.as_secs();
    let cookie =
        format!("{COOKIE}={secret}; Max-Age={seconds}; Path=/; HttpOnly; SameSite=Lax{secure}");
    ([(header::SET_COOKIE, cookie)], Redirect::to("/")).into_response()
}
