//! The budget as a report, in the layout that the budget import reads back.

use ledgerspan_domain::{account::AccountType, calendar::Month, report_period::format_range};
use ledgerspan_platform::{access::Entity, error::ApiResult, http::EntityScope, transaction::ReadTransaction};
use ledgerspan_rendering::report::{Column, ColumnType, Report, ReportScope, Row, RowKind};
use rust_decimal::Decimal;

use super::{
    fiscal_year::{FiscalYear, MONTH_COUNT},
    grid::{BudgetRow, get_budget},
};

pub async fn build_report(tx: &mut ReadTransaction, entity: &Entity, year: FiscalYear) -> ApiResult<Report> {
    let budget = get_budget(tx, entity, year).await?;
    let months = &budget.months;
    let mut report = ReportScope::resolve(tx, EntityScope::Entity(entity.id))?.create_report("Budget");
    report.subtitle = format_range(year.to_range());
    report.label_heading = "Account".to_owned();
    let build_column =
        |month: &Month| Column::new(*month, month.first_day().format("%b %Y").to_string(), ColumnType::Amount);
    report.columns = months.iter().map(build_column).collect();
    report.columns.push(Column::new("amount", "Total", ColumnType::Amount));

    let sections = [(AccountType::Income, "Total income"), (AccountType::Expense, "Total expenses")];
    let [income, expenses] = sections.map(|(account_type, label)| {
        let rows: Vec<&BudgetRow> = budget.rows.iter().filter(|row| row.account_type == account_type).collect();
        report.rows.extend(rows.iter().map(|row| build_account_row(row, months)));
        let totals: [Decimal; MONTH_COUNT] =
            std::array::from_fn(|index| rows.iter().filter_map(|row| row.cells[index].amount).sum());
        report.rows.push(fill_row(Row::new(RowKind::Subtotal, label, label), months, &totals.map(Some)));
        totals
    });
    let net_income: [Decimal; MONTH_COUNT] = std::array::from_fn(|index| income[index] - expenses[index]);
    let total_row = Row::new(RowKind::Total, "netIncome", "Total net income");
    report.rows.push(fill_row(total_row, months, &net_income.map(Some)));

    report.add_total("netIncome", "Net income", net_income.iter().sum());
    report.add_total("income", "Income", income.iter().sum());
    report.add_total("expenses", "Expenses", expenses.iter().sum());
    Ok(report)
}

fn build_account_row(BudgetRow { account, cells, .. }: &BudgetRow, months: &[Month]) -> Row {
    let label = format!("{} {}", account.code.as_deref().unwrap_or_default(), account.name);
    let amounts: Vec<Option<Decimal>> = cells.iter().map(|cell| cell.amount).collect();
    fill_row(Row::new(RowKind::Detail, account.id, label), months, &amounts)
}

fn fill_row(row: Row, months: &[Month], amounts: &[Option<Decimal>]) -> Row {
    let total = amounts.iter().flatten().copied().reduce(|sum, amount| sum + amount);
    (months.iter().zip(amounts))
        .fold(row, |row, (month, amount)| row.with_optional_value(month.to_string(), *amount))
        .with_optional_value("amount", total)
}
