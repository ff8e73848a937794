//! The rows of the statement, and of a consolidated row by entity.

use std::collections::{BTreeMap, BTreeSet};

use ledgerspan_domain::{
    account::{CashFlowClass, SystemRole},
    calendar::DateRange,
    report_period::format_range,
};
use ledgerspan_platform::error::ApiResult;
use ledgerspan_rendering::report::{Column, ColumnType, DrillDown, Note, NoteKind, Report, Row, RowKind};
use rust_decimal::Decimal;

use super::{
    CASH_FLOW_LINE_PREFIX,
    figures::{CashBooks, Figures},
    flows::Item,
};
use crate::statements::{
    books::Books,
    chart::to_row_key,
    columns::{Period, find_main_index},
    notes::list_prior_rate_notes,
    writer::{Amounts, StatementWriter},
};

const SECTIONS: [(CashFlowClass, &str, &str); 3] = [
    (CashFlowClass::Operating, "operating", "Operating activities"),
    (CashFlowClass::Investing, "investing", "Investing activities"),
    (CashFlowClass::Financing, "financing", "Financing activities"),
];

pub fn build_statement(cash_books: &CashBooks, periods: &[Period]) -> ApiResult<Report> {
    let (books, mut translator) = (&cash_books.books, cash_books.create_translator());
    let figures: Vec<Figures> =
        periods.iter().map(|period| cash_books.sum_figures(&mut translator, period.range)).collect::<Result<_, _>>()?;
    let mut writer = StatementWriter::new("Cash Flow", books, periods, |_, _| Amounts(Vec::new()));
    let section_totals = SECTIONS.map(|(class, _, label)| {
        writer.write_group(label, 0, |writer| write_items(writer, cash_books, &figures, class, 1))
    });
    let exchange_effect = write_items(&mut writer, cash_books, &figures, CashFlowClass::Cash, 0);
    let net_change = section_totals.iter().fold(exchange_effect.clone(), |sum, total| &sum + total);
    writer.write_total("Net change in cash", &net_change);
    let opening_cash: Amounts = figures.iter().map(|figures| figures.opening_cash).collect();
    if !opening_cash.is_zero() {
        writer.write_row(Row::new(RowKind::Detail, "opening-cash", "Cash at the start"), &opening_cash);
    }
    writer.write_total("Cash at the end", &figures.iter().map(|figures| figures.closing_cash).collect());

    let (mut report, main_index) = (writer.finish(), find_main_index(periods));
    report.label_heading = "Activity".to_owned();
    report.add_total("netChange", "Net change in cash", net_change.0[main_index]);
    for ((_, key, label), total) in SECTIONS.iter().zip(&section_totals) {
        report.add_total(key, label, total.0[main_index]);
    }
    report.add_total("exchangeEffect", "Exchange rates", exchange_effect.0[main_index]);
    report.notes.extend(list_prior_rate_notes(books.scope, &translator));
    report.notes.extend(list_method_notes(books));
    Ok(report)
}

/// Writes the items of `class` that have an amount, and returns their total.
fn write_items(
    writer: &mut StatementWriter,
    cash_books: &CashBooks,
    figures: &[Figures],
    class: CashFlowClass,
    level: u8,
) -> Amounts {
    let items: BTreeSet<Item> = figures.iter().flat_map(|figures| figures.items.keys().copied()).collect();
    let mut total = writer.create_zeros();
    for item in items.into_iter().filter(|item| item.get_class() == class) {
        let amounts: Amounts = figures.iter().map(|figures| figures.get_amount(item)).collect();
        if !amounts.is_zero() {
            let (key, label) = describe_item(&cash_books.books, item);
            let drill_down = find_drill_down(cash_books, item, &key);
            writer.write_row(Row { drill_down, ..Row::new(RowKind::Detail, key, label).with_level(level) }, &amounts);
        }
        total = &total + &amounts;
    }
    total
}

