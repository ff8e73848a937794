//! Amounts for the user to review before saving. Nothing here writes.

use ledgerspan_domain::{calendar::Month, split::split_amount};
use ledgerspan_platform::{
    error::{ApiError, ApiResult},
    http::Amount,
    transaction::ReadTransaction,
};
use rust_decimal::{Decimal, dec};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    fiscal_year::{FiscalYear, MONTH_COUNT},
    grid::{BudgetRow, get_budget},
};

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BudgetSpreadInput {
    pub entity_id: Uuid,
    pub amount: Amount,
}

#[derive(Serialize, ToSchema)]
pub struct BudgetSpread {
    /// Twelve amounts that sum to the annual one exactly.
    pub amounts: Vec<Decimal>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BudgetCopyInput {
    pub entity_id: Uuid,
    /// The year to budget. The actuals are those of the year before.
    pub year: i32,
    /// From -100 to 1,000. `5` adds 5%.
    pub change_percent: Option<Amount>,
}

#[derive(Serialize, ToSchema)]
pub struct BudgetCopy {
    pub cells: Vec<SuggestedBudgetCell>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SuggestedBudgetCell {
    pub account_id: Uuid,
    pub month: Month,
    pub amount: Decimal,
}

pub fn spread_amount(tx: &ReadTransaction, input: &BudgetSpreadInput) -> ApiResult<BudgetSpread> {
    let currency = tx.get_entity(input.entity_id)?.base_currency;
    let amounts = split_amount(*input.amount, &[Decimal::ONE; MONTH_COUNT], currency);
    let amounts = amounts.filter(|_| currency.can_represent(*input.amount));
    let amounts =
        amounts.ok_or_else(|| ApiError::invalid_field("amount", format!("Enter an amount in {currency}.")))?;
    Ok(BudgetSpread { amounts })
}

/// Leaves out months without actuals, and those that have not ended, whose actuals are incomplete.
pub async fn copy_actuals(tx: &mut ReadTransaction, input: &BudgetCopyInput) -> ApiResult<BudgetCopy> {
    let entity = tx.get_entity(input.entity_id)?;
    let change_percent = input.change_percent.as_deref().copied().unwrap_or_default();
    if !(dec!(-100)..=dec!(1000)).contains(&change_percent) {
        return Err(ApiError::invalid_field("changePercent", "Enter a percentage from −100 to 1,000."));
    }
    let factor = Decimal::ONE + change_percent / Decimal::ONE_HUNDRED;
    let current_month = Month::containing(entity.get_today(tx.now()));
    let prior = get_budget(tx, &entity, FiscalYear::new(entity.fiscal_start_month, input.year)?.get_previous()).await?;

    let copy_row = |row: &BudgetRow| -> Vec<SuggestedBudgetCell> {
        (prior.months.iter().zip(&row.cells))
            .filter(|(month, cell)| **month < current_month && !cell.actual.is_zero())
            .map(|(month, cell)| SuggestedBudgetCell {
                account_id: row.account.id,
                month: month.add_months(12),
                amount: prior.currency.round(cell.actual * factor),
            })
            .collect()
    };
    Ok(BudgetCopy { cells: prior.rows.iter().flat_map(copy_row).collect() })
}
