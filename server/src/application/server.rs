use std::{net::TcpListener, sync::Arc};

use actix_web::{
    App, HttpServer,
    dev::Server,
    http::header,
    middleware::{Compress, DefaultHeaders, from_fn},
    web::{self, Data, PathConfig, QueryConfig},
};
use anyhow::{Context, Result};
use ledgerspan_platform::{
    access::add_fingerprint_header, config::TlsPaths, error::ApiError, live::ChangeFeed, state::AppState,
};
use rustls::{
    ServerConfig,
    pki_types::{CertificateDer, PrivateKeyDer, pem::PemObject},
};
use tracing_actix_web::TracingLogger;

use super::{routes::register_routes, web_client::serve_web_client};

/// The returned future serves until it is stopped or the process gets a termination signal.
pub fn start_server(state: Arc<AppState>, listener: TcpListener, worker_count: usize) -> Result<Server> {
    let tls = state.config.tls.as_ref().map(load_tls_config).transpose()?;
    let state = Data::from(state);
    let change_feed = Data::new(ChangeFeed::default());
    let server = HttpServer::new(move || {
        App::new()
            .app_data(state.clone())
            .app_data(change_feed.clone())
            .app_data(PathConfig::default().error_handler(|_, _| ApiError::not_found().into()))
            .app_data(QueryConfig::default().error_handler(|error, _| ApiError::invalid(error.to_string()).into()))
            .configure(register_routes)
            .default_service(web::to(serve_web_client))
            .wrap(from_fn(add_fingerprint_header))
            .wrap(Compress::default())
            .wrap(build_default_headers())
            .wrap(TracingLogger::default())
    })
    .workers(worker_count)
    .tcp_nodelay(true);

    let server = match tls {
        Some(tls) => server.listen_rustls_0_23(listener, tls)?,
        None => server.listen(listener)?,
    };
    Ok(server.run())
}

fn build_default_headers() -> DefaultHeaders {
    DefaultHeaders::new()
        .add((header::CACHE_CONTROL, "no-store"))
        .add((header::X_CONTENT_TYPE_OPTIONS, "nosniff"))
        .add((header::X_FRAME_OPTIONS, "DENY"))
        .add((header::REFERRER_POLICY, "same-origin"))
}

fn load_tls_config(paths: &TlsPaths) -> Result<ServerConfig> {
    let certificates = CertificateDer::pem_file_iter(&paths.certificate_path)
        .and_then(Iterator::collect)
        .context("TLS_CERT_PATH is not a readable PEM certificate chain")?;
    let key =
        PrivateKeyDer::from_pem_file(&paths.key_path).context("TLS_KEY_PATH is not a readable PEM private key")?;
    ServerConfig::builder_with_provider(Arc::new(rustls::crypto::aws_lc_rs::default_provider()))
        .with_safe_default_protocol_versions()?
        .with_no_client_auth()
        .with_single_cert(certificates, key)
        .context("TLS_KEY_PATH does not match TLS_CERT_PATH")
}
