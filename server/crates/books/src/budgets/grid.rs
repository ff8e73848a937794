//! A fiscal year's budget beside its actuals and commitments.

use ledgerspan_domain::{account::AccountType, calendar::Month, currency::Currency};
use ledgerspan_platform::{
    access::{Entity, Permission},
    error::ApiResult,
    http::RecordReference,
    transaction::ReadTransaction,
};
use rust_decimal::Decimal;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{fiscal_year::FiscalYear, queries};
use crate::accounts::{Account, list_accounts};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum BudgetAction {
    Edit,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Budget {
    /// Null until the first amount is saved.
    pub id: Option<Uuid>,
    pub entity_id: Uuid,
    /// The calendar year in which the fiscal year starts.
    pub year: i32,
    pub currency: Currency,
    pub months: Vec<Month>,
    /// Income accounts, then expense accounts, each by code.
    pub rows: Vec<BudgetRow>,
    pub allowed_actions: Vec<BudgetAction>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BudgetRow {
    pub account: RecordReference,
    pub account_type: AccountType,
    /// One for each of the budget's `months`.
    pub cells: Vec<BudgetCell>,
}

/// Amounts are positive on the account's normal side.
#[derive(Serialize, ToSchema)]
pub struct BudgetCell {
    /// Null when the month has no budget, which is not the same as a budget of zero.
    pub amount: Option<Decimal>,
    pub actual: Decimal,
    pub committed: Decimal,
}

impl BudgetCell {
    fn is_empty(&self) -> bool {
        self.amount.is_none() && self.actual.is_zero() && self.committed.is_zero()
    }
}

/// An inactive account has a row only if it has a figure in the year.
pub async fn get_budget(tx: &mut ReadTransaction, entity: &Entity, year: FiscalYear) -> ApiResult<Budget> {
    let (currency, months, range) = (entity.base_currency, year.list_months(), year.to_range());
    let amounts = queries::load_cells(tx, entity.id, range).await?;
    let actuals = queries::load_actuals(tx, entity.id, range).await?;
    let commitments = queries::load_commitments(tx, entity.id, range).await?;
    let mut accounts = list_accounts(tx, &[entity.id]).await?;
    accounts.retain(|account| account.account_type.is_profit_and_loss());
    accounts.sort_by_cached_key(|account| (account.account_type, account.code.clone()));

    let build_cell = |account: &Account, month: Month| {
        let key = (account.id, month);
        let net_debit = actuals.get(&key).copied().unwrap_or_default();
        BudgetCell {
            amount: amounts.get(&key).map(|amount| currency.round(*amount)),
            actual: currency.round(account.account_type.to_normal_balance(net_debit)),
            committed: currency.round(commitments.get(&key).copied().unwrap_or_default()),
        }
    };
    let build_row = |account: Account| {
        let cells: Vec<BudgetCell> = months.iter().map(|month| build_cell(&account, *month)).collect();
        (account.active || !cells.iter().all(BudgetCell::is_empty)).then_some(BudgetRow {
            account: RecordReference { id: account.id, code: Some(account.code), name: account.name },
            account_type: account.account_type,
            cells,
        })
    };
    let rows = accounts.into_iter().filter_map(build_row).collect();
    let can_edit = tx.access().has_permission(Permission::BudgetsEdit);
    Ok(Budget {
        id: queries::find_budget_id(tx, entity.id, year.get_number()).await?,
        entity_id: entity.id,
        year: year.get_number(),
        currency,
        months,
        rows,
        allowed_actions: can_edit.then_some(BudgetAction::Edit).into_iter().collect(),
    })
}
