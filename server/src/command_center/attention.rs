//! Open items that need someone to act. Each is counted as the list or report that it opens counts it.

use ledgerspan_books::{banking::count_unmatched_lines, fx::require_rate};
use ledgerspan_domain::{currency::Currency, fx::convert_amount};
use ledgerspan_open_items::cash_outlook::list_payments_due_soon;
use ledgerspan_platform::{
    access::Permission, database::collect_column, error::ApiResult, transaction::ReadTransaction,
};
use ledgerspan_rendering::report::ReportScope;
use ledgerspan_trade::invoicing::DocumentSide;
use rust_decimal::Decimal;
use serde::Serialize;
use utoipa::ToSchema;

/// A field is null when the member's role cannot see its records.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Attention {
    currency: Currency,
    overdue_invoices: Option<AttentionTotal>,
    overdue_bills: Option<AttentionTotal>,
    /// The bills and reimbursements of Upcoming obligations that are due within seven days.
    payments_due: Option<AttentionTotal>,
    unmatched_bank_line_count: Option<i64>,
}

#[derive(Default, Serialize, ToSchema)]
pub struct AttentionTotal {
    count: i64,
    amount: Decimal,
}

pub async fn get_attention(tx: &mut ReadTransaction, scope: &ReportScope) -> ApiResult<Attention> {
    let mut payments_due = None;
    if tx.access().has_permission(Permission::BillsView) {
        let amounts = list_payments_due_soon(tx, scope).await?;
        let amount = scope.currency.round(amounts.iter().sum());
        payments_due = Some(AttentionTotal { count: amounts.len() as i64, amount });
    }
    let mut unmatched_bank_line_count = None;
    if tx.access().has_permission(Permission::ReconciliationsView) {
        unmatched_bank_line_count = Some(count_unmatched_lines(tx, &scope.list_entity_ids()).await?.values().sum());
    }
    Ok(Attention {
        currency: scope.currency,
        overdue_invoices: sum_overdue_documents(tx, scope, DocumentSide::Sales).await?,
        overdue_bills: sum_overdue_documents(tx, scope, DocumentSide::Purchases).await?,
        payments_due,
        unmatched_bank_line_count,
    })
}

async fn sum_overdue_documents(
    tx: &mut ReadTransaction,
    scope: &ReportScope,
    side: DocumentSide,
) -> ApiResult<Option<AttentionTotal>> {
    if !tx.access().has_permission(side.get_rules().view) {
        return Ok(None);
    }
    let sums = sqlx::query!(
        r#"SELECT base_currency AS "currency: Currency", count(*) AS "count!", sum(base_balance) AS "amount!"
           FROM unnest($1::uuid[], $2::date[]) AS scope (entity_id, today)
           JOIN entities entity ON entity.id = scope.entity_id
           JOIN documents document ON document.entity_id = scope.entity_id
           WHERE side = $3 AND balance > 0 AND kind = 'standard' AND due_date < today GROUP BY base_currency"#,
        &scope.list_entity_ids(),
        &collect_column(&scope.entities, |entity| entity.get_today(tx.now())),
        side as _,
    )
    .fetch_all(tx.db())
    .await?;
    let mut total = AttentionTotal::default();
    for sum in sums {
        let rate = require_rate(tx, sum.currency, scope.currency, scope.today).await?.rate;
        total.count += sum.count;
        total.amount += convert_amount(sum.amount, rate, scope.currency);
    }
    Ok(Some(AttentionTotal { amount: scope.currency.round(total.amount), ..total }))
}
