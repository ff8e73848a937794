//! Assets, liabilities and equity at a date. Earnings are derived, so the books need no closing entries.

use ledgerspan_domain::{
    calendar::{DateRange, get_fiscal_year_start},
    translation::MissingRate,
};
use ledgerspan_rendering::report::{DrillDown, Report};

use super::{
    books::{Books, GroupPosition},
    chart::Section,
    columns::{Period, find_main_index},
    entity_breakdown::RESERVE_LINE,
    notes::list_translation_notes,
    writer::{Amounts, StatementWriter},
};

const ASSET_SECTIONS: [Section; 4] =
    [Section::Cash, Section::Receivables, Section::OtherCurrentAssets, Section::LongTermAssets];
const LIABILITY_SECTIONS: [Section; 3] =
    [Section::Payables, Section::OtherCurrentLiabilities, Section::LongTermLiabilities];

/// The fiscal year to the end of each period.
pub fn list_fiscal_years(periods: &[Period], fiscal_start_month: i32) -> Vec<DateRange> {
    let get_year_to_date = |to| DateRange { from: get_fiscal_year_start(to, fiscal_start_month), to };
    periods.iter().map(|period| get_year_to_date(period.range.to)).collect()
}

pub fn build_balance_sheet(books: &Books, periods: &[Period]) -> Result<Report, MissingRate> {
    let years = list_fiscal_years(periods, books.scope.fiscal_start_month);
    let mut translator = books.create_translator();
    let positions: Vec<_> =
        years.iter().map(|year| books.sum_position(&mut translator, *year)).collect::<Result<_, _>>()?;
    let mut report = write_balance_sheet(books, periods, &positions);
    report.notes.extend(list_translation_notes(books.scope, &translator));
    Ok(report)
}

/// `positions` has the fiscal year to the end of each of `periods`.
pub fn write_balance_sheet(books: &Books, periods: &[Period], positions: &[GroupPosition]) -> Report {
    let years = list_fiscal_years(periods, books.scope.fiscal_start_month);
    let mut writer = StatementWriter::new("Balance Sheet", books, periods, |index, line| {
        positions.iter().map(|position| line.account_type.to_normal_balance(position.balances[index])).collect()
    });

    let assets = write_sections(&mut writer, "Assets", &ASSET_SECTIONS);
    writer.promote_last_subtotal();
    let liabilities = write_sections(&mut writer, "Liabilities", &LIABILITY_SECTIONS);
    let equity = writer.write_group("Equity", 0, |writer| write_equity(writer, books, &years, positions));
    writer.write_total("Total liabilities and equity", &(&liabilities + &equity));

    let mut report = writer.finish();
    let main_index = find_main_index(periods);
    report.add_total("assets", "Total assets", assets.0[main_index]);
    report.add_total("liabilities", "Liabilities", liabilities.0[main_index]);
    report.add_total("equity", "Equity", equity.0[main_index]);
    if books.scope.is_consolidated {
        report.add_total("translationReserve", "Translation reserve, within equity", positions[main_index].reserve);
    }
    report
}

fn write_sections(writer: &mut StatementWriter, label: &str, sections: &[Section]) -> Amounts {
    writer.write_group(label, 0, |writer| {
        sections.iter().fold(writer.create_zeros(), |total, section| &total + &writer.write_section(*section, 1))
    })
}

fn write_equity(
    writer: &mut StatementWriter,
    books: &Books,
    years: &[DateRange],
    positions: &[GroupPosition],
) -> Amounts {
    let posted = writer.write_lines(1, |line| line.section == Section::Equity);

    let retained: Amounts = positions.iter().map(|position| position.prior_earnings).collect();
    let ranges = writer.map_ranges(years.iter().map(|year| books.get_range_before(year.from)));
    writer.write_derived_line("Retained earnings", 1, &retained, DrillDown::ProfitAndLoss { ranges });

    let current: Amounts = positions.iter().map(|position| position.earnings).collect();
    let ranges = writer.map_ranges(years.iter().copied());
    writer.write_derived_line(
        "Current year earnings",
        1,
        &current,
        DrillDown::ProfitAndLoss { ranges: ranges.clone() },
    );

    let reserve: Amounts = positions.iter().map(|position| position.reserve).collect();
    let drill_down = DrillDown::EntityBreakdown { line: RESERVE_LINE.to_owned(), ranges };
    writer.write_derived_line("Translation reserve", 1, &reserve, drill_down);

    &(&posted + &retained) + &(&current + &reserve)
}
