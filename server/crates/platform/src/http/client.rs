use std::net::IpAddr;

use actix_web::HttpRequest;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

const MAX_USER_AGENT_LENGTH: usize = 300;

/// What a request came from, as its `X-Client` header states.
#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize, ToSchema, sqlx::Type, strum::IntoStaticStr)]
#[serde(rename_all = "snake_case")]
#[strum(serialize_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum ClientKind {
    Web,
    Ios,
    Android,
    Api,
    /// A scheduled task of the server itself.
    System,
}

#[derive(Clone, Debug)]
pub struct Client {
    pub kind: ClientKind,
    pub address: String,
    pub user_agent: String,
}

impl Client {
    pub fn from_request(request: &HttpRequest, trusted_proxy: Option<IpAddr>) -> Self {
        let get_header = |name| request.headers().get(name).and_then(|value| value.to_str().ok()).unwrap_or_default();
        let kind = match get_header("x-client") {
            "web" => ClientKind::Web,
            "ios" => ClientKind::Ios,
            "android" => ClientKind::Android,
            _ => ClientKind::Api,
        };
        let peer_address = request.peer_addr().map(|address| address.ip());
        let is_proxied = trusted_proxy.is_some() && peer_address == trusted_proxy;
        let forwarded_address = if is_proxied { get_forwarded_address(request) } else { None };
        Self {
            kind,
            address: forwarded_address.or(peer_address).map(|address| address.to_string()).unwrap_or_default(),
            user_agent: get_header("user-agent").chars().take(MAX_USER_AGENT_LENGTH).collect(),
        }
    }
}

/// Only the last address was written by the proxy; the client controls the earlier ones.
fn get_forwarded_address(request: &HttpRequest) -> Option<IpAddr> {
    let header = request.headers().get_all("x-forwarded-for").last()?;
    header.to_str().ok()?.rsplit(',').next()?.trim().parse().ok()
}
