//! What each entity contributes to one line of a consolidated statement.

use chrono::Days;
use ledgerspan_domain::{
    account::AccountType,
    calendar::{DateRange, format_date},
    report_period::format_range,
    translation::{MissingRate, Movement, Reserve, Translator},
};
use ledgerspan_rendering::report::{Column, ColumnType, DrillDown, Note, NoteKind, Report, Row, RowKind};
use rust_decimal::Decimal;

use super::{
    books::Books,
    chart::{CalculatedLine, Line, to_row_key},
    notes::list_translation_notes,
};

/// The `line` of the translation reserve, which has no account.
pub const RESERVE_LINE: &str = "translation-reserve";

pub fn build_line_breakdown(books: &Books, line_index: usize, range: DateRange) -> Result<Report, MissingRate> {
    let (scope, line) = (books.scope, &books.lines[line_index]);
    let is_activity = line.account_type.is_profit_and_loss();
    let mut report = scope.create_report(line.get_label());
    report.subtitle = if is_activity { format_range(range) } else { format!("As of {}", format_date(range.to)) };
    report.label_heading = "Entity".to_owned();
    report.columns = vec![
        Column::new("localAmount", "In own currency", ColumnType::Number).with_range(range),
        Column::new("amount", "Consolidated", ColumnType::Amount).with_range(range),
    ];

    let mut translator = books.create_translator();
    let mut rows = match line.calculation {
        Some(calculation) if is_activity => list_calculation_rows(books, &mut translator, calculation, range)?,
        _ => list_line_rows(books, &mut translator, line_index, range)?,
    };
    rows.retain(|(row, net)| row.get_value("localAmount").is_some() || !net.is_zero());
    let total = line.account_type.to_normal_balance(rows.iter().map(|(_, net)| net).sum());
    report.rows =
        rows.into_iter().map(|(row, net)| row.with_value("amount", line.account_type.to_normal_balance(net))).collect();
    if !report.rows.is_empty() {
        report.rows.push(Row::new(RowKind::Total, "total", "Total").with_value("amount", total));
    }
    report.add_total("amount", "Total", total);
    report.notes.extend(list_translation_notes(scope, &translator));
    Ok(report)
}

/// Each entity, the eliminations and the adjustments, with their translated debits less credits.
fn list_line_rows(
    books: &Books,
    translator: &mut Translator,
    line_index: usize,
    range: DateRange,
) -> Result<Vec<(Row, Decimal)>, MissingRate> {
    let (scope, line) = (books.scope, &books.lines[line_index]);
    let is_activity = line.account_type.is_profit_and_loss();
    let eliminations = match is_activity {
        true => books.eliminate_income(translator, range)?,
        false => books.eliminate_balances(translator, range.to)?,
    };
    let mut translate_line = |currency, movements: &[Movement<usize>]| {
        let mut amounts = match line.account_type {
            AccountType::Income | AccountType::Expense => translator.translate_income(currency, movements, range),
            AccountType::Asset | AccountType::Liability => {
                translator.translate_net_assets(currency, movements, range.to)
            }
            AccountType::Equity => translator.translate_capital(currency, movements, range.to),
        }?;
        Ok(amounts.remove(&line_index))
    };

    let mut rows = Vec::new();
    for (entity_index, (entity, movements)) in scope.entities.iter().zip(&books.movements).enumerate() {
        let Some(net) = translate_line(entity.base_currency, movements)? else { continue };
        let local_net =
            movements.iter().filter(|movement| movement.key == line_index).map(|movement| movement.amount).sum();
        let mut row = Row::new(RowKind::Detail, entity.id, format!("{} ({})", entity.name, entity.base_currency))
            .with_value("localAmount", entity.base_currency.round(line.account_type.to_normal_balance(local_net)));
        let accounts: Vec<_> = line.accounts.iter().filter(|account| account.entity_index == entity_index).collect();
        row.drill_down = Some(match accounts[..] {
            [account] => books.get_ledger_drill_down(*account),
            _ => DrillDown::MappedAccounts { entity_id: entity.id, line: line.get_key() },
        });
        rows.push((row, net));
    }
    rows.push((Row::new(RowKind::Detail, "eliminations", "Eliminations"), eliminations[line_index]));
    let row =
        Row::new(RowKind::Detail, "adjustments", "Adjustments").with_drill_down(DrillDown::ConsolidationAdjustments);
    rows.push((row, translate_line(scope.currency, &books.adjustments)?.unwrap_or_default()));
    Ok(rows)
}

