//! A fiscal year's actuals and budget, month by month and in the report's currency.

use ledgerspan_domain::{
    calendar::{DateRange, Month},
    translation::{RateTime, Translator},
};
use ledgerspan_platform::{error::ApiResult, transaction::ReadTransaction};
use ledgerspan_rendering::report::{Note, NoteKind, ReportScope};
use rust_decimal::Decimal;

use crate::statements::{
    books::Books,
    chart::index_accounts,
    loader::{Selection, load_books, load_lines},
    notes::list_prior_rate_notes,
    scope_rates::load_scope_rates,
};

pub struct BudgetYear<'a> {
    pub books: Books<'a>,
    pub months: Vec<MonthFigures>,
    pub has_budget: bool,
    pub notes: Vec<Note>,
}

/// Debits less credits by line index.
pub struct MonthFigures {
    pub month: Month,
    /// Whether the month has ended.
    pub is_complete: bool,
    pub actual: Vec<Decimal>,
    pub budget: Vec<Decimal>,
}

impl MonthFigures {
    /// A month that has not ended counts at its budget, whatever is posted so far.
    pub fn get_forecast(&self) -> &Vec<Decimal> {
        if self.is_complete { &self.actual } else { &self.budget }
    }
}

/// `range` is whole months.
pub async fn load_budget_year<'a>(
    tx: &mut ReadTransaction,
    scope: &'a ReportScope,
    range: DateRange,
) -> ApiResult<BudgetYear<'a>> {
    let lines = load_lines(tx, scope).await?;
    let selection = Selection::for_income(&lines, range.list_months().map(Month::to_range).collect());
    let books = load_books(tx, scope, lines, &[selection]).await?;
    let (mut months, mut translator) = (Vec::new(), books.create_translator());
    for month in range.list_months() {
        let actual = books.sum_income(&mut translator, month.to_range())?;
        let (is_complete, budget) = (month < Month::containing(scope.today), books.to_line_amounts([]));
        months.push(MonthFigures { month, is_complete, actual, budget });
    }
    let notes = list_prior_rate_notes(scope, &translator).into_iter().chain(list_consolidation_notes(scope)).collect();
    let has_budget = add_budgets(tx, &books, range, &mut months).await?;
    Ok(BudgetYear { books, months, has_budget, notes })
}

/// Returns whether any amount is budgeted.
async fn add_budgets(
    tx: &mut ReadTransaction,
    books: &Books<'_>,
    range: DateRange,
    months: &mut [MonthFigures],
) -> ApiResult<bool> {
    let scope = books.scope;
    let cells = sqlx::query!(
        r#"SELECT cell.entity_id, account_id, month AS "month: Month", amount
           FROM budget_cells cell JOIN accounts account ON account.id = account_id
           WHERE cell.entity_id = ANY($1) AND month BETWEEN $2 AND $3 AND type IN ('income', 'expense')
               AND NOT (is_intercompany AND cardinality($1::uuid[]) > 1)"#,
        &scope.list_entity_ids(),
        range.from,
        range.to,
    )
    .fetch_all(tx.db())
    .await?;
    let (access, line_indexes) = (tx.access(), index_accounts(&books.lines));
    let rate_table = load_scope_rates(tx, scope, range).await?;
    let mut translator = Translator::new(&rate_table, scope.currency);
    for figures in months {
        for cell in cells.iter().filter(|cell| cell.month == figures.month) {
            let (line_index, currency) =
                (line_indexes[&cell.account_id], access.get_entity(cell.entity_id)?.base_currency);
            let amount = translator.translate_amount(cell.amount, currency, RateTime::MonthlyAverage(cell.month))?;
            figures.budget[line_index] += books.lines[line_index].account_type.to_normal_balance(amount);
        }
    }
    Ok(!cells.is_empty())
}

fn list_consolidation_notes(scope: &ReportScope) -> impl Iterator<Item = Note> {
    let has_foreign_entity = scope.entities.iter().any(|entity| entity.base_currency != scope.currency);
    let texts = [
        has_foreign_entity.then_some(
            "Actuals and budgets in other currencies are translated at each month's average rate, and future months at \
             the latest rate.",
        ),
        (scope.entities.len() > 1).then_some(
            "Actuals between the entities are eliminated, and budgets of intercompany accounts are left out.",
        ),
    ];
    texts.into_iter().flatten().map(|text| Note { kind: NoteKind::Information, text: text.to_owned() })
}
