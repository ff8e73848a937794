use actix_web::{
    HttpRequest, HttpResponse,
    body::MessageBody,
    dev::{ServiceRequest, ServiceResponse},
    get,
    http::header::{AUTHORIZATION, HeaderValue, SEC_WEBSOCKET_PROTOCOL},
    middleware::{Next, from_fn},
    web::{Data, Payload},
};

use super::{
    ChangeFeed,
    messages::stream_messages,
    socket::{PROTOCOL, open_socket},
};
use crate::{
    access::Requirement,
    error::ApiResult,
    http::{OrganizationPath, RouteRegistry},
    transaction::Caller,
};

pub fn register_routes(config: &mut RouteRegistry) {
    config.service(watch_changes);
}

/// Watch for changes over a WebSocket.
///
/// Offer the subprotocols `ledgerspan` and the access token, in that order. The server sends `{"type":"changed"}` after
/// a change in the member's entities and `{"type":"heartbeat"}` every 30 seconds, and closes when access ends.
#[utoipa::path(tag = "live", params(OrganizationPath), responses((status = 101, description = "The socket is open")))]
#[get("/live", wrap = "from_fn(authorize_from_protocol)")]
async fn watch_changes(
    caller: Caller,
    feed: Data<ChangeFeed>,
    request: HttpRequest,
    stream: Payload,
) -> ApiResult<HttpResponse> {
    let receiver = feed.subscribe(&caller.user.state.pool).await?;
    let access = caller.read(Requirement::Membership).await?.access();
    open_socket(&request, stream, stream_messages(caller, access, receiver))
}

/// A browser cannot set headers on a WebSocket, and a token in the URL would reach logs.
async fn authorize_from_protocol(
    mut request: ServiceRequest,
    next: Next<impl MessageBody>,
) -> actix_web::Result<ServiceResponse<impl MessageBody>> {
    let protocols = request.headers().get(SEC_WEBSOCKET_PROTOCOL).and_then(|value| value.to_str().ok());
    let token = protocols.and_then(|protocols| protocols.strip_prefix(PROTOCOL)?.strip_prefix(','));
    if let Some(value) = token.and_then(|token| HeaderValue::from_str(&format!("Bearer {}", token.trim())).ok()) {
        request.headers_mut().insert(AUTHORIZATION, value);
    }
    next.call(request).await
}