/// The row's key and label.
fn describe_item(books: &Books, item: Item) -> (String, String) {
    let label = match item {
        Item::NetIncome => "Net income",
        Item::Depreciation => "Depreciation",
        Item::DisposalResult => "Loss or gain on disposals",
        Item::ExchangeResultOnCash => "Exchange loss or gain on cash",
        Item::OpeningProfit => "Profit in opening balances",
        Item::Intercompany => "Intercompany differences",
        Item::DisposalProceeds => "Proceeds from disposals",
        Item::OpeningBalances => "Opening balances brought in",
        Item::ExchangeEffect => "Effect of exchange rates on cash",
        Item::Reclassified(line_index) => {
            let line = &books.lines[line_index];
            return (
                format!("{CASH_FLOW_LINE_PREFIX}moved:{}", line.get_key()),
                format!("{}, shown below", line.get_label()),
            );
        }
        Item::Account(class, line_index) => {
            let line = &books.lines[line_index];
            return (format!("{CASH_FLOW_LINE_PREFIX}{}:{}", class as u8, line.get_key()), line.get_label());
        }
    };
    (format!("{CASH_FLOW_LINE_PREFIX}{}", to_row_key(label)), label.to_owned())
}

fn find_drill_down(cash_books: &CashBooks, item: Item, key: &str) -> Option<DrillDown> {
    match item {
        Item::NetIncome => Some(DrillDown::ProfitAndLoss { ranges: BTreeMap::new() }),
        _ if cash_books.books.scope.is_consolidated => {
            Some(DrillDown::EntityBreakdown { line: key.to_owned(), ranges: BTreeMap::new() })
        }
        _ => find_ledger(cash_books, item, 0),
    }
}

/// The ledger of the entity's account that holds the item's entries.
fn find_ledger(cash_books: &CashBooks, item: Item, entity_index: usize) -> Option<DrillDown> {
    let find_role_line = |role| cash_books.flows.role_lines.get(&role).copied();
    let line_index = match item {
        Item::Account(_, line_index) | Item::Reclassified(line_index) => Some(line_index),
        Item::Depreciation => find_role_line(SystemRole::AccumulatedDepreciation),
        Item::DisposalResult | Item::DisposalProceeds => find_role_line(SystemRole::AssetDisposal),
        Item::ExchangeResultOnCash | Item::ExchangeEffect => find_role_line(SystemRole::UnrealizedFx),
        Item::OpeningProfit | Item::OpeningBalances => find_role_line(SystemRole::OpeningBalanceEquity),
        Item::NetIncome | Item::Intercompany => None,
    }?;
    let books = &cash_books.books;
    let account = books.lines[line_index].accounts.iter().find(|account| account.entity_index == entity_index)?;
    Some(books.get_ledger_drill_down(*account))
}

fn list_method_notes(books: &Books) -> Vec<Note> {
    let scope = books.scope;
    let has_foreign_entity = scope.entities.iter().any(|entity| entity.base_currency != scope.currency);
    let texts = [
        Some(
            "Indirect method. An account's row is the cash effect of its change. Transfers between cash accounts are left out.",
        ),
        has_foreign_entity.then_some(
            "Flows in other currencies are translated at each month's average rate, and cash at the rate of its date.",
        ),
        (scope.entities.len() > 1).then_some("Flows between the entities are eliminated."),
    ];
    texts.into_iter().flatten().map(|text| Note { kind: NoteKind::Information, text: text.to_owned() }).collect()
}

pub fn build_breakdown(cash_books: &CashBooks, line_key: &str, range: DateRange) -> ApiResult<Report> {
    let (books, mut translator) = (&cash_books.books, cash_books.create_translator());
    let parts = cash_books.list_parts(&mut translator, range)?;
    let mut items = parts.iter().flat_map(|part| part.items.keys().copied());
    let item = items.find(|item| describe_item(books, *item).0 == line_key);
    let mut report =
        books.scope.create_report(item.map_or("Cash Flow".to_owned(), |item| describe_item(books, item).1));
    report.subtitle = format!("Cash flow, {}", format_range(range));
    report.label_heading = "Entity".to_owned();
    report.columns = vec![Column::new("amount", "Consolidated", ColumnType::Amount).with_range(range)];

    let names = books.scope.entities.iter().map(|entity| entity.name.as_str()).chain(["Eliminations", "Adjustments"]);
    let mut total = Decimal::ZERO;
    for (index, (name, part)) in names.zip(&parts).enumerate() {
        let Some(item) = item.filter(|item| !part.get_amount(*item).is_zero()) else { continue };
        let row = Row::new(RowKind::Detail, index.to_string(), name).with_value("amount", part.get_amount(item));
        report.rows.push(Row { drill_down: find_ledger(cash_books, item, index), ..row });
        total += part.get_amount(item);
    }
    if !report.rows.is_empty() {
        report.rows.push(Row::new(RowKind::Total, "total", "Total").with_value("amount", total));
    }
    report.add_total("amount", "Total", total);
    report.notes.extend(list_prior_rate_notes(books.scope, &translator));
    Ok(report)
}
