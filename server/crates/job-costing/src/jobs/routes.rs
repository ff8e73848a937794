use actix_web::{Responder, get, patch, post, web};
use ledgerspan_platform::{
    access::Permission,
    error::ApiResult,
    http::{EntityQuery, Json, OrganizationPath, PageQuery, RecordPath, RouteRegistry, define_page, split_page},
    transaction::{Caller, Lock, Reply},
};

use super::{
    model::{Job, JobChanges, JobCounts, JobFilter, NewJob},
    performance::{self, JobPerformance},
    queries, service,
    transactions::{self, JobTransactionFilter, JobTransactionPage},
};

define_page!(JobPage, Job);

pub fn register_routes(config: &mut RouteRegistry) {
    config.service(list_jobs).service(count_jobs).service(create_job).service(get_job).service(update_job);
    config.service(get_job_performance).service(list_job_transactions);
}

/// List jobs by name, with their actuals.
#[utoipa::path(
    tag = "jobs",
    params(OrganizationPath, EntityQuery, JobFilter, PageQuery),
    responses((status = 200, body = JobPage))
)]
#[get("/jobs")]
async fn list_jobs(
    caller: Caller,
    scope: web::Query<EntityQuery>,
    filter: web::Query<JobFilter>,
    page: web::Query<PageQuery>,
) -> ApiResult<impl Responder> {
    let mut tx = caller.read(Permission::JobsView).await?;
    let entity_ids = tx.access().resolve_entity_ids(scope.entity)?;
    let jobs = queries::list_jobs(&mut tx, &entity_ids, &filter, &page).await?;
    let (items, next_cursor) = split_page(jobs, &page, |job| (job.details.name.clone(), job.details.id))?;
    Ok(web::Json(JobPage { items, next_cursor }))
}

/// Count the active, finished and over-budget jobs.
#[utoipa::path(tag = "jobs", params(OrganizationPath, EntityQuery), responses((status = 200, body = JobCounts)))]
#[get("/job-counts")]
async fn count_jobs(caller: Caller, scope: web::Query<EntityQuery>) -> ApiResult<impl Responder> {
    let mut tx = caller.read(Permission::JobsView).await?;
    let entity_ids = tx.access().resolve_entity_ids(scope.entity)?;
    Ok(web::Json(queries::count_jobs(&mut tx, &entity_ids).await?))
}

/// Add a job.
#[utoipa::path(tag = "jobs", params(OrganizationPath), responses((status = 201, body = Job)))]
#[post("/jobs")]
async fn create_job(caller: Caller, body: Json<NewJob>) -> ApiResult<Reply> {
    caller
        .write(Permission::JobsCreate, Lock::Entity(body.entity_id), async |tx| service::create_job(tx, &body).await)
        .await
        .map(Reply::into_created)
}

/// Get a job.
#[utoipa::path(tag = "jobs", params(RecordPath), responses((status = 200, body = Job)))]
#[get("/jobs/{id}")]
async fn get_job(caller: Caller, path: web::Path<RecordPath>) -> ApiResult<impl Responder> {
    let mut tx = caller.read(Permission::JobsView).await?;
    queries::get_job(&mut tx, path.id).await.map(web::Json)
}

/// Change, finish or reopen a job.
///
/// Posted lines keep the customer that they were posted with.
#[utoipa::path(tag = "jobs", params(RecordPath), responses((status = 200, body = Job)))]
#[patch("/jobs/{id}")]
async fn update_job(caller: Caller, path: web::Path<RecordPath>, body: Json<JobChanges>) -> ApiResult<Reply> {
    let lock = Lock::Record { table: "jobs", id: path.id };
    caller.write(Permission::JobsEdit, lock, async |tx| service::update_job(tx, path.id, &body).await).await
}

/// Compare a job's budgets with its actual and committed amounts.
#[utoipa::path(tag = "jobs", params(RecordPath), responses((status = 200, body = JobPerformance)))]
#[get("/jobs/{id}/performance")]
async fn get_job_performance(caller: Caller, path: web::Path<RecordPath>) -> ApiResult<impl Responder> {
    let mut tx = caller.read(Permission::JobsView).await?;
    let job = queries::get_job(&mut tx, path.id).await?;
    performance::get_performance(&mut tx, &job.details).await.map(web::Json)
}

/// List a job's income and expense lines, newest first.
///
/// Without the cost rate permission, labor is one row a month.
#[utoipa::path(
    tag = "jobs",
    params(RecordPath, JobTransactionFilter, PageQuery),
    responses((status = 200, body = JobTransactionPage))
)]
#[get("/jobs/{id}/transactions")]
async fn list_job_transactions(
    caller: Caller,
    path: web::Path<RecordPath>,
    filter: web::Query<JobTransactionFilter>,
    page: web::Query<PageQuery>,
) -> ApiResult<impl Responder> {
    let mut tx = caller.read(Permission::JobsView).await?;
    let job = queries::get_job(&mut tx, path.id).await?;
    transactions::list_transactions(&mut tx, &job.details, &filter, &page).await.map(web::Json)
}
