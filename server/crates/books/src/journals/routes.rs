use actix_web::{Responder, delete, get, patch, post, web};
use ledgerspan_platform::{
    access::{Permission, Requirement},
    error::ApiResult,
    http::{EntityQuery, Json, OrganizationPath, PageQuery, RecordPath, RouteRegistry},
    transaction::{Caller, Lock, Reply},
};

use super::{
    JournalEntry,
    input::{DuplicateRequest, JournalEntryChanges, NewJournalEntry, PostRequest, VoidRequest},
    listing::{self, JournalEntryPage, JournalFilter},
    model,
    service::{self, JournalPreview},
};

pub fn register_routes(config: &mut RouteRegistry) {
    config
        .service(list_journal_entries)
        .service(create_journal_entry)
        .service(preview_journal_entry)
        .service(get_journal_entry)
        .service(update_journal_entry)
        .service(delete_journal_entry)
        .service(post_journal_entry)
        .service(void_journal_entry)
        .service(duplicate_journal_entry);
}

fn build_lock(path: &RecordPath) -> Lock {
    Lock::Record { table: "journal_entries", id: path.id }
}

/// List journal entries.
///
/// Entries that post time are left out for a member who may not see cost rates.
#[utoipa::path(
    tag = "journals",
    params(OrganizationPath, EntityQuery, JournalFilter, PageQuery),
    responses((status = 200, body = JournalEntryPage))
)]
#[get("/journals")]
async fn list_journal_entries(
    caller: Caller,
    scope: web::Query<EntityQuery>,
    filter: web::Query<JournalFilter>,
    page: web::Query<PageQuery>,
) -> ApiResult<impl Responder> {
    let mut tx = caller.read(Permission::JournalsView).await?;
    listing::list_journal_entries(&mut tx, scope.entity, &filter, &page).await.map(web::Json)
}

/// Save a draft, which may be unbalanced, or post the entry at once.
#[utoipa::path(tag = "journals", params(OrganizationPath), responses((status = 201, body = JournalEntry)))]
#[post("/journals")]
async fn create_journal_entry(caller: Caller, body: Json<NewJournalEntry>) -> ApiResult<Reply> {
    let lock = Lock::Entity(body.entity_id);
    let reply =
        caller.write(Permission::JournalsCreate, lock, async |tx| service::create_journal_entry(tx, &body).await);
    reply.await.map(Reply::into_created)
}

/// Show the rates, base amounts and balance of an entry without saving it.
#[utoipa::path(tag = "journals", params(OrganizationPath), responses((status = 200, body = JournalPreview)))]
#[post("/journals/preview")]
async fn preview_journal_entry(caller: Caller, body: Json<NewJournalEntry>) -> ApiResult<impl Responder> {
    let mut tx = caller.read(Requirement::AnyOf(&[Permission::JournalsCreate, Permission::JournalsEdit])).await?;
    service::preview_journal_entry(&mut tx, &body).await.map(web::Json)
}

/// Get a journal entry with its lines.
#[utoipa::path(tag = "journals", params(RecordPath), responses((status = 200, body = JournalEntry)))]
#[get("/journals/{id}")]
async fn get_journal_entry(caller: Caller, path: web::Path<RecordPath>) -> ApiResult<impl Responder> {
    let mut tx = caller.read(Permission::JournalsView).await?;
    model::get_journal_entry(&mut tx, path.id).await.map(web::Json)
}

/// Change a draft.
#[utoipa::path(tag = "journals", params(RecordPath), responses((status = 200, body = JournalEntry)))]
#[patch("/journals/{id}")]
async fn update_journal_entry(
    caller: Caller,
    path: web::Path<RecordPath>,
    body: Json<JournalEntryChanges>,
) -> ApiResult<Reply> {
    caller
        .write(Permission::JournalsEdit, build_lock(&path), async |tx| service::update_draft(tx, path.id, &body).await)
        .await
}

/// Delete a draft with its attachments.
#[utoipa::path(tag = "journals", params(RecordPath), responses((status = 204, description = "Deleted")))]
#[delete("/journals/{id}")]
async fn delete_journal_entry(caller: Caller, path: web::Path<RecordPath>) -> ApiResult<Reply> {
    caller.write(Permission::JournalsEdit, build_lock(&path), async |tx| service::delete_draft(tx, path.id).await).await
}

/// Post a draft.
///
/// Answers 409 `entry_unbalanced` or `period_closed` when it cannot be posted.
#[utoipa::path(tag = "journals", params(RecordPath), responses((status = 200, body = JournalEntry)))]
#[post("/journals/{id}/post")]
async fn post_journal_entry(caller: Caller, path: web::Path<RecordPath>, body: Json<PostRequest>) -> ApiResult<Reply> {
    caller
        .write(Permission::JournalsPost, build_lock(&path), async |tx| {
            service::post_draft(tx, path.id, body.version).await
        })
        .await
}

/// Void a posted entry by posting its reversal.
#[utoipa::path(tag = "journals", params(RecordPath), responses((status = 200, body = JournalEntry)))]
#[post("/journals/{id}/void")]
async fn void_journal_entry(caller: Caller, path: web::Path<RecordPath>, body: Json<VoidRequest>) -> ApiResult<Reply> {
    caller
        .write(Permission::JournalsVoid, build_lock(&path), async |tx| {
            service::void_journal_entry(tx, path.id, &body).await
        })
        .await
}

/// Copy an entry into a new draft.
#[utoipa::path(tag = "journals", params(RecordPath), responses((status = 201, body = JournalEntry)))]
#[post("/journals/{id}/duplicate")]
async fn duplicate_journal_entry(
    caller: Caller,
    path: web::Path<RecordPath>,
    body: Json<DuplicateRequest>,
) -> ApiResult<Reply> {
    caller
        .write(Permission::JournalsCreate, build_lock(&path), async |tx| {
            service::duplicate_journal_entry(tx, path.id, &body).await
        })
        .await
        .map(Reply::into_created)
}
