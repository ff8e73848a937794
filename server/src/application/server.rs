use std::{net::TcpListener, sync::Arc};

use actix_web::{
    App, HttpServer,
    dev::Server,
    middleware::{Compress, from_fn},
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

use super::{
    request_log::log_request,
    routes::register_routes,
    security_headers::build_default_headers,
    web_client::{check_web_root, serve_web_client},
};
use crate::data_management::ExportLimiter;

const SHUTDOWN_TIMEOUT_SECONDS: u64 = 30;

/// The returned future serves until `shutdown_signal` completes, and then finishes the requests in progress.
pub fn start_server(
    state: Arc<AppState>,
    listener: TcpListener,
    worker_count: usize,
    shutdown_signal: impl Future<Output = ()> + Send + 'static,
) -> Result<Server> {
    state.config.web_root.as_deref().map(check_web_root).transpose()?;
    let tls = state.config.tls.as_ref().map(load_tls_config).transpose()?;
    let state = Data::from(state);
    let change_feed = Data::new(ChangeFeed::default());
    let export_limiter = Data::new(ExportLimiter::default());
    let shutdown_signal = {
        let change_feed = change_feed.clone();
        async move {
            shutdown_signal.await;
            change_feed.close_sockets();
        }
    };
    let server = HttpServer::new(move || {
        App::new()
            .app_data(state.clone())
            .app_data(change_feed.clone())
            .app_data(export_limiter.clone())
            .app_data(PathConfig::default().error_handler(|_, _| ApiError::not_found().into()))
            .app_data(QueryConfig::default().error_handler(|error, _| ApiError::invalid(error.to_string()).into()))
            .configure(register_routes)
            .default_service(web::to(serve_web_client))
            .wrap(from_fn(add_fingerprint_header))
            .wrap(Compress::default())
            .wrap(build_default_headers(&state.config))
            .wrap(from_fn(log_request))
    })
    .workers(worker_count)
    .shutdown_signal(shutdown_signal)
    .shutdown_timeout(SHUTDOWN_TIMEOUT_SECONDS)
    .tcp_nodelay(true);

    let server = match tls {
        Some(tls) => server.listen_rustls_0_23(listener, tls)?,
        None => server.listen(listener)?,
    };
    Ok(server.run())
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
