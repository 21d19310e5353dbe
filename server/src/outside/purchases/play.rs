//! Google Play: `subscriptionsv2`, acknowledgement, and notifications pushed by Pub/Sub.

use std::{path::PathBuf, sync::Arc};

use anyhow::{Context, Result, bail};
use async_trait::async_trait;
use base64::prelude::{BASE64_STANDARD, Engine};
use reqwest::StatusCode;
use serde_json::{Value, json};
use url::Url;

use super::{Phase, Purchase, PurchaseStore, beneath, play_access::PlayAccess};
use crate::{
    base::time::Time,
    outside::{failure::Failure, identity::OpenId},
};

#[derive(clap::Args, Clone)]
#[group(skip)]
pub struct PlaySettings {
    /// A service account's JSON key. Unset, Play purchases are refused.
    #[arg(long, env)]
    play_service_account_file: Option<PathBuf>,
    /// The Android app's package name.
    #[arg(long, env)]
    play_package: Option<String>,
    /// The service account as which Pub/Sub pushes notifications.
    #[arg(long, env)]
    play_push_email: Option<String>,
    /// The audience set on that push subscription.
    #[arg(long, env)]
    play_push_audience: Option<String>,
    /// The Play Developer API.
    #[arg(long, env, default_value = "https://androidpublisher.googleapis.com")]
    play_api_url: Url,
}

pub struct Play {
    http: reqwest::Client,
    access: PlayAccess,
    package: String,
    purchases: Url,
    google_tokens: Arc<OpenId>,
    push_email: String,
    push_audience: [String; 1],
}

impl Play {
    pub fn new(
        settings: &PlaySettings,
        google_tokens: Arc<OpenId>,
        http: &reqwest::Client,
    ) -> Result<Option<Self>> {
        let settings = settings.clone();
        let Some(key_file) = settings.play_service_account_file else { return Ok(None) };
        let (Some(package), Some(push_email), Some(audience)) =
            (settings.play_package, settings.play_push_email, settings.play_push_audience)
        else {
            bail!("Google Play also needs PLAY_PACKAGE, PLAY_PUSH_EMAIL and PLAY_PUSH_AUDIENCE");
        };
        let path = ["androidpublisher", "v3", "applications", &package, "purchases"];
        Ok(Some(Self {
            http: http.clone(),
            access: PlayAccess::new(&key_file).context("cannot use PLAY_SERVICE_ACCOUNT_FILE")?,
            purchases: beneath(&settings.play_api_url, path),
            package,
            google_tokens,
            push_email,
            push_audience: [audience],
        }))
    }

    async fn call(&self, request: reqwest::RequestBuilder) -> Result<reqwest::Response, Failure> {
        let reply = request.bearer_auth(self.access.token(&self.http).await?).send().await?;
        match reply.status() {
            StatusCode::BAD_REQUEST | StatusCode::NOT_FOUND | StatusCode::GONE => {
                Err(Failure::rejected("Play knows no such purchase"))
            }
            _ => Ok(reply.error_for_status()?),
        }
    }
}

#[async_trait]
impl PurchaseStore for Play {
    fn read_receipt(&self, purchase_token: &str) -> Result<String, Failure> {
        Ok(purchase_token.into())
    }

    async fn read_notification(
        &self,
        payload: &str,
        bearer: &str,
    ) -> Result<Option<String>, Failure> {
        // Anyone can get Google to sign a token for our audience, so the sender matters too.
        let sender: Value = self.google_tokens.claims(bearer, &self.push_audience).await?;
        if sender["email"] != self.push_email || sender["email_verified"] != true {
            return Err(Failure::rejected("not our push subscription"));
        }
        let json = BASE64_STANDARD.decode(payload).map_err(Failure::rejected)?;
        let event: Value = serde_json::from_slice(&json).map_err(Failure::rejected)?;
        let token = ["subscriptionNotification", "voidedPurchaseNotification"]
            .into_iter()
            .find_map(|kind| event[kind]["purchaseToken"].as_str());
        Ok(token.filter(|_| event["packageName"] == self.package).map(Into::into))
    }

    async fn purchase(&self, id: &str) -> Result<Purchase, Failure> {
        let url = beneath(&self.purchases, ["subscriptionsv2", "tokens", id]);
        describe(id, &self.call(self.http.get(url)).await?.json().await?)
    }

    async fn acknowledge(&self, id: &str, product_id: &str) -> Result<(), Failure> {
        let url = beneath(
            &self.purchases,
            ["subscriptions", product_id, "tokens", &format!("{id}:acknowledge")],
        );
        self.call(self.http.post(url).json(&json!({}))).await.map(drop)
    }
}

fn describe(id: &str, subscription: &Value) -> Result<Purchase, Failure> {
    let item = &subscription["lineItems"][0];
    let state = subscription["subscriptionState"].as_str().context("Play gave no state")?;
    let phase = match state.trim_start_matches("SUBSCRIPTION_STATE_") {
        "ACTIVE" | "CANCELED" if item["offerPhase"]["freeTrial"].is_object() => Phase::Trial,
        "ACTIVE" | "CANCELED" => Phase::Paid,
        "IN_GRACE_PERIOD" => Phase::Grace,
        // Recording these as ended would cost a family that never paid its free pictures.
        "PENDING" | "PENDING_PURCHASE_CANCELED" => return Err(Failure::rejected("not paid for")),
        _ => Phase::Ended,
    };
    let expiry = item["expiryTime"].as_str().and_then(|text| text.parse::<jiff::Timestamp>().ok());
    // A subscription taken up again in the Play Store itself names its buyer only indirectly.
    let earlier = &subscription["outOfAppPurchaseContext"];
    let bought_for = [
        &subscription["externalAccountIdentifiers"],
        &earlier["expiredExternalAccountIdentifiers"],
    ]
    .into_iter()
    .find_map(|buyer| buyer["obfuscatedExternalAccountId"].as_str()?.parse().ok());
    let replaces =
        subscription["linkedPurchaseToken"].as_str().or(earlier["expiredPurchaseToken"].as_str());
    Ok(Purchase {
        id: id.into(),
        product_id: item["productId"].as_str().unwrap_or_default().into(),
        phase,
        renews: item["autoRenewingPlan"]["autoRenewEnabled"] == true,
        period_ends_at: Time::from_millis(expiry.unwrap_or_default().as_millisecond()),
        bought_for,
        replaces: replaces.map(Into::into),
        acknowledged: subscription["acknowledgementState"] != "ACKNOWLEDGEMENT_STATE_PENDING",
    })
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn a_payment_that_is_still_pending_is_not_a_purchase() {
        let pending = json!({ "subscriptionState": "SUBSCRIPTION_STATE_PENDING" });
        assert!(matches!(describe("token", &pending), Err(Failure::Rejected(_))));
    }

    #[test]
    fn resubscribing_in_the_play_store_names_the_earlier_buyer() {
        let account = uuid::Uuid::new_v4();
        let subscription = json!({
            "subscriptionState": "SUBSCRIPTION_STATE_ACTIVE",
            "outOfAppPurchaseContext": {
                "expiredPurchaseToken": "old",
                "expiredExternalAccountIdentifiers": { "obfuscatedExternalAccountId": account },
            },
        });
        let purchase = describe("new", &subscription).unwrap();
        assert_eq!((purchase.bought_for, purchase.replaces), (Some(account), Some("old".into())));
    }
}
