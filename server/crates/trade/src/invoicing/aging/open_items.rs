use std::{collections::HashMap, sync::Arc};

use chrono::NaiveDate;
use ledgerspan_domain::{currency::Currency, fx::convert_amount, split::split_amount};
use ledgerspan_platform::{
    bulk_decimal::BulkDecimal, database::collect_column, error::ApiResult, transaction::ReadTransaction,
};
use ledgerspan_rendering::report::{Note, ReportScope};
use rust_decimal::Decimal;
use uuid::Uuid;

use super::ClosingRates;
use crate::invoicing::{DocumentSide, documents::DocumentKind};

/// Amounts are negative for a credit.
pub struct OpenItem {
    pub document_id: Uuid,
    pub entity_id: Uuid,
    pub number: String,
    pub kind: DocumentKind,
    pub party_id: Uuid,
    pub party_name: Arc<str>,
    pub date: NaiveDate,
    pub due_date: NaiveDate,
    pub currency: Currency,
    /// In `currency`.
    pub amount: Decimal,
    /// In the entity's base currency, at the booked rate.
    pub base_amount: Decimal,
    /// `base_amount` in the currency of the scope.
    pub report_amount: Decimal,
}

pub struct OpenItems {
    /// By party name, then due date.
    pub items: Vec<OpenItem>,
    pub notes: Vec<Note>,
}

struct OpenDocumentRow {
    id: Uuid,
    entity_id: Uuid,
    number: String,
    kind: DocumentKind,
    party_id: Uuid,
    date: NaiveDate,
    due_date: NaiveDate,
    currency: Currency,
    amount: BulkDecimal,
    base_amount: BulkDecimal,
}

/// What was open at the end of the date of `rates`. The items sum to the control account's balance before revaluation.
pub async fn load_open_items(
    tx: &mut ReadTransaction,
    scope: &ReportScope,
    side: DocumentSide,
    rates: &ClosingRates,
) -> ApiResult<OpenItems> {
    let rows = list_open_documents(tx, &scope.list_entity_ids(), side, None, rates.date).await?;
    let mut items = build_items(tx, rows).await?;
    let mut notes = Vec::new();
    for entity in scope.entities.iter().filter(|entity| entity.base_currency != scope.currency) {
        let entity_items: Vec<&mut OpenItem> = items.iter_mut().filter(|item| item.entity_id == entity.id).collect();
        if !entity_items.is_empty() {
            translate_items(entity_items, rates.get_rate(entity)?, scope.currency);
            notes.extend(rates.describe_prior_rate(entity));
        }
    }
    Ok(OpenItems { items, notes })
}

/// The open items of `party_ids` within `entity_ids`, by party name and then due date. Nothing is translated, so
/// `report_amount` is in each entity's base currency.
pub async fn load_party_items(
    tx: &mut ReadTransaction,
    entity_ids: &[Uuid],
    side: DocumentSide,
    party_ids: &[Uuid],
    as_of: NaiveDate,
) -> ApiResult<Vec<OpenItem>> {
    let rows = list_open_documents(tx, entity_ids, side, Some(party_ids), as_of).await?;
    Ok(build_items(tx, rows).await?)
}

/// A document that has not moved since `as_of` had its present balance then, so only the others' movements are summed.
async fn list_open_documents(
    tx: &mut ReadTransaction,
    entity_ids: &[Uuid],
    side: DocumentSide,
    party_ids: Option<&[Uuid]>,
    as_of: NaiveDate,
) -> sqlx::Result<Vec<OpenDocumentRow>> {
    sqlx::query_as!(
        OpenDocumentRow,
        r#"SELECT id AS "id!", entity_id AS "entity_id!", number AS "number!", kind AS "kind!: DocumentKind",
                  party_id AS "party_id!", date AS "date!", due_date AS "due_date!", currency AS "currency!: Currency",
                  amount AS "amount!: BulkDecimal", base_amount AS "base_amount!: BulkDecimal"
           FROM (
               SELECT id, entity_id, side, number, kind, party_id, date, due_date, currency, balance AS amount,
                   base_balance AS base_amount
               FROM documents WHERE balance > 0 AND last_movement_date <= $4
               UNION ALL
               SELECT id, entity_id, side, number, kind, party_id, date, due_date, currency, amount, base_amount
               FROM documents document CROSS JOIN LATERAL (
                   SELECT sum(amount) AS amount, sum(base_amount) AS base_amount FROM document_movements movement
                   WHERE document_id = document.id AND movement.date <= $4
               ) sums
               WHERE last_movement_date > $4 AND date <= $4 AND (amount <> 0 OR base_amount <> 0)
           ) open_document
           WHERE entity_id = ANY($1) AND side = $2 AND ($3::uuid[] IS NULL OR party_id = ANY($3))"#,
        entity_ids,
        side as _,
        party_ids,
        as_of,
    )
    .fetch_all(tx.db())
    .await
}

async fn build_items(tx: &mut ReadTransaction, rows: Vec<OpenDocumentRow>) -> sqlx::Result<Vec<OpenItem>> {
    let mut items = Vec::with_capacity(rows.len());
    let mut rows_by_party: HashMap<Uuid, Vec<OpenDocumentRow>> = HashMap::new();
    for row in rows {
        rows_by_party.entry(row.party_id).or_default().push(row);
    }
    let party_ids: Vec<Uuid> = rows_by_party.keys().copied().collect();
    let query = sqlx::query!("SELECT id, name FROM parties WHERE id = ANY($1)", &party_ids);
    let mut parties = query.fetch_all(tx.db()).await?;
    parties.sort_by_cached_key(|party| (party.name.to_lowercase(), party.id));

    for party in parties {
        let party_name: Arc<str> = party.name.into();
        let mut party_rows = rows_by_party.remove(&party.id).unwrap_or_default();
        party_rows.sort_unstable_by_key(|row| (row.due_date, row.id));
        items.extend(party_rows.into_iter().map(|row| build_item(row, party_name.clone())));
    }
    Ok(items)
}

fn build_item(row: OpenDocumentRow, party_name: Arc<str>) -> OpenItem {
    let base_amount = row.base_amount.0 * row.kind.get_sign();
    OpenItem {
        document_id: row.id,
        entity_id: row.entity_id,
        number: row.number,
        kind: row.kind,
        party_id: row.party_id,
        party_name,
        date: row.date,
        due_date: row.due_date,
        currency: row.currency,
        amount: row.currency.round(row.amount.0 * row.kind.get_sign()),
        base_amount,
        report_amount: base_amount,
    }
}

/// Translates the total of one entity's `items` and shares it out, so that rounding each item cannot move the total.
fn translate_items(items: Vec<&mut OpenItem>, rate: Decimal, currency: Currency) {
    let base_amounts = collect_column(&items, |item| item.base_amount);
    let mut amounts = collect_column(&base_amounts, |amount| convert_amount(*amount, rate, currency));
    let residue = convert_amount(base_amounts.iter().sum(), rate, currency) - amounts.iter().sum::<Decimal>();
    let weights = collect_column(&base_amounts, Decimal::abs);
    for (amount, share) in amounts.iter_mut().zip(split_amount(residue, &weights, currency).unwrap_or_default()) {
        *amount += share;
    }
    for (item, amount) in items.into_iter().zip(amounts) {
        item.report_amount = amount;
    }
}
