//! Who owes whom at a date, as a list and as a matrix.

use std::collections::BTreeMap;

use chrono::NaiveDate;
use ledgerspan_books::fx::load_rate_table;
use ledgerspan_domain::{
    calendar::{DateRange, format_date},
    currency::Currency,
    fx::convert_amount,
    translation::{RateTime, Translator},
};
use ledgerspan_platform::{error::ApiResult, http::RecordReference, transaction::ReadTransaction};
use ledgerspan_rendering::report::{Column, ColumnType, Note, NoteKind, Report, ReportScope, Row, RowKind};
use rust_decimal::Decimal;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::balances::{list_balances, sum_by_pair};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct IntercompanyPositions {
    pub date: NaiveDate,
    /// The currency of every `reportAmount`: the group's, or that of the one selected entity.
    pub currency: Currency,
    /// The largest first.
    pub positions: Vec<IntercompanyPosition>,
}

/// The net balance of two entities in one currency.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct IntercompanyPosition {
    pub debtor: RecordReference,
    pub creditor: RecordReference,
    pub currency: Currency,
    /// What the creditor's books say is owed.
    pub receivable: Decimal,
    /// What the debtor's books say is owed.
    pub payable: Decimal,
    pub is_matched: bool,
    /// The larger of the two, at the rate of the date.
    pub report_amount: Decimal,
}

/// The positions in which an entity of `scope` takes part, if the member can open both entities.
pub async fn get_positions(
    tx: &mut ReadTransaction,
    scope: &ReportScope,
    date: NaiveDate,
) -> ApiResult<IntercompanyPositions> {
    let (access, entity_ids) = (tx.access(), scope.list_entity_ids());
    let amounts = sum_by_pair(&list_balances(tx, date).await?);
    let currencies: Vec<_> = amounts.keys().map(|(.., currency)| *currency).chain([scope.currency]).collect();
    let rate_table = load_rate_table(tx, &currencies, DateRange { from: date, to: date }).await?;
    let mut translator = Translator::new(&rate_table, scope.currency);

    let mut positions = Vec::new();
    for (&(creditor_id, debtor_id, currency), &receivable) in &amounts {
        let Some(debtor_id) = debtor_id else { continue };
        let (Ok(creditor), Ok(debtor)) = (access.get_entity(creditor_id), access.get_entity(debtor_id)) else {
            continue;
        };
        let payable = -amounts[&(debtor_id, Some(creditor_id), currency)];
        let is_owed = receivable.max(payable) > Decimal::ZERO;
        // A pair appears in both directions, and this keeps the one whose creditor has the higher balance.
        let is_creditor = (receivable, creditor_id) > (-payable, debtor_id);
        let is_selected = entity_ids.contains(&creditor_id) || entity_ids.contains(&debtor_id);
        if is_owed && is_creditor && is_selected {
            let rate = translator.find_rate(currency, RateTime::Day(date))?;
            positions.push(IntercompanyPosition {
                debtor: debtor.to_reference(),
                creditor: creditor.to_reference(),
                currency,
                receivable: currency.round(receivable),
                payable: currency.round(payable),
                is_matched: receivable == payable,
                report_amount: convert_amount(receivable.max(payable), rate, scope.currency),
            });
        }
    }
    positions.sort_by_key(|position| -position.report_amount);
    Ok(IntercompanyPositions { date, currency: scope.currency, positions })
}

/// A row for each entity that owes, and a column for each that is owed.
pub fn build_matrix(
    scope: &ReportScope,
    IntercompanyPositions { date, positions, .. }: &IntercompanyPositions,
) -> Report {
    let mut report = scope.create_report("Intercompany matrix");
    report.subtitle = format!("As of {}", format_date(*date));
    report.label_heading = "Owed by".to_owned();
    let creditors: BTreeMap<Uuid, &str> =
        positions.iter().map(|item| (item.creditor.id, &*item.creditor.name)).collect();
    let debtors: BTreeMap<Uuid, &str> = positions.iter().map(|item| (item.debtor.id, &*item.debtor.name)).collect();
    report.columns = (creditors.iter())
        .map(|(id, name)| Column::new(*id, format!("To {name}"), ColumnType::Amount))
        .chain([Column::new("amount", "Total", ColumnType::Amount)])
        .collect();

    let add_amounts = |row: Row, debtor_id: Option<Uuid>| {
        let mut amounts: BTreeMap<String, Decimal> = BTreeMap::new();
        for position in positions.iter().filter(|position| debtor_id.is_none_or(|id| id == position.debtor.id)) {
            for key in [position.creditor.id.to_string(), "amount".to_owned()] {
                *amounts.entry(key).or_default() += position.report_amount;
            }
        }
        amounts.into_iter().fold(row, |row, (key, amount)| row.with_value(key, amount))
    };
    report.rows =
        debtors.iter().map(|(id, name)| add_amounts(Row::new(RowKind::Detail, *id, *name), Some(*id))).collect();
    if !positions.is_empty() {
        report.rows.push(add_amounts(Row::new(RowKind::Total, "total", "Total"), None));
    }
    report.add_total("amount", "Owed within the group", positions.iter().map(|item| item.report_amount).sum());
    report.notes.extend(positions.iter().filter(|position| !position.is_matched).map(describe_difference));
    report
}

fn describe_difference(position: &IntercompanyPosition) -> Note {
    let IntercompanyPosition { debtor, creditor, currency, receivable, payable, .. } = position;
    let text = format!(
        "Unmatched: {} records {} from {}, which records {}. The larger amount is shown.",
        creditor.name,
        currency.format_amount(*receivable),
        debtor.name,
        currency.format_amount(*payable),
    );
    Note { kind: NoteKind::Information, text }
}
