//! Whether a month is ready to close. A new check is a `CloseCheckKey` and one line in `assess_readiness`.

use ledgerspan_domain::calendar::{Month, format_date};
use serde::Serialize;
use utoipa::ToSchema;

use super::queries;
use crate::{access::Entity, error::ApiResult, transaction::ReadTransaction};

#[derive(Clone, Copy, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum CloseCheckKey {
    Drafts,
    Approvals,
}

#[derive(Clone, Copy, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum CloseCheckStatus {
    Passed,
    Failed,
    NotApplicable,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CloseCheck {
    pub key: CloseCheckKey,
    pub label: &'static str,
    pub status: CloseCheckStatus,
    /// Whether failing it makes the month not ready.
    pub is_required: bool,
    /// The number of records at fault.
    pub failure_count: i64,
    pub message: String,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PeriodReadiness {
    pub month: Month,
    pub is_ready: bool,
    pub checks: Vec<CloseCheck>,
    /// Earlier open months with entries, which closing this month closes too. Closing them needs confirmation.
    pub earlier_open_months: Vec<Month>,
}

impl PeriodReadiness {
    pub fn list_failed_checks(&self) -> Vec<&CloseCheck> {
        self.checks.iter().filter(|check| check.status == CloseCheckStatus::Failed).collect()
    }
}

pub async fn assess_readiness(tx: &mut ReadTransaction, entity: &Entity, month: Month) -> ApiResult<PeriodReadiness> {
    let checks = vec![check_drafts(tx, entity, month).await?, check_approvals(tx, entity, month).await?];
    Ok(PeriodReadiness {
        month,
        is_ready: !checks.iter().any(|check| check.is_required && check.status == CloseCheckStatus::Failed),
        checks,
        earlier_open_months: queries::list_open_months_with_entries(tx, entity, month).await?,
    })
}

async fn check_drafts(tx: &mut ReadTransaction, entity: &Entity, month: Month) -> ApiResult<CloseCheck> {
    let draft_count = queries::count_drafts(tx, entity.id, month.last_day()).await?;
    Ok(build_count_check(CloseCheckKey::Drafts, "No unposted drafts", "draft", draft_count, month))
}

async fn check_approvals(tx: &mut ReadTransaction, entity: &Entity, month: Month) -> ApiResult<CloseCheck> {
    let pending_count = queries::count_pending_requests(tx, entity.id, month.last_day()).await?;
    Ok(build_count_check(CloseCheckKey::Approvals, "No pending approvals", "pending request", pending_count, month))
}

/// A required check that fails when any record named `noun` is dated on or before the month's end.
fn build_count_check(key: CloseCheckKey, label: &'static str, noun: &str, count: i64, month: Month) -> CloseCheck {
    let last_day = format_date(month.last_day());
    CloseCheck {
        key,
        label,
        status: if count == 0 { CloseCheckStatus::Passed } else { CloseCheckStatus::Failed },
        is_required: true,
        failure_count: count,
        message: match count {
            0 => format!("No {noun}s are dated on or before {last_day}."),
            1 => format!("1 {noun} is dated on or before {last_day}."),
            _ => format!("{count} {noun}s are dated on or before {last_day}."),
        },
    }
}
