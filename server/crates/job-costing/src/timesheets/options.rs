//! What the time entry form needs, in one response that a phone can keep for offline use.

use ledgerspan_domain::currency::Currency;
use ledgerspan_platform::{
    access::Permission,
    database::build_search_pattern,
    error::ApiResult,
    http::{EntityScope, Memo},
    transaction::ReadTransaction,
};
use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::{
    cost_rates::format_rate,
    visibility::{can_set_rate, check_can_read},
};

const MAX_JOB_COUNT: usize = 500;

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct TimeOptionsQuery {
    /// Whose time is entered. Defaults to the caller.
    pub user_id: Option<Uuid>,
    /// Part of a job's code or name, or of its customer's name.
    #[param(value_type = Option<String>)]
    pub search: Option<Memo>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TimeJobOption {
    id: Uuid,
    entity_id: Uuid,
    code: Option<String>,
    name: String,
    customer_name: Option<String>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TimeClassOption {
    id: Uuid,
    entity_id: Uuid,
    name: String,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TimeRateRule {
    entity_id: Uuid,
    currency: Currency,
    /// Without a cost rate, a new entry needs `costRate`.
    has_cost_rate: bool,
    can_set_rate: bool,
    /// The cost rate if the member may see it. Without one, the last rate that they typed for their own time.
    default_rate: Option<Decimal>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TimeOptions {
    /// Up to 500 active jobs, those that the person worked on most recently first.
    jobs: Vec<TimeJobOption>,
    has_more_jobs: bool,
    /// The active classes, by name.
    classes: Vec<TimeClassOption>,
    rate_rules: Vec<TimeRateRule>,
}

pub async fn get_options(
    tx: &mut ReadTransaction,
    scope: EntityScope,
    query: &TimeOptionsQuery,
) -> ApiResult<TimeOptions> {
    let access = tx.access();
    let user_id = query.user_id.unwrap_or(access.user_id);
    check_can_read(&access, user_id)?;
    let entity_ids = access.resolve_entity_ids(scope)?;
    let mut jobs = sqlx::query_as!(
        TimeJobOption,
        r#"SELECT job.id, job.entity_id, job.code, job.name, customer.name AS "customer_name?"
           FROM jobs job
           LEFT JOIN parties customer ON customer.id = job.customer_id
           LEFT JOIN (
               SELECT job_id, max(date) AS date FROM time_entries WHERE user_id = $2 AND NOT deleted GROUP BY job_id
           ) last_worked ON last_worked.job_id = job.id
           WHERE job.entity_id = ANY($1) AND job.status = 'active'
               AND ($3::text IS NULL OR concat(job.code, ' ', job.name) ILIKE $3 OR customer.name ILIKE $3)
           ORDER BY last_worked.date DESC NULLS LAST, lower(job.name), job.id LIMIT $4"#,
        &entity_ids,
        user_id,
        query.search.as_ref().map(|search| build_search_pattern(search)),
        MAX_JOB_COUNT as i64 + 1,
    )
    .fetch_all(tx.db())
    .await?;
    let has_more_jobs = jobs.len() > MAX_JOB_COUNT;
    jobs.truncate(MAX_JOB_COUNT);
    let classes = sqlx::query_as!(
        TimeClassOption,
        "SELECT id, entity_id, name FROM classes WHERE entity_id = ANY($1) AND active ORDER BY lower(name), id",
        &entity_ids,
    )
    .fetch_all(tx.db())
    .await?;
    Ok(TimeOptions { jobs, has_more_jobs, classes, rate_rules: list_rate_rules(tx, &entity_ids, user_id).await? })
}

async fn list_rate_rules(tx: &mut ReadTransaction, entity_ids: &[Uuid], user_id: Uuid) -> ApiResult<Vec<TimeRateRule>> {
    let access = tx.access();
    let rows = sqlx::query!(
        r#"SELECT id, base_currency AS "currency: Currency",
                  (SELECT rate FROM cost_rates WHERE entity_id = entities.id AND user_id = $2) AS cost_rate,
                  (SELECT cost_rate FROM time_entries
                   WHERE user_id = $2 AND entity_id = entities.id AND is_rate_self_entered AND NOT deleted
                   ORDER BY date DESC, id DESC LIMIT 1) AS last_typed_rate
           FROM entities WHERE id = ANY($1) ORDER BY created_at, id"#,
        entity_ids,
        user_id,
    )
    .fetch_all(tx.db())
    .await?;
    let rules = rows.into_iter().map(|row| {
        let default_rate = match row.cost_rate {
            Some(rate) => access.has_permission(Permission::CostRatesView).then_some(rate),
            None => row.last_typed_rate.filter(|_| user_id == access.user_id),
        };
        TimeRateRule {
            entity_id: row.id,
            currency: row.currency,
            has_cost_rate: row.cost_rate.is_some(),
            can_set_rate: can_set_rate(&access, row.cost_rate.is_some()),
            default_rate: default_rate.map(|rate| format_rate(rate, row.currency)),
        }
    });
    Ok(rules.collect())
}
