use chrono::NaiveDate;
use ledgerspan_books::ledger::{get_first_open_date, is_date_closed};
use ledgerspan_domain::calendar::{DateRange, Month};
use ledgerspan_platform::{
    audit::{AuditAction, NewEvent, RecordType},
    error::{ApiError, ApiResult},
    http::Memo,
    transaction::WriteTransaction,
};
use serde::Deserialize;
use serde_json::json;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    checks::run_closing_checks,
    listing::{Period, get_period},
    queries,
    readiness::{Checklist, PeriodReadiness},
};

/// Months reopen one at a time, so a mistyped year must not close hundreds of them.
const MAX_FUTURE_MONTH_COUNT: i32 = 12;

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CloseRequest {
    pub entity_id: Uuid,
    pub reason: Option<Memo>,
    /// Closes the month although it is not ready, or although earlier open months close with it.
    pub confirm_not_ready: Option<bool>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ReopenRequest {
    pub entity_id: Uuid,
    /// Must be given, and not blank.
    pub reason: Option<Memo>,
}

pub async fn close_period(tx: &mut WriteTransaction, month: Month, request: &CloseRequest) -> ApiResult<Period> {
    let entity = tx.get_locked_entity(request.entity_id)?;
    if is_date_closed(&entity, month.last_day()) {
        return Err(ApiError::conflict("period_closed", format!("{} is already closed.", month.format_name())));
    }
    if month > Month::containing(entity.get_today(tx.now())).add_months(MAX_FUTURE_MONTH_COUNT) {
        return Err(ApiError::invalid(format!("{} is more than a year away. Check the year.", month.format_name())));
    }
    let checks = tx.read_before_changes(async |tx| run_closing_checks(tx, &entity, month).await).await?;
    let checklist = Checklist { checks, is_as_closed: false };
    let earlier_open_months = queries::list_open_months_with_entries(tx, &entity, month).await?;
    if request.confirm_not_ready != Some(true) && !(checklist.is_ready() && earlier_open_months.is_empty()) {
        return Err(build_not_ready_error(&checklist.into_readiness(&tx.access(), month, earlier_open_months)));
    }

    let first_date = queries::list_first_dates(tx, std::slice::from_ref(&entity)).await?.pop().flatten();
    let first_date = first_date.unwrap_or(month.first_day()).min(month.first_day());
    let range = DateRange { from: get_first_open_date(&entity, first_date), to: month.last_day() };
    let months: Vec<NaiveDate> = range.list_months().map(Month::first_day).collect();
    let reason = request.reason.as_ref().map(|reason| reason.as_str()).filter(|reason| !reason.is_empty());
    queries::record_close(tx, entity.id, &months, reason, &checklist).await?;
    move_closed_through(tx, entity.id, AuditAction::Close, month, reason).await
}

pub async fn reopen_period(tx: &mut WriteTransaction, month: Month, request: &ReopenRequest) -> ApiResult<Period> {
    let entity = tx.get_locked_entity(request.entity_id)?;
    let Some(reason) = request.reason.as_deref().filter(|reason| !reason.is_empty()) else {
        return Err(ApiError::invalid_field("reason", "Say why the month is being reopened."));
    };
    let Some(latest) = entity.closed_through.map(Month::containing).filter(|latest| month <= *latest) else {
        return Err(ApiError::conflict("period_open", format!("{} is already open.", month.format_name())));
    };
    if month < latest {
        let message =
            format!("Months reopen latest first. Reopen {} before {}.", latest.format_name(), month.format_name());
        return Err(ApiError::conflict("later_period_closed", message));
    }
    queries::record_reopen(tx, entity.id, month, reason).await?;
    move_closed_through(tx, entity.id, AuditAction::Reopen, month, Some(reason)).await
}

async fn move_closed_through(
    tx: &mut WriteTransaction,
    entity_id: Uuid,
    action: AuditAction,
    month: Month,
    reason: Option<&str>,
) -> ApiResult<Period> {
    let before = tx.get_entity(entity_id)?.closed_through;
    let latest_closed = if action == AuditAction::Close { month } else { month.add_months(-1) };
    queries::set_closed_through(tx, entity_id, latest_closed).await?;
    tx.reload_access().await?;
    let entity = tx.get_entity(entity_id)?;
    let period = get_period(tx, &entity, month).await?;

    let mut after = json!({"month": month, "closedThrough": entity.closed_through});
    if action == AuditAction::Close && !period.failed_checks.is_empty() {
        after["failedChecks"] = json!(period.failed_checks);
        after["confirmedNotReady"] = json!(period.confirmed_not_ready);
    }
    let event = NewEvent::new(action, RecordType::Period, entity_id, month.format_name())
        .with_entity(entity_id)
        .with_before(&json!({"month": month, "closedThrough": before}))
        .with_after(&after)
        .with_reason(reason);
    tx.record_event(event);
    Ok(period)
}

fn build_not_ready_error(readiness: &PeriodReadiness) -> ApiError {
    let name = readiness.month.format_name();
    let mut sentences = Vec::new();
    if !readiness.is_ready {
        sentences.push(format!("{name} isn't ready to close."));
        let failed_checks = readiness.checks.iter().filter(|check| check.is_required && check.is_failed());
        sentences.extend(failed_checks.map(|check| check.message.clone()));
    }
    if let Some(first) = readiness.earlier_open_months.first() {
        sentences.push(format!("Closing {name} also closes every open month from {}.", first.format_name()));
    }
    ApiError::conflict("period_not_ready", sentences.join(" ")).with_details(json!(readiness))
}
