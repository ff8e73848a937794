//! What a request does to the budgets of its accounts in its month.

use ledgerspan_domain::{calendar::Month, spend::BudgetUsage};
use ledgerspan_platform::{
    database::collect_column, error::ApiResult, http::RecordReference, transaction::ReadTransaction,
};
use rust_decimal::Decimal;
use serde::Serialize;
use utoipa::ToSchema;

use super::model::Request;

/// In the entity's base currency.
#[derive(Serialize, ToSchema)]
pub struct BudgetEffect {
    pub account: RecordReference,
    pub month: Month,
    #[serde(flatten)]
    pub usage: BudgetUsage,
    /// After this request. Negative when it is over budget.
    pub remaining: Decimal,
}

/// One effect per account that has a budget for the month. `line_base_amounts` has the amount of each line, which
/// counts only as far as it exceeds the line's `excluded_base_amount`.
pub async fn list_budget_effects(
    tx: &mut ReadTransaction,
    request: &Request,
    line_base_amounts: &[Decimal],
) -> ApiResult<Vec<BudgetEffect>> {
    let currency = tx.get_entity(request.entity_id)?.base_currency;
    let month = Month::containing(request.content.date);
    let rows = sqlx::query!(
        r#"SELECT account.id, account.code, account.name, budget.amount AS budget, requested.amount AS requested,
                  (SELECT sum(debit - credit) FROM account_period_totals WHERE account_id = account.id AND month = $2) AS spent,
                  (SELECT sum(amount) FROM commitments
                   WHERE entity_id = $1 AND account_id = account.id AND date BETWEEN $2 AND $3) AS committed,
                  (SELECT sum(greatest(line.base_amount - line.excluded_base_amount, 0))
                   FROM spend_requests other JOIN spend_lines line ON line.request_id = other.id
                   WHERE other.entity_id = $1 AND other.status = 'submitted' AND other.date BETWEEN $2 AND $3
                     AND other.id <> $4 AND line.account_id = account.id) AS pending
           FROM (SELECT account_id, sum(greatest(amount - excluded_amount, 0)) AS amount
                 FROM unnest($5::uuid[], $6::numeric[], $7::numeric[]) AS line (account_id, amount, excluded_amount)
                 GROUP BY account_id) requested
           JOIN accounts account ON account.id = requested.account_id
           JOIN budget_cells budget ON budget.entity_id = $1 AND budget.month = $2 AND budget.account_id = account.id
           ORDER BY account.code"#,
        request.entity_id,
        month.first_day(),
        month.last_day(),
        request.id,
        &collect_column(&request.content.lines, |line| line.account_id),
        line_base_amounts,
        &collect_column(&request.content.lines, |line| line.excluded_base_amount),
    )
    .fetch_all(tx.db())
    .await?;

    let round = |amount: Option<Decimal>| currency.round(amount.unwrap_or_default());
    let effects = rows.into_iter().map(|row| {
        let usage = BudgetUsage {
            budget: currency.round(row.budget),
            spent: round(row.spent),
            committed: round(row.committed),
            pending: round(row.pending),
            requested: round(row.requested),
        };
        let account = RecordReference { id: row.id, code: Some(row.code), name: row.name };
        BudgetEffect { account, month, usage, remaining: currency.round(usage.get_remaining()) }
    });
    Ok(effects.collect())
}
