//! Receipts from the app and notifications from the stores. Either only prompts asking the store,
//! so one that is repeated, late or out of order does no harm.

use axum::http::{HeaderMap, header::AUTHORIZATION};
use futures_util::future::try_join_all;

use super::{Subscription, ledger};
use crate::{
    features::prelude::*,
    outside::{failure::Failure, purchases::StoreName},
};

const RECEIPTS: Limit = Limit::new("receipts", 120, HOUR);

const INVALID_RECEIPT: Refusal =
    Refusal::invalid("invalid_receipt", "The store does not confirm that purchase.")
        .field("receipt");
const FORGED: Refusal =
    Refusal::unauthorized("forged_notification", "The store did not sign this.");
const STORE_UNAVAILABLE: Refusal =
    Refusal::unavailable("store_unavailable", "The store cannot be reached.");

pub fn register(r: &mut Registry) {
    r.get("/subscription", show, "The family's subscription");
    r.get("/subscription/offer", offer, "What can be bought, and where");
    r.post("/subscription/restore", restore, "Ask the stores again about the family's purchases");
    r.post("/subscription/receipts", deliver, "Deliver a store's receipt");
    r.post(
        "/subscription/apple/notifications",
        from_app_store,
        "Where the App Store reports changes",
    );
    r.post("/subscription/google/notifications", from_play, "Where Google Play reports changes");
}

async fn show(app: App, parent: Parent) -> Result<Json<Subscription>> {
    app.read(|db| Subscription::of(db, parent.account())).map(Json)
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct SubscriptionOffer {
    product_ids: Vec<String>,
    checkout_url: Option<String>,
}

async fn offer(app: App, parent: Parent) -> Json<SubscriptionOffer> {
    let checkout_url = app.premium.web_checkout_url.clone().map(|mut url| {
        url.query_pairs_mut().append_pair("account", &parent.account().to_string());
        url.into()
    });
    Json(SubscriptionOffer { product_ids: app.premium.premium_product_ids.clone(), checkout_url })
}

wire_text!(StoreReceipt, 1..=16_384, tidy = trimmed);

#[derive(Deserialize, ToSchema)]
struct ReceiptDelivery {
    store: StoreName,
    /// The App Store's signed transaction, or Play's purchase token.
    receipt: StoreReceipt,
}

/// Needs no PIN: a store can hand the app a purchase at any time, and it must not be lost.
async fn deliver(
    app: App,
    device: Device,
    Json(ReceiptDelivery { store, receipt }): Json<ReceiptDelivery>,
) -> Result<Json<Subscription>> {
    let account = device.account();
    app.limit(&RECEIPTS, account)?;
    let asked = async {
        ledger::ask(app, store, &ledger::store(&app, store)?.read_receipt(&receipt)?).await
    };
    let answer =
        asked.await.map_err(|failure| failure.refuse(INVALID_RECEIPT, STORE_UNAVAILABLE))?;
    app.write(move |tx| {
        answer.record(tx, Some(account))?;
        Subscription::of(tx, account).map(Json)
    })
    .await
}

async fn restore(app: App, parent: Parent) -> Result<Json<Subscription>> {
    app.limit(&RECEIPTS, parent.account())?;
    let known: Vec<(StoreName, String)> = app.read(|db| {
        db.all(
            "SELECT store, store_transaction_id FROM purchases WHERE account_id = ? AND NOT replaced",
            [parent.account()],
            |row| row.try_into(),
        )
    })?;
    try_join_all(known.iter().map(|(store, id)| refresh(app, *store, id))).await?;
    show(app, parent).await
}

/// A purchase that the store disowns, or that is not for premium, is left as it stands.
async fn refresh(app: App, store: StoreName, id: &str) -> Result<()> {
    match ledger::ask(app, store, id).await {
        Ok(answer) => app.write(move |tx| answer.record(tx, None)).await,
        Err(failure) => match failure.refuse(INVALID_RECEIPT, STORE_UNAVAILABLE) {
            disowned if disowned.is(INVALID_RECEIPT) => Ok(()),
            unavailable => Err(unavailable),
        },
    }
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct AppStoreNotification {
    signed_payload: String,
}

async fn from_app_store(
    app: App,
    Json(notification): Json<AppStoreNotification>,
) -> Result<NoContent> {
    notified(app, StoreName::Apple, &notification.signed_payload, "").await
}

#[derive(Deserialize, ToSchema)]
struct PlayNotification {
    message: PubSubMessage,
}

#[derive(Deserialize, ToSchema)]
struct PubSubMessage {
    data: String,
}

async fn from_play(
    app: App,
    headers: HeaderMap,
    Json(notification): Json<PlayNotification>,
) -> Result<NoContent> {
    let bearer =
        headers.get(AUTHORIZATION).and_then(|value| value.to_str().ok()?.strip_prefix("Bearer "));
    notified(app, StoreName::Google, &notification.message.data, bearer.unwrap_or_default()).await
}

/// A 503 makes the store send it again. One that is genuine but no concern of ours is accepted.
async fn notified(app: App, store: StoreName, payload: &str, bearer: &str) -> Result<NoContent> {
    let refuse = |failure: Failure| failure.refuse(FORGED, STORE_UNAVAILABLE);
    let adapter = ledger::store(&app, store).map_err(refuse)?;
    if let Some(id) = adapter.read_notification(payload, bearer).await.map_err(refuse)? {
        refresh(app, store, &id).await?;
    }
    Ok(NoContent)
}
