//! Reads the entries that exist only in the consolidation.

use ledgerspan_domain::translation::Movement;

use super::chart::{Line, index_accounts};
use crate::{error::ApiResult, report::ReportScope, transaction::ReadTransaction};

/// They belong to the whole group, so one entity's statement and a partial consolidation have none.
pub async fn load_adjustments(
    tx: &mut ReadTransaction,
    scope: &ReportScope,
    lines: &[Line],
) -> ApiResult<Vec<Movement<usize>>> {
    if !scope.is_consolidated || tx.access().has_partial_scope() {
        return Ok(Vec::new());
    }
    let query = sqlx::query!(
        r#"SELECT account_id, date, sum(amount) AS "amount!"
           FROM consolidation_adjustments adjustment JOIN consolidation_adjustment_lines ON adjustment_id = adjustment.id
           WHERE adjustment.organization_id = $1 AND status = 'posted' GROUP BY account_id, date"#,
        tx.organization_id(),
    );
    let line_indexes = index_accounts(lines);
    let movements = query.fetch_all(tx.db()).await?.into_iter().map(|row| {
        let key = line_indexes[&row.account_id];
        Movement {
            key,
            account_type: lines[key].account_type,
            date: row.date,
            amount: row.amount,
            is_intercompany: false,
        }
    });
    Ok(movements.collect())
}
