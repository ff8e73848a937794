use ledgerspan_books::dimensions::named_records::list_allowed_actions;
use ledgerspan_domain::currency::Currency;
use ledgerspan_platform::{
    database::build_search_pattern,
    error::{ApiError, ApiResult},
    http::{MemberReference, Name, PageQuery, RecordReference},
    transaction::{ReadTransaction, WriteTransaction},
};
use uuid::Uuid;

use super::model::{Job, JobActuals, JobCounts, JobDetails, JobFilter, JobStatus};

/// Answers 404 for a job outside the member's entities.
pub async fn get_job(tx: &mut ReadTransaction, id: Uuid) -> ApiResult<Job> {
    load_jobs(tx, &[id]).await?.pop().ok_or_else(ApiError::not_found)
}

/// By name; the cursor is a name and an ID.
pub async fn list_jobs(
    tx: &mut ReadTransaction,
    entity_ids: &[Uuid],
    filter: &JobFilter,
    page: &PageQuery,
) -> ApiResult<Vec<Job>> {
    let (after_name, after_id) = page.decode_cursor::<(Name, Uuid)>()?.unzip();
    let ids = sqlx::query_scalar!(
        "SELECT job.id FROM jobs job LEFT JOIN parties customer ON customer.id = job.customer_id
         WHERE job.entity_id = ANY($1) AND ($2::text IS NULL OR job.status = $2)
             AND ($3::uuid IS NULL OR job.customer_id = $3) AND ($4::uuid IS NULL OR job.project_id = $4)
             AND ($5::uuid IS NULL OR job.manager_id = $5)
             AND ($6::text IS NULL OR concat(job.code, ' ', job.name) ILIKE $6 OR customer.name ILIKE $6)
             AND ($7::boolean IS NULL OR $7 = (SELECT is_over_budget FROM job_actuals WHERE job_id = job.id))
             AND ($8::text IS NULL OR (lower(job.name), job.id) > (lower($8), $9))
         ORDER BY lower(job.name), job.id LIMIT $10",
        entity_ids,
        filter.status as _,
        filter.customer_id,
        filter.project_id,
        filter.manager_id,
        filter.search.as_ref().map(|search| build_search_pattern(search)),
        filter.is_over_budget,
        after_name.as_deref(),
        after_id,
        page.get_fetch_limit(),
    )
    .fetch_all(tx.db())
    .await?;
    load_jobs(tx, &ids).await
}

pub async fn count_jobs(tx: &mut ReadTransaction, entity_ids: &[Uuid]) -> sqlx::Result<JobCounts> {
    sqlx::query_as!(
        JobCounts,
        r#"SELECT count(*) FILTER (WHERE status = 'active') AS "active_count!",
                  count(*) FILTER (WHERE status = 'done') AS "done_count!",
                  count(*) FILTER (
                      WHERE status = 'active' AND (SELECT is_over_budget FROM job_actuals WHERE job_id = job.id)
                  ) AS "over_budget_count!"
           FROM jobs job WHERE entity_id = ANY($1)"#,
        entity_ids,
    )
    .fetch_one(tx.db())
    .await
}

async fn load_jobs(tx: &mut ReadTransaction, ids: &[Uuid]) -> ApiResult<Vec<Job>> {
    let access = tx.access();
    let rows = sqlx::query!(
        r#"SELECT job.id, job.entity_id, job.name, job.code, job.status AS "status: JobStatus", job.version,
                  job.customer_id, customer.code AS customer_code, customer.name AS "customer_name?",
                  job.project_id, project.code AS project_code, project.name AS "project_name?",
                  job.manager_id, coalesce(manager.name, manager.email) AS manager_name,
                  entity.base_currency AS "currency: Currency", job.budget_revenue, job.budget_labor,
                  job.budget_materials, job.budget_expenses, job.budget_cost,
                  actual.revenue AS "revenue!", actual.cost AS "cost!", actual.is_over_budget AS "is_over_budget!"
           FROM jobs job
           JOIN entities entity ON entity.id = job.entity_id
           JOIN job_actuals actual ON actual.job_id = job.id
           LEFT JOIN parties customer ON customer.id = job.customer_id
           LEFT JOIN projects project ON project.id = job.project_id
           LEFT JOIN users manager ON manager.id = job.manager_id
           WHERE job.id = ANY($1) AND job.entity_id = ANY($2) ORDER BY lower(job.name), job.id"#,
        ids,
        &access.list_entity_ids(),
    )
    .fetch_all(tx.db())
    .await?;
    let jobs = rows.into_iter().map(|row| {
        let round = |budget: Option<_>| budget.map(|amount| row.currency.round(amount));
        let details = JobDetails {
            id: row.id,
            entity_id: row.entity_id,
            name: row.name,
            code: row.code,
            status: row.status,
            customer_id: row.customer_id,
            customer: build_reference(row.customer_id, row.customer_code, row.customer_name),
            project_id: row.project_id,
            project: build_reference(row.project_id, row.project_code, row.project_name),
            manager_id: row.manager_id,
            manager: row.manager_id.zip(row.manager_name).map(|(user_id, name)| MemberReference { user_id, name }),
            currency: row.currency,
            budget_revenue: round(row.budget_revenue),
            budget_labor: round(row.budget_labor),
            budget_materials: round(row.budget_materials),
            budget_expenses: round(row.budget_expenses),
            budget_cost: round(row.budget_cost),
            version: row.version,
        };
        Job {
            details,
            actuals: JobActuals::new(row.currency, row.revenue, row.cost),
            is_over_budget: row.is_over_budget,
            allowed_actions: list_allowed_actions(&access),
        }
    });
    Ok(jobs.collect())
}

fn build_reference(id: Option<Uuid>, code: Option<String>, name: Option<String>) -> Option<RecordReference> {
    Some(RecordReference { id: id?, code, name: name? })
}

pub async fn save_job(tx: &mut WriteTransaction, job: &JobDetails) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO jobs (id, organization_id, entity_id, name, code, status, customer_id, project_id, manager_id,
             budget_revenue, budget_labor, budget_materials, budget_expenses, budget_cost)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14)
         ON CONFLICT (id) DO UPDATE SET name = $4, code = $5, status = $6, customer_id = $7, project_id = $8,
             manager_id = $9, budget_revenue = $10, budget_labor = $11, budget_materials = $12, budget_expenses = $13,
             budget_cost = $14, version = jobs.version + 1",
        job.id,
        tx.organization_id(),
        job.entity_id,
        job.name,
        job.code,
        job.status as _,
        job.customer_id,
        job.project_id,
        job.manager_id,
        job.budget_revenue,
        job.budget_labor,
        job.budget_materials,
        job.budget_expenses,
        job.budget_cost,
    )
    .execute(tx.db())
    .await?;
    Ok(())
}

pub struct ReferenceValidity {
    pub is_customer_valid: bool,
    pub is_project_valid: bool,
}

/// An absent customer or project is valid.
pub async fn check_references(tx: &mut ReadTransaction, job: &JobDetails) -> sqlx::Result<ReferenceValidity> {
    sqlx::query_as!(
        ReferenceValidity,
        r#"SELECT $2::uuid IS NULL OR EXISTS (SELECT FROM parties WHERE id = $2 AND entity_id = $1 AND kind = 'customer')
                      AS "is_customer_valid!",
                  $3::uuid IS NULL OR EXISTS (SELECT FROM projects WHERE id = $3 AND entity_id = $1)
                      AS "is_project_valid!""#,
        job.entity_id,
        job.customer_id,
        job.project_id,
    )
    .fetch_one(tx.db())
    .await
}
