//! Reads a request's path, query and body, and refuses bad ones with a code and the field's name.

use std::{borrow::Cow, fmt::Display, sync::LazyLock, time::Duration};

use axum::{
    body::Body,
    extract::{FromRequest, FromRequestParts, Request},
    http::{StatusCode, request::Parts},
};
use futures_util::TryStreamExt;
use regex::bytes::{Captures, Regex};
use serde::de::{DeserializeOwned, IntoDeserializer};
use serde_json::{Map, Value};
use tokio::time::timeout;

use crate::base::error::{Error, NOT_FOUND, Refusal, Result};

const BODY_PATIENCE: Duration = Duration::from_mins(1);
const CUT_OFF_BYTES: usize = 64 * 1024 * 1024;
const MALFORMED: Refusal =
    Refusal::malformed("malformed_body", "The body is not well-formed JSON.");
const TOO_LARGE: Refusal =
    Refusal::new(StatusCode::PAYLOAD_TOO_LARGE, "body_too_large", "The body is too large.");
const TOO_SLOW: Refusal =
    Refusal::new(StatusCode::REQUEST_TIMEOUT, "body_too_slow", "The body took too long to arrive.");

/// A path with a malformed id names nothing, so it is not found.
pub struct Path<T>(pub T);

impl<S: Send + Sync, T: DeserializeOwned + Send> FromRequestParts<S> for Path<T> {
    type Rejection = Error;
    async fn from_request_parts(parts: &mut Parts, state: &S) -> Result<Self> {
        let path = axum::extract::Path::from_request_parts(parts, state).await;
        Ok(Self(path.or(Err(NOT_FOUND))?.0))
    }
}

/// Parameters are text. An empty one, as in `?genre=&cursor=`, counts as absent.
pub struct Query<T>(pub T);

impl<S: Sync, T: DeserializeOwned> FromRequestParts<S> for Query<T> {
    type Rejection = Error;
    async fn from_request_parts(parts: &mut Parts, _: &S) -> Result<Self> {
        let given: Map<_, _> =
            url::form_urlencoded::parse(parts.uri.query().unwrap_or("").as_bytes())
                .filter(|(_, value)| !value.is_empty())
                .map(|(name, value)| (name.into_owned(), Value::from(value)))
                .collect();
        serde_path_to_error::deserialize(given.into_deserializer()).map(Self).map_err(invalid_field)
    }
}

/// A JSON body of at most `MAX_BYTES`, or a JSON reply.
pub struct Json<T, const MAX_BYTES: usize = { 64 * 1024 }>(pub T);

impl<S: Sync, T: DeserializeOwned, const MAX_BYTES: usize> FromRequest<S> for Json<T, MAX_BYTES> {
    type Rejection = Error;
    async fn from_request(request: Request, _: &S) -> Result<Self> {
        let body = timeout(BODY_PATIENCE, read_body(request.into_body(), MAX_BYTES))
            .await
            .or(Err(TOO_SLOW))??;
        serde_json::from_slice(&body).or_else(|_| parse_with_care(&body)).map(Self)
    }
}

/// An oversized body is read on and dropped: a client that is cut off while it is still sending
/// sees a broken connection, not the refusal.
async fn read_body(body: Body, max_bytes: usize) -> Result<Vec<u8>> {
    let (mut chunks, mut kept, mut length) = (body.into_data_stream(), Vec::new(), 0);
    while length <= CUT_OFF_BYTES
        && let Some(chunk) = chunks.try_next().await.or(Err(MALFORMED))?
    {
        length += chunk.len();
        if length <= max_bytes {
            kept.extend_from_slice(&chunk);
        }
    }
    Ok((length <= max_bytes).then_some(kept).ok_or(TOO_LARGE)?)
}

/// The slower second reading of a body, which finds the field at fault.
fn parse_with_care<T: DeserializeOwned>(body: &[u8]) -> Result<T> {
    let json: Value = serde_json::from_slice(&without_lone_surrogates(body)).or(Err(MALFORMED))?;
    serde_path_to_error::deserialize(json).map_err(invalid_field)
}

/// JavaScript can send half an emoji, which no Rust string can hold. Refusing it would leave the
/// rest of a child's page stuck in the tablet's queue, so the half becomes U+FFFD.
fn without_lone_surrogates(json: &[u8]) -> Cow<'_, [u8]> {
    static ESCAPE: LazyLock<Regex> = LazyLock::new(|| {
        Regex::new(r"(?i-u)(\\ud[89ab]\w\w\\ud[c-f]\w\w|\\\\)|\\ud[89a-f]\w\w")
            .expect("a valid pattern")
    });
    ESCAPE.replace_all(json, |escape: &Captures| {
        escape.get(1).map_or(&br"\ufffd"[..], |whole| whole.as_bytes()).to_vec()
    })
}

fn invalid_field(error: serde_path_to_error::Error<impl Display>) -> Error {
    let detail = error.inner().to_string();
    // Serde blames the enclosing object for a missing field, and names the field only in words.
    let missing = detail.strip_prefix("missing field `").unwrap_or("").trim_end_matches('`');
    let field = format!("{}.{missing}", error.path()).trim_matches('.').to_owned();
    Error::invalid_field(field, detail)
}

#[cfg(test)]
mod tests {
    use proptest::{prelude::*, test_runner::RngSeed};

    proptest! {
        #![proptest_config(ProptestConfig { rng_seed: RngSeed::Fixed(1), ..Default::default() })]

        #[test]
        fn any_javascript_string_is_read_with_only_its_half_emoji_replaced(
            units in prop::collection::vec(
                prop::sample::select(vec![0xD83D, 0xDE00, 0x5C, 0x75, 0x64, 0x38, 0x33, 0xE9]),
                0..16,
            )
        ) {
            let escaped: String = units.iter().map(|&unit| match unit {
                0x5C => r"\\".to_owned(),
                ..0x80 => char::from(unit as u8).to_string(),
                _ => format!("\\u{unit:04x}"),
            }).collect();
            let read: String = super::parse_with_care(format!("\"{escaped}\"").as_bytes()).unwrap();
            prop_assert_eq!(read, String::from_utf16_lossy(&units));
        }
    }
}
