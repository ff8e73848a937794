//! Serves the built web client from `WEB_ROOT` for every path that is not an API route.

use std::path::Path;

use actix_files::NamedFile;
use actix_web::{
    HttpRequest, HttpResponse,
    http::{
        Method,
        header::{self, HeaderValue},
    },
    web::Data,
};
use ledgerspan_platform::{
    error::{ApiError, ApiResult},
    state::AppState,
};

/// The bundler puts a hash of the content in the name of each file in this directory. Any other file, such as the
/// service worker, is revalidated on every use.
const HASHED_ASSET_PREFIX: &str = "/assets/";

pub fn check_web_root(web_root: &Path) -> anyhow::Result<()> {
    anyhow::ensure!(web_root.join("index.html").is_file(), "WEB_ROOT={} has no index.html", web_root.display());
    Ok(())
}

pub async fn serve_web_client(state: Data<AppState>, request: HttpRequest) -> ApiResult<HttpResponse> {
    let is_read = matches!(*request.method(), Method::GET | Method::HEAD);
    let web_root = state.config.web_root.as_ref().filter(|_| is_read).ok_or_else(ApiError::not_found)?;

    let (file, cache_control) = match open_file(web_root, request.path()) {
        Some(file) if request.path().starts_with(HASHED_ASSET_PREFIX) => (file, "public, max-age=31536000, immutable"),
        Some(file) => (file, "no-cache"),
        None if accepts_html(&request) => {
            (open_file(web_root, "/index.html").ok_or_else(ApiError::not_found)?, "no-cache")
        }
        None => return Err(ApiError::not_found()),
    };
    let mut response = file.disable_content_disposition().into_response(&request);
    response.headers_mut().insert(header::CACHE_CONTROL, HeaderValue::from_static(cache_control));
    Ok(response)
}

fn open_file(web_root: &Path, url_path: &str) -> Option<NamedFile> {
    let url_path = if url_path == "/" { "/index.html" } else { url_path };
    // PathBufWrap refuses hidden files and any segment that would leave the directory.
    let path = web_root.join(url_path.parse::<actix_files::PathBufWrap>().ok()?);
    path.is_file().then(|| NamedFile::open(path).ok())?
}

fn accepts_html(request: &HttpRequest) -> bool {
    let accept = request.headers().get(header::ACCEPT).and_then(|value| value.to_str().ok());
    accept.is_some_and(|accept| accept.contains("text/html"))
}
