//! All of a family's data as one zip file: stories to read, JSON, and the pictures as PNGs.

mod archive;
mod pages;
mod records;

use std::{collections::BTreeMap, time::Instant};

use axum::http::header::{CONTENT_DISPOSITION, CONTENT_TYPE};
use parking_lot::{Mutex, MutexGuard};

use crate::features::prelude::*;

const EXPORTS: Limit = Limit::new("exports", 10, HOUR);
const ZIP: &str = "application/zip";

pub fn register(r: &mut Registry) {
    r.get("/account/export", export, "Download all of the family's data").produces(200, ZIP);
    r.post("/account/export/link", make_link, "Get a one-use address for that download");
    r.get("/exports/{id}", follow_link, "Download an export by its one-use address")
        .produces(200, ZIP);
}

async fn export(app: App, parent: Parent) -> Result<Response> {
    app.limit(&EXPORTS, parent.account())?;
    let family = app.read_long(move |db| records::Family::load(db, parent)).await?;
    let headers =
        [(CONTENT_TYPE, ZIP), (CONTENT_DISPOSITION, "attachment; filename=\"our-stories.zip\"")];
    Ok((headers, archive::stream(app, parent, family)).into_response())
}

/// A browser saves a large file straight to disk, but only from an address that needs no header.
/// Like a parent token, such an address lives in memory, and briefly.
fn live_links() -> MutexGuard<'static, BTreeMap<Uuid, (Parent, Instant)>> {
    static LINKS: Mutex<BTreeMap<Uuid, (Parent, Instant)>> = Mutex::new(BTreeMap::new());
    let mut links = LINKS.lock();
    links.retain(|_, (_, made)| made.elapsed() < MINUTE);
    links
}

#[derive(Serialize, ToSchema)]
struct ExportLink {
    path: String,
}

async fn make_link(app: App, parent: Parent) -> Result<Json<ExportLink>> {
    app.limit(&EXPORTS, ("link", parent.account()))?;
    let id = Uuid::new_v4();
    live_links().insert(id, (parent, Instant::now()));
    Ok(Json(ExportLink { path: format!("/exports/{id}") }))
}

async fn follow_link(app: App, Path(id): Path<Uuid>) -> Result<Response> {
    let (parent, _) = live_links().remove(&id).ok_or(NOT_FOUND)?;
    parent.device().check_again(&app)?;
    export(app, parent).await
}
