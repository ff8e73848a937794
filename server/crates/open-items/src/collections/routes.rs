use actix_web::{Responder, get, post, web};
use ledgerspan_platform::{
    access::Permission,
    error::ApiResult,
    http::{EntityQuery, Json, OrganizationPath, PageQuery, RecordPath, RouteRegistry, define_page, split_page},
    transaction::{Caller, Lock, Reply},
};
use ledgerspan_rendering::report::ReportScope;
use serde::Deserialize;
use utoipa::IntoParams;
use uuid::Uuid;

use super::{
    reminders::{self, NewReminder, Reminder},
    worklist::{Collections, build_worklist},
};

define_page!(ReminderPage, Reminder);

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
struct ReminderFilter {
    party_id: Option<Uuid>,
}

pub fn register_routes(config: &mut RouteRegistry) {
    config.service(get_collections).service(list_reminders).service(create_reminder);
}

/// Get the overdue customers by priority, with days sales outstanding.
#[utoipa::path(
    tag = "collections",
    params(OrganizationPath, EntityQuery),
    responses((status = 200, body = Collections))
)]
#[get("/collections")]
async fn get_collections(caller: Caller, query: web::Query<EntityQuery>) -> ApiResult<impl Responder> {
    let mut tx = caller.read(Permission::InvoicesView).await?;
    let scope = ReportScope::resolve(&tx, query.entity)?;
    build_worklist(&mut tx, &scope).await.map(web::Json)
}

/// List reminders, newest first.
#[utoipa::path(
    tag = "collections",
    params(OrganizationPath, EntityQuery, ReminderFilter, PageQuery),
    responses((status = 200, body = ReminderPage))
)]
#[get("/reminders")]
async fn list_reminders(
    caller: Caller,
    scope: web::Query<EntityQuery>,
    filter: web::Query<ReminderFilter>,
    page: web::Query<PageQuery>,
) -> ApiResult<impl Responder> {
    let mut tx = caller.read(Permission::InvoicesView).await?;
    let entity_ids = tx.access().resolve_entity_ids(scope.entity)?;
    let (before_id, limit) = (page.decode_cursor()?, page.get_fetch_limit());
    let reminders = reminders::list_reminders(&mut tx, &entity_ids, filter.party_id, before_id, limit).await?;
    let (items, next_cursor) = split_page(reminders, &page, |reminder| reminder.id)?;
    Ok(web::Json(ReminderPage { items, next_cursor }))
}

/// Log a reminder to a customer with overdue invoices, and optionally e-mail it.
#[utoipa::path(tag = "collections", params(RecordPath), responses((status = 201, body = Reminder)))]
#[post("/parties/{id}/reminders")]
async fn create_reminder(caller: Caller, path: web::Path<RecordPath>, body: Json<NewReminder>) -> ApiResult<Reply> {
    caller
        .write(Permission::InvoicesRemind, Lock::Record { table: "parties", id: path.id }, async |tx| {
            tx.access().require(Permission::InvoicesView)?;
            reminders::create_reminder(tx, path.id, &body).await
        })
        .await
        .map(Reply::into_created)
}
