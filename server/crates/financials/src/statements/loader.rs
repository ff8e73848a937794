//! Reads the books at the coarsest detail that a statement's dates and rates allow.

use std::collections::BTreeSet;

use chrono::{Days, NaiveDate};
use ledgerspan_books::fx;
use ledgerspan_domain::{
    account::AccountType,
    calendar::{DateRange, Month},
    fx::RateTable,
    translation::Movement,
};
use ledgerspan_platform::{access::Permission, error::ApiResult, transaction::ReadTransaction};
use ledgerspan_rendering::report::ReportScope;

use super::{
    adjustments::load_adjustments,
    books::Books,
    chart::{CalculatedLine, Line, LineAccount, merge_accounts},
    eliminations::{IntercompanySum, load_intercompany_sums},
    queries::{self, AccountGroups, GroupSum},
    timeline::get_span,
};

/// Earlier than any entry and any comparison with a prior period.
pub const START_OF_BOOKS: NaiveDate = NaiveDate::from_ymd_opt(1000, 1, 1).expect("a valid date");

/// The lines and dates to read.
pub struct Selection {
    ranges: Vec<DateRange>,
    line_indexes: Vec<usize>,
    /// Puts all income on the first income line and all expenses on the first expense line, which reads far less.
    merges_earnings: bool,
    /// Reads merged earnings from the summary by account in place of the smaller one by class.
    reads_accounts: bool,
    /// Everything translates at the rate of the last date, so earlier rates are not read.
    uses_closing_rate_only: bool,
}

impl Selection {
    /// The movement of the selected lines within each of `ranges`.
    pub fn new(lines: &[Line], ranges: Vec<DateRange>, is_selected: impl Fn(&Line) -> bool) -> Self {
        let line_indexes = (0..lines.len()).filter(|index| is_selected(&lines[*index])).collect();
        Self { ranges, line_indexes, merges_earnings: false, reads_accounts: false, uses_closing_rate_only: false }
    }

    /// Income and expenses within each of `ranges`.
    pub fn for_income(lines: &[Line], ranges: Vec<DateRange>) -> Self {
        Self::new(lines, ranges, |line| line.account_type.is_profit_and_loss())
    }

    /// Total income and total expenses within each of `ranges`.
    pub fn for_earnings(lines: &[Line], ranges: Vec<DateRange>) -> Self {
        Self { merges_earnings: true, ..Self::for_income(lines, ranges) }
    }

    /// The selected lines from the first entry on, so that they can be summed up to either end of each of `ranges`.
    pub fn for_balances(lines: &[Line], mut ranges: Vec<DateRange>, is_selected: impl Fn(&Line) -> bool) -> Self {
        ranges.push(DateRange { from: START_OF_BOOKS, ..get_span(&ranges) });
        Self::new(lines, ranges, is_selected)
    }

    /// The selected assets and liabilities, only for `Books::sum_net_assets` at `date`.
    pub fn for_net_assets(lines: &[Line], date: NaiveDate, is_selected: impl Fn(&Line) -> bool) -> Self {
        let ranges = vec![DateRange { from: date, to: date }];
        Self { uses_closing_rate_only: true, ..Self::for_balances(lines, ranges, is_selected) }
    }

    /// Total income and total expenses, from the accounts' own summary, so that the dimensions' can be checked against it.
    pub fn for_net_income(lines: &[Line], ranges: Vec<DateRange>) -> Self {
        Self { merges_earnings: true, reads_accounts: true, ..Self::for_income(lines, ranges) }
    }

    /// Every balance, with earnings only as totals.
    pub fn for_balance_sheet(lines: &[Line], ranges: Vec<DateRange>) -> Self {
        Self { merges_earnings: true, ..Self::for_balances(lines, ranges, |_| true) }
    }

    /// Every balance, with income and expenses by account over the span of `ranges` and only as totals before it.
    pub fn for_trial_balance(lines: &[Line], ranges: Vec<DateRange>) -> [Self; 3] {
        let span = get_span(&ranges);
        let earlier_range = DateRange { from: START_OF_BOOKS, to: span.from - Days::new(1) };
        [
            Self::for_income(lines, [&ranges[..], &[span]].concat()),
            Self::for_earnings(lines, vec![earlier_range]),
            Self::for_balances(lines, ranges, |line| !line.account_type.is_profit_and_loss()),
        ]
    }

