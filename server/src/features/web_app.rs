//! Serves the web build of the app. Its own URLs live under `/app/`, clear of the API's.

use std::path::PathBuf;

use axum::{
    body::Body,
    extract::Request,
    http::{HeaderValue, Uri, header},
    routing::any,
};
use tower_http::services::ServeDir;

use super::prelude::*;

/// Every file under these has a hash in its name.
const HASHED_FOLDERS: [&str; 2] = ["/_expo/static/", "/assets/"];

#[derive(clap::Args)]
#[group(skip)]
pub struct Settings {
    /// The folder of the built web app. Without one, only the API is served.
    #[arg(long, env, value_parser = web_build)]
    web_dir: Option<PathBuf>,
}

fn web_build(text: &str) -> Result<PathBuf, &'static str> {
    Some(PathBuf::from(text))
        .filter(|dir| dir.join("index.html").is_file())
        .ok_or("it holds no index.html")
}

pub fn register(r: &mut Registry) {
    r.unlisted("/", any(serve_file));
    r.unlisted("/{*file}", any(serve_file));
}

async fn serve_file(app: App, mut request: Request) -> Result<Response> {
    let dir = app.web_app.web_dir.as_ref().ok_or(NOT_FOUND)?;
    let path = request.uri().path();
    let is_hashed = HASHED_FOLDERS.iter().any(|folder| path.starts_with(folder));
    if matches!(path, "/" | "/app") || path.starts_with("/app/") {
        *request.uri_mut() = Uri::from_static("/index.html");
    }
    let mut files = ServeDir::new(dir)
        .append_index_html_on_directories(false)
        .precompressed_br()
        .precompressed_gzip();
    let file = files.try_call(request).await.ok().filter(|file| !file.status().is_client_error());

    let caching = if is_hashed { "public, max-age=31536000, immutable" } else { "no-cache" };
    let headers = [
        (header::CACHE_CONTROL, HeaderValue::from_static(caching)),
        (header::VARY, HeaderValue::from_name(header::ACCEPT_ENCODING)),
        (header::CONTENT_SECURITY_POLICY, content_policy(&app.settings.public_url).try_into()?),
    ];
    Ok((headers, file.ok_or(NOT_FOUND)?.map(Body::new)).into_response())
}

/// No other host, and no inline script. React Native for Web needs inline styles, and books and
/// stored pictures need `blob:` and `data:`.
fn content_policy(origin: &str) -> String {
    let socket = origin.replacen("http", "ws", 1);
    format!(
        "default-src 'self'; style-src 'self' 'unsafe-inline'; img-src 'self' {origin} data: blob:; \
         font-src 'self' data:; connect-src 'self' {origin} {socket} data: blob:; object-src 'none'; \
         base-uri 'none'; form-action 'self'; frame-ancestors 'none'"
    )
}
