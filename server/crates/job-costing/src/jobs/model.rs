use ledgerspan_books::dimensions::named_records::DimensionAction;
use ledgerspan_domain::{currency::Currency, percentage::calculate_margin_percent};
use ledgerspan_platform::http::{Amount, Code, MemberReference, Memo, Name, RecordReference, deserialize_present};
use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum JobStatus {
    Active,
    /// Leaves the pickers and takes no new time.
    Done,
}

/// Labor is direct labor, materials is the rest of cost of sales, and expenses is every other cost.
#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum JobCategory {
    Revenue,
    Labor,
    Materials,
    Expenses,
}

/// What members enter about a job. Amounts are in `currency`, the entity's base currency.
#[derive(Clone, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct JobDetails {
    pub id: Uuid,
    pub entity_id: Uuid,
    pub name: String,
    pub code: Option<String>,
    pub status: JobStatus,
    pub customer_id: Option<Uuid>,
    pub customer: Option<RecordReference>,
    pub project_id: Option<Uuid>,
    pub project: Option<RecordReference>,
    pub manager_id: Option<Uuid>,
    pub manager: Option<MemberReference>,
    pub currency: Currency,
    pub budget_revenue: Option<Decimal>,
    pub budget_labor: Option<Decimal>,
    pub budget_materials: Option<Decimal>,
    pub budget_expenses: Option<Decimal>,
    /// The sum of the three cost budgets, or one amount when none of them is set.
    pub budget_cost: Option<Decimal>,
    pub version: i32,
}

impl JobDetails {
    pub fn sum_category_budgets(&self) -> Option<Decimal> {
        [self.budget_labor, self.budget_materials, self.budget_expenses].into_iter().flatten().reduce(|a, b| a + b)
    }
}

/// Posted figures over all dates.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct JobActuals {
    pub revenue: Decimal,
    pub cost: Decimal,
    pub margin: Decimal,
    /// Absent when revenue is zero or negative.
    pub margin_percent: Option<Decimal>,
}

impl JobActuals {
    pub fn new(currency: Currency, revenue: Decimal, cost: Decimal) -> Self {
        let margin = currency.round(revenue - cost);
        Self {
            revenue: currency.round(revenue),
            cost: currency.round(cost),
            margin,
            margin_percent: calculate_margin_percent(margin, revenue),
        }
    }
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Job {
    #[serde(flatten)]
    pub details: JobDetails,
    pub actuals: JobActuals,
    /// Whether posted costs exceed `budgetCost`.
    pub is_over_budget: bool,
    pub allowed_actions: Vec<DimensionAction>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct JobCounts {
    pub active_count: i64,
    pub done_count: i64,
    /// Among the active jobs.
    pub over_budget_count: i64,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewJob {
    pub entity_id: Uuid,
    pub name: Name,
    /// Jobs of several entities that share a code are one row in consolidated reports.
    pub code: Option<Code>,
    pub status: Option<JobStatus>,
    pub customer_id: Option<Uuid>,
    pub project_id: Option<Uuid>,
    pub manager_id: Option<Uuid>,
    pub budget_revenue: Option<Amount>,
    pub budget_labor: Option<Amount>,
    pub budget_materials: Option<Amount>,
    pub budget_expenses: Option<Amount>,
    /// For a job with no budget by category. Otherwise it is their sum, and may be left out.
    pub budget_cost: Option<Amount>,
}

/// An absent field keeps its value, and `null` clears an optional one.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct JobChanges {
    pub version: i32,
    pub name: Option<Name>,
    #[serde(default, deserialize_with = "deserialize_present")]
    pub code: Option<Option<Code>>,
    pub status: Option<JobStatus>,
    #[serde(default, deserialize_with = "deserialize_present")]
    pub customer_id: Option<Option<Uuid>>,
    #[serde(default, deserialize_with = "deserialize_present")]
    pub project_id: Option<Option<Uuid>>,
    #[serde(default, deserialize_with = "deserialize_present")]
    pub manager_id: Option<Option<Uuid>>,
    #[serde(default, deserialize_with = "deserialize_present")]
    pub budget_revenue: Option<Option<Amount>>,
    #[serde(default, deserialize_with = "deserialize_present")]
    pub budget_labor: Option<Option<Amount>>,
    #[serde(default, deserialize_with = "deserialize_present")]
    pub budget_materials: Option<Option<Amount>>,
    #[serde(default, deserialize_with = "deserialize_present")]
    pub budget_expenses: Option<Option<Amount>>,
    #[serde(default, deserialize_with = "deserialize_present")]
    pub budget_cost: Option<Option<Amount>>,
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct JobFilter {
    /// Part of the job's code or name, or of its customer's name.
    #[param(value_type = Option<String>)]
    pub search: Option<Memo>,
    #[param(inline)]
    pub status: Option<JobStatus>,
    pub is_over_budget: Option<bool>,
    pub customer_id: Option<Uuid>,
    pub project_id: Option<Uuid>,
    pub manager_id: Option<Uuid>,
}
