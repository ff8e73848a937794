use actix_web::{Responder, delete, get, patch, post, web};
use ledgerspan_platform::{
    access::{
        Permission::{BillsCreate, InvoicesCreate},
        Requirement,
    },
    error::ApiResult,
    http::{EntityQuery, Json, OrganizationPath, RecordPath, RouteRegistry, define_page},
    transaction::{Caller, Lock, Reply},
};
use serde::Deserialize;
use utoipa::IntoParams;
use uuid::Uuid;

use super::{
    queries,
    service::{self, NewRecurringSchedule, RecurringSchedule, RecurringScheduleChanges},
};
use crate::invoicing::{DocumentSide, documents::routes::lock_document};

/// The service then requires the permission of the schedule's own side.
const CREATE: Requirement = Requirement::AnyOf(&[InvoicesCreate, BillsCreate]);

define_page!(RecurringSchedulePage, RecurringSchedule);

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct SideQuery {
    #[param(inline)]
    side: DocumentSide,
}

pub fn register_routes(config: &mut RouteRegistry) {
    config.service(list_schedules).service(create_schedule).service(update_schedule).service(delete_schedule);
}

fn lock_schedule(id: Uuid) -> Lock {
    Lock::Record { table: "recurring_schedules", id }
}

/// List one side's recurring schedules, in one page.
#[utoipa::path(
    tag = "recurring",
    params(OrganizationPath, EntityQuery, SideQuery),
    responses((status = 200, body = RecurringSchedulePage))
)]
#[get("/recurring-schedules")]
async fn list_schedules(
    caller: Caller,
    scope: web::Query<EntityQuery>,
    query: web::Query<SideQuery>,
) -> ApiResult<impl Responder> {
    let mut tx = caller.read(query.side.get_rules().view).await?;
    let entity_ids = tx.access().resolve_entity_ids(scope.entity)?;
    let mut items = queries::list_schedules(&mut tx, &entity_ids, None).await?;
    items.retain(|schedule| schedule.side == query.side);
    Ok(web::Json(RecurringSchedulePage { items, next_cursor: None }))
}

/// Repeat an invoice or a bill as new drafts.
#[utoipa::path(tag = "recurring", params(OrganizationPath), responses((status = 201, body = RecurringSchedule)))]
#[post("/recurring-schedules")]
async fn create_schedule(caller: Caller, body: Json<NewRecurringSchedule>) -> ApiResult<Reply> {
    caller
        .write(CREATE, lock_document(body.template_id), async |tx| service::create_schedule(tx, &body).await)
        .await
        .map(Reply::into_created)
}

/// Pause or resume a schedule, or change its end date.
#[utoipa::path(tag = "recurring", params(RecordPath), responses((status = 200, body = RecurringSchedule)))]
#[patch("/recurring-schedules/{id}")]
async fn update_schedule(
    caller: Caller,
    path: web::Path<RecordPath>,
    body: Json<RecurringScheduleChanges>,
) -> ApiResult<Reply> {
    caller.write(CREATE, lock_schedule(path.id), async |tx| service::update_schedule(tx, path.id, &body).await).await
}

/// Delete a schedule. The drafts that it created stay.
#[utoipa::path(tag = "recurring", params(RecordPath), responses((status = 204, description = "Deleted")))]
#[delete("/recurring-schedules/{id}")]
async fn delete_schedule(caller: Caller, path: web::Path<RecordPath>) -> ApiResult<Reply> {
    caller.write(CREATE, lock_schedule(path.id), async |tx| service::delete_schedule(tx, path.id).await).await
}
