//! Settings from the environment. A missing or unsafe one stops the start with a message that names it.

use std::{
    fmt::Display,
    net::{IpAddr, SocketAddr},
    path::PathBuf,
    str::FromStr,
};

use anyhow::{Context, Result, anyhow, bail, ensure};
use base64::{Engine, prelude::BASE64_STANDARD};
use lettre::message::Mailbox;
use sqlx::postgres::{PgConnectOptions, PgSslMode};
use url::Url;

const MIN_JWT_SECRET_LENGTH: usize = 32;
const DEFAULT_BIND_ADDRESS: SocketAddr = SocketAddr::new(IpAddr::V4(std::net::Ipv4Addr::LOCALHOST), 8080);
const DEFAULT_AUTH_CODE_HOURLY_LIMIT: i64 = 60;

#[derive(Clone)]
pub struct Config {
    pub database: PgConnectOptions,
    pub jwt_secret: String,
    pub encryption_key: [u8; 32],
    pub smtp_url: Url,
    pub mail_from: Mailbox,
    pub bind_address: SocketAddr,
    pub public_url: Url,
    pub tls: Option<TlsPaths>,
    pub trusted_proxy: Option<IpAddr>,
    pub auth_code_hourly_limit: i64,
    pub web_root: Option<PathBuf>,
}

#[derive(Clone)]
pub struct TlsPaths {
    pub certificate_path: PathBuf,
    pub key_path: PathBuf,
}

/// Looks up a variable by name.
pub struct Environment<'a>(pub &'a dyn Fn(&str) -> Option<String>);

impl Environment<'_> {
    pub const PROCESS: Environment<'static> = Environment(&|name| std::env::var(name).ok());

    fn read_optional<T: FromStr<Err: Display>>(&self, name: &str) -> Result<Option<T>> {
        let value = (self.0)(name).filter(|value| !value.is_empty());
        value.map(|value| value.parse().map_err(|error| anyhow!("{name} is invalid: {error}"))).transpose()
    }

    fn read_required<T: FromStr<Err: Display>>(&self, name: &str) -> Result<T> {
        self.read_optional(name)?.with_context(|| format!("{name} is not set"))
    }
}

impl Config {
    pub fn load(environment: &Environment) -> Result<Self> {
        let jwt_secret: String = environment.read_required("JWT_SECRET")?;
        ensure!(
            jwt_secret.len() >= MIN_JWT_SECRET_LENGTH,
            "JWT_SECRET must have at least {MIN_JWT_SECRET_LENGTH} characters"
        );

        let bind_address = environment.read_optional("BIND_ADDRESS")?.unwrap_or(DEFAULT_BIND_ADDRESS);
        let tls = load_tls_paths(environment)?;
        let trusted_proxy = environment.read_optional("TRUSTED_PROXY")?;
        ensure!(
            bind_address.ip().is_loopback() || tls.is_some() || trusted_proxy.is_some(),
            "BIND_ADDRESS={bind_address} is not loopback, so it needs TLS_CERT_PATH and TLS_KEY_PATH, or TRUSTED_PROXY"
        );

        let scheme = if tls.is_some() { "https" } else { "http" };
        let default_public_url = format!("{scheme}://{bind_address}").parse()?;
        let public_url: Url = environment.read_optional("PUBLIC_URL")?.unwrap_or(default_public_url);
        ensure!(
            public_url.scheme() == "https" || is_loopback_url(&public_url),
            "PUBLIC_URL={public_url} is not loopback, so it must use https"
        );

        Ok(Self {
            database: load_database_options(environment)?,
            jwt_secret,
            encryption_key: load_encryption_key(environment)?,
            smtp_url: load_smtp_url(environment)?,
            mail_from: environment.read_required("MAIL_FROM")?,
            bind_address,
            public_url,
            tls,
            trusted_proxy,
            auth_code_hourly_limit: environment
                .read_optional("AUTH_CODE_HOURLY_LIMIT")?
                .unwrap_or(DEFAULT_AUTH_CODE_HOURLY_LIMIT),
            web_root: environment.read_optional("WEB_ROOT")?,
        })
    }

    /// The public address of the app's screen at `path`, which starts with a slash.
    pub fn build_link(&self, path: &str) -> String {
        format!("{}{path}", self.public_url.origin().ascii_serialization())
    }
}

