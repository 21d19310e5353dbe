//! The moderator console: server-rendered pages on a private port. It shows reported and held
//! content and nothing else, and runs no script.

mod audit;
mod case;
mod evidence;
mod layout;
mod queue;
mod sign_in;
pub mod staff;

use std::net::{IpAddr, SocketAddr};

use axum::{
    Router,
    extract::Request,
    http::{HeaderValue, header},
    middleware::{self, Next},
    routing::{get, post},
};
use url::Url;

use super::prelude::*;

const OTHER_SITE: Refusal =
    Refusal::forbidden("other_site", "This form was not sent from the console.");
const CONTENT_POLICY: &str = "default-src 'none'; style-src 'self'; img-src 'self' data:; form-action 'self'; frame-ancestors 'none'";

#[derive(clap::Args)]
#[group(skip)]
pub struct Settings {
    /// The moderator console's port.
    #[arg(long, env, default_value_t = 8082)]
    console_port: u16,
    /// The address that the console listens on. Keep it off the internet.
    #[arg(long, env, default_value = "127.0.0.1")]
    console_host: IpAddr,
    /// Where staff open the console, if that is through a proxy.
    #[arg(long, env)]
    console_url: Option<Url>,
}

impl Settings {
    fn address(&self) -> SocketAddr {
        (self.console_host, self.console_port).into()
    }

    pub fn url(&self) -> String {
        let proxied = self.console_url.as_ref().map(|url| url.origin().ascii_serialization());
        proxied.unwrap_or_else(|| format!("http://{}", self.address()))
    }
}

pub fn register(r: &mut Registry) {
    r.site("moderator console", site);
    r.replay::<staff::StaffRemoved>();
}

fn site(app: App) -> (SocketAddr, Router) {
    let style = ([(header::CONTENT_TYPE, "text/css")], include_str!("console.css"));
    let router = Router::new()
        .route("/", get(queue::waiting))
        .route("/decided", get(queue::decided))
        .route("/suspended", get(queue::suspended))
        .route("/audit", get(audit::show))
        .route("/cases/{id}", get(case::show).post(case::act))
        .route("/cases/{id}/pictures/{picture}", get(evidence::picture))
        .route("/sign-in", get(sign_in::ask_address).post(sign_in::send_code))
        .route("/sign-in/code", post(sign_in::check_code))
        .route("/sign-out", post(sign_in::sign_out))
        .route("/console.css", get(style))
        .fallback(async || Error::from(NOT_FOUND))
        .layer(middleware::from_fn(move |request, next| guard(app, request, next)));
    (app.console.address(), router.with_state(app))
}

async fn guard(app: App, request: Request, next: Next) -> Response {
    let allowed = request.method().is_safe() || is_own_form(app, &request);
    let response =
        if allowed { next.run(request).await } else { Error::from(OTHER_SITE).into_response() };
    let mut response = layout::with_failure_as_page(response);
    let policy = HeaderValue::from_static(CONTENT_POLICY);
    response.headers_mut().insert(header::CONTENT_SECURITY_POLICY, policy);
    response
}

/// Browsers name the sending page's origin with every form. The cookie's SameSite is not enough:
/// it counts all the ports of one host as the same site.
fn is_own_form(app: App, request: &Request) -> bool {
    let text = |name| request.headers().get(name).and_then(|value| value.to_str().ok());
    text(header::ORIGIN).zip(text(header::HOST)).is_some_and(|(origin, host)| {
        origin == app.console.url() || origin.split_once("://").is_some_and(|it| it.1 == host)
    })
}
