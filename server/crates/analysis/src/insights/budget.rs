//! The budgets of the entities in scope, by statement line.

use std::collections::{HashMap, HashSet};

use chrono::Datelike;
use ledgerspan_domain::{
    calendar::{DateRange, Month},
    fx::convert_amount,
    translation::{RateTime, Translator},
};
use ledgerspan_financials::statements::Line;
use ledgerspan_platform::{error::ApiResult, transaction::ReadTransaction};
use ledgerspan_rendering::report::{Note, NoteKind, ReportScope};
use rust_decimal::Decimal;
use uuid::Uuid;

#[derive(Default)]
pub struct Budgets {
    /// By line index and month, in the scope's currency.
    amounts: HashMap<(usize, Month), Decimal>,
    /// Each entity index and month that has a budget.
    entity_months: HashSet<(usize, Month)>,
}

impl Budgets {
    pub fn find_amount(&self, line_index: usize, month: Month) -> Option<Decimal> {
        self.amounts.get(&(line_index, month)).copied()
    }

    pub fn covers_month(&self, month: Month) -> bool {
        self.entity_months.iter().any(|(_, budgeted_month)| *budgeted_month == month)
    }

    pub fn describe_missing_entities(&self, scope: &ReportScope, month: Month) -> Option<Note> {
        let entities = scope.entities.iter().enumerate();
        let missing = entities.filter(|(index, _)| !self.entity_months.contains(&(*index, month)));
        let names: Vec<&str> = missing.map(|(_, entity)| entity.name.as_str()).collect();
        (self.covers_month(month) && !names.is_empty()).then(|| Note {
            kind: NoteKind::PartialScope,
            text: format!("The actuals of {} have no budget for {}.", names.join(", "), month.format_name()),
        })
    }
}

/// Translates each month at its average rate, as its actuals are.
pub async fn load_budgets(
    tx: &mut ReadTransaction,
    scope: &ReportScope,
    lines: &[Line],
    range: DateRange,
    translator: &mut Translator<'_>,
) -> ApiResult<Budgets> {
    // Among several entities, the actuals of intercompany accounts are eliminated.
    let cells = sqlx::query!(
        r#"SELECT account_id, month AS "month: Month", amount
           FROM budget_cells cell JOIN accounts account ON account.id = cell.account_id
           WHERE cell.entity_id = ANY($1) AND account.entity_id = ANY($1) AND month BETWEEN $2 AND $3 AND amount <> 0
               AND NOT (is_intercompany AND cardinality($1) > 1)"#,
        &scope.list_entity_ids(),
        range.from,
        range.to,
    )
    .fetch_all(tx.db())
    .await?;
    let indexes: HashMap<Uuid, (usize, usize)> = (lines.iter().enumerate())
        .flat_map(|(line_index, line)| {
            line.accounts.iter().map(move |account| (account.account_id, (line_index, account.entity_index)))
        })
        .collect();

    let mut budgets = Budgets::default();
    for cell in cells {
        let Some((line_index, entity_index)) = indexes.get(&cell.account_id).copied() else { continue };
        let currency = scope.entities[entity_index].base_currency;
        let rate = translator.find_rate(currency, RateTime::MonthlyAverage(cell.month))?;
        *budgets.amounts.entry((line_index, cell.month)).or_default() +=
            convert_amount(cell.amount, rate, scope.currency);
        budgets.entity_months.insert((entity_index, cell.month));
    }
    Ok(budgets)
}

/// The part of a month's budget that falls in `range`, which starts on the month's first day.
pub fn prorate_budget(month_budget: Decimal, range: DateRange) -> Decimal {
    month_budget * Decimal::from(range.to.day()) / Decimal::from(Month::containing(range.to).last_day().day())
}
