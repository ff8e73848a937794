//! One row's own Profit & Loss, by account, down to the margin that the ranking shows for it.

use ledgerspan_domain::{
    calendar::DateRange,
    percentage::calculate_change_percent,
    profitability::Figures,
    report_period::{Comparison, format_short_range},
};
use ledgerspan_financials::statements::{Line, Section, index_accounts, load_lines};
use ledgerspan_platform::{error::ApiResult, transaction::ReadTransaction};
use ledgerspan_rendering::report::{Column, ColumnType, Row, RowKind};
use rust_decimal::Decimal;

use super::{add_main_totals, list_ranges};
use crate::profitability::{
    breakdown::Breakdown,
    explanation::{AllocationExplanation, explain_cell_allocations, explain_row_allocation},
    pivot::Pivot,
    rates::load_periods,
    response::ProfitabilityReport,
    selection::Selection,
    sums::Grouping,
    values::Filter,
};

const PERIOD_KEYS: [&str; 2] = ["amount", "prior"];

/// The row in one period.
struct RowPeriod {
    /// As the ranking has them.
    figures: Figures,
    /// By index of the statement's line.
    accounts: Vec<Figures>,
    allocations: Vec<AllocationExplanation>,
}

/// Without `row`, the statement is that of all rows together.
pub async fn get_statement(
    tx: &mut ReadTransaction,
    selection: &Selection,
    row: Option<&Filter>,
    comparison: Option<Comparison>,
) -> ApiResult<ProfitabilityReport> {
    let ranges = list_ranges(selection.range, comparison);
    let breakdown = Breakdown::load(tx, selection, &ranges, false).await?;
    let lines = load_lines(tx, &selection.scope).await?;
    let mut periods = Vec::new();
    for period_index in 0..ranges.len() {
        periods.push(load_row_period(tx, selection, &breakdown, period_index, row, &lines).await?);
    }
    let column = selection.filters.iter().find(|filter| Some(filter.dimension) == selection.column_dimension);
    if let Some(column) = column.filter(|_| !selection.pools.is_empty()) {
        apply_cell_overhead(tx, selection, (row, column), &ranges, &mut periods).await?;
    }

    let title = match row {
        Some(row) if row.is_unassigned() => format!("No {}", row.dimension.get_noun()),
        Some(row) => row.label.clone(),
        None => "Profit & Loss".to_owned(),
    };
    let mut view = ProfitabilityReport::new(selection, title, breakdown.notes);
    let report = &mut view.report;
    report.label_heading = "Account".to_owned();
    report.columns = (PERIOD_KEYS.iter().zip(&ranges))
        .map(|(key, range)| Column::new(*key, format_short_range(*range), ColumnType::Amount).with_range(*range))
        .collect();
    if comparison.is_some() {
        report.columns.push(Column::new("changePercent", "Change", ColumnType::Percent));
    }
    report.rows = list_rows(&periods, &lines);
    add_main_totals(report, "Margin", periods[0].figures);
    view.allocations = periods.swap_remove(0).allocations;
    Ok(view)
}

async fn load_row_period(
    tx: &mut ReadTransaction,
    selection: &Selection,
    breakdown: &Breakdown,
    period_index: usize,
    row: Option<&Filter>,
    lines: &[Line],
) -> ApiResult<RowPeriod> {
    let (rows, source) = (breakdown.sum_rows(period_index), &breakdown.periods[period_index]);
    let row_index = row.and_then(|row| breakdown.values.list_row_indexes(row).pop_first());
    let (figures, period) = match row {
        Some(row) => (
            row_index.map(|index| rows[index]).unwrap_or_default(),
            source.period.select_part(source.period.lines.with_conditions([row.condition.clone()])),
        ),
        None => (rows.into_iter().sum(), source.period.clone()),
    };

    let line_indexes = index_accounts(lines);
    let mut accounts = vec![Figures::default(); lines.len()];
    for sum in period.load_sums(tx, Grouping::by_account()).await? {
        if let Some(index) = sum.account_id.and_then(|id| line_indexes.get(&id)) {
            accounts[*index] += sum.figures;
        }
    }
    let access = tx.access();
    let allocations = source
        .allocations
        .iter()
        .filter_map(|allocation| explain_row_allocation(&access, selection, allocation, row_index?));
    Ok(RowPeriod { figures, accounts, allocations: allocations.collect() })
}

/// Gives a pivot's cell the overhead that the pivot shows in it.
async fn apply_cell_overhead(
    tx: &mut ReadTransaction,
    selection: &Selection,
    (row, column): (Option<&Filter>, &Filter),
    ranges: &[DateRange],
    periods: &mut [RowPeriod],
) -> ApiResult<()> {
    let other_filters = selection.filters.iter().filter(|filter| filter.dimension != column.dimension);
    let conditions: Vec<_> = other_filters.map(|filter| filter.condition.clone()).collect();
    let (pivot_periods, _) = load_periods(tx, &selection.scope, &conditions, ranges).await?;
    for (period, pivot_period) in periods.iter_mut().zip(&pivot_periods) {
        let pivot = Pivot::load(tx, selection, pivot_period, column.dimension).await?;
        period.allocations = explain_cell_allocations(selection, &pivot, row, column);
        period.figures.overhead = period.allocations.iter().map(|allocation| allocation.amount).sum();
    }
    Ok(())
}

