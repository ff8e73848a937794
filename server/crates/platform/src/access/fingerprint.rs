//! Every response under `/orgs/{orgId}` names the access that produced it, so a client notices a change at once.

use actix_web::{
    Error, HttpMessage, HttpRequest,
    body::MessageBody,
    dev::{ServiceRequest, ServiceResponse},
    http::header::{HeaderName, HeaderValue},
    middleware::Next,
};

use super::Access;

const FINGERPRINT_HEADER: HeaderName = HeaderName::from_static("x-access-fingerprint");

struct Fingerprint(String);

pub fn attach_fingerprint(request: &HttpRequest, access: &Access) {
    request.extensions_mut().insert(Fingerprint(access.compute_fingerprint()));
}

pub async fn add_fingerprint_header(
    request: ServiceRequest,
    next: Next<impl MessageBody>,
) -> Result<ServiceResponse<impl MessageBody>, Error> {
    let mut response = next.call(request).await?;
    let fingerprint = response.request().extensions_mut().remove::<Fingerprint>();
    if let Some(Fingerprint(text)) = fingerprint {
        response.headers_mut().insert(FINGERPRINT_HEADER, HeaderValue::try_from(text)?);
    }
    Ok(response)
}
