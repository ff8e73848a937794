//! The built-in KPIs, calculated from the subtotals of the Balance Sheet and Profit & Loss.

use ledgerspan_domain::{
    account::AccountSubtype,
    calendar::{DateRange, Month},
    currency::Currency,
    kpi::{
        calculate_current_ratio, calculate_days_outstanding, calculate_inventory_turns, calculate_monthly_burn,
        calculate_runway,
    },
    report_period::{Interval, is_month_end, split_range},
};
use ledgerspan_financials::statements::{Line, Section, Selection, load_books, load_lines};
use ledgerspan_platform::{error::ApiResult, transaction::ReadTransaction};
use ledgerspan_rendering::report::ReportScope;
use rust_decimal::Decimal;
use serde::Serialize;
use utoipa::ToSchema;

use super::selection::KpiKind;

pub const TREND_MONTH_COUNT: usize = 6;
/// The months over which sales, costs and burn are averaged.
const WINDOW_MONTH_COUNT: usize = 3;
const CURRENT_ASSETS: [Section; 3] = [Section::Cash, Section::Receivables, Section::OtherCurrentAssets];
const CURRENT_LIABILITIES: [Section; 2] = [Section::Payables, Section::OtherCurrentLiabilities];

/// Balances at the end of `range`, and activity within it.
pub struct MonthFigures {
    pub range: DateRange,
    cash: Decimal,
    receivables: Decimal,
    inventory: Decimal,
    current_assets: Decimal,
    payables: Decimal,
    current_liabilities: Decimal,
    revenue: Decimal,
    cost_of_sales: Decimal,
}

