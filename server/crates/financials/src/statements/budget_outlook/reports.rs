//! The two reports, which are Profit & Loss with columns of their own.

use ledgerspan_domain::{
    calendar::{DateRange, Month},
    percentage::calculate_change_percent,
    report_period::format_range,
};
use ledgerspan_rendering::report::{Cell, Column, ColumnType, Note, NoteKind, Report, Row, RowKind};
use rust_decimal::Decimal;

use super::figures::{BudgetYear, MonthFigures};
use crate::statements::{
    chart::Section,
    columns::{MAIN_KEY, Period},
    profit_and_loss::write_profit_and_loss,
};

const EXPENSE_SECTIONS: [Section; 3] = [Section::CostOfSales, Section::OperatingExpenses, Section::OtherExpenses];

/// The keys of a figure's column, of its budget's, and of the two that compare them.
struct ComparedKeys {
    figure: &'static str,
    budget: &'static str,
    variance: &'static str,
    percent: &'static str,
}

const MAIN_KEYS: ComparedKeys =
    ComparedKeys { figure: MAIN_KEY, budget: "budget", variance: "variance", percent: "variancePercent" };
const MONTH_KEYS: ComparedKeys = ComparedKeys {
    figure: "monthActual",
    budget: "monthBudget",
    variance: "monthVariance",
    percent: "monthVariancePercent",
};

struct FigureColumn {
    period: Period,
    /// Whether the figures are all posted, and so can open their ledger.
    is_posted: bool,
    amounts: Vec<Decimal>,
}

impl FigureColumn {
    fn new(key: impl Into<String>, label: impl Into<String>, range: DateRange, amounts: Vec<Decimal>) -> Self {
        Self { period: Period { key: key.into(), label: label.into(), range }, is_posted: false, amounts }
    }

    fn with_posted(self, is_posted: bool) -> Self {
        Self { is_posted, ..self }
    }
}

/// `month`, and the fiscal year through it.
pub fn build_variance_report(year: &BudgetYear, month: Month) -> Report {
    let elapsed: Vec<&MonthFigures> = year.months.iter().filter(|figures| figures.month <= month).collect();
    let (current, range) =
        (elapsed[elapsed.len() - 1], DateRange { from: elapsed[0].month.first_day(), to: month.last_day() });
    let name = month.first_day().format("%b");
    let actual = year.books.add_parts(elapsed.iter().map(|figures| &figures.actual));
    let budget = year.books.add_parts(elapsed.iter().map(|figures| &figures.budget));
    let columns = vec![
        FigureColumn::new(MONTH_KEYS.figure, format!("{name} actual"), month.to_range(), current.actual.clone())
            .with_posted(true),
        FigureColumn::new(MONTH_KEYS.budget, format!("{name} budget"), month.to_range(), current.budget.clone()),
        FigureColumn::new(MAIN_KEYS.figure, "YTD actual", range, actual).with_posted(true),
        FigureColumn::new(MAIN_KEYS.budget, "YTD budget", range, budget),
    ];
    let mut report = write_report(year, "Budget against actual", "Net income, year to date", columns);
    report.subtitle = format!("{} and the year to date", month.format_name());
    add_variances(&mut report, &MONTH_KEYS);
    report
}

pub fn build_forecast_report(year: &BudgetYear, range: DateRange) -> Report {
    let forecast = year.books.add_parts(year.months.iter().map(MonthFigures::get_forecast));
    let budget = year.books.add_parts(year.months.iter().map(|figures| &figures.budget));
    let mut columns = vec![
        FigureColumn::new(MAIN_KEYS.figure, "Forecast", range, forecast),
        FigureColumn::new(MAIN_KEYS.budget, "Budget", range, budget),
    ];
    columns.extend(year.months.iter().map(|figures| {
        let (month, basis) = (figures.month, if figures.is_complete { "actual" } else { "budget" });
        let label = format!("{} {basis}", month.first_day().format("%b"));
        FigureColumn::new(month, label, month.to_range(), figures.get_forecast().clone())
            .with_posted(figures.is_complete)
    }));
    let mut report = write_report(year, "Forecast", "Forecast net income", columns);
    report.subtitle = format_range(range);
    let text = "The forecast is the actuals of the months that have ended, and the budget of the others.".to_owned();
    report.notes.push(Note { kind: NoteKind::Information, text });
    report
}

/// Without a budget, the report has no rows.
fn write_report(year: &BudgetYear, title: &str, result_label: &str, columns: Vec<FigureColumn>) -> Report {
    let posted_flags: Vec<bool> = columns.iter().map(|column| column.is_posted).collect();
    let (periods, figures): (Vec<_>, Vec<_>) =
        columns.into_iter().map(|column| (column.period, column.amounts)).unzip();
    let statement = write_profit_and_loss(&year.books, &periods, &figures);
    let mut report = Report {
        label_heading: statement.label_heading,
        columns: statement.columns,
        rows: if year.has_budget { statement.rows } else { Vec::new() },
        ..year.books.scope.create_report(title)
    };
    for (column, is_posted) in report.columns.iter_mut().zip(posted_flags) {
        column.range = column.range.filter(|_| is_posted);
    }
    add_variances(&mut report, &MAIN_KEYS);

    let sum_net_income = |key| {
        let column = periods.iter().zip(&figures).find(|(period, _)| period.key == key);
        column.map_or(Decimal::ZERO, |(_, amounts)| year.books.sum_net_income(amounts))
    };
    let (net_income, budget) = (sum_net_income(MAIN_KEYS.figure), sum_net_income(MAIN_KEYS.budget));
    report.add_total("netIncome", result_label, net_income);
    report.add_total("budget", "Budgeted net income", budget);
    report.add_total("variance", "Variance", net_income - budget);
    let text = "A positive variance is favorable: more income, or less expense, than budgeted.".to_owned();
    report.notes.push(Note { kind: NoteKind::Information, text });
    report.notes.extend(year.notes.iter().map(|note| Note { kind: note.kind, text: note.text.clone() }));
    report
}

/// Adds the two comparing columns after the budget's.
fn add_variances(report: &mut Report, keys: &ComparedKeys) {
    let index = report.columns.iter().position(|column| column.key == keys.budget).map_or(0, |index| index + 1);
    let columns = [
        Column::new(keys.variance, "Variance", ColumnType::Amount),
        Column::new(keys.percent, "%", ColumnType::Percent),
    ];
    report.columns.splice(index..index, columns);

    let mut is_expense = false;
    let add_variance = |row: Row| {
        if row.level == 0 && row.kind != RowKind::Subtotal {
            is_expense = EXPENSE_SECTIONS.iter().any(|section| section.get_label() == row.label);
        }
        let (Some(Cell::Number(figure)), Some(Cell::Number(budget))) =
            (row.get_value(keys.figure), row.get_value(keys.budget))
        else {
            return row;
        };
        let to_favorable = |change: Decimal| if is_expense { Decimal::ZERO - change } else { change };
        let (variance, percent) =
            (to_favorable(figure - budget), calculate_change_percent(*figure, *budget).map(to_favorable));
        row.with_value(keys.variance, variance).with_optional_value(keys.percent, percent)
    };
    report.rows = std::mem::take(&mut report.rows).into_iter().map(add_variance).collect();
}
