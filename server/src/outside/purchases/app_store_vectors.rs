//! Apple's own test data, read from beside the checkout when it is there.

use std::path::PathBuf;

use app_store_server_library::{
    chain_verifier::ChainVerifier,
    models::{
        app_store_environment::Environment,
        response_body_v2_decoded_payload::ResponseBodyV2DecodedPayload as Notification,
        status::Status,
    },
    signed_data_verifier::SignedDataVerifier as Verifier,
};
use serde::de::DeserializeOwned;
use serde_json::{Value, from_value};

use super::{
    Phase,
    app_store::{describe, latest_of},
    app_store_signatures::{APPLE_ROOT_SHA256, Signatures, fingerprint},
};

struct Vectors(PathBuf);

impl Vectors {
    fn find() -> Option<Self> {
        let folder = PathBuf::from("../../shared/app-store-vectors");
        if !folder.exists() {
            eprintln!("Skipped: ../shared/app-store-vectors is not beside this checkout.");
        }
        folder.exists().then_some(Self(folder))
    }

    fn certificate(&self, name: &str) -> Vec<u8> {
        std::fs::read(self.0.join("certs").join(name)).unwrap()
    }

    fn signed(&self, name: &str) -> String {
        std::fs::read_to_string(self.0.join("signed").join(name)).unwrap()
    }

    fn decoded<T: DeserializeOwned>(&self, name: &str) -> T {
        serde_json::from_slice(&std::fs::read(self.0.join(format!("decoded/{name}.json"))).unwrap())
            .unwrap()
    }

    fn trusting(&self, root: &str, bundle_id: &str) -> Signatures {
        let root = self.certificate(root);
        Signatures::new(&root, &fingerprint(&root), bundle_id, 1234).unwrap()
    }
}

#[test]
fn a_transaction_passes_only_for_its_own_app_and_root() {
    let Some(vectors) = Vectors::find() else { return };
    let passes = |root, bundle_id| {
        let signed = vectors.signed("transactionInfo");
        vectors
            .trusting(root, bundle_id)
            .check(Verifier::verify_and_decode_signed_transaction, &signed)
            .is_ok()
    };
    assert!(passes("testCA.der", "com.example"));
    assert!(!passes("testCA.der", "com.example.x"));
    assert!(!passes("AppleRootCA-G3.cer", "com.example"));
}

#[test]
fn notifications_and_renewals_need_a_chain_and_our_app() {
    let Some(vectors) = Vectors::find() else { return };
    let signatures = vectors.trusting("testCA.der", "com.example");
    let notification =
        |name| signatures.check(Verifier::verify_and_decode_notification, &vectors.signed(name));
    assert!(
        signatures
            .check(Verifier::verify_and_decode_renewal_info, &vectors.signed("renewalInfo"))
            .is_ok()
    );
    assert_eq!(
        notification("testNotification").unwrap().notification_type.unwrap().raw_value(),
        "TEST"
    );
    assert!(notification("wrongBundleId").is_err());
    assert!(notification("missingX5CHeaderClaim").is_err());

    let roots = vec![vectors.certificate("testCA.der")];
    let production =
        Verifier::new(roots, Environment::Production, "com.example".into(), Some(1234), false);
    assert!(
        production
            .unwrap()
            .verify_and_decode_notification(&vectors.signed("testNotification"))
            .is_err()
    );
}

#[test]
fn the_real_chain_leads_to_the_pinned_root_until_its_leaf_expires() {
    let Some(vectors) = Vectors::find() else { return };
    let [root, intermediate, leaf, test_root] =
        ["AppleRootCA-G3.cer", "realIntermediate.der", "realLeaf.der", "testCA.der"]
            .map(|name| vectors.certificate(name));
    assert!(Signatures::new(&root, APPLE_ROOT_SHA256, "com.example", 1234).is_ok());
    assert!(Signatures::new(&test_root, APPLE_ROOT_SHA256, "com.example", 1234).is_err());

    let chain = ChainVerifier::new(vec![root]);
    let valid_on = |day: &str| {
        let at: jiff::Timestamp = format!("{day}T00:00:00Z").parse().unwrap();
        chain.verify(&leaf, &intermediate, Some(at.as_second() as u64), false).is_ok()
    };
    assert!(valid_on("2027-01-07"));
    assert!(!valid_on("2028-01-01"));
}

#[test]
fn a_revoked_purchase_has_ended_and_a_paid_offer_is_no_trial() {
    let Some(vectors) = Vectors::find() else { return };
    let renewal = vectors.decoded("signedRenewalInfo");
    let mut transaction: Value = vectors.decoded("signedTransaction");
    let revoked =
        describe(Some(Status::Active), from_value(transaction.clone()).unwrap(), &renewal);
    assert_eq!((revoked.id.as_str(), revoked.phase, revoked.renews), ("12345", Phase::Ended, true));
    assert_eq!(renewal.is_in_billing_retry_period, Some(true));

    transaction.as_object_mut().unwrap().remove("revocationDate");
    assert_eq!(
        describe(Some(Status::Active), from_value(transaction).unwrap(), &renewal).phase,
        Phase::Paid
    );
}

#[test]
fn a_status_is_found_in_any_subscription_group() {
    let Some(vectors) = Vectors::find() else { return };
    let status = |id| latest_of(vectors.decoded("getAllSubscriptionStatusesResponse"), id)?.status;
    assert_eq!(
        ["3749183", "5314314134", "3413453", "1"].map(status),
        [Some(Status::Active), Some(Status::Revoked), Some(Status::Expired), None]
    );
}

#[test]
fn notifications_parse_with_or_without_a_purchase() {
    let Some(vectors) = Vectors::find() else { return };
    let bought: Notification = vectors.decoded("signedNotification");
    assert_eq!(bought.notification_type.unwrap().raw_value(), "SUBSCRIBED");
    assert_eq!(serde_json::json!(bought.subtype), "INITIAL_BUY");
    assert_eq!(bought.data.unwrap().status, Some(Status::Active));

    let rescinded: Notification = vectors.decoded("signedRescindConsentNotification");
    assert_eq!(rescinded.notification_type.unwrap().raw_value(), "RESCIND_CONSENT");
    assert!(rescinded.data.is_none() && rescinded.app_data.is_some());
}
