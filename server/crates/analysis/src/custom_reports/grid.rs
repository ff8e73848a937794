//! The figure of every defined row in every column that is read from the books or the budget.

use ledgerspan_domain::{
    account::{AccountSubtype, AccountType},
    calendar::DateRange,
    currency::Currency,
};
use ledgerspan_financials::statements::{Line, load_lines};
use ledgerspan_platform::{error::ApiResult, transaction::ReadTransaction};
use ledgerspan_rendering::report::ReportScope;
use rust_decimal::Decimal;

use super::{
    columns::{ColumnLoader, Coverage, FactSet, SourceColumn, list_actual_ranges},
    definition::{FigureFormat, RowDefinition, RowType},
    facts::{Actuals, DERIVED_LINES, Fact},
    plan::{Plan, list_subtotal_rows},
};

/// By column index. A cell without a figure is empty, which is not the same as zero.
pub type Cells = Vec<Option<Decimal>>;

/// The lines of one row. Any row but one of accounts has none.
pub struct RowLines {
    /// By line index.
    pub is_selected: Vec<bool>,
    /// The first type of its accounts in the order of statements. The row is positive on that type's normal side, so
    /// income with expenses is a profit, and assets with liabilities are net assets. Absent when no account matches.
    account_type: Option<AccountType>,
}

impl RowLines {
    fn select(row: &RowDefinition, lines: &[Line]) -> Self {
        let accounts = lines.iter().map(|line| (line.code.as_str(), line.subtype));
        let candidates: Vec<(&str, AccountSubtype)> =
            accounts.chain(DERIVED_LINES.map(|(_, subtype)| ("", subtype))).collect();
        Self {
            is_selected: candidates.iter().map(|(code, subtype)| row.has_account(code, *subtype)).collect(),
            account_type: find_first_type(row, candidates.iter().copied()),
        }
    }

    pub fn has_balances(&self) -> bool {
        self.account_type.is_some_and(|account_type| !account_type.is_profit_and_loss())
    }

    fn is_debit_normal(&self) -> Option<bool> {
        self.account_type.map(AccountType::is_debit_normal)
    }

    pub fn is_covered(&self, facts: &FactSet) -> bool {
        facts.coverage == Coverage::Everything
            || (facts.coverage == Coverage::IncomeAndExpenses && !self.has_balances())
    }

    /// What `fact` adds to the row, or `None` if it is of another line.
    pub fn get_amount(&self, fact: &Fact) -> Option<Decimal> {
        self.is_selected[fact.line_index].then_some(self.account_type?.to_normal_balance(fact.amount))
    }
}

fn find_first_type<'a>(
    row: &RowDefinition,
    accounts: impl Iterator<Item = (&'a str, AccountSubtype)>,
) -> Option<AccountType> {
    let chosen_subtypes = row.subtypes.iter().map(|subtype| ("", *subtype));
    let matches = accounts.chain(chosen_subtypes).filter(|(code, subtype)| row.has_account(code, *subtype));
    matches.map(|(_, subtype)| subtype.get_type()).min()
}

/// A row without accounts in the scope takes its type from the organization's, so that every reader's subtotals have
/// the same sign.
async fn select_row_lines(
    tx: &mut ReadTransaction,
    rows: &[RowDefinition],
    lines: &[Line],
) -> ApiResult<Vec<RowLines>> {
    let mut row_lines: Vec<RowLines> = rows.iter().map(|row| RowLines::select(row, lines)).collect();
    let untyped_indexes: Vec<usize> = (0..rows.len())
        .filter(|index| rows[*index].kind == RowType::Accounts && row_lines[*index].account_type.is_none())
        .collect();
    if !untyped_indexes.is_empty() {
        let accounts = sqlx::query!(
            r#"SELECT DISTINCT code, subtype AS "subtype: AccountSubtype" FROM accounts
               WHERE entity_id IN (SELECT id FROM entities WHERE organization_id = $1)"#,
            tx.organization_id(),
        )
        .fetch_all(tx.db())
        .await?;
        for index in untyped_indexes {
            let candidates = accounts.iter().map(|account| (account.code.as_str(), account.subtype));
            row_lines[index].account_type = find_first_type(&rows[index], candidates);
        }
    }
    Ok(row_lines)
}

