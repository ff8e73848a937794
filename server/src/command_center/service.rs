//! The key figures, read through the same code as the statements that they open.

use chrono::{Days, NaiveDate};
use ledgerspan_domain::{
    calendar::{DateRange, Month},
    currency::Currency,
    percentage::{calculate_change_percent, calculate_margin_percent},
    report_period::{Comparison, Interval, get_comparison_range, split_range},
};
use ledgerspan_financials::statements::{
    Books, Section, Selection, has_posted_lines, list_translation_notes, load_books, load_lines,
};
use ledgerspan_platform::{error::ApiResult, transaction::ReadTransaction};
use ledgerspan_rendering::report::{Note, NoteKind, ReportScope};
use rust_decimal::Decimal;
use serde::Serialize;
use utoipa::ToSchema;

use super::setup::{SetupProgress, get_setup_progress};

const TREND_MONTH_COUNT: i32 = 12;
const BALANCE_SECTIONS: [Section; 3] = [Section::Cash, Section::Receivables, Section::Payables];

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CommandCenter {
    pub currency: Currency,
    /// False until the first entry is posted.
    pub has_entries: bool,
    pub setup: SetupProgress,
    /// From the first of the current month to today.
    pub range: DateRange,
    /// The same days of the month before, which net income and gross margin are compared with.
    pub prior_range: DateRange,
    /// The end of the month before, which the three balances are compared with.
    pub prior_date: NaiveDate,
    pub cash: KeyFigure,
    pub receivables: KeyFigure,
    pub payables: KeyFigure,
    pub net_income: KeyFigure,
    /// Percentages; `change` is in percentage points.
    pub gross_margin: KeyFigure,
    /// The last twelve months, ending with `range`.
    pub months: Vec<MonthResult>,
    pub notes: Vec<Note>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct KeyFigure {
    /// Null for a margin without revenue.
    pub value: Option<Decimal>,
    pub change: Option<Decimal>,
    pub change_percent: Option<Decimal>,
    /// The value in each of `months` that has one.
    pub trend: Vec<Decimal>,
}

impl KeyFigure {
    /// `values` end with the current one.
    fn new(values: Vec<Option<Decimal>>, prior_value: Option<Decimal>) -> Self {
        let value = values.last().copied().flatten();
        let pair = value.zip(prior_value);
        Self {
            value,
            change: pair.map(|(value, prior_value)| value - prior_value),
            change_percent: pair.and_then(|(value, prior_value)| calculate_change_percent(value, prior_value)),
            trend: values.into_iter().flatten().collect(),
        }
    }
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MonthResult {
    pub range: DateRange,
    pub revenue: Decimal,
    pub net_income: Decimal,
    pub gross_margin: Option<Decimal>,
}

pub async fn get_command_center(tx: &mut ReadTransaction, scope: &ReportScope) -> ApiResult<CommandCenter> {
    let current_month = Month::containing(scope.today);
    let range = DateRange { from: current_month.first_day(), to: scope.today };
    let prior_range = get_comparison_range(range, Comparison::PriorPeriod);
    let prior_date = range.from - Days::new(1);
    let trend_range = DateRange { from: current_month.add_months(1 - TREND_MONTH_COUNT).first_day(), ..range };
    let month_ranges = split_range(trend_range, Interval::Month, scope.fiscal_start_month);

    let lines = load_lines(tx, scope).await?;
    let selections = [
        Selection::for_income(&lines, [&month_ranges[..], &[prior_range]].concat()),
        Selection::for_balances(&lines, month_ranges.clone(), |line| BALANCE_SECTIONS.contains(&line.section)),
    ];
    let books = load_books(tx, scope, lines, &selections).await?;

    // Only the figures on display report their rates; a trend's month ends often fall on a weekend.
    let (mut translator, mut trend_translator) = (books.create_translator(), books.create_translator());
    let (mut months, mut balances) = (Vec::new(), Vec::new());
    for month_range in month_ranges {
        let balance_translator = if month_range.to >= prior_date { &mut translator } else { &mut trend_translator };
        balances.push(books.sum_net_assets(balance_translator, month_range.to)?);
        months.push(summarize_income(&books, &books.sum_income(&mut translator, month_range)?, month_range));
    }
    let prior = summarize_income(&books, &books.sum_income(&mut translator, prior_range)?, prior_range);

    let [cash, receivables, payables] = BALANCE_SECTIONS.map(|section| {
        let values: Vec<_> =
            balances.iter().map(|amounts| Some(scope.currency.round(books.sum_section(amounts, section)))).collect();
        let prior_value = values[values.len() - 2];
        KeyFigure::new(values, prior_value)
    });
    let rate_notes =
        list_translation_notes(scope, &translator).into_iter().filter(|note| note.kind == NoteKind::PriorRate);
    Ok(CommandCenter {
        currency: scope.currency,
        has_entries: has_posted_lines(tx.db(), &scope.list_entity_ids()).await?,
        setup: get_setup_progress(tx, scope).await?,
        range,
        prior_range,
        prior_date,
        cash,
        receivables,
        payables,
        net_income: KeyFigure::new(months.iter().map(|month| Some(month.net_income)).collect(), Some(prior.net_income)),
        gross_margin: KeyFigure::new(months.iter().map(|month| month.gross_margin).collect(), prior.gross_margin),
        months,
        notes: scope.get_partial_scope_note().into_iter().chain(rate_notes).collect(),
    })
}

fn summarize_income(books: &Books, amounts: &[Decimal], range: DateRange) -> MonthResult {
    let currency = books.scope.currency;
    let revenue = books.sum_section(amounts, Section::Revenue);
    MonthResult {
        range,
        revenue: currency.round(revenue),
        net_income: currency.round(books.sum_net_income(amounts)),
        gross_margin: calculate_margin_percent(revenue - books.sum_section(amounts, Section::CostOfSales), revenue),
    }
}
