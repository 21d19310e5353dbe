//! Signing in with a code sent by e-mail. The reply never says whether an address has an account.

use super::{
    Provider,
    codes::{CODES_PER_CLIENT, EmailAddress, MailedCode, Purpose},
    devices::{self, DeviceName, SignedIn},
    sign_in::{SIGN_IN_STEPS, find_or_create},
};
use crate::features::prelude::*;

pub fn register(r: &mut Registry) {
    r.post("/auth/email/code", send_code, "Mail a sign-in code");
    r.post("/auth/email/sign-in", sign_in, "Sign in with a mailed code");
}

fn purpose(email: &EmailAddress) -> Purpose<'_> {
    Purpose { action: "sign in", holder: email }
}

#[derive(Deserialize, ToSchema)]
struct EmailCodeRequest {
    email: EmailAddress,
}

async fn send_code(
    app: App,
    client: ClientAddress,
    Json(EmailCodeRequest { email }): Json<EmailCodeRequest>,
) -> Result<NoContent> {
    app.limit(&CODES_PER_CLIENT, client)?;
    purpose(&email).mail_code(app, &email).await?;
    Ok(NoContent)
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct EmailSignIn {
    email: EmailAddress,
    code: MailedCode,
    device_name: Option<DeviceName>,
}

async fn sign_in(
    app: App,
    client: ClientAddress,
    Json(EmailSignIn { email, code, device_name }): Json<EmailSignIn>,
) -> Result<Json<SignedIn>> {
    app.limit(&SIGN_IN_STEPS, client)?;
    purpose(&email).redeem(app, &code).await?;
    app.write(move |tx| {
        let account = find_or_create(tx, Provider::Email, &email, Some(&email))?;
        devices::add(app, tx, account, device_name).map(Json)
    })
    .await
}
