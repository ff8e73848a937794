//! Reads the entries that exist only in the consolidation.

use chrono::NaiveDate;
use ledgerspan_domain::translation::Movement;
use ledgerspan_platform::{error::ApiResult, transaction::ReadTransaction};
use ledgerspan_rendering::report::ReportScope;
use rust_decimal::Decimal;
use uuid::Uuid;

use super::chart::{Line, index_accounts};

/// One day's debits less credits on one account, in the group currency.
pub struct AdjustmentSum {
    pub entity_id: Uuid,
    pub account_id: Uuid,
    pub date: NaiveDate,
    pub amount: Decimal,
}

/// They belong to the whole group, so one entity's statement and a partial consolidation have none.
pub async fn list_adjustment_sums(tx: &mut ReadTransaction, scope: &ReportScope) -> ApiResult<Vec<AdjustmentSum>> {
    if !scope.is_consolidated || tx.access().has_partial_scope() {
        return Ok(Vec::new());
    }
    let query = sqlx::query_as!(
        AdjustmentSum,
        r#"SELECT entity_id, account_id, date, sum(amount) AS "amount!"
           FROM consolidation_adjustments adjustment JOIN consolidation_adjustment_lines ON adjustment_id = adjustment.id
           WHERE adjustment.organization_id = $1 AND status = 'posted' GROUP BY entity_id, account_id, date"#,
        tx.organization_id(),
    );
    Ok(query.fetch_all(tx.db()).await?)
}

pub async fn load_adjustments(
    tx: &mut ReadTransaction,
    scope: &ReportScope,
    lines: &[Line],
) -> ApiResult<Vec<Movement<usize>>> {
    let sums = list_adjustment_sums(tx, scope).await?;
    if sums.is_empty() {
        return Ok(Vec::new());
    }
    let line_indexes = index_accounts(lines);
    let movements = sums.into_iter().map(|AdjustmentSum { account_id, date, amount, .. }| {
        let key = line_indexes[&account_id];
        Movement { key, account_type: lines[key].account_type, date, amount, is_intercompany: false }
    });
    Ok(movements.collect())
}
