use chrono::NaiveDate;
use ledgerspan_books::fx::require_rate;
use ledgerspan_domain::{calendar::format_date, currency::Currency, fx::convert_amount, split::split_amount};
use ledgerspan_platform::{access::Entity, error::ApiResult, transaction::ReadTransaction};
use ledgerspan_rendering::report::{Note, NoteKind, ReportScope};
use rust_decimal::Decimal;
use uuid::Uuid;

use crate::invoicing::{DocumentSide, documents::DocumentKind};

/// Amounts are negative for a credit.
pub struct OpenItem {
    pub document_id: Uuid,
    pub entity_id: Uuid,
    pub number: String,
    pub kind: DocumentKind,
    pub party_id: Uuid,
    pub party_name: String,
    pub date: NaiveDate,
    pub due_date: NaiveDate,
    pub currency: Currency,
    /// In `currency`.
    pub amount: Decimal,
    /// In the currency of the scope.
    pub report_amount: Decimal,
}

pub struct OpenItems {
    /// By party name, then due date.
    pub items: Vec<OpenItem>,
    pub notes: Vec<Note>,
}

/// The items sum to the control account's balance on `as_of`, translated at that day's rate when consolidated.
pub async fn load_open_items(
    tx: &mut ReadTransaction,
    scope: &ReportScope,
    side: DocumentSide,
    as_of: NaiveDate,
) -> ApiResult<OpenItems> {
    // A document was open on `as_of` only if it is open now or has moved since, so all others are never read.
    let query = sqlx::query_as!(
        OpenItem,
        r#"SELECT document.id AS document_id, document.entity_id, number AS "number!", document.kind AS "kind: DocumentKind",
                  party_id, party.name AS party_name, date, due_date, document.currency AS "currency: Currency",
                  balance - later.amount AS "amount!", base_balance - later.base_amount AS "report_amount!"
           FROM documents document JOIN parties party ON party.id = party_id, LATERAL (
               SELECT coalesce(sum(amount), 0) AS amount, coalesce(sum(base_amount), 0) AS base_amount
               FROM document_movements movement
               WHERE last_movement_date > $3 AND document_id = document.id AND movement.date > $3
           ) later
           WHERE document.entity_id = ANY($1) AND side = $2 AND (balance > 0 OR last_movement_date > $3 AND date <= $3)
               AND (balance <> later.amount OR base_balance <> later.base_amount)"#,
        &scope.list_entity_ids(),
        side as _,
        as_of,
    );
    let mut items = query.fetch_all(tx.db()).await?;
    items.sort_by_cached_key(|item| (item.party_name.to_lowercase(), item.party_id, item.due_date, item.document_id));
    for item in &mut items {
        item.amount = item.currency.round(item.amount * item.kind.get_sign());
        item.report_amount *= item.kind.get_sign();
    }
    let mut notes = Vec::new();
    for entity in scope.entities.iter().filter(|entity| entity.base_currency != scope.currency) {
        notes.extend(translate_items(tx, entity, scope.currency, as_of, &mut items).await?);
    }
    Ok(OpenItems { items, notes })
}

/// Translates the entity's total and shares it out, so that rounding each item cannot move the total.
async fn translate_items(
    tx: &mut ReadTransaction,
    entity: &Entity,
    currency: Currency,
    as_of: NaiveDate,
    items: &mut [OpenItem],
) -> ApiResult<Option<Note>> {
    let mut items: Vec<&mut OpenItem> = items.iter_mut().filter(|item| item.entity_id == entity.id).collect();
    if items.is_empty() {
        return Ok(None);
    }
    let found = require_rate(tx, entity.base_currency, currency, as_of).await?;
    let base_amounts: Vec<Decimal> = items.iter().map(|item| item.report_amount).collect();
    let mut amounts: Vec<Decimal> =
        base_amounts.iter().map(|amount| convert_amount(*amount, found.rate, currency)).collect();
    let residue = convert_amount(base_amounts.iter().sum(), found.rate, currency) - amounts.iter().sum::<Decimal>();
    let weights: Vec<Decimal> = base_amounts.iter().map(Decimal::abs).collect();
    for (amount, share) in amounts.iter_mut().zip(split_amount(residue, &weights, currency).unwrap_or_default()) {
        *amount += share;
    }
    for (item, amount) in items.iter_mut().zip(amounts) {
        item.report_amount = amount;
    }
    let text =
        format!("{} is translated at the {} rate of {}.", entity.name, entity.base_currency, format_date(found.date));
    Ok(found.is_prior.then_some(Note { kind: NoteKind::PriorRate, text }))
}