    fn covers(&self, line_index: usize, date: NaiveDate) -> bool {
        self.line_indexes.binary_search(&line_index).is_ok() && self.ranges.iter().any(|range| range.contains(date))
    }
}

pub async fn load_lines(tx: &mut ReadTransaction, scope: &ReportScope) -> ApiResult<Vec<Line>> {
    let entity_ids = scope.list_entity_ids();
    let accounts = queries::list_accounts(tx.db(), &entity_ids, scope.is_consolidated).await?;
    let mut lines = merge_accounts(accounts, &entity_ids);
    if entity_ids.len() > 1 {
        lines.extend(CalculatedLine::ALL.map(CalculatedLine::to_line));
    }
    Ok(lines)
}

/// `selections` must not cover the same line on the same day.
pub async fn load_books<'a>(
    tx: &mut ReadTransaction,
    scope: &'a ReportScope,
    lines: Vec<Line>,
    selections: &[Selection],
) -> ApiResult<Books<'a>> {
    let ranges: Vec<DateRange> = selections.iter().flat_map(|selection| selection.ranges.clone()).collect();
    let span = get_span(&ranges);
    let mut books = Books {
        scope,
        lines,
        movements: vec![Vec::new(); scope.entities.len()],
        intercompany_sums: Vec::new(),
        adjustments: Vec::new(),
        rate_table: RateTable::default(),
        last_posting_limit: find_last_posting_limit(tx, scope, span.to).await?,
    };
    // Remeasuring the intercompany balances, which is part of income, needs all of their history.
    let history = books.create_timeline(&[&ranges[..], &[DateRange { from: START_OF_BOOKS, ..span }]].concat());
    let load_sums = async |tx: &mut ReadTransaction| {
        tx.read_each(selections, async |tx, selection| sum_selection(tx, &books, selection).await).await
    };
    let load_group_amounts = async |tx: &mut ReadTransaction| {
        let intercompany_sums = load_intercompany_sums(tx, scope, &books.lines, &history, span.from).await?;
        Ok((intercompany_sums, load_adjustments(tx, scope, &books.lines).await?))
    };
    let (sums, group_amounts) = match scope.is_consolidated {
        true => tx.join_reads(load_sums, load_group_amounts).await?,
        false => (load_sums(tx).await?, Default::default()),
    };
    (books.intercompany_sums, books.adjustments) = group_amounts;
    add_movements(&mut books, sums.into_iter().flatten());
    let is_selected =
        |movement: &Movement<usize>| selections.iter().any(|item| item.covers(movement.key, movement.date));
    books.adjustments.retain(is_selected);
    // The sums that were read include the intercompany lines, which now move into movements of their own.
    for IntercompanySum { entity_index, movement, .. } in
        books.intercompany_sums.iter().filter(|sum| is_selected(&sum.movement))
    {
        let deduction = Movement { amount: -movement.amount, is_intercompany: false, ..*movement };
        books.movements[*entity_index].extend([deduction, *movement]);
    }
    books.rate_table = load_rates(tx, &books, selections, &ranges).await?;
    Ok(books)
}

/// `date`, if it is not the end of its month and no entry follows it in that month.
async fn find_last_posting_limit(
    tx: &mut ReadTransaction,
    scope: &ReportScope,
    date: NaiveDate,
) -> ApiResult<Option<NaiveDate>> {
    let month_end = Month::containing(date).last_day();
    let is_limit =
        date < month_end && !queries::has_later_entries(tx.db(), &scope.list_entity_ids(), date, month_end).await?;
    Ok(is_limit.then_some(date))
}

async fn load_rates(
    tx: &mut ReadTransaction,
    books: &Books<'_>,
    selections: &[Selection],
    ranges: &[DateRange],
) -> ApiResult<RateTable> {
    let scope = books.scope;
    let foreign_entities =
        || scope.entities.iter().zip(&books.movements).filter(|(entity, _)| entity.base_currency != scope.currency);
    let movement_dates = foreign_entities().flat_map(|(_, movements)| movements).map(|movement| movement.date);
    let opening_dates =
        (ranges.iter().filter(|range| range.from > START_OF_BOOKS && !books.intercompany_sums.is_empty()))
            .map(|range| range.from - Days::new(1));
    let Some(first_date) = movement_dates.chain(opening_dates).min() else { return Ok(RateTable::default()) };
    let last_date = get_span(ranges).to;
    let range = match selections.iter().all(|selection| selection.uses_closing_rate_only) {
        true => DateRange { from: last_date, to: last_date },
        false => {
            DateRange { from: Month::containing(first_date).first_day(), to: Month::containing(last_date).last_day() }
        }
    };
    let currencies: BTreeSet<_> = (foreign_entities().map(|(entity, _)| entity.base_currency))
        .chain(books.intercompany_sums.iter().map(|sum| sum.currency))
        .chain([scope.currency])
        .collect();
    fx::load_rate_table(tx, &Vec::from_iter(currencies), range).await
}

