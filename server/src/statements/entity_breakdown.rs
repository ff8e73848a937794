//! What each entity contributes to one line of a consolidated statement.

use ledgerspan_domain::{
    account::AccountType,
    calendar::{DateRange, format_date},
    report_period::format_range,
    translation::{MissingRate, Reserve},
};
use rust_decimal::Decimal;

use super::{books::Books, notes::list_translation_notes};
use crate::report::{Column, ColumnType, Note, NoteKind, Report, Row, RowKind};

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
    let mut total = Decimal::ZERO;
    for account in &line.accounts {
        let (entity, movements) = (&scope.entities[account.entity_index], &books.movements[account.entity_index]);
        let translated = match line.account_type {
            AccountType::Income | AccountType::Expense => {
                translator.translate_income(entity.base_currency, movements, range)
            }
            AccountType::Asset | AccountType::Liability => {
                translator.translate_net_assets(entity.base_currency, movements, range.to)
            }
            AccountType::Equity => translator.translate_capital(entity.base_currency, movements, range.to),
        };
        let Some(amount) = translated?.remove(&line_index).map(|net| line.account_type.to_normal_balance(net)) else {
            continue;
        };
        let local_net =
            movements.iter().filter(|movement| movement.key == line_index).map(|movement| movement.amount).sum();
        let row = Row::new(RowKind::Detail, entity.id, format!("{} ({})", entity.name, entity.base_currency))
            .with_value("localAmount", entity.base_currency.round(line.account_type.to_normal_balance(local_net)))
            .with_value("amount", amount);
        report.rows.push(row.with_drill_down(books.get_ledger_drill_down(*account)));
        total += amount;
    }
    if !report.rows.is_empty() {
        report.rows.push(Row::new(RowKind::Total, "total", "Total").with_value("amount", total));
    }
    report.add_total("amount", "Total", total);
    report.notes.extend(list_translation_notes(scope, &translator));
    Ok(report)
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
