//! Clearing journal lines by hand, for a paper statement or for the time before the first imported one.

use ledgerspan_platform::{
    audit::AuditAction,
    error::{ApiError, ApiResult},
    http::AccountingDate,
    transaction::WriteTransaction,
};
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    model::{Reconciliation, get_reconciliation},
    service::record_change,
};

/// Give either `journalLineIds` or `through`. Matched lines and lines after the statement's date are left as they are.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ClearingChange {
    pub is_cleared: bool,
    #[serde(default)]
    pub journal_line_ids: Vec<Uuid>,
    /// Selects every line up to this date.
    pub through: Option<AccountingDate>,
}

pub async fn change_clearing(
    tx: &mut WriteTransaction,
    id: Uuid,
    change: &ClearingChange,
) -> ApiResult<Reconciliation> {
    let before = get_reconciliation(tx, id).await?;
    before.check_open()?;
    if change.journal_line_ids.is_empty() == change.through.is_none() {
        return Err(ApiError::invalid_field("journalLineIds", "Choose either lines or a date."));
    }
    let through = change.through.map_or(before.period_end, |date| before.period_end.min(*date));
    let query = if change.is_cleared {
        sqlx::query!(
            "INSERT INTO bank_clearings (organization_id, entity_id, bank_account_id, journal_line_id, entry_id, date, amount)
             SELECT $4, $5, $1, id, entry_id, date, amount FROM bank_ledger_lines
             WHERE bank_account_id = $1 AND date <= $2 AND (cardinality($3::uuid[]) = 0 OR id = ANY($3))
                 AND NOT is_cleared AND void_date IS NULL",
            before.bank_account_id,
            through,
            &change.journal_line_ids,
            tx.organization_id(),
            before.entity_id,
        )
    } else {
        sqlx::query!(
            "DELETE FROM bank_clearings
             WHERE bank_account_id = $1 AND date <= $2 AND (cardinality($3::uuid[]) = 0 OR journal_line_id = ANY($3))
                 AND match_id IS NULL AND reconciliation_id IS NULL",
            before.bank_account_id,
            through,
            &change.journal_line_ids,
        )
    };
    query.execute(tx.db()).await?;
    record_change(tx, &before, AuditAction::Update, None).await
}