/// The key, the label, the statement's sections and the figure of one block of accounts.
type Block = (&'static str, &'static str, &'static [Section], fn(Figures) -> Decimal);

const BLOCKS: [Block; 3] = [
    ("revenue", "Revenue", &[Section::Revenue, Section::OtherIncome], |figures| figures.revenue),
    ("costOfSales", "Cost of sales", &[Section::CostOfSales], |figures| figures.cost_of_sales),
    ("otherCosts", "Other direct costs", &[Section::OperatingExpenses, Section::OtherExpenses], |figures| {
        figures.other_costs
    }),
];

fn list_rows(periods: &[RowPeriod], lines: &[Line]) -> Vec<Row> {
    let create_total = |key: &str, label: &str, get_amount: fn(Figures) -> Decimal| {
        fill_row(Row::new(RowKind::Total, key, label), periods, |period| get_amount(period.figures))
    };
    let [revenue, cost_of_sales, other_costs] = BLOCKS.map(|block| list_block_rows(periods, lines, block));
    let overhead = list_overhead_rows(periods);
    if [&revenue, &cost_of_sales, &other_costs, &overhead].iter().all(|rows| rows.is_empty()) {
        return Vec::new();
    }
    let gross_margin = vec![create_total("grossMargin", "Gross margin", Figures::get_gross_margin)];
    let margin = vec![create_total("margin", "Margin", Figures::get_margin)];
    [revenue, cost_of_sales, gross_margin, other_costs, overhead, margin].into_iter().flatten().collect()
}

fn list_block_rows(periods: &[RowPeriod], lines: &[Line], (key, label, sections, get_amount): Block) -> Vec<Row> {
    let block_lines = lines.iter().enumerate().filter(|(_, line)| sections.contains(&line.section));
    let accounts = block_lines.filter_map(|(index, line)| {
        create_detail(format!("account:{}", line.get_key()), line.get_label(), periods, |period| {
            get_amount(period.accounts[index])
        })
    });
    // The ranking rounds a translated row together with the other rows, and this statement rounds it on its own.
    let rounding = create_detail(format!("rounding:{key}"), "Currency rounding".to_owned(), periods, |period| {
        get_amount(period.figures) - get_amount(period.accounts.iter().copied().sum())
    });
    wrap_section(key, label, accounts.chain(rounding).collect(), periods, get_amount)
}

fn list_overhead_rows(periods: &[RowPeriod]) -> Vec<Row> {
    let mut pools: Vec<&AllocationExplanation> = periods.iter().flat_map(|period| &period.allocations).collect();
    pools.sort_by_key(|pool| (&pool.pool_name, pool.pool_id));
    pools.dedup_by_key(|pool| pool.pool_id);
    let details = pools.into_iter().filter_map(|pool| {
        create_detail(pool.row_key.clone(), pool.pool_name.clone(), periods, |period| {
            let allocation = period.allocations.iter().find(|allocation| allocation.pool_id == pool.pool_id);
            allocation.map_or(Decimal::ZERO, |allocation| allocation.amount)
        })
    });
    wrap_section("overhead", "Allocated overhead", details.collect(), periods, |figures| figures.overhead)
}

fn wrap_section(
    key: &str,
    label: &str,
    mut rows: Vec<Row>,
    periods: &[RowPeriod],
    get_amount: fn(Figures) -> Decimal,
) -> Vec<Row> {
    if !rows.is_empty() {
        let subtotal = Row::new(RowKind::Subtotal, format!("total:{key}"), format!("Total {}", label.to_lowercase()));
        rows.insert(0, Row::new(RowKind::Section, key, label));
        rows.push(fill_row(subtotal, periods, |period| get_amount(period.figures)));
    }
    rows
}

/// `None` when the amount is zero in every period.
fn create_detail(
    key: String,
    label: String,
    periods: &[RowPeriod],
    get_amount: impl Fn(&RowPeriod) -> Decimal,
) -> Option<Row> {
    let has_amount = periods.iter().any(|period| !get_amount(period).is_zero());
    has_amount.then(|| fill_row(Row::new(RowKind::Detail, key, label).with_level(1), periods, get_amount))
}

fn fill_row(row: Row, periods: &[RowPeriod], get_amount: impl Fn(&RowPeriod) -> Decimal) -> Row {
    let amounts: Vec<Decimal> = periods.iter().map(get_amount).collect();
    let change_percent = amounts.get(1).and_then(|prior| calculate_change_percent(amounts[0], *prior));
    let row = PERIOD_KEYS.into_iter().zip(amounts).fold(row, |row, (key, amount)| row.with_value(key, amount));
    row.with_optional_value("changePercent", change_percent)
}