/// A sum's group index is its entity index times the line count, plus its line index.
async fn sum_selection(tx: &mut ReadTransaction, books: &Books<'_>, selection: &Selection) -> ApiResult<Vec<GroupSum>> {
    let (scope, lines, entity_ids) = (books.scope, &books.lines, books.scope.list_entity_ids());
    let timeline = &books.create_timeline(&selection.ranges);
    let is_foreign = |entity_index: usize| scope.entities[entity_index].base_currency != scope.currency;
    // Every chart has both, since system accounts cannot be removed.
    let [income_index, expense_index] = [AccountType::Income, AccountType::Expense]
        .map(|account_type| lines.iter().position(|line| line.account_type == account_type).unwrap_or_default());
    let get_group_index = |entity_index: usize, line_index: usize| (entity_index * lines.len() + line_index) as i32;

    let [mut balances, mut income, mut partial_months, mut days]: [AccountGroups; 4] = Default::default();
    for line_index in &selection.line_indexes {
        let line = &lines[*line_index];
        let merged_index = match line.account_type {
            AccountType::Income if selection.merges_earnings => Some(income_index),
            AccountType::Expense if selection.merges_earnings => Some(expense_index),
            _ => None,
        };
        for LineAccount { entity_index, account_id } in line.accounts.iter().copied() {
            let group_index = get_group_index(entity_index, merged_index.unwrap_or(*line_index));
            // A foreign entity's capital translates day by day.
            if is_foreign(entity_index) && line.account_type == AccountType::Equity {
                days.add_account(account_id, group_index);
                continue;
            }
            partial_months.add_account(account_id, group_index);
            if merged_index.is_none() || selection.reads_accounts {
                let groups = if line.account_type.is_profit_and_loss() { &mut income } else { &mut balances };
                groups.add_account(account_id, group_index);
            }
        }
    }

    // A foreign entity's income translates month by month.
    let income_months = queries::list_whole_months(tx.db(), &entity_ids, &income, timeline).await?;
    let (mut sums, domestic_income): (Vec<_>, Vec<_>) =
        income_months.into_iter().partition(|sum| is_foreign(sum.group_index as usize / lines.len()));
    sums.extend(queries::merge_segments(domestic_income, timeline));
    sums.extend(queries::sum_whole_months(tx.db(), &balances, timeline).await?);
    sums.extend(queries::sum_partial_months(tx.db(), &partial_months, timeline).await?);
    // One day's labor can be one person's cost.
    if !tx.access().has_permission(Permission::CostRatesView) {
        sums.extend(queries::sum_labor_shifts(tx.db(), &partial_months, timeline).await?);
    }
    sums.extend(queries::sum_by_day(tx.db(), &days, timeline.span.to).await?);
    if selection.merges_earnings && !selection.reads_accounts {
        for earnings in queries::sum_earnings_by_whole_month(tx.db(), &entity_ids, timeline).await? {
            let entity_index = entity_ids.iter().position(|id| *id == earnings.entity_id).unwrap_or_default();
            sums.extend([(income_index, earnings.income), (expense_index, earnings.expenses)].map(
                |(line_index, amount)| GroupSum {
                    group_index: get_group_index(entity_index, line_index),
                    date: earnings.month,
                    amount,
                },
            ));
        }
    }
    Ok(sums)
}

fn add_movements(books: &mut Books<'_>, sums: impl Iterator<Item = GroupSum>) {
    let lines = &books.lines;
    for GroupSum { group_index, date, amount } in sums {
        let (entity_index, key) = (group_index as usize / lines.len(), group_index as usize % lines.len());
        books.movements[entity_index].push(Movement {
            key,
            account_type: lines[key].account_type,
            date,
            amount,
            is_intercompany: false,
        });
    }
}
