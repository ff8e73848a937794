use std::{
    future::{Ready, ready},
    sync::Arc,
    time::Duration,
};

use actix_web::{FromRequest, HttpMessage, HttpRequest, dev::Payload};
use serde::Serialize;
use tokio::sync::watch;
use utoipa::ToSchema;
use uuid::Uuid;

use super::queries;
use crate::{
    auth::AuthenticatedUser,
    error::{ApiError, ApiResult},
    state::AppState,
};

const MIN_WRITE_INTERVAL: Duration = Duration::from_millis(200);

#[derive(Clone, Default, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RequestProgress {
    /// What the server is doing, in users' words.
    pub stage: String,
    pub completed_count: i64,
    /// Zero when the stage's size is unknown.
    pub total_count: i64,
}

/// A handler's parameter for reporting its progress. Without the header, and by default, it reports to nobody.
#[derive(Clone, Default)]
pub struct Progress(Option<watch::Sender<RequestProgress>>);

impl Progress {
    /// Never waits: a background task stores the latest report outside the request's transaction.
    pub fn report(&self, stage: &str, completed_count: usize, total_count: usize) {
        if let Some(sender) = &self.0 {
            let (completed_count, total_count) = (completed_count as i64, total_count as i64);
            sender.send_replace(RequestProgress { stage: stage.to_owned(), completed_count, total_count });
        }
    }

    /// Every call for one request gets the same reporter, which runs until the request is dropped.
    pub fn get_or_start(request: &HttpRequest) -> ApiResult<Self> {
        if let Some(progress) = request.extensions().get::<Self>() {
            return Ok(progress.clone());
        }
        let progress = Self::start(request)?;
        request.extensions_mut().insert(progress.clone());
        Ok(progress)
    }

    fn start(request: &HttpRequest) -> ApiResult<Self> {
        let Some(header) = request.headers().get("x-request-id") else { return Ok(Self::default()) };
        // A proxy may add an ID in a format of its own, which no client polls for.
        let Ok(request_id) = Uuid::try_parse_ascii(header.as_bytes()) else { return Ok(Self::default()) };
        let user = AuthenticatedUser::authenticate(request)?;
        let (state, user_id) = (user.state, user.id);
        let (sender, receiver) = watch::channel(RequestProgress::default());
        tokio::spawn(async move {
            if let Err(error) = store_reports(state, user_id, request_id, receiver).await {
                tracing::warn!(%request_id, %error, "storing request progress failed");
            }
        });
        Ok(Self(Some(sender)))
    }
}

impl FromRequest for Progress {
    type Error = ApiError;
    type Future = Ready<ApiResult<Self>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        ready(Self::get_or_start(request))
    }
}

/// Runs until the request drops its last `Progress`.
async fn store_reports(
    state: Arc<AppState>,
    user_id: Uuid,
    request_id: Uuid,
    mut receiver: watch::Receiver<RequestProgress>,
) -> sqlx::Result<()> {
    while receiver.changed().await.is_ok() {
        let progress = receiver.borrow_and_update().clone();
        queries::upsert_progress(&state.pool, user_id, request_id, &progress, state.clock.now()).await?;
        tokio::time::sleep(MIN_WRITE_INTERVAL).await;
    }
    queries::delete_progress(&state.pool, user_id, request_id).await
}
