//! What an operator watches: health, metrics and the API's description.

use std::{
    net::{IpAddr, SocketAddr},
    sync::LazyLock,
};

use axum::{Router, http::header::CONTENT_TYPE, routing::get};
use metrics_exporter_prometheus::{Matcher, PrometheusBuilder, PrometheusHandle};

use super::prelude::*;

#[derive(clap::Args)]
#[group(skip)]
pub struct Settings {
    /// Serves Prometheus metrics at /metrics on this private port.
    #[arg(long, env, default_value_t = 8083)]
    metrics_port: u16,
    /// The address of the metrics port. Keep it off the internet.
    #[arg(long, env, default_value = "127.0.0.1")]
    metrics_host: IpAddr,
}

/// Must be forced before anything is measured.
pub static METRICS: LazyLock<PrometheusHandle> = LazyLock::new(|| {
    let seconds = [0.001, 0.005, 0.025, 0.1, 0.5, 2.0, 8.0, 30.0, 60.0];
    PrometheusBuilder::new()
        .set_buckets_for_metric(Matcher::Suffix("seconds".into()), &seconds)
        .and_then(PrometheusBuilder::install_recorder)
        .expect("this is the only recorder")
});

pub fn register(r: &mut Registry) {
    r.get("/health", health, "Check that the server and its database answer");
    r.get("/openapi.json", description, "Describe every route").produces(200, "application/json");
    r.site("metrics", metrics_site);
    r.on_start(async |app: App| {
        app.spawn(free_memory(app));
        Ok(())
    });
}

#[derive(Serialize, ToSchema)]
struct Health {
    version: &'static str,
}

async fn health(app: App) -> Result<Json<Health>> {
    app.read(|db| db.exists("SELECT 1 FROM server WHERE id = 1", []))?;
    Ok(Json(Health { version: env!("CARGO_PKG_VERSION") }))
}

async fn description() -> Response {
    static JSON: LazyLock<String> =
        LazyLock::new(|| super::registry().document.to_json().to_string());
    ([(CONTENT_TYPE, "application/json")], JSON.as_str()).into_response()
}

fn metrics_site(app: App) -> (SocketAddr, Router) {
    let address = (app.operations.metrics_host, app.operations.metrics_port);
    (address.into(), Router::new().route("/metrics", get(render_metrics)).with_state(app))
}

async fn render_metrics(app: App) -> Result<String> {
    let (due, retrying): (u32, u32) = app.read(|db| {
        db.one(
            "SELECT (SELECT count(*) FROM jobs WHERE run_at <= ?), (SELECT count(*) FROM jobs WHERE tries > 0)",
            [Time::now()],
            |row| row.try_into(),
        )
    })?;
    metrics::gauge!("jobs_due").set(due);
    metrics::gauge!("jobs_retrying").set(retrying);
    Ok(METRICS.render())
}

/// Samples and rate-limit buckets pile up until they are swept, whether or not anyone scrapes.
async fn free_memory(app: App) {
    while app.stopping.run_until_cancelled(tokio::time::sleep(10 * SECOND)).await.is_some() {
        METRICS.run_upkeep();
        app.forget_idle_limits();
    }
}
