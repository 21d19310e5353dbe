//! Durable jobs. A job is a row, written in the transaction that causes it and deleted once it has
//! succeeded, so it must be safe to run twice.

use std::{collections::HashSet, panic::AssertUnwindSafe, time::Duration};

use anyhow::{Context, anyhow};
use futures_util::{FutureExt, StreamExt, stream::FuturesUnordered};
use serde::{Serialize, de::DeserializeOwned};
use tokio::time::{sleep, timeout};

use super::{
    Base, State,
    db::Tx,
    error::Result,
    time::{MINUTE, SECOND, Time},
};

/// Each kind has its own lanes, so a hanging mail server delays only mail.
const LANES: usize = 8;
const LONGEST_RUN: Duration = Duration::from_mins(2);
const LONGEST_WAIT: Duration = Duration::from_mins(5);

pub trait Job: Serialize + DeserializeOwned + Send + 'static {
    const KIND: &'static str;
    /// About three days of retries.
    const TRIES: u32 = 870;
}

impl Tx<'_> {
    pub fn enqueue<J: Job>(&self, job: &J) -> Result<()> {
        self.enqueue_at(job, self.now())
    }

    pub fn enqueue_at<J: Job>(&self, job: &J, at: Time) -> Result<()> {
        let row = (J::KIND, serde_json::to_string(job)?, at);
        self.run("INSERT INTO jobs (kind, payload, run_at) VALUES (?, ?, ?)", row).map(drop)
    }
}

struct Due {
    id: i64,
    payload: String,
    tries: u32,
}

/// Runs the jobs of one kind until the server stops, then finishes those that have begun.
pub(super) async fn work_through<S: State, J: Job, F: Future<Output = Result<()>>>(
    state: S,
    run: impl Fn(S, J) -> F,
) {
    let base = state.as_ref();
    let mut new_jobs = base.db.signals.new_jobs();
    let mut running = FuturesUnordered::new();
    let mut taken = HashSet::new();
    while !base.stopping.is_cancelled() {
        let due = due_jobs(base, J::KIND).unwrap_or_else(|error| {
            tracing::error!(kind = J::KIND, %error, "jobs could not be read");
            Vec::new()
        });
        for job in due {
            if taken.len() < LANES && taken.insert(job.id) {
                let work = serde_json::from_str(&job.payload).map(|payload| run(state, payload));
                running.push(attempt::<J>(base, job, async { work?.await }));
            }
        }
        tokio::select! {
            Some(id) = running.next() => drop(taken.remove(&id)),
            _ = new_jobs.changed() => {}
            () = sleep(SECOND) => {}
            () = base.stopping.cancelled() => {}
        }
    }
    running.count().await;
}

fn due_jobs(base: &Base, kind: &str) -> Result<Vec<Due>> {
    base.read(|db| {
        db.all(
            "SELECT id, payload, tries FROM jobs WHERE kind = ? AND run_at <= ? ORDER BY run_at LIMIT ?",
            (kind, Time::now(), LANES as u32),
            |row| Ok(Due { id: row.get(0)?, payload: row.get(1)?, tries: row.get(2)? }),
        )
    })
}

async fn attempt<J: Job>(base: &Base, job: Due, work: impl Future<Output = Result<()>>) -> i64 {
    let (id, tries) = (job.id, job.tries + 1);
    let limited = async { timeout(LONGEST_RUN, work).await.context("it took too long")? };
    let retry = !succeeds(J::KIND, limited).await && tries < J::TRIES;
    let wait = (SECOND * 2u32.saturating_pow(job.tries)).min(LONGEST_WAIT);
    let recorded = base.write(move |tx| match retry {
        true => tx.run(
            "UPDATE jobs SET tries = ?, run_at = ? WHERE id = ?",
            (tries, tx.now() + wait, id),
        ),
        false => tx.run("DELETE FROM jobs WHERE id = ?", [id]),
    });
    if let Err(error) = recorded.await {
        tracing::error!(kind = J::KIND, %error, "a job's outcome could not be recorded");
        // The row is still due. Keeping its lane stops a full disk from sending one mail in a loop.
        base.stopping.run_until_cancelled(sleep(MINUTE)).await;
    }
    id
}

/// Runs `run` once every `period`, counted across restarts, and soon again if it fails.
pub(super) async fn repeat<S: State, F: Future<Output = Result<()>>>(
    state: S,
    name: &'static str,
    period: Duration,
    run: impl Fn(S) -> F,
) {
    let base = state.as_ref();
    let last =
        base.read(|db| db.value::<Time>("SELECT last_at FROM schedules WHERE name = ?", [name]));
    let mut wait =
        last.map_or(Duration::ZERO, |last| (last + period).since(Time::now()).min(period));
    while base.stopping.run_until_cancelled(sleep(wait)).await.is_some() {
        let work = run(state);
        let run_and_note = async {
            work.await?;
            let note = "INSERT OR REPLACE INTO schedules (name, last_at) VALUES (?, ?)";
            base.write(move |tx| tx.run(note, (name, tx.now())).map(drop)).await
        };
        wait = if succeeds(name, run_and_note).await { period } else { period.min(LONGEST_WAIT) };
    }
}

async fn succeeds(kind: &'static str, work: impl Future<Output = Result<()>>) -> bool {
    let outcome = AssertUnwindSafe(work).catch_unwind().await;
    let outcome = outcome.unwrap_or_else(|_| Err(anyhow!("it panicked").into()));
    if let Err(error) = &outcome {
        tracing::error!(kind, %error, "a job failed");
    }
    let label = if outcome.is_ok() { "done" } else { "failed" };
    metrics::counter!("jobs_total", "kind" => kind, "outcome" => label).increment(1);
    outcome.is_ok()
}
