//! Signing in with an ID token from Apple or Google. An identity is (provider, subject): accounts
//! are never merged by e-mail address, which can change hands.

use super::{
    Provider, apple,
    devices::{self, DeviceName, SignedIn},
    tickets::Ticket,
};
use crate::{
    features::prelude::*,
    outside::{
        failure::Failure,
        identity::{Identity, IdentityProvider},
    },
};

/// Each step counts, and a whole school may share one address.
pub const SIGN_IN_STEPS: Limit = Limit::new("sign_in_steps", 600, MINUTE);

pub const NOT_OFFERED: Refusal =
    Refusal::invalid("provider_not_offered", "This server does not offer that sign-in.")
        .field("provider");
pub const SIGN_IN_FAILED: Refusal =
    Refusal::unauthorized("sign_in_failed", "The proof of sign-in is not valid, used or too old.");
const PROVIDER_UNAVAILABLE: Refusal =
    Refusal::unavailable("provider_unavailable", "The sign-in provider cannot be reached.");
const DIFFERENT_ACCOUNT: Refusal =
    Refusal::conflict("different_account", "That sign-in belongs to another account.");

pub fn register(r: &mut Registry) {
    r.get("/auth/providers", providers, "The ways to sign in that this server offers");
    r.post("/auth/nonce", nonce, "Get a single-use nonce to put in an ID token");
    r.post("/auth/sign-in", sign_in, "Sign in with an ID token");
    r.post("/auth/confirm", confirm, "Sign in afresh on a signed-in device, as a PIN reset needs");
}

wire_text!(pub ProviderToken, 1..=8192);

#[derive(Serialize, Deserialize)]
pub struct Nonce;

impl Ticket for Nonce {
    const KIND: &'static str = "nonce";
}

pub fn adapter(app: &App, provider: Provider) -> Result<&dyn IdentityProvider> {
    let adapter = match provider {
        Provider::Apple => app.outside.identities.apple.as_deref(),
        Provider::Google => app.outside.identities.google.as_deref(),
        Provider::Email => None,
    };
    Ok(adapter.ok_or(NOT_OFFERED)?)
}

pub fn refuse(failure: Failure) -> Error {
    failure.refuse(SIGN_IN_FAILED, PROVIDER_UNAVAILABLE)
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct Providers {
    google: bool,
    /// Natively, on iOS.
    apple: bool,
    apple_in_browser: bool,
    email: bool,
}

async fn providers(app: App) -> Json<Providers> {
    let apple = adapter(&app, Provider::Apple);
    Json(Providers {
        google: adapter(&app, Provider::Google).is_ok(),
        apple: apple.is_ok(),
        apple_in_browser: apple.is_ok_and(|apple| apple.has_web_flow()),
        email: app.outside.mail.is_some(),
    })
}

#[derive(Serialize, ToSchema)]
struct NewNonce {
    nonce: String,
}

async fn nonce(app: App, client: ClientAddress) -> Result<Json<NewNonce>> {
    app.limit(&SIGN_IN_STEPS, client)?;
    Ok(Json(NewNonce { nonce: app.write(|tx| Nonce.issue(tx)).await? }))
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct SignInRequest {
    provider: Provider,
    id_token: ProviderToken,
    /// Apple's. It lets the server revoke the sign-in when the account is deleted.
    authorization_code: Option<ProviderToken>,
    device_name: Option<DeviceName>,
}

impl SignInRequest {
    async fn identity(&self, app: App, client: ClientAddress) -> Result<Identity> {
        app.limit(&SIGN_IN_STEPS, client)?;
        adapter(&app, self.provider)?.verify(&self.id_token).await.map_err(refuse)
    }
}

async fn sign_in(
    app: App,
    client: ClientAddress,
    Json(request): Json<SignInRequest>,
) -> Result<Json<SignedIn>> {
    let Identity { subject, email, client_id, nonce } = request.identity(app, client).await?;
    app.write(move |tx| {
        Nonce::redeem(tx, &nonce)?.ok_or(SIGN_IN_FAILED)?;
        let account = find_or_create(tx, request.provider, &subject, email.as_deref())?;
        if let (Provider::Apple, Some(code)) = (request.provider, request.authorization_code) {
            tx.enqueue(&apple::KeepToken { account, client_id, code })?;
        }
        devices::add(app, tx, account, request.device_name).map(Json)
    })
    .await
}

async fn confirm(
    app: App,
    device: Device,
    client: ClientAddress,
    Json(request): Json<SignInRequest>,
) -> Result<NoContent> {
    // A 401 would tell the tablet that its own session has ended.
    let not_proved = |error: Error| {
        if error.is(SIGN_IN_FAILED) { INVALID_FIELD.field("idToken").into() } else { error }
    };
    let identity = request.identity(app, client).await.map_err(not_proved)?;
    app.write(move |tx| {
        let same = tx.exists(
            "SELECT 1 FROM accounts WHERE id = ? AND provider = ? AND auth_user_id = ?",
            (device.account(), request.provider, identity.subject),
        )?;
        if !same {
            return Err(DIFFERENT_ACCOUNT.into());
        }
        Nonce::redeem(tx, &identity.nonce)?.ok_or(SIGN_IN_FAILED)?;
        tx.run(
            "UPDATE devices SET confirmed_at = ? WHERE session_id = ?",
            (tx.now(), device.session()),
        )?;
        Ok(NoContent)
    })
    .await
    .map_err(not_proved)
}

/// Apple may leave the address out after the first sign-in, so an absent one changes nothing.
pub fn find_or_create(
    tx: &Tx,
    provider: Provider,
    subject: &str,
    email: Option<&str>,
) -> Result<Uuid> {
    tx.value(
        "INSERT INTO accounts (id, provider, auth_user_id, email, created_at) VALUES (?, ?, ?, ?, ?)
         ON CONFLICT (provider, auth_user_id) DO UPDATE SET email = coalesce(excluded.email, email)
         RETURNING id",
        (Uuid::new_v4(), provider, subject, email, tx.now()),
    )
}
