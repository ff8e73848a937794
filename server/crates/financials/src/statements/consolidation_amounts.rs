//! What a consolidation adds to the entities' income and expenses with outsiders, for reports that read journal lines.

use ledgerspan_books::accounts::get_system_account_id;
use ledgerspan_domain::{
    account::SystemRole,
    calendar::{DateRange, Month},
    report_period::{Interval, split_range},
};
use ledgerspan_platform::{error::ApiResult, transaction::ReadTransaction};
use ledgerspan_rendering::report::ReportScope;
use rust_decimal::Decimal;
use uuid::Uuid;

use super::{
    adjustments::list_adjustment_sums,
    books::Books,
    chart::{CalculatedLine, Section, index_accounts},
    loader::{Selection, load_books, load_lines},
};

/// The first entity's account that stands for each calculated line.
const CALCULATED_ACCOUNTS: [(CalculatedLine, SystemRole); 2] = [
    (CalculatedLine::ExchangeDifference, SystemRole::UnrealizedFx),
    (CalculatedLine::UnmatchedActivity, SystemRole::IntercompanyIncome),
];

/// An adjustment or a calculated line of one month. `amount` is debits less credits in the scope's currency.
#[derive(Clone)]
pub struct ConsolidationAmount {
    pub entity_id: Uuid,
    pub account_id: Uuid,
    pub section: Section,
    pub month: Month,
    pub amount: Decimal,
}

/// With the lines that name no counterparty in scope, these add up to the consolidated Profit & Loss of `range`.
pub async fn list_consolidation_amounts(
    tx: &mut ReadTransaction,
    scope: &ReportScope,
    range: DateRange,
) -> ApiResult<Vec<ConsolidationAmount>> {
    if !has_intercompany_lines(tx, scope).await? && list_adjustment_sums(tx, scope).await?.is_empty() {
        return Ok(Vec::new());
    }
    let lines = load_lines(tx, scope).await?;
    let selection = Selection::new(&lines, split_into_months(scope, range), |_| false);
    let books = load_books(tx, scope, lines, &[selection]).await?;
    collect_amounts(tx, &books, range).await
}

/// As in Profit & Loss, from the summary by account.
pub async fn load_net_income(tx: &mut ReadTransaction, scope: &ReportScope, range: DateRange) -> ApiResult<Decimal> {
    let lines = load_lines(tx, scope).await?;
    let selection = Selection::for_net_income(&lines, vec![range]);
    let books = load_books(tx, scope, lines, &[selection]).await?;
    Ok(books.sum_net_income(&books.sum_income(&mut books.create_translator(), range)?))
}

fn split_into_months(scope: &ReportScope, range: DateRange) -> Vec<DateRange> {
    split_range(range, Interval::Month, scope.fiscal_start_month)
}

/// `books` must be loaded for each month of `range`.
async fn collect_amounts(
    tx: &mut ReadTransaction,
    books: &Books<'_>,
    range: DateRange,
) -> ApiResult<Vec<ConsolidationAmount>> {
    let (scope, line_indexes) = (books.scope, index_accounts(&books.lines));
    let mut amounts = Vec::new();
    for sum in list_adjustment_sums(tx, scope).await?.iter().filter(|sum| range.contains(sum.date)) {
        let line = &books.lines[line_indexes[&sum.account_id]];
        amounts.extend(line.account_type.is_profit_and_loss().then(|| ConsolidationAmount {
            entity_id: sum.entity_id,
            account_id: sum.account_id,
            section: line.section,
            month: Month::containing(sum.date),
            amount: sum.amount,
        }));
    }
    if books.intercompany_sums.is_empty() {
        return Ok(amounts);
    }

    let month_ranges = split_into_months(scope, range);
    let mut translator = books.create_translator();
    let eliminations: Vec<_> =
        month_ranges.iter().map(|part| books.eliminate_income(&mut translator, *part)).collect::<Result<_, _>>()?;
    let entity_id = scope.entities[0].id;
    for (calculation, role) in CALCULATED_ACCOUNTS {
        let (account_id, line_index) =
            (get_system_account_id(tx, entity_id, role).await?, books.find_calculated_index(calculation));
        amounts.extend(month_ranges.iter().zip(&eliminations).map(|(part, line_amounts)| ConsolidationAmount {
            entity_id,
            account_id,
            section: books.lines[line_index].section,
            month: Month::containing(part.from),
            amount: line_amounts[line_index],
        }));
    }
    amounts.retain(|item| !item.amount.is_zero());
    Ok(amounts)
}

/// Whether a consolidation of `scope` may have anything to eliminate.
pub async fn has_intercompany_lines(tx: &mut ReadTransaction, scope: &ReportScope) -> sqlx::Result<bool> {
    if scope.entities.len() < 2 {
        return Ok(false);
    }
    sqlx::query_scalar!(
        r#"SELECT EXISTS (SELECT FROM intercompany_period_totals WHERE entity_id = ANY($1)) AS "exists!""#,
        &scope.list_entity_ids()
    )
    .fetch_one(tx.db())
    .await
}
