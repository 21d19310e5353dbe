//! The two ways in which a call to an outside service can go wrong.

use crate::base::error::{Error, Refusal};

#[derive(Debug, thiserror::Error)]
pub enum Failure {
    /// What was presented is forged, unknown or not ours. Trying again cannot help.
    #[error("rejected: {0}")]
    Rejected(String),
    /// The service gave no usable answer. It may later.
    #[error("unavailable: {0:#}")]
    Unavailable(#[from] anyhow::Error),
}

impl Failure {
    pub fn rejected(reason: impl ToString) -> Self {
        Self::Rejected(reason.to_string())
    }

    /// The refusal that a waiting caller gets. The reason goes to the log only.
    pub fn refuse(self, rejected: Refusal, unavailable: Refusal) -> Error {
        let refusal = if matches!(self, Self::Rejected(_)) { rejected } else { unavailable };
        tracing::warn!(code = refusal.code, failure = %self, "an outside check did not pass");
        refusal.into()
    }
}

impl From<reqwest::Error> for Failure {
    fn from(error: reqwest::Error) -> Self {
        // An address can hold a purchase token, which must not reach the log.
        Self::Unavailable(error.without_url().into())
    }
}

/// For a job, which is run again if it fails: a rejection is logged, and gives nothing.
pub fn unless_rejected<T>(outcome: Result<T, Failure>) -> anyhow::Result<Option<T>> {
    match outcome {
        Ok(value) => Ok(Some(value)),
        Err(Failure::Unavailable(cause)) => Err(cause),
        Err(Failure::Rejected(reason)) => {
            tracing::warn!(reason, "an outside service rejected a job");
            Ok(None)
        }
    }
}

/// For a probe: even a rejection shows that the service is there.
pub fn answered<T>(outcome: Result<T, Failure>) -> anyhow::Result<()> {
    match outcome {
        Err(Failure::Unavailable(cause)) => Err(cause),
        _ => Ok(()),
    }
}
