//! All of an organization's data as a ZIP archive, streamed so that memory use does not depend on its size.

mod archive;
mod contents;
mod tables;

use std::{future::pending, sync::Arc};

use actix_web::{
    HttpResponse,
    http::header::{ContentDisposition, ContentEncoding},
    rt,
    web::Bytes,
};
use chrono::TimeDelta;
use futures_util::{StreamExt, future::LocalBoxFuture, stream};
use ledgerspan_platform::{
    error::{ApiError, ApiResult},
    progress::Progress,
    transaction::ReadTransaction,
};
use tokio::{
    runtime::Handle,
    sync::{OwnedSemaphorePermit, Semaphore},
    task::JoinHandle,
};

use self::archive::Archive;

/// An export holds up to three database connections for as long as its download lasts.
const MAX_CONCURRENT_EXPORT_COUNT: usize = 4;

pub struct ExportLimiter(Arc<Semaphore>);

impl Default for ExportLimiter {
    fn default() -> Self {
        Self(Arc::new(Semaphore::new(MAX_CONCURRENT_EXPORT_COUNT)))
    }
}

impl ExportLimiter {
    pub(super) fn acquire_permit(&self) -> ApiResult<OwnedSemaphorePermit> {
        let permit = Arc::clone(&self.0).try_acquire_owned();
        permit.map_err(|_| ApiError::too_many_requests("Other exports are running.", TimeDelta::minutes(1)))
    }
}

/// A worker that stops drops its tasks outside its runtime. There each pooled connection panics when it is dropped, and
/// the second panic aborts the process.
struct ExportTask {
    future: LocalBoxFuture<'static, anyhow::Result<()>>,
    runtime: Handle,
}

impl Drop for ExportTask {
    fn drop(&mut self) {
        let _context = self.runtime.enter();
        self.future = Box::pin(pending());
    }
}

fn spawn_export(future: impl Future<Output = anyhow::Result<()>> + 'static) -> JoinHandle<anyhow::Result<()>> {
    let mut task = ExportTask { future: Box::pin(future), runtime: Handle::current() };
    rt::spawn(async move { task.future.as_mut().await })
}

pub fn respond_with_archive(mut tx: ReadTransaction, permit: OwnedSemaphorePermit, progress: Progress) -> HttpResponse {
    let (organization_id, now) = (tx.organization_id(), tx.now());
    let file_name = format!("ledgerspan-export-{}.zip", tx.access().get_group_today(now));
    let (mut archive, mut output) = Archive::start_download(now);
    let export = spawn_export(async move {
        let _permit = permit;
        let written = contents::write_contents(&mut tx, &mut archive, &progress).await;
        // When the compressor stops, writes only report a closed channel, so its own error takes precedence.
        archive.finish().await.and(written).inspect_err(|error| {
            tracing::warn!(%organization_id, cause = format!("{error:#}"), "export did not finish");
        })
    });

    // An error as the last item aborts the response, so a client cannot mistake a partial archive for a whole one.
    let outcome = stream::once(async { export.await?.map(|()| Bytes::new()) });
    HttpResponse::Ok()
        .content_type("application/zip")
        .insert_header(ContentDisposition::attachment(file_name))
        .insert_header(ContentEncoding::Identity)
        .streaming(stream::poll_fn(move |context| output.poll_recv(context)).map(anyhow::Ok).chain(outcome))
}
