use actix_web::{Responder, delete, get, patch, post, web};
use ledgerspan_platform::{
    access::Permission,
    error::ApiResult,
    http::{EntityQuery, Json, OrganizationPath, PageQuery, RecordPath, RouteRegistry, define_page, split_page},
    transaction::{Caller, Lock, Reply},
};

use super::{
    cost_rates::{self, CostRate, CostRateInput},
    entries,
    model::{NewTimeEntry, TimeEntry, TimeEntryChanges, TimeEntryFilter},
    options::{self, TimeOptions, TimeOptionsQuery},
    queries,
    visibility::{READ_TIME, WRITE_TIME, can_read_all_time, check_can_read, describe_entry},
    week::{self, CopiedTime, Timesheet, TimesheetQuery, WeekCopy},
};

define_page!(TimeEntryPage, TimeEntry);
define_page!(CostRatePage, CostRate);

pub fn register_routes(config: &mut RouteRegistry) {
    config.service(list_time_entries).service(create_time_entry).service(get_time_entry);
    config.service(update_time_entry).service(delete_time_entry);
    config.service(get_timesheet).service(get_time_options).service(copy_previous_week);
    config.service(list_cost_rates).service(set_cost_rate);
}

/// List time entries, newest first.
///
/// A member without `time.view` gets only their own.
#[utoipa::path(
    tag = "time",
    params(OrganizationPath, EntityQuery, TimeEntryFilter, PageQuery),
    responses((status = 200, body = TimeEntryPage))
)]
#[get("/time")]
async fn list_time_entries(
    caller: Caller,
    scope: web::Query<EntityQuery>,
    mut filter: web::Query<TimeEntryFilter>,
    page: web::Query<PageQuery>,
) -> ApiResult<impl Responder> {
    let mut tx = caller.read(READ_TIME).await?;
    let access = tx.access();
    if !can_read_all_time(&access) {
        check_can_read(&access, *filter.user_id.get_or_insert(access.user_id))?;
    }
    let entries = queries::list_entries(&mut tx, &access.resolve_entity_ids(scope.entity)?, &filter, &page).await?;
    let entries = entries.into_iter().map(|entry| describe_entry(&access, entry)).collect();
    let (items, next_cursor) = split_page(entries, &page, |entry: &TimeEntry| (entry.date, entry.id))?;
    Ok(web::Json(TimeEntryPage { items, next_cursor }))
}

/// Enter time and post its cost to the job.
///
/// Time in a closed month posts on the first open day. A person has at most 24 hours a day across all entities.
#[utoipa::path(tag = "time", params(OrganizationPath), responses((status = 201, body = TimeEntry)))]
#[post("/time")]
async fn create_time_entry(caller: Caller, body: Json<NewTimeEntry>) -> ApiResult<Reply> {
    let lock = Lock::Record { table: "jobs", id: body.job_id };
    caller.write(WRITE_TIME, lock, async |tx| entries::create_entry(tx, &body).await).await.map(Reply::into_created)
}

/// Get a time entry, also a deleted one.
#[utoipa::path(tag = "time", params(RecordPath), responses((status = 200, body = TimeEntry)))]
#[get("/time/{id}")]
async fn get_time_entry(caller: Caller, path: web::Path<RecordPath>) -> ApiResult<impl Responder> {
    let mut tx = caller.read(READ_TIME).await?;
    let entry = queries::get_entry(&mut tx, path.id).await?;
    Ok(web::Json(describe_entry(&tx.access(), entry)))
}

/// Change a time entry.
///
/// A change of job, date, hours or rate reverses the posting and posts again.
#[utoipa::path(tag = "time", params(RecordPath), responses((status = 200, body = TimeEntry)))]
#[patch("/time/{id}")]
async fn update_time_entry(
    caller: Caller,
    path: web::Path<RecordPath>,
    body: Json<TimeEntryChanges>,
) -> ApiResult<Reply> {
    let lock = Lock::Record { table: "time_entries", id: path.id };
    caller.write(WRITE_TIME, lock, async |tx| entries::update_entry(tx, path.id, &body).await).await
}

/// Delete a time entry and reverse its posting.
#[utoipa::path(tag = "time", params(RecordPath), responses((status = 204, description = "Deleted")))]
#[delete("/time/{id}")]
async fn delete_time_entry(caller: Caller, path: web::Path<RecordPath>) -> ApiResult<Reply> {
    let lock = Lock::Record { table: "time_entries", id: path.id };
    caller.write(WRITE_TIME, lock, async |tx| entries::delete_entry(tx, path.id).await).await
}

/// Get one person's week, from Monday to Sunday.
#[utoipa::path(
    tag = "time",
    params(OrganizationPath, EntityQuery, TimesheetQuery),
    responses((status = 200, body = Timesheet))
)]
#[get("/timesheet")]
async fn get_timesheet(
    caller: Caller,
    scope: web::Query<EntityQuery>,
    query: web::Query<TimesheetQuery>,
) -> ApiResult<impl Responder> {
    let mut tx = caller.read(READ_TIME).await?;
    week::get_timesheet(&mut tx, scope.entity, &query).await.map(web::Json)
}

/// Get the jobs and rate rules for entering a person's time.
#[utoipa::path(
    tag = "time",
    params(OrganizationPath, EntityQuery, TimeOptionsQuery),
    responses((status = 200, body = TimeOptions))
)]
#[get("/timesheet/options")]
async fn get_time_options(
    caller: Caller,
    scope: web::Query<EntityQuery>,
    query: web::Query<TimeOptionsQuery>,
) -> ApiResult<impl Responder> {
    let mut tx = caller.read(WRITE_TIME).await?;
    options::get_options(&mut tx, scope.entity, &query).await.map(web::Json)
}

/// Copy the time of the week before into a week.
///
/// It skips finished jobs, and a job that already has time on that day.
#[utoipa::path(tag = "time", params(OrganizationPath), responses((status = 201, body = CopiedTime)))]
#[post("/timesheet/copy")]
async fn copy_previous_week(caller: Caller, body: Json<WeekCopy>) -> ApiResult<Reply> {
    let lock = Lock::Entities(body.entity_ids.clone());
    caller.write(WRITE_TIME, lock, async |tx| week::copy_previous_week(tx, &body).await).await.map(Reply::into_created)
}

/// List every member's cost rate in each entity, by name and in one page.
#[utoipa::path(tag = "time", params(OrganizationPath, EntityQuery), responses((status = 200, body = CostRatePage)))]
#[get("/cost-rates")]
async fn list_cost_rates(caller: Caller, scope: web::Query<EntityQuery>) -> ApiResult<impl Responder> {
    let mut tx = caller.read(Permission::CostRatesView).await?;
    Ok(web::Json(CostRatePage { items: cost_rates::list_cost_rates(&mut tx, scope.entity).await?, next_cursor: None }))
}

/// Set or remove a member's cost rate in an entity.
///
/// Time that is already entered keeps its rate.
#[utoipa::path(tag = "time", params(OrganizationPath), responses((status = 200, body = CostRate)))]
#[post("/cost-rates")]
async fn set_cost_rate(caller: Caller, body: Json<CostRateInput>) -> ApiResult<Reply> {
    let lock = Lock::Entity(body.entity_id);
    caller.write(Permission::CostRatesEdit, lock, async |tx| cost_rates::set_cost_rate(tx, &body).await).await
}
