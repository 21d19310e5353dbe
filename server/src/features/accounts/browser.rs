//! Gets an ID token by way of a browser. Neither provider will redirect to an Android app's
//! scheme, so on every platform they answer this server, which hands the app a one-time code. Only
//! the app that started holds the verifier that goes with it.

use std::time::Duration;

use axum::{Form, extract::rejection::FormRejection, http::StatusCode, response::Redirect};
use maud::html;
use url::Url;

use super::{
    Provider,
    sign_in::{self, NOT_OFFERED, Nonce, ProviderToken, SIGN_IN_FAILED, SIGN_IN_STEPS},
    tickets::{self, Ticket},
};
use crate::features::{prelude::*, public_pages};

const FOREIGN_RETURN: Refusal =
    Refusal::invalid("return_url_not_allowed", "SIGN_IN_RETURN_URLS does not list that address.")
        .field("returnUrl");
const MALFORMED_FORM: Refusal =
    Refusal::malformed("malformed_body", "The body is not the provider's form.");

pub fn register(r: &mut Registry) {
    r.post("/auth/browser/start", start, "Begin a sign-in in the browser");
    r.post("/auth/browser/callback", callback, "Where the provider sends the browser")
        .answers(303)
        .produces(410, "text/html");
    r.post("/auth/browser/finish", finish, "Swap the browser's one-time code for the ID token");
}

wire_text!(ReturnUrl, 1..=2000);

#[derive(Serialize, Deserialize)]
struct Started {
    return_url: ReturnUrl,
    verifier_hash: Vec<u8>,
}

impl Ticket for Started {
    const KIND: &'static str = "state";
}

#[derive(Serialize, Deserialize)]
struct Answered {
    verifier_hash: Vec<u8>,
    proof: ProviderProof,
}

impl Ticket for Answered {
    const KIND: &'static str = "code";
    const LIFE: Duration = Duration::from_mins(2);
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct BrowserStart {
    provider: Provider,
    return_url: ReturnUrl,
}

#[derive(Serialize, ToSchema)]
struct BrowserSignIn {
    url: String,
    /// Comes back in the return address, beside `code` or `error`.
    state: String,
    verifier: String,
}

async fn start(
    app: App,
    client: ClientAddress,
    Json(BrowserStart { provider, return_url }): Json<BrowserStart>,
) -> Result<Json<BrowserSignIn>> {
    app.limit(&SIGN_IN_STEPS, client)?;
    if !may_return_to(&return_url, &app.settings.public_url, &app.accounts.sign_in_return_urls) {
        return Err(FOREIGN_RETURN.into());
    }
    let adapter = sign_in::adapter(&app, provider)?;
    if !adapter.has_web_flow() {
        return Err(NOT_OFFERED.into());
    }
    let mut url = adapter.authorization_url().await.map_err(sign_in::refuse)?;
    let verifier = tickets::random_text();
    let started = Started { return_url, verifier_hash: tickets::hash("verifier", &verifier) };
    let (state, nonce) = app.write(move |tx| Ok((started.issue(tx)?, Nonce.issue(tx)?))).await?;
    url.query_pairs_mut()
        .append_pair("redirect_uri", &format!("{}/auth/browser/callback", app.settings.public_url))
        .append_pair("state", &state)
        .append_pair("nonce", &nonce);
    // Apple does not read "+" as a space. A real plus sign is already escaped.
    Ok(Json(BrowserSignIn { url: url.as_str().replace('+', "%20"), state, verifier }))
}

/// A listed address with no host allows its whole scheme, and one with no port allows any port.
fn may_return_to(address: &str, public_url: &str, listed: &[Url]) -> bool {
    let Ok(url) = Url::parse(address) else { return false };
    url.origin().ascii_serialization() == public_url
        || listed.iter().any(|allowed| {
            allowed.scheme() == url.scheme()
                && allowed.host().is_none_or(|host| Some(host) == url.host())
                && allowed.port().is_none_or(|port| Some(port) == url.port())
        })
}

#[derive(Deserialize, ToSchema)]
struct ProviderAnswer {
    state: String,
    /// Absent if the parent cancelled.
    id_token: Option<ProviderToken>,
    code: Option<ProviderToken>,
}

async fn callback(
    app: App,
    client: ClientAddress,
    form: Result<Form<ProviderAnswer>, FormRejection>,
) -> Result<Response> {
    app.limit(&SIGN_IN_STEPS, client)?;
    let Form(ProviderAnswer { state, id_token, code }) = form.or(Err(MALFORMED_FORM))?;
    let onward = app.write(move |tx| {
        let Some(Started { return_url, verifier_hash }) = Started::redeem(tx, &state)? else {
            return Ok(None);
        };
        let outcome = match id_token {
            Some(id_token) => {
                let proof = ProviderProof { id_token, authorization_code: code };
                ("code", Answered { verifier_hash, proof }.issue(tx)?)
            }
            None => ("error", "access_denied".into()),
        };
        Ok(Some(Url::parse_with_params(&return_url, [outcome, ("state", state)])?))
    });
    Ok(match onward.await? {
        Some(url) => Redirect::to(url.as_str()).into_response(),
        None => {
            let advice = html! { p { "Go back to the app and sign in again." } };
            (StatusCode::GONE, public_pages::page("That sign-in took too long", advice))
                .into_response()
        }
    })
}

#[derive(Deserialize, ToSchema)]
struct BrowserFinish {
    code: String,
    verifier: String,
}

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ProviderProof {
    id_token: ProviderToken,
    authorization_code: Option<ProviderToken>,
}

async fn finish(
    app: App,
    client: ClientAddress,
    Json(BrowserFinish { code, verifier }): Json<BrowserFinish>,
) -> Result<Json<ProviderProof>> {
    app.limit(&SIGN_IN_STEPS, client)?;
    let answered = app.write(move |tx| Answered::redeem(tx, &code)).await?;
    let ours =
        answered.filter(|answered| answered.verifier_hash == tickets::hash("verifier", &verifier));
    Ok(Json(ours.ok_or(SIGN_IN_FAILED)?.proof))
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn a_browser_returns_only_to_our_own_app() {
        let listed = ["storytelling://", "http://localhost", "https://app.test:8443"]
            .map(|url| url.parse().unwrap());
        let allowed = |address| may_return_to(address, "https://stories.test", &listed);
        for ours in [
            "storytelling://sign-in",
            "https://stories.test/a?b",
            "http://localhost:8081/",
            "https://app.test:8443/",
        ] {
            assert!(allowed(ours), "{ours}");
        }
        for foreign in [
            "https://stories.test.other.test",
            "https://stories.test@other.test",
            "http://stories.test",
            "https://app.test",
            "javascript:1",
            "/",
        ] {
            assert!(!allowed(foreign), "{foreign}");
        }
    }
}