pub struct Grid<'a> {
    pub actuals: Actuals<'a>,
    pub columns: Vec<SourceColumn>,
    /// By row index, like `rows`.
    pub row_lines: Vec<RowLines>,
    /// A percentage is a fraction here, and is not rounded.
    pub rows: Vec<Cells>,
}

impl<'a> Grid<'a> {
    pub async fn load(
        tx: &mut ReadTransaction,
        scope: &'a ReportScope,
        plan: &Plan<'_>,
        range: DateRange,
    ) -> ApiResult<Self> {
        let definition = plan.definition;
        let ranges = list_actual_ranges(definition, scope, range)?;
        let lines = load_lines(tx, scope).await?;
        let row_lines = select_row_lines(tx, &definition.rows, &lines).await?;
        let used_lines: Vec<bool> = (0..lines.len() + DERIVED_LINES.len())
            .map(|index| row_lines.iter().any(|row| row.is_selected[index]))
            .collect();
        let has_balances = row_lines.iter().any(RowLines::has_balances);
        let actuals = Actuals::load(tx, scope, lines, definition, &ranges, has_balances).await?;

        let loader = ColumnLoader { definition, range, actuals: &actuals, used_lines: &used_lines };
        let (mut columns, mut rows) = (Vec::new(), vec![Cells::new(); definition.rows.len()]);
        for index in (0..definition.columns.len()).filter(|index| definition.columns[*index].kind.is_source()) {
            for column in loader.load_columns(tx, index).await? {
                let mut figures = sum_account_rows(&definition.rows, &row_lines, &column.facts);
                if !column.is_optional || figures.iter().flatten().any(|figure| !figure.is_zero()) {
                    evaluate_formulas(plan, &mut figures, scope.currency);
                    rows.iter_mut().zip(figures).for_each(|(cells, figure)| cells.push(figure));
                    columns.push(column);
                }
            }
        }
        Ok(Self { actuals, columns, row_lines, rows })
    }
}

/// One column's rows of accounts and subtotals, by row index.
fn sum_account_rows(rows: &[RowDefinition], row_lines: &[RowLines], facts: &FactSet) -> Vec<Option<Decimal>> {
    let mut figures: Vec<Option<Decimal>> = Vec::new();
    for (index, (row, lines)) in rows.iter().zip(row_lines).enumerate() {
        figures.push(match row.kind {
            RowType::Accounts => {
                lines.is_covered(facts).then(|| facts.totals.iter().filter_map(|fact| lines.get_amount(fact)).sum())
            }
            RowType::Subtotal => sum_rows(&list_subtotal_rows(&rows[..index]), row_lines, &figures),
            RowType::Heading | RowType::Formula => None,
        });
    }
    figures
}

/// A row on the other side from the first is subtracted, so revenue and costs give a profit.
fn sum_rows(indexes: &[usize], row_lines: &[RowLines], figures: &[Option<Decimal>]) -> Option<Decimal> {
    let first_side = indexes.iter().find_map(|index| row_lines[*index].is_debit_normal());
    let is_added = |index: usize| row_lines[index].is_debit_normal() == first_side;
    indexes.iter().map(|index| figures[*index].map(|figure| if is_added(*index) { figure } else { -figure })).sum()
}

/// An amount is rounded at once, so that formulas over it agree with the figures shown.
fn evaluate_formulas(plan: &Plan, figures: &mut [Option<Decimal>], currency: Currency) {
    for index in plan.formula_order.iter().copied() {
        let result = plan.formulas[index].as_ref().and_then(|formula| formula.evaluate(figures));
        let is_amount = plan.definition.rows[index].format == FigureFormat::Amount;
        figures[index] = result.map(|result| if is_amount { currency.round(result) } else { result });
    }
}
