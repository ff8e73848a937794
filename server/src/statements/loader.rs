//! Reads the books at the coarsest detail that a statement's dates and rates allow.

use std::collections::HashMap;

use chrono::NaiveDate;
use ledgerspan_domain::{
    account::AccountType,
    calendar::{DateRange, Month},
    fx::RateTable,
    translation::Movement,
};

use super::{
    books::Books,
    chart::{Line, merge_accounts},
    queries::{self, AccountGroups},
    timeline::Timeline,
};
use crate::{error::ApiResult, fx, report::ReportScope, transaction::ReadTransaction};

/// Earlier than any entry and any comparison with a prior period.
const START_OF_BOOKS: NaiveDate = NaiveDate::from_ymd_opt(1000, 1, 1).expect("a valid date");

/// The lines and dates to read.
pub struct Selection {
    ranges: Vec<DateRange>,
    /// Each line's index, and the index of the line that it is summed into.
    line_targets: Vec<(usize, usize)>,
}

impl Selection {
    /// Income and expenses within each of `ranges`.
    pub fn for_income(lines: &[Line], ranges: Vec<DateRange>) -> Self {
        Self { ranges, line_targets: select_lines(lines, |line| line.account_type.is_profit_and_loss()) }
    }

    /// The selected lines from the first entry on, so that they can be summed up to either end of each of `ranges`.
    pub fn for_balances(lines: &[Line], mut ranges: Vec<DateRange>, is_selected: impl Fn(&Line) -> bool) -> Self {
        ranges.extend(ranges.iter().map(|range| range.to).max().map(|to| DateRange { from: START_OF_BOOKS, to }));
        Self { ranges, line_targets: select_lines(lines, is_selected) }
    }

    /// Like `for_balances` of every line, with all income in one line and all expenses in another. The database
    /// then returns two sums for a month of a foreign entity, instead of one for each account.
    pub fn for_balance_sheet(lines: &[Line], ranges: Vec<DateRange>) -> Self {
        let mut selection = Self::for_balances(lines, ranges, |_| true);
        let mut first_indexes = HashMap::new();
        for (line_index, target_index) in &mut selection.line_targets {
            let account_type = lines[*line_index].account_type;
            if account_type.is_profit_and_loss() {
                *target_index = *first_indexes.entry(account_type).or_insert(*line_index);
            }
        }
        selection
    }
}

fn select_lines(lines: &[Line], is_selected: impl Fn(&Line) -> bool) -> Vec<(usize, usize)> {
    (0..lines.len()).filter(|index| is_selected(&lines[*index])).map(|index| (index, index)).collect()
}

pub async fn load_lines(tx: &mut ReadTransaction, scope: &ReportScope) -> ApiResult<Vec<Line>> {
    let entity_ids = scope.list_entity_ids();
    Ok(merge_accounts(queries::list_accounts(tx.db(), &entity_ids).await?, &entity_ids))
}

/// `selections` must not have a line in common.
pub async fn load_books<'a>(
    tx: &mut ReadTransaction,
    scope: &'a ReportScope,
    lines: Vec<Line>,
    selections: &[Selection],
) -> ApiResult<Books<'a>> {
    let movements = vec![Vec::new(); scope.entities.len()];
    let mut books = Books { scope, lines, movements, rate_table: RateTable::default() };
    for selection in selections {
        load_movements(tx, &mut books, selection).await?;
    }

    let foreign_entities =
        || scope.entities.iter().zip(&books.movements).filter(|(entity, _)| entity.base_currency != scope.currency);
    let first_date = foreign_entities().flat_map(|(_, movements)| movements).map(|movement| movement.date).min();
    let last_date = selections.iter().flat_map(|selection| &selection.ranges).map(|range| range.to).max();
    if let (Some(from), Some(to)) = (first_date, last_date) {
        let range = DateRange { from: Month::containing(from).first_day(), to: Month::containing(to).last_day() };
        let currencies: Vec<_> =
            foreign_entities().map(|(entity, _)| entity.base_currency).chain([scope.currency]).collect();
        books.rate_table = fx::load_rate_table(tx, &currencies, range).await?;
    }
    Ok(books)
}

async fn load_movements(tx: &mut ReadTransaction, books: &mut Books<'_>, selection: &Selection) -> ApiResult<()> {
    let (scope, line_count) = (books.scope, books.lines.len());
    let (mut by_segment, mut by_day) = (AccountGroups::default(), AccountGroups::default());
    for (line_index, target_index) in &selection.line_targets {
        let line = &books.lines[*line_index];
        for account in &line.accounts {
            // A foreign entity's capital translates day by day, and its income month by month.
            let is_foreign = scope.entities[account.entity_index].base_currency != scope.currency;
            let groups =
                if is_foreign && line.account_type == AccountType::Equity { &mut by_day } else { &mut by_segment };
            groups.account_ids.push(account.account_id);
            groups.group_indexes.push((account.entity_index * line_count + target_index) as i32);
            groups.monthly_flags.push(is_foreign && line.account_type.is_profit_and_loss());
        }
    }

    let timeline = Timeline::new(&selection.ranges);
    let mut sums = queries::sum_by_segment(tx.db(), &scope.list_entity_ids(), &by_segment, &timeline).await?;
    if let Some(end_date) = timeline.boundaries.last().filter(|_| !by_day.account_ids.is_empty()) {
        sums.extend(queries::sum_by_day(tx.db(), &by_day, *end_date).await?);
    }
    for sum in sums {
        let (entity_index, key) = (sum.group_index as usize / line_count, sum.group_index as usize % line_count);
        let account_type = books.lines[key].account_type;
        books.movements[entity_index].push(Movement { key, account_type, date: sum.date, amount: sum.amount });
    }
    Ok(())
}
