//! Checks what the App Store signs: the chain up to the pinned root, our app, and the environment.

use anyhow::{Result, ensure};
use app_store_server_library::{
    models::app_store_environment::Environment,
    signed_data_verifier::{SignedDataVerifier, SignedDataVerifierError},
};
use aws_lc_rs::digest::{SHA256, digest};

use crate::outside::failure::Failure;

/// Apple Root CA - G3.
pub const APPLE_ROOT_SHA256: &str =
    "63343abfb89a6a03ebb57e9b3f5fa7be7c4f5c756f3017b3a8c488c3653e9179";

/// App Review buys in Sandbox, so both signed environments count. Xcode's and LocalTesting's
/// data is unsigned, and has no verifier here.
pub struct Signatures {
    production: SignedDataVerifier,
    sandbox: SignedDataVerifier,
}

pub fn fingerprint(certificate: &[u8]) -> String {
    digest(&SHA256, certificate).as_ref().iter().map(|byte| format!("{byte:02x}")).collect()
}

impl Signatures {
    pub fn new(root: &[u8], pinned: &str, bundle_id: &str, app_id: i64) -> Result<Self> {
        ensure!(
            fingerprint(root).eq_ignore_ascii_case(pinned),
            "APP_STORE_ROOT_FILE is not the certificate with SHA-256 {pinned}"
        );
        let verifier = |environment| {
            SignedDataVerifier::new(
                vec![root.into()],
                environment,
                bundle_id.into(),
                Some(app_id),
                false,
            )
        };
        Ok(Self {
            production: verifier(Environment::Production)?,
            sandbox: verifier(Environment::Sandbox)?,
        })
    }

    pub fn check<T>(
        &self,
        decode: fn(&SignedDataVerifier, &str) -> Result<T, SignedDataVerifierError>,
        signed: &str,
    ) -> Result<T, Failure> {
        decode(&self.production, signed)
            .or_else(|_| decode(&self.sandbox, signed))
            .map_err(Failure::rejected)
    }
}
