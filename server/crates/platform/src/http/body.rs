//! Request bodies: size limits, JSON errors by field, and the hash that binds an idempotency key.

use std::{ops::Deref, time::Duration};

use actix_web::{
    FromRequest, HttpMessage, HttpRequest,
    dev::Payload,
    http::header,
    web::{Bytes, BytesMut},
};
use aws_lc_rs::digest::{Digest, SHA256, digest};
use chrono::TimeDelta;
use futures_util::{StreamExt, future::LocalBoxFuture};
use serde::de::DeserializeOwned;
use serde_json::Value;
use serde_path_to_error::Segment;
use tokio::{
    sync::{Semaphore, SemaphorePermit},
    time::timeout,
};

use crate::error::{ApiError, ApiResult};

const BYTES_PER_MEGABYTE: usize = 1024 * 1024;
const JSON_LIMIT_MEGABYTES: usize = 1;

const UPLOAD_WAIT_TIME: Duration = Duration::from_secs(10);
/// A stalled or trickling sender gives its share of the memory back after these times.
const IDLE_TIMEOUT: Duration = Duration::from_secs(30);
const UPLOAD_TIMEOUT: Duration = Duration::from_secs(600);
/// Routes that accept more than this have a budget of their own, so that imports cannot hold up receipts.
const MAX_SMALL_UPLOAD_MEGABYTES: usize = 15;

/// The megabytes of uploads that an instance holds in memory at once.
static SMALL_UPLOAD_BUDGET: Semaphore = Semaphore::const_new(100);
static LARGE_UPLOAD_BUDGET: Semaphore = Semaphore::const_new(100);

/// Keeps its share of a budget for as long as the bytes are in use.
struct ReservedBytes {
    bytes: Bytes,
    _permit: SemaphorePermit<'static>,
}

impl AsRef<[u8]> for ReservedBytes {
    fn as_ref(&self) -> &[u8] {
        &self.bytes
    }
}

struct BodyHash(Digest);

/// The SHA-256 of the body that `Json` or `Upload` read, or nothing for a route that takes no body.
pub fn get_body_hash(request: &HttpRequest) -> Vec<u8> {
    request.extensions().get::<BodyHash>().map(|hash| hash.0.as_ref().to_vec()).unwrap_or_default()
}

/// A JSON request body. Use it instead of `actix_web::web::Json`.
pub struct Json<T>(pub T);

/// A file sent as the request body, of at most `LIMIT_MEGABYTES`.
pub struct Upload<const LIMIT_MEGABYTES: usize>(pub Bytes);

impl<T> Deref for Json<T> {
    type Target = T;

    fn deref(&self) -> &T {
        &self.0
    }
}

impl<T: DeserializeOwned> FromRequest for Json<T> {
    type Error = ApiError;
    type Future = LocalBoxFuture<'static, ApiResult<Self>>;

    fn from_request(request: &HttpRequest, payload: &mut Payload) -> Self::Future {
        let bytes = read_body(request.clone(), payload.take(), JSON_LIMIT_MEGABYTES);
        Box::pin(async move {
            let value = parse_json(&bytes.await?)?;
            serde_path_to_error::deserialize(value).map(Self).map_err(describe_json_error)
        })
    }
}

impl<const LIMIT_MEGABYTES: usize> FromRequest for Upload<LIMIT_MEGABYTES> {
    type Error = ApiError;
    type Future = LocalBoxFuture<'static, ApiResult<Self>>;

    fn from_request(request: &HttpRequest, payload: &mut Payload) -> Self::Future {
        let upload = read_upload(request.clone(), payload.take(), LIMIT_MEGABYTES);
        Box::pin(async move { upload.await.map(Self) })
    }
}

