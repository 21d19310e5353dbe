//! `/ws`: tells each of an account's tablets what has changed, so that it can fetch it.

use std::time::Duration;

use axum::extract::ws::{
    CloseFrame, Message, WebSocket, WebSocketUpgrade, rejection::WebSocketUpgradeRejection,
};
use tokio::time::{Instant, interval_at, timeout};

use super::prelude::*;
use crate::base::{authority::BAD_TOKEN, http::openapi::Describe, rooms::LiveEvent};

/// A client sends only its token and pings. The library's own buffers would be 128 KiB each.
const MAX_MESSAGE_BYTES: usize = 1024;
const PATIENCE: Duration = Duration::from_secs(10);
const HEARTBEAT: Duration = Duration::from_secs(30);
const NEW_SOCKETS: Limit = Limit::new("new_sockets", 3000, MINUTE);
const MESSAGES: Limit = Limit::new("socket_messages", 60, MINUTE);

const NOT_A_SOCKET: Refusal = Refusal::malformed("websocket_required", "Open this as a WebSocket.");
const RECONNECT: Refusal =
    Refusal::unavailable("reconnect", "Connect again, and fetch what changed.");

impl Describe for WebSocketUpgrade {}

pub fn register(r: &mut Registry) {
    r.get("/ws", connect, "Open a WebSocket of live events. Its first message is {token}")
        .answers(101);
    r.schema::<LiveEvent>();
}

async fn connect(
    app: App,
    client: ClientAddress,
    upgrade: Result<WebSocketUpgrade, WebSocketUpgradeRejection>,
) -> Result<Response> {
    app.limit(&NEW_SOCKETS, client)?;
    let upgrade = (upgrade.or(Err(NOT_A_SOCKET))?)
        .read_buffer_size(MAX_MESSAGE_BYTES)
        .write_buffer_size(0)
        .max_message_size(MAX_MESSAGE_BYTES)
        .max_frame_size(MAX_MESSAGE_BYTES);
    Ok(upgrade.on_upgrade(async move |mut socket| {
        // Anything but a refusal is a broken connection, which nobody can be told about.
        if let Err(Error::Refused(problem)) = converse(app, &mut socket).await {
            let why = CloseFrame { code: 4000 + problem.status, reason: problem.code.into() };
            send(&mut socket, Message::Close(Some(why))).await.ok();
        }
    }))
}

/// The token comes in a message because a URL would put it in proxies' logs.
async fn identify(app: App, socket: &mut WebSocket) -> Result<Device> {
    #[derive(Deserialize)]
    struct Hello {
        token: String,
    }
    let first = timeout(PATIENCE, socket.recv()).await.ok().flatten().and_then(Result::ok);
    let hello: Option<Hello> =
        first.and_then(|first| serde_json::from_slice(&first.into_data()).ok());
    Device::from_token(&app, &hello.ok_or(BAD_TOKEN)?.token)
}

async fn converse(app: App, socket: &mut WebSocket) -> Result<()> {
    let device = identify(app, socket).await?;
    let mut seat = app.join_room(device.account())?;
    send(socket, Message::text(r#"{"type":"ready"}"#)).await?;

    let this_socket = Uuid::new_v4();
    let mut heard = Instant::now();
    let mut heartbeat = interval_at(heard + HEARTBEAT, HEARTBEAT);
    loop {
        let message = tokio::select! {
            event = seat.next() => Message::text(serde_json::to_string(&event.ok_or(RECONNECT)?)?),
            _ = heartbeat.tick() => Message::Ping(Default::default()),
            () = app.stopping.cancelled() => return Err(RECONNECT.into()),
            received = socket.recv() => {
                let Some(received) = received.transpose()? else { return Ok(()) };
                app.limit(&MESSAGES, this_socket)?;
                heard = Instant::now();
                // A page in a browser cannot see the protocol's pings, so it sends its own as text.
                let Message::Text(_) = received else { continue };
                Message::text(r#"{"type":"pong"}"#)
            }
        };
        if heard.elapsed() > 2 * HEARTBEAT + PATIENCE {
            return Err(RECONNECT.into());
        }
        device.check_again(&app)?;
        send(socket, message).await?;
    }
}

async fn send(socket: &mut WebSocket, message: Message) -> Result<()> {
    Ok(timeout(PATIENCE, socket.send(message)).await??)
}
