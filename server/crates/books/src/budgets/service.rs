//! Changing a budget's amounts.

use std::collections::{BTreeMap, HashMap, HashSet};

use ledgerspan_domain::calendar::Month;
use ledgerspan_platform::{
    access::Entity,
    audit::{AuditAction, NewEvent, RecordType},
    error::{ApiError, ApiResult},
    http::Amount,
    transaction::WriteTransaction,
};
use rust_decimal::Decimal;
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    fiscal_year::FiscalYear,
    grid::{Budget, get_budget},
    queries::{self, MonthlyAmounts},
};
use crate::accounts::{Account, list_accounts};

const MAX_CHANGE_COUNT: usize = 6_000;

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BudgetChanges {
    pub entity_id: Uuid,
    /// The calendar year in which the fiscal year starts.
    pub year: i32,
    /// From 1 to 6,000. The other cells keep their amounts.
    pub cells: Vec<BudgetCellChange>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BudgetCellChange {
    pub account_id: Uuid,
    pub month: Month,
    /// Null removes the month's budget.
    pub amount: Option<Amount>,
    /// The amount that this change replaces, or null for an empty cell. If the cell holds another, nothing is saved.
    pub previous_amount: Option<Amount>,
}

/// A validated amount to store. `None` removes the cell.
pub struct CellValue<'a> {
    pub account: &'a Account,
    pub month: Month,
    pub amount: Option<Decimal>,
}

pub async fn update_budget(tx: &mut WriteTransaction, input: &BudgetChanges) -> ApiResult<Budget> {
    let entity = tx.get_locked_entity(input.entity_id)?;
    let year = FiscalYear::new(entity.fiscal_start_month, input.year)?;
    let accounts = list_accounts(tx, &[entity.id]).await?;
    let cells = validate_changes(&input.cells, &entity, year, &accounts)?;
    let stored = queries::load_cells(tx, entity.id, year.to_range()).await?;
    check_conflicts(&input.cells, &cells, &stored)?;
    store_year(tx, &entity, year, &cells.iter().collect::<Vec<_>>(), &stored).await?;
    get_budget(tx, &entity, year).await
}

/// Stores `cells` over the `stored` amounts, with one audit event for each fiscal year.
pub async fn store_cells(
    tx: &mut WriteTransaction,
    entity: &Entity,
    cells: &[CellValue<'_>],
    stored: &MonthlyAmounts,
) -> ApiResult<()> {
    let mut cells_by_year: BTreeMap<FiscalYear, Vec<&CellValue>> = BTreeMap::new();
    for cell in cells {
        cells_by_year
            .entry(FiscalYear::containing(entity.fiscal_start_month, cell.month.first_day()))
            .or_default()
            .push(cell);
    }
    for (year, cells) in cells_by_year {
        store_year(tx, entity, year, &cells, stored).await?;
    }
    Ok(())
}

/// The error is a message for the user.
pub fn check_budget_account(account: &Account) -> Result<(), String> {
    if account.account_type.is_profit_and_loss() {
        return Ok(());
    }
    Err(format!("{} is not an income or expense account, so it can't have a budget.", account.format_label()))
}

fn validate_changes<'a>(
    changes: &[BudgetCellChange],
    entity: &Entity,
    year: FiscalYear,
    accounts: &'a [Account],
) -> ApiResult<Vec<CellValue<'a>>> {
    if !(1..=MAX_CHANGE_COUNT).contains(&changes.len()) {
        return Err(ApiError::invalid_field("cells", "Change from 1 to 6,000 amounts at a time, or import a file."));
    }
    let accounts_by_id: HashMap<Uuid, &Account> = accounts.iter().map(|account| (account.id, account)).collect();
    let (currency, mut seen_keys) = (entity.base_currency, HashSet::new());
    let validate_change = |(index, change): (usize, &BudgetCellChange)| {
        let refuse = |field: &str, message: String| ApiError::invalid_field(format!("cells.{index}.{field}"), message);
        let account = accounts_by_id.get(&change.account_id).copied();
        let account = account.ok_or_else(|| refuse("accountId", "Choose an account of this entity.".to_owned()))?;
        check_budget_account(account).map_err(|message| refuse("accountId", message))?;
        if !year.to_range().contains(change.month.first_day()) {
            return Err(refuse("month", format!("Choose a month of the fiscal year {}.", year.format_name())));
        }
        if !seen_keys.insert((account.id, change.month)) {
            return Err(refuse("month", "Give each account and month only once.".to_owned()));
        }
        let amount = change.amount.as_deref().copied();
        if amount.is_some_and(|amount| !currency.can_represent(amount)) {
            return Err(refuse("amount", format!("Use at most {} decimals in {currency}.", currency.decimal_count())));
        }
        Ok(CellValue { account, month: change.month, amount })
    };
    changes.iter().enumerate().map(validate_change).collect()
}

/// Compares cell by cell, so that people who edit different cells of one budget do not block each other.
fn check_conflicts(changes: &[BudgetCellChange], cells: &[CellValue], stored: &MonthlyAmounts) -> ApiResult<()> {
    let conflict = changes.iter().zip(cells).find(|(change, cell)| {
        let stored_amount = stored.get(&(cell.account.id, cell.month));
        stored_amount != change.previous_amount.as_deref() && stored_amount != cell.amount.as_ref()
    });
    let Some((_, cell)) = conflict else { return Ok(()) };
    let (account, month) = (cell.account.format_label(), cell.month.format_name());
    let message = format!("Someone else changed the budget of {account} for {month}. Nothing was saved.");
    Err(ApiError::conflict("budget_conflict", message))
}

async fn store_year(
    tx: &mut WriteTransaction,
    entity: &Entity,
    year: FiscalYear,
    cells: &[&CellValue<'_>],
    stored: &MonthlyAmounts,
) -> ApiResult<()> {
    queries::write_cells(tx, entity.id, cells).await?;
    let (action, budget_id) = match queries::find_budget_id(tx, entity.id, year.get_number()).await? {
        Some(budget_id) => (AuditAction::Update, budget_id),
        None => (AuditAction::Create, queries::insert_budget(tx, entity.id, year.get_number()).await?),
    };
    let before = build_snapshot(entity, cells, |cell| stored.get(&(cell.account.id, cell.month)).copied());
    let after = build_snapshot(entity, cells, |cell| cell.amount);
    let event = NewEvent::new(action, RecordType::Budget, budget_id, year.format_name());
    tx.record_event(event.with_entity(entity.id).with_before(&before).with_after(&after));
    Ok(())
}

/// Only the changed cells. The audit trail joins the two keys into a label such as "6310 Travel, June 2026".
fn build_snapshot(
    entity: &Entity,
    cells: &[&CellValue],
    get_amount: impl Fn(&CellValue) -> Option<Decimal>,
) -> BTreeMap<String, BTreeMap<Month, Option<Decimal>>> {
    let mut snapshot: BTreeMap<String, BTreeMap<Month, Option<Decimal>>> = BTreeMap::new();
    for cell in cells {
        let amount = get_amount(cell).map(|amount| entity.base_currency.round(amount));
        snapshot.entry(format!("{},", cell.account.format_label())).or_default().insert(cell.month, amount);
    }
    snapshot
}
