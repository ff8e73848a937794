//! Income and expenses over a range of dates.

use ledgerspan_domain::{percentage::calculate_margin_percent, translation::MissingRate};
use ledgerspan_rendering::report::{Note, NoteKind, Report};
use rust_decimal::Decimal;

use super::{
    books::Books,
    chart::Section,
    columns::{Period, find_main_index},
    notes::list_translation_notes,
    writer::StatementWriter,
};

pub fn build_profit_and_loss(books: &Books, periods: &[Period]) -> Result<Report, MissingRate> {
    let mut translator = books.create_translator();
    let figures: Vec<_> =
        periods.iter().map(|period| books.sum_income(&mut translator, period.range)).collect::<Result<_, _>>()?;
    let mut report = write_profit_and_loss(books, periods, &figures);
    report.notes.extend(list_translation_notes(books.scope, &translator));
    Ok(report)
}

/// `figures` has the debits less credits by line index of each of `periods`.
pub fn write_profit_and_loss(books: &Books, periods: &[Period], figures: &[Vec<Decimal>]) -> Report {
    let mut writer = StatementWriter::new("Profit & Loss", books, periods, |index, line| {
        figures.iter().map(|amounts| line.account_type.to_normal_balance(amounts[index])).collect()
    });

    let revenue = writer.write_section(Section::Revenue, 0);
    let cost_of_sales = writer.write_section(Section::CostOfSales, 0);
    let gross_profit = &revenue - &cost_of_sales;
    writer.write_total("Gross profit", &gross_profit);
    let operating_expenses = writer.write_section(Section::OperatingExpenses, 0);
    writer.write_total("Operating income", &(&gross_profit - &operating_expenses));
    let income = &revenue + &writer.write_section(Section::OtherIncome, 0);
    let expenses = &(&cost_of_sales + &operating_expenses) + &writer.write_section(Section::OtherExpenses, 0);
    let net_income = &income - &expenses;
    writer.write_total("Net income", &net_income);

    let mut report = writer.finish();
    let main_index = find_main_index(periods);
    report.add_total("netIncome", "Net income", net_income.0[main_index]);
    report.add_total("income", "Income", income.0[main_index]);
    report.add_total("expenses", "Expenses", expenses.0[main_index]);
    report.add_total("grossProfit", "Gross profit", gross_profit.0[main_index]);
    if let Some(percent) = calculate_margin_percent(gross_profit.0[main_index], revenue.0[main_index]) {
        report
            .notes
            .push(Note { kind: NoteKind::Information, text: format!("Gross margin is {percent}% of revenue.") });
    }
    report
}
