use ledgerspan_administration::members::is_entity_member;
use ledgerspan_books::dimensions::describe_code_conflict;
use ledgerspan_platform::{
    audit::{AuditAction, NewEvent, RecordType},
    error::{ApiError, ApiResult, check_version},
    transaction::WriteTransaction,
};
use rust_decimal::Decimal;
use uuid::Uuid;

use super::{
    model::{Job, JobChanges, JobDetails, JobStatus, NewJob},
    queries::{self, get_job},
};

pub async fn create_job(tx: &mut WriteTransaction, input: &NewJob) -> ApiResult<Job> {
    let entity = tx.get_locked_entity(input.entity_id)?;
    let mut details = JobDetails {
        id: Uuid::now_v7(),
        entity_id: entity.id,
        name: input.name.to_string(),
        code: input.code.as_deref().cloned(),
        status: input.status.unwrap_or(JobStatus::Active),
        customer_id: input.customer_id,
        customer: None,
        project_id: input.project_id,
        project: None,
        manager_id: input.manager_id,
        manager: None,
        currency: entity.base_currency,
        budget_revenue: input.budget_revenue.map(Decimal::from),
        budget_labor: input.budget_labor.map(Decimal::from),
        budget_materials: input.budget_materials.map(Decimal::from),
        budget_expenses: input.budget_expenses.map(Decimal::from),
        budget_cost: input.budget_cost.map(Decimal::from),
        version: 1,
    };
    check_manager(tx, &details).await?;
    let job = save_job(tx, &mut details).await?;
    tx.record_event(build_event(AuditAction::Create, &job.details));
    Ok(job)
}

pub async fn update_job(tx: &mut WriteTransaction, id: Uuid, changes: &JobChanges) -> ApiResult<Job> {
    let before = get_job(tx, id).await?.details;
    check_version(before.version, changes.version)?;
    let mut details = JobDetails {
        name: changes.name.as_deref().unwrap_or(&before.name).clone(),
        code: apply_change(changes.code.clone(), before.code.clone()),
        status: changes.status.unwrap_or(before.status),
        customer_id: apply_change(changes.customer_id, before.customer_id),
        project_id: apply_change(changes.project_id, before.project_id),
        manager_id: apply_change(changes.manager_id, before.manager_id),
        budget_revenue: apply_change(changes.budget_revenue, before.budget_revenue),
        budget_labor: apply_change(changes.budget_labor, before.budget_labor),
        budget_materials: apply_change(changes.budget_materials, before.budget_materials),
        budget_expenses: apply_change(changes.budget_expenses, before.budget_expenses),
        ..before.clone()
    };
    // A stored total stays only if it was entered as one amount and no category replaces it.
    let has_categories = before.sum_category_budgets().or(details.sum_category_budgets()).is_some();
    details.budget_cost = apply_change(changes.budget_cost, before.budget_cost.filter(|_| !has_categories));
    // A manager who has since left does not block other changes.
    if details.manager_id != before.manager_id {
        check_manager(tx, &details).await?;
    }
    let job = save_job(tx, &mut details).await?;
    tx.record_event(build_event(AuditAction::Update, &job.details).with_before(&before));
    Ok(job)
}

fn apply_change<Value>(change: Option<Option<impl Into<Value>>>, current: Option<Value>) -> Option<Value> {
    change.map_or(current, |value| value.map(Into::into))
}

async fn save_job(tx: &mut WriteTransaction, details: &mut JobDetails) -> ApiResult<Job> {
    check_budgets(details)?;
    details.budget_cost = details.sum_category_budgets().or(details.budget_cost);
    let validity = queries::check_references(tx, details).await?;
    if !validity.is_customer_valid {
        return Err(ApiError::invalid_field("customerId", "Choose a customer of this entity."));
    }
    if !validity.is_project_valid {
        return Err(ApiError::invalid_field("projectId", "Choose a project of this entity."));
    }
    queries::save_job(tx, details).await.map_err(|error| describe_code_conflict(RecordType::Job, error))?;
    get_job(tx, details.id).await
}

fn check_budgets(details: &JobDetails) -> ApiResult<()> {
    let budgets = [
        ("budgetRevenue", details.budget_revenue),
        ("budgetLabor", details.budget_labor),
        ("budgetMaterials", details.budget_materials),
        ("budgetExpenses", details.budget_expenses),
        ("budgetCost", details.budget_cost),
    ];
    for (field, budget) in budgets {
        let Some(amount) = budget else { continue };
        if amount < Decimal::ZERO {
            return Err(ApiError::invalid_field(field, "Enter a budget of zero or more."));
        }
        if !details.currency.can_represent(amount) {
            let message =
                format!("Use at most {} decimals for {}.", details.currency.decimal_count(), details.currency);
            return Err(ApiError::invalid_field(field, message));
        }
    }
    if details.budget_cost.zip(details.sum_category_budgets()).is_some_and(|(total, sum)| total != sum) {
        return Err(ApiError::invalid_field("budgetCost", "The total must equal labor, materials and expenses."));
    }
    Ok(())
}

async fn check_manager(tx: &mut WriteTransaction, details: &JobDetails) -> ApiResult<()> {
    match details.manager_id {
        Some(manager_id) if !is_entity_member(tx, details.entity_id, manager_id).await? => {
            Err(ApiError::invalid_field("managerId", "Choose a member who has access to this entity."))
        }
        _ => Ok(()),
    }
}

fn build_event(action: AuditAction, details: &JobDetails) -> NewEvent {
    NewEvent::new(action, RecordType::Job, details.id, &details.name).with_entity(details.entity_id).with_after(details)
}