/// The parts of a calculated line of income, with their debits less credits.
fn list_calculation_rows(
    books: &Books,
    translator: &mut Translator,
    calculation: CalculatedLine,
    range: DateRange,
) -> Result<Vec<(Row, Decimal)>, MissingRate> {
    let create_row = |label: String| Row::new(RowKind::Detail, to_row_key(&label), label);
    if calculation == CalculatedLine::UnmatchedActivity {
        let get_name = |index: usize| &books.scope.entities[index].name;
        let pairs = books.sum_unmatched_activity(translator, range)?.into_iter();
        return Ok(pairs
            .map(|((first, second), net)| (create_row(format!("{} and {}", get_name(first), get_name(second))), net))
            .collect());
    }
    let opening_date = range.from - Days::new(1);
    let (opening, closing) =
        (books.remeasure_balances(translator, opening_date)?, books.remeasure_balances(translator, range.to)?);
    let total = books.eliminate_income(translator, range)?[books.find_calculated_index(calculation)];
    Ok(vec![
        (create_row(format!("Balances not yet revalued at {}", format_date(range.to))), closing),
        (create_row(format!("Less those not yet revalued at {}", format_date(opening_date))), -opening),
        (create_row("Eliminated income and expenses".to_owned()), total - closing + opening),
    ])
}

/// One entity's accounts that are mapped to the group's `line`, in its own currency. `books` are the entity's own.
pub fn build_account_breakdown(books: &Books, line: &Line, range: DateRange) -> Report {
    let mut report = books.scope.create_report(line.get_label());
    let is_activity = line.account_type.is_profit_and_loss();
    report.subtitle = if is_activity { format_range(range) } else { format!("As of {}", format_date(range.to)) };
    report.label_heading = "Account".to_owned();
    report.columns = vec![Column::new("amount", "Amount", ColumnType::Amount).with_range(range)];

    let mut total = Decimal::ZERO;
    let nets = books.to_line_amounts(books.movements[0].iter().map(|movement| (movement.key, movement.amount)));
    for (own_line, net) in books.lines.iter().zip(nets).filter(|(_, net)| !net.is_zero()) {
        let amount = own_line.account_type.to_normal_balance(net);
        let row = Row::new(RowKind::Detail, own_line.get_key(), own_line.get_label()).with_value("amount", amount);
        report.rows.push(row.with_drill_down(books.get_ledger_drill_down(own_line.accounts[0])));
        total += amount;
    }
    report.rows.push(Row::new(RowKind::Total, "total", "Total").with_value("amount", total));
    report.add_total("amount", "Total", total);
    report
}

/// The proof of the translation reserve: its parts for each entity that keeps its books in another currency.
pub fn build_reserve_breakdown(books: &Books, range: DateRange) -> Result<Report, MissingRate> {
    let scope = books.scope;
    let mut report = scope.create_report("Translation reserve");
    report.subtitle = format!("As of {}", format_date(range.to));
    report.label_heading = "Entity".to_owned();
    let headings =
        [("amount", "Reserve"), ("onCapital", "On capital"), ("onEarnings", "On earnings"), ("rounding", "Rounding")];
    report.columns = headings.map(|(key, label)| Column::new(key, label, ColumnType::Amount)).into();

    let mut translator = books.create_translator();
    let mut total = Reserve::default();
    for (entity, movements) in scope.entities.iter().zip(&books.movements) {
        if entity.base_currency != scope.currency {
            let reserve = translator.translate_position(entity.base_currency, movements, range)?.reserve;
            let row = Row::new(RowKind::Detail, entity.id, format!("{} ({})", entity.name, entity.base_currency));
            report.rows.push(add_reserve_values(row, reserve));
            total.on_capital += reserve.on_capital;
            total.on_earnings += reserve.on_earnings;
            total.rounding += reserve.rounding;
        }
    }
    report.rows.push(add_reserve_values(Row::new(RowKind::Total, "total", "Total"), total));
    report.add_total("amount", "Translation reserve", total.get_total());
    let explanation = "The reserve is what capital and earnings have gained or lost between the rates at which they \
        arose and the closing rate.";
    report.notes.push(Note { kind: NoteKind::Information, text: explanation.to_owned() });
    report.notes.extend(list_translation_notes(scope, &translator));
    Ok(report)
}

fn add_reserve_values(row: Row, reserve: Reserve) -> Row {
    row.with_value("amount", reserve.get_total())
        .with_value("onCapital", reserve.on_capital)
        .with_value("onEarnings", reserve.on_earnings)
        .with_value("rounding", reserve.rounding)
}
