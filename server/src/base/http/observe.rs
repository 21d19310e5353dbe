//! What every request passes through: the limit for its address, security headers, a request id,
//! metrics and the log. The log names a route's pattern, never its path, query or body.

use std::{
    convert::Infallible,
    panic::AssertUnwindSafe,
    sync::OnceLock,
    task::{Context, Poll},
    time::Instant,
};

use anyhow::anyhow;
use axum::{
    Router,
    extract::{MatchedPath, Request},
    http::{HeaderMap, HeaderName, HeaderValue, Method, StatusCode, header},
    response::{IntoResponse, Response},
    routing::Route,
};
use futures_util::{FutureExt, future::BoxFuture};
use metrics::Histogram;
use tower::{Service, layer::layer_fn};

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
    // Routes last as long as the process.
    let observer = move |route| Observer { state, route, successes: Box::leak(Box::default()) };
    router.method_not_allowed_fallback(async || Error::from(WRONG_METHOD)).layer(layer_fn(observer))
}

/// Stands before one method of one route. Axum's `from_fn` would box and clone it twice more.
#[derive(Clone)]
struct Observer<S> {
    state: S,
    route: Route,
    /// The usual series, so that it is not looked up by name for each request.
    successes: &'static OnceLock<Histogram>,
}

impl<S: State> Service<Request> for Observer<S> {
    type Response = Response;
    type Error = Infallible;
    type Future = BoxFuture<'static, Result<Response, Infallible>>;

    fn poll_ready(&mut self, _: &mut Context) -> Poll<Result<(), Infallible>> {
        Poll::Ready(Ok(()))
    }

    fn call(&mut self, request: Request) -> Self::Future {
        let Self { state, successes, .. } = *self;
        let visit = Visit::of(&request);
        let address = ClientAddress::of(state.as_ref(), request.headers(), request.extensions());
        let admitted = state.as_ref().limit(&ADDRESS_REQUESTS, address);
        let answer = admitted.map(|()| AssertUnwindSafe(self.route.call(request)).catch_unwind());
        Box::pin(async move {
            let panicked = |_| Error::from(anyhow!("the handler panicked"));
            let mut response = match answer {
                Ok(answer) => answer.await.map_err(panicked).into_response(),
                Err(refusal) => refusal.into_response(),
            };
            secure(state.as_ref(), response.headers_mut());
            visit.record(&mut response, successes);
            // Under load, the waiting reads then run back to back and their replies leave together,
            // so that SQLite and the kernel evict each other from the CPU's caches less often.
            if visit.method == Method::GET {
                tokio::task::yield_now().await;
            }
            Ok(response)
        })
    }
}

struct Visit {
    started: Instant,
    method: Method,
    pattern: Option<MatchedPath>,
}

impl Visit {
    fn of(request: &Request) -> Self {
        let (method, pattern) = (request.method().clone(), request.extensions().get().cloned());
        Self { started: Instant::now(), method, pattern }
    }

    fn route(&self) -> String {
        format!("{} {}", self.method, self.pattern.as_ref().map_or("other", MatchedPath::as_str))
    }

    fn record(&self, response: &mut Response, successes: &OnceLock<Histogram>) {
        let request_id = rand::random::<u64>();
        response.headers_mut().insert(&REQUEST_ID, request_id.into());
        let (status, seconds) = (response.status(), self.started.elapsed().as_secs_f64());
        macro_rules! log {
            ($level:ident $(, $($extra:tt)*)?) => {
                tracing::$level!(%request_id, route = self.route(), status = status.as_u16(), seconds, $($($extra)*,)? "request")
            };
        }
        match response.extensions().get::<Cause>() {
            Some(Cause(cause)) => log!(error, error = format!("{cause:#}")),
            None if status.as_u16() >= 400 && status != StatusCode::TOO_MANY_REQUESTS => log!(info),
            None => log!(debug),
        }
        // HEAD is answered by the route for GET.
        if status.is_success() && self.method != Method::HEAD {
            successes.get_or_init(|| self.series(status)).record(seconds);
        } else {
            self.series(status).record(seconds);
        }
    }

    fn series(&self, status: StatusCode) -> Histogram {
        // A client can make up any method, and each would become a series.
        let is_usual =
            matches!(self.method.as_str(), "GET" | "HEAD" | "POST" | "PUT" | "PATCH" | "DELETE");
        let known = is_usual && self.pattern.is_some() && !matches!(status.as_u16(), 405 | 429);
        let route = if known { self.route() } else { "other".into() };
        let class = format!("{}xx", status.as_u16() / 100);
        metrics::histogram!("http_request_seconds", "route" => route, "status" => class)
    }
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