async fn read_upload(request: HttpRequest, payload: Payload, limit_megabytes: usize) -> ApiResult<Bytes> {
    let declared_length = check_declared_length(&request, limit_megabytes)?;
    let megabytes = declared_length.map_or(limit_megabytes, |length| length.div_ceil(BYTES_PER_MEGABYTE));
    let budget = if limit_megabytes > MAX_SMALL_UPLOAD_MEGABYTES { &LARGE_UPLOAD_BUDGET } else { &SMALL_UPLOAD_BUDGET };
    let permit = timeout(UPLOAD_WAIT_TIME, budget.acquire_many(megabytes as u32))
        .await
        .map_err(|_| ApiError::too_many_requests("Other files are being uploaded.", TimeDelta::minutes(1)))?
        .map_err(ApiError::internal)?;
    let bytes = timeout(UPLOAD_TIMEOUT, read_body(request, payload, limit_megabytes)).await;
    Ok(Bytes::from_owner(ReservedBytes { bytes: bytes.map_err(|_| describe_interruption())??, _permit: permit }))
}

fn describe_excess(limit_megabytes: usize) -> ApiError {
    ApiError::too_large(format!("This is too large to send. The limit is {limit_megabytes} MB."))
}

fn describe_interruption() -> ApiError {
    ApiError::invalid("The request was interrupted. Try again.")
}

/// Returns the `Content-Length`, if the request has one.
fn check_declared_length(request: &HttpRequest, limit_megabytes: usize) -> ApiResult<Option<usize>> {
    let length = request.headers().get(header::CONTENT_LENGTH).and_then(|value| value.to_str().ok()?.parse().ok());
    match length {
        Some(length) if length > limit_megabytes * BYTES_PER_MEGABYTE => Err(describe_excess(limit_megabytes)),
        _ => Ok(length),
    }
}

async fn read_body(request: HttpRequest, mut payload: Payload, limit_megabytes: usize) -> ApiResult<Bytes> {
    let mut bytes = BytesMut::with_capacity(check_declared_length(&request, limit_megabytes)?.unwrap_or_default());
    while let Some(chunk) = timeout(IDLE_TIMEOUT, payload.next()).await.map_err(|_| describe_interruption())? {
        let chunk = chunk.map_err(|_| describe_interruption())?;
        if bytes.len() + chunk.len() > limit_megabytes * BYTES_PER_MEGABYTE {
            return Err(describe_excess(limit_megabytes));
        }
        bytes.extend_from_slice(&chunk);
    }
    request.extensions_mut().insert(BodyHash(digest(&SHA256, &bytes)));
    Ok(bytes.freeze())
}

/// An empty body reads as `{}`, so an action whose fields are all optional needs none.
fn parse_json(bytes: &[u8]) -> ApiResult<Value> {
    if bytes.is_empty() {
        return Ok(Value::Object(Default::default()));
    }
    let value = serde_json::from_slice(bytes)
        .map_err(|error| ApiError::invalid(format!("The request is not valid JSON: {error}.")))?;
    if contains_nul(&value) {
        return Err(ApiError::null_character());
    }
    Ok(value)
}

fn contains_nul(value: &Value) -> bool {
    match value {
        Value::String(text) => text.contains('\0'),
        Value::Array(items) => items.iter().any(contains_nul),
        Value::Object(fields) => fields.iter().any(|(key, value)| key.contains('\0') || contains_nul(value)),
        _ => false,
    }
}

fn describe_json_error(error: serde_path_to_error::Error<serde_json::Error>) -> ApiError {
    let format_segment = |segment: &Segment| match segment {
        Segment::Seq { index } => index.to_string(),
        other => other.to_string(),
    };
    let mut path: Vec<String> = error.path().iter().map(format_segment).collect();
    let mut message = error.inner().to_string();
    if let Some(field) = message.strip_prefix("missing field `") {
        path.push(field.trim_end_matches('`').to_owned());
        message = "Fill in this field.".to_owned();
    }
    if path.is_empty() { ApiError::invalid(message) } else { ApiError::invalid_field(path.join("."), message) }
}
