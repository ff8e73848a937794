//! A project's figures are the sums of its current jobs'.

use actix_web::{Responder, get, patch, post, web};
use ledgerspan_books::dimensions::{
    NewDimensionValue,
    named_records::{NamedRecord, NamedRecordChanges, NamedRecordFilter, PROJECTS},
};
use ledgerspan_domain::currency::Currency;
use ledgerspan_platform::{
    access::Permission,
    database::collect_column,
    error::{ApiError, ApiResult},
    http::{EntityQuery, Json, OrganizationPath, PageQuery, RecordPath, RouteRegistry, define_page},
    transaction::{Caller, Lock, ReadTransaction, Reply},
};
use rust_decimal::Decimal;
use serde::Serialize;
use utoipa::ToSchema;

use super::model::JobActuals;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Project {
    #[serde(flatten)]
    record: NamedRecord,
    currency: Currency,
    job_count: i64,
    over_budget_job_count: i64,
    /// Absent when no job has that budget.
    budget_revenue: Option<Decimal>,
    budget_cost: Option<Decimal>,
    actuals: JobActuals,
}

define_page!(ProjectPage, Project);

pub fn register_routes(config: &mut RouteRegistry) {
    config.service(list_projects).service(create_project).service(get_project).service(update_project);
}

/// List projects by name, with the totals of their jobs.
#[utoipa::path(
    tag = "jobs",
    params(OrganizationPath, EntityQuery, NamedRecordFilter, PageQuery),
    responses((status = 200, body = ProjectPage))
)]
#[get("/projects")]
async fn list_projects(
    caller: Caller,
    scope: web::Query<EntityQuery>,
    filter: web::Query<NamedRecordFilter>,
    page: web::Query<PageQuery>,
) -> ApiResult<impl Responder> {
    let mut tx = caller.read(Permission::JobsView).await?;
    let (records, next_cursor) = PROJECTS.list_records(&mut tx, scope.entity, &filter, &page).await?;
    Ok(web::Json(ProjectPage { items: add_totals(&mut tx, records).await?, next_cursor }))
}

/// Add a project, which groups jobs.
#[utoipa::path(tag = "jobs", params(OrganizationPath), responses((status = 201, body = NamedRecord)))]
#[post("/projects")]
async fn create_project(caller: Caller, body: Json<NewDimensionValue>) -> ApiResult<Reply> {
    let lock = Lock::Entity(body.entity_id);
    let reply = caller.write(Permission::JobsCreate, lock, async |tx| PROJECTS.create_record(tx, &body).await).await?;
    Ok(reply.into_created())
}

/// Get a project with the totals of its jobs.
#[utoipa::path(tag = "jobs", params(RecordPath), responses((status = 200, body = Project)))]
#[get("/projects/{id}")]
async fn get_project(caller: Caller, path: web::Path<RecordPath>) -> ApiResult<impl Responder> {
    let mut tx = caller.read(Permission::JobsView).await?;
    let record = PROJECTS.get_record(&mut tx, path.id).await?;
    add_totals(&mut tx, vec![record]).await?.pop().map(web::Json).ok_or_else(ApiError::not_found)
}

/// Change or archive a project.
#[utoipa::path(tag = "jobs", params(RecordPath), responses((status = 200, body = NamedRecord)))]
#[patch("/projects/{id}")]
async fn update_project(
    caller: Caller,
    path: web::Path<RecordPath>,
    body: Json<NamedRecordChanges>,
) -> ApiResult<Reply> {
    let lock = PROJECTS.build_lock(path.id);
    caller.write(Permission::JobsEdit, lock, async |tx| PROJECTS.update_record(tx, path.id, &body).await).await
}

async fn add_totals(tx: &mut ReadTransaction, records: Vec<NamedRecord>) -> ApiResult<Vec<Project>> {
    let totals = sqlx::query!(
        r#"SELECT total.job_count AS "job_count!", total.over_budget_job_count AS "over_budget_job_count!",
                  total.budget_revenue, total.budget_cost, total.revenue, total.cost
           FROM unnest($1::uuid[]) WITH ORDINALITY project (id, index), LATERAL (
               SELECT count(*) AS job_count, count(*) FILTER (WHERE is_over_budget) AS over_budget_job_count,
                   sum(budget_revenue) AS budget_revenue, sum(budget_cost) AS budget_cost,
                   sum(revenue) AS revenue, sum(cost) AS cost
               FROM jobs JOIN job_actuals ON job_id = jobs.id WHERE project_id = project.id
           ) total ORDER BY project.index"#,
        &collect_column(&records, |record| record.id),
    )
    .fetch_all(tx.db())
    .await?;
    let access = tx.access();
    let projects = records.into_iter().zip(totals).map(|(record, total)| {
        let currency = access.get_entity(record.entity_id)?.base_currency;
        Ok(Project {
            record,
            currency,
            job_count: total.job_count,
            over_budget_job_count: total.over_budget_job_count,
            budget_revenue: total.budget_revenue.map(|amount| currency.round(amount)),
            budget_cost: total.budget_cost.map(|amount| currency.round(amount)),
            actuals: JobActuals::new(currency, total.revenue.unwrap_or_default(), total.cost.unwrap_or_default()),
        })
    });
    projects.collect()
}
