//! Compares each control account with the records that make it up.

use ledgerspan_domain::calendar::Month;
use ledgerspan_financials::revaluation::sum_revaluations_by_account;
use ledgerspan_platform::{access::Entity, error::ApiResult, transaction::ReadTransaction};
use rust_decimal::Decimal;
use uuid::Uuid;

use super::{
    Span,
    balances::Balances,
    model::{CloseCheck, CloseCheckKey, format_subject},
    running_totals::RunningTotals,
};

/// What each subledger says that its control account should hold, as debits less credits.
pub struct Subledgers(RunningTotals<Uuid>);

/// A subledger's present balance, or its change in a month after the span's first.
struct SubledgerRow {
    account_id: Uuid,
    /// Absent for the present balance.
    month: Option<Month>,
    net_debit: Decimal,
}

impl Subledgers {
    /// Working back from the present balances reads only open records and later changes, not all of history.
    pub async fn load(tx: &mut ReadTransaction, span: &Span) -> ApiResult<Self> {
        let mut rows = list_document_rows(tx, span).await?;
        rows.extend(list_reimbursement_rows(tx, span).await?);
        rows.extend(list_inventory_rows(tx, span).await?);
        let mut changes = Vec::new();
        for SubledgerRow { account_id, month, net_debit } in rows {
            match month {
                None => changes.push((account_id, span.first_month, net_debit)),
                Some(month) => {
                    changes.extend([(account_id, span.first_month, -net_debit), (account_id, month, net_debit)])
                }
            }
        }
        // A revaluation is in the ledger from the month's last day until its reversal on the next.
        for &month in span.entities_by_month.keys() {
            for (account_id, amount) in sum_revaluations_by_account(tx, &span.entity_ids, month.last_day()).await? {
                changes.extend([(account_id, month, amount), (account_id, month.add_months(1), -amount)]);
            }
        }
        Ok(Self(changes.into_iter().collect()))
    }

    pub fn check_control_accounts(&self, balances: &Balances, entity: &Entity, month: Month) -> CloseCheck {
        let currency = entity.base_currency;
        let accounts = balances.list_balances(entity, month).filter(|(account, _)| account.has_subledger());
        let records = accounts.filter_map(|(account, ledger_balance)| {
            let subledger_balance = self.0.get_total(&account.id, month);
            let format_balance =
                |net_debit| currency.format_amount(account.subtype.get_type().to_normal_balance(net_debit));
            (ledger_balance != subledger_balance).then(|| {
                let detail = format!(
                    "Ledger {}, subledger {}",
                    format_balance(ledger_balance),
                    format_balance(subledger_balance)
                );
                account.to_record(detail).with_amount((ledger_balance - subledger_balance).abs(), currency)
            })
        });
        CloseCheck::from_records(CloseCheckKey::ControlAccounts, records.collect(), |count| match count {
            0 => "Every control account equals its subledger.".to_owned(),
            1 => "1 control account differs from its subledger.".to_owned(),
            _ => format!("{} from their subledgers.", format_subject(count, "", "control accounts differ")),
        })
    }
}

async fn list_document_rows(tx: &mut ReadTransaction, span: &Span) -> sqlx::Result<Vec<SubledgerRow>> {
    sqlx::query_as!(
        SubledgerRow,
        r#"SELECT (SELECT id FROM accounts WHERE entity_id = change.entity_id
                       AND system_role = CASE side WHEN 'sales' THEN 'accounts_receivable' ELSE 'accounts_payable' END)
                      AS "account_id!", month AS "month: Month",
                  sum(net_debit) AS "net_debit!"
           FROM (
               SELECT entity_id, side, NULL::date AS month, to_net_debit(side, kind, base_balance) AS net_debit
               FROM documents WHERE entity_id = ANY($1) AND balance > 0
               UNION ALL
               SELECT entity_id, side, month, net_debit FROM document_period_totals WHERE entity_id = ANY($1) AND month > $2
           ) change GROUP BY entity_id, month, side"#,
        &span.entity_ids,
        span.first_month.last_day(),
    )
    .fetch_all(tx.db())
    .await
}

/// An entry supplies only the date and the direction of a change. Its amount comes from the request or the payment.
async fn list_reimbursement_rows(tx: &mut ReadTransaction, span: &Span) -> sqlx::Result<Vec<SubledgerRow>> {
    sqlx::query_as!(
        SubledgerRow,
        r#"SELECT (SELECT id FROM accounts WHERE entity_id = change.entity_id AND system_role = 'employee_payable')
                      AS "account_id!", month AS "month: Month", sum(net_debit) AS "net_debit!"
           FROM (
               SELECT entity_id, NULL::date AS month, -base_amount AS net_debit FROM spend_requests
               WHERE entity_id = ANY($1) AND status = 'approved' AND type = 'reimbursement'
               UNION ALL
               SELECT entity_id, date - extract(day FROM date)::integer + 1,
                   CASE WHEN reversed_entry_id IS NULL THEN 1 ELSE -1 END * coalesce(
                       (SELECT -base_amount FROM spend_requests WHERE id = source_id AND type = 'reimbursement'),
                       (SELECT total FROM reimbursement_batches WHERE id = source_id), 0)
               FROM journal_entries WHERE entity_id = ANY($1) AND date > $2 AND source IN ('expense', 'reimbursement')
           ) change GROUP BY entity_id, month"#,
        &span.entity_ids,
        span.first_month.last_day(),
    )
    .fetch_all(tx.db())
    .await
}

/// Stock, and goods received not invoiced.
async fn list_inventory_rows(tx: &mut ReadTransaction, span: &Span) -> sqlx::Result<Vec<SubledgerRow>> {
    sqlx::query_as!(
        SubledgerRow,
        r#"SELECT inventory_account_id AS "account_id!", month AS "month: Month", sum(value) AS "net_debit!"
           FROM (
               SELECT product_id, NULL::date AS month, value FROM stock_levels WHERE entity_id = ANY($1)
               UNION ALL
               SELECT product_id, date - extract(day FROM date)::integer + 1, sum(value) FROM stock_movements
               WHERE entity_id = ANY($1) AND date > $2 GROUP BY 1, 2
           ) change JOIN products product ON product.id = product_id GROUP BY 1, 2
           UNION ALL
           SELECT account.id, month, -sum(value)
           FROM (
               SELECT entity_id, NULL::date AS month, unbilled_value AS value FROM stock_operation_lines
               WHERE entity_id = ANY($1) AND unbilled_quantity <> 0
               UNION ALL
               SELECT entity_id, date - extract(day FROM date)::integer + 1, value FROM receipt_accruals
               WHERE entity_id = ANY($1) AND date > $2
           ) change
           JOIN accounts account ON account.entity_id = change.entity_id AND system_role = 'goods_received_not_invoiced'
           GROUP BY 1, 2"#,
        &span.entity_ids,
        span.first_month.last_day(),
    )
    .fetch_all(tx.db())
    .await
}
