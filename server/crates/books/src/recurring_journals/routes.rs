use actix_web::{Responder, delete, get, patch, post, web};
use ledgerspan_platform::{
    access::Permission::{JournalsCreate, JournalsView},
    error::ApiResult,
    http::{EntityQuery, Json, OrganizationPath, RecordPath, RouteRegistry, define_page},
    transaction::{Caller, Lock, Reply},
};

use super::{
    model::{self, RecurringJournal},
    service::{self, NewRecurringJournal, RecurringJournalChanges},
};

define_page!(RecurringJournalPage, RecurringJournal);

pub fn register_routes(config: &mut RouteRegistry) {
    config
        .service(list_recurring_journals)
        .service(create_recurring_journal)
        .service(update_recurring_journal)
        .service(delete_recurring_journal);
}

fn build_lock(path: &RecordPath) -> Lock {
    Lock::Record { table: "recurring_journals", id: path.id }
}

/// List recurring journals, in one page.
#[utoipa::path(
    tag = "recurring",
    params(OrganizationPath, EntityQuery),
    responses((status = 200, body = RecurringJournalPage))
)]
#[get("/recurring-journals")]
async fn list_recurring_journals(caller: Caller, scope: web::Query<EntityQuery>) -> ApiResult<impl Responder> {
    let mut tx = caller.read(JournalsView).await?;
    let entity_ids = tx.access().resolve_entity_ids(scope.entity)?;
    let items = model::list_schedules(&mut tx, &entity_ids, None).await?;
    Ok(web::Json(RecurringJournalPage { items, next_cursor: None }))
}

/// Repeat a posted journal entry as new drafts.
#[utoipa::path(tag = "recurring", params(OrganizationPath), responses((status = 201, body = RecurringJournal)))]
#[post("/recurring-journals")]
async fn create_recurring_journal(caller: Caller, body: Json<NewRecurringJournal>) -> ApiResult<Reply> {
    let lock = Lock::Record { table: "journal_entries", id: body.template_id };
    let reply = caller.write(JournalsCreate, lock, async |tx| service::create_schedule(tx, &body).await);
    reply.await.map(Reply::into_created)
}

/// Pause or resume a recurring journal, or change its end date.
#[utoipa::path(tag = "recurring", params(RecordPath), responses((status = 200, body = RecurringJournal)))]
#[patch("/recurring-journals/{id}")]
async fn update_recurring_journal(
    caller: Caller,
    path: web::Path<RecordPath>,
    body: Json<RecurringJournalChanges>,
) -> ApiResult<Reply> {
    caller.write(JournalsCreate, build_lock(&path), async |tx| service::update_schedule(tx, path.id, &body).await).await
}

/// Delete a recurring journal. The drafts that it created stay.
#[utoipa::path(tag = "recurring", params(RecordPath), responses((status = 204, description = "Deleted")))]
#[delete("/recurring-journals/{id}")]
async fn delete_recurring_journal(caller: Caller, path: web::Path<RecordPath>) -> ApiResult<Reply> {
    caller.write(JournalsCreate, build_lock(&path), async |tx| service::delete_schedule(tx, path.id).await).await
}
