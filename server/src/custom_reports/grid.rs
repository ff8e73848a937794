//! The figure of every defined row in every column that is read from the books or the budget.

use ledgerspan_domain::{account::AccountSubtype, calendar::DateRange, currency::Currency};
use rust_decimal::Decimal;

use super::{
    columns::{ColumnLoader, Coverage, FactSet, SourceColumn, list_actual_ranges},
    definition::{FigureFormat, RowDefinition, RowType},
    facts::{Actuals, DERIVED_LINES, Fact},
    plan::{Plan, list_subtotal_rows},
};
use crate::{
    error::ApiResult,
    report::ReportScope,
    statements::{Line, load_lines},
    transaction::ReadTransaction,
};

/// By column index. A cell without a figure is empty, which is not the same as zero.
pub type Cells = Vec<Option<Decimal>>;

/// The lines of one row. Any row but one of accounts has none.
pub struct RowLines {
    /// By line index.
    pub is_selected: Vec<bool>,
    /// The row is positive on the normal side of the first account type that statements list. Income with expenses
    /// is then a profit, and assets with liabilities are net assets.
    is_debit_normal: bool,
    pub has_balances: bool,
}

impl RowLines {
    fn select(row: &RowDefinition, lines: &[Line]) -> Self {
        let matches_line = |(code, subtype): &(Option<&String>, AccountSubtype)| {
            let has_code =
                |code: &String| row.codes.contains(code) || row.ranges.iter().any(|range| range.contains(code));
            row.kind == RowType::Accounts
                && (row.subtypes.contains(subtype) || code.filter(|code| !code.is_empty()).is_some_and(has_code))
        };
        let accounts = lines.iter().map(|line| (Some(&line.code), line.subtype));
        let candidates: Vec<_> = accounts.chain(DERIVED_LINES.map(|(_, subtype)| (None, subtype))).collect();
        let matched_subtypes = candidates.iter().filter(|line| matches_line(line)).map(|(_, subtype)| *subtype);
        let first_type = matched_subtypes.chain(row.subtypes.iter().copied()).map(AccountSubtype::get_type).min();
        Self {
            is_selected: candidates.iter().map(matches_line).collect(),
            is_debit_normal: first_type.is_some_and(|account_type| account_type.is_debit_normal()),
            has_balances: row.kind == RowType::Accounts
                && first_type.is_some_and(|account_type| !account_type.is_profit_and_loss()),
        }
    }

    pub fn is_covered(&self, facts: &FactSet) -> bool {
        facts.coverage == Coverage::Everything || (facts.coverage == Coverage::IncomeAndExpenses && !self.has_balances)
    }

    /// What `fact` adds to the row, or `None` if it is of another line.
    pub fn get_amount(&self, fact: &Fact) -> Option<Decimal> {
        self.is_selected[fact.line_index].then_some(if self.is_debit_normal { fact.amount } else { -fact.amount })
    }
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
        let row_lines: Vec<RowLines> = definition.rows.iter().map(|row| RowLines::select(row, &lines)).collect();
        let used_lines: Vec<bool> = (0..lines.len() + DERIVED_LINES.len())
            .map(|index| row_lines.iter().any(|row| row.is_selected[index]))
            .collect();
        let has_balances = row_lines.iter().any(|row| row.has_balances);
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
    let is_added = |index: usize| row_lines[index].is_debit_normal == row_lines[indexes[0]].is_debit_normal;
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
