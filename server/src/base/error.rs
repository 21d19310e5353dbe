//! Why a request failed: a refusal, which is a value with a code, or a fault, which is logged.

use std::{fmt, sync::Arc, time::Duration};

use axum::{
    Extension,
    http::{StatusCode, header},
    response::{IntoResponse, Response},
};
use rusqlite::{ErrorCode, ffi::SQLITE_CONSTRAINT_FOREIGNKEY};
use serde::Serialize;
use utoipa::ToSchema;

pub type Result<T, E = Error> = std::result::Result<T, E>;

/// Also the answer for whatever exists but is not the caller's to see.
pub const NOT_FOUND: Refusal =
    Refusal::new(StatusCode::NOT_FOUND, "not_found", "There is nothing here.");
pub const INVALID_FIELD: Refusal = Refusal::invalid("invalid_field", "A field is not valid.");
const INTERNAL: Refusal =
    Refusal::new(StatusCode::INTERNAL_SERVER_ERROR, "internal", "The server failed. Try again.");
const STORAGE_FULL: Refusal = Refusal::new(
    StatusCode::INSUFFICIENT_STORAGE,
    "storage_full",
    "The server's disk is full. Nothing was saved; try again later.",
);

/// An expected "no". Features declare theirs as constants; the app words them by `code`.
#[derive(Clone, Copy, Debug, PartialEq)]
pub struct Refusal {
    pub status: StatusCode,
    pub code: &'static str,
    pub detail: &'static str,
    field: Option<&'static str>,
    retry_after: Option<Duration>,
}

macro_rules! refusals {
    ($($name:ident: $status:ident),*) => {$(
        pub const fn $name(code: &'static str, detail: &'static str) -> Self {
            Self::new(StatusCode::$status, code, detail)
        }
    )*};
}

impl Refusal {
    pub const fn new(status: StatusCode, code: &'static str, detail: &'static str) -> Self {
        Self { status, code, detail, field: None, retry_after: None }
    }

    refusals! {
        malformed: BAD_REQUEST,
        unauthorized: UNAUTHORIZED,
        forbidden: FORBIDDEN,
        conflict: CONFLICT,
        gone: GONE,
        invalid: UNPROCESSABLE_ENTITY,
        too_many: TOO_MANY_REQUESTS,
        unavailable: SERVICE_UNAVAILABLE
    }

    pub const fn field(self, field: &'static str) -> Self {
        Self { field: Some(field), ..self }
    }

    pub const fn retry_after(self, wait: Duration) -> Self {
        Self { retry_after: Some(wait), ..self }
    }
}

/// The body of every refusal (RFC 9457).
#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Problem {
    pub status: u16,
    pub code: &'static str,
    /// For developers. The app shows its own sentence for the code.
    pub detail: String,
    /// The request's field that is at fault, such as `nickname` or `look.extras[0]`.
    pub field: Option<String>,
    pub retry_after_seconds: Option<u32>,
}

impl From<Refusal> for Problem {
    fn from(refusal: Refusal) -> Self {
        Self {
            status: refusal.status.as_u16(),
            code: refusal.code,
            detail: refusal.detail.into(),
            field: refusal.field.map(String::from),
            retry_after_seconds: refusal.retry_after.map(|wait| wait.as_secs_f64().ceil() as u32),
        }
    }
}

impl IntoResponse for Problem {
    fn into_response(self) -> Response {
        let status = StatusCode::from_u16(self.status).unwrap_or(INTERNAL.status);
        let retry_after = self.retry_after_seconds.map(|seconds| [(header::RETRY_AFTER, seconds)]);
        let content_type = [(header::CONTENT_TYPE, "application/problem+json")];
        (status, content_type, retry_after, axum::Json(self)).into_response()
    }
}

#[derive(Debug)]
pub enum Error {
    Refused(Box<Problem>),
    Fault(anyhow::Error),
}

/// Rides on a 5xx response to the one place that logs it.
#[derive(Clone)]
pub struct Cause(pub Arc<anyhow::Error>);

impl Error {
    pub fn invalid_field(field: String, detail: impl ToString) -> Self {
        let detail = detail.to_string();
        Self::Refused(Box::new(Problem { field: Some(field), detail, ..INVALID_FIELD.into() }))
    }

    pub fn is(&self, refusal: Refusal) -> bool {
        matches!(self, Self::Refused(problem) if problem.code == refusal.code)
    }
}

/// For a caller to whom "not found" is an answer.
pub fn if_found<T>(outcome: Result<T>) -> Result<Option<T>> {
    match outcome {
        Err(error) if error.is(NOT_FOUND) => Ok(None),
        found => found.map(Some),
    }
}

impl From<Refusal> for Error {
    fn from(refusal: Refusal) -> Self {
        Self::Refused(Box::new(refusal.into()))
    }
}

impl<E: Into<anyhow::Error>> From<E> for Error {
    fn from(error: E) -> Self {
        let error = error.into();
        // A broken foreign key means that what the request names was deleted while it waited.
        match sqlite_error(&error).map(|cause| cause.extended_code) {
            Some(SQLITE_CONSTRAINT_FOREIGNKEY) => NOT_FOUND.into(),
            _ => Self::Fault(error),
        }
    }
}

impl fmt::Display for Error {
    fn fmt(&self, f: &mut fmt::Formatter) -> fmt::Result {
        match self {
            Self::Refused(problem) => f.write_str(&problem.detail),
            Self::Fault(cause) => write!(f, "{cause:#}"),
        }
    }
}

impl IntoResponse for Error {
    fn into_response(self) -> Response {
        match self {
            Self::Refused(problem) => problem.into_response(),
            Self::Fault(cause) => {
                let problem =
                    Problem::from(if is_disk_full(&cause) { STORAGE_FULL } else { INTERNAL });
                (Extension(Cause(Arc::new(cause))), problem).into_response()
            }
        }
    }
}

fn sqlite_error(error: &anyhow::Error) -> Option<&rusqlite::ffi::Error> {
    error.chain().find_map(|cause| cause.downcast_ref())
}

fn is_disk_full(error: &anyhow::Error) -> bool {
    let io_error = error.chain().find_map(|cause| cause.downcast_ref::<std::io::Error>());
    sqlite_error(error).is_some_and(|cause| cause.code == ErrorCode::DiskFull)
        || io_error.is_some_and(|cause| cause.kind() == std::io::ErrorKind::StorageFull)
}
