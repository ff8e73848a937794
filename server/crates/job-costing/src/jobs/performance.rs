//! A job's budget against its actuals. Labor cost divided by hours can be one person's cost rate, so hours need the
//! cost rate permission.

use chrono::NaiveDate;
use ledgerspan_domain::{
    calendar::{DateRange, Month},
    currency::Currency,
};
use ledgerspan_platform::{access::Permission, error::ApiResult, http::MemberReference, transaction::ReadTransaction};
use rust_decimal::Decimal;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::model::{JobActuals, JobCategory, JobDetails};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct JobBudgetLine {
    budget: Option<Decimal>,
    actual: Decimal,
    /// Approved spend that is not posted yet.
    committed: Decimal,
    /// Budget less actual and committed. Absent without a budget.
    remaining: Option<Decimal>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct JobMonth {
    /// The month's first day.
    month: NaiveDate,
    cumulative_revenue: Decimal,
    cumulative_cost: Decimal,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct JobMemberHours {
    member: MemberReference,
    hours: Decimal,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct JobPerformance {
    revenue: JobBudgetLine,
    labor: JobBudgetLine,
    materials: JobBudgetLine,
    expenses: JobBudgetLine,
    /// Labor, materials and expenses together.
    cost: JobBudgetLine,
    /// The margin that the budgets plan. Absent unless both revenue and cost have one.
    planned: Option<JobActuals>,
    /// The quantity of the job's lines on the Job labor account, from timesheets and journals. Absent, like
    /// `billableHours`, without `cost_rates.view`.
    hours: Option<Decimal>,
    billable_hours: Option<Decimal>,
    /// From timesheets. Empty unless the member may see both cost rates and everyone's time.
    member_hours: Vec<JobMemberHours>,
    /// Every month from the first posting to the last.
    months: Vec<JobMonth>,
}

struct MonthTotals {
    month: NaiveDate,
    revenue: Decimal,
    labor: Decimal,
    materials: Decimal,
    expenses: Decimal,
}

impl MonthTotals {
    fn get_cost(&self) -> Decimal {
        self.labor + self.materials + self.expenses
    }
}

struct TimesheetTotals {
    user_id: Uuid,
    name: String,
    hours: Decimal,
    billable_hours: Decimal,
}

pub async fn get_performance(tx: &mut ReadTransaction, job: &JobDetails) -> ApiResult<JobPerformance> {
    let months = list_month_totals(tx, job.id).await?;
    let commitments = list_commitments(tx, job).await?;
    let timesheets = list_timesheet_totals(tx, job.id).await?;
    let build_line = |budget: Option<Decimal>, get_actual: fn(&MonthTotals) -> Decimal, categories: &[JobCategory]| {
        let actual = job.currency.round(months.iter().map(get_actual).sum());
        let amounts = commitments.iter().filter(|(category, _)| categories.contains(category));
        let committed = job.currency.round(amounts.map(|(_, amount)| amount).sum());
        let remaining = budget.map(|budget| job.currency.round(budget - actual - committed));
        JobBudgetLine { budget, actual, committed, remaining }
    };
    let billable_hours = timesheets.iter().map(|totals| totals.billable_hours).sum::<Decimal>().normalize();
    let shows_hours = tx.access().has_permission(Permission::CostRatesView);
    let shows_members = shows_hours && tx.access().has_permission(Permission::TimeView);
    let member_hours = timesheets.into_iter().filter(|_| shows_members).map(|totals| JobMemberHours {
        member: MemberReference { user_id: totals.user_id, name: totals.name },
        hours: totals.hours.normalize(),
    });
    let cost_categories = [JobCategory::Labor, JobCategory::Materials, JobCategory::Expenses];
    Ok(JobPerformance {
        revenue: build_line(job.budget_revenue, |totals| totals.revenue, &[]),
        labor: build_line(job.budget_labor, |totals| totals.labor, &[JobCategory::Labor]),
        materials: build_line(job.budget_materials, |totals| totals.materials, &[JobCategory::Materials]),
        expenses: build_line(job.budget_expenses, |totals| totals.expenses, &[JobCategory::Expenses]),
        cost: build_line(job.budget_cost, MonthTotals::get_cost, &cost_categories),
        planned: job
            .budget_revenue
            .zip(job.budget_cost)
            .map(|(revenue, cost)| JobActuals::new(job.currency, revenue, cost)),
        hours: shows_hours.then_some(sum_posted_hours(tx, job).await?.normalize()),
        billable_hours: shows_hours.then_some(billable_hours),
        member_hours: member_hours.collect(),
        months: accumulate_months(&months, job.currency),
    })
}

/// `totals` is in order of month, and may skip months.
fn accumulate_months(totals: &[MonthTotals], currency: Currency) -> Vec<JobMonth> {
    let (Some(first), Some(last)) = (totals.first(), totals.last()) else { return Vec::new() };
    let (mut revenue, mut cost) = (Decimal::ZERO, Decimal::ZERO);
    let mut remaining_totals = totals.iter().peekable();
    let months = DateRange { from: first.month, to: last.month }.list_months().map(Month::first_day).map(|month| {
        if let Some(totals) = remaining_totals.next_if(|totals| totals.month == month) {
            revenue += totals.revenue;
            cost += totals.get_cost();
        }
        JobMonth { month, cumulative_revenue: currency.round(revenue), cumulative_cost: currency.round(cost) }
    });
    months.collect()
}

async fn list_month_totals(tx: &mut ReadTransaction, job_id: Uuid) -> sqlx::Result<Vec<MonthTotals>> {
    sqlx::query_as!(
        MonthTotals,
        r#"SELECT month, sum(revenue) AS "revenue!", sum(labor) AS "labor!", sum(cost_of_sales) AS "materials!",
                  sum(other_costs) AS "expenses!"
           FROM dimension_period_totals WHERE dimension = 'job' AND value_id = $1 GROUP BY month ORDER BY month"#,
        job_id,
    )
    .fetch_all(tx.db())
    .await
}

async fn list_commitments(tx: &mut ReadTransaction, job: &JobDetails) -> sqlx::Result<Vec<(JobCategory, Decimal)>> {
    sqlx::query!(
        r#"SELECT category AS "category!: JobCategory", sum(amount) AS "amount!"
           FROM commitments JOIN job_account_categories USING (account_id)
           WHERE job_id = $1 AND entity_id = $2 GROUP BY category"#,
        job.id,
        job.entity_id,
    )
    .map(|row| (row.category, row.amount))
    .fetch_all(tx.db())
    .await
}

async fn sum_posted_hours(tx: &mut ReadTransaction, job: &JobDetails) -> sqlx::Result<Decimal> {
    sqlx::query_scalar!(
        r#"SELECT coalesce(sum(sign(base_amount) * quantity), 0) AS "hours!" FROM journal_lines
           WHERE job_id = $1 AND account_id = (SELECT id FROM accounts WHERE entity_id = $2 AND system_role = 'job_labor')"#,
        job.id,
        job.entity_id,
    )
    .fetch_one(tx.db())
    .await
}

async fn list_timesheet_totals(tx: &mut ReadTransaction, job_id: Uuid) -> sqlx::Result<Vec<TimesheetTotals>> {
    sqlx::query_as!(
        TimesheetTotals,
        r#"SELECT users.id AS user_id, coalesce(users.name, users.email) AS "name!", sum(hours) AS "hours!",
                  coalesce(sum(hours) FILTER (WHERE billable), 0) AS "billable_hours!"
           FROM time_entries JOIN users ON users.id = user_id
           WHERE job_id = $1 AND NOT deleted GROUP BY users.id ORDER BY sum(hours) DESC, users.id"#,
        job_id,
    )
    .fetch_all(tx.db())
    .await
}
