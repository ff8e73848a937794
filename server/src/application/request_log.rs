//! One log line for each request. It names the route's pattern, because a path, a query or a header can hold personal
//! data or a token.

use std::time::Instant;

use actix_web::{
    Error,
    body::MessageBody,
    dev::{ServiceRequest, ServiceResponse},
    middleware::Next,
};
use tracing::Instrument;

pub async fn log_request(
    request: ServiceRequest,
    next: Next<impl MessageBody>,
) -> Result<ServiceResponse<impl MessageBody>, Error> {
    let started_at = Instant::now();
    // At the level of errors, so that an error names its route under any filter.
    let span = tracing::error_span!("request", method = %request.method(), route = request.match_pattern());
    let result = next.call(request).instrument(span.clone()).await;
    let status = result.as_ref().map_or_else(|error| error.as_response_error().status_code(), ServiceResponse::status);
    let duration_ms = started_at.elapsed().as_millis() as u64;
    span.in_scope(|| tracing::info!(status = status.as_u16(), duration_ms, "request finished"));
    result
}
