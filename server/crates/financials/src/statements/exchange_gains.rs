//! Realized and unrealized exchange gains and losses, entry by entry.

use std::collections::BTreeMap;

use chrono::NaiveDate;
use ledgerspan_books::ledger::format_entry_number;
use ledgerspan_domain::{
    account::SystemRole,
    calendar::{DateRange, Month},
    report_period::format_range,
    translation::{RateTime, Translator},
};
use ledgerspan_platform::{access::Permission, error::ApiResult, transaction::ReadTransaction};
use ledgerspan_rendering::report::{
    Column, ColumnType, DrillDown, MAX_ROW_COUNT, Report, ReportScope, Row, RowKind, check_row_count,
};
use rust_decimal::Decimal;
use uuid::Uuid;

use super::{
    books::Books,
    chart::CalculatedLine,
    loader::{Selection, load_books, load_lines},
    notes::list_translation_notes,
};

const SECTIONS: [(SystemRole, &str, &str); 2] =
    [(SystemRole::RealizedFx, "realized", "Realized"), (SystemRole::UnrealizedFx, "unrealized", "Unrealized")];

struct GainEntry {
    role: SystemRole,
    entity_id: Uuid,
    entry_id: Uuid,
    number: i64,
    date: NaiveDate,
    description: Option<String>,
    /// The entry's foreign currencies.
    currencies: Option<String>,
    /// In the entity's base currency.
    gain: Decimal,
}

pub async fn get_exchange_gains(tx: &mut ReadTransaction, scope: &ReportScope, range: DateRange) -> ApiResult<Report> {
    tx.access().require(Permission::JournalsView)?;
    let entries = list_entries(tx, scope, range).await?;
    check_row_count(entries.len())?;
    let lines = load_lines(tx, scope).await?;
    let selection = Selection::for_earnings(&lines, vec![range]);
    let books = load_books(tx, scope, lines, &[selection]).await?;
    let mut translator = books.create_translator();

    let mut report = scope.create_report("Exchange gains and losses");
    report.subtitle = format_range(range);
    report.label_heading = "Entry".to_owned();
    report.columns = vec![
        Column::new("amount", "Gain or loss", ColumnType::Amount).with_range(range),
        Column::new("date", "Date", ColumnType::Date),
        Column::new("currency", "Currency", ColumnType::Text),
    ];
    report.columns.extend(scope.is_consolidated.then(|| Column::new("entity", "Entity", ColumnType::Text)));

    let mut totals = Vec::new();
    for (role, key, label) in SECTIONS {
        let (rows, total) =
            list_entry_rows(tx, &mut translator, scope, entries.iter().filter(|entry| entry.role == role))?;
        if !rows.is_empty() {
            report.rows.push(Row::new(RowKind::Section, format!("section:{key}"), label));
            report.rows.extend(rows);
            report.rows.push(
                Row::new(RowKind::Subtotal, format!("total:{key}"), format!("Total {key}")).with_value("amount", total),
            );
        }
        totals.push((key, label, total));
    }
    if scope.entities.len() > 1 {
        let (row, gain) = build_intercompany_row(&books, &mut translator, range)?;
        report.rows.extend((!gain.is_zero()).then_some(row));
        totals.push(("intercompany", "Intercompany, calculated", gain));
    }

    let net = totals.iter().map(|(.., total)| total).sum();
    if !report.rows.is_empty() {
        report.rows.push(Row::new(RowKind::Total, "total", "Net gain or loss").with_value("amount", net));
    }
    report.add_total("net", "Net gain or loss", net);
    totals.into_iter().for_each(|(key, label, total)| report.add_total(key, label, total));
    report.notes.extend(list_translation_notes(scope, &translator));
    Ok(report)
}

fn list_entry_rows<'a>(
    tx: &ReadTransaction,
    translator: &mut Translator,
    scope: &ReportScope,
    entries: impl Iterator<Item = &'a GainEntry>,
) -> ApiResult<(Vec<Row>, Decimal)> {
    let (access, mut rows, mut total) = (tx.access(), Vec::new(), Decimal::ZERO);
    for entry in entries {
        let entity = access.get_entity(entry.entity_id)?;
        let time = RateTime::MonthlyAverage(Month::containing(entry.date));
        let gain = translator.translate_amount(entry.gain, entity.base_currency, time)?;
        let label =
            format!("{} {}", format_entry_number(entry.number), entry.description.as_deref().unwrap_or_default());
        let row = Row::new(RowKind::Detail, format!("{}:{}", entry.role as u8, entry.entry_id), label.trim_end())
            .with_level(1)
            .with_value("amount", gain)
            .with_value("date", entry.date)
            .with_optional_value("currency", entry.currencies.as_deref())
            .with_optional_value("entity", scope.is_consolidated.then_some(entity.name.as_str()));
        rows.push(row.with_drill_down(DrillDown::JournalEntry { entry_id: entry.entry_id }));
        total += gain;
    }
    Ok((rows, total))
}

/// The calculated line of the consolidated Profit & Loss, with its gain.
fn build_intercompany_row(books: &Books, translator: &mut Translator, range: DateRange) -> ApiResult<(Row, Decimal)> {
    let line_index = books.find_calculated_index(CalculatedLine::ExchangeDifference);
    let (line, gain) = (&books.lines[line_index], -books.eliminate_income(translator, range)?[line_index]);
    let drill_down = DrillDown::EntityBreakdown { line: line.get_key(), ranges: BTreeMap::new() };
    Ok((
        Row::new(RowKind::Detail, line.get_key(), line.get_label())
            .with_value("amount", gain)
            .with_drill_down(drill_down),
        gain,
    ))
}

async fn list_entries(tx: &mut ReadTransaction, scope: &ReportScope, range: DateRange) -> sqlx::Result<Vec<GainEntry>> {
    sqlx::query_as!(
        GainEntry,
        r#"SELECT gain.role AS "role!: SystemRole", entry.entity_id, entry.id AS entry_id, number AS "number!", entry.date,
                  coalesce(entry.memo, entry.reference) AS description, gain.amount AS "gain!",
                  (SELECT string_agg(DISTINCT currency, ', ') FROM journal_lines
                   WHERE entry_id = entry.id AND currency <> entity.base_currency) AS currencies
           FROM (
               SELECT system_role AS role, entry_id, -sum(base_amount) AS amount
               FROM accounts account JOIN journal_lines line ON line.account_id = account.id
               WHERE account.entity_id = ANY($1) AND system_role IN ('realized_fx', 'unrealized_fx') AND date BETWEEN $2 AND $3
                   AND NOT coalesce(counterparty_entity_id = ANY($1), false)
               GROUP BY 1, 2 HAVING sum(base_amount) <> 0
           ) gain
           JOIN journal_entries entry ON entry.id = gain.entry_id JOIN entities entity ON entity.id = entry.entity_id
           ORDER BY entry.date, entry.id LIMIT $4"#,
        &scope.list_entity_ids(),
        range.from,
        range.to,
        MAX_ROW_COUNT + 1,
    )
    .fetch_all(tx.db())
    .await
}
