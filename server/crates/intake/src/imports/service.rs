//! Runs an import: read and check the file, then store its records in one transaction.

use actix_web::{
    Either,
    web::{self, Bytes},
};
use ledgerspan_domain::currency::Currency;
use ledgerspan_platform::{
    access::Requirement,
    error::{ApiError, ApiResult},
    http::EntityScope,
    progress::Progress,
    transaction::{Caller, Lock, Reply, WriteTransaction},
};
use serde::Serialize;
use tokio::sync::Semaphore;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    history::{self, NewImport},
    importer::{Definition, ImportContext, ImportTarget, Importer, Outcome},
    kinds::ImportKind,
    preview::{ImportPreview, build_preview},
    query::ImportQuery,
    table::{ReadOptions, Table},
};

/// Reading a file takes several times its size in memory, so an instance reads few at once.
static READ_PERMITS: Semaphore = Semaphore::const_new(2);

pub struct ImportRequest {
    pub caller: Caller,
    pub kind: ImportKind,
    pub query: ImportQuery,
    pub bytes: Bytes,
    pub progress: Progress,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ImportResult {
    pub imported_count: usize,
    /// Records that the books already have, and rates that a closed month keeps.
    pub skipped_count: usize,
    /// Only in a dry run.
    #[serde(skip_serializing_if = "Option::is_none")]
    pub preview: Option<ImportPreview>,
}

pub type ImportResponse = Either<Reply, web::Json<ImportResult>>;

impl ImportResult {
    fn new(outcome: &Outcome) -> Self {
        Self { imported_count: outcome.imported_count, skipped_count: outcome.skipped_count, preview: None }
    }
}

pub async fn run_import<I: Importer>(request: ImportRequest) -> ApiResult<ImportResponse> {
    let ImportRequest { caller, kind, query, bytes, progress } = request;
    let permission = I::DEFINITION.permission;
    let entity_id = get_entity_id(I::DEFINITION, query.entity)?;
    let lock = entity_id.map_or(Lock::Organization, Lock::Entity);
    let mut tx = caller.read(Requirement::Membership).await?;
    if let Err(error) = tx.access().require(permission) {
        drop(tx);
        // The write path audits the refusal.
        return caller.write(permission, lock, async |_| Err::<(), _>(error)).await.map(Either::Left);
    }
    let ImportTarget { currency, saved_settings } = I::resolve_target(&mut tx, entity_id, &query).await?;
    drop(tx);

    progress.report("Reading the file", 0, 0);
    let (table, records) =
        read_records::<I>(bytes, ReadOptions { saved_settings, ..query.to_read_options()? }, currency).await?;

    let context = ImportContext { query: &query, table: &table, entity_id, progress: &progress };
    let store_records = async |tx: &mut WriteTransaction| {
        I::store_records(tx, &context, records).await.map_err(|refusal| refusal.into_api_error(Some(&table)))
    };
    if query.dry_run {
        let outcome = caller.preview(permission, lock, store_records).await?;
        let counts = ImportResult::new(&outcome);
        let preview = Some(build_preview(&table, currency, outcome));
        return Ok(Either::Right(web::Json(ImportResult { preview, ..counts })));
    }
    let reply = caller.write(permission, lock, async |tx| {
        let outcome = store_records(tx).await?;
        let file_name = query.get_file_name();
        history::record_import(tx, NewImport { kind, entity_id, file_name, outcome: &outcome }).await?;
        Ok(ImportResult::new(&outcome))
    });
    reply.await.map(Either::Left)
}

fn get_entity_id(definition: &Definition, scope: EntityScope) -> ApiResult<Option<Uuid>> {
    match scope {
        _ if definition.is_organization_wide => Ok(None),
        EntityScope::Entity(entity_id) => Ok(Some(entity_id)),
        EntityScope::Consolidated => Err(ApiError::invalid_field("entity", "Choose the entity to import into.")),
    }
}

async fn read_records<I: Importer>(
    bytes: Bytes,
    options: ReadOptions,
    currency: Currency,
) -> ApiResult<(Table, Vec<I::Record>)> {
    let permit = READ_PERMITS.acquire().await.map_err(ApiError::internal)?;
    let read_file = I::read_file as fn(&[u8], &ReadOptions, Currency) -> _;
    web::block(move || {
        // The thread keeps the permit, since it runs on after a client disconnects.
        let _permit = permit;
        read_file(&bytes, &options, currency)
    })
    .await?
}
