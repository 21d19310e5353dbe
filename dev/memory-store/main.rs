//! The server's own routes and SQL on a database that lives in memory and ends with the process.
//! From `server/`, with the usual settings: `cargo run --release --example memory-store`.

use clap::Parser;
use rusqlite::Connection;
use storytelling_server::{
    base::{db::Store, error::Result},
    commands::serve::serve,
    features::Settings,
};
use uuid::Uuid;

struct MemoryStore {
    uri: String,
    /// SQLite frees the database when its last connection closes.
    _keep_alive: std::sync::Mutex<Connection>,
}

impl MemoryStore {
    fn new() -> Result<Self> {
        // Connections share a memdb by name. Shared-cache mode would fail with table locks.
        let uri = format!("file:/{}?vfs=memdb", Uuid::new_v4());
        Ok(Self {
            _keep_alive: Connection::open(&uri)?.into(),
            uri,
        })
    }
}

impl Store for MemoryStore {
    fn connect(&self) -> rusqlite::Result<Connection> {
        Connection::open(&self.uri)
    }
}

#[derive(Parser)]
struct Cli {
    #[command(flatten)]
    settings: Settings,
}

#[tokio::main]
async fn main() -> Result<()> {
    tracing_subscriber::fmt().init();
    serve(
        Cli::parse().settings,
        MemoryStore::new()?,
        tokio::signal::ctrl_c(),
    )
    .await
}

#[cfg(test)]
mod tests {
    use axum::{body::to_bytes, http::Request};
    use serde_json::{Value, json};
    use storytelling_server::{
        base::db::DiskStore,
        features::{App, registry},
    };
    use tower::ServiceExt;

    use super::*;

    #[tokio::test]
    async fn a_story_is_written_approved_and_read_with_no_database_file() -> Result<()> {
        let folder = tempfile::tempdir()?;
        let data_dir = format!("--data-dir={}", folder.path().display());
        let cli = Cli::parse_from(["test", "--public-url=http://localhost", &data_dir]);
        let app = App::open(cli.settings, MemoryStore::new()?).await?;
        let routes = registry().router.with_state(app);
        let session = app.write(move |tx| {
            let account = "INSERT INTO accounts (id, provider, auth_user_id, created_at) VALUES (?, 'google', 'a', 0)";
            tx.run(account, [Uuid::max()])?;
            app.sessions.open(tx, Uuid::max())
        });
        let session = json!(session.await?.token);

        let call = async |method: &str,
                          path: &str,
                          [token, child]: [&Value; 2],
                          body: Value|
               -> Result<Value> {
            let request = (Request::builder().method(method).uri(path))
                .header(
                    "authorization",
                    format!("Bearer {}", token.as_str().unwrap()),
                )
                .header("x-child-id", child.as_str().unwrap_or(""));
            let reply = routes
                .clone()
                .oneshot(request.body(body.to_string())?)
                .await?;
            assert!(
                reply.status().is_success(),
                "{path} answered {}",
                reply.status()
            );
            Ok(
                serde_json::from_slice(&to_bytes(reply.into_body(), usize::MAX).await?)
                    .unwrap_or_default(),
            )
        };
        let setup = json!({ "displayName": "Mum", "pin": "1234", "consent": true });
        let unlocked = call("POST", "/account/setup", [&session, &Value::Null], setup).await?;
        let parent = [&unlocked["token"], &Value::Null];
        let mia = json!({ "nickname": "Mia", "handle": "mia", "birthYear": 2019, "avatarColor": "#FF9DB5" });
        let mia = call("POST", "/children", parent, mia).await?;
        let child = [&session, &mia["id"]];

        let (id, words) = (Uuid::new_v4(), "Once there was a very small dragon.");
        let story = |action| format!("/stories/{id}{action}");
        let changes = json!({ "title": { "now": "Pip" }, format!("page/{id}"): { "now": words } });
        call(
            "POST",
            &story("/sync"),
            child,
            json!({ "batchId": id, "create": true, "changes": changes }),
        )
        .await?;
        call(
            "POST",
            &story("/submit"),
            child,
            json!({ "requestId": Uuid::new_v4() }),
        )
        .await?;
        let review = call("GET", &story("/review"), parent, Value::Null).await?;
        let approval = json!({ "submissionId": review["submissionId"], "decision": "approve" });
        call("POST", &story("/decision"), parent, approval).await?;

        let read = call("GET", &story(""), child, Value::Null).await?;
        assert_eq!(
            [&read["status"], &read["pages"][0]["text"]],
            ["approved", words]
        );
        assert!(!DiskStore::in_folder(folder.path()).file.exists());
        Ok(())
    }
}
