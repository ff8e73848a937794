//! The one error type of the API. Its `message` is shown to users; the cause of a 500 goes only to the log.

use std::{collections::BTreeMap, fmt};

use actix_web::{
    HttpResponse, ResponseError,
    http::{StatusCode, header},
};
use chrono::TimeDelta;
use ledgerspan_domain::{calendar::format_date, translation::MissingRate};
use serde::Serialize;
use serde_json::json;
use utoipa::ToSchema;
use uuid::Uuid;

const LOCK_NOT_AVAILABLE: &str = "55P03";
const CHARACTER_NOT_IN_REPERTOIRE: &str = "22021";
const NUMERIC_VALUE_OUT_OF_RANGE: &str = "22003";
/// PostgreSQL is stopping or starting, or an operator ended the session.
const SHUTDOWN_CODE_PREFIX: &str = "57P";

pub type ApiResult<T> = Result<T, ApiError>;

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ErrorBody {
    /// A stable identifier such as `period_closed`.
    pub code: &'static str,
    pub message: String,
    /// Messages by the path of the field in the request, such as `lines.0.accountId`.
    #[serde(skip_serializing_if = "BTreeMap::is_empty")]
    #[schema(required = false)]
    pub field_errors: BTreeMap<String, String>,
    /// Structured facts that belong to one `code`.
    #[serde(skip_serializing_if = "Option::is_none")]
    pub details: Option<serde_json::Value>,
}

#[derive(Debug)]
pub struct ApiError {
    pub status: StatusCode,
    pub body: Box<ErrorBody>,
    retry_after_seconds: Option<i64>,
}

impl ApiError {
    pub fn new(status: StatusCode, code: &'static str, message: impl Into<String>) -> Self {
        let body = ErrorBody { code, message: message.into(), field_errors: BTreeMap::new(), details: None };
        Self { status, body: Box::new(body), retry_after_seconds: None }
    }

    pub fn unauthorized() -> Self {
        Self::new(StatusCode::UNAUTHORIZED, "unauthorized", "Your session has ended. Sign in again.")
    }

    pub fn forbidden(message: impl Into<String>) -> Self {
        Self::new(StatusCode::FORBIDDEN, "forbidden", message)
    }

    /// Also the answer for a record outside the caller's scope, which must look like one that does not exist.
    pub fn not_found() -> Self {
        Self::new(StatusCode::NOT_FOUND, "not_found", "This record doesn't exist, or you don't have access to it.")
    }

    pub fn conflict(code: &'static str, message: impl Into<String>) -> Self {
        Self::new(StatusCode::CONFLICT, code, message)
    }

    pub fn too_large(message: impl Into<String>) -> Self {
        Self::new(StatusCode::PAYLOAD_TOO_LARGE, "too_large", message)
    }

    pub fn invalid(message: impl Into<String>) -> Self {
        Self::new(StatusCode::UNPROCESSABLE_ENTITY, "validation_failed", message)
    }

    pub fn invalid_field(field: impl Into<String>, message: impl Into<String>) -> Self {
        let message = message.into();
        Self::invalid(message.clone()).with_field_error(field, message)
    }

    /// PostgreSQL cannot store or compare NUL in text.
    pub fn null_character() -> Self {
        Self::invalid("The text contains a null character. Remove it and try again.")
    }

    pub fn too_many_requests(cause: &str, wait_time: TimeDelta) -> Self {
        let seconds = wait_time.num_seconds().max(1);
        let wait_text = match (seconds + 59) / 60 {
            1 => "1 minute".to_owned(),
            minute_count @ ..=119 => format!("{minute_count} minutes"),
            minute_count => format!("{} hours", (minute_count + 59) / 60),
        };
        let message = format!("{cause} Try again in {wait_text}.");
        Self { retry_after_seconds: Some(seconds), ..Self::new(StatusCode::TOO_MANY_REQUESTS, "rate_limited", message) }
    }

    /// Logs `cause` under a new request ID, which is all that the caller learns.
    pub fn internal(cause: impl fmt::Display) -> Self {
        let request_id = Uuid::now_v7();
        tracing::error!(%request_id, cause = format!("{cause:#}"), "request failed");
        let message = format!("Something went wrong on our side. If it happens again, quote reference {request_id}.");
        Self::new(StatusCode::INTERNAL_SERVER_ERROR, "internal_error", message)
    }

    pub fn with_field_error(mut self, field: impl Into<String>, message: impl Into<String>) -> Self {
        self.body.field_errors.insert(field.into(), message.into());
        self
    }

    pub fn with_details(mut self, details: serde_json::Value) -> Self {
        self.body.details = Some(details);
        self
    }
}

/// Refuses a change that was made from an outdated copy of a record.
pub fn check_version(stored_version: i32, request_version: i32) -> ApiResult<()> {
    if stored_version == request_version {
        return Ok(());
    }
    Err(ApiError::conflict("version_conflict", "Someone changed this since you opened it. Reload it and try again."))
}

impl fmt::Display for ApiError {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        write!(formatter, "status={} code={}", self.status.as_u16(), self.body.code)
    }
}

impl std::error::Error for ApiError {}

impl ResponseError for ApiError {
    fn status_code(&self) -> StatusCode {
        self.status
    }

    fn error_response(&self) -> HttpResponse {
        let mut response = HttpResponse::build(self.status);
        if let Some(seconds) = self.retry_after_seconds {
            response.insert_header((header::RETRY_AFTER, seconds));
        }
        response.json(&self.body)
    }
}

fn is_database_unavailable(error: &sqlx::Error) -> bool {
    match error {
        sqlx::Error::PoolTimedOut | sqlx::Error::Io(_) => true,
        sqlx::Error::Database(error) => error.code().is_some_and(|code| code.starts_with(SHUTDOWN_CODE_PREFIX)),
        _ => false,
    }
}

impl From<sqlx::Error> for ApiError {
    fn from(error: sqlx::Error) -> Self {
        if is_database_unavailable(&error) {
            tracing::error!(%error, "database unavailable");
            let message = "Ledgerspan can't reach its database right now. Try again in a moment.";
            return Self::new(StatusCode::SERVICE_UNAVAILABLE, "unavailable", message);
        }
        match error.as_database_error().and_then(|error| error.code()).as_deref() {
            Some(LOCK_NOT_AVAILABLE) => {
                Self::conflict("entity_locked", "These books are busy with a longer task. Try again in a moment.")
            }
            Some(CHARACTER_NOT_IN_REPERTOIRE) => Self::null_character(),
            Some(NUMERIC_VALUE_OUT_OF_RANGE) => Self::invalid("An amount is too large to record."),
            _ => Self::internal(error),
        }
    }
}

/// A 422 `rate_missing`, whose `details` let the app offer to enter the rate.
impl From<MissingRate> for ApiError {
    fn from(MissingRate { base, quote, date }: MissingRate) -> Self {
        let message =
            format!("There is no {base} to {quote} rate on or before {}. Enter one first.", format_date(date));
        let mut error = Self::invalid(message).with_details(json!({"base": base, "quote": quote, "date": date}));
        error.body.code = "rate_missing";
        error
    }
}

impl From<anyhow::Error> for ApiError {
    fn from(error: anyhow::Error) -> Self {
        Self::internal(error)
    }
}

impl From<serde_json::Error> for ApiError {
    fn from(error: serde_json::Error) -> Self {
        Self::internal(error)
    }
}

impl From<actix_web::error::BlockingError> for ApiError {
    fn from(error: actix_web::error::BlockingError) -> Self {
        Self::internal(error)
    }
}