impl MonthFigures {
    fn has_amounts(&self) -> bool {
        ![self.current_assets, self.current_liabilities, self.revenue, self.cost_of_sales].iter().all(Decimal::is_zero)
    }
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum KpiStatement {
    BalanceSheet,
    ProfitAndLoss,
}

/// A figure that a KPI is calculated from.
#[derive(Serialize, ToSchema)]
pub struct KpiInput {
    label: &'static str,
    amount: Decimal,
    /// The statement that shows it for `range`. A balance is as of the range's end.
    statement: KpiStatement,
    range: DateRange,
}

#[derive(Default)]
pub struct Measurement {
    pub value: Option<Decimal>,
    pub inputs: Vec<KpiInput>,
}

/// Enough months for `measure_kpi` at each of the last `TREND_MONTH_COUNT`. The last one runs to today.
pub async fn load_months(tx: &mut ReadTransaction, scope: &ReportScope) -> ApiResult<Vec<MonthFigures>> {
    let first_month = Month::containing(scope.today).add_months(-((TREND_MONTH_COUNT + WINDOW_MONTH_COUNT) as i32));
    let span = DateRange { from: first_month.first_day(), to: scope.today };
    let ranges = split_range(span, Interval::Month, scope.fiscal_start_month);
    let lines = load_lines(tx, scope).await?;
    let is_current =
        |line: &Line| CURRENT_ASSETS.contains(&line.section) || CURRENT_LIABILITIES.contains(&line.section);
    let selections =
        [Selection::for_income(&lines, ranges.clone()), Selection::for_balances(&lines, ranges.clone(), is_current)];
    let books = load_books(tx, scope, lines, &selections).await?;

    let mut translator = books.create_translator();
    let mut months = Vec::new();
    for range in ranges {
        let balances = books.sum_net_assets(&mut translator, range.to)?;
        let income = books.sum_income(&mut translator, range)?;
        let sum_balances = |sections: &[Section]| sections.iter().map(|part| books.sum_section(&balances, *part)).sum();
        let inventory_balances =
            books.lines.iter().zip(&balances).filter(|(line, _)| line.subtype == AccountSubtype::Inventory);
        months.push(MonthFigures {
            range,
            cash: books.sum_section(&balances, Section::Cash),
            receivables: books.sum_section(&balances, Section::Receivables),
            inventory: inventory_balances.map(|(_, balance)| balance).sum(),
            current_assets: sum_balances(&CURRENT_ASSETS),
            payables: books.sum_section(&balances, Section::Payables),
            current_liabilities: sum_balances(&CURRENT_LIABILITIES),
            revenue: books.sum_section(&income, Section::Revenue),
            cost_of_sales: books.sum_section(&income, Section::CostOfSales),
        });
    }
    Ok(months)
}

/// The KPI at the end of the last of `months`.
pub fn measure_kpi(kind: KpiKind, months: &[MonthFigures], currency: Currency) -> Measurement {
    let last_index = months.len() - 1;
    // A window opens no earlier than the first month end of the books, since the time before it is not in them.
    let first_index = months.iter().position(MonthFigures::has_amounts).unwrap_or(last_index);
    let get_opening_index = |closing_index: usize| first_index.max(closing_index - WINDOW_MONTH_COUNT);
    let (last, window) = (&months[last_index], &months[last_index.min(get_opening_index(last_index) + 1)..]);
    let window_range = DateRange { from: window[0].range.from, to: last.range.to };
    let day_count = (window_range.to - window_range.from).num_days() + 1;
    let build_balance = |label, month: &MonthFigures, amount| KpiInput {
        label,
        amount: currency.round(amount),
        statement: KpiStatement::BalanceSheet,
        range: month.range,
    };
    let build_activity = |label, get_amount: fn(&MonthFigures) -> Decimal| KpiInput {
        label,
        amount: currency.round(window.iter().map(get_amount).sum()),
        statement: KpiStatement::ProfitAndLoss,
        range: window_range,
    };

    let (value, inputs) = match kind {
        KpiKind::WorkingCapital | KpiKind::CurrentRatio => {
            let assets = build_balance("Current assets", last, last.current_assets);
            let liabilities = build_balance("Current liabilities", last, last.current_liabilities);
            let value = match kind {
                KpiKind::CurrentRatio => calculate_current_ratio(assets.amount, liabilities.amount),
                _ => Some(assets.amount - liabilities.amount),
            };
            (value, vec![assets, liabilities])
        }
        KpiKind::DaysSalesOutstanding => {
            let revenue = build_activity("Revenue", |month| month.revenue);
            let value = calculate_days_outstanding(last.receivables, revenue.amount, day_count);
            (value, vec![build_balance("Receivables", last, last.receivables), revenue])
        }
        KpiKind::DaysPayablesOutstanding => {
            let costs = build_activity("Cost of sales", |month| month.cost_of_sales);
            let value = calculate_days_outstanding(last.payables, costs.amount, day_count);
            (value, vec![build_balance("Payables", last, last.payables), costs])
        }
        KpiKind::Burn | KpiKind::Runway => {
            // A part of a month would make burn swing with each payroll.
            let closing_index = if is_month_end(last.range.to) { last_index } else { last_index - 1 };
            let opening_index = get_opening_index(closing_index);
            if opening_index >= closing_index {
                return Measurement::default();
            }
            let (opening, closing) = (&months[opening_index], &months[closing_index]);
            let burn = calculate_monthly_burn(opening.cash, closing.cash, (closing_index - opening_index) as i32);
            let mut inputs = Vec::from([opening, closing].map(|month| build_balance("Cash", month, month.cash)));
            if kind == KpiKind::Burn {
                return Measurement { value: Some(currency.round(burn)), inputs };
            }
            inputs.extend((closing_index < last_index).then(|| build_balance("Cash", last, last.cash)));
            (calculate_runway(last.cash, burn), inputs)
        }
        KpiKind::InventoryTurns => {
            let opening = &months[get_opening_index(last_index)];
            let costs = build_activity("Cost of sales", |month| month.cost_of_sales);
            let value = calculate_inventory_turns(costs.amount, opening.inventory, last.inventory, day_count);
            let balances = [opening, last].map(|month| build_balance("Inventory", month, month.inventory));
            (value, [costs].into_iter().chain(balances).collect())
        }
    };
    Measurement { value, inputs }
}