pub fn load_database_options(environment: &Environment) -> Result<PgConnectOptions> {
    let url: String = environment.read_required("DATABASE_URL")?;
    let options: PgConnectOptions = url.parse().context("DATABASE_URL is invalid")?;
    let host = options.get_host();
    let is_local = options.get_socket().is_some() || host.starts_with('/') || is_loopback_host(host);
    // TLS on loopback protects nothing, and adds to every round trip.
    let default_ssl_mode = if is_local { PgSslMode::Disable } else { PgSslMode::VerifyFull };
    Ok(if url.contains("sslmode=") { options } else { options.ssl_mode(default_ssl_mode) })
}

fn load_encryption_key(environment: &Environment) -> Result<[u8; 32]> {
    let encoded: String = environment.read_required("ENCRYPTION_KEY")?;
    let key = BASE64_STANDARD.decode(encoded).ok().and_then(|bytes| bytes.try_into().ok());
    key.context("ENCRYPTION_KEY must be 32 bytes in base64")
}

fn load_smtp_url(environment: &Environment) -> Result<Url> {
    let url: Url = environment.read_required("SMTP_URL")?;
    let requires_starttls = url.query_pairs().any(|(name, value)| name == "tls" && value == "required");
    ensure!(
        url.scheme() == "smtps" || requires_starttls || is_loopback_url(&url),
        "SMTP_URL is not loopback, so it must use smtps:// or ?tls=required"
    );
    Ok(url)
}

fn load_tls_paths(environment: &Environment) -> Result<Option<TlsPaths>> {
    match (environment.read_optional("TLS_CERT_PATH")?, environment.read_optional("TLS_KEY_PATH")?) {
        (Some(certificate_path), Some(key_path)) => Ok(Some(TlsPaths { certificate_path, key_path })),
        (None, None) => Ok(None),
        _ => bail!("TLS_CERT_PATH and TLS_KEY_PATH must be set together"),
    }
}

pub fn is_loopback_url(url: &Url) -> bool {
    url.host_str().is_some_and(is_loopback_host)
}

fn is_loopback_host(host: &str) -> bool {
    host == "localhost" || host.trim_matches(['[', ']']).parse().is_ok_and(|address: IpAddr| address.is_loopback())
}

#[cfg(test)]
mod tests {
    use super::*;

    fn load_with(overridden_name: &str, value: &str) -> Result<Config> {
        Config::load(&Environment(&|name| match name {
            _ if name == overridden_name => Some(value.to_owned()),
            "DATABASE_URL" => Some("postgres://localhost/books".to_owned()),
            "JWT_SECRET" => Some("s".repeat(32)),
            "ENCRYPTION_KEY" => Some(BASE64_STANDARD.encode([1; 32])),
            "SMTP_URL" => Some("smtp://127.0.0.1:1025".to_owned()),
            "MAIL_FROM" => Some("books@example.com".to_owned()),
            _ => None,
        }))
    }

    fn get_error_message(name: &str, value: &str) -> String {
        load_with(name, value).err().expect("the setting is refused").to_string()
    }

    #[test]
    fn load_names_a_missing_setting() {
        assert_eq!(get_error_message("MAIL_FROM", ""), "MAIL_FROM is not set");
    }

    #[test]
    fn load_rejects_a_short_jwt_secret() {
        assert_eq!(get_error_message("JWT_SECRET", "short"), "JWT_SECRET must have at least 32 characters");
    }

    #[test]
    fn load_rejects_an_encryption_key_of_another_length() {
        assert_eq!(get_error_message("ENCRYPTION_KEY", "AAAA"), "ENCRYPTION_KEY must be 32 bytes in base64");
    }

    #[test]
    fn load_rejects_plain_smtp_to_a_remote_host() {
        assert!(get_error_message("SMTP_URL", "smtp://mail.example.com").starts_with("SMTP_URL"));
    }

    #[test]
    fn load_rejects_a_public_bind_address_without_tls() {
        assert!(get_error_message("BIND_ADDRESS", "0.0.0.0:8080").starts_with("BIND_ADDRESS"));
    }

    #[test]
    fn load_verifies_tls_for_a_remote_database() {
        let config = load_with("DATABASE_URL", "postgres://db.example.com/books").unwrap();
        assert!(matches!(config.database.get_ssl_mode(), PgSslMode::VerifyFull));
    }
}
