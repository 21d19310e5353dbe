//! `serve`: opens the ports, runs the jobs, and on a signal finishes what it has accepted.

use std::{net::SocketAddr, sync::LazyLock, time::Duration};

use anyhow::Context;
use axum::{Router, serve::ListenerExt};
use tokio::{
    net::{TcpListener, TcpSocket},
    signal::unix::{SignalKind, signal},
};

use crate::{
    base::{
        db::{DiskStore, Store},
        error::Result,
        http::observe::observed,
    },
    features::{self, App, Settings, operations::METRICS},
};

/// Inside the ten seconds that Docker gives before it kills.
const SHUTDOWN_PATIENCE: Duration = Duration::from_secs(8);

pub async fn run(settings: Settings) -> Result<()> {
    let (mut terminate, mut interrupt) =
        (signal(SignalKind::terminate())?, signal(SignalKind::interrupt())?);
    let signalled = async move {
        tokio::select! {
            _ = terminate.recv() => {}
            _ = interrupt.recv() => {}
        }
    };
    // A panic's own message can quote the text that was being handled.
    std::panic::set_hook(Box::new(|panic| {
        tracing::error!(at = panic.location().map(ToString::to_string), "panicked");
    }));
    let _claim = DiskStore::claim_folder(&settings.base.folders.data_dir)?;
    let store = DiskStore::in_folder(&settings.base.folders.data_dir);
    serve(settings, store, signalled).await
}

/// The whole server, on any store, until `stop` completes.
pub async fn serve(settings: Settings, store: impl Store, stop: impl Future) -> Result<()> {
    LazyLock::force(&METRICS);
    let app = App::open(settings, store).await?;
    let registry = features::registry();
    for start_up in registry.start_ups {
        start_up(app).await?;
    }
    for (name, site) in registry.sites {
        let (address, router) = site(app);
        listen(app, name, address, router).await?;
    }
    let api = registry.router.with_state(app);
    listen(app, "API", app.settings.address(), api).await?;
    for worker in registry.workers {
        app.spawn(worker(app));
    }

    stop.await;
    tracing::info!("stopping");
    app.stopping.cancel();
    if tokio::time::timeout(SHUTDOWN_PATIENCE, app.spawned_work_done()).await.is_err() {
        tracing::warn!("some work did not finish; jobs run again on the next start");
    }
    app.close().await
}

async fn listen(app: App, name: &str, address: SocketAddr, router: Router) -> Result<()> {
    let listener =
        bind(address).with_context(|| format!("the {name} cannot listen on {address}"))?;
    let listener = listener.tap_io(|socket| drop(socket.set_nodelay(true)));
    let service = observed(router, app).into_make_service_with_connect_info::<SocketAddr>();
    let stopping = app.stopping.clone().cancelled_owned();
    app.spawn(axum::serve(listener, service).with_graceful_shutdown(stopping).into_future());
    tracing::info!(name, %address, "listening");
    Ok(())
}

/// With a long queue, because after a restart every tablet connects at once.
fn bind(address: SocketAddr) -> std::io::Result<TcpListener> {
    let socket = if address.is_ipv4() { TcpSocket::new_v4() } else { TcpSocket::new_v6() }?;
    socket.set_reuseaddr(true)?;
    socket.bind(address)?;
    socket.listen(4096)
}
