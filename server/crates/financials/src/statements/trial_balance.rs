//! Every account's debit or credit balance. Income and expenses cover the range; earlier ones are brought forward.

use std::collections::BTreeMap;

use ledgerspan_domain::{account::AccountType, translation::MissingRate};
use ledgerspan_rendering::report::{DrillDown, Report};
use rust_decimal::Decimal;

use super::{
    books::{Books, GroupPosition},
    columns::{MAIN_KEY, Period, find_main_index},
    entity_breakdown::RESERVE_LINE,
    notes::list_translation_notes,
    writer::{Amounts, StatementWriter},
};

const GROUPS: [(AccountType, &str); 5] = [
    (AccountType::Asset, "Assets"),
    (AccountType::Liability, "Liabilities"),
    (AccountType::Equity, "Equity"),
    (AccountType::Income, "Income"),
    (AccountType::Expense, "Expenses"),
];

pub fn build_trial_balance(books: &Books, periods: &[Period]) -> Result<Report, MissingRate> {
    let mut translator = books.create_translator();
    let positions: Vec<_> =
        periods.iter().map(|period| books.sum_position(&mut translator, period.range)).collect::<Result<_, _>>()?;
    let columns = list_side_columns(periods);
    let mut writer = StatementWriter::new("Trial Balance", books, &columns, |index, _| {
        split_into_sides(&positions, |position| position.balances[index])
    });
    writer.omits_zeros = true;

    let mut total = writer.create_zeros();
    for (account_type, label) in GROUPS {
        let subtotal = writer.write_group(label, 0, |writer| {
            let posted = writer.write_lines(1, |line| line.account_type == account_type);
            match account_type {
                AccountType::Equity => &posted + &write_derived_equity(writer, books, &columns, &positions),
                _ => posted,
            }
        });
        total = &total + &subtotal;
    }
    writer.write_total("Total", &total);

    let mut report = writer.finish();
    let debit_index = 2 * find_main_index(periods);
    report.add_total("debit", "Total debits", total.0[debit_index]);
    report.add_total("credit", "Total credits", total.0[debit_index + 1]);
    report.notes.extend(list_translation_notes(books.scope, &translator));
    Ok(report)
}

/// A debit and a credit column for each period.
fn list_side_columns(periods: &[Period]) -> Vec<Period> {
    let build_column = |period: &Period, side: &str| Period {
        key: if period.key == MAIN_KEY { side.to_lowercase() } else { format!("{}{side}", period.key) },
        label: if periods.len() == 1 { side.to_owned() } else { format!("{side} {}", period.label) },
        range: period.range,
    };
    periods.iter().flat_map(|period| ["Debit", "Credit"].map(|side| build_column(period, side))).collect()
}

fn split_into_sides(positions: &[GroupPosition], get_net_debit: impl Fn(&GroupPosition) -> Decimal) -> Amounts {
    positions.iter().map(get_net_debit).flat_map(|net| [net.max(Decimal::ZERO), (-net).max(Decimal::ZERO)]).collect()
}

fn write_derived_equity(
    writer: &mut StatementWriter,
    books: &Books,
    columns: &[Period],
    positions: &[GroupPosition],
) -> Amounts {
    let earnings = split_into_sides(positions, |position| -position.prior_earnings);
    let ranges = writer.map_ranges(columns.iter().map(|column| books.get_range_before(column.range.from)));
    writer.write_derived_line("Earnings brought forward", 1, &earnings, DrillDown::ProfitAndLoss { ranges });

    let reserve = split_into_sides(positions, |position| -position.reserve);
    let drill_down = DrillDown::EntityBreakdown { line: RESERVE_LINE.to_owned(), ranges: BTreeMap::new() };
    writer.write_derived_line("Translation reserve", 1, &reserve, drill_down);
    &earnings + &reserve
}
