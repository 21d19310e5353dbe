//! The App Store: signed transactions, the subscription status API and version 2 notifications.

use std::path::PathBuf;

use anyhow::{Context, Result, bail};
use app_store_server_library::{
    models::{
        auto_renew_status::AutoRenewStatus,
        jws_renewal_info_decoded_payload::JWSRenewalInfoDecodedPayload as Renewal,
        jws_transaction_decoded_payload::JWSTransactionDecodedPayload as Transaction,
        last_transactions_item::LastTransactionsItem, offer_discount_type::OfferDiscountType,
        status::Status, status_response::StatusResponse,
    },
    signed_data_verifier::SignedDataVerifier as Verifier,
};
use async_trait::async_trait;
use reqwest::StatusCode;
use serde_json::json;
use url::Url;

use super::{
    Phase, Purchase, PurchaseStore,
    app_store_signatures::{APPLE_ROOT_SHA256, Signatures},
    beneath,
};
use crate::{
    base::time::Time,
    outside::{failure::Failure, signing_key::SigningKey},
};

#[derive(clap::Args, Clone)]
#[group(skip)]
pub struct AppStoreSettings {
    /// The .p8 file of an In-App Purchase key. Unset, App Store purchases are refused.
    #[arg(long, env)]
    app_store_key_file: Option<PathBuf>,
    /// That key's id.
    #[arg(long, env)]
    app_store_key_id: Option<String>,
    /// That key's issuer id.
    #[arg(long, env)]
    app_store_issuer_id: Option<String>,
    /// The app's numeric Apple ID.
    #[arg(long, env)]
    app_store_app_id: Option<i64>,
    /// AppleRootCA-G3.cer, from apple.com/certificateauthority.
    #[arg(long, env)]
    app_store_root_file: Option<PathBuf>,
    /// The SHA-256 that this file must have.
    #[arg(long, env, default_value = APPLE_ROOT_SHA256)]
    app_store_root_sha256: String,
    /// The App Store Server API.
    #[arg(long, env, default_value = "https://api.storekit.apple.com")]
    app_store_api_url: Url,
    /// The same for Sandbox, where App Review and TestFlight buy.
    #[arg(long, env, default_value = "https://api.storekit-sandbox.apple.com")]
    app_store_sandbox_api_url: Url,
}

pub struct AppStore {
    http: reqwest::Client,
    production: Url,
    sandbox: Url,
    key: SigningKey,
    bundle_id: String,
    signatures: Signatures,
}

impl AppStore {
    pub fn new(
        settings: &AppStoreSettings,
        bundle_id: Option<&str>,
        http: &reqwest::Client,
    ) -> Result<Option<Self>> {
        let Some(key_file) = &settings.app_store_key_file else { return Ok(None) };
        let (Some(bundle_id), Some(key_id), Some(issuer_id), Some(app_id), Some(root_file)) = (
            bundle_id,
            &settings.app_store_key_id,
            &settings.app_store_issuer_id,
            settings.app_store_app_id,
            &settings.app_store_root_file,
        ) else {
            bail!(
                "the App Store also needs APPLE_BUNDLE_ID, APP_STORE_KEY_ID, APP_STORE_ISSUER_ID, \
                 APP_STORE_APP_ID and APP_STORE_ROOT_FILE"
            );
        };
        let root = std::fs::read(root_file).context("cannot read APP_STORE_ROOT_FILE")?;
        Ok(Some(Self {
            http: http.clone(),
            production: settings.app_store_api_url.clone(),
            sandbox: settings.app_store_sandbox_api_url.clone(),
            key: SigningKey::apple(key_file, key_id, issuer_id)?,
            bundle_id: bundle_id.into(),
            signatures: Signatures::new(&root, &settings.app_store_root_sha256, bundle_id, app_id)?,
        }))
    }

    /// Asks production, then Sandbox, as Apple advises. Production answers 401 until the app's
    /// first release, so that too leads to Sandbox; but it never proves a purchase unknown.
    async fn statuses(&self, id: &str) -> Result<StatusResponse, Failure> {
        let token = self.key.sign(json!({ "aud": "appstoreconnect-v1", "bid": self.bundle_id }))?;
        let ask = |api| {
            self.http
                .get(beneath(api, ["inApps", "v1", "subscriptions", id]))
                .bearer_auth(&token)
                .send()
        };
        let mut reply = ask(&self.production).await?;
        if matches!(reply.status(), StatusCode::NOT_FOUND | StatusCode::UNAUTHORIZED) {
            let sandbox = ask(&self.sandbox).await?;
            if sandbox.status() != StatusCode::NOT_FOUND {
                reply = sandbox;
            }
        }
        if matches!(reply.status(), StatusCode::NOT_FOUND | StatusCode::BAD_REQUEST) {
            return Err(Failure::rejected("the App Store knows no such purchase"));
        }
        Ok(reply.error_for_status()?.json().await?)
    }
}

#[async_trait]
impl PurchaseStore for AppStore {
    fn read_receipt(&self, receipt: &str) -> Result<String, Failure> {
        let transaction =
            self.signatures.check(Verifier::verify_and_decode_signed_transaction, receipt)?;
        transaction.original_transaction_id.ok_or_else(|| Failure::rejected("no transaction id"))
    }

    async fn read_notification(&self, payload: &str, _: &str) -> Result<Option<String>, Failure> {
        let notification =
            self.signatures.check(Verifier::verify_and_decode_notification, payload)?;
        let transaction = notification.data.and_then(|data| data.signed_transaction_info);
        transaction.map(|signed| self.read_receipt(&signed)).transpose()
    }

    async fn purchase(&self, id: &str) -> Result<Purchase, Failure> {
        let latest = latest_of(self.statuses(id).await?, id)
            .ok_or_else(|| Failure::rejected("not a subscription"))?;
        let transaction = latest.signed_transaction_info.unwrap_or_default();
        let renewal = latest.signed_renewal_info.unwrap_or_default();
        Ok(describe(
            latest.status,
            self.signatures.check(Verifier::verify_and_decode_signed_transaction, &transaction)?,
            &self.signatures.check(Verifier::verify_and_decode_renewal_info, &renewal)?,
        ))
    }
}

/// The reply covers all of the customer's subscriptions in the app.
pub(super) fn latest_of(statuses: StatusResponse, id: &str) -> Option<LastTransactionsItem> {
    let mut latest =
        statuses.data?.into_iter().filter_map(|group| group.last_transactions).flatten();
    latest.find(|item| item.original_transaction_id.as_deref() == Some(id))
}

pub(super) fn describe(
    status: Option<Status>,
    transaction: Transaction,
    renewal: &Renewal,
) -> Purchase {
    let free = transaction.offer_discount_type == Some(OfferDiscountType::FreeTrial);
    let (phase, ends) = match status {
        _ if transaction.revocation_date.is_some() => (Phase::Ended, transaction.revocation_date),
        Some(Status::Active) if free => (Phase::Trial, transaction.expires_date),
        Some(Status::Active) => (Phase::Paid, transaction.expires_date),
        Some(Status::BillingGracePeriod) => (Phase::Grace, renewal.grace_period_expires_date),
        _ => (Phase::Ended, transaction.expires_date),
    };
    Purchase {
        id: transaction.original_transaction_id.unwrap_or_default(),
        product_id: transaction.product_id.unwrap_or_default(),
        phase,
        renews: renewal.auto_renew_status == Some(AutoRenewStatus::On),
        period_ends_at: Time::from_millis(ends.unwrap_or_default().timestamp_millis()),
        bought_for: transaction.app_account_token,
        replaces: None,
        acknowledged: true,
    }
}
