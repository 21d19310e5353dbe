//! What every request passes through: the limit for its address, security headers, a request id,
//! metrics and the log. The log names a route's pattern, never its path, query or body.

use std::{panic::AssertUnwindSafe, time::Instant};

use anyhow::anyhow;
use axum::{
    Router,
    extract::{MatchedPath, Request},
    http::{HeaderMap, HeaderName, HeaderValue, StatusCode, header},
    middleware::{self, Next},
    response::{IntoResponse, Response},
};
use futures_util::FutureExt;

use super::ClientAddress;
use crate::base::{
    Base, State,
    error::{Cause, Error, Refusal, Result},
    limits::Limit,
    time::MINUTE,
};

/// A school of 500 tablets behind one address, each making a request a second.
const ADDRESS_REQUESTS: Limit = Limit::new("address_requests", 30_000, MINUTE);
const WRONG_METHOD: Refusal = Refusal::new(
    StatusCode::METHOD_NOT_ALLOWED,
    "method_not_allowed",
    "This route has no such method.",
);

/// The strictest values. A page that needs more sets its own.
static SECURITY_HEADERS: [(HeaderName, HeaderValue); 4] = [
    (header::CACHE_CONTROL, HeaderValue::from_static("no-store")),
    (
        header::CONTENT_SECURITY_POLICY,
        HeaderValue::from_static("default-src 'none'; frame-ancestors 'none'"),
    ),
    (header::REFERRER_POLICY, HeaderValue::from_static("same-origin")),
    (header::X_CONTENT_TYPE_OPTIONS, HeaderValue::from_static("nosniff")),
];
static REQUEST_ID: HeaderName = HeaderName::from_static("x-request-id");

pub fn observed<S: State>(router: Router, state: S) -> Router {
    router.method_not_allowed_fallback(async || Error::from(WRONG_METHOD)).layer(
        middleware::from_fn(move |request, next| async move {
            observe(state.as_ref(), request, next).await
        }),
    )
}

async fn observe(base: &Base, request: Request, next: Next) -> Response {
    let started = Instant::now();
    let method = request.method().clone();
    let pattern = request.extensions().get::<MatchedPath>().cloned();
    let mut response = answer(base, request, next).await.into_response();

    let request_id = rand::random::<u64>();
    response.headers_mut().insert(&REQUEST_ID, request_id.into());
    secure(base, response.headers_mut());

    let route = format!("{method} {}", pattern.as_ref().map_or("other", MatchedPath::as_str));
    let (status, seconds) = (response.status(), started.elapsed().as_secs_f64());
    macro_rules! log {
        ($level:ident $(, $($extra:tt)*)?) => {
            tracing::$level!(%request_id, route, status = status.as_u16(), seconds, $($($extra)*,)? "request")
        };
    }
    match response.extensions().get::<Cause>() {
        Some(Cause(cause)) => log!(error, error = format!("{cause:#}")),
        None if status.as_u16() >= 400 && status != StatusCode::TOO_MANY_REQUESTS => log!(info),
        None => log!(debug),
    }
    // A client can make up any method, and each would become a series.
    let known = pattern.is_some() && !matches!(status.as_u16(), 405 | 429);
    let route = if known { route } else { "other".into() };
    let class = ["1xx", "2xx", "3xx", "4xx", "5xx"][usize::from(status.as_u16() / 100 - 1).min(4)];
    metrics::histogram!("http_request_seconds", "route" => route, "status" => class)
        .record(seconds);
    response
}

async fn answer(base: &Base, request: Request, next: Next) -> Result<Response> {
    base.limit(
        &ADDRESS_REQUESTS,
        ClientAddress::of(base, request.headers(), request.extensions()),
    )?;
    let answered = AssertUnwindSafe(next.run(request)).catch_unwind().await;
    answered.map_err(|_| anyhow!("the handler panicked").into())
}

fn secure(base: &Base, headers: &mut HeaderMap) {
    for (name, value) in &SECURITY_HEADERS {
        headers.entry(name).or_insert_with(|| value.clone());
    }
    if base.settings.public_url.starts_with("https:") {
        headers.insert(
            header::STRICT_TRANSPORT_SECURITY,
            HeaderValue::from_static("max-age=31536000"),
        );
    }
}
